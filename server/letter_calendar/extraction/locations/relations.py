"""Describes where a candidate's sentence stands in relation to the event's date."""

from bisect import bisect_right
from itertools import takewhile

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.nouns import has_street
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations import premises
from letter_calendar.extraction.locations.addresses import has_venue_word
from letter_calendar.extraction.locations.candidates import select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.location_cues import (
    CONTACT_LINE,
    EVERY_DATE_BEFORE,
    INTRODUCTION_ENDING,
    JOB_TITLE,
)
from letter_calendar.extraction.vocabulary.location_labels import DISPATCH_HEADING

# A sentence further than this from the date is distant.
NEAR_RADIUS = 5
MIN_LEGIBILITY = 0.6
# A name heads at most this many lines of contact details.
CONTACT_LINE_COUNT = 4
FOOTER_SENTENCE_COUNT = 4
MIN_BODY_SENTENCE_COUNT = 2


def describe_relation(
    venue: Excerpt, sentence: Sentence, scope: Scope, time_sentence: Sentence | None
) -> frozenset[Feature]:
    """`venue` is in `sentence`, and `time_sentence` gives the event's start time."""
    anchor, analysis = scope.anchor, scope.analysis
    is_document = analysis.passage.is_document
    if sentence.index == anchor.sentence.index:
        is_own = anchor.clause.overlaps(venue) or _is_for_every_date(venue, anchor)
        clause = Feature.OWN_CLAUSE if is_own else Feature.OTHER_CLAUSE
        return select_features({clause: True, Feature.DOCUMENT: is_document})
    distance = scope.measure_distance(sentence)
    is_shared = scope.is_shared(sentence)
    has_other_date = _has_other_date(sentence, scope)
    is_timed = not has_other_date and _restates_start(sentence, scope, time_sentence)
    time_line = _find_time_line_above(venue, sentence, analysis)
    is_below_start = time_line and (
        time_line.index == anchor.sentence.index or _restates_start(time_line, scope, time_sentence)
    )
    is_introduced = _is_introduced(venue, analysis)
    is_stationery = not is_introduced and premises.is_stationery(sentence, analysis)
    is_headline = any(map(venue.overlaps, analysis.passage.headline_spans[:1]))
    return select_features(
        {
            Feature.TIME_SENTENCE: is_timed,
            Feature.OTHER_DATE: has_other_date,
            Feature.OTHER_TIME: sentence.has_time and not is_timed,
            Feature.BELOW_PERSON: not (time_line or is_introduced or sentence.is_labelled)
            and _is_below_person(venue, analysis),
            Feature.IN_CONTACTS: sentence.block_index != anchor.sentence.block_index
            and not (is_introduced or is_stationery)
            and _is_in_contacts(venue, analysis),
            Feature.ADJACENT: distance == 1 and not sentence.is_subject,
            Feature.DISTANT: distance > NEAR_RADIUS and not (is_shared or sentence.is_subject),
            Feature.SAME_BLOCK: sentence.block_index == anchor.sentence.block_index,
            Feature.SHARED: is_shared,
            Feature.SOLE_EVENT: scope.is_sole_topic,
            Feature.PROSE: sentence.is_prose,
            Feature.FOOTER: not (is_document or is_introduced or is_below_start)
            and _is_footer(venue, sentence, scope),
            Feature.SUBJECT: sentence.is_subject,
            Feature.STATIONERY: is_stationery,
            Feature.DOCUMENT: is_document,
            Feature.HEADING: sentence is scope.heading or is_headline,
            Feature.INTRODUCED: is_introduced,
            Feature.DISPATCH_POINT: _is_dispatch_point(sentence, analysis),
            Feature.BELOW_TIME: time_line,
            Feature.BELOW_OTHER_TIME: time_line and not is_below_start,
        }
    )


def is_illegible(venue: Excerpt, analysis: Analysis) -> bool:
    """Whether `venue` is in a scanned line that is mostly noise from a picture."""
    lines = analysis.passage.text_lines
    index = bisect_right(lines, venue.start, key=lambda item: item.span.start) - 1
    return index >= 0 and lines[index].legibility < MIN_LEGIBILITY


def _restates_start(sentence: Sentence, scope: Scope, time_sentence: Sentence | None) -> bool:
    """Whether `sentence` has the event's time or repeats its date."""
    if sentence is time_sentence or scope.is_repeat(sentence):
        return True
    if not (time_sentence and sentence.has_time) or _has_other_date(sentence, scope):
        return False
    own, other = (
        [item.start for item in select_within(scope.analysis.times, line)[:1]]
        for line in (time_sentence, sentence)
    )
    return scope.is_sole and own == other


def _has_other_date(sentence: Sentence, scope: Scope) -> bool:
    dates = select_within(scope.analysis.dates, sentence) if sentence.has_date else []
    days = {item.first_date for item in dates if item.is_calendar_date}
    return bool(days) and scope.anchor.mention.first_date not in days


def _is_below_person(venue: Excerpt, analysis: Analysis) -> bool:
    """Whether `venue` is in contact details, like an employer below "Ada Keane, Director"."""
    line = analysis.get_sentence(venue)
    above = takewhile(
        lambda item: (
            item.block_index == line.block_index
            and not (item.is_prose or item.is_subject or item.has_date or item.has_time)
        ),
        [] if line.is_prose else analysis.list_above(line, CONTACT_LINE_COUNT),
    )
    return any(map(_is_person_line, above))


@cache_in_source
def _is_person_line(line: Excerpt) -> bool:
    return bool(line.match(JOB_TITLE) or (line.match(PERSON_NAME) and not has_venue_word(line)))


def _is_in_contacts(venue: Excerpt, analysis: Analysis) -> bool:
    first, last = analysis.get_sentence(venue), analysis.get_sentence(venue.slice(venue.end - 1))
    lines = (
        [] if first.is_prose else [*analysis.list_above(first, 2), *analysis.list_below(last, 2)]
    )
    return any(item.block_index == first.block_index and item.match(CONTACT_LINE) for item in lines)


def _is_for_every_date(venue: Excerpt, anchor: Anchor) -> bool:
    """Whether `venue` is that of "Lunch at Limani on Friday or Monday", or follows "both at"."""
    if EVERY_DATE_BEFORE.search(venue.get_text_before()):
        return True
    is_before_dates = not anchor.sentence.slice(end=venue.start).has_date
    return is_before_dates and not anchor.clause.list_content_words()


def _is_footer(venue: Excerpt, sentence: Sentence, scope: Scope) -> bool:
    """Whether `venue` closes the item, in a fragment or as the opening of its line."""
    sentences, dated = scope.analysis.sentences, scope.anchor.sentence
    if sentence.is_prose and not (venue.start == sentence.start and has_street(venue)):
        return False
    if dated.block_index < sentence.block_index == sentences[-1].block_index:
        return True
    # A letter can have no empty lines. Its footer is still apart from the date, by prose.
    is_last = len(sentences) - sentence.index <= FOOTER_SENTENCE_COUNT and has_street(sentence)
    between = sentences[dated.index + 1 : sentence.index] if is_last else []
    return sum(item.is_prose for item in between) >= MIN_BODY_SENTENCE_COUNT


def _is_introduced(venue: Excerpt, analysis: Analysis) -> bool:
    line = analysis.get_sentence(venue)
    above = analysis.list_above(line, 1) if venue.start == line.start and not line.is_prose else []
    return not line.is_labelled and any(item.search(INTRODUCTION_ENDING) for item in above)


def _is_dispatch_point(line: Sentence, analysis: Analysis) -> bool:
    """Whether the nearest heading or label of `line` is like "Ships from:"."""
    lines = [line, *analysis.list_above(line, CONTACT_LINE_COUNT)]
    headings = (item for item in lines if ":" in item.text or item.is_prose or item.is_labelled)
    heading = next(headings, None)
    return heading is not None and heading.match(DISPATCH_HEADING) is not None


def _find_time_line_above(venue: Excerpt, line: Sentence, analysis: Analysis) -> Sentence | None:
    """If `venue` starts `line`, return the line above it that is a date or a time."""
    if line.is_prose or line.slice(end=venue.start).list_content_words():
        return None
    lines = (
        item for item in analysis.list_above(line, 1) if not (item.is_prose or item.is_subject)
    )
    return next((item for item in lines if item.has_date or item.has_time), None)
