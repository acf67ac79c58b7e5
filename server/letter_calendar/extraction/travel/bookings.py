"""Puts the legs, stays and rentals of a booking in place of the other readings of its text."""

from zoneinfo import ZoneInfo

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.merging import get_day
from letter_calendar.extraction.travel.itinerary import read_itinerary
from letter_calendar.extraction.travel.stays import read_stays
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, TextSpan
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.event_nouns import SPECIFIC_NOUN


def apply_bookings(
    events: list[ExtractedEvent], analysis: Analysis, mode: str | None, account_zone: ZoneInfo
) -> list[ExtractedEvent]:
    """Return what was booked, and those of `events` that are something else."""
    itinerary = read_itinerary(analysis, mode, account_zone) if mode else None
    stays = read_stays(analysis, account_zone, has_legs=itinerary is not None)
    booked = (itinerary.events if itinerary else []) + stays
    if not booked:
        return events
    spans = [span for event in booked for span in _list_time_spans(event)]
    spans += itinerary.spans if itinerary else []
    unread_starts = {span.start for span in itinerary.unread_spans} if itinerary else set()
    booked_days = {get_day(event.start) for event in booked}
    others = []
    for event in events:
        is_unread_leg = any(span.start in unread_starts for span in _list_time_spans(event))
        if is_unread_leg and get_day(event.start) not in booked_days:
            others.append(hold_reasons.hold_event(event, [hold_reasons.UNCERTAIN_LOCATION]))
        elif _is_separate(event, spans, bool(stays)):
            others.append(event)
    return booked + others


def _is_separate(event: ExtractedEvent, booked_spans: list[TextSpan], has_stay: bool) -> bool:
    """Whether `event` is neither the booking again nor a date of its small print."""
    starts = [span.start for span in _list_time_spans(event)]
    is_reused = [any(span.start <= start < span.end for span in booked_spans) for start in starts]
    title = event.title.lower()
    if travel.STAY_WORDS.search(title):
        return not has_stay and not all(is_reused)
    if any(is_reused) or hold_reasons.UNCERTAIN_TITLE in event.hold_reasons:
        return False
    is_occasion = not event.is_all_day or SPECIFIC_NOUN.search(title) is not None
    return is_occasion and not travel.TICKET_WORDS.search(title)


def _list_time_spans(event: ExtractedEvent) -> list[TextSpan]:
    return [item.span for item in event.evidence if item.span and item.field is EvidenceField.TIME]
