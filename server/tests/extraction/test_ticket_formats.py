"""Details of tickets and stays that can be taken for a time, a stop or a doubt."""

from tests.extraction.emails import extract_event, extract_events, is_filed, parse_moment

FLIGHT = "Your flight is confirmed.\n\nFriday 5 February 2027\n"
COACH = "Your coach ticket is confirmed.\n\nLeeds to York\nDate: 5 February 2027\n"


def test_zone_offset_is_no_time():
    body = FLIGHT + "Departs: Aruba (AUA) 3:15 PM GMT-04:00\nArrives: Miami (MIA) 5:20 PM"
    assert extract_event(body).start.strftime("%H:%M") == "15:15"


def test_leg_counter_is_no_part_of_the_origin():
    body = FLIGHT + "1 of 1 Bristol to Glasgow XYZ4410\nDeparts: 08:00\nArrives: 09:15"
    assert extract_event(body).location == "Bristol"


def test_reporting_time_is_no_departure():
    body = COACH + "Reporting time: 08:45\nDeparture time: 09:00"
    assert extract_event(body).start == parse_moment("2027-02-05 09:00")


def test_boarding_point_is_the_location():
    body = COACH + "Departure time: 09:00\nBoarding point: Mill Lane Bus Stand"
    assert extract_event(body).location == "Mill Lane Bus Stand"


def test_standby_in_the_conditions_is_no_doubt():
    body = FLIGHT + "Departs: Bristol 08:00\nArrives: Glasgow 09:15\n\nLatecomers fly standby."
    assert is_filed(extract_event(body))


def test_private_home_is_named_above_its_host():
    body = (
        "Your reservation is confirmed\n\nBarn by the weir\nEntire home hosted by Ada\n\n"
        "Check-in: 5 February 2027\nCheck-out: 7 February 2027\n2 guests"
    )
    assert extract_event(body).title == "Stay at Barn by the weir"


def test_label_between_a_stop_and_its_time_is_that_of_the_stop():
    body = (
        "Your train ticket is confirmed.\n\nDate: 5 February 2027\n\n"
        "Outward\tLeeds dep 09:20\tYork arr 09:50\nReturn\tYork dep 16:30\tLeeds arr 17:00"
    )
    assert [event.title for event in extract_events(body)] == ["Train to York", "Train to Leeds"]


def test_first_word_of_a_truncated_city_is_no_airport_code():
    body = FLIGHT + "From: DALLAS TX  To: SAN ANT TX\nDeparts: 3:30 PM\nArrives: 4:30 PM"
    assert "San Diego" not in extract_event(body).title
