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
    is_vague,
    list_stems,
)
from letter_calendar.extraction.titles.form import DERIVED_EVIDENCE
from letter_calendar.extraction.titles.parties import add_business, add_party
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary.event_nouns import TITLED_NOUN, TRANSACTION_NOUN

# A longer name with all of the title's words replaces it, unless it has this many points less.
MAX_FULLER_NAME_DEFICIT = 3.0
# A kind and a name make one title if both have this many points.
MIN_PART_POINTS = 3.5
# A title that has no topic, or no kind, takes one with this many points.
MIN_TOPIC_POINTS = 1.0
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
    Evidence.CREDIT,
    Evidence.HYPOTHETICAL,
    Evidence.AGENT,
    Evidence.EMPTY,
    Evidence.LETTERHEAD,
}
STATED_EVIDENCE = {Evidence.LABELLED, Evidence.LOOSELY_LABELLED, Evidence.QUOTED, Evidence.FIXTURE}
BODY_ECHOES = {Evidence.ECHOES_DATE_SENTENCE, Evidence.ECHOES_HEADING, Evidence.ECHOES_PROSE}
KIND_EVIDENCE = {Evidence.SPECIFIC_HEAD, Evidence.MODIFIED_HEAD, Evidence.SPECIFIC_WORD}


def qualify_title(
    title: Title, candidates: list[Candidate], location: Location | None, scope: Scope
) -> Title:
    if candidates:
        best, *others = candidates
        sound = [item for item in others if FLAWS.isdisjoint(item.evidence)]
        title = _use_fuller_name(title, best, sound)
        if title.has_event_noun:
            title = _add_name(title, sound)
        if Evidence.SPECIFIC_HEAD not in best.evidence and DERIVED_EVIDENCE.isdisjoint(
            best.evidence
        ):
            title = _add_kind(title, sound)
    qualify = add_party if is_vague(title.text) else add_business
    title = qualify(title, location, scope)
    if scope.anchor.date.role is DateRole.DEADLINE and "deadline" not in title.text.lower():
        return replace(title, text=f"Deadline: {title.text}")
    return title


def _use_fuller_name(title: Title, best: Candidate, others: list[Candidate]) -> Title:
    """Replace "Parade" with "Easter Hat Parade"."""
    if not DERIVED_EVIDENCE.isdisjoint(best.evidence):
        return title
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
    min_points = MIN_TOPIC_POINTS if is_vague(title.text) else MIN_PART_POINTS
    names = (
        item
        for item in others
        if item.score >= min_points and not is_vague(item.text) and _is_name(item, title)
    )
    name = next(names, None)
    return _join_parts(title, title.text, name.text) if name else title


def _is_name(candidate: Candidate, title: Title) -> bool:
    evidence = candidate.evidence
    if not KIND_EVIDENCE.isdisjoint(evidence):
        return is_vague(title.text)
    if not STATED_EVIDENCE.isdisjoint(evidence):
        return True
    if Evidence.LINE_NAME not in evidence or Evidence.NOTICE in evidence:
        return False
    is_confirmed = Evidence.ECHOES_SUBJECT in evidence or (
        Evidence.SUBJECT in evidence and not BODY_ECHOES.isdisjoint(evidence)
    )
    is_proper = Evidence.PROPER_NAME in evidence
    if TITLED_NOUN.search(title.text.lower()):
        return is_confirmed or is_proper
    return is_confirmed and (is_proper or is_vague(title.text))


def _add_kind(title: Title, others: list[Candidate]) -> Title:
    """Say what kind of event a name is: "Thesis defence: Road Salt"."""
    kinds = (
        item
        for item in others
        if item.has_event_noun and _is_kind_evident(item, title)
        if not TRANSACTION_NOUN.search(item.name.text)
        if not any(noun.group() in title.text.lower() for noun in item.nouns)
    )
    kind = next(kinds, None)
    return _join_parts(title, kind.text, title.text) if kind else title


def _is_kind_evident(kind: Candidate, title: Title) -> bool:
    """A generic noun scores little, but says what the event is if the date follows it."""
    if {Evidence.DATE_CLAUSE, Evidence.NEXT_TO_DATE} <= kind.evidence:
        return True
    min_points = MIN_PART_POINTS if kind.stems else MIN_TOPIC_POINTS
    return not title.has_event_noun and kind.score >= min_points


def _join_parts(title: Title, kind: str, name: str) -> Title:
    joined = f"{restore_case(kind)}: {restore_case(name)}"
    fits = len(joined) <= MAX_TITLE_LENGTH and len(kind.split()) <= MAX_KIND_WORD_COUNT
    is_new = list_stems(kind).isdisjoint(list_stems(name)) and joined.count(":") == 1
    is_new = is_new and name.lower() not in kind.lower() and kind.lower() not in name.lower()
    return replace(title, text=joined, has_event_noun=True) if fits and is_new else title
