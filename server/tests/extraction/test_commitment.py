import pytest

from tests.extraction.emails import extract_event, is_filed, list_codes

WALK = "The bat walk is on Friday 5 February at 4pm in Oak Park"


@pytest.mark.parametrize(
    "remark", ["Speaker: TBC", "Tentative topics include owls.", "Prices are subject to change."]
)
def test_files_an_event_with_an_unconfirmed_detail(remark):
    assert is_filed(extract_event(f"{WALK}.\n\n{remark}"))


@pytest.mark.parametrize(
    "ending",
    [", weather permitting.", " (subject to change).", ". The time is subject to change."],
)
def test_holds_an_event_that_depends_on_a_condition(ending):
    assert "tentative" in list_codes(extract_event(WALK + ending))


def test_files_an_event_whose_side_activity_depends_on_the_weather():
    assert is_filed(extract_event(f"{WALK}. Weather permitting, we will toast marshmallows."))


@pytest.mark.parametrize(
    "lead",
    [
        "Tell me your availability for",
        "I am considering",
        "We are hoping for",
        "We are trying to arrange",
        "Would you be able to join",
    ],
)
def test_holds_a_proposal_without_a_question_mark(lead):
    body = f"{lead} a bat walk on Friday 5 February at 4pm in Oak Park."
    assert "tentative" in list_codes(extract_event(body))


@pytest.mark.parametrize("preamble", ["If you haven't heard,", "Sorry for the delay, but"])
def test_files_an_event_after_a_preamble(preamble):
    assert is_filed(extract_event(f"{preamble} {WALK.replace('The', 'the')}."))


@pytest.mark.parametrize("digression", [" and you don't need boots.", ", and we might see owls."])
def test_files_an_event_before_a_digression(digression):
    assert is_filed(extract_event(WALK + digression))


def test_holds_an_event_whose_subject_asks_about_it():
    assert "tentative" in list_codes(extract_event(f"{WALK}.", subject="Bat walk?"))


@pytest.mark.parametrize(
    "body",
    [
        "Is it possible to hold the bat walk on 5 February at 4pm in Oak Park.",
        "The bat walk is on 5 February in Oak Park. Would 4pm be best?",
    ],
)
def test_holds_a_question(body):
    assert "tentative" in list_codes(extract_event(body))


@pytest.mark.parametrize("verb", ["would start", "may be able to run"])
def test_holds_a_conditional_statement(verb):
    assert "tentative" in list_codes(extract_event(WALK.replace("is", verb)))


@pytest.mark.parametrize(
    "lead",
    [
        "If you are interested come to",
        "We would be glad if your family could attend",
        "This will confirm",
        "Your child will be applauded at",
    ],
)
def test_files_a_polite_announcement(lead):
    assert is_filed(extract_event(f"{lead} the bat walk on Friday 5 February at 4pm in Oak Park."))


def test_files_an_event_whose_body_answers_the_subjects_question():
    assert is_filed(extract_event(f"Yes, {WALK.replace('The', 'the')}.", subject="Bat walk?"))


def test_files_an_updated_invitation():
    assert is_filed(extract_event(f"{WALK}.", subject="Updated: Bat walk"))


def test_holds_a_labelled_time_that_depends_on_availability():
    body = "Bat walk\n\nWhen: Friday 5 February at 4pm (depending on availability)"
    assert "tentative" in list_codes(extract_event(body))


def test_files_an_event_whose_subject_is_an_appeal():
    assert is_filed(extract_event(f"{WALK}.", subject="Could you spare an evening?"))
