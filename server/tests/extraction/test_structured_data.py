import json
from datetime import date

import pytest

from letter_calendar.extraction.types import ChangeKind, UnreadableItemError
from tests.extraction.emails import (
    NEW_YORK,
    create_message,
    extract_event,
    extract_message,
    is_filed,
    list_codes,
    parse_moment,
)

START = "DTSTART;TZID=Europe/London:20270203T140000"


def extract_invitation(*properties, method="REQUEST", **options):
    lines = [
        "BEGIN:VCALENDAR",
        f"METHOD:{method}",
        "BEGIN:VEVENT",
        "UID:a1",
        "SUMMARY:Budget review",
    ]
    message = create_message("Lunch is on 5 March at noon in the canteen.")
    message.add_attachment(
        "\n".join([*lines, *properties, "END:VEVENT", "END:VCALENDAR"]), subtype="calendar"
    )
    return extract_message(message, **options).events


def extract_json_ld(markup):
    script = f'<script type="application/ld+json">{markup}</script>'
    return extract_event(f"{script}<p>The quiz is on 5 March at 7pm.</p>", subtype="html")


def test_invitation_is_read_in_place_of_the_body():
    (event,) = extract_invitation(START, "DURATION:PT45M", "LOCATION:Room 4")

    assert (event.title, event.location, event.uid) == ("Budget review", "Room 4", "a1")
    assert (event.start, event.end) == (
        parse_moment("2027-02-03 14:00"),
        parse_moment("2027-02-03 14:45"),
    )
    assert is_filed(event)


def test_invitation_is_read_when_attachments_are_not():
    assert extract_invitation(START, reads_attachments=False)[0].title == "Budget review"


def test_windows_zone_name_is_resolved():
    (event,) = extract_invitation("DTSTART;TZID=Eastern Standard Time:20270203T140000")

    assert event.start == parse_moment("2027-02-03 14:00", NEW_YORK)


def test_unknown_zone_is_held():
    (event,) = extract_invitation("DTSTART;TZID=Office Time:20270203T140000")

    assert list_codes(event) == ["unknown_zone"]


def test_series_keeps_its_rule_and_exceptions():
    (event,) = extract_invitation(START, "RRULE:FREQ=WEEKLY;COUNT=4", "EXDATE:20270210T140000Z")

    assert (event.rrule, event.excluded_dates) == ("FREQ=WEEKLY;COUNT=4", (date(2027, 2, 10),))


def test_series_without_an_end_is_held():
    assert list_codes(extract_invitation(START, "RRULE:FREQ=WEEKLY")[0]) == ["open_ended_series"]


def test_cancel_method_is_a_cancellation():
    assert extract_invitation(START, method="CANCEL")[0].change_kind is ChangeKind.CANCELLED


def test_changed_occurrence_names_its_previous_start():
    (event,) = extract_invitation(START, "RECURRENCE-ID:20270202T140000Z")

    assert (event.change_kind, event.previous_start) == (
        ChangeKind.MOVED,
        parse_moment("2027-02-02 14:00"),
    )


def test_damaged_calendar_with_no_other_event_is_refused():
    message = create_message("See attached")
    message.add_attachment(
        "BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:soon\nEND:VEVENT\nEND:VCALENDAR", subtype="calendar"
    )

    with pytest.raises(UnreadableItemError) as raised:
        extract_message(message)

    assert raised.value.user_message == "The calendar attachment is damaged"


def test_json_ld_reservation_is_read_in_place_of_the_body():
    venue = {"name": "Corn Exchange", "address": {"streetAddress": "1 Market Place"}}
    show = {"name": "The Tempest", "startDate": "2027-02-03T19:30:00-05:00", "location": venue}

    event = extract_json_ld(json.dumps({"@type": "EventReservation", "reservationFor": show}))

    assert (event.title, event.location) == ("The Tempest", "Corn Exchange, 1 Market Place")
    assert event.start == parse_moment("2027-02-03 19:30", NEW_YORK)


def test_malformed_json_ld_leaves_the_body_to_be_read():
    assert extract_json_ld("{not json").title == "Quiz"


def test_microdata_reservation_is_read_like_json_ld():
    html = """
        <div itemscope itemtype="https://schema.org/FoodEstablishmentReservation">
          <time itemprop="startTime" datetime="2027-02-03T19:30:00Z">Wednesday evening</time>
          <p itemprop="reservationFor" itemscope><b itemprop="name">Olive Tree</b></p>
        </div>
    """

    event = extract_event(html, subtype="html")

    assert (event.title, event.start) == ("Table at Olive Tree", parse_moment("2027-02-03 19:30"))


def test_microdata_without_a_machine_readable_date_leaves_the_body_to_be_read():
    html = """
        <p itemscope itemtype="https://schema.org/Event">
          The <b itemprop="name">quiz</b> is on <b itemprop="startDate">5 March at 7pm</b>.
        </p>
    """

    assert extract_event(html, subtype="html").start == parse_moment("2027-03-05 19:00")


def extract_calendar_event(*properties, body="See the invitation.", subject="Invitation"):
    message = create_message(body, subject=subject)
    lines = ["BEGIN:VCALENDAR", "BEGIN:VEVENT", *properties, "END:VEVENT", "END:VCALENDAR"]
    message.add_attachment("\n".join(lines), subtype="calendar")
    (event,) = extract_message(message).events
    return event


def test_long_summary_is_cut_between_its_parts():
    summary = (
        "Spring lecture on coastal erosion: what forty years of surveys tell us about the dunes"
    )

    event = extract_calendar_event(START, f"SUMMARY:{summary}")

    assert event.title == "Spring lecture on coastal erosion"


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("X-GOOGLE-CONFERENCE:https://meet.google.com/abc-defg-hij", "Google Meet"),
        ("DESCRIPTION:Agenda to follow.\\nhttps://example.zoom.us/j/123456", "Zoom"),
        ("DESCRIPTION:Bring your notes.\\nVenue: Oak Hall", "Oak Hall"),
    ],
)
def test_missing_location_is_read_from_another_property(line, expected):
    assert extract_calendar_event(START, "SUMMARY:Budget review", line).location == expected


def test_missing_location_is_read_from_the_body():
    body = "The budget review is on 3 February at 2pm in Oak Hall."

    assert extract_calendar_event(START, "SUMMARY:Budget review", body=body).location == "Oak Hall"


def test_flight_without_a_location_is_at_the_origin_in_its_summary():
    event = extract_calendar_event(START, "SUMMARY:Your flight from MAN to LIS")

    assert event.location == "Manchester (MAN)"


def test_flight_marked_as_utc_is_held_if_the_body_gives_that_time_as_local():
    body = "Your flight\n\n5 March\t12:25 Amsterdam (AMS)\t14:40 Rome (FCO)"

    event = extract_calendar_event("DTSTART:20270305T122500Z", "SUMMARY:Flight to Rome", body=body)

    assert (event.start, list_codes(event)) == (parse_moment("2027-03-05 12:25"), ["local_times"])


@pytest.mark.parametrize(
    ("summary", "subject", "expected"),
    [
        ("Budget review", "Updated invitation: Budget review", ChangeKind.MOVED),
        ("Budget review", "Your booking has been cancelled", ChangeKind.CANCELLED),
        ("CANCELLED - Budget review", "Budget review", ChangeKind.CANCELLED),
        ("Talk on cancelled trains", "Invitation: Talk on cancelled trains", None),
    ],
)
def test_change_is_read_from_the_words_around_the_title(summary, subject, expected):
    event = extract_calendar_event(START, f"SUMMARY:{summary}", subject=subject)

    assert event.change_kind == expected


def test_json_ld_flight_without_offsets_takes_the_zones_of_its_airports():
    flight = {
        "departureAirport": {"iataCode": "JFK"},
        "arrivalAirport": {"iataCode": "DUB"},
        "departureTime": "2027-03-05T21:00:00",
        "arrivalTime": "2027-03-06T08:30:00",
    }

    event = extract_json_ld(json.dumps({"@type": "FlightReservation", "reservationFor": flight}))

    assert (event.start, event.end) == (
        parse_moment("2027-03-05 21:00", NEW_YORK),
        parse_moment("2027-03-06 08:30"),
    )


def test_json_ld_date_without_a_time_takes_the_time_of_the_body():
    event = extract_json_ld('{"@type": "Event", "name": "Pub quiz", "startDate": "2027-03-05"}')

    assert (event.title, event.start) == ("Pub quiz", parse_moment("2027-03-05 19:00"))


def test_flight_without_a_zone_is_held():
    event = extract_calendar_event("DTSTART:20270305T210000", "SUMMARY:Flight from JFK to DUB")

    assert list_codes(event) == ["local_times"]


def test_placeholder_is_no_location():
    assert extract_calendar_event(START, "SUMMARY:Budget review", "LOCATION:TBD").location is None
