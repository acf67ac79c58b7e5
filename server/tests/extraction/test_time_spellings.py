from datetime import UTC, date, datetime, time

import pytest

from tests.extraction.emails import extract_event, list_codes, parse_moment

PICNIC = "The choir picnic is on 6 February"


def read_hours(detail):
    event = extract_event(f"{PICNIC}{detail}")
    return event.start.time(), event.end and event.end.time()


@pytest.mark.parametrize(
    "detail",
    [
        " at Birch Lake, 11 to 3.",
        ". It's 11-3 at the lake.",
        " between about 11:00 and 15:00.",
        ", 11am. - 3pm",
        " from 11:00 (11am) to 15:00 (3pm).",
        " from 11-3 our time.",
        ", 11:00 to 3:00 each day.",
        ". Drop off 11, pick up 3.",
        ", with an 11.00 start and a 3.00 finish.",
    ],
)
def test_reads_a_range_in(detail):
    assert read_hours(detail) == (time(11), time(15))


def test_score_after_a_date_is_no_range():
    assert extract_event(f"{PICNIC}, weather permitting, 3-2.").is_all_day


@pytest.mark.parametrize(
    "detail",
    [
        ", the 10.30 sitting.",
        ". First pitch 10:30.",
        " at 10:30 .am",
        "\nTime: after 10.30am",
        " 1030",
        " at 10-30am",
        "\nTime: 10:30 Duration: unknown",
        ", gates 9.30, singing 10.30.",
    ],
)
def test_reads_a_start_in(detail):
    assert read_hours(detail) == (time(10, 30), None)


def test_predicted_race_time_is_no_time_of_day():
    event = extract_event("Predicted time: 1:50\nRace date: 6 February\nStart time: 9:30am")

    assert "several_times" not in list_codes(event)


@pytest.mark.parametrize(
    "detail", ["11am/cst", "5pm-GMT", "5pm Universal Time", "11am Central because of the clinic"]
)
def test_reads_a_zone_in(detail):
    event = extract_event(f"The planning call is on 3 February at {detail}.", locale="en-US")

    assert event.start == datetime(2027, 2, 3, 17, tzinfo=UTC)


@pytest.mark.parametrize(
    "detail", [" on Zoom (EST).", ", that's Eastern.", "\nEastern Time - US & Canada"]
)
def test_reads_a_zone_that_stands_apart(detail):
    event = extract_event(f"The planning call is on 3 February at 12pm{detail}")

    assert event.start == datetime(2027, 2, 3, 17, tzinfo=UTC)


def test_greeting_does_not_give_the_half_of_the_day():
    assert extract_event("Morning all, the quiz is on 3 March at 8.").start.time() == time(20)


def test_evening_event_nearby_does_not_move_an_assembly():
    event = extract_event("The assembly is on 3 March at 9.30, a week ahead of the disco.")

    assert event.start.time() == time(9, 30)


def test_half_past_seven_is_the_evenings_if_nothing_suggests_the_morning():
    assert "ambiguous_half_day" not in list_codes(extract_event(f"{PICNIC} at 7.30."))


def test_holds_an_airport_taxi_without_am_or_pm():
    event = extract_event("Your airport taxi is booked for 3 March at 5.30.")

    assert "ambiguous_half_day" in list_codes(event)


def test_utc_is_on_the_24_hour_clock():
    assert read_hours(" at 2:00 UTC.") == (time(2), None)


def test_short_range_after_around_gives_no_end():
    assert read_hours(" around 5-5.30pm.") == (time(17), None)


def test_ordinal_before_a_name_is_no_day():
    assert extract_event("Come to the 5th International Fair on 3 May.").start == date(2027, 5, 3)


def test_day_takes_the_month_of_the_sentence_before():
    event = extract_event("The reunion is in March. Dinner is on the 20th at 7pm.")

    assert event.start == parse_moment("2027-03-20 19:00")


@pytest.mark.parametrize(
    "day",
    ["the Saturday of half term", "the Saturday after this one", "next weekend, on Saturday"],
)
def test_holds_a_weekday_of_another_week(day):
    assert "ambiguous_week" in list_codes(extract_event(f"Dinner is {day} at 7pm."))


def test_reads_weekdays_inside_a_range_of_dates():
    event = extract_event("The book fair runs from 6th (Sat) to 8th (Mon) Feb 2027.")

    assert (event.start, event.end) == (date(2027, 2, 6), date(2027, 2, 9))


@pytest.mark.parametrize(
    ("offset", "expected"),
    [
        ("in two months", "2027-03-11"),
        ("three days after 12 February", "2027-02-15"),
        ("a week before 12 February", "2027-02-05"),
    ],
)
def test_counts_an_offset(offset, expected):
    event = extract_event(f"Your check-up is {offset} at 10am.")

    assert event.start == parse_moment(f"{expected} 10:00")


def test_holds_an_offset_in_months():
    assert "ambiguous_week" in list_codes(extract_event("Your check-up is in two months at 10am."))


@pytest.mark.parametrize(
    "remark", ["Bring your 2.50!", "I've booked you for 4.", "I'm on the 5.30 from Leeds."]
)
def test_reads_no_start_in(remark):
    assert extract_event(f"{PICNIC}. {remark}").is_all_day


def test_price_after_a_time_is_no_time():
    assert read_hours(", doors 7pm, entry 7.50.") == (time(19), None)


def test_zone_in_a_signature_is_not_the_events():
    event = extract_event(f"{PICNIC} at 2pm.\n\nMountain Time Catering")

    assert event.start == parse_moment("2027-02-06 14:00")


def test_small_hour_of_a_weekdays_morning_is_at_night():
    event = extract_event("The party is on Sat 6 March at 8pm. It finishes at 1 on Sunday morning.")

    assert event.end == parse_moment("2027-03-07 01:00")
