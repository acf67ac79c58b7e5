from unittest.mock import Mock

from letter_calendar.feeds import event_cache
from tests.api.support.client import create_event
from tests.api.support.feeds import fetch_feed


def test_edit_renders_only_the_edited_event(user, calendar, monkeypatch):
    edited_event, _ = create_event(user), create_event(user, title="Book fair")
    fetch_feed(user, calendar)
    monkeypatch.setattr(event_cache, "render_event", Mock(wraps=event_cache.render_event))

    user.patch(f"/events/{edited_event['id']}", {"title": "Summer concert"})
    fetch_feed(user, calendar)

    rendered_titles = [call.args[0].title for call in event_cache.render_event.call_args_list]
    assert rendered_titles == ["Summer concert"]


def test_feed_from_cached_events_equals_one_built_without_a_cache(app, user, calendar):
    create_event(user, timezone="America/Chicago", rrule="FREQ=WEEKLY;COUNT=9")
    edited_event, deleted_event = create_event(user), create_event(user, timezone="Asia/Tokyo")
    fetch_feed(user, calendar)
    user.patch(f"/events/{edited_event['id']}", {"start": "2027-01-20T09:00:00Z"})
    user.delete(f"/events/{deleted_event['id']}")
    text_from_cache = fetch_feed(user, calendar).text

    app.extensions["redis"].flushdb()

    assert fetch_feed(user, calendar).text == text_from_cache
