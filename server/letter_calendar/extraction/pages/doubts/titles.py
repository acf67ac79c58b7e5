"""Doubts a title that is garbled, or that larger text on its page outranks."""

from collections.abc import Sequence
from itertools import product
from statistics import fmean
from string import ascii_lowercase

from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.pages.doubts.words import (
    MIN_LONG_WORD_LENGTH,
    MIN_NAME_CONFIDENCE,
    find_lines,
    find_words,
    get_text,
    is_garbled,
    is_misspelled,
    list_spans,
)
from letter_calendar.extraction.pages.lexicon import is_common_word, is_english
from letter_calendar.extraction.patterns import CUE_WINDOW
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, PageBox, TextSpan
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.poster_cues import INTRODUCTION_ENDING
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

MIN_TITLE_NAME_CONFIDENCE = 0.9
MIN_MEAN_TITLE_CONFIDENCE = 0.82
# Unread type of this share of the title's height may be another line of the same headline.
MIN_UNREAD_HEIGHT_SHARE = 0.8
# The ink height and the font size of poster-sized type, as shares of the page's height.
MIN_POSTER_HEADLINE_HEIGHT = 0.04
MIN_POSTER_HEADLINE_SIZE = 0.05
# As a multiple of the title's size.
MIN_HEADLINE_RATIO = 1.5
# Shares of the page, and the gap between two lines of a headline as a share of their height.
MAX_LOGO_WIDTH = 0.35
MAX_LOGO_HEIGHT = 0.08
MAX_LINE_GAP = 0.6
# Title case leaves only shorter words in lowercase.
MIN_CAPITALIZED_LENGTH = 4
# Nearly every shorter string begins or ends an English word.
MIN_CUT_WORD_LENGTH = 3

# Every string of one or two letters.
LOST_LETTERS = tuple(map("".join, product(ascii_lowercase, ("", *ascii_lowercase))))
LOST_SUFFIXES = ("ent", "ment", "ion", "tion", "ing", "ity", "nce", "ary", "ers", "ure", "val")


def is_title_doubtful(event: ExtractedEvent, document: PagedDocument) -> bool:
    title = find_words(document, list_spans(event, EvidenceField.TITLE))
    return bool(title) and (
        fmean(word.confidence for word in title) < MIN_MEAN_TITLE_CONFIDENCE
        or any(is_garbled(word, document, MIN_TITLE_NAME_CONFIDENCE) for word in title)
        or any(is_misspelled(word, document) for word in title)
        or _has_misread_capital(title, document)
        or _is_cut_off(title, document)
    )


def misses_main_headline(event: ExtractedEvent, document: PagedDocument) -> bool:
    """Detect a title from the small print of a page that has a poster-sized headline."""
    title = find_words(document, list_spans(event, EvidenceField.TITLE))
    headline = find_words(document, document.headline_spans[:1])
    if not title or not headline:
        return False
    title_size, headline_size = (_measure_size(x, document) for x in (title, headline))
    headline_words = list_content_words(get_text(document, document.headline_spans[0]).lower())
    return headline_size >= max(MIN_POSTER_HEADLINE_SIZE, MIN_HEADLINE_RATIO * title_size) and set(
        list_content_words(event.title.lower())
    ).isdisjoint(headline_words)


def _measure_size(words: Sequence[LayoutWord], document: PagedDocument) -> float:
    """Prefer the font size, because the box of a tilted word is far taller than its type."""
    sizes = [line.font_size for line in find_lines(document, [word.span for word in words])]
    return max(sizes or [word.box.height for word in words])


def _is_cut_off(title: Sequence[LayoutWord], document: PagedDocument) -> bool:
    """Detect "NCE CLASS" or "SPRING FESTIV", whose outer letters are hidden or cropped."""
    first, last = (get_text(document, word.span).lower() for word in (title[0], title[-1]))
    return (
        _is_unknown(title[0], document) and any(is_common_word(x + first) for x in LOST_LETTERS)
    ) or (
        _is_unknown(title[-1], document)
        and any(_is_word_start(last, x) for x in (*LOST_LETTERS, *LOST_SUFFIXES))
    )


def _is_word_start(text: str, ending: str) -> bool:
    """A short `text` starts some rare word by chance, so it must start a common one."""
    return (
        is_english(text + ending)
        if len(text) >= MIN_LONG_WORD_LENGTH
        else is_common_word(text + ending)
    )


def _is_unknown(word: LayoutWord, document: PagedDocument) -> bool:
    """Whether OCR read a word that neither the dictionary nor the rest of the page has."""
    text = get_text(document, word.span).lower()
    return (
        word.confidence < 1
        and len(text) >= MIN_CUT_WORD_LENGTH
        and not is_english(text)
        and not EVENT_NOUN.search(text)
        and document.text.lower().count(text) == 1
    )


def _has_misread_capital(title: Sequence[LayoutWord], document: PagedDocument) -> bool:
    """Detect an ornate capital read as another letter: "Holiday Tree fighting"."""
    texts = [get_text(document, word.span) for word in title if word.confidence < 1]
    long_texts = [
        text for text in texts if len(text) >= MIN_CAPITALIZED_LENGTH and text not in STOP_WORDS
    ]
    lowercase_count = sum(text.islower() for text in long_texts)
    is_large = all(word.box.height >= MIN_POSTER_HEADLINE_HEIGHT for word in title)
    return is_large and lowercase_count == 1 and sum(map(str.istitle, long_texts)) > 1


def is_outranked_by_unread_text(event: ExtractedEvent, document: PagedDocument) -> bool:
    """Detect large text above or next to the title that is unreadable and may be the real one."""
    title = find_words(document, list_spans(event, EvidenceField.TITLE))
    if not title:
        return False
    headline = find_words(document, document.headline_spans)
    garbled_boxes = [
        word.box for word in headline if is_garbled(word, document, MIN_NAME_CONFIDENCE)
    ]
    title_box = max((word.box for word in title), key=lambda box: box.height)
    title_top = min(word.box.top for word in title)
    ceiling = _find_introduction_top(title, document)
    return any(
        box.page_index == title_box.page_index
        and box.top >= ceiling
        and box.height >= MIN_UNREAD_HEIGHT_SHARE * title_box.height
        and box.top < title_box.top + title_box.height + box.height
        and not _is_logo(box, title_top)
        for box in (*document.unread_boxes, *garbled_boxes)
    )


def _is_logo(box: PageBox, title_top: float) -> bool:
    """Whether `box` is too small for a title of its own and too far above to be part of one."""
    is_small = box.width < MAX_LOGO_WIDTH and box.height < MAX_LOGO_HEIGHT
    return is_small and title_top - box.top - box.height > MAX_LINE_GAP * box.height


def _find_introduction_top(title: Sequence[LayoutWord], document: PagedDocument) -> float:
    """Return the top of a "presents" just before the title, above which is only the organizer."""
    end = title[0].span.start
    start = max(0, end - CUE_WINDOW)
    match = INTRODUCTION_ENDING.search(fold_text(document.text[start:end]))
    words = find_words(document, [TextSpan(start + match.start(), end)]) if match else []
    return min((word.box.top for word in words), default=0)
