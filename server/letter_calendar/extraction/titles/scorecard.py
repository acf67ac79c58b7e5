"""Every kind of evidence for or against a candidate title, with its points.

A candidate's score is the sum of its points. One point multiplies its odds by about 2.7.
"""

from letter_calendar.extraction.scorecards import Scorecard


class Evidence(Scorecard):
    # How the name was found.
    LABELLED = 4.25, 'the value of a label such as "Event:"'
    LOOSELY_LABELLED = 1.0, 'the value of a label such as "Type:"'
    DATE_LABEL = 2.5, 'the label of the date: "Delivery: 3 May"'
    OPPONENT = 6.0, "the other team of a fixture"
    LINE_NAME = 1.25, "the main name of a heading, a subject or a list entry"
    LINE_PART = -0.25, "another part of such a line"
    NOUN_PHRASE = 0.0, "built around an event noun"
    NOUN_WITH_NAME = 2.0, "a kind with its name: our webinar, Closing Month-End"
    QUOTED = 1.5, "in quotation marks"
    INVITED = 1.25, 'after wording such as "invited to" or "booked for"'
    SCHEDULED = 0.75, 'the subject of wording such as "will be held on"'
    CLOSURE = 2.0, "a place with its closing or reopening"
    DESTINATION = 1.75, "the place that a group visits"
    ACTION = 1.75, "a task or a change of state: fix the boiler"
    TOPIC = 0.5, 'after wording such as "to discuss" or "regarding"'
    FIXTURE = 3.0, "two teams: Rovers v United"
    IMPLIED = 0.5, 'the noun that a verb stands for: "we rehearse"'
    FRAGMENT = -1.25, "only a piece of its line's main name"
    NESTED = -1.5, 'completes another candidate: the "play" of "auditions for the play"'
    CHUNK = -1.0, "only a run of content words"

    # Where it stands.
    SUBJECT = 1.25, "in the subject of an item with one topic"
    SUBJECT_EVENT = 0.75, "the main name of such a subject, with an event noun"
    ANNOUNCING_SUBJECT = 1.25, "the main name of such a subject, which has a date or a time"
    ISOLATED_SUBJECT = -0.75, 'such a name with no event noun, no capital and no echo: "big ask"'
    INFORMAL_SUBJECT = -1.0, 'such a name in lower case, as people write a remark: "long overdue"'
    SUBJECT_OF_SEVERAL = -1.25, "in the subject or headline of an item with several topics"
    SUPERSEDED = 0.0, "names the whole item, and ranks last because the date has its own event"
    DATE_CLAUSE = 2.5, "in the date's clause, in prose"
    BEFORE_ELLIPSIS = 1.25, 'before a clause such as "and Thursday at 4pm"'
    ENTRY = 2.75, "beside the date in a list of events"
    DATE_LINE = 1.0, "beside the date of an item's only event"
    ENTRY_UNDER_HEADING = -1.75, "after the date, which has a heading of its own"
    NEXT_TO_DATE = 1.0, "directly before the date or its time"
    STATED_KIND = 0.75, 'only a kind, in that position: "closing is on 3 May"'
    BEFORE_LOCATION = 1.75, 'directly before "at" and the event\'s location'
    AFTER_DATE = -0.75, "after the date, in its sentence"
    AFTER_TIME = -0.5, "after both the date and the time, where a venue usually stands"
    OWN_HEADING = 1.25, "in the heading of the date's section"
    SECTION_HEADING = 2.5, "in that heading, in an item with several topics"
    HEADING_ABOVE = 0.0, "in a heading above the date"
    FIRST_LINE = 0.5, "in the first line of the body"
    HEADLINE = 1.5, "in a page's large type"
    LETTERHEAD = -1.5, "in large type above a greeting"
    REPEAT = 0.5, "in a sentence that repeats the date"
    TIME_SENTENCE = 1.25, "in the sentence that has the time of an untimed date"
    UNDER_DATE = 1.25, "directly under a date that heads one of several events"
    LEAD_IN = 1.0, "in prose that leads up to a date line, or to a sentence with a pronoun"
    SAME_PARAGRAPH = 1.0, "earlier in the date's paragraph"
    OTHER_PARAGRAPH = -1.0, "in another paragraph, where the date's has a lead of its own"
    LIST_INTRODUCTION = -1.0, "in a sentence that several events share"
    BELOW = -3.0, "in prose after the date's sentence"
    LINE_BELOW = -2.5, "in a line or a field after the date"
    FAR = -1.25, "several sentences from the date"
    PROMOTED = -2.0, 'under a heading such as "You might also like"'
    PAST_SENTENCE = -1.0, "in another sentence, about the past"
    IN_LIST = -1.0, "one of many short lines"
    PERIODICAL = -1.5, "in the name of a newsletter"

    # What stands around it.
    BACKGROUND = -1.75, 'after wording such as "as part of" or "followed by"'
    CAUSE = -2.25, 'in a clause that gives a reason: before ", so" or after "because"'
    LOCATIVE_PREPOSITION = -0.75, 'after "at" or "in"'
    HYPOTHETICAL = -1.5, 'after "if", "once" or a negation'
    AGENT = -0.5, 'the subject of an action: "the choir will sing"'
    COMPLEMENT = 0.0, 'completes another noun: the "play" of "costumes for the play"'

    # What it says.
    SPECIFIC_HEAD = 3.0, "ends with a noun that names an event by itself"
    SPECIFIC_WORD = 1.25, "has such a noun elsewhere"
    MODIFIED_HEAD = 2.0, "ends with a generic noun that has a modifier: budget meeting"
    AMBIGUOUS_WORD = 1.0, "has a noun that sometimes names an event"
    GENERIC = -0.25, 'has no distinctive word: "Appointment"'
    VAGUE = 0.0, 'a generic noun with a modifier that names no topic: "Annual meeting"'
    EMPTY = -2.75, "has neither a distinctive word nor an event noun"
    PROPER_NAME = 1.25, "several capitalized words"
    UNCASED_NAME = 0.75, "several words, in a text whose one letter case hides a proper name"
    RATED = 3.75, "followed by a film's age rating"
    ONE_WORD = -1.25, "one word"
    CLAUSE = -2.0, "a statement, a command or an exclamation"
    PAPERWORK = -2.0, "ends with a noun of administration: roster, number, form"
    CODE = -1.5, "has a reference number or a price"
    PERSON = -2.0, "a person's name"
    AUDIENCE = -2.5, "the people who attend or run an event"
    VENUE = -2.0, "reads like a place"
    LOCATION = -2.75, "part of the event's location"
    SENDER = -1.25, "the sender's name"
    NOTICE = -1.0, "starts with a word that only announces"
    PERIOD = -2.5, 'a holiday, where the event has a time of day: "half term"'
    EARLIER = -2.0, 'an earlier event or its record: "last meeting", "minutes of the AGM"'
    ORGANIZATION = -1.75, "a company, a school or a club"

    # Which other parts of the item agree.
    ECHOES_SUBJECT = 1.25, "shares a word with the subject"
    ECHOES_DATE_SENTENCE = 1.0, "shares a word with the date's sentence"
    ECHOES_HEADING = 0.75, "shares a word with a heading or a title field"
    ECHOES_PROSE = 1.25, "shares a word with another sentence"
    ECHOES_SENDER = 1.25, "has an event noun and a word of the sender's name"
    ECHOES_KIND = 0.75, "has the generic noun that the subject or the date's sentence uses"
