"""A candidate for an event's location, and the scale on which candidates are scored."""

import re
from dataclasses import dataclass

from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.types import TextSpan

MAX_LOCATION_LENGTH = 150

# How strongly each kind of evidence says that a text is the event's place.
LABELLED_SCORE = 11.0
"""The value of "Where:"."""
VENUE_SCORE = 9.0
"""A name with a venue noun, or an address."""
ROOM_CODE_SCORE = 8.5
ONLINE_SCORE = 7.5
NAME_SCORE = 7.0
"""A name that is only capitalized: "at Slow Loris"."""
PREMISES_SCORE = 5.25
"""The business that a booking is with."""
VAGUE_SCORE = 5.0
"""A town, or a bare "at home"."""

# A location that scores less is shown, and its event is held.
CONFIDENT_SCORE = 5.1
# A candidate that scores less is more likely some other place that the item mentions.
MIN_SCORE = 3.0

LINE_OR_CELL_BREAK = re.compile(r",?[\n\t]+ *")


@dataclass(frozen=True)
class Location:
    text: str
    span: TextSpan | None
    score: float

    @property
    def is_confident(self) -> bool:
        return self.score >= CONFIDENT_SCORE

    @property
    def name(self) -> str:
        """The text without its address."""
        return self.text.split(",")[0]


@dataclass(frozen=True)
class ScoredName:
    name: Excerpt
    score: float


def create_location(venue: Excerpt, score: float) -> Location:
    """Write `venue` on one line, with commas where it has line breaks or cells."""
    bounds = [
        venue.start,
        *(edge for match in venue.find_all(LINE_OR_CELL_BREAK) for edge in match.span()),
        venue.end,
    ]
    lines = [
        venue.slice(start, end).original
        for start, end in zip(bounds[::2], bounds[1::2], strict=True)
    ]
    text = ", ".join(filter(None, lines))
    if len(text) > MAX_LOCATION_LENGTH:
        text = text[:MAX_LOCATION_LENGTH].rsplit(" ", 1)[0].rstrip(",")
    if text.count("(") > text.count(")"):
        text += ")"
    return Location(restore_case(text), venue.span, score)
