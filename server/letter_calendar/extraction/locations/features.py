"""The scorecard: each kind of evidence about a candidate, and the points that it is worth.

A candidate's score is the sum of its features' points, and "no location" scores 0. One point
doubles the odds. The points were fitted to labelled items and rounded to halves.
"""

from dataclasses import dataclass


@dataclass(frozen=True, eq=False)
class Feature:
    points: float


# What kind of candidate it is.
NAME = Feature(-7)  # any name in the text
LABELLED = Feature(3.5)  # the value of a place's label
SENDER = Feature(-4)  # the sender's display name
ONLINE = Feature(-2)

# Its label.
WHOLE_LABEL = Feature(3)  # "Where:", unlike "Room:"
INSIDE_LABEL = Feature(6)  # part of a sentence after "Where:"
INTRODUCED = Feature(4)  # starts the line below "held at:"
TITLE_LABEL = Feature(-1)  # "Event:"
OTHER_LABEL = Feature(-3)  # "Speaker:", "Parking:"
ROUTE_LABEL = Feature(-2)  # "From:", "To:"
OWN_ADDRESS = Feature(-3)  # "Address:" and "School:" can be the reader's own

# The words around it.
AT = Feature(4.5)
IN = Feature(3.5)  # also "outside"
ON = Feature(0)
TO = Feature(2)
FROM = Feature(-1)
OTHER_PREPOSITION = Feature(-2.5)  # "with", "of", "for"
NEAR = Feature(0.5)  # "by the", "behind the"
IN_PASSING = Feature(-1)  # no preposition, inside a longer phrase
STATED = Feature(1.5)  # "held at"
NAMED_AS = Feature(5.5)  # "the venue is", "I have booked"
TRIP = Feature(4.5)  # "trip to"
DEPARTURE = Feature(3.5)  # "leaves from"
ERRAND = Feature(-1.5)  # "return the form to"
OTHER_PLAN = Feature(-3)  # "afterwards"
REJECTED = Feature(-6)  # "instead of", "moved from"
FALLBACK = Feature(-6)  # "if it rains"
THIRD_PARTY = Feature(-2.5)  # "she lives in"
IN_TITLE = Feature(-3)  # "Carols in the Park"
AFFILIATION = Feature(-3.5)  # "a professor at"
ASIDE = Feature(-2)  # in parentheses
OTHER_EVENT = Feature(-0.5)  # in a sentence about another event

# Its position in its line.
WHOLE_PART = Feature(1)  # between separators
WHOLE_LINE = Feature(0.5)
AFTER_TIME = Feature(3.5)  # directly after a date or a time
BEFORE_TIME = Feature(2.5)  # "at the Crown on Friday"
BELOW_TIME = Feature(3.5)  # starts the line below a date or a time
BELOW_OTHER_TIME = Feature(-2)  # which is not the event's
AFTER_TITLE = Feature(1)  # follows other words in the date's own entry
FIRST_IN_ENTRY = Feature(-0.5)  # the first words of the date's own entry
ONLY_TITLE = Feature(-4)  # and nothing else can be the event's title
HEADING = Feature(-1)

# Its words.
VENUE_HEAD = Feature(3)  # ends in a venue noun
NAMED_VENUE = Feature(2)  # and has a proper name: "Oak Hall"
VENUE_WORD = Feature(3)  # a venue noun elsewhere, a weak one or a saint's name
VAGUE = Feature(-3.5)  # "school", "the office"
ADDRESS = Feature(4.5)
STREET = Feature(0.5)
POSTAL_ONLY = Feature(-2)  # a town and a postal code, with no street or building
ROOM_NUMBER = Feature(-0.5)  # "Room 4"
ROOM_CODE = Feature(5)  # "E19-202"
ROOM = Feature(1)  # a part of a site: "the gym"
BARE_STREET = Feature(1.5)  # starts with its street
NUMBERED = Feature(2)  # "14 Beechpark"
TOWN = Feature(-1.5)  # only a proper name after "in"
PROPER = Feature(1.5)
COMMON = Feature(-1.5)  # in lower case, with no venue noun
BARE = Feature(-1)  # no venue word, street or code
CAPITALS = Feature(-1)  # bare, and all in capitals
ARTICLE = Feature(1)  # "the Crown"
POSSESSIVE = Feature(1.5)  # "Luigi's"
SINGLE_WORD = Feature(-1)
CONTINUED = Feature(2.5)  # goes on to a building or a town
EVENT_NAME = Feature(-3.5)  # "Spring Fair"
EVENT_WORD = Feature(-2.5)
PERSON = Feature(-4)
INSTITUTION = Feature(-1.5)  # a university, with none of its buildings
ORGANIZATION = Feature(-3)  # "Parents' Association"
COMPANY = Feature(-2)  # "Ltd", "PO Box"
GENERIC = Feature(-0.5)  # only a venue noun: "the church"
HOME = Feature(1.5)  # "my place"
OWNED = Feature(-2)  # "our Croydon branch"
SERVICE_POINT = Feature(-1.5)  # "front desk"
NON_VENUE = Feature(-6.5)  # "Double room"

# Its sentence.
OWN_CLAUSE = Feature(5.5)
OTHER_CLAUSE = Feature(-1)  # of the date's sentence
TIME_SENTENCE = Feature(1.5)  # has the start time, or repeats the date
ADJACENT = Feature(1.5)
DISTANT = Feature(-2)
SAME_BLOCK = Feature(1.5)
SHARED = Feature(0)  # introduces or sums up a list
SUBJECT = Feature(-1)
OUT_OF_SCOPE = Feature(-1.5)
STATIONERY = Feature(-2.5)  # a letterhead, a signature or a footer
DOCUMENT = Feature(0.5)  # on a scanned page
DOCUMENT_BARE = Feature(-2)  # a bare name there, which can be a misreading
SOLE_EVENT = Feature(1.5)  # in another sentence of an item that has no other event
ABOVE_DATE = Feature(0.5)
FOOTER = Feature(-2)  # in the last lines, apart from the date
UNTIMED = Feature(-3.5)  # the event has no time
PROSE = Feature(-1)  # in another sentence of prose

# Its agreement with the rest of the item.
IN_SUBJECT = Feature(-0.5)
IN_SENDER = Feature(1.5)
SIGNED = Feature(2)  # is the sender's name, in a booking's signature
SUBJECT_VENUE = Feature(4.5)  # the subject has "booking at" before it
REPEATED = Feature(1)

# For the sender and its stationery: whether the event is on its premises.
PREMISES = Feature(2.5)  # a business that customers go to
BOOKING = Feature(2.5)
OFF_PREMISES = Feature(-5)  # a delivery, a call, a journey
HOME_VISIT = Feature(0.5)  # any other address, when the event is off the premises

# For an online candidate.
PLATFORM = Feature(5)  # "Zoom"
ONLINE_EVENT = Feature(4)  # "webinar", unlike a bare "online"
ONLINE_ALONE = Feature(2.5)  # "Online" as a whole value
JOINING = Feature(1)  # "join", "link"
ONLINE_OPTION = Feature(-2)  # "also streamed"
