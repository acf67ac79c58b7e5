"""Accepts a message for one account."""

import hashlib
import re
from datetime import timedelta
from email import policy
from email.message import EmailMessage
from email.parser import BytesParser

from sqlalchemy import func, select

from letter_calendar.accounts.models import User
from letter_calendar.billing.service import expire_entitlement
from letter_calendar.billing.usage import count_email
from letter_calendar.calendars.access import lock_calendars
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import FailureCode, SourceKind
from letter_calendar.extraction.forwarding_confirmation import (
    GMAIL_CONFIRMATION_SENDER,
    ForwardingConfirmation,
    find_forwarding_confirmation,
)
from letter_calendar.ingestion.intake import (
    add_item,
    find_accepted_item,
    queue_email_text,
    queue_item,
)
from letter_calendar.ingestion.media import store_originals
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.services import get_settings
from letter_calendar.text import clean_line

MONTHLY_LIMIT_MESSAGE = "monthly limit reached"
FORWARDING_CONFIRMATION_MESSAGE = "Gmail asks you to confirm forwarding"
MAX_SUBJECT_LENGTH = 300
MAX_HEADER_VALUE_LENGTH = 4_000
# Gmail's own message has about 3 kB; the limit keeps a forged one cheap to parse.
MAX_CONFIRMATION_BYTES = 30_000
# Relays add their own headers to each delivery attempt, but leave these and the body alone.
IDENTIFYING_HEADERS = ("message-id", "date", "from", "subject")
EMPTY_LINE = re.compile(rb"\r?\n\r?\n")


def find_recipient(address: str) -> User | None:
    """Letter case and a `+tag` do not matter."""
    local_part, _, domain = clean_line(address).lower().rpartition("@")
    if domain != get_settings().inbound_domain.lower():
        return None
    return db.session.scalar(
        select(User)
        .filter_by(inbound_name=local_part.partition("+")[0])
        .where(User.verified_at.is_not(None))
    )


def has_reached_hourly_limit(user: User) -> bool:
    email_count = db.session.scalar(
        select(func.count())
        .where(SourceItem.user_id == user.id, SourceItem.kind == SourceKind.EMAIL)
        .where(SourceItem.received_at > get_current_time() - timedelta(hours=1))
    )
    return (email_count or 0) >= get_settings().emails_per_hour


def accept_email(user: User, message: bytes) -> SourceItem:
    """Store and count `message`, once however often it is delivered. The caller commits."""
    header_block, *body = EMPTY_LINE.split(message, maxsplit=1)
    headers = read_raw_headers(header_block)
    deduplication_key = compute_digest(headers, b"".join(body) or header_block)
    if accepted_item := find_accepted_item(user, deduplication_key):
        return accepted_item
    item = SourceItem(
        kind=SourceKind.EMAIL,
        deduplication_key=deduplication_key,
        subject=decode_subject(headers.get("subject", "")),
        media_key=store_originals([message]),
        file_count=1,
    )
    confirmation = find_confirmation(headers, message)
    expire_entitlement(user)
    lock_calendars(user)
    if accepted_item := find_accepted_item(user, deduplication_key):
        return accepted_item
    item.calendar_id = user.default_calendar_id
    if confirmation:
        item.mark_failed(FailureCode.FORWARDING_CONFIRMATION, FORWARDING_CONFIRMATION_MESSAGE)
        item.link = confirmation.link
    elif not count_email(user):
        item.mark_failed(FailureCode.MONTHLY_LIMIT, MONTHLY_LIMIT_MESSAGE)
    add_item(user, item)
    if item.error:
        queue_email_text(item)
    else:
        queue_item(item)
    return item


def read_raw_headers(header_block: bytes) -> dict[str, str]:
    headers = BytesParser(policy=policy.compat32).parsebytes(header_block, headersonly=True)
    return {name.lower(): value[:MAX_HEADER_VALUE_LENGTH] for name, value in headers.raw_items()}


def compute_digest(headers: dict[str, str], body: bytes) -> str:
    digest = hashlib.sha256(ascii([headers.get(name) for name in IDENTIFYING_HEADERS]).encode())
    digest.update(body)
    return f"email:{digest.hexdigest()}"


def decode_subject(raw_subject: str) -> str | None:
    """A subject that cannot be decoded is kept as it is, because raising would refuse the mail."""
    try:
        subject = str(policy.default.header_fetch_parse("subject", raw_subject))
    except UnicodeError:
        subject = raw_subject
    return clean_line(subject)[:MAX_SUBJECT_LENGTH] or None


def find_confirmation(headers: dict[str, str], message: bytes) -> ForwardingConfirmation | None:
    is_from_gmail = GMAIL_CONFIRMATION_SENDER in headers.get("from", "").lower()
    if not is_from_gmail or len(message) > MAX_CONFIRMATION_BYTES:
        return None
    return find_forwarding_confirmation(BytesParser(EmailMessage).parsebytes(message))
