"""Delivery of outbox entries, with exponential backoff."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select

from letter_calendar.database import db, get_current_time
from letter_calendar.logs import describe_error
from letter_calendar.notifications.models import OutboxEntry
from letter_calendar.services import DeliveryError, RecipientRefusedError

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DOUBLINGS = 6
MAX_ENTRY_AGE = timedelta(days=3)

Entry = TypeVar("Entry", bound=OutboxEntry)


def deliver_due_entries(entry_class: type[Entry], send_entry: Callable[[Entry], None]) -> None:
    """Send due entries until none is left or one fails. The row lock prevents a second send."""
    while True:
        entry = db.session.scalar(
            select(entry_class)
            .where(entry_class.due_at <= get_current_time())
            .order_by(entry_class.due_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if entry is None:
            return
        try:
            send_entry(entry)
        except RecipientRefusedError as error:
            logger.warning("Dropping %s id=%s: %s", entry_class.__name__, entry.id, error)
        except Exception as error:
            # Left due, an entry that raises unexpectedly would block all the entries after it.
            cause = error if isinstance(error, DeliveryError) else describe_error(error)
            logger.warning("Postponing %s id=%s: %s", entry_class.__name__, entry.id, cause)
            postpone_entry(entry)
            db.session.commit()
            return
        db.session.delete(entry)
        db.session.commit()


def postpone_entry(entry: OutboxEntry) -> None:
    now = get_current_time()
    entry.due_at = now + FIRST_RETRY_DELAY * 2 ** min(entry.attempt_count, MAX_RETRY_DOUBLINGS)
    entry.attempt_count += 1
    if now - entry.created_at > MAX_ENTRY_AGE:
        db.session.delete(entry)
