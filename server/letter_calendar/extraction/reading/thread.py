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

# ----- Forwarded Message ----- From: Jo <jo@example.com>To: Al <al@example.com>Sent: Monday
RUN_ON_HEADERS = re.compile(r"-- ?From: ", re.IGNORECASE)
RUN_ON_HEADER_NAME = re.compile(r"(?=(?:From|To|Cc|Sent|Subject): )", re.IGNORECASE)
# FW: Sports day
FORWARD_SUBJECT = re.compile(r"(?:\[[^\]]{1,30}\] ?)?\[?(?:fwd?|wg|tr|rv)\b", re.IGNORECASE)
# Sports day (fwd)
FORWARD_SUFFIX = re.compile(r" ?\(fwd\)\Z", re.IGNORECASE)
# Re: Sports day
REPLY_SUBJECT = re.compile(r"(?:\[[^\]]{1,30}\] ?)?(?:re|aw|sv|antw) ?:", re.IGNORECASE)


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

    def join_body(self) -> str:
        text = REPEATED_EMPTY_LINES.sub("\n\n", "\n".join(self.lines))
        return repair_paragraphs(text).strip("\n_ ")


def split_thread(body: str, subject: str, sender: str) -> list[ThreadMessage]:
    """Return the messages in the order in which they start, which is newest first."""
    lines = [split_quote_prefix(line) for line in _split_lines(body)]
    texts = [text for _, text in lines]
    current = ThreadMessage(MessageKind.OWN, subject, sender, quote_depth=0)
    messages = [current]
    latest_by_depth = {0: current}
    index = 0
    while index < len(lines):
        if opening := read_opening(texts, index):
            current, index = _create_message(opening, current), opening.body_index
            messages.append(current)
            continue
        depth, text = lines[index]
        index += 1
        if not text.strip() or depth == current.quote_depth:
            pass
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
        for piece in (RUN_ON_HEADER_NAME.split(line) if RUN_ON_HEADERS.search(line) else [line])
    ]


def _infer_kind(parent: ThreadMessage) -> MessageKind:
    is_empty_forward = parent.kind is MessageKind.FORWARDED and parent.quote_depth is None
    has_forward_subject = FORWARD_SUBJECT.match(parent.subject) or FORWARD_SUFFIX.search(
        parent.subject
    )
    is_forward = is_empty_forward or (parent.kind is not MessageKind.QUOTED and has_forward_subject)
    return MessageKind.FORWARDED if is_forward else MessageKind.QUOTED


def _create_message(opening: Opening, parent: ThreadMessage) -> ThreadMessage:
    is_forward = opening.is_marked_forward or (
        not opening.is_attribution and _is_bare_wrapper(parent)
    )
    headers = opening.headers
    return ThreadMessage(
        kind=MessageKind.FORWARDED if is_forward else _infer_kind(parent),
        subject=headers.get("subject", FORWARD_SUBJECT.sub("", parent.subject).lstrip(": ")),
        sender=headers.get("from", ""),
        sent_date_text=headers.get("date", ""),
    )


def _is_bare_wrapper(message: ThreadMessage) -> bool:
    """Headers at the very top of a message that is no reply belong to a forward or to a memo."""
    is_empty = not any(line.strip() for line in message.lines)
    return message.kind is MessageKind.OWN and is_empty and not REPLY_SUBJECT.match(message.subject)
