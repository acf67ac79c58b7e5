"""Reads the name in a heading, a subject or a list entry."""

import re

from letter_calendar.extraction.grammar.durations import DURATION
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH
from letter_calendar.extraction.titles.noun_phrases import starts_enumeration
from letter_calendar.extraction.titles.trimming import is_notice, shorten_name, strip_notice
from letter_calendar.extraction.vocabulary.event_nouns import SPECIFIC_NOUN
from letter_calendar.extraction.vocabulary.title_forms import (
    ORGANIZATION_HEAD,
    PAPERWORK_HEAD,
    STATUS_WORD,
)
from letter_calendar.extraction.vocabulary.words import (
    MINOR_WORDS,
    NAME_ENDINGS,
    NAME_OPENINGS,
    PREPOSITIONS,
    SENTENCE_WORDS,
    STOP_WORDS,
)

# A part after this many is a detail, even if it has an event noun.
MAX_NAME_PART_COUNT = 3
# After a date inside a name, only a kind follows: "board meeting".
MAX_KIND_WORD_COUNT = 2
# These make one name of two parts: "Author talk: Odalys Ferrante".
NAME_JOINTS = {": ", " - "}
# "Making sense of your pension"
GERUND_OPENINGS = {"making", "getting", "taking", "using", "giving", "going", "celebrating"}
STATEMENT_WORDS = SENTENCE_WORDS - NAME_ENDINGS

# The "[members] " that a mailing list puts before a subject, or the "2. " of a numbered item.
LIST_TAGS = re.compile(r"(?:\[[^\]\n]{1,40}\] ?|\d\d?[.)] )+(?=\S)")
# The "8km" of "Harbour Dash, 8km" is a detail.
DISTANCE = re.compile(r"\d\d?k\Z")
# A date, a recurrence or the exclamation mark of a show's name, between two words of a name.
INFIX = re.compile(r" (?:\x01+|\x03{5,11}) |! ")
# "2 talks"
ITEM_COUNT = re.compile(r"\d [a-z]+s\Z")
# What "July meeting - final" has after its joint is a remark.
LOWER_CASE_WORD = re.compile(r"[a-z]+")
# A part that names a person: "with Brian", "plus support", "Dr Helen Pappas"
COMPANION = re.compile(
    r"(?:booked |confirmed )?with |w/|(?:plus|\+) (?:support|special guest|guest)"
    r"|(?:dr|mr|mrs|ms|miss|prof)\.? [\w'-]+(?: [\w-]+)?\Z"
)


def read_line_name(line: Excerpt, is_prose: bool = False) -> Excerpt | None:
    """Return the name in `line`, without its date, its place and its words of notice."""
    return select_line_name(list_line_names(line, is_prose))


def select_line_name(names: list[Excerpt]) -> Excerpt | None:
    """Return the first of a line's `names` that has an event noun, with its subtitle."""
    if not names:
        return None
    with_nouns = (
        index
        for index, name in enumerate(names[:MAX_NAME_PART_COUNT])
        if find_event_nouns(name) and not name.match(DISTANCE) and not name.search(STATUS_WORD)
    )
    index = next(with_nouns, 0)
    name = _join_names(names[index - 1], names[index]) if index else None
    name = name or names[index]
    return (_join_names(name, names[index + 1]) if index + 1 < len(names) else None) or name


def list_line_names(line: Excerpt, is_prose: bool) -> list[Excerpt]:
    """Return each part of `line` that could be a name."""
    if tags := line.match(LIST_TAGS):
        line = line.slice(tags.end())
    parts = _join_parts(list(split_parts(line)))
    # In "You're all set, Helen", what follows the comma is the reader's name.
    if (
        is_prose
        and len(parts) > 1
        and _has_verb(parts[0])
        and line.slice(parts[0].end).text[0] == ","
    ):
        parts.pop(1)
    # The "(12A)" after a film's name is a remark, unless the line has nothing else.
    parts = [part for part in parts if part.get_text_before(1) != "("] or parts
    stripped = [_read_part_name(part, is_prose) for part in parts]
    return [name for name in stripped if name and not is_venue(name)]


def _join_parts(parts: list[Excerpt]) -> list[Excerpt]:
    joined = parts[:1]
    for part in parts[1:]:
        owner = joined[-1]
        is_one_name = _is_kind_of(part, owner) or starts_enumeration(owner)
        joined[-1:] = [owner.slice(end=part.end)] if is_one_name else [owner, part]
    return joined


def _is_kind_of(part: Excerpt, owner: Excerpt) -> bool:
    """Whether `part` ends "Rotary 22 May lunch", "Choir monthly meeting" or "Oliver! auditions"."""
    return bool(
        INFIX.fullmatch(part.source.masked, owner.end, part.start)
        and len(part.list_words()) <= MAX_KIND_WORD_COUNT
        and find_event_nouns(part)
        and part.list_words()[0].text not in STOP_WORDS
        and owner.list_words()[-1].text not in STOP_WORDS
        and not (find_event_nouns(owner) or owner.has_date or is_notice(owner))
    )


def _join_names(first: Excerpt, second: Excerpt) -> Excerpt | None:
    is_joined = first.slice(first.end, second.start).text in NAME_JOINTS
    fits = second.end - first.start <= MAX_TITLE_LENGTH
    has_organization = any(item.search(ORGANIZATION_HEAD) for item in (first, second))
    is_remark = (
        second.search(STATUS_WORD)
        or second.match(ITEM_COUNT)
        or (second.search(PAPERWORK_HEAD) and not second.is_capitalized)
        or LOWER_CASE_WORD.fullmatch(second.original)
    )
    is_empty = any(item.text.removeprefix("free ") == "event" for item in (first, second))
    is_one_name = is_joined and fits and not (has_organization or is_remark or is_empty)
    return first.slice(end=second.end) if is_one_name else None


def _has_verb(part: Excerpt) -> bool:
    return any(word.text in STATEMENT_WORDS for word in part.list_words())


def _has_only_capitalized_words(part: Excerpt) -> bool:
    """Whether `part` is set like "Have a Go on the Wheel"."""
    words = [word for word in part.list_words() if word.text not in MINOR_WORDS]
    return len(words) > 2 and all(word.original.istitle() for word in words)


def _read_part_name(part: Excerpt, is_prose: bool) -> Excerpt | None:
    if part.match(COMPANION) or DURATION.fullmatch(part.text):
        return None
    part = strip_notice(part)
    if is_prose and _has_verb(part) and not _has_only_capitalized_words(part):
        return None
    if part.text.endswith("'") and part.get_text_before(1) == "'":
        part = part.slice(end=part.end - 1)
    name = trim_stop_words(shorten_name(part))
    return None if name is None or is_notice(name) else name


def trim_stop_words(part: Excerpt) -> Excerpt | None:
    """Drop the stop words at either end, but not the "The" of "The Tempest" or "Dine Out"."""
    words = part.list_words()
    content = [word for word in words if word.text not in STOP_WORDS]
    if not content:
        return None
    first, last = words[0], words[-1]
    is_title_case = (
        first.is_capitalized and content[0].is_capitalized and first.text not in PREPOSITIONS
    )
    keeps_first = (
        first.text in NAME_OPENINGS
        or part.match(SPECIFIC_NOUN)
        or (first.is_capitalized and first.text in GERUND_OPENINGS)
        or (is_title_case and len(words) > 1)
    )
    keeps_last = last.text in NAME_ENDINGS or (
        last.original.istitle() and last.text not in MINOR_WORDS
    )
    return part.slice(
        (first if keeps_first else content[0]).start, (last if keeps_last else content[-1]).end
    )
