import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes, parse_moment


@pytest.mark.parametrize(
    "days",
    [
        "9 and 10 February at 8.30am",
        "8.30am on Tuesday 9 February & Wednesday 10 February",
        "Tuesday 9 February 8.30am-1pm and Wednesday 10 February 8.30am-1pm",
    ],
)
def test_consecutive_days_with_the_same_hours_are_a_daily_series(days):
    event = extract_event(f"First aid class\n\nWhen: {days}\nWhere: Room 4")

    assert event.start == parse_moment("2027-02-09 08:30")
    assert event.rrule == "FREQ=DAILY;UNTIL=20270210T235959Z"


def test_days_with_a_gap_are_separate_events():
    events = extract_events("The play is on 9 and 11 February at 7pm in the Corn Hall.")

    assert [event.start.day for event in events] == [9, 11]


def test_consecutive_days_with_different_hours_are_separate_events():
    events = extract_events("The play is on 9 February at 7pm and 10 February at 2pm.")

    assert [event.start.hour for event in events] == [19, 14]


def test_consecutive_days_to_choose_from_are_separate_events():
    events = extract_events("The same class is repeated on 9 and 10 February at 2pm in Room 4.")

    assert [event.start.day for event in events] == [9, 10]


def test_wrong_weekday_of_a_later_listed_day_holds_the_series():
    event = extract_event("The play is on Tuesday 9 February and Friday 10 February at 7pm.")

    assert "weekday_conflict" in list_codes(event)


def test_listed_night_shifts_are_a_daily_series():
    event = extract_event("Your night shifts are on 12 and 13 March, 10pm-6am at Elm Hospital.")

    assert event.rrule == "FREQ=DAILY;UNTIL=20270313T235959Z"


def test_listed_days_of_a_stay_are_no_series():
    event = extract_event("The retreat is on 13 and 14 March at Elm Lodge, starting at 10am.")

    assert event.rrule is None


def test_weekdays_give_the_start_and_end_of_listed_days():
    event = extract_event(
        "Scout camp is on 13 and 14 March at Elm Wood. "
        "Drop off at 10am on Saturday and collect at 2pm on Sunday."
    )

    assert event.start == parse_moment("2027-03-13 10:00")
    assert event.end == parse_moment("2027-03-14 14:00")


def test_appointment_on_the_first_listed_day_is_kept():
    events = extract_events(
        "Parents' evenings are on 10 and 11 March. Your appointment is on 10 March at 5.10pm."
    )

    assert parse_moment("2027-03-10 17:10") in [event.start for event in events]
