"""Takes an accepted item through extraction to its outcome. Every step can be repeated safely."""

import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import ColumnElement, func, select, update

from letter_calendar.billing.service import expire_entitlement
from letter_calendar.calendars.access import UserCalendars, lock_calendars
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import FailureCode, OutcomeKind, SourceKind, SourceStatus
from letter_calendar.errors import NotFoundError
from letter_calendar.extraction.types import Extraction, ExtractionContext, UnreadableItemError
from letter_calendar.ingestion.filing import file_events
from letter_calendar.ingestion.intake import queue_email_text, queue_item
from letter_calendar.ingestion.media import read_originals, store_preview
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.logs import describe_error
from letter_calendar.services import get_services, get_settings
from letter_calendar.task_queue import (
    EMAIL_QUEUE,
    HARD_TIMEOUT_MARGIN_SECONDS,
    SCAN_QUEUE,
    count_queued_tasks,
)
from letter_calendar.text import clean_line, replace_unstorable_characters

logger = logging.getLogger(__name__)

# An attempt is lost when its worker dies, which can also be a deployment rather than the item.
MAX_ATTEMPTS = 3
REQUEUE_DELAY = timedelta(seconds=30)
# While a queue has a backlog, a waiting item's task is most likely in it.
BACKLOG_REQUEUE_DELAY = timedelta(minutes=15)
MAX_REQUEUED_ITEMS = 500

UNREADABLE_MESSAGE = "This couldn’t be read"
TIMEOUT_MESSAGE = "This took too long to read"
MESSAGES_BY_FAILURE = {
    FailureCode.NO_DATE: "No date found",
    FailureCode.ATTACHMENTS_NEED_PLUS: "Reading attachments needs Plus",
    FailureCode.AUTOMATIC_REPLY: "This is an automatic reply",
    FailureCode.UNMATCHED_CANCELLATION: "This cancels an event that isn’t in your calendars",
}


def build_claimable_condition() -> ColumnElement[bool]:
    now = get_current_time()
    is_unclaimed = func.coalesce(SourceItem.claimed_until, now) <= now
    return (SourceItem.status == SourceStatus.PROCESSING) & is_unclaimed


def process_item(item_id: UUID) -> None:
    item = db.session.scalar(
        select(SourceItem).filter_by(id=item_id).where(build_claimable_condition())
    )
    if item is None:
        return
    expire_entitlement(item.user)
    context = build_context(item)
    # The files are read before the claim, so that a storage outage uses up no attempt.
    originals = read_originals(item)
    if not claim_item(item):
        return
    try:
        extraction = run_extractor(item, originals, context)
    except UnreadableItemError as error:
        logger.info("Item id=%s is unreadable: %s", item_id, type(error).__name__)
        record_unreadable_item(item, error.user_message)
    except Exception as error:
        logger.error("Extraction of item id=%s raised %s", item_id, describe_error(error))
        retry_item(item)
    else:
        record_extraction(item, extraction)
    db.session.commit()


def store_email_text(item_id: UUID) -> None:
    """Give the card of an email that is not extracted its original."""
    item = db.session.get(SourceItem, item_id)
    originals = read_originals(item) if item else []
    if item is None or not originals:
        return
    with suppress(UnreadableItemError):
        store_original(
            item, get_services().extractor.read_email_text(originals[0], build_context(item))
        )
    db.session.commit()


def build_context(item: SourceItem) -> ExtractionContext:
    user = item.user
    return ExtractionContext(item.received_at, user.zone, user.locale_tag, user.has_plus)


def claim_item(item: SourceItem) -> bool:
    """Reserve the item for as long as a task can run, and release the database connection."""
    claim_seconds = get_settings().extraction_timeout_seconds + HARD_TIMEOUT_MARGIN_SECONDS
    claimed_id = db.session.scalar(
        update(SourceItem)
        .where(SourceItem.id == item.id, build_claimable_condition())
        .values(
            claimed_until=get_current_time() + timedelta(seconds=claim_seconds),
            attempt_count=SourceItem.attempt_count + 1,
        )
        .returning(SourceItem.id),
        execution_options={"synchronize_session": "fetch"},
    )
    db.session.commit()
    return claimed_id is not None


def run_extractor(
    item: SourceItem, originals: list[bytes], context: ExtractionContext
) -> Extraction:
    if item.attempt_count > MAX_ATTEMPTS or not originals:
        detail = f"attempt_count={item.attempt_count}, file_count={len(originals)}"
        raise UnreadableItemError(detail, UNREADABLE_MESSAGE)
    extractor = get_services().extractor
    try:
        if item.kind == SourceKind.EMAIL:
            return extractor.extract_email(originals[0], context)
        return extractor.extract_files(originals, context)
    except SoftTimeLimitExceeded as error:
        raise UnreadableItemError("extraction timed out", TIMEOUT_MESSAGE) from error


def lock_unfinished_item(item: SourceItem) -> UserCalendars | None:
    """Return None if the item was finished or deleted during the extraction."""
    item_id = item.id
    try:
        calendars = lock_calendars(item.user)
    except NotFoundError:
        return None
    is_unfinished = select(SourceItem).filter_by(id=item_id, status=SourceStatus.PROCESSING)
    if db.session.scalar(is_unfinished.with_for_update(key_share=True)) is None:
        return None
    item.user.has_received_item = True
    return calendars


def record_unreadable_item(item: SourceItem, message: str) -> None:
    if lock_unfinished_item(item):
        item.mark_failed(FailureCode.UNREADABLE, message)
        if item.kind == SourceKind.EMAIL:
            queue_email_text(item)


def retry_item(item: SourceItem) -> None:
    if lock_unfinished_item(item):
        queue_item(item)


def record_extraction(item: SourceItem, extraction: Extraction) -> None:
    calendars = lock_unfinished_item(item)
    if calendars is None:
        return
    store_original(item, extraction)
    outcome_kinds = {outcome.kind for outcome in file_events(calendars, item, extraction.events)}
    if failure := find_failure(extraction, outcome_kinds):
        item.mark_failed(failure, MESSAGES_BY_FAILURE[failure])
    else:
        item.status = SourceStatus.DONE


def store_original(item: SourceItem, extraction: Extraction) -> None:
    item.body_text = replace_unstorable_characters(extraction.text) or None
    item.sender = clean_line(extraction.sender or "") or None
    item.page_sizes = [{"width": page.width, "height": page.height} for page in extraction.pages]
    for page_index, page in enumerate(extraction.pages):
        store_preview(item, page_index, page.jpeg)


def find_failure(extraction: Extraction, outcome_kinds: set[OutcomeKind]) -> FailureCode | None:
    if outcome_kinds == {OutcomeKind.UNMATCHED_CANCELLATION}:
        return FailureCode.UNMATCHED_CANCELLATION
    if outcome_kinds:
        return None
    if extraction.is_automatic_reply:
        return FailureCode.AUTOMATIC_REPLY
    if extraction.has_unread_attachments:
        return FailureCode.ATTACHMENTS_NEED_PLUS
    return FailureCode.NO_DATE


def get_requeue_delay(queue: str) -> timedelta:
    return BACKLOG_REQUEUE_DELAY if count_queued_tasks(queue) else REQUEUE_DELAY


def requeue_stalled_items() -> None:
    """Queue again the items whose task or worker was lost."""
    now = get_current_time()
    is_email = SourceItem.kind == SourceKind.EMAIL
    has_lost_worker = SourceItem.claimed_until.is_not(None)
    has_lost_task = (is_email & (SourceItem.queued_at < now - get_requeue_delay(EMAIL_QUEUE))) | (
        ~is_email & (SourceItem.queued_at < now - get_requeue_delay(SCAN_QUEUE))
    )
    stalled_items = db.session.scalars(
        select(SourceItem)
        .where(build_claimable_condition(), has_lost_worker | has_lost_task)
        .order_by(SourceItem.queued_at)
        .limit(MAX_REQUEUED_ITEMS)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for item in stalled_items.all():
        queue_item(item)
    db.session.commit()
