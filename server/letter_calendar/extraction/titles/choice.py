"""Chooses an event's title from every place where an item can name it."""

from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.titles.candidates import (
    CONFIDENT_SCORE,
    MAX_TITLE_LENGTH,
    Title,
    list_distinctive_words,
)
from letter_calendar.extraction.titles.flyers import is_flyer, lead_with_headline
from letter_calendar.extraction.titles.lines import find_line_titles
from letter_calendar.extraction.titles.prose import find_prose_titles
from letter_calendar.extraction.titles.qualification import qualify_title

# Two sentences that agree on a name are better evidence than either.
AGREEMENT_BONUS = 1.5
# A name that no other competes with is right, even when it is a sentence away from the date.
UNCONTESTED_BONUS = 1.25
# A candidate that scores this much less than the best does not compete with it.
MIN_MARGIN = 1.0
CONTESTED_SCORE = CONFIDENT_SCORE - 1
# "Appointment" alone loses to any name that has some evidence.
MAX_GENERIC_SCORE = 4.5
# The "Festival" of "Festival Hall" is part of the location.
VENUE_PENALTY = 4.0
# More candidates than real text gives. Comparing them takes quadratic time.
MAX_CANDIDATE_COUNT = 60

UNTITLED = Title("Event", None, 0)


def choose_title(scope: Scope, location: Location | None) -> Title:
    found = [*find_line_titles(scope), *find_prose_titles(scope)]
    found = [item for item in found if len(item.text) <= MAX_TITLE_LENGTH]
    found = sorted(found, key=lambda item: -item.score)[:MAX_CANDIDATE_COUNT]
    stems = {item.text: list_distinctive_words(item.text) for item in found}
    candidates = [
        _penalize_venue(_weigh_agreement(item, found, stems, scope), location) for item in found
    ]
    best = max(candidates, key=lambda item: item.score, default=UNTITLED)
    title = lead_with_headline(best, scope) if is_flyer(scope) else best
    title = qualify_title(title, candidates, location, scope)
    is_contested = _list_rivals(title, best, candidates, stems) or _has_fuller_name(
        title, best, candidates, stems
    )
    if is_contested and not is_flyer(scope):
        title = replace(title, score=min(title.score, CONTESTED_SCORE))
    elif best.has_event_noun and stems[best.text] and _leads_up_to_date(best, scope):
        title = replace(title, score=title.score + UNCONTESTED_BONUS)
    return replace(title, text=restore_case(title.text[:MAX_TITLE_LENGTH]))


def _weigh_agreement(
    title: Title, candidates: list[Title], stems: dict[str, set[str]], scope: Scope
) -> Title:
    if not stems[title.text] or title.excerpt is None:
        return replace(title, score=min(title.score, MAX_GENERIC_SCORE))
    sentence = scope.analysis.get_sentence(title.excerpt)
    is_confirmed = any(
        # A subject that is repeated as a heading, or a name that is signed twice, confirms nothing.
        title.has_event_noun or title.is_from_prose or other.is_from_prose
        for other in candidates
        if other.excerpt
        and not sentence.overlaps(other.excerpt)
        and stems[title.text] & stems[other.text]
    )
    return replace(title, score=title.score + AGREEMENT_BONUS * is_confirmed)


def _penalize_venue(title: Title, location: Location | None) -> Title:
    venue, name = location.span if location else None, title.excerpt
    # "Visit to Chester Zoo" is made from the venue on purpose.
    is_in_location = (
        venue and name and venue.start <= name.start < venue.end and title.text == name.original
    )
    return replace(title, score=title.score - VENUE_PENALTY) if is_in_location else title


def _list_rivals(
    title: Title, best: Title, candidates: list[Title], stems: dict[str, set[str]]
) -> list[Title]:
    """Return the other names that score nearly as well as `best` and share no word with `title`."""
    title_stems = list_distinctive_words(title.text)
    return [
        item
        for item in candidates
        if item is not best and item.score > max(best.score - MIN_MARGIN, MAX_GENERIC_SCORE)
        if stems[item.text].isdisjoint(title_stems)
    ]


def _has_fuller_name(
    title: Title, best: Title, candidates: list[Title], stems: dict[str, set[str]]
) -> bool:
    """Whether `best` is one word, and an unrelated name of several words has an event noun."""
    title_stems = list_distinctive_words(title.text)
    min_score = MAX_GENERIC_SCORE if stems.get(best.text) else 0
    return " " not in best.text and any(
        item.has_event_noun and " " in item.text and item.score > min_score
        for item in candidates
        if stems[item.text] and stems[item.text].isdisjoint(title_stems)
    )


def _leads_up_to_date(title: Title, scope: Scope) -> bool:
    """Whether the name is in the subject, or comes before the date of the item's only event."""
    return (
        scope.is_sole_topic
        and title.excerpt is not None
        and title.excerpt.start < scope.anchor.sentence.end
    )
