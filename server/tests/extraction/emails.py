"""Builds emails and contexts. Every email is sent and received on Monday 11 January 2027."""

from datetime import UTC, date, datetime
from email.message import EmailMessage
from zoneinfo import ZoneInfo

from letter_calendar.extraction.extractor import RuleBasedExtractor
from letter_calendar.extraction.types import AUTO_FILE_THRESHOLD, ExtractionContext

RECEIVED_AT = datetime(2027, 1, 11, 9, tzinfo=UTC)
TODAY = RECEIVED_AT.date()
LONDON = ZoneInfo("Europe/London")
NEW_YORK = ZoneInfo("America/New_York")


def create_context(locale="en-GB", **overrides):
    zone = LONDON if locale == "en-GB" else NEW_YORK
    return ExtractionContext(RECEIVED_AT, zone, locale, **overrides)


def create_message(body="", subject="Hello", sender="Sam Reed <sam@example.com>", **content):
    message = EmailMessage()
    message["From"] = sender
    message["Date"] = RECEIVED_AT
    message["Subject"] = subject
    message.set_content(body, **content)
    return message


def extract_message(message, locale="en-GB", **overrides):
    content = message if isinstance(message, bytes) else message.as_bytes()
    return RuleBasedExtractor().extract_email(content, create_context(locale, **overrides))


def extract_events(body, locale="en-GB", **message_fields):
    return extract_message(create_message(body, **message_fields), locale).events


def extract_event(body, **options):
    (event,) = extract_events(body, **options)
    return event


def parse_moment(text, zone=LONDON):
    """Read "2027-02-03" as a date and "2027-02-03 19:00" as a time in `zone`."""
    if " " in text:
        return datetime.fromisoformat(text).replace(tzinfo=zone)
    return date.fromisoformat(text)


def list_codes(event):
    return [reason.code for reason in event.hold_reasons]


def is_filed(event):
    return event.confidence >= AUTO_FILE_THRESHOLD and not event.hold_reasons
