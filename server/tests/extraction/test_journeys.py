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


def list_legs(body, **options):
    events = extract_events(body, subject="Your flight", **options)
    return [(event.title, event.location, f"{event.start:%d %H:%M}") for event in events]


@pytest.mark.parametrize(
    "layout",
    [
        "5 March\nMAN\n08:10\nLIS\n11:05",
        "5 March\n08:10\nMAN\n11:05\nLIS",
        "MAN\tLIS\n5 March\n08:10\t11:05",
        "5 March\n08:10 - 11:05\nMAN-LIS",
        "MAN\n08:10\n5 March\nLIS\n11:05\n5 March",
        "TP 1311 Y 05MAR MANLIS HK1  0810 1105",
        "05MAR\nLV MAN      810A\nAR LIS      1105A",
    ],
)
def test_reads_a_leg_in_any_order_of_its_parts(layout):
    assert list_legs(layout) == [("Flight to Lisbon", "Manchester (MAN)", "05 08:10")]


def test_stops_above_the_times_belong_to_the_times_below():
    body = (
        "From: Bristol\nTo: Cork\nDepart: 5 March 09:00\nArrive: 5 March 10:10\n\n"
        "From: Cork\nTo: Bristol\nDepart: 8 March 17:00\nArrive: 8 March 18:05"
    )

    assert [title for title, _, _ in list_legs(body)] == ["Flight to Cork", "Flight to Bristol"]


def test_connection_after_midnight_is_on_the_next_day():
    body = "5 March\n21:00 Glasgow (GLA)\n08:20 Dubai (DXB)\n10:15 Dubai (DXB)\n14:50 Delhi (DEL)"

    assert [start for _, _, start in list_legs(body)] == ["05 21:00", "06 10:15"]


def test_date_of_an_overnight_arrival_is_not_the_departure():
    body = "05MAR\tBOSTON\tDUBLIN\t06MAR\n21:30\tBOS\tDUB\t08:25"

    assert [start for _, _, start in list_legs(body)] == ["05 21:30"]


def test_summary_of_a_journey_gives_way_to_its_legs():
    body = (
        "5 March\n07:00 EDI\t14:40 FCO\n\nDetails\n\n"
        "5 March\n07:00 EDI\t09:30 AMS\n5 March\n12:25 AMS\t14:40 FCO"
    )

    assert [title for title, _, _ in list_legs(body)] == ["Flight to Amsterdam", "Flight to Rome"]


def test_boarding_time_is_not_the_departure():
    body = "5 March\nMAN to LIS\nBoarding 07:40\nGate closes 07:55\n08:10 - 11:05"

    assert [start for _, _, start in list_legs(body)] == ["05 08:10"]


def test_length_of_a_flight_tells_cities_of_one_name_apart():
    event = extract_event(
        "Your flight\n\nPortland to Denver\n5 March\nDeparts 09:00\nArrives 12:25"
    )

    assert event.start.tzinfo.key == "America/Los_Angeles"


def test_holds_a_flight_that_is_too_short_for_its_distance():
    event = extract_event("Your flight\n\nLHR to SIN\n5 March\nDeparts 09:00\nArrives 19:00")

    assert list_codes(event) == ["uncertain_end"]


def test_holds_flights_that_leave_from_one_airport_in_turn():
    events = extract_events(
        "Your flights\n\n5 March\t07:00 MAN\t09:55 LIS\n5 March\t15:00 MAN\t17:55 LIS"
    )

    assert [list_codes(event) for event in events] == [["options"], ["options"]]


def test_holds_a_flight_that_is_not_booked():
    event = extract_event("Complete your booking of this flight\n\n5 March\t07:00 MAN\t09:55 LIS")

    assert list_codes(event) == ["tentative"]


def test_new_version_of_a_flight_moves_the_old_one():
    event = extract_event(
        "Original flight\n5 March\t07:00 MAN\t09:55 LIS\nNew flight\n5 March\t11:00 MAN\t13:55 LIS"
    )

    assert (event.change_kind, event.previous_start.hour, event.start.hour) == ("moved", 7, 11)


def test_small_print_of_a_ticket_gives_no_events():
    body = "5 March\t07:00 MAN\t09:55 LIS\n\nMISCELLANEOUS    09JUL LEEDS\nLounge offer: 30 April"

    assert len(list_legs(body)) == 1


def test_keeps_an_appointment_that_follows_an_itinerary():
    body = "5 March\t07:00 MAN\t09:55 LIS\n\nThe awards dinner is on 6 March at 7pm at Oak Hall."

    assert [start for _, _, start in list_legs(body)] == ["05 07:00", "06 19:00"]


def test_reads_journeys_that_stand_side_by_side():
    body = (
        "Outbound\tReturn\n5 March\t9 March\nBristol to Cork\tCork to Bristol\n"
        "Depart 09:00\tDepart 17:00\nArrive 10:10\tArrive 18:05"
    )

    assert [start for _, _, start in list_legs(body)] == ["05 09:00", "09 17:00"]


def test_route_in_the_name_of_a_talk_makes_no_journey():
    body = "Flight night\n\n5 March, 7pm - 9pm\nTopic: Seattle to Anchorage\nVenue: Oak Hall"

    assert extract_event(body, subject="Small aircraft club").location == "Oak Hall"


def test_acronyms_are_not_airports():
    body = "Talk on life cycle analysis (LCA) and local plans (LPA)\n5 March, 9:30am - 3:30pm"

    assert not extract_event(body).title.startswith("Flight")


def test_first_of_two_stacked_dates_is_the_departure():
    body = "5 March 2027\n6 March 2027\n21:30\n08:25\nBoston, MA, US (BOS)\nDublin (DUB)"

    assert [start for _, _, start in list_legs(body)] == ["05 21:30"]


def test_holds_a_leg_below_the_dates_of_the_whole_trip():
    body = "Your flight\n\nOut: 5 March\nBack: 9 March\n\n07:00 MAN\t09:55 LIS"

    assert "uncertain_time" in list_codes(extract_event(body))


def test_departure_without_stops_waits_beside_the_other_legs():
    body = "5 March\t07:00 MAN\t09:55 LIS\nSeat 4A\n\nReturn flight\n9 March, departs 18:20"

    assert [bool(event.hold_reasons) for event in extract_events(body, subject="Your flights")] == [
        False,
        True,
    ]


def test_station_after_its_city_is_not_the_destination():
    body = (
        "Your train\n\n5 March\n10:35 AM\nAlbany, NY - Union Station\n"
        "1:05 PM\nBuffalo, NY - Exchange Street"
    )

    assert extract_event(body, locale="en-US").title == "Train to Buffalo"


def test_office_hours_below_a_leg_do_not_hold_it():
    body = "Your flight\n\n5 March\t07:00 MAN\t09:55 LIS\nHelpline hours 08:00 - 20:00"

    assert list_codes(extract_event(body)) == []
