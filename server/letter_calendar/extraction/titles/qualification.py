"""Adds to a title that says too little: "Webinar" becomes "Webinar: Closing Month-End"."""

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
    DISCUSSION_NOUN,
    OUTING_NOUN,
    TITLED_NOUN,
    TOPICAL_NOUN,
    TRANSACTION_NOUN,
)
from letter_calendar.extraction.vocabulary.title_cues import GROUP_NOUN

# A longer name with all of the title's words replaces it, unless it has this many points less.
MAX_FULLER_NAME_DEFICIT = 4.0
# A kind or a name that is added to a title has this many points.
MIN_PART_POINTS = 2.5
# A title that has no topic, or no kind, takes one with this many points.
MIN_TOPIC_POINTS = 1.0
MAX_KIND_WORD_COUNT = 5
MAX_SHORT_WORD_COUNT = 2

STATED_EVIDENCE = {
    Evidence.LABELLED,
    Evidence.LOOSELY_LABELLED,
    Evidence.QUOTED,
    Evidence.FIXTURE,
    Evidence.TOPIC,
}
DISTANT_EVIDENCE = {Evidence.LIST_INTRODUCTION, Evidence.BELOW, Evidence.LINE_BELOW, Evidence.FAR}
NON_TOPIC_EVIDENCE = {
    Evidence.PAST_SENTENCE,
    Evidence.NOTICE,
    Evidence.LOCATIVE_PREPOSITION,
}
GENERIC_EVIDENCE = {Evidence.GENERIC, Evidence.VAGUE}
KIND_EVIDENCE = {Evidence.SPECIFIC_HEAD, Evidence.MODIFIED_HEAD, Evidence.SPECIFIC_WORD}


def qualify_title(title: Title, candidates: list[Candidate]) -> Title:
    """`title` is made from the first of `candidates`, and takes words from the others."""
    best, *others = candidates
    sound = [item for item in others if FLAWS.isdisjoint(item.evidence) or _is_group(item)]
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
            or title
        )
    if {Evidence.LABELLED, Evidence.TOPIC} <= best.evidence:
        occasions = [item for item in sound if Evidence.SUBJECT_EVENT in item.evidence]
        if joined := _add_kind(title, False, occasions):
            return joined
    if Evidence.SPECIFIC_HEAD in best.evidence or is_derived:
        return title
    has_kind = title.text != best.text or bool(best.evidence & (KIND_EVIDENCE | GENERIC_EVIDENCE))
    return _add_kind(title, has_kind and title.has_event_noun, sound) or title


def _is_group(candidate: Candidate) -> bool:
    """Whether the subject says who meets: "Litigation Team - weekly call"."""
    is_named = {Evidence.SUBJECT, Evidence.PROPER_NAME} <= candidate.evidence
    return is_named and candidate.evidence & FLAWS == {Evidence.AUDIENCE}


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
    is_name = candidate.evidence & {Evidence.SPECIFIC_HEAD, Evidence.MODIFIED_HEAD} or (
        candidate.has_event_noun and Evidence.LINE_NAME in candidate.evidence
    )
    if Evidence.SPECIFIC_HEAD in best.evidence and not is_name:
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
    is_named = not (lacks_topic(title.text) or is_broad(title.text))
    is_booking = BOOKING_KIND.match(title.text.lower()) is not None
    is_bare = is_vague(title.text) or TITLED_NOUN.fullmatch(title.text.lower())
    for name in others:
        if lacks_topic(name.text) or name.evidence & NON_TOPIC_EVIDENCE:
            continue
        if not (_is_subtitle(name, title) if is_named else _is_topic(name, title)):
            continue
        # "Booking" adds nothing to a name, and "Meeting" nothing to a name with a kind.
        if is_booking and Evidence.TOPIC not in name.evidence:
            is_name = is_bare or name.evidence & STATED_EVIDENCE
            return replace(title, text=name.text) if is_name else None
        if is_bare and name.evidence & KIND_EVIDENCE:
            return replace(title, text=name.text)
        if joined := _join_parts(title, title.text, name.text):
            return joined
    return None


def _is_topic(candidate: Candidate, title: Title) -> bool:
    """Whether `candidate` says what a title that is only a kind is about."""
    evidence = candidate.evidence
    is_evident = candidate.score >= MIN_TOPIC_POINTS
    if Evidence.TOPIC in evidence and evidence & {Evidence.DATE_CLAUSE, Evidence.SUBJECT}:
        return True
    is_named_group = " " in candidate.text and GROUP_NOUN.search(candidate.name.text)
    is_task = is_evident and Evidence.ACTION in evidence
    if (is_named_group or is_task) and Evidence.DATE_CLAUSE in evidence:
        return True
    is_part = Evidence.LINE_PART in evidence and candidate.name.may_be_proper
    if Evidence.SUBJECT in evidence and (Evidence.LINE_NAME in evidence or is_part):
        kind = title.text.lower()
        has_topic = DISCUSSION_NOUN.search(kind) or TOPICAL_NOUN.search(kind)
        is_proper = is_evident and Evidence.PROPER_NAME in evidence
        return bool(has_topic or is_proper or evidence & BODY_ECHOES)
    if not is_evident or Evidence.LIST_INTRODUCTION in evidence:
        return False
    signs = {Evidence.LINE_NAME, Evidence.ECHOES_SUBJECT, Evidence.PROPER_NAME}
    is_heading = bool(evidence & {Evidence.OWN_HEADING, Evidence.SECTION_HEADING}) and (
        Evidence.ONE_WORD not in evidence or is_part
    )
    return bool(evidence & STATED_EVIDENCE) or is_heading or len(evidence & signs) > 1


def _is_subtitle(candidate: Candidate, title: Title) -> bool:
    """Whether `candidate` adds to a title that has a topic: "Algebra Seminar: Knots"."""
    evidence = candidate.evidence
    if candidate.score < MIN_PART_POINTS or evidence & KIND_EVIDENCE:
        return False
    if evidence & STATED_EVIDENCE:
        is_aside = Evidence.TOPIC in evidence and Evidence.LABELLED not in evidence
        return not is_aside or " with " in title.text
    is_line = {Evidence.LINE_NAME, Evidence.PROPER_NAME} <= evidence
    if not is_line or Evidence.LIST_INTRODUCTION in evidence:
        return False
    is_confirmed = Evidence.ECHOES_SUBJECT in evidence or (
        Evidence.SUBJECT in evidence and bool(evidence & BODY_ECHOES)
    )
    if TITLED_NOUN.search(title.text.lower()):
        return is_confirmed or Evidence.HEADING_ABOVE in evidence
    # A newsletter's name is also both its subject and its first line, but no sentence uses it.
    is_used = bool(evidence & {Evidence.ECHOES_PROSE, Evidence.ECHOES_DATE_SENTENCE})
    return is_confirmed and is_used and len(title.text.split()) <= MAX_SHORT_WORD_COUNT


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
    is_passing = kind.evidence & {*DISTANT_EVIDENCE, Evidence.COMPLEMENT}
    if is_passing and not TITLED_NOUN.search(kind.name.text):
        return False
    min_points = MIN_TOPIC_POINTS if is_vague(kind.text) else MIN_PART_POINTS
    return kind.score >= min_points


def _join_parts(title: Title, kind: str, name: str) -> Title | None:
    """Return "kind: name", unless it is too long or one part repeats the other."""
    if kind.lower() == "meeting" and GROUP_NOUN.search(name.lower()):
        return replace(title, text=f"{name} meeting", has_event_noun=True)
    kind = _shorten_kind(kind, MAX_TITLE_LENGTH - len(f": {name}"))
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


def _shorten_kind(kind: str, max_length: int) -> str:
    """Drop the first words of "Leeds Alumni Networking Breakfast" until it fits."""
    words = kind.split()
    while len(words) > MAX_SHORT_WORD_COUNT and len(" ".join(words)) > max_length:
        if words[1].islower():
            break
        del words[0]
    return " ".join(words)
