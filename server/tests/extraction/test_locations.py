import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes

WHEN = "Friday 5 February at 7pm"
QUIZ = f"The quiz is on {WHEN}"
SIGNATURE = "Kind regards\nLarch Vets\n4 Mill Lane, Ripon HG4 1AB"


def extract_location(body, sender="Sam Reed", **options):
    return extract_event(body, sender=f"{sender} <a@example.com>", **options).location


@pytest.mark.parametrize(
    ("body", "location"),
    [
        (f"{QUIZ}. The venue will be the Barbican.", "The Barbican"),
        (f"{QUIZ}. I have booked Luigi's.", "Luigi's"),
        (f"{QUIZ}. Fabrica have kindly agreed to host us.", "Fabrica"),
        (f"{QUIZ}. It will be held at:\n\nFabrica", "Fabrica"),
        (f"The walk is on {WHEN}. We will meet by the clock tower.", "Clock tower"),
    ],
)
def test_finds_a_location_that_another_sentence_states(body, location):
    assert extract_location(body) == location


@pytest.mark.parametrize(
    "name", ["Christ the King Church", "Centre for Contemporary Arts", "All Saints, Ripon"]
)
def test_reads_a_name_through_its_function_words(name):
    assert extract_location(f"{QUIZ} at {name}.") == name


def test_outside_is_part_of_the_location():
    assert extract_location(f"The tour is on {WHEN}. Meet outside Boots.") == "Outside Boots"


def test_street_abbreviation_ends_the_location_with_its_sentence():
    assert extract_location(f"{QUIZ} at 12 Elm St. Tea follows.") == "12 Elm St"


@pytest.mark.parametrize("line", ["Venue - Fabrica", "[Place] Fabrica", "== Where ==\nFabrica"])
def test_reads_a_label_without_a_colon(line):
    assert extract_location(f"Quiz\n\nDate: {WHEN}\n\n{line}") == "Fabrica"


def test_takes_the_name_from_a_labelled_sentence():
    body = f"Quiz\n\nWhen: {WHEN}\nWhere: We will be at Fabrica, which is easy to find."

    assert extract_location(body) == "Fabrica"


def test_room_number_keeps_its_label():
    assert extract_location(f"Quiz\n\nWhen: {WHEN}\nRoom: 114") == "Room 114"


def test_same_location_is_that_of_the_entry_above():
    body = "Rehearsal - 5 February, 4pm, Oak Church\nWedding - 6 February, 2pm, same place"

    assert [event.location for event in extract_events(body)] == ["Oak Church"] * 2


@pytest.mark.parametrize(
    "body",
    [
        f"{QUIZ} in the Scout Hut instead of the Town Hall.",
        f"Instead of 6pm at the Town Hall, the quiz is on {WHEN} in the Scout Hut.",
        f"{QUIZ} in the Scout Hut, with drinks afterwards at the Red Lion Inn.",
        f"{QUIZ} in the Scout Hut. If it is too cold we will be in the Town Hall.",
        f"{QUIZ} in the Scout Hut. Those who cannot come can join on Zoom.",
        f"Quiz in the Park, {WHEN}, Scout Hut",
    ],
)
def test_prefers_the_events_own_location(body):
    assert extract_location(body) == "Scout Hut"


@pytest.mark.parametrize(
    "body",
    [
        f"{QUIZ}. Have a look at Wikipedia first.",
        f"The lesson on {WHEN} will be taught in Spanish.",
        f"The choir will sing at our Winter Concert on {WHEN}.",
        f"The gutters will be cleaned on {WHEN}.\n\nFelicia",
        f"The call is on {WHEN}. Use the phone, passcode 1234.",
        f"Hi Jo,\n\nOur courier will deliver your order on {WHEN}.\n\n{SIGNATURE}",
    ],
)
def test_invents_no_location(body):
    assert extract_location(body) is None


@pytest.mark.parametrize(
    ("body", "location"),
    [
        (f"{QUIZ}.\n\nLink: https://us02web.zoom.us/j/12345", "Zoom"),
        (f"{QUIZ}. We are on Teams this time.", "Microsoft Teams"),
        (f"Your video appointment is on {WHEN}.", "Online"),
        (f"Quiz\n\nWhen: {WHEN}\nWhere: ONLINE", "Online"),
    ],
)
def test_online_event_is_at_its_platform(body, location):
    assert extract_location(body) == location


def test_booking_is_at_the_address_in_the_signature():
    body = f"Hi Jo,\n\nYour appointment is on {WHEN}.\n\n{SIGNATURE}"

    assert extract_location(body, "Larch Vets") == "Larch Vets, 4 Mill Lane, Ripon HG4 1AB"


def test_room_is_joined_to_the_school_that_writes():
    assert extract_location(f"{QUIZ} in the gym.", "Oak Primary") == "Gym, Oak Primary"


def test_branch_is_joined_to_the_business_that_writes():
    body = f"Your MOT is booked for {WHEN} at our Ripon branch."

    assert extract_location(body, "Larch Motors") == "Ripon branch, Larch Motors"


def test_entrys_room_is_joined_to_the_lists_building():
    body = (
        "Both tests are in the Larch Building.\n\n"
        "Blood test - 5 February, 9am, Suite 12\nEye test - 8 February, 2pm, Suite 30"
    )

    assert extract_events(body)[1].location == "Suite 30, Larch Building"


def test_room_is_not_joined_to_the_site_that_a_meeting_is_about():
    body = f"The meeting about the trip to Chester Zoo is on {WHEN} in the dining hall."

    assert extract_location(body) == "Dining hall"


def test_street_above_the_venue_is_not_joined_to_it():
    body = f"Planning hearing\n\nSite: 17 Pitt Lane\nDate: {WHEN}\nVenue: City Chambers"

    assert extract_location(body) == "City Chambers"


def test_holds_an_event_with_two_equally_likely_places():
    body = f"{QUIZ}. It is in the Scout Hut. It is at the Town Hall."

    assert "uncertain_location" in list_codes(extract_event(body))


@pytest.mark.parametrize("idiom", ["at the latest", "at the earliest", "at the moment"])
def test_reads_no_location_in_an_idiom(idiom):
    assert extract_location(f"{QUIZ} {idiom}.") is None


def test_leaves_a_web_address_out_of_the_location():
    body = "Print fair\n5 February, 7pm\nElm Gallery\n4 Mill Lane | elmgallery.uk"
    assert extract_event(body).location == "Elm Gallery, 4 Mill Lane"


@pytest.mark.parametrize("remark", ["- Dogs welcome", "> Boot hire - Free parking"])
def test_leaves_remarks_after_the_street_out_of_the_location(remark):
    body = f"Print fair\n5 February, 7pm\nElm Gallery\n4 Mill Lane {remark}"

    assert extract_event(body).location == "Elm Gallery, 4 Mill Lane"


def test_leaves_an_exclamation_below_the_venue_out_of_the_location():
    body = "Print fair\n5 February, 7pm\nElm Gallery\nOpens Another Lovely Campus!"

    assert extract_event(body).location == "Elm Gallery"
