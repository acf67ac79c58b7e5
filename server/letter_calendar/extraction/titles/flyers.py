"""Lets a flyer's largest text name its event."""

from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.headings import is_date_line
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.titles.candidates import (
    MAX_TITLE_LENGTH,
    Title,
    create_title,
    list_distinctive_words,
)
from letter_calendar.extraction.titles.line_names import read_line_name
from letter_calendar.extraction.titles.lines import HEADING_SCORE

# A letter greets its reader, and a memo names its subject, within this many lines.
LETTER_HEAD_LINE_COUNT = 20
# A title can be in this many of the largest texts, since a slogan or a logo can be larger.
PROMINENT_HEADLINE_COUNT = 3


def is_flyer(scope: Scope) -> bool:
    """Whether this is a page with headlines that announces one event, on one date or several."""
    analysis, dated = scope.analysis, scope.anchor.sentence
    head = analysis.sentences[:LETTER_HEAD_LINE_COUNT]
    is_letter = any(
        item.is_greeting or any(cell.label in {"re", "subject"} for cell in item.cells)
        for item in head
    )
    has_one_event = scope.is_sole or (scope.is_sole_topic and is_date_line(dated))
    return (
        bool(analysis.passage.headline_spans)
        and has_one_event
        and not (is_letter or dated.is_labelled)
    )


def lead_with_headline(best: Title, scope: Scope) -> Title:
    """The largest text is the event's name, and a smaller one can say what kind of event it is."""
    headlines = [scope.analysis.get_excerpt(span) for span in scope.analysis.passage.headline_spans]
    doubtful = replace(best, score=min(best.score, HEADING_SCORE))
    name = read_line_name(headlines[0], scope.analysis.get_sentence(headlines[0]).is_prose)
    if best.excerpt is None or name is None or best.excerpt.overlaps(headlines[0]):
        prominent = headlines[:PROMINENT_HEADLINE_COUNT]
        is_prominent = best.excerpt and any(map(best.excerpt.overlaps, prominent))
        # One large word with no event noun is as often a performer or a logo.
        is_name = best.has_event_noun or " " in best.text
        return best if is_prominent and is_name else doubtful
    top = create_title(name, best.score)
    if best.has_event_noun and list_distinctive_words(top.text) & list_distinctive_words(best.text):
        return best
    if top.has_event_noun:
        return top
    joined = f"{restore_case(top.text)}: {restore_case(best.text)}"
    if best.has_event_noun and len(joined) <= MAX_TITLE_LENGTH:
        return replace(top, text=joined, has_event_noun=True)
    return replace(top, score=doubtful.score)
