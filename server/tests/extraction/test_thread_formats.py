import pytest

from tests.extraction.emails import create_message, extract_event, extract_message, parse_moment

BODY = "The concert is on 20 January at 7pm in the main hall."
NOTES_HEADERS = "To: Al Smith/Acme@Acme, Di\nJones/Acme@Acme\ncc:\n\nSubject: News"
OPENINGS = {
    "lotus notes": f"Jo Bloggs\n01/08/2027 09:14 AM\n{NOTES_HEADERS}",
    "lotus notes wrapped marker": "----- Forwarded by Al Smith/Acme on 01/09/2027\n10:20 AM -----"
    f"\n\nJo Bloggs <jo@example.com> on 01/08/2027 09:14:05 AM\n{NOTES_HEADERS}",
    "outlook wrapped sender": "-----Original Message-----\nFrom: Jo Bloggs\n[mailto:jo.bloggs+20"
    "\nacme@example.com]\nSent: Friday, January 08, 2027 9:14 AM\nTo: Al\nSubject: News",
    "raw headers": "Return-Path: <jo@example.com>\nMessage-ID: <1@example.com>\n"
    "Date: Fri, 8 Jan 2027 09:14:00 +0000\nFrom: Jo <jo@example.com>\nSubject: News",
    "groupwise": '>>> "Jo Bloggs" <jo@example.com> 01/08/27 09:14AM >>>',
    "yahoo": "--- On Fri, 1/8/27, Jo <jo@example.com> wrote:",
    "aol": "In a message dated 1/8/2027 9:14:00 AM Eastern Standard Time,\njo@example.com writes:",
    "gmail": "2027-01-08 9:14 GMT+00:00 Jo Bloggs <jo@example.com>:",
    "german": "Am 08.01.2027 um 09:14 schrieb Jo Bloggs:",
}


@pytest.mark.parametrize("client", OPENINGS)
def test_opening_of_an_earlier_message_is_left_out_of_the_text(client):
    message = create_message(f"See below.\n\n{OPENINGS[client]}\n\n{BODY}", subject="Re: News")

    assert extract_message(message, "en-US").text.endswith(f"See below.\n\n———\n\nNews\n\n{BODY}")


def test_body_that_ends_in_a_timestamp_is_not_an_opening():
    event = extract_event("Maintenance window: 05/03/2027 22:00 - 06/03/2027 04:00")

    assert event.start == parse_moment("2027-03-05 22:00")


@pytest.mark.parametrize(
    "body",
    [
        "    We would like to remind every member that the concert is on January\n"
        "    20 at 7pm in the main hall, and we hope to see all of you there.",
        "We would like to remind every member that the concert is on January\n\n"
        "20 at 7pm in the main hall, and we very much hope to see every one\n\nof you there.",
        "We would like to remind every one of our members that the winter concert\n"
        "is\non January\n20 at 7pm in the main hall, and we hope to see all of you there.",
    ],
    ids=["indented", "double-spaced", "wrapped twice"],
)
def test_date_is_read_across_a_line_break(body):
    assert extract_event(body).start == parse_moment("2027-01-20 19:00")


def test_question_mark_from_a_lost_charset_is_a_dash():
    event = extract_event("The concert is on 20 January, 19:00?21:00.")

    assert event.end == parse_moment("2027-01-20 21:00")


def test_struck_out_date_is_read_when_a_cancellation_has_no_other():
    html = "<p>Your massage is cancelled.</p><p><s>20 January at 7pm</s></p>"

    assert extract_event(html, subtype="html").start == parse_moment("2027-01-20 19:00")
