"""Splits a body into the messages that it holds: its own, forwarded ones and quoted ones."""

import re
from dataclasses import dataclass, field
from enum import Enum, auto

from letter_calendar.extraction.reading.openings import Opening, read_opening
from letter_calendar.extraction.reading.plain_text import (
    REPEATED_EMPTY_LINES,
    repair_paragraphs,
    split_quote_prefix,
)
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

# A longer text above a block of headers is a message of its own.
MAX_NOTE_LENGTH = 120
MIN_WRAPPED_LENGTH = 60

# ----- Forwarded Message ----- From: Jo <jo@example.com>To: Al <al@example.com>Sent: Monday
# Jo Bloggs 03/04/2027 09:14 AM   To: Al   Subject: Plans
RUN_ON_HEADERS = re.compile(r"-- ?From: |:\d\d [ap]m\s{0,10}To: ", re.IGNORECASE)
RUN_ON_HEADER_NAME = re.compile(r"(?=(?:From|To|Cc|Sent|Date|Subject): )", re.IGNORECASE)
# What a list or a gateway puts before a subject: "[Parents] ", "EXTERNAL: "
SUBJECT_TAGS = r"(?:\[[^\]]{1,30}\]:? ?|\W{0,3}ext(?:ernal)?\b\W{1,4}){0,3}"
# FW: Sports day
FORWARD_SUBJECT = re.compile(rf"{SUBJECT_TAGS}\[?(?:fwd?|wg|tr|rv)\b", re.IGNORECASE)
# Sports day (fwd)
FORWARD_SUFFIX = re.compile(r" ?\(fwd\)\Z", re.IGNORECASE)
# Re: Sports day
REPLY_SUBJECT = re.compile(rf"{SUBJECT_TAGS}(?:re|aw|sv|antw) ?:", re.IGNORECASE)
DIGIT = re.compile(r"\d")
# An attribution that `read_opening` does not know.
QUOTING_WORD = re.compile(r"@|\b(?:wrote|writes|said|says)\b", re.IGNORECASE)


class MessageKind(Enum):
    OWN = auto()
    FORWARDED = auto()
    QUOTED = auto()


@dataclass
class ThreadMessage:
    kind: MessageKind
    subject: str = ""
    sender: str = ""
    sent_date_text: str = ""
    lines: list[str] = field(default_factory=list)
    quote_depth: int | None = None
    """The depth of the first line of text, or None while there is none."""
    is_outermost: bool = False
    """True for the message that the MIME headers describe."""

    def join_body(self) -> str:
        text = REPEATED_EMPTY_LINES.sub("\n\n", "\n".join(self.lines))
        return repair_paragraphs(text).strip("\n_ ")


def split_thread(body: str, subject: str, sender: str) -> list[ThreadMessage]:
    """Return the messages in the order in which they start, which is newest first."""
    lines = _read_quote_depths(_split_lines(body))
    is_quotation = False
    texts = [text for _, text in lines]
    current = ThreadMessage(MessageKind.OWN, subject, sender, quote_depth=0, is_outermost=True)
    messages = [current]
    latest_by_depth = {0: current}
    index = 0
    while index < len(lines):
        if opening := read_opening(texts, index):
            current, index = _create_message(opening, current), opening.body_index
            messages.append(current)
            is_quotation = False
            continue
        depth, text = lines[index]
        index += 1
        if not text.strip():
            pass
        elif depth == current.quote_depth:
            is_quotation = False
        elif is_quotation or (len(messages) == 1 and _introduces_quotation(current)):
            is_quotation = True
        elif current.quote_depth is None:
            current.quote_depth = depth
            latest_by_depth[depth] = current
        elif depth > current.quote_depth:
            if depth not in latest_by_depth:
                kind = _infer_kind(current)
                latest_by_depth[depth] = ThreadMessage(kind, current.subject, quote_depth=depth)
                messages.append(latest_by_depth[depth])
            current = latest_by_depth[depth]
        elif current.kind is MessageKind.QUOTED:
            current = latest_by_depth.get(depth, current)
        current.lines.append(text)
    return messages


def _split_lines(body: str) -> list[str]:
    return [
        piece
        for line in body.split("\n")
        for piece in (RUN_ON_HEADER_NAME.split(line) if _has_run_on_headers(line) else [line])
    ]


def _read_quote_depths(lines: list[str]) -> list[tuple[int, str]]:
    """The overflow of a quoted line that was wrapped again has lost its ">" marks."""
    result: list[tuple[int, str]] = []
    open_depth = 0
    for depth, text in map(split_quote_prefix, lines):
        is_overflow = bool(text) and not _starts_sentence(text)
        result.append((max(depth, open_depth) if is_overflow else depth, text))
        is_open = len(text) >= MIN_WRAPPED_LENGTH and (text[-1].isalnum() or text[-1] == ",")
        open_depth = result[-1][0] if is_open and " " in text else 0
    return result


def _starts_sentence(line: str) -> bool:
    """Whether `line` opens like an inline answer: "We are away"."""
    return line[0].isupper() and line.partition(" ")[0].lower() in SENTENCE_WORDS


def _has_run_on_headers(line: str) -> bool:
    return ": " in line and bool(RUN_ON_HEADERS.search(line)) and "subject: " in line.lower()


def _introduces_quotation(message: ThreadMessage) -> bool:
    """Whether a message that is no reply goes on after "Here is their notice:" with a quotation."""
    is_reply = REPLY_SUBJECT.match(message.subject) or FORWARD_SUBJECT.match(message.subject)
    last_line = next((line for line in reversed(message.lines) if line.strip()), "")
    return not is_reply and last_line.endswith(":") and not QUOTING_WORD.search(last_line)


def _infer_kind(parent: ThreadMessage) -> MessageKind:
    is_empty_forward = parent.kind is MessageKind.FORWARDED and parent.quote_depth is None
    has_forward_subject = FORWARD_SUBJECT.match(parent.subject) or FORWARD_SUFFIX.search(
        parent.subject
    )
    is_forward = is_empty_forward or (parent.kind is not MessageKind.QUOTED and has_forward_subject)
    return MessageKind.FORWARDED if is_forward else MessageKind.QUOTED


def _create_message(opening: Opening, parent: ThreadMessage) -> ThreadMessage:
    is_forward = opening.is_marked_forward or (
        not opening.is_attribution and _is_wrapper(parent, opening.headers.get("subject", ""))
    )
    headers = opening.headers
    return ThreadMessage(
        kind=MessageKind.FORWARDED if is_forward else _infer_kind(parent),
        subject=headers.get("subject", FORWARD_SUBJECT.sub("", parent.subject).lstrip(": ")),
        sender=headers.get("from", ""),
        sent_date_text=headers.get("date", ""),
    )


def _is_wrapper(message: ThreadMessage, inner_subject: str) -> bool:
    """Whether a message that is no reply is empty, or a short note under a new subject."""
    if message.kind is not MessageKind.OWN or REPLY_SUBJECT.match(message.subject):
        return False
    note = "".join(message.lines[:MAX_NOTE_LENGTH]).strip()
    topic = inner_subject.rpartition(":")[2].rpartition("]")[2].strip().lower()
    is_renamed = topic not in message.subject.lower()
    return not note or (is_renamed and len(note) <= MAX_NOTE_LENGTH and not DIGIT.search(note))
