from datetime import date

import pytest

from letter_calendar.extraction.grammar.date_ranges import find_dates
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grammar.folding import fold_text
from tests.extraction.emails import TODAY


def read_dates(text, locale="en-GB"):
    return find_dates(fold_text(text), TODAY, locale)


@pytest.mark.parametrize(
    "text",
    [
        "3 February",
        "Wednesday the 3rd of February",
        "Weds 3 Feb 2027",
        "Wendesday 3 Febuary",
        "February 3rd, 2027",
        "FEB. 3",
        "the third day of February",
        "the third of February, two thousand twenty-seven",
        "03-Feb-27",
        "03FEB27",
        "2027-02-03",
        "3/2/27",
        "03.02.2027",
        "Wed 3/2",
        "Wednesday the 3rd",
        "Year 4 February 3",
    ],
)
def test_reads_each_spelling_of_a_date(text):
    assert [item.first_date for item in read_dates(text)] == [date(2027, 2, 3)]


@pytest.mark.parametrize(
    ("text", "expected_day"),
    [
        ("tonight", 11),
        ("tomorrow", 12),
        ("the day after tomorrow", 13),
        ("this Friday", 15),
        ("Friday next week", 22),
        ("a week on Friday", 22),
        ("Next week we swim on Tuesday", 19),
        ("in three days", 14),
        ("two weeks today", 25),
        ("tomorrow (Tuesday)", 12),
        ("on the 24th.", 24),
    ],
)
def test_counts_a_relative_date_from_the_reference_date(text, expected_day):
    assert [item.first_date for item in read_dates(text)] == [date(2027, 1, expected_day)]


@pytest.mark.parametrize(
    ("text", "first", "last"),
    [
        ("12-14 March", "2027-03-12", "2027-03-14"),
        ("March 12–14, 2028", "2028-03-12", "2028-03-14"),
        ("Mon 29 March to Fri 2 April", "2027-03-29", "2027-04-02"),
        ("between 3 May and 7 May", "2027-05-03", "2027-05-07"),
        ("24 Dec - 3 Jan 2029", "2028-12-24", "2029-01-03"),
    ],
)
def test_reads_a_range(text, first, last):
    (mention,) = read_dates(text)

    assert (str(mention.first_date), str(mention.last_date)) == (first, last)


@pytest.mark.parametrize("text", ["the 5th, 12th and 19th of March", "March 5, 12 & 19"])
def test_each_day_of_a_list_shares_the_month(text):
    assert [item.first_date for item in read_dates(text)] == [
        date(2027, 3, day) for day in (5, 12, 19)
    ]


def test_entries_take_the_month_of_their_heading():
    mentions = read_dates("March\n4th - Book day\n\nApril\n1st - Egg hunt")

    assert [item.first_date for item in mentions] == [date(2027, 3, 4), date(2027, 4, 1)]


def test_old_and_new_date_of_a_move_are_not_a_range():
    assert [item.last_date for item in read_dates("moved from 3 May to 10 May")] == [None, None]


@pytest.mark.parametrize(
    ("locale", "expected"), [("en-GB", date(2027, 4, 3)), ("en-US", date(2027, 3, 4))]
)
def test_locale_decides_the_order_of_a_numeric_date(locale, expected):
    assert read_dates("03/04/2027", locale)[0].first_date == expected


def test_weekday_overrides_the_locale_order():
    assert read_dates("Thursday 03/04/2027")[0].first_date == date(2027, 3, 4)


def test_missing_year_is_the_next_occurrence():
    assert read_dates("29 February")[0].first_date == date(2028, 2, 29)


@pytest.mark.parametrize(
    ("text", "locale", "doubt"),
    [
        ("Thursday 3 March", "en-GB", DateDoubt.WEEKDAY_CONFLICT),
        ("03/04/2027, paid 01/25/2027", "en-GB", DateDoubt.AMBIGUOUS_ORDER),
        ("03/04/2027", "en-CA", DateDoubt.AMBIGUOUS_ORDER),
        ("5 December", "en-GB", DateDoubt.DISTANT_WITHOUT_YEAR),
        ("next Friday", "en-GB", DateDoubt.AMBIGUOUS_WEEK),
    ],
)
def test_records_why_a_date_is_doubtful(text, locale, doubt):
    assert read_dates(text, locale)[0].doubt is doubt


@pytest.mark.parametrize(
    "text",
    [
        "up to 3 may attend",
        "we sat in the sun",
        "version 3.12.27",
        "call 555-123-4567",
        "order 12-03-27",
        "add 3/4 cup of sugar",
        "open 24/7",
        "at 3/18 Wattle St",
        "https://example.com/2027/03/04",
        "31 February",
        "Palm Sunday",
        "the 24th annual fair",
    ],
)
def test_finds_no_date_in(text):
    assert read_dates(text) == []
