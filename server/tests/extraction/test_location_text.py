import pytest

from tests.extraction.emails import extract_event

WHEN = "Friday 5 February at 7pm"
QUIZ = f"The quiz is on {WHEN}"
FORM = f"Quiz\n\nWhen: {WHEN}\nWhere:"


def extract_location(body, **options):
    return extract_event(body, **options).location


def test_acronym_in_mixed_case_text_keeps_its_capitals():
    assert extract_location(f"{QUIZ} at ORLAB.") == "ORLAB"


@pytest.mark.parametrize(("written", "expected"), [("kb2140", "KB2140"), ("EK 4 B2", "EK 4 B2")])
def test_room_code_is_in_capitals(written, expected):
    assert extract_location(f"{FORM} {written}") == expected


def test_drops_a_quotation_mark_that_has_no_partner():
    assert extract_location(f'{FORM} Cedar Suite "B"') == "Cedar Suite B"


def test_drops_the_preposition_of_a_time_after_a_labelled_value():
    assert extract_location(f"{FORM} Oak Hall at 7pm") == "Oak Hall"


def test_comma_is_followed_by_a_space():
    assert extract_location(f"{FORM} Oak Hall,Ripon") == "Oak Hall, Ripon"


@pytest.mark.parametrize("name", ["Fabrica.com", "US Grain Hall", "Our Redeemer's"])
def test_name_keeps_a_word_that_is_usually_no_part_of_one(name):
    assert extract_location(f"{QUIZ} at {name}.") == name


def test_street_with_no_street_noun_stays_before_its_suite():
    assert extract_location(f"Quiz, {WHEN}, 40 Larch Bank, Suite 12") == "40 Larch Bank, Suite 12"


def test_home_is_joined_with_the_address_in_another_sentence():
    body = f"{QUIZ} at our place. If you are new, that means 14 Mill Lane."
    assert extract_location(body) == "Our place, 14 Mill Lane"


def test_heading_below_a_room_is_no_part_of_it():
    assert extract_location(f"Quiz, {WHEN}, B204\n\nBright Minds\n\nBring a pen.") == "B204"


def test_event_before_its_venue_is_no_part_of_the_location():
    body = f"Medals are given out at our awards night in the Larch Hotel on {WHEN}."
    assert extract_location(body) == "Larch Hotel"


def test_reads_a_venue_whose_name_has_an_event_noun():
    assert extract_location(f"Skating, {WHEN}, Festival Arena Rink North") == (
        "Festival Arena Rink North"
    )


@pytest.mark.parametrize("change_case", [str.lower, str.upper])
def test_name_is_the_same_in_either_letter_case(change_case):
    body = change_case(f"{QUIZ} at Saffron Door.")
    assert extract_location(body, subject=change_case("Quiz")) == "Saffron Door"


def test_verb_after_to_is_no_location_in_a_message_in_capitals():
    body = f"I will come on {WHEN} to mend the fence.".upper()
    assert extract_location(body, subject="FENCE") is None


def test_period_after_an_abbreviated_road_ends_the_location():
    assert extract_location(f"{QUIZ} at Oak Hall on Mill Rd. Pens provided.") == (
        "Oak Hall on Mill Rd"
    )


def test_opponent_before_the_ground_is_no_location():
    body = "Fixtures\n\n5 February  7pm  at Ripon    Larch Park"
    assert "Larch Park" in extract_location(body)


def test_name_keeps_a_noun_that_wrapped_to_its_own_line():
    body = f"Quiz: {WHEN}, Larch Methodist\nChurch\n\nBring a pen."
    assert extract_location(body) == "Larch Methodist Church"


def test_landmark_is_part_of_the_location():
    assert extract_location(f"{QUIZ} at the hut behind Oak Hall.") == "Hut behind Oak Hall"
