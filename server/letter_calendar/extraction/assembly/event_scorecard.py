"""Every kind of evidence that a date is an event or a passing mention, with its points.

A date's score is the sum of its points. One point multiplies the odds of an event by about 2.7.
"""

from letter_calendar.extraction.scorecards import Scorecard

# A missed event is worse than one more card in Review, so this is below even odds.
MIN_EVENT_SCORE = 0.25


class EventEvidence(Scorecard):
    # The details that were found.
    TIMED = 1.5, "has a start time"
    LOCATED = 1.5, "has a likely location"
    EVENT_NOUN_TITLE = 1.0, "its title has an event noun"
    CONFIDENT_TITLE = 0.5, "its title is more than a guess"
    EVIDENT_TITLE = 1.25, "its title is as evident as a labelled one"
    SEVERAL_DAYS = 1.0, "is a range or a series"

    # How the date is written.
    WEEKDAY_AND_DAY = 1.0, "gives a weekday and a day of the month"
    BARE_WEEKDAY = -2.5, 'is only "Friday"'
    IN_SUBJECT = 1.0, "is repeated in the subject"
    DATE_LINE = 0.75, "stands on a line of dates, times and places"
    ANNOUNCED = 1.0, 'is an entry of a list of dates, or follows wording such as "will be on"'

    # How far ahead it is.
    TODAY = -1.75, "is the day of writing"
    MASTHEAD = -2.5, "is the day of writing, on a line with no label and no event noun"
    ISSUE_DATE = -1.5, "is today or tomorrow, with a year and no weekday"
    MONTHS_AHEAD = -2.0, "is five months ahead, with no weekday or year"
    DISTANT = -2.25, "is most of a year ahead"
    YEARS_AHEAD = -1.5, "is over two years ahead"

    # Its sentence.
    PROSE = -1.0, "is in prose"
    EVENT_NOUN_SENTENCE = 0.75, "its sentence has an event noun"
    PLAN = 1.5, 'its clause has a time, and wording such as "meet" or "agreed on"'
    PAST_TENSE = -2.0, "its sentence has a verb in the past tense"
    NEWS = -2.25, 'its sentence has wording such as "said" or "newsletter"'
    REASON = -9.0, 'explains another date: "because of the holiday on"'
    SOLE_UNTIMED = -1.5, "is the only date, and has no time"
    ASIDE = -1.0, "is one of several dates, in prose and with no time"
    UNNAMED = -1.5, "is such a date, and its sentence does not say what happens"
    DIARY_ENTRY = 2.0, "has no time, and is a named entry of a list of dates"
    OBLIGATION = 3.0, "is a deadline for the reader, in an item with no other event"
    BUSINESS = -3.25, "has no time, in a sentence about a contract, a payment or a release"
    NO_OCCASION = -10.0, "has no time, and is a bye, a holiday in passing or a period's start"

    # The item.
    ATTENDANCE = 1.5, 'is near wording such as "join us" or "RSVP"'
    SHORT_ITEM = 2.25, "is in an item of a few sentences"
    LONG_ARTICLE = -2.5, "is in a long email, with no weekday and no such wording near"
    DOCUMENT = 0.75, "is on a page that someone scanned"
