"""Repairs OCR confusions, only where the result is part of a date or time."""

import re
from dataclasses import replace

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES, WEEKDAY_NAMES
from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    DAY,
    MERIDIEM,
    MONTH,
    MONTH_PATTERN,
    NAMED_DATE,
    ORDINAL_SUFFIX,
    WEEKDAY,
    WEEKDAY_PATTERN,
    YEAR,
)

LOOK_ALIKES = "OoQIlLi|!]tfSsBZ§"
DIGITS_BY_LOOK_ALIKE = str.maketrans(LOOK_ALIKES, "00011111111155825")
DIGIT = rf"[\d{re.escape(LOOK_ALIKES)}]"
MINUTES = rf"[:.]{DIGIT}{{2}}"
START = r"(?<![^\W_])"
END = r"(?![^\W_])"

# Each pattern's `number` is repaired if it then matches the pattern beside it in full.
NUMBER_REPAIRS = tuple(
    (re.compile(context), re.compile(valid_number))
    for context, valid_number in (
        # "1O:3Oam"
        (
            rf"{START}(?P<number>{DIGIT}{{1,2}}(?:{MINUTES})?) ?(?i:{MERIDIEM})",
            r"(?:1[0-2]|0?[1-9])(?:[:.][0-5]\d)?",
        ),
        # "l9:45"
        (rf"{START}(?P<number>{DIGIT}{{1,2}}:{DIGIT}{{2}}){END}", r"(?:2[0-3]|[01]?\d):[0-5]\d"),
        # "2Oth March"
        (rf"{START}(?P<number>{DIGIT}{{1,2}})(?i:{ORDINAL_SUFFIX}? {MONTH})\b", DAY),
        # "March 2Oth"
        (rf"\b(?i:{MONTH})\.? (?P<number>{DIGIT}{{1,2}})(?i:{ORDINAL_SUFFIX})?{END}", DAY),
        # "Friday II"
        (rf"\b(?i:{WEEKDAY}),? (?P<number>[\dIl|][\dIl|O])(?i:{ORDINAL_SUFFIX})?{END}", DAY),
        # "March 2O27"
        (rf"(?:\b(?i:{MONTH})|\d,|\dth,) (?P<number>{DIGIT}{{4}}){END}", r"20[2-4]\d"),
        # "O3/1l/27"
        (rf"{START}(?P<number>{DIGIT}{{1,2}}/{DIGIT}{{1,2}}/{DIGIT}{{2,4}}){END}", r"[\d/]+"),
    )
)
# "I am", "Liam" and "May is" are English. Without a true digit, a number needs a time beside it.
RANGE_SEPARATOR = r" ?(?:[-–—]|to|until|till?) ?"
TIME_BEFORE = re.compile(
    rf"(?:\d(?: ?{MERIDIEM})?{RANGE_SEPARATOR}|time:? |@ ?|\bat )$", re.IGNORECASE
)
TIME_AFTER = re.compile(rf"{RANGE_SEPARATOR}(?:\d|noon)", re.IGNORECASE)
LETTER_ORDINAL = r"(?:[Il|iZ]?[IlL|i](?i:st)|[Il|i][IlL|iOoSB](?i:th)|[SB](?i:th)|Z(?i:nd))"
ORDINAL_DATE = re.compile(
    rf"{LETTER_ORDINAL} (?i:{MONTH})|(?i:{MONTH})\.? {LETTER_ORDINAL}"
    rf"|(?i:{WEEKDAY}),? [Il|][Il|O](?i:th)?"
)

# The flag of a 1 makes it a 4 or a 7, and no hour or day starts with those: "41 AM".
# A day needs its weekday before it, because the "48th May Fair" is no date.
IMPOSSIBLE_TENS = re.compile(
    rf"(?<![\d:.])[47](?=[012](?:[:.]\d\d)? ?{MERIDIEM})|(?<=day )[47](?=\dth {MONTH}\b)",
    re.IGNORECASE,
)

FIRST_AS_FOURTH = re.compile(r"(?:^|(?<=^[23]))[47](?=st\b)", re.IGNORECASE)  # "4st"
ELEVEN_AFTER_MONTH = re.compile(rf"^((?i:{MONTH}))[1Il|\]][1IlL|\]J](?=(?i:th)?[,.]?$)")  # "MAYII"

# A 7 without its bar, as in "May /th".
SLASH_AS_SEVEN = re.compile(r"(?:(?<=\s)|(?<=\s[12])|^)/(?=th\b| ?[ap]m\b|:[0-5]\d)", re.IGNORECASE)

# A slashed or dotted zero is read as a 6 or an 8, and no event is centuries away.
YEAR_WITH_SLASHED_ZERO = re.compile(
    rf"(?P<start>\b(?:{NAMED_DATE}),? 2)[68](?=[23]\d$)", re.IGNORECASE
)

# These replace punctuation or spacing and leave every digit as it was read.
SPELLING_REPAIRS = tuple(
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        (r"(?<=\d)([ap])(?:rn|nn|in|rm|mn)\b", r"\1m"),  # "7prn"
        (r"^[,.°](?=[a-z]{2}|\d$)|(?<=[:.]\d\d)°$", ""),  # Specks: ",2" or "7.30°"
        (rf"(?<=\d)[¢°*'’](?={MERIDIEM})", ""),  # "4¢PM"
        (r"(?<=[a-z]e)€(?=[a-z])|(?<=[a-z])€(?=e)", ""),  # One letter read twice: "Ope€n"
        (r"(?<=[a-z]{2})€(?=[a-z]|$)|^€(?=[a-z]{4})", "e"),  # "Op€n"
        (r"^(\d\d)!$", r"\1"),  # The rule beside the day of a date badge.
        (rf"(?<=\d)[;,](?=[0-5]\d ?{MERIDIEM})", ":"),  # "7;30pm"
        (r"(?:^|(?<=[\dm]))[~=_–—-]{2,}(?=\d)|(?<=[\dm])[~=](?=\d)", "-"),  # "7—-9pm"
        (rf"\b(1[0-2]|[1-9])(00|15|30|45)(?={MERIDIEM})", r"\1:\2"),  # "930am"
        (r"(?<=\dam|\dpm)(to|until|till?)(?=\d|$)", r" \1"),  # "10AMto6PM"
        (rf"\b(at|to|until|till?|from|on|{MONTH}|{WEEKDAY})(?=\d)", r"\1 "),  # "AT1PM"
        (rf"(?<=\d)[\"”“™°*'’]+(?={MONTH}\b)", " "),  # 21"NOVEMBER
        (rf"(?<=\d)({ORDINAL_SUFFIX}?)(?={MONTH}\b)", r"\1 "),  # "3rdMarch"
    )
)
# A raised ordinal suffix is read as a symbol: 12" or 3°.
RAISED_SUFFIX = re.compile(
    r"(?<=\d)(?:[\"”“™°*®'’%^]+(?:th|h|t|d)?|t[nt]|i[hn]|t|h|N[P2]?|R[P0])(?=[,.]?$)"
)
SUFFIX_AS_DIGIT = re.compile(r"(?<=^[0-3]\d)\d[\"”™*]*(?=,?$)")  # 167" for 16ᵀᴴ
PRONOUN_CONTEXT = re.compile(r"\| (?:am|can|have|will|would|was|hope|write|enclose|look)\b")
MISREAD_DASHES = ("=", "~", "_")
DASH_CONTEXT = re.compile(rf"(?:\d|{MERIDIEM}) [=~_] \d", re.IGNORECASE)
MISREAD_AMPERSANDS = ("€", "¢")
DAY_PAIR = re.compile(
    rf"\b{MONTH}\.? {DAY} [€¢] {DAY}[,.]? (?:{YEAR}|at)|\b{DAY} [€¢] {DAY} {MONTH}\b", re.IGNORECASE
)
MISREAD_MERIDIEMS = {"prn": "pm", "om": "pm", "em": "pm", "arn": "am"}
MISREAD_FIRSTS = ("Ist", "lst")  # "Ist Floor"
MAX_MISREAD_TOKEN_LENGTH = 3
# With one wrong letter, shorter names are too close to ordinary words.
MIN_FUZZY_NAME_LENGTH = 6
CALENDAR_NAMES = MONTH_NAMES + WEEKDAY_NAMES


def repair_line(line: Line) -> Line:
    """Return `line` repaired, with `is_repaired` set on each word whose value was guessed."""
    words = [_repair_word(line, index) for index in range(len(line.words))]
    text = " ".join(word.text for word in words)
    repaired_text = SLASH_AS_SEVEN.sub("7", IMPOSSIBLE_TENS.sub("1", text))
    repaired_text = YEAR_WITH_SLASHED_ZERO.sub(r"\g<start>0", repaired_text)
    for context, valid_number in NUMBER_REPAIRS:
        repaired_text = _repair_numbers(repaired_text, context, valid_number)
    repaired_words = []
    start = 0
    for word in words:
        # Number repairs replace one character by one, so the offsets stay valid.
        word_text = repaired_text[start : start + len(word.text)]
        is_changed = word_text != word.text
        repaired_words.append(
            replace(word, text=word_text, is_repaired=True) if is_changed else word
        )
        start += len(word.text) + 1
    return Line(tuple(repaired_words))


def _repair_word(line: Line, index: int) -> Word:
    word = line.words[index]
    if word.text.isalpha() and len(word.text) > MAX_MISREAD_TOKEN_LENGTH and is_english(word.text):
        return word
    neighbors = Line(line.words[max(index - 1, 0) : index + 2]).text
    text = word.text
    for pattern, replacement in SPELLING_REPAIRS:
        text = pattern.sub(replacement, text)
    is_after_month = index > 0 and MONTH_PATTERN.fullmatch(line.words[index - 1].text)
    if is_after_month and SUFFIX_AS_DIGIT.search(text):
        return replace(word, text=SUFFIX_AS_DIGIT.sub("", text), is_repaired=True)
    if (guess := _guess_ones(text, neighbors)) != text:
        return replace(word, text=guess, is_repaired=True)
    if text == "|" and PRONOUN_CONTEXT.search(neighbors):
        text = "I"
    if text in MISREAD_AMPERSANDS and DAY_PAIR.search(line.text):
        text = "&"
    if text in MISREAD_DASHES and DASH_CONTEXT.search(neighbors):
        text = "-"
    if text in MISREAD_MERIDIEMS and index > 0 and line.words[index - 1].text[-1].isdigit():
        return replace(word, text=MISREAD_MERIDIEMS[text], is_repaired=True)
    if text in MISREAD_FIRSTS and not MONTH_PATTERN.search(neighbors):
        text = "1st"
    without_suffix = RAISED_SUFFIX.sub("", text)
    context = neighbors.replace(word.text, without_suffix)
    if DATE_PATTERN.search(context) or WEEKDAY_PATTERN.search(context):
        text = without_suffix
    is_date_part = len(line.words) == 1 or any(map(str.isdigit, neighbors))
    if is_date_part and (name := _find_misread_name(text)):
        return replace(word, text=name, is_repaired=True)
    return replace(word, text=text)


def _guess_ones(text: str, neighbors: str) -> str:
    """Return `text` with the digit 1 where nothing else would make a date or a time."""
    if MONTH_PATTERN.search(neighbors):
        text = FIRST_AS_FOURTH.sub("1", text)
    return ELEVEN_AFTER_MONTH.sub(r"\1 11", text)


def _find_misread_name(text: str) -> str | None:
    """Return `text` as the month or weekday that it differs from by one character, if any."""
    letters = text.rstrip(",.").lower()
    if (
        len(letters) < MIN_FUZZY_NAME_LENGTH
        or letters.startswith(CALENDAR_NAMES)
        or is_english(letters)
    ):
        return None
    match = process.extractOne(
        letters.replace("rn", "m"), CALENDAR_NAMES, scorer=Levenshtein.distance, score_cutoff=1
    )
    return match[0].title() + text[len(letters) :] if match and not text.islower() else None


def _repair_numbers(text: str, context: re.Pattern[str], valid_number: re.Pattern[str]) -> str:
    def repair_match(match: re.Match[str]) -> str:
        number = match["number"].translate(DIGITS_BY_LOOK_ALIKE)
        is_numeric = (
            any(map(str.isdigit, match["number"]))
            or (TIME_BEFORE.search(text, 0, match.start()) and not match[0].istitle())
            or TIME_AFTER.match(text, match.end())
            or ORDINAL_DATE.fullmatch(match[0])
            or match[0].lower().endswith("pm")
        )
        if not is_numeric or not valid_number.fullmatch(number):
            return match[0]
        start, end = match.span("number")
        return text[match.start() : start] + number + text[end : match.end()]

    return context.sub(repair_match, text)
