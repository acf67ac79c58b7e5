"""Finds the dates that a message about one event mentions in passing."""

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.headings import is_title_line
from letter_calendar.extraction.layout.sentences import Sentence

# A paragraph describes a date within this many sentences of it.
PARAGRAPH_RADIUS = 3


def list_asides(anchors: list[Anchor], analysis: Analysis) -> list[Anchor]:
    """Return the untimed dates in prose, if the message is about one other event.

    That event has its date in the subject, or is first and timed while all others are asides.
    """
    topics = [
        anchor
        for anchor in anchors
        if any(item.sentence.is_subject for item in (anchor, *anchor.repeats))
    ]
    is_first_timed = any(anchor.times for anchor in anchors[:1])
    if not topics and is_first_timed and all(_is_aside(item, analysis) for item in anchors[1:]):
        return anchors[1:]
    if len(topics) != 1:
        return []
    return [item for item in anchors if item is not topics[0] and _is_aside(item, analysis)]


def list_paragraph(sentence: Sentence, analysis: Analysis) -> list[Sentence]:
    around = [
        *analysis.list_above(sentence, PARAGRAPH_RADIUS),
        *analysis.list_below(sentence, PARAGRAPH_RADIUS),
    ]
    return [item for item in around if item.line_index == sentence.line_index]


def _is_aside(anchor: Anchor, analysis: Analysis) -> bool:
    sentence = anchor.sentence
    if not sentence.is_prose or anchor.date.is_new_value or sentence.text.endswith(":"):
        return False
    paragraph = [sentence, *list_paragraph(sentence, analysis)]
    first = min(paragraph, key=lambda item: item.index)
    has_heading = any(map(is_title_line, analysis.list_above(first, 1)))
    return not has_heading and not any(item.has_time for item in paragraph)
