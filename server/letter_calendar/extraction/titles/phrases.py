"""Finds the phrases of a sentence that could be an event's name."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

from letter_calendar.extraction.layout.excerpts import WORD, Excerpt
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH
from letter_calendar.extraction.titles.noun_phrases import (
    ModifiedNoun,
    extend_complement,
    extend_name,
    is_followed_by_noun,
    read_modifiers,
)
from letter_calendar.extraction.vocabulary import title_cues
from letter_calendar.extraction.vocabulary.event_nouns import (
    PERIOD_NOUN,
    SPECIFIC_NOUN,
    STANDALONE_NOUN,
    VERB_LIKE_NOUN,
)
from letter_calendar.extraction.vocabulary.words import DETERMINERS, SENTENCE_WORDS, STOP_WORDS

# After one of these, a noun phrase is an object and not the subject of the verb that follows.
OBJECT_LEADS = {"with", "at", "in", "for", "of", "to", "from", "by"}

# "Closing Month-End in 3 Days"
QUOTED_NAME = re.compile(r"\"[^\"\x00-\x03]{4,70}\"|(?<!\w)'[^'\x00-\x03]{4,70}'(?!\w)")
# Intro to Python
CAPITALIZED_NAME = re.compile(
    r"[A-Z][\w'’-]{1,20}(?: (?:(?:of|the|and|in|to|for|a|with) ){0,2}[A-Z\d][\w'’-]{0,20}){1,7}"
)
# Between a noun and its name: our webinar "Cataloging Zines"
NAME_GAP = re.compile(r"(?:[,:]? (?=[\"'])|[,:] | (?:called|entitled) )[\"']?")
HEADING_END = re.compile(r": | - ")
NAME_CONTINUATION = re.compile(r" (?:to|for) ")
# The "lessons " of "lessons run every Tuesday"
PLURAL_BEFORE = re.compile(r"[^']s \Z")


class PhraseKind(Enum):
    SPECIFIC = auto()
    """Built on a noun that names an event by itself: "quiz night"."""
    MODIFIED = auto()
    """A generic noun with a modifier: "budget meeting"."""
    NAMED = auto()
    """No event noun, but in a position where a sentence names an event."""
    WEAK = auto()
    """An action ("fix the boiler"), or an event noun that is not the head of its phrase."""
    GENERIC = auto()
    """A noun such as "appointment" alone."""


@dataclass(frozen=True)
class Phrase:
    excerpt: Excerpt
    kind: PhraseKind
    is_introduced: bool = False
    """True when the sentence's grammar also points to this phrase."""
    prefix: str = ""


def find_phrases(text: Excerpt) -> list[Phrase]:
    names = list(_find_introduced_names(text))
    # Closures go first: in "the surgery will be closed", the noun alone would say the opposite.
    phrases = list(_find_closures(text))
    for noun in reversed(find_event_nouns(text)):
        is_taken = any(item.excerpt.start <= noun.start() < item.excerpt.end for item in phrases)
        if not is_taken and (phrase := _build_noun_phrase(text.slice_match(noun), text, names)):
            phrases.append(phrase)
    unused = [name for name in names if not any(name.overlaps(item.excerpt) for item in phrases)]
    phrases += [Phrase(name, PhraseKind.NAMED, is_introduced=True) for name in unused]
    return sorted([*phrases, *_find_actions(text)], key=lambda phrase: phrase.excerpt.start)


def _build_noun_phrase(noun: Excerpt, text: Excerpt, names: list[Excerpt]) -> Phrase | None:
    modified = read_modifiers(noun, text)
    core = extend_name(modified.phrase, text)
    own_name = next((name for name in names if name.overlaps(noun)), None)
    starts_heading = core.match_after(HEADING_END) and not text.slice(end=core.start).search(WORD)
    is_introduced = bool(own_name or starts_heading)
    is_specific = core.search(SPECIFIC_NOUN) is not None
    if _is_verb(noun, modified, is_introduced) or _is_used_as_venue(noun, core):
        return None
    if not is_specific and not _is_generic_event(noun, core, is_introduced):
        return None
    if titled := _extend_over_title(core, names):
        return Phrase(titled, PhraseKind.SPECIFIC, is_introduced=True)
    phrase = extend_complement(core, text)
    if own_name and noun.is_proper:
        phrase = phrase.slice(min(phrase.start, own_name.start), max(phrase.end, own_name.end))
    if not is_specific:
        return Phrase(
            phrase, PhraseKind.GENERIC if phrase == noun else PhraseKind.MODIFIED, is_introduced
        )
    is_modifier = is_followed_by_noun(core) and not (noun.is_proper or is_introduced)
    if (
        is_modifier
        and (head := read_name(text.slice(core.end)))
        and not head.match(title_cues.NON_TITLE_HEAD)
    ):
        phrase = core.slice(end=head.list_words()[0].end)
    is_setting = core.start == noun.start and core.get_text_before(7) == "at the "
    return Phrase(
        phrase, PhraseKind.WEAK if is_modifier or is_setting else PhraseKind.SPECIFIC, is_introduced
    )


def _is_verb(noun: Excerpt, modified: ModifiedNoun, is_introduced: bool) -> bool:
    phrase, word_before = modified.phrase, modified.word_before
    is_specific = noun.match(SPECIFIC_NOUN) is not None
    if phrase == noun and word_before == "to":
        return not is_specific
    if phrase == noun and word_before in SENTENCE_WORDS - {"have", "is"}:
        return not (is_specific and (noun.is_proper or " " in noun.text))
    if not VERB_LIKE_NOUN.fullmatch(noun.text) or noun.is_capitalized:
        return False
    subject = phrase.slice(end=noun.start)
    if PLURAL_BEFORE.search(subject.text) or (
        noun.text.endswith("s") and find_event_nouns(subject)
    ):
        return True
    is_determined = word_before in {*DETERMINERS, "", "for"} or "'" in phrase.text
    return not (
        is_determined or is_introduced or phrase.is_capitalized or phrase.search(SPECIFIC_NOUN)
    )


def _is_used_as_venue(noun: Excerpt, core: Excerpt) -> bool:
    """Tell "at the Bowling Club" and "Festival Theatre" from the events that they are named for."""
    if (
        title_cues.TIME_AND_VENUE_BEFORE.search(core.get_text_before(15))
        and noun.original.islower()
    ):
        return True
    is_expected = title_cues.VENUE_BEFORE.search(core.get_text_before(15)) is not None
    return (is_expected or core.end > noun.end) and is_venue(core, is_expected)


def _is_generic_event(noun: Excerpt, core: Excerpt, is_introduced: bool) -> bool:
    if STANDALONE_NOUN.fullmatch(noun.text):
        return True
    if core.start == noun.start:
        return False
    if PERIOD_NOUN.fullmatch(noun.text):
        return noun.is_proper or is_introduced
    return noun.is_proper or not is_followed_by_noun(core)


def _extend_over_title(core: Excerpt, names: list[Excerpt]) -> Excerpt | None:
    """Take in the name that follows a noun: webinar "Cataloging Zines"."""
    for name in names:
        gap = core.slice(core.end, name.start).text
        if NAME_GAP.fullmatch(gap) and name.end - core.start < MAX_TITLE_LENGTH:
            return core.slice(end=name.end + gap.endswith(('"', "'")))
    return None


def _find_introduced_names(text: Excerpt) -> Iterator[Excerpt]:
    for match in text.find_all(QUOTED_NAME):
        if (name := text.slice_match(match).trim()) and name.is_capitalized:
            yield name
    for match in text.find_all(title_cues.APPOSITION):
        if name := _read_capitalized_name(text.slice(match.end())):
            yield name
    for match in text.find_all(title_cues.INTRODUCTION):
        name = read_name(text.slice(match.end()))
        if name and not is_venue(name) and not title_cues.NON_EVENT_SUBJECT.search(name.text):
            continues = name.match_after(NAME_CONTINUATION)
            longer = _read_capitalized_name(text.slice(name.start)) if continues else None
            yield longer if longer and longer.end > name.end else name
    for match in text.find_all(title_cues.PREDICATE):
        subject = _read_subject(text, match.start())
        if subject and not title_cues.NON_EVENT_SUBJECT.search(subject.text):
            yield subject


def _read_capitalized_name(text: Excerpt) -> Excerpt | None:
    match = CAPITALIZED_NAME.match(text.source.original, text.start, text.end)
    name = text.slice_match(match) if match else None
    return (
        name if name and name.is_in_mixed_case and not name.has_date and not name.has_time else None
    )


def _read_subject(text: Excerpt, verb_start: int) -> Excerpt | None:
    words = text.slice(max(text.start, verb_start - MAX_TITLE_LENGTH), verb_start).list_words()
    if not words or words[-1].end != verb_start or words[-1].text in STOP_WORDS:
        return None
    modified = read_modifiers(words[-1], text)
    return None if modified.word_before in OBJECT_LEADS else modified.phrase


def _find_closures(text: Excerpt) -> Iterator[Phrase]:
    for match in text.find_all(title_cues.CLOSURE):
        subject = _read_subject(text, match.start())
        # "The council's closed the grounds" has an object, and is the cause of some other news.
        if subject and not subject.text.endswith("'s"):
            yield Phrase(subject.slice(end=match.end()), PhraseKind.MODIFIED, is_introduced=True)


def _find_actions(text: Excerpt) -> Iterator[Phrase]:
    for match in text.find_all(title_cues.VISIT_VERB):
        name = read_name(text.slice(match.end()))
        if name and (name.is_capitalized or is_venue(name)):
            yield Phrase(name, PhraseKind.MODIFIED, prefix="Visit to ")
    for match in text.find_all(title_cues.STATE_CHANGE):
        if subject := _read_subject(text, match.start()):
            yield Phrase(subject.slice(end=match.end()), PhraseKind.WEAK)
    for match in text.find_all(title_cues.TASK_VERB):
        if name := read_name(text.slice(match.end())):
            yield Phrase(name.slice(match.start()), PhraseKind.WEAK)
    for match in text.find_all(title_cues.BIRTHDAY):
        yield Phrase(text.slice_match(match), PhraseKind.SPECIFIC)
    if text.match(title_cues.DELIVERY) and (name := read_name(text)):
        yield Phrase(name, PhraseKind.WEAK, prefix="Delivery of ")
