"""Finds the phrases of a sentence that could be an event's name."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.layout.excerpts import WORD, Excerpt, cache_in_source
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.titles.candidates import (
    MAX_TITLE_LENGTH,
    Candidate,
    create_candidate,
)
from letter_calendar.extraction.titles.cued_names import (
    find_actions,
    find_closures,
    find_fixtures,
    find_implied_nouns,
    find_introduced_names,
    find_meetings,
)
from letter_calendar.extraction.titles.noun_phrases import (
    ModifiedNoun,
    extend_complement,
    extend_name,
    is_followed_by_noun,
    read_modifiers,
)
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary import title_cues
from letter_calendar.extraction.vocabulary.event_nouns import (
    BOOKING_KIND,
    PERIOD_NOUN,
    SPECIFIC_NOUN,
    STANDALONE_NOUN,
    VERB_LIKE_NOUN,
)
from letter_calendar.extraction.vocabulary.notices import BOOKING_SUFFIX
from letter_calendar.extraction.vocabulary.title_syntax import MODALS
from letter_calendar.extraction.vocabulary.words import DETERMINERS, SENTENCE_WORDS

VERB_LEADS = (SENTENCE_WORDS | MODALS) - {"have", "is"}

# Between a noun and its name: our webinar "Cataloging Zines"
NAME_GAP = re.compile(r"(?:(?:[,:]| on| about)? (?=[\"'])|[,:] | (?:called|entitled) )[\"']?")
RELATIVE_PERIOD = re.compile(r"(?:next|last|this|one|two) (?:day|night|week|weekend)s?")
HEADING_END = re.compile(r": | - ")
# The "lessons " of "lessons run every Tuesday"
PLURAL_BEFORE = re.compile(r"[^']s \Z")


@cache_in_source
def find_phrases(text: Excerpt) -> Sequence[Candidate]:
    names = list(find_introduced_names(text))
    # Closures go first: in "the surgery will be closed", the noun alone would say the opposite.
    phrases = [*find_closures(text), *find_meetings(text)]
    for noun in reversed(find_event_nouns(text)):
        is_taken = any(item.name.start <= noun.start() < item.name.end for item in phrases)
        if not is_taken and (phrase := _build_noun_phrase(text.slice_match(noun), text, names)):
            phrases = [*(_mark_nested(item, phrase) for item in phrases), phrase]
    unused = [name for name in names if not any(name.name.overlaps(item.name) for item in phrases)]
    return [*phrases, *unused, *find_actions(text), *find_fixtures(text), *find_implied_nouns(text)]


def _mark_nested(inner: Candidate, outer: Candidate) -> Candidate:
    is_nested = outer.name.start < inner.name.start < outer.name.end
    # "Booking for the gala" is about the gala.
    is_complement = is_nested and not outer.name.match(BOOKING_KIND)
    return inner.add_evidence([Evidence.NESTED]) if is_complement else inner


def _build_noun_phrase(noun: Excerpt, text: Excerpt, names: list[Candidate]) -> Candidate | None:
    modified = read_modifiers(noun, text)
    core = extend_name(modified.phrase, text)
    own_names = [item for item in names if item.name.overlaps(core)]
    starts_heading = core.match_after(HEADING_END) and not text.slice(end=core.start).search(WORD)
    is_introduced = bool(own_names or starts_heading)
    if _is_verb(noun, modified, is_introduced) or _is_used_as_venue(noun, core):
        return None
    if RELATIVE_PERIOD.fullmatch(core.text):
        return None
    if not core.search(SPECIFIC_NOUN) and not _is_generic_event(noun, core, is_introduced):
        return None
    evidence = [Evidence.NOUN_PHRASE, *(kind for item in own_names for kind in item.evidence)]
    if titled := _extend_over_title(core, [item.name for item in names]):
        return create_candidate(titled, Evidence.NOUN_WITH_NAME, *evidence)
    phrase = extend_complement(_extend_over_head(core, text), text)
    if own_names and noun.is_proper:
        own_name = own_names[0].name
        phrase = phrase.slice(min(phrase.start, own_name.start), max(phrase.end, own_name.end))
    if reference := phrase.search(BOOKING_SUFFIX):
        phrase = phrase.slice(end=reference.start())
    return create_candidate(phrase, *evidence)


def _extend_over_head(core: Excerpt, text: Excerpt) -> Excerpt:
    """Take in the noun that an event noun only modifies: the "wall" of "ball wall"."""
    head = read_name(text.slice(core.end)) if is_followed_by_noun(core) else None
    if head is None or head.match(title_cues.NON_TITLE_HEAD):
        return core
    return core.slice(end=head.list_words()[0].end)


def _is_verb(noun: Excerpt, modified: ModifiedNoun, is_introduced: bool) -> bool:
    phrase, word_before = modified.phrase, modified.word_before
    is_specific = noun.match(SPECIFIC_NOUN) is not None
    if phrase == noun and word_before == "to":
        return not is_specific
    is_plural_predicate = word_before == "are" and noun.text.endswith("s")
    if phrase == noun and word_before in VERB_LEADS and not is_plural_predicate:
        return not (is_specific and (noun.is_proper or " " in noun.text))
    if noun.text == "meets" and phrase.search(title_cues.GROUP_MEETS):
        return True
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
