"""Events that cover several days: stays, hires and series."""

import pytest

from tests.extraction.emails import extract_event, parse_moment


@pytest.mark.parametrize(
    "fields",
    [
        "Pick-up\nLeeds Airport\n5 March\n12:00\nReturn\nSame location\n8 March\n09:00",
        "5 March\nCheck-in from 12:00\n8 March\nCheck out before 09:00",
        "Product\tEntry\tExit\nParking\t5 March 12:00\t8 March 09:00",
        "Entry\t5 March 12:00\nExit\t8 March 09:00",
    ],
)
def test_paired_labels_make_one_event(fields):
    event = extract_event(f"Your booking\n{fields}")

    assert (event.start, event.end) == (
        parse_moment("2027-03-05 12:00"),
        parse_moment("2027-03-08 09:00"),
    )


@pytest.mark.parametrize("days", ["March 5-7 in the hall", "Fri-Sun, March 5-7", "5--7 March"])
def test_reads_the_last_day_of(days):
    assert extract_event(f"The book fair is on {days}.").end == parse_moment("2027-03-08")


@pytest.mark.parametrize("end", ["until 7am Saturday", "and ends at 7am the next morning"])
def test_night_ends_on_the_next_day(end):
    event = extract_event(f"The sleepover starts on Friday 5 March at 8pm {end}.")

    assert event.end == parse_moment("2027-03-06 07:00")


@pytest.mark.parametrize(
    ("body", "rule"),
    [
        ("Yoga\nTuesdays in March\n7pm", "FREQ=WEEKLY;BYDAY=TU;UNTIL=20270331T225959Z"),
        ("The six-week yoga course starts on 2 March at 7pm.", "FREQ=WEEKLY;BYDAY=TU;COUNT=6"),
        (
            "The carers' group meets every Tuesday at 7pm. The next one is on 2 March.",
            "FREQ=WEEKLY;BYDAY=TU",
        ),
        ("Spring Play\n4-6 March\n7.30pm", "FREQ=DAILY;UNTIL=20270306T235959Z"),
    ],
)
def test_reads_an_implied_series(body, rule):
    assert extract_event(body).rrule == rule


def test_consecutive_days_without_times_make_one_event():
    event = extract_event("The flower show is on 6 and 7 March.")

    assert (event.start, event.end) == (parse_moment("2027-03-06"), parse_moment("2027-03-08"))


@pytest.mark.parametrize(
    "body",
    [
        "Club meeting\nWhen: 23 February at 6.30pm (fourth Tuesday of every month)",
        "Our next meeting is on 9 February at 7pm, as on every second Tuesday.",
        "The parade starts at 9.30am on 5 March.\n\nCanteen\nOrders close at 9am daily.",
    ],
)
def test_routine_does_not_repeat_one_announced_event(body):
    assert extract_event(body).rrule is None


@pytest.mark.parametrize("rule", ["First Friday of the month", "First Fridays"])
def test_poster_gives_a_monthly_series(rule):
    assert extract_event(f"Jam session\n{rule}\n6pm").rrule == "FREQ=MONTHLY;BYDAY=1FR"
