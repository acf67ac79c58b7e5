"""Marks the sender's name, address and opening hours at the end of a letter."""

import re
from dataclasses import replace

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.vocabulary import WEEKDAY
from letter_calendar.extraction.layout.excerpts import find_word_texts
from letter_calendar.extraction.layout.sentences import Sentence, has_location_label
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.vocabulary.venue_nouns import POSTAL_CODE, STREET_ADDRESS
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

MAX_SENTENCE_COUNT = 8
# A shorter text is a notice, whose last lines can be the event's address and time.
MIN_PROSE_COUNT = 4

HOURS_WORDS = compile_terms(r"hours, (?<!doors )open(?:ing)?, daily, weekdays, office, reception")
WEEKDAY_NAME = re.compile(rf"\b{WEEKDAY}s?\b")


def mark_letterhead(sentences: list[Sentence], dates: list[DateMention]) -> list[Sentence]:
    """The name and the address become a signature, and the hours become boilerplate."""
    start_index = _find_start(sentences, dates)
    return sentences[:start_index] + [
        replace(item, is_signature=True, is_boilerplate=item.is_boilerplate or item.has_time)
        for item in sentences[start_index:]
    ]


def _find_start(sentences: list[Sentence], dates: list[DateMention]) -> int:
    """Return the first index of a last, undated block with an address, or the sentence count."""
    date_end = max((item.span.end for item in dates if item.is_calendar_date), default=0)
    tail = [item for item in sentences[-MAX_SENTENCE_COUNT:] if item.start >= date_end > 0]
    address = next(filter(_is_address_line, reversed(tail)), None)
    if address is None:
        return len(sentences)
    first = next(item for item in sentences if item.block_index == address.block_index)
    body, lead = sentences[: first.index], sentences[first.index : address.index + 1]
    is_letter = sum(item.is_prose for item in body) >= MIN_PROSE_COUNT
    if not is_letter or body[-1].text.endswith(":") or first.start < date_end:
        return len(sentences)
    is_detail = any(has_location_label(item) or _has_verb(item) for item in lead)
    has_later_text = any(
        item.block_index > address.block_index and item.is_prose and not item.is_boilerplate
        for item in sentences[address.index :]
    )
    timed = next((item for item in sentences[first.index :] if item.has_time), None)
    is_timed = timed is not None and not _states_opening_hours(timed)
    return len(sentences) if is_detail or has_later_text or is_timed else first.index


def _states_opening_hours(sentence: Sentence) -> bool:
    """Unlike "Doors 6pm", opening hours have a label or their weekdays."""
    return bool(sentence.search(HOURS_WORDS) or WEEKDAY_NAME.search(sentence.folded))


def _is_address_line(sentence: Sentence) -> bool:
    is_address = sentence.search(STREET_ADDRESS) or sentence.search(POSTAL_CODE)
    return bool(is_address) and not _has_verb(sentence)


def _has_verb(sentence: Sentence) -> bool:
    return not SENTENCE_WORDS.isdisjoint(find_word_texts(sentence))
