from datetime import time, timedelta

import pytest

from tests.extraction.emails import extract_event, list_codes, parse_moment

CONCERT = "The concert is on 5 March"
POSTER = "Spring Concert\nFriday 5 March\n"


@pytest.mark.parametrize(
    "detail", ["at 7,30pm", "at 7 : 30 p . m .", "at half seven", "at 1930", "at 7.15 for 7.30"]
)
def test_reads_an_informal_time(detail):
    assert extract_event(f"{CONCERT} {detail}.").start.time() == time(19, 30)


def test_minutes_to_an_hour_are_not_a_range():
    assert extract_event(f"{CONCERT} at ten to eight.").start.time() == time(19, 50)


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("Book club is on 5 March at 7.30.", time(19, 30)),
        ("Your dentist appointment is on 5 March at 8.30.", time(8, 30)),
    ],
)
def test_kind_of_event_decides_am_or_pm(body, expected):
    event = extract_event(body)

    assert event.start.time() == expected
    assert "ambiguous_half_day" not in list_codes(event)


@pytest.mark.parametrize(
    "detail",
    [
        "It finishes at 9.",
        "We should be done by 9.",
        "It closes at 9pm.",
        "Please allow up to two hours.",
        "Your table is reserved for 2 hours.",
        "It lasts 1-2 hours.",
        "It won't take more than two hours.",
        "We must be out of the hall by 9.",
        "Duration: 02:00",
    ],
)
def test_reads_the_end_from(detail):
    assert extract_event(f"{CONCERT} at 7pm. {detail}").end.time() == time(21)


@pytest.mark.parametrize(
    "detail",
    [
        "Parking is free until 11pm.",
        "It takes 10 minutes to walk from the station.",
        "The drive takes 40 minutes.",
        "I can't get there until 7.30.",
        "Afterwards we go to the pub until 11pm.",
        "Objectors have ten minutes in total.",
        "Allow 45 minutes for boot fitting.",
        "We hold tables for 15 minutes.",
        "There will be a 20-minute talk and then questions.",
    ],
)
def test_invents_no_end_from(detail):
    assert extract_event(f"{CONCERT} at 7pm. {detail}").end is None


@pytest.mark.parametrize(
    "detail", ["Sam returns at 9pm.", "The kettle takes 20 minutes.", "I must be home for 9pm."]
)
def test_holds_an_end_that_may_not_be_the_events(detail):
    assert "uncertain_end" in list_codes(extract_event(f"{CONCERT} at 7pm. {detail}"))


def test_sunset_is_not_the_start():
    assert extract_event(f"{CONCERT}. Sunset is at 6.10pm. We meet at 5pm.").start.hour == 17


@pytest.mark.parametrize(
    ("times", "start", "end"),
    [("11am-12am", 11, 12), ("12am-3pm", 12, 15), ("04:00-05:00 pm", 16, 17)],
)
def test_reads_a_careless_range_as_it_is_meant(times, start, end):
    event = extract_event(POSTER + times)

    assert (event.start.hour, event.end.hour) == (start, end)


def test_hours_of_a_facility_are_not_the_start():
    event = extract_event("The book fair is on 6 February. The car park is locked at 6pm.")

    assert event.start == parse_moment("2027-02-06")


@pytest.mark.parametrize(
    "times", ["Coffee from 7pm, talk at 7.30pm", "7pm doors, 7.30pm music", "7PM DOORS 7.30PM SHOW"]
)
def test_starts_after_a_prelude(times):
    assert extract_event(POSTER + times).start.time() == time(19, 30)


def test_holds_a_start_that_follows_a_reception():
    assert "several_times" in list_codes(extract_event(f"{POSTER}Reception 6pm, dinner 7pm"))


@pytest.mark.parametrize("times", ["10am = 4pm", "10am\t4pm", "10-4", "From: 10am\nTo: 4pm"])
def test_reads_a_range_on_a_poster(times):
    event = extract_event(POSTER + times)

    assert (event.start.time(), event.end.time()) == (time(10), time(16))


def test_running_order_ends_with_its_last_entry():
    event = extract_event(f"{POSTER}7-7.15pm Welcome\n7.15-8.15pm Songs\n8.15-9pm Dancing")

    assert event.end.time() == time(21)


@pytest.mark.parametrize(
    ("zone", "hours"),
    [("Houston time", -6), ("(Europe/Berlin)", 1), ("America/New_York", -5), ("UTC+5:30", 5.5)],
)
def test_reads_a_zone_from(zone, hours):
    assert extract_event(f"{CONCERT} at 7pm {zone}.").start.utcoffset() == timedelta(hours=hours)


def test_city_after_the_time_of_an_online_event_is_its_zone():
    event = extract_event("The webinar is on 5 March at 7pm (Hong Kong).")

    assert event.start.utcoffset() == timedelta(hours=8)


def test_time_of_a_routine_is_not_the_start():
    body = "The book fair is on 6 February. Breakfast club starts at 7.30am as usual."

    assert extract_event(body).start == parse_moment("2027-02-06")


def test_minutes_past_the_hour_are_added():
    assert extract_event(f"{CONCERT} at ten past 7pm.").start == parse_moment("2027-03-05 19:10")
