"""Finds the places that stand alone or between separators: "Saturday, 7pm, The Saffron Door"."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.names import read_name, split_parts
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_address, is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.addresses import (
    extend_in_line,
    extend_over_lines,
    has_street,
    is_numbered_name,
)
from letter_calendar.extraction.locations.candidates import (
    NAME_SCORE,
    ROOM_CODE_SCORE,
    VAGUE_SCORE,
    VENUE_SCORE,
    ScoredName,
)
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.venue_nouns import (
    INSTITUTION,
    ROOM_CODE,
    VAGUE_VENUE,
    VENUE_NOUN,
)
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

# A position is slightly weaker evidence than a preposition, and much weaker for an unknown name.
VENUE_PENALTY = 0.25
NAME_PENALTY = 1.0
PARENTHESIS_PENALTY = 1.0
INSTITUTION_PENALTY = 2.0
# "Adam Hall" can be a person, but "423 Seavy Street" is a place.
ADDRESS_BONUS = 0.5
# Above the greeting or in the subject, a place is more often the sender than the venue.
LETTERHEAD_PENALTY = 3.0
# Fields whose value can go on to name a place: "When: 7pm, Town Hall".
OPEN_KINDS = {None, LabelKind.DATE, LabelKind.TIME, LabelKind.TITLE}

# The "7pm, " of "7pm, Town Hall"
TIME_BEFORE = re.compile(r"[\x01\x02] ?[,|\t(-] ?\Z")
# "Still Room 12", after a change of time
UNCHANGED_LEAD = re.compile(r"still (?=[^,]+\Z)")
TOWN_AFTER = re.compile(r" (?:in|on) ")


@dataclass(frozen=True)
class Position:
    """Where a part stands in relation to the event's date and time."""

    follows_time: bool
    """Directly after a date or a time, on its line."""
    follows_name: bool
    """After other words on the date's own line, which can be the title."""
    is_whole_line: bool
    is_below_time: bool
    """Alone on the line below a date or a time."""


def find_fragments(text: Excerpt, sentence: Sentence, scope: Scope) -> Iterator[ScoredName]:
    is_own = sentence is scope.anchor.sentence
    if (
        is_button(sentence)
        or sentence.text.endswith(":")
        or (sentence.is_prose and not (is_own or text.has_time or is_address(text)))
    ):
        return
    for index, part in enumerate(split_parts(text)):
        venue = _read_whole_name(part)
        if venue is None or sentence.get_label_kind(part.start) not in OPEN_KINDS:
            continue
        is_whole_line = (
            not is_own and sentence.is_whole_line and extend_in_line(part, text.end) == text.trim()
        )
        position = Position(
            follows_time=TIME_BEFORE.search(part.get_text_before(4)) is not None,
            follows_name=is_own and index > 0,
            is_whole_line=is_whole_line,
            is_below_time=is_whole_line and _is_below_time(sentence, scope),
        )
        if _is_used_as_venue(venue, position):
            yield ScoredName(
                venue,
                VENUE_SCORE
                + ADDRESS_BONUS * is_address(venue)
                - _penalize_venue(venue, sentence, scope),
            )
        elif score := _score_name(venue, position, text, scope):
            yield ScoredName(venue, score)


def _read_whole_name(part: Excerpt) -> Excerpt | None:
    """Return `part` if it is one name, or its name if only a town follows: "Limani in Leeds"."""
    if lead := part.match(UNCHANGED_LEAD):
        part = part.slice(lead.end())
    name = read_name(part)
    if (
        name is None
        or name.text.startswith(("same ", "usual "))
        or not SENTENCE_WORDS.isdisjoint(part.text.split())
    ):
        return None
    is_whole = name.end == part.end or (name.is_capitalized and name.match_after(TOWN_AFTER))
    return part.slice(end=name.end) if is_whole else None


def _is_below_time(sentence: Sentence, scope: Scope) -> bool:
    return any(
        above.block_index == sentence.block_index
        and not above.is_prose
        and above.is_whole_line
        and (above.has_date or above.has_time)
        for above in scope.analysis.list_above(sentence, 1)
    )


def _is_used_as_venue(venue: Excerpt, position: Position) -> bool:
    noun = venue.text.removeprefix("the ")
    if VAGUE_VENUE.fullmatch(noun):
        return False
    if VENUE_NOUN.fullmatch(noun) and not (
        position.follows_time or position.is_below_time or position.follows_name
    ):
        return False
    if position.is_below_time and venue.is_capitalized and venue.search(VENUE_NOUN):
        return not find_event_nouns(venue) or is_venue(venue)
    return is_venue(venue, is_expected=position.follows_time and position.follows_name)


def _penalize_venue(venue: Excerpt, sentence: Sentence, scope: Scope) -> float:
    is_above_greeting = sentence.index < scope.anchor.sentence.index and any(
        item.is_greeting and item.index > sentence.index for item in scope.nearby
    )
    is_letterhead = is_above_greeting or sentence.is_subject
    is_aside = venue.get_text_before(1) == "("
    is_institution = venue.search(INSTITUTION) is not None and not is_address(venue)
    return (
        VENUE_PENALTY
        + INSTITUTION_PENALTY * is_institution
        + LETTERHEAD_PENALTY * is_letterhead
        + PARENTHESIS_PENALTY * is_aside
    )


def _score_name(name: Excerpt, position: Position, text: Excerpt, scope: Scope) -> float | None:
    """Score a name that has no venue noun by where it stands."""
    if not name.may_be_proper:
        return NAME_SCORE if position.follows_time and is_numbered_name(name) else None
    if ROOM_CODE.fullmatch(name.text) and (position.follows_time or position.is_below_time):
        return ROOM_CODE_SCORE
    if find_event_nouns(name) or NOTICE_WORD.fullmatch(name.text.split()[-1]):
        return None
    sentence, dated = scope.analysis.get_sentence(name), scope.anchor.sentence
    if has_street(extend_in_line(name, text.end).slice(name.end)):
        return VENUE_SCORE
    is_below_date = position.is_whole_line and sentence.index > dated.index
    if is_below_date and has_street(extend_over_lines(name, scope.analysis).slice(name.end)):
        return VENUE_SCORE
    if position.is_below_time and sentence is not scope.heading:
        # "The Crown, Islington" goes on to a town; a name alone can be a speaker's.
        return NAME_SCORE if name != text.trim() else VAGUE_SCORE
    ends_entry = (
        position.follows_name
        and name.end == text.end
        and text.has_time
        and "," in name.get_text_before(2)
    )
    has_other_title = position.follows_name or (sentence is dated and sentence.is_prose)
    return (
        NAME_SCORE - NAME_PENALTY
        if ends_entry or (position.follows_time and has_other_title)
        else None
    )
