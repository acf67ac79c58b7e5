import pytest

from letter_calendar.extraction.reading.additions import blank_disclaimers
from letter_calendar.extraction.types import EvidenceField
from tests.extraction.emails import create_message, extract_event, extract_message

DISCLAIMER = "This message is confidential. If you received it in error, notify the sender."
BANNER = "CAUTION: This email came from outside the school. Do not click links in it."
SIGNED_FORWARD = (
    "---------- Forwarded message ---------\nFrom: Jo <jo@example.com>\nSubject: Quiz\nTo: Sam\n\n"
    "The quiz is on 5 March at 7pm.\n\n-- \nSam Reed\n4 Mill Lane"
)


@pytest.mark.parametrize("paragraph", [DISCLAIMER, BANNER])
def test_disclaimer_is_not_interpreted(paragraph):
    assert blank_disclaimers(f"Hello\n\n{paragraph}") == "Hello"


def test_paragraph_with_a_time_is_no_disclaimer():
    paragraph = "The confidential hearing is at 2pm. Unauthorised recording is prohibited."

    assert blank_disclaimers(paragraph) == paragraph


def test_forwarders_signature_gives_no_location():
    assert extract_event(SIGNED_FORWARD, subject="Fwd: Quiz").location is None


@pytest.mark.parametrize("addition", [DISCLAIMER, "4 Mill Lane"])
def test_review_shows_what_is_not_interpreted(addition):
    message = create_message(f"{DISCLAIMER}\n\n{SIGNED_FORWARD}", subject="Fwd: Quiz")

    assert addition in extract_message(message).text


def test_evidence_below_a_banner_keeps_its_offsets():
    body = f"{BANNER}\n\nThe quiz is on 5 March at 7pm in Oak Hall."
    extraction = extract_message(create_message(body))
    spans = {item.field: item.span for item in extraction.events[0].evidence}
    span = spans[EvidenceField.LOCATION]

    assert extraction.text[span.start : span.end] == "Oak Hall"
