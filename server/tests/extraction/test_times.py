from datetime import time, timedelta

import pytest

from letter_calendar.extraction.grammar.durations import find_durations
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.grammar.times import find_times
from letter_calendar.extraction.types import TextSpan


def read_times(text):
    return find_times(fold_text(text), date_spans=[])


@pytest.mark.parametrize(
    "text",
    [
        "7.30pm",
        "7:30 P.M.",
        "730pm",
        "7:30p",
        "19:30",
        "19h30",
        "1930 hrs",
        "at 19.30",
        "half past seven in the evening",
        "seven-thirty pm",
        "dinner at half seven",
        "7 for 7.30pm",
    ],
)
def test_reads_each_spelling_of_a_time(text):
    assert [item.start for item in read_times(text)] == [time(19, 30)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("noon", time(12)), ("12am", time(0)), ("quarter to one in the afternoon", time(12, 45))],
)
def test_reads_times_around_twelve(text, expected):
    assert read_times(text)[0].start == expected


@pytest.mark.parametrize(
    ("text", "start", "hours"),
    [
        ("6-8pm", time(18), 2),
        ("11–1pm", time(11), 2),
        ("9am until 3", time(9), 6),
        ("from 10 till 2", time(10), 4),
        ("between 8 and 10am", time(8), 2),
        ("8pm - 1am", time(20), 5),
        ("noon to 2", time(12), 2),
        ("9:00-10:00", time(9), 1),
        ("9am ET - 10am ET", time(9), 1),
    ],
)
def test_range_takes_its_shortest_positive_reading(text, start, hours):
    (mention,) = read_times(text)

    assert (mention.start, mention.duration) == (start, timedelta(hours=hours))


@pytest.mark.parametrize(
    ("text", "key"),
    [
        ("2pm ET", "America/New_York"),
        ("2pm (Pacific Time)", "America/Los_Angeles"),
        ("1400 UTC", "UTC"),
        ("14:00 (UTC+2)", "Etc/GMT-2"),
        ("14:00 (UTC+01:00) Brussels, Copenhagen", "Europe/Paris"),
        ("2pm. All times are Central.", "America/Chicago"),
    ],
)
def test_reads_a_zone(text, key):
    assert read_times(text)[0].zone.key == key


def test_venue_after_a_time_is_not_a_zone():
    assert read_times("7pm, Central Library")[0].zone is None


@pytest.mark.parametrize(("text", "is_doubtful"), [("meeting at 7.30", True), ("at 3.15", False)])
def test_time_without_am_or_pm_is_doubtful_only_if_both_are_usual(text, is_doubtful):
    assert read_times(text)[0].is_half_day_doubtful is is_doubtful


@pytest.mark.parametrize(
    "text",
    [
        "£7.30",
        "ages 6-8",
        "we won 3-2",
        "section 4.10",
        "at 7 Alder Close",
        "table for 4",
        "John 3:16",
    ],
)
def test_finds_no_time_in(text):
    assert read_times(text) == []


@pytest.mark.parametrize(
    "text", ["90 minutes", "1.5 hours", "1h 30m", "an hour and a half", "ninety-minute"]
)
def test_reads_each_spelling_of_a_duration(text):
    (duration,) = find_durations(text, TextSpan(0, len(text)))

    assert duration.length == timedelta(minutes=90)
