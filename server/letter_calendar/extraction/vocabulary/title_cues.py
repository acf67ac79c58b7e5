"""Words that point to an event's name in a sentence, or away from it."""

import re

from letter_calendar.extraction.patterns import (
    compile_ending,
    compile_terms,
    join_terms,
    split_terms,
)

# "you are invited to Sports Day"
INTRODUCTION_TERMS = r"""
    invited? (?:\w+ )?to(?: attend| join us (?:for|at))?, join (?:us|me) (?:\w+ )?(?:for|at)
    (?:booked|down|you|set)(?: in)? for, tickets? (?:for|to), calendars? for, date for, forward to
    (?:place|spot|seat|space)s? (?:on|at|in|for), you're (?:going|coming) to(?: see)?
    (?:register\w*|registration|sign(?:ed|ing)? up|enroll?(?:ed|ment)|booking|entry) (?:for|in|on)
    carry(?:ing)? out, conduct(?:ing)?, perform(?:ing)?, hold(?:ing)?, host(?:ing)?, having, running
    organi[sz]ing, throwing, celebrating, presents?, (?:come|welcome you) (?:along )?to
    (?:don't|do not) (?:forget|miss), reminder (?:of|about|for), taking part in
    (?:cancel|postpone|reschedule|move|rearrange|book|schedule|arrange|confirm|attend|announce)
    (?:cancell?|postpon|reschedul|mov|rearrang|book|schedul|arrang|confirm|attend|plann)(?:ed|ing)
    pencill?ed in(?: for)?, time for, see you (?:\w+ )?(?:at|for), welcome to, registered to attend
    (?:put|popped|added|signed) you (?:\w+ ){0,3}(?:on|to|for), in for, off to see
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
""")
# "our webinar, Closing Month-End"
APPOSITION = re.compile(
    r"\b(?:webinar|workshop|talk|production|play|musical|show|course)(?:,|:| of| called| entitled) "
)
# "match against Eastmere", "trip to the zoo"
COMPLEMENT_LINK = re.compile(
    r" (with|w/|against|vs?\.?|versus|to|for|of|on|about|regarding|by|and|&) "
)
# "Concert tickets" is about the concert.
NON_TITLE_HEAD = compile_terms(
    r"ticket, date, time, reminder, confirmation, booking, venue, slot, day, forward, back, today"
)
# "at the Bowling Club"
VENUE_BEFORE = re.compile(r"\b(?:at|in|outside) (?:the |our )?\Z")
# "at 1.30pm at our Preston workshop"
TIME_AND_VENUE_BEFORE = re.compile(r"\x02,? (?:at|in) (?:the|our) \Z")
# In "as part of Book Week" and "after the concert", the phrase is not what takes place.
BACKGROUND_WORD = join_terms(r"""
    (?:part|end|start|ahead|because|instead) of, after, before, during, following, since, due to
    thanks for, followed by, including, includes, bring, last, recent, per, without
    (?:clash|clashes|conflict|conflicts) with, owing to, in aid of, proceeds (?:go )?to, towards
    (?:called|pulled) (?:in|into|away)(?: for| to)?, (?:prepare|preparation) for, than, unlike
    (?:money|funds) for, plus, such as, there(?: will|'ll) be, not, (?:success|results?) of
""")
BACKGROUND_BEFORE = re.compile(
    rf"\b(?:{BACKGROUND_WORD}(?: the| our| your| an?)?|last \w+'s"
    r"|(?:days|weeks|months) of|\w+ this) \Z"
)

# "will be visiting Brackwell Roman Villa"
VISIT_VERB = re.compile(
    r"\b(?:visiting|will visit|going to|off to|travell?ing to|taking (?:\w+ ){1,3}to) "
)
# The " will be closed" of "school will be closed"
AUXILIARY = r"(?: (?:is|are|will be|will))?"
CLOSURE = re.compile(
    rf"{AUXILIARY} (?:clos(?:e[ds]?|ing)|shut(?: off| down)?|re-?opens?|(?:turned|switched) off"
    r"|unavailable)\b"
)
# The " will be collected" of "bins will be collected"
STATE_CHANGE = re.compile(
    rf"{AUXILIARY} (?:delivered|collected|interrupted|returns?|breaks? up|finish(?:es)?|ends?"
    r"|dismissed)\b"
)
# "to fix the water heater"
TASK_TERMS = r"""
    fix, repair, install, fit, replace, service, inspect, measure(?: up)?, clean, collect, deliver
    discuss, review, look at, check, survey, sweep, paint, view, submit, return, pay, complete
    renew, sign, tune, go (?:over|through), talk (?:about|through), assess, value, test, trim
    remove, read, treat, examine, pick up, drop off, unblock, connect, quote (?:for|on), plan
    finali[sz]e, repot, prune, mow, wash, polish, rewire, reseal, dismantle, assemble, set up
"""
TASK_VERB = re.compile(rf"\b{join_terms(TASK_TERMS)} (?=(?:the|your|our|my|his|her) )")
# "Ava is turning 5"
BIRTHDAY = re.compile(r"\b(?!s?he |who )[a-z]{2,20} (?:is turning|turns) (?:\d\d?|[a-z]{3,6})\b")
# "Your parcel from Wren Cycles will be delivered"
DELIVERY = re.compile(r"your (?:parcel|package|order)\b[^.]{0,80} (?:delivered|arriv\w+)")
# "v Jets"
OPPONENT_LEAD = re.compile(r"(?:(?:home|away) )?(?:vs?\.?|versus|against) (?=\w)")
STAY_START = compile_terms(r"\A\W*(?:check[ -]?in|arriv\w+)")

# After one of these, a word in "-ing" or "-ed" is a verb.
AUXILIARIES = frozenset(
    split_terms("""
        am, is, are, was, were, be, been, has, have, had, i, we, they, i'm, we're, you're, they're
        he's, she's, i've, we've, you've, they've
    """)
)
INFINITIVE_LEADS = frozenset(
    split_terms("""
        to, will, would, shall, should, can, could, must, might, may, i, we, you, they, i'll, we'll
        you'll, they'll, let's, please, don't, won't, can't, also
    """)
)
COMMON_VERBS = frozenset(
    split_terms("""
        add, allow, ask, book, build, buy, call, carry, catch, change, check, choose, collect, cook
        complete, conduct, cover, create, deliver, discuss, drop, eat, email, enter, explore, fill
        fit, fix, grab, hear, help, host, launch, lead, learn, mark, meet, move, open, order, pack
        pay, perform, pick, plan, play, postpone, prepare, push, raise, read, rearrange, register
        reschedule, reserve, return, review, save, schedule, sell, share, shift, show, sign, sing
        speak, spend, stay, support, swap, talk, teach, visit, watch, welcome, win, work, write
    """)
)

# The verb of a heading such as "Start your engines" or "Get those bikes ready".
COMMAND = re.compile(
    r"(?:[a-z]+(?<!ing) (?:your|yours|those|these|us|me|it|you)|(?:add|skip|order|find) [a-z]+|get"
    r"|let's|please|enjoy|don't|come|join|thanks?|welcome|hello|how|why|what|need|want)(?![\w-])"
)
# The last word of a name for a document, a detail or a facility of an event.
PAPERWORK_HEAD = compile_ending(r"""
    (?:roster|rota|number|form|list|checklist|fee|price|cost|charge|payment|deposit|refund|total)s?
    (?:ticket|order|receipt|invoice|account|code|link|detail|note|minute|report|result|rule|term)s?
    (?:direction|instruction|requirement|guideline|question|option|offer|reminder|message|item)s?
    (?:letter|email|notice|update|change|date|time|slot|place|space|seat|spot|page|app|plan|type)s?
    information, info, news, policy, summary, agenda, schedule, timetable, itinerary, reference
    confirmation, registration, website, parking, admission, entry, refreshments, uniform, kit
    (?:voucher|card|credit|discount|download|purchase|quote|balance|package|pass|rate|size)s?
    equipment, weather, address, contact, status, availability, deadline, abstract, bio, biography
""")
# The last word of a name for the people who attend or run an event.
AUDIENCE_HEAD = compile_ending(r"""
    (?:parent|carer|guardian|student|pupil|member|resident|tenant|customer|patient|guest|friend)s?
    (?:volunteer|helper|player|colleague|neighbou?r|owner|holder|participant|attendee|visitor)s?
    (?:teacher|leader|speaker|host|coach|driver|adult|kid|girl|boy|devotee|folk|supporter)s?
    clients?, families, children, people, staff, team, everyone, professor, director, manager
    president, chairman, chairwoman, headteacher, head teacher, coordinator, clerk, administrator
    secretary, treasurer, officer, principal, chair, (?:\d(?:st|nd|rd|th)|[a-z]+s) (?:class|grade)
    (?:year|grade|room|level) \d\d?
""")
# The last word of an organization's name.
ORGANIZATION_HEAD = compile_ending(r"""
    ltd, limited, inc, llc, llp, plc, pty, co, company, corporation, association, society, trust
    foundation, council, department, dept, school, primary, academy, college, university, institute
    (?:family|medical|dental|group) practice, associates, partners, services, solutions, federation
    (?:golf|tennis|cricket|rugby|football|sports?|country|yacht|social|rotary|lions) club, fc, rfc
""")
# The ", MD" after a person's name.
CREDENTIALS = re.compile(r",? \(?(?:md|ph\.?d|mph|rn|dds|esq|cpa|mba|obe|mbe)\b")
# A sentence with one of these subjects is about what the sentence before it names.
PRONOUN_SUBJECT = compile_terms(
    r"it, it's, it'll, this (?:is|will|one|year's), that, we(?:'ll| will)? (?:meet|start|leave)"
)
# A clause that gives the reason for the news.
CAUSE_OPENING = re.compile(
    r"\b(?:because|due to|owing to|as (?:i|we|the|our|there))\b[^,;]{0,60}\Z"
)
CAUSE_ENDING = re.compile(r"[^.;]{0,90}?\b(?:so|which means|therefore) (?:i|we|the|our|your)\b")
CROSS_SELLING = compile_terms(r"""
    you (?:might|may) (?:also )?(?:like|enjoy|be interested), also (?:on|coming|showing|available)
    more (?:events|shows|from), coming (?:soon|up|next), recommended for you, other events
    (?:upcoming|future|related|similar) (?:events|shows|talks|meetings|seminars), why not
""")
# Wording that stands for an event noun.
IMPLIED_NOUNS = {
    "Rehearsal": r"rehears(?:e|ing)",
    "Training": r"(?:we|will|they) train",
    "Practice": r"(?:we|will|they) practi[sc]e",
    "Delivery": r"deliver(?:ed|ing)?|on its way",
    "Collection": r"(?:be|to|can) collect(?:ed)?",
    "Installation": r"install(?:ed|ing)",
    "Inspection": r"inspect(?:ed|ing)?",
    "Move": r"(?:we're|i'm|we are|i am) moving(?= house| out| in\b|(?: on)? \x01)",
    "Pick-up": r"pick(?:ing)? (?:me|us|you|him|her|them) up",
    "Visit": r"(?:com(?:e|ing) (?:to|and)) (?:visit|stay)|com(?:e|ing) (?:over|round|by)",
    "Meeting": r"(?:let's|can we|shall we|could we|to|will) meet(?: up)?|(?<=[a-z] )meets",
    "Call": r"(?:i|we)(?:'ll| will) (?:call|phone|ring) you|let's (?:talk|speak|chat)",
    "Wedding": r"(?:be|get|getting) married|tying the knot|tie the knot",
    "Baptism": r"be (?:baptised|baptized|christened)",
    "Burial": r"laid to rest",
    "Graduation": r"graduates|be graduating",
    "Interview": r"interview(?:ed|ing)",
    "Flight": r"(?:we|i|they|he|she)(?:'re|'m|'s)? (?:fly|flies|flying|lands?)",
    "Reopening": r"(?:we|will) re-?open",
}
IMPLIED_NOUN = re.compile(
    rf"\b(?:{'|'.join(f'({pattern})' for pattern in IMPLIED_NOUNS.values())})\b"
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
# The last word of the name of a business, or a word that says its trade.
BUSINESS_WORD = compile_terms(r"""
    dental, dentistry, dentists?, orthodontics, vets?, veterinary, animal, clinic, medical, health
    surgery, hospital, practice, physio\w*, therapy, chiropractic, eye, vision, optical, opticians?
    optometry, hearing, imaging, radiology, labs?, pharmacy, p(?:a?ediatric|odiatr)\w+, dermatology
    counsell?ing, hair, salon, barbers?, barbershop, beauty, nails?, spa, massage, tattoo, studio
    grooming, auto, automotive, motors?, garage, tyres?, tires?, glass, cycles, rentals?, hire
    cabs?, taxis?, parking, plumbing, heating, electrical, gas, energy, water, pest, roofing
    cleaning, kitchens, bathrooms, windows, flooring, furniture, carpets, solar, locksmiths?
    removals?, movers, moving, solicitors?, law, legal, accountants?, tax, bank, insurance, realty
    lettings?, estates?, restaurant, bistro, brasserie, kitchen, grill, caf[eé], bar, inns?, hotels?
    lodge, resort, cinemas?, theat(?:re|er), museum, zoo, gym, fitness, yoga, pilates, swim, golf
    driving, photography, tutoring, kindergarten, nursery, pianos?, broadband, fib(?:re|er)
""")
# A street or a room, which does not say whom an event is with.
UNNAMED_VENUE = re.compile(
    r"\A(?:\W*\d|(?:my|our|your|room|unit|suite|flat|level|floor)\b)"
    r"|\b(?:street|st|road|rd|lane|avenue|ave|close|drive|way|room|office)\Z"
)
