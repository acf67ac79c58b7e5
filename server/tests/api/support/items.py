"""Builders of emails, uploads and what the extractor reads in them."""

from datetime import UTC, date, datetime
from email.message import EmailMessage
from email.utils import make_msgid
from io import BytesIO
from zoneinfo import ZoneInfo

from PIL import Image
from PIL.PngImagePlugin import PngInfo

from letter_calendar.extraction.types import ExtractedEvent

# A Monday. London is on UTC until 28 March.
NOW = datetime(2027, 1, 11, 9, tzinfo=UTC)
TIMEZONE = "Europe/London"
SENDER = "office@school.example"


def parse_local_time(text):
    """Return a date for "2027-02-03", and a time in TIMEZONE for "2027-02-03 19:00"."""
    if " " not in text:
        return date.fromisoformat(text)
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(TIMEZONE))


def build_event(title="Spring concert", start="2027-02-03 19:00", confidence=0.95, **fields):
    """Return an extracted event. Its times can be texts for `parse_local_time`."""
    fields["start"] = start
    for name in ("start", "end", "previous_start"):
        if isinstance(fields.get(name), str):
            fields[name] = parse_local_time(fields[name])
    return ExtractedEvent(title=title, confidence=confidence, **fields)


def build_email(text, subject="School news"):
    message = EmailMessage()
    message["From"] = SENDER
    message["Subject"] = subject
    message["Message-ID"] = make_msgid(domain="school.example")
    message.set_content(text)
    return message.as_bytes(policy=message.policy.clone(linesep="\r\n"))


def build_image(text=""):
    """Return a PNG whose metadata contains `text`."""
    metadata, buffer = PngInfo(), BytesIO()
    metadata.add_text("Comment", text)
    Image.new("RGB", (200, 200), "white").save(buffer, "PNG", pnginfo=metadata)
    return buffer.getvalue()


def upload_files(user, *contents, calendar=None, idempotency_key=None):
    form = {"file": [(BytesIO(content), "upload") for content in contents]}
    if calendar:
        form["calendarId"] = calendar["id"]
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return user.post("/scan", data=form, headers=headers)
