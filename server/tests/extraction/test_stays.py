from datetime import date

import pytest

from letter_calendar.extraction.types import ChangeKind
from tests.extraction.emails import (
    extract_event,
    extract_events,
    is_filed,
    list_codes,
    parse_moment,
)

HOTEL = "Heron Inn\n4 Quay Street, Whitby\n\n"
PERIOD = "Check-in: 5 March, 3pm\nCheck-out: 7 March, 11am\n"


def extract_stay(body, subject="Booking confirmation"):
    return extract_event(body, subject=subject)


@pytest.mark.parametrize(
    "period",
    [
        PERIOD,
        "Check-in\tCheck-out\n5 March\t7 March\n3pm\t11am",
        "5 March\t7 March\nCheck-in: 3pm\tCheck-out: 11am",
        "Dates: 5 - 7 March\nCheck-in time\n3pm\nCheck-out time\n11am",
        "Arriving\n5 March (15:00 - 22:00)\nLeaving\n7 March (07:00 - 11:00)",
    ],
)
def test_stay_lasts_from_check_in_to_check_out(period):
    event = extract_stay(HOTEL + period)

    assert (event.start, event.end) == (
        parse_moment("2027-03-05 15:00"),
        parse_moment("2027-03-07 11:00"),
    )
    assert is_filed(event)


def test_stay_is_named_after_its_hotel():
    event = extract_stay(HOTEL + PERIOD)

    assert (event.title, event.location) == (
        "Stay at Heron Inn",
        "Heron Inn, 4 Quay Street, Whitby",
    )


def test_guest_is_not_the_hotel():
    event = extract_stay(HOTEL + PERIOD, subject="Reservation for Sam Reed")

    assert event.title == "Stay at Heron Inn"


def test_cancellation_terms_give_no_events():
    terms = "Cancellation cost\nfrom 3 March 2027 18:00: £40"

    assert len(extract_events(HOTEL + PERIOD + terms, subject="Booking confirmation")) == 1


def test_cancelled_booking_cancels_the_stay():
    event = extract_stay(HOTEL + PERIOD, subject="Your booking has been cancelled")

    assert event.change_kind is ChangeKind.CANCELLED


def test_holds_a_stay_with_another_count_of_nights():
    assert list_codes(extract_stay(f"{HOTEL}{PERIOD}4 nights")) == ["uncertain_end"]


def test_reads_the_hotel_segment_of_an_agency():
    event = extract_stay("HOTEL       05MAR HERON INN\n            07MAR 4 QUAY STREET")

    assert (event.title, event.start, event.end) == (
        "Stay at Heron Inn",
        date(2027, 3, 5),
        date(2027, 3, 8),
    )


def test_rental_is_located_at_its_pick_up():
    body = (
        "Pick-up: 5 March, 09:00\nReturn: 8 March, 17:00\nSmall hatchback or similar\n"
        "Pick-up location\nLeeds Airport\nReturn location\nYork Station"
    )

    event = extract_stay(body)

    assert (event.title, event.location) == ("Car rental", "Leeds Airport")


@pytest.mark.parametrize("label", ["Campground\t", "Property: "])
def test_kind_of_lodging_labels_the_name(label):
    event = extract_stay(f"{label}Alder Lake State Park\n{PERIOD}Room: Double Tent")

    assert event.title == "Stay at Alder Lake State Park"


def test_name_follows_the_booked_unit():
    event = extract_stay(f"We confirm one chalet at Heron Lodge for two nights.\n\n{PERIOD}")

    assert event.title == "Stay at Heron Lodge"


def test_single_name_above_an_address_may_be_the_writers():
    assert not is_filed(extract_stay(f"{PERIOD}\nRegards\nThandi\n4 Quay Street, Whitby"))
