"""Collects the evidence of what a candidate title says."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt, find_words
from letter_calendar.extraction.layout.nouns import is_venue
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.locations.online import ONLINE_TEXT
from letter_calendar.extraction.titles.candidates import Candidate, is_vague, list_stems
from letter_calendar.extraction.titles.line_names import STATEMENT_WORDS
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary import title_forms
from letter_calendar.extraction.vocabulary.ambiguous_nouns import AMBIGUOUS_NOUN
from letter_calendar.extraction.vocabulary.event_nouns import AMENITY, BOOKING_KIND
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.words import MINOR_WORDS

MAX_TIME_DISTANCE = 2
# A greeting is in this many sentences from the top.
GREETING_SENTENCE_COUNT = 4
# These name a place or an action on purpose.
DERIVED_EVIDENCE = {
    Evidence.DATE_LABEL,
    Evidence.FIXTURE,
    Evidence.IMPLIED,
    Evidence.CLOSURE,
    Evidence.DESTINATION,
    Evidence.ACTION,
    Evidence.OPPONENT,
}
NON_PARTY_EVIDENCE = {Evidence.SPECIFIC_HEAD, Evidence.GENERIC, Evidence.EMPTY}

# What can follow a phrase's head noun: a complement, a subtitle, a number or nothing.
HEAD_END = re.compile(
    r"\Z|[:,]| (?:[-(\"'&+@]|\d|w/|(?:with|at|in|for|of|to|on|by|and|about|against|vs?)\b)"
)
# 7HK4TT29, 558120, £12, lists.example.org
CODE = re.compile(
    r"\d{5}|[a-z]\d{3}|(?<!\d)(?!19|20)\d{4}|\d[a-z]+\d|[£$€@]\d|/(?!20)\d|www\."
    r"|https?:|[<>=]|\.(?:com|org|net|edu|gov)\b|[a-z]{2}\.[a-z]+\.[a-z]{2}|[a-z]\d?\.\d\d"
)
# A place after one of these completes a name: "Trip to the Science Museum".
COMPLEMENT = re.compile(r" (?:with|to|for) ")
PARTY_LINK = re.compile(r" (?:with |of |for |w/)")
# CoffeeScript, FOSDEM
COINED_NAME = re.compile(r"[A-Za-z]*[a-z][A-Z][A-Za-z]*|[A-Z]{3,6}")
HEAD_LINK = re.compile(r" (?:with|to|for|on|about|re) ")
VENUE_LINK = re.compile(r" (?:at|in|@) (?:the |our )?")
LOCATION_BEFORE = re.compile(r"\bat(?: [a-z'&]{1,20}){1,4}, \Z")
INITIAL_AND_SURNAME = re.compile(r"(?:[a-z]\. ?|[b-hj-z] )(?:st |de |van )?[a-z'-]+")
EXCLAMATION = re.compile(r"[!?]")


def list_form_evidence(
    candidate: Candidate, is_agent: bool, location: Location | None, scope: Scope
) -> Iterator[Evidence]:
    name = candidate.name
    if not DERIVED_EVIDENCE.isdisjoint(candidate.evidence):
        return
    noun_evidence = _classify_nouns(candidate)
    # The "choir" of "the choir will sing" is people, whatever the noun can mean elsewhere.
    if noun_evidence and not is_agent:
        yield noun_evidence
    yield from _list_shape_evidence(name, candidate.has_event_noun, scope)
    if name.match_after(title_forms.FILM_RATING):
        yield Evidence.RATED
    is_period = name.search(title_forms.HOLIDAY_PERIOD)
    if is_period and any(item.has_time for item in scope.list_close(MAX_TIME_DISTANCE)):
        yield Evidence.PERIOD
    is_stated = candidate.evidence & {Evidence.LABELLED, Evidence.TOPIC}
    if not is_stated and noun_evidence is not Evidence.SPECIFIC_HEAD and _is_paperwork(name):
        yield Evidence.PAPERWORK
    first_word = name.text.removeprefix("the ").split()[0]
    if NOTICE_WORD.fullmatch(first_word) and not candidate.has_event_noun:
        yield Evidence.NOTICE
    yield from _list_location_evidence(name, location, noun_evidence is Evidence.SPECIFIC_HEAD)
    if candidate.has_event_noun and name.text == (scope.analysis.passage.sender or "").lower():
        yield Evidence.SENDER
    # "Meeting with the legal team" ends with a party, but names none.
    has_complement = any(name.slice(noun.end()).match(PARTY_LINK) for noun in candidate.nouns)
    if noun_evidence not in NON_PARTY_EVIDENCE and not has_complement:
        yield from _list_party_evidence(candidate, scope)


def _is_paperwork(name: Excerpt) -> bool:
    """The head of "Instructions for guests" is its first word."""
    head = HEAD_LINK.split(name.text)[0]
    return title_forms.PAPERWORK_HEAD.search(head) is not None


def _classify_nouns(candidate: Candidate) -> Evidence | None:
    name = candidate.name
    if title_forms.TIME_SPAN.fullmatch(name.text):
        return Evidence.EMPTY
    if not candidate.stems:
        return Evidence.GENERIC if candidate.has_event_noun else Evidence.EMPTY
    nouns = candidate.nouns
    heads = [noun for noun in nouns if name.slice(noun.end()).match(HEAD_END)]
    if any(noun["specific"] for noun in heads):
        return Evidence.SPECIFIC_HEAD
    if heads:
        return Evidence.VAGUE if _names_only_a_party(name) else Evidence.MODIFIED_HEAD
    if any(noun["specific"] for noun in nouns):
        return Evidence.SPECIFIC_WORD
    return Evidence.AMBIGUOUS_WORD if nouns or name.search(AMBIGUOUS_NOUN) else None


def _names_only_a_party(name: Excerpt) -> bool:
    """Whether `name` has no topic, and at most a place or a person: "Appointment for Ada"."""
    is_booking = name.match(BOOKING_KIND) and name.list_words()[-1].is_capitalized
    return bool(is_booking) or is_vague(VENUE_LINK.split(name.text)[0])


def _list_shape_evidence(name: Excerpt, has_event_noun: bool, scope: Scope) -> Iterator[Evidence]:
    words = find_words(name)
    initials = [
        name.source.original[word.start()]
        for word in words
        if word[0] not in MINOR_WORDS and word[0][0].isalpha()
    ]
    is_proper_name = len(initials) > 1 and all(map(str.isupper, initials))
    if not name.is_in_mixed_case:
        if len(initials) > 1 and (name.is_capitalized or scope.anchor.sentence.original.islower()):
            yield Evidence.UNCASED_NAME
    elif is_proper_name or COINED_NAME.fullmatch(name.original):
        yield Evidence.PROPER_NAME
    if len(words) == 1:
        yield Evidence.ONE_WORD
    is_statement = not is_proper_name and any(word[0] in STATEMENT_WORDS for word in words)
    is_exclamation = not has_event_noun and not is_proper_name and name.match_after(EXCLAMATION)
    if (
        is_statement
        or is_exclamation
        or name.search(title_forms.STATUS_WORD)
        or name.match(title_forms.COMMAND)
    ):
        yield Evidence.CLAUSE
    if name.match(title_forms.EARLIER_OCCASION):
        yield Evidence.EARLIER
    if name.search(CODE):
        yield Evidence.CODE


def _list_location_evidence(
    name: Excerpt, location: Location | None, is_event: bool
) -> Iterator[Evidence]:
    # The "webinar" that makes a location "Online" is still the event's kind.
    span = location.span if location and location.text != ONLINE_TEXT else None
    if span and span.start <= name.start < span.end:
        # "At the Summer Fete" can pass for a location, but the fete is still the event.
        if not is_event or name.search(AMENITY) or is_venue(name, is_expected=True):
            yield Evidence.LOCATION
    elif (is_venue(name) and not name.search(COMPLEMENT)) or _continues_location(name):
        yield Evidence.VENUE
    if span and VENUE_LINK.fullmatch(name.source.masked, name.end, span.start):
        yield Evidence.BEFORE_LOCATION


def _continues_location(name: Excerpt) -> bool:
    """Whether `name` is the "Harbour Market" of "at Copper Kettle, Harbour Market"."""
    return name.is_proper and LOCATION_BEFORE.search(name.get_text_before()) is not None


def _list_party_evidence(candidate: Candidate, scope: Scope) -> Iterator[Evidence]:
    """Yield the evidence that the candidate names who takes part, and not what takes place."""
    name, sender = candidate.name, scope.analysis.passage.sender or ""
    if name.search(title_forms.AUDIENCE_HEAD) or name.match(title_forms.ADDRESSEE):
        yield Evidence.AUDIENCE
    elif name.search(title_forms.ORGANIZATION_HEAD):
        yield Evidence.ORGANIZATION
    if candidate.has_event_noun:
        return
    if candidate.stems <= list_stems(sender) or name.text.replace(" ", "") in sender.lower():
        yield Evidence.SENDER
    elif _is_person(candidate, scope):
        yield Evidence.PERSON


def _is_person(candidate: Candidate, scope: Scope) -> bool:
    name, top = candidate.name, scope.analysis.sentences[:GREETING_SENTENCE_COUNT]
    return bool(
        name.match(PERSON_NAME)
        or INITIAL_AND_SURNAME.fullmatch(name.text)
        or name.match_after(title_forms.CREDENTIALS)
        or any(item.is_greeting and candidate.stems <= list_stems(item.text) for item in top)
    )
