import pytest

from tests.extraction.emails import NEW_YORK, extract_event, parse_moment


@pytest.mark.parametrize(
    "body",
    [
        "The quiz is on 5 February at 7.30pm.",
        "The quiz is on 5 February. It starts at 7.30pm.",
        "Quiz\n\nDate: 5 February\nTime: 19:30",
        "Quiz\n\nDate\tTime\n5 February\t19:30",
        "The quiz is on 5 February. Doors 7pm, first question 7.30pm.",
        "The quiz is on 5 February, 7 for 7.30pm.",
        "Our office is open Mon-Fri 9am-5pm. The quiz is on 5 February at 7.30pm.",
        "The quiz is on 5 February at 7.30pm. Please reply by 5pm on 29 January.",
    ],
)
def test_finds_the_start(body):
    assert extract_event(body).start == parse_moment("2027-02-05 19:30")


def test_date_can_be_only_in_the_subject():
    event = extract_event("It starts at 7.30pm.", subject="Quiz on 5 February")

    assert event.start == parse_moment("2027-02-05 19:30")


@pytest.mark.parametrize(
    ("body", "end"),
    [
        ("The trip is on 3 March, 9am-3pm.", "2027-03-03 15:00"),
        ("The trip is on 3 March. We leave at 9am and will be back at 3pm.", "2027-03-03 15:00"),
        ("Your 45-minute interview is on 3 March at 9am.", "2027-03-03 09:45"),
        ("The talk is on 3 March at 9am and lasts two hours.", "2027-03-03 11:00"),
        ("The party is on 3 March, 8pm-1am.", "2027-03-04 01:00"),
        ("The camp runs from 6pm on 3 March to 2pm on 5 March.", "2027-03-05 14:00"),
        ("Check-in: 3 March, 3pm\nCheck-out: 5 March, 11am", "2027-03-05 11:00"),
    ],
)
def test_finds_the_end(body, end):
    assert extract_event(body).end == parse_moment(end)


@pytest.mark.parametrize(
    "detail", ["Please arrive 15 minutes early.", "Children can be collected as usual at 3.15pm."]
)
def test_invents_no_end_from(detail):
    assert extract_event(f"The assembly is on 3 March at 2pm. {detail}").end is None


def test_range_of_days_ends_after_its_last_day():
    event = extract_event("Cub camp is 12-14 March.")

    assert (event.start, event.end) == (parse_moment("2027-03-12"), parse_moment("2027-03-15"))


@pytest.mark.parametrize(
    ("detail", "note"),
    [("Doors 7pm, show 8pm.", "Doors 7:00"), ("Arrive 7.45 for 8pm.", "Arrive 7:45")],
)
def test_earlier_arrival_becomes_a_note(detail, note):
    assert extract_event(f"The concert is on 3 March. {detail}").note == note


def test_stated_zone_overrides_the_accounts():
    event = extract_event("The webinar is on 16 March at 1pm EST.")

    assert event.start == parse_moment("2027-03-16 13:00", NEW_YORK)


def test_weekday_of_an_end_follows_the_start():
    body = "Cub camp: drop off at 6pm on Friday 12 March, pick up at 11am on Sunday."
    assert extract_event(body).end == parse_moment("2027-03-14 11:00")


def test_length_of_the_way_to_the_venue_is_not_the_events():
    body = "Book swap\nWhen: 5 February, 7pm\nWhere: Oak Hall (10 min stroll past the park)"
    assert extract_event(body).end is None


def test_later_field_with_the_same_start_gives_the_end():
    body = (
        "Bird talk\nDate: 5 February\nTime: 2 p.m.\nVenue: Oak Hall\nHost: Ann\nCost: Free\n"
        "Time: 2 p.m. to 4 p.m."
    )
    assert extract_event(body).end == parse_moment("2027-02-05 16:00")
