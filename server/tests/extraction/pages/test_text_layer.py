import pytest

from letter_calendar.extraction.pages.pdf import read_pdf
from letter_calendar.extraction.types import UnreadableItemError
from tests.extraction.pages.samples import show_text, write_pdf


def read_texts(content):
    return [line.text for line in read_pdf(write_pdf(content))[0].lines]


def test_letters_typed_with_spaces_are_joined():
    assert read_texts(show_text(50, 100, 20, "B A K E   S A L E")) == ["BAKE SALE"]


def test_widely_tracked_letters_are_joined():
    assert read_texts("12 Tc " + show_text(50, 100, 20, "MARCH 12")) == ["MARCH 12"]


def test_initials_above_a_calendar_grid_stay_apart():
    cells = [show_text(50 + 30 * index, 100, 12, text) for index, text in enumerate("MTWTFSS")]

    assert read_texts("".join(cells)) == ["M T W T F S S"]


def test_row_of_digits_stays_apart():
    assert read_texts(show_text(50, 100, 20, "1 2 3 4 5")) == ["1 2 3 4 5"]


def test_shadow_of_a_headline_is_no_second_line():
    content = show_text(53, 103, 40, "Spring Fair") + show_text(50, 300, 12, "Welcome")

    assert read_texts(content + show_text(50, 100, 40, "Spring Fair")) == ["Spring Fair", "Welcome"]


def test_short_words_stay_apart():
    assert read_texts(show_text(50, 100, 20, "Q & A is at 7 pm")) == ["Q & A is at 7 pm"]


@pytest.mark.parametrize(("text", "expected"), [("1 1 P M", "11PM"), ("1 2   M A Y", "12 MAY")])
def test_spaced_date_or_time_with_few_letters_is_joined(text, expected):
    assert read_texts(show_text(50, 100, 20, text)) == [expected]


def test_page_with_too_many_characters_is_refused():
    content = "".join(show_text(10, 10 + 8 * row, 1, "a" * 600) for row in range(100))

    with pytest.raises(UnreadableItemError, match="page_character_count"):
        read_texts(content)
