from datetime import time

import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes, parse_moment

MEETING = "The garden society meeting is on 3 March"


@pytest.mark.parametrize("opening", ["Registration", "Coffee", "Check-in", "Pizza"])
def test_programme_starts_after_its_arrival_entry(opening):
    event = extract_event(f"{MEETING}.\n\n5:30-6pm {opening}\n6-7pm Roses\n7-8pm Ferns")

    assert (event.start.time(), event.note) == (time(18), "Arrive 5:30")


def test_stated_start_overrules_the_first_main_entry():
    programme = "5:30-6pm Registration\n6-7pm Roses\n7-8pm Ferns"

    assert extract_event(f"{MEETING} at 5:30pm.\n\n{programme}").start.time() == time(17, 30)


def test_boarding_comes_before_a_cruise():
    event = extract_event("Harbour cruise\n3 March\nTime: 6-6.30pm Boarding; 6.30-10pm Cruise")

    assert (event.start.time(), event.end.time()) == (time(18, 30), time(22))


def test_ball_starts_with_its_cocktails():
    event = extract_event("Winter Ball\n3 March\nCocktails 6.30pm\nDancing 7.30pm")

    assert event.start.time() == time(18, 30)


def test_two_times_joined_by_or_are_one_held_event():
    assert "several_times" in list_codes(extract_event(f"{MEETING} at 6 or 6.30pm."))


def test_later_part_is_no_rival_of_a_stated_start():
    event = extract_event("Our wedding is on 3 March. Ceremony at 2pm, speeches at 5pm.")

    assert "several_times" not in list_codes(event)


def test_only_time_of_a_personal_note_is_certain():
    outing = "I'm taking the twins to the dance contest on 3 March."

    event = extract_event(f"{outing} I'll fetch them at 9am.")

    assert "uncertain_time" not in list_codes(event)


def test_weekdays_below_this_week_are_certain():
    body = "This week:\nWednesday 7pm Chess\nThursday 8pm Choir"

    assert not any("ambiguous_week" in list_codes(event) for event in extract_events(body))


@pytest.mark.parametrize(
    "detail",
    [
        " and the chair aims to close by 8pm.",
        ". I booked the hall, we have it till 8.",
        " and will go through to 8pm.",
        ". We'll stay for two hours.",
        ". It is over at about 8.",
    ],
)
def test_reads_the_end_in(detail):
    assert extract_event(f"{MEETING} at 6pm{detail}").end.time() == time(20)


def test_end_on_the_next_morning_is_before_noon():
    event = extract_event("The sleepover is on 3 March at 5pm, pick up at 10.30 the next morning.")

    assert event.end == parse_moment("2027-03-04 10:30")


def test_short_walk_is_not_the_events_length():
    assert extract_event("Team lunch is on 3 March at noon. It's a 10 minute walk.").end is None


def test_time_before_a_move_to_another_date_is_the_old_one():
    body = "Dr Lane is away on 2 March, so your visit at 9am has been moved to 9 March at 11am."

    assert extract_event(body).start == parse_moment("2027-03-09 11:00")


def test_range_after_a_postponed_date_is_no_move():
    event = extract_event("The staff meeting is postponed until 3 March from 4:00 to 5:00.")

    assert (event.start.time(), event.end.time()) == (time(16), time(17))


@pytest.mark.parametrize(
    "body",
    [
        f"The new safety form is online and it takes about 90 minutes.\n\n{MEETING} at 6pm.",
        f"Hoses are banned between 10am and 8pm under city rules.\n\n{MEETING} at 6pm.",
        f"{MEETING} at 6pm. Last month's meeting ran until 8.",
        f"{MEETING} at 6pm. Open daily 10am to 9pm.",
    ],
)
def test_other_topic_gives_no_end_and_no_doubt(body):
    event = extract_event(body)

    assert (event.end, "uncertain_end" in list_codes(event)) == (None, False)


def test_latest_of_several_ends_is_the_events():
    event = extract_event("Zoo trip on 3 March\nDepart: 8am\nArrive at zoo: 10am\nReturn: 5pm")

    assert event.end.time() == time(17)


def test_time_by_which_helpers_are_needed_is_the_start():
    event = extract_event("The barn raising is on 3 March. We need everyone at the farm by 10am.")

    assert event.start.time() == time(10)


def test_weekday_hours_below_a_range_of_dates_are_the_events():
    event = extract_event("Activity\tDay camp\nDates\t12-16 July\nTimes\tMon-Fri 9am to 4pm")

    assert event.start == parse_moment("2027-07-12 09:00")


def test_holds_a_range_that_a_stated_end_contradicts():
    event = extract_event(f"{MEETING}, 6-7pm. Bring a pen. The meeting will end at 7.30pm.")

    assert "uncertain_end" in list_codes(event)


def test_day_does_not_take_its_month_from_a_bare_ordinal():
    event = extract_event("Busy since the flood on the 4th. I'll fix it on Monday 25th at 9am.")

    assert event.start == parse_moment("2027-01-25 09:00")


def test_collection_on_a_weekdays_morning_is_before_noon():
    body = "The sleepover is on Sat 6 March. Drop off at 6pm and collect at 9.30 on Sunday morning."

    assert extract_event(body).end == parse_moment("2027-03-07 09:30")


def test_rehearsal_after_registration_is_a_part_of_the_day():
    programme = "9.30 Registration\n10.00 Rehearsal\n12.45 Lunch\n4.30 Concert\n5.30 Done"
    event = extract_event(f"The singing day is on 6 March.\n\n{programme}")

    assert (event.start.time(), event.end.time()) == (time(10), time(17, 30))


def test_five_minutes_are_not_the_events_length():
    assert extract_event(f"{MEETING} at 6pm. Speakers will be limited to five minutes.").end is None


def test_collection_further_down_ends_a_camp():
    kit = "Pack boots. Pack a torch. Pack a mug. Pack a hat."
    body = f"Camp starts on Friday 5 March at 6pm. {kit} Pick up is on the Sunday at 2pm."

    assert extract_event(body).end == parse_moment("2027-03-07 14:00")
