import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes

WHEN = "Friday 5 February at 7pm"


def extract_title(body, subject):
    return extract_event(body, subject=subject).title


@pytest.mark.parametrize("addition", ["We are also", "Separately, we are"])
def test_further_event_is_not_named_for_the_subject(addition):
    body = f"{addition} planning on going for a hike on {WHEN}."

    assert extract_title(body, subject="Friday Leaving Dinner") == "Hike"


def test_named_list_entry_is_not_named_for_the_subject():
    body = (
        "There are still places on our pottery workshops.\n\n"
        "5 February, 2-4pm - Mixing Your Own Glazes\n"
        "12 February, 2-4pm - Throwing Large Bowls"
    )

    events = extract_events(body, subject="Spring Pottery Workshops")

    assert [event.title for event in events] == ["Mixing Your Own Glazes", "Throwing Large Bowls"]


def test_broad_kind_takes_the_name_that_subject_and_body_share():
    body = f"Sam has earned his black belt! The ceremony is on {WHEN}."

    assert extract_title(body, subject="Black belt") == "Ceremony: Black belt"


def test_workshop_takes_its_topic_from_the_subject():
    assert extract_title(f"The workshop is on {WHEN}.", "Beekeeping") == "Workshop: Beekeeping"


def test_kind_without_a_topic_ignores_an_unrelated_subject():
    assert extract_title(f"The hike is on {WHEN}.", subject="Sandwiches") == "Hike"


def test_reason_is_no_topic():
    body = f"Please sign in at the meeting for insurance purposes.\n\nDate: {WHEN}"

    assert "insurance" not in extract_title(body, subject="Meeting")


@pytest.mark.parametrize(
    "name", ["Oklahoma! auditions", "Wine, Cheese and Jazz Night", "Years 3, 4 and 5 disco"]
)
def test_subject_keeps_the_punctuation_inside_its_name(name):
    assert extract_title(f"It is on {WHEN}.", subject=name) == name


@pytest.mark.parametrize("name", ["Mamma Mia! rehearsal", "Wine, Cheese and Jazz Night"])
def test_sentence_keeps_the_punctuation_inside_its_name(name):
    assert extract_title(f"The {name} is on {WHEN}.", subject="Hi") == name


def test_name_keeps_its_preposition():
    assert extract_title(f"Lanterns in the Lanes is on {WHEN}.", "Hi") == "Lanterns in the Lanes"


def test_support_act_does_not_replace_the_headliner():
    body = f"The Paper Kites Trio\nplus support\n{WHEN}"

    assert extract_title(body, subject="Order 5520") == "The Paper Kites Trio"


def test_plain_words_in_the_dates_clause_are_no_rivals():
    event = extract_event(f"I booked skating for all the cousins on {WHEN}.", subject="Hi")

    assert "uncertain_title" not in list_codes(event)


def test_own_paragraph_beats_another_paragraph():
    body = (
        "Many of you asked about the spring concert.\n\n"
        f"We are planning a quiz. Bring a pencil. It is on {WHEN}."
    )

    assert extract_title(body, subject="Hello") == "Quiz"


def test_name_after_because_is_the_title_when_the_date_is_in_its_clause():
    body = f"Find your boots, because the Barn Dance is coming on {WHEN}."

    assert extract_title(body, subject="Otter Tracks") == "Barn Dance"


def test_paragraph_that_opens_like_a_field_is_read():
    body = f"Parking: The tarmac repairs will be carried out on {WHEN}, so please move your car."

    assert extract_title(body, subject="Resident news") == "Tarmac repairs"
