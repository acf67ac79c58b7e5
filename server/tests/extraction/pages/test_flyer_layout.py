from letter_calendar.extraction.pages.layout.cells import join_cell
from tests.extraction.pages.factories import compose_page, create_column, create_line


def test_raised_ordinal_suffix_is_attached_to_its_number():
    day = create_line("Monday 7", y=400)
    suffix = create_line("th", x=day.box.right + 1, y=394, size=13)
    month = create_line("June at 7pm", x=suffix.box.right + 7, y=400)

    assert compose_page([day, suffix, month]).text == "Monday 7th June at 7pm"


def test_dates_side_by_side_are_each_read_with_the_lines_below():
    lines = [
        create_line("Friday 5 March", x=100, y=400),
        create_line("Monday 8 March", x=500, y=400),
        create_line("Book Fair", x=100, y=520),
        create_line("Photo Day", x=500, y=520),
    ]

    assert compose_page(lines).text == "Friday 5 March\nBook Fair\n\nMonday 8 March\nPhoto Day"


def test_timetable_with_row_labels_is_read_by_row():
    lines = [
        *create_column(["Morning:", "Evening:"], x=100, y=440, leading=2),
        *create_column(["5 March", "Pottery", "Chess"], x=400, y=400, leading=2),
        *create_column(["6 March", "Drawing", "Drama"], x=700, y=400, leading=2),
    ]

    assert "Morning:\tPottery\tDrawing" in compose_page(lines).text


def test_venue_that_wraps_within_a_cell_gets_no_comma():
    cell = join_cell(create_column(["The next meeting will be held at Oakmere Village", "Hall"]))

    assert cell.text.endswith("Oakmere Village Hall")
