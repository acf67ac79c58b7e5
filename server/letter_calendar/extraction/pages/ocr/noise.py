"""Tells text from what Tesseract reads into frames, icons and pictures."""

import re
from dataclasses import replace

from letter_calendar.extraction.pages.lexicon import is_english, measure_english_share
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.vocabulary import (
    DAY,
    MONTH,
    WEEKDAY,
    has_calendar_term,
    has_date_or_time,
)

# Pictures are read as short words that are not English, so those need the most confidence.
MIN_ENGLISH_CONFIDENCE = 0.35
MIN_SHORT_ENGLISH_CONFIDENCE = 0.7
MIN_UNKNOWN_CONFIDENCE = 0.7
MIN_SHORT_UNKNOWN_CONFIDENCE = 0.85
MIN_FRAGMENT_CONFIDENCE = 0.55
MIN_ENGLISH_SHARE = 0.6
MAX_SHORT_WORD_LENGTH = 4
MAX_SHORT_LINE_LENGTH = 9
# Ink more irregular than this is a picture, unless it is read as several confident letters.
MAX_PRINT_IRREGULARITY = 4.2
MIN_IRREGULAR_CONFIDENCE = 0.6
MIN_IRREGULAR_SHORT_CONFIDENCE = 0.85
# A speck passes for a digit more easily than for anything else.
MIN_LONE_DIGIT_CONFIDENCE = 0.8
MIN_REGULAR_LENGTH = 12
MAX_REGULAR_IRREGULARITY = 2
MAX_CLEAN_IRREGULARITY = 3
MIN_CLEAN_CONFIDENCE = 0.88
MIN_CLEAR_LONG_WORD_CONFIDENCE = 0.7

MEANINGFUL_FRAGMENT = re.compile(  # "7", "th" or "PM"
    r"\d\d?[.,]?|an|[ap]\.?m\.?|(?:at|to|of|in|on|re):?|st|nd|rd|th", re.IGNORECASE
)
MISCASED_FRAGMENT = re.compile(r"[a-z][A-Z]")  # "oF"
ROOM_CODE = re.compile(r"[A-Z]\d")
DATE_PART = re.compile(rf"(?:{MONTH}|{WEEKDAY}|{DAY})[.,]?", re.IGNORECASE)  # "DEC" in a badge
MEANINGFUL_SYMBOLS = ("&", "@", "£", "$", "€")
DASHES = ("-", "–", "—")
SINGLE_LETTER_WORDS = ("A", "a", "I")
SHAPES_READ_AS_LETTERS = re.compile(r"[AOVWDCQE ]+", re.IGNORECASE)  # Bunting, dots and triangles
# Tesseract's English data has no bullet, so it reads one as any small round sign.
MISREAD_BULLETS = ("*", "©", "®", "¢", "«", "»", "°", "+", "e")
MAX_MISREAD_BULLET_CONFIDENCE = 0.9
GAP_CHARACTERS = "=_~"
FRAME_CHARACTERS = "=|_[]{}\\~«»‘"


def trim_noise(line: Line) -> Line:
    """Remove the frames and icons that were read at the ends of a line. No word may remain."""
    indices = [index for index, word in enumerate(line.words) if not _is_noise(word, line)]
    words = line.words[indices[0] : indices[-1] + 1] if indices else ()
    return Line(tuple(_clean_word(word) for word in words if not _is_misread_gap(word)))


def is_text(line: Line) -> bool:
    if _is_picture(line):
        return False
    if is_temporal(line):
        return True
    if DATE_PART.fullmatch(line.text):
        return line.confidence >= MIN_ENGLISH_CONFIDENCE
    if line.is_fragment:
        return _is_meaningful_fragment(line)
    if measure_english_share(line.text) >= MIN_ENGLISH_SHARE:
        minimum = MIN_SHORT_ENGLISH_CONFIDENCE if is_short_line(line) else MIN_ENGLISH_CONFIDENCE
        return line.confidence >= minimum
    minimum = MIN_SHORT_UNKNOWN_CONFIDENCE if is_short_line(line) else MIN_UNKNOWN_CONFIDENCE
    return line.confidence >= minimum and not SHAPES_READ_AS_LETTERS.fullmatch(line.text)


def is_clean_print(line: Line) -> bool:
    """Return whether `line` is a confident reading of ink that has the shape of letters."""
    return (
        not line.is_fragment
        and line.irregularity <= MAX_CLEAN_IRREGULARITY
        and line.confidence >= MIN_CLEAN_CONFIDENCE
    )


def is_clear_word(word: Word) -> bool:
    """Return whether `word` is too confident, regular and sensible to be an icon."""
    if word.character_count > MAX_SHORT_WORD_LENGTH and is_english(word.text):
        return word.confidence >= MIN_CLEAR_LONG_WORD_CONFIDENCE
    return (
        word.confidence >= MIN_CLEAN_CONFIDENCE
        and word.irregularity <= MAX_REGULAR_IRREGULARITY
        and (is_english(word.text) or has_date_or_time(word.text))
    )


def is_regular_print(line: Line) -> bool:
    """Return whether `line` is too long and its ink too regular to be a picture."""
    return (
        line.character_count >= MIN_REGULAR_LENGTH and line.irregularity <= MAX_REGULAR_IRREGULARITY
    )


def is_temporal(line: Line) -> bool:
    """Even a doubtful date or time is kept, so that the event is held instead of lost."""
    return has_date_or_time(line.text) and any(map(str.isdigit, line.text))


def is_short_line(line: Line) -> bool:
    return line.character_count <= MAX_SHORT_LINE_LENGTH and all(
        word.character_count <= MAX_SHORT_WORD_LENGTH for word in line.words
    )


def _is_misread_gap(word: Word) -> bool:
    """Detect a sign read into a wide gap, which would hide the gutter between two columns."""
    return not word.text.strip(GAP_CHARACTERS) and word.confidence < MIN_FRAGMENT_CONFIDENCE


def _clean_word(word: Word) -> Word:
    is_bullet = word.text in MISREAD_BULLETS and word.confidence < MAX_MISREAD_BULLET_CONFIDENCE
    text = "•" if is_bullet else word.text.strip(FRAME_CHARACTERS) or word.text
    return word if text == word.text else replace(word, text=text)


def _is_meaningful_fragment(line: Line) -> bool:
    if ROOM_CODE.fullmatch(line.text):
        return (
            line.confidence >= MIN_CLEAN_CONFIDENCE
            and line.irregularity <= MAX_REGULAR_IRREGULARITY
        )
    if not MEANINGFUL_FRAGMENT.fullmatch(line.text) or MISCASED_FRAGMENT.match(line.text):
        return False
    if line.text.isalpha() and line.irregularity > MAX_CLEAN_IRREGULARITY:
        return False
    is_lone_digit = line.character_count == 1
    return line.confidence >= (
        MIN_LONE_DIGIT_CONFIDENCE if is_lone_digit else MIN_FRAGMENT_CONFIDENCE
    )


def _is_picture(line: Line) -> bool:
    if line.irregularity <= MAX_PRINT_IRREGULARITY:
        return False
    if is_short_line(line):
        return line.is_fragment or line.confidence < MIN_IRREGULAR_SHORT_CONFIDENCE
    return not is_temporal(line) and line.confidence < MIN_IRREGULAR_CONFIDENCE


def _is_noise(word: Word, line: Line) -> bool:
    if not Line((word,)).is_fragment:
        return False
    if word.character_count == 0 or word.text in MISREAD_BULLETS:
        is_open_range = word.text in DASHES and has_date_or_time(line.text)
        is_meaningful = is_open_range or word.text in MEANINGFUL_SYMBOLS
        return not is_meaningful or word.confidence < MIN_FRAGMENT_CONFIDENCE
    if MEANINGFUL_FRAGMENT.fullmatch(word.text.strip(FRAME_CHARACTERS)):
        is_expected = has_calendar_term(line.text) or line.is_fragment
        return not is_expected and word.confidence < MIN_FRAGMENT_CONFIDENCE
    is_word = is_english(word.text) or word.text in SINGLE_LETTER_WORDS
    return word.confidence < (MIN_FRAGMENT_CONFIDENCE if is_word else MIN_SHORT_UNKNOWN_CONFIDENCE)
