"""Finds the date of a page itself: that of a letter, a newsletter's issue or a weekly plan."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

from letter_calendar.extraction.grammar.date_ranges import DateMention, find_dates
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.pages.vocabulary import has_date_or_time
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN

# A page's own date is above its first paragraph, within this many characters.
HEAD_LENGTH = 700
MAX_MASTHEAD_LENGTH = 120
# After the first day in a week's heading, there is room only for the last.
MAX_WEEK_END_LENGTH = 20
# A letter older than this is not being scanned for its events; the date is something else.
MAX_AGE_DAY_COUNT = 180
# An older date without a year is more likely the coming one.
MAX_YEARLESS_AGE_DAY_COUNT = 90
# A letter or a newsletter can be dated for the day on which it is to go out.
MAX_POSTDATED_DAY_COUNT = 14
# An older date that follows another cell is in a calendar's first row.
MAX_ROW_AGE_DAY_COUNT = 14

# What precedes a letter's date on its line: nothing, "Date:" or another cell.
LETTER_DATE_LEAD = re.compile(
    r"(?:^|[\n\t|])(?:(?:date|dated|issued|letter date|date issued):?[ \t]*| *)\Z"
)
MASTHEAD_LEAD = re.compile(  # "Issue 14 - "
    r"\b(?:newsletter|bulletin|gazette|issue(?: no\.?)? ?#?\d{1,4})"
    r"(?: for| of)?[^\w\n]{1,4}\Z"
)
WEEK_LEAD = re.compile(
    r"(?:^|[\n\t|])(?:(?:for )?the )?(?:week (?:of|commencing|beginning|starting)|w/[cb]):? \Z"
)
SALUTATION = re.compile(r"^(?:dear|to all|hello|hi)\b", re.MULTILINE)
# At most a reference stands between a letter's date and its salutation.
DIRECT_SALUTATION = re.compile(r"\s*(?:(?:our |your )?ref\b.{0,40}\s*)?dear\b")


@dataclass(frozen=True)
class Dateline:
    span: TextSpan
    reference_date: date
    """The day from which the page's relative dates count."""
    head_span: TextSpan
    """The text that describes no event: the date, with a newsletter's name above it."""
    is_certain: bool
    """False for a week's heading, and for a future date, which can also be an event's."""


def find_dateline(text: str, sent_date: date, locale: str) -> Dateline | None:
    head = fold_text(text[:HEAD_LENGTH])
    # From the earliest day that a page can have, a date without a year resolves to a recent one.
    earliest_date = sent_date - timedelta(days=MAX_YEARLESS_AGE_DAY_COUNT)
    mentions = find_dates(head, earliest_date, locale)
    for mention in mentions:
        if mention.is_calendar_date and _is_issue_date(mention, head, sent_date):
            is_masthead = _is_masthead(head[: mention.span.start])
            head_span = TextSpan(0, mention.span.end) if is_masthead else mention.span
            is_certain = mention.first_date <= sent_date
            return Dateline(mention.span, mention.first_date, head_span, is_certain)
    return _read_week_heading(mentions[0], head) if mentions else None


def _is_masthead(text: str) -> bool:
    is_short = len(text) <= MAX_MASTHEAD_LENGTH
    return is_short and bool(MASTHEAD_LEAD.search(text)) and not has_date_or_time(text)


def _read_week_heading(mention: DateMention, head: str) -> Dateline | None:
    line = _extend_to_line_end(mention.span, head)
    is_heading = mention.is_calendar_date and line.end - mention.span.end <= MAX_WEEK_END_LENGTH
    if not is_heading or not WEEK_LEAD.search(head, endpos=mention.span.start):
        return None
    # A bare weekday is the next one after the reference date.
    return Dateline(mention.span, mention.first_date - timedelta(days=1), line, is_certain=False)


def _extend_to_line_end(span: TextSpan, head: str) -> TextSpan:
    return TextSpan(span.start, span.end + len(head[span.end :].partition("\n")[0]))


def _is_issue_date(mention: DateMention, head: str, sent_date: date) -> bool:
    before, after = head[: mention.span.start], head[mention.span.end :]
    age = (sent_date - mention.first_date).days
    is_recent = -MAX_POSTDATED_DAY_COUNT <= age <= MAX_AGE_DAY_COUNT
    if not is_recent or mention.last_date or after[:1] not in {"", "\n", "\t"}:
        return False
    if MASTHEAD_LEAD.search(before):
        return True
    lead = LETTER_DATE_LEAD.search(before)
    if lead is None:
        return False
    has_year = mention.expression.year is not None
    if DIRECT_SALUTATION.match(after):
        # Under a heading such as "Book Fair", a coming date is the event's.
        is_under_event = EVENT_NOUN.search(before[: lead.start()].rstrip().rpartition("\n")[2])
        if age < 0:
            return has_year and not is_under_event
        return age > 0 or has_year or not is_under_event
    if age < 0 or not has_year:
        return False
    # A flyer on the day of its event and a calendar's first row look the same, but greet nobody.
    is_old_row = "\t" in before.rsplit("\n", 1)[-1] and age > MAX_ROW_AGE_DAY_COUNT
    return bool(SALUTATION.search(head)) or not (age == 0 or is_old_row)
