"""Chooses an event's start and end among the times near its date."""

import re
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta

from letter_calendar.extraction.grammar.durations import DurationMention, find_durations
from letter_calendar.extraction.interpretation.analysis import Analysis, ClassifiedTime, TimeRole
from letter_calendar.extraction.interpretation.anchors import Anchor
from letter_calendar.extraction.interpretation.phrases import find_event_nouns, list_content_words
from letter_calendar.extraction.interpretation.scopes import Scope
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.interpretation.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.interpretation.vocabulary.labels import LabelKind
from letter_calendar.extraction.types import TextSpan

MAIN_ROLES = {TimeRole.PLAIN, TimeRole.START}
# Doors open, or people are asked to arrive, at most this long before the start.
MAX_ARRIVAL_LEAD = timedelta(hours=2, minutes=30)
DEFAULT_LENGTH = timedelta(hours=1)
MIN_STATED_DURATION = timedelta(minutes=5)
MAX_STATED_DURATION = timedelta(hours=12)
# A time without a label or a start verb is trusted within this many sentences of the date.
MAX_PLAIN_TIME_DISTANCE = 2
# "2pm and 6pm"
TIME_LIST_LINK = re.compile(r",? ?(?:and|or|&|,|/) (?:again )?(?:at )?")


@dataclass
class Schedule:
    start: ClassifiedTime | None = None
    arrival: ClassifiedTime | None = None
    end: ClassifiedTime | None = None
    duration: DurationMention | None = None
    alternatives: list[ClassifiedTime] = field(default_factory=list)
    """Further start times in a list with `start`."""
    rivals: list[ClassifiedTime] = field(default_factory=list)
    """Other times that could be the start."""
    superseded: ClassifiedTime | None = None
    is_start_remote: bool = False
    is_end_doubtful: bool = False


def measure_gap(first: time, second: time) -> timedelta:
    return datetime.combine(date.min, second) - datetime.combine(date.min, first)


def choose_schedule(scope: Scope, analysis: Analysis) -> Schedule:
    anchor = scope.anchor
    own = _list_own_times(anchor, analysis)
    nearby = [item for sentence in scope.nearby for item in analysis.list_times(sentence.span)]
    nearby = [item for item in nearby if not item.sentence.is_signature]
    if not any(item.role is not TimeRole.UNRELATED for item in own + nearby):
        nearby = [
            item
            for sentence in scope.shared
            if not sentence.is_subject
            for item in analysis.list_times(sentence.span)
        ]
    schedule = Schedule()
    own, nearby = _set_superseded_aside(schedule, anchor, own, nearby, analysis)
    schedule.start = _choose_start(own, nearby, scope, analysis) or schedule.superseded
    start = schedule.start
    if start is None:
        return schedule
    others = [item for item in own + nearby if item is not start]
    schedule.arrival = next((item for item in others if _is_arrival_for(item, start)), None)
    schedule.alternatives = _list_alternatives(start, others, analysis)
    schedule.is_start_remote = start not in own and not _is_attached(start, scope, analysis)
    _choose_end(schedule, start, others, scope, analysis)
    schedule.rivals = [
        item
        for item in others
        if item.role in MAIN_ROLES
        and item not in schedule.alternatives
        and item is not schedule.arrival
        if item is not schedule.end and _is_rival(item, start, own, scope)
    ]
    return schedule


def _list_own_times(anchor: Anchor, analysis: Analysis) -> list[ClassifiedTime]:
    own = analysis.list_times(anchor.clause)
    if own or anchor.end:
        return own
    # In "Monday 3rd for Year 1 and Tuesday 4th for Year 2, both at 9am", the time is shared.
    in_sentence = analysis.list_times(anchor.sentence.span)
    is_shared = cues.SHARED_DETAIL_WORDS.search(analysis.get_masked(anchor.sentence.span))
    return in_sentence if anchor.date.superseded or (len(in_sentence) == 1 and is_shared) else []


def _set_superseded_aside(
    schedule: Schedule,
    anchor: Anchor,
    own: list[ClassifiedTime],
    nearby: list[ClassifiedTime],
    analysis: Analysis,
) -> tuple[list[ClassifiedTime], list[ClassifiedTime]]:
    in_sentence = analysis.list_times(anchor.sentence.span) if anchor.date.superseded else own
    times = [*in_sentence, *nearby]
    first_new = next((item for item in times if item.is_new_value), None)
    old_date = anchor.date.superseded

    def is_old(item: ClassifiedTime) -> bool:
        position = item.mention.span.start
        if item.role is TimeRole.SUPERSEDED or item.is_new_value:
            return not item.is_new_value
        if old_date and item.sentence is analysis.get_sentence(old_date.span):
            new_span = anchor.mention.span
            to_old = min(
                abs(position - old_date.span.end), abs(old_date.span.start - item.mention.span.end)
            )
            to_new = min(abs(position - new_span.end), abs(new_span.start - item.mention.span.end))
            return item.sentence is not anchor.sentence or to_old < to_new
        return (
            first_new is not None
            and position < first_new.mention.span.start
            and item.role in MAIN_ROLES
            and not item.sentence.is_subject
        )

    old = [item for item in times if is_old(item)]
    schedule.superseded = next(iter(old), None)
    return [item for item in in_sentence if item not in old], [
        item for item in nearby if item not in old
    ]


def _choose_start(
    own: list[ClassifiedTime], nearby: list[ClassifiedTime], scope: Scope, analysis: Analysis
) -> ClassifiedTime | None:
    own_main = [item for item in own if item.role in MAIN_ROLES]
    if own_main:
        first = own_main[0]
        # In "from 6pm, with the show starting at 7pm", the start verb decides.
        later = (
            item
            for item in own_main
            if item.role is TimeRole.START and _is_shortly_before(first, item)
        )
        return (
            first if first.role is TimeRole.START or first.mention.duration else next(later, first)
        )
    own_arrival = next((item for item in own if item.role is TimeRole.ARRIVAL), None)
    if own_arrival and own_arrival.mention.duration:
        return own_arrival
    nearby_main = [item for item in nearby if item.role in MAIN_ROLES]
    if own_arrival:
        following = (item for item in nearby_main if _is_shortly_before(own_arrival, item))
        return next(following, own_arrival)
    attached = [item for item in nearby_main if _is_attached(item, scope, analysis)]
    labelled = [item for item in attached if _has_time_label(item)]
    arrivals = [item for item in nearby if item.role is TimeRole.ARRIVAL]
    is_range = scope.anchor.mention.last_date is not None
    remote = nearby_main if scope.is_sole else []
    own_other = [
        item
        for item in own
        if (item.role is TimeRole.END or item.cue.startswith("clos"))
        and not scope.anchor.end
        and not is_range
    ]
    if is_range:
        # The doors or the keynote of a conference do not give its days a start time.
        return next((item for item in attached if item.mention.duration or item in labelled), None)
    return next(iter([*labelled, *attached, *arrivals, *own_other, *remote]), None)


def _has_time_label(item: ClassifiedTime) -> bool:
    cell = item.sentence.get_cell(item.mention.span.start)
    return cell is not None and cell.kind in {LabelKind.TIME, LabelKind.DATE}


def _is_attached(item: ClassifiedTime, scope: Scope, analysis: Analysis) -> bool:
    """Whether a time outside the date's clause evidently belongs to the event."""
    sentence = item.sentence
    distance = scope.measure_distance(sentence)
    is_bare = len(list_content_words(analysis.get_masked(sentence.span))) <= 1
    if _has_time_label(item) or sentence.is_subject:
        return True
    if sentence in scope.shared:
        text = analysis.get_masked(sentence.span)
        return (
            text.endswith(":")
            or cues.SHARED_DETAIL_WORDS.search(text) is not None
            or (is_bare and sentence.index < scope.anchor.sentence.index)
        )
    if any(repeat.sentence is sentence for repeat in scope.anchor.repeats):
        return True
    before = analysis.get_text_before(item.mention.span)
    subject = before[: before.rfind(item.cue)]
    is_about_event = (
        not list_content_words(subject)
        or cues.EVENT_SUBJECT.search(subject)
        or EVENT_NOUN.search(subject)
    )
    if (item.role is TimeRole.START and is_about_event) or is_bare:
        return distance <= 3 * MAX_PLAIN_TIME_DISTANCE
    return distance <= MAX_PLAIN_TIME_DISTANCE + (0 if sentence.is_prose else 2)


def _is_shortly_before(first: ClassifiedTime, second: ClassifiedTime) -> bool:
    return timedelta() < measure_gap(first.mention.start, second.mention.start) <= MAX_ARRIVAL_LEAD


def _is_arrival_for(item: ClassifiedTime, start: ClassifiedTime) -> bool:
    return item.role is TimeRole.ARRIVAL and _is_shortly_before(item, start)


def _list_alternatives(
    start: ClassifiedTime, others: list[ClassifiedTime], analysis: Analysis
) -> list[ClassifiedTime]:
    listed = [start]
    for item in others:
        link = listed[-1].mention.span.end, item.mention.span.start
        if (
            link[0] < link[1]
            and (
                (item.role is TimeRole.PLAIN and item.mention.zone in (None, start.mention.zone))
                or (not start.mention.zone and item.role is TimeRole.PLAIN)
            )
            and TIME_LIST_LINK.fullmatch(analysis.masked, *link)
        ):
            listed.append(item)
    return listed[1:]


def _is_rival(
    item: ClassifiedTime, start: ClassifiedTime, own: list[ClassifiedTime], scope: Scope
) -> bool:
    gap = measure_gap(start.mention.start, item.mention.start)
    is_other_zone = item.mention.zone is not None and item.mention.zone != start.mention.zone
    if not gap or is_other_zone or timedelta() < gap <= (start.mention.duration or timedelta()):
        return False
    if item in own or item.sentence.is_subject:
        return True
    if start in own:
        is_close = scope.measure_distance(item.sentence) <= 3
        return is_close and (
            item.role is TimeRole.START or start.role is TimeRole.ARRIVAL or _has_time_label(item)
        )
    if _has_time_label(start):
        return _has_time_label(item)
    return scope.measure_distance(item.sentence) <= scope.measure_distance(start.sentence) + 2


def _choose_end(
    schedule: Schedule,
    start: ClassifiedTime,
    others: list[ClassifiedTime],
    scope: Scope,
    analysis: Analysis,
) -> None:
    if scope.anchor.end:
        schedule.end = next(iter(analysis.list_times(scope.anchor.end.clause)), None)
        following = analysis.sentences[scope.anchor.end.sentence.index + 1 :][:1]
        if schedule.end is None and following and not following[0].is_prose:
            # Below "Check-in | Check-out" columns, the end's time is the row's last.
            schedule.end = next(reversed(analysis.list_times(following[0].span)), None)
        return
    if start.mention.duration:
        return
    same_start = (
        item
        for item in others
        if item.mention.start == start.mention.start and item.mention.duration
    )
    if ranged := next(same_start, None):
        schedule.start = ranged
        return
    ends = [
        item
        for item in others
        if item.sentence.block_index == start.sentence.block_index
        or "\x03" not in analysis.get_masked(item.sentence.span)
        if item.role is TimeRole.END
        or (item.cue.startswith("arriv") and start.cue.startswith(("depart", "leav")))
        if item.mention.start > start.mention.start
        or item.mention.start <= time(3)
        or scope.anchor.mention.last_date
    ]
    if ends:
        schedule.end = ends[0]
        schedule.is_end_doubtful = len({item.mention.start for item in ends}) > 1
        return
    spans = [scope.anchor.clause, *(item.span for item in [*scope.nearby, *scope.shared])]
    durations = [item for span in spans for item in find_durations(analysis.masked, span)]
    durations = [item for item in durations if _may_be_event_length(item, analysis)]
    schedule.duration = next((item for item in durations if _is_event_length(item, analysis)), None)
    chosen_length = schedule.duration.length if schedule.duration else DEFAULT_LENGTH
    schedule.is_end_doubtful = any(item.length != chosen_length for item in durations)


def _may_be_event_length(duration: DurationMention, analysis: Analysis) -> bool:
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    is_other = cues.OTHER_DURATION_AFTER.match(after) or (
        cues.OTHER_DURATION_BEFORE.search(before) and not cues.DURATION_BEFORE.search(before)
    )
    is_plausible = MIN_STATED_DURATION <= duration.length <= MAX_STATED_DURATION
    return is_plausible and not is_other and not after.startswith("'") and "parking" not in before


def _is_event_length(duration: DurationMention, analysis: Analysis) -> bool:
    after = analysis.get_text_after(duration.span)
    if after.startswith(" to "):
        return False
    if cues.DURATION_BEFORE.search(analysis.get_text_before(duration.span)):
        return True
    # "a 45-minute video interview"
    following = re.match(r"(?: [\w-]+){1,3}", after)
    is_modifier = not analysis.get_masked(duration.span).endswith("s")
    end = duration.span.end + (following.end() if following else 0)
    nouns = find_event_nouns(TextSpan(duration.span.end, end), analysis)
    if nouns and is_modifier and not re.fullmatch("walk|drive|ride", nouns[0].group()):
        return True
    # "Haircut (45 min)"
    sentence = analysis.get_sentence(duration.span)
    return (
        not sentence.is_prose
        and not analysis.get_masked(sentence.span).startswith(("-", "|"))
        and re.search(r"(?:^|[(|,\t-] ?)\Z", analysis.get_text_before(duration.span)) is not None
        and not after.strip(" ).")[:1].isalpha()
    )
