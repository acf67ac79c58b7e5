"""Adds to a title that says too little: "Appointment" becomes "Appointment at Larch Dental"."""

from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.titles.candidates import (
    MAX_TITLE_LENGTH,
    Candidate,
    Title,
    list_stems,
)
from letter_calendar.extraction.titles.parties import add_business, add_party, name_stay
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary.event_nouns import TRANSACTION_NOUN

# A longer name with all of the title's words replaces it, unless it has this many points less.
MAX_FULLER_NAME_DEFICIT = 3.0
# A kind and a name make one title if both have this many points.
MIN_PART_POINTS = 3.5
MAX_KIND_WORD_COUNT = 4
# With any of these, a candidate is no name to add to a title.
FLAWS = {
    Evidence.CLAUSE,
    Evidence.CODE,
    Evidence.PAPERWORK,
    Evidence.LOCATION,
    Evidence.VENUE,
    Evidence.BACKGROUND,
    Evidence.PERIODICAL,
    Evidence.SUBJECT_OF_SEVERAL,
    Evidence.PAST_SENTENCE,
    Evidence.CAUSE,
    Evidence.PROMOTED,
    Evidence.AUDIENCE,
    Evidence.ORGANIZATION,
    Evidence.SENDER,
}
NAME_EVIDENCE = {Evidence.LINE_NAME, Evidence.LABELLED, Evidence.QUOTED}


def qualify_title(
    title: Title, candidates: list[Candidate], location: Location | None, scope: Scope
) -> Title:
    if stay := name_stay(location, scope):
        return stay
    sound = [item for item in candidates[1:] if FLAWS.isdisjoint(item.evidence)]
    if candidates:
        title = _use_fuller_name(title, candidates[0], sound)
        title = _add_name(title, sound) if title.has_event_noun else _add_kind(title, sound)
    if list_stems(title.text):
        title = add_business(title, location, scope)
    else:
        title = add_party(title, location, scope)
    if scope.anchor.date.role is DateRole.DEADLINE and "deadline" not in title.text.lower():
        return replace(title, text=f"Deadline: {title.text}")
    return title


def _use_fuller_name(title: Title, best: Candidate, others: list[Candidate]) -> Title:
    """Replace "Parade" with "Easter Hat Parade"."""
    words = _list_singular_words(best)
    fuller = (
        item
        for item in others
        if item.score >= best.score - MAX_FULLER_NAME_DEFICIT
        and item.stems > best.stems
        and _list_singular_words(item) > words
    )
    name = next(fuller, None)
    if name is None:
        return title
    return replace(title, text=name.text, has_event_noun=name.has_event_noun)


def _list_singular_words(candidate: Candidate) -> set[str]:
    return {word.removesuffix("s") for word in candidate.name.list_content_words()}


def _add_name(title: Title, others: list[Candidate]) -> Title:
    """Say which one an event of some kind is: "Webinar: Closing Month-End"."""
    names = (
        item
        for item in others
        if not item.has_event_noun and not NAME_EVIDENCE.isdisjoint(item.evidence)
        if item.stems and item.score >= MIN_PART_POINTS
    )
    name = next(names, None)
    return _join_parts(title, title.text, name.text) if name else title


def _add_kind(title: Title, others: list[Candidate]) -> Title:
    """Say what kind of event a bare name is: "Thesis defence: Road Salt"."""
    kinds = (
        item
        for item in others
        if item.has_event_noun and _is_kind_evident(item)
        if not TRANSACTION_NOUN.search(item.name.text) and item.name.text not in title.text.lower()
    )
    kind = next(kinds, None)
    return _join_parts(title, kind.text, title.text) if kind else title


def _is_kind_evident(kind: Candidate) -> bool:
    """A generic noun scores little, but says what the event is if the date's clause has it."""
    return (
        kind.score >= MIN_PART_POINTS
        or {Evidence.DATE_CLAUSE, Evidence.NEXT_TO_DATE} <= kind.evidence
    )


def _join_parts(title: Title, kind: str, name: str) -> Title:
    joined = f"{restore_case(kind)}: {restore_case(name)}"
    fits = len(joined) <= MAX_TITLE_LENGTH and len(kind.split()) <= MAX_KIND_WORD_COUNT
    is_new = list_stems(kind).isdisjoint(list_stems(name)) and joined.count(":") == 1
    return replace(title, text=joined) if fits and is_new else title
