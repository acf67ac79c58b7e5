"""Merges several OCR readings of a page into one."""

from collections.abc import Sequence
from functools import reduce

from rapidfuzz import fuzz

from letter_calendar.extraction.pages.lexicon import LETTER_RUN, is_common_word, is_english
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.hypotheses import normalize_spelling, weigh_reading
from letter_calendar.extraction.pages.ocr.noise import (
    is_clean_print,
    is_clear_word,
    is_regular_print,
    is_short_line,
    is_temporal,
    is_text,
    trim_noise,
)
from letter_calendar.extraction.pages.ocr.repair import repair_line
from letter_calendar.extraction.pages.ocr.spelling import correct_spelling
from letter_calendar.extraction.pages.ocr.voting import vote_on_line, weigh_spelling
from letter_calendar.extraction.pages.vocabulary import DATE_PATTERN, TIME_PATTERN

# Words below this confidence count against a reading instead of for it.
NEUTRAL_CONFIDENCE = 0.35
# A whole date or time is worth as much as two confident letters.
VALUE_POINTS = 2
MIN_OVERLAPPING_CONFIDENCE = 0.7
MIN_OVERLAPPING_SHORT_CONFIDENCE = 0.9
# A picture is read as another word each time, and print as the same one.
MIN_AGREEMENT = 0.5
MIN_UNCONFIRMED_CONFIDENCE = 0.7
MAX_UNCONFIRMED_WORD_COUNT = 2

# Readings compete when they share this much of the smaller box and their sizes are comparable.
MIN_ALTERNATIVE_OVERLAP = 0.45
MAX_ALTERNATIVE_SIZE_RATIO = 1.8
# RapidFuzz's similarity, out of 100, from which two readings are of the same text.
MIN_REPEATED_TEXT_RATIO = 70


def merge_readings(readings: Sequence[Line]) -> list[Line]:
    """Return the best reading of each printed line, with each word put to a vote."""
    repaired_lines = map(repair_line, correct_spelling(readings))
    candidates = [line for line in map(trim_noise, repaired_lines) if line.words]
    merged_lines: list[Line] = []
    for line in sorted(candidates, key=_score_reading, reverse=True):
        # A repeated misreading of a picture gains confidence, so it is judged before the vote.
        if not (is_text(line) or is_regular_print(line)) or _is_hidden(line, merged_lines):
            continue
        alternatives = [other for other in candidates if _is_alternative(line, other)]
        if not is_temporal(line) and not _is_reproducible(line, alternatives):
            continue
        whole_line = reduce(_extend_line, alternatives, _vote_on_spacing(line, alternatives))
        voted_line = vote_on_line(whole_line, alternatives) if len(alternatives) > 1 else line
        if is_text(voted_line) and not _is_hidden(voted_line, merged_lines):
            merged_lines.append(voted_line)
    return merged_lines


def _vote_on_spacing(line: Line, readings: Sequence[Line]) -> Line:
    """Return the reading of the same characters as `line` whose word count has most support."""
    spelling = normalize_spelling(line.text)
    variants = [other for other in readings if normalize_spelling(other.text) == spelling]

    def measure_support(variant: Line) -> tuple[float, float]:
        agreeing = (other for other in variants if len(other.words) == len(variant.words))
        return sum(map(weigh_reading, agreeing)), _score_reading(variant)

    # Tesseract drops the spaces between words and in dates more often than it invents them.
    is_sensible = is_english(line.text) or is_temporal(line)
    if is_sensible:
        return line
    english_variants = [variant for variant in variants if _is_common_english(variant)]
    return max(english_variants or variants, key=measure_support, default=line)


def _is_common_english(line: Line) -> bool:
    return all(is_common_word(run) for run in LETTER_RUN.findall(line.text)) and all(
        word.character_count > 1 for word in line.words
    )


def _extend_line(line: Line, other: Line) -> Line:
    """Add the clear words that `other`, a reading of the same print, has beyond each end."""
    before = tuple(word for word in other.words if word.box.right <= line.box.left)
    after = tuple(word for word in other.words if word.box.left >= line.box.right)
    before, after = (words if all(map(is_clear_word, words)) else () for words in (before, after))
    return Line((*before, *line.words, *after)) if before or after else line


def _is_reproducible(line: Line, readings: Sequence[Line]) -> bool:
    """Return whether the readings of the same ink mostly agree with a short or doubtful `line`."""
    is_doubtful = (
        line.confidence < MIN_UNCONFIRMED_CONFIDENCE
        and len(line.words) <= MAX_UNCONFIRMED_WORD_COUNT
    )
    if is_clean_print(line) or not (is_short_line(line) or is_doubtful):
        return True
    agreement = sum(weigh_reading(other) for other in readings if _is_repeated_in(line, other))
    return agreement >= MIN_AGREEMENT * sum(map(weigh_reading, readings))


def _is_repeated_in(line: Line, other: Line) -> bool:
    text, other_text = normalize_spelling(line.text), normalize_spelling(other.text)
    if is_short_line(line):
        return text in other_text
    return fuzz.ratio(text, other_text) >= MIN_REPEATED_TEXT_RATIO


def _score_reading(line: Line) -> float:
    value_count = len(DATE_PATTERN.findall(line.text)) + len(TIME_PATTERN.findall(line.text))
    return VALUE_POINTS * value_count + sum(
        max(word.character_count, 1)
        * (weigh_reading(Line((word,))) * weigh_spelling(word, line) - NEUTRAL_CONFIDENCE)
        for word in line.words
    )


def _is_hidden(line: Line, better_lines: Sequence[Line]) -> bool:
    return any(_is_hidden_by(line, other) for other in better_lines)


def _is_alternative(line: Line, other: Line) -> bool:
    """Return whether `other` is a reading of the same print as `line`."""
    return line.measure_overlap_ratio(other) >= MIN_ALTERNATIVE_OVERLAP and (
        line.measure_size_ratio(other) <= MAX_ALTERNATIVE_SIZE_RATIO
        # Clutter in a strip makes its letters seem larger.
        or (not line.is_fragment and fuzz.ratio(line.text, other.text) >= MIN_REPEATED_TEXT_RATIO)
    )


def _is_hidden_by(line: Line, better_line: Line) -> bool:
    """Lines of different sizes may overlap, as a stamp does a paragraph, if both are clear."""
    if line.measure_overlap_ratio(better_line) < MIN_ALTERNATIVE_OVERLAP:
        return False
    if is_short_line(line):
        is_headline = not line.is_fragment and line.font_size > better_line.font_size
        is_clear = is_headline and line.confidence >= MIN_OVERLAPPING_SHORT_CONFIDENCE
    else:
        is_clear = line.confidence >= MIN_OVERLAPPING_CONFIDENCE
    is_repeated = fuzz.partial_ratio(line.text, better_line.text) >= MIN_REPEATED_TEXT_RATIO
    return not is_clear or is_repeated or _is_alternative(line, better_line)
