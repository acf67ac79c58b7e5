"""Doubts a poster's title where OCR may have missed the real one, or a part of it."""

from collections.abc import Sequence

from letter_calendar.extraction.document import LayoutWord, PagedDocument, TextLine
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.pages.doubts.words import (
    find_lines,
    find_words,
    get_text,
    list_spans,
)
from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.vocabulary import has_calendar_term
from letter_calendar.extraction.patterns import CUE_WINDOW
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, PageBox
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.poster_cues import INTRODUCTION_ENDING

# A page with more words is a letter or a notice, which needs no display type.
MAX_POSTER_WORD_COUNT = 100
# As a share of the page's height, and as a multiple of the title's font size.
MIN_GAP = 0.15
MIN_GAP_RATIO = 2
# A title that names its kind of event is usable unless there is room for a far larger one.
MIN_NAMED_KIND_GAP_RATIO = 5
# A name of this many words, each this share of the page's height, leaves no room for another.
MIN_DOMINANT_WORD_COUNT = 3
MIN_DOMINANT_SIZE = 0.07
# As shares of the title's font size.
MIN_FRAGMENT_SIZE_SHARE = 0.75
MAX_FRAGMENT_DISTANCE = 1
# As a share of the page's height.
MIN_DISPLAY_TYPE_HEIGHT = 0.1
# As shares of the height and the width of the title's last word.
MAX_INSET_HEIGHT_SHARE = 0.5
MAX_INSET_WIDTH_SHARE = 0.3


def has_missing_title_line(event: ExtractedEvent, document: PagedDocument) -> bool:
    spans = list_spans(event, EvidenceField.TITLE)
    title, lines = find_words(document, spans), find_lines(document, spans)
    # A text layer omits no line.
    if not lines or all(word.confidence == 1 for word in title):
        return False
    line = lines[0]
    boxes = [word.box for word in document.words if word.box.page_index == line.box.page_index]
    dated = find_words(document, list_spans(event, EvidenceField.TIME))
    bottom = max([line.box.top, *(word.box.top for word in dated[:1])])
    gap = _measure_largest_gap(boxes, bottom) if len(boxes) <= MAX_POSTER_WORD_COUNT else 0
    name = fold_text(get_text(document, spans[0]))
    if EVENT_NOUN.search(name):
        return gap >= max(MIN_GAP, MIN_NAMED_KIND_GAP_RATIO * line.font_size)
    # The blank strip after "presents" is where the title's first line would be.
    before = document.text[max(0, line.span.start - CUE_WINDOW) : line.span.start]
    is_introduced = INTRODUCTION_ENDING.search(fold_text(before))
    is_dominant = (
        line.font_size >= MIN_DOMINANT_SIZE
        and len(title) >= MIN_DOMINANT_WORD_COUNT
        and not (is_introduced and _measure_largest_gap(boxes, line.box.top) >= MIN_GAP)
    )
    return (
        (not is_dominant and gap >= max(MIN_GAP, MIN_GAP_RATIO * line.font_size))
        or _has_gap_in_stack(title, boxes)
        or any(_is_fragment(other, line, document) for other in document.text_lines)
    )


def _measure_largest_gap(boxes: Sequence[PageBox], bottom: float) -> float:
    """Return the height of the tallest strip without text between the page's top and `bottom`."""
    gap = covered_bottom = 0.0
    for box in sorted((box for box in boxes if box.top <= bottom), key=lambda box: box.top):
        gap = max(gap, box.top - covered_bottom)
        covered_bottom = max(covered_bottom, box.top + box.height)
    return gap


def _is_fragment(line: TextLine, title: TextLine, document: PagedDocument) -> bool:
    """Detect the "ure" of "Departure": no word, and in the title's size and next to it."""
    text, box = get_text(document, line.span), line.box
    distance = max(box.top - title.box.top - title.box.height, title.box.top - box.top - box.height)
    return (
        line is not title
        and box.page_index == title.box.page_index
        and line.font_size >= MIN_FRAGMENT_SIZE_SHARE * title.font_size
        and distance <= MAX_FRAGMENT_DISTANCE * title.font_size
        and " " not in text
        and not is_english(text)
        and not has_calendar_term(text)
    )


def _has_gap_in_stack(title: Sequence[LayoutWord], boxes: Sequence[PageBox]) -> bool:
    """Detect stacked display type whose next line has a small inset, which disturbs its OCR."""
    first, last = title[0].box, title[-1].box
    top = last.top + last.height
    if last.height < MIN_DISPLAY_TYPE_HEIGHT or last.top < first.top + first.height:
        return False
    next_line = [box for box in boxes if top <= box.top < top + last.height]
    inset = [box for box in next_line if box.height < MAX_INSET_HEIGHT_SHARE * last.height]
    if not inset:
        return False
    inset_width = max(box.left + box.width for box in inset) - min(box.left for box in inset)
    return inset_width < MAX_INSET_WIDTH_SHARE * last.width
