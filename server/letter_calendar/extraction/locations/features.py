"""Every kind of evidence for or against a candidate location, with its points.

A candidate's score is the sum of its points, and "no location" scores 0. One point doubles the
odds.
"""

from letter_calendar.extraction.scorecards import Scorecard


class Feature(Scorecard):
    # What kind of candidate it is.
    NAME = -7.0, "any name in the text"
    LABELLED = 3.5, "the value of a place's label"
    SENDER = -5.0, "the sender's display name"
    ONLINE = -2.0, "a platform, or wording that puts the event online"
    UNCLAIMED = -2.0, "a labelled place outside the event's text; the candidate's only feature"

    # Its label.
    WHOLE_LABEL = 3.0, '"Where:", unlike "Room:"'
    INSIDE_LABEL = 5.5, 'part of a sentence after "Where:"'
    INTRODUCED = 4.0, 'starts the line below "held at:"'
    TITLE_LABEL = -2.0, '"Event:"'
    OTHER_LABEL = -3.5, '"Speaker:", "Parking:"'
    ROUTE_LABEL = -2.0, '"From:", "To:"'
    ADDRESS_LABEL = 0.0, '"Address:", whose value is a street in any wording'
    OWN_ADDRESS = -2.5, '"Address:" and "School:" can be the reader\'s own'

    # The words around it.
    AT = 4.5, 'after "at"'
    IN = 3.5, 'after "in" or "outside"'
    ON = 0.5, 'after "on"'
    TO = 1.0, 'after "to"'
    FROM = -0.5, 'after "from"'
    OTHER_PREPOSITION = -3.0, '"with", "of", "for"'
    NEAR = 0.0, '"by the", "behind the"'
    IN_PASSING = -1.5, "no preposition, inside a longer phrase"
    STATED = 1.0, '"held at"'
    HELD = 1.0, "the same, with a verb that can say nothing else"
    FOR_ALL = 2.0, '"all services are at"'
    NAMED_AS = 5.0, '"the venue is", "I have booked"'
    HOST = -1.0, '"Acme will host", which says less than a room or a street does'
    VERB_OBJECT = -2.0, 'by wording that also names people or things: "using", "hosted by"'
    TRIP = 3.5, '"trip to"'
    DEPARTURE = 3.5, '"leaves from"'
    ERRAND = -1.5, '"return the form to"'
    SUPPLY = -3.0, '"tickets are available at"'
    OTHER_ACTIVITY = -3.0, '"I live at"'
    OTHER_PLAN = -3.5, '"afterwards"'
    REJECTED = -6.0, '"instead of", "moved from"'
    DISPATCH_POINT = -15.0, 'below "Ships from:", which outweighs a full address'
    FALLBACK = -6.0, '"if it rains"'
    TOPIC = -6.0, '"a meeting about the trip to"'
    OTHER_SUBJECT = -2.5, '"childcare will be in", "next month we meet at"'
    THIRD_PARTY = -2.5, '"she lives in"'
    IN_TITLE = -3.0, '"Carols in the Park"'
    NAMES_EVENT = -3.5, '"see you at our Spring Fair"'
    AFFILIATION = -3.5, '"a professor at"'
    BARE_OBJECT = -1.5, 'a bare name after "on", "to" or "from": "a class on Python"'
    ASIDE = -1.0, "in parentheses"
    OTHER_EVENT = -1.0, "in a sentence about another event"

    # Its position in its line.
    WHOLE_PART = 1.5, "between separators"
    AFTER_TIME = 3.0, "directly after a date or a time"
    RUN_ON = 0.0, "with only a space between"
    LOOSE_NAME = -4.0, "a bare name where a speaker's or a topic's is as likely"
    BEFORE_TIME = 2.5, '"at the Crown on Friday"'
    BELOW_TIME = 3.5, "starts the line below a date or a time"
    BELOW_OTHER_TIME = -1.5, "which is not the event's"
    AFTER_TITLE = 1.0, "follows other words in the date's own entry"
    FIRST_IN_ENTRY = -0.5, "the first words of the date's own entry"
    ONLY_TITLE = -4.0, "and nothing else can be the event's title"
    ENTRY_NAME = -0.5, "a bare name that starts an entry in a list of events"
    UNCUED = -1.0, "a bare name that no word, date or time points to"
    BELOW_PERSON = -2.5, "in the lines below a speaker's or a writer's name"
    IN_CONTACTS = -1.5, "beside a phone number or an email address, apart from the date"
    CONTACT_ADDRESS = -5.0, '"Address:" among contact details, with no booking'
    HEADING = -0.5, "in the heading or the largest headline"

    # Its words.
    VENUE_HEAD = 2.5, "ends in a venue noun"
    NAMED_VENUE = 1.0, 'and has a proper name: "Oak Hall"'
    VENUE_WORD = 2.0, "a venue noun elsewhere, a weak one or a saint's name"
    VAGUE = -3.0, '"school", "the office"'
    ADDRESS = 5.0, "has a numbered street or a postal code"
    STREET = 1.5, "has a street with no number"
    POSTAL_ONLY = -3.5, "a town and a postal code, with no street or building"
    ROOM_CODE = 3.5, '"E19-202"'
    SHORT_CODE = 2.0, '"LT2"'
    ROOM = 0.5, 'a part of a site: "the gym"'
    BARE_STREET = 0.5, "starts with its street"
    NUMBERED = 3.0, '"14 Beechpark"'
    TOWN = -1.0, 'only a proper name after "in"'
    PROPER = 2.0, "a proper name"
    COMMON = -3.5, "in lower case, with no venue noun"
    BARE = -0.5, "no venue word, street or code"
    CAPITALS = -1.5, "bare, and in capitals"
    CASELESS = -0.5, "in a text that has one letter case"
    CASELESS_BARE = -0.5, "a bare name there"
    CASELESS_PLACED = 1.0, 'a name there after "at"'
    POSSESSED = 2.0, '"my office"'
    ARTICLE = 0.5, '"the Crown"'
    POSSESSIVE = 1.0, '"Luigi\'s"'
    SINGLE_WORD = -1.0, "one word"
    ABSTRACT = -2.5, 'ends like a topic: "Risk Assessment"'
    CONTINUED = 2.5, "goes on to a building or a town"
    EVENT_NAME = -3.5, '"Spring Fair"'
    EVENT_WORD = -2.0, 'an event noun elsewhere: "Golf Club"'
    PERSON = -4.0, "a person's name"
    INSTITUTION = -2.0, "a university, with none of its buildings"
    ORGANIZATION = -2.5, '"Parents\' Association"'
    COMPANY = -2.5, '"Ltd", "PO Box"'
    GENERIC = -1.0, 'only a venue noun: "the church"'
    HOME = 1.0, '"my place"'
    OWNED = -1.0, '"our Croydon branch"'
    SERVICE_POINT = -2.0, '"front desk"'
    NON_VENUE = -6.0, '"Double room"'

    # Its sentence.
    OWN_CLAUSE = 6.0, "in the date's own clause"
    OTHER_CLAUSE = -1.5, "in another clause of the date's sentence"
    TIME_SENTENCE = 1.0, "has the start time, or repeats the date"
    OTHER_DATE = -2.0, "has the date of another day"
    OTHER_TIME = -0.5, "has a time, which is not the start"
    ADJACENT = 1.5, "the sentence before or after the date"
    DISTANT = -2.0, "many sentences from the date"
    SAME_BLOCK = 1.5, "in the date's paragraph"
    SHARED = 0.5, "introduces or sums up a list"
    SUBJECT = -1.0, "in the subject"
    SUBJECT_AT = 2.5, 'after "at", or a room\'s code, in the subject of an only event'
    OUT_OF_SCOPE = -1.5, "not among the event's own sentences"
    STATIONERY = -3.0, "a letterhead, a signature or a footer"
    DOCUMENT = 1.5, "on a scanned page"
    DOCUMENT_BARE = -2.5, "a bare name there, which can be a misreading"
    DOCUMENT_ENTRY = 1.5, "which starts the line below the date or the time"
    ILLEGIBLE = -3.0, "in a scanned line that is mostly noise"
    SOLE_EVENT = 1.5, "in another sentence of an item that has no other event"
    FOOTER = -2.0, "in the last lines, apart from the date"
    UNTIMED = -3.0, "the event has no time"
    PROSE = -0.5, "in another sentence of prose"
    UNSTATED = -1.5, "which may be about another of the item's events"

    # Its agreement with the rest of the item.
    IN_SENDER = 1.0, "the sender's name has its words"
    SIGNED = 1.5, "is the sender's name, in a booking's signature"
    SUBJECT_VENUE = 4.5, 'the subject has "booking at" before it'
    VENUELESS = -2.0, "the event is online, a call or an outage"
    OUTRANKED = -2.0, "a bare name, while the text puts the event at a definite place"
    REPEATED = 0.5, "another candidate has the same name"

    # For the sender and its stationery: whether the event is on its premises.
    PREMISES = 2.5, "a business that customers go to"
    BOOKING = 1.5, "an appointment, a table, tickets"
    BOOKING_SUBJECT = 1.0, "the subject says so too"
    OFF_PREMISES = -5.5, "a delivery, a call, a journey"
    OFF_PREMISES_EVENT = -5.0, "and the date's own clause says so"
    HOME_VISIT = 0.5, "any other address, when the event is off the premises"
    JOURNEY_DETAIL = -4.0, "a room or a code, when the event is a journey"

    # For an online candidate.
    PLATFORM = 5.0, '"Zoom"'
    CHAT = -3.0, 'a platform that is mostly used beside an event: "Discord"'
    ONLINE_EVENT = 3.5, '"webinar", unlike a bare "online"'
    ONLINE_ALONE = 3.0, '"Online" as a whole value'
    MEETING_LINK = 1.5, "the platform is a link's host"
    JOINING = 1.5, '"join", "link"'
    ONLINE_OPTION = -2.0, '"also streamed"'
