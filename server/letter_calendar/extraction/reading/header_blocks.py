"""Reads the block of headers that a mail client puts above a forwarded or quoted message."""

import re

from letter_calendar.extraction.patterns import join_terms

# Header names in the languages of common mail clients, by the field that they give.
FIELD_TERMS = {
    "from": "from, de, von, van, da, fra, från, od, lähettäjä",
    "date": r"""
        date, sent, date sent, envoyé, gesendet, datum, fecha, enviad[oa](?: e[lm])?, verzonden
        inviato, data, sendt, skickat, dato, wysłano, lähetetty
    """,
    "subject": "subject, subj, objet, sujet, betreff, asunto, assunto, onderwerp, oggetto, emne"
    ", ämne, temat, aihe",
    "recipients": r"""
        to, cc, bcc, reply[ -]to, send reply to, sent by, sender, copies to, à, pour, an, para, aan
        til, till, kopie, kopia, copie à, antwort an, répondre à
    """,
    "other": r"""
        importance, attachments, organi[sz]ation, priority, sensitivity, precedence, newsgroups
        return-path, received, message-id, in-reply-to, references, mime-version, user-agent
        (?:x|list|content|resent|thread|delivered|errors|dkim|authentication)-[\w-]{2,40}
    """,
}
FIELD_GROUPS = "|".join(f"(?P<{name}>{join_terms(terms)})" for name, terms in FIELD_TERMS.items())
REPEATABLE_FIELDS = {"recipients", "other"}
ADDRESS_FIELDS = {"from", "recipients"}
# More lines than a header block has, even with a wrapped list of recipients.
MAX_HEADER_LINE_COUNT = 80

# *From:* Jo Bloggs <jo@example.com>
HEADER_LINE = re.compile(
    rf"\s{{0,32}}\*?(?:{FIELD_GROUPS}) ?:\*?(?P<value>.*)"
    r"|\s{0,32}(?P<reply_note>please respond to)\b.*",
    re.IGNORECASE,
)
# Only a header gives a time to the second.
SENT_CLOCK = re.compile(r"\d:\d\d:\d\d")


def read_headers(lines: list[str], start_index: int) -> tuple[dict[str, str], int]:
    """Return the values by field, and the index of the first line after the block."""
    headers: dict[str, str] = {}
    field = None
    end_index = start_index
    for index in range(start_index, min(len(lines), start_index + MAX_HEADER_LINE_COUNT)):
        line = lines[index].strip()
        if not line:
            if _is_complete(headers):
                break
            field = None
            continue
        if match := HEADER_LINE.match(line):
            field = next((name for name in FIELD_TERMS if match[name]), "recipients")
            if field in headers and field not in REPEATABLE_FIELDS:
                break
            headers[field] = (match["value"] or "").strip()
        elif field and _is_continuation(lines, index, field, headers):
            headers[field] = f"{headers[field]} {line}".strip()
        else:
            break
        end_index = index + 1
    return headers, end_index


def _is_complete(headers: dict[str, str]) -> bool:
    """After the subject and an empty line, a "Date:" line is the event's and no header."""
    return "subject" in headers and ("date" in headers or "recipients" in headers)


def _is_continuation(lines: list[str], index: int, field: str, headers: dict[str, str]) -> bool:
    if field in ADDRESS_FIELDS and ("@" in lines[index] or "subject" not in headers):
        return "@" in lines[index] or _precedes_header(lines, index)
    next_match = HEADER_LINE.match(lines[index + 1]) if index + 1 < len(lines) else None
    if next_match is None:
        return field == "other" and lines[index].startswith(" ")
    is_mail_field = next_match["from"] or next_match["recipients"] or next_match["other"]
    return field != "subject" or bool(is_mail_field or SENT_CLOCK.search(next_match.group()))


def _precedes_header(lines: list[str], index: int) -> bool:
    """Whether `lines[index]` is in a run of lines that another header directly follows."""
    following = lines[index + 1 : index + MAX_HEADER_LINE_COUNT]
    for line, next_line in zip(following, [*following[1:], ""], strict=False):
        if not line.strip():
            return HEADER_LINE.match(next_line) is not None
        if HEADER_LINE.match(line):
            return True
    return False
