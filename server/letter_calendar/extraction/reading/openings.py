"""Recognizes the lines with which mail clients introduce a forwarded or quoted message."""

import re
from dataclasses import dataclass, field

from letter_calendar.extraction.patterns import join_terms
from letter_calendar.extraction.reading.header_blocks import HEADER_LINE, read_headers

# A marker or an attribution wraps over at most this many lines.
MAX_WRAPPED_LINE_COUNT = 3
MAX_OPENING_LENGTH = 300
MAX_TABLE_LINE_COUNT = 25

FORWARD_TERMS = r"""
    (?:begin |start of )?forwarded (?:message|e-?mail|mail)(?: follows| begins| from .{1,200})?
    begin forwarded text, forwarded by .{1,200}
    weitergeleitete nachricht, anfang der weitergeleiteten nachricht
    (?:début du )?message (?:transféré|réexpédié), (?:inicio del )?mensaje reenviado
    (?:begin )?doorgestuurd bericht, (?:inizio )?messaggio inoltrato, mensagem encaminhada
"""
ORIGINAL_TERMS = r"""
    original (?:message|appointment|e-?mail)(?: follows| from .{1,100})?
    reply (?:message|separator), ursprüngliche nachricht, message d'origine, mensaje original
    oorspronkelijk bericht, messaggio originale, mensagem original
"""
# ---------- Forwarded message ---------
FORWARD_MARKER = re.compile(rf"[\s=-]{{0,60}}{join_terms(FORWARD_TERMS)}[\s:=-]{{0,60}}", re.I)
# -----Original Message-----
ORIGINAL_MARKER = re.compile(rf"[\s=-]{{0,60}}{join_terms(ORIGINAL_TERMS)}[\s:=-]{{0,60}}", re.I)
# "Message: 3" starts an entry of a mailing list's digest.
DIGEST_MARKER = re.compile(r"message: \d{1,3}", re.IGNORECASE)
# Only a mail client writes "Sent: Monday, 11 January 2027 09:14" below a sender.
SENT_LINE = re.compile(r"\W{0,4}sent:.{1,40}\d{4}.{1,8}\d:\d\d", re.IGNORECASE)
# The rest of a marker that was wrapped: "09:14 AM -----"
MARKER_ENDING = re.compile(r"(?:.{0,100}\s)?-{3,60}")
# "Jo Bloggs on 03/04/2027 09:14 AM": Lotus Notes puts this above its To and Subject lines.
NOTES_TIMESTAMP = re.compile(
    r"(?:(?P<sender>.{0,200}?)(?: on)?\s)?"
    r"(?P<date>\d\d?[/.]\d\d?[/.]\d{2,4} \d\d?:\d\d(?::\d\d)?(?: [ap]m)?(?: [a-z]{2,4})?)",
    re.IGNORECASE,
)
# Lotus Notes also sets those fields in a table, whose cells a plain text interleaves.
NOTES_TABLE = re.compile(
    r"(?>(?:.{0,80}\s)?to[:\n])(?>(?s:.{0,1500}?)\scc[:\n])(?s:.{0,600}?)\ssubject[:\n]"
    r"(?P<subject>.*)(?:\s{1,80}(?:[\d/]{8,10}|\d\d:\d\d|[ap]m)\b){0,3}",
    re.IGNORECASE,
)
# "03/04/27" or "4 Mar 2027"
STAMP_DATE = re.compile(r"\b\d\d?(?:/\d\d?/\d{2,4}| [a-z]{3} \d{4})", re.IGNORECASE)
WROTE = join_terms("wrote, writes, said, mentioned, a écrit, escribió, escreveu, ha scritto")
ATTRIBUTION_PATTERNS = (
    # On Tue, 12 Jan 2027 at 09:14, Jo <jo@example.com> wrote:
    rf"(?:on|at|le|el|em|il|in a message dated) .{{0,60}}\d.{{0,200}}\b{WROTE} ?(?::|-{{3,6}})",
    # Jo <jo@example.com> wrote:
    rf".{{0,100}}(?:@|\bat \w+\.\w).{{0,100}}\b{WROTE} ?:",
    # Jo Bloggs wrote:
    r"(?!(?:as|i|we|you|s?he|they) )(?:[\w.'\"-]{1,30} ){1,3}wrote:",
    # Jo Bloggs wrote on 12/01/2027 09:14:
    r".{1,100} (?:wrote|writes|said) on .{0,20}\d.{1,100}:",
    # Am 12.01.2027 um 09:14 schrieb Jo Bloggs:
    r"(?:am|op|den) .{1,60} (?:schrieb|schreef|skrev) .{1,150}:",
    # Quoting Jo <jo@example.com>:
    r"(?:quoting|thus spake) .{1,150}:",
    # 2027-01-12 9:14 GMT+00:00 Jo <jo@example.com>:
    r"\d{4}[/-]\d\d?[/-]\d\d?\b.{1,150}<[^<>]{1,100}>:?",
    # * Jo <jo@example.com> [2027-01-12 09:14]:
    r"\* .{1,150}\[\d[^\]]{5,40}\](?: wrote)?:",
    # >>> Jo <jo@example.com> 01/12/27 09:14AM >>>
    r".{1,150}\d\d?/\d\d?/\d{2,4} \d\d?:\d\d ?(?:[ap]m)? >>>",
)
ATTRIBUTION = re.compile(rf"(?:-{{2,6}} ?)?(?:{'|'.join(ATTRIBUTION_PATTERNS)})", re.IGNORECASE)
ATTRIBUTION_ENDINGS = (":", ">", "---")
# Only an attribution that starts like this can be told from the line of text above it.
WRAPPED_ATTRIBUTION_START = re.compile(
    r"(?:-{2,6} ?)?(?:on|at|le|el|em|il|am|op|den|in a message dated) .{0,20}\d", re.IGNORECASE
)


@dataclass(frozen=True)
class Opening:
    body_index: int
    headers: dict[str, str] = field(default_factory=dict)
    """Values by the fields of `header_blocks.FIELD_TERMS`."""
    is_marked_forward: bool = False
    is_attribution: bool = False


def read_opening(lines: list[str], index: int) -> Opening | None:
    """Return the opening that starts at `lines[index]`, if one does."""
    line = lines[index].strip()
    if not line or (len(line) > MAX_OPENING_LENGTH and not HEADER_LINE.match(line)):
        return None
    is_forward = FORWARD_MARKER.fullmatch(line) is not None or _starts_digest_entry(lines, index)
    if is_forward or ORIGINAL_MARKER.fullmatch(line):
        start_index = index + 1 + _is_marker_wrapped(lines, index)
        block = _read_notes_block(lines, _skip_empty_lines(lines, start_index))
        headers, body_index = block or _read_header_block(lines, start_index)
        # Zoho Mail repeats the marker below the headers.
        body_index += lines[body_index : body_index + 1] == [lines[index]]
        return Opening(body_index, headers, is_marked_forward=is_forward)
    if block := _read_notes_block(lines, index):
        return Opening(block[1], block[0])
    if HEADER_LINE.match(line):
        headers, body_index = _read_header_block(lines, index)
        is_sent = len(headers) > 1 and any(map(SENT_LINE.match, lines[index:body_index]))
        if is_sent or _is_mail_header(headers):
            return Opening(body_index, headers)
    return _read_notes_table(lines, index) or _read_attribution(lines, index)


def _starts_digest_entry(lines: list[str], index: int) -> bool:
    is_marker = DIGEST_MARKER.fullmatch(lines[index].strip()) is not None
    return is_marker and _is_mail_header(read_headers(lines, index + 1)[0])


def _is_marker_wrapped(lines: list[str], index: int) -> bool:
    marker = lines[index].strip()
    is_open = marker.startswith("-") and not marker.endswith("-") and index + 1 < len(lines)
    return is_open and MARKER_ENDING.fullmatch(lines[index + 1].strip()) is not None


def _skip_empty_lines(lines: list[str], index: int) -> int:
    return next((other for other in range(index, len(lines)) if lines[other].strip()), index)


def _is_mail_header(headers: dict[str, str]) -> bool:
    """A ticket also has "From:", "To:" and "Date:" lines, but no subject and no address."""
    sender = headers.get("from")
    return sender is not None and ("subject" in headers or ("@" in sender and "date" in headers))


def _read_header_block(lines: list[str], index: int) -> tuple[dict[str, str], int]:
    headers, body_index = read_headers(lines, index)
    if stamp := NOTES_TIMESTAMP.fullmatch(headers.get("from", "")):
        headers |= {"from": stamp["sender"] or "", "date": stamp["date"]}
    return headers, body_index


def _read_notes_block(lines: list[str], index: int) -> tuple[dict[str, str], int] | None:
    """Read a sender and a timestamp, on one line or two, with To and Subject lines below."""
    if index + 1 >= len(lines) or ":" not in lines[index] + lines[index + 1]:
        return None
    for line_count in (1, 2):
        text = " ".join(line.strip() for line in lines[index : index + line_count])
        is_candidate = ":" in text[-14:] and len(text) <= MAX_OPENING_LENGTH
        stamp = NOTES_TIMESTAMP.fullmatch(text) if is_candidate else None
        if stamp is None or HEADER_LINE.match(text):
            continue
        headers, body_index = read_headers(lines, index + line_count)
        is_name_above = line_count == 1 or _is_sender_line(lines, index)
        if is_name_above and {"recipients", "subject"} <= headers.keys():
            return headers | {"from": stamp["sender"] or "", "date": stamp["date"]}, body_index
    return None


def _read_notes_table(lines: list[str], index: int) -> Opening | None:
    """Read To, cc and Subject fields that have the sender and the timestamp beside or above."""
    if "to:" not in lines[index].lower() and lines[index].lower() != "to":
        return None
    table = NOTES_TABLE.match("\n".join(lines[index : index + MAX_TABLE_LINE_COUNT]))
    if table is None:
        return None
    stamp = STAMP_DATE.search("\n".join([*lines[max(0, index - 3) : index], table.group()]))
    # Without a timestamp, text before "to:" is prose: "Reply to: Jo, cc: Al, subject: Quiz".
    if stamp is None and not HEADER_LINE.match(lines[index]) and lines[index].lower() != "to":
        return None
    headers = {"subject": table["subject"].strip(), "date": stamp.group() if stamp else ""}
    return Opening(index + table.group().count("\n") + 1, headers)


def _is_sender_line(lines: list[str], index: int) -> bool:
    """Whether `lines[index]` starts a block, and the next line does not name the sender itself."""
    return (index == 0 or not lines[index - 1].strip()) and "@" not in lines[index + 1]


def _read_attribution(lines: list[str], index: int) -> Opening | None:
    can_wrap = WRAPPED_ATTRIBUTION_START.match(lines[index].strip()) is not None
    if not can_wrap and not lines[index].rstrip().endswith(ATTRIBUTION_ENDINGS):
        return None
    for line_count in range(1, (MAX_WRAPPED_LINE_COUNT if can_wrap else 1) + 1):
        pieces = [line.strip() for line in lines[index : index + line_count]]
        if line_count > 1 and (not pieces[-1] or WRAPPED_ATTRIBUTION_START.match(pieces[-1])):
            break
        text = " ".join(pieces)
        is_candidate = text.endswith(ATTRIBUTION_ENDINGS) and len(text) <= MAX_OPENING_LENGTH
        if is_candidate and ATTRIBUTION.fullmatch(text):
            headers = {"date": text} if re.search(r"\d[:/.-]\d|\d{4}", text) else {}
            return Opening(index + line_count, headers, is_attribution=True)
    return None
