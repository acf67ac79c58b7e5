import pytest

from tests.extraction.emails import extract_event, extract_events

WHEN = "Friday 5 February at 7pm"
QUIZ = f"The quiz is on {WHEN}"
FORM = f"Quiz\n\nWhen: {WHEN}\nWhere:"


def extract_location(body, **options):
    return extract_event(body, **options).location


@pytest.mark.parametrize(
    "value",
    [
        "Oak Hall or on Zoom",
        "Microsoft Teams Meeting; Oak Hall",
        "In person at Oak Hall",
        "Oak Hall - free parking at the rear",
    ],
)
def test_cuts_the_venue_out_of_a_labelled_value(value):
    assert extract_location(f"{FORM} {value}") == "Oak Hall"


@pytest.mark.parametrize("value", ["See below for details", "To be announced soon", "Same as ever"])
def test_labelled_value_that_names_no_venue_is_no_location(value):
    assert extract_location(f"{FORM} {value}") is None


@pytest.mark.parametrize("value", ["1-800-555-0142", "Dial-in", "Jo to call Sam"])
def test_labelled_call_is_a_phone_call(value):
    assert extract_location(f"{FORM} {value}") == "Phone call"


@pytest.mark.parametrize("line", ["Venue   : Fabrica", "WHERE -  Fabrica"])
def test_reads_an_aligned_label(line):
    assert extract_location(f"Quiz\n\nDate: {WHEN}\n\n{line}") == "Fabrica"


def test_slogan_that_starts_with_where_is_no_label():
    assert extract_location(f"Quiz\nWhere Bright Minds Play\n{WHEN}\nOak Hall") == "Oak Hall"


@pytest.mark.parametrize(
    "sentence",
    [
        "Thanks to Fabrica for providing the venue!",
        "Our host this month is Fabrica.",
        "Fabrica has kindly offered us their space.",
        "It is hosted by Fabrica.",
        "How about Fabrica?",
    ],
)
def test_reads_a_host_or_a_suggestion(sentence):
    assert extract_location(f"{QUIZ}. {sentence}") == "Fabrica"


def test_name_keeps_its_capitalized_particles():
    assert extract_location(f"{QUIZ} at Jump It Up.") == "Jump It Up"


def test_name_before_a_postal_code_is_a_location():
    assert extract_location(f"Quiz\n{WHEN}\nRobot Retreat, HG4 1AB") == "Robot Retreat, HG4 1AB"


@pytest.mark.parametrize(
    "body",
    [
        f"{QUIZ}.\nBook online",
        f"The course in Risk Assessment starts on {WHEN}.",
        f"{QUIZ} (GMT-08:00) Pacific Time - Vancouver.",
        f"Seminar: Robot Ethics\n{WHEN}\n\nAda Keane\nDepartment of Physics\nLarch University",
    ],
)
def test_errand_topic_zone_and_affiliation_are_no_location(body):
    assert extract_location(body) is None


def test_sender_with_a_venue_noun_for_a_surname_is_no_location():
    body = f"Your appointment is on {WHEN}."

    assert extract_location(body, sender='"Kitchen, Ada" <a@example.com>') is None


def test_event_with_its_own_field_ignores_the_last_events():
    body = (
        "Quiz\nDate: 5 February, 7pm\nPlace: Fabrica\n\n"
        "Concert\nDate: 9 February, 7pm\nPlace: Oak Hall, 4 Mill Lane, Ripon HG4 1AB"
    )

    assert extract_events(body)[0].location == "Fabrica"


@pytest.mark.parametrize("phrase", ["in Japanese", "in Memory of Ada Keane"])
def test_language_and_dedication_are_no_town(phrase):
    assert extract_location(f"{QUIZ} {phrase}.") is None


def test_platform_replaces_a_rejected_venue():
    assert extract_location(f"{QUIZ} on Zoom instead of at Oak Hall.") == "Zoom"
