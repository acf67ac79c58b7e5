"""Completes a location with the parts of the same place that the item gives elsewhere."""

from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.candidates import MAX_LOCATION_LENGTH, Candidate
from letter_calendar.extraction.locations.identity import has_name_of, is_same_venue


def list_parts(best: Candidate, candidates: list[Candidate]) -> list[Candidate]:
    """Return the candidates to write, in order. `candidates` has the highest score first."""
    if best.has_any(features.ONLINE):
        return [next((item for item in candidates if item.has_any(features.PLATFORM)), best)]
    return [best]
