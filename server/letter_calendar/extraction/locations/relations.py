"""Describes where a candidate's sentence stands in relation to the event's date."""

from bisect import bisect_right

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations import features, premises
from letter_calendar.extraction.locations.candidates import select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.vocabulary.location_cues import INTRODUCTION_ENDING

# A sentence further than this from the date is distant.
NEAR_RADIUS = 5
MIN_LEGIBILITY = 0.6


def describe_relation(
    venue: Excerpt, sentence: Sentence, scope: Scope, time_sentence: Sentence | None
) -> frozenset[Feature]:
    """`venue` is in `sentence`, and `time_sentence` gives the event's start time."""
    anchor, analysis = scope.anchor, scope.analysis
    is_document = analysis.passage.is_document
    if sentence.index == anchor.sentence.index:
        is_own = anchor.clause.overlaps(venue) or _leads_bare_dates(venue, anchor)
        clause = features.OWN_CLAUSE if is_own else features.OTHER_CLAUSE
        return select_features({clause: True, features.DOCUMENT: is_document})
    distance = scope.measure_distance(sentence)
    is_shared = scope.is_shared(sentence)
    is_timed = sentence is time_sentence or scope.is_repeat(sentence)
    time_line = _find_time_line_above(venue, sentence, analysis)
    is_introduced = _is_introduced(venue, analysis)
    is_headline = any(map(venue.overlaps, analysis.passage.headline_spans[:1]))
    return select_features(
        {
            features.TIME_SENTENCE: is_timed,
            features.ADJACENT: distance == 1 and not sentence.is_subject,
            features.DISTANT: distance > NEAR_RADIUS and not (is_shared or sentence.is_subject),
            features.SAME_BLOCK: sentence.block_index == anchor.sentence.block_index,
            features.SHARED: is_shared,
            features.SOLE_EVENT: scope.is_sole_topic,
            features.PROSE: sentence.is_prose,
            features.FOOTER: not (is_document or is_introduced or time_line)
            and _is_footer(sentence, scope),
            features.SUBJECT: sentence.is_subject,
            features.STATIONERY: not is_introduced and premises.is_stationery(sentence, analysis),
            features.DOCUMENT: is_document,
            features.HEADING: sentence is scope.heading or is_headline,
            features.INTRODUCED: is_introduced,
            features.BELOW_TIME: time_line,
            features.BELOW_OTHER_TIME: time_line
            and time_line.index != anchor.sentence.index
            and time_line is not time_sentence,
            features.OTHER_EVENT: not is_timed and _follows_other_event(venue, sentence, scope),
        }
    )


def is_illegible(venue: Excerpt, analysis: Analysis) -> bool:
    """Whether `venue` is in a scanned line that is mostly noise from a picture."""
    lines = analysis.passage.text_lines
    index = bisect_right(lines, venue.start, key=lambda item: item.span.start) - 1
    return index >= 0 and lines[index].legibility < MIN_LEGIBILITY


def _leads_bare_dates(venue: Excerpt, anchor: Anchor) -> bool:
    """Whether `venue` is the "Limani" of "Lunch at Limani on Friday at 1 or Monday at 2"."""
    is_before_dates = not anchor.sentence.slice(end=venue.start).has_date
    return is_before_dates and not anchor.clause.list_content_words()


def _is_footer(sentence: Sentence, scope: Scope) -> bool:
    last = scope.analysis.sentences[-1]
    is_apart = sentence.block_index > scope.anchor.sentence.block_index
    return is_apart and sentence.block_index == last.block_index and not sentence.is_prose


def _is_introduced(venue: Excerpt, analysis: Analysis) -> bool:
    line = analysis.get_sentence(venue)
    above = analysis.list_above(line, 1) if venue.start == line.start and not line.is_prose else []
    return any(item.search(INTRODUCTION_ENDING) and not item.is_labelled for item in above)


def _find_time_line_above(venue: Excerpt, line: Sentence, analysis: Analysis) -> Sentence | None:
    """If `venue` starts `line`, return the line above it that is a date or a time."""
    if line.is_prose or line.slice(end=venue.start).list_content_words():
        return None
    lines = (
        item for item in analysis.list_above(line, 1) if not (item.is_prose or item.is_subject)
    )
    return next((item for item in lines if item.has_date or item.has_time), None)


def _follows_other_event(venue: Excerpt, sentence: Sentence, scope: Scope) -> bool:
    """Whether the words before `venue` name an event that the date and the subject do not."""
    nouns = find_event_nouns(sentence.slice(end=max(sentence.start, venue.start)))
    known = f"{scope.anchor.sentence.text} {scope.analysis.sentences[0].text}"
    specific = [noun.group() for noun in nouns if noun["specific"]]
    return bool(specific) and not any(noun in known for noun in specific)
