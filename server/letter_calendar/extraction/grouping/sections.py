"""Divides a passage that has several events into one section for each."""

from dataclasses import dataclass
from itertools import takewhile

from letter_calendar.extraction.grouping.heading_order import (
    has_dates_as_headings,
    is_name,
    names_entry,
)
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.headings import (
    is_date_line,
    is_entry,
    is_heading,
    is_title_line,
)
from letter_calendar.extraction.layout.sentences import Sentence

# Among several events, the details of one are within this many sentences of its date.
SECTION_RADIUS = 8
# The heading of an article is within this many sentences of its date.
ARTICLE_RADIUS = 20
# A line above a sentence this long is its heading.
MIN_PARAGRAPH_LENGTH = 60


@dataclass(frozen=True, eq=False)
class Section:
    """A range of sentence indexes about one event, or about one event on several dates."""

    start: int
    end: int
    date_sentences: list[Sentence]


def divide_sections(date_sentences: list[Sentence], analysis: Analysis) -> list[Section]:
    runs = _group_date_lines(date_sentences)
    first_heading = _find_article_heading(runs[0][0], None, analysis)
    is_name_below = has_dates_as_headings([run[0] for run in runs], first_heading, analysis)
    if is_name_below:
        starts = [
            _find_block_start(run[0], analysis) if run[0].is_labelled else run[0].index
            for run in runs
        ]
    else:
        previous_dates = [None, *(run[-1] for run in runs[:-1])]
        starts = [
            _find_entry_start(run[0], previous, first_heading, analysis)
            for run, previous in zip(runs, previous_dates, strict=True)
        ]
    next_starts = [*starts[1:], len(analysis.sentences)]
    return [
        Section(start, _find_section_end(run[-1], next_start, is_name_below, analysis), run)
        for run, start, next_start in zip(runs, starts, next_starts, strict=True)
    ]


def find_section_start(dated: Sentence, previous: Sentence | None, analysis: Analysis) -> int:
    """Go back from `dated` to its heading, or else to the start of its line.

    `previous` is the sentence with the previous event's date.
    """
    if previous and previous.line_index == dated.line_index:
        return dated.index
    reach = min(SECTION_RADIUS, dated.index - previous.index - 1) if previous else SECTION_RADIUS
    above = analysis.list_above(dated, reach)
    same_line = [item for item in above if item.line_index == dated.line_index]
    is_in_list = reach == 0 or any(item.has_date for item in analysis.list_below(dated, 1))
    if not same_line and is_in_list and is_entry(dated):
        return dated.index
    heading = _find_heading(above[len(same_line) :], dated, previous)
    return (heading or (same_line[-1] if same_line else dated)).index


def _find_entry_start(
    dated: Sentence, previous: Sentence | None, first_heading: Sentence | None, analysis: Analysis
) -> int:
    """The entries of a list are built alike, so the first shows whether each has a heading."""
    start = find_section_start(dated, previous, analysis)
    block_start = _find_block_start(dated, analysis)
    if names_entry(first_heading):
        heading = _find_article_heading(dated, previous, analysis)
        is_named = start < dated.index and not analysis.sentences[start].is_prose
        if heading and not is_named and (dated.text.endswith(".") or not is_entry(dated)):
            start = heading.index
    elif previous and is_entry(dated) and is_entry(previous):
        # The first entry names its own event, so the lines above this one end the entry before.
        start = max(start, block_start)
    return min(start, block_start)


def _find_block_start(dated: Sentence, analysis: Analysis) -> int:
    """Return the index of the first line of a record that has a block to itself."""
    above = analysis.list_above(dated, ARTICLE_RADIUS)
    block = [item for item in above if item.block_index == dated.block_index]
    is_shared = any(item.has_date for item in block) or any(
        item.has_date and item.block_index == dated.block_index
        for item in analysis.list_below(dated, SECTION_RADIUS)
    )
    if not block or is_shared or dated.is_prose or len(block) == ARTICLE_RADIUS:
        return dated.index
    is_record = not (block[-1].is_prose or block[-1].is_greeting or block[-1].is_subject)
    return block[-1].index if is_record else dated.index


def _find_article_heading(
    dated: Sentence, previous: Sentence | None, analysis: Analysis
) -> Sentence | None:
    """Look further than a section reaches, and past short remarks such as "Don't miss it!"."""
    reach = min(ARTICLE_RADIUS, dated.index - previous.index - 1) if previous else ARTICLE_RADIUS
    above = [
        item for item in analysis.list_above(dated, reach) if item.has_date or not item.is_prose
    ]
    return _find_heading(above, dated, previous)


def heads_paragraph(sentence: Sentence, analysis: Analysis) -> bool:
    return is_heading(sentence) and any(
        item.is_prose and not item.is_boilerplate and len(item.text) > MIN_PARAGRAPH_LENGTH
        for item in analysis.list_below(sentence, 1)
    )


def _find_heading(
    above: list[Sentence], dated: Sentence, previous: Sentence | None
) -> Sentence | None:
    previous_block = previous.block_index if previous else None
    for index, line in enumerate(above):
        is_other_block = line.block_index != dated.block_index
        is_foreign = is_other_block and (line.block_index == previous_block or line.has_date)
        if is_foreign or line.is_greeting or line.is_subject:
            return None
        if is_title_line(line):
            # Of a title and its subtitle, the title starts the section.
            for title in above[index + 1 : index + 2]:
                if previous_block != title.block_index == line.block_index and is_title_line(title):
                    return title
            return line
    return None


def _find_section_end(
    dated: Sentence, next_start: int, is_name_below: bool, analysis: Analysis
) -> int:
    limit = max(dated.index + 1, min(next_start, dated.index + SECTION_RADIUS))
    below = analysis.sentences[dated.index + 1 : limit]
    lines = list(takewhile(lambda item: not item.is_prose and not item.has_date, below))
    timed = None if dated.has_time else next((item for item in lines if item.has_time), None)
    is_stacked = is_date_line(dated) or (timed and is_date_line(timed) and not dated.is_prose)
    if timed and is_stacked:
        # A ticket stacks its details, so the lines down to its first time are no new topic.
        below = [item for item in below if item.index > timed.index]
    if is_name_below and (name := next(filter(is_name, lines), None)):
        # The line after a name can be its venue.
        last = next((item for item in lines if item.index > name.index), name)
        is_venue_line = not heads_paragraph(last, analysis)
        below = [item for item in below if item.index > (last if is_venue_line else name).index]
    return next((item.index for item in below if _starts_next_topic(item, dated, analysis)), limit)


def _starts_next_topic(sentence: Sentence, dated: Sentence, analysis: Analysis) -> bool:
    block_distance = sentence.block_index - dated.block_index
    if block_distance == 0:
        return False
    if sentence.is_signature:
        return True
    if sentence.is_prose:
        # A line of dates is followed by one paragraph of description.
        return block_distance > 1 or not is_date_line(dated)
    if not is_date_line(dated) and heads_paragraph(sentence, analysis):
        return True
    is_after_details = sentence.index > dated.index + 1
    return is_after_details and (
        is_title_line(sentence) or (dated.is_prose and not sentence.is_labelled)
    )


def _group_date_lines(date_sentences: list[Sentence]) -> list[list[Sentence]]:
    """Adjacent lines that give only dates, such as a play's performances, share a section."""
    runs: list[list[Sentence]] = []
    for sentence in date_sentences:
        last = runs[-1][-1] if runs else None
        if (
            last
            and last.index + 1 == sentence.index
            and is_date_line(last)
            and is_date_line(sentence)
        ):
            runs[-1].append(sentence)
        else:
            runs.append([sentence])
    return runs
