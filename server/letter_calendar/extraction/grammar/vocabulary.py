"""The spellings of months, weekdays and numbers. Add a new spelling here."""

from letter_calendar.extraction.patterns import join_terms

MONTH_NAMES = (
    "january", "february", "march", "april", "may", "june",
    "july", "august", "september", "october", "november", "december",
)  # fmt: skip
MONTH_ABBREVIATIONS = (*(name[:3] for name in MONTH_NAMES if name != "may"), "sept")
# A misspelling keeps the first three letters of a month, or the first two of a weekday.
MONTH_MISSPELLINGS = (
    "jan[uar]{2,4}y",
    "feb[rua]{2,4}y",
    "(?:sep|nov|dec)[temb]{2,6}r",
    "oct[obe]{2}r",
)
WEEKDAY_MISSPELLINGS = ("we[dnes]{3,5}day", "tu[es]{1,2}day", "th[urs]{2,3}day", "sat[uer]{1,2}day")
WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
WEEKDAY_ABBREVIATIONS = (*(name[:3] for name in WEEKDAY_NAMES), "tues", "weds", "thur", "thurs")

CARDINAL_WORDS = (
    "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven",
    "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen", "nineteen",
)  # fmt: skip
ORDINAL_WORDS = (
    "first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth", "tenth",
    "eleventh", "twelfth", "thirteenth", "fourteenth", "fifteenth", "sixteenth", "seventeenth",
    "eighteenth", "nineteenth",
)  # fmt: skip
TENS_WORDS = {"twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "ninety": 90}
NUMBER_VALUES = {
    **{word: value for value, word in enumerate(CARDINAL_WORDS, start=1)},
    **{word: value for value, word in enumerate(ORDINAL_WORDS, start=1)},
    **TENS_WORDS,
    **{"twentieth": 20, "thirtieth": 30, "a": 1, "an": 1, "oh": 0},
}

MONTH = join_terms([*MONTH_NAMES, *MONTH_MISSPELLINGS, *MONTH_ABBREVIATIONS])
FULL_WEEKDAY = join_terms(WEEKDAY_NAMES + WEEKDAY_MISSPELLINGS)
WEEKDAY = join_terms(WEEKDAY_NAMES + WEEKDAY_MISSPELLINGS + WEEKDAY_ABBREVIATIONS)
HOUR_WORD = join_terms(CARDINAL_WORDS[:12])
# forty-five
CARDINAL = (
    rf"(?:{join_terms(TENS_WORDS)}(?:[ -]{join_terms(CARDINAL_WORDS[:9])})?"
    rf"|{join_terms(CARDINAL_WORDS)})"
)
# twenty-first
ORDINAL = rf"(?:(?:twenty[ -]|thirty[ -])?{join_terms(ORDINAL_WORDS)}|twentieth|thirtieth)"
# The "second" of "the second Tuesday"
POSITION = r"(?:first|second|third|fourth|last|1st|2nd|3rd|4th)"
# p.m.
MERIDIEM = r"(?:[ap] \. m\b(?: \.)?|[ap]\. ?m\b\.?|[ap] ?m\b|[ap]m(?=to ?\d|till?\b))"
DAY_PART = join_terms("morning, afternoon, arvo, evening, night, lunchtime")
RANGE_WORD = join_terms("to, until, till, 'til, til, through to, through, thru")
MOVE_VERB = join_terms(r"""
    move[ds]?, moving, re-?schedul(?:ed?|ing), p(?:ost|re)pon(?:ed?|ing)
    changed?, changing, re-?booked
    shift(?:ed|ing), re-?arranged?, switch(?:ed|ing)?, push(?:ed|ing)?, deferred, delayed
    adjust(?:ed)?, bumped, amended, adjourned, slid(?:ing)?
    (?:put|putting|bring\w*|brought)(?: [\w']+){0,3} (?:back|forward)
""")
# Words after which a number identifies something and is neither a day nor an hour.
NUMBERED_NOUN = join_terms(r"""
    years?, yrs?, grades?, rooms?, rm, week, term, round, level, floor, ages?, aged, pitch
    field, court, gate, platform, seats?, row, table, unit, suite, stage, chapters?, pages?, no\.
    number, version, release, section, clause, size, under, lot, ref, order, invoice, flight, route
    scored?, won, lost, drew, issue, volume, vol\.?, extension, ext\.?, flat, apartment, apt
""")
# Words before which an ordinal is a rank and not a day.
RANKED_NOUN = join_terms(r"""
    floors?, fl, flr, level, storey, grades?, graders?, form, year, day, week, birthday, annual
    anniversary, century, edition, season, street, st, avenue, ave, hole, tee, green, fairway, row
    page, line, slide, attempt, try, lap, round, ballot, team, xi, xv, place, amendment, circuit
""")
# Words before which a number is a quantity.
UNIT_NOUN = join_terms(r"""
    years?, yrs?, months?, weeks?, days?, hours?, minutes?, mins?, seconds?, people, persons?
    guests?, adults?, children, kids, players?, miles?, km, kg, lbs?, cups?, tsp, tbsp, inch(?:es)?
    percent, per, each, price, off, size, stars?, points?, pounds?, dollars?, euros?, gbp, usd
    eur, aud, cad, nzd, chf, inr
""")


def parse_number(text: str) -> int:
    """Return the value of digits or number words, cardinal or ordinal: "21st", "twenty-one"."""
    if text[0].isdigit():
        return int(text.rstrip("stndrh '^"))
    return sum(NUMBER_VALUES[word] for word in text.replace("-", " ").split())


def parse_position(word: str) -> int:
    """Return the value of a `POSITION`, which is -1 for "last"."""
    return -1 if word == "last" else parse_number(word)


def parse_month(name: str) -> int:
    """Return 1 for any spelling of January, up to 12 for December."""
    return [month[:3] for month in MONTH_NAMES].index(name[:3]) + 1


def parse_weekday(name: str) -> int:
    """Return 0 for any spelling of Monday, up to 6 for Sunday."""
    return [weekday[:2] for weekday in WEEKDAY_NAMES].index(name[:2])
