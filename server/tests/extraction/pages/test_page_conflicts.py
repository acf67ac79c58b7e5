from dataclasses import replace
from datetime import UTC, datetime

import pytest

from letter_calendar.extraction.pages.refinement import refine_events
from letter_calendar.extraction.types import Evidence, EvidenceField, ExtractedEvent, TextSpan
from tests.extraction.pages.factories import compose_page, create_column, create_line


def list_hold_codes(
    title="Quiz Night", times=("7pm",), location="Oakmere Hall", title_confidence=0.96, **changes
):
    """Refine an event that starts at the "7pm" in the lines `times`."""
    document = compose_page(
        [
            create_line(title, y=200, size=60, confidence=title_confidence),
            create_line("Friday 5 March", y=400),
            *create_column(times, y=500),
            create_line(location, y=700),
        ]
    )
    texts = {
        EvidenceField.TITLE: title,
        EvidenceField.TIME: "7pm",
        EvidenceField.LOCATION: location,
    }
    evidence = tuple(
        Evidence(field, TextSpan(start := document.text.rindex(text), start + len(text)))
        for field, text in texts.items()
    )
    start_time = datetime(2027, 3, 5, 19, tzinfo=UTC)
    event = ExtractedEvent(title, start_time, 0.95, location=location, evidence=evidence)
    (refined,) = refine_events([replace(event, **changes)], document)
    return [reason.code for reason in refined.hold_reasons]


def test_second_time_in_the_line_of_the_start_holds_the_event():
    assert list_hold_codes(times=["After the 7pm service at 8pm"]) == ["several_times"]


def test_arrival_time_in_the_line_of_the_start_is_accepted():
    assert list_hold_codes(times=["7pm (arrive by 6.45pm)"]) == []


def test_series_with_another_time_on_the_next_line_is_held():
    codes = list_hold_codes(times=["Nightly 7pm", "Matinee 2pm"], rrule="FREQ=DAILY;COUNT=3")

    assert codes == ["several_times"]


@pytest.mark.parametrize("misread_time", ["8.309m", "Bpm", "8:3Opm"])
def test_doors_time_beside_a_misread_time_is_held(misread_time):
    assert list_hold_codes(times=["Doors 7pm", f"Show {misread_time}"]) == ["unclear_time"]


def test_doors_time_alone_is_held():
    assert list_hold_codes(times=["Doors 7pm"]) == ["unclear_time"]


def test_doors_time_with_an_end_is_accepted():
    assert list_hold_codes(times=["Doors 7pm"], end=datetime(2027, 3, 5, 23, tzinfo=UTC)) == []


def test_bare_name_far_from_the_time_is_held():
    codes = list_hold_codes(times=["7pm", "All welcome"], location="Bouncy Fun")

    assert codes == ["uncertain_location"]


def test_bare_name_below_the_time_is_accepted():
    assert list_hold_codes(location="Bouncy Fun") == []


@pytest.mark.parametrize("title", ["Moonnlight Picnic", "Festival ofLight"])
def test_title_with_an_added_letter_or_a_lost_space_is_held(title):
    assert list_hold_codes(title=title, title_confidence=0.93) == ["unclear_title"]


def test_room_code_without_a_letter_is_held():
    assert list_hold_codes(location="28-104") == ["unclear_location"]


@pytest.mark.parametrize("organizer", ["Diocese of Larkfield", "Larkfield Civic Society"])
def test_organizer_as_the_location_is_held(organizer):
    assert list_hold_codes(location=organizer) == ["uncertain_location"]


def test_location_other_than_the_venue_in_the_title_is_held():
    assert list_hold_codes(title="Stone Castle Open Day") == ["uncertain_location"]


@pytest.mark.parametrize("title", ["SPRING FESTIV", "NCE CLASS", "CHESS TOURNAM"])
def test_title_that_lost_its_outer_letters_is_held(title):
    assert list_hold_codes(title=title) == ["unclear_title"]
