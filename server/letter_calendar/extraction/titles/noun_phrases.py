"""Finds the edges of a noun phrase: the modifiers before its noun and the complement after it."""

import re
from typing import NamedTuple

from letter_calendar.extraction.grammar.durations import DURATION
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import is_joined, read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.vocabulary.event_nouns import (
    GENERIC_NOUN,
    SPECIFIC_NOUN,
    TOPICAL_NOUN,
)
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.title_cues import COMPLEMENT_LINK, REASON_HEAD
from letter_calendar.extraction.vocabulary.title_forms import PAPERWORK_HEAD
from letter_calendar.extraction.vocabulary.title_syntax import (
    AUXILIARIES,
    COMMON_VERBS,
    INFINITIVE_LEADS,
    MODALS,
    NON_MODIFIERS,
    SUBJECT_PRONOUNS,
)
from letter_calendar.extraction.vocabulary.words import (
    DETERMINERS,
    FILLER_ADJECTIVES,
    SENTENCE_WORDS,
    STOP_WORDS,
)

MAX_MODIFIER_COUNT = 10
MAX_MODIFIER_LENGTH = 90
MAX_TOPIC_LENGTH = 55
# Inside a name when capitalized words are on both sides: "Act of Remembrance".
NAME_LINKS = {"and", "of", "the", "to", "for", "in"}
CONJUNCTIONS = {"and", "but", "or", "so", "if"}
# What is left of a date in "Saturday's match" and "11 October Wed meeting".
DATE_REMAINDERS = {
    "s",
    "week's",
    "weeks",
    "month's",
    "quarter's",
    "year's",
    "tue",
    "wed",
    "thu",
    "fri",
}
SKIPPED_WORDS = DATE_REMAINDERS | CONJUNCTIONS
ADVERB_LEADS = AUXILIARIES | INFINITIVE_LEADS
FUNCTION_WORDS = DETERMINERS | SENTENCE_WORDS

NEXT_WORD = re.compile(r" ([^\W_][\w'-]{0,40})")
INTRODUCTION_NOUN = re.compile(r"\b(?:intro|introduction|guide|approach)\Z")
TOPIC_LINK = re.compile(r" (?:of|for|and|to|from|in) ")
# A notice or a field's label, which follows a name without being part of it.
NAME_END_WORD = re.compile(r"(?:invitation|reminder|announcement|what|when|where|name)\Z")
ENUMERATION_ITEM = re.compile(r"[a-z]{3,15}|(?:[a-z]{3,15} )?\d\d?")
ENUMERATION_REST = re.compile(r", (\w{1,15}),? (?:and|&) \w")
YEAR = re.compile(r"20\d\d")
# The " 6" of "Year 6"
NUMBER_AFTER = re.compile(r" \d\d?\b")


class ModifiedNoun(NamedTuple):
    phrase: Excerpt
    """The noun with its modifiers."""
    word_before: str
    """The word before the modifiers, or an empty string after punctuation."""


def read_modifiers(noun: Excerpt, sentence: Excerpt) -> ModifiedNoun:
    floor = max(sentence.start, noun.start - MAX_MODIFIER_LENGTH)
    words = [*noun.slice(floor, noun.start).list_words(), noun]
    index = len(words) - 1
    while index > max(0, len(words) - 1 - MAX_MODIFIER_COUNT) and _is_modifier(words, index - 1):
        index -= 1
    if 0 < index < len(words) - 1 and is_verb(words[index], words[index - 1].text):
        index += 1
    has_word_before = index > 0 and is_joined(words[index - 1], words[index])
    phrase = noun.slice(_skip_fillers(words[index:]).start)
    return ModifiedNoun(phrase, words[index - 1].text if has_word_before else "")


def is_verb(word: Excerpt, word_before: str) -> bool:
    """Whether `word` is a verb that has an object: the "cover" of "to cover surgery"."""
    if word.is_proper:
        return False
    if word_before in SUBJECT_PRONOUNS or word_before in MODALS:
        return True
    if word.text.endswith("ly") and word_before in ADVERB_LEADS:
        return True
    if word.text.endswith(("ing", "ed")) and word_before in AUXILIARIES:
        return not word.match(SPECIFIC_NOUN)
    return word_before in INFINITIVE_LEADS and word.text in COMMON_VERBS


def starts_enumeration(name: Excerpt) -> bool:
    """Whether `name` is the "Wine" of "Wine, Cheese and Jazz Night" or of "Years 3, 4 and 5"."""
    rest = name.match_after(ENUMERATION_REST)
    if rest is None or not ENUMERATION_ITEM.fullmatch(name.text) or name.text in STOP_WORDS:
        return False
    if name.text[-1].isdigit():
        return rest[1].isdigit()
    is_addressee = PERSON_NAME.match(f"{name.text} {rest[1]}")
    return name.is_capitalized and name.slice(*rest.span(1)).is_proper and not is_addressee


def _is_modifier(words: list[Excerpt], index: int) -> bool:
    word, following = words[index], words[index + 1]
    if not is_joined(word, following):
        # "the Mamma Mia! rehearsal"
        is_exclaimed = word.slice(word.end, following.start).text == "! " and word.is_proper
        return (is_exclaimed and following.original.islower()) or starts_enumeration(word)
    if word.text in NON_MODIFIERS and word.original.islower():
        return False
    # The "A" of "A/C service" is no article.
    if word.text not in STOP_WORDS or word.slice(word.end, following.start).text == "/":
        return True
    # "championship and family picnic" is one name.
    if word.text == "and" and index > 0 and words[index - 1].match(SPECIFIC_NOUN):
        return is_joined(words[index - 1], word)
    if index == 0 or not word.is_in_mixed_case:
        return False
    if word.text in NAME_LINKS:
        previous = words[index - 1]
        is_name_before = previous.is_capitalized and previous.text not in STOP_WORDS
        return is_name_before and is_joined(previous, word) and following.is_capitalized
    return word.original.istitle() and word.text not in FUNCTION_WORDS


def _skip_fillers(words: list[Excerpt]) -> Excerpt:
    """Return the first word that a person would keep of "fun 45-minute video interview"."""
    kept_start = 0
    for word in words[:-1]:
        if duration := DURATION.match(word.source.masked, word.start):
            kept_start = duration.end()
        is_filler = (word.text in FILLER_ADJECTIVES and not word.may_be_proper) or (
            word.text == "next" and word is words[-2]
        )
        if word.start >= kept_start and not is_filler and word.text not in SKIPPED_WORDS:
            return word
    return words[-1]


def extend_name(phrase: Excerpt, sentence: Excerpt) -> Excerpt:
    """Take in the capitalized words and the year after a noun: "Expo North 2027"."""
    while match := sentence.slice(phrase.end).match(NEXT_WORD):
        word = phrase.slice(*match.span(1))
        is_name = word.original.istitle() and not word.match_after(NUMBER_AFTER)
        if word.match(NAME_END_WORD):
            break
        if word.text in STOP_WORDS or not (is_name or YEAR.fullmatch(word.text)):
            break
        phrase = phrase.slice(end=word.end)
    return phrase


def extend_complement(phrase: Excerpt, sentence: Excerpt) -> Excerpt:
    """Take in "against Eastmere", "to the zoo" or "and fireworks"."""
    link = sentence.slice(phrase.end).match(COMPLEMENT_LINK)
    name = read_name(sentence.slice(link.end())) if link else None
    if not link or not name:
        return phrase
    has_determiner = name.start > link.end()
    if link[1] in {"on", "about", "regarding"} or name.search(INTRODUCTION_NOUN):
        name = extend_topic(name, sentence)
    if link[1] in {"and", "&"}:
        nouns = [noun for noun in find_event_nouns(name) if noun["specific"]]
        return phrase.slice(end=nouns[-1].end()) if nouns and not has_determiner else phrase
    if link[1] in {"on", "about"} and is_venue(name):
        return phrase
    if link[1] == "for" and name.search(REASON_HEAD):
        return phrase
    is_generic = GENERIC_NOUN.fullmatch(phrase.text) and not name.search(PAPERWORK_HEAD)
    is_topic = (
        (link[1] == "on" and phrase.search(TOPICAL_NOUN))
        or link[1] in {"against", "about", "regarding"}
        or (link[1] == "to" and has_determiner)
        or (link[1] in {"for", "of"} and name.search(SPECIFIC_NOUN))
        or (link[1] in {"with", "of"} and has_determiner and is_generic)
        or (link[1] == "for" and is_generic and not name.text[0].isdigit())
    )
    return phrase.slice(end=name.end) if is_topic or _is_named_complement(name, link[1]) else phrase


def _is_named_complement(name: Excerpt, link: str) -> bool:
    """Without mixed case, only what follows "with", "of" or "v" is taken for a proper name."""
    if name.is_in_mixed_case:
        return name.is_capitalized
    return link not in {"to", "for", "on", "by"}


def extend_topic(topic: Excerpt, sentence: Excerpt) -> Excerpt:
    """Take in the rest of "selection of outside counsel" or "Switching from Java to Go"."""
    while link := topic.match_after(TOPIC_LINK):
        rest = read_name(sentence.slice(link.end()))
        if rest is None or is_venue(rest) or rest.end - topic.start > MAX_TOPIC_LENGTH:
            break
        # "to" and "and" also start a further clause.
        is_noun = rest.start > link.end() or rest.is_capitalized or topic.search(INTRODUCTION_NOUN)
        if link.group() in {" to ", " and "} and not is_noun:
            break
        topic = topic.slice(end=rest.end)
    return topic


def is_followed_by_noun(phrase: Excerpt) -> bool:
    """Whether the phrase only modifies the next word, like the "ball" of "ball wall"."""
    match = phrase.match_after(NEXT_WORD)
    if (
        match is None
        or match[1] in STOP_WORDS
        or match[1] in NON_MODIFIERS
        or match[1][0].isdigit()
    ):
        return False
    return not match[1].endswith(("s", "ed", "ing", "ly"))
