"""Details beside an event that look like its start, length or location, or that qualify it."""

from datetime import timedelta

import pytest

from tests.extraction.emails import (
    extract_event,
    extract_events,
    list_codes,
    parse_moment,
)

REVIEW = "Your review meeting is on Friday 5 February at 10am in Oak Hall."
CONCERT = "The Winter Concert is on Friday 5 February in Oak Hall."
SEED_SWAP = "Seed Swap\n\nFirst Saturday of every month\n10am-1pm\n\nAll welcome\n\n"
ORDER = "Your order will be delivered on Friday 5 February at 6pm."


@pytest.mark.parametrize(
    "sentence",
    [
        "Forty minutes have been allotted.",
        "40 minutes has been set aside for the meeting.",
        "We have allocated 40 minutes.",
    ],
)
def test_reads_an_allotted_length_in_the_next_sentence(sentence):
    event = extract_event(f"{REVIEW} {sentence}")
    assert event.end - event.start == timedelta(minutes=40)


@pytest.mark.parametrize(
    "sentence",
    [
        "Ten minutes have been allotted for questions.",
        "Ten minutes are allocated to each presentation.",
        "We will keep it to 5 minutes at a time.",
    ],
)
def test_length_of_one_part_gives_no_end(sentence):
    assert extract_event(f"{REVIEW} {sentence}").end is None


@pytest.mark.parametrize(
    "call",
    [
        "Pupils come 6:30pm to tune.",
        "Singers are needed at 6:30pm.",
        "The cast should come at 6:30pm.",
    ],
)
def test_call_time_of_the_performers_is_not_the_start(call):
    event = extract_event(f"{CONCERT} {call} The concert begins at 7pm.")
    assert event.start == parse_moment("2027-02-05 19:00")


def test_call_time_is_the_start_when_no_later_time_follows():
    event = extract_event(f"{CONCERT} Pupils come at 6:30pm.")
    assert event.start == parse_moment("2027-02-05 18:30")


@pytest.mark.parametrize("opening", ["Otherwise", "Failing that,", "If not,"])
def test_holds_a_date_that_is_followed_by_an_alternative(opening):
    events = extract_events(
        "The ballet performance is on 5 February at 7pm at the Larch Theatre. "
        f"{opening} they are dancing 9 February 3pm at Oak Hall.",
        subject="Ballet",
    )
    assert "options" in list_codes(events[0])


def test_launch_date_starts_a_series():
    event = extract_event(f"{SEED_SWAP}Launching 6 February at Oak Hall", subject="Seed Swap")
    assert event.rrule == "FREQ=MONTHLY;BYDAY=1SA"


def test_holds_a_single_date_that_fits_an_unused_recurrence_line():
    event = extract_event(f"{SEED_SWAP}Join us 6 February at Oak Hall", subject="Seed Swap")
    assert "uncertain_series" in list_codes(event)


def test_recurrence_line_that_does_not_fit_the_date_is_no_reason_to_hold():
    event = extract_event(f"{SEED_SWAP}Join us 13 February, 2pm at Oak Hall", subject="Seed Swap")
    assert "uncertain_series" not in list_codes(event)


def test_recurrence_of_another_routine_is_no_reason_to_hold():
    event = extract_event("Haircut\nFriday 5 February at 10am\n\nLate opening Fridays")
    assert "uncertain_series" not in list_codes(event)


def test_event_name_is_not_the_location_when_a_platform_is_named():
    event = extract_event("Join me for the Staff Town Hall on 5 February at 1pm on Zoom.")
    assert event.location == "Zoom"


def test_town_hall_after_a_preposition_of_location_stays_the_location():
    event = extract_event("The meeting is at Ripon Town Hall on 5 February at 1pm and on Zoom.")
    assert event.location == "Ripon Town Hall"


def test_reads_a_platform_across_a_line_wrap():
    event = extract_event(
        "The budget briefing for all of our staff is on 5 February at 1pm, on\n"
        "Teams. Questions are welcome beforehand, and I will answer them all."
    )
    assert event.location == "Microsoft Teams"


@pytest.mark.parametrize("value", ["Yet to Decide", "Not Finalised", "Awaiting Confirmation"])
def test_placeholder_is_no_location(value):
    event = extract_event(f"Quiz\n\nWhen: Friday 5 February at 7pm\nVenue: {value}")
    assert event.location is None


@pytest.mark.parametrize("heading", ["Ships from:", "Ordered from:", "Sold by:"])
def test_delivery_is_located_at_the_recipient(heading):
    event = extract_event(
        f"{ORDER}\n\n{heading}\nLarch Bakery\n4 Mill Lane\n\nDeliver to:\n9 Kiln Road, Ripon",
        subject="Your order",
    )
    assert event.location == "9 Kiln Road, Ripon"
