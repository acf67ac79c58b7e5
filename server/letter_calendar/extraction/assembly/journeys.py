"""Marks the flights that were read from prose, whose times are local to unknown airports."""

from dataclasses import replace
from datetime import timedelta

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.vocabulary import travel

# The longest scheduled flight.
MAX_TRAVEL_TIME = timedelta(hours=19)


def mark_flight(draft: Draft, mode: str | None) -> Draft:
    is_flight = mode == travel.FLIGHT and travel.FLIGHT_TITLE.search(draft.title.text.lower())
    return replace(draft, is_flight=True) if is_flight else draft
