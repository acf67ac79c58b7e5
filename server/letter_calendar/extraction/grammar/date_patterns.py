"""The ways to write a date. Add a new layout here, and a new spelling in `vocabulary.py`."""

import re

from letter_calendar.extraction.grammar.vocabulary import (
    CARDINAL,
    DAY_PART,
    MERIDIEM,
    MONTH,
    ORDINAL,
    POSITION,
    RANGE_WORD,
    RANKED_NOUN,
    UNIT_NOUN,
    WEEKDAY,
)
from letter_calendar.extraction.patterns import start_with_word

# Parts

# The number before this is not the "7" of "7pm" or "7:30".
NOT_CLOCK = rf"(?![:.]\d\d(?!\d)| ?{MERIDIEM}| o'clock|(?<=12) noon)"
# The number before this is not the "6" of "6-8pm".
NOT_CLOCK_RANGE = rf"(?! ?(?:-|{RANGE_WORD}|for) ?\d\d?(?:[:.]\d\d| ?{MERIDIEM}))"
NUMBER_START = r"(?<![\w#/])(?<!\d[:.,])"
# Before the "6" of "5/6 March"
SECOND_DAY_START = r"(?:(?<= \d/)|(?<=[ /]\d\d/))"
DAY_DIGITS = r"(?:3[01]|[12]\d|0?[1-9])"
ORDINAL_DIGITS = rf"(?:{DAY_DIGITS}[ '^]?(?:st|nd|rd|th)\b)"
# The " at 2pm" after a date
TIME_AFTER = rf",? (?:(?:at|from) |@ ?)?(?:\d\d?(?::\d\d|(?:\.\d\d)? ?{MERIDIEM})|noon)"
# A time or a label that follows a year without a space, where a line break was lost.
RUN_ON = r"\d\d?:\d\d|(?:time|at|from|location|venue|where)\b"
# 3, 3rd or third
DAY = rf"(?P<day>{ORDINAL_DIGITS}|{DAY_DIGITS}|{ORDINAL})"
# "this Friday evening, "
WEEKDAY_PREFIX = (
    rf"(?:\b(?:(?:this coming|this|next) )?(?P<weekday>{WEEKDAY})\b\.?(?: {DAY_PART})?"
    r"[ \t,|(-]{0,4})"
)
# Most positions fail these at once, before the costlier parts of a pattern are tried.
WEEKDAY_OR_DIGIT_START = r"\b(?=\d|mo|tu|we|th|fr|sa|su|ne)"
DAY_START = r"\b(?=\d|mo|t[uhwe]|we|f[rio]|s[auei]|n[ei]|e[il])"
MONTH_START = r"\b(?=[adfjmnostw][a-z]{2})"
# " (Friday)", or " - Friday" if no other date or name follows
WEEKDAY_SUFFIX = (
    rf"(?:(?:(?P<parenthesis> ?\()|, | - )(?P<trailing_weekday>{WEEKDAY})"
    r"(?(parenthesis)\.?\)|(?= at | from | @|\n|$|\.(?! ?\w{1,4}\.? ?\d| ?\d)|, (?:at|from) )))"
)
# ", 2027", but not the "1930" of "1930 hrs"
FULL_YEAR = (
    r"(?:[ ,/-]{0,3}| in | of )(?P<year>1[5-9]\d\d|20\d\d)"
    rf"(?:(?={RUN_ON})|(?![\w:]| ?(?:hrs|hours)|-\d{{4}}|(?<=[03]0) (?:-|to) \d\d[0-5][05]))"
)
# " two thousand twenty-eight"
YEAR_IN_WORDS = rf",?\s(?:in the year )?two thousand (?:and )?(?P<year_words>{CARDINAL})"
YEAR_SUFFIX = rf"(?:{FULL_YEAR}| ?'(?P<short_year>\d\d)\b|{YEAR_IN_WORDS})"
# On a ticket, the "1905" of "10NOV 1905" is a time.
NOT_TICKET_CLOCK = r"(?!(?<=\d[a-z]{3}) (?:1\d|20[0145])\d)"
# The "-27" of "3-Feb-27". After a space, two digits are a year only at the end of a phrase.
JOINED_YEAR = (
    r"(?:[/-]?| (?=[23]\d(?:[,)\t\n]| at |$)))"
    rf"(?P<joined_year>\d\d)\b{NOT_CLOCK}{NOT_CLOCK_RANGE}"
)

# Calendar dates

# Wednesday the 3rd of February 2027
DAY_MONTH = re.compile(
    rf"{DAY_START}{WEEKDAY_PREFIX}?(?:\bthe )?(?:{NUMBER_START}|{SECOND_DAY_START}){DAY}"
    rf"(?: ?\((?P<inner_weekday>{WEEKDAY})\))?"
    r"(?:(?: day)? of |[ /-]{0,2}|(?:, ?| - |\. ?)(?=\w{3,9}[,. -]{1,3}20\d\d)"
    rf"|(?:(?<=st|nd|rd|th),|\.) (?=\w{{3,9}}{TIME_AFTER}))"
    rf"(?P<month>{MONTH})(?![a-z]|'\D)(?:\.(?= \d))?"
    rf"(?:{NOT_TICKET_CLOCK}{YEAR_SUFFIX}|{JOINED_YEAR})?{WEEKDAY_SUFFIX}?"
)
# Thursday, January 28th, 2027
MONTH_DAY = re.compile(
    rf"{MONTH_START}{WEEKDAY_PREFIX}?\b(?P<month>{MONTH})"
    rf"(?:[. /-]{{0,3}}|\?|[,:] (?={ORDINAL_DIGITS}|{DAY_DIGITS}(?:,? 20\d\d|{TIME_AFTER}))"
    rf"| (?P<inner_weekday>{WEEKDAY}) (?=\d)"
    # After a weekday, "24." at the start of a line is no entry of a numbered list.
    r"|(?(weekday)\n(?=\d\d?[.,] )|(?!))"
    rf"|\n(?={DAY_DIGITS},? (?:at|from) \d|{ORDINAL_DIGITS}[,.]))"
    rf"(?:the )?{DAY}"
    rf"(?!\w|/\d|,\d{{3}}\b){NOT_CLOCK}{YEAR_SUFFIX}?{WEEKDAY_SUFFIX}?"
)
# 2027-Feb-03
YEAR_MONTH_DAY = re.compile(
    rf"{NUMBER_START}(?P<year>20\d\d)[/-](?P<month>{MONTH})[/-](?P<day>{DAY_DIGITS})(?!\w)"
)
# 2027-02-03
ISO_DATE = re.compile(
    rf"{WEEKDAY_OR_DIGIT_START}{WEEKDAY_PREFIX}?"
    rf"{NUMBER_START}(?<!\w-)(?P<year>20\d\d)[/.-](?P<month_number>1[0-2]|0?[1-9])"
    rf"[/.-](?P<day>{DAY_DIGITS})(?![\d/]){WEEKDAY_SUFFIX}?"
)
# Tue 26/01/2027 or 26.01.27
NUMERIC_DATE = re.compile(
    rf"{WEEKDAY_OR_DIGIT_START}{WEEKDAY_PREFIX}?"
    rf"{NUMBER_START}(?P<first>\d\d?)"
    r"(?P<separator>[/.-]| [/|.-] (?=\d\d? . 20\d\d)|\. (?=\d\d?\. 20\d\d)"
    r"|(?<=\d\d) \| (?=\d\d \| [23]\d\b))"
    r"(?P<second>\d\d?)"
    rf"(?P=separator)(?:(?P<year>(?:19|20)\d\d)|(?P<short_year>\d\d))"
    rf"(?:(?<=\d{{4}})(?={RUN_ON})|(?![\w/]|\.\d){NOT_CLOCK}){WEEKDAY_SUFFIX}?"
)
# Wed 3/2
SHORT_NUMERIC_DATE = re.compile(
    rf"{WEEKDAY_OR_DIGIT_START}{WEEKDAY_PREFIX}?"
    rf"{NUMBER_START}(?!24/7)(?P<first>\d\d?)/(?P<second>\d\d?)"
    rf"(?![\w/%\"]|\.\d| (?:of|{UNIT_NOUN})\b){NOT_CLOCK}{WEEKDAY_SUFFIX}?"
)
# "Fri 5.3", whose minutes would have two digits, and "Fri 05.03", if a time follows it
DOTTED_DATE = re.compile(
    rf"{WEEKDAY_PREFIX}(?P<first>\d\d?)\.(?P<second>[1-9]"
    rf"(?!\w|\.\d| ?(?:{MERIDIEM}|{UNIT_NOUN}|km?\b))"
    rf"|\d\d(?=[ \t\n|@]{{1,4}}(?:at )?\d\d?(?::\d\d)? ?{MERIDIEM}))"
)
# "Wed 3-2" and "on 3.2", which a time after them tells from a range of hours and from a time
TIMED_NUMERIC_DATE = re.compile(
    rf"{WEEKDAY_OR_DIGIT_START}(?:{WEEKDAY_PREFIX}|(?<=\bon ))"
    r"(?P<first>\d\d?)[.-](?P<second>\d\d?)"
    rf"(?=,? (?:at|@)){NOT_CLOCK}(?={TIME_AFTER})"
)

# Days without a month

# After a weekday, a plain number is a day if a time follows or if it is too large for an hour.
PLAIN_DAY = (
    rf"(?<=[a-z] )(?:{DAY_DIGITS}(?= (?:at|from|between) \d| ?@|[ \t]{{1,3}}\d\d?[:.]\d\d)"
    r"|(?:1[3-9]|2\d|3[01])(?=[,!?\t\n]|[.:] | - [a-z]| - \d\d?(?::\d\d)? ?[ap]m|$))"
)
# Tuesday the 26th
WEEKDAY_DAY = re.compile(
    rf"{WEEKDAY_PREFIX}(?:the )?(?P<day>{ORDINAL_DIGITS}|(?<=the ){ORDINAL}\b|{PLAIN_DAY})"
    rf"(?! {RANKED_NOUN}\b)"
)
# "the 24th", but not "the 24th annual"
BARE_DAY = re.compile(
    rf"{start_with_word('the')} (?P<day>{ORDINAL_DIGITS})"
    r"(?=[.,;!?)\n\t]|$| {2,8}\d| [\d@(-]| (?:at|from|and|or|to|is|for|in|if|as|so|but|instead"
    r"|please|works|then|with|would|will|its?|after|because|though|this month|suits|we|i"
    r"|beginning|starting|around|between|before|until|about|could|might|should|was|has)\b)"
)
# The " and 15th" of "14th and 15th", where no noun follows.
SECOND_ORDINAL = rf" (?:and|or|&|to|-) {ORDINAL_DIGITS}(?:{TIME_AFTER}|[.,;!?\n]|$)"
# After "on", an ordinal is a day unless a noun follows: "on the 24th starts", "on 24th (Sunday)".
INTRODUCED_DAY = re.compile(
    rf"(?<=\bon )(?!the {POSITION}\s{WEEKDAY})(?:the (?=\d|[a-z-]{{5,14}}{TIME_AFTER})"
    rf"|(?={ORDINAL_DIGITS}(?:{TIME_AFTER}|[ ,(]{{1,2}}{WEEKDAY}\b|{SECOND_ORDINAL})))"
    rf"(?P<day>{ORDINAL_DIGITS}|{ORDINAL}\b)(?: of (?:this|the) month)?"
    rf"(?! of |[ -](?:\w+ )?{RANKED_NOUN}\b)"
    rf"(?:[ ,(]{{1,2}}(?P<trailing_weekday>{WEEKDAY})\b\)?)?"
)
# The "21st" that starts the line "21st - 10am"
LISTED_DAY = re.compile(rf"(?<=\n)(?P<day>{ORDINAL_DIGITS})(?=(?: -|:)?{TIME_AFTER})")
# the 15th of next month
DAY_OF_NEXT_MONTH = re.compile(
    rf"{WEEKDAY_PREFIX}?\bthe (?P<day>{ORDINAL_DIGITS}|{ORDINAL})(?: day)?(?: of)? next month\b"
)
# "February 2027" on a line of its own
MONTH_HEADING = re.compile(
    rf"(?m)^ {{0,4}}(?P<month>{MONTH})(?: (?P<year>20\d\d))?(?::? {{0,4}}$|:(?= \d))"
)
# The "Tue 9th" that starts "Tue 9th - Safer Internet Day"
ENTRY_DAY = re.compile(
    rf"\n[ |-]{{0,4}}(?P<entry>{WEEKDAY_PREFIX}?(?=\d){DAY})(?![\w/]){NOT_CLOCK}(?! grade)"
)
