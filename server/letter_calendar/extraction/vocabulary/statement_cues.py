"""Words with which prose states that an event takes place."""

import re

from letter_calendar.extraction.patterns import compile_ending, compile_terms, join_terms

PARTICIPLE = r"(?:now |just |\w{2,15}ly )?(?P<verb>\w{2,20}[^e\W]ed|\w{0,8}drawn|shut|put|taken)\b"
# "has been shelved", "is withdrawn"
PASSIVE_PREDICATE = re.compile(rf"\b(?<!you have )(?:is|are|was|were|been|being) {PARTICIPLE}")
# The "you have been dropped from the " before a title
REMOVAL_BEFORE = re.compile(rf"\bbeen {PARTICIPLE} from (?:the |our |your )?\Z")
# The " on Friday will be discontinued" after a title
FUTURE_PASSIVE_AFTER = re.compile(rf"(?: on| at|[ ,\x01\x02]){{1,60}}will be {PARTICIPLE}")
# The "are pulling the " before a title
PROGRESSIVE_BEFORE = re.compile(r"(?:\bare|\bam|'re|'m) (?P<verb>\w{2,20}ing) (?:the|our|my) \Z")
# "This event has been pulled" and "we have dropped it", within this many sentences of the date.
BACK_REFERENCE_PREDICATES = (
    re.compile(rf"\b(?:it|this|event|booking|appointment|session)(?: has|'s) been {PARTICIPLE}"),
    re.compile(rf"(?:\bhave|'ve) {PARTICIPLE} it\b"),
)
BACK_REFERENCE_RADIUS = 3
# The verbs that leave a plan standing.
SCHEDULING_VERB = compile_terms(r"""
    booked, scheduled, confirmed, arranged, planned, reserved, registered, enrolled, signed, fixed
    invited, organi[sz]ed, hosted, presented, performed, played, staged, screened, celebrated
    delighted, pleased, excited, thrilled, reminded, asked, encouraged, welcomed, called
    expected, required, summoned, listed, selected, allocated, assigned, accepted, approved, added
    secured, located, followed, joined, delivered, installed, serviced, collected, closed, opened
    conducted, provided, served, included, married, interested, attached, received, led
    entered, picked, chosen, considered, advised, declared, discussed, handled, notified, informed
    admitted, examined, assessed, treated, tested, inspected, fitted, replaced, repaired, cleaned
    baptised, baptized, christened, honou?red, awarded, unveiled, launched, dedicated, remembered
    sponsored, supported, catered, accompanied, facilitated, chaired, moderated, streamed, recorded
    offered, needed, requested, allowed, permitted, preferred, appreciated, based, aimed, named
    decided, instructed, locked, obliged, completed, visited, leading, marking, teaching, giving
    carried, convened, limited, holding, hosting, having, running, planning, organi[sz]ing, staging
    celebrating, attending, visiting, performing, presenting, confirming, starting, launching, doing
""")
# "Status: Void"
UNCONFIRMED_STATUS = re.compile(
    r"\bstatus[:\t] ?"
    r"(?!confirmed|booked|paid|accepted|approved|scheduled|active|ok|on time|going)\w"
)
SUBJECT_STATUS = compile_terms(r"""
    refund\w*, failed, unsuccessful, declined, expired, (?:revised|hold|changed|request)(?=:)
    ^(?:proposed|possible)(?=(?: \w+){1,2}$), (?:(?<!climate )change|amended|delayed)(?=$)
    (?:draft|proposed)(?=:|\]|\)| (?:\w+ )?(?:timetable|schedule|programme|dates?|times?|itinerary))
""")
FAREWELL_BEFORE = compile_ending(r"see you(?: all| there)?(?: on)?")
NEXT_YEAR = compile_terms(r"next year(?!'s)")

# A head whose date is that of its complement: "your tickets for the concert".
TRANSPARENT_HEAD = join_terms(r"""
    tickets?, seats?, places?, bookings?, reservations?, tables?, dates?, times?, details, reminder
    invitation, venue, thanks
""")
# The "The costumes for the " of "The costumes for the school play"
COMPLEMENT_LEAD = re.compile(
    r"(?:please note (?:that )?)?(?:(?:the|our|your) (?:\w{1,20} )?)?"
    rf"(?!{TRANSPARENT_HEAD} )[\w'-]{{1,30}} (?:for|about) (?:the|our) \Z"
)

# With one of these, a time is that of the writer or the reader: "I'll collect you at"
PARTICIPANT_WORDS = compile_terms("i, we, us, you, yours")
# The words that can lead up to an event's time in a sentence that has no subject of its own.
TIME_LEAD_WORD = re.compile(
    join_terms(
        "see, come, join, eat, say, time, runs?, open, opens, along, drop, pop, round, \\w+'ll"
    )
)
PREPARATION_CUE = compile_terms(r"set[ -]?up")

EVENING_NAME = re.compile(r"\b(?:dinner|supper|evening|night|disco)\b")
MORNING_NAME = re.compile(r"\b(?:breakfast|brunch|morning|(?:school|class) assembly)\b")
