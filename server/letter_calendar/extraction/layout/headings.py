"""Tells what kind of line a sentence is: a heading, a line of dates or a list entry."""

import re

from letter_calendar.extraction.layout.nouns import is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.notices import BUTTON_LABEL

MAX_HEADING_WORD_COUNT = 12
# "You're going to see The Paper Herons!"
MAX_PROSE_HEADING_WORD_COUNT = 7
# A longer line that starts in lower case continues the line above.
MAX_LOWER_CASE_WORD_COUNT = 4
MAX_BUTTON_WORD_COUNT = 5
NAMING_KINDS = {None, LabelKind.TITLE, LabelKind.OPPONENT}

VALUE_OR_SENTENCE_END = re.compile(r"[\x00-\x02\t]|[.,]\Z")


def is_button(sentence: Sentence) -> bool:
    return not sentence.is_prose and sentence.match(BUTTON_LABEL) is not None


def is_heading(sentence: Sentence) -> bool:
    if sentence.is_labelled:
        return sentence.cells[0].kind is LabelKind.TITLE
    if (
        sentence.is_subject
        or sentence.is_greeting
        or sentence.is_signature
        or sentence.is_boilerplate
    ):
        return False
    if not sentence.is_whole_line or sentence.search(VALUE_OR_SENTENCE_END):
        return False
    word_count = len(sentence.text.split())
    if word_count <= MAX_BUTTON_WORD_COUNT and is_button(sentence):
        return False
    if word_count > MAX_LOWER_CASE_WORD_COUNT and sentence.original[:1].islower():
        return False
    limit = MAX_PROSE_HEADING_WORD_COUNT if sentence.is_prose else MAX_HEADING_WORD_COUNT
    return word_count <= limit and bool(sentence.list_content_words())


def is_title_line(sentence: Sentence) -> bool:
    return is_heading(sentence) and not is_venue(sentence)


def is_date_line(sentence: Sentence) -> bool:
    """Whether the sentence names no event: it has only dates, times and places."""
    values = [cell.value for cell in sentence.cells if cell.kind in NAMING_KINDS]
    has_name = any(value.list_content_words() and not is_venue(value) for value in values)
    return not sentence.is_prose and not has_name


def is_entry(sentence: Sentence) -> bool:
    """Whether a sentence with a date is a list entry, which names its own event."""
    return not sentence.is_prose and not is_date_line(sentence)
