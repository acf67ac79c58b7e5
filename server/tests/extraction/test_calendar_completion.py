import json
from datetime import date

import pytest

from letter_calendar.extraction.types import EvidenceField
from tests.extraction.emails import (
    create_message,
    extract_events,
    extract_message,
    is_filed,
    list_codes,
    parse_moment,
)

TIMED = ("SUMMARY:Budget review", "DTSTART:20270203T140000Z")
ALL_DAY = ("SUMMARY:Budget review", "DTSTART;VALUE=DATE:20270203")
FLIGHT = ("SUMMARY:Flight to Lisbon", "DTSTART:20270305T070000Z")
OUTWARD = "Your flight\n\n5 March\t07:00 Manchester (MAN)\t09:55 Lisbon (LIS)"
INWARD = "9 March\t18:00 Lisbon (LIS)\t20:50 Manchester (MAN)"


def extract_calendar(*properties, body="See the invitation."):
    message = create_message(body, subject="Budget review")
    lines = ["BEGIN:VCALENDAR", "BEGIN:VEVENT", *properties, "END:VEVENT", "END:VCALENDAR"]
    message.add_attachment("\n".join(lines), subtype="calendar")
    return extract_message(message)


def extract_first(*properties, **options):
    return extract_calendar(*properties, **options).events[0]


@pytest.mark.parametrize(
    "body",
    ["The quiz is on 3 February at 7pm.", "Our office is staffed on 3 February from 9am to 5pm."],
)
def test_time_of_something_else_is_not_taken(body):
    assert extract_first(*ALL_DAY, body=body).start == date(2027, 2, 3)


def test_several_days_are_not_cut_to_the_first():
    body = "The budget review starts on 3 February, 9am-3pm."

    assert extract_first(*ALL_DAY, "DTEND;VALUE=DATE:20270206", body=body).end == date(2027, 2, 6)


def test_tentative_part_stays_held_when_it_takes_a_time():
    body = "The budget review is on 3 February at 2pm."

    assert list_codes(extract_first(*ALL_DAY, "STATUS:TENTATIVE", body=body)) == ["tentative"]


@pytest.mark.parametrize("time", ["2pm", "7pm"])
def test_location_of_another_event_is_not_taken(time):
    body = f"The quiz is on 3 February at {time} at Oak Hall."

    assert extract_first(*TIMED, body=body).location is None


def test_negated_location_is_not_taken():
    assert extract_first(*TIMED, "DESCRIPTION:Do not go to Oak Hall.").location is None


def test_completed_location_has_evidence():
    body = "The budget review is on 3 February at 2pm in Oak Hall."

    extraction = extract_calendar(*TIMED, body=body)

    (evidence,) = extraction.events[0].evidence
    assert evidence.field is EvidenceField.LOCATION
    assert extraction.text[evidence.span.start : evidence.span.end] == "Oak Hall"


def test_location_of_a_journey_is_not_overwritten():
    assert extract_first(*FLIGHT, "LOCATION:Terminal 2", body=OUTWARD).location == "Terminal 2"


def test_journey_with_another_time_in_the_body_is_one_held_event():
    (event,) = extract_calendar(FLIGHT[0], "DTSTART:20270305T081500Z", body=OUTWARD).events

    assert list_codes(event) == ["conflicting_sources"]


def test_other_leg_of_a_cancelled_journey_is_held():
    _, inward = extract_calendar(*FLIGHT, "STATUS:CANCELLED", body=f"{OUTWARD}\n{INWARD}").events

    assert not is_filed(inward)


@pytest.mark.parametrize(
    "line",
    [
        "DTEND:99991231T235959Z",
        "DTEND;TZID=Pacific/Auckland:00010101T000000",
        "DURATION:P9999999D",
        "RECURRENCE-ID:99991231T235959Z",
        "EXDATE;TZID=America/Denver:99991231T235959",
    ],
)
def test_extreme_date_in_a_property_is_ignored(line):
    event = extract_first(*TIMED, line)

    assert (event.start, event.end) == (parse_moment("2027-02-03 14:00"), None)


def test_series_until_an_extreme_date_has_no_end():
    assert extract_first(*TIMED, "RRULE:FREQ=WEEKLY;UNTIL=99991231T235959Z").rrule == "FREQ=WEEKLY"


@pytest.mark.parametrize("start", ["99991231T235959Z", "00010101T000000", "99991231"])
def test_calendar_part_with_an_extreme_start_gives_no_event(start):
    assert extract_calendar(TIMED[0], f"DTSTART:{start}").events == ()


@pytest.mark.parametrize("value", ["9999-12-31T23:59:59-12:00", "9999-12-31", "0001-01-01T00:00Z"])
@pytest.mark.parametrize(
    ("key", "expected_count"), [("startDate", 0), ("endDate", 1), ("previousStartDate", 1)]
)
def test_extreme_date_in_json_ld_is_ignored(key, expected_count, value):
    node = {"@type": "Event", "name": "Quiz", "startDate": "2027-03-05T19:00", key: value}
    html = f'<script type="application/ld+json">{json.dumps(node)}</script><p>Hello</p>'

    assert len(extract_events(html, subtype="html")) == expected_count
