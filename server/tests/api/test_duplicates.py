"""Items that repeat an event, and items that only look as if they do."""

from datetime import date

import pytest

from letter_calendar.extraction.hold_reasons import POSSIBLE_CHANGE
from letter_calendar.extraction.types import ChangeKind
from tests.api.support.client import (
    approve_review,
    collect_values,
    create_event,
    list_events,
    list_recent_outcomes,
    list_reviews,
    read_json,
)
from tests.api.support.items import build_event

FIXTURES = (
    build_event("Under 9s v Ashford", "2027-02-06 10:00"),
    build_event("Under 9s v Bexley", "2027-02-07 10:00"),
    build_event("Training", "2027-02-08 17:00"),
    build_event("Training", "2027-02-11 17:00"),
)
DIFFERENT_TITLES = [
    ("Year 3 assembly", "Year 4 assembly"),
    ("Year 3 trip", "Year 3 trip payment deadline"),
    ("Spring concert", "Spring concert rehearsal"),
    ("Swimming", "Swimming gala"),
    ("Class A photos", "Class B photos"),
    ("Boys football", "Girls football"),
    ("Mia dentist", "Max dentist"),
    ("Junior disco", "Senior disco"),
    ("Term starts", "Term ends"),
    ("Under 9s v Ashford", "Under 9s v Ashurst"),
]


def count_events_and_reviews(user):
    return len(list_events(user)), len(list_reviews(user))


@pytest.mark.parametrize(
    "repeated_event",
    [
        pytest.param(build_event(location="Main hall"), id="identical"),
        pytest.param(build_event("The SPRING Concert!", location="main hall"), id="restyled"),
        pytest.param(build_event(), id="without the location"),
        pytest.param(build_event(start="2027-02-03", confidence=0.5), id="without the time"),
    ],
)
def test_repeated_event_adds_nothing_and_says_so(user, deliver_email, repeated_event):
    create_event(user, location="Main hall")

    deliver_email(user, repeated_event)

    assert count_events_and_reviews(user) == (1, 0)
    assert collect_values(list_recent_outcomes(user), "message") == ["Already in Family"]


def test_repeated_proposal_adds_nothing_and_says_so(user, deliver_email):
    deliver_email(user, build_event(confidence=0.5))

    deliver_email(user, build_event(confidence=0.5))

    assert count_events_and_reviews(user) == (0, 1)
    assert collect_values(list_recent_outcomes(user), "kind") == ["duplicate"]


@pytest.mark.parametrize("confidence", [0.95, 0.5], ids=["filed", "pending"])
def test_repetition_that_also_mentions_a_change_has_to_be_read(user, deliver_email, confidence):
    deliver_email(user, build_event(confidence=confidence))

    deliver_email(user, build_event(hold_reasons=(POSSIBLE_CHANGE,)))

    assert "possible_change" in collect_values(list_reviews(user)[0]["reasons"], "code")


def test_repeated_update_waits_once(user, deliver_email):
    create_event(user)

    for _ in range(2):
        deliver_email(user, build_event(start="2027-02-03 20:00"))

    assert count_events_and_reviews(user) == (1, 1)


def test_event_stated_twice_in_one_item_is_filed_once(user, deliver_email):
    deliver_email(user, build_event(), build_event())

    assert count_events_and_reviews(user) == (1, 0)


def test_reminder_of_one_occurrence_is_a_duplicate(user, deliver_email):
    create_event(user, rrule="FREQ=WEEKLY;COUNT=3")

    deliver_email(user, build_event(start="2027-02-10 19:00"))

    assert count_events_and_reviews(user) == (3, 0)


def test_repeated_series_is_a_duplicate(user, deliver_email):
    for _ in range(2):
        deliver_email(user, build_event(rrule="FREQ=WEEKLY;UNTIL=20270217;BYDAY=WE"))

    assert count_events_and_reviews(user) == (3, 0)


def test_repeated_series_with_a_new_gap_is_not_a_duplicate(user, deliver_email):
    rrule = "FREQ=WEEKLY;UNTIL=20270217"
    deliver_email(user, build_event(rrule=rrule))
    deliver_email(user, build_event(rrule=rrule, excluded_dates=(date(2027, 2, 10),)))

    read_json(approve_review(user, *list_reviews(user)))

    assert collect_values(list_events(user), "occurrenceDate") == ["2027-02-03", "2027-02-17"]


def test_events_of_one_item_do_not_update_each_other(user, deliver_email):
    deliver_email(user, *FIXTURES)

    assert count_events_and_reviews(user) == (4, 0)


def test_fixture_list_sent_again_adds_nothing(user, deliver_email):
    deliver_email(user, *FIXTURES)

    deliver_email(user, *reversed(FIXTURES))

    assert count_events_and_reviews(user) == (4, 0)


def test_revised_fixture_list_proposes_only_its_change(user, deliver_email):
    deliver_email(user, *FIXTURES)

    deliver_email(user, build_event("Training", "2027-02-09 17:00"), *FIXTURES[:3])

    [review] = list_reviews(user)
    assert review["current"]["start"] == "2027-02-11T17:00:00Z"


def test_extra_session_in_a_fixture_list_is_a_new_event(user, deliver_email):
    deliver_email(user, *FIXTURES)

    deliver_email(user, build_event("Training", "2027-02-09 17:00"), *FIXTURES)

    assert count_events_and_reviews(user) == (5, 0)


def test_second_appointment_in_a_week_changes_nothing_by_itself(user, deliver_email):
    deliver_email(user, build_event("Physiotherapy", "2027-02-01 09:00"))

    deliver_email(user, build_event("Physiotherapy", "2027-02-04 09:00"))

    assert collect_values(list_events(user), "start") == ["2027-02-01T09:00:00Z"]
    assert len(list_reviews(user)) == 1


def test_appointments_with_different_uids_are_different_events(user, deliver_email):
    deliver_email(user, build_event("Physiotherapy", "2027-02-01 09:00", uid="1@clinic.example"))

    deliver_email(user, build_event("Physiotherapy", "2027-02-04 09:00", uid="2@clinic.example"))

    assert "update" not in collect_values(list_reviews(user), "kind")
    assert sum(count_events_and_reviews(user)) == 2


@pytest.mark.parametrize("start", ["2027-02-03 19:00", "2027-02-03"])
@pytest.mark.parametrize(("first_title", "second_title"), DIFFERENT_TITLES)
def test_different_event_at_the_same_time_is_never_dropped_as_a_duplicate(
    user, deliver_email, first_title, second_title, start
):
    create_event(user, title=first_title)

    deliver_email(user, build_event(second_title, start))

    assert sum(count_events_and_reviews(user)) == 2


def test_titles_with_different_numbers_do_not_match(user, deliver_email):
    create_event(user, title="Year 3 assembly")

    deliver_email(user, build_event("Year 4 assembly", "2027-02-04 19:00"))

    assert count_events_and_reviews(user) == (2, 0)


@pytest.mark.parametrize(
    "title", ["Spring concerts", "Sprng concert", "School spring concert", "Concert"]
)
def test_reworded_title_is_never_filed_as_a_second_event(user, deliver_email, title):
    create_event(user)

    deliver_email(user, build_event(title, "2027-02-03 20:00"))

    assert count_events_and_reviews(user) == (1, 1)


def test_other_details_for_a_pending_event_are_held_too(user, deliver_email):
    deliver_email(user, build_event(start="2027-02-03"))

    deliver_email(user, build_event(start="2027-02-04 19:00"))

    assert count_events_and_reviews(user) == (0, 2)
    assert not any(collect_values(list_reviews(user), "canQuickApprove"))


def test_old_email_forwarded_after_a_move_is_not_filed_again(user, deliver_email):
    moved = build_event(
        start="2027-03-10 19:00", change_kind=ChangeKind.MOVED, previous_start="2027-02-03"
    )
    deliver_email(user, build_event())
    deliver_email(user, moved)
    approve_review(user, *list_reviews(user))

    deliver_email(user, build_event())

    assert collect_values(list_events(user), "start") == ["2027-03-10T19:00:00Z"]


def test_old_email_forwarded_after_a_cancellation_is_not_filed_again(user, deliver_email):
    deliver_email(user, build_event())
    deliver_email(user, build_event(change_kind=ChangeKind.CANCELLED))
    approve_review(user, *list_reviews(user))

    deliver_email(user, build_event())

    assert count_events_and_reviews(user) == (0, 1)


def test_event_that_arrives_after_its_cancellation_is_held(user, deliver_email):
    deliver_email(user, build_event(change_kind=ChangeKind.CANCELLED))

    deliver_email(user, build_event())

    assert count_events_and_reviews(user) == (0, 1)


def test_event_that_arrives_after_its_move_is_held(user, deliver_email):
    moved = build_event(
        start="2027-03-10 19:00", change_kind=ChangeKind.MOVED, previous_start="2027-02-03"
    )
    deliver_email(user, moved)

    deliver_email(user, build_event())

    assert count_events_and_reviews(user) == (0, 2)
