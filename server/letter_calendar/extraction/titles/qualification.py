"""Adds to a title that says too little: "Webinar" becomes "Webinar: Closing Month-End"."""

import re
from dataclasses import replace

from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.titles.candidates import (
    MAX_TITLE_LENGTH,
    Candidate,
    Title,
    is_broad,
    is_vague,
    lacks_topic,
    list_stems,
)
from letter_calendar.extraction.titles.evidence_groups import BODY_ECHOES, FLAWS
from letter_calendar.extraction.titles.form import DERIVED_EVIDENCE
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary.event_nouns import (
    BOOKING_KIND,
    OUTING_NOUN,
    TITLED_NOUN,
    TOPICAL_NOUN,
    TRANSACTION_NOUN,
)

# A longer name with all of the title's words replaces it, unless it has this many points less.
MAX_FULLER_NAME_DEFICIT = 4.0
# A kind or a name that is added to a title has this many points.
MIN_PART_POINTS = 2.5
# A title that has no topic, or no kind, takes one with this many points.
MIN_TOPIC_POINTS = 1.0
MAX_KIND_WORD_COUNT = 4
MAX_SHORT_WORD_COUNT = 2

# The " reminder: " or " on 3 May - " between a kind and its topic.
SUBTITLE_GAP = re.compile(r"[\w \x01\x02]{0,40}(?::| -+| \|) ")

STATED_EVIDENCE = {Evidence.LABELLED, Evidence.LOOSELY_LABELLED, Evidence.QUOTED, Evidence.FIXTURE}
DISTANT_EVIDENCE = {Evidence.LIST_INTRODUCTION, Evidence.BELOW, Evidence.LINE_BELOW, Evidence.FAR}
NON_TOPIC_EVIDENCE = {
    Evidence.FIELD,
    Evidence.PAST_SENTENCE,
    Evidence.NOTICE,
    Evidence.LOCATIVE_PREPOSITION,
}
GENERIC_EVIDENCE = {Evidence.GENERIC, Evidence.VAGUE}
KIND_EVIDENCE = {Evidence.SPECIFIC_HEAD, Evidence.MODIFIED_HEAD, Evidence.SPECIFIC_WORD}


def qualify_title(title: Title, candidates: list[Candidate]) -> Title:
    """`title` is made from the first of `candidates`, and takes words from the others."""
    best, *others = candidates
    sound = [item for item in others if FLAWS.isdisjoint(item.evidence)]
    is_derived = not DERIVED_EVIDENCE.isdisjoint(best.evidence)
    # The subject of an item with several events still names the one whose kind it has.
    wordings = [item for item in others if item.evidence & FLAWS <= {Evidence.SUBJECT_OF_SEVERAL}]
    if fuller := next(
        (item for item in wordings if not is_derived and _is_fuller(item, best)), None
    ):
        title = replace(title, text=fuller.text, has_event_noun=fuller.has_event_noun)
    if title.has_event_noun:
        title = (
            _add_destination(title, sound)
            or _add_name(title, sound)
            or _name_booking(title, sound)
            or _add_subject(title, sound)
            or title
        )
    if Evidence.SPECIFIC_HEAD in best.evidence or is_derived:
        return title
    has_kind = title.text != best.text or bool(best.evidence & (KIND_EVIDENCE | GENERIC_EVIDENCE))
    return _add_kind(title, has_kind and title.has_event_noun, sound) or title


def _is_fuller(candidate: Candidate, best: Candidate) -> bool:
    """Whether `candidate` is "Easter Hat Parade" where `best` is "Parade" or "Annual parade"."""
    words = _list_singular_words(candidate)
    is_close = candidate.score >= best.score - MAX_FULLER_NAME_DEFICIT
    if is_broad(best.text) and _is_narrower(candidate):
        return True
    if lacks_topic(best.text) and best.nouns and not lacks_topic(candidate.text):
        kind = best.nouns[-1].group().removesuffix("s")
        return kind in words and candidate.score >= MIN_TOPIC_POINTS
    if Evidence.SUBJECT_OF_SEVERAL in candidate.evidence and " and " in candidate.name.text:
        return False
    if Evidence.SPECIFIC_HEAD in best.evidence and not candidate.has_event_noun:
        return False
    return is_close and candidate.stems > best.stems and words > _list_singular_words(best)


def _is_narrower(candidate: Candidate) -> bool:
    """Whether `candidate` can be what "the ceremony" refers back to: "Junior Prizegiving"."""
    is_elsewhere = candidate.evidence & {*DISTANT_EVIDENCE, Evidence.SUBJECT_OF_SEVERAL}
    is_proper = {Evidence.MODIFIED_HEAD, Evidence.PROPER_NAME} <= candidate.evidence
    is_name = is_proper or (Evidence.SPECIFIC_HEAD in candidate.evidence and " " in candidate.text)
    return is_name and not is_elsewhere and candidate.score >= MIN_PART_POINTS


def _list_singular_words(candidate: Candidate) -> set[str]:
    return {word.removesuffix("s") for word in candidate.name.list_content_words()}


def _name_booking(title: Title, others: list[Candidate]) -> Title | None:
    """Turn "Appointment for Ada" into "Hearing test for Ada"."""
    booking = BOOKING_KIND.match(title.text.lower())
    kinds = (
        item
        for item in others
        if item.evidence & KIND_EVIDENCE and not item.evidence & DISTANT_EVIDENCE
        if item.score >= MIN_TOPIC_POINTS and not item.stems & list_stems(title.text)
    )
    kind = next(kinds, None) if booking else None
    if not booking or kind is None or len(kind.text.split()) > MAX_KIND_WORD_COUNT:
        return None
    text = kind.text + title.text[booking.end() :]
    return replace(title, text=text) if len(text) <= MAX_TITLE_LENGTH else None


def _add_destination(title: Title, others: list[Candidate]) -> Title | None:
    destination = next((item for item in others if Evidence.DESTINATION in item.evidence), None)
    if destination is None or not OUTING_NOUN.search(title.text.lower()):
        return None
    text = f"{title.text} to {destination.name.original}"
    return replace(title, text=text) if len(text) <= MAX_TITLE_LENGTH else None


def _add_name(title: Title, others: list[Candidate]) -> Title | None:
    """Say which one an event of some kind is: "Webinar: Closing Month-End"."""
    min_points = MIN_TOPIC_POINTS if lacks_topic(title.text) else MIN_PART_POINTS
    names = [item for item in others if item.score >= min_points and _is_name(item, title)]
    if lacks_topic(title.text) or " " not in title.text:
        names += [item for item in others if _is_subtitle(item, title)]
    is_booking = BOOKING_KIND.match(title.text.lower()) is not None
    is_bare = is_vague(title.text) or TITLED_NOUN.fullmatch(title.text.lower())
    for name in names:
        # "Booking" adds nothing to a name, and "Meeting" nothing to a name with a kind.
        is_superseded = is_booking or (is_bare and name.evidence & KIND_EVIDENCE)
        if is_superseded and (is_bare or name.evidence & STATED_EVIDENCE):
            return replace(title, text=name.text)
        if is_booking:
            return None
        if joined := _join_parts(title, title.text, name.text):
            return joined
    return None


def _add_subject(title: Title, others: list[Candidate]) -> Title | None:
    """Give a kind with no topic the name that its subject has: "Workshop: Beekeeping"."""
    if not (lacks_topic(title.text) or is_broad(title.text)) or " " in title.text:
        return None
    name = next((item for item in others if _is_topic(item, title)), None)
    return _join_parts(title, title.text, name.text) if name else None


def _is_topic(candidate: Candidate, title: Title) -> bool:
    evidence = candidate.evidence
    if lacks_topic(candidate.text) or Evidence.NOTICE in evidence:
        return False
    if {Evidence.SUBJECT, Evidence.LINE_NAME} <= evidence:
        # A workshop always has a topic, but a meeting can be arranged under any subject.
        has_topic = TOPICAL_NOUN.fullmatch(title.text.lower()) and not is_vague(title.text)
        return bool(has_topic or evidence & BODY_ECHOES)
    return {Evidence.ECHOES_SUBJECT, Evidence.PROPER_NAME} <= evidence


def _is_subtitle(candidate: Candidate, title: Title) -> bool:
    """Whether `candidate` is the "Tax for charities" of "Webinar reminder: Tax for charities"."""
    kind = title.excerpt
    return (
        {Evidence.SUBJECT, Evidence.LINE_PART} <= candidate.evidence
        and candidate.evidence.isdisjoint(NON_TOPIC_EVIDENCE)
        and kind is not None
        and SUBTITLE_GAP.fullmatch(kind.source.masked, kind.end, candidate.name.start) is not None
    )


def _is_name(candidate: Candidate, title: Title) -> bool:
    evidence = candidate.evidence
    if lacks_topic(candidate.text) or evidence & NON_TOPIC_EVIDENCE:
        return False
    if evidence & STATED_EVIDENCE:
        return lacks_topic(title.text) or not evidence & KIND_EVIDENCE
    if Evidence.LINE_NAME not in evidence or Evidence.LIST_INTRODUCTION in evidence:
        return False
    is_confirmed = Evidence.ECHOES_SUBJECT in evidence or (
        Evidence.SUBJECT in evidence and bool(evidence & BODY_ECHOES)
    )
    is_proper = Evidence.PROPER_NAME in evidence
    if lacks_topic(title.text):
        return is_confirmed or is_proper or Evidence.OWN_HEADING in evidence
    if evidence & KIND_EVIDENCE:
        return is_confirmed and "'s " in candidate.name.text
    if TITLED_NOUN.search(title.text.lower()):
        return is_proper and (is_confirmed or Evidence.HEADING_ABOVE in evidence)
    return is_confirmed and is_proper and len(title.text.split()) <= MAX_SHORT_WORD_COUNT


def _add_kind(title: Title, has_kind: bool, others: list[Candidate]) -> Title | None:
    """Say what kind of event a name is: "Thesis defence: Road Salt"."""
    kinds = (
        item
        for item in others
        if item.has_event_noun and _is_kind_evident(item, has_kind)
        if not TRANSACTION_NOUN.search(item.name.text)
        if not any(noun.group() in title.text.lower() for noun in item.nouns)
    )
    return next((_join_parts(title, kind.text, title.text) for kind in kinds), None)


def _is_kind_evident(kind: Candidate, has_kind: bool) -> bool:
    """A generic noun scores little, but says what the event is if the date follows it."""
    if has_kind or kind.evidence & {Evidence.ACTION, Evidence.PAST_SENTENCE}:
        return False
    if {Evidence.DATE_CLAUSE, Evidence.NEXT_TO_DATE} <= kind.evidence:
        return True
    if kind.evidence & DISTANT_EVIDENCE and not TITLED_NOUN.search(kind.name.text):
        return False
    min_points = MIN_TOPIC_POINTS if is_vague(kind.text) else MIN_PART_POINTS
    return kind.score >= min_points


def _join_parts(title: Title, kind: str, name: str) -> Title | None:
    """Return "kind: name", unless it is too long or one part repeats the other."""
    joined = f"{restore_case(kind)}: {restore_case(name)}"
    fits = len(joined) <= MAX_TITLE_LENGTH and len(kind.split()) <= MAX_KIND_WORD_COUNT
    is_repetitive = (
        list_stems(kind) & list_stems(name)
        or kind.lower() in name.lower()
        or name.lower() in kind.lower()
    )
    if not fits or is_repetitive or joined.count(": ") > 1:
        return None
    return replace(title, text=joined, has_event_noun=True)
