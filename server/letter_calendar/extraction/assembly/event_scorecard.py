"""Every kind of evidence that a date is an event or a passing mention, with its points.

A date's score is the sum of its points. One point multiplies the odds of an event by about 2.7.
"""

from letter_calendar.extraction.scorecards import Scorecard

# A missed event is worse than one more card in Review, so this is below even odds.
MIN_EVENT_SCORE = 0.25
# An event with a lower score is often someone else's or misread, and is held.
MIN_FILING_SCORE = 2.0


class EventEvidence(Scorecard):
    # The details that were found.
    TIMED = 2.0, "has a start time"
    TIME_RANGE = 0.75, "has a range of times in its own clause"
    LOCATED = 1.5, "has a likely location"
    EVENT_NOUN_TITLE = 0.5, "its title has an event noun"
    EVIDENT_TITLE = 0.5, "its title is as evident as a labelled one"
    BORROWED_TITLE = -1.0, "is one of several dates, in prose, and only the subject names it"
    FEW_DAYS = 0.75, "lasts from two days to a week"

    # How the date is written.
    DOUBTFUL = -1.5, "can be read as another day"
    DIGITS_ONLY = -1.5, 'is only "3/4", with no weekday or month name'
    WEEKDAY_AND_DAY = 0.5, "gives a weekday and a day of the month"
    BARE_WEEKDAY = -1.75, 'is only "Friday"'
    IN_SUBJECT = 1.25, "is repeated in the subject"
    DATE_LINE = 0.5, "stands on a line of dates, times and places"
    ANNOUNCED = 0.75, 'is an entry of a list of dates, or follows wording such as "will be on"'

    # How far ahead it is.
    TODAY = -2.75, "is the day of writing"
    TOMORROW = -0.75, 'is "tomorrow"'
    MASTHEAD = -1.0, "is the day of writing, on a line with no label and no event noun"
    ISSUE_DATE = -0.75, "is today or tomorrow, with a year and no weekday"
    MONTHS_AHEAD = -1.5, "is five months ahead, with no weekday or year"
    DISTANT = -0.75, "is most of a year ahead"
    YEARS_AHEAD = -1.75, "is over two years ahead"

    # Its sentence.
    PROSE = -0.5, "is in prose"
    OCCASION = 0.5, "its sentence names a kind of event"
    PLAN = 0.5, 'its clause has a time, and wording such as "meet" or "agreed on"'
    PAST_TENSE = -0.5, "its sentence has a verb in the past tense"
    NEWS = -1.0, 'its sentence has wording such as "said" or "newsletter"'
    REASON = -5.25, 'explains another date: "because of the holiday on"'
    UNNAMED = -1.75, "is one of several dates, in prose that gives no time and no event"
    DIARY_ENTRY = 2.25, "has no time, and is a named entry of a list of dates"
    OBLIGATION = 2.0, "is a deadline for the reader, in an item with no other event"
    BUSINESS = -1.75, "has no time, in a sentence about a contract, a payment or a release"
    NO_OCCASION = -5.75, "has no time, and is a bye, a holiday in passing or a period's start"

    # The item.
    SUBJECT_EVENT = 0.75, "is the only date, and the subject has an event noun"
    ATTENDANCE = 0.75, 'is near wording such as "join us" or "RSVP"'
    SHORT_ITEM = 1.0, "is in an item of a few sentences"
    LONG_ARTICLE = -1.25, "is in a long email, with no weekday, label or such wording near"
    DOCUMENT = 0.5, "is on a page that someone scanned"
