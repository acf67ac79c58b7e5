from datetime import timedelta

import pytest

from tests.api.support.client import (
    add_co_owner,
    collect_values,
    create_calendar,
    create_event,
    get_calendar,
    get_me,
    list_calendars,
    list_events,
    list_reviews,
    read_json,
)
from tests.api.support.feeds import fetch_feed
from tests.api.support.items import build_event
from tests.api.support.storage import count_rows


def test_only_the_first_calendar_becomes_the_default(user):
    create_calendar(user, "School")

    assert collect_values(list_calendars(user), "isDefault") == [True, False]


@pytest.mark.parametrize(
    ("field_name", "value"), [("name", "  "), ("name", "x" * 61), ("color", "red")]
)
def test_invalid_calendar_is_reported_by_field(user, field_name, value):
    response = user.post("/calendars", {"name": "School", "color": "#112233", field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_renaming_keeps_the_color(user, calendar):
    renamed = read_json(user.patch(f"/calendars/{calendar['id']}", {"name": " Home "}))

    assert (renamed["name"], renamed["color"]) == ("Home", calendar["color"])


def test_calendar_shows_its_next_three_occurrences(user, calendar):
    create_event(user, title="Past", start="2027-01-10T10:00:00Z")
    create_event(user, title="Today", start="2027-01-11")
    create_event(user, title="Weekly", start="2027-01-05T17:00:00Z", rrule="FREQ=WEEKLY")

    starts = collect_values(get_calendar(user, calendar)["upcomingEvents"], "start")

    assert starts == ["2027-01-11", "2027-01-12T17:00:00Z", "2027-01-19T17:00:00Z"]


def test_all_day_event_is_upcoming_until_the_local_midnight(create_user, clock):
    user = create_user(timezone="America/Los_Angeles")
    create_event(user, start="2027-01-11", timezone="Europe/London")

    clock.shift(timedelta(hours=20))

    assert len(list_calendars(user)[0]["upcomingEvents"]) == 1


def test_deleting_a_calendar_removes_its_events_reviews_members_and_feed(
    app, create_user, user, calendar, deliver_email
):
    co_owner = create_user(has_calendar=False)
    add_co_owner(user, calendar, co_owner)
    deliver_email(user, build_event(), build_event("Disco", "2027-02-05"))

    read_json(user.delete(f"/calendars/{calendar['id']}"))

    assert list_events(user) + list_reviews(user) + list_calendars(co_owner) == []
    assert fetch_feed(user, calendar).status_code == 404
    assert not {"events", "review_items", "calendar_members"} & count_rows(app).keys()


def test_deleting_the_default_calendar_makes_another_the_default(user, calendar):
    school = create_calendar(user, "School")

    read_json(user.delete(f"/calendars/{calendar['id']}"))

    assert get_me(user)["defaultCalendarId"] == school["id"]
