"""The steps that accepting an email and accepting a scan share."""

from sqlalchemy import select

from letter_calendar.accounts.models import User
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import SourceKind
from letter_calendar.ingestion.media import keep_media
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.task_queue import EMAIL_QUEUE, SCAN_QUEUE, dispatch_after_commit


def find_accepted_item(user: User, deduplication_key: str | None) -> SourceItem | None:
    if deduplication_key is None:
        return None
    return db.session.scalar(
        select(SourceItem).filter_by(user_id=user.id, deduplication_key=deduplication_key)
    )


def add_item(user: User, item: SourceItem) -> None:
    """The account is locked and the item's files are stored."""
    item.user = user
    db.session.add(item)
    db.session.flush()
    keep_media(item.media_key)


def queue_item(item: SourceItem) -> None:
    item.queued_at, item.claimed_until = get_current_time(), None
    queue = EMAIL_QUEUE if item.kind == SourceKind.EMAIL else SCAN_QUEUE
    dispatch_after_commit("process_item", str(item.id), queue=queue)


def queue_email_text(item: SourceItem) -> None:
    """Have the text of an email that is not extracted stored for its card."""
    dispatch_after_commit("store_email_text", str(item.id), queue=EMAIL_QUEUE)
