"""Finds the candidate titles that have a line or a cell to themselves."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.cells import Cell
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_heading
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.candidates import (
    MAX_TITLE_LENGTH,
    PLAIN_TEMPLATE,
    Candidate,
    create_candidate,
)
from letter_calendar.extraction.titles.line_names import (
    COMPANION,
    list_line_names,
    read_line_name,
    select_line_name,
    trim_stop_words,
)
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.titles.sources import find_time_sentence, list_headlines
from letter_calendar.extraction.titles.trimming import is_notice
from letter_calendar.extraction.vocabulary.event_nouns import SERVICE_NOUN, TITLED_NOUN
from letter_calendar.extraction.vocabulary.labels import LOOSE_LABELS, LabelKind, classify_label
from letter_calendar.extraction.vocabulary.notices import BUTTON_LABEL
from letter_calendar.extraction.vocabulary.title_cues import KIND_LABEL, OPPONENT_LEAD

STRICT_LABELS = {"event", "event name", "title", "film", "movie", "show", "production"}
# In the date's own row of a receipt, these columns name the event.
ITEM_LABELS = {"item", "items"}

# "21 March - ": what follows is the event's name.
DATED_ENTRY = re.compile(r"\W{0,3}\x01+(?: -|:) ")
STATUS = re.compile(r"(?:\w+ )?(?:paid|booked|required)\Z")
ITEM_END = re.compile(r"[,.!\n\t]|\Z")
# "Slot type: "
FIELD_LABEL = re.compile(r"([a-z][a-z. ]{0,29}[a-z.]) ?(?::? ?\t|: +)")


def find_line_candidates(sentence: Sentence, scope: Scope) -> Iterator[Candidate]:
    yield from _find_labelled(sentence, scope)
    if is_heading(sentence) and scope.measure_distance(sentence) == 1:
        yield from _find_opponent(sentence)
    if sentence is scope.anchor.sentence:
        yield from () if sentence.is_prose else _find_opponent(scope.anchor.clause)
        yield from _find_date_label(scope)
    else:
        yield from _find_unknown_field(sentence)
    for line in _list_lines(sentence, scope):
        parts = list_line_names(line, sentence.is_prose)
        if name := select_line_name(parts):
            yield create_candidate(name, Evidence.LINE_NAME)
            for part in parts:
                if not part.overlaps(name):
                    yield create_candidate(part, Evidence.LINE_PART)
        elif (first_part := next(split_parts(line), None)) and is_venue(first_part):
            # "Popsicles in the Park" and "The Music Room" only read like places.
            yield create_candidate(first_part, Evidence.LINE_NAME)


def _find_labelled(sentence: Sentence, scope: Scope) -> Iterator[Candidate]:
    is_own = sentence is scope.anchor.sentence
    is_other_row = len(sentence.cells) > 1 and scope.is_shared(sentence)
    for cell in () if is_other_row else sentence.cells:
        if cell.kind is LabelKind.OPPONENT and (opponent := trim_stop_words(cell.value)):
            yield create_candidate(opponent, Evidence.OPPONENT, template="Match v {}")
        elif cell.kind is LabelKind.TITLE:
            yield from _read_title_cell(cell, sentence.is_prose, is_own)


def _read_title_cell(cell: Cell, is_prose: bool, is_own: bool) -> Iterator[Candidate]:
    is_vague_field = cell.label in LOOSE_LABELS and not find_event_nouns(cell.value)
    is_loose = not is_own and (is_vague_field or classify_label(cell.label) is None)
    evidence = Evidence.LOOSELY_LABELLED if is_loose else Evidence.LABELLED
    first_part = next(split_parts(cell.value), None)
    # After the label "Event", even "Robot Lab" is a name.
    is_stated = is_own or cell.label in STRICT_LABELS
    name = (
        first_part if is_stated and is_venue(cell.value) else read_line_name(cell.value, is_prose)
    )
    if name:
        name = _extend_over_commas(name, cell.value)
        topic = [Evidence.TOPIC] if cell.label == "topic" else []
        yield create_candidate(name, evidence, *topic, template=_get_template(cell.label, name))


def _extend_over_commas(name: Excerpt, value: Excerpt) -> Excerpt:
    """Take in the rest of "Beer, Pizza, Geeks". What follows an event noun is a detail."""
    for part in () if find_event_nouns(name) else split_parts(value.slice(name.end)):
        is_status = is_notice(part) or part.match(STATUS)
        is_detail = is_venue(part) or part.match(COMPANION) or not part.text[0].isalpha()
        is_next = name.slice(name.end, part.start).text == ", " and part.match_after(ITEM_END)
        if is_status or is_detail or not is_next or part.end - name.start > MAX_TITLE_LENGTH:
            break
        name = name.slice(end=part.end)
    return name


def _get_template(label: str, name: Excerpt) -> str:
    """Keep the label of "Webinar: Closing Month-End", which says what kind of event it is."""
    is_kind = (
        (TITLED_NOUN.fullmatch(label) or SERVICE_NOUN.fullmatch(label))
        and label != "service"
        and not find_event_nouns(name)
        and ":" not in name.text
    )
    fits = len(label) + len(name.text) < MAX_TITLE_LENGTH - 1
    return f"{label.capitalize()}: {{}}" if is_kind and fits else PLAIN_TEMPLATE


def _find_unknown_field(sentence: Sentence) -> Iterator[Candidate]:
    """Read "Slot type: Asthma review", whose label the layout does not know."""
    is_field = not (sentence.is_prose or sentence.is_subject or sentence.is_labelled)
    field = _match_kind_label(sentence) if is_field else None
    if field and (name := read_line_name(sentence.slice(field.end()))):
        yield create_candidate(name, Evidence.LOOSELY_LABELLED, Evidence.LINE_NAME)


def _match_kind_label(sentence: Sentence) -> re.Match[str] | None:
    field = sentence.match(FIELD_LABEL)
    if field is None or KIND_LABEL.fullmatch(field[1]):
        return field
    is_event_name = field[1].endswith(" name") and find_event_nouns(sentence.slice_match(field))
    return field if is_event_name else None


def _find_opponent(line: Excerpt) -> Iterator[Candidate]:
    for part in split_parts(line):
        if lead := part.match(OPPONENT_LEAD):
            yield create_candidate(part.slice(lead.end()), Evidence.OPPONENT, template="Match v {}")


def _find_date_label(scope: Scope) -> Iterator[Candidate]:
    """Read the "Delivery" of "Delivery date: 3 May"."""
    dated = scope.anchor.sentence
    cell = dated.get_cell(scope.anchor.mention.span.start)
    if cell and cell.kind is LabelKind.DATE and (noun := SERVICE_NOUN.match(cell.label)):
        yield create_candidate(cell.value, Evidence.DATE_LABEL, template=noun.group().capitalize())


def is_dated_entry(scope: Scope) -> bool:
    return scope.anchor.clause.match(DATED_ENTRY) is not None


def _list_entry(scope: Scope) -> Iterator[Excerpt]:
    """Yield the date's own line, if it is like "Fri 12 Feb - Swimming carnival, 9.30am"."""
    sentence, clause = scope.anchor.sentence, scope.anchor.clause
    values = [
        cell.value for cell in sentence.cells if cell.kind is None or cell.label in ITEM_LABELS
    ]
    if values and (is_dated_entry(scope) or not sentence.is_prose):
        yield clause.slice(max(clause.start, values[0].start), min(clause.end, values[-1].end))


def _list_lines(sentence: Sentence, scope: Scope) -> Iterator[Excerpt]:
    """Yield the ranges of `sentence` that are a name as a whole."""
    if sentence.is_subject or _is_name_line(sentence, scope):
        yield sentence
    elif sentence is scope.anchor.sentence:
        yield from _list_entry(scope)
    elif scope.is_repeat(sentence) and not (sentence.is_prose or sentence.is_labelled):
        yield sentence
    for span in list_headlines(scope):
        headline = scope.analysis.get_excerpt(span)
        if sentence.start <= span.start < sentence.end and not headline.match(BUTTON_LABEL):
            yield headline


def _is_name_line(sentence: Sentence, scope: Scope) -> bool:
    if _match_kind_label(sentence):
        return False
    if sentence is scope.heading or sentence.is_labelled:
        return sentence is scope.heading
    return is_heading(sentence) or (not sentence.is_prose and sentence is find_time_sentence(scope))
