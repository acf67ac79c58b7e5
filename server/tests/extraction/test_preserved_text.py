"""Text that resembles markup, a header, a quote or a label, and is none."""

import pytest

from letter_calendar.extraction.reading.markup import remove_markup
from tests.extraction.emails import extract_event, is_filed, parse_moment

QUIZ = "The quiz is on 5 February at 7pm."


def test_words_in_angle_brackets_are_no_tag():
    assert "<a fun night>" in remove_markup("<b>Quiz</b> <a fun night>")


def test_markdown_link_to_a_meeting_gives_the_location():
    assert extract_event(f"{QUIZ} [Join here](https://zoom.us/j/123456789)").location == "Zoom"


def test_instruction_for_a_reply_is_no_header_block():
    event = extract_event(f"{QUIZ} Reply to: Jo, cc: Al, subject: Quiz")
    assert event.start == parse_moment("2027-02-05 19:00")


def test_inline_answer_is_no_overflow_of_the_quoted_line():
    quote = "> The quiz is on Friday 5 February at 7pm at the Red Lion, do come along"
    body = f"On 10 Jan 2027, at 09:00, Jo wrote:\n{quote}\nWe are in Spain then"
    assert not is_filed(extract_event(body, subject="Re: Quiz"))


def test_start_time_below_an_address_is_no_letterhead():
    body = (
        "We have had a good term. The choir is ready. You are invited to the concert on "
        "5 February. We hope you can come.\n\nOak Hall\n12 Mill Road\nStarts 6.30pm"
    )
    assert extract_event(body).start == parse_moment("2027-02-05 18:30")


@pytest.mark.parametrize(
    "remark", ["\nCar park: free after six", "\nMeet: the new teachers", " 🏠 Bring your family"]
)
def test_remark_after_an_ambiguous_label_is_no_location(remark):
    assert extract_event(QUIZ + remark).location is None


def test_flight_on_standby_is_held():
    body = (
        "Your flight BA117 from London Heathrow to New York JFK\nDeparts: 5 February 09:30\n"
        "Arrives: 5 February 12:30\nBooking reference: ABC123\nYou are travelling standby."
    )
    assert not is_filed(extract_event(body))
