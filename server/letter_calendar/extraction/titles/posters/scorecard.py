"""Scores each name on a poster by the evidence that it is the event's."""

import math
import re
from collections import Counter
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.nouns import is_address, is_venue
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.titles.posters.names import Name, Role
from letter_calendar.extraction.vocabulary import poster_cues
from letter_calendar.extraction.vocabulary.labels import LabelKind

# Shares of the page's height.
UPPER_PART_BOTTOM = 0.55
FOOTER_TOP = 0.8
MIN_LEGIBILITY = 0.6
MAX_SHORT_NAME_LENGTH = 4
MAX_NAME_WORD_COUNT = 9
MAX_VENUE_WORD_COUNT = 7
MIN_ECHOED_WORD_LENGTH = 4
MIN_ECHOED_SHARE = 0.5

ANNOUNCING_VERB = re.compile(r" (?:is|are) ")


class Cue(Enum):
    EVENT_NOUN = auto()
    INTRODUCED = auto()
    TITLE_LABEL = auto()
    ECHOED = auto()
    BOLD = auto()
    UPPER_PART = auto()
    FOOTER = auto()
    ORGANIZER = auto()
    INTRODUCER = auto()
    VENUE = auto()
    VENUE_WORD = auto()
    LOCATION = auto()
    SLOGAN = auto()
    QUESTION = auto()
    CREDIT = auto()
    DETAIL = auto()
    OTHER_LABEL = auto()
    LIST = auto()
    SENTENCE = auto()
    DATED = auto()
    SINGLE_WORD = auto()
    SHORT = auto()
    LONG = auto()
    TAGLINE = auto()
    ILLEGIBLE = auto()
    LOWER_CASE = auto()


POINTS_PER_DOUBLED_SIZE = 3.0
POINTS = {
    Cue.EVENT_NOUN: 2.5,
    Cue.INTRODUCED: 1.5,
    Cue.TITLE_LABEL: 4.0,
    Cue.ECHOED: 1.0,
    Cue.BOLD: 0.5,
    Cue.UPPER_PART: 1.0,
    Cue.FOOTER: -1.5,
    Cue.ORGANIZER: -1.5,
    Cue.INTRODUCER: -2.0,
    Cue.VENUE: -4.0,
    Cue.VENUE_WORD: -1.5,
    Cue.LOCATION: -2.5,
    Cue.SLOGAN: -6.0,
    Cue.QUESTION: -1.5,
    Cue.CREDIT: -3.0,
    Cue.DETAIL: -4.0,
    Cue.OTHER_LABEL: -3.0,
    Cue.LIST: -2.0,
    Cue.SENTENCE: -2.0,
    Cue.DATED: -1.0,
    Cue.SINGLE_WORD: -2.0,
    Cue.SHORT: -2.5,
    Cue.LONG: -0.5,
    Cue.TAGLINE: -1.5,
    Cue.ILLEGIBLE: -3.0,
    Cue.LOWER_CASE: -1.5,
}
CONFIRMATIONS = frozenset({Cue.EVENT_NOUN, Cue.INTRODUCED, Cue.TITLE_LABEL, Cue.ECHOED})
OTHER_PURPOSES = frozenset(
    {
        Cue.INTRODUCER,
        Cue.VENUE,
        Cue.LOCATION,
        Cue.SLOGAN,
        Cue.CREDIT,
        Cue.DETAIL,
        Cue.OTHER_LABEL,
        Cue.LIST,
        Cue.ILLEGIBLE,
    }
)


@dataclass(frozen=True)
class ScoredName:
    name: Name
    cues: frozenset[Cue]

    @cached_property
    def score(self) -> float:
        return POINTS_PER_DOUBLED_SIZE * math.log2(self.name.size) + sum(
            POINTS[cue] for cue in self.cues
        )

    @property
    def is_confirmed(self) -> bool:
        """Whether the wording, and not only the type, says that this is the event's name."""
        return not self.cues.isdisjoint(CONFIRMATIONS)

    @property
    def is_plain(self) -> bool:
        """Whether the line is legible and has no purpose other than to name something."""
        return self.cues.isdisjoint(OTHER_PURPOSES)


def score_names(names: list[Name], location: Location | None, scope: Scope) -> list[ScoredName]:
    """Return `names` with their evidence, the best first."""
    word_counts = Counter(scope.analysis.whole.list_content_words())
    max_size = max((name.size for name in names), default=0)
    scored = []
    for name in names:
        checks = (
            _check_layout(name)
            | _check_wording(name, word_counts)
            | _check_role(name, name.size == max_size, location, scope)
        )
        scored.append(
            ScoredName(name, frozenset(cue for cue, applies in checks.items() if applies))
        )
    return sorted(scored, key=lambda item: -item.score)


def _check_layout(name: Name) -> dict[Cue, object]:
    line, line_excerpt = name.line, name.line_excerpt
    return {
        Cue.BOLD: line.is_bold,
        Cue.UPPER_PART: line.box.top < UPPER_PART_BOTTOM,
        Cue.FOOTER: line.box.top > FOOTER_TOP,
        Cue.ILLEGIBLE: line.legibility < MIN_LEGIBILITY,
        Cue.INTRODUCED: name.role is Role.INTRODUCED,
        Cue.INTRODUCER: name.role is Role.INTRODUCER,
        Cue.TITLE_LABEL: name.role is Role.LABELLED,
        Cue.DATED: (line_excerpt.has_date and not name.excerpt.has_date) or line_excerpt.has_time,
    }


def _check_wording(name: Name, word_counts: Counter[str]) -> dict[Cue, object]:
    excerpt = name.excerpt
    words = [word for word in excerpt.list_content_words() if len(word) >= MIN_ECHOED_WORD_LENGTH]
    echoed_count = sum(word_counts[word] > words.count(word) for word in words)
    return {
        Cue.EVENT_NOUN: name.has_event_noun and name.role is not Role.INTRODUCER,
        Cue.ECHOED: words and echoed_count >= MIN_ECHOED_SHARE * len(words),
        Cue.SINGLE_WORD: name.word_count == 1,
        Cue.SHORT: len(excerpt.text) <= MAX_SHORT_NAME_LENGTH and not name.has_event_noun,
        Cue.LIST: len(poster_cues.LIST_SEPARATOR.findall(excerpt.text)) > 1,
        Cue.LONG: name.word_count > MAX_NAME_WORD_COUNT,
        Cue.TAGLINE: excerpt.match(poster_cues.TAGLINE),
        Cue.LOWER_CASE: excerpt.original[0].islower(),
    }


def _check_role(
    name: Name, is_largest: bool, location: Location | None, scope: Scope
) -> dict[Cue, object]:
    excerpt, line = name.excerpt, name.line_excerpt
    sentence = scope.analysis.get_sentence(excerpt)
    is_location = location and location.span and excerpt.overlaps(location.span)
    is_organizer = poster_cues.ORGANIZER.search(excerpt.text)
    is_cut_out = name.ends_with_event_noun and excerpt.match_after(ANNOUNCING_VERB)
    is_call = name.role is not Role.INTRODUCED and poster_cues.SLOGAN.fullmatch(line.text)
    is_event = name.ends_with_event_noun or excerpt.search(poster_cues.OUTING_ENDING)
    is_venue_name = is_venue(excerpt) and not is_organizer and not is_event
    is_location_name = (is_venue_name and name.word_count <= MAX_VENUE_WORD_COUNT) or is_address(
        excerpt
    )
    is_detail = excerpt.search(poster_cues.DETAIL) and not name.ends_with_event_noun
    # A label on the line above does not reach the page's largest type.
    is_label_distant = is_largest and line.start == sentence.start and ":" not in line.text
    kind = None if is_label_distant else sentence.get_label_kind(excerpt.end - 1)
    # "Repair Café" is no place if the page names another.
    is_elsewhere = is_largest and location and not is_location and not is_address(excerpt)
    return {
        Cue.VENUE: is_location_name and not is_elsewhere,
        Cue.VENUE_WORD: is_location_name and is_elsewhere,
        Cue.LOCATION: is_location and not is_location_name,
        Cue.ORGANIZER: is_organizer,
        Cue.SLOGAN: is_call and not is_cut_out,
        Cue.QUESTION: line.text.endswith("?"),
        Cue.CREDIT: excerpt.match(poster_cues.CREDIT),
        Cue.DETAIL: is_detail or line.text.startswith("@"),
        Cue.OTHER_LABEL: kind not in {None, LabelKind.TITLE} and name.role is not Role.INTRODUCED,
        Cue.SENTENCE: sentence.is_prose and name.role is None and not line.text.endswith("?"),
    }
