from zoneinfo import ZoneInfo

import pytest

from letter_calendar.extraction.types import ChangeKind
from tests.extraction.emails import (
    extract_event,
    extract_events,
    is_filed,
    list_codes,
    parse_moment,
)

OUTWARD = "Flight TP 1311\n5 March\nDepart: Manchester (MAN) 07:00\nArrive: Lisbon (LIS) 09:55"
INWARD = "9 March\nDepart: Lisbon (LIS) 18:00\nArrive: Manchester (MAN) 20:50"
PERIOD = "Check-in: 5 March, 3pm\nCheck-out: 7 March, 11am"
STAY = f"Heron Inn\n{PERIOD}"
RENTAL = "Pick-up: 5 March, 09:00, Leeds Airport\nDrop-off: 8 March, 17:00, Leeds Airport"


def extract_confirmation(body):
    return extract_events(f"Booking ref: A123\n\n{body}", subject="Booking confirmation")


@pytest.mark.parametrize("booking", [OUTWARD, STAY])
@pytest.mark.parametrize(
    "sentence",
    [
        "The coach trip is on 20 February at 2pm at Oak Park.",
        "Your travel clinic appointment is on 20 February at 2pm.",
        "We are seeing Macbeth on 20 February at 2pm at the Lyric.",
    ],
)
def test_event_beside_a_booking_is_kept(booking, sentence):
    events = extract_confirmation(f"{booking}\n\n{sentence}")

    assert parse_moment("2027-02-20 14:00") in [event.start for event in events]


@pytest.mark.parametrize("booking", [OUTWARD, STAY])
@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("Your card was declined.", "negated"),
        ("Your reservation has now lapsed.", "negated"),
        ("We have refunded the full amount.", "negated"),
        ("We are unable to accommodate you.", "negated"),
        ("This booking is provisional.", "tentative"),
        ("Thank you for your enquiry.", "tentative"),
        ("Your request has been sent.", "tentative"),
    ],
)
def test_booking_that_does_not_stand_is_held(booking, status, expected_code):
    (event,) = extract_confirmation(f"{status}\n\n{booking}")

    assert expected_code in list_codes(event)


def test_conditional_refusal_holds_nothing():
    (event,) = extract_confirmation(f"If your payment is declined, we will ring you.\n\n{STAY}")

    assert is_filed(event)


@pytest.mark.parametrize("booking", [OUTWARD, STAY])
def test_advert_is_held(booking):
    event = extract_event(f"Flash sale: 20% off your booking.\n\n{booking}")

    assert "promotion" in list_codes(event)


def test_suggestion_without_a_reference_is_held():
    assert not is_filed(extract_event(f"Maybe this could be our flight.\n\n{OUTWARD}"))


def test_quote_for_a_rental_is_held():
    assert list_codes(extract_event(RENTAL, subject="Car hire quote")) == ["tentative"]


def test_only_the_leg_with_the_status_is_cancelled():
    events = extract_confirmation(f"{OUTWARD}\n\nFlight TP 1312 (cancelled)\n{INWARD}")

    assert [event.change_kind for event in events] == [None, ChangeKind.CANCELLED]


def test_wrong_weekday_of_an_arrival_is_held():
    (event,) = extract_confirmation(
        "Flight EI 132\nDepart: Friday 5 March Boston (BOS) 21:30\n"
        "Arrive: Monday 6 March Dublin (DUB) 08:25"
    )

    assert not is_filed(event)


def test_rental_is_named_after_its_vehicle():
    assert extract_event(RENTAL, subject="Van hire confirmed").title == "Van hire"


@pytest.mark.parametrize(
    ("address", "expected_zone"),
    [
        ("Rua Nova 8, Porto, Portugal", "Europe/London"),
        ("Via Lata 8, Siena, Italy", "Europe/Rome"),
        ("Via Lata 8, Milano MI 20121, Italy", "Europe/Rome"),
        ("8 Lake Street, Evanston, IL 60201", "America/Chicago"),
        ("8 Quay Street, Perth PH1 5AA", "Europe/London"),
    ],
)
def test_stay_is_in_the_zone_of_its_address(address, expected_zone):
    (event,) = extract_confirmation(f"Heron Inn\n{address}\n{PERIOD}")

    assert event.start == parse_moment("2027-03-05 15:00", ZoneInfo(expected_zone))


@pytest.mark.parametrize("address", ["Rua Nova 8, Porto, Portugal", "8 Quay Street, Perth PH1 5AA"])
def test_stay_at_the_accounts_offset_is_filed(address):
    (event,) = extract_confirmation(f"Heron Inn\n{address}\n{PERIOD}")

    assert is_filed(event)


def test_stay_in_another_zone_is_held():
    (event,) = extract_confirmation(f"Heron Inn\nVia Lata 8, Siena, Italy\n{PERIOD}")

    assert list_codes(event) == ["local_times"]


@pytest.mark.parametrize(
    "address", ["8 Quay Street, Boston", "8 Quay Street, Belmere, Canada", "Tel +49 30 5550100"]
)
def test_stay_in_an_uncertain_zone_is_held(address):
    (event,) = extract_confirmation(f"Heron Inn\n{address}\n{PERIOD}")

    assert list_codes(event) == ["local_times"]


def test_train_abroad_is_in_the_zone_of_its_stations():
    event = extract_event("Your train\n\n5 March\nDeparts 09:06 Bonn Hbf\nArrives 10:31 Mainz Hbf")

    assert event.start == parse_moment("2027-03-05 08:06")


def test_train_of_a_foreign_operator_between_unknown_stations_is_held():
    event = extract_event("Your SNCF train\n\n5 March\nDeparts 09:06 Albi\nArrives 10:31 Rodez")

    assert list_codes(event) == ["local_times"]


def test_stay_is_read_at_the_end_of_a_long_email():
    (event,) = extract_confirmation("Item\n\n" * 600 + STAY)

    assert event.title == "Stay at Heron Inn"


@pytest.mark.parametrize(
    "opening", ["There was a problem with your card.", "Your host has a day to respond."]
)
def test_obstacle_holds_a_booking_that_nothing_affirms(opening):
    assert list_codes(extract_event(f"Ref A123\n\n{opening}\n\n{STAY}")) == ["tentative"]


def test_cancellation_below_a_stay_holds_it():
    (event,) = extract_confirmation(f"{STAY}\n\nYour booking was cancelled at your request.")

    assert not is_filed(event)


def test_parking_is_no_stay():
    event = extract_event(f"Car park: Long Stay 2\n{PERIOD}", subject="Parking confirmed")

    assert (event.title, event.location) == ("Parking", "Long Stay 2")


def test_each_of_two_stays_has_its_own_hotel():
    second = "Bay View Hotel\nCheck-in: 7 March, 2pm\nCheck-out: 9 March, 10am"

    events = extract_confirmation(f"{STAY}\n\n{second}")

    assert [event.location for event in events] == ["Heron Inn", "Bay View Hotel"]


def test_address_after_the_name_is_kept_in_any_format():
    (event,) = extract_confirmation(f"Hotel Luna, Calle Nueva 8, Toledo\n{PERIOD}")

    assert event.location == "Hotel Luna, Calle Nueva 8, Toledo"


def test_york_is_not_new_york():
    (event,) = extract_confirmation(f"Heron Inn\n4 Quay Street, York\n{PERIOD}")

    assert is_filed(event)
