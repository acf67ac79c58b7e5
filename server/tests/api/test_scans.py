from io import BytesIO

import pytest
from pypdf import PdfWriter

from letter_calendar.enums import Tier
from letter_calendar.extraction.types import Evidence, EvidenceField, PageBox
from letter_calendar.ingestion import scans
from tests.api.support.client import (
    collect_values,
    create_calendar,
    create_event,
    get_me,
    list_events,
    list_reviews,
    list_source_items,
    read_error,
    read_json,
)
from tests.api.support.items import build_event, build_image, upload_files
from tests.api.support.storage import get_engine, list_media_files

MEGABYTE = 1024 * 1024


def build_pdf(page_count):
    writer, buffer = PdfWriter(), BytesIO()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    writer.write(buffer)
    return buffer.getvalue()


def undo_scan(user, result):
    read_json(user.post(f"/source-items/{result['sourceItemId']}/undo"))


@pytest.fixture
def no_wait(monkeypatch):
    monkeypatch.setattr(scans, "RESULT_TIMEOUT_SECONDS", 0)


def test_confident_scan_is_added_to_the_chosen_calendar(user, scan_image):
    school = create_calendar(user, "School")

    result = read_json(scan_image(user, build_event(location="Hall"), calendar=school))

    [event] = list_events(user)
    assert (result["status"], result["eventId"]) == ("added", event["id"])
    assert (event["calendarId"], event["location"]) == (school["id"], "Hall")


def test_uncertain_scan_leads_to_its_review(user, scan_image):
    result = read_json(scan_image(user, build_event(confidence=0.5)))

    assert (result["status"], result["reviewId"]) == ("review", list_reviews(user)[0]["id"])


def test_scan_of_a_known_event_leads_to_that_event(user, scan_image):
    event = create_event(user)

    result = read_json(scan_image(user, build_event()))

    assert (result["status"], result["eventId"]) == ("duplicate", event["id"])


def test_scan_without_a_date_fails_with_its_reason(user, scan_image):
    result = read_json(scan_image(user))

    assert (result["status"], result["error"]) == ("failed", "No date found")


def test_outcome_of_a_scan_says_where_each_field_was_read(user, scan_image):
    evidence = Evidence(EvidenceField.TITLE, box=PageBox(0, 0.1, 0.2, 0.5, 0.1))
    result = read_json(scan_image(user, build_event(evidence=(evidence,))))

    [outcome] = read_json(user.get(f"/source-items/{result['sourceItemId']}"))["outcomes"]

    assert outcome["evidence"][0]["box"]["width"] == 0.5


def test_scan_does_not_count_as_an_email(user, scan_image):
    scan_image(user, build_event())

    assert get_me(user)["emailsProcessed"] == 0


def test_undo_removes_all_that_the_scan_filed_and_nothing_else(user, scan_image):
    create_event(user, title="Dentist")
    events = [build_event("Dentist"), build_event("Fair"), build_event("Disco", "2027-03-05 18:00")]

    undo_scan(user, read_json(scan_image(user, *events)))

    assert collect_values(list_events(user), "title") == ["Dentist"]


def test_undone_scan_can_be_scanned_into_another_calendar(user, scan_image):
    undo_scan(user, read_json(scan_image(user, build_event())))

    result = scan_image(user, build_event(), calendar=create_calendar(user, "School")).json

    assert result["status"] == "added"


def test_scanning_needs_plus(create_user, scan_image):
    user = create_user(tier=Tier.FREE)

    assert read_error(scan_image(user, build_event())) == (402, "plus_required")
    assert list_source_items(user) == []


@pytest.mark.parametrize(
    ("contents", "status"),
    [
        pytest.param([build_image() + bytes(15 * MEGABYTE)], 413, id="image over 15 MB"),
        pytest.param([build_pdf(1) + bytes(20 * MEGABYTE)], 413, id="PDF over 20 MB"),
        pytest.param([build_pdf(11)], 413, id="11 pages"),
        pytest.param([build_image()] * 11, 413, id="11 images"),
        pytest.param([b"Concert on 3 February"], 415, id="text"),
        pytest.param([b"GIF89a" + bytes(100)], 415, id="GIF"),
        pytest.param([b""], 415, id="empty"),
        pytest.param([build_image(), b"text"], 415, id="one bad page"),
    ],
)
def test_unsupported_or_oversized_file_is_refused_and_not_stored(app, user, contents, status):
    response = upload_files(user, *contents)

    assert response.status_code == status
    assert response.json["message"].startswith("Unsupported or too large file")
    assert list_source_items(user) + list_media_files(app) == []


def test_request_over_the_upload_limit_is_refused_unread(user):
    response = user.post(
        "/scan",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(scans.MAX_UPLOAD_BYTES + 1)},
    )

    assert read_error(response) == (413, "file_too_large")


def test_request_without_a_file_is_refused(user):
    assert read_error(upload_files(user)) == (422, "invalid")


@pytest.mark.usefixtures("no_wait")
def test_pdf_of_ten_pages_is_accepted_as_a_pdf(user):
    upload_files(user, build_pdf(10))

    assert collect_values(list_source_items(user), "kind") == ["pdf"]


def test_retried_upload_gives_the_first_result(user, scan_image):
    results = [scan_image(user, build_event(), idempotency_key="key-1").json for _ in range(2)]

    assert results[0] == results[1]
    assert len(list_source_items(user)) == 1


def test_idempotency_key_belongs_to_one_account(create_user, user, scan_image):
    other_user = create_user()

    for each_user in (user, other_user):
        scan_image(each_user, build_event(), idempotency_key="key-1")

    assert len(list_events(other_user)) == 1


@pytest.mark.usefixtures("no_wait")
def test_slow_scan_answers_202_and_can_be_polled(user, extractor, worker):
    response = upload_files(user, build_image(extractor.register_events(build_event())))
    assert (response.status_code, response.json["status"]) == (202, "processing")

    worker.run_queued_tasks()

    item = read_json(user.get(f"/source-items/{response.json['sourceItemId']}"))
    assert item["result"]["status"] == "added"


def test_waiting_scan_holds_no_database_connection(app, user, worker, monkeypatch):
    connection_counts = []

    def run_worker_instead_of_sleeping(seconds):
        connection_counts.append(get_engine(app).pool.checkedout())
        worker.run_queued_tasks()

    monkeypatch.setattr(scans.time, "sleep", run_worker_instead_of_sleeping)

    upload_files(user, build_image())

    assert connection_counts == [0]


def test_scans_are_rate_limited_with_a_message(user, scan_image, settings, monkeypatch):
    monkeypatch.setattr(settings, "scans_per_hour", 1)
    scan_image(user)

    response = scan_image(user)

    assert read_error(response) == (429, "too_many_requests")
    assert "scans" in response.json["message"]


def test_scan_limit_is_per_account(create_user, user, scan_image, settings, monkeypatch):
    monkeypatch.setattr(settings, "scans_per_hour", 1)
    scan_image(user)

    assert scan_image(create_user()).status_code == 200
