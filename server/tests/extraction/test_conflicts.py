"""Events whose parts contradict each other, and wording that only resembles a change."""

import pytest

from tests.extraction.emails import (
    extract_event,
    extract_events,
    is_filed,
    list_codes,
    parse_moment,
)

QUIZ = "The quiz night is on Friday 5 February at 7pm in the Town Hall."


def test_overlapping_versions_of_one_event_hold_each_other():
    body = "Robotics seminar\n5 February, 7-8.30pm\n\nGuest seminar\n5 February, 7.15-8.15pm"

    assert ["several_times" in list_codes(event) for event in extract_events(body)] == [True, True]


def test_distant_hours_with_the_same_start_give_no_end():
    body = f"{QUIZ} Bring a pen. Teams have six players. Street permits are void from 7pm to 8am."

    assert extract_event(body).end is None


def test_end_on_the_next_afternoon_is_held():
    event = extract_event("The quiz night is on 5 February, 7pm to 8:30am, in the Town Hall.")

    assert "uncertain_end" in list_codes(event)


def test_range_of_bare_hours_before_a_zone_keeps_its_end():
    event = extract_event("The party is on 5 February from 4 to 8 GMT.")

    assert event.end == parse_moment("2027-02-05 20:00")


def test_dates_below_paired_headings_are_one_stay():
    body = "Lake Cottage\n\nArrive\tDepart\n\n5 February\n4pm\n\n12 February\n10am"

    assert extract_event(body).end == parse_moment("2027-02-12 10:00")


@pytest.mark.parametrize(
    ("line", "rule_part"),
    [
        ("Every 2 weeks on Fri, until 30 Apr 2027, 7 occurrence(s)", "INTERVAL=2"),
        ("Every week on Fri, 7 occurrence(s)", "COUNT=7"),
        ("Every month on the First Fri, 3 occurrence(s)", "BYDAY=1FR"),
    ],
)
def test_rule_below_a_start_is_its_series(line, rule_part):
    event = extract_event(f"Topic: Reading group\nTime: 5 Feb 2027 12:00 PM\n{line}")

    assert rule_part in event.rrule


@pytest.mark.parametrize(
    "remark", ["The heating is off.", "We no longer accept cheques.", "Sandals are a mistake."]
)
def test_change_to_another_thing_holds_nothing(remark):
    assert "possible_change" not in list_codes(extract_event(f"{QUIZ} {remark}"))


@pytest.mark.parametrize(
    "remark", ["Our host can no longer come.", "The quiz is suspended.", "Oops, wrong week."]
)
def test_hint_about_the_event_holds_it(remark):
    assert "possible_change" in list_codes(extract_event(f"{QUIZ} {remark}"))


def test_date_as_previously_announced_is_not_superseded():
    event = extract_event("As previously announced, the quiz night is on 5 February at 7pm.")

    assert event.change_kind is None


def test_cancellation_of_the_original_date_is_no_move():
    body = "We have had to cancel the quiz night originally planned for 5 February."

    assert extract_event(body, subject="Quiz night, 5 February").change_kind == "cancelled"


def test_repeated_departure_time_is_not_the_arrival():
    body = (
        "Departing on 5 February at 18:05\n\nLeeds (LBA) - Dublin (DUB)\n"
        "5 February\n18:05 Leeds\n19:15 Dublin"
    )

    assert extract_event(body, subject="Your flight").end == parse_moment("2027-02-05 19:15")


def test_airport_code_before_its_city_gives_the_zone():
    body = "5 February\n07:15 MAN Manchester\n10:10 FRA Frankfurt"

    assert extract_event(body, subject="Your flight").end == parse_moment("2027-02-05 09:10")


def test_ferry_arrives_in_the_zone_of_its_port():
    body = "Dover to Calais\n5 February\nDeparts 09:00\nArrives 11:30"

    assert extract_event(body, subject="Your ferry").end == parse_moment("2027-02-05 10:30")


def test_series_is_effective_from_its_first_date():
    body = "When: Occurs every Friday effective 5 Feb 2027 until 26 Mar 2027 from 2pm to 3pm."

    assert extract_event(body, subject="Staff meeting").start == parse_moment("2027-02-05 14:00")


def test_zone_after_an_overnight_range_is_that_of_its_start():
    body = "Time: 5 Feb 2027 at 10:00 PM thru 6 Feb 2027 at 2:00 AM CET"

    assert extract_event(body, subject="Server outage").start == parse_moment("2027-02-05 21:00")


def test_field_that_copies_the_subject_gives_no_second_event():
    body = "Topic: Seminar 26 Feb\nDate: 16 Feb 2027\nTime: 2pm"

    assert "subject_conflict" in list_codes(extract_event(body, subject="Seminar 26 Feb"))


def test_end_of_a_backup_range_is_no_event():
    body = (
        "Primary date: 5 Feb 2027 20:00 to 5 Feb 2027 22:00\n"
        "Backup date: 6 Feb 2027 20:00 to 6 Feb 2027 22:00"
    )

    assert extract_event(body, subject="Maintenance").start == parse_moment("2027-02-05 20:00")


def test_opening_of_registration_is_not_the_event():
    body = "Registration for the fun run opens on 5 February at 10am."

    assert all("deadline" in list_codes(event) for event in extract_events(body))


@pytest.mark.parametrize("subject", ["No quiz night", "OFF: Quiz night"])
def test_subject_that_negates_the_event_cancels_it(subject):
    assert extract_event(QUIZ, subject=subject).change_kind == "cancelled"


@pytest.mark.parametrize(
    ("remark", "kind"),
    [
        ("It is now off.", "cancelled"),
        ("It isn't on any more.", "cancelled"),
        ("It has been rained off.", "cancelled"),
        ("It has been scrubbed.", "cancelled"),
        ("It has been withdrawn.", "cancelled"),
        ("It is put on hold.", "cancelled"),
        ("We pulled the plug on it.", "cancelled"),
        ("We are pushing it back a week.", "moved"),
        ("We brought it forward.", "moved"),
        ("It has been re-booked.", "moved"),
        ("It is rearranged.", "moved"),
    ],
)
def test_change_wording_passes_the_stem_prefilter(remark, kind):
    assert extract_event(f"{QUIZ} {remark}").change_kind == kind


def test_refusal_above_a_forwarded_message_holds_its_event():
    header = "---------- Forwarded message ---------\nFrom: Al <al@example.com>\nSubject: Quiz"

    event = extract_event(f"We can't attend.\n\n{header}\n\n{QUIZ}", subject="Fwd: Quiz")

    assert "declined" in list_codes(event)


def test_listed_occurrences_of_a_series_are_not_further_events():
    body = (
        "Chess club meets every Friday at 7pm from 5 February until 19 February in Oak Hall.\n\n"
        "12 February, 7pm\n19 February, 7pm"
    )
    assert extract_event(body).rrule


def test_two_sittings_of_one_event_on_one_day_are_held_as_options():
    body = "Pottery workshop in Oak Hall\n\n5 February, 9am-11am\n5 February, 2pm-4pm"
    assert ["options" in list_codes(event) for event in extract_events(body)] == [True, True]


def test_time_of_an_agenda_entry_is_not_filed_with_a_date_that_it_mentions():
    body = "Agenda\n7:00pm Welcome\n7:30pm Plans for the spring fair on 3 May\n8:00pm Accounts"
    assert not any(map(is_filed, extract_events(body)))
