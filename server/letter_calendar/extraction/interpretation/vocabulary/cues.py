"""Words around a date or a time that tell what it is for.

`…_BEFORE` matches the end of the text before a mention, and `…_AFTER` the start of the text after
it. The others match anywhere in a sentence.
"""

import re

from letter_calendar.extraction.grammar.vocabulary import WEEKDAY
from letter_calendar.extraction.patterns import compile_ending, compile_opening, compile_terms

# Dates that are not events

STAMP_BEFORE = compile_ending(r"""
    (?:ordered|placed|issued|sent|paid|posted|printed|received|dated|updated|created|purchased)(?: on| at)?
    (?:generated|processed|signed|published|revised on|submitted|billed|charged|debited|taken)(?: on)?
    (?:order|issue|invoice|statement|purchase|payment|billing|transaction|letter|renewal|expiry) date
    date (?:of (?:birth|issue|letter|purchase|order|notice)|issued|sent|printed|ordered|paid)
    born(?: on)?(?: or \w+)?, d\.?o\.?b\.?, as (?:of|at), since, effective(?: from| on| date)?
    (?:billing|statement|cover|policy) period, valid(?: \w+)?, expir\w+(?: on)?, renews?(?: on)?
    week (?:of|commencing|beginning|ending|starting), w/[ceb], (?:on sale|available)(?: from| on)?
    following (?:the|your|our) \w+(?: \w+)? on, (?:recording|minutes) of the, after(?: \x02+ on)?, prior to, ahead of, version, (?:take|takes|into) effect(?: on| from)?
""")
# A sentence about money or an account, whose date nobody attends.
ACCOUNT_WORDS = compile_terms(r"""
    direct debit, auto-?pay, (?:will|to) be (?:charged|billed|debited|taken|collected from)
    subscription, auto-?renew\w*, will renew, renews, your (?:free )?(?:bill|statement|balance|plan|trial)
    interest rate, prices? (?:will )?(?:rise|increase|change|go up), terms of (?:service|use)
    password, sign-?in, log-?in attempt, points, next (?:payment|billing), minimum payment
""")
DEADLINE_BEFORE = compile_ending(r"""
    (?:by|before|no later than|until|till|through|thru)(?: the)?(?: \x02+)?(?: on)?
    by (?:the )?(?:end|close) of(?: \w+)?(?: on)?, (?:due|overdue)(?: date| back| in)?(?: is| on)?
    (?:deadline|closing date|cut-?off|last (?:date|chance|day to))[^.\x01]*, rsvp, r\.s\.v\.p\.?
    (?:entries|entry|bookings?|orders?|registrations?|applications?|nominations?|survey|sales?|poll|voting|consultation|window|form|sign-?ups?|portal)(?: will)? (?:close|closes|open|opens)(?: at)?(?: \x02+)?(?: on)?
""")
DEADLINE_AFTER = compile_opening(r"(?:is the )?deadline, at the latest")
# What makes a deadline worth a calendar entry, when the item has no other event.
OBLIGATION_WORDS = compile_terms(
    "deadline, due, rsvp, submit\\w*, return\\w*, pay, complete, apply, reply, register"
)
PAST_WORDS = compile_terms(r"""
    was, were, had, made, fell, got, showed, said, saw, left, thanks again for, did, took, went, came, won, lost, held our, attended, visited, enjoyed, raised
    received, died, passed away, played, joined, met, spoke, voted, approved, launched, began, ago
    thanks? (?:you )?(?:so much |again )?(?:to|for), last (?:week|month|term|year), well done
    congratulations, started, finished, ended, completed, shipped, happened, lovely to, great to
""")
# "since you joined on", "was taken on"
PAST_ACTION_BEFORE = compile_ending(r"""
    last (?:year|term|season|time)[^.\x01]*
    (?:joined|sent|received|took place|died|passed away|came|visited|attended|went|met|wrote|spoke)(?: [\w']+){0,4} on
    (?:was|were) (?:last )?(?!scheduled|planned|booked|arranged|expected|moved|changed)\w+(?:ed|en|d|t) on
""")
# Too loose for any date, but enough for one that would be most of a year away: "the card you used on"
PAST_PARTICIPLE_BEFORE = compile_ending(
    r"(?!scheduled|planned|booked|arranged|confirmed)\w+(?:ed|old|aid)(?: [\w']+){0,3} on"
)
FUTURE_WORDS = compile_terms(r"""
    will, \w+'ll, shall, is, are, \w+'re, it's, going to, upcoming, next, coming, booked, scheduled
    confirmed, \w+'ve, ha(?:s|ve) been, hope, hoping, join, invited?, save the date, see you, takes? place, starts?, begins?, planned
""")
HABIT_WORDS = compile_terms(
    "usually, normally, always, often, favou?rite, typically, continues, as (?:usual|normal)"
)
OPENING_HOURS = compile_terms(r"""
    (?:opening|office|business|store|shop|kitchen|reception|cent(?:re|er)|our|normal|regular) (?:hours|times)
    (?:are|is|'re|lines|office|now|desk) open, (?<!be )open (?:daily|from|every|weekdays|mon\w*|7|seven)
    ^hours, weekdays, days a week, (?:call|phone|ring|contact) (?:us|the|our), helpline, out of hours
    customer (?:service|support|care), support is available, box office
""")
# Mon-Fri
WEEKDAY_RANGE = re.compile(rf"\b{WEEKDAY}s?\.?(?: ?- ?| to | through | thru ){WEEKDAY}s?\b")
PROMOTION_WORDS = compile_terms(r"""
    \d+ ?% off, save (?:up to )?(?:\d+ ?%|\x00+), \x00+ off, shop (?:now|the|our|all), buy now
    (?:promo|discount|coupon|voucher) code, use code, free (?:shipping|delivery|returns), deals?
    (?:sale|offer)s? (?:ends?|starts?|valid|runs|expires), limited[ -]time, while (?:stocks?|supplies) lasts?
    flash sale, clearance, black friday, on sale, pre-?sale, special offers?, exclusive offers?
    upgrade (?:for|now|today), (?:for|from) (?:just|only) \x00+, order now, new arrivals, bonus points, cashback, best ?sellers?, at checkout, offers?(?= \w+ only)
""")
BOOKED_WORDS = compile_terms(
    "your (?:booking|tickets?|reservation|appointment|registration), confirm(?:ed|ation), you(?:'re| are) (?:registered|booked|going)"
)
# "If that doesn't work, we also have Friday" offers a fallback and announces nothing.
FALLBACK_OPENING = compile_opening(
    "if (?:that|this|not|neither|it), otherwise, failing that, cancellations?"
)
# What follows this was not booked or announced for the reader; it is being sold to them.
RECOMMENDATION_WORDS = compile_terms(r"""
    you (?:might|may) (?:also )?(?:like|enjoy|be interested), recommended (?:for you|events|shows), picked for you
    (?:top|more|popular|similar|trending) (?:events|shows|picks|gigs), (?:events|shows|happening) near you
    (?:fans|customers|people) also \w+, also on sale, just announced, more like this
""")
# "From 1 March" starts a period; it is an event only with a time or a recurrence.
PERIOD_START_BEFORE = compile_ending(r"from, starting(?: on| from)?, beginning(?: on)?, commencing")
END_DATE_BEFORE = compile_ending(r"""
    (?:to|until|till|through|-)(?: \x02+)?(?: on)?
    (?:finish\w*|ends?|ending|return\w*|re-?open\w*|back|check(?:ing)?[ -]?out|collect\w*)(?: date| time)?(?: to \w+)?(?: is| at| by| around)?(?: \x02+)?(?: on)?
""")
# The words before the first date of a stay or a journey, and those before its last date.
START_END_LEADS = (
    (compile_terms("arriv\\w+, check[ -]?in"), compile_terms("depart\\w*, check[ -]?out")),
    (compile_terms("depart\\w*, leav\\w+"), compile_terms("arriv\\w+, lands?")),
    (compile_terms("pick[ -]?up"), compile_terms("drop[ -]?off")),
    (compile_terms("drop[ -]?off"), compile_terms("pick[ -]?up")),
    (compile_terms("start\\w*, begin\\w*"), compile_terms("end, ends, finish\\w*")),
    (compile_terms("off"), compile_terms("back on, restored")),
    (compile_terms("between"), compile_opening("and")),
    (compile_opening("from"), compile_opening("to, until")),
)
OUTWARD_LEG = compile_terms("outward, outbound, out, departing flight, flight, train")
# A length of time that is not the event's: "within 48 hours", "15 minutes early".
OTHER_DURATION_BEFORE = compile_ending(
    "within, least, than, every, up to, in, after, last, next, delayed by"
)
OTHER_DURATION_AFTER = compile_opening(r"""
    before\w*, early, earlier, prior, after, ahead, in advance, late, notice, from, away, interval
    break, or more, of (?:your|the|free), walk, drive, each way, for (?:parking|check|security)
""")
EXCEPTION_BEFORE = compile_terms(r"""
    except, excluding, apart from, other than, skipping, not on, break (?:on|for), half[ -]term
    no (?:\w+ )?(?:class|session|lesson|training|practice|club|rehearsal|meeting)(?:e?s)?
""")
SERIES_END_BEFORE = compile_ending(r"""
    (?:until|till|through|thru|to|up to|ending|ends?|finishing|finish(?:es)?)(?: and including)?(?: on)?
    (?:last|final) (?:\w+ )?(?:one|class|session|lesson|day|date|week|practice)(?: is| will be| being)?(?: on)?
    end date
""")

# Changes

MOVE_VERB = r"""(?:moved|moving|move|rescheduled?|rescheduling|postponed?|changed?|changing|re-?booked
|re-?arranged?|switch(?:ed)?|push(?:ed)?|brought forward|bring\w* forward|put back|shifted|deferred
|delayed|adjust(?:ed)?|bumped|amended|(?:put|bring|brought)(?: [\w']+){1,3} (?:back|forward))""".replace(
    "\n", ""
)
# "has been moved to", "rebooked your install for"
NEW_VALUE_BEFORE = re.compile(
    rf"(?:(?<!your )(?<!the )\b{MOVE_VERB}\b[^.]{{0,80}}\b(?:to|for|until|till)(?: the)?(?: \x02+)?(?: on)?[ :]{{0,3}}"
    r"|\b(?:(?:will|is|are|it's|we'll) now(?! (?:confirmed|booked|open|available|live|full|able))|now (?:be|on|at|takes?|starts?)"
    r"|(?:new|revised|rescheduled|rearranged|updated|correct|replacement) (?:\w+ )?(?:date|time|day|appointment|slot|details))\b[^.\x01]{0,50}"
    r"|^\W{0,3}(?:new|now)[:\t][^.\x01]{0,30})\Z"
)
NEW_VALUE_AFTER = re.compile(r"[^.,\x01]{0,30}\binstead(?:[.!]|\Z)")
OLD_VALUE_BEFORE = re.compile(
    rf"(?:\b{MOVE_VERB}\b[^.]{{0,70}}\bfrom(?: the)?|\b(?:instead of|rather than|not)(?: on| at| the usual)?"
    r"|\b(?:originally|previously|(?:original|previous|old) (?:\w+ )?(?:date|time|appointment|booking|slot))\b[^.\x01]{0,40}"
    r"|\b(?:was|were) (?:due|scheduled|planned|booked|meant|supposed|going)\b[^.\x01]{0,30}"
    r"|\b(?:can't|cannot|can no longer) (?:do|make)|(?:^\W{0,3}|\()(?:was|previous|original|old)\b[^.\x01]{0,30})"
    r"[ \t:]{0,3}(?:\x02+ on )?\Z"
)
# "Previous flight details", "Your new appointment is:"
VERSION_HEADING = re.compile(
    r"(?:your |the )?(?:(?P<old>previous|original|old)|new|updated|revised|rescheduled) "
    r"(?:(?:flight|appointment|booking|itinerary|schedule|date|time|details|and|is|are|was) ?){1,4}:?"
)
# Anywhere in an item, these hint at a change that the precise cues may have missed.
CHANGE_HINT = compile_terms(r"""
    regret, we(?:'re| are) (?:very |so |really )?sorry to, apologies for (?:the|any) (?:change|confusion|short)
    no longer, (?:have|'ve) changed, scrapped, abandoned, suspended, amendment, mistake
    (?:sorry|apolog\w+)[^.]* (?:wrong|error), can(?:no|')t go ahead
""")
MOVE_WORDS = compile_terms(r"""
    (?:been|be|is|are|was|has|have|'ve|'s|had to|having to) (?:now |being )?(?:moved?|moving|re-?scheduled?|re-?arranged?|re-?booked|brought forward|put back|pushed back)
    rescheduled, rearranged, postponed, (?:time|date|venue|schedule|room|location) (?:change|has changed)
    change (?:of|to|in) (?:the |your )?(?:\w+ )?(?:date|time|venue|appointment|booking|flight|schedule|plan|location)
    new (?:date|time|venue|start time), has (?:been )?changed, correction
""")
REPLACEMENT_WORDS = compile_terms(
    r"new, instead, re-?booked, re-?scheduled, re-?arranged, replacement, now"
)
CANCELLATION_WORDS = compile_terms(r"""
    cancell?ed, call(?:ed|ing)? (?:it )?off, (?:is|are|'s) off(?= *[.!,]| *$| \x01| due| because| as)
    (?:had|have|having|decided|need|forced|decision|going) to (?:cancel|postpone), postponed
    (?:must|are|'re|am|'m) (?:cancel|cancell?ing|postponing), cancellation (?:of|confirm\w+)
    (?:will not|won't|(?<!do )not|no longer)(?: be)? (?:tak\w+ place|go(?:ing)? ahead|run(?:ning)?|happening|held|meet(?:ing)?)
""")
# "No training next Wednesday"
NO_EVENT = re.compile(
    r"\bno (?:[\w'-]+ ){0,2}?(?:training|practice|class|lesson|session|club|rehearsal|meeting|match"
    r"|game|choir|swimming|football|yoga|scouts|cubs|brownies)(?:e?s)?\b"
)
BACK_REFERENCE = compile_terms("it, this, that, event, appointment, booking, session, meeting, we")
CONDITION_WORDS = compile_terms(r"""
    if, unless, should (?:you|the|it|we), in (?:the )?(?:event|case) of, in case, policy, otherwise
    (?:may|might|can|could|cannot|can't|must) be, less than, (?:need|wish|want|like) to (?:cancel|reschedule|change)
    fees?, charged?, within \d+ \w+, hours'? notice, (?:not|n't) (?:been )?(?:cancell?ed|changed|moved)
    after \x02+, rain date, reserves? the right
""")

# Doubt

TENTATIVE_WORDS = compile_terms(r"""
    tb[cad], to be (?:confirmed|decided|announced|determined|finali[sz]ed), provisional(?:ly)?
    tentative(?:ly)?, pencill?(?:ed|ing)?(?: \w+)? in, unconfirmed, not (?:yet )?(?:been )?confirmed
    (?:will|'ll|to) confirm (?:the |nearer|closer|once|as soon|when|later|by|next), will confirm
    subject to (?:\w+ )?(?:confirmation|approval|availability|numbers), awaiting \w+, wait ?list(?:ed)?
    pending, proposed (?:date|time), waiting list, not (?:yet )?(?:final|definite|set in stone)
""")
NEGATION_WORDS = compile_terms(r"""
    (?:won't|will not|can't|cannot|couldn't|isn't|aren't|not)(?: be)? (?:able|attend\w*|com(?:e|ing)|mak\w+|do|join\w*|available|free|there|on|required|needed)
    unable, declined, unsuccessful, for example, e\.g, if you, missed, no need, sold out, fully booked
""")
# The event is some way from the date that follows: "two weeks after", "the following"
OFFSET_BEFORE = compile_ending(
    r"(?:days?|weeks?|months?|night|evening) (?:from|after|before), following, first, second, third"
)
OFFSET_AFTER = compile_opening(
    r"\w+ (?:weeks?|months?) (?:from|after|later), (?:of|in) (?:next|the following) month, after next"
)
OTHER_WEEK = compile_terms(
    "(?:next|following|that) week, week (?:of|after|beginning|commencing|starting), w/[cb]"
)
# "a six-week course", "weekly from then on"
SERIES_HINT = compile_terms(r"""
    \w+[ -]week (?:\w+ )?(?:course|block|term|programme|program|series), for (?:\d+|\w+) weeks, thereafter
    (?:\d+|two|three|four|five|six|eight|ten) (?:\w+ )?(?:sessions|classes|lessons), repeats, recurring
""")
HEDGE_WORDS = compile_terms(r"""
    maybe, perhaps, possibly, probably, might, hopefully, hoping to, hope to, thinking (?:of|about)
    aiming (?:for|to), likely, depend(?:s|ing), could, how about, what about, propos\w+, suggest\w*
    (?:are|is) (?:you|anyone) (?:\w+ )?(?:free|around|available), would .* (?:work|suit), shall we
    does .* (?:work|suit), (?:i|we) can (?:do|offer), (?:i'm|i am|we're|we are) (?:free|available)
    requested, estimated, expected, looking at
""")
OPTION_WORDS = compile_terms(r"""
    either, whichever, alternatively, options?(?: \w)?(?=:), one of (?:the|these), choose, pick (?:one|a)
    which (?:\w+ )?(?:suits?|works?|you|is best), available (?:slots|times|dates), preference
    (?:slots|times|dates) (?:are )?available, any of (?:the|these), prefer(?:red)?, availability
""")
BACKUP_DATE_BEFORE = compile_terms(
    r"rain date, (?:reserve|back-?up|alternate) (?:date|day), if (?:it rains|wet)"
)

# Times

ARRIVAL_WORDS = r"""
    doors?, gates?, arrive, arrivals?, arriving, check[ -]?in, registration, register, sign[ -]?in
    meet(?! the), meeting at, gather\w*, assemble, warm[ -]?ups?, report\w*, be (?:there|here|at|in)
    drop(?:ped)?[ -]?off, lobby, boarding, refreshments, seated, call time, get (?:there|here), set[ -]?up
"""
START_WORDS = r"""
    start\w*, begin\w*, commenc\w+, kick(?:s|ing)?[ -]?off, ko, k\.o, depart\w*, leav(?:es?|ing), show ?time
    show, under ?way, curtain, sets? off, first (?:pitch|whistle|race|question), tip[ -]?off, face[ -]?off, throw[ -]?in
    appointment, performance, ceremony, on stage, tee
"""
END_WORDS = r"""
    finish\w*, end(?:s|ing)?, until, till, til, return\w*, back, (?<=be )home, home(?= by), collect(?:ed)?, pick(?:ed)?[ -]?up
    conclud\w+, carriages, arrives, wraps? up, done, over, check[ -]?out, curfew, lands?, dismiss\w+
    out(?= by), arriv\w+ back, collection
"""
UNRELATED_TIME_WORDS = r"""
    clocks?, deadline, clos(?:es?|ing), last (?:entry|orders|admission), interval, nothing to eat, not eat
    fast\w*, served, parking, bell, cancel\w*, rsvp, announced, no food
"""
TIME_CUE = re.compile(
    "|".join(
        rf"(?P<{name}>{compile_terms(terms).pattern})"
        for name, terms in {
            "end": END_WORDS,
            "arrival": ARRIVAL_WORDS,
            "start": START_WORDS,
            "unrelated": UNRELATED_TIME_WORDS,
        }.items()
    )
)
DAY_SPANNING_CUE = compile_terms(
    f"{ARRIVAL_WORDS}{START_WORDS} finish\\w*, ends?, deadline, clocks?"
)
START_AFTER = compile_opening(r"start, ko, k\.o, kick[ -]?off, show, sharp, departure, tip[ -]?off")
ARRIVAL_AFTER = compile_opening(r"arrival, doors, meet, registration, check[ -]?in, warm[ -]?up")
END_AFTER = compile_opening(r"finish, end, close, pick[ -]?up, collection")
LIMIT_BEFORE = compile_ending("by, before, after, no later than")
DURATION_BEFORE = compile_ending(r"""
    (?:lasts?|lasting|runs?|running|takes?|needs?|allow|duration|length|run(?:ning)? ?time)(?: for| is| of)?:?(?: about| around| approx\w*\.?| roughly)?
    keep it to, (?:scheduled|booked|blocked(?: out)?|set aside)(?: for)?, \x02+\W? \(?(?:for )?(?:about |approx\w*\.? )?
""")
# What can start or leave at an event's start time, besides the event itself.
EVENT_SUBJECT = compile_terms(
    "it, we, coach(?:es)?, bus(?:es)?, children, students, pupils, fun, action, things"
)
ZONE_WORDS = compile_terms(r"""
    time ?zone, utc, (?:summer|standard|daylight|eastern|pacific|central|mountain) time
    \x02+ \(?(?!start|finish|lunch|tea|local|arrival|end|on|in|this|same|any)\w+ time
""")
SHARED_DETAIL_WORDS = compile_terms("all, both, each, every")
