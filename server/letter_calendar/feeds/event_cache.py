"""Caches each event's part of the feed, so that an edit renders one event and not all of them."""

from collections.abc import Mapping
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from redis import RedisError
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.orm import lazyload

from letter_calendar.cache import get_redis
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import db
from letter_calendar.events.models import Event
from letter_calendar.feeds.ics import RenderedEvent, render_event

CACHE_LIFETIME = timedelta(days=1)

cache_adapter = TypeAdapter(dict[str, RenderedEvent])


def list_rendered_events(calendar: Calendar) -> list[RenderedEvent]:
    """Return the calendar's events in order of their start."""
    versions = db.session.execute(
        select(Event.id, Event.sequence, Event.updated_at)
        .filter_by(calendar_id=calendar.id, deleted=False)
        .order_by(Event.starts_at, Event.id)
    )
    keys_by_id = {version.id: build_version_key(*version) for version in versions}
    cache_key = f"feed-events:{calendar.id}"
    known_events = read_cache(cache_key)
    known_events |= render_events(
        {event_id: key for event_id, key in keys_by_id.items() if key not in known_events}
    )
    # An event is absent if its row was deleted between the two queries.
    events_by_key = {key: known_events[key] for key in keys_by_id.values() if key in known_events}
    write_cache(cache_key, events_by_key)
    return list(events_by_key.values())


def build_version_key(event_id: UUID, sequence: int, updated_at: datetime) -> str:
    """A restored database can reach the same `sequence` again, but not at the same time."""
    return f"{event_id.hex}/{sequence}/{updated_at.timestamp()}"


def render_events(keys_by_id: Mapping[UUID, str]) -> dict[str, RenderedEvent]:
    # One array, because a statement takes at most 65,535 parameters.
    is_listed = Event.id == any_(literal(list(keys_by_id), ARRAY(Uuid)))
    events = db.session.scalars(select(Event).options(lazyload(Event.source_item)).where(is_listed))
    return {keys_by_id[event.id]: render_event(event) for event in events}


def read_cache(cache_key: str) -> dict[str, RenderedEvent]:
    try:
        return cache_adapter.validate_json(get_redis().get(cache_key) or "{}")
    except (RedisError, ValidationError):
        return {}


def write_cache(cache_key: str, events_by_key: dict[str, RenderedEvent]) -> None:
    """The expiry is not renewed, so text that an older release rendered lasts a day at most."""
    content = cache_adapter.dump_json(events_by_key)
    with suppress(RedisError):
        if not get_redis().set(cache_key, content, xx=True, keepttl=True):
            get_redis().set(cache_key, content, ex=CACHE_LIFETIME)
