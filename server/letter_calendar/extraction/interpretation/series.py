"""Builds the recurrence rule of an event that repeats."""

import re
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.dates import DateExpression
from letter_calendar.extraction.grammar.recurrences import RecurrenceMention
from letter_calendar.extraction.grammar.vocabulary import CARDINAL, parse_number
from letter_calendar.extraction.interpretation.analysis import TIME_MASK, Analysis
from letter_calendar.extraction.interpretation.date_roles import ClassifiedDate, DateRole
from letter_calendar.extraction.interpretation.layout import Sentence
from letter_calendar.extraction.interpretation.phrases import find_event_nouns, list_content_words
from letter_calendar.extraction.interpretation.spans import select_within
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.types import TextSpan

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")
# The first date, last date and exceptions are within this many sentences of "every Tuesday".
SERIES_RADIUS = 6
# An item with this many dates is a newsletter.
MAX_ROUTINE_DATE_COUNT = 6
# Longer than any break in a term.
MAX_EXCLUDED_DAY_COUNT = 62

# "for six weeks", "a 10-week course", "8 sessions"
COUNT = re.compile(
    rf"\b(?P<count>\d\d?|{CARDINAL})[ -](?:consecutive |\x03+ )?"
    r"(?P<unit>week|day|session|lesson|class|month|\x03)(?:e?s)?\b(?! (?:before|after|notice|in advance|ago|old|a week))"
)
SERIES_START = compile_terms(
    "from, start\\w*, begin\\w*, commenc\\w+, first, resum\\w+, back, kicks? off"
)


@dataclass(frozen=True)
class Series:
    recurrence: RecurrenceMention
    last_date: date | None = None
    count: int | None = None
    excluded_dates: tuple[date, ...] = ()
    is_start_stated: bool = True

    @property
    def has_end(self) -> bool:
        return self.last_date is not None or self.count is not None

    def format_rule(self, zone: ZoneInfo | None) -> str:
        """`zone` is None for an all-day series, whose UNTIL is a date."""
        recurrence = self.recurrence
        parts = [f"FREQ={recurrence.frequency}"]
        if recurrence.interval > 1:
            parts.append(f"INTERVAL={recurrence.interval}")
        if recurrence.weekdays:
            days = [
                f"{position}{WEEKDAY_CODES[weekday]}"
                for position in recurrence.positions or ("",)
                for weekday in recurrence.weekdays
            ]
            parts.append(f"BYDAY={','.join(days)}")
        if self.last_date and zone:
            until = datetime.combine(self.last_date, time(23, 59, 59), zone).astimezone(UTC)
            parts.append(f"UNTIL={until:%Y%m%dT%H%M%SZ}")
        elif self.last_date:
            parts.append(f"UNTIL={self.last_date:%Y%m%d}")
        elif self.count:
            parts.append(f"COUNT={self.count}")
        return ";".join(parts)


def find_first_occurrence(recurrence: RecurrenceMention, earliest: date) -> date:
    start = datetime.combine(earliest, time())
    rule = Series(replace(recurrence, interval=1)).format_rule(None)
    return next(iter(rrulestr(rule, dtstart=start))).date()


def extract_series(
    dates: list[ClassifiedDate], analysis: Analysis
) -> tuple[list[ClassifiedDate], dict[TextSpan, Series]]:
    """Reduce the dates of each series to its first occurrence.

    Return the remaining dates, and each series by the span of its first date.
    """
    remaining = {item.mention.span: item for item in dates}
    series_by_span: dict[TextSpan, Series] = {}
    # "Weekly" adds nothing to "Tuesdays" nearby, so the phrases that name weekdays go first.
    for recurrence in sorted(analysis.recurrences, key=lambda item: not item.weekdays):
        sentence = analysis.get_sentence(recurrence.span)
        if not _is_schedule(recurrence, sentence, analysis):
            continue
        window = _get_window(sentence, analysis)
        related = [
            span
            for span, item in series_by_span.items()
            if window.start <= item.recurrence.span.start < window.end
        ]
        if related and not recurrence.weekdays:
            stated = series_by_span[related[-1]]
            if analysis.get_sentence(stated.recurrence.span) is sentence:
                series_by_span[related[-1]] = replace(
                    stated, recurrence=replace(stated.recurrence, interval=recurrence.interval)
                )
            continue
        nearby = [
            remaining[item.span]
            for item in select_within(analysis.dates, window)
            if item.span in remaining
        ]
        nearby.sort(key=lambda item: abs(item.sentence.index - sentence.index))
        first = _find_first_date(recurrence, sentence, nearby, analysis)
        if first and first.mention.span in series_by_span and first.sentence is sentence:
            continue
        if first is None and not _can_start_undated(recurrence, sentence, analysis):
            continue
        earliest = (
            first.mention.first_date if first else analysis.reference_date + timedelta(days=1)
        )
        series, used = _read_bounds(
            Series(recurrence, is_start_stated=bool(first)),
            first,
            earliest,
            nearby,
            window,
            analysis,
        )
        start = _create_start(recurrence, sentence, first, earliest, series_by_span)
        for item in used:
            del remaining[item.mention.span]
        remaining[start.mention.span] = start
        series_by_span[start.mention.span] = series
    return sorted(remaining.values(), key=lambda item: item.mention.span.start), series_by_span


def _get_window(sentence: Sentence, analysis: Analysis) -> TextSpan:
    nearby = analysis.sentences[
        max(0, sentence.index - SERIES_RADIUS) : sentence.index + SERIES_RADIUS + 1
    ]
    return TextSpan(nearby[0].span.start, nearby[-1].span.end)


def _is_schedule(recurrence: RecurrenceMention, sentence: Sentence, analysis: Analysis) -> bool:
    text = analysis.get_masked(sentence.span)
    is_other = (
        cues.OPENING_HOURS.search(text)
        or cues.ACCOUNT_WORDS.search(text)
        or cues.PROMOTION_WORDS.search(text)
    )
    if sentence.is_boilerplate or sentence.is_signature or is_other:
        return False
    if recurrence.weekdays:
        following = analysis.sentences[sentence.index : sentence.index + 3]
        return (
            any(TIME_MASK in analysis.get_masked(item.span) for item in following) or "\x01" in text
        )
    # "Our monthly meeting is on 3 May" announces one meeting.
    next_word = re.match(r" [\w-]+(?: [\w-]+)?", analysis.get_text_after(recurrence.span))
    end = recurrence.span.end + (next_word.end() if next_word else 0)
    is_adjective = analysis.folded[recurrence.span.end - 2 : recurrence.span.end] == "ly" and (
        re.search(r"\b(?:our|the|a|next|your|this) \Z", analysis.get_text_before(recurrence.span))
        or find_event_nouns(TextSpan(recurrence.span.end, end), analysis)
    )
    is_labelled = re.search(
        r"\b(?:repeats?|frequency|recur\w+|occurs|are|meets?|runs?|held)\W{1,3}\x03", text
    )
    if is_adjective:
        return "\x01" in text and bool(SERIES_START.search(text))
    return TIME_MASK in text or "\x01" in text or bool(is_labelled)


def _find_first_date(
    recurrence: RecurrenceMention,
    sentence: Sentence,
    nearby: list[ClassifiedDate],
    analysis: Analysis,
) -> ClassifiedDate | None:
    for item in nearby:
        before = analysis.get_text_before(item.mention.span)
        if item.role not in {
            DateRole.EVENT,
            DateRole.PERIOD_START,
            DateRole.STAMP,
        } or cues.EXCEPTION_BEFORE.search(before):
            continue
        if cues.SERIES_END_BEFORE.search(before) or (
            item.role is DateRole.STAMP and not re.search(r"week|w/[cb]", before[-20:])
        ):
            continue
        is_on_weekday = (
            not recurrence.weekdays or item.mention.first_date.weekday() in recurrence.weekdays
        )
        is_cued = SERIES_START.search(before[-50:]) or (
            (
                item.mention.last_date
                and abs(item.sentence.block_index - sentence.block_index) <= 1
                and abs(item.sentence.index - sentence.index) <= 2
                and len(list_content_words(analysis.get_masked(item.sentence.span))) <= 1
            )
            or (item.sentence.block_index == sentence.block_index and item.mention.last_date)
        )
        distance = abs(item.sentence.index - sentence.index)
        is_date_field = (
            not item.sentence.is_prose
            and distance <= 2
            and TIME_MASK not in analysis.get_masked(item.sentence.span)
        )
        if (
            distance == 0
            or (is_on_weekday and (is_cued or is_date_field))
            or (item.role is not DateRole.EVENT and distance <= 2)
        ):
            return item
    return None


def _can_start_undated(
    recurrence: RecurrenceMention, sentence: Sentence, analysis: Analysis
) -> bool:
    """A routine that a newsletter mentions in passing is not an event; one that it is about is."""
    has_dated_event = any(
        item.is_calendar_date and item.first_date >= analysis.reference_date
        for item in analysis.dates[:MAX_ROUTINE_DATE_COUNT]
    )
    is_timed = TIME_MASK in analysis.get_masked(sentence.span)
    is_named = (
        bool(find_event_nouns(sentence.span, analysis))
        or not sentence.is_prose
        or "every" in analysis.folded[recurrence.span.start : recurrence.span.end]
    )
    return (
        bool(recurrence.weekdays)
        and len(recurrence.weekdays) < 5
        and is_timed
        and is_named
        and not has_dated_event
        and len(analysis.dates) < MAX_ROUTINE_DATE_COUNT
    )


def _read_bounds(
    series: Series,
    first: ClassifiedDate | None,
    earliest: date,
    nearby: list[ClassifiedDate],
    window: TextSpan,
    analysis: Analysis,
) -> tuple[Series, list[ClassifiedDate]]:
    last_date = first.mention.last_date if first else None
    excluded: list[date] = []
    used = []
    for item in nearby:
        mention = item.mention
        before = analysis.get_text_before(mention.span)
        if item is first or mention.first_date < earliest:
            continue
        if cues.EXCEPTION_BEFORE.search(before) or cues.EXCEPTION_BEFORE.search(
            analysis.get_text_after(mention.span)[:25]
        ):
            day_count = min(
                ((mention.last_date or mention.first_date) - mention.first_date).days,
                MAX_EXCLUDED_DAY_COUNT,
            )
            excluded += [
                mention.first_date + timedelta(days=offset) for offset in range(day_count + 1)
            ]
            used.append(item)
        elif last_date is None and cues.SERIES_END_BEFORE.search(before):
            last_date = mention.first_date
            used.append(item)
    weekdays = series.recurrence.weekdays or (
        range(7) if series.recurrence.frequency == "DAILY" else [earliest.weekday()]
    )
    excluded_dates = tuple(sorted({value for value in excluded if value.weekday() in weekdays}))
    count = (
        None if last_date else _read_count(series.recurrence, window, len(excluded_dates), analysis)
    )
    return replace(series, last_date=last_date, count=count, excluded_dates=excluded_dates), used


def _read_count(
    recurrence: RecurrenceMention, window: TextSpan, excluded_count: int, analysis: Analysis
) -> int | None:
    """RFC 5545 counts excluded dates too, so they are added to the number of sessions."""
    period = {"DAILY": "day", "WEEKLY": "week", "MONTHLY": "month"}[recurrence.frequency]
    for match in COUNT.finditer(analysis.masked, window.start, window.end):
        count = parse_number(match["count"])
        if count < 2 or (match["unit"] in {"day", "week", "month"} and match["unit"] != period):
            continue
        if match["unit"] == "week":
            count = -(-count // recurrence.interval) * max(1, len(recurrence.weekdays))
        return count + excluded_count
    return None


def _create_start(
    recurrence: RecurrenceMention,
    sentence: Sentence,
    first: ClassifiedDate | None,
    earliest: date,
    series_by_span: dict[TextSpan, Series],
) -> ClassifiedDate:
    first_date = find_first_occurrence(recurrence, earliest)
    if first and first.mention.span not in series_by_span:
        mention = replace(first.mention, first_date=first_date, last_date=None)
        return replace(first, mention=mention, role=DateRole.EVENT)
    expression = DateExpression(recurrence.span, weekday=first_date.weekday(), day=first_date.day)
    return ClassifiedDate(
        DateMention(recurrence.span, expression, first_date), sentence, DateRole.EVENT
    )
