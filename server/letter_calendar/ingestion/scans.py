"""Accepts uploaded images and PDFs."""

import time
from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import UserCalendars, load_calendars, lock_calendars
from letter_calendar.database import db
from letter_calendar.enums import SourceKind, SourceStatus
from letter_calendar.errors import ApiError, PlusRequiredError
from letter_calendar.extraction.pages.validation import (
    PDF_MEDIA_TYPE,
    OversizedFileError,
    RefusedFileError,
    validate_file,
    validate_page_count,
)
from letter_calendar.ingestion.intake import add_item, find_accepted_item, queue_item
from letter_calendar.ingestion.media import store_originals
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.ingestion.schemas import ScanUpload

# Ten camera pages, with room to spare.
MAX_UPLOAD_BYTES = 100 * 1024 * 1024
RESULT_TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.05


def accept_scan(user: User, upload: ScanUpload, idempotency_key: str | None) -> UUID:
    """Store the upload as one item, once per key, and return its id. The caller commits."""
    deduplication_key = idempotency_key and f"scan:{idempotency_key}"
    if accepted_item := find_accepted_item(user, deduplication_key):
        return accepted_item.id
    resolve_target(load_calendars(user), upload.calendar_id)
    contents = [file.read() for file in upload.file]
    kind = resolve_kind(SourceKind(upload.kind), validate_files(contents))
    media_key = store_originals(contents)
    calendars = lock_calendars(user)
    if accepted_item := find_accepted_item(user, deduplication_key):
        return accepted_item.id
    item = SourceItem(
        kind=kind,
        calendar_id=resolve_target(calendars, upload.calendar_id),
        deduplication_key=deduplication_key,
        media_key=media_key,
        file_count=len(contents),
    )
    add_item(user, item)
    queue_item(item)
    return item.id


def resolve_target(calendars: UserCalendars, calendar_id: UUID | None) -> UUID | None:
    """Return the calendar to scan into. A hold is reported before the tier, as its reason."""
    calendar_id = calendar_id or calendars.user.default_calendar_id
    if calendar_id:
        calendars.get_writable(calendar_id)
    if not calendars.user.has_plus:
        raise PlusRequiredError("Scanning letters, flyers and PDFs needs Plus")
    return calendar_id


def validate_files(contents: Sequence[bytes]) -> list[str]:
    """Return the media type of each file."""
    try:
        validate_page_count(len(contents))
        return [validate_file(content) for content in contents]
    except OversizedFileError as error:
        status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        raise ApiError(status, "file_too_large", error.user_message) from error
    except RefusedFileError as error:
        status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
        raise ApiError(status, "unsupported_file", error.user_message) from error


def resolve_kind(stated_kind: SourceKind, media_types: Sequence[str]) -> SourceKind:
    if PDF_MEDIA_TYPE in media_types:
        return SourceKind.PDF
    return SourceKind.SCREENSHOT if stated_kind == SourceKind.PDF else stated_kind


def wait_for_worker(item_id: UUID) -> None:
    """Wait until the item is processed or the timeout passes, holding no database connection."""
    deadline = time.monotonic() + RESULT_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        status = db.session.scalar(select(SourceItem.status).filter_by(id=item_id))
        db.session.rollback()
        if status != SourceStatus.PROCESSING:
            return
        time.sleep(POLL_INTERVAL_SECONDS)
