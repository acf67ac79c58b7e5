import pytest

from tests.extraction.emails import extract_event, is_filed, list_codes

ATTRIBUTION = "\n\nOn 10 Jan 2027, at 09:00, Jo wrote:\n> "
DINNER = "Dinner is on Saturday 16 January at 7pm at The Red Lion."


def extract_reply(reply):
    return extract_event(reply + ATTRIBUTION + DINNER, subject="Re: Dinner")


@pytest.mark.parametrize(
    "reply",
    [
        "Hi Ann,\n\nJust a quick reminder about dinner. See you there!\n\nBest wishes,\nSam",
        "Saturday at 7pm is great, see you then.",
        "",
        "Sounds good.",
        "Count us in! We'll bring a cake.",
        "Dinner includes a glass of wine.",
    ],
)
def test_harmless_reply_files_the_quoted_event(reply):
    assert is_filed(extract_reply(reply))


@pytest.mark.parametrize(
    "reply",
    [
        "I'd have loved to see you there.",
        "See you there next year!",
        "See you there! It was full so I booked The Crown.",
        "See you on Sunday!",
        "Saturday at 7pm is Mia's bath time.",
        "Thanks Jo, we have visitors.",
        "Count us in if the trains are running.",
        "Perfect, see you at the bistro next door.",
    ],
)
def test_reply_with_a_reservation_holds_the_quoted_event(reply):
    assert "earlier_message" in list_codes(extract_reply(reply))


def test_reminder_does_not_file_an_event_from_before_the_last_message():
    older = f"\n>\n> On 9 Jan 2027, at 09:00, Al wrote:\n>> {DINNER}"

    event = extract_event(f"See you there!{ATTRIBUTION}I chose The Crown.{older}", subject="Re: Hi")

    assert not is_filed(event)


def test_acceptance_files_a_proposal():
    proposal = "Shall we have dinner on Saturday 16 January at 7pm at The Red Lion?"

    assert is_filed(extract_event(f"Works for us!{ATTRIBUTION}{proposal}", subject="Re: Dinner"))


def test_acceptance_leaves_a_provisional_event_held():
    proposal = "Dinner on Saturday 16 January at 7pm at The Red Lion? The date is to be confirmed."

    event = extract_event(f"Works for us!{ATTRIBUTION}{proposal}", subject="Re: Dinner")

    assert list_codes(event) == ["tentative"]


@pytest.mark.parametrize(
    "reply",
    [
        "Thanks. Working late.",
        "Nope, thanks.",
        "I doubt I'll be there.",
        "I was looking forward to it. Broke my leg.",
        "Sounds good, let's do the week after.",
        "See you tomorrow.",
        "See you in the village hall.",
        "The details below are wrong.",
        "Thanks for the reminder. I have to pass.",
    ],
)
def test_reply_with_unknown_wording_holds_the_quoted_event(reply):
    assert "earlier_message" in list_codes(extract_reply(reply))


def test_refusal_in_the_subject_holds_the_quoted_event():
    assert not is_filed(extract_event(ATTRIBUTION + DINNER, subject="Re: Dinner - can't come"))


@pytest.mark.parametrize("quote", ["I am busy from 7pm to 8pm.", "Office hours 7pm-11pm"])
def test_quoted_hours_of_the_writer_give_no_end(quote):
    assert extract_event(DINNER + ATTRIBUTION + quote, subject="Re: Dinner").end is None


def test_negative_emoji_holds_the_quoted_event():
    assert not is_filed(extract_reply("👎"))


def test_acceptance_does_not_choose_between_a_proposal_and_its_alternative():
    proposal = "Dinner at The Red Lion on Saturday 16 January at 7pm? Or we could wait for spring."

    event = extract_event("Sounds good." + ATTRIBUTION + proposal, subject="Re: Dinner")

    assert not is_filed(event)


@pytest.mark.parametrize(
    "note", ["It's the following Saturday", "It's a week later", "Now at the Crown"]
)
def test_forwarding_note_that_corrects_the_event_holds_it(note):
    headers = "From: Jo <jo@example.com>\nDate: Sun, 10 Jan 2027 at 09:00\nSubject: Dinner"
    body = f"{note}\n\n---------- Forwarded message ---------\n{headers}\n\n{DINNER}"

    assert list_codes(extract_event(body, subject="Fwd: Dinner")) == ["possible_change"]
