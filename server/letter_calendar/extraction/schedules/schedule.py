"""The times that have been chosen for one event."""

from dataclasses import dataclass

from letter_calendar.extraction.grammar.durations import DurationMention
from letter_calendar.extraction.roles.times import ClassifiedTime


@dataclass(frozen=True)
class Schedule:
    start: ClassifiedTime | None = None
    arrival: ClassifiedTime | None = None
    end: ClassifiedTime | None = None
    duration: DurationMention | None = None
    alternatives: tuple[ClassifiedTime, ...] = ()
    """Further start times in a list with `start`."""
    rivals: tuple[ClassifiedTime, ...] = ()
    """Other times that could be the start."""
    superseded: ClassifiedTime | None = None
    is_start_remote: bool = False
    """True when nothing ties `start` to the date but the lack of any other time."""
    is_start_corroborated: bool = False
    """True when another sentence repeats `start`, or when it opens a running order."""
    is_end_doubtful: bool = False
