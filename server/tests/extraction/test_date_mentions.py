"""Which mentions of dates are one event, and which are several."""

import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes, parse_moment

FILLER = "The roof is mended. The hall is warm. The car park is full. Thank you for your patience."


def list_starts(body, **options):
    return sorted(str(event.start)[:16] for event in extract_events(body, **options))


def test_weekday_belongs_to_the_date_in_the_coming_week():
    body = (
        "The plant sale is on Saturday from 10am to 1pm.\n\n"
        "Diary\nPlant sale: 16 January\nSpring fair: 13 March"
    )

    assert list_starts(body) == ["2027-01-16 10:00", "2027-03-13"]


def test_timed_weekday_in_another_article_is_its_own_event():
    body = (
        f"Chess club meets on Thursday at 4pm in Room 2.\n\n{FILLER}\n\n"
        "The ball is on Thursday 11 March at 8pm.\n\nThe quiz is on Friday 19 March at 7pm."
    )

    assert list_starts(body) == ["2027-01-14 16:00", "2027-03-11 20:00", "2027-03-19 19:00"]


def test_paragraphs_with_separate_hours_on_one_day_are_two_events():
    body = (
        "The bake sale is on 9 February. It runs from 9am to 11am in the foyer.\n\n"
        "The book fair is on 9 February. It runs from 2pm to 4pm in the library."
    )

    assert list_starts(body) == ["2027-02-09 09:00", "2027-02-09 14:00"]


def test_lunch_during_an_outing_is_no_further_event():
    body = "The trip is on 6 March at 9am from Elm School. Lunch is at 1pm at Casa Verde."

    assert list_starts(body) == ["2027-03-06 09:00"]


def test_next_friday_with_another_time_is_its_own_event():
    body = "Board meeting on Friday 15 January at 10am. Next Friday we have drinks at 6pm."

    assert len(extract_events(body)) == 2


def test_parting_words_alone_are_no_event():
    assert extract_events("Thanks for the figures. I will see you on Thursday.") == ()


def test_plan_for_bad_weather_is_no_further_event():
    body = "The picnic is on 6 March at 9am. If it rains, we will have lunch that day at noon."

    assert list_starts(body) == ["2027-03-06 09:00"]


def test_range_inside_a_conference_is_a_part_of_it():
    body = "The Bee Conference is on 8-11 March in Leeds.\n\nTutorials (10-11 March)"

    assert list_starts(body) == ["2027-03-08"]


def test_event_in_the_subject_stands_beside_a_much_later_one():
    body = "Places are still free. The course will be held again on 7 June."

    assert list_starts(body, subject="Pottery course on 9 February") == ["2027-02-09", "2027-06-07"]


@pytest.mark.parametrize(
    ("body", "expected_end"),
    [
        ("Sleepover! Drop Noor off at 5pm on Friday and pick her up Saturday at 10am.", "01-16"),
        ("Kennel stay: arriving 6 March at 9am and going home 16 March at 10am.", "03-16"),
        ("Summit\n\nMonday 8 March 2027 9am through\nWednesday 10 March 2027 10am", "03-10"),
    ],
)
def test_second_date_ends_the_event(body, expected_end):
    assert extract_event(body).end == parse_moment(f"2027-{expected_end} 10:00")


def test_untimed_event_tonight_is_kept_when_the_subject_announces_it():
    event = extract_event("Hope to see you at the meeting tonight.", subject="Meeting tonight")

    assert event.start == parse_moment("2027-01-11")


def test_day_of_a_meeting_needs_no_time_or_month():
    event = extract_event("We still plan to meet on the 28th.", subject="January meeting")

    assert event.start == parse_moment("2027-01-28")


def test_first_day_above_a_time_field_is_an_event():
    body = "Flu clinic\n\nWhen: Starting Tuesday 9 February\nTime: 8am to 4pm\nWhere: Room 4"

    assert extract_event(body).start == parse_moment("2027-02-09 08:00")


@pytest.mark.parametrize(
    "body",
    [
        "Collect your books at the office.\n\nMonday-Thursday 9am-8pm\nFriday 9am-5pm",
        "Our opening hours from 15 to 19 February will be 9am to 1pm.",
        "It has been a year since your check-up. We open at 8am on Wednesdays.",
    ],
)
def test_opening_hours_are_no_event(body):
    assert extract_events(body) == ()


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("Hard luck last week. This Saturday we've got Elm Rovers, 9:20am.", "2027-01-16 09:20"),
        ("We just had a cancellation for Thursday at 2pm.", "2027-01-14 14:00"),
        ("Club news\n\nPizza\nMonday 11 January 7pm-9pm, The Otter", "2027-01-11 19:00"),
    ],
)
def test_timed_event_is_kept_despite_one_sign_of_a_passing_mention(body, expected):
    assert list_starts(body) == [expected]


def test_day_of_a_conversation_is_no_event():
    body = "As discussed this morning, your fitting is on Thursday 21 January at 2pm."

    assert list_starts(body) == ["2027-01-21 14:00"]


def test_rows_of_a_table_of_games_are_separate_events():
    body = (
        "Here are our games for Saturday 6 March:\n\n"
        "9:00am\tv Elm Rovers\tPitch 1\n10:00am\tv Ash United\tPitch 3"
    )

    assert list_starts(body) == ["2027-03-06 09:00", "2027-03-06 10:00"]


def test_programme_below_a_date_field_is_one_event():
    body = (
        "Bee talk\nWhen: 9 February\n6pm-6.30pm Hive news\n6.30pm-8pm Winter feeding\n\n"
        "Wax workshop\nWhen: 9 March\n6pm-7pm Melting\n7pm-8pm Candles"
    )

    assert list_starts(body) == ["2027-02-09 18:00", "2027-03-09 18:00"]


def test_event_with_little_evidence_is_held():
    event = extract_event("I have a call with Brightwell at 5pm on Thursday.")

    assert "unclear_statement" in list_codes(event)
