"""Lays the messages of an email out as one text, and gives each its own reference date."""

import re
from dataclasses import dataclass, replace
from datetime import date
from email.message import Message
from email.utils import parsedate_to_datetime

from letter_calendar.extraction import limits
from letter_calendar.extraction.grammar.date_ranges import find_dates
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.reading.additions import blank_disclaimers, cut_forwarder_signature
from letter_calendar.extraction.reading.mime import MessageParts, read_header
from letter_calendar.extraction.reading.thread import MessageKind, ThreadMessage, split_thread
from letter_calendar.extraction.types import ExtractionContext

SECTION_SEPARATOR = "\n\n———\n\n"
MAX_SENDER_LENGTH = 100
# Re: Fwd: [External]
SUBJECT_PREFIXES = re.compile(
    r"(?:(?:re|fwd?|aw|wg|tr|sv|rv|antw) ?: *|\[(?:ext\w*|secure)\]:? *|ext(?:ernal)?: *)+",
    re.IGNORECASE,
)
# The " <jo@example.com>" of "Jo Bloggs <jo@example.com>"
ADDRESS_START = re.compile(r"[<\[(]| on behalf of | via ")


@dataclass(frozen=True)
class Section:
    kind: MessageKind
    passage: Passage
    offset: int
    """Where `passage.text` starts in `EmailText.text`."""


@dataclass(frozen=True)
class EmailText:
    text: str
    """As Review shows it, with the disclaimers and signatures that the passages omit."""
    sections: list[Section]
    """Newest first; never empty."""

    @property
    def original(self) -> Section:
        """The innermost forwarded message, or the email itself if it forwards nothing."""
        return [item for item in self.sections if item.kind is not MessageKind.QUOTED][-1]


def lay_out_email(parts: MessageParts, context: ExtractionContext) -> EmailText:
    received_date = context.received_at.astimezone(context.timezone).date()
    sections: list[Section] = []
    texts: list[str] = []
    offset = 0
    for message_parts in parts.flatten():
        sent_date = _read_sent_date(message_parts.message, context) or received_date
        subject = read_header(message_parts.message, "subject")
        sender = read_header(message_parts.message, "from")
        thread = split_thread("\n\n".join(message_parts.texts), subject, sender)
        if message_parts is not parts:
            thread[0].kind = MessageKind.FORWARDED
        for message in thread:
            is_wrapper = message is thread[0] and _forwards_message(message_parts, thread)
            body = message.join_body()
            if not body and (
                is_wrapper or (message is not thread[0] and message is not thread[-1])
            ):
                continue
            passage = _create_passage(message, body, sent_date, context.locale, not is_wrapper)
            forwarder = sender if message is thread[-1] else ""
            own_text = passage.text.removesuffix(body) + _hide_additions(body, message, forwarder)
            own = passage if own_text == passage.text else replace(passage, text=own_text)
            sections.append(Section(message.kind, own, offset))
            texts.append(passage.text)
            offset += len(passage.text) + len(SECTION_SEPARATOR)
            limits.TEXT_LENGTH.enforce(offset)
            limits.MESSAGE_COUNT.enforce(len(sections))
    return EmailText(SECTION_SEPARATOR.join(texts), sections)


def _hide_additions(body: str, message: ThreadMessage, forwarder: str) -> str:
    if message.kind is MessageKind.FORWARDED:
        body = cut_forwarder_signature(body, message.sender, forwarder)
    return blank_disclaimers(body)


def _forwards_message(parts: MessageParts, thread: list[ThreadMessage]) -> bool:
    has_inline_forward = any(message.kind is MessageKind.FORWARDED for message in thread[1:])
    return has_inline_forward or bool(parts.attached_messages)


def _read_sent_date(message: Message, context: ExtractionContext) -> date | None:
    try:
        sent_at = parsedate_to_datetime(read_header(message, "date"))
        sent_date = (sent_at.astimezone(context.timezone) if sent_at.tzinfo else sent_at).date()
    except (ValueError, OverflowError):
        return None
    # A message cannot have been sent after it arrived; its sender's clock is wrong.
    return min(sent_date, context.received_at.astimezone(context.timezone).date())


def _create_passage(
    message: ThreadMessage, body: str, outer_date: date, locale: str, shows_subject: bool
) -> Passage:
    subject = message.subject if shows_subject else ""
    if prefixes := SUBJECT_PREFIXES.match(subject):
        subject = subject[prefixes.end() :]
    quoted_date = _read_quoted_date(message.sent_date_text, outer_date, locale)
    # A forward without a header block hides when the original was written.
    is_bare_forward = re.match(r"fwd?:", message.subject, re.IGNORECASE) and shows_subject
    return Passage(
        text="\n\n".join(filter(None, [subject, body])),
        reference_date=quoted_date or outer_date,
        subject_length=len(subject),
        sender=_read_sender_name(message.sender),
        is_reference_date_known=bool(quoted_date) or (message.is_outermost and not is_bare_forward),
    )


def _read_quoted_date(text: str, outer_date: date, locale: str) -> date | None:
    """Read the date of a forwarded header or an attribution, in the order that is not future."""
    if not text:
        return None
    for candidate_locale in (locale, "en-US", "en-GB"):
        for mention in find_dates(fold_text(text), outer_date, candidate_locale)[:1]:
            # The forwarder's zone can be a day ahead of the account's.
            if mention.is_calendar_date and (mention.first_date - outer_date).days <= 1:
                return mention.first_date
    return None


def _read_sender_name(header: str) -> str | None:
    name = ADDRESS_START.split(header, maxsplit=1)[0].strip(" \t\"'*")
    return (name or header.strip(" <>"))[:MAX_SENDER_LENGTH] or None
