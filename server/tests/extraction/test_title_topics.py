import pytest

from tests.extraction.emails import extract_event, extract_events

WHEN = "Friday 5 February at 2pm"


def extract_title(body, subject="Hello", **message_fields):
    return extract_event(body, subject=subject, **message_fields).title


@pytest.mark.parametrize("lead", ["to discuss", "regarding", "to talk about"])
def test_bare_kind_takes_the_topic_in_its_sentence(lead):
    body = f"There is a meeting on {WHEN} {lead} the seating plan."

    assert extract_title(body) == "Meeting: Seating plan"


def test_conference_call_takes_its_topic_from_the_subject():
    body = f"A conference call has been arranged for {WHEN}."

    assert extract_title(body, subject="Harbour dredging") == "Conference call: Harbour dredging"


def test_kind_takes_the_topic_after_the_date_in_the_subject():
    title = extract_title(f"It is on {WHEN}.", subject="Meeting 5 February - Budget cuts")

    assert title == "Meeting: Budget cuts"


def test_topic_runs_over_its_prepositions():
    body = f"We are offering a workshop on Moving from Film to Digital on {WHEN}."

    assert extract_title(body) == "Workshop on Moving from Film to Digital"


def test_labelled_topic_takes_the_occasion_in_the_subject():
    body = f"Topic: The Future of the County Show\nDate: {WHEN}"

    title = extract_title(body, subject="Networking Breakfast")

    assert title == "Networking Breakfast: The Future of the County Show"


def test_group_with_a_bare_meeting_is_one_phrase():
    body = f"It will be heard by the Planning Committee at its meeting on {WHEN}."

    assert extract_title(body) == "Planning Committee meeting"


def test_labelled_name_keeps_its_commas():
    assert extract_title(f"What: Soup, Bread, Songs\nWhen: {WHEN}") == "Soup, Bread, Songs"


def test_labelled_name_ends_before_its_venue():
    assert extract_title(f"What: Quiz night, Town Hall\nWhen: {WHEN}") == "Quiz night"


def test_name_of_a_field_is_not_the_title():
    body = f"Conference call name: Alder Pipeline\nDate: {WHEN}"

    assert extract_title(body, subject="Conference call") == "Conference call: Alder Pipeline"


def test_order_line_names_the_event():
    body = f"Thanks for your order.\n\n2 x Junior Disco\n\n{WHEN}"

    assert extract_title(body, subject="Your order") == "Junior Disco"


@pytest.mark.parametrize(
    "subject",
    ["Scout camp - packing list", "Scout camp - SOLD OUT", "Call for helpers for Scout camp"],
)
def test_remark_in_a_subject_is_left_out(subject):
    assert extract_title(f"It is on {WHEN}.", subject) == "Scout camp"


def test_status_inside_a_subject_is_left_out():
    title = extract_title(f"Date: {WHEN}", subject="Eye test confirmed with Dr Shah")

    assert title == "Eye test with Dr Shah"


def test_supply_that_is_shut_off_to_a_building_is_no_visit():
    body = f"The gas will be shut off to the whole building on {WHEN}."

    assert extract_title(body) == "Gas will be shut off"


def test_sender_is_no_venue_for_one_shared_word():
    body = f"The fish fry is on {WHEN} at St Kevin Hall."

    title = extract_title(body, sender="St Kevin Parish <office@example.com>")

    assert title == "Fish fry – St Kevin Parish"


def test_holiday_is_not_the_title_of_a_timed_event():
    body = f"Ada's filling is on {WHEN}."

    assert extract_title(body, subject="Ada - winter break") == "Ada's filling"


def test_team_in_the_subject_says_whose_call_it_is():
    title = extract_title(f"The conference call is on {WHEN}.", subject="Harbour Legal Team")

    assert title == "Conference call: Harbour Legal Team"


def test_meal_gives_way_to_the_occasion_that_it_is_for():
    body = f"We are throwing a bridal shower. It will be a brunch on {WHEN}."

    assert extract_title(body) == "Bridal shower"


@pytest.mark.parametrize("change_case", [str.lower, str.upper])
def test_complement_is_kept_in_one_letter_case(change_case):
    body = change_case(f"Your haircut with Tasha is on {WHEN}.")

    assert extract_title(body, subject=change_case("Hello")).lower() == "haircut with tasha"


def test_numbered_session_takes_the_topic_in_its_heading():
    body = "Session 1, Knots\nTuesday 2 February, 7pm\n\nSession 2, Tides\nTuesday 9 February, 7pm"

    assert [event.title for event in extract_events(body)] == [
        "Session 1: Knots",
        "Session 2: Tides",
    ]


def test_planned_work_takes_the_task_of_its_date():
    body = f"We need to turn off the gas on {WHEN}."

    assert extract_title(body, subject="Planned work") == "Planned work: Turn off the gas"


@pytest.mark.parametrize(
    ("value", "title"), [("Spring Gala, Black Tie", "Spring Gala"), ("Elijah, Paid", "Elijah")]
)
def test_labelled_name_ends_before_a_detail(value, title):
    assert extract_title(f"Event: {value}\nWhen: {WHEN}") == title
