from dataclasses import replace
from datetime import UTC, datetime

import pytest

from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.refinement import refine_events
from letter_calendar.extraction.types import (
    AUTO_FILE_THRESHOLD,
    Evidence,
    EvidenceField,
    ExtractedEvent,
    TextSpan,
)
from tests.extraction.pages.factories import compose_page, create_column, create_line, get_texts

FLYER_LINES = [
    *create_column(["Quiz", "Night"], y=200, size=60),
    create_line("Friday 5 March at 7pm", y=500),
    create_line("Oakmere Hall", y=600),
    create_line("Bring your friends along", y=700),
]
FLYER = compose_page(FLYER_LINES)


def change_word(text, **changes):
    words = [
        replace(word, **changes) if get_texts(FLYER, [word.span]) == [text] else word
        for word in FLYER.words
    ]
    return replace(FLYER, words=tuple(words))


def refine_event(document, time_text="Friday 5 March at 7pm", day=5):
    texts = {
        EvidenceField.TITLE: "Quiz Night",
        EvidenceField.TIME: time_text,
        EvidenceField.LOCATION: "Oakmere Hall",
    }
    evidence = tuple(
        Evidence(field, TextSpan(start := document.text.index(text), start + len(text)))
        for field, text in texts.items()
    )
    start = datetime(2027, 3, day, 19, tzinfo=UTC)
    return refine_events([ExtractedEvent("Quiz Night", start, 0.95, evidence=evidence)], document)[
        0
    ]


def get_codes(event):
    return [reason.code for reason in event.hold_reasons]


def test_clear_event_keeps_its_confidence():
    event = refine_event(FLYER)

    assert (event.confidence, event.hold_reasons) == (0.95, ())


def test_each_printed_line_of_evidence_gets_one_box():
    boxes = [(item.field, item.box.top * 1414) for item in refine_event(FLYER).evidence if item.box]

    assert [(field, round(top)) for field, top in boxes] == [
        (EvidenceField.TITLE, 200),
        (EvidenceField.TITLE, 275),
        (EvidenceField.TIME, 500),
        (EvidenceField.LOCATION, 600),
    ]


@pytest.mark.parametrize(
    "doubt", [{"confidence": 0.7}, {"is_repaired": True}, {"is_disputed": True}]
)
def test_doubtful_time_holds_the_event(doubt):
    event = refine_event(change_word("7pm", **doubt))

    assert get_codes(event) == ["unclear_time"]
    assert event.confidence < AUTO_FILE_THRESHOLD


def test_repaired_day_is_accepted_when_the_weekday_agrees():
    assert get_codes(refine_event(change_word("5", is_repaired=True))) == []


def test_repaired_day_without_a_weekday_is_held():
    event = refine_event(change_word("5", is_repaired=True), time_text="5 March at 7pm")

    assert get_codes(event) == ["unclear_time"]


def test_repaired_day_that_contradicts_the_weekday_is_held():
    assert get_codes(refine_event(change_word("5", is_repaired=True), day=6)) == ["unclear_time"]


def test_garbled_title_holds_the_event():
    assert get_codes(refine_event(change_word("Quiz", confidence=0.4))) == ["unclear_title"]


def test_name_needs_more_confidence_than_an_english_word():
    assert get_codes(refine_event(change_word("Hall", confidence=0.7))) == []
    assert get_codes(refine_event(change_word("Oakmere", confidence=0.7))) == ["unclear_location"]


def test_doubtful_word_outside_the_evidence_is_harmless():
    assert get_codes(refine_event(change_word("friends", confidence=0.1))) == []


def test_unread_larger_text_above_the_title_holds_the_event():
    document = compose_page(FLYER_LINES, unread_boxes=[Box(100, 40, 900, 160)])

    assert get_codes(refine_event(document)) == ["unclear_title"]


def test_title_from_the_small_print_of_a_poster_holds_the_event():
    document = compose_page([create_line("Winter Wonderland", y=900, size=110), *FLYER_LINES])

    assert get_codes(refine_event(document)) == ["small_title"]


def test_disputed_day_is_held_although_the_weekday_agrees():
    assert get_codes(refine_event(change_word("5", is_disputed=True))) == ["unclear_time"]


def test_lowercase_word_in_a_title_case_headline_holds_the_event():
    document = compose_page([create_line("Holiday Tree fighting", size=80)])
    evidence = (Evidence(EvidenceField.TITLE, TextSpan(0, len(document.text))),)
    event = ExtractedEvent(document.text, datetime(2027, 3, 5, tzinfo=UTC), 0.95, evidence=evidence)

    assert get_codes(refine_events([event], document)[0]) == ["unclear_title"]


def refine_field(document, field, text):
    start = document.text.index(text)
    evidence = (Evidence(field, TextSpan(start, start + len(text))),)
    event = ExtractedEvent(text, datetime(2027, 3, 5, tzinfo=UTC), 0.95, evidence=evidence)
    return refine_events([event], document)[0]


def test_title_word_one_look_alike_from_english_holds_the_event():
    document = compose_page([create_line("Harvest Goncert", confidence=0.92)])

    assert get_codes(refine_field(document, EvidenceField.TITLE, "Harvest Goncert")) == [
        "unclear_title"
    ]


def test_unusual_title_word_is_accepted_when_the_page_repeats_it():
    document = compose_page(
        [create_line("Garnival Day", y=100, confidence=0.92), create_line("Visit Garnival", y=600)]
    )

    assert get_codes(refine_field(document, EvidenceField.TITLE, "Garnival Day")) == []


def test_room_code_alone_needs_high_confidence():
    document = compose_page([create_line("B1-204", confidence=0.88)])

    assert get_codes(refine_field(document, EvidenceField.LOCATION, "B1-204")) == [
        "unclear_location"
    ]


@pytest.mark.parametrize(("text", "time_text"), [("IOam - 4pm", "4pm"), ("6pm - Spm", "6pm")])
def test_range_with_one_misread_end_holds_the_event(text, time_text):
    document = compose_page([create_line(text)])

    assert get_codes(refine_field(document, EvidenceField.TIME, time_text)) == ["unclear_time"]


def test_time_that_lost_its_separator_holds_the_event():
    document = compose_page([create_line("7 30pm")])

    assert get_codes(refine_field(document, EvidenceField.TIME, "7 30pm")) == ["unclear_time"]


def test_unread_logo_well_above_the_title_is_harmless():
    document = compose_page(FLYER_LINES, unread_boxes=[Box(700, 20, 900, 90)])

    assert get_codes(refine_event(document)) == []


@pytest.mark.parametrize(("text", "time_text"), [("IOam to 3pm", "3pm"), ("6pm until Spm", "6pm")])
def test_worded_range_with_one_misread_end_holds_the_event(text, time_text):
    document = compose_page([create_line(text)])

    assert get_codes(refine_field(document, EvidenceField.TIME, time_text)) == ["unclear_time"]


@pytest.mark.parametrize(("title_y", "codes"), [(160, []), (500, ["unclear_title"])])
def test_title_is_held_only_when_far_below_its_introduction(title_y, codes):
    document = compose_page(
        [create_line("Oakmere Singers presents", y=100), create_line("At Sea", y=title_y, size=60)]
    )

    assert get_codes(refine_field(document, EvidenceField.TITLE, "At Sea")) == codes


@pytest.mark.parametrize(("inset_y", "codes"), [(560, ["unclear_title"]), (900, [])])
def test_stacked_title_is_held_only_with_an_inset_in_its_next_line(inset_y, codes):
    stack = create_column(["GOLDEN", "WINTER"], y=100, size=180, leading=1.1)
    details = create_column(["Tickets are sold on the door", "Bring your friends along"], y=1100)
    document = compose_page([*stack, create_line("With Ada", x=540, y=inset_y), *details])

    assert get_codes(refine_field(document, EvidenceField.TITLE, "GOLDEN WINTER")) == codes
