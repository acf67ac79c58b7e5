"""The parts of a ticket from which its legs are put together."""

from dataclasses import dataclass, replace

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.travel.clocks import Clock, Day, find_clocks, find_days
from letter_calendar.extraction.travel.fields import Stop
from letter_calendar.extraction.travel.lines import Line
from letter_calendar.extraction.travel.stops import find_stops
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import travel


@dataclass(frozen=True, eq=False)
class Ticket:
    analysis: Analysis
    lines: list[Line]
    clocks: list[Clock]
    days: list[Day]
    stops: list[Stop]

    def get_span(self, first_index: int, last_index: int) -> TextSpan:
        """Return the span of the lines between two indexes, which can be out of range."""
        last_line = self.lines[min(last_index, len(self.lines) - 1)]
        return TextSpan(self.lines[max(0, first_index)].excerpt.start, last_line.excerpt.end)


def read_ticket(lines: list[Line], analysis: Analysis, is_flight: bool) -> Ticket:
    clocks = find_clocks(lines)
    stops = find_stops(lines, clocks, analysis, is_flight) if clocks else []
    if not is_flight:
        stops = _mark_stations(stops)
    return Ticket(analysis, lines, clocks, find_days(lines, analysis), stops)


def _mark_stations(stops: list[Stop]) -> list[Stop]:
    """There is no list of stations, but a name that is labelled as one anywhere is one."""
    labelled = {stop.key for stop in stops if stop.side}
    return [
        replace(stop, is_well_known=True)
        if stop.key in labelled or travel.STATION_NOUN.search(stop.key)
        else stop
        for stop in stops
    ]
