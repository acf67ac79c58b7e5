import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes

WHEN = "Friday 5 February at 7pm"
QUIZ = f"The quiz is on {WHEN}"
FORM = f"Quiz\n\nWhen: {WHEN}\nWhere:"


def extract_location(body, **options):
    return extract_event(body, **options).location


def is_location_held(body, **options):
    return "uncertain_location" in list_codes(extract_event(body, **options))


@pytest.mark.parametrize("code", ["LT2", "G12", "NB04210", "2NB 14C3"])
def test_reads_a_room_code(code):
    assert extract_location(f"{QUIZ} in {code}.") == code


@pytest.mark.parametrize("room", ["Conference room NB2210", "Conference Room - NB04210"])
def test_room_keeps_its_code(room):
    assert extract_location(f"{QUIZ}. I have reserved {room}.") == room


@pytest.mark.parametrize("address", ["240 NE Alder", "Seestrasse 14", "8 Willow Bend"])
def test_reads_an_address_below_a_name(address):
    body = f"Quiz night\n{WHEN}\nFabrica\n{address}"

    assert extract_location(body) == f"Fabrica, {address}"


@pytest.mark.parametrize(
    ("sentence", "location"),
    [
        ("We will meet in the offices of Fabrica.", "Offices of Fabrica"),
        ("We found a pub called Fabrica.", "Fabrica"),
        ("It will be in the Fabrica <https://fabrica.example/> building.", "Fabrica building"),
        ("The location for the quiz will be the following:\n\nFabrica", "Fabrica"),
    ],
)
def test_reads_a_name_that_a_kind_of_location_introduces(sentence, location):
    assert extract_location(f"{QUIZ}. {sentence}") == location


@pytest.mark.parametrize(
    "remark",
    [
        "(map)",
        "(you will need a pass)",
        "which is behind the station",
        "(503) 555-0142",
        ", not at the school",
    ],
)
def test_leaves_a_remark_out_of_a_labelled_location(remark):
    assert extract_location(f"{FORM} Oak Hall {remark}") == "Oak Hall"


def test_phone_number_is_no_location():
    assert extract_location(f"{QUIZ}.\n\nOffice: (503) 555-0142") is None


def test_takes_the_location_after_a_time_in_a_labelled_value():
    assert extract_location(f"{FORM} Table booked 7pm at Fabrica") == "Fabrica"


def test_mailing_list_tag_is_no_location():
    assert extract_location("Bring a pen.", subject="[Oak-parents] Quiz 5 February 7pm") is None


def test_time_zone_is_no_part_of_the_location():
    assert extract_location(f"{QUIZ} West Coast Time in Portland.") == "Portland"


def test_room_is_joined_to_the_address_that_another_sentence_states():
    body = f"{QUIZ}. We are located at 14 Alder Street. The quiz will be in room 210."

    assert extract_location(body) == "Room 210, 14 Alder Street"


def test_room_is_joined_to_the_site_in_its_clause():
    body = f"{QUIZ} in the Oak Suite (room 12) with snacks at the Larch Hotel."

    assert extract_location(body) == "Oak Suite (room 12), Larch Hotel"


def test_name_is_joined_to_its_address_across_a_link():
    body = f"Quiz\n\n{WHEN}\nOak Hall\n<https://oak.example/find-us>\n\n14 Alder Street, Ripon"

    assert extract_location(body) == "Oak Hall, 14 Alder Street, Ripon"


def test_address_is_not_joined_to_a_location_in_the_sentence_before():
    body = f"We had fun at Alder Beach. {QUIZ} at 14 Mill Lane."

    assert extract_location(body) == "14 Mill Lane"


@pytest.mark.parametrize(
    "body",
    [
        f"{QUIZ} in Ripon. It will be held at Oak Hall.",
        f"Fabrica is hosting a quiz on {WHEN} in the Oak Room.",
        f"The quiz and livestream is on {WHEN}. It will be held at Oak Hall.",
    ],
)
def test_town_host_and_stream_are_no_rivals_of_a_venue(body):
    assert not is_location_held(body)


def test_prefers_the_meeting_platform_to_the_chat():
    body = f"{QUIZ}. Join us on IRC for questions. We will be using Zoom."

    assert extract_location(body) == "Zoom"


def test_location_of_another_date_is_not_the_events():
    body = (
        "Exam: Sunday 21 March at 11am, Larch Studios.\n\n"
        "There is a rehearsal the Sunday before, 14th March, 2pm, at the Scout Hut."
    )

    locations = {event.start.day: event.location for event in extract_events(body)}
    assert locations == {21: "Larch Studios", 14: "Scout Hut"}


@pytest.mark.parametrize("designator", [" (4B)", ", 4B", ": 4B", ' "Everest"'])
def test_room_keeps_a_designator_after_punctuation(designator):
    room = f"Conference Room{designator}"

    assert extract_location(f"{QUIZ} in {room}.") == room


def test_plain_room_is_replaced_by_the_numbered_one():
    assert extract_location(f"{QUIZ} in the conference room. We have room 4B.") == "Room 4B"


def test_neighbouring_names_are_one_location():
    body = f"Quiz, {WHEN}, Oak Church | Larch Viaduct, HG4 1AB"

    assert extract_location(body) == "Oak Church, Larch Viaduct, HG4 1AB"


def test_department_is_joined_to_the_labelled_hospital():
    body = f"Hearing test\n\nWhen: {WHEN}\nClinic: Audiology\nLocation: Larch Hospital"

    assert extract_location(body) == "Audiology, Larch Hospital"


@pytest.mark.parametrize("name", ["Leeds", "Beginners", "Chemistry", "Leeds, England"])
def test_bare_name_after_in_is_held(name):
    assert is_location_held(f"{QUIZ} in {name}.")


@pytest.mark.parametrize(
    "sentence",
    [
        "Childcare will be in Room 9.",
        "The nearest station is on Mill Road.",
        "Next month we will meet in Room 9.",
    ],
)
def test_location_of_another_subject_is_not_joined(sentence):
    assert extract_location(f"{QUIZ} at Oak Hall. {sentence}") == "Oak Hall"


def test_street_that_a_hearing_is_about_is_not_joined():
    body = f"The hearing about 17 Pitt Lane is on {WHEN} in the Council Chamber."

    assert extract_location(body) == "Council Chamber"


def test_host_is_not_joined_to_the_venue():
    assert extract_location(f"{QUIZ}, hosted by Zadie Fenwick at the Crown.") == "The Crown"


def test_town_office_is_joined_to_the_practice_that_writes():
    body = f"Your appointment is on {WHEN}, Ripon office."
    sender = "Larch Dental <a@example.com>"

    assert extract_location(body, sender=sender) == "Ripon office, Larch Dental"
