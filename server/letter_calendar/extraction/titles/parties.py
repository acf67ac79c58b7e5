"""Says whom an event is with, when its name is only a kind: "Eye exam at Lakeview Eye"."""

from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.titles.candidates import (
    CONFIDENT_SCORE,
    MAX_TITLE_LENGTH,
    Title,
    list_stems,
)
from letter_calendar.extraction.vocabulary.event_nouns import BOOKING_NOUN, SPECIALTY, TRADE_NOUN
from letter_calendar.extraction.vocabulary.title_cues import STAY_START

# A longer title says enough without the name of the business.
MAX_BARE_WORD_COUNT = 2


def name_stay(location: Location | None, scope: Scope) -> Title | None:
    anchor = scope.anchor
    if not anchor.end or not STAY_START.match(scope.analysis.get_text_before(anchor.mention.span)):
        return None
    host = _get_venue_name(location) or _get_sender_name(scope)
    return Title(f"Stay at {host}", None, CONFIDENT_SCORE, has_event_noun=True) if host else None


def add_party(title: Title, location: Location | None, scope: Scope) -> Title:
    """Say whom a generic event is with: its hospital department, its venue or its sender."""
    complete_score = max(title.score, CONFIDENT_SCORE)
    if trade := scope.anchor.sentence.search(TRADE_NOUN):
        return replace(title, text=f"{trade.group()} visit", score=complete_score)
    specialty = next(filter(None, (item.search(SPECIALTY) for item in scope.sentences)), None)
    if specialty and "appointment" in title.text.lower():
        return replace(title, text=f"{specialty.group()} appointment", score=complete_score)
    if venue := _get_venue_name(location):
        score = complete_score if BOOKING_NOUN.search(title.text.lower()) else title.score
        return replace(title, text=f"{restore_case(title.text)} at {venue}", score=score)
    sender = _get_sender_name(scope)
    return replace(title, text=f"{restore_case(title.text)} – {sender}") if sender else title


def add_business(title: Title, location: Location | None, scope: Scope) -> Title:
    """Add the venue to a short kind of event, if the venue is also the sender of a booking."""
    venue, sender = _get_venue_name(location), _get_sender_name(scope)
    is_bare = title.has_event_noun and len(title.text.split()) <= MAX_BARE_WORD_COUNT
    if not (is_bare and venue and sender and scope.is_sole):
        return title
    text = f"{restore_case(title.text)} at {venue}"
    is_business = list_stems(venue) & list_stems(sender) and list_stems(venue) - list_stems(
        title.text
    )
    return replace(title, text=text) if is_business and len(text) <= MAX_TITLE_LENGTH else title


def _get_venue_name(location: Location | None) -> str | None:
    return location.name if location and location.name[0].isalpha() else None


def _get_sender_name(scope: Scope) -> str | None:
    sender = scope.analysis.passage.sender
    return sender if sender and "@" not in sender else None
