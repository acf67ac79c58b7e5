"""Puts the legs, stays and rentals of a booking in place of the other readings of its text."""

from zoneinfo import ZoneInfo

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.merging import get_day, is_same_time, list_spans
from letter_calendar.extraction.travel.itinerary import read_itinerary
from letter_calendar.extraction.travel.stays import read_stays
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, HoldReason, TextSpan
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.booking_status import TERMS_WORDS
from letter_calendar.extraction.vocabulary.event_nouns import SPECIFIC_NOUN

# These doubts about a replaced event are also doubts about the booking.
INHERITED_REASONS = {hold_reasons.PROMOTION, hold_reasons.YEAR_CONFLICT}


def apply_bookings(
    events: list[ExtractedEvent],
    passage_reasons: list[HoldReason],
    analysis: Analysis,
    mode: str | None,
    account_zone: ZoneInfo,
) -> list[ExtractedEvent]:
    """Return what was booked, and those of `events` that are something else."""
    itinerary = read_itinerary(analysis, mode, account_zone) if mode else None
    stays = read_stays(analysis, account_zone, has_legs=itinerary is not None)
    if not itinerary and not stays:
        return events
    # Without a hotel or a desk, the dates can be those of a camp or a conference.
    is_located = any(stay.location for stay in stays)
    unlocated = [] if is_located else stays
    booked = (itinerary.events if itinerary else []) + (stays if is_located else [])
    spans = [span for event in booked for span in list_spans(event, EvidenceField.TIME)]
    spans += itinerary.spans if itinerary else []
    reasons, others = list(passage_reasons), []
    for event in events:
        if _starts_within(event, spans):
            reasons += event.hold_reasons
        elif not booked or not _is_part_of_booking(event, booked, analysis):
            is_unread_leg = itinerary and _starts_within(event, itinerary.unread_spans)
            doubts = [hold_reasons.UNCERTAIN_LOCATION] if is_unread_leg else []
            others.append(hold_reasons.hold_event(event, doubts + _list_doubts(event, unlocated)))
    inherited = [reason for reason in reasons if reason in INHERITED_REASONS]
    return [hold_reasons.hold_event(event, inherited) for event in booked] + others


def _starts_within(event: ExtractedEvent, spans: list[TextSpan]) -> bool:
    starts = [item.start for item in list_spans(event, EvidenceField.TIME)]
    return any(span.start <= start < span.end for start in starts for span in spans)


def _list_doubts(event: ExtractedEvent, unlocated: list[ExtractedEvent]) -> list[HoldReason]:
    """Return the doubts about a stay without a location, if `event` was read from its dates."""
    return [
        reason
        for stay in unlocated
        if _starts_within(event, list_spans(stay, EvidenceField.TIME)) and not event.change_kind
        for reason in stay.hold_reasons
        if reason is not hold_reasons.UNCERTAIN_TITLE or not event.location
    ]


def _is_part_of_booking(
    event: ExtractedEvent, booked: list[ExtractedEvent], analysis: Analysis
) -> bool:
    """Whether `event` states a start or an end of the booking again, or is a date of its terms."""
    spans = list_spans(event, EvidenceField.TIME)
    if not spans:
        return False
    sentence, title = analysis.get_sentence(spans[0]), event.title.lower()
    bounds = [bound for item in booked for bound in (item.start, item.end) if bound]
    if any(is_same_time(event.start, bound) or event.start == get_day(bound) for bound in bounds):
        is_named = sentence.search(travel.BOOKING_TITLE) or not sentence.search(SPECIFIC_NOUN)
        return bool(is_named or not sentence.is_prose)
    has_own_location = any(map(sentence.overlaps, list_spans(event, EvidenceField.LOCATION)))
    if event.change_kind or (has_own_location and sentence.is_prose):
        return False
    is_bare_date = event.is_all_day and not (sentence.is_prose or sentence.search(SPECIFIC_NOUN))
    lead = analysis.get_text_before(spans[0])
    return is_bare_date or TERMS_WORDS.search(f"{title}\n{lead}") is not None
