"""Decides whether an event's title is too doubtful to file."""

from letter_calendar.extraction.assembly.checks import wording
from letter_calendar.extraction.assembly.drafts import Draft

# About one title in eight just below this is wrong, and one in a hundred of all above it.
MIN_TITLE_LOG_ODDS = 2.35


def is_title_doubtful(draft: Draft) -> bool:
    title, passage = draft.title, draft.scope.analysis.passage
    if not title.is_confident:
        return True
    if title.excerpt and any(map(title.excerpt.overlaps, passage.headline_spans)):
        return False
    # A printed page sets its title apart, so rival phrases say less than they do in an email.
    return (
        (title.log_odds < MIN_TITLE_LOG_ODDS and not passage.is_document)
        or wording.is_from_other_clause(title.excerpt, draft.scope)
        or wording.is_title_a_complement(draft)
    )
