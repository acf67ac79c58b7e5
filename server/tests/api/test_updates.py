"""Items that change an event that is already in a calendar."""

import pytest

from letter_calendar.extraction.types import ChangeKind
from tests.api.support.client import (
    add_co_owner,
    approve_only_review,
    approve_review,
    create_calendar,
    create_event,
    get_event,
    get_me,
    list_events,
    list_reviews,
    list_starts,
    read_error,
)
from tests.api.support.items import build_event

MOVED = ChangeKind.MOVED


@pytest.fixture
def event(user):
    """Wednesday 3 February, 19:00 to 21:00."""
    return create_event(user, end="2027-02-03T21:00:00Z", location="Main hall", notes="Bring cake")


def test_confident_update_waits_in_review(user, event, deliver_email):
    deliver_email(user, build_event(start="2027-02-03 20:00", confidence=1))

    [review] = list_reviews(user)
    assert (review["kind"], review["targetEventId"]) == ("update", event["id"])
    assert review["changedFields"] == ["start", "end"]
    assert get_event(user, event) == event


def test_approved_update_keeps_title_notes_location_and_duration(user, event, deliver_email):
    deliver_email(user, build_event("SPRING CONCERT!", "2027-02-04 18:00", note="Doors 17:30"))

    approve_only_review(user)

    updated = get_event(user, event)
    assert (updated["start"], updated["end"]) == ("2027-02-04T18:00:00Z", "2027-02-04T20:00:00Z")
    assert (updated["title"], updated["location"]) == ("Spring concert", "Main hall")
    assert "Bring cake" in updated["notes"]
    assert updated["sequence"] == event["sequence"] + 1


def test_new_location_is_the_only_change(user, event, deliver_email):
    deliver_email(user, build_event(location="Library"))

    assert list_reviews(user)[0]["changedFields"] == ["location"]


def test_new_date_without_a_time_keeps_the_time(user, event, deliver_email):
    deliver_email(user, build_event(start="2027-02-05", change_kind=MOVED))

    assert list_reviews(user)[0]["proposed"]["start"] == "2027-02-05T19:00:00Z"


def test_time_for_an_all_day_event_is_an_update(user, deliver_email):
    create_event(user, start="2027-02-03")
    deliver_email(user, build_event())

    approve_only_review(user)

    assert [(each["start"], each["allDay"]) for each in list_events(user)] == [
        ("2027-02-03T19:00:00Z", False)
    ]


def test_wrong_match_can_be_added_as_a_new_event(user, event, deliver_email):
    deliver_email(user, build_event(start="2027-02-04 19:00"))

    approve_only_review(user, asNewEvent=True)

    assert list_starts(user) == ["2027-02-03T19:00:00Z", "2027-02-04T19:00:00Z"]
    assert get_event(user, event) == event


def test_approval_keeps_an_edit_made_while_the_update_waited(user, event, deliver_email):
    deliver_email(user, build_event(start="2027-02-03 20:00"))
    user.patch(f"/events/{event['id']}", {"title": "Mia’s concert", "location": "Chapel"})

    approve_only_review(user)

    updated = get_event(user, event)
    assert (updated["title"], updated["location"]) == ("Mia’s concert", "Chapel")


def test_approval_against_a_stale_version_is_refused(user, event, deliver_email):
    deliver_email(user, build_event(start="2027-02-03 20:00"))
    user.patch(f"/events/{event['id']}", {"start": "2027-02-03T21:00:00Z"})

    response = approve_review(user, list_reviews(user)[0], sequence=event["sequence"])

    assert read_error(response) == (409, "stale_sequence")


def test_update_of_a_deleted_event_can_still_be_added(user, event, deliver_email):
    deliver_email(user, build_event(start="2027-02-03 20:00"))
    user.delete(f"/events/{event['id']}")

    approve_only_review(user)

    assert list_starts(user) == ["2027-02-03T20:00:00Z"]


def test_update_follows_its_event_into_another_calendar(user, event, deliver_email):
    school = create_calendar(user, "School")
    deliver_email(user, build_event(start="2027-02-03 20:00"))
    user.patch(f"/events/{event['id']}", {"calendarId": school["id"]})

    approve_only_review(user)

    assert [(each["calendarId"], each["start"]) for each in list_events(user)] == [
        (school["id"], "2027-02-03T20:00:00Z")
    ]


def test_pending_update_does_not_show_an_event_that_left_the_shared_calendar(
    create_user, user, calendar, event, deliver_email
):
    co_owner = create_user(has_calendar=False)
    add_co_owner(user, calendar, co_owner)
    deliver_email(user, build_event(start="2027-02-03 20:00"))
    changes = {"calendarId": create_calendar(user, "Private")["id"], "notes": "Surprise party"}

    user.patch(f"/events/{event['id']}", changes)

    assert "Surprise party" not in co_owner.get("/reviews").text


@pytest.mark.parametrize(("location", "review_count"), [("hall", 0), ("Main hall annexe", 1)])
def test_location_changes_only_when_it_says_more(
    user, event, deliver_email, location, review_count
):
    deliver_email(user, build_event(location=location))

    assert len(list_reviews(user)) == review_count


def test_update_stays_with_its_sender_when_a_co_owner_takes_the_event_away(
    create_user, user, calendar, event, deliver_email
):
    co_owner = create_user()
    private_calendar_id = get_me(co_owner)["defaultCalendarId"]
    add_co_owner(user, calendar, co_owner)
    deliver_email(user, build_event(start="2027-02-03 20:00"))

    co_owner.patch(f"/events/{event['id']}", {"calendarId": private_calendar_id})

    assert [(each["kind"], each["current"]) for each in list_reviews(user)] == [("new", None)]


def test_update_of_a_removed_member_becomes_a_new_event_of_their_own(
    create_user, user, calendar, event, deliver_email
):
    co_owner = create_user()
    member = add_co_owner(user, calendar, co_owner)
    deliver_email(co_owner, build_event(start="2027-02-03 20:00"))

    user.delete(f"/calendars/{calendar['id']}/members/{member['id']}")

    [review] = list_reviews(co_owner)
    assert (review["kind"], review["calendarId"], review["current"]) == ("new", None, None)


def test_review_stays_readable_when_an_edit_contradicts_the_update(user, event, deliver_email):
    deliver_email(user, build_event(start="2027-02-06 19:00"))

    user.patch(f"/events/{event['id']}", {"rrule": "FREQ=DAILY;UNTIL=20270204"})

    assert list_reviews(user)[0]["proposed"]["start"] == "2027-02-06T19:00:00Z"
