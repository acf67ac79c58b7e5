import pytest

from letter_calendar.extraction.pages.ocr.repair import repair_line
from tests.extraction.pages.factories import create_line


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1O:3Oam", "10:30am"),
        ("llam - 3pm", "11am - 3pm"),
        ("8am-ipm", "8am-1pm"),
        ("41 AM", "11 AM"),
        ("Friday 48th March", "Friday 18th March"),
        ("l9:45", "19:45"),
        ("2Oth March", "20th March"),
        ("March l2, 2O27", "March 12, 2027"),
        ("O3/1l/27", "03/11/27"),
        ("SUNDAY IST JUNE", "SUNDAY 1ST JUNE"),
        ("MAY 4TH 2627", "MAY 4TH 2027"),
        ("at 5 prn", "at 5 pm"),
        ("April Sth", "April 5th"),
        ("JUNE /TH", "JUNE 7TH"),
        ("Monday II", "Monday 11"),
        ("MARCHII", "MARCH 11"),
        ("4st June", "1st June"),
        ("DECEMPER", "December"),
        ("5 Novernber", "5 November"),
        ('JULY 167"', "JULY 16"),
    ],
)
def test_look_alike_in_a_date_or_time_is_repaired_and_marked(text, expected):
    line = repair_line(create_line(text))

    assert line.text == expected
    assert any(word.is_repaired for word in line.words)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7prn", "7pm"),
        ("Ope€n Day", "Open Day"),
        ("4 € 5 June", "4 & 5 June"),
        ("7;30pm", "7:30pm"),
        ("2pm = 4pm", "2pm - 4pm"),
        ("Ist Floor", "1st Floor"),
        ("FRIDAY 2NP", "FRIDAY 2"),
        ("930am", "9:30am"),
        ("10AMto6PM", "10AM to 6PM"),
        ('October 10", 2026', "October 10, 2026"),
    ],
)
def test_punctuation_is_repaired_without_a_mark(text, expected):
    line = repair_line(create_line(text))

    assert line.text == expected
    assert not any(word.is_repaired for word in line.words)


@pytest.mark.parametrize(
    "text",
    [
        "I am sorry",
        "Iam sorry",
        "Liam and Sam",
        "Poetry slam",
        "May is busy",
        "so may I",
        "9am - Friday to Sunday",
        "Henry II",
        "Room 1O",
        "48th May Fair",
        "42 Marsh Lane",
        "42 May Street",
        "Ice cream Sundae 2 for 1",
        'a 12" pizza',
    ],
)
def test_other_text_is_left_alone(text):
    assert repair_line(create_line(text)).text == text
