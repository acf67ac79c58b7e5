"""Doubts and changes whose wording resembles a standing rule or a polite phrase."""

import pytest

from tests.extraction.emails import extract_event, extract_events, is_filed

DETAILS = "on Friday 5 February at 7pm in the Town Hall"


@pytest.mark.parametrize(
    "remark",
    [
        "Due to late withdrawals the quiz is cancelled.",
        "Owing to the risk that it snows, the quiz is cancelled.",
        "There is a chance that it will be postponed.",
        "The quiz will not be held in February.",
        "We regret the cancellation.",
        "Someone cancelled it.",
        "It will be starting an hour earlier.",
        "The venue is not confirmed.",
        "Your space is pending.",
    ],
)
def test_remark_holds_the_event(remark):
    assert not is_filed(extract_event(f"The quiz is {DETAILS}.\n\n{remark}"))


@pytest.mark.parametrize(
    "template",
    [
        "The quiz on Friday 5 February at 7pm will be discontinued.",
        "You have been unenrolled from the pottery class {}.",
        "Sorry for bailing on the quiz {}.",
        "I could come to the quiz {}.",
        "The new costumes for the school play arrive {}.",
    ],
)
def test_sentence_that_announces_no_event_is_held(template):
    assert not is_filed(extract_event(template.format(DETAILS)))


def test_subject_that_proposes_a_meeting_is_no_appeal():
    assert not is_filed(extract_event(f"Lunch {DETAILS}.", subject="Can you do lunch?"))


def test_date_that_a_cancellation_may_include_is_no_resumption():
    body = f"The class on 20 January is cancelled. The next class {DETAILS} may also be affected."
    assert not any(map(is_filed, extract_events(body, subject="Class cancelled")))
