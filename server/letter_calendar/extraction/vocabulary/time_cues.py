"""Words that tell what a time or a length of time is for."""

import re

from letter_calendar.extraction.patterns import (
    compile_ending,
    compile_opening,
    compile_terms,
    join_terms,
)

ARRIVAL_TERMS = r"""
    (?<!the )(?<!school )(?:doors?|gates?), (?:doors?|gates?)(?=(?: \w+){0,4} open)
    arrive, arrivals?, arriving, check[ -]?in, registration, register, sign[ -]?in
    meet(?! the| and| &), (?:(?<=are )|(?<='re ))meeting at, gather\w*, assemble, warm[ -]?ups?
    (?<!will )(?<!'ll )(?<!going to )be (?:at|in), be (?:there|here)
    report(?:ing)?(?= (?:to|at|by|for|in|time)\b|:| \Z), (?:show|turn)(?:ing)? up, there(?= by| for)
    (?:building|venue|museum|hall|room|house|grounds?|check|desk) (?:will )?opens?
    come (?:early|along from)
    drop(?:ped)?(?:(?: \w+){1,2} |[ -])?off, lobby(?= opens?|:), boarding, refreshments, seated
    call time
    get (?:there|here), meet(?:ing|[ -]?up)? point, rendezvous
    (?<!been )(?<!have )(?<!'ve )(?<!has )(?<!is )set[ -]?up(?! an? )
    sign[ -]?on, packet pick[ -]?up, muster, admission from, seating
    weigh[ -]?in
    unlock\w*, admitted, (?:signed|checked) in, sign \w+ in, (?<!will )(?<!'ll )come(?= at)
    rooms? (?:is|are|will be) (?:available|ready), guests from, players on the \w+
"""
START_TERMS = r"""
    start\w*, begin\w*, commenc\w+, kick(?:s|ing)?[ -]?off, ko, k\.o, depart\w*, leav(?:es?|ing)
    show ?time, (?<!on )show, under ?way, curtain, first (?:pitch|whistle|race|question|heat), tee
    tip[ -]?off, face[ -]?off, throw[ -]?in, appointment, performance, ceremony, on stage
    push[ -]?back, set(?:s|ting)? (?:off|out), call(?:ed)? to order, convenes?, shotgun, bell time
"""
END_TERMS = r"""
    finish(?:es|ing)?, (?:(?<=be )|(?<=are ))finished, return\w*, done, adjourn\w*
    (?<!west )(?<!east )(?<!far )end(?:s|ing)?(?! of)
    (?:until|till|til)(?=:?[ \t](?:about |around |approx\w*\.? |at least |\w+ after )?(?:\x01|\Z))
    (?<!push )(?<!pushed )(?<!put )(?<!moved )(?<!the )(?<!welcome )back(?! to \Z|\t)
    (?<=be )home, home(?= by), home ?time, (?:drop|bring) \w+ home
    collect(?:ed|ion)?, pick(?:ed)?[ -]?up, conclud\w+, carriages, arrives, arriv\w+ back
    over(?= by), (?<=be )over, (?<=is )over(?= at), (?<=all )over, wind\w* up
    wrap(?:s|ping|ped)?(?: things| it)?[ -]up, (?<=be )completed?, completion, ended
    (?:available|online|open|up|running) again, (?:service|power|access) (?:\w+ )?resumes?
    check[ -]?out, curfew, lands?, dismiss\w+, (?:out|away|out of (?:there|here))(?= by), hard stop
    vacated?, (?:we|will|\w+'ll) stop(?= at| by| around), call it a (?:day|night), breaks? up
    lets? out
    (?:through|packed up|on your way(?: home)?|out(?: of)? the \w+|clear the \w+)(?= by| at)
    (?<=be )(?:away|off the \w+)(?= by| at), let (?:us|you|them) go, (?:play|\w+ing) stops
    restored
    (?:go|goes|going|runs?|running|continu\w+|last\w*) (?:on |through )?(?:to|through)(?= \Z)
    (?:last|run|go) no later than
"""
UNRELATED_TERMS = r"""
    clocks?, deadline, clos(?:es?|ing), shuts?(?= at), last (?:entry|orders|admission), interval
    nothing to eat
    not eat, no food, fasting, fast from, served, parking(?! lot| area| garage), bell(?! time)
    (?:sunset|sunrise|dusk|sun sets|(?:high|low) (?:tide|water))(?= is| will| at|:)
    (?:normally|usually) (?:start|begin|meet)s?, last (?:time|week|month|year)(?= we| it)
    cancel\w*, rsvp, announced, (?:sent|posted|updated|printed|generated)(?= from| on| at|:)
    (?:prior to|before|after|following|ahead of) (?:the|our|his|her|their|my|your)(?= \Z)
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
START_AFTER = compile_opening(r"""
    (?:race |shotgun )?start, ko, k\.o, kick[ -]?off, show, sharp, prompt, departure, tip[ -]?off
""")
ARRIVAL_AFTER = compile_opening(r"""
    arrivals?, doors, meet, registration, (?:check|sign)[ -]?in, warm[ -]?ups?, boarding
    (?:room|building|venue) opens, open(?=,|\Z)
""")
END_AFTER = compile_opening(
    r"finish, ends?, close, pick[ -]?up, collection, adjourn\w*, curfew, carriages",
    separators=" \t(",
)
# "Not until 8pm" gives no end.
NOT_UNTIL = re.compile(r"(?:\bnot|n't)\b[^,;]{0,30}\b(?:until|till|til) \Z")
LIMIT_BEFORE = compile_ending(
    "by, before, (?<!time )(?<!time: )(?<!come )(?<!shortly )after, no later than"
)
# "Collect as normal at 3.15" gives the end of the school day and not of the event.
ROUTINE_END_WORDS = compile_terms("as (?:usual|normal|always), (?:usual|normal) time, day before")
# What keeps hours of its own beside an event: "the bar is open until 11pm".
FACILITY_WORDS = compile_terms(r"""
    (?:bar|caf[eé]|kitchen|shop|office|cr[eè]che|building|lines) (?:is|are|will|opens?)
    (?:the )?car ?parks? (?:is|are|will|opens?|stays?)
    parking (?:lots? )?(?:is|will|opens?), on sale
    bar (?:until|till|from), shuttle, box office
    last (?:train|bus|tram|tube|ferry), (?:trains|shuttles|trams) (?:run|leave|depart), buses run
    (?:breakfast|after[ -]school) club, supervision, (?:bookings?|entries) opens?
""")
# Below a date, these give the hours of that day.
EVENT_HOURS_OPENING = compile_opening(r"""
    hours
    (?:the )?(?:stalls|polls|polling stations?|gardens?|fair|show|market|sale) (?:is|are) open
""")
# With these, "open" is about an event.
EVENT_OPENING = compile_terms("(?:doors|gates) open from, opens? with")
# With a range of times and no date, these give the hours in which somebody answers.
CONTACT_WORDS = compile_terms(r"""
    (?:please|or|to) (?:call|phone|ring|telephone|contact), week ?days, working days, enquiries
    (?:questions|queries|information|help)\W{1,2}(?:call|phone|ring)
""")
# "Registration begins" is about arriving, although its verb is that of a start.
ARRIVAL_SUBJECT = compile_terms(r"""
    (?<!after )(?:registration|check[ -]?in|sign[ -]?in|boarding|seating|warm[ -]?ups?|set[ -]?up)
    (?:may|can) enter
""")
# These state the start of their subject, where "leaves" and "show" only suggest one.
START_VERB = compile_terms(r"start\w*, begin\w*, commenc\w+, kick\w*[ -]?off, under ?way")
# People disagree about whether an event starts with these or after them.
SOCIAL_TERMS = r"""
    networking, mingl\w+, sociali[sz]ing, social (?:hour|time), happy hour
    reception, (?:welcome|pre-\w+) drinks, appetizers, hors d'oeuvres, fizz, meet (?:and|&) greet
"""
SOCIAL_WORDS = compile_terms(SOCIAL_TERMS)
MEAL_WORDS = compile_terms("dinner, lunch(?:eon)?, supper, banquet, meal")
# Those who take part, and are called in before the audience.
PERFORMERS = (
    r"(?:students|pupils|children|kids|performers|players|dancers|singers|musicians|cast|choir"
    r"|graduates|competitors|helpers|volunteers)"
)
# What comes before the main part of an event, when a later time follows.
PRELUDE_WORDS = compile_terms(rf"""
    teas?, coffee, refreshments?, snacks?, nibbles, canap[eé]s, biscuits, cookies, pastries, bagels
    do(?:ugh)?nuts, pizzas?, sandwiches, food, continental breakfast, pre-?show{SOCIAL_TERMS}
    {PERFORMERS} (?:\w+ ){{0,2}}(?:comes?(?! back| home| out| on)|needed|expected|wanted|called)
""")
ONLINE_WORDS = compile_terms(r"""
    zoom, webex, google meet, (?:microsoft|ms) teams, webinar, webcast, livestream, meeting id
    (?:conference|video|phone) call, virtual (?:event|meeting), dial[ -]in
""")
# These give the start itself, unless a later time does.
ASSEMBLY_CUE = compile_terms(r"come, meet\w*, gather\w*, (?:show|turn)\w* up, \w+ (?:will )?opens?")
DOORS_CUE = compile_terms("doors?, gates?, lobby")
CHECK_IN_CUE = compile_terms("check[ -]?in, rooms?")
DEPARTURE_CUE = compile_terms(r"depart\w*, leav\w+")
# What can start or leave at an event's start time, besides the event itself.
EVENT_SUBJECT = compile_terms(r"""
    it, we, coach(?:es)?, bus(?:es)?, children, students, pupils, fun, action, things, everything
""")
# With these, a time is the one at which the reader is expected.
INVITING_WORDS = compile_terms(r"""
    see (?:you|everyone|y'all), join (?:us|me), come
    we(?:'re| are|'ll be| will be) (?:at|in|meeting)
    (?:will be|is) held, takes? place, scheduled, (?:it|this) (?:is|will be) at, it's at
""")
# With these, "by 10am" is when to come, and no deadline.
SUMMONING_WORDS = compile_terms("(?:need|want|like) (?:you|everyone|everybody) (?:at|in|t?here)")
# With these, a sentence is an arrangement between the writer and the reader.
PERSONAL_WORDS = compile_terms("you, yours, we'll, i'll, i need, booked, appointment, timings?")
# With these, a time is the writer's own or a past one.
ASIDE_WORDS = compile_terms("i, was, were, started, began, last (?:time|week|month|year)")
# Who else can finish, leave or be collected at an event's end.
PARTICIPANT_WORDS = compile_terms(r"""
    you, your, they, everyone, everybody, parents, guests, kids, girls, boys, campers, players, this
    expected, estimated, eta, approx\w*, should, plan\w*, aim\w*, hop\w+, please, day, service
""")
# Nouns that refer back to an event of any kind.
GENERIC_EVENT_WORDS = compile_terms(r"""
    event, evening, afternoon, morning, night, session, meeting, programme, program, proceedings
    show, performance, concert, class, trip, visit, outing, party, appointment, work, maintenance
    outage, downtime, course, workshop, seminar, talks?, presentations?, lecture, call, meetup, game
    table, room, court, lane, booking, slot, stay, tour, whole thing, everything
""")
# These label the date on which an event ends.
END_DATE_WORDS = compile_terms(r"check[ -]?out, (?<!term )ends, end (?:date|time), restored")
# These start a sentence about something that follows the event.
SEQUEL_WORDS = compile_terms(r"""
    afterwards?, after (?:the|that|which|this), after[ -]?party, another, later on, followed by
    (?:will|to) follow, follows
""")
# The last entry of a running order, whose time is the event's end.
CLOSING_ENTRY = compile_terms(r"""
    close, closing, adjourn\w*, ends?, finish\w*, wrap[ -]?up, carriages, depart\w*, conclu\w+, done
""")
PLURAL_EVENT_NOUN = join_terms("""
    sessions, workshops, meetings, classes, lessons, talks, lectures, seminars, webinars, games
    matches, fixtures, performances, shows, concerts, rehearsals, practices, walks, services, tours
""")
# A sentence with one of these gives a detail of every entry in a list.
SHARED_DETAIL_WORDS = compile_terms(rf"""
    all, both, each, every, always
    {PLURAL_EVENT_NOUN} (?:will|are|run|start|begin|take place|kick off)
""")

# The words at the first date of a stay, a hire or a journey, and those at its last date.
START_END_CUES = tuple(
    (compile_terms(start_terms), compile_terms(end_terms))
    for start_terms, end_terms in (
        (r"arriv\w+, check[ -]?in", r"depart\w*, check[ -]?out, leav\w+, home, collect\w*"),
        (r"(?:get|getting|come|coming) (?:in|down|up), yours from", r"leav\w+, home"),
        (r"depart\w*, leav\w+", r"arriv\w+, lands?"),
        (r"pick[ -]?up, collect(?:ion)?", r"drop[ -]?off, return"),
        (r"drop(?: \w+)?[ -]?off, dropped", r"pick(?: \w+)?[ -]?up, collect\w*, home"),
        (r"entry, enter", r"exit"),
        (r"start\w*, begin\w*, commenc\w+", r"end(?:s|ing)?, finish\w*, conclu\w+, complet\w+"),
        (r"off, down, offline, unavailable", r"back (?:on|up|online), restored, ^\w+ on(?=:)"),
        (r"between", r"^\W*and"),
        (r"^\W*from", r"^\W*to, ^\W*until"),
    )
)

# These single out one meeting of a series.
OCCURRENCE_WORDS = compile_terms(r"""
    (?:our|the|your) next(?! \w+ (?:weeks|months|sessions)| term| block| course| series)
    ^next (?!term|block|course), this (?:week|month)'s
""")
# These say that the recurrence is part of what is being announced.
REPETITION_WORDS = compile_terms(r"""
    repeats?, recurs?, recurring, recurrence, occurs, thereafter, then, onwards?, going forward
    from now on, will (?:now )?(?:be|meet|run), standing, ongoing
""")

# Before a time, these make it the reader's own within a longer session.
OWN_SLOT_BEFORE = compile_ending(r"""
    (?:your|\w+'s) (?:\w+ )?(?:appointment|interview|slot|time|sitting|wave|heat)(?: [\w.]+){0,6}
    you(?:'re| are| have been) (?:booked|scheduled|down|invited)(?: \w+){0,5}
    (?:only )?(?:needed|required) (?:from|at|until), evening guests(?: \w+){0,4}
""")
# Before a later time, these make it that of another sitting.
OTHER_SITTING_WORDS = compile_terms(r"""
    (?:second|another|repeat|later|extra|further) (?:\w+ )?(?:performance|show|showing|sitting)
    (?:second|repeat|later) (?:session|service|tour|group), repeated, again at
    (?:evening|afternoon) (?:\w+'s )?(?:performance|showing|sitting|session) is
""")
RELATIVE_TIME = compile_terms(r"(?:hours?|minutes|mins) later, stay\w* on for an extra")
# With one of these, the reader is needed at the end.
COLLECTION_WORDS = compile_terms(r"""
    collect(?:ed|ion)?(?! your| the| tickets), pick(?:ed|ing)?(?: \w+)?[ -]?up
    (?:drop|bring|come|get|be|head)(?: \w+)? (?:home|back), check out(?= on| by| at)
    finish(?:es)?, (?<!term )ends, we return
""")
