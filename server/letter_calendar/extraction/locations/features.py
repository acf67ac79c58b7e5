"""The scorecard: each kind of evidence about a candidate, and the points that it is worth.

A candidate's score is the sum of its features' points, and "no location" scores 0. One point
doubles the odds. The points were fitted to labelled items, regularized, and rounded to halves.
"""

from dataclasses import dataclass


@dataclass(frozen=True, eq=False)
class Feature:
    points: float


# What kind of candidate it is.
NAME = Feature(-7)  # any name in the text
LABELLED = Feature(3.5)  # the value of a place's label
SENDER = Feature(-5)  # the sender's display name
ONLINE = Feature(-2)  # a platform, or wording that puts the event online
UNCLAIMED = Feature(-2)  # a labelled place outside the event's text; the candidate's only feature

# Its label.
WHOLE_LABEL = Feature(3)  # "Where:", unlike "Room:"
INSIDE_LABEL = Feature(5.5)  # part of a sentence after "Where:"
INTRODUCED = Feature(4)  # starts the line below "held at:"
TITLE_LABEL = Feature(-2)  # "Event:"
OTHER_LABEL = Feature(-3.5)  # "Speaker:", "Parking:"
ROUTE_LABEL = Feature(-2)  # "From:", "To:"
ADDRESS_LABEL = Feature(0)  # "Address:", whose value is a street in any wording
OWN_ADDRESS = Feature(-2.5)  # "Address:" and "School:" can be the reader's own

# The words around it.
AT = Feature(4.5)
IN = Feature(3.5)  # also "outside"
ON = Feature(0.5)
TO = Feature(1)
FROM = Feature(-0.5)
OTHER_PREPOSITION = Feature(-3)  # "with", "of", "for"
NEAR = Feature(0)  # "by the", "behind the"
IN_PASSING = Feature(-1.5)  # no preposition, inside a longer phrase
STATED = Feature(1)  # "held at"
HELD = Feature(1)  # the same, with a verb that can say nothing else
NAMED_AS = Feature(5)  # "the venue is", "I have booked"
HOST = Feature(-1)  # "Acme will host", which says less than a room or a street does
VERB_OBJECT = Feature(-2)  # by wording that also names people or things: "using", "hosted by"
TRIP = Feature(3.5)  # "trip to"
DEPARTURE = Feature(3.5)  # "leaves from"
ERRAND = Feature(-1.5)  # "return the form to"
SUPPLY = Feature(-3)  # "tickets are available at"
OTHER_PLAN = Feature(-3.5)  # "afterwards"
REJECTED = Feature(-6)  # "instead of", "moved from"
DISPATCH_POINT = Feature(-15)  # below "Ships from:", which outweighs a full address
FALLBACK = Feature(-6)  # "if it rains"
TOPIC = Feature(-6)  # "a meeting about the trip to"
OTHER_SUBJECT = Feature(-2.5)  # "childcare will be in", "next month we meet at"
THIRD_PARTY = Feature(-2.5)  # "she lives in"
IN_TITLE = Feature(-3)  # "Carols in the Park"
NAMES_EVENT = Feature(-3.5)  # "see you at our Spring Fair"
AFFILIATION = Feature(-3.5)  # "a professor at"
BARE_OBJECT = Feature(-1.5)  # a bare name after "on", "to" or "from": "a class on Python"
ASIDE = Feature(-1)  # in parentheses
OTHER_EVENT = Feature(-1)  # in a sentence about another event

# Its position in its line.
WHOLE_PART = Feature(1.5)  # between separators
AFTER_TIME = Feature(3)  # directly after a date or a time
RUN_ON = Feature(0)  # with only a space between
LOOSE_NAME = Feature(-4)  # a bare name where a speaker's or a topic's is as likely
BEFORE_TIME = Feature(2.5)  # "at the Crown on Friday"
BELOW_TIME = Feature(3.5)  # starts the line below a date or a time
BELOW_OTHER_TIME = Feature(-1.5)  # which is not the event's
AFTER_TITLE = Feature(1)  # follows other words in the date's own entry
FIRST_IN_ENTRY = Feature(-0.5)  # the first words of the date's own entry
ONLY_TITLE = Feature(-4)  # and nothing else can be the event's title
ENTRY_NAME = Feature(-0.5)  # a bare name that starts an entry in a list of events
UNCUED = Feature(-1)  # a bare name that no word, date or time points to
BELOW_PERSON = Feature(-2.5)  # in the lines below a speaker's or a writer's name
IN_CONTACTS = Feature(-1.5)  # beside a phone number or an email address, apart from the date
CONTACT_ADDRESS = Feature(-5)  # "Address:" among contact details, with no booking
HEADING = Feature(-0.5)  # in the heading or the largest headline

# Its words.
VENUE_HEAD = Feature(2.5)  # ends in a venue noun
NAMED_VENUE = Feature(1)  # and has a proper name: "Oak Hall"
VENUE_WORD = Feature(2)  # a venue noun elsewhere, a weak one or a saint's name
VAGUE = Feature(-3)  # "school", "the office"
ADDRESS = Feature(5)
STREET = Feature(1.5)
POSTAL_ONLY = Feature(-3.5)  # a town and a postal code, with no street or building
ROOM_CODE = Feature(3.5)  # "E19-202"
SHORT_CODE = Feature(2)  # "LT2"
ROOM = Feature(0.5)  # a part of a site: "the gym"
BARE_STREET = Feature(0.5)  # starts with its street
NUMBERED = Feature(3)  # "14 Beechpark"
TOWN = Feature(-1)  # only a proper name after "in"
PROPER = Feature(2)
COMMON = Feature(-3.5)  # in lower case, with no venue noun
BARE = Feature(-0.5)  # no venue word, street or code
CAPITALS = Feature(-1.5)  # bare, and in one letter case
ARTICLE = Feature(0.5)  # "the Crown"
POSSESSIVE = Feature(1)  # "Luigi's"
SINGLE_WORD = Feature(-1)
ABSTRACT = Feature(-2.5)  # ends like a topic: "Risk Assessment"
CONTINUED = Feature(2.5)  # goes on to a building or a town
EVENT_NAME = Feature(-3.5)  # "Spring Fair"
EVENT_WORD = Feature(-2)  # an event noun elsewhere: "Golf Club"
PERSON = Feature(-4)
INSTITUTION = Feature(-2)  # a university, with none of its buildings
ORGANIZATION = Feature(-2.5)  # "Parents' Association"
COMPANY = Feature(-2.5)  # "Ltd", "PO Box"
GENERIC = Feature(-1)  # only a venue noun: "the church"
HOME = Feature(1)  # "my place"
OWNED = Feature(-1)  # "our Croydon branch"
SERVICE_POINT = Feature(-2)  # "front desk"
NON_VENUE = Feature(-6)  # "Double room"

# Its sentence.
OWN_CLAUSE = Feature(6)
OTHER_CLAUSE = Feature(-1.5)  # of the date's sentence
TIME_SENTENCE = Feature(1)  # has the start time, or repeats the date
OTHER_DATE = Feature(-2)  # has the date of another day
OTHER_TIME = Feature(-0.5)  # has a time, which is not the start
ADJACENT = Feature(1.5)  # the sentence before or after the date
DISTANT = Feature(-2)
SAME_BLOCK = Feature(1.5)
SHARED = Feature(0.5)  # introduces or sums up a list
SUBJECT = Feature(-1)
SUBJECT_AT = Feature(2.5)  # after "at", or a room's code, in the subject of an only event
OUT_OF_SCOPE = Feature(-1.5)  # not among the event's own sentences
STATIONERY = Feature(-3)  # a letterhead, a signature or a footer
DOCUMENT = Feature(1.5)  # on a scanned page
DOCUMENT_BARE = Feature(-2.5)  # a bare name there, which can be a misreading
DOCUMENT_ENTRY = Feature(1.5)  # which starts the line below the date or the time
ILLEGIBLE = Feature(-3)  # in a scanned line that is mostly noise
SOLE_EVENT = Feature(1.5)  # in another sentence of an item that has no other event
FOOTER = Feature(-2)  # in the last lines, apart from the date
UNTIMED = Feature(-3)  # the event has no time
PROSE = Feature(-0.5)  # in another sentence of prose
UNSTATED = Feature(-1.5)  # which may be about another of the item's events

# Its agreement with the rest of the item.
IN_SENDER = Feature(1)  # the sender's name has its words
SIGNED = Feature(1.5)  # is the sender's name, in a booking's signature
SUBJECT_VENUE = Feature(4.5)  # the subject has "booking at" before it
SIGNATORY = Feature(-1)  # a bare name that is the sender's, with no booking
VENUELESS = Feature(-2)  # the event is online, a call or an outage
REPEATED = Feature(0.5)  # another candidate has the same name

# For the sender and its stationery: whether the event is on its premises.
PREMISES = Feature(2.5)  # a business that customers go to
BOOKING = Feature(1.5)  # an appointment, a table, tickets
BOOKING_SUBJECT = Feature(1)  # the subject says so too
OFF_PREMISES = Feature(-5.5)  # a delivery, a call, a journey
OFF_PREMISES_EVENT = Feature(-5)  # and the date's own clause says so
HOME_VISIT = Feature(0.5)  # any other address, when the event is off the premises
JOURNEY_DETAIL = Feature(-4)  # a room or a code, when the event is a journey

# For an online candidate.
PLATFORM = Feature(5)  # "Zoom"
ONLINE_EVENT = Feature(3.5)  # "webinar", unlike a bare "online"
ONLINE_ALONE = Feature(3)  # "Online" as a whole value
MEETING_LINK = Feature(1.5)  # the platform is a link's host
JOINING = Feature(1.5)  # "join", "link"
ONLINE_OPTION = Feature(-2)  # "also streamed"
