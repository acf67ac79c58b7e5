"""Decides whether a time without am or pm is in the morning or in the evening."""

import re
from dataclasses import dataclass, replace
from datetime import time
from itertools import pairwise

from letter_calendar.extraction.grammar.clocks import MINUTES_PER_HALF_DAY, Clock
from letter_calendar.extraction.grammar.folding import DATE_MASK
from letter_calendar.extraction.grammar.time_mention import (
    TimeMention,
    convert_to_minutes,
    convert_to_time,
)
from letter_calendar.extraction.patterns import compile_terms

# Without am or pm, a time before this is in the afternoon whatever the words around it.
EARLIEST_MORNING_MINUTE = 5 * 60
# With no word about the time of day, a time before this is in the afternoon or the evening.
USUAL_MORNING_MINUTE = 8 * 60
# An appointment without am or pm that is before this is in the evening.
EARLIEST_DAYTIME_MINUTE = 7 * 60
# From this time on, a party or a concert can be a school's, in the morning.
EARLIEST_SCHOOL_MINUTE = 8 * 60 + 40
# These times are common in both the morning and the evening.
AMBIGUOUS_MINUTES = range(6 * 60 + 30, 9 * 60)
# How many characters before and after a time can say which half of the day it is in.
WINDOW_BEFORE, WINDOW_AFTER = 160, 60
# Two times at most this many characters apart, with no date between them, are of one occasion.
MAX_NEIGHBOUR_OFFSET = 120
# A talk's abstract can stand between two adjoining slots.
MAX_SLOT_OFFSET = 3000
# The minutes from the time before, and from the time after, at which a time of that occasion lies.
GAPS_FROM_PREVIOUS = range(-2 * 60, 10 * 60)
GAPS_FROM_NEXT = range(-3 * 60, 1)
AFTERNOON_MINUTES = range(12 * 60, 18 * 60)
# How many times of a list are read to tell the half of the day of its first.
MAX_ENTRY_COUNT = 12

# What stands between the times of two entries: a caption, a line break and a bullet.
NEXT_ENTRY = re.compile(rf"[^\n{DATE_MASK}]{{1,120}}\n{{1,2}}[^\w\n]{{0,4}}")
GREETING = re.compile(
    r"(?m)^(?:morning|evening)(?=[,.!]| (?:all|everyone|both|folks|team|guys|ladies)\b)"
)
MORNING_AFTER = re.compile(rf" (?:on )?{DATE_MASK}+ morning")
SENTENCE_BREAK = re.compile(r"[.!?]\s|\n")
MORNING_WORDS = compile_terms("""
    (?<!good )mornings?, breakfast, brunch, sunrise, dawn, before (?:school|work), early start
""")
NIGHTLIFE_TERMS = "tonight, drinks, pubs?, pints?, disco, gig, cocktails?, beers?, fireworks, dj"
NIGHTLIFE_WORDS = compile_terms(NIGHTLIFE_TERMS)
EVENING_WORDS = compile_terms(rf"""
    (?<!good )evenings?, (?<!a )(?<!last )(?<!per )nights?, dinner, supper, after (?:work|dark)
    sunset, wine, bonfire, {NIGHTLIFE_TERMS}
""")
NIGHT_DAY = re.compile(r"\btonight|(?:this|tomorrow|day) (?:evening|night)\b")
LATE_WORDS = compile_terms("movies?, karaoke, trivia, poker, comedy, open mic")
# Nobody holds these before nine in the morning.
LEISURE_WORDS = compile_terms(r"""
    quiz, trivia, curry, pizza, concerts?, recital, show, films?, movies?, cinema, screening, party
    bar, brewery, tavern, inn, restaurant, table for, choir, orchestra, band, book (?:club|group)
    a[ -]side, poker, bingo, darts, karaoke, comedy, open mic, theat(?:re|er), musical, opera, panto
    ballet, dance, ceilidh, gala, banquet, barbecue, bbq, potluck, social, meet-?up, rehearsals?
    performances?, curtain, doors, agm, pta, pto, committee, society, lecture, talks?, awards
    carols?, vigil, scouts, cubs, brownies, guides, youth (?:club|group), board games?, bowling
    user'?s? group, sleepover
""")
WORK_WORDS = compile_terms("""
    meeting, meet, review, training, course, class, workshop, seminar, session, lecture, talk, call
""")
# Only these start before half past six in the morning, and the next ones before seven.
DAWN_WORDS = compile_terms("taxi, cab, flight, airport, fishing, long run")
EARLY_WORDS = compile_terms(r"""
    leav\w+, depart\w*, pick\w*, collect\w*, train, bus, coach, shift
    run, ride, swim\w*, gym, workout, rowing, hike, golf, yoga, practice, training, prayer
    call, mornings?, early, surgery, hospital
""")
# Nobody holds these after eight in the evening.
DAYTIME_WORDS = compile_terms(r"""
    appointments?, dentist, dental, doctor, gp, clinic, surgery, hospital, scan, blood tests?
    assembly, classroom, drop[ -]?off, school (?:starts|day|trip), interview, exams?, hearing, mot
    conference, coffee, stand-?up, tee (?:time|off), parkrun, engineer, technician, inspection
    boiler (?:service|repair), plumber, electrician, first job, on site, removals
    (?:5|10)k, marathon, triathlon, fun run, shotgun
""")


@dataclass(frozen=True)
class HalfDayReading:
    minutes: int
    """Since midnight."""
    is_doubtful: bool = False


def infer_half_day(clock: Clock, text: str) -> HalfDayReading:
    """The time's own sentence decides, then the text around it, then the text's first line."""
    if clock.is_half_day_known:
        return HalfDayReading(clock.minutes)
    morning, afternoon = clock.minutes, clock.minutes + MINUTES_PER_HALF_DAY
    # "12.30 on Saturday morning" is more often just after noon than just after midnight.
    if morning >= 60 and MORNING_AFTER.match(text, clock.span.end):
        return HalfDayReading(morning)
    if morning < EARLIEST_MORNING_MINUTE:
        return HalfDayReading(afternoon)
    start, end = clock.span.start, clock.span.end
    before, after = text[max(0, start - WINDOW_BEFORE) : start], text[end : end + WINDOW_AFTER]
    before = GREETING.sub("", before)
    contexts = (
        f"{SENTENCE_BREAK.split(before)[-1]} {SENTENCE_BREAK.split(after)[0]}",
        f"{before} {after}",
        text[:WINDOW_BEFORE].partition("\n")[0],
    )
    if morning >= AMBIGUOUS_MINUTES.stop:
        return _read_late_context(morning, contexts[0], " ".join(contexts[1:]))
    readings = (_read_context(morning, context) for context in contexts)
    usual = afternoon if morning < USUAL_MORNING_MINUTE else morning
    return next(filter(None, readings), HalfDayReading(usual, _is_doubtful(morning, contexts[1])))


def _is_doubtful(morning: int, context: str) -> bool:
    """Before eight, a time is the evening's unless `context` names what can start that early."""
    if morning >= USUAL_MORNING_MINUTE:
        return morning < EARLIEST_SCHOOL_MINUTE
    cues = [DAWN_WORDS]
    cues += [EARLY_WORDS] if morning in AMBIGUOUS_MINUTES else []
    cues += [WORK_WORDS] if morning >= EARLIEST_DAYTIME_MINUTE else []
    return any(cue.search(context) for cue in cues)


def is_working_time(clock: Clock, text: str) -> bool:
    """Whether the words before `clock`, or the first line, name something that is done by day."""
    before = text[max(0, clock.span.start - WINDOW_BEFORE) : clock.span.start]
    context = f"{text[:WINDOW_BEFORE]} {before}"
    return any(words.search(context) for words in (MORNING_WORDS, DAYTIME_WORDS, WORK_WORDS))


def align_half_days(mentions: list[TimeMention], text: str) -> list[TimeMention]:
    """Let a time take am or pm from its neighbour: "starts at 7pm and finishes at 9"."""
    # The subject's "7:30pm" decides the body's "7:30". Another line's decides only a doubtful one.
    stated = [item for item in mentions if item.is_half_day_stated]
    subject_end = text.find("\n")
    in_subject = {item.start for item in stated if item.span.end <= subject_end}
    anywhere = {item.start for item in stated}
    aligned = [
        _take_stated(item, anywhere if item.is_half_day_doubtful else in_subject)
        for item in mentions
    ]
    aligned = [
        _read_before_noon(item, aligned[index + 1 : index + MAX_ENTRY_COUNT], text)
        for index, item in enumerate(aligned)
    ]
    for index in reversed(range(len(aligned) - 1)):
        item, following = aligned[index : index + 2]
        is_guess = following.is_half_day_stated and not item.is_half_day_stated
        if is_guess or (item.is_half_day_doubtful and not following.is_half_day_doubtful):
            aligned[index] = _align(item, following, GAPS_FROM_NEXT, text)
    for index in range(1, len(aligned)):
        previous, item = aligned[index - 1 : index + 1]
        if not (item.is_half_day_stated or MORNING_AFTER.match(text, item.span.end)):
            aligned[index] = _align(item, previous, GAPS_FROM_PREVIOUS, text)
    return aligned


def _read_before_noon(item: TimeMention, following: list[TimeMention], text: str) -> TimeMention:
    """An "8:30" is in the morning if the list that it opens goes on through the afternoon."""
    minutes = convert_to_minutes(item.start) - MINUTES_PER_HALF_DAY
    if item.is_half_day_stated or minutes < EARLIEST_DAYTIME_MINUTE:
        return item
    entries = _list_next_entries(item, following, text)
    afternoon = [each for each in entries if convert_to_minutes(each.start) in AFTERNOON_MINUTES]
    if not afternoon:
        return item
    # Without am or pm, the "12:00" of an evening is midnight.
    is_doubtful = not any(each.is_half_day_stated for each in afternoon)
    opening = text[max(0, item.span.start - WINDOW_BEFORE) : afternoon[-1].span.end]
    if is_doubtful and EVENING_WORDS.search(opening):
        return item
    return replace(item, start=convert_to_time(minutes), is_half_day_doubtful=is_doubtful)


def _list_next_entries(
    first: TimeMention, following: list[TimeMention], text: str
) -> list[TimeMention]:
    """Return the times that open the lines directly below the one that `first` opens."""
    entries: list[TimeMention] = []
    for previous, item in pairwise([first, *following]):
        if not NEXT_ENTRY.fullmatch(text, previous.span.end, item.span.start):
            break
        entries.append(item)
    return entries


def _take_stated(item: TimeMention, stated: set[time]) -> TimeMention:
    other = convert_to_time(convert_to_minutes(item.start) + MINUTES_PER_HALF_DAY)
    readings = stated & {item.start, other}
    if item.is_half_day_stated or len(readings) != 1:
        return item
    return replace(item, start=readings.pop(), is_half_day_doubtful=False)


def _align(item: TimeMention, neighbour: TimeMention, gaps: range, text: str) -> TimeMention:
    start, end = sorted([item.span.start, neighbour.span.start])
    morning = convert_to_minutes(item.start) % MINUTES_PER_HALF_DAY
    max_offset = MAX_SLOT_OFFSET if _is_adjacent(item, neighbour) else MAX_NEIGHBOUR_OFFSET
    if end - start > max_offset or DATE_MASK in text[start:end] or item.arrival:
        return item
    for minutes in (morning, morning + MINUTES_PER_HALF_DAY):
        gap = minutes - convert_to_minutes(neighbour.start)
        if gap in gaps and minutes >= EARLIEST_MORNING_MINUTE:
            is_doubtful = neighbour.is_half_day_doubtful
            return replace(item, start=convert_to_time(minutes), is_half_day_doubtful=is_doubtful)
    return item


def _is_adjacent(item: TimeMention, previous: TimeMention) -> bool:
    """Whether `item` is like the "8-8.30" of a programme whose slot before it is "7-8"."""
    gap = (convert_to_minutes(item.start) - previous.end_minutes) % MINUTES_PER_HALF_DAY
    return bool(item.duration and previous.duration) and gap == 0


def _read_late_context(morning: int, sentence: str, around: str) -> HalfDayReading:
    """Few events start after nine at night, so only a word like "tonight" makes that certain."""
    is_night = (
        EVENING_WORDS.search(sentence)
        or LATE_WORDS.search(sentence)
        or NIGHTLIFE_WORDS.search(around)
    )
    if is_night and not (MORNING_WORDS.search(sentence) or DAYTIME_WORDS.search(sentence)):
        is_doubtful = not NIGHT_DAY.search(sentence)
        return HalfDayReading(morning + MINUTES_PER_HALF_DAY, is_doubtful)
    return HalfDayReading(morning)


def _read_context(morning: int, context: str) -> HalfDayReading | None:
    afternoon = morning + MINUTES_PER_HALF_DAY
    is_morning, is_evening = MORNING_WORDS.search(context), EVENING_WORDS.search(context)
    if is_morning:
        return None if is_evening else HalfDayReading(morning)
    if is_evening:
        return HalfDayReading(afternoon)
    is_leisure, is_daytime = LEISURE_WORDS.search(context), DAYTIME_WORDS.search(context)
    if morning < USUAL_MORNING_MINUTE:
        if is_daytime and morning >= EARLIEST_DAYTIME_MINUTE:
            return HalfDayReading(afternoon if is_leisure else morning, is_doubtful=True)
        return HalfDayReading(afternoon) if is_leisure else None
    if is_daytime:
        return HalfDayReading(morning, is_doubtful=bool(is_leisure))
    is_school_hour = morning >= EARLIEST_SCHOOL_MINUTE
    if is_leisure:
        return HalfDayReading(morning if is_school_hour else afternoon, is_school_hour)
    if morning > USUAL_MORNING_MINUTE and WORK_WORDS.search(context):
        return HalfDayReading(morning)
    return None
