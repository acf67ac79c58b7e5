"""Finds the details of an event that stand below its section, before the next event's."""

from collections.abc import Iterator
from datetime import date
from itertools import takewhile

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.sections import Section
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_date_line, is_title_line
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence, has_location_label
from letter_calendar.extraction.vocabulary import article_cues

# An article has at most this many sentences after its section.
MAX_CONTINUATION_LENGTH = 25
# A field's value, such as an address, takes at most this many further lines.
MAX_VALUE_LINE_COUNT = 4


def list_continuation(section: Section, next_start: int, analysis: Analysis) -> list[Sentence]:
    """Return the sentences before `next_start` that give the time or place that `section` lacks."""
    first = section.date_sentences[0]
    if not first.is_prose and any(
        item.has_date and item.block_index == first.block_index and not item.is_prose
        for item in analysis.list_above(first, 1)
    ):
        # What follows the last line of a list is not about that line.
        return []
    own = analysis.sentences[section.start : section.end]
    below = analysis.sentences[section.end : min(next_start, section.end + MAX_CONTINUATION_LENGTH)]
    next_block = (
        analysis.sentences[next_start].block_index if next_start < len(analysis.sentences) else None
    )
    days = {item.first_date for line in own for item in select_within(analysis.dates, line)}
    article = list(
        takewhile(
            lambda item: item.block_index != next_block and not _ends_article(item, days, analysis),
            below,
        )
    )
    details: list[Sentence] = []
    if not any(item.has_time for item in own):
        details += _list_timed(article)
    if not any(map(has_location_label, own)):
        details += _list_locations(article, analysis)
    return details


def list_repeated_fields(anchor: Anchor, analysis: Analysis) -> Iterator[Sentence]:
    """Yield the lines that stand with another mention of the date in a block of their own."""
    for repeat in anchor.repeats:
        if is_date_line(repeat.sentence) and not repeat.sentence.is_subject:
            below = analysis.list_below(repeat.sentence, MAX_VALUE_LINE_COUNT)
            block = [item for item in below if item.block_index == repeat.sentence.block_index]
            if not any(item.has_date for item in block):
                yield from (item for item in block if not item.is_prose)


def _ends_article(sentence: Sentence, days: set[date], analysis: Analysis) -> bool:
    if sentence.is_signature and not sentence.is_labelled:
        return True
    if sentence.has_date and any(
        item.is_calendar_date
        and item.first_date > analysis.passage.reference_date
        and item.first_date not in days
        for item in select_within(analysis.dates, sentence)
    ):
        return True
    is_new_heading = is_title_line(sentence) and not sentence.search(article_cues.DETAIL_HEADING)
    return is_new_heading and not sentence.is_prose and bool(find_event_nouns(sentence))


def _list_timed(article: list[Sentence]) -> Iterator[Sentence]:
    """Below a heading, only a field or a programme is still about the event above it."""
    is_below_heading = False
    for sentence in article:
        if is_title_line(sentence) and not sentence.search(article_cues.DETAIL_HEADING):
            is_below_heading = is_below_heading or not sentence.text.endswith(("!", ":"))
        if sentence.has_time and (sentence.is_labelled or not is_below_heading):
            yield sentence


def _list_locations(article: list[Sentence], analysis: Analysis) -> list[Sentence]:
    stated = next(
        (
            item
            for item in article
            if has_location_label(item) or item.search(article_cues.LOCATION_STATEMENT)
        ),
        None,
    )
    if stated is None:
        return []
    below = analysis.list_below(stated, MAX_VALUE_LINE_COUNT)
    block_index = stated.block_index + stated.text.endswith(":")
    return [
        stated,
        *takewhile(
            lambda item: item in article and not item.is_prose and item.block_index <= block_index,
            below,
        ),
    ]
