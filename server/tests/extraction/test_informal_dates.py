"""Days as people write them in short notes. Each note is sent on Monday 11 January 2027."""

from dataclasses import replace

import pytest

from letter_calendar.extraction.extractor import RuleBasedExtractor
from tests.extraction.emails import (
    create_context,
    create_message,
    extract_event,
    extract_events,
    is_filed,
    parse_moment,
)


@pytest.mark.parametrize(
    "words",
    [
        "on the 20th of this month",
        "on 20th (Wednesday)",
        "on 20th, January",
        "on 20^th January",
        "on January, 20",
        "on 20 - January - 2027",
        "Wed 20-1",
        "nxt Wed",
    ],
)
def test_reads_an_unusual_spelling(words):
    event = extract_event(f"The choir rehearsal is {words} at 7pm.")

    assert event.start == parse_moment("2027-01-20 19:00")


@pytest.mark.parametrize("word", ["tommorow", "tomorow", "tmw", "Tues"])
def test_reads_an_informal_day_after_its_time(word):
    event = extract_event(f"The choir rehearsal is at 7pm {word} in the hall.")

    assert event.start == parse_moment("2027-01-12 19:00")


def test_ends_a_year_where_a_time_runs_into_it():
    event = extract_event("Choir rehearsal\nWednesday, January 20, 20277:00 PM to 9:00 PM")

    assert event.start == parse_moment("2027-01-20 19:00")


def test_holds_an_ordinal_that_can_be_a_street():
    assert not is_filed(extract_event("The choir rehearsal is on 20th at 7pm in the Town Hall."))


def test_reads_no_day_in_the_number_of_a_floor():
    assert extract_events("Our new office is on the 20th floor. Come and have lunch there.") == ()


def test_takes_the_month_of_a_day_from_the_subject():
    event = extract_event("The rehearsal is on the 17th at 7pm.", subject="March rehearsal")

    assert event.start == parse_moment("2027-03-17 19:00")
    assert not is_filed(event)


def test_takes_the_week_of_a_weekday_from_the_subject():
    event = extract_event("The rehearsal is on Wednesday at 7pm.", subject="Choir next week")

    assert event.start == parse_moment("2027-01-20 19:00")
    assert not is_filed(event)


@pytest.mark.parametrize(
    ("words", "expected"),
    [("the Thursday before", "2027-02-04 18:00"), ("the following Monday", "2027-02-08 18:00")],
)
def test_counts_a_weekday_from_the_date_before_it(words, expected):
    body = f"The concert is on 6 February at 2pm. There is a rehearsal {words} at 6pm."

    _, rehearsal = extract_events(body)

    assert rehearsal.start == parse_moment(expected)
    assert not is_filed(rehearsal)


def test_corrects_a_past_month_by_the_weekday():
    event = extract_event("The next rehearsal is on Wednesday 20 December at 7pm.")

    assert event.start == parse_moment("2027-01-20 19:00")
    assert not is_filed(event)


def test_prefers_the_weekday_that_the_subject_confirms():
    event = extract_event("The rehearsal is on Wednesday 21 January at 7pm.", subject="20 January")

    assert event.start == parse_moment("2027-01-20 19:00")
    assert not is_filed(event)


def test_takes_the_day_from_the_subject_and_the_time_from_the_body():
    body = "The agenda is attached. Please read it. Jo will chair.\n\nWe start at 3pm in room 4."

    event = extract_event(body, subject="Agenda for Thursday's meeting")

    assert event.start == parse_moment("2027-01-14 15:00")


@pytest.mark.parametrize(
    ("subject", "body"),
    [
        ("Hello", "Meet in the lobby at 3pm."),
        ("Hello", "Please attend the safety briefing at 3pm."),
        ("Snowman building 3pm", "Bring gloves."),
    ],
)
def test_holds_a_time_without_a_day_on_the_day_of_writing(subject, body):
    event = extract_event(body, subject=subject)

    assert event.start == parse_moment("2027-01-11 15:00")
    assert not is_filed(event)


def test_reads_in_the_morning_as_the_next_day():
    event = extract_event("See you in the morning at 8:00 for breakfast.")

    assert event.start == parse_moment("2027-01-12 08:00")


@pytest.mark.parametrize(
    "body",
    [
        "The meeting was at 9am.",
        "We usually meet at 3pm.",
        "Our meeting in April will start at 3pm.",
        "Board meeting\nDate: 4 January 2027\nTime: 3pm",
    ],
)
def test_assumes_no_day_for_a_time_of_another_day(body):
    assert extract_events(body) == ()


@pytest.mark.parametrize(
    "body",
    [
        "I spoke to Ana and we agreed to meet for lunch on Thursday at 3pm.",
        "I was wondering if you can come to the rehearsal on Thursday at 3pm.",
        "Ana is available Thursday at 3pm to meet us.",
        "The plumber cannot come until Thursday at 3pm.",
        "Last chance to book the workshop on 14 January at 3pm!",
        "As usual, the rehearsal is on Thursday at 3pm.",
    ],
)
def test_keeps_a_plan_beside_words_of_another_role(body):
    assert extract_event(body).start == parse_moment("2027-01-14 15:00")


@pytest.mark.parametrize(
    "body",
    [
        "We met to discuss the lease on Friday at 2pm.",
        "Sorry I missed our appointment on Friday at 2pm.",
        "Concert tickets are available from Friday at 10am.",
    ],
)
def test_finds_no_plan_in_a_recollection_or_a_release(body):
    assert extract_events(body) == ()


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Tonight, 11 January | 7:00 - 9:00 PM", "2027-01-11 19:00"),
        ("3 January 20th, 7pm", "2027-01-20 19:00"),
        ("20 | 01 | 27\n7pm", "2027-01-20 19:00"),
        ("Wednesday 20 7:00 pm", "2027-01-20 19:00"),
        ("January 20 noon", "2027-01-20 12:00"),
        ("Hosted by:\n20 January, 7pm", "2027-01-20 19:00"),
    ],
)
def test_reads_a_date_line(line, expected):
    assert extract_event(f"Games Night\n{line}\nTown Hall").start == parse_moment(expected)


def test_reads_a_range_of_days_before_a_numeric_date():
    event = extract_event("Youth Camp\n03-05/02/2027\nTown Hall")

    assert (event.start, event.end) == (parse_moment("2027-02-03"), parse_moment("2027-02-06"))


def test_reads_a_weekday_as_the_date_in_the_subject():
    event = extract_event("The fair opens at 2pm on the Friday.", subject="Fair on 12 February")

    assert event.start == parse_moment("2027-02-12 14:00")


def test_holds_tomorrow_below_a_subject_that_says_today():
    event = extract_event("The lecture is tomorrow at 6pm in room 4.", subject="Lecture today")

    assert not is_filed(event)


def test_puts_the_early_hours_of_tonight_on_the_next_day():
    event = extract_event("The maintenance starts tonight at 1am.")

    assert event.start == parse_moment("2027-01-12 01:00")


def test_reads_a_numeric_date_in_the_order_of_its_spelled_form():
    event = extract_event("Quiz night on 3 June\nDate: 06/03/2027\nTime: 7pm")

    assert event.start == parse_moment("2027-06-03 19:00")


def test_keeps_this_saturday_beside_a_calendar_date():
    body = "The first regatta is this Saturday at the lake.\n\nThe AGM is on 3 March at 7pm."

    assert extract_events(body)[0].start == parse_moment("2027-01-16")


def test_reads_a_morning_time_in_an_evening_note_as_the_next_day():
    context = replace(create_context(), received_at=parse_moment("2027-01-11 21:00"))
    message = create_message("Please bring the lease to the 9am meeting.")

    (event,) = RuleBasedExtractor().extract_email(message.as_bytes(), context).events

    assert event.start == parse_moment("2027-01-12 09:00")


def test_reads_a_question_mark_between_two_moments_as_a_lost_dash():
    event = extract_event("Hackathon\nWhen: Thu 14 Jan 7pm ? Fri 15 Jan 9pm\nWhere: Town Hall")

    assert event.end == parse_moment("2027-01-15 21:00")
