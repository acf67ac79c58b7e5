from datetime import date, time

import pytest

from tests.extraction.emails import extract_event, extract_events, is_filed, list_codes

RECITAL = "The recital is on Friday 12 March at 7pm at Elm Hall."
OFFSITE = "When: 12 March 2027 12:00 AM to 13 March 2027 12:00 AM{zone}\nWhere: Elm Hotel"


@pytest.mark.parametrize(
    "remark",
    [
        "I'm back on 15 March at 9am if you have questions.",
        "Also, pick up on Monday is at 3pm.",
    ],
)
def test_remark_about_a_later_day_holds_a_short_event(remark):
    assert "uncertain_end" in list_codes(extract_event(f"{RECITAL}\n\n{remark}"))


def test_collection_on_a_later_day_does_not_hold_a_stay():
    event = extract_event("Camp starts on Friday 12 March at 7pm.\n\nPick up on Sunday is at 3pm.")

    assert "uncertain_end" not in list_codes(event)


def test_evening_arrival_for_a_stay_is_no_series():
    assert extract_event("The sleepover is on 12 and 13 March, arriving 6pm.").rrule is None


def test_midnight_to_midnight_is_all_day():
    event = extract_event(OFFSITE.format(zone=""), subject="Team offsite")

    assert (event.start, event.end) == (date(2027, 3, 12), date(2027, 3, 13))


def test_midnight_to_midnight_in_another_zone_keeps_its_times():
    assert not extract_event(OFFSITE.format(zone=" JST"), subject="Team offsite").is_all_day


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("The walk is at 12.30 on Saturday morning.", time(12, 30)),
        ("Safety briefing on 12 March at 10am. Lunch starts at 11:30am.", time(10)),
        ("Gig on 12 March at 9 at The Boiler Room.", time(21)),
        ("The poker tournament is on 12 March at 8.", time(20)),
        ("Last night of the Proms 7pm, 13 March, Elm Hall.", time(19)),
        ("The party is on 13 March. We were able to book it for 7pm.", time(19)),
    ],
)
def test_start_is_read_beside_a_misleading_word(body, expected):
    assert extract_event(body).start.time() == expected


def test_reported_end_in_the_present_tense_holds_the_event():
    assert "uncertain_end" in list_codes(extract_event(f"{RECITAL} I was told it finishes at 9pm."))


def test_price_after_the_doors_time_is_no_start():
    assert extract_event("Concert on 12 March, doors 7pm, entry 7.20.").start.time() == time(19)


def test_other_event_on_next_friday_does_not_time_a_dated_event():
    concert, _ = extract_events("The concert is on 22 January.\n\nDentist next Friday at 3pm.")

    assert concert.start == date(2027, 1, 22)


@pytest.mark.parametrize("plan", ["I'll call you at 8pm.", "I can pick you up at 6pm."])
def test_time_of_the_writers_own_plan_holds_the_event(plan):
    event = extract_event(f"Sports day is on Friday 22 January at Oak Park. {plan}")

    assert "uncertain_time" in list_codes(event)


def test_start_long_after_the_meeting_time_is_held():
    walk = "Our walk is on Saturday 23 January from Oak Park. Meet at 10am."

    assert "several_times" in list_codes(extract_event(f"{walk} The rugby starts at 12."))


def test_ages_after_a_word_for_children_are_no_hours():
    event = extract_event("The party is on Saturday 23 January at Oak Hall for the children, 5-7.")

    assert event.is_all_day


def test_weekday_a_month_away_is_held():
    assert not is_filed(extract_event("The quiz is a month on Friday at 7pm at the Red Lion."))


def test_end_after_a_mistyped_start_is_held():
    event = extract_event("The recital is on Friday 12 March from 10:300 to 12:00 at Elm Hall.")

    assert "uncertain_time" in list_codes(event)
