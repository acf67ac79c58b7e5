"""Walks a MIME tree and sorts its parts by what can be read from them."""

import email.policy
from dataclasses import dataclass, field
from email.message import Message
from email.parser import BytesParser
from email.policy import Policy
from itertools import count
from typing import Any

from letter_calendar.extraction import limits
from letter_calendar.extraction.reading.columns import separate_columns
from letter_calendar.extraction.reading.html_text import convert_html
from letter_calendar.extraction.reading.markup import remove_markup
from letter_calendar.extraction.reading.plain_text import clean_text, unwrap_flowed_text
from letter_calendar.extraction.types import UnreadableItemError

CALENDAR_TYPES = {"text/calendar", "text/x-vcalendar", "application/ics"}
DOCUMENT_TYPES = {"application/pdf", "image/jpeg", "image/png", "image/heic", "image/heif"}
DOCUMENT_SUFFIXES = (".pdf", ".jpg", ".jpeg", ".png", ".heic", ".heif")
# Logos and icons are smaller than this, and a legible photo or screenshot is larger.
MIN_IMAGE_SIZE = 10_000
# Longer than any real subject or address. Decoding a header takes quadratic time.
MAX_HEADER_LENGTH = 2_000
# The Encoding Standard defines these labels as names of a superset, and mail clients follow it.
CHARSET_SUPERSETS = {"iso-8859-1": "cp1252", "gb2312": "gb18030", "ks_c_5601-1987": "cp949"}


@dataclass
class MessageParts:
    """The content of one message. The parts of an attached message are in its own instance."""

    message: Message
    texts: list[str] = field(default_factory=list)
    json_ld_scripts: list[str] = field(default_factory=list)
    calendars: list[str] = field(default_factory=list)
    documents: list[bytes] = field(default_factory=list)
    attached_messages: list["MessageParts"] = field(default_factory=list)
    errors: list[UnreadableItemError] = field(default_factory=list)

    def flatten(self) -> list["MessageParts"]:
        return [self, *(parts for child in self.attached_messages for parts in child.flatten())]


class BoundedMessage(Message):
    """Enforces the limits on depth and part count while the parser attaches the parts."""

    def __init__(self, policy: "Policy[Any]" = email.policy.compat32) -> None:
        super().__init__(policy)
        self.depth = 0
        self.part_counter = count(1)

    def attach(self, payload: Message | str) -> None:
        if isinstance(payload, BoundedMessage):
            payload.depth = self.depth + 1
            payload.part_counter = self.part_counter
            limits.MIME_DEPTH.enforce(payload.depth)
            limits.MIME_PART_COUNT.enforce(next(self.part_counter))
        super().attach(payload)


def parse_message(content: bytes) -> Message:
    """Parse with the `compat32` policy, which does not raise on a malformed header."""
    if b"\n" not in content:
        content = content.replace(b"\r", b"\n")
    return BytesParser(BoundedMessage).parsebytes(content.removeprefix(b"\xef\xbb\xbf").lstrip())


def read_header(message: Message, name: str) -> str:
    """Return the first header called `name` (lower case) as text, or an empty string."""
    for header_name, value in message.raw_items():
        if header_name.lower() == name:
            unfolded = str(value)[:MAX_HEADER_LENGTH].replace("\r", "").replace("\n", "")
            if "=?" in unfolded or not unfolded.isascii():
                unfolded = str(email.policy.default.header_factory("subject", unfolded))
            return " ".join(clean_text(unfolded).split())
    return ""


def collect_parts(message: Message) -> MessageParts:
    parts = MessageParts(message)
    _collect_part(message, parts)
    return parts


def _collect_part(part: Message, parts: MessageParts) -> None:
    children = (
        [child for child in part.get_payload() if isinstance(child, Message)]
        if (part.is_multipart())
        else []
    )
    content_type = part.get_content_type()
    if content_type == "message/rfc822":
        parts.attached_messages.extend(collect_parts(child) for child in children)
    elif content_type == "multipart/alternative":
        _collect_alternatives(children, parts)
    elif children:
        for child in children:
            _collect_part(child, parts)
    else:
        try:
            _collect_leaf(part, content_type, parts)
        except UnreadableItemError as error:
            parts.errors.append(error)


def _collect_alternatives(alternatives: list[Message], parts: MessageParts) -> None:
    """Keep the text of the last alternative that has any: it is the richest (RFC 2046, 5.1.4)."""
    text_count = len(parts.texts)
    for alternative in reversed(alternatives):
        has_text = len(parts.texts) > text_count
        if not (has_text and alternative.get_content_type() in {"text/plain", "text/html"}):
            _collect_part(alternative, parts)


def _collect_leaf(part: Message, content_type: str, parts: MessageParts) -> None:
    filename = (part.get_filename() or "").lower()
    payload = part.get_payload(decode=True)
    if not isinstance(payload, bytes):
        return
    if content_type in CALENDAR_TYPES or filename.endswith(".ics"):
        parts.calendars.append(_decode_text(part, payload))
    elif content_type in DOCUMENT_TYPES or filename.endswith(DOCUMENT_SUFFIXES):
        is_pdf = content_type == "application/pdf" or filename.endswith(".pdf")
        if is_pdf or len(payload) >= MIN_IMAGE_SIZE:
            parts.documents.append(payload)
    elif content_type == "text/html":
        html = convert_html(_decode_text(part, payload))
        parts.json_ld_scripts.extend(html.json_ld_scripts)
        _append_text(html.text, parts)
    elif content_type == "text/plain" or part.get_content_maintype() == "multipart":
        text = _decode_text(part, payload)
        if str(part.get_param("format")).lower() == "flowed":
            text = unwrap_flowed_text(text, str(part.get_param("delsp")).lower() == "yes")
        _append_text(separate_columns(remove_markup(text)), parts)


def _append_text(text: str, parts: MessageParts) -> None:
    limits.TEXT_LENGTH.enforce(len(text))
    if cleaned := clean_text(text):
        parts.texts.append(cleaned)


def _decode_text(part: Message, payload: bytes) -> str:
    limits.TEXT_PART_SIZE.enforce(len(payload))
    charset = part.get_content_charset() or "utf-8"
    try:
        return payload.decode(CHARSET_SUPERSETS.get(charset, charset), errors="replace")
    except (LookupError, ValueError) as error:
        raise UnreadableItemError(
            f"charset={charset!r} is not a known text encoding",
            "This email uses a text encoding that can’t be read",
        ) from error
