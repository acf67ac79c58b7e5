"""Doubts about an event's location, or about its having none."""

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.layout.nouns import has_street, has_venue_noun
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.premises import describe_visit
from letter_calendar.extraction.vocabulary.location_cues import REMOTE_EVENT
from letter_calendar.extraction.vocabulary.travel import DEPARTURE_WORD

# A location with lower log odds is held.
MIN_LOCATION_SCORE = 1.75
# The same for having no location.
MIN_ABSENCE_SCORE = 2.75
# The same, if the event is a call or comes to the reader's home.
MIN_VENUELESS_SCORE = 1.75
# How many sentences on either side of the date can make the event a call.
REMOTE_RADIUS = 2
MAX_SHORT_SENTENCE_COUNT = 15


def is_location_doubtful(draft: Draft) -> bool:
    if draft.location:
        return draft.location.score < MIN_LOCATION_SCORE
    scope, start = draft.scope, draft.schedule.start
    # A timed event on a letter or a flyer nearly always has a place, and so does a departure.
    if start and (scope.analysis.passage.is_document or DEPARTURE_WORD.match(start.cue)):
        return True
    if _needs_no_venue(draft):
        return draft.absence_score < MIN_VENUELESS_SCORE
    # A long item, or one with several events, can give the place far from the date.
    is_large = not scope.is_sole or len(scope.analysis.sentences) > MAX_SHORT_SENTENCE_COUNT
    is_unread = (start and is_large and has_venue_noun(scope.analysis.whole)) or any(
        map(has_street, scope.sentences)
    )
    return bool(is_unread) or draft.absence_score < MIN_ABSENCE_SCORE


def _needs_no_venue(draft: Draft) -> bool:
    """Whether the event is a call, a delivery or a visit to the reader."""
    close = draft.scope.list_close(REMOTE_RADIUS)
    return (
        REMOTE_EVENT.search(draft.title.text.lower()) is not None
        or any(item.search(REMOTE_EVENT) for item in close)
        or describe_visit(draft.scope) is Feature.OFF_PREMISES
    )
