"""Finds the edges of names in masked text, for titles and locations alike."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.interpretation.analysis import Analysis
from letter_calendar.extraction.interpretation.layout import WORD
from letter_calendar.extraction.interpretation.vocabulary.event_nouns import (
    EVENT_NOUN,
    NON_EVENT_HEAD,
)
from letter_calendar.extraction.interpretation.vocabulary.venue_nouns import (
    POSTAL_CODE,
    STREET_ADDRESS,
    STREET_NAME,
    VENUE_NOUN,
)
from letter_calendar.extraction.interpretation.vocabulary.words import (
    ABBREVIATIONS,
    ACRONYMS,
    DETERMINERS,
    OTHER_FUNCTION_WORDS,
    STOP_WORDS,
    VERBS,
)
from letter_calendar.extraction.types import TextSpan

MAX_NAME_WORD_COUNT = 8
# Inside a name when capitalized words follow: "Museum of Natural History".
NAME_LINKS = {"of", "of the", "and", "and the", "on the", "upon", "in the", "at the"}
MINOR_WORDS = {"of", "the", "and", "a", "an", "in", "on", "at", "to", "for", "with", "v", "vs"}
NAME_STARTS = OTHER_FUNCTION_WORDS - {
    "and",
    "or",
    "but",
    "hi",
    "hello",
    "dear",
    "hey",
    "next",
    "upcoming",
} | VERBS - {
    "join",
    "confirm",
    "confirmed",
    "cancelled",
    "canceled",
    "postponed",
    "rescheduled",
    "reminder",
}

# What separates two words of one name: " ", " & " or the ". " of "St. Mary's".
WORD_GAP = re.compile(r" {1,2}| ?[&+/] ?|\. ?| #")
# What separates the parts of "Quiz night | Town Hall, 7pm (bring a pen)".
PART_BREAK = re.compile(r"\x01+'s\b|[\x00-\x03\t|,;()\[\]]+| -+ |^- | / |: | {2,}|[!?]+ ")


def list_content_words(masked_text: str) -> list[str]:
    return [
        word for word in WORD.findall(masked_text) if word not in STOP_WORDS and not word.isdigit()
    ]


def is_capitalized(span: TextSpan, analysis: Analysis) -> bool:
    return analysis.passage.text[span.start].isupper()


def has_case(span: TextSpan, analysis: Analysis) -> bool:
    """Whether the sentence around `span` mixes cases, so that a capital marks a name."""
    text = analysis.get_original(analysis.get_sentence(span).span)
    return not text.isupper() and not text.islower()


def split_parts(span: TextSpan, analysis: Analysis) -> Iterator[TextSpan]:
    """Yield the runs of words between separators, dates and times."""
    start = span.start
    breaks = [match.span() for match in PART_BREAK.finditer(analysis.masked, span.start, span.end)]
    for break_start, break_end in [*breaks, (span.end, span.end)]:
        if part := trim_span(TextSpan(start, break_start), analysis):
            yield part
        start = break_end


def trim_span(span: TextSpan, analysis: Analysis) -> TextSpan | None:
    """Drop punctuation and symbols from both ends."""
    words = list(WORD.finditer(analysis.masked, span.start, span.end))
    return TextSpan(words[0].start(), words[-1].end()) if words else None


def trim_stop_words(span: TextSpan, analysis: Analysis) -> TextSpan | None:
    words = list(WORD.finditer(analysis.masked, span.start, span.end))
    content = [
        word
        for word in words
        if word.group() not in STOP_WORDS or _is_name_word(word, words, analysis)
    ]
    return TextSpan(content[0].start(), content[-1].end()) if content else None


def _is_name_word(word: re.Match[str], words: list[re.Match[str]], analysis: Analysis) -> bool:
    """Whether a stop word is part of a name, like the "Out" of "Dine Out" or the "No" of "No school"."""
    if word is words[0]:
        is_name_start = (
            word.group() in NAME_STARTS
            and len(words) > 1
            and analysis.passage.text[words[1].start()].isupper()
        )
        return is_name_start or (
            word.group() in {"no", "bring", "all", "get", "make", "take", "run", "go"}
            and len(words) > 1
        )
    is_title_case = analysis.passage.text[word.start() : word.end()].istitle()
    return (is_title_case and word.group() not in MINOR_WORDS) or word.group() in {
        "run",
        "out",
        "up",
        "off",
        "begins",
        "starts",
        "ends",
        "returns",
        "resumes",
        "opens",
        "closes",
        "due",
        "finishes",
    }


def is_joined(masked: str, left: re.Match[str], right: re.Match[str]) -> bool:
    gap = masked[left.end() : right.start()]
    if gap.startswith("."):
        is_short_form = left.group() in ABBREVIATIONS or len(left.group()) == 1
        return (is_short_form or gap == ".") and WORD_GAP.fullmatch(gap) is not None
    return WORD_GAP.fullmatch(gap) is not None


def read_name(start: int, limit: int, analysis: Analysis) -> TextSpan | None:
    """Read the noun phrase that starts at `start`, without its determiner."""
    masked = analysis.masked
    words = list(WORD.finditer(masked, start, min(limit, start + 120)))
    if not words or masked[start : words[0].start()].strip(" \"'"):
        return None
    if words[0].group() in DETERMINERS and len(words) > 1 and is_joined(masked, words[0], words[1]):
        words.pop(0)
    is_cased = has_case(TextSpan(start, limit), analysis)

    def is_proper(index: int) -> bool:
        word = words[index]
        return (
            is_cased and len(word.group()) > 1 and is_capitalized(TextSpan(*word.span()), analysis)
        )

    count = 0
    while count < min(len(words), MAX_NAME_WORD_COUNT):
        if count and not is_joined(masked, words[count - 1], words[count]):
            break
        word = words[count].group()
        if (
            word not in STOP_WORDS
            or (is_proper(count) and word not in MINOR_WORDS)
            or (
                count
                and word == "a"
                and is_cased
                and analysis.passage.text[words[count].start()] == "A"
            )
        ):
            count += 1
            continue
        link_length = next(
            (
                length
                for length in (2, 1)
                if count
                and count + length < len(words)
                and is_proper(count - 1)
                and is_proper(count + length)
                if masked[words[count - 1].end() : words[count + length].start()].strip()
                in NAME_LINKS - {"in the", "at the", "and the"}
            ),
            0,
        )
        if not link_length:
            break
        count += link_length + 1
    return TextSpan(words[0].start(), words[count - 1].end()) if count else None


def find_event_nouns(span: TextSpan, analysis: Analysis) -> list[re.Match[str]]:
    matches = EVENT_NOUN.finditer(analysis.masked, span.start, span.end)
    addresses = [
        match.span()
        for match in STREET_ADDRESS.finditer(analysis.masked, span.start, span.end)
        if STOP_WORDS.isdisjoint(match.group().split()[1:-1])
    ]
    return [
        match
        for match in matches
        if not NON_EVENT_HEAD.match(analysis.masked, match.end())
        if not any(start < match.start() < end for start, end in addresses)
    ]


def is_address(span: TextSpan, analysis: Analysis) -> bool:
    text = analysis.get_masked(span)
    match = STREET_ADDRESS.search(text)
    is_street = match is not None and (STOP_WORDS - {"the", "w"}).isdisjoint(match.group().split())
    return is_street or POSTAL_CODE.search(text) is not None


def is_place(span: TextSpan, analysis: Analysis, is_expected: bool = False) -> bool:
    """Whether the first part of `span` names a place: "Town Hall" does, "Town Hall quiz" does not.

    A word that can name either, like the "Club" of "Bowling Club", counts only if `is_expected`.
    """
    part = next(split_parts(span, analysis), None)
    if part is None:
        return False
    text = analysis.get_masked(part)
    if is_address(part, analysis):
        return True
    venues = [*VENUE_NOUN.finditer(text), *STREET_NAME.finditer(text)]
    if not venues:
        return False
    venue_end = max(match.end() for match in venues)
    nouns = find_event_nouns(part, analysis)
    if text.startswith("no ") or (
        nouns and " " in nouns[-1].group() and nouns[-1].end() - part.start >= venue_end
    ):
        return False
    if nouns and (
        nouns[-1].end() - part.start >= venue_end + is_expected
        or re.search(r" (?:at|in|to) ", text[nouns[0].end() - part.start :])
    ):
        return False
    trailing_words = [
        word
        for word in list_content_words(text[venue_end:])
        if len(word) > 2 and not re.search(r"\d", word)
    ]
    return not trailing_words or text[venue_end:].startswith((" of ", " on ", " at "))


def restore_case(text: str) -> str:
    """Write a name that is all capitals in title case, and capitalize a name's first letter."""
    if text.isupper():
        text = WORD.sub(_restore_word_case, text.replace("’", "'"))
    return text if text[1:2].isupper() else text[:1].upper() + text[1:]


def _restore_word_case(match: re.Match[str]) -> str:
    word = match.group().lower()
    is_acronym = word in ACRONYMS or not (
        re.search("[aeiouy]", word) or word in ABBREVIATIONS or word[0].isdigit() or word == "rd"
    )
    if word in MINOR_WORDS:
        return word
    is_acronym = is_acronym or (
        bool(re.search(r"\d", word)) and not re.fullmatch(r"\d+(?:st|nd|rd|th)", word)
    )
    return match.group() if is_acronym else word.capitalize()
