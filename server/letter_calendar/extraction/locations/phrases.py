"""Splits a sentence into the noun phrases that can name a place."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from letter_calendar.extraction.layout.excerpts import Excerpt, find_words
from letter_calendar.extraction.layout.names import is_joined
from letter_calendar.extraction.layout.nouns import find_event_nouns, has_venue_noun
from letter_calendar.extraction.locations.addresses import has_venue_word
from letter_calendar.extraction.patterns import join_terms
from letter_calendar.extraction.vocabulary.venue_nouns import (
    STREET_ADDRESS,
    VENUE_NOUN,
    WEAK_VENUE_NOUN,
)
from letter_calendar.extraction.vocabulary.words import (
    DETERMINERS,
    MINOR_WORDS,
    PREPOSITIONS,
    SENTENCE_WORDS,
    STOP_WORDS,
)

MAX_PHRASE_WORD_COUNT = 9
LEAD_WINDOW = 60
LOCATIVE_WORDS = frozenset({"under", "beside", "beneath", "round", "aboard"})
BREAK_WORDS = STOP_WORDS | LOCATIVE_WORDS | {"visit", "yourself", "yourselves", "today", "tonight"}
# The "month" of "This month Acme will host"
PERIOD_NOUNS = frozenset({"time", "week", "month", "term", "quarter", "year"})
# Even with a capital, these are no part of a name.
GRAMMAR_WORDS = SENTENCE_WORDS | PREPOSITIONS | MINOR_WORDS | DETERMINERS | {"tba", "tbc", "tbd"}

# After these, in the date's sentence, a name needs no capital and no venue word: "at the plough".
FAMILIAR_LEADS = ("at the ", "at my ", "at our ", "@ ", "@")

CAPITAL_OR_DIGIT = re.compile(r"[A-ZÀ-Þ\d]")
WORD_GAP = re.compile(r" {1,2}| ?[&+] ?|[/.]| ?# ?")
# Plain-text mail puts a name's link after it: "the Acme <https://acme.example> building".
LINK_GAP = re.compile(r" ?<\x00{8,200}> ")
# Inside a name when capitalized words are on both sides: "Museum of Natural History".
NAME_LINK = re.compile(
    r" (?:of the|of|and|on the|upon|de|la|del|von|van) (?=\w)"
    r"|(?:(?<=centre)|(?<=center)|(?<=institute)|(?<=foundation)|(?<=society)) for (?=\w)"
    r"|(?:(?<=christ)|(?<=john)|(?<=mary)) the (?=\w)"
)
LINK_START = re.compile(r" (?:of|and|on|upon|for|de|la|del|von|van|the) ")
# The " of " of "the offices of Acme"
OWNER_LINK = re.compile(
    r"(?:(?<=office)|(?<=offices)|(?<=home)|(?<=premises)|(?<=campus)|(?<=headquarters)) of (?=\w)"
)
# Inside a name in any letter case: "our lady of lourdes".
DEDICATION_LINK = re.compile(
    r"(?:(?<=our lady)|(?<=knights)|(?<=museum)|(?<=university)) of (?=\w)"
)
# The " The " of "4 The Crescent"
STREET_ARTICLE = re.compile(r"(?<=\d) the (?=\w)")
# The " of " and the " and " of "the corner of 5th and Main"
CORNER_LINK = re.compile(
    r"(?:(?<=corner)|(?<=intersection)) of (?=\w)|(?<=\d(?:st|nd|rd|th)) and (?=\w)"
)
# Capitalized stop words that end a name: "Pump It Up".
NAME_PARTICLES = re.compile(
    r"(?: (?:It|Up|Am|Out|Off|Go|Me|Us|Down|Over)){1,2}(?=[,.)\n]|\Z| (?:on|in|at) )"
)
# Stop words that open or designate a place: "All Saints", "Hall A", "12 W Elm St".
NAME_WORD = re.compile(
    r"all (?:saints|souls|hallows)|our lady|(?<=\d )w\b|(?<=\w )a\b(?! \w)|no\. ?\d"
    r"|(?<=\w )a(?= (?:of|in|at|on|from) )"
)
PREPOSITION = join_terms(sorted(PREPOSITIONS | LOCATIVE_WORDS))
LEAD = re.compile(
    rf"(?:(?P<preposition>@|(?<![\w']){PREPOSITION}\b):? {{0,2}})?"
    rf"(?:\b(?P<determiner>{join_terms(sorted(DETERMINERS))}) )?(?:[\"']|_ ?)?\Z"
)
LEAD_LENGTH = 22
# The "called " of "a pub called Fabrica"
CALLED_ENDING = re.compile(r"\b(?:called|named) \Z")
# The " trip" of "our Oak Farm trip"
TRIP_NOUN = re.compile(r" (?:field )?(?:trip|visit|outing|excursion)\Z")


class Phrase(NamedTuple):
    name: Excerpt
    preposition: str
    determiner: str
    before: str
    """The sentence's text before the preposition and the determiner."""


def split_phrases(sentence: Excerpt, is_own: bool) -> Iterator[Phrase]:
    """`is_own` says that `sentence` has the event's date or time."""
    original = sentence.source.original
    is_mixed_case = sentence.is_in_mixed_case and not sentence.original.isupper()
    for words in _group_words(sentence, is_mixed_case):
        if len(words) > MAX_PHRASE_WORD_COUNT:
            words = _select_street_address(words) or words
        start, end = words[0].start(), words[-1].end()
        is_familiar = is_own and original.endswith(FAMILIAR_LEADS, 0, start)
        is_common = is_mixed_case and not (
            is_familiar or CAPITAL_OR_DIGIT.search(original, start, end)
        )
        name = sentence.slice(start, end)
        if len(words) > MAX_PHRASE_WORD_COUNT or (is_common and not has_venue_word(name)):
            continue
        phrase = _read_lead(name, sentence)
        yield _trim_common_words(phrase, words, sentence) if is_mixed_case else phrase


def _select_street_address(words: list[re.Match[str]]) -> list[re.Match[str]]:
    address = STREET_ADDRESS.search(words[0].string, words[0].start(), words[-1].end())
    return [word for word in words if address and address.start() <= word.start() < address.end()]


def _group_words(sentence: Excerpt, is_mixed_case: bool) -> Iterator[list[re.Match[str]]]:
    original, masked = sentence.source.original, sentence.source.masked
    group: list[re.Match[str]] = []
    link_end = 0
    for word in find_words(sentence):
        start = word.start()
        if start < link_end:
            continue
        is_proper = is_mixed_case and original[start].isupper()
        is_name_word = (
            word.group() not in BREAK_WORDS
            or NAME_WORD.match(masked, start)
            or (
                is_proper and word.group() not in GRAMMAR_WORDS and _is_mid_sentence(word, sentence)
            )
            or (is_proper and original.startswith("US ", start))
            or (is_proper and group and NAME_PARTICLES.match(original, start - 1))
        )
        if group and not (
            is_name_word and (start == link_end or _is_joined(group[-1], word, sentence))
        ):
            yield group
            group = []
        if is_name_word:
            group.append(word)
            link_end = _find_link_end(word, sentence) if LINK_START.match(masked, word.end()) else 0
    if group:
        yield group


def _is_mid_sentence(word: re.Match[str], sentence: Excerpt) -> bool:
    before = word.string[max(sentence.start, word.start() - 2) : word.start()]
    return before[:1].isalnum() or before == ", "


def _is_joined(left: re.Match[str], right: re.Match[str], sentence: Excerpt) -> bool:
    gap = left.string[left.end() : right.start()]
    if gap == " ":
        return True
    if gap == " - ":
        return left.group().isdigit() and right.group().isdigit()
    if gap == ". ":
        return is_joined(sentence.slice_match(left), sentence.slice_match(right))
    if LINK_GAP.fullmatch(gap):
        return VENUE_NOUN.fullmatch(right.group()) is not None
    return WORD_GAP.fullmatch(gap) is not None


def _find_link_end(word: re.Match[str], sentence: Excerpt) -> int:
    """Return where the name goes on after an "of" or the like that follows `word`, or 0."""
    original, masked = sentence.source.original, sentence.source.masked
    link = NAME_LINK.match(masked, word.end(), sentence.end)
    if link and original[word.start()].isupper() and original[link.end()].isupper():
        return link.end() if link.group() == " of " or original[link.start() + 1].islower() else 0
    if dedication := DEDICATION_LINK.match(masked, word.end(), sentence.end):
        return dedication.end()
    owner = OWNER_LINK.match(masked, word.end(), sentence.end)
    if owner and original[owner.end()].isupper():
        return owner.end()
    if corner := CORNER_LINK.match(masked, word.end(), sentence.end):
        return corner.end()
    article = STREET_ARTICLE.match(masked, word.end(), sentence.end)
    return article.end() if article and original[article.end()].isupper() else 0


def _read_lead(name: Excerpt, sentence: Excerpt) -> Phrase:
    masked = sentence.source.masked
    lead = LEAD.search(masked, max(sentence.start, name.start - LEAD_LENGTH), name.start)
    end = lead.start() if lead else name.start
    before = masked[max(sentence.start, end - LEAD_WINDOW) : end]
    preposition, determiner = lead.groups("") if lead else ("", "")
    return Phrase(name, preposition, determiner, before)


def _trim_common_words(phrase: Phrase, words: list[re.Match[str]], sentence: Excerpt) -> Phrase:
    """Drop the unlisted verbs around a proper name: "hired Oak Hall", "Oak Hall welcomes"."""
    original = sentence.source.original
    proper = [word for word in words if not original[word.start()].islower()]
    if not proper or (len(proper) == 1 and proper[0].start() == sentence.start):
        return phrase
    name = phrase.name
    if proper[0].start() == name.start and proper[-1].end() == name.end:
        return phrase
    tail = name.slice(proper[-1].end())
    is_trip = tail.match(TRIP_NOUN) and name.slice(end=tail.start).search(VENUE_NOUN)
    has_noun = tail.text and (
        tail.search(VENUE_NOUN) or tail.search(WEAK_VENUE_NOUN) or find_event_nouns(tail)
    )
    is_domain = tail.text.startswith(".") and tail.text[1].isalpha()
    if is_trip or not (has_noun or is_domain or proper[-1].group().endswith("'s")):
        name = name.slice(end=tail.start) if original[proper[0].start()].isupper() else name
    is_verb = words[0].group() in PERIOD_NOUNS or (
        not phrase.determiner and (not phrase.preposition or words[0].group().endswith("ing"))
    )
    head = name.slice(end=proper[0].start())
    is_outside = head.text and (
        head.search(CALLED_ENDING) or (is_verb and not has_venue_noun(head))
    )
    is_before_street = name.slice(proper[0].start()).match(STREET_ADDRESS) and not has_venue_word(
        head
    )
    if is_before_street or (is_outside and original[proper[0].start()].isupper()):
        name = name.slice(proper[0].start())
    return phrase if name == phrase.name else _read_lead(name, sentence)
