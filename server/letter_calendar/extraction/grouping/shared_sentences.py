"""Finds the sentences that describe every entry of a list, such as its introduction."""

from letter_calendar.extraction.grouping.sections import (
    Section,
    heads_paragraph,
)
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_date_line, is_title_line
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary.time_cues import SHARED_DETAIL_WORDS

# How many sentences before and after a list can describe all of its entries.
SHARED_SENTENCE_COUNT = 4
# A heading with fewer sentences above it is still about what they introduce.
MIN_ARTICLE_INDEX = 7


def has_own_date(sentence: Sentence, analysis: Analysis) -> bool:
    """An untimed "today" or "Friday" in passing does not count."""
    dates = select_within(analysis.dates, sentence) if sentence.has_date else []
    return any(sentence.has_time or item.is_calendar_date for item in dates)


def find_shared_sentences(
    sections: list[Section], analysis: Analysis
) -> dict[Section, list[Sentence]]:
    """Give each list of adjacent sections the sentences that introduce it and sum it up."""
    lists: list[list[Section]] = []
    for section in sections:
        if lists and lists[-1][-1].end == section.start:
            lists[-1].append(section)
        else:
            lists.append([section])
    floors = [0, *(entries[-1].end for entries in lists[:-1])]
    ceilings = [*(entries[0].start for entries in lists[1:]), len(analysis.sentences)]
    shared_by_section: dict[Section, list[Sentence]] = {}
    for entries, floor, ceiling in zip(lists, floors, ceilings, strict=True):
        has_one_date = sum(len(entry.date_sentences) for entry in entries) == 1
        sentences = (
            []
            if has_one_date and floor
            else [
                *_list_introduction(entries, floor, analysis),
                *_list_summary(entries, ceiling, analysis),
            ]
        )
        shared = [
            item
            for item in sentences
            if not item.is_boilerplate and not has_own_date(item, analysis)
        ]
        shared_by_section |= dict.fromkeys(entries, shared)
    return shared_by_section


def _list_introduction(entries: list[Section], floor: int, analysis: Analysis) -> list[Sentence]:
    first = entries[0]
    dated = first.date_sentences[0]
    has_own_headings = any(item.start < item.date_sentences[0].index for item in entries[1:])
    end = first.start if is_date_line(dated) or has_own_headings else dated.index
    above = analysis.sentences[max(floor, first.start - SHARED_SENTENCE_COUNT) : end][::-1]
    heading = next((item for item in above if _starts_article(item)), None)
    return [
        item
        for item in above
        if not (heading and item.index < heading.index and item.is_prose)
        or item.is_subject
        or item.search(SHARED_DETAIL_WORDS)
    ]


def _starts_article(sentence: Sentence) -> bool:
    """Whether this is the heading of a newsletter's article: one that follows other articles."""
    is_heading_line = is_title_line(sentence) and not sentence.text.endswith(":")
    return is_heading_line and sentence.index >= MIN_ARTICLE_INDEX and not sentence.is_prose


def _list_summary(entries: list[Section], ceiling: int, analysis: Analysis) -> list[Sentence]:
    """Return "All sessions are in the hall", and detached lines such as a venue's address."""
    last = entries[-1]
    dated = last.date_sentences[-1]

    is_list = len(entries) > 1 and len({item.date_sentences[0].is_prose for item in entries}) == 1
    # Where the other entries have lines below their own block, so does the last.
    has_own_lines = all(
        analysis.sentences[item.end - 1].block_index > item.date_sentences[-1].block_index
        for item in entries[:-1]
    )

    def is_detached_line(sentence: Sentence) -> bool:
        is_line = not sentence.is_prose and not sentence.is_signature
        is_outside = sentence.index >= last.end or (is_list and not has_own_lines)
        is_line = is_line and not heads_paragraph(sentence, analysis)
        return is_line and is_outside and sentence.block_index != dated.block_index

    below = analysis.sentences[dated.index + 1 : min(ceiling, last.end + SHARED_SENTENCE_COUNT)]
    return [item for item in below if item.search(SHARED_DETAIL_WORDS) or is_detached_line(item)]
