import pytest

from tests.extraction.emails import extract_event, is_filed, list_codes

WHEN = "Friday 5 February at 7pm"
QUIZ = f"The quiz is on {WHEN}"
FORM = f"Quiz\n\nWhen: {WHEN}\nWhere:"
ABSTRACT = "We will explain how the rounds are scored.\n\n" * 35


def extract_location(body, **options):
    return extract_event(body, **options).location


@pytest.mark.parametrize(
    "value",
    [
        "Fabrica,\nFourth Mill Road,\nAnna Nagar,\nChennai",
        "Fabrica\nPlot 16, Mill Road\nMysore - 570001",
        "Fabrica Pvt. Ltd, 4 Mill Road",
        "Oak Hall,\nRoom No: 12, Ripon College",
        "The Ripon: Tower Building",
    ],
)
def test_keeps_every_part_of_a_labelled_address(value):
    assert extract_location(f"{FORM} {value}") == value.replace(",\n", ", ").replace("\n", ", ")


@pytest.mark.parametrize("line", ["After-party: The Crown, 9 Kiln Lane", "Why - Because it is fun"])
def test_labelled_address_ends_before_the_next_field(line):
    value = "Oak Hall Conference Centre, 14 Mill Lane, Ripon, North Yorkshire"
    assert extract_location(f"{FORM} {value}\n{line}") == value


def test_labelled_address_continues_after_a_link():
    body = f"{FORM} Fabrica <https://fabrica.example/about> 4 Mill Lane"
    assert extract_location(body) == "Fabrica 4 Mill Lane"


def test_drops_the_text_of_a_map_link():
    assert extract_location(f"{FORM} Oak Hall, Ripon map") == "Oak Hall, Ripon"


@pytest.mark.parametrize(
    "value", ["Looking for a hall", "A note with the address will be sent nearer the day"]
)
def test_labelled_promise_of_a_location_is_no_location(value):
    assert extract_location(f"{FORM} {value}") is None


@pytest.mark.parametrize(
    "venue",
    [
        "Oak Hall, 70 King St., Dover, DE",
        "Oak Hall, 36 Elm Dr #14 Ripon, WI 54971",
        "Keane Building (KB3), Ripon University",
        "Cedar Room A of the Larch Hotel",
        "Room # 3907",
        "Room 4 at the Center for River Studies",
    ],
)
def test_reads_an_address_in_prose_to_its_end(venue):
    assert extract_location(f"{QUIZ} at {venue}.") == venue


@pytest.mark.parametrize(
    "sentence", ["14 Mill Lane.", "The library is by the river, at 14 Mill Lane."]
)
def test_joins_the_street_in_the_next_sentence(sentence):
    assert extract_location(f"{QUIZ} at Oak Library. {sentence}") == "Oak Library, 14 Mill Lane"


@pytest.mark.parametrize(
    "ending",
    [
        " - Register Now",
        " to discuss market access",
        " - Building Simple Websites",
        " on Virtual Reality",
        " at Jo's request",
        " Eastern Time - New York",
        ": Lorcan Quill will be presenting",
    ],
)
def test_words_after_the_time_that_name_no_venue_are_no_location(ending):
    assert extract_location(f"Chapter meeting on {WHEN}{ending}") is None


def test_holds_a_bare_name_that_runs_on_from_the_time():
    event = extract_event(f"Next meeting: {WHEN} Lorcan Quill")
    assert "uncertain_location" in list_codes(event)


def test_holds_a_thing_that_a_person_owns():
    event = extract_event(f"{QUIZ} at Lorcan's poster.")
    assert "uncertain_location" in list_codes(event)


def test_holds_a_town_with_only_a_postal_code():
    assert "uncertain_location" in list_codes(extract_event(f"{FORM} Ripon, WI 54971"))


def test_name_of_another_event_is_no_location():
    assert extract_location(f"Hear our talk on {WHEN} at the Fabrica meeting.") is None


def test_topic_before_the_room_is_no_part_of_the_location():
    body = f"Jo gives the annual lecture in Marketing in the Cedar Room on {WHEN}."
    assert extract_location(body) == "Cedar Room"


def test_signatory_whose_surname_is_a_venue_noun_is_no_location():
    signature = "Bryn Meadows\nOffice Manager\nFabrica\n14 Mill Lane"
    assert extract_location(f"{QUIZ} and will last one hour.\n\n{signature}") is None


def test_skype_name_in_a_signature_is_no_location():
    assert extract_location(f"{QUIZ}.\n\nRegards,\nSam\nSkype: sam.reed") is None


@pytest.mark.parametrize(
    "sentence",
    [
        "This month Fabrica will host us.",
        "We are moving the venue to Fabrica.",
        "Directions to Fabrica are attached.",
        "Please drop by Fabrica.",
    ],
)
def test_reads_a_location_that_another_sentence_names(sentence):
    assert extract_location(f"{QUIZ}. {sentence}") == "Fabrica"


def test_reads_a_label_far_below_the_date():
    assert extract_location(f"{QUIZ}.\n\n{ABSTRACT}Venue: Oak Hall") == "Oak Hall"


def test_holds_an_event_without_location_when_a_labelled_location_is_unused():
    event = extract_event(f"{ABSTRACT}Venue: Oak Hall\n\n{ABSTRACT}{QUIZ}.")
    assert "uncertain_location" in list_codes(event)


@pytest.mark.parametrize("repetition", ["Larchmont Raquet Club", "LRC"])
def test_another_spelling_of_the_venue_is_no_rival(repetition):
    body = f"{QUIZ} at the Larchmont Racquet Club.\n\nVenue: {repetition}"
    assert is_filed(extract_event(body, subject="Quiz"))


def test_files_a_venue_in_a_message_without_capitals():
    body = f"{QUIZ} at luca's pizza.".lower()
    assert is_filed(extract_event(body, subject="quiz"))


def test_keeps_the_owner_of_a_home_in_a_message_in_capitals():
    assert extract_location(f"{QUIZ} at my house.".upper(), subject="QUIZ") == "My House"
