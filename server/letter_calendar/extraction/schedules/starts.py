"""Chooses an event's start time."""

from datetime import timedelta

from letter_calendar.extraction.grammar.folding import RECURRENCE_MASK, TIME_MASK
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.roles.times import (
    ClassifiedTime,
    TimeRole,
    is_shortly_before,
    measure_gap,
)
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.time_cues import (
    CHECK_IN_CUE,
    EVENT_SUBJECT,
    SHARED_DETAIL_WORDS,
    SUMMONING_WORDS,
)

# How many sentences from the date a time is trusted: in prose, on a line, and with a start verb.
MAX_PROSE_DISTANCE = 2
MAX_LINE_DISTANCE = 4
MAX_CUED_DISTANCE = 6
MAX_STATED_DISTANCE = 9
MAX_PRELUDE_LEAD = timedelta(hours=3)


def choose_start(
    own: list[ClassifiedTime], nearby: list[ClassifiedTime], scope: Scope
) -> ClassifiedTime | None:
    """`own` are the times in the date's clause, and `nearby` those around it, the nearest first."""
    if own_main := [item for item in own if item.is_main]:
        first = own_main[0]
        if first.role is TimeRole.START or first.mention.duration:
            return first
        # In "from 6pm, with the show starting at 7pm", the start verb decides.
        cued = (item for item in own_main if item.role is TimeRole.START)
        return next((item for item in cued if is_shortly_before(first, item)), first)
    nearby_main = [item for item in nearby if item.is_main]
    if arrival := next((item for item in own if item.role is TimeRole.ARRIVAL), None):
        following = (item for item in nearby_main if is_shortly_before(arrival, item))
        return arrival if arrival.mention.duration else next(following, arrival)

    attached = [item for item in nearby_main if is_attached(item, scope)]
    if scope.anchor.mention.last_date:
        # The doors or the keynote of a conference do not give its days a start time.
        daily = (item for item in nearby_main if _applies_to_each_day(item, scope))
        check_ins = (item for item in nearby if CHECK_IN_CUE.match(item.cue))
        return next(daily, None) or next(check_ins, None)
    arrivals = [item for item in nearby if item.role is TimeRole.ARRIVAL]
    by_preference = [
        *(item for item in attached if item.is_labelled),
        *(item for item in attached[1:] if _encloses_time(item, attached[0])),
        *attached,
        *(item for item in nearby if _follows_arrival(item, arrivals)),
        *arrivals,
        *(item for item in nearby if scope.anchor.end and _is_below_date(item, scope)),
        *(item for item in nearby if item.cue == "arrives" and is_attached(item, scope)),
        *(item for item in own if _is_closing_time(item) and not scope.anchor.end),
        *(item for item in nearby_main if scope.is_sole or not scope.is_shared(item.sentence)),
        *(item for item in nearby_main if _heads_list(item, scope)),
        *(item for item in own + nearby if _is_last_resort(item, scope)),
    ]
    if not by_preference:
        return None
    first, stated = by_preference[0], find_stated_start(nearby, scope)
    # In a letter, "maps are on display from 5.30" comes before "the forum starts at 6".
    is_prelude = first.sentence.is_prose and not first.is_labelled and first.role is TimeRole.PLAIN
    if stated and is_prelude and timedelta() < measure_gap(first, stated) <= MAX_PRELUDE_LEAD:
        return stated if stated.has_start_verb else first
    return first


def find_stated_start(times: list[ClassifiedTime], scope: Scope) -> ClassifiedTime | None:
    """Return the one time shortly below the date that has a verb such as "begins"."""
    below = [
        item
        for item in times
        if 0 <= item.sentence.index - scope.anchor.sentence.index <= MAX_STATED_DISTANCE
    ]
    stated = [item for item in below if item.has_start_verb]
    # With no such verb, one time that can be a start is enough.
    stated = stated or [item for item in below if item.is_main]
    return stated[0] if len({item.value for item in stated}) == 1 else None


def _follows_arrival(item: ClassifiedTime, arrivals: list[ClassifiedTime]) -> bool:
    return item.role is TimeRole.START and any(is_shortly_before(each, item) for each in arrivals)


def _applies_to_each_day(item: ClassifiedTime, scope: Scope) -> bool:
    if item.mention.duration and RECURRENCE_MASK in item.sentence.text:
        return True
    is_bare = not item.sentence.list_content_words()
    return is_attached(item, scope) and bool(item.mention.duration or item.is_labelled or is_bare)


def _is_below_date(item: ClassifiedTime, scope: Scope) -> bool:
    """Whether this is like the line "After 3pm" below a check-in date."""
    return not item.sentence.is_prose and item.sentence.index == scope.anchor.sentence.index + 1


def _encloses_time(whole: ClassifiedTime, part: ClassifiedTime) -> bool:
    """Whether a line such as "Open 11-3" gives the hours that include "Santa 12-2"."""
    is_bare = len(whole.sentence.list_content_words()) <= 1
    is_named = not part.sentence.is_prose and len(part.sentence.list_content_words()) > 1
    is_inside = whole.value < part.value < whole.move_to_range_end().value
    return is_bare and is_named and is_inside and part.role is TimeRole.PLAIN


def _heads_list(item: ClassifiedTime, scope: Scope) -> bool:
    """Whether the passage's only time stands above its list of dates."""
    analysis = scope.analysis
    return len(analysis.times) == 1 and all(
        item.span.start < date.span.start for date in analysis.dates[:1]
    )


def _is_last_resort(item: ClassifiedTime, scope: Scope) -> bool:
    """With no other time, "lunch is served at noon" or "we usually meet at 7" gives the start."""
    is_summons = item.cue == "by" and item.sentence.search(SUMMONING_WORDS)
    is_usable = is_summons or item.cue.startswith(("served", "normally", "usually", "dismiss"))
    return bool(is_usable) and is_attached(item, scope)


def _is_closing_time(item: ClassifiedTime) -> bool:
    """The 1pm of "school closes at 1pm on Friday" is the only time that its event has."""
    return item.role is TimeRole.END or item.cue.startswith("clos")


def is_attached(item: ClassifiedTime, scope: Scope) -> bool:
    """Whether a time outside the date's clause evidently belongs to the event."""
    sentence = item.sentence
    if item.is_labelled or sentence.is_subject or scope.is_repeat(sentence):
        return True
    is_bare = len(sentence.list_content_words()) <= 1
    is_own_start = item.role is TimeRole.START and sentence in scope.nearby
    if scope.is_shared(sentence) and not is_own_start:
        is_above = sentence.index < scope.anchor.sentence.index
        is_about_all = sentence.text.endswith(":") or sentence.search(SHARED_DETAIL_WORDS)
        is_hours_line = not sentence.is_prose and item.mention.duration is not None
        return bool(is_about_all) or ((is_bare or is_hours_line) and is_above)
    # A poster's lines stand wherever they fit.
    if scope.is_sole and scope.analysis.passage.is_document and not sentence.is_prose:
        return True
    distance = scope.measure_distance(sentence)
    if is_bare or (item.role is TimeRole.START and has_event_as_subject(item, scope)):
        return distance <= MAX_CUED_DISTANCE
    return distance <= (MAX_PROSE_DISTANCE if sentence.is_prose else MAX_LINE_DISTANCE)


def has_event_as_subject(item: ClassifiedTime, scope: Scope) -> bool:
    """Tell "the show begins at 7pm" from "playground supervision begins at 8.25"."""
    lead = scope.analysis.get_text_before(item.span).rpartition(TIME_MASK)[2]
    subject = lead.rsplit(item.cue, 1)[0]
    is_event = EVENT_SUBJECT.search(subject) or EVENT_NOUN.search(subject)
    return bool(is_event) or not list_content_words(subject)
