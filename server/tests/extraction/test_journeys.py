from datetime import timedelta

import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes


@pytest.mark.parametrize(
    "stops",
    [
        "Leeds\n09:06\nYork\n09:31",
        "09:06\tLeeds\n09:31\tYork",
        "Departs 09:06 Leeds\nArrives 09:31 York",
    ],
)
def test_reads_the_stops_beside_the_times(stops):
    event = extract_event(f"Your train\n\nFriday 5 March\n{stops}")

    assert (event.title, event.location) == ("Train to York", "Leeds")


def test_route_above_a_date_belongs_to_that_date():
    body = (
        "Your ferry\n\nDover to Calais\n5 March\tDeparts 09:50, arrives 12:20\n"
        "Calais to Dover\n9 March\tDeparts 14:35, arrives 15:05"
    )

    assert [event.title for event in extract_events(body)] == ["Ferry to Calais", "Ferry to Dover"]


@pytest.mark.parametrize("route", ["London (LHR) to Boston (BOS)", "LHR to BOS"])
def test_flight_takes_the_zones_of_its_airports(route):
    event = extract_event(f"Your flight\n\n{route}\n5 March\nDeparts 10:00\nArrives 12:30")

    assert event.end - event.start == timedelta(hours=7, minutes=30)
    assert "local_times" not in list_codes(event)


def test_well_known_city_is_preferred_to_its_namesakes():
    event = extract_event("Your flight\n\nLondon to Paris\n5 March\nDeparts 10:00\nArrives 12:15")

    assert event.end - event.start == timedelta(hours=1, minutes=15)


def test_second_date_of_a_row_is_the_arrival():
    event = extract_event("Your flight\n\n5 March, 22:00, JFK\t6 March, 10:00, LHR")

    assert (event.title, event.end - event.start) == ("Flight to London", timedelta(hours=7))


def test_passing_mention_of_a_train_makes_no_journey():
    body = (
        "Dear all,\n\nHere is the programme.\n\nDinner: 5 March, 7pm, Oak Hall\n"
        "Concert: 6 March, 7pm, Town Hall\n\nPlease send us your train times."
    )

    assert [event.title for event in extract_events(body)] == ["Dinner", "Concert"]


def test_holds_a_flight_between_unknown_airports():
    event = extract_event("Your flight\n\nAshby to Belmere\n5 March\nDeparts 10:00\nArrives 12:30")

    assert "local_times" in list_codes(event)
