"""Tells whether the length that gave an event its end is that of a part, or of something else."""

from datetime import timedelta

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.schedules.lengths import DEFAULT_LENGTH, MAX_CLOSE_DISTANCE
from letter_calendar.extraction.vocabulary.length_cues import GATHERING_NOUN
from letter_calendar.extraction.vocabulary.programme_cues import CONTINUOUS_EVENT

# A conference that is no longer than this has been given the hours of one session.
MAX_SESSION_LENGTH = timedelta(hours=1)


def is_length_of_part(draft: Draft) -> bool:
    start, duration, title = draft.schedule.start, draft.schedule.duration, draft.title.text.lower()
    if start and start.mention.duration:
        is_short = start.mention.duration <= MAX_SESSION_LENGTH and not draft.scope.anchor.end
        return is_short and CONTINUOUS_EVENT.search(title) is not None
    if duration is None or duration.length == DEFAULT_LENGTH:
        return False
    sentence = draft.scope.analysis.get_sentence(duration.span)
    above = draft.scope.analysis.list_above(sentence, 1)
    is_below_time = not sentence.is_prose and any(item.has_time for item in above)
    if sentence.has_date or sentence.has_time or is_below_time:
        return False
    if not GATHERING_NOUN.search(title):
        return False
    # "A 20-minute briefing" is one part of an event that is called a meeting.
    name = read_name(sentence.slice(duration.span.end))
    if name and (nouns := find_event_nouns(name)):
        return not any(noun.group() in title for noun in nouns)
    # A distant field, or a distant short length, is that of a speaker's talk.
    is_far = draft.scope.measure_distance(sentence) > MAX_CLOSE_DISTANCE
    return is_far and (duration.length < DEFAULT_LENGTH or not sentence.is_prose)
