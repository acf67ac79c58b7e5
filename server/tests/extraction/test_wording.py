from datetime import date

import pytest

from letter_calendar.extraction.types import MISSING_TIME_CODE
from tests.extraction.emails import extract_event, extract_events, is_filed, list_codes

QUIZ = "quiz night on 5 February at 7pm in the Town Hall"
STATED_QUIZ = "The quiz night is on 5 February at 7pm in the Town Hall."
UNTIMED_FAIR = "The book fair is on 6 February in the Town Hall."
CONCERT = "The spring concert is on 5 February at 7pm"
QUIZ_LINES = "Quiz night\n5 February, 7pm\nTown Hall"


@pytest.mark.parametrize(
    "body",
    [
        "The quiz night will be held on 5 February at 7pm in the Town Hall.",
        f"You are invited to the {QUIZ}.",
        f"We are hosting our {QUIZ}.",
        f"Here are your tickets for the {QUIZ}.",
        f"{UNTIMED_FAIR} It starts at 10am.",
        f"{CONCERT}. It will be in the Town Hall.",
        f"{STATED_QUIZ} See you on Friday!",
    ],
)
def test_files_a_stated_event(body):
    assert is_filed(extract_event(body))


@pytest.mark.parametrize(
    "body",
    [
        f"The {QUIZ} has been shelved.",
        f"We are pulling the {QUIZ}.",
        f"{QUIZ_LINES}\n\nThis event has been pulled.",
        f"{STATED_QUIZ} Few signed up, so we have dropped it.",
        f"{QUIZ_LINES}\nStatus: Void",
    ],
)
def test_holds_a_verb_or_status_that_does_not_schedule(body):
    assert "unclear_statement" in list_codes(extract_event(body))


def test_holds_an_event_under_a_subject_with_a_status():
    assert "unclear_statement" in list_codes(extract_event(QUIZ_LINES, subject="Payment failed"))


@pytest.mark.parametrize(
    "body",
    [
        f"{UNTIMED_FAIR} The playground is locked at 6pm.",
        f"{UNTIMED_FAIR} Volunteers set up at 8am.",
        f"{UNTIMED_FAIR} Chess club starts at 7.30am as usual.",
        "The book fair is on 6 February in the Town Hall, and the raffle is drawn at 3pm.",
    ],
)
def test_holds_a_time_that_may_not_be_the_start(body):
    assert "uncertain_time" in list_codes(extract_event(body))


@pytest.mark.parametrize(
    "body",
    [
        f"{CONCERT}. Last year it was in the Town Hall.",
        f"{CONCERT}. The choir rehearses in the Scout Hut.",
        f"{CONCERT} with drinks later at The Crown.",
        "Dr Shah from Leeds University will give a talk on 5 February at 7pm.",
        "The budget review is on 5 February at 3pm (Berlin).",
    ],
)
def test_holds_a_location_of_another_subject(body):
    assert "uncertain_location" in list_codes(extract_event(body))


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ("The planning for the summer fair starts on 5 February at 7pm.", "uncertain_title"),
        ("The quiz night is on 5 February next year at 7pm.", "year_conflict"),
        ("The 2028 reunion is on 5 February at 7pm.", "year_conflict"),
        ("The quiz night is tomorrow, 13 January, at 7pm.", "relative_day_conflict"),
        (f"{STATED_QUIZ} See you on Thursday!", "relative_day_conflict"),
        ("The spring concert is on the eve of 5 February at 7pm.", "ambiguous_week"),
        ("The dinner dance is on 5 February at 7am.", "ambiguous_half_day"),
        ("If we get enough teams, the quiz night will be on 5 February at 7pm.", "tentative"),
        (f"{STATED_QUIZ} Does that work for you?", "tentative"),
        (f"There is no {QUIZ}.", "negated"),
        (f"{STATED_QUIZ} Sorry, I meant the 6th.", "possible_change"),
        (f"The {QUIZ} will start an hour later.", "possible_change"),
        ("Science fair entries: 5 February, 3pm deadline", "deadline"),
    ],
)
def test_holds_a_qualified_statement(body, code):
    assert code in list_codes(extract_event(body))


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ("Saturday 6 February: Book swap, Wrenfield", "uncertain_location"),
        ("The pottery course starts on 5 February and runs for six weeks.", "uncertain_series"),
    ],
)
def test_all_day_event_has_the_doubts_of_a_timed_one(body, code):
    assert {MISSING_TIME_CODE, code} <= set(list_codes(extract_event(body)))


def test_signing_department_is_not_a_location():
    body = "Dear families,\n\n30 January: Book swap\n13 February: Concert, 6pm\n\nSchool office"

    assert [event.location for event in extract_events(body)] == [None, None]


@pytest.mark.parametrize(
    "body",
    [
        "Christmas fair on 4 December in the Town Hall.",
        "Christmas fair\n4 December\nTown Hall\n\nReply by 1 February",
        "4 December: Jingle Jog\n11 December: Lantern Lighting",
    ],
)
def test_holds_a_distant_date_at_its_next_occurrence(body):
    event = extract_events(body)[0]

    assert (event.start, list_codes(event)[0]) == (date(2027, 12, 4), "missing_year")


@pytest.mark.parametrize(
    "lead", ["Further to our letter of 4 December.", "At the meeting on 4 December we agreed."]
)
def test_ignores_a_distant_date_that_refers_to_the_past(lead):
    assert extract_event(f"{lead} {STATED_QUIZ}").start.month == 2


def test_keeps_both_halves_of_a_coordinated_title():
    title = "Annual inter-school athletics championship and family picnic afternoon"

    assert extract_event(f"{title} is on 6 February at 1pm in Oak Park.").title == title


@pytest.mark.parametrize(
    "body",
    [
        f"We would love it if you could come to the {QUIZ}.",
        f"We are pleased to confirm the {QUIZ}.",
        f"{STATED_QUIZ} Tell us if you drop out, as there is a waiting list.",
        f"Your team is entered in the {QUIZ}.",
        f"{CONCERT}, just after pick-up and drop off, in the Town Hall.",
        "The quiz night is on 5 February in the Town Hall. Doors open at 7pm, and the first round "
        "starts at 7.30pm.",
    ],
)
def test_files_an_event_whose_wording_only_resembles_a_doubt(body):
    assert is_filed(extract_event(body))


@pytest.mark.parametrize(
    "remark",
    [
        "Nothing is definite.",
        "The caretaker has yet to confirm.",
        "The date might change.",
        "You are on the waiting list.",
    ],
)
def test_holds_an_event_that_a_remark_leaves_unsettled(remark):
    assert "tentative" in list_codes(extract_event(f"{STATED_QUIZ} {remark}"))


def test_files_a_time_that_the_writer_arranged():
    assert is_filed(extract_event(f"{UNTIMED_FAIR} I have reserved our stall for 10am."))


def test_files_the_time_at_which_a_person_starts():
    assert is_filed(extract_event(f"{UNTIMED_FAIR} Mrs Patel will start at 10am."))
