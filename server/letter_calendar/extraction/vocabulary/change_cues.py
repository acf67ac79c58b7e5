"""Words that announce a move or a cancellation."""

import re

from letter_calendar.extraction.grammar.vocabulary import MOVE_VERB
from letter_calendar.extraction.patterns import (
    compile_ending,
    compile_opening,
    compile_terms,
    join_terms,
)
from letter_calendar.extraction.vocabulary.event_nouns import SPECIFIC

# Words that may stand between a cue and its value, short of a full stop or another date.
GAP = r"[^.\x01]{0,50}"
# After "to" or "we", these are verbs and not nouns.
MOVE_INFINITIVE = r"(?:(?<=to )|(?<=we ))(?:shift|bump|defer|delay|swap)"
MOVE = rf"(?:{MOVE_VERB}|{MOVE_INFINITIVE}|swapped|reset|moves|preponed|slipped)"
# A move to a place or a product leaves the start as it is.
NOT_TO_PLACE = (
    r"(?!(?: (?:our|the) \w+| from(?: [a-z'-]+){1,4})? (?:in)?to (?:the |an? |our )?"
    r"(?!(?:the|an?|our|morning|afternoon|evening|following|next|later|earlier|start|begin)\b"
    r"|(?:new|different|another) (?:date|day|time|slot))[a-z])"
)
# "Moved her up" and "moving up to Level 4" are about a pupil, and "moved upstairs" about a room.
NOT_PROMOTION = (
    r"(?!(?: him| her| them| you)? up\b(?! to (?![a-z])| by| from)| \w{2,4}stairs| house)"
)
# "We are moving" and "Moving Friday's class" state a move; "a talk on moving house" does not.
STATED_MOVE = (
    rf"(?<!your )(?<!the )(?:(?!\w+ing\b)|^|(?<=is )|(?<=[a']re )|(?<=[a']m )|(?<=be )){MOVE}"
    rf"(?! \w+ minds?| on\b| in\b){NOT_PROMOTION}{NOT_TO_PLACE}"
)
SCHEDULED = join_terms(r"""
    on(?! sale| for), at, set, scheduled, planned, due, expected, going, happening, being
    taking place
    meeting, starting, playing, leaving, departing, arriving, coming, running, from, between, in
""")
# The "now" of "book now at" is no change.
NOT_IMPERATIVE = r"(?<!up )(?<!rsvp )(?<!register )(?<!book )(?<!buy )(?<!apply )(?<!tickets )"
# "Is now on the website" gives no new date.
NOT_AT_LOCATION = r"(?!(?:on|at|in) (?:the|our|your) (?!new|later|earlier|following)[a-z])"
VALUE_NOUN = r"(?:\w+ )?(?:date|time|day|appointment|booking|slot|details|delivery|departure)"

# "has been moved to", "rebooked your install for", "New date:"
NEW_VALUE_BEFORE = compile_ending(rf"""
    {STATED_MOVE}\b[^.]{{0,80}}\b(?:to|for|until|till)(?: the)?(?: \x02+)?(?: on)?
    (?:will|we'll) now\b(?! (?:be )?(?:able|available|taking|accepting)){GAP}
    (?:is|are|it's) now(?: (?:{NOT_AT_LOCATION}{SCHEDULED}\b|[\x01\x02]){GAP}| the| this| an?)?
    {STATED_MOVE}\b[^.]{{0,60}}\bnow
    {NOT_IMPERATIVE}now {NOT_AT_LOCATION}(?:be|on(?! to| sale| for)|at|takes?|starts?)\b{GAP}
    ^\W{{0,3}}(?:new|now)[:\t]{GAP}
    ^\W{{0,3}}now(?= \Z)
    (?:later|earlier) than (?:\w+ )?(?:planned|advertised|announced|scheduled),?(?: on| at)?
    (?:new|revised|rescheduled|rearranged|updated|correct|replacement) {VALUE_NOUN}\b{GAP}
""")
# " at 7pm instead."
NEW_VALUE_AFTER = re.compile(
    r"[^.,\x01]{0,30}\binstead(?:[.!?]|\Z| to | of (?:the|our) usual (?:da|ti))"
    r"|[^.,\x01]{0,30}\x02 (?:instead of|rather than) \d\d?\b"
)
# "moved from", "originally scheduled for", "rather than"
OLD_VALUE_BEFORE = compile_ending(rf"""
    {MOVE}\b[^.]{{0,70}}\bfrom(?: the)?(?: \x02+ on)?
    (?:instead of|rather than|(?<!or )not)(?: on| at| the usual)?(?: \x02+ on)?
    (?:originally|formerly|(?<!\bas )(?<!\bour )previously)(?! of| from| an? )\b{GAP}
    (?:original|previous|old) {VALUE_NOUN}\b{GAP}
    (?:was|were) (?:due(?! back)|scheduled|planned|booked|meant|supposed|going)\b{GAP}
    (?:can no longer do|(?:can't|cannot|can no longer) make)(?: the)?(?: \x02+ on)?
    ^original \w+[:\t]{GAP}
    \x02\W was, (?:^\W{{0,3}}|\()was\b{GAP}
    (?:^\W{{0,3}}|\()(?:previous|original|old)(?=[:\t]| ?$| \W| start| end| depart| arriv){GAP}
""")
# "Previous flight details", "Your new appointment is:"
VERSION_HEADING = re.compile(
    r"(?:your |the )?(?:(?P<old>previous|original|old)|new|updated|revised|rescheduled) "
    r"(?:(?:(?:flight|appointment|booking|itinerary|schedule|date|time|details|and|is|was) ?){1,4}"
    r":?|(?:[\w/]+ ){0,3}(?:dates?|times?)\b[\w/& ]{0,25}:)"
)
AUXILIARY = r"(?:been|be|is|are|was|has|have|\w+'ve|\w+'s|had to|having to) (?:now |being )?"
OUR_EVENT = (
    rf"(?:the|our|your) (?:\w+ ){{0,2}}(?:date|day|time|meeting|appointment|{SPECIFIC})"
    r"(?! location| room| venue)"
)
SHIFT_AFTER = r"(?= ?[.!]| an? | by | to | half| one| two)"
MOVE_WORDS = compile_terms(rf"""
    {AUXILIARY}mov(?:ed?|ing)(?! since| premises| on to| in| away){NOT_PROMOTION}{NOT_TO_PLACE}
    {AUXILIARY}(?:re-?schedul(?:ed?|ing)|re-?arranged?|re-?booked)
    {AUXILIARY}(?:brought forward|put back|pushed back), rescheduled, rearranged
    (?:time|date|schedule) (?:changes?|has changed|adjustment), changed: (?:time|date)
    (?:had|have|having|decided|forced) to (?:\w+ly )?(?:change|move|alter|adjust) {OUR_EVENT}
    (?:i|we|\w+'ve|have) (?:moved|changed) the (?:date|day|time), moving it up
    (?:will|\w+'ll|let's) (?:move|push|shift) (?:it|this|{OUR_EVENT}) (?:back )?to [\x01\x02]+
    (?:date|time|day)\b[^.]{{0,50}} (?:has|have|been) changed
    (?:appointment|booking|reservation|flight|this event)\b[^.]{{0,50}} (?:has|been) changed
    change (?:of|to|in) (?:the |your )?(?:\w+ )?(?:date|time|appointment|booking|flight)
    change (?:of|to|in) (?:the |your )?(?:schedule|plans?)
    (?:push|mov)(?:e|ed|ing) (?:it|this|the \w+) (?:back|forward){SHIFT_AFTER}
    (?:bringing|brought) (?:it|this) forward, putt?(?:ing)? (?:it|this) back(?= an? | by | until)
    (?:the|(?<!at )an?) (?:earlier|later) (?:start |kick-?off )?time
    the postponed(?=[^.]{{1,40}} will)
    (?:date|time|day) changed, ^\W?re-?scheduling, (?<=\w )moved(?=[!.]?$), moved(?=:)
    (?:starts?|begins?|be) (?:\w+ ){{1,3}}(?:later|earlier)(?=,? at)
    (?<!is the )new (?:date|time|start time), (?<=- )new day
    (?:^\W?|an? |\w+: |date |time )correction
""")
REPLACEMENT_WORDS = compile_terms(r"""
    new, instead, re-?booked, re-?scheduled, re-?arranged, replacement, now
""")
POSTPONEMENT_WORDS = compile_terms(r"postpon\w+, moved?, changed?, put back, delayed, deferred")
# "It will be held on", after a postponement.
SAME_EVENT_OPENING = compile_opening(r"it, it'll, it's, we will, we'll, the \w+ will")
PLAIN_NOT = r"(?<!do )(?<!does )(?<!may )(?<!might )(?<!can )not"
NOT = rf"(?:will not|(?:wo|is|are)n'?t|{PLAIN_NOT}|no longer)(?: be)?"
ROUTINE_NOUN = join_terms(r"""
    training, practice, class, lesson, session, club, rehearsal, meeting, match, game, choir, yoga
    swimming, football, scouts, cubs, brownies, seminar, colloquium, lecture, service, meet-?up
""")
OCCASION = rf"(?:{ROUTINE_NOUN}|{SPECIFIC}|talk|event|show|call)(?= (?:on )?\x01)"
# "Will be rescheduled" with no date after it calls the event off.
NO_NEW_VALUE = r"(?![^.]{0,80}\b(?:to|for|until) (?:the )?[\x01\x02]| on \x01)"
# "The cancelled class" and "the class that was cancelled" name an earlier occasion.
NOT_ATTRIBUTE = r"(?<!the )(?<!\ba )(?<!for )(?<!only )(?<!that was )(?<!which was )"
# In "someone must have cancelled" and "our speaker just cancelled", a person withdrew.
NOT_PERSON = r"(?<!\bhas )(?<!must have )(?<!someone )(?<!speaker )(?<!speaker just )"
BOOKINGS = join_terms("rsvps, tickets, orders, seats, bookings, appointments, registrations")
CANCELLATION_WORDS = compile_terms(rf"""
    {NOT_ATTRIBUTE}{NOT_PERSON}cancell?ed(?! {BOOKINGS})
    has cancell?ed(?![,.]| on| due| so), put on hold, (?:is|been) vacated
    {NOT_ATTRIBUTE}postponed(?! from)
    (?:let's|will|\w+'ll|please) (?:cancel|postpone|scrap) (?:the|our|my|this|\x01+)
    (?:let's|will|\w+'ll) (?:cancel|postpone)(?=[.,!]|$)
    (?:be|been|is|are) (?:suspended|deferred|shelved) (?:until further notice|indefinitely)
    (?:will|to|must) be re-?scheduled{NO_NEW_VALUE}
    (?:had|has|have|having|needs?) to re-?schedule{NO_NEW_VALUE}(?=[^.]{{0,60}}\x01)
    (?:remove|delete|take|strike)\b[^.]{{1,80}} (?:from|off) your (?:calendars?|diar(?:y|ies))
    (?<=[\x01\x02] )is no longer (?:needed|necessary|required), {NOT} occur(?:ring)?
    no longer available for your, can(?:no|')t go ahead(?! without)
    (?:unable|(?:not|won't) (?:be )?able) to (?:hold|run|host|stage|have) (?:the|our|this|\x01+)
    decided (?:not to (?:go ahead|hold|run|proceed)|against (?:holding|running))
    there (?:will not|won't) be (?:an?|any) (?:\w+ )?{OCCASION}
    (?:are|\w+'re) skipping
    {NOT} (?:have|having|hold|holding) (?:an? |the |our )?(?:\w+ )?{OCCASION}
    ^\W?cancel(?:l?ing)?(?=:), (?<=\w )(?<!free )cancell?ation(?=$)
    been (?:withdrawn|scrubbed|scrapped|axed|canned), call(?:ed|ing)? (?:it )?off
    (?:rained|snowed|washed) (?:out|off), rain ?check
    removed from (?:the|our|your) (?:diary|calendar)
    can(?:no|')t (?:make|come|host)\b[^.]{{0,60}} (?:after all|any ?more(?!\?| \w+s\b))
    pull(?:ed|ing)? the plug, the postponement of, ^\W?cancell?ation(?=:| -| notice)
    cancellation (?:of|confirm\w+)
    (?:is|are|\w+'s)(?: now| all)? off(?= ?[.!,]| ?$| \x01| due| because| as| and| now| after all)
    (?:not|\w+n't) on (?:any ?more|after all), ^\W?off(?=:)
    (?:had|has|have|having|decided|needs?|forced|decision|call|going) to (?:cancel|postpone|scrap)
    (?:must|are|is|be|\w+'re|am|i'm) (?:cancel|cancell?ing|postponing|scrapping|canning|axing)
    {NOT} (?:tak\w+ place|go(?:ing)? ahead|run(?:ning)?|happening|held(?! at| in)|meet(?:ing)?)
    {NOT} (?:given(?=[,.]| on| as| this| due| \x01)|proceed(?:ing)?)
""")
NOT_REQUIREMENT = r"(?! fee| experience|(?: is| are)? (?:needed|required|necessary))"
# "No training next Wednesday"
NO_EVENT = re.compile(
    rf"\bno (?:[\w'-]+ ){{0,2}}?(?:{ROUTINE_NOUN}(?:e?s)?\b{NOT_REQUIREMENT}"
    rf"|(?!school|lunch|dinner|breakfast|drinks|coffee){SPECIFIC}s?(?= (?:on |this |next )?\x01))"
)
# A subject such as "No quiz night"
NO_EVENT_SUBJECT = re.compile(
    rf"no (?:[\w'-]+ ){{0,2}}?(?:{ROUTINE_NOUN}|{SPECIFIC})(?: night)?\W*"
)
# A subject is too short for a verb's auxiliary: "Talk moved to Friday", "Revised date".
SUBJECT_CANCELLATION = compile_terms(r"""
    (?<!free )cancell?ation(?= ?[:-]|$), canc(?:le|al+e|el+)d, post(?:[ -]po|pho)ned
""")
SUBJECT_MOVE = compile_terms(r"""
    re-?s[ch]{1,2}e?d\w{1,4}ed, (?:moved|changed|pushed|switched|put back) to (?:the )?[\x01\x02]+
    (?:revised|amended|corrected|updated) (?:date|time|start time), brought forward, pushed back
""")
# With one of these, a sentence reports the change of an earlier occasion.
HISTORY_WORDS = compile_terms(r"""
    (?:was|were|had been) \w+ (?:last (?:week|month|year|time|term)|in (?:19|20)\d\d)
    last (?:week|month|year|time|term|season)(?:'s)?(?: [\w']+){1,4} (?:was|were|had)
""")
# A change with one of these is about a later occasion than the one announced.
LATER_OCCASION = compile_terms(
    r"after (?:this|that)(?: one)?(?= are| is| will| ha), the following (?:week|month)"
)
NEXT_WEEK = compile_terms("next (?:week|month)")
THIS_WEEK = compile_terms("this week")
# With one of these, a sentence only allows for a change.
CONDITION_WORDS = compile_terms(r"""
    if, unless, should (?:you|the|it|we), in (?:the )?(?:\w+ )?(?:event|case) (?:of|that), in case
    otherwise, rarely, late (?:arrivals?|\w+s (?:will|may|are))
    (?:cancell?ation|refund|booking|our|the) policy, (?:chance|possibility|possible) that
    (?:may|might|can|could|cannot|can't|must) be, less than, fees?, charged?, within \d+ \w+
    (?<!\bi )(?<!\bwe )(?<!\band )(?<!\bso )(?:need|wish|want|like) to (?:cancel|reschedule|change)
    hours'? notice, after \x02+
    (?:not|\w+n't) (?:been )?(?:cancell?ed|changed|moved), never(?! mind), rain date
    reserves? the right, unclaimed, unpaid, automatically, deadline
    will be \w+ (?:for lack|without), any (?:\w+ )?(?:changes?|cancell?ations?)
    for (?:\w+ )?(?:changes|cancell?ations), change (?:of|in) plans?(?=\?)
""")
# After a cancellation, a date with one of these is the one that stands.
STANDING_WORDS = compile_terms(r"""
    (?:our|the) next, as (?:usual|normal|planned), still, go(?:es|ing)? ahead, resum\w+, see you
    (?:are|'re|be) back
""")
# A sentence with one of these can be about the event of an earlier sentence.
BACK_REFERENCE = compile_terms(r"""
    it, this, that(?! day| morning| afternoon| evening| night| week), we, event, appointment
    booking, session, meeting, trip, tour, performance
""")
SCHEDULE_REFERENCE = compile_terms(r"""
    it, (?<!at )this, dates?, (?<!this )times?, day, plans?, schedule, \x01+, event, meeting
    appointment, booking, session
""")
# Beside the verb of a change, these stand for the event or for one of its details.
CHANGED_THING = compile_terms(r"""
    (?<![\w,] )(?:cancell?ed|postponed|re-?scheduled|moved)(?=[:!]| -)
    it(?:'s)?, this(?! year), that's, dates?, times?, (?<!that )day, venue, room, location, plans?
    schedule
    the following, below
    \x01+, \x02+, to (?:cancel|postpone|re-?schedule|re-?arrange)(?=[.,!]|$| (?:due|as|because|for))
""")
