"""Tells whether a list's names stand above their dates or below them."""

from itertools import takewhile

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.headings import is_date_line, is_entry, is_heading
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary.article_cues import LIST_HEADING

# A name is at most this many lines below its date, after the time and the place.
MAX_NAME_DISTANCE = 3
# A line in the date's own block is twice the evidence of one across an empty line.
SAME_BLOCK_WEIGHT = 2


def has_dates_as_headings(
    date_sentences: list[Sentence], first_heading: Sentence | None, analysis: Analysis
) -> bool:
    """Whether each event's name follows its date line, as in an agenda, or precedes it.

    Between two dates a name can belong to either, so the ends of the list decide where they can.
    `first_heading` is the heading above the first date.
    """
    date_lines = list(filter(is_date_line, date_sentences))
    if len(date_lines) < 2 or len(date_lines) * 2 <= len(date_sentences):
        return False
    is_first_named_above = names_entry(first_heading)
    is_named_below = [_has_name_below(line, analysis) for line in date_lines]
    if all(is_named_below) and not is_first_named_above:
        return True
    is_mostly_named_below = is_named_below[-1] and sum(is_named_below) * 2 > len(date_lines)
    if is_first_named_above and not is_mostly_named_below:
        return False
    weight = sum(_weigh_neighbours(line, analysis) for line in date_lines)
    return weight >= len(date_lines) if is_first_named_above else weight > 0


def names_entry(heading: Sentence | None) -> bool:
    """Tell "Quiz Night" from "Upcoming Events" and "Here are the dates:"."""
    return heading is not None and not (heading.search(LIST_HEADING) or heading.text.endswith(":"))


def is_name(sentence: Sentence) -> bool:
    is_named = is_heading(sentence) or (sentence.has_time and is_entry(sentence))
    return is_named and not is_date_line(sentence)


def _has_name_below(date_line: Sentence, analysis: Analysis) -> bool:
    below = analysis.list_below(date_line, MAX_NAME_DISTANCE)
    return any(map(is_name, takewhile(lambda item: not (item.has_date or item.is_prose), below)))


def _weigh_neighbours(date_line: Sentence, analysis: Analysis) -> int:
    """Return the weight of a name directly below, less that of a heading above."""

    def get_weight(neighbour: Sentence) -> int:
        return SAME_BLOCK_WEIGHT if neighbour.block_index == date_line.block_index else 1

    below = filter(is_name, analysis.list_below(date_line, 1))
    lines = analysis.list_above(date_line, MAX_NAME_DISTANCE)
    block = [item for item in lines if item.block_index == date_line.block_index]
    # A block without another date is one entry, which its first line can name.
    above = block[-1:] if block and not any(item.has_date for item in block) else lines[:1]
    headings = (item for item in above if is_heading(item) and not is_date_line(item))
    return sum(map(get_weight, below)) - sum(map(get_weight, headings))
