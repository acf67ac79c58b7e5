from datetime import time

import pytest

from tests.extraction.emails import extract_event, extract_events, is_filed, list_codes

MEETING = "The club meeting is on Wednesday 3 March in the Town Hall"
DIGRESSION = "We have a fine speaker. She has written two books. She lives nearby. Bring a friend."
ABSTRACT = f"{DIGRESSION}\n\n{DIGRESSION}"


def list_times(event):
    return (event.start.time(), event.end and event.end.time())


def test_programme_that_opens_shortly_after_the_start_gives_the_end():
    programme = "11:15-11:45 Welcome\n11:45-12:30 Pruning\n12:30-13:15 Grafting"

    event = extract_event(f"{MEETING} at 11am.\n\n{programme}")

    assert list_times(event) == (time(11), time(13, 15))


def test_table_with_start_and_end_columns_gives_the_end():
    table = "Welcome  10:00 AM 10:15 AM\nPruning  10:15 AM 11:00 AM\nQ&A  11:05 AM 11:45 AM"

    event = extract_event(f"{MEETING} at 10am.\n\n{table}")

    assert list_times(event) == (time(10), time(11, 45))


def test_slot_below_an_abstract_stays_in_the_evening():
    programme = f"6:00-6:15 Welcome\n6:15-8:15 Pruning\n\n{ABSTRACT}\n\n8:15-8:45 Questions"

    event = extract_event(f"{MEETING} at 6pm.\n\n{programme}")

    assert list_times(event) == (time(18), time(20, 45))


def test_hours_beside_the_date_overrule_a_programme_that_runs_over():
    programme = "7-8pm Main business\n8-9pm Committee\n9-10pm Tidying"

    event = extract_event(f"{MEETING}, 7-8pm.\n\n{programme}")

    assert list_times(event) == (time(19), time(20))


def test_closing_word_in_an_abstract_gives_no_end():
    talk = "Roses, with a long look at the soil that they like and at how each of their shoots ends"

    event = extract_event(f"{MEETING}.\n\n6:30pm News\n6:45pm Seeds\n7:10pm {talk}")

    assert list_times(event) == (time(18, 30), None)


@pytest.mark.parametrize(
    ("times", "start", "end"),
    [
        ("12:30 - 01:50", time(12, 30), time(13, 50)),
        ("11:00 - 02:00", time(11), time(14)),
        ("between: 9:30am and 1:30pm", time(9, 30), time(13, 30)),
        ("18:00 (supper provided) to 21:30", time(18), time(21, 30)),
    ],
)
def test_reads_an_irregular_range(times, start, end):
    event = extract_event(f"{MEETING}, {times}")

    assert list_times(event) == (start, end)


def test_walk_from_a_station_gives_no_end():
    event = extract_event(f"{MEETING} at 7pm.\nNearest station: Elm Cross (7-minute walk)")

    assert event.end is None


def test_off_and_on_fields_are_one_event():
    event = extract_event("Water off: 3 March, 9am\nWater on: 3 March, 3.30pm")

    assert list_times(event) == (time(9), time(15, 30))


@pytest.mark.parametrize(
    "body",
    [
        f"{MEETING}.\n\nTime: 6-6.30pm Minutes; 6.30-10pm Games",
        f"{MEETING} at 5pm.\n\nPruning (17:00-18:00)\n\n{ABSTRACT * 4}\n\nGrafting (18:00-19:00)",
        f"{MEETING} at 5pm (no later than 10pm).",
        f"{MEETING} at 7pm.\n\nA 20 minute briefing will introduce the plan.",
        f"{MEETING} at 3pm.\n\n{DIGRESSION}\n\nTopic: Roses\nSpeaker: Jo\nDuration: 45 mins",
        "First aid class\n3-4 March, Town Hall\n8am-5pm (day 1)\n8am-12pm (day 2)",
    ],
)
def test_holds_an_end_that_may_be_that_of_a_part(body):
    event = extract_event(body)

    assert event.end is None or "uncertain_end" in list_codes(event)
    assert not is_filed(event)


@pytest.mark.parametrize(
    "remark",
    [
        "For questions call 01632 960123, 9am-4.45pm.",
        "Our office is open Monday to Friday, 9am-4.45pm.",
        "Afterwards there is lunch, 9.30-11am.",
    ],
)
def test_unrelated_range_leaves_the_end_certain(remark):
    event = extract_event(f"{MEETING} at 8.30am.\n\n{DIGRESSION}\n\n{remark}")

    assert "uncertain_end" not in list_codes(event)


def test_holds_the_first_of_a_column_of_sittings():
    event = extract_event(f"{MEETING} at these times:\n\n9am - 10am\n11.30am - 12.30pm")

    assert not is_filed(event)


@pytest.mark.parametrize(
    "body",
    [
        "Coming up:\n\n- Craft fair: 20 March\n- Chess club: Thursdays 5-7pm, Town Hall",
        "The garden festival opens on 20 March, so we must plan.\n\n"
        "Date: Wednesday 3 March\nTime: 9.30am until 1.30pm\nVenue: Town Hall",
    ],
)
def test_date_is_not_filed_with_the_time_of_another(body):
    events = extract_events(body)

    assert [event for event in events if event.start.day == 20 and is_filed(event)] == []


def test_holds_a_time_without_a_zone_beside_one_in_a_distant_zone():
    events = extract_events("The quiz is on 3 March at 9pm ET. The final is on 5 March at 8pm.")

    assert "unknown_zone" in list_codes(events[1])


def test_holds_the_last_minute_of_a_day_as_a_deadline():
    event = extract_event(f"{MEETING} at 11:59pm.")

    assert "deadline" in list_codes(event)


def test_airline_booking_without_the_word_flight_has_local_times():
    body = "London Luton to Amsterdam EZY1234\nDeparts: 3 March 18:45\nArrives: 3 March 20:55"

    event = extract_event(body, subject="easyJet booking reference: K9ZZZZZ")

    assert event.title == "Flight to Amsterdam"


def test_adjournment_of_an_earlier_meeting_is_no_end():
    event = extract_event(f"Adjourned 8.10pm. {MEETING} at 7pm.")

    assert event.end is None


def test_distant_hours_that_begin_at_the_start_time_give_no_end():
    event = extract_event(f"{MEETING} at 2pm.\n\n{DIGRESSION}\n\nCounter 10-12.30 and 2-4pm.")

    assert event.end is None


def test_holds_a_labelled_number_that_competes_with_a_nearer_start():
    table = "Swimmer\tRace\tEntry time\nAda\tRelay\t18.15"

    event = extract_event(f"{MEETING}. Warm-up is 5.30pm for a 6pm start.\n\n{table}")

    assert "several_times" in list_codes(event)


def test_holds_a_timed_event_that_lasts_for_weeks():
    event = extract_event("Club meeting\nStarts: 10 February, 7pm\nEnds: 4 March, 9pm")

    assert "several_days" in list_codes(event)


@pytest.mark.parametrize(
    "remark", ["The caretaker throws us out at 9.30pm.", "The lights are put out at 10."]
)
def test_later_time_in_any_wording_holds_an_event_without_an_end(remark):
    event = extract_event(f"{MEETING} at 7pm.\n\n{ABSTRACT}\n\n{remark}")

    assert "uncertain_end" in list_codes(event)


def test_earlier_time_in_a_later_paragraph_is_no_possible_end():
    remark = "In case of snow we will send a text by 2pm."

    assert is_filed(extract_event(f"{MEETING} at 7pm.\n\n{ABSTRACT}\n\n{remark}"))
