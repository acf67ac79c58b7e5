from datetime import time

import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes, parse_moment

MEETING = "The garden society meeting is on 3 March in the Town Hall.\n\n"
TWO_DAY_PROGRAMME = """The spring conference is at the Grand Hotel.

Wednesday 3 March
9:00 - 9:30 Welcome
9:30 - 11:00 Keynote
11:00 - 12:30 Soil

Thursday 4 March
9:00 - 10:00 Seeds
10:00 - 11:30 Panel
11:30 - 12:00 Wrap-up
"""


@pytest.mark.parametrize(
    "programme",
    [
        "Welcome (18:00 - 18:15)\nRoses (18:15 - 19:30)\nFerns (19:30 - 21:00)",
        "18:00 - 18:30 Welcome\n19:00 - 19:30 Roses\n20:30 - 21:00 Ferns",
        "18:00 - 19:00 Welcome\n19:00 - 20:00 Roses\n19:00 - 20:00 Ferns\n20:00 - 21:00 Moss",
    ],
    ids=["captions first", "pauses", "parallel tracks"],
)
def test_programme_runs_from_its_first_start_to_its_last_end(programme):
    event = extract_event(MEETING + programme)

    assert (event.start.time(), event.end.time()) == (time(18), time(21))


def test_programme_without_ends_leaves_no_doubt_about_the_end():
    event = extract_event(f"{MEETING}6pm Welcome\n6.15pm Roses\n7.15pm Ferns")

    assert (event.end, "uncertain_end" in list_codes(event)) == (None, False)


def test_programme_of_two_days_is_one_event():
    event = extract_event(TWO_DAY_PROGRAMME)

    assert event.start == parse_moment("2027-03-03 09:00")
    assert event.end == parse_moment("2027-03-04 12:00")


@pytest.mark.parametrize(
    "days",
    ["3-4 March, 9am-4pm", "3 and 4 March, 9am-4pm", "\n3 March, 9am-4pm\n4 March, 9am-4pm"],
)
def test_same_hours_on_consecutive_days_are_a_daily_series(days):
    event = extract_event(f"Pruning course: {days}")

    assert event.end == parse_moment("2027-03-03 16:00")
    assert event.rrule == "FREQ=DAILY;UNTIL=20270304T235959Z"


def test_course_whose_days_differ_runs_from_its_first_start_to_its_last_end():
    event = extract_event("Pruning course:\n3 March, 9am-5pm\n4 March, 10am-4pm")

    assert event.start == parse_moment("2027-03-03 09:00")
    assert (event.end, event.rrule) == (parse_moment("2027-03-04 16:00"), None)


def test_overnight_range_on_two_days_is_one_event():
    event = extract_event("The sleepover is on 12-13 February, 6pm - 10am.")

    assert (event.end, event.rrule) == (parse_moment("2027-02-13 10:00"), None)


def test_holds_overnight_hours_on_three_days():
    event = extract_event("The night market is on 12-14 February, 8pm-1am.")

    assert "uncertain_series" in list_codes(event)


def test_workshop_that_is_offered_on_either_day_is_two_events():
    assert len(extract_events("Come to either workshop: 3 and 4 March, 9am-4pm.")) == 2


def test_slots_for_two_audiences_are_two_events():
    events = extract_events("School disco\n3 March\nJuniors 5-6pm\nSeniors 6.30-8pm")

    assert [event.start.time() for event in events] == [time(17), time(18, 30)]


def test_dinner_starts_with_its_reception():
    event = extract_event("The club dinner is on 3 March. Cocktails at 6.30pm, dinner at 7.30pm.")

    assert event.start.time() == time(18, 30)


def test_short_training_on_consecutive_days_is_two_events():
    assert len(extract_events("Football training:\n3 March, 5-6pm\n4 March, 5-6pm")) == 2


@pytest.mark.parametrize(
    "detail",
    [
        "Ann will give a 45 minute talk on roses.",
        "1. Apologies\n2. Open forum (15 minutes)",
        "Abstract: Training takes 12 hours with our method.",
    ],
)
def test_length_of_a_part_is_not_the_events(detail):
    assert extract_event(f"The club meeting is on 3 March at 7pm.\n\n{detail}").end is None


def test_hours_that_enclose_an_attraction_are_the_events():
    event = extract_event("Winter Fair\n3 March\nFace painting 12pm-2pm\nOpen 11am-3pm")

    assert (event.start.time(), event.end.time()) == (time(11), time(15))


def test_hours_above_a_list_are_those_of_each_date():
    events = extract_events("Rehearsals, 7-9pm in the Town Hall\n3 March\n10 March")

    assert [event.start.time() for event in events] == [time(19)] * 2


@pytest.mark.parametrize(
    "lines",
    ["9-10am\n11am-12pm\n2-3pm", "Infants 3-4pm\nJuniors 4.30-5.30pm\nSeniors 6-7pm"],
    ids=["no captions", "audiences"],
)
def test_slots_to_choose_from_are_not_a_programme(lines):
    assert "several_times" in list_codes(extract_events(MEETING + lines)[0])


def test_event_in_a_later_slot_ends_with_that_slot():
    programme = "1-2pm Soil\n2-3pm Roses\n3-4pm Ferns"

    event = extract_event(f"Ann's talk is on 3 March, 2-3pm, in this programme:\n\n{programme}")

    assert event.end.time() == time(15)


def test_conference_centre_does_not_make_one_event_of_a_sale():
    event = extract_event("The book sale is 3-4 March, 9am-4pm, at the Oak Conference Centre.")

    assert event.rrule.startswith("FREQ=DAILY")


def test_attraction_that_ends_with_the_event_leaves_no_doubt_about_the_end():
    event = extract_event("Winter Fair\n3 March\n11am-4pm\nRaffle 3-4pm")

    assert (event.end.time(), "uncertain_end" in list_codes(event)) == (time(16), False)


@pytest.mark.parametrize("last_entry", ["12:00 Close", "13:00 Lunch", "2:30 Awards"])
def test_programme_that_reaches_the_afternoon_starts_in_the_morning(last_entry):
    event = extract_event(f"{MEETING}8:30 Welcome\n9:00 Tours\n11:00 Talk\n{last_entry}")

    assert event.start.time() == time(8, 30)


def test_programme_that_opens_with_dinner_stays_in_the_evening():
    event = extract_event(f"{MEETING}7:00 Dinner\n9:00 Dancing\n12:00 Carriages")

    assert event.start.time() == time(19)


@pytest.mark.parametrize("preparation", ["Volunteers set up", "Dress rehearsal", "Sound check"])
def test_preparation_is_not_the_start(preparation):
    event = extract_event(f"{MEETING}5pm {preparation}\n7pm Doors open\n7.30pm Talk\n10pm Finish")

    assert event.start.time() == time(19, 30)


def test_rehearsal_day_starts_with_its_first_rehearsal():
    programme = "10am Sectional rehearsal\n1pm Lunch\n2pm Full rehearsal\n5pm Finish"

    event = extract_event(f"The rehearsal day is on 3 March.\n\n{programme}")

    assert event.start.time() == time(10)


def test_diary_of_one_day_gives_an_event_for_each_entry():
    diary = "09:00 Swimming lesson\n11:30 Dentist appointment\n15:00 Birthday party"

    events = extract_events(f"Saturday 16 January\n\n{diary}")

    assert [event.start.time() for event in events] == [time(9), time(11, 30), time(15)]


def test_entries_of_a_diary_share_the_venue_of_its_date():
    diary = "09:00 Blood test\n11:30 MRI scan\n15:00 Consultation"

    events = extract_events(f"Your appointments on 2 February at City Hospital:\n\n{diary}")

    assert [event.location for event in events] == ["City Hospital"] * 3


def test_holds_an_event_that_is_named_after_the_first_of_several_entries():
    diary = "09:00 Swimming lesson\n10:00 Dentist appointment\n11:00 Birthday party"

    events = extract_events(f"Saturday 16 January\n\n{diary}")

    assert "several_times" in list_codes(events[0])


@pytest.mark.parametrize(
    "slots",
    [
        "Available slots:\n4pm Mrs Hill\n4.20pm Mr Dale\n4.40pm Ms Moor",
        "4pm Mrs Hill\n4.20pm Mrs Hill\n4.40pm Mrs Hill",
    ],
    ids=["introduction", "same caption"],
)
def test_captioned_slots_to_choose_from_are_not_a_programme(slots):
    assert "several_times" in list_codes(extract_events(MEETING + slots)[0])
