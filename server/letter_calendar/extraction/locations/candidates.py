"""A candidate for an event's location, and the location that is chosen."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cached_property
from itertools import compress

from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.layout.excerpts import WORD, Excerpt
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.venue_nouns import ROOM_CODE, VENUE_NOUN
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

MAX_LOCATION_LENGTH = 150
MAX_ACRONYM_LENGTH = 4
# A location with a lower `score` is shown, and its event is held.
CONFIDENT_SCORE = 2.0

WEB_ADDRESS = re.compile(r"[\w.-]+\.(?:com|org|net|uk|ie|ca|au|nz)(?:/\S*)?", re.IGNORECASE)
LINE_OR_CELL_BREAK = re.compile(r",?[\n\t]+ *| [|•·] ")


@dataclass(frozen=True)
class Location:
    text: str
    span: TextSpan | None
    score: float
    """The margin over all other candidates together, as the base-2 logarithm of the odds."""

    @property
    def is_confident(self) -> bool:
        return self.score >= CONFIDENT_SCORE

    @property
    def name(self) -> str:
        """The text without its address."""
        return self.text.split(",")[0]


# Never changed, but not frozen, because a frozen one is slow to create.
@dataclass(eq=False)
class Candidate:
    text: str
    excerpt: Excerpt | None
    """None for the sender's name."""
    features: frozenset[Feature]

    def __post_init__(self) -> None:
        self.score = sum(feature.points for feature in self.features)

    @cached_property
    def words(self) -> frozenset[str]:
        return list_name_words(self.text)

    @cached_property
    def name_words(self) -> frozenset[str]:
        """The words before the address."""
        return list_name_words(self.text.split(",")[0]) if "," in self.text else self.words

    def add_features(self, features: Iterable[Feature]) -> "Candidate":
        return Candidate(self.text, self.excerpt, self.features.union(features))

    def has_all(self, *features: Feature) -> bool:
        return self.features.issuperset(features)

    def has_any(self, *features: Feature) -> bool:
        return not self.features.isdisjoint(features)


def list_name_words(text: str) -> frozenset[str]:
    return frozenset(WORD.findall(fold_text(text))) - STOP_WORDS


def select_features(conditions: Mapping[Feature, object]) -> frozenset[Feature]:
    """Return the features whose condition is truthy."""
    return frozenset(compress(conditions, conditions.values()))


def format_venue(venue: Excerpt) -> str:
    """Write `venue` on one line, with commas where it has line breaks or cells."""
    bounds = [
        venue.start,
        *(edge for match in venue.find_all(LINE_OR_CELL_BREAK) for edge in match.span()),
        venue.end,
    ]
    lines = [
        venue.slice(start, end).original.strip(" ,|")
        for start, end in zip(bounds[::2], bounds[1::2], strict=True)
    ]
    lines = [line for line in lines if line and not WEB_ADDRESS.fullmatch(line)] or lines
    text = ", ".join(map(_restore_line_case, filter(None, lines)))
    if len(text) > MAX_LOCATION_LENGTH:
        text = text[:MAX_LOCATION_LENGTH].rsplit(" ", 1)[0].rstrip(",")
    if text.count("(") > text.count(")"):
        text += ")"
    return text


def _restore_line_case(line: str) -> str:
    """An acronym and a room's code keep their capitals: "IITM", "EB 3321"."""
    is_acronym = line.isupper() and len(line) <= MAX_ACRONYM_LENGTH
    is_code = line.isupper() and ROOM_CODE.fullmatch(line.lower())
    return (
        line
        if (is_acronym or is_code) and not VENUE_NOUN.match(line.lower())
        else restore_case(line)
    )
