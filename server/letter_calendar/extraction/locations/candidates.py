"""A candidate for an event's location, and the location that is chosen."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cached_property
from itertools import compress
from operator import attrgetter

from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.layout.excerpts import WORD, Excerpt
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

get_points = attrgetter("points")


@dataclass(frozen=True)
class Location:
    text: str
    span: TextSpan | None
    score: float
    """The margin over all other candidates together, as log odds."""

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
        self.score = sum(map(get_points, self.features))

    @property
    def start(self) -> int:
        """The position in the text, where the sender comes first."""
        return self.excerpt.start if self.excerpt else 0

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
