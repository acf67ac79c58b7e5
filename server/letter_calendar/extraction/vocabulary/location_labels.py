"""The kinds of a place's label, and the words in its value that name no place."""

import re

from letter_calendar.extraction.patterns import compile_terms

# Labels that give the whole place, unlike "Room" or "Department".
WHOLE_VENUE_LABEL = re.compile(r"where|location|venue|address|place|point|meet|deliver")
# Labels whose value can describe the reader rather than the event.
READER_LABEL = re.compile(r"\A(?:address|school|department|office|branch)\Z")
OTHER_VENUE_LABEL = compile_terms(r"""
    old, previous, original, former, usual, rain, alternate, alternative, back-?up, return
    drop-?off
""")
# The heading of the address that a delivery comes from.
DISPATCH_HEADING = re.compile(
    r"(?:(?:deliver|ship|dispatch|despatch|order)\w* from|sent from|(?:sold|shipped) by|seller):"
)
# Values of a place's label that name no place: "TBC", "Dr Malik", "King room, 2 adults".
NON_VENUE_VALUE = re.compile(
    r"(?:location |venue )?(?:tb[acd]\b|to (?:be|follow))|(?:n/a|none|home|away|various|usual)\Z"
    r"|(?:see|same as|as (?:above|below|before|usual)|click|check|details|link|ask|log ?in|rsvp)\b"
    r"|(?:online|virtual|remote)\Z|[a-z ]{1,40} (?:location|details|later|soon|shortly)\Z"
    r"|(?:dr|mr|mrs|ms|miss|prof)\b[^,]*\Z|vs?\.? "
    r"|.{0,40}\b(?:\d adults?|(?:king|queen|double|twin) (?:room|bed))"
)
# The same, even with a venue noun: "Looking for a hall".
MISSING_VALUE = compile_terms(r"""
    (?:still )?looking for, seeking, need(?:ed)?, wanted, unknown, undecided, not yet, pending
    (?:yet|still) to, not (?:decided|known|confirmed|fixed|finali[sz]ed), unconfirmed, undetermined
    awaiting, under discussion, coming soon
""")
# The value of a place's label that makes the event a telephone call.
CALL_VALUE = re.compile(
    r"(?:[\w.]+ ){0,2}(?:calls?|(?:tele)?phone|telecon\w*|dial|bridge line|audio bridge)\b"
    r"|[\d ()+-]{0,6}(?:\x00{12}(?!\x00)|\d{3}\)?[ -]\d{3}[ -]\d{4})"
)
# The words before the name in a place's value: "In person at", "Hosted by".
VALUE_OPENING = re.compile(
    r"(?:(?:in[ -]person|hybrid|on[ -]?site|live|new (?:location|venue|address))\W{1,3})?"
    r"(?:(?:hosted|provided|held|meet(?:ing)?|gather|located) (?:by|at|in) "
    r"|(?:at|in) (?!or )(?=\w))?"
)
# The start of a remark after a place's name: "free parking", "enter by the side door".
VALUE_REMARK = compile_terms(r"""
    free, parking, park (?:at|in|on), enter, use, ask, bring, see, look, follow, take, ring, buzz
    call, check, sign, register, rsvp, click, map, directions, doors, note, all welcome, everyone
    tickets?, admission, refreshments, wheelchair, accessible, no
""")
