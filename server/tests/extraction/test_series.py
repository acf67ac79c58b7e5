from datetime import date

import pytest

from tests.extraction.emails import extract_event


@pytest.mark.parametrize(
    ("lines", "rule"),
    [
        ("Every\nThursday\n6-7pm", "FREQ=WEEKLY;BYDAY=TH"),
        ("Third Thursday\nof every month\n6-7pm", "FREQ=MONTHLY;BYDAY=3TH"),
        ("Monthly, third Thursday, 6-7pm", "FREQ=MONTHLY;BYDAY=3TH"),
        ("Thursday (weekly) 6-7pm", "FREQ=WEEKLY;BYDAY=TH"),
        ("Occurs every 2 week(s) on Thursday at 6pm", "FREQ=WEEKLY;INTERVAL=2;BYDAY=TH"),
    ],
)
def test_reads_a_recurrence_from(lines, rule):
    assert extract_event(f"Yoga class\n{lines}").rrule == rule


def test_weekdays_above_a_first_date_are_a_weekly_series():
    event = extract_event("Yoga class\nTues & Thurs 6-7pm\nStarting 21 January")

    assert (event.start.date(), event.rrule) == (date(2027, 1, 21), "FREQ=WEEKLY;BYDAY=TU,TH")


@pytest.mark.parametrize(
    "body",
    [
        "As the leaders' weekly emails said, the campout is on 4 March at 8pm.",
        "On 4 March at 8pm Ann Lee explains how she bakes bread every day.",
        "Join us on 4 March at 8pm for Tech Thursdays.",
        "The status call is on 4 March at 9am, as every Thursday.",
    ],
)
def test_invents_no_series_from(body):
    assert extract_event(body).rrule is None


def test_number_of_weeks_before_a_first_date_is_a_weekly_series():
    event = extract_event("Yoga class\n6 weeks starting Thursday 21 January\n6-7pm")

    assert event.rrule == "FREQ=WEEKLY;COUNT=6"


def test_every_second_thursday_is_fortnightly_if_it_starts_on_another():
    event = extract_event("Yoga is every second Thursday from 21 January, 6-7pm.")

    assert event.rrule == "FREQ=WEEKLY;INTERVAL=2;BYDAY=TH"
