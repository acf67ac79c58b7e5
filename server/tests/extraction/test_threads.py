import pytest

from letter_calendar.extraction.types import ChangeKind, EvidenceField
from tests.extraction.emails import (
    create_message,
    extract_event,
    extract_message,
    is_filed,
    list_codes,
    parse_moment,
)

SENDER = "From: Oak School <office@example.com>"
BODY = "The concert is on Wednesday at 7pm in the main hall."
FORWARDS = {
    "gmail": f"---------- Forwarded message ---------\n{SENDER}\n"
    f"Date: Fri, 8 Jan 2027 at 09:00\nSubject: News\nTo: <jo@example.com>\n\n{BODY}",
    "outlook": f"________\n{SENDER}\nSent: 08 January 2027 09:00\nTo: Jo\nSubject: News\n\n{BODY}",
    "apple": f"Begin forwarded message:\n\n> {SENDER}\n> Date: 8 January 2027 at 09:00:00 GMT\n"
    f"> Subject: News\n>\n> {BODY}",
    "yahoo": f"----- Forwarded Message ----- {SENDER}To: jo@example.com"
    f"Sent: Friday, January 8, 2027, 09:00:00 AM GMTSubject: News\n{BODY}",
}
QUOTE = "\n\nOn 8 Jan 2027, at 09:00, Jo wrote:\n> Dinner on Friday 22 January at 7pm at Luigi's."


@pytest.mark.parametrize("client", FORWARDS)
def test_forward_has_the_original_sender_and_text(client):
    extraction = extract_message(create_message(FORWARDS[client], subject="Fwd: News"))

    assert (extraction.sender, extraction.text) == ("Oak School", f"News\n\n{BODY}")


def test_relative_date_counts_from_the_original_message():
    body = FORWARDS["gmail"].replace("on Wednesday", "in five days")

    assert extract_event(body, subject="Fwd: News").start == parse_moment("2027-01-13 19:00")


def test_relative_date_of_a_forward_without_headers_is_held():
    assert list_codes(extract_event(BODY, subject="Fwd: Concert")) == ["unknown_sent_date"]


def test_attached_message_is_read():
    message = create_message("See attached", subject="Fwd: News")
    message.add_attachment(create_message(BODY, sender="Oak School <office@example.com>"))

    extraction = extract_message(message)

    assert (extraction.sender, extraction.events[0].title) == ("Oak School", "Concert")


def test_evidence_points_into_the_forwarded_text_below_a_note():
    extraction = extract_message(create_message(f"FYI\n\n{FORWARDS['gmail']}", subject="Fwd: News"))

    highlights = [
        (item.field, extraction.text[item.span.start : item.span.end])
        for item in extraction.events[0].evidence
    ]
    assert highlights == [
        (EvidenceField.TITLE, "concert"),
        (EvidenceField.TIME, "Wednesday"),
        (EvidenceField.TIME, "7pm"),
        (EvidenceField.LOCATION, "main hall"),
    ]


@pytest.mark.parametrize("note", ["I think it starts at 6pm really", "They mean the 20th."])
def test_note_that_contradicts_the_forward_holds_its_event(note):
    event = extract_event(f"{note}\n\n{FORWARDS['gmail']}", subject="Fwd: News")

    assert list_codes(event) == ["conflicting_sources"]


def test_reply_with_a_new_date_moves_the_quoted_event():
    event = extract_event(f"Dinner is Saturday 23 January at 8pm.{QUOTE}", subject="Re: dinner")

    assert (event.change_kind, event.previous_start) == (
        ChangeKind.MOVED,
        parse_moment("2027-01-22 19:00"),
    )


def test_reply_without_a_date_cancels_the_quoted_event():
    event = extract_event(f"Sorry, it's cancelled.{QUOTE}", subject="Re: dinner")

    assert (event.change_kind, event.start) == (
        ChangeKind.CANCELLED,
        parse_moment("2027-01-22 19:00"),
    )


def test_note_gives_the_forwarded_event_its_end():
    note = "The concert is on Wednesday from 7 to 9pm."

    event = extract_event(f"{note}\n\n{FORWARDS['gmail']}", subject="Fwd: News")

    assert event.end == parse_moment("2027-01-13 21:00")


def test_note_that_calls_the_forwarded_event_provisional_holds_it():
    event = extract_event(f"Pencil this in.\n\n{FORWARDS['gmail']}", subject="Fwd: News")

    assert list_codes(event) == ["tentative"]


def test_ticket_with_from_and_to_lines_is_not_a_forward():
    body = "Your train\n\nFrom: Leeds\nTo: York\nDate: 3 March 2027\nDeparts: 09:06"

    assert extract_event(body).title == "Train to York"


@pytest.mark.parametrize("subject", ["EXTERNAL: FW: News", "One for you"])
def test_forward_is_recognized_under_an_altered_subject(subject):
    assert is_filed(extract_event(f"FYI\n\n{FORWARDS['outlook']}", subject=subject))


def test_note_that_names_the_events_weekday_leaves_it_filed():
    forward = FORWARDS["gmail"].replace("on Wednesday", "on Wednesday 27 January")

    assert is_filed(extract_event(f"Can you drive on Wednesday?\n\n{forward}", subject="Fwd: News"))


def test_forwarded_series_that_has_ended_is_dropped():
    series = "every day from 8 January until 9 January"
    message = create_message(FORWARDS["gmail"].replace("on Wednesday", series), subject="Fwd: News")

    assert extract_message(message).events == ()


def test_note_that_declines_the_forwarded_event_holds_it():
    note = "We can't make the concert on Wednesday at 7pm."

    assert not is_filed(extract_event(f"{note}\n\n{FORWARDS['gmail']}", subject="Fwd: News"))
