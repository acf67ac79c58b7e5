"""Words that point to an event's place, or away from it."""

import re

from letter_calendar.extraction.patterns import compile_terms

# Before a place, these send the reader there for something else: "Tickets are on sale at".
SIDE_ERRAND = compile_terms(r"""
    park(?:ing)? (?:is|at|in|on), parking, tickets? (?:\w+ )?(?:from|on sale|sold), available
    hand(?:ed)?, return(?:ed)?, donations?, forms?, contact, e-?mail, call, phone, ring, pay
    sign up, afterwards, followed by, refreshments, questions, enquiries, lost property, posted
    left, bring
""")
TRIP_BEFORE = re.compile(r"(?:trip|visit|excursion|going|outing) to (?:the )?\Z")
DEPARTURE_BEFORE = re.compile(r"\x02 from (?:the )?\Z")
# The words before the place in "at 7pm in our loft" and "is at my place".
FAMILIAR_BEFORE = re.compile(r"(?:\x02 (?:at|in) the|(?:[\x01\x02] in|\bat) (?:our|my)) \Z")
BOOKING_WORDS = compile_terms(r"""
    appointments?, appt, booked, booking, reservation, table, check-in
    reminder (?:of|about|that) your
""")
# A booking that does not take place at the sender's premises.
OFF_PREMISES_WORDS = compile_terms(r"""
    engineer, technician, deliver\w*, your (?:home|property)
    (?:video|phone|telephone) (?:call|consultation|appointment)
""")
# An event that needs no location.
REMOTE_EVENT = compile_terms(r"""
    (?<!please )(?<!or )calls?(?! (?:us|the|\d|\x00|me|our)), webinar, virtual(?:ly)?, video
    online (?:event|meeting|session|course), livestream, dial[ -]in, (?:the|join|joining) link
""")
ONLINE_VENUE = compile_terms(r"""
    zoom, (?:microsoft|ms) teams, (?<=on )teams, (?<=via )teams, google meet, webex, skype
""")
# Labels that give the whole place, unlike "Room" or "Department".
WHOLE_VENUE_LABEL = re.compile(r"where|location|venue|address|place|point")
# Values of a place's label that name no place: "TBC", "Dr Malik", "King room, 2 adults".
NON_VENUE_VALUE = re.compile(
    r"(?:tb[acd]|n/a|none|to be \w+|home|away|see below|online)\Z"
    r"|(?:dr|mr|mrs|ms|miss|prof)\b[^,]*\Z"
    r"|.{0,40}\b(?:\d adults?|(?:king|queen|double|twin) (?:room|bed))"
)
# The first line of the address that a letter or a card was posted to.
ADDRESSEE = re.compile(
    r"(?:(?:mr|mrs|ms|miss)\b[^\n,]{1,40}|(?:the )?\w+ (?:family|household|residents?))\n"
)
