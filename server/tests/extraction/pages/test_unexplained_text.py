from dataclasses import replace
from datetime import UTC, datetime

import pytest

from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.refinement import refine_events
from letter_calendar.extraction.types import Evidence, EvidenceField, ExtractedEvent, TextSpan
from tests.extraction.pages.factories import compose_page, create_column, create_line

START = datetime(2027, 3, 5, 19, tzinfo=UTC)


def create_event(document, title, *time_texts):
    texts = [(EvidenceField.TITLE, title), *((EvidenceField.TIME, text) for text in time_texts)]
    evidence = tuple(
        Evidence(field, TextSpan(start := document.text.index(text), start + len(text)))
        for field, text in texts
    )
    return ExtractedEvent(title, START, 0.95, evidence=evidence)


def list_hold_codes(lines, title, *time_texts):
    document = compose_page(lines)
    (event,) = refine_events([create_event(document, title, *time_texts)], document)
    return [reason.code for reason in event.hold_reasons]


def list_title_codes(title, y, size, other_lines=()):
    details = create_column(["Friday 5 March", "Tickets are sold on the door"], y=y + 2 * size)
    lines = [create_line(title, y=y, size=size), *other_lines, *details]
    return list_hold_codes(lines, title, "Friday 5 March")


def list_time_codes(texts, *time_texts):
    lines = [create_line("Quiz Night", y=100, size=60), *create_column(texts, y=250)]
    return list_hold_codes(lines, "Quiz Night", *time_texts)


def test_title_below_a_blank_strip_is_held():
    assert list_title_codes("Fresh Air", y=500, size=50) == ["unclear_title"]


def test_title_without_a_blank_strip_is_accepted():
    assert list_title_codes("Fresh Air", y=100, size=50) == []


def test_large_kind_of_event_below_a_blank_strip_is_accepted():
    assert list_title_codes("Quiz Night", y=300, size=80) == []


def test_small_kind_of_event_below_a_blank_strip_is_held():
    assert list_title_codes("Quiz Night", y=500, size=30) == ["unclear_title"]


def test_dominant_name_below_a_blank_strip_is_accepted():
    assert list_title_codes("Into the Blue", y=500, size=110) == []


def test_title_beside_a_large_word_fragment_is_held():
    fragment = create_line("ntion", x=700, y=130, size=70)

    assert list_title_codes("Grand Inve", 100, 70, [fragment]) == ["unclear_title"]


def test_small_tilted_title_is_held_beside_a_larger_headline():
    level = create_line("Club Week", x=750, y=50, size=24)
    tilted = Line(tuple(replace(word, box=replace(word.box, bottom=140)) for word in level.words))
    details = create_column(["Friday 5 March", "Tickets are sold on the door"], y=330)
    lines = [tilted, create_line("Paper Boats", y=200, size=80), *details]

    assert list_hold_codes(lines, "Club Week", "Friday 5 March") == ["small_title"]


@pytest.mark.parametrize("line", ["5 March € 6", "3 5 March", "5 March € 6, 2027"])
def test_date_beside_an_unexplained_day_is_held(line):
    assert list_time_codes([line, "7pm"], "5 March", "7pm") == ["unclear_time"]


def test_date_before_a_house_number_is_accepted():
    assert list_time_codes(["5 March, 12 Mill Lane", "7pm"], "5 March", "7pm") == []


def test_day_without_a_month_is_held():
    assert list_time_codes(["Friday 5th", "7pm"], "Friday 5th", "7pm") == ["unclear_time"]


def test_time_that_lost_its_hour_is_held():
    assert list_time_codes(["5 March", ":00pm"], "5 March", "00pm") == ["unclear_time"]


def test_unused_time_on_the_line_above_holds_the_event():
    codes = list_time_codes(["5 March", "Supper 6pm", "Carriages 7pm"], "5 March", "7pm")

    assert codes == ["several_times"]


def test_time_before_the_word_doors_is_accepted():
    assert list_time_codes(["5 March", "6pm | Doors", "7pm | Start"], "5 March", "7pm") == []


def test_time_of_another_event_is_accepted():
    document = compose_page(create_column(["Quiz 5 March 7pm", "Disco 6 March 8pm"], y=100))
    events = [
        create_event(document, "Quiz", "5 March", "7pm"),
        create_event(document, "Disco", "6 March", "8pm"),
    ]

    assert [event.hold_reasons for event in refine_events(events, document)] == [(), ()]
