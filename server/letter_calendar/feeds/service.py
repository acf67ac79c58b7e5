from contextlib import suppress

from redis import RedisError
from sqlalchemy import select

from letter_calendar.cache import get_redis
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import db
from letter_calendar.errors import NotFoundError
from letter_calendar.feeds.event_cache import CACHE_LIFETIME, list_rendered_events
from letter_calendar.feeds.ics import build_feed
from letter_calendar.text import clean_line


def get_feed_calendar(feed_token: str) -> Calendar:
    calendar = db.session.scalar(select(Calendar).filter_by(feed_token=clean_line(feed_token)))
    if calendar is None:
        raise NotFoundError("calendar")
    return calendar


def get_feed_content(calendar: Calendar) -> bytes:
    """Return the feed. A cache entry counts only for the current revision, so it is never stale."""
    cache_key, revision = f"feed:{calendar.id}", calendar.feed_revision.bytes
    with suppress(RedisError):
        cached = get_redis().get(cache_key)
        if isinstance(cached, bytes) and cached.startswith(revision):
            return cached.removeprefix(revision)
    content = build_feed(calendar, list_rendered_events(calendar))
    with suppress(RedisError):
        get_redis().set(cache_key, revision + content, ex=CACHE_LIFETIME)
    return content
