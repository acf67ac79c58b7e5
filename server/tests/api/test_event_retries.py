"""Creating an event again after the first response was lost."""

from tests.api.support.client import (
    add_co_owner,
    collect_values,
    create_calendar,
    get_me,
    list_events,
    read_json,
)


def post_event(user, key, calendar=None, **fields):
    calendar_id = calendar["id"] if calendar else get_me(user)["defaultCalendarId"]
    body = {"title": "Spring concert", "start": "2027-02-03T19:00:00Z"} | fields
    return user.post(f"/calendars/{calendar_id}/events", body, headers={"Idempotency-Key": key})


def test_identical_retry_returns_the_unchanged_event(user):
    event = read_json(post_event(user, "draft-1"))

    assert read_json(post_event(user, "draft-1")) == event


def test_edited_retry_leaves_one_event_with_the_edited_fields(user):
    post_event(user, "draft-1", location="Main hall", rrule="FREQ=DAILY;COUNT=3")

    post_event(user, "draft-1", title="Spring fair", start="2027-02-04")

    [event] = list_events(user)
    expected = {"title": "Spring fair", "start": "2027-02-04", "location": None, "rrule": None}
    assert {name: event[name] for name in expected} == expected


def test_retry_into_another_calendar_moves_the_event(user):
    school = create_calendar(user, "School")
    post_event(user, "draft-1")

    post_event(user, "draft-1", school)

    assert collect_values(list_events(user), "calendarId") == [school["id"]]


def test_another_key_creates_another_event(user):
    post_event(user, "draft-1")

    post_event(user, "draft-2")

    assert len(list_events(user)) == 2


def test_same_key_from_a_co_owner_creates_another_event(user, create_user):
    school, co_owner = create_calendar(user, "School"), create_user()
    add_co_owner(user, school, co_owner)
    post_event(user, "draft-1", school)

    post_event(co_owner, "draft-1", school)

    assert len(list_events(user)) == 2


def test_retry_does_not_restore_a_deleted_event(user):
    event = read_json(post_event(user, "draft-1"))
    user.delete(f"/events/{event['id']}")

    response = post_event(user, "draft-1")

    assert (response.status_code, list_events(user)) == (404, [])
