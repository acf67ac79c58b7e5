"""Words that tell what a time or a length of time is for."""

import re

from letter_calendar.extraction.patterns import compile_ending, compile_opening, compile_terms

ARRIVAL_TERMS = r"""
    doors?, gates?, arrive, arrivals?, arriving, check[ -]?in, registration, register, sign[ -]?in
    meet(?! the), meeting at, gather\w*, assemble, warm[ -]?ups?, report\w*, be (?:there|here|at|in)
    drop(?:ped)?[ -]?off, lobby, boarding, refreshments, seated, call time, get (?:there|here)
    set[ -]?up
"""
START_TERMS = r"""
    start\w*, begin\w*, commenc\w+, kick(?:s|ing)?[ -]?off, ko, k\.o, depart\w*, leav(?:es?|ing)
    show ?time, show, under ?way, curtain, sets? off, first (?:pitch|whistle|race|question), tee
    tip[ -]?off, face[ -]?off, throw[ -]?in, appointment, performance, ceremony, on stage
    push[ -]?back
"""
END_TERMS = r"""
    finish\w*, end(?:s|ing)?, until, till, til, return\w*, (?<!push )back, done
    (?<=be )home, home(?= by)
    collect(?:ed|ion)?, pick(?:ed)?[ -]?up, conclud\w+, carriages, arrives, arriv\w+ back, over
    wraps? up, check[ -]?out, curfew, lands?, dismiss\w+, (?:out|away)(?= by)
"""
UNRELATED_TERMS = r"""
    clocks?, deadline, clos(?:es?|ing), last (?:entry|orders|admission), interval, nothing to eat
    not eat, no food, fast\w*, served, parking, bell, cancel\w*, rsvp, announced
"""
# The name of the group that matches is the name of a `TimeRole`.
TIME_CUE = re.compile(
    f"(?P<END>{compile_terms(END_TERMS).pattern})"
    f"|(?P<ARRIVAL>{compile_terms(ARRIVAL_TERMS).pattern})"
    f"|(?P<START>{compile_terms(START_TERMS).pattern})"
    f"|(?P<UNRELATED>{compile_terms(UNRELATED_TERMS).pattern})"
)
# Besides those of starts and arrivals, these reach past a date: "finishes on Friday at 6pm".
DATE_SPANNING_CUE = compile_terms(r"finish\w*, ends?, deadline, clocks?")
START_AFTER = compile_opening(r"start, ko, k\.o, kick[ -]?off, show, sharp, departure, tip[ -]?off")
ARRIVAL_AFTER = compile_opening(r"arrival, doors, meet, registration, check[ -]?in, warm[ -]?up")
END_AFTER = compile_opening(r"finish, end, close, pick[ -]?up, collection")
LIMIT_BEFORE = compile_ending("by, before, after, no later than")
# "Collect as normal at 3.15" gives the end of the school day and not of the event.
ROUTINE_END_WORDS = compile_terms("as (?:usual|normal|always), (?:usual|normal) time, day before")
DOORS_CUE = compile_terms("doors?, gates?, lobby")
DEPARTURE_CUE = compile_terms(r"depart\w*, leav\w+")
# What can start or leave at an event's start time, besides the event itself.
EVENT_SUBJECT = compile_terms(r"""
    it, we, coach(?:es)?, bus(?:es)?, children, students, pupils, fun, action, things
""")
# A sentence with one of these gives a detail of every entry in a list.
SHARED_DETAIL_WORDS = compile_terms("all, both, each, every")

ROUGHLY = r"(?: about| around| approx\w*\.?| roughly)?"
DURATION_BEFORE = compile_ending(rf"""
    (?:lasts?|lasting|runs?|running|takes?|needs?|allow)(?: for)?{ROUGHLY}
    (?:duration|length|run(?:ning)? ?time)(?: is| of)?:?{ROUGHLY}, keep it to, reserved
    (?:scheduled|booked|blocked(?: out)?|set aside)(?: for)?, \x02+\W?(?: \(?for)?{ROUGHLY}
""")
# A length of time that is not the event's: "within 48 hours", "15 minutes early".
OTHER_DURATION_BEFORE = compile_ending(r"""
    within, least, than, every, up to, in, after, last, next, delayed by, over, parking[^.]*
""")
OTHER_DURATION_AFTER = compile_opening(r"""
    before\w*, early, earlier, prior, after, ahead, in advance, late, notice, from, away, interval
    break, or more, of (?:your|the|free), walk, drive, each way, for (?:parking|check|security)
    grace, 's?
""")
