"""Markup, columns and labels in plain text."""

import pytest

from letter_calendar.extraction.reading.columns import separate_columns
from letter_calendar.extraction.reading.markup import remove_markup
from tests.extraction.emails import extract_event, extract_events, parse_moment


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("At [Oak Hall](https://example.com/map)", "At Oak Hall"),
        ("![logo](https://example.com/logo.png)Quiz", "Quiz"),
        ("## Quiz night", "Quiz night\n"),
        ("See you\\!", "See you!"),
        ("<p>Quiz<br>Oak Hall</p>\n", "Quiz\nOak Hall\n"),
    ],
)
def test_markup_is_removed(text, expected):
    assert remove_markup(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("4 May   Oak Hall\n11 May  Elm Park", "4 May\tOak Hall\n11 May\tElm Park"),
        ("| Venue | Oak Hall |\n| Cost | Free |", "Venue\tOak Hall\nCost\tFree"),
        ("WHERE  Oak Hall", "WHERE\tOak Hall"),
        ("Quiz \t\t Oak Hall", "Quiz\tOak Hall"),
    ],
)
def test_cells_are_separated_by_one_tab(text, expected):
    assert separate_columns(text) == expected


def test_spaces_between_sentences_are_no_column():
    text = "Come early.  Bring a pen.\nDoors open.  Seats are few."
    assert separate_columns(text) == text


def test_pin_symbol_after_the_time_labels_the_location():
    event = extract_event("Chess night\n\nFri 5 Feb 7pm 📍 Marlowe Annexe")
    assert event.location == "Marlowe Annexe"


def test_pick_up_label_with_an_address_is_the_location():
    body = "Your taxi is booked.\n\nWhen: 5 February, 6am\nPickup: 4 Elm Row\nDrop off: 9 Oak Lane"
    assert extract_event(body).location == "4 Elm Row"


def test_reason_for_a_reminder_can_state_the_event():
    body = "You are receiving this because you booked a pottery class on 5 February at 2pm."
    assert extract_event(body).start == parse_moment("2027-02-05 14:00")


def test_wrapped_subject_of_a_quoted_header_is_not_body_text():
    body = (
        "-----Original Message-----\nFrom: Jo Vale\nSent: Monday, 11 January 2027 08:00\n"
        "To: Sam\nSubject: Budget meeting on 5 February,\n2pm\nImportance: High\n\nPlease come."
    )
    event = extract_event(body, subject="FW: Budget meeting")
    assert (event.start, event.location) == (parse_moment("2027-02-05 14:00"), None)


def test_last_cell_of_an_away_fixture_is_its_venue():
    body = "6 Feb\t9am\tvs Otters\tElm Park\n13 Feb\t9am\tat Ashby\tKiln Meadow"
    assert extract_events(body)[1].location == "Kiln Meadow"


def test_label_before_a_dash_starts_a_field():
    body = (
        "When - Friday 5 February 2027, 2:00 PM-3:00 PM, with time for questions after.\n"
        "Where - 724"
    )
    assert extract_event(body, subject="Budget meeting").location == "724"
