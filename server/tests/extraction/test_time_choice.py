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
    ],
)
def test_reads_the_end_from(detail):
    assert extract_event(f"{CONCERT} at 7pm. {detail}").end.time() == time(21)


@pytest.mark.parametrize(
    "detail",
    [
        "Parking is free until 11pm.",
        "It takes 10 minutes to walk from the station.",
        "We hold tables for 15 minutes.",
        "There will be a 20-minute talk and then questions.",
    ],
)
def test_invents_no_end_from(detail):
    assert extract_event(f"{CONCERT} at 7pm. {detail}").end is None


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
