"""Words that tell what a date is for."""

import re

from letter_calendar.extraction.grammar.vocabulary import WEEKDAY
from letter_calendar.extraction.patterns import compile_ending, compile_opening, compile_terms

# Stamps

STAMP_BEFORE = compile_ending(r"""
    (?:ordered|placed|issued|sent|paid|posted|printed|received|dated|updated)(?: on| at)?
    (?:created|purchased|generated|processed|signed|published|submitted)(?: on| at)?
    (?:billed|charged|debited|(?:payment|money|balance|fees?|\x00+)(?: \w+){1,3} taken)(?: on)?
    (?:was|were) taken(?: on)?, revised on
    (?:order|issue|invoice|statement|purchase|payment|billing|transaction|letter|expiry) date
    date (?:of (?:birth|issue|letter|purchase|order|notice)|issued|sent|printed|ordered|paid)
    born(?: on)?(?: or \w+)?, d\.?o\.?b\.?, as (?:of|at)
    since(?: about| around)?(?: \x02+)?, (?:posted|sent|submitted|created) ?by\b[^\x01)]{0,40} on
    (?<!\x03 )effective(?: from| on| date)?
    (?:billing|statement|cover|policy|service|the) period, (?:lapses|runs out)(?: on)?
    expir\w+(?: on)?, renews?(?: on)?
    valid (?:until|till|to|through|thru|from|on \w+)
    week (?:of|commencing|beginning|ending|starting), w/[ceb], on sale(?: from| on)?
    (?:tickets|notes|results|reports?|slides|minutes|copies)(?: \w+){1,3} available(?: from| on)?
    following (?:the|your|our) \w+(?: \w+)? on, renewal date
    (?:opening|office) (?:hours|times)(?: from)?
    (?:recordings?|minutes) of (?:the|our)(?: \w+){0,4}
    (?:notification|notice|confirmation|request|posting|print|approval|refund) date
    i(?:'m| am| will be) (?:out|away|off), out of (?:the )?office, on (?:annual )?leave
    (?:cover|tariff|contract|policy|warranty) (?:starts?|begins?|ends?)(?: at)?(?: \x02+)?(?: on)?
    (?:year|period|quarter|accounts|paid(?: up)?) (?:to|ending|ended)
    after(?!,), prior to, ahead of, version, (?:take|takes|into) effect(?: on| from)?
""")
# The day from which goods can be had. With a time, it is usually when a person can meet.
AVAILABLE_BEFORE = compile_ending(r"available(?: from| on)?")
PERSON_AVAILABLE = compile_terms(r"(?:i|we|you|he|she|all)(?:'m|'re| am| are| is| be)? available")
# "Booked on", which with today's date is a record and otherwise can be an appointment.
RECORD_BEFORE = compile_ending(r"\w+ed (?:on|at)")
# A postage mark or a rubber stamp, on a line of its own.
RUBBER_STAMP_BEFORE = compile_ending("paid, posted, received, printed")
# A sentence about money or an account, whose date nobody attends.
ACCOUNT_WORDS = compile_terms(r"""
    direct debit, auto-?pay, (?:will|to) be (?:charged|billed|debited|taken from|collected from)
    subscription, auto-?renew\w*, will renew, renews(?! th)
    your (?:free )?(?:bill|statement|plan|trial)
    interest rate, prices? (?:will )?(?:rise|increase|change|go up|begin|start|apply)
    terms of (?:service|use), your password, (?:new|recent) sign-?in, (?:sign|log)-?in attempt
    (?:rewards?|bonus|loyalty|your|\d+) points, cancellation (?:costs?|fees?|charges?|penalty)
    minimum payment, your balance, next (?:payment|billing)
""")
# Before a date, these say when the writer is absent or when something can be bought or fetched.
AVAILABILITY_WORDS = compile_terms(r"""
    i(?:'m| am| will be|'ll be) (?:\w+ )?(?:away|on (?:vacation|holiday|leave)|out of (?:the )?\w+)
    (?:can(?:no|')t|unable to) do(?! (?:it|this|that|without))
    tickets (?:can|may|will) be (?:collected|picked up|bought|purchased|available|sold|released)
""")
BACKUP_DATE_WORDS = compile_terms(r"""
    (?:rain|snow|weather|reserve|back-?up|alternate|contingency|fall-?back) (?:date|day)(?!s)
    (?:back-?up|alternate|contingency|fall-?back) window
    if (?:it rains|it snows|wet|raining|rained (?:off|out)|the weather is (?:bad|poor|wet))
    in (?:the )?(?:case|event) of (?:\w+ )?(?:rain|snow|weather|cancellation)
""")
# "If that doesn't work, we also have Friday" offers a fallback and announces nothing.
FALLBACK_OPENING = compile_opening(r"""
    if (?:that|this|not|neither|it), otherwise, failing that, cancellations?
""")
# "on 3/4" is a date, and "got 3/4" a fraction or a score.
DATE_LEAD_BEFORE = compile_ending(r"""
    on, by, from, until, till?, through, thru, to, for, due, before, starting, beginning, be, dates?
    between, (?<!it )is
""")

# Deadlines

CLOSING_SUBJECT = (
    r"(?:entries|entry|bookings?|orders?|registrations?|applications?|nominations?|survey|sales?"
    r"|poll|voting|consultation|window|form|sign-?ups?|portal|rsvps?|submissions?"
    r"|check-?in|bag(?:gage)? drop|boarding|gate|enrol+ments?|ballot|system|website"
    r"|call for \w+|ticket sales)"
)
OPENING_VERB = r"(?:closes?|(?:re-?)?opens?|shuts?(?: down)?)(?: at)?(?: \x02+)?(?: on)?"
UNTIL = r"(?:[\w']+ ){0,2}(?:until|till)(?: \x02+)?(?: on)?"
START_VERB = r"(?:com\w+|arriv\w+|start\w*|begin\w*|meet\w*|get (?:in|t?here))"
LIMIT_WORD = r"(?:by|before(?!,)|no later than|until|till|(?<!come )through|thru)"
DEADLINE_BEFORE = compile_ending(rf"""
    {LIMIT_WORD}(?: the)?(?: \x02+(?: \w+ time)?)?(?: on)?
    by (?:the )?(?:end|close) of(?: \w+)?(?: on)?
    must end(?: on)?, (?:offer|promotion|promo|sale)s? ends?(?: at \x02+)?(?: on)?
    (?:early[ -]?bird|discount)\b[^.\x01]{{0,30}} (?:ends?|closes?|expires?)(?: on)?
    (?:due|overdue)(?: date| back| in)?(?: is| on| of)?
    (?:deadline|closing date|cut-?off|last (?:date|chance|day to))[^.\x01]*, rsvp, r\.s\.v\.p\.?
    (?:registrations?|bookings?|applications?) for(?: [\w'-]+){{1,6}} {OPENING_VERB}
    {CLOSING_SUBJECT}:?(?: will)? {OPENING_VERB}
    {CLOSING_SUBJECT}:? opens? [^.]{{1,40}} closes?(?: on)?
    must (?:be (?:in|received)|reach us)(?: on)?
""")
# "Stop by on Friday", "hosted by" and "arrive by 2pm on Friday" set no deadline.
VISIT_BEFORE = compile_ending(r"""
    (?:stop|come|drop|swing|pop|call)(?:s|ping|ing)? (?:on )?by(?: on)?
    (?:presented|hosted|organi[sz]ed|sponsored|supported|led|directed|performed|written|music) by
    bring (?:him|her|them) by(?: on)?, (?:i'll|i will|we'll|we will) be by(?: on)?
    (?:arrive|be (?:t?here|seated|at [\w' ]{1,30})|check in|report[\w' ]{0,30}) by \x02+(?: on)?
""")
# In "last chance to book the workshop on", the date is the workshop's.
EVENT_ON_BEFORE = re.compile(r"(?P<noun>\w{1,30}) (?:takes place )?on \Z")
# "Cannot come until Friday" gives the day on which something starts.
DELAY_BEFORE = compile_ending(rf"""
    (?:not|\w+n't|cannot) (?:be )?{START_VERB} {UNTIL}, (?:put (?:\w+ )?off|wait) {UNTIL}
""")
DEADLINE_AFTER = compile_opening(r"(?:is the )?deadline, at the (?:very )?latest")
# What makes a deadline worth a calendar entry, when the item has no other event.
OBLIGATION_WORDS = compile_terms(r"""
    deadline, due, rsvp, submit\w*, return\w*, pay, complete, (?<!rates )apply, reply, register
""")

# Tense

PAST_WORDS = compile_terms(r"""
    was, were, had, made(?! (?:a|the|us|you) ), fell, got(?! (?:us|you|a|the|\w+ tickets) ), showed
    said(?= on| \x01), saw, left, did, took, went, came, won(?!'t), lost, ago
    held our, attended, visited, enjoyed, raised, received, died, passed away, played, joined, met
    spoke, voted, approved, launched, began, started, finished, ended, completed, shipped, happened
    thanks? (?:you )?(?:\w+ ){0,3}(?:to|for), ran, gave, drove, flew, wrote
    (?:bought|brought|caught|taught|sang|spent|threw|broke|stood|sat(?= in| on))
    last (?:week|month|term|year), well done
    congratulations, lovely to, great to
""")
# In a subject or the first lines, these show a message about an event that is over.
REPORT_WORDS = compile_terms(r"""
    thanks? (?:you )?(?:\w+ ){0,3}(?:to|for), minutes, notes, slides, photos, pictures, recording
    receipt, recap, report, summary, follow-?up, results?, feedback, well done, enjoyed, missed
    was, were
""")
FUTURE_WORDS = compile_terms(r"""
    will, \w+'ll, shall, is, are, \w+'re, it's, going to, upcoming, next, (?<!for )coming, booked
    scheduled, confirmed
    \w+'ve, ha(?:s|ve) been, hope, hoping, join, invited?, save the date, see you
    takes? place, had to (?:cancel|call off|postpone), starts?, begins?, planned
    (?:can|could|would|should)(?! have|n't| not), let's, set (?:for|up), arranged, reserved
    look(?:ing)? forward, there's, sounds? (?:good|great|fine|perfect), works, suits
""")
# "since you joined on", "was taken on"
PAST_ACTION_BEFORE = compile_ending(r"""
    last (?:year|term|season|time|spring|summer|autumn|fall|winter)[^.\x01]*
    (?:joined|sent|received|took place|died|passed away|came|visited)(?: [\w']+){0,4} on
    (?:attended|went|met|wrote|spoke)(?: [\w']+){0,4} on
    (?:was|were) (?:last )?(?!scheduled|planned|booked|arranged|expected|moved)\w+(?:en|d|t) on
""")
# Enough only for a date that would be most of a year away: "the card you used on"
PAST_PARTICIPLE_BEFORE = compile_ending(r"""
    (?!scheduled|planned|booked|arranged|confirmed)\w+(?:ed|old|aid)(?: [\w']+){0,3} on
    (?:last|previous|prior) (?:visit|service|check|test|order|reading|appointment)s?(?: on)?
    (?:refunded|credited|compensated)\b[^\x01]{0,80} on
""")
PAST_VERB = compile_terms(r"""
    (?:i|we|you|they|it) (?!need|book|plan|schedul|arrang|decid|agre|settl|confirm|want|invit)\w+ed
""")
# What remains of an event that is over.
RECORD_WORDS = compile_terms("slides, recordings?, videos?, minutes, photos from, pictures from")
# "will be celebrated on" and "are invited to the wedding on" are not in the past tense.
PASSIVE_BEFORE = compile_terms(
    r"(?:be|is|are|am|\w+'re|been|getting|being|have|\w+'ve) (?:\w+ )?\w+ed"
)
PAST_FORM = compile_terms(r"[a-z]{3,20}(?<!e)ed")
# "I got tickets for Friday" looks ahead whatever its tense; "thanks for Friday" does not.
PURPOSE_BEFORE = re.compile(r"\A(?:(?!thank|sorry|apolog).)*\bfor (?:this |the )?\Z", re.DOTALL)
# A date that identifies a record: "our letter of 4 May", "the 4 May minutes".
ATTRIBUTE_BEFORE = compile_ending("of, the, your, our")

# Routines

HABIT_WORDS = compile_terms(r"""
    usually, normally, (?<!as )always, often, favou?rite, typically, continues
    (?<=\w )as (?:usual|normal)
""")
CONTRAST_WORDS = compile_terms("but, however, instead, this (?:week|month|time)")
OPENING_HOURS = compile_terms(r"""
    (?:opening|office|business|store|shop|kitchen|reception|cent(?:re|er)) (?:hours|times|timings)
    (?:service|building|showroom|their|new) (?:hours|timings), we open
    (?:our|normal|regular) (?:hours|times), (?:are|is|'re|lines|office|now|desk) open(?! for| to)
    (?<!be )open (?:daily|from|every|weekdays|mon\w*|7|seven), ^(?:\w+ )?hours(?=:), ^hours
    (?:staffed|trading|season|summer|winter|holiday) hours, available (?:seven|7) days
    ^(?:shop|store|depot|yard|showroom|bar|cafe|kitchen|reception) open
    weekdays, days a week, working (?:days|hours|pattern)
    (?:call|phone|ring|contact) (?:us|the|our), helpline, out of hours, box office
    customer (?:service|support|care), support is available
""")
# Mon-Fri
WEEKDAY_RANGE = re.compile(rf"\b{WEEKDAY}s?\.?(?: ?- ?| to | through | thru ){WEEKDAY}s?\b")

# Starts and ends

# "From 1 March" starts a period; it is an event only with a time or a recurrence.
PERIOD_START_BEFORE = compile_ending(r"from, starting(?: on| from)?, beginning(?: on)?, commencing")
END_VERB = r"(?:finish\w*|ends?|ending|return\w*|re-?open\w*|back|check(?:ing)?[ -]?out|collect\w*)"
END_DATE_BEFORE = compile_ending(rf"""
    (?:to|until|till|through|thru|-)(?: \x02+)?(?: on)?
    {END_VERB}(?: date| time)?(?: to \w+)?(?: is| at| by| around)?(?: \x02+)?(?: on)?
""")
# Before a date and a time, these tell when a stay or a camp is over.
CLOSING_WORDS = compile_terms(r"""
    finish\w*, ends?, concludes?, check[ -]?out, (?<=we )return
    (?:pick(?:ed)?[ -]?up|collect\w*)(?= (?:is|will|at|on|from|by)\b|:)
""")
# After one of these, "return" is a second journey and not the end of the first.
OUTWARD_LEG = compile_terms("outward, outbound, out, departing flight, flight, train")
TERM_WORDS = compile_terms("term, semester, school")

# Series

SERIES_START_WORDS = compile_terms(r"""
    from, start\w*, begin\w*, commenc\w+, first, resum\w+, back, kicks? off, effective, launch\w*
""")
WEEK_START_BEFORE = compile_ending(r"week (?:of|commencing|beginning|starting), w/[cb]")
SESSION = r"(?:class|session|lesson|training|practice|club|rehearsal|meeting)"
SERIES_END_BEFORE = compile_ending(rf"""
    (?:until|till|through|thru|to|up to|ending|ends?|finish\w*)(?: and including)?(?: on)?
    (?:last|final) (?:\w+ )?(?:one|day|date|week|{SESSION})(?: is| will be| being)?(?: on)?
    end date
""")
EXCEPTION_WORDS = compile_terms(rf"""
    except, excluding, apart from, other than, skipping, not on, break (?:on|for)
    half[ -]term(?= ?[(,:]| on| week)
    no (?:\w+ )?{SESSION}(?:e?s)?
""")
EXCEPTION_AFTER = compile_opening(rf"(?:is )?half[ -]term, no {SESSION}", separators=" \t:(-")
# "Classes are weekly"
FREQUENCY_BEFORE = compile_ending(
    r"repeats?, frequency, recur\w+, occurs, are, meets?, runs?, held"
)
