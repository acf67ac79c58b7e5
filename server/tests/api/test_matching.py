"""Which existing event an item is taken to be about."""

import pytest

from letter_calendar.extraction.types import ChangeKind
from tests.api.support.client import (
    add_co_owner,
    approve_only_review,
    collect_values,
    create_calendar,
    create_event,
    list_events,
    list_reviews,
    list_starts,
    set_tier,
)
from tests.api.support.items import build_event

MOVED = ChangeKind.MOVED


@pytest.fixture
def event(user):
    """The spring concert, on Wednesday 3 February at 19:00."""
    return create_event(user)


def test_move_to_another_week_is_matched_by_its_old_date(user, event, deliver_email):
    moved = build_event(start="2027-03-10 19:00", change_kind=MOVED, previous_start="2027-02-03")
    deliver_email(user, moved)

    approve_only_review(user)

    assert list_starts(user) == ["2027-03-10T19:00:00Z"]


def test_move_of_an_unknown_event_is_held(user, deliver_email):
    deliver_email(user, build_event(change_kind=MOVED, confidence=1))

    assert (list_events(user), collect_values(list_reviews(user), "kind")) == ([], ["new"])


def test_same_title_in_another_week_is_a_new_event(user, event, deliver_email):
    deliver_email(user, build_event(start="2027-02-17 19:00"))

    assert (len(list_events(user)), list_reviews(user)) == (2, [])


def test_update_is_found_in_every_writable_calendar(user, deliver_email):
    school = create_calendar(user, "School")
    create_event(user, school)

    deliver_email(user, build_event(start="2027-02-03 20:00"))

    assert collect_values(list_reviews(user), "calendarId") == [school["id"]]


def test_update_is_not_looked_for_in_a_read_only_calendar(
    create_user, user, calendar, event, deliver_email
):
    co_owner = create_user()
    add_co_owner(user, calendar, co_owner)
    set_tier(user, "free")

    deliver_email(co_owner, build_event(start="2027-02-03 20:00"))

    assert "update" not in collect_values(list_reviews(co_owner), "kind")


def test_renamed_event_is_still_matched_by_the_title_that_it_arrived_with(user, deliver_email):
    deliver_email(user, build_event())
    user.patch(f"/events/{list_events(user)[0]['id']}", {"title": "Mia plays the flute"})

    deliver_email(user, build_event(start="2027-02-03 20:00"))

    assert collect_values(list_reviews(user), "kind") == ["update"]


def test_uid_matches_whatever_the_title_and_week(user, deliver_email):
    deliver_email(user, build_event("Check-up", uid="a@clinic.example"))
    deliver_email(user, build_event("Appointment", "2027-05-03 09:00", uid="a@clinic.example"))

    approve_only_review(user)

    assert list_starts(user) == ["2027-05-03T09:00:00+01:00"]


def test_uid_match_comes_before_a_title_match(user, event, deliver_email):
    deliver_email(user, build_event("Rehearsal", "2027-04-01 10:00", uid="a@school.example"))

    deliver_email(user, build_event(start="2027-02-03 20:00", uid="a@school.example"))

    assert list_reviews(user)[0]["current"]["title"] == "Rehearsal"


def test_event_renamed_on_approval_is_not_filed_again_by_a_reminder(user, deliver_email):
    deliver_email(user, build_event(confidence=0.5))
    approve_only_review(user, title="Mia plays the flute")

    deliver_email(user, build_event())

    assert (len(list_events(user)), list_reviews(user)) == (1, [])


def test_move_is_not_matched_to_an_unrelated_event_at_its_new_time(user, event, deliver_email):
    create_event(user, title="Dentist", start="2027-02-04T19:00:00Z")

    deliver_email(user, build_event(start="2027-02-04 19:00", change_kind=MOVED))

    assert collect_values(list_reviews(user), "targetEventId") == [event["id"]]


def test_title_that_only_adds_the_business_is_not_another_name(user, event, deliver_email):
    moved = build_event("Spring concert – Oak School", "2027-02-04 19:00", change_kind=MOVED)

    deliver_email(user, moved)

    [review] = list_reviews(user)
    assert review["targetEventId"] == event["id"]
    assert "other_title" not in collect_values(review["reasons"], "code")


def test_change_under_another_name_is_found_by_its_old_time_and_says_so(user, event, deliver_email):
    moved = build_event(
        "Music evening", "2027-02-04 19:00", change_kind=MOVED, previous_start="2027-02-03 19:00"
    )

    deliver_email(user, moved)

    [review] = list_reviews(user)
    assert review["targetEventId"] == event["id"]
    assert "other_title" in collect_values(review["reasons"], "code")


def test_same_uid_under_another_name_is_a_duplicate(user, deliver_email):
    for title in ("Check-up", "Appointment"):
        deliver_email(user, build_event(title, uid="a@clinic.example"))

    assert (len(list_events(user)), list_reviews(user)) == (1, [])


def test_reminder_of_a_move_that_is_still_pending_is_not_filed(user, event, deliver_email):
    moved = build_event(start="2027-03-10 19:00", change_kind=MOVED, previous_start="2027-02-03")
    deliver_email(user, moved)

    deliver_email(user, build_event(start="2027-03-10 19:00"))

    assert list_starts(user) == ["2027-02-03T19:00:00Z"]


def test_day_within_an_event_of_several_days_is_not_filed_again(user, deliver_email):
    create_event(user, title="Ski trip", start="2027-01-30", end="2027-02-06")

    deliver_email(user, build_event("Ski trip", "2027-02-02 09:00"))

    assert (len(list_events(user)), len(list_reviews(user))) == (1, 1)
