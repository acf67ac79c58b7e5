from datetime import date

import pytest

from tests.extraction.emails import extract_event, extract_events, is_filed, parse_moment

QUIZ = ("Quiz night", parse_moment("2027-02-05 19:00"), "Town Hall")
SALE = ("Cake sale", parse_moment("2027-03-03 15:00"), "Oak Library")
LESSONS = "Swimming lessons are every Tuesday at 4pm at Oak Pool from 19 January"


@pytest.mark.parametrize(
    "body",
    [
        "The quiz night is on 5 Feb at 7pm in the Town Hall. "
        "The cake sale is on 3 March at 3pm in Oak Library.",
        "The quiz night is on 5 Feb at 7pm in the Town Hall "
        "and the cake sale is on 3 March at 3pm in Oak Library.",
        "5 Feb - Quiz night, 7pm, Town Hall\n3 March - Cake sale, 3pm, Oak Library",
        "When\tWhat\tWhere\n5 Feb 7pm\tQuiz night\tTown Hall\n3 March 3pm\tCake sale\tOak Library",
        "Quiz night\n5 Feb, 7pm\nTown Hall\n\nCake sale\n3 March, 3pm\nOak Library",
        "5 February\n7pm Quiz night, Town Hall\n\n3 March\n3pm Cake sale, Oak Library",
    ],
    ids=["sentences", "clauses", "list", "table", "headings", "agenda"],
)
def test_each_event_keeps_its_own_fields(body):
    events = extract_events(body)

    assert [(event.title, event.start, event.location) for event in events] == [QUIZ, SALE]


def test_list_shares_the_time_and_place_that_sum_it_up():
    body = "Rehearsal dates:\n\n19 January\n26 January\n\nAll are at 10am in the Town Hall."

    events = extract_events(body)

    assert [(event.start.hour, event.location) for event in events] == [(10, "Town Hall")] * 2


def test_repeated_mentions_are_one_event():
    body = "The quiz is on Friday 5 February at 7pm.\n\nSee you on Friday!"

    assert len(extract_events(body, subject="Quiz on 5 Feb")) == 1


def test_itinerary_gives_one_event_per_leg():
    body = (
        "Your flights\n\nDate\tFrom\tTo\tDeparts\tArrives\n"
        "3 March\tLeeds\tDublin\t09:00\t10:05\n7 March\tDublin\tLeeds\t18:00\t19:05"
    )

    legs = [(event.title, event.location, event.end.hour) for event in extract_events(body)]

    assert legs == [("Flight to Dublin", "Leeds", 10), ("Flight to Leeds", "Dublin", 19)]


@pytest.mark.parametrize(
    ("body", "rule"),
    [
        (f"{LESSONS}.", "FREQ=WEEKLY;BYDAY=TU"),
        (f"{LESSONS} until 23 March.", "FREQ=WEEKLY;BYDAY=TU;UNTIL=20270323T235959Z"),
        (f"{LESSONS} for six weeks.", "FREQ=WEEKLY;BYDAY=TU;COUNT=6"),
        ("Choir is every other Tuesday at 7pm.", "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU"),
        ("Yoga is on Mondays and Fridays at 6pm.", "FREQ=WEEKLY;BYDAY=MO,FR"),
        ("The market is on the last Sunday of every month at 10am.", "FREQ=MONTHLY;BYDAY=-1SU"),
        ("Tennis camp is 15-19 February, 9am-3pm.", "FREQ=DAILY;UNTIL=20270219T235959Z"),
        ("Our monthly meeting is on 3 March at 7pm.", None),
    ],
)
def test_reads_the_recurrence_rule(body, rule):
    assert extract_event(body).rrule == rule


def test_series_starts_on_its_first_weekday_after_the_stated_date():
    event = extract_event("From 18 January, swimming is on Thursdays at 4pm.")

    assert event.start == parse_moment("2027-01-21 16:00")


def test_skipped_week_is_an_excluded_date():
    event = extract_event(f"{LESSONS} until 23 March, except 15-19 February.")

    assert event.excluded_dates == (date(2027, 2, 16),)


def test_series_with_an_end_is_filed():
    assert is_filed(extract_event(f"{LESSONS} until 23 March."))
