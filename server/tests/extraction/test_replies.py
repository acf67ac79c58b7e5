import pytest

from letter_calendar.extraction.types import ChangeKind
from tests.extraction.emails import extract_event, extract_events, is_filed, parse_moment

ATTRIBUTION = "\n\nOn 10 Jan 2027, at 09:00, Jo wrote:\n> "
OPTIONS = f"{ATTRIBUTION}Coffee on Wednesday at 10am or Thursday at 3pm?"
PROPOSAL = f"{ATTRIBUTION}Coffee on Thursday at 3pm?"
BOOKING = f"{ATTRIBUTION}Coffee is booked for Thursday at 3pm at Luigi's."


def format_forward(day, body):
    return (
        "---------- Forwarded message ----------\nFrom: Jo <jo@example.com>\n"
        f"Date: {day} Jan 2027 at 09:00\nSubject: Concert\nTo: Al\n\n{body}\n\n"
    )


@pytest.mark.parametrize("reply", ["Thursday is good.", "3pm please.", "The second one works."])
def test_reply_selects_one_option(reply):
    event = extract_event(reply + OPTIONS, subject="Re: Coffee")

    assert event.start == parse_moment("2027-01-14 15:00")


def test_reply_gives_a_proposal_another_day():
    event = extract_event(f"I'm away Thursday but Friday is fine.{PROPOSAL}", subject="Re: Coffee")

    assert event.start == parse_moment("2027-01-15 15:00")


def test_request_for_another_time_moves_a_booking():
    event = extract_event(f"Can we make it 4pm?{BOOKING}", subject="Re: Coffee")

    assert (event.change_kind, event.start) == (ChangeKind.MOVED, parse_moment("2027-01-14 16:00"))


def test_unrelated_time_in_a_reply_leaves_the_start():
    event = extract_event(f"My train gets in at 2:40pm.{BOOKING}", subject="Re: Coffee")

    assert event.start == parse_moment("2027-01-14 15:00")


def test_later_forwarded_message_replaces_the_event_that_it_moves():
    body = format_forward(10, "The concert has moved to 21 January at 7pm.") + format_forward(
        8, "The concert is on 20 January at 7pm."
    )

    assert extract_event(body, subject="Fwd: Concert").start == parse_moment("2027-01-21 19:00")


def test_note_above_a_forward_adds_its_own_event():
    body = "Also, lunch with Al is on 22 January at 1pm.\n\n" + format_forward(
        8, "The concert is on 20 January at 7pm."
    )

    assert len(extract_events(body, subject="Fwd: Concert")) == 2


def test_reply_cancels_the_quoted_event_and_announces_the_next():
    reply = "This one is cancelled. Our next coffee is on 21 January at 3pm."

    events = extract_events(reply + BOOKING, subject="Re: Coffee")

    assert [event.change_kind for event in events] == [ChangeKind.CANCELLED, None]


@pytest.mark.parametrize("reply", ["That should read 4pm.", "Correction: 4pm, not 3pm."])
def test_reply_corrects_the_time(reply):
    event = extract_event(reply + BOOKING, subject="Re: Coffee")

    assert event.start == parse_moment("2027-01-14 16:00")


def test_reply_that_moves_the_day_keeps_the_time():
    event = extract_event(f"It has moved to Friday.{BOOKING}", subject="Re: Coffee")

    assert event.start == parse_moment("2027-01-15 15:00")


def test_writers_own_plans_move_nothing():
    event = extract_event(f"I'm in York on Wednesday at 5pm.{BOOKING}", subject="Re: Coffee")

    assert event.start == parse_moment("2027-01-14 15:00")


def test_refused_slot_is_no_event():
    reply = "I have a class on Thursday at 3pm. Friday at 3pm works."

    event = extract_event(reply + PROPOSAL, subject="Re: Coffee")

    assert event.start == parse_moment("2027-01-15 15:00")


def test_reminder_files_the_quoted_event():
    quote = f"{ATTRIBUTION}The quiz night is on Friday 5 February at 7pm in the Town Hall."

    assert is_filed(extract_event(f"Just a reminder!{quote}", subject="Re: Quiz night"))


def test_note_that_corrects_the_room_holds_the_forwarded_event():
    body = "We are in Room 9 now.\n\n" + format_forward(
        8, "The concert is on 20 January at 7pm in Room 4."
    )

    assert not is_filed(extract_event(body, subject="Fwd: Concert"))


def test_reply_about_one_day_leaves_the_other_quoted_events():
    quote = f"{ATTRIBUTION}The quiz is on 5 February at 7pm. The concert is on 9 February at 6pm."

    events = extract_events(f"The quiz on 5 February at 7pm is cancelled.{quote}")

    assert [event.title for event in events] == ["Quiz", "Concert"]


def test_reminder_with_news_leaves_the_quoted_event_held():
    quote = f"{ATTRIBUTION}The quiz night is on Friday 5 February at 7pm in the Town Hall."

    assert not is_filed(extract_event(f"Reminder: it is now online.{quote}", subject="Re: Quiz"))


@pytest.mark.parametrize("reply", ["Is this cancelled?", "My bus was cancelled, but I'll walk."])
def test_reply_cancels_nothing(reply):
    assert extract_event(reply + BOOKING, subject="Re: Coffee").change_kind is None


def test_reply_takes_its_end_from_a_quote_without_a_date():
    body = f"The workshop is on Friday at 2pm.{ATTRIBUTION}The room is yours from 2 to 4pm."

    assert extract_event(body, subject="Re: Room").end == parse_moment("2027-01-15 16:00")


def test_reply_takes_its_time_from_a_quote_without_a_date():
    body = f"Dinner on Friday is fine.{ATTRIBUTION}We could eat at 7pm."

    assert extract_event(body, subject="Re: Dinner").start == parse_moment("2027-01-15 19:00")


def test_move_takes_the_location_of_the_event_that_it_names():
    quote = (
        f"{ATTRIBUTION}The quiz is on 5 February at 7pm in the Town Hall.\n>\n"
        "> The concert is on 9 February at 6pm in the Scout Hut."
    )

    events = extract_events(f"The concert has moved to 16 February at 6pm.{quote}")

    assert events[0].location == "Scout Hut"


def test_note_settles_a_forwarded_proposal():
    body = "The concert is on 20 January at 7pm.\n\n" + format_forward(8, "How about 20 January?")

    assert extract_event(body, subject="Fwd: Concert").start == parse_moment("2027-01-20 19:00")


def test_reply_with_another_day_at_the_same_time_moves_a_booking():
    event = extract_event(f"How about 22 January, same time?{BOOKING}", subject="Re: Coffee")

    assert event.start == parse_moment("2027-01-22 15:00")


def test_later_forwarded_message_with_another_time_holds_the_earlier_one():
    body = format_forward(10, "The concert is on 21 January at 8pm.") + format_forward(
        8, "The concert is on 20 January at 7pm."
    )

    earlier, _ = extract_events(body, subject="Fwd: Concert")

    assert not is_filed(earlier)


def test_reply_with_another_time_moves_an_event_with_a_doubtful_title():
    body = f"We'll do Thursday at 4pm.{ATTRIBUTION}Confirmed for Thursday at 11am."

    event = extract_event(body, subject="Re: Paperwork")

    assert event.previous_start == parse_moment("2027-01-14 11:00")
