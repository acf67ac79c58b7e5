"""Messages with several events, each of which must get its own sentences."""

import pytest

from tests.extraction.emails import extract_events, parse_moment

ENTRIES = [
    {"name": "Pottery Workshop", "day": "Tuesday 19 January", "time": "7pm", "venue": "Town Hall"},
    {"name": "Spring Concert", "day": "Thursday 28 January", "time": "6pm", "venue": "Room 214"},
]
EXPECTED = [
    ("Pottery Workshop", parse_moment("2027-01-19 19:00"), "Town Hall"),
    ("Spring Concert", parse_moment("2027-01-28 18:00"), "Room 214"),
]
DESCRIPTION = "It was popular last time. We expect it to be busy. Do tell your neighbours."


@pytest.mark.parametrize(
    "layout",
    [
        "{name}\n{venue}\n{time}\n{day}",
        "{day}\n\n{time}\n\n{name}\n\nVenue: {venue}",
        "{name}\n\n{text}\n\n{day}, {time}, {venue}",
        "{name}\n{text}\n\n{day} at {time}\n{venue}",
        "Where: {venue}\nWhen: {day}, {time}\nWhat: {name}",
        "{name}\n\n{text} {text} {text}\n\nWhen: {day}, {time}\nWhere: {venue}",
        "{name}\n\nJoin us on {day}.\n\n{text}\n\nIt begins at {time}. The venue is {venue}.",
    ],
)
def test_gives_each_entry_its_own_lines(layout):
    entries = "\n\n".join(layout.format(text=DESCRIPTION, **entry) for entry in ENTRIES)

    events = extract_events(f"Hello all,\n\nHere is what we have planned.\n\n{entries}")

    assert [(event.title, event.start, event.location) for event in events] == EXPECTED


def test_gives_the_last_line_of_a_list_no_time_from_below_it():
    body = "Mon 1 Feb - Book fair\nFri 9 April - Sports day\n\nThe bell now rings at 8.50am."

    assert all(event.is_all_day for event in extract_events(body))


@pytest.mark.parametrize(
    "body",
    [
        "On 20 January there is a workshop at 10am and a concert at 7pm.",
        "The workshop is on 20 January at 10am. The concert that evening is at 7pm.",
    ],
)
def test_finds_two_events_that_share_a_date(body):
    starts = [event.start for event in extract_events(body)]

    assert starts == [parse_moment("2027-01-20 10:00"), parse_moment("2027-01-20 19:00")]


def test_keeps_the_close_parts_of_a_programme_together():
    assert len(extract_events("On 20 January there is a lecture at 6pm and a quiz at 7pm.")) == 1


def test_prefers_an_article_to_its_line_in_the_contents():
    contents = "\n".join("- {name} ({day}, {time})".format(**entry) for entry in ENTRIES)
    articles = "\n\n".join("{name}\n\n{day}, {time}\n{venue}".format(**entry) for entry in ENTRIES)

    events = extract_events(f"In this issue:\n{contents}\n\n{articles}")

    assert [(event.title, event.start, event.location) for event in events] == EXPECTED


@pytest.mark.parametrize(
    "body",
    [
        "Training: 19 Jan 2pm 21 Jan 10am",
        "Next week's events:\n\nTuesday - 2pm - Pottery class\nThursday - 10am - Weaving class",
        "Workshop dates:\n19th Jan - 2pm\n21st - 10am",
    ],
)
def test_gives_each_listed_day_its_own_time(body):
    starts = [event.start for event in extract_events(body)]

    assert starts == [parse_moment("2027-01-19 14:00"), parse_moment("2027-01-21 10:00")]


@pytest.mark.parametrize(
    "body",
    [
        "The workshop runs at 2pm on 19 January and again on 21 January.",
        "The workshop is on 19 January in Leeds and 21 January in York at 2pm.",
    ],
)
def test_gives_a_repeated_event_the_one_stated_time(body):
    starts = [event.start for event in extract_events(body)]

    assert starts == [parse_moment("2027-01-19 14:00"), parse_moment("2027-01-21 14:00")]


def test_reads_past_a_deadline_in_parentheses():
    (event,) = extract_events("The workshop is on 19 January (reply by 5pm on 15 January) at 2pm.")

    assert event.start == parse_moment("2027-01-19 14:00")


def test_gives_the_subjects_event_the_agenda_below_a_passing_date():
    body = (
        "You are invited to our chapter meeting on 3 March.\n\n"
        "Both speakers teach on a course that runs from 1 to 5 March.\n\n"
        "18:00 - 19:00 First talk\n19:00 - 20:00 Second talk"
    )

    events = extract_events(body, subject="Chapter meeting on 3 March")

    timed_starts = [event.start for event in events if not event.is_all_day]
    assert timed_starts == [parse_moment("2027-03-03 18:00")]


def test_gives_a_saturday_no_time_of_a_thursday_series():
    events = extract_events("Coming up:\n- Book fair: 23 January\n- Open lab: Thursdays 5-7pm")

    assert parse_moment("2027-01-23 17:00") not in [event.start for event in events]


def test_ends_a_two_day_event_with_the_hours_of_its_second_day():
    body = (
        "We will hold a conference on Monday 8 February and Tuesday 9 February.\n\n"
        "The coffee is free. Parking is not. The hall is warm. Bring a pen. Bring paper.\n\n"
        "We meet on Monday 8 February from 9am to 5pm and Tuesday 9 February from 9am to 4pm."
    )

    (event,) = extract_events(body)

    assert event.end == parse_moment("2027-02-09 16:00")


@pytest.mark.parametrize(
    ("words", "start", "end"),
    [
        ("on 18 January from 11pm until 2am on 19 January", "2027-01-18 23:00", "2027-01-19 02:00"),
        ("on 15 January from 6pm to 8am on 18 January", "2027-01-15 18:00", "2027-01-18 08:00"),
        ("today from 10pm to 2am tomorrow", "2027-01-11 22:00", "2027-01-12 02:00"),
    ],
)
def test_joins_two_dates_around_one_range_of_times(words, start, end):
    (event,) = extract_events(f"The maintenance takes place {words}.")

    assert (event.start, event.end) == (parse_moment(start), parse_moment(end))
