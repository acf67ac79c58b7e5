"""The date that "tomorrow" counts from, by the form of a forward's headers."""

import pytest

from letter_calendar.extraction.reading.thread import split_thread
from tests.extraction.emails import extract_event, list_codes, parse_moment

BODY = "\n\nThe quiz night is tomorrow at 7pm at Oak Hall."


@pytest.mark.parametrize(
    "headers",
    [
        "---- Original message ----From: Jo <jo@example.com> Date: 10/01/2027 18:02 To: Al "
        "Subject: Quiz",
        "From: Jo <jo@example.com> Sent: Sunday, 10 January 2027 6:02 PMTo: AlSubject: Quiz",
        "From: jo@example.com\nTo: Al\nSent: Sunday, 10 Jan, 27 At 18:02\nSubject: Quiz",
        "Sent: Sunday, 10 January 2027 18:02\nTo: Al\nSubject: Quiz",
        "Jo Vale      To: Al\n      cc:\n10/01/2027      Subject: Quiz\n06:02 PM",
        "Jo Vale\n10/01/2027 18:02\n\nTo\nAl\ncc\n\nSubject\nQuiz",
    ],
)
def test_relative_date_counts_from_the_forwarded_header(headers):
    event = extract_event(headers + BODY, subject="Fwd: Quiz")
    assert event.start == parse_moment("2027-01-11 19:00")


def test_relative_date_below_a_marker_without_a_date_is_held():
    event = extract_event("Begin forwarded message:" + BODY, subject="Quiz")
    assert "unknown_sent_date" in list_codes(event)


def test_unmarked_overflow_of_a_quoted_line_stays_in_the_quotation():
    body = "Fine.\n\n> I am away on Monday, but I could come over to yours on any day\nafter that."
    reply, quoted = split_thread(body, "Re: Visit", "Jo")
    assert (reply.join_body(), quoted.lines[-1]) == ("Fine.", "after that.")
