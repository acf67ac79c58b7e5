"""A time of a passage, with what it is for."""

from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from enum import Enum, auto

from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.time_cues import START_VERB

# Refreshments begin at most this long before the main part of an event.
MAX_PRELUDE_LENGTH = timedelta(minutes=90)
# Doors open, or people are asked to arrive, at most this long before the start.
MAX_ARRIVAL_LEAD = timedelta(hours=2, minutes=30)


class TimeRole(Enum):
    # Members are singletons, and the hash of `Enum` is many times slower.
    __hash__ = object.__hash__

    PLAIN = auto()
    START = auto()
    ARRIVAL = auto()
    END = auto()
    SUPERSEDED = auto()
    UNRELATED = auto()


@dataclass(frozen=True)
class ClassifiedTime:
    mention: TimeMention
    sentence: Sentence
    role: TimeRole
    cue: str = ""
    """The word that decided the role, such as "doors"."""
    is_new_value: bool = False

    @property
    def span(self) -> TextSpan:
        return self.mention.span

    @property
    def value(self) -> time:
        return self.mention.start

    @property
    def is_main(self) -> bool:
        """Whether this can be the time at which an event itself starts."""
        return self.role in {TimeRole.PLAIN, TimeRole.START}

    @property
    def has_start_verb(self) -> bool:
        return self.role is TimeRole.START and START_VERB.match(self.cue) is not None

    def move_to_range_end(self) -> "ClassifiedTime":
        """Return the time at which the range ends, or this time if it is no range."""
        end = datetime.combine(date.min, self.value) + (self.mention.duration or timedelta())
        return replace(self, mention=replace(self.mention, start=end.time(), duration=None))

    @property
    def is_labelled(self) -> bool:
        return self.sentence.get_label_kind(self.span.start) in {LabelKind.TIME, LabelKind.DATE}


def measure_gap(first: ClassifiedTime, second: ClassifiedTime) -> timedelta:
    return datetime.combine(date.min, second.value) - datetime.combine(date.min, first.value)


def is_shortly_before(first: ClassifiedTime, second: ClassifiedTime) -> bool:
    return timedelta() < measure_gap(first, second) <= MAX_ARRIVAL_LEAD
