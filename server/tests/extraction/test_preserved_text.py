"""Text that resembles markup, a header, a quote or a label, and is none."""

import pytest

from letter_calendar.extraction.reading.markup import remove_markup
from tests.extraction.emails import extract_event, extract_events, is_filed, parse_moment

QUIZ = "The quiz is on 5 February at 7pm."
COACH_TICKET = (
    "Booking reference: AB123\nYour coach ticket is confirmed.\nFrom: Leeds\nTo: York\n"
    "Departs: 5 February 09:00\nArrives: 5 February 10:00"
)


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


def test_coach_ticket_with_a_reference_like_a_flight_number_is_no_flight():
    assert extract_event(COACH_TICKET).title == "Coach to York"


def test_instruction_after_a_boarding_label_is_no_stop():
    assert extract_event(f"{COACH_TICKET}\nBoarding point: see your ticket").location == "Leeds"


def test_last_cell_of_a_fixture_can_be_a_remark():
    body = "6 Feb\t9am\tvs Otters\tBlue kit\n13 Feb\t9am\tvs Ashby\tWhite kit"
    assert extract_events(body)[0].location is None


def test_month_at_the_end_of_a_line_does_not_take_the_next_entrys_day():
    body = (
        "Parents are invited to the book fair in the library in February\n"
        "12 March - School play, 6pm\n19 March - Disco, 5pm"
    )
    assert extract_events(body)[0].start == parse_moment("2027-03-12 18:00")
