from datetime import date

import pytest

from letter_calendar.extraction.pages.datelines import find_dateline

SENT_DATE = date(2027, 2, 22)


def find_reference_date(text):
    dateline = find_dateline(text, SENT_DATE, "en-GB")
    return dateline.reference_date if dateline else None


def test_date_without_a_year_above_the_salutation_is_the_letters():
    assert find_reference_date("Friday 19 February\n\nDear Parents,") == date(2027, 2, 19)


def test_letter_can_be_dated_a_few_days_ahead():
    assert find_reference_date("24 February 2027\n\nDear Parents,") == date(2027, 2, 24)


def test_coming_date_without_a_year_above_the_salutation_is_an_events():
    assert find_reference_date("Book Fair\nFriday 26 February\n\nDear Parents,") is None


@pytest.mark.parametrize("lead", ["Issue 14 - ", "Oakmere Newsletter\t", "Bulletin for "])
def test_date_in_a_masthead_is_the_issues(lead):
    assert find_reference_date(f"{lead}26 February 2027\nNews") == date(2027, 2, 26)


@pytest.mark.parametrize("heading", ["Week of March 8 - March 14", "Week commencing 8 March"])
def test_weekdays_count_from_the_day_before_the_week_in_the_heading(heading):
    assert find_reference_date(f"{heading}\nMonday\tChess Club") == date(2027, 3, 7)


def test_week_in_a_sentence_is_no_heading():
    assert find_reference_date("The week of 8 March is when the new clubs will start.") is None


def test_coming_date_under_a_kind_of_event_is_not_the_letters():
    assert find_reference_date("Book Fair\n26 February 2027\n\nDear Parents,") is None


def test_labelled_coming_date_under_a_kind_of_event_is_not_the_letters():
    assert find_reference_date("Book Fair\nDate: 26 February 2027\nDear Parents,") is None


def test_todays_date_without_a_year_under_a_kind_of_event_is_not_the_letters():
    assert find_reference_date("Book Fair\n22 February\n\nDear Parents,") is None


def test_date_without_a_year_months_ahead_is_not_last_years_letter():
    assert find_reference_date("Harvest\n12 September\n\nDear Parents,") is None


def test_week_after_another_date_is_not_the_pages():
    assert find_reference_date("Choir is on Thursday.\nBook Fair\nWeek of March 8") is None


def test_event_above_the_date_of_an_issue_is_no_masthead():
    text = "Book Fair, 6 March at 11am\nNewsletter 19 February 2027"
    dateline = find_dateline(text, SENT_DATE, "en-GB")

    assert dateline.head_span == dateline.span
