import calendar

import pytest

from tests.extraction.pages.factories import compose_page, create_column, create_line

COLUMN_WIDTH = 130
ROW_HEIGHT = 150


def create_month_grid(entries, first_weekday=calendar.SUNDAY, omitted_days=()):
    """Return the lines of March 2027, with the lines `entries[day]` in each day's cell."""
    month = calendar.Calendar(first_weekday)
    lines = [create_line("March 2027", y=60, size=60)]
    for column, weekday in enumerate(month.iterweekdays()):
        lines.append(create_line(calendar.day_abbr[weekday], 50 + column * COLUMN_WIDTH, 200))
    for row, days in enumerate(month.monthdayscalendar(2027, 3)):
        for column, day in enumerate(days):
            x, y = 50 + column * COLUMN_WIDTH, 250 + row * ROW_HEIGHT
            lines += [create_line(str(day), x, y)] if day and day not in omitted_days else []
            lines += create_column(entries.get(day, []), x, y + 30, size=15)
    return lines


@pytest.mark.parametrize("first_weekday", [calendar.SUNDAY, calendar.MONDAY])
def test_month_grid_has_one_row_for_each_day_with_an_entry(first_weekday):
    lines = create_month_grid({2: ["Chess Club", "4pm"], 26: ["No School"]}, first_weekday)

    assert compose_page(lines).text == (
        "March 2027\n\nTue 2 March\tChess Club, 4pm\nFri 26 March\tNo School"
    )


def test_entry_is_dated_although_its_weeks_numbers_are_unread():
    lines = create_month_grid({2: ["Chess Club"]}, omitted_days=range(10))

    assert "Tue 2 March\tChess Club" in compose_page(lines).text


def test_text_below_a_month_grid_is_in_no_cell():
    lines = [*create_month_grid({}), create_line("Ask at the office", x=50, y=1200)]

    assert compose_page(lines).text == "March 2027\n\nAsk at the office"


def test_weekday_headings_are_read_with_the_lines_below_them():
    lines = [
        *create_column(["Monday", "Chess Club 4pm"], x=100),
        *create_column(["Tuesday", "Choir 5pm"], x=600),
    ]

    assert compose_page(lines).text == "Monday\nChess Club 4pm\n\nTuesday\nChoir 5pm"


def test_month_and_year_that_flank_a_large_day_are_one_date():
    lines = [
        create_line("JUNE", x=200, y=425, size=30),
        create_line("12", x=460, y=400, size=80),
        create_line("2027", x=740, y=425, size=30),
    ]

    assert compose_page(lines).text == "12 JUNE 2027"


def test_hour_above_its_meridiem_is_one_time():
    lines = [create_line("9", size=70), create_line("PM", y=475, size=24)]

    assert compose_page(lines).text == "9 PM"


def test_icon_read_as_a_digit_is_no_part_of_the_date():
    assert compose_page([create_line("3 June 14th")]).text == "June 14th"
