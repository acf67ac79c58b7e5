"""Lists the candidates for an event's location, each with all of its features."""

import re
from collections.abc import Iterable, Iterator
from itertools import islice, takewhile

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.nouns import DIGIT, has_street, has_venue_noun, is_address
from letter_calendar.extraction.layout.sentences import Sentence, has_location_label
from letter_calendar.extraction.locations import premises
from letter_calendar.extraction.locations.addresses import has_venue_word
from letter_calendar.extraction.locations.agreement import add_agreement
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.locations.combinations import add_combinations
from letter_calendar.extraction.locations.fallbacks import is_senders_address
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.labels import find_labelled
from letter_calendar.extraction.locations.mentions import find_mentions, is_beside_details
from letter_calendar.extraction.locations.online import find_online, has_platform, is_online
from letter_calendar.extraction.locations.relations import describe_relation
from letter_calendar.extraction.vocabulary.location_cues import SAME_VENUE

# Every sentence this near to the date is searched.
NEAR_RADIUS = 2
# Once a candidate has this score, a near sentence counts only with a sign of a place, and one
# further away only for a label or an address.
SETTLED_SCORE = 3.5
# An item's only event can have its place in any sentence this near, even one with another date.
OUTER_RADIUS = 30
# In an item with several events, the lines this far below the date are searched.
SECTION_RADIUS = 6
# A place's label can be this far below the date, after abstracts and biographies.
LABEL_RADIUS = 80
# This bounds the work per event in a long item.
MAX_UNCLAIMED_INDEX = 300
# Outside the event's scope, only a candidate with one of these is considered.
OUTER_REQUIREMENTS = (
    Feature.WHOLE_LABEL,
    Feature.ADDRESS,
    Feature.STREET,
    Feature.NAMED_VENUE,
    Feature.ONLINE,
)
# The relations that still count there.
OUTER_FEATURES = {
    Feature.STATIONERY,
    Feature.SUBJECT,
    Feature.FOOTER,
    Feature.SOLE_EVENT,
    Feature.INTRODUCED,
    Feature.DISPATCH_POINT,
    Feature.OTHER_DATE,
    Feature.BELOW_PERSON,
    Feature.IN_CONTACTS,
    Feature.ADJACENT,
}
# A line above an address is its name with one of the first, and none of the second.
NAME_FEATURES = (Feature.VENUE_HEAD, Feature.VENUE_WORD, Feature.LABELLED, Feature.NUMBERED)
OTHER_NAME_FEATURES = (Feature.EVENT_NAME, Feature.PERSON, Feature.IN_PASSING, Feature.COMMON)
# A joining link counts wherever it stands.
PHYSICAL_FEATURES = {Feature.STATIONERY, Feature.FOOTER}
# Far from the date, prose names a place only by its street, or after a locative word.
LOCATIVE = re.compile(r"(?:\b(?:at|in|to|is|be|re)|@) (?:the |our )?(?=(?P<digit>\d)|\w)")


def list_candidates(scope: Scope, time_sentence: Sentence | None) -> list[Candidate]:
    """Return the highest score first. `time_sentence` gives the event's start time."""
    found = list(_merge_address_lines(_search_scope(scope, time_sentence)))
    is_settled = any(item.score >= SETTLED_SCORE for item in found)
    candidates = [*found, *premises.find_sender(scope, is_settled), *_find_same_venue(scope)]
    is_timed = time_sentence is not None
    described = [
        add_combinations(item, scope, is_timed) for item in add_agreement(candidates, scope)
    ]
    best = max(described, key=lambda item: item.score, default=None)
    if best and best.score > 0 and is_senders_address(best) and not scope.is_sole:
        described += _find_unclaimed_addresses(scope)
    if all(item.score < Feature.UNCLAIMED.points for item in described):
        described += islice(_find_unclaimed(scope), 1)
    return sorted(described, key=lambda item: -item.score)


def _find_unclaimed(scope: Scope) -> Iterator[Candidate]:
    """Yield the item's labelled places. They cannot win, but make "no location" doubtful."""
    for sentence in filter(has_location_label, scope.analysis.sentences[:MAX_UNCLAIMED_INDEX]):
        for item in [] if sentence.is_signature else _read_sentence(sentence, False, scope):
            if item.has_any(Feature.WHOLE_LABEL) and not item.has_any(Feature.OWN_ADDRESS):
                yield Candidate(item.text, item.excerpt, frozenset({Feature.UNCLAIMED}))


def _find_unclaimed_addresses(scope: Scope) -> Iterator[Candidate]:
    """Yield the addresses in prose that went to another date, and can be this event's too."""
    own_indexes = {item.index for item in scope.sentences}
    for sentence in scope.analysis.list_below(scope.anchor.sentence, OUTER_RADIUS):
        is_undated = sentence.is_prose and not (sentence.has_date or sentence.index in own_indexes)
        if is_undated and is_address(sentence):
            for item in _read_sentence(sentence, False, scope):
                if item.has_any(Feature.ADDRESS):
                    yield item.add_features({Feature.UNCLAIMED})


def _merge_address_lines(candidates: Iterable[Candidate]) -> Iterator[Candidate]:
    """Each line of an address extends to the same end. Keep the best score and the whole text."""
    groups: dict[int, list[Candidate]] = {}
    for item in candidates:
        groups.setdefault(item.excerpt.end if item.excerpt else 0, []).append(item)
    for group in groups.values():
        best = max(group, key=lambda item: (item.score, len(item.text)))
        names = (
            item
            for item in group
            if item.has_any(*NAME_FEATURES) and not item.has_any(*OTHER_NAME_FEATURES)
        )
        whole = max([best, *names], key=lambda item: len(item.text))
        if whole is best or not best.has_any(Feature.ADDRESS, Feature.STREET):
            yield best
        else:
            yield Candidate(
                whole.text,
                whole.excerpt,
                best.features - {Feature.BARE_STREET} | {Feature.CONTINUED},
            )


def _search_scope(scope: Scope, time_sentence: Sentence | None) -> Iterator[Candidate]:
    """Search labels and near sentences first, and the others for what could still matter."""
    in_scope = {item.index: item for item in sorted(scope.sentences, key=_lacks_label)}
    outer = {item.index: item for item in _list_outer_sentences(scope)}
    best_score = 0.0
    for index, sentence in (in_scope | outer).items():
        is_outer = index not in in_scope
        if sentence is time_sentence or sentence is scope.anchor.sentence:
            is_searched = True
        elif has_location_label(sentence):
            # If the event has a place of its own, a field outside its scope is another event's.
            is_searched = not is_outer or scope.is_sole or best_score <= 0
        elif best_score >= SETTLED_SCORE:
            is_searched = _may_complete(sentence, scope, is_outer)
        else:
            is_searched = _may_compete(sentence, scope, is_outer)
        if is_searched:
            for candidate in _search_sentence(sentence, scope, time_sentence, is_outer):
                if not is_senders_address(candidate):
                    best_score = max(best_score, candidate.score)
                yield candidate


def _lacks_label(sentence: Sentence) -> bool:
    return not (sentence.is_labelled and has_location_label(sentence))


def _is_near(sentence: Sentence, scope: Scope) -> bool:
    is_general = sentence.is_subject or scope.is_shared(sentence)
    return is_general or scope.measure_distance(sentence) <= NEAR_RADIUS


def _may_complete(sentence: Sentence, scope: Scope, is_outer: bool) -> bool:
    """A cheap test of whether `sentence` can add to a likely place, or contradict it."""
    if is_outer or not _is_near(sentence, scope):
        return not sentence.is_prose and has_street(sentence)
    if has_street(sentence) or has_platform(sentence) or _has_locative_name(sentence):
        return True
    is_line = not (sentence.is_prose or sentence.is_subject)
    return (is_line or _has_locative(sentence) or bool(sentence.search(DIGIT))) and has_venue_noun(
        sentence
    )


def _may_compete(sentence: Sentence, scope: Scope, is_outer: bool) -> bool:
    """A cheap test of whether `sentence` can have a candidate, while none is likely."""
    if not is_outer and (_is_near(sentence, scope) or _has_locative_name(sentence)):
        return True
    if sentence.is_prose:
        has_sign = _has_locative(sentence) and has_venue_noun(sentence)
    else:
        has_sign = has_venue_word(sentence) or (
            not is_outer
            and (bool(sentence.search(DIGIT)) or is_beside_details(sentence, scope.analysis))
        )
    return has_sign or has_street(sentence) or is_online(sentence)


def _has_locative(sentence: Sentence) -> bool:
    return sentence.search(LOCATIVE) is not None


def _has_locative_name(sentence: Sentence) -> bool:
    """Whether a locative word stands before a number or a possible name."""
    return any(
        match["digit"] or sentence.slice(match.end()).may_be_proper
        for match in sentence.find_all(LOCATIVE)
    )


def _search_sentence(
    sentence: Sentence, scope: Scope, time_sentence: Sentence | None, is_outer: bool
) -> Iterator[Candidate]:
    if sentence.is_greeting and not sentence.has_date:
        return
    is_own = sentence.index == scope.anchor.sentence.index or sentence is time_sentence
    for candidate in _read_sentence(sentence, is_own, scope):
        if candidate.excerpt and (not is_outer or candidate.has_any(*OUTER_REQUIREMENTS)):
            relation = describe_relation(candidate.excerpt, sentence, scope, time_sentence)
            if is_outer:
                relation = relation & OUTER_FEATURES | {Feature.OUT_OF_SCOPE}
            if candidate.has_any(Feature.MEETING_LINK, Feature.JOINING, Feature.ONLINE_EVENT):
                relation -= PHYSICAL_FEATURES
            yield candidate.add_features(relation)


def _read_sentence(sentence: Sentence, is_own: bool, scope: Scope) -> list[Candidate]:
    """Events share sentences, so the result is kept in the source."""
    is_dated = is_own or scope.is_repeat(sentence)
    results: dict[tuple[object, int, int], list[Candidate]] = sentence.source.results
    key = ((_read_sentence, is_own, is_dated), sentence.start, sentence.end)
    if key not in results:
        results[key] = [
            *find_labelled(sentence, is_own, scope.analysis),
            *find_online(sentence),
            *find_mentions(sentence, is_dated, scope.analysis),
        ]
    return results[key]


def _list_outer_sentences(scope: Scope) -> list[Sentence]:
    """Return sentences that can name the event's place even when they are not in its scope."""
    analysis, dated = scope.analysis, scope.anchor.sentence
    section = takewhile(
        lambda item: not (item.has_date or item.is_signature),
        analysis.list_below(dated, LABEL_RADIUS),
    )
    labelled = filter(has_location_label, section)
    edges = [*premises.list_edge_sentences(analysis), *islice(labelled, 1)]
    if scope.is_sole:
        return [
            *edges,
            *analysis.list_above(dated, OUTER_RADIUS),
            *analysis.list_below(dated, OUTER_RADIUS),
        ]
    below = takewhile(
        lambda item: not (item.has_date or item.has_time),
        analysis.list_below(dated, SECTION_RADIUS),
    )
    return [*edges, *(item for item in below if not item.is_prose or has_platform(item))]


def _find_same_venue(scope: Scope) -> Iterator[Candidate]:
    """Read "same place" as the candidates of the sentence above."""
    if scope.anchor.sentence.search(SAME_VENUE):
        for above in scope.analysis.list_above(scope.anchor.sentence, 1):
            for candidate in find_mentions(above, is_own=True, analysis=scope.analysis):
                yield candidate.add_features({Feature.OWN_CLAUSE})
