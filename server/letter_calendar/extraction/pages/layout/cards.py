"""Finds a row of cards: dates side by side, each above the lines that describe its event."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from letter_calendar.extraction.pages.layout.bands import (
    Band,
    flatten_bands,
    measure_gap,
    split_into_columns,
)
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.vocabulary import NAMED_DATE, WEEKDAY, YEAR

# In ems; enough for a picture between a card's date and its text.
MAX_CARD_GAP = 8

DATE_HEADING = re.compile(
    rf"(?:(?:{WEEKDAY}[.,]? )?(?:{NAMED_DATE})(?:,? {YEAR})?|{WEEKDAY}):?", re.IGNORECASE
)


@dataclass(frozen=True)
class CardRow:
    start: int
    """The index of the band of dates."""
    end: int
    """The index of the first band below the cards."""
    cards: list[list[Line]]
    """From left to right, including any sidebar to the right of them."""


def find_card_row(bands: Sequence[Band]) -> CardRow | None:
    for start, headings in enumerate(bands):
        # Under columns of text, the dates are in the middle of cards that start with a name.
        is_under_columns = start > 0 and len(split_into_columns(bands[start - 1])) > 1
        if is_under_columns or not _is_heading_row(headings):
            continue
        end = start + 1
        while end < len(bands) and _continues_cards(bands[start:end], bands[end]):
            end += 1
        cards = split_into_columns(flatten_bands(bands[start:end]))
        if all(len(card) > 1 for card in cards):
            return CardRow(start, end, cards)
    return None


def _is_heading_row(band: Band) -> bool:
    return len(split_into_columns(band)) == len(band) > 1 and all(
        DATE_HEADING.fullmatch(line.text) for line in band
    )


def _continues_cards(bands: Sequence[Band], band: Band) -> bool:
    """A line across two cards, between them or to their left, such as a row's label, ends them."""
    if measure_gap(bands[-1], band) > MAX_CARD_GAP or _is_heading_row(band):
        return False
    headings = bands[0]
    columns = split_into_columns(flatten_bands([*bands, band]))[: len(headings)]
    return all(sum(line in headings for line in column) == 1 for column in columns)
