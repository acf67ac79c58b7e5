"""Ranges, pages and search."""

import pytest

from tests.api.support.client import (
    collect_values,
    create_calendar,
    create_event,
    list_events,
    list_items,
    read_json,
)


def list_titles(user, **query):
    return collect_values(list_events(user, **query), "title")


def list_all_pages(user, path, **query):
    page = read_json(user.get(path, query_string=query))
    if page["nextCursor"] is None:
        return page["items"]
    return page["items"] + list_all_pages(user, path, **query | {"cursor": page["nextCursor"]})


def test_range_has_the_events_that_overlap_it(user):
    create_event(user, title="Ends at from", start="2027-02-02T23:00:00Z")
    create_event(user, title="Day before", start="2027-02-02")
    create_event(user, title="Spans", start="2026-12-01", end="2027-06-01")
    create_event(user, title="Inside", start="2027-02-03T12:00:00Z")
    create_event(user, title="Starts at to", start="2027-02-04T00:00:00Z")

    assert list_titles(user, **{"from": "2027-02-03", "to": "2027-02-04"}) == ["Spans", "Inside"]


@pytest.mark.parametrize("timezone", ["Pacific/Kiritimati", "Pacific/Pago_Pago", "Europe/London"])
def test_all_day_event_is_on_the_same_day_in_every_zone(user, timezone):
    for day in ("02", "03", "04"):
        create_event(user, title=day, start=f"2027-02-{day}")

    user.patch("/me", {"timezone": timezone})

    assert list_titles(user, **{"from": "2027-02-03", "to": "2027-02-04"}) == ["03"]


@pytest.mark.parametrize(
    ("timezone", "offset"), [("Australia/Sydney", "+11:00"), ("America/Denver", "-07:00")]
)
def test_all_day_event_sorts_at_the_start_of_the_local_day(create_user, timezone, offset):
    user = create_user(timezone=timezone)
    create_event(user, title="Evening before", start=f"2027-02-02T22:00:00{offset}")
    create_event(user, title="Morning", start=f"2027-02-03T07:00:00{offset}")
    create_event(user, title="All day", start="2027-02-03")

    assert list_titles(user) == ["Evening before", "All day", "Morning"]


@pytest.mark.parametrize("order", ["asc", "desc"])
@pytest.mark.parametrize("timezone", ["Australia/Sydney", "America/Denver"])
def test_pages_have_each_occurrence_once_and_in_order(create_user, order, timezone):
    user = create_user(timezone=timezone)
    for start in ("2027-02-03", "2027-02-03", "2027-02-03T17:00:00Z", "2027-02-03T17:00:00Z"):
        create_event(user, start=start, rrule="FREQ=DAILY;COUNT=3")
    expected = list_events(user, order=order)

    assert len(expected) == 12
    assert list_all_pages(user, "/events", order=order, limit=5) == expected


def test_descending_order_starts_with_the_latest(user):
    create_event(user, title="Earlier", start="2026-02-03")
    create_event(user, title="Later", start="2026-03-03")

    assert list_titles(user, order="desc", to="2027-01-11") == ["Later", "Earlier"]


@pytest.mark.parametrize("cursor", ["x", "W10=", "\x00", "ä"])
def test_invalid_cursor_is_refused(user, cursor):
    assert user.get("/events", query_string={"cursor": cursor}).status_code == 422


def test_agenda_of_a_calendar_has_only_its_events(user, calendar):
    create_event(user, title="Here")
    create_event(user, create_calendar(user, "School"), title="Elsewhere")

    events = list_items(user, f"/calendars/{calendar['id']}/events")

    assert collect_values(events, "title") == ["Here"]


@pytest.mark.parametrize("text", ["concert", "CONC", "hall", "ticket", "hall winter", "fête"])
def test_search_finds_words_in_title_location_and_notes(user, text):
    create_event(user, title="Winter concert", location="Main Hall", notes="Fête tickets £2")
    create_event(user, title="Dentist")

    assert list_titles(user, q=text) == ["Winter concert"]


@pytest.mark.parametrize("text", ["St John's", "St John’s"])
def test_search_finds_either_apostrophe(user, text):
    create_event(user, title="St John's fair")
    create_event(user, title="St John’s disco")

    assert len(list_titles(user, q=text)) == 2


@pytest.mark.parametrize("text", ["%", "_", "\\", "' OR 1=1 --"])
def test_search_text_has_no_wildcards(user, text):
    create_event(user, title="Dentist")

    assert list_titles(user, q=text) == []


def test_search_covers_all_calendars_of_the_user_and_no_others(create_user, user):
    create_event(user, title="Fair at home", start="2027-02-01")
    create_event(user, create_calendar(user, "School"), title="Fair at school")
    create_event(create_user(), title="Fair of a stranger")

    assert list_titles(user, q="fair") == ["Fair at home", "Fair at school"]


def test_search_reads_the_title_of_a_renamed_occurrence(user):
    series = create_event(user, title="Training", start="2027-02-03", rrule="FREQ=DAILY;COUNT=3")
    user.patch(f"/events/{series['id']}?occurrenceDate=2027-02-04", {"title": "Match"})

    assert list_titles(user, q="match") == ["Match"]
    assert list_titles(user, q="training") == ["Training", "Training"]


def test_events_with_an_alert_can_be_listed(user):
    create_event(user, title="At the start", alertMinutes=0)
    create_event(user, title="No alert")

    assert list_titles(user, hasAlert="true") == ["At the start"]
