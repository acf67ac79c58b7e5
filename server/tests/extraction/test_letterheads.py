"""The sender's address and opening hours at the end of a letter."""

from letter_calendar.extraction.layout.analysis import analyze_passage
from letter_calendar.extraction.passage import Passage
from tests.extraction.emails import TODAY

LETTER = (
    "You are booked for 5 February at 2pm.\n\nPlease bring boots. We have spare gloves. "
    "You can park in the lane.\n\n"
)


def analyze_last_sentence(text):
    return analyze_passage(Passage(text, TODAY), "en-GB").sentences[-1]


def test_hours_below_the_senders_address_are_boilerplate():
    text = LETTER + "Fern Nursery, 4 Elm Road, Ashby\nMon-Fri 9am-5pm"
    assert analyze_last_sentence(text).is_boilerplate


def test_address_and_time_after_a_lead_in_are_details():
    text = LETTER + "Here is where we meet:\n\nFern Nursery, 4 Elm Road, Ashby\n2pm-4pm"
    assert not analyze_last_sentence(text).is_boilerplate


def test_address_and_time_of_a_short_notice_are_details():
    text = "Plant swap on 5 February\n\nFern Nursery, 4 Elm Road, Ashby\n2pm-4pm"
    assert not analyze_last_sentence(text).is_boilerplate
