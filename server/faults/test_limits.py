"""Input at and past each limit, with every process capped in memory and every refusal in time."""

import smtplib
from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfWriter

from harness.accounts import create_account
from harness.deployment import run_deployment
from harness.items import build_flyer, build_message, build_newsletter, format_date, get_event_date
from letter_calendar.extraction import limits

MEGABYTE = 1024 * 1024
MEMORY_CAP = 1024 * MEGABYTE
TIME_CAP_SECONDS = 20


@pytest.fixture(scope="module")
def deployment():
    with run_deployment(memory_cap=MEMORY_CAP) as shared_deployment:
        yield shared_deployment


@pytest.fixture
def account(deployment):
    capped_account = create_account(deployment)
    capped_account.client.timeout = TIME_CAP_SECONDS
    return capped_account


def build_multipart_email(body):
    return b"Content-Type: multipart/mixed; boundary=0\r\n\r\n" + body


def build_nested_email(depth=5_000):
    header = b"--%d\r\nContent-Type: multipart/mixed; boundary=%d\r\n\r\n"
    return build_multipart_email(b"".join(header % (level, level + 1) for level in range(depth)))


def build_email_of_many_parts(part_count=300_000):
    return build_multipart_email(b"--0\r\n\r\nx\r\n" * part_count + b"--0--\r\n")


def build_long_email():
    return b"Subject: News\r\n\r\n" + b"Please label all coats and bags.\r\n" * 250_000


def build_email_of_one_line():
    return b"Subject: News\r\n\r\n" + b"x" * 30 * MEGABYTE


def build_nested_html_email():
    return b"Content-Type: text/html\r\n\r\n" + b"<div>\r\n" * 500_000


def build_email_of_many_events():
    return build_newsletter(600)


def build_png(side_length):
    output = BytesIO()
    Image.new("1", (side_length, side_length)).save(output, "PNG")
    return output.getvalue()


def build_pdf(page_count):
    writer, output = PdfWriter(), BytesIO()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    writer.write(output)
    return output.getvalue()


@pytest.mark.parametrize(
    ("build_email", "limit"),
    [
        (build_nested_email, limits.MIME_DEPTH),
        (build_email_of_many_parts, limits.MIME_PART_COUNT),
        (build_long_email, limits.TEXT_LENGTH),
        (build_email_of_one_line, limits.TEXT_PART_SIZE),
        (build_nested_html_email, limits.HTML_DEPTH),
        (build_email_of_many_events, limits.EVENT_COUNT),
    ],
    ids=lambda value: getattr(value, "name", ""),
)
def test_email_past_a_limit_gets_a_card_with_the_cause(deployment, account, build_email, limit):
    account.send_email(build_email())

    deployment.wait_until_processed(TIME_CAP_SECONDS)

    cards = account.get_json("/source-items", status="failed")["items"]
    assert [card["error"] for card in cards] == [limit.user_message]


@pytest.mark.parametrize(
    ("line", "line_count"),
    [(b"x" * 1024 + b"\r\n", 41 * 1024), (b"x\r\n", 10_000_000)],
    ids=["41 MB", "10,000,000 lines"],
)
def test_message_past_a_limit_is_refused_permanently(account, line, line_count):
    with pytest.raises(smtplib.SMTPResponseException) as raised:
        account.send_email(b"Subject: News\r\n\r\n" + line * line_count)

    assert raised.value.smtp_code == 552


def test_email_with_the_largest_common_attachment_is_read(deployment, account):
    message = build_message("Concert", f"The concert is on {format_date(get_event_date(0))}.")
    message.add_attachment(bytes(25 * MEGABYTE), "video", "mp4", filename="rehearsal.mp4")
    account.send_email(bytes(message))

    deployment.wait_until_processed(TIME_CAP_SECONDS)

    assert account.get_json("/reviews")["pendingCount"] == 1


@pytest.mark.parametrize(
    "build_file",
    [
        pytest.param(lambda: build_png(20_000), id="400 megapixels"),
        pytest.param(lambda: build_flyer(0) + bytes(16 * MEGABYTE), id="16 MB image"),
        pytest.param(lambda: build_pdf(5_000), id="5,000 pages"),
    ],
)
def test_scan_past_a_limit_is_refused(account, build_file):
    assert account.upload_scan(build_file()).json()["code"] == "file_too_large"


def test_photo_of_fifty_megapixels_is_read(deployment, account):
    account.client.timeout = None
    account.upload_scan(build_flyer(0, size=(6144, 8192))).raise_for_status()

    deployment.wait_until_processed()

    assert [event["title"] for event in account.get_json("/events")["items"]] == ["Lantern Parade"]


def test_series_past_the_occurrence_limit_is_refused(account):
    series = {"title": "Reading", "start": "2030-01-01", "rrule": "FREQ=DAILY;UNTIL=21991231"}

    response = account.client.post(f"/calendars/{account.calendar.id}/events", json=series)

    assert list(response.json()["fields"]) == ["rrule"]
