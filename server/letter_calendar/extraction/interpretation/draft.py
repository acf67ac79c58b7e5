"""Everything that has been read about one event, before it becomes an `ExtractedEvent`."""

from dataclasses import dataclass

from letter_calendar.extraction.interpretation.locations import Location
from letter_calendar.extraction.interpretation.schedules import Schedule
from letter_calendar.extraction.interpretation.scopes import Scope
from letter_calendar.extraction.interpretation.series import Series
from letter_calendar.extraction.interpretation.titles import Title
from letter_calendar.extraction.types import ChangeKind


@dataclass(frozen=True)
class Draft:
    scope: Scope
    schedule: Schedule
    title: Title
    location: Location | None
    series: Series | None
    change_kind: ChangeKind | None
    is_flight: bool = False
