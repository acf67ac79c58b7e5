import pytest

from tests.extraction.emails import extract_event, extract_events, is_filed, list_codes

DETAILS = "on Friday 5 February at 7pm at The Red Lion"


@pytest.mark.parametrize(
    "introduction",
    [
        "Proposed dates:",
        "Here are some possible dates for the term.",
        "Draft calendar",
        "We were thinking of the following:",
        "Dates to be agreed:",
    ],
)
def test_introduction_holds_every_entry_of_its_list(introduction):
    entries = (
        "Disco: Friday 5 February at 6pm in the main hall\n\n"
        "Quiz night: Friday 12 February at 7pm in the main hall"
    )

    events = extract_events(f"{introduction}\n\n{entries}")

    assert ["tentative" in list_codes(event) for event in events] == [True, True]


@pytest.mark.parametrize(
    "body",
    [
        f"Is the concert {DETAILS}",
        f"Hi Sam, is the concert still {DETAILS}.",
        f"So are we having dinner {DETAILS}",
        f"Dinner is {DETAILS}, right",
        f"Anyone going to the concert {DETAILS}",
        f"Just wanted to check the concert is still {DETAILS}.",
        f"Dinner is {DETAILS}. Does that work for you",
        f"Just checking whether the concert is {DETAILS}.",
        "I was wondering if Thursday at 3pm works",
        "I was wondering whether you were free on Thursday at 3pm.",
    ],
)
def test_question_without_a_question_mark_is_held(body):
    assert "tentative" in list_codes(extract_event(body))


@pytest.mark.parametrize(
    "body",
    [
        f"Dinner {DETAILS} is tricky for us.",
        f"Dinner {DETAILS} clashes with swimming.",
        f"Dinner is {DETAILS}. That's a bit awkward for me.",
    ],
)
def test_difficulty_declines_the_event(body):
    assert "declined" in list_codes(extract_event(body))


def test_event_that_needs_enough_people_is_held():
    assert not is_filed(extract_event(f"The quiz is {DETAILS}. It runs if enough teams enter."))


def test_company_name_below_a_label_is_the_location():
    event = extract_event("The talk is on 5 February at 7pm.\n\nLocation:\nAcme Engines Ltd.")

    assert event.location == "Acme Engines Ltd"
