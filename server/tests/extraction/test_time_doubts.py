from datetime import time

import pytest

from tests.extraction.emails import extract_event, list_codes

MEETING = "The club meeting is on 3 March in the Town Hall"
DIGRESSION = "We have a fine speaker. She has written two books. She lives nearby. Bring a friend."


@pytest.mark.parametrize(
    ("times", "start", "end"),
    [
        ("11:30 pm - 1:00 pm", time(11, 30), time(13)),
        ("10am - 1am", time(10), time(13)),
        ("8pm - 12pm", time(20), time(0)),
        ("10 - 12 am", time(10), time(12)),
    ],
)
def test_corrects_and_holds_a_range_with_a_wrong_am_or_pm(times, start, end):
    event = extract_event(f"{MEETING}, {times}.")

    assert (event.start.time(), event.end.time()) == (start, end)
    assert "ambiguous_half_day" in list_codes(event)


@pytest.mark.parametrize(
    "times",
    ["2pm until probably around 4", "between 2 & 4pm", "2 ?4 pm", "14-16h", "2pm untill 4pm"],
)
def test_reads_a_loosely_written_range(times):
    event = extract_event(f"{MEETING}, {times}.")

    assert (event.start.time(), event.end.time()) == (time(14), time(16))


def test_range_replaces_a_range():
    event = extract_event(f"{MEETING} has changed from 9am until 11am to 10am until 11.30am.")

    assert (event.start.time(), event.end.time()) == (time(10), time(11, 30))


def test_subject_decides_am_or_pm():
    event = extract_event(f"{MEETING} at 8:15.", subject="Club meeting, 8:15pm")

    assert event.start.time() == time(20, 15)


@pytest.mark.parametrize(
    "detail",
    ["The meeting starts at 6pm.", "See you all at 6pm!", "6pm Welcome\n6.30pm Talk\n8pm Raffle"],
)
def test_trusts_a_distant_time_that_is_about_the_event(detail):
    event = extract_event(f"{MEETING}.\n\n{DIGRESSION}\n\n{detail}")

    assert (event.start.time(), "uncertain_time" in list_codes(event)) == (time(18), False)


@pytest.mark.parametrize(
    "detail", ["The raffle will be drawn at 8pm.", "Volunteers are needed from 5pm."]
)
def test_holds_a_distant_time_that_is_about_something_else(detail):
    assert "uncertain_time" in list_codes(extract_event(f"{MEETING}.\n\n{DIGRESSION}\n\n{detail}"))


def test_time_of_a_sequel_leaves_no_doubt():
    event = extract_event(f"{MEETING} at 4pm, followed by a reception at 5pm.")

    assert {"several_times", "uncertain_end"}.isdisjoint(list_codes(event))


def test_verse_is_not_a_time():
    assert extract_event("Bible study\n3 March\nRomans 8:28-30\nTown Hall").is_all_day


@pytest.mark.parametrize("verb", ["will be in", "will meet in"])
def test_later_remark_does_not_make_an_arrival_of_the_start(verb):
    body = f"The class {verb} Room 4 on 3 March at 10.30am. Lunch will be brought in at noon."

    assert extract_event(body).start.time() == time(10, 30)


def test_time_with_seconds_is_not_a_start():
    event = extract_event(f"{MEETING}. Our winner came home in 1:42:10.")

    assert event.is_all_day


def test_holds_the_end_of_a_range_whose_start_is_misread():
    assert "uncertain_time" in list_codes(extract_event("Winter Fair\n3 March\nTAM-3PM"))


@pytest.mark.parametrize("when", ["tonight at 9:30", "on Wednesday night, 3 March, at 9:30"])
def test_night_of_the_date_decides_am_or_pm(when):
    event = extract_event(f"The talk is {when} in the lounge.")

    assert (event.start.time(), "ambiguous_half_day" in list_codes(event)) == (time(21, 30), False)


def test_maintenance_window_at_night_is_not_doubted():
    event = extract_event("Network maintenance is on 3 March, 02:00-04:00 UTC.")

    assert "night_time" not in list_codes(event)


def test_range_around_the_start_leaves_the_end_in_doubt():
    event = extract_event(f"{MEETING} at 6.30pm. {DIGRESSION} The room is ours from 6pm to 8pm.")

    assert "uncertain_end" in list_codes(event)
