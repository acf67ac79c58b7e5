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
    ],
)
def test_plain_confirmation_files_the_quoted_event(reply):
    assert is_filed(extract_reply(reply))


@pytest.mark.parametrize(
    "reply",
    [
        "I'd have loved to see you there.",
        "See you there next year!",
        "See you there! It was full so I booked The Crown.",
        "See you on Sunday!",
        "Saturday at 7pm is Mia's bath time.",
    ],
)
def test_reply_with_other_words_holds_the_quoted_event(reply):
    assert "earlier_message" in list_codes(extract_reply(reply))


def test_reminder_does_not_file_an_event_from_before_the_last_message():
    older = f"\n>\n> On 9 Jan 2027, at 09:00, Al wrote:\n>> {DINNER}"

    event = extract_event(f"See you there!{ATTRIBUTION}I chose The Crown.{older}", subject="Re: Hi")

    assert not is_filed(event)
