"""Every kind of evidence for or against a candidate location, with its points.

A candidate's score is the sum of its points, and "no location" scores 0. One point multiplies the
odds by about 2.7. An entry with 0 points is one that the rules for choosing and joining test.
"""

from letter_calendar.extraction.scorecards import Scorecard


class Feature(Scorecard):
    # What kind of candidate it is.
    NAME = -4.25, "any name in the text"
    LABELLED = 1.5, "the value of a place's label"
    SENDER = -3.5, "the sender's display name"
    ONLINE = -2.0, "a platform, or wording that puts the event online"
    UNCLAIMED = -1.5, "a labelled place or an address outside the event's own text"

    # Its label.
    WHOLE_LABEL = 2.0, '"Where:", unlike "Room:"'
    INSIDE_LABEL = 3.75, 'part of a sentence after "Where:"'
    INTRODUCED = 3.0, 'starts the line below "held at:"'
    TITLE_LABEL = -1.75, '"Event:"'
    OTHER_LABEL = -2.0, '"Speaker:", "Parking:"'
    ROUTE_LABEL = -1.25, '"From:", "To:"'
    ADDRESS_LABEL = 0.0, '"Address:", whose value is a street in any wording'
    OWN_ADDRESS = -2.0, '"Address:" and "School:" can be the reader\'s own'

    # The words around it.
    AT = 2.75, 'after "at"'
    IN = 2.0, 'after "in" or "outside"'
    ON = 0.75, 'after "on"'
    TO = 0.5, 'after "to"'
    FROM = 0.0, 'after "from"'
    OTHER_PREPOSITION = -1.0, '"with", "of", "for"'
    NEAR = 0.0, '"by the", "behind the"'
    IN_PASSING = -0.75, "no preposition, inside a longer phrase"
    STATED = 0.5, '"held at"'
    HELD = 1.0, "the same, with a verb that can say nothing else"
    FOR_ALL = 1.75, 'after "all services are at", or in the introduction of a list'
    FAMILIAR = 0.75, 'a proper name after "at the"'
    NAMED_AS = 3.5, '"the venue is", "I have booked"'
    HOST = -0.5, '"Acme will host", which says less than a room or a street does'
    VERB_OBJECT = -1.25, 'by wording that also names people or things: "using", "hosted by"'
    TRIP = 1.75, '"trip to"'
    DEPARTURE = 2.5, '"leaves from"'
    ERRAND = -1.25, '"return the form to"'
    SUPPLY = -1.75, '"tickets are available at"'
    OTHER_ACTIVITY = -2.25, '"I live at"'
    OTHER_PLAN = -1.75, '"afterwards"'
    REJECTED = -4.25, '"instead of", "moved from"'
    DISPATCH_POINT = -10.5, 'below "Ships from:", which outweighs a full address'
    FALLBACK = -3.75, '"if it rains"'
    TOPIC = -4.25, '"a meeting about the trip to"'
    OTHER_SUBJECT = -1.75, '"childcare will be in", "next month we meet at"'
    THIRD_PARTY = -1.75, '"she lives in"'
    IN_TITLE = -2.0, '"Carols in the Park"'
    NAMES_EVENT = -2.5, '"see you at our Spring Fair"'
    AFFILIATION = -2.5, '"a professor at"'
    ASIDE = -0.75, "in parentheses"

    # Its position in its line.
    WHOLE_PART = 0.75, "between separators"
    AFTER_TIME = 2.0, "directly after a date or a time"
    RUN_ON = -0.75, "with only a space between"
    LOOSE_NAME = -1.25, "a bare name where a speaker's or a topic's is as likely"
    BEFORE_TIME = 1.0, '"at the Crown on Friday"'
    BELOW_TIME = 2.5, "starts the line below a date or a time"
    BELOW_OTHER_TIME = -1.25, "which is not the event's"
    AFTER_TITLE = 0.75, "follows other words in the date's own entry"
    FIRST_IN_ENTRY = -0.25, "the first words of the date's own entry"
    ONLY_TITLE = -2.5, "and nothing else can be the event's title"
    ENTRY_NAME = 0.0, "a bare name that starts an entry in a list of events"
    BELOW_PERSON = -2.0, "in the lines below a speaker's or a writer's name"
    IN_CONTACTS = -1.25, "beside a phone number or an email address, apart from the date"
    CONTACT_ADDRESS = -3.5, '"Address:" among contact details, with no booking'
    HEADING = 0.0, "in the heading or the largest headline"

    # Its words.
    VENUE_HEAD = 0.5, "ends in a venue noun"
    NAMED_VENUE = 1.5, 'and has a proper name: "Oak Hall"'
    VENUE_LINE = 1.0, "and stands between separators, outside prose, and the event has a time"
    VENUE_WORD = 0.5, "a venue noun elsewhere, a weak one or a saint's name"
    VAGUE = -2.0, '"school", "the office"'
    ADDRESS = 3.5, "has a numbered street or a postal code"
    STREET = 1.0, "has a street with no number"
    POSTAL_ONLY = -2.5, "a town and a postal code, with no street or building"
    ROOM_CODE = 2.0, '"E19-202"'
    SHORT_CODE = 1.5, '"LT2"'
    ROOM = 0.5, 'a part of a site: "the gym"'
    BARE_STREET = 0.0, "starts with its street"
    NUMBERED = 2.0, '"14 Beechpark"'
    TOWN = 0.25, 'only a proper name after "in"'
    PROPER = 0.75, "a proper name"
    COMMON = -1.5, "in lower case, with no venue noun"
    BARE = -0.5, "no venue word, street or code"
    CAPITALS = -0.5, "bare, and in capitals"
    CASELESS_BARE = -1.0, 'a bare name with no "at", in a text that has one letter case'
    POSSESSED = 0.5, '"my office"'
    POSSESSIVE = 1.5, '"Luigi\'s"'
    ABSTRACT = -2.0, 'ends like a topic: "Risk Assessment"'
    CONTINUED = 1.75, "goes on to a building or a town"
    EVENT_NAME = -2.5, '"Spring Fair"'
    EVENT_WORD = -1.25, 'an event noun elsewhere: "Golf Club"'
    PERSON = -2.75, "a person's name"
    INSTITUTION = -0.75, "a university, with none of its buildings"
    ORGANIZATION = -1.75, '"Parents\' Association"'
    COMPANY = -1.25, '"Ltd", "PO Box"'
    GENERIC = -0.5, 'only a venue noun: "the church"'
    HOME = 0.75, '"my place"'
    OWNED = -1.0, '"our Croydon branch"'
    SERVICE_POINT = -0.25, '"front desk"'
    NON_VENUE = -4.5, '"Double room"'

    # Its sentence.
    OWN_CLAUSE = 3.5, "in the date's own clause"
    OTHER_CLAUSE = -0.75, "in another clause of the date's sentence"
    TIME_SENTENCE = 0.75, "has the start time, or repeats the date"
    OTHER_DATE = -1.5, "has the date of another day"
    OTHER_TIME = -1.0, "has a time, which is not the start"
    ADJACENT = 1.0, "the sentence before or after the date"
    DISTANT = -1.25, "many sentences from the date"
    SAME_BLOCK = 1.0, "in the date's paragraph"
    SHARED = 0.5, "introduces or sums up a list"
    SUBJECT = 0.0, "in the subject"
    SUBJECT_AT = 0.75, 'after "at", or a room\'s code, in the subject of an only event'
    OUT_OF_SCOPE = -1.25, "not among the event's own sentences"
    STATIONERY = -1.5, "a letterhead, a signature or a footer"
    DOCUMENT = 0.5, "on a scanned page"
    DOCUMENT_BARE = -2.25, "a bare name there, which can be a misreading"
    DOCUMENT_ENTRY = 1.0, "which starts the line below the date or the time"
    ILLEGIBLE = -2.0, "in a scanned line that is mostly noise"
    SOLE_EVENT = 0.5, "in another sentence of an item that has no other event"
    FOOTER = -0.75, "in the last lines, apart from the date"
    UNTIMED = -1.0, "the event has no time"
    PROSE = -0.25, "in another sentence of prose"

    # Its agreement with the rest of the item.
    IN_SENDER = 1.25, "the sender's name has its words"
    SIGNED = 1.0, "is the sender's name, in a booking's signature"
    SUBJECT_VENUE = 2.75, 'the subject has "booking at" before it'
    VENUELESS = -1.75, "the event is online, a call or an outage"
    OUTRANKED = -1.25, "a bare name beside a definite place, or a lesser label's value"
    REPEATED = 0.75, "another candidate has the same name"

    # For the sender and its stationery: whether the event is on its premises.
    PREMISES = 2.0, "a business that customers go to"
    BOOKING = 1.25, "an appointment, a table, tickets"
    BOOKING_SUBJECT = 0.75, "the subject says so too"
    OFF_PREMISES = -3.75, "a delivery, a call, a journey"
    OFF_PREMISES_EVENT = -3.5, "and the date's own clause says so"
    JOURNEY_DETAIL = -2.75, "a room or a code, when the event is a journey"

    # For an online candidate.
    PLATFORM = 3.0, '"Zoom"'
    CHAT = -2.25, 'a platform that is mostly used beside an event: "Discord"'
    ONLINE_EVENT = 2.0, '"webinar", unlike a bare "online"'
    ONLINE_ALONE = 2.25, '"Online" as a whole value'
    MEETING_LINK = 0.75, "the platform is a link's host"
    JOINING = 1.25, '"join", "link"'
    ONLINE_OPTION = -1.25, '"also streamed"'
