import pytest

from tests.extraction.emails import (
    extract_event,
    extract_events,
    is_filed,
    list_codes,
    parse_moment,
)

CONCERT = "The concert is {} at 6pm in Room 4."


def list_start_days(body):
    return [event.start.day for event in extract_events(body)]


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        ("tomorrow, Wednesday,", "12 January is a Tuesday, but this says Wednesday"),
        ("tomorrow (Wednesday)", "12 January is a Tuesday, but this says Wednesday"),
        ("Wednesday (tomorrow)", "12 January is a Tuesday, but this says Wednesday"),
        ("on Saturday 6 January", "6 January is a Wednesday, but this says Saturday"),
        ("on Friday 5 February 2026", "5 February 2026 is a Thursday, but this says Friday"),
        ("Friday 4 - Monday 6 June", "6 June is a Sunday, but this says Monday"),
    ],
)
def test_weekday_conflict_names_both_days(day, expected):
    assert extract_event(CONCERT.format(day)).hold_reasons[0].message == expected


def test_weekday_in_parentheses_after_the_time_is_compared():
    event = extract_event("The concert is on 14 January at 6pm (Friday) in Room 4.")

    assert event.hold_reasons[0].message == "14 January is a Thursday, but this says Friday"


def test_tomorrow_can_start_a_list_of_weekdays():
    event = extract_event(CONCERT.format("tomorrow, Wednesday and Thursday"))

    assert (event.start.day, event.rrule) == (12, "FREQ=DAILY;UNTIL=20270114T235959Z")


def test_past_date_in_the_past_tense_is_not_corrected():
    assert extract_events("The meeting was on Saturday 6 January at 6pm in Room 4.") == ()


@pytest.mark.parametrize("verb", ["was on", "used to be on"])
def test_coming_date_in_the_past_tense_is_held(verb):
    assert not is_filed(extract_event(f"The meeting {verb} Saturday 6 February at 6pm in Room 4."))


@pytest.mark.parametrize("day", ["Saturday, Nobember 13th", "Saturday 13 Fbruary"])
def test_weekday_before_a_misspelled_month_is_held(day):
    assert "ambiguous_week" in list_codes(extract_event(CONCERT.format(f"on {day}")))


def test_word_like_a_month_needs_a_day_to_be_doubtful():
    event = extract_event("The Saturday match is at 3pm at Oak Park.")

    assert "ambiguous_week" not in list_codes(event)


@pytest.mark.parametrize(
    "days", ["14th and 15th", "the 14th & 15th", "14th and Friday 15th January"]
)
def test_two_ordinals_share_a_time(days):
    event = extract_event(f"Meeting on {days} at 3pm in Room 4.")

    assert (event.start.day, event.rrule) == (14, "FREQ=DAILY;UNTIL=20270115T235959Z")


def test_position_of_a_weekday_is_no_day_of_the_month():
    assert 2 not in list_start_days("We hold the quiz on the 2nd Saturday, at 7pm in Room 4.")


def test_date_wraps_before_its_day():
    event = extract_event("Please come to our summer concert on Saturday, July\n24. It is at 3pm.")

    assert event.start == parse_moment("2027-07-24 15:00")


def test_subject_decides_which_week_next_means():
    event = extract_event("We meet at 6pm next Thursday.", subject="Book club 14 January")

    assert event.start == parse_moment("2027-01-14 18:00")


def test_spelled_date_decides_the_order_of_a_numeric_date():
    body = "Team night out\n06/03/2027\n18:30 - 23:00\n\nJoin us on Saturday 6th March."

    assert extract_event(body, locale="en-US").start.month == 3


def test_note_without_a_day_has_its_own_reason():
    assert "missing_day" in list_codes(extract_event("Meet in the lobby at 11:30."))


@pytest.mark.parametrize(
    "body",
    [
        "The survey will shut down on Friday 5 February at 5pm.",
        "The booking system will re-open on Friday 5 February at 9am.",
        "We've refunded the fare for the 07:15 coach on 9 January.",
        "Yard open 8.30-5.30, half day Saturday.",
    ],
)
def test_date_that_nobody_attends_is_no_event(body):
    assert extract_events(body) == ()


def test_time_instead_of_a_bare_hour_is_a_move():
    event = extract_event("The rehearsal on 16 January starts at 4pm instead of 7.")

    assert "moved" in list_codes(event)
