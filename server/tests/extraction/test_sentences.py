"""Wrapped lines and the ends of sentences."""

import pytest

from letter_calendar.extraction.layout.analysis import analyze_passage
from letter_calendar.extraction.passage import Passage
from tests.extraction.emails import TODAY


def list_sentences(text):
    return [item.original for item in analyze_passage(Passage(text, TODAY), "en-GB").sentences]


@pytest.mark.parametrize(
    "text",
    [
        "The fair at Birch Corp. starts at noon.",
        "We play vs. the Otters on Friday.",
        "It is in the U.S. Bank lobby.",
        "You have the loft (the warm one!) from Friday.",
    ],
)
def test_punctuation_inside_a_sentence_does_not_end_it(text):
    assert list_sentences(text) == [text]


def test_sentence_in_lower_case_follows_a_full_stop():
    assert len(list_sentences("we meet at noon. bring a pen.")) == 2


@pytest.mark.parametrize(
    "text",
    [
        "We have kept a seat for your daughter in the late group on Friday 5\nFebruary 2027.",
        "We have kept a seat for your daughter in the late group on February\n5.",
        "We have kept a seat for your daughter, and she is welcome to stay till\n5.",
        "We have kept a seat for your daughter in the late group at the Riverside\nAnnexe",
    ],
)
def test_wrapped_line_is_joined(text):
    assert list_sentences(text) == [text.replace("\n", " ")]


def test_timed_entry_that_ends_like_a_phrase_is_not_joined():
    text = "9:00 Welcome and coffee in the Garden Room\n9:30 Tour"
    assert list_sentences(text) == text.split("\n")


def test_letter_of_a_room_can_end_a_sentence():
    assert list_sentences("Meet in Room B. Bring a pen.") == ["Meet in Room B.", "Bring a pen."]


def test_timed_entry_below_a_sign_off_is_no_signature():
    text = "Hello,\nSee you on Friday.\nIt will be fun.\nThanks\n\n6:00pm - Welcome"
    assert not analyze_passage(Passage(text, TODAY), "en-GB").sentences[-1].is_signature


@pytest.mark.parametrize(
    ("text", "expected"), [("Evening Mr Vale", True), ("Evening class", False)]
)
def test_time_of_day_before_a_person_is_a_greeting(text, expected):
    assert analyze_passage(Passage(text, TODAY), "en-GB").sentences[0].is_greeting is expected
