from datetime import UTC, datetime

import pytest

from tests.extraction.emails import extract_event, list_codes

CALL = "The planning call is on 3 February"
START = datetime(2027, 2, 3, 17, tzinfo=UTC)


@pytest.mark.parametrize(
    "detail",
    [
        "at 12pm - EST",
        "at 12pmEST",
        "at 12 noon E.T.",
        "at 12pm U.S. Eastern time",
        "at 12pm in New York time",
        "at 12:00 UTC - 5",
        "at 11:00 -0600",
        "at 18 CET",
        "at CET 18:00",
        "\nTime (EST): 12:00",
    ],
)
def test_reads_a_zone_in(detail):
    assert extract_event(f"{CALL} {detail}").start == START


@pytest.mark.parametrize(
    "detail",
    [
        "at 11am Houston, 5pm London",
        "\nSan Francisco: 9am\nNew York: 12pm\nParis: 6pm",
        "at 9am PST.\nThat is 3 February at 18:00 CET.",
    ],
)
def test_instant_in_several_zones_is_one_start(detail):
    event = extract_event(f"{CALL} {detail}")

    assert (event.start, "several_times" in list_codes(event)) == (START, False)


def test_restatement_in_another_zone_gives_the_end():
    event = extract_event(f"{CALL} at 9am PT (12-1.30pm ET).")

    assert event.end == datetime(2027, 2, 3, 18, 30, tzinfo=UTC)


def test_time_in_an_aside_gives_the_zone():
    assert extract_event(f"{CALL} at 11am (12pm EST).").start == START


@pytest.mark.parametrize("line", ["Est. 1990", "HST included"])
def test_word_on_the_next_line_is_not_a_zone(line):
    assert extract_event(f"{CALL} at 5pm\n{line}").start == START
