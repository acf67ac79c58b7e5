"""Words that point to an event's name in a sentence, or away from it."""

import re

from letter_calendar.extraction.patterns import (
    compile_ending,
    compile_terms,
    join_terms,
)

# "you are invited to Sports Day"
INTRODUCTION_TERMS = r"""
    invited? (?:\w+ )?to(?: attend| join us (?:for|at))?, join(?:ing)? (?:us|me) (?:\w+ )?(?:for|at)
    (?:booked|down|you|set)(?: in)? for, tickets? (?:for \w+ (?:all )?to see|for|to(?: see)?)
    calendars? for, date for, forward to
    (?:place|spot|seat|space)s? (?:on|at|in|for), you're (?:going|coming) to(?: see)?
    (?:register\w*|registration|sign(?:ed|ing)? up|enroll?(?:ed|ment)|booking|entry) (?:for|in|on)
    carry(?:ing)? out, conduct(?:ing)?, perform(?:ing)?, hold(?:ing)?, host(?:ing)?, having, running
    showing, screening, watching, organi[sz]ing, throwing, celebrating, presents?
    (?:come|welcom(?:e|ing) you) (?:along )?to
    (?:don't|do not) (?:forget|miss), reminder (?:of|about|for), tak(?:e|ing) part in
    (?:cancel|postpone|reschedule|move|rearrange|book|schedule|arrange|confirm|attend|announce)
    (?:cancell?|postpon|reschedul|mov|rearrang|book|schedul|arrang|confirm|attend|plann)(?:ed|ing)
    pencill?ed in(?: for)?, time for, welcome to, registered to attend
    (?:put|popped|added|signed) you (?:\w+ ){0,3}(?:on|to|for), in for, off to see, ready for
    booked into, trip to see, see(?:ing)? you (?:\w+ )?(?:at|for)
    (?:company|presence) at, (?:fancy|up for), (?:compete|competing|participate|entered) in
"""
INTRODUCTION = re.compile(rf"\b{join_terms(INTRODUCTION_TERMS)}:? ")
PARTICIPLE = join_terms(r"""
    held, back, happening, scheduled, booked, planned, set, confirmed, arranged, coming up, due
    taking place, take place, run, start, begin, fixed, performed, celebrated, conducted, hosted, on
    going ahead, go ahead, organi[sz]ed, locked in, slated, moved, moving, postponed, rescheduled
""")
# The " will be held on" of "Sports Day will be held on 3 May"
PREDICATE = re.compile(
    r"(?: (?:is|are|will be|has been|have been|will)|'s)(?: (?:now|still|also|all|being))?"
    rf"(?: {PARTICIPLE})?"
    r"(?: (?:on|for|from|at|this|in)\b(?=[^.]{0,50}[\x01-\x03]|:)| ?[\x01-\x03])"
    r"| (?:scheduled|planned|booked) for \x01"
    r"| (?:takes? place|starts?|begins?|runs?|meets?|returns?|kicks off|falls|resumes?)\b"
)
# A subject that ends with one of these is not the event: "The doors will be open from 6pm".
NON_EVENT_SUBJECT = compile_ending(r"""
    date, time, details?, children, students, pupils, parents, families, doors, tickets, people
    staff, place, deadline, coach, bus, weather, cost, year, term, team, information, \A\d+
    ref(?:erence)? \S+
""")
# "our webinar, Closing Month-End"
APPOSITION = re.compile(
    r"\b(?:webinar|workshop|talk|production|play|musical|show|course)(?:,|:| of| called| entitled) "
)
# "match against Eastmere", "trip to the zoo"
COMPLEMENT_LINK = re.compile(
    r" (with|w/|against|vs?\.?|versus|to|for|of|on|about|regarding|by|and|&) "
)
# "For safety reasons" and "for your convenience" say why, and not what an event is about.
REASON_HEAD = compile_ending(r"""
    purposes?, reasons?, sake, convenience, information, reference, records?, attention, approval
""")
# "Concert tickets" is about the concert.
NON_TITLE_HEAD = compile_terms(r"""
    ticket, date, time, reminder, confirmation, booking, venue, slot, day, forward, back, today
    window, name, number
""")
# "at the Bowling Club"
VENUE_BEFORE = re.compile(r"\b(?:at|in|outside) (?:the |our )?\Z")
# "at 1.30pm at our Preston workshop"
TIME_AND_VENUE_BEFORE = re.compile(r"\x02,? (?:at|in) (?:the|our) \Z")
# "will be visiting Brackwell Roman Villa"
VISIT_VERB = re.compile(
    r"\b(?:visiting|will visit|going to|(?<!shut )(?<!ed )off to|travell?ing to"
    r"|taking (?:\w+ ){1,3}to) "
)
# The " will be closed" of "school will be closed"
AUXILIARY = r"(?: (?:is|are|will (?:have to |need to )?be|will))?"
CLOSURE = re.compile(
    rf"{AUXILIARY} (?:clos(?:e[ds]?|ing)|shut(?: off| down)?|re-?opens?|(?:turned|switched) off"
    r"|unavailable|(?<=be )down|offline)\b"
)
# The " will be collected" of "bins will be collected"
STATE_CHANGE = re.compile(
    rf"{AUXILIARY} (?:delivered|collected|interrupted|returns?|breaks? up|finish(?:es)?|ends?"
    r"|dismissed)\b"
)
# "to fix the water heater"
TASK_TERMS = r"""
    fix, repair, install, fit, replace, service, inspect, measure(?: up)?, clean, collect, deliver
    review, look at, check, survey, sweep, paint, view, submit, return, pay, complete
    renew, sign, tune, go (?:over|through), register, assess, value, test, trim
    remove, read, treat, examine, pick up, drop off, unblock, connect, quote (?:for|on), plan
    finali[sz]e, repot, prune, mow, wash, polish, rewire, reseal, dismantle, assemble, set up
    (?:turn|shut|switch) off
"""
TASK_VERB = re.compile(rf"\b{join_terms(TASK_TERMS)} (?=(?:the|your|our|my|his|her) )")
# The "to discuss " of "a meeting to discuss the budget"
TOPIC_LEAD = re.compile(
    r"\b(?:discuss(?:ing)?|(?:talk|chat) (?:about|through)|regarding|concerning|re(?<!'re)):? "
)
GROUP = join_terms("""
    committee, subcommittee, cttee, group, club, board, council, society, team, chapter, commission
    association, circle
""")
GROUP_NOUN = re.compile(rf"\b{GROUP}\Z")
# The " will meet" of "the finance committee will meet"
GROUP_MEETS = re.compile(rf"\b{GROUP}( (?:meets|will (?:next )?meet|(?:is|will be) meeting))\b")
# The " will be speaking" of "Ada Keane will be speaking"
SPEAKS = re.compile(
    r" (?:will (?:speak|talk|lecture)|(?:is|will be) (?:speaking|talking)|speaks)\b"
)
# Something to do for an event, usually on another day.
ERRAND = compile_terms(r"""
    bring(?! (?:the whole|your|a) (?:family|friend)), drop(?:ped)? (?:\w+ ){0,2}off(?!.{0,90}pick)
    hand(?:ed)? in, deliver(?:ed)?, return(?:ed)?, pay, paid
    collect(?:ed)?, set(?:ting)?[ -]up, prepare, decorate, rehearse, submit(?:ted)?, on sale
""")
# Wording that turns from a message's topic to a further event.
ADDITION = compile_terms(r"""
    also, additionally, in addition, separately, by the way, btw, unrelated, in other news
    on (?:another|a (?:different|separate)) (?:note|matter|topic|subject), while i remember
""")
# "Ava is turning 5"
BIRTHDAY = re.compile(
    r"\b(?!(?:s?he|who|baby|boy|girl|one) )[a-z]{2,20} (?:is turning|turns) (?:\d\d?|[a-z]{3,6})\b"
)
# "Your parcel from Wren Cycles will be delivered"
DELIVERY = re.compile(r"your (?:parcel|package|order)\b[^.]{0,80} (?:delivered|arriv\w+)")
# "v Jets"
OPPONENT_LEAD = re.compile(r"(?:(?:home|away) )?(?:vs?\.?|versus|against) (?=\w)")
STAY_START = compile_terms(r"\A\W*(?:check[ -]?in|arriv\w+)")

CROSS_SELLING = compile_terms(r"""
    you (?:might|may) (?:also )?(?:like|enjoy|be interested), also (?:on|coming|showing|available)
    more (?:events|shows|from), coming (?:soon|up|next), recommended for you, other events
    (?:upcoming|future|related|similar) (?:events|shows|talks|meetings|seminars), why not
""")
# Wording that stands for an event noun.
IMPLIED_NOUNS = {
    "Rehearsal": r"rehears(?:e|ing)",
    "Training": r"(?:we|we'll|will|they) train",
    "Practice": r"(?:we|we'll|will|they) practi[sc]e",
    "Delivery": r"deliver(?:ed|ing)?|on its way",
    "Collection": r"(?:be|to|can) collect(?:ed)?",
    "Installation": r"install(?:ed|ing)",
    "Inspection": r"inspect(?:ed|ing)?",
    "Move": r"(?:we're|i'm|we are|i am) moving(?= house| out| in\b|(?: on)? \x01)",
    "Pick-up": r"pick(?:ing)? (?:me|us|you|him|her|them) up",
    "Visit": r"(?:com(?:e|ing) (?:to|and)) (?:visit|stay)|com(?:e|ing) (?:over|round|by)",
    "Meeting": r"(?:let'?s|can we|shall we|could we|to|will) meet(?: up)?|(?<=[a-z] )meets"
    r"|(?:we're|i'm|we are|i am) meeting|(?:let's|to|will|can we) get together",
    "Call": r"(?:i|we)(?:'ll| will) (?:call|phone|ring) you|let's (?:talk|speak|chat)",
    "Wedding": r"(?:be|get|getting) married|tying the knot|tie the knot",
    "Baptism": r"be (?:baptised|baptized|christened)",
    "Burial": r"laid to rest",
    "Graduation": r"graduates|be graduating",
    "Interview": r"interview(?:ed|ing)",
    "Flight": r"(?:we|i|they|he|she)(?:'re|'m|'s)? (?:fly|flies|flying|lands?)",
    "Babysitting": r"babysit",
    "Reopening": r"(?:we|will) re-?open",
}
# An empty group after each pattern tells which one matched. A group around it is much slower.
IMPLIED_NOUN = re.compile(
    rf"\b(?=\w)(?:{'|'.join(f'(?:{pattern})()' for pattern in IMPLIED_NOUNS.values())})\b"
)
# The " vs. " of "Rovers vs. United"
VERSUS = re.compile(r" (?:vs?\.?|versus) ")
# What precedes the other team in "we play the Rovers".
OPPONENT_VERB = re.compile(
    r"\b(?:we(?:'re| are|'ll| will)? (?:play|face|take on|taking on|playing|facing)"
    r"|(?:home|away) (?:to|against)|(?:we're|we are|up) against) "
)
# The label of a field that says what the event is: "Slot type", "Hearing type", "Sub".
KIND_LABEL = re.compile(
    r"(?:[a-z]{2,15} ){1,2}(?:type|title|reason|description|topic)|sub|subj|regarding|theme"
    r"|(?:booked|requested|scheduled) (?:for|services?|work)|services? (?:requested|required)"
)
# A sentence with one of these subjects is about what the sentence before it names.
PRONOUN_SUBJECT = compile_terms(
    r"it, it's, it'll, this (?:is|will|one|year's), that, we(?:'ll| will)? (?:meet|start|leave)"
)
# Wording that arranges something between the writer and the reader.
PERSONAL_ARRANGEMENT = compile_terms(
    r"let's, shall we, i'll, i've booked, see you, works? for (?:me|you), suits, my treat, with me"
)
