import re
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.api.support.client import (
    approve_review,
    collect_values,
    create_calendar,
    create_event,
    list_events,
    list_items,
    list_reviews,
    read_json,
)
from tests.api.support.feeds import convert_api_time, fetch_feed, run_feed_reader
from tests.api.support.items import build_event

# Both hemispheres, no or negative daylight saving, odd offsets, and rules that recently changed.
TIMEZONES = """
    Africa/Cairo Africa/Casablanca Africa/Johannesburg America/Asuncion America/Havana
    America/Los_Angeles America/Mexico_City America/New_York America/Nuuk America/Phoenix
    America/Santiago America/Sao_Paulo America/St_Johns America/Vancouver Antarctica/Troll
    Asia/Beirut Asia/Gaza Asia/Jerusalem Asia/Kathmandu Asia/Kolkata Asia/Tehran Atlantic/Azores
    Australia/Adelaide Australia/Lord_Howe Australia/Sydney Europe/Berlin Europe/Dublin
    Europe/London Pacific/Auckland Pacific/Chatham Pacific/Kiritimati
""".split()  # noqa: SIM905


@pytest.fixture(scope="module")
def parse_feed():
    with run_feed_reader() as parse:
        yield parse


@pytest.fixture
def read_occurrences(user, calendar, parse_feed):
    return lambda: parse_feed(fetch_feed(user, calendar).text)["occurrences"]


def summarize_feed(occurrences):
    return {(each["title"], each["start"], each["end"]) for each in occurrences}


def summarize_agenda(events):
    return {
        (each["title"], convert_api_time(each["start"]), convert_api_time(each["end"]))
        for each in events
    }


def read_property(response, name):
    """Return the value of the last property of that name."""
    return re.findall(rf"^{name}[;:](.*)\r$", response.text, re.MULTILINE)[-1]


def test_empty_feed_describes_its_calendar(user, calendar):
    response = fetch_feed(user, calendar)

    assert response.content_type == "text/calendar; charset=utf-8"
    assert read_property(response, "VERSION") == "2.0"
    assert read_property(response, "X-WR-CALNAME") == "Family"
    assert read_property(response, "X-APPLE-CALENDAR-COLOR") == calendar["color"]
    assert read_property(response, "REFRESH-INTERVAL") == "VALUE=DURATION:PT15M"
    assert "BEGIN:VTIMEZONE" in response.text


def test_all_day_event_is_dates_with_an_exclusive_end(user, calendar):
    create_event(user, start="2027-02-03")

    response = fetch_feed(user, calendar)

    assert read_property(response, "DTSTART") == "VALUE=DATE:20270203"
    assert read_property(response, "DTEND") == "VALUE=DATE:20270204"


def test_timed_event_is_in_its_own_zone(user, calendar):
    create_event(user, start="2027-02-03T19:00:00Z", timezone="Asia/Tokyo")

    response = fetch_feed(user, calendar)

    assert "DTSTART;TZID=Asia/Tokyo:20270204T040000" in response.text
    assert "TZID:Asia/Tokyo" in response.text


@pytest.mark.parametrize("timezone", TIMEZONES)
def test_vtimezone_has_the_offsets_of_the_zone(user, calendar, parse_feed, timezone):
    create_event(user, start="2021-01-01T12:00:00Z", timezone=timezone, rrule="FREQ=YEARLY")
    noons = [
        datetime.fromisoformat("2021-01-02T12:00") + timedelta(days) for days in range(0, 4400, 2)
    ]

    feed = parse_feed(fetch_feed(user, calendar).text, [noon.isoformat() for noon in noons])

    offsets = zip(noons, feed["offsets"][timezone], strict=True)
    zone = ZoneInfo(timezone)
    assert [
        noon for noon, seconds in offsets if zone.utcoffset(noon) != timedelta(0, seconds)
    ] == []


@pytest.mark.parametrize("timezone", ["Europe/London", "America/Los_Angeles", "Australia/Sydney"])
def test_series_with_exceptions_across_a_clock_change_expands_as_in_the_api(
    user, read_occurrences, timezone
):
    start = datetime(2027, 3, 10, 18, 30, tzinfo=ZoneInfo(timezone))
    series = create_event(
        user, start=start.isoformat(), timezone=timezone, rrule="FREQ=WEEKLY;UNTIL=20270421"
    )
    path = f"/events/{series['id']}?occurrenceDate="
    moved = {"title": "Moved", "start": (start + timedelta(days=29)).isoformat()}
    read_json(user.delete(f"{path}2027-03-31"))
    read_json(user.patch(f"{path}2027-04-07", moved))

    expected = summarize_agenda(list_events(user))

    assert len(expected) == 6
    assert summarize_feed(read_occurrences()) == expected


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"start": "2027-10-31T01:30:00Z"}, id="second 01:30"),
        pytest.param({"start": "2027-10-31T01:30:00+01:00"}, id="first 01:30"),
        pytest.param({"start": "2027-03-27T23:00:00Z", "end": "2027-03-28T09:00:00Z"}, id="night"),
        pytest.param({"start": "2027-02-03T19:00:00Z", "timezone": "UTC"}, id="UTC"),
    ],
)
def test_single_event_keeps_its_instants(user, read_occurrences, fields):
    event = create_event(user, **fields)

    assert summarize_feed(read_occurrences()) == summarize_agenda([event])


def test_all_day_series_with_exceptions_expands_as_in_the_api(user, read_occurrences):
    series = create_event(user, start="2027-02-01", rrule="FREQ=DAILY;UNTIL=20270204")
    user.delete(f"/events/{series['id']}?occurrenceDate=2027-02-01")
    user.patch(f"/events/{series['id']}?occurrenceDate=2027-02-03", {"start": "2027-02-09"})

    assert summarize_feed(read_occurrences()) == summarize_agenda(list_events(user))


@pytest.mark.parametrize("alert_minutes", [30, 0, -540])
def test_alert_is_published_as_an_alarm(user, read_occurrences, alert_minutes):
    create_event(user, alertMinutes=alert_minutes)

    assert read_occurrences()[0]["alertSeconds"] == -60 * alert_minutes


@pytest.mark.parametrize(
    "text",
    [
        "a;b,c:d",
        "C:\\new\\Notes\\;",
        '"Quoted" %2C %3B ^n',
        "END:VEVENT",
        "🎉é" * 29,
    ],
)
def test_text_stays_text(user, calendar, parse_feed, text):
    user.patch(f"/calendars/{calendar['id']}", {"name": text})
    create_event(user, title=text, location=text, notes=f"{text}\rBEGIN:VEVENT\n{text}")

    response = fetch_feed(user, calendar)

    [event] = parse_feed(response.text)["occurrences"]
    assert (event["title"], event["location"]) == (text, text)
    assert event["notes"] == f"{text}\nBEGIN:VEVENT\n{text}"
    assert max(len(line) for line in response.data.split(b"\r\n")) <= 75


def test_approved_update_keeps_the_uid_and_raises_the_sequence(
    user, deliver_email, read_occurrences
):
    create_event(user)
    [before] = read_occurrences()
    deliver_email(user, build_event(start="2027-02-03 20:00"))

    approve_review(user, *list_reviews(user))

    [after] = read_occurrences()
    assert (after["uid"], after["start"]) == (before["uid"], before["start"] + 3600)
    assert after["sequence"] > before["sequence"]


def test_edit_advances_last_modified(user, calendar, clock):
    event = create_event(user)
    clock.shift(timedelta(days=1))

    user.patch(f"/events/{event['id']}", {"title": "Edited"})

    assert read_property(fetch_feed(user, calendar), "LAST-MODIFIED").startswith("20270112")


def test_unchanged_feed_is_rebuilt_byte_for_byte(app, user, calendar, clock):
    create_event(user)
    first_response = fetch_feed(user, calendar)
    app.extensions["redis"].flushdb()
    clock.shift(timedelta(days=3))

    assert fetch_feed(user, calendar).data == first_response.data


def test_unchanged_feed_answers_304(user, calendar):
    etag = fetch_feed(user, calendar).headers["ETag"]

    response = fetch_feed(user, calendar, **{"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


@pytest.mark.parametrize("change", ["edit", "delete", "move", "rename", "email", "occurrence"])
def test_next_request_reflects_a_change(user, calendar, deliver_email, change):
    path = f"/events/{create_event(user, rrule='FREQ=DAILY;COUNT=2')['id']}"
    before = fetch_feed(user, calendar)
    changes = {
        "edit": lambda: user.patch(path, {"title": "Edited"}),
        "delete": lambda: user.delete(path),
        "move": lambda: user.patch(path, {"calendarId": create_calendar(user, "School")["id"]}),
        "rename": lambda: user.patch(f"/calendars/{calendar['id']}", {"name": "Home"}),
        "email": lambda: deliver_email(user, build_event("Book fair")),
        "occurrence": lambda: user.delete(f"{path}?occurrenceDate=2027-02-04"),
    }

    changes[change]()

    after = fetch_feed(user, calendar, **{"If-None-Match": before.headers["ETag"]})
    assert after.status_code == 200
    assert after.data != before.data


def test_feed_has_no_deleted_or_pending_event(user, deliver_email, read_occurrences):
    user.delete(f"/events/{create_event(user)['id']}")
    deliver_email(user, build_event("Disco", confidence=0.5), build_event("Book fair"))

    assert collect_values(read_occurrences(), "title") == ["Book fair"]


def test_reset_link_replaces_the_old_url(user, calendar):
    create_event(user)
    old_response = fetch_feed(user, calendar)

    reset_calendar = read_json(user.post(f"/calendars/{calendar['id']}/feed-token"))

    assert fetch_feed(user, calendar).status_code == 404
    assert fetch_feed(user, reset_calendar).data == old_response.data


@pytest.mark.parametrize("token", ["unknown", "%00", "%C3%A4"])
def test_unknown_token_is_not_found(anonymous_user, token):
    assert anonymous_user.get(f"/feed/{token}.ics").status_code == 404


TEXTS = st.text(st.characters(codec="utf-8") | st.sampled_from('\\;,:"nN%\n\r '), max_size=90)
RULES = st.sampled_from(
    [
        None,
        "FREQ=DAILY;INTERVAL=9;COUNT=12",
        "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=15",
        "FREQ=WEEKLY;UNTIL=20280401",
        "FREQ=MONTHLY;BYDAY=-1SU;COUNT=8",
        "FREQ=MONTHLY;UNTIL=20280601",
        "FREQ=YEARLY;COUNT=3",
    ]
)


@settings(
    max_examples=30,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    title=TEXTS,
    notes=TEXTS,
    day=st.dates(date(2027, 1, 1), date(2027, 12, 31)),
    hour=st.none() | st.integers(5, 21),
    timezone=st.sampled_from(TIMEZONES),
    rrule=RULES,
)
def test_any_event_reads_back_from_the_feed(
    user, parse_feed, title, notes, day, hour, timezone, rrule
):
    calendar = create_calendar(user)
    zone = ZoneInfo(timezone)
    start = day if hour is None else datetime(*day.timetuple()[:3], hour, tzinfo=zone)
    fields = {"title": f"A{title}", "notes": notes, "timezone": timezone, "rrule": rrule}
    event = create_event(user, calendar, start=start.isoformat(), **fields)

    occurrences = parse_feed(fetch_feed(user, calendar).text)["occurrences"]

    agenda = list_items(user, f"/calendars/{calendar['id']}/events", limit=500)
    assert summarize_feed(occurrences) == summarize_agenda(agenda)
    assert occurrences[0]["notes"] == event["notes"]
    user.delete(f"/calendars/{calendar['id']}")
