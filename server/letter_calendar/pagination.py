"""Keyset pagination over rows ordered by a timestamp and an id."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from operator import attrgetter
from typing import TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from letter_calendar.database import db
from letter_calendar.errors import InvalidInputError
from letter_calendar.schemas import ApiModel

Row = TypeVar("Row")
SortKey = tuple[datetime, UUID]

SORT_KEY_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(ApiModel):
    cursor: str | None = Field(None, description="The `nextCursor` of the previous page.")
    limit: int = Field(50, ge=1, le=500)


def decode_cursor(cursor: str) -> SortKey:
    try:
        return SORT_KEY_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError("cursor", "This list has changed. Refresh it.") from None


def split_page(
    rows: Sequence[Row], limit: int, get_sort_key: Callable[[Row], SortKey]
) -> tuple[Sequence[Row], str | None]:
    """Return the first `limit` rows and the next cursor. Query `limit + 1` rows for this."""
    if len(rows) <= limit:
        return rows, None
    sort_key_json = SORT_KEY_ADAPTER.dump_json(get_sort_key(rows[limit - 1]))
    return rows[:limit], base64.urlsafe_b64encode(sort_key_json).decode()


def fetch_newest_page(
    statement: Select[Row],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    query: PageQuery,
) -> tuple[Sequence[Row], str | None]:
    if query.cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(query.cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    return split_page(
        db.session.scalars(statement).all(),
        query.limit,
        attrgetter(time_column.key, id_column.key),
    )
