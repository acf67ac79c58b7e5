"""Tells whether the item ties two candidates together as parts of one place."""

import re

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.levels import (
    MIN_ASSERTED_SCORE,
    Level,
    is_asserted,
    is_branch,
    list_levels,
)
from letter_calendar.extraction.vocabulary.venue_nouns import SITE_NOUN

# Two parts of one place are within this many sentences of each other.
MAX_PART_DISTANCE = 2
# With one of these, the date's own clause, a label or a verb puts the event at a candidate.
STATING_FEATURES = (Feature.OWN_CLAUSE, Feature.HELD, Feature.LABELLED, Feature.NAMED_AS)
# The gap between a name and its address can hold a long link.
MAX_GAP_LENGTH = 250

# What can stand between a name and its address: a line break, a link and the label "Address".
STACKING_GAP = re.compile(r"[^\w\n\x01-\x03]*\n[^\w\x01-\x03]*(?:address\W*)?")
# A sender such as "Oak Primary" or "Temple Sinai", unlike "School Interviews".
SITE_NAME = re.compile(rf"(?<! and) {SITE_NOUN.pattern}\Z|\Atemple ")


def is_senders_site(candidate: Candidate, part: Candidate) -> bool:
    """Whether `part` is a room or a branch of the sender, and `candidate` names the sender."""
    is_sender = candidate.has_any(Feature.SENDER) or candidate.has_all(
        Feature.IN_SENDER, Feature.NAMED_VENUE
    )
    is_site = is_sender and SITE_NAME.search(candidate.text.lower()) is not None
    if is_branch(part):
        if candidate.has_all(Feature.STATIONERY, Feature.ADDRESS):
            # The letterhead's address is that of "our office", but not of "our Leeds office".
            return part.has_any(Feature.GENERIC)
        return is_site or (is_sender and candidate.has_any(Feature.BOOKING))
    # A church hall is not on the site of the nursery that hires it.
    is_hired = "church" in part.words and "church" not in candidate.words
    is_room = list_levels(part) == {Level.ROOM} and not is_hired
    return is_room and is_site and not candidate.has_any(Feature.OFF_PREMISES)


def is_tied(inner: Candidate, outer: Candidate, analysis: Analysis) -> bool:
    """Whether the text puts `inner`, a room or a site, at `outer`, a site or a street."""
    if inner.excerpt is None or outer.excerpt is None:
        is_premises = any(item.has_all(Feature.SENDER, Feature.PREMISES) for item in (inner, outer))
        return is_premises and inner.has_any(Feature.BOOKING) and outer.has_any(Feature.BOOKING)
    if inner.has_any(Feature.SUBJECT_VENUE) or _is_declared(outer):
        return True
    inner_line, outer_line = map(analysis.get_sentence, (inner.excerpt, outer.excerpt))
    distance = outer_line.index - inner_line.index
    if Level.TOWN in list_levels(outer):
        # A town adds little to a venue, but a venue is what a town lacks.
        has_locative_cue = inner.has_any(Feature.AT) if distance == 0 else is_asserted(inner)
        is_stated = inner.has_any(Feature.TIME_SENTENCE, *STATING_FEATURES)
        return outer.score >= inner.score and has_locative_cue and is_stated
    is_street = Level.SITE not in list_levels(outer)
    if is_street and inner.has_any(Feature.HOME, Feature.POSSESSED):
        return outer.has_all(Feature.SOLE_EVENT, Feature.PROPER) and not outer.has_any(
            Feature.STATIONERY, Feature.FOOTER
        )
    if (
        is_asserted(inner)
        and is_asserted(outer)
        and _is_one_statement(inner, outer, inner_line, outer_line)
    ):
        return True
    if is_street and (
        _is_only_address(inner, outer) or _is_explained(inner, outer, outer_line, distance)
    ):
        return True
    # A street follows the name that it belongs to. One that comes first is another place's.
    if abs(distance) > MAX_PART_DISTANCE or (
        is_street and outer.excerpt.start < inner.excerpt.start
    ):
        return False
    if distance == 0:
        is_its_address = is_street and outer.has_all(Feature.AT, Feature.ADDRESS)
        return is_its_address or all(item.has_any(Feature.WHOLE_PART) for item in (inner, outer))
    is_address = outer.has_any(Feature.ADDRESS, Feature.NUMBERED)
    if is_street and (inner_line.is_prose or outer_line.is_prose or not is_address):
        return False
    if outer.has_any(Feature.BARE) and not outer.has_any(Feature.SAME_BLOCK):
        return False
    is_other_entry = inner_line.has_time and outer_line.has_time
    return (
        not is_other_entry
        and (not inner_line.is_prose or inner.has_any(Feature.OWN_CLAUSE, Feature.STATED))
        and (not outer_line.is_prose or outer.has_any(Feature.OWN_CLAUSE))
        and inner.has_any(Feature.STATIONERY) == outer.has_any(Feature.STATIONERY)
    )


def is_stacked(inner: Candidate, outer: Candidate, analysis: Analysis) -> bool:
    """Whether `outer` is an address in the line below the name `inner`."""
    if inner.excerpt is None or outer.excerpt is None:
        return False
    upper, lower = inner.excerpt, outer.excerpt
    gap = upper.slice(upper.end, lower.start)
    if gap.end - gap.start > MAX_GAP_LENGTH or not STACKING_GAP.fullmatch(gap.text):
        return False
    lines = [analysis.get_sentence(item) for item in (upper, lower)]
    is_prose = lines[0].is_prose or (lines[1].is_prose and not outer.has_any(Feature.WHOLE_PART))
    if is_prose or lines[0].is_subject or lines[1].has_time:
        return False
    return (
        Level.STREET in list_levels(outer)
        and inner.has_any(Feature.WHOLE_PART, Feature.LABELLED)
        and not inner.has_any(Feature.BARE)
    )


def _is_one_statement(
    inner: Candidate, outer: Candidate, inner_line: Sentence, outer_line: Sentence
) -> bool:
    """Whether two places that the text asserts are near enough to be parts of one."""
    distance = outer_line.index - inner_line.index
    is_street_first = Level.SITE not in list_levels(outer) and outer.start < inner.start
    if is_street_first and not outer.has_any(Feature.STATED, Feature.NAMED_AS, Feature.WHOLE_LABEL):
        # "The hearing about 17 Pitt Lane is at City Hall"
        return False
    is_added = (
        abs(distance) <= 1 and outer.has_any(Feature.STATED) and Level.STREET in list_levels(outer)
    )
    if is_added and inner.has_any(Feature.STATED):
        return True
    return inner.has_any(*STATING_FEATURES) and (is_added or outer.has_any(*STATING_FEATURES))


def _is_only_address(site: Candidate, street: Candidate) -> bool:
    """Whether a page about one event has a venue and, on another line, a street with no name."""
    is_on_page = all(
        item.has_all(Feature.DOCUMENT, Feature.SOLE_EVENT, Feature.WHOLE_PART)
        and item.score >= MIN_ASSERTED_SCORE
        and not item.has_any(Feature.STATIONERY, Feature.LABELLED, Feature.PROSE)
        for item in (site, street)
    )
    return is_on_page and street.has_any(Feature.BARE_STREET)


def _is_explained(site: Candidate, street: Candidate, line: Sentence, distance: int) -> bool:
    """Whether `line` gives the street of `site`: "The library is at 4 Mill Lane"."""
    if not (is_asserted(site) and street.has_all(Feature.BARE_STREET, Feature.ADDRESS)):
        return False
    if street.start < site.start or distance > 1 or street.has_any(Feature.STATIONERY):
        return False
    return not site.name_words.isdisjoint(line.slice(end=street.start).list_content_words())


def _is_declared(candidate: Candidate) -> bool:
    """Whether the item gives `candidate` as the place of all that it describes."""
    return (
        candidate.has_any(Feature.SUBJECT_VENUE)
        or candidate.has_all(Feature.NAMED_AS, Feature.ADDRESS)
        or (candidate.has_all(Feature.STATED, Feature.SHARED) and not candidate.has_any(Feature.TO))
    )
