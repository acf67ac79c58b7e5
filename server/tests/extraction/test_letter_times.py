from datetime import time

import pytest

from tests.extraction.emails import extract_event, list_codes

LESSON = "Your kayak lesson is on 3 March."
FILLER = "Wear old shoes. Bring a towel. Lockers take a coin. Spectators are welcome."


@pytest.mark.parametrize(
    "prelude",
    [
        "Photos are on show from 9.15am.",
        "We unlock at 9.15am.",
        "Check-in with the warden begins at 9.15am.",
    ],
)
def test_start_verb_overrules_an_earlier_time(prelude):
    event = extract_event(f"{LESSON} {prelude} Paddling starts at 10am.")

    assert event.start.time() == time(10)


def test_only_stated_start_between_an_arrival_and_an_end_is_certain():
    event = extract_event(f"{LESSON} Arrive by 9.30. Paddling starts at 10am. We finish at noon.")

    assert not {"uncertain_time", "several_times"}.intersection(list_codes(event))


@pytest.mark.parametrize(
    "ending",
    [
        "Lessons end at 11.30.",
        "You'll be on your way home at 11.30.",
        "Lessons are 90 minutes.",
        "Lessons are one hour and thirty minutes.",
        "Each slot is an hour and a half.",
    ],
)
def test_reads_an_end_in_a_later_paragraph(ending):
    event = extract_event(f"{LESSON} It starts at 10am.\n\n{FILLER}\n\n{ending}")

    assert event.end.time() == time(11, 30)


def test_closing_time_in_a_later_paragraph_holds_an_event_without_an_end():
    event = extract_event(f"{LESSON} It starts at 10am.\n\n{FILLER}\n\nWe close at 5pm.")

    assert "uncertain_end" in list_codes(event)


def test_dismissal_is_the_time_of_an_early_release():
    event = extract_event("3 March is an early release day. Pupils are dismissed at 12:15pm.")

    assert event.start.time() == time(12, 15)


def test_close_in_an_address_is_no_verb():
    event = extract_event("The survey is on 3 March. We come to 4 Ash Close between 8am and 1pm.")

    assert event.start.time() == time(8)


def test_parking_hours_in_a_later_paragraph_are_not_the_end():
    parking = "Our yard is small, and the street is metered until 6.30pm."
    event = extract_event(f"{LESSON} It starts at 10am.\n\n{FILLER} {FILLER}\n\n{parking}")

    assert event.end is None


def test_doors_that_open_from_a_time_are_no_opening_hours():
    event = extract_event(f"{LESSON} It will begin at 2pm, with doors open from 1:30.")

    assert event.start.time() == time(14)


def test_later_time_for_the_reader_holds_an_event_without_an_end():
    event = extract_event(f"{LESSON} It starts at 10am. {FILLER} You are free to go at 1pm.")

    assert "uncertain_end" in list_codes(event)


def test_closing_time_of_a_shop_is_no_start():
    event = extract_event("The fair is on 13 March at Elm Hall. Our shop shuts at 5pm.")

    assert event.is_all_day
