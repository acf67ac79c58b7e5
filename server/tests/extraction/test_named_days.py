from datetime import date

import pytest

from letter_calendar.extraction.grammar.date_ranges import find_dates
from letter_calendar.extraction.grammar.folding import fold_text
from tests.extraction.emails import TODAY


def read_dates(text, locale="en-GB"):
    return [item.first_date for item in find_dates(fold_text(text), TODAY, locale)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("on Good Friday", date(2027, 3, 26)),
        ("on St. Patrick’s Day", date(2027, 3, 17)),
        ("Christmas Eve\n4pm Crib service", date(2027, 12, 24)),
        ("on Easter Sunday 2028", date(2028, 4, 16)),
        ("the Saturday before Easter", date(2027, 3, 27)),
        ("the last Friday of February", date(2027, 2, 26)),
        ("the 15th of next month", date(2027, 2, 15)),
        ("Tuesday (tomorrow)", date(2027, 1, 12)),
        ("a fortnight on Friday", date(2027, 1, 29)),
    ],
)
def test_reads_a_day_without_a_number(text, expected):
    assert read_dates(text) == [expected]


@pytest.mark.parametrize(
    ("locale", "expected"), [("en-US", date(2027, 11, 25)), ("en-CA", date(2027, 10, 11))]
)
def test_locale_decides_the_day_of_a_holiday(locale, expected):
    assert read_dates("on Thanksgiving", locale) == [expected]


@pytest.mark.parametrize("text", ["the Halloween disco", "on Easter weekend", "Happy Father's Day"])
def test_finds_no_holiday_in(text):
    assert read_dates(text) == []


def test_holiday_beside_its_date_is_not_a_second_date():
    assert read_dates("on Good Friday, 26 March") == [date(2027, 3, 26)]


@pytest.mark.parametrize(
    "text", ["Fri 5. Mar 2027", "Fri 5.3", "March Friday 5th", "2027-Mar-05", "March 5 - Friday"]
)
def test_reads_a_less_common_layout(text):
    assert read_dates(text) == [date(2027, 3, 5)]
