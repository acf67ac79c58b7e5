from contextlib import suppress
from datetime import timedelta

from redis import RedisError
from sqlalchemy import select
from sqlalchemy.orm import lazyload

from letter_calendar.cache import get_redis
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import db
from letter_calendar.errors import NotFoundError
from letter_calendar.events.models import Event
from letter_calendar.feeds.ics import build_feed
from letter_calendar.text import clean_line

CACHE_LIFETIME = timedelta(days=1)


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
    events = db.session.scalars(
        select(Event)
        .options(lazyload(Event.source_item))
        .filter_by(calendar_id=calendar.id, deleted=False)
        .order_by(Event.starts_at, Event.id)
    ).all()
    content = build_feed(calendar, events)
    with suppress(RedisError):
        get_redis().set(cache_key, revision + content, ex=CACHE_LIFETIME)
    return content
