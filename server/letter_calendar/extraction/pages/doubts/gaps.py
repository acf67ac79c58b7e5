"""Doubts a title beside a gap that may hold a line of display type which OCR did not detect."""

from collections.abc import Sequence

from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.pages.doubts.words import find_words, list_spans
from letter_calendar.extraction.patterns import CUE_WINDOW
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, PageBox
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.poster_cues import INTRODUCTION_ENDING

# As a share of the page's height, and as a multiple of the title's height.
MIN_INTRODUCTION_GAP = 0.15
MIN_INTRODUCTION_GAP_RATIO = 2
# As a share of the page's height.
MIN_DISPLAY_TYPE_HEIGHT = 0.1
# As shares of the height and the width of the title's last word.
MAX_INSET_HEIGHT_SHARE = 0.5
MAX_INSET_WIDTH_SHARE = 0.3


def has_missing_title_line(event: ExtractedEvent, document: PagedDocument) -> bool:
    """A title that names its kind of event is usable even if a line is missing."""
    title = find_words(document, list_spans(event, EvidenceField.TITLE))
    if not title or EVENT_NOUN.search(fold_text(event.title)):
        return False
    # A text layer omits no line.
    if all(word.confidence == 1 for word in title):
        return False
    boxes = [word.box for word in document.words if word.box.page_index == title[0].box.page_index]
    return _has_gap_after_introduction(title, boxes, document) or _has_gap_in_stack(title, boxes)


def _has_gap_after_introduction(
    title: Sequence[LayoutWord], boxes: Sequence[PageBox], document: PagedDocument
) -> bool:
    """Detect room for a larger line between "presents" and `title`."""
    end = title[0].span.start
    if not INTRODUCTION_ENDING.search(fold_text(document.text[max(0, end - CUE_WINDOW) : end])):
        return False
    top = min(word.box.top for word in title)
    bottoms = [box.top + box.height for box in boxes if box.top < top]
    height = max(word.box.height for word in title)
    gap = top - max(bottoms, default=top)
    return gap >= max(MIN_INTRODUCTION_GAP, MIN_INTRODUCTION_GAP_RATIO * height)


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
