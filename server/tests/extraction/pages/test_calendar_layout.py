import calendar

import pytest

from letter_calendar.extraction.types import UnreadableItemError
from tests.extraction.pages.factories import compose_page, create_column, create_line

COLUMN_WIDTH = 130
ROW_HEIGHT = 150


def create_month_grid(
    entries, first_weekday=calendar.SUNDAY, omitted_days=(), heading="March 2027", number_offset=0
):
    """Return the lines of March 2027, with the lines `entries[day]` in each day's cell."""
    month = calendar.Calendar(first_weekday)
    lines = [create_line(heading, y=60, size=60)]
    for column, weekday in enumerate(month.iterweekdays()):
        lines.append(create_line(calendar.day_abbr[weekday], 50 + column * COLUMN_WIDTH, 200))
    for row, days in enumerate(month.monthdayscalendar(2027, 3)):
        for column, day in enumerate(days):
            x, y = 50 + column * COLUMN_WIDTH, 250 + row * ROW_HEIGHT
            if day and day not in omitted_days:
                lines.append(create_line(str(day), x, y + number_offset))
            lines += create_column(entries.get(day, []), x, y + 30, size=15)
    return lines


@pytest.mark.parametrize("first_weekday", [calendar.SUNDAY, calendar.MONDAY])
def test_month_grid_has_one_row_for_each_day_with_an_entry(first_weekday):
    lines = create_month_grid({2: ["Chess Club", "4pm"], 26: ["No School"]}, first_weekday)

    assert compose_page(lines).text == (
        "March 2027\n\nTue 2 March 2027\tChess Club, 4pm\nFri 26 March 2027\tNo School"
    )


def test_entry_is_dated_although_its_weeks_numbers_are_unread():
    lines = create_month_grid({2: ["Chess Club"]}, omitted_days=range(10))

    assert "Tue 2 March 2027\tChess Club" in compose_page(lines).text


def test_text_below_a_month_grid_is_in_no_cell():
    lines = [*create_month_grid({}), create_line("Ask at the office", x=50, y=1200)]

    assert compose_page(lines).text == "March 2027\n\nAsk at the office"


def test_heading_without_a_year_gives_dates_without_one():
    assert (
        "Tue 2 March\tChoir"
        in compose_page(create_month_grid({2: ["Choir"]}, heading="March")).text
    )


def test_month_in_a_larger_name_is_not_the_grids():
    lines = [create_line("May Lane School", y=-40, size=70), *create_month_grid({2: ["Choir"]})]

    assert "Tue 2 March 2027\tChoir" in compose_page(lines).text


def test_month_heading_is_no_part_of_the_name_above_it():
    lines = create_column(["Oakmere School", "March 2027"], size=60, leading=1.1)
    lines += create_column(["Please ask at the office for a copy of this page."] * 3, y=900)

    assert "School March" not in compose_page(lines).text


def test_grid_under_two_months_is_not_dated():
    lines = create_month_grid({2: ["Choir"]}, heading="March / April 2027")

    assert "Tue 2" not in compose_page(lines).text


def test_grid_with_numbers_below_the_entries_is_not_dated():
    lines = create_month_grid({9: ["Choir"]}, heading="March", number_offset=100)

    assert "March\tChoir" not in compose_page(lines).text


def test_two_grids_side_by_side_are_not_read_as_one():
    lines = create_month_grid({}, heading="March")
    for column, weekday in enumerate(("Sun", "Mon", "Tue"), 7):
        lines.append(create_line(weekday, 50 + column * COLUMN_WIDTH, 200))
    lines.append(create_line("Choir", 50 + 8 * COLUMN_WIDTH, 280))

    assert "March\tChoir" not in compose_page(lines).text


def test_numbered_cell_after_the_last_day_is_in_the_next_month():
    cell = create_column(["2", "Egg Hunt"], 50 + 5 * COLUMN_WIDTH, 250 + 4 * ROW_HEIGHT)

    assert "Fri 2 April 2027\tEgg Hunt" in compose_page([*create_month_grid({}), *cell]).text


def test_last_day_of_february_does_not_renumber_the_first_week():
    lines = [create_line("28", 50, 250), *create_month_grid({2: ["Choir"]})]

    assert "Tue 2 March 2027\tChoir" in compose_page(lines).text


@pytest.mark.parametrize(("text", "expected"), [("2 Choir", "Choir"), ("2 pm Choir", "2 pm Choir")])
def test_day_number_is_no_part_of_an_entry_on_its_line(text, expected):
    lines = create_month_grid({2: [text]}, omitted_days=[2])

    assert compose_page(lines).text.endswith(f"Tue 2 March 2027\t{expected}")


def test_dated_note_under_a_short_last_row_stays_whole():
    note = "Coming up: Spring Fair on 17 April at 11am"
    lines = [*create_month_grid({}), create_line(note, 50, 330 + 4 * ROW_HEIGHT)]

    assert note in compose_page(lines).text


def test_page_with_too_many_cells_is_refused():
    lines = [create_line("7", 25 * x, 30 * y, size=5) for x in range(40) for y in range(40)]

    with pytest.raises(UnreadableItemError, match="page_segment_count"):
        compose_page(lines)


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
