"""Operations on text spans."""

from bisect import bisect_left
from collections.abc import Sequence
from typing import Protocol, TypeVar

from letter_calendar.extraction.types import TextSpan


class Spanned(Protocol):
    @property
    def span(self) -> TextSpan: ...


SpannedT = TypeVar("SpannedT", bound=Spanned)


def select_within(items: Sequence[SpannedT], span: TextSpan) -> Sequence[SpannedT]:
    """Return the items that start inside `span`. `items` must be in text order."""
    first_index = bisect_left(items, span.start, key=lambda item: item.span.start)
    last_index = bisect_left(items, span.end, key=lambda item: item.span.start)
    return items[first_index:last_index]


def slice_text(text: str, span: TextSpan) -> str:
    return text[span.start : span.end]


def is_overlapping(first: TextSpan, second: TextSpan) -> bool:
    return first.start < second.end and second.start < first.end


def mask_spans(text: str, spans: Sequence[tuple[TextSpan, str]]) -> str:
    """Fill each span with its one-character mask. The length and the tabs stay as they are."""
    characters = list(text)
    for span, mask in spans:
        cells = text[span.start : span.end].split("\t")
        characters[span.start : span.end] = "\t".join(mask * len(cell) for cell in cells)
    return "".join(characters)
