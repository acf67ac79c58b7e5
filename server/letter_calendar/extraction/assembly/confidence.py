"""Computes an event's confidence from named evidence, and lists the reasons to hold it."""

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks.commitment import check_commitment
from letter_calendar.extraction.assembly.checks.dates import check_date, check_series
from letter_calendar.extraction.assembly.checks.names import check_names
from letter_calendar.extraction.assembly.checks.times import check_time
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.types import HoldReason

# An event with no reason to hold it starts just above AUTO_FILE_THRESHOLD.
BASE_CONFIDENCE = 0.88
# Each independent confirmation: a weekday that agrees, a year, a repeat, a location.
CONFIRMATION_WEIGHT = 0.025


def compute_confidence(draft: Draft) -> float:
    """Return the confidence before any hold reason lowers it."""
    anchor = draft.scope.anchor
    confirmations = [
        anchor.mention.is_weekday_confirmed,
        anchor.mention.expression.year is not None,
        bool(anchor.repeats),
        draft.location is not None,
    ]
    return round(BASE_CONFIDENCE + CONFIRMATION_WEIGHT * sum(confirmations), 2)


def list_hold_reasons(draft: Draft) -> list[HoldReason]:
    """Return the reasons with the most important first."""
    start = draft.schedule.start
    return [
        *([hold_reasons.CHANGE_REASONS[draft.change_kind]] if draft.change_kind else []),
        *check_date(draft),
        *check_commitment(draft),
        *(check_time(draft, start) if start else [hold_reasons.MISSING_TIME]),
        *check_series(draft),
        *check_names(draft),
    ]
