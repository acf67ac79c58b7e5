"""Finds the names that a sentence's wording points to, with or without an event noun."""

import re
from collections.abc import Iterator
from itertools import takewhile

from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_address, is_venue
from letter_calendar.extraction.titles.candidates import (
    MAX_TITLE_LENGTH,
    Candidate,
    create_candidate,
)
from letter_calendar.extraction.titles.noun_phrases import extend_topic, read_modifiers
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary import title_cues
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

# After one of these, a noun phrase is an object and not the subject of the verb that follows.
OBJECT_LEADS = {"with", "at", "in", "for", "of", "to", "from", "by"}

# "Closing Month-End in 3 Days"
QUOTED_NAME = re.compile(r"\"[^\"\x00-\x03]{4,70}\"|(?<!\w)'[^'\x00-\x03]{4,70}'(?!\w)")
# Intro to Python
CAPITALIZED_NAME = re.compile(
    r"[A-Z][\w'’-]{1,20}(?: (?:(?:of|the|and|in|to|for|a|with) ){0,2}[A-Z\d][\w'’-]{0,20}){1,7}"
)
GERUND = re.compile(r"[a-z]+ing")
DATE_OR_TIME = re.compile(r"[\x01\x02]")
# The " of your pension" that ends "You are registered for Making sense of your pension."
NAME_ENDING = re.compile(r" (?:of|your|about|without|and)(?: [\w'-]{1,20}){1,5}(?=[.!]?\Z)")
# The "Lanterns in the " of "Lanterns in the Lanes"
NAME_OPENING = re.compile(r"\b[A-Z][a-z]{2,15} (?:in|of|on|under|by) the \Z")
NAME_CONTINUATION = re.compile(r" (?:to|for|in the) ")


def find_introduced_names(text: Excerpt) -> Iterator[Candidate]:
    has_quotes = '"' in text.text or "'" in text.text
    for match in text.find_all(QUOTED_NAME) if has_quotes else ():
        if (name := text.slice(match.start() + 1, match.end() - 1).trim()) and name.may_be_proper:
            yield create_candidate(name, Evidence.QUOTED)
    for match in text.find_all(title_cues.APPOSITION):
        if name := _read_capitalized_name(text.slice(match.end())):
            yield create_candidate(name, Evidence.QUOTED)
    for match in text.find_all(title_cues.INTRODUCTION):
        name = None if _is_in_name(match, text) else read_name(text.slice(match.end()))
        is_verb = name and GERUND.fullmatch(name.text) and not find_event_nouns(name)
        if name and not is_verb and not title_cues.NON_EVENT_SUBJECT.search(name.text):
            yield create_candidate(_extend_invited_name(name, text), Evidence.INVITED)
    for match in text.find_all(title_cues.TOPIC_LEAD):
        if name := read_name(text.slice(match.end())):
            yield create_candidate(extend_topic(name, text), Evidence.TOPIC)
    for match in text.find_all(title_cues.PREDICATE):
        is_in_name = text.slice(match.start() + 1).is_proper
        subject = None if is_in_name else _read_subject(text, match.start())
        if subject and not title_cues.NON_EVENT_SUBJECT.search(subject.text):
            yield create_candidate(subject, Evidence.SCHEDULED)


def _is_in_name(cue: re.Match[str], text: Excerpt) -> bool:
    """Whether `cue` is the "Planning" of "the Planning Committee"."""
    word = text.slice_match(cue)
    return word.is_proper and word.get_text_before(len("the ")) == "the "


def find_closures(text: Excerpt) -> Iterator[Candidate]:
    for match in text.find_all(title_cues.CLOSURE):
        subject = _read_subject(text, match.start())
        # "The council's closed the grounds" has an object, and is the cause of some other news.
        if (
            subject
            and not subject.text.endswith("'s")
            and not is_address(subject.slice(end=match.end()))
        ):
            yield create_candidate(subject.slice(end=match.end()), Evidence.CLOSURE)


def find_meetings(text: Excerpt) -> Iterator[Candidate]:
    for match in text.find_all(title_cues.GROUP_MEETS) if "meet" in text.text else ():
        if group := _read_subject(text, match.start(1)):
            head = Evidence.MODIFIED_HEAD if " " in group.text else Evidence.VAGUE
            yield create_candidate(group, Evidence.ACTION, head, template="{} meeting")


def find_actions(text: Excerpt) -> Iterator[Candidate]:
    for match in text.find_all(title_cues.SPEAKS):
        speaker = _read_subject(text, match.start())
        if speaker and speaker.is_proper and " " in speaker.text:
            yield create_candidate(speaker, Evidence.ACTION, template="Talk by {}")
    for match in text.find_all(title_cues.VISIT_VERB):
        name = read_name(text.slice(match.end()))
        # "going to" also precedes a verb, which only its letter case tells from a name.
        is_name = name and (name.may_be_proper if "visit" in match.group() else name.is_proper)
        if name and (is_name or is_venue(name)):
            yield create_candidate(name, Evidence.DESTINATION, template="Visit to {}")
    for match in text.find_all(title_cues.STATE_CHANGE):
        if subject := _read_subject(text, match.start()):
            yield create_candidate(subject.slice(end=match.end()), Evidence.ACTION)
    for match in text.find_all(title_cues.TASK_VERB):
        if name := read_name(text.slice(match.end())):
            yield create_candidate(name.slice(match.start()), Evidence.ACTION)
    for match in text.find_all(title_cues.BIRTHDAY):
        yield create_candidate(text.slice_match(match), Evidence.ACTION, Evidence.SPECIFIC_HEAD)
    if text.match(title_cues.DELIVERY) and (name := read_name(text)):
        yield create_candidate(
            name, Evidence.ACTION, Evidence.SPECIFIC_HEAD, template="Delivery of {}"
        )


def find_fixtures(text: Excerpt) -> Iterator[Candidate]:
    for match in text.find_all(title_cues.VERSUS):
        words = text.slice(
            max(text.start, match.start() - MAX_TITLE_LENGTH), match.start()
        ).list_words()
        home = list(takewhile(_is_team_word, reversed(words)))
        away = read_name(text.slice(match.end()))
        if home and away and away.may_be_proper:
            yield create_candidate(away.slice(home[-1].start), Evidence.FIXTURE)
    for match in text.find_all(title_cues.OPPONENT_VERB):
        if (opponent := read_name(text.slice(match.end()))) and opponent.may_be_proper:
            yield create_candidate(opponent, Evidence.FIXTURE, template="Match v {}")


def _is_team_word(word: Excerpt) -> bool:
    return word.may_be_proper and word.text not in STOP_WORDS


def find_implied_nouns(text: Excerpt) -> Iterator[Candidate]:
    nouns = list(title_cues.IMPLIED_NOUNS)
    for match in text.find_all(title_cues.IMPLIED_NOUN):
        noun = nouns[(match.lastindex or 1) - 1]
        yield create_candidate(text.slice_match(match), Evidence.IMPLIED, template=noun)


def _extend_invited_name(name: Excerpt, text: Excerpt) -> Excerpt:
    """Take in the rest of "Intro to Python" or of "Making sense of your pension"."""
    if not name.is_proper:
        return name
    if name.match_after(NAME_CONTINUATION):
        longer = _read_capitalized_name(text.slice(name.start))
        if longer and longer.end > name.end:
            return longer
    ending = None if find_event_nouns(name) else text.slice(name.end).match(NAME_ENDING)
    return name.slice(end=ending.end()) if ending else name


def _read_capitalized_name(text: Excerpt) -> Excerpt | None:
    mask = text.search(DATE_OR_TIME)
    match = CAPITALIZED_NAME.match(
        text.source.original, text.start, mask.start() if mask else text.end
    )
    return text.slice_match(match) if match and text.is_in_mixed_case else None


def _read_subject(text: Excerpt, verb_start: int) -> Excerpt | None:
    words = text.slice(max(text.start, verb_start - MAX_TITLE_LENGTH), verb_start).list_words()
    if not words or words[-1].end != verb_start or words[-1].text in STOP_WORDS:
        return None
    modified = read_modifiers(words[-1], text)
    subject = modified.phrase
    if subject.is_proper and modified.word_before == "the":
        opening = NAME_OPENING.search(text.source.original, words[0].start, subject.start)
        return subject.slice(opening.start()) if opening else subject
    return None if modified.word_before in OBJECT_LEADS else subject
