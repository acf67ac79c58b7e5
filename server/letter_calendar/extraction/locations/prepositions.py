"""Finds the places that the grammar of a sentence points to: "in the Town Hall"."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_address, is_venue
from letter_calendar.extraction.locations.addresses import is_numbered_name, read_venue_name
from letter_calendar.extraction.locations.candidates import (
    NAME_SCORE,
    ROOM_CODE_SCORE,
    VAGUE_SCORE,
    VENUE_SCORE,
    ScoredName,
)
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.venue_nouns import (
    ROOM_CODE,
    STREET_ADDRESS,
    VAGUE_VENUE,
    VENUE_NOUN,
)

# These say where something is, so even an unknown name after them is a place.
LOCATIVE_LEADS = {"at", "@", "visit", "visiting", "venue is", "address is"}
# How much less than "at" each word says that the place after it is the event's.
LEAD_PENALTIES = {
    **dict.fromkeys([*LOCATIVE_LEADS, "in", "inside", "outside"], 0.0),
    **{"on": 0.5, "to": 1.0, "from": 1.5, "off": 2.0, "near": 2.0, "by": 3.0, "of": 3.5},
    # No preposition at all: "the Book Fair takes over the library".
    "the": 4.5,
}
# "in Jumping Jackdaws" beats "in the hall".
PROPER_NAME_BONUS = 0.25
# "at Fern & Teacup Café Bar" has a venue noun, though not as its last word.
VENUE_WORD_BONUS = 1.5
# In a text of one letter case, any words after "at" look like a name.
UNKNOWN_CASE_PENALTY = 1.5
# "at the Spring Fair" names an event.
EVENT_NAME_PENALTY = 5.0
BARE_ADDRESS_SCORE = VENUE_SCORE - 1
ERRAND_PENALTY = 4.0
PARENTHESIS_PENALTY = 3.0
# The words that say what a place is for are within this many characters before it.
ERRAND_WINDOW = 45

LEAD = re.compile(rf"(?<![\w@])({'|'.join(sorted(LEAD_PENALTIES, key=len, reverse=True))}) ")
# A place directly after the date or time is the event's, whatever came before.
TIME_BEFORE = re.compile(r"[\x01\x02](?!.*after).{0,20}\Z")
VERB_AFTER = re.compile(r" (?:is|are|will)\b")


def find_after_prepositions(text: Excerpt, is_own: bool) -> Iterator[ScoredName]:
    """`is_own` says that `text` is from the sentence that has the event's date."""
    covered_end = 0
    for match in text.find_all(LEAD):
        lead = match[1]
        name = read_venue_name(text.slice(match.end()))
        is_object = is_own and match.start() > max(text.start, covered_end)
        if name is None or (lead == "the" and (not is_object or name.match_after(VERB_AFTER))):
            continue
        covered_end = name.end
        if score := _score_name(name, lead, is_own):
            # "my office" and "the classroom" need their determiner to make sense.
            is_relative = score == VAGUE_SCORE or name.get_text_before(3) == "my "
            venue = name.slice(match.end()) if is_relative and not name.is_capitalized else name
            before = text.slice(max(text.start, match.start() - ERRAND_WINDOW), match.end()).text
            yield ScoredName(venue, score - _penalize_context(before, is_own))


def find_addresses(text: Excerpt) -> Iterator[ScoredName]:
    """Find a street address whatever leads up to it: "Ours is 14 Bay Street"."""
    for match in text.find_all(STREET_ADDRESS):
        if is_address(address := text.slice_match(match)):
            before = text.slice(max(text.start, address.start - ERRAND_WINDOW), address.start).text
            yield ScoredName(address, BARE_ADDRESS_SCORE - _penalize_context(before, is_own=False))


def _score_name(name: Excerpt, lead: str, is_own: bool) -> float | None:
    is_locative = LEAD_PENALTIES[lead] == 0
    if is_address(name):
        return VENUE_SCORE - min(LEAD_PENALTIES[lead], 1)
    if is_locative and ROOM_CODE.fullmatch(name.text):
        return ROOM_CODE_SCORE
    if is_venue(name, is_expected=is_locative):
        is_vague = VAGUE_VENUE.fullmatch(name.text)
        score = VAGUE_SCORE if is_vague else VENUE_SCORE + PROPER_NAME_BONUS * name.is_capitalized
        return score - LEAD_PENALTIES[lead]
    if lead in LOCATIVE_LEADS and (name_score := _score_unknown_name(name)):
        return name_score
    if not is_own or find_event_nouns(name):
        return None
    before = name.get_text_before(20)
    if name.is_proper and location_cues.TRIP_BEFORE.search(before):
        return VENUE_SCORE
    if name.is_proper and location_cues.DEPARTURE_BEFORE.search(before):
        return NAME_SCORE
    is_town = lead == "in" and name.is_proper
    return VAGUE_SCORE if is_town or location_cues.FAMILIAR_BEFORE.search(before) else None


def _score_unknown_name(name: Excerpt) -> float | None:
    if is_numbered_name(name) and not name.text.isdigit():
        return NAME_SCORE + VENUE_WORD_BONUS
    if name.text[0].isdigit() or NOTICE_WORD.fullmatch(name.text):
        return None
    if not name.may_be_proper:
        return None
    nouns = find_event_nouns(name)
    if any(noun["specific"] or name.slice_match(noun).is_capitalized for noun in nouns):
        return NAME_SCORE - EVENT_NAME_PENALTY
    has_venue_word = name.search(VENUE_NOUN) is not None
    return (
        NAME_SCORE
        + VENUE_WORD_BONUS * has_venue_word
        - UNKNOWN_CASE_PENALTY * (not name.is_in_mixed_case)
    )


def _penalize_context(before: str, is_own: bool) -> float:
    is_errand = location_cues.SIDE_ERRAND.search(before) and not (
        is_own and TIME_BEFORE.search(before)
    )
    is_aside = before.count("(") > before.count(")")
    return ERRAND_PENALTY * bool(is_errand) + PARENTHESIS_PENALTY * is_aside
