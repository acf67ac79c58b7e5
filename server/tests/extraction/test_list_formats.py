import pytest

from tests.extraction.emails import (
    create_message,
    extract_event,
    extract_events,
    extract_message,
    list_codes,
)


def read_text(body):
    return extract_message(create_message(body, subject="")).text


def format_digest_entry(number, subject, body):
    return (
        f"Message: {number}\nDate: Sun, 10 Jan 2027 09:00:00 +0000\nFrom: Jo <jo@example.com>\n"
        f"Subject: {subject}\n\n{body}\n\n------------------------------\n\n"
    )


def test_each_message_of_a_digest_gives_its_event():
    body = format_digest_entry(1, "Quiz", "The quiz is on 5 February at 7pm.")
    body += format_digest_entry(2, "Concert", "The concert is on 9 February at 6pm.")

    events = extract_events(body, subject="Village Digest, Vol 3, Issue 2")

    assert sorted(event.title for event in events) == ["Concert", "Quiz"]


def test_introduced_quotation_belongs_to_the_message():
    body = "Here is their notice:\n\n> The quiz is on 5 February at 7pm."

    assert "earlier_message" not in list_codes(extract_event(body))


def test_headers_on_one_line_start_a_quoted_message():
    body = "Fine.\n\nJo Day 01/08/2027 08:30 AM  To: Al  cc: Bo  Subject: Quiz\n\nBring a pen."

    assert "cc:" not in read_text(body)


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("Fish&nbsp;&amp; chips", "Fish & chips"),
        ("?\tBring a pen", "• Bring a pen"),
        ("Town Hall ? side door", "Town Hall – side door"),
        ("-----BEGIN PGP SIGNED MESSAGE-----\nHash: SHA1\n\nHello", "Hello"),
    ],
)
def test_repairs_text_that_a_gateway_damaged(body, expected):
    assert read_text(body) == expected


def test_sender_and_sent_time_start_a_quoted_message():
    body = "Agreed.\n\nFrom: Jo Day\nSent: Friday, January 8, 2027 8:03 PM\nBring a pen."

    assert "Sent:" not in read_text(body)
