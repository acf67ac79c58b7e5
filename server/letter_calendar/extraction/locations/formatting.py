"""Writes a place on one line, without the links, phone numbers and remarks around it."""

import re

from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.layout.excerpts import WORD, Excerpt
from letter_calendar.extraction.layout.names import MAX_ACRONYM_LENGTH, restore_case
from letter_calendar.extraction.locations.addresses import is_caseless
from letter_calendar.extraction.patterns import split_terms
from letter_calendar.extraction.vocabulary.venue_nouns import VENUE_NOUN, WRAPPED_NOUN
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

MAX_LOCATION_LENGTH = 150
# Where all is in capitals, a longer word is taken to be a name.
MAX_UNMARKED_ACRONYM_LENGTH = 4
WRAPPED_LINE_LENGTHS = range(68, 80)
# With one of these, a parenthesis is a remark and no part of the address.
REMARK_WORDS = SENTENCE_WORDS.union(
    split_terms("for, see, if, note, click, link, not, free, tbc, nearest, map, directions")
)

WEB_ADDRESS = re.compile(r"[\w.-]+\.(?:com|org|net|uk|ie|ca|au|nz)(?:/\S*)?", re.IGNORECASE)
LINK = re.compile(r" ?[<(\[]?(?:https?://|www\.)[^\s>]+>?")
PHONE_NUMBER = re.compile(r",? ?\(?(?:\+\d[\d ()-]{8,16}|\(?\d{3}\)?[ ./-]\d{3}[ .-]\d{4})\)?")
# The text of a map's link, or the preposition of a date or a time that was cut off.
LEFTOVER = re.compile(
    r"(?<=\w),? (?:map(?: to follow)?|directions|(?<=\d )link|(?-i:at|on|for|from))\Z",
    re.IGNORECASE,
)
# What a wrong charset leaves of a no-break space or a bullet.
UNDECODED = re.compile(r"(?<!\w)[?\ufffd]+")
PARENTHESIS = re.compile(r" ?\([^()]{0,120}(?:\)|\Z)")
UNSPACED_COMMA = re.compile(r",(?=[A-Za-z])")
# The "Az" that `restore_case` makes of "TEMPE, AZ 85282"
STATE_BEFORE_ZIP = re.compile(r"\b[A-Z][a-z](?= \d{5}\b)")
# "EB 5 C2", "eb3270"
CODE = re.compile(
    r"(?=.{0,8}\d)(?:[A-Z\d]{1,3}[ -]){0,2}[A-Z]{0,3}\d[A-Z\d/-]{0,9}"
    r"|(?i:[a-z]{0,3} ?\d{1,4}[a-z]\d|[a-z]{1,3}-?\d{2,5}[a-z]?)"
)
LINE_OR_CELL_BREAK = re.compile(r",?[\n\t]+ *| [|•·] |(?:</?|\b)br?(?: ?/)?>|<br\Z")


def format_venue(venue: Excerpt) -> str:
    """Write `venue` on one line, with commas where it has line breaks or cells."""
    breaks = [match for match in venue.find_all(LINE_OR_CELL_BREAK) if not _is_wrap(match, venue)]
    bounds = [venue.start, *(edge for match in breaks for edge in match.span()), venue.end]
    lines = [
        _clean_line(venue.slice(start, end).original)
        for start, end in zip(bounds[::2], bounds[1::2], strict=True)
    ]
    lines = [line for line in lines if line and not WEB_ADDRESS.fullmatch(line)] or lines
    lines = [_restore_line_case(line, venue) for line in lines if line]
    text = UNSPACED_COMMA.sub(", ", ", ".join(dict.fromkeys(lines)))
    text = STATE_BEFORE_ZIP.sub(lambda match: match[0].upper(), text)
    if len(text) > MAX_LOCATION_LENGTH:
        text = text[:MAX_LOCATION_LENGTH].rsplit(" ", 1)[0].rstrip(",")
    if text.count("(") > text.count(")"):
        text += ")"
    return text.replace('"', "") if text.count('"') % 2 else text


def _is_wrap(line_break: re.Match[str], venue: Excerpt) -> bool:
    """Whether a mail client broke the line, which can be in the middle of "San Francisco"."""
    original, position = venue.source.original, line_break.start()
    line = original[original.rfind("\n", 0, position) + 1 : position]
    is_full = len(line) in WRAPPED_LINE_LENGTHS and not original[position + 1].isdigit()
    is_open = line.count("(") > line.count(")") or WRAPPED_NOUN.match(venue.source.masked, position)
    return line_break.group() == "\n" and bool(is_full or is_open)


def _clean_line(line: str) -> str:
    if not line.replace(" ", "").isalpha():
        line = PHONE_NUMBER.sub("", LINK.sub("", UNDECODED.sub(" ", line)))
        line = PARENTHESIS.sub(lambda match: "" if _is_remark(match[0]) else match[0], line)
    return " ".join(LEFTOVER.sub("", line).split()).replace(" ,", ",").strip(" ,|-")


def _is_remark(text: str) -> bool:
    words = WORD.findall(fold_text(text))
    return not REMARK_WORDS.isdisjoint(words)


def _restore_line_case(line: str, venue: Excerpt) -> str:
    """An acronym and a room's code have capitals: "IITM", "EB 3321"."""
    max_length = MAX_ACRONYM_LENGTH if venue.is_in_mixed_case else MAX_UNMARKED_ACRONYM_LENGTH
    is_acronym = line.isupper() and len(line) <= max_length
    if (is_acronym or CODE.fullmatch(line)) and not VENUE_NOUN.match(line.lower()):
        return line.upper()
    return restore_case(line.upper() if is_caseless(venue) else line)
