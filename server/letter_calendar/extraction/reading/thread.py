"""Splits a body into the messages that it holds: its own, forwarded ones and quoted ones."""

import re
from dataclasses import dataclass, field
from enum import Enum, auto

from letter_calendar.extraction.reading.plain_text import split_quote_prefix

HEADER_NAMES = {
    **dict.fromkeys(["from", "de", "von", "van", "da"], "from"),
    **dict.fromkeys(["date", "sent", "envoyé", "gesendet", "datum", "fecha", "enviado"], "date"),
    **dict.fromkeys(["subject", "objet", "betreff", "asunto", "onderwerp", "oggetto"], "subject"),
    **dict.fromkeys(["to", "cc", "bcc", "reply-to", "à", "an", "para", "aan"], "to"),
    **dict.fromkeys(["importance", "attachments", "organization"], "other"),
}
# More lines than a header block has, even with a wrapped list of recipients.
MAX_HEADER_LINE_COUNT = 40
MAX_ATTRIBUTION_LENGTH = 300

# *From:* Jo Bloggs <jo@example.com>
HEADER_LINE = re.compile(rf"\s{{0,16}}\*?({'|'.join(HEADER_NAMES)}) ?:\*?(.*)", re.IGNORECASE)
# ---------- Forwarded message ---------
FORWARD_MARKER = re.compile(
    r"(?i)[\s-]{0,30}(?:begin )?forwarded (?:(?:message|e-?mail)(?: from .{1,200})?|by .{1,200})"
    r"[\s:-]{0,30}"
)
# -----Original Message-----
ORIGINAL_MARKER = re.compile(r"[\s-]{0,30}original (?:message|appointment)[\s-]{0,30}", re.I)
# ----- Forwarded Message ----- From: Jo <jo@example.com>To: Al <al@example.com>Sent: Monday
RUN_ON_HEADERS = re.compile(r"-- ?From: ", re.IGNORECASE)
RUN_ON_HEADER_NAME = re.compile(r"(?=(?:From|To|Cc|Sent|Subject): )", re.IGNORECASE)
# On Tue, 12 Jan 2027 at 09:14, Jo <jo@example.com> wrote:
ATTRIBUTION = re.compile(
    r"\s{0,8}(?:on|at) (.{0,60}\d.{0,200})\b(?:wrote|said|mentioned) ?:\s*", re.IGNORECASE
)
# "Jo Bloggs on 03/04/2027 09:14 AM": Lotus Notes puts this above its To and Subject lines.
NOTES_TIMESTAMP = re.compile(
    r".{0,100}\d\d/\d\d/\d{2,4} \d\d:\d\d(?::\d\d)?(?: [ap]m)?\s{0,8}", re.I
)
# FW: Sports day
FORWARD_SUBJECT = re.compile(r"(?:\[[^\]]{1,30}\] ?)?\[?(?:fwd?|wg|tr|rv)\b", re.IGNORECASE)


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

    @property
    def body(self) -> str:
        return re.sub(r"\n{3,}", "\n\n", "\n".join(self.lines)).strip("\n_ ")


def split_thread(body: str, subject: str, sender: str) -> list[ThreadMessage]:
    """Return the messages in the order in which they start, which is newest first."""
    lines = [split_quote_prefix(line) for line in _split_lines(body)]
    texts = [text for _, text in lines]
    current = ThreadMessage(MessageKind.OWN, subject, sender, quote_depth=0)
    messages = [current]
    latest_by_depth = {0: current}
    index = 0
    while index < len(lines):
        if opening := _read_opening(texts, index, current):
            current, index = opening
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
    is_forward = is_empty_forward or (
        parent.kind is not MessageKind.QUOTED and FORWARD_SUBJECT.match(parent.subject)
    )
    return MessageKind.FORWARDED if is_forward else MessageKind.QUOTED


def _read_opening(
    lines: list[str], index: int, parent: ThreadMessage
) -> tuple[ThreadMessage, int] | None:
    """Return the message that starts at `lines[index]` and the index of its body."""
    line = lines[index]
    is_forward = FORWARD_MARKER.fullmatch(line) is not None
    has_marker = is_forward or ORIGINAL_MARKER.fullmatch(line) is not None
    if NOTES_TIMESTAMP.fullmatch(line):
        headers, body_index = _read_headers(lines, index + 1)
        if {"to", "subject"} <= headers.keys():
            return ThreadMessage(
                _infer_kind(parent), headers["subject"], sent_date_text=line
            ), body_index
    if not has_marker and not HEADER_LINE.match(line):
        return _read_attribution(lines, index, parent)
    headers, body_index = _read_headers(lines, index + has_marker)
    # A ticket also has "From:", "To:" and "Date:" lines, but no subject and no address.
    is_header_block = "from" in headers and (
        "subject" in headers or ("@" in headers["from"] and "date" in headers)
    )
    if not has_marker and not is_header_block:
        return None
    message = ThreadMessage(
        kind=MessageKind.FORWARDED if is_forward else _infer_kind(parent),
        subject=headers.get("subject", FORWARD_SUBJECT.sub("", parent.subject).lstrip(": ")),
        sender=headers.get("from", ""),
        sent_date_text=headers.get("date", ""),
    )
    return message, body_index


def _read_headers(lines: list[str], start_index: int) -> tuple[dict[str, str], int]:
    headers: dict[str, str] = {}
    name = None
    end_index = start_index
    for index in range(start_index, min(len(lines), start_index + MAX_HEADER_LINE_COUNT)):
        line = lines[index].strip()
        match = HEADER_LINE.match(line)
        if not line:
            if {"from", "date", "subject"} <= headers.keys():
                break
            name = None
            continue
        if match:
            name = HEADER_NAMES.get(match[1].lower(), "other")
            if name in headers and name not in {"to", "other"}:
                break
            headers[name] = match[2].strip()
        elif name and _is_header_continuation(lines, index, name):
            headers[name] = f"{headers[name]} {line}".strip()
        else:
            break
        end_index = index + 1
    return headers, end_index


def _is_header_continuation(lines: list[str], index: int, name: str) -> bool:
    if name in {"from", "to"} and "@" in lines[index]:
        return True
    next_match = HEADER_LINE.match(lines[index + 1]) if index + 1 < len(lines) else None
    return next_match is not None and (name != "subject" or "@" in next_match[2])


def _read_attribution(
    lines: list[str], index: int, parent: ThreadMessage
) -> tuple[ThreadMessage, int] | None:
    for line_count in (1, 2):
        text = " ".join(lines[index : index + line_count])
        if len(text) <= MAX_ATTRIBUTION_LENGTH and (match := ATTRIBUTION.fullmatch(text)):
            is_next_line_whole = line_count == 2 and ATTRIBUTION.fullmatch(lines[index + 1])
            if not is_next_line_whole:
                subject = FORWARD_SUBJECT.sub("", parent.subject).lstrip(": ")
                message = ThreadMessage(_infer_kind(parent), subject, sent_date_text=match[1])
                return message, index + line_count
    return None
