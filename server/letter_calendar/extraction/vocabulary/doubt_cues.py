"""Words that make an event uncertain, or show that it is being sold rather than announced."""

import re

from letter_calendar.extraction.grammar.vocabulary import CARDINAL
from letter_calendar.extraction.patterns import compile_ending, compile_opening, compile_terms

# These count anywhere near the date.
TENTATIVE_WORDS = compile_terms(r"""
    tb[cad], to be (?:confirmed|agreed|decided|announced|determined|finali[sz]ed)
    provisional(?:ly)?(?! licen| driv)
    tentative(?:ly)?(?! agenda| agreement), pencill?(?:ed|ing)?(?: \w+){0,2} in, unconfirmed
    (?:not|\w+n't|nothing(?: is|'s)?) (?:yet )?(?:been )?(?:confirmed|final|definite|set in stone)
    (?:not|\w+n't|nothing(?: is|'s)?) (?:yet )?(?:been )?(?:locked in|firm|certain|settled|100%)
    (?:\w+'ll|(?<!this )will) confirm(?! that), (?:not|\w+n't) (?:yet booked|booked yet)
    (?:yet|still|has|have|needs?|waiting (?:for|on)[^.]{1,40}) to confirm(?! your)
    subject to (?:\w+ )?(?:confirmation|approval|availability|numbers), awaiting \w+
    (?<!the )(?<!patent )(?<!their )(?<!'s )pending(?! at (?!the moment|present)| before| in)
    (?:chance|possibility|possible) that [\w ]{1,40} (?:cancell?ed|postponed|moved|rescheduled)
    wait[ -]?listed
    (?:are|you're|been \w+|are \w+ed) (?:on|to|in) (?:the|our|a) wait(?:ing)? ?list
    (?:proposed|possible|potential|suggested|candidate|likely) (?:dates?|times?|days|slots?)
    (?:date|time) (?:may|might|could) (?:still )?(?:change|move|slip)
    placeholder, soft hold, up in the air, request (?:has been )?received
    (?:does|would|will|is) (?:that|this) (?:time |date |day )?(?:work|suit|ok|okay)[^.]{0,20}\?
    (?:would|will|is) (?:that|this) (?:time |date |day )?(?:be )?(?:ok|okay|convenient|alright)
    is (?:that|this) (?:time |date |day )?(?:any )?(?:good|fine|suitable) (?:for|with) you
    how does (?:that|this) sound, (?:know|send(?: me| us)?|confirm|with) your(?: \w+'s?)? availab\w+
    (?:objections?|concerns?|problems?) (?:to|about|with) (?:th\w+|any of these) (?:dates?|times?)
    if (?:that|this) (?:time|date|day) (?:is no good|(?:does|is)(?: not|n't) (?:work|suit|good))
    (?:\w+'ll|will|about to) finali[sz]e (?:this|it|the (?:dates?|times?)), all but confirmed
    (?:this|it|(?:date|time)(?: and \w+)?) (?:is|are) (?:still )?(?:subject|liable) to change
    doodle(?:\.\w+| poll), when2meet
    vote (?:for|on) (?:an? |the |all |your )?(?:\w+ )?(?:dates?|times?)
    (?:this|that|it|which) (?:may|might|could) (?:\w+ )?(?:change|move|slip)(?! for| in)
    waiting (?:to hear|for (?:\w+ ){1,3}(?:approval|confirmation|answer|go-ahead))
    for (?:it|this|the \w+) to go ahead, that(?:'s| is) (?:only )?(?:if|assuming|provided)
    (?:received|reviewing) your (?:\w+ )?request, in touch to confirm, in your (?:basket|cart)
    (?:joined|added to|placed on) (?:the|our|a) wait(?:ing)?[ -]?list
    know (?:if|whether) [^.]{0,50}[\x01\x02] (?:works|suits|will work|is (?:ok|okay|convenient))
    suggest (?:an?|any) (?:different|other|alternative|better) (?:times?|dates?|days?)
    weather[ -]dependent, (?<!\()(?<![a-z] )weather permitting(?=\W*$)
""")
# In a list's introduction, these leave all of its entries open.
PROPOSAL_WORDS = compile_terms(r"""
    (?:proposed|possible|potential|suggested|candidate|likely|draft)(?: \w+)? (?:dates|times|slots)
    (?:proposed|suggested|draft|provisional|tentative) (?:schedule|calendar|timetable|programme)
    (?:provisional|tentative)(?:ly)?(?: \w+)? (?:dates|times), propos(?:e|ing), how about
    (?:i|we|\w+'d|would) suggest(?! (?:that|you|\w+ing)\b)
    thinking (?:of|about), ideas(?= for|:), pencill?ed
    (?:dates|times|days|slots) (?:under consideration|to choose from|(?:that )?(?:could|might) work)
""")
# Only a detail is open in "Speaker: TBC" and "tentative topics", and the event stands.
DETAIL_NOUN = compile_terms(r"""
    speakers?, presenters?, guests?, guides?, topics?, titles?, subject(?! to), themes?, abstracts?
    agenda, programme, program, line-?up, menu, food, catering, refreshments, lunch(?= is| will)
    prices?, costs?, fees?, (?<!your )(?:tickets|seats), seating, parking
    sponsors?, prizes?, another, others?
    (?:second|third|other|more|further|additional|lightning) talks?, talk \d, films?, opponents?
    links?, dial-in, rsvp, your (?:participation|attendance)
""")
# "Your place" and "your room" are the reader's booking.
VENUE_DETAIL_NOUN = compile_terms("location, venue, where, (?<!your )(?:room|place|space)")
SCHEDULE_NOUN = compile_terms("dates?, times?, days?, when")
# These count only in the date's own sentence.
HEDGE_WORDS = compile_terms(r"""
    maybe, perhaps, possibly, probably, (?<!you )might, may be(?= on| at| held| \x01), hopefully
    (?:\w+'m|\w+'re|am|are|was) thinking
    (?<!after )thinking (?:of|about), leaning
    hop(?:e|ing) to(?! see| have you| welcome), likely, depend(?:s|ing)
    could(?! (?:use|attend|join us|come|not)\b)(?<!if you could), like to target
    (?:i|we) could (?:attend|come)
    (?<!you )may be able, ideally, hoping for, one option, preferred (?:date|day|time), plan would
    (?:have|has) availability, if you want it, until (?:i|we) hear, subject to the \w+ \w+ing
    is any good
    (?<!we )(?<!\bi )(?<!you )would (?:go|run|start|begin|last|take place|be (?:held|from|at))
    (?:aim|shoot|try)(?:ing)? for, aiming to, targeting, (?<=\w )considering
    wonder(?:ing)? (?:if|whether)
    (?:my|our|one) (?:suggestion|proposal|preference)
    should be(?= on| at| \x01), any(?:one|body) up for
    (?:i'd|i would) like to (?:meet|schedule|set up|arrange|book), (?:open|free|clear) (?:on|in) my
    how about, what about, propos(?:es?|ing), (?<!the )proposed(?! by)
    suggest(?:s|ed|ing)?, let's say
    (?:trying|attempting) to (?:set|schedul|arrang|organi|get|put|find)\w*, if (?:at all )?possible
    looks like (?:it|the \w+) (?:will|is), looking to be, possible (?:meeting|call|date|time)
    (?:your|\w+'s?) availability
    (?:would|will) you be (?:able|free|available), can (?:you (?:do|make)|we (?:meet|do|talk|say))
    (?:if|whether) (?:you|s?he|they)(?: are| is|'re| would be| will be) (?:free|available)
    (?:is|are) (?:free|available) (?:to (?:meet|talk)|for an? (?:call|meeting|chat))
    weather permitting, (?:subject|liable) to change
    (?:\x01+|\x02+) (?:would|could|should) (?:work|suit)
    (?:check|ask|confirm)(?:ing)? whether, (?:checking|asking) if, any chance, (?:was|were) hoping
    (?:just|to) (?:double-?)?check(?:ing)?(?= that| the| it| we| you)(?=[^.]{1,60} still\b)
    (?:are|is) (?:you|anyone) (?:\w+ )?(?:free|around|available), (?:would|does) .* (?:work|suit)
    (?:i|we) can (?:do|offer), (?:i'm|i am|we're|we are) (?:free|available), shall we
    (?<!are )(?<!as )(?<!is )requested, estimated, (?<!re )expected
    looking at, i (?:think|believe|guess)
    (?:if|whether) (?:you|anyone)(?: would|'d| might) be, (?:first|next|earliest) available
    would (?:have|be on|be \x01+), assuming, provided that, as long as, unless
""")
# "If we get enough teams, the quiz is on Friday"
CONDITION_OPENING = compile_opening("if, should, once, supposing")
# "If you are interested" is a condition on the reader's attendance, and not on the event.
INVITATION_OPENING = compile_opening(r"""
    if (?:you|anyone)(?:'re|'d| are| is| would)? (?:interested|plan\w*|(?:like|want|wish) to)
    if your (?:child|son|daughter)
""")
# An auxiliary before its subject opens a question, with or without a question mark.
QUESTION_OPENING = re.compile(
    r"(?:(?:hi|hey|hello|so|and|but|also|btw|ok|sorry|quick question)(?:(?: \w+)?[,:]| -)? )?(?:"
    r"(?:is|are|was|were|would|could|can|will|shall|do|does|did|has|have)(?:n't)? "
    r"(?:it|there|this|that|i|we|you|they|s?he|anyone|anybody|everyone)\b(?! (?:please|kindly)\b)"
    r"|(?:is|are|was|were|would|will|does|did|has)(?:n't)? (?:(?:the|our|your|my)\b|[\x01\x02])"
    r"|is [\w' ]{1,30} still\b|(?:who's|who is|anyone|you) (?:up|free|in) for\b|why don't we\b"
    r"|(?:what time|when|where) (?:is|are|does|do|shall) |(?:anyone|you) (?:going|coming) to\b"
    r"|(?:can|could|would) (?!all|every)\w+ (?:come|make|like to|join)\b"
    r"|(?:fancy|wanna|want to) (?:an?|some|go|come|meet|grab|get|\w+ing|lunch|dinner|coffee)\b)"
)
QUESTION_TAG = re.compile(r", (?:right|correct|yes|yeah|(?:is|are)(?:n't)? (?:it|we|you))\W{0,3}\Z")
# Before a coming date, this gives a former plan: "The meeting was on"
FORMER_PLAN_BEFORE = compile_ending(r"(?:was|were|had been|used to be)(?: at \x02+)? on")
CONFIRMING_OPENING = compile_opening(r"yes, yep, (?:sure|great|perfect)(?! \w), booked, confirmed")
# "Can you help?" is an appeal, and "Can you do lunch?" a proposal.
APPEAL_OPENING = compile_opening("(?:can|could) you(?! do| make| meet)")
RHETORICAL_OPENING = compile_opening("why not, did you know, have you heard")
# "If you are free" and "if you like," leave the event open; "if you like jazz" does not.
NO_CHOICE = r"(?![^,.]{0,30}\b(?:free|available|agree|prefer|(?:like|want|wish)(?=[,.]))\b)"
NO_QUERY = r"(?![^.]{0,200}\?)"
# An opening clause that addresses the reader, and says nothing about the event.
PREAMBLE = re.compile(
    r"(?:if your?|for (?:those|anyone|all)|in case you|as you|just so"
    r"|(?:sorry|apologies) (?:for|about|if))"
    rf"\b{NO_CHOICE}[^,\x01\x02]{{0,120}}(?:[,:]| but)|why not\b"
)
# After the date, these start a clause or a name that says something else than when it is.
DIGRESSION = re.compile(
    rf"\b(?:(?:and|so) (?:we|you|they|there|all|everyone)|where|to discuss|(?:en)?titled)\b"
    rf"{NO_QUERY}"
    rf"|\bso why not\b|\bnot (?:at|in) |\bif you\b{NO_CHOICE}{NO_QUERY}|\b(?:to|until|till) \?"
    r'|(?::| ") ?(?!not |maybe|probably|is th|does|can |could )(?=\w+ \w)'
)
# Any negation in the date's own clause counts, except that of "don't forget".
NEGATION_WORDS = compile_terms(r"""
    (?:not|cannot|\w+n't)(?! (?:forget|miss|wait|to be missed|be late|sure who))(?<!who can't)
    sorry(?! (?:for|about) (?!\w+ing )|\)), unfortunately, sadly
    unable, declined, unsuccessful, for example, e\.g, missed, no need, sold out
    cancel, postpone, fully booked, scrapped, nobody, no[ -]one, withdraw\w*
    (?:(?<!drop )(?<!kick )(?<!-)(?<!signed )off|full)(?=[.,!]|$), unavailable, (?:is|be|there's) no
""")
# In the date's own clause, these mark a deadline that the words beside the date did not.
DEADLINE_HINT = compile_terms(r"""
    deadline, last day (?:for|to), (?:voting|entries|applications|bookings)[^.\x01]{1,40} closes?
    (?:registration|booking|voting|sign-?up)\b[^.\x01]{0,40} ends
    (?:register|apply|pay|reply|sign up)(?: \w+)?: \x01+, must (?:be in|reach)
""")
OPTION_WORDS = compile_terms(r"""
    either, whichever, alternatively, options?(?: \w)?(?=:), choose, pick (?:one|a), preference
    (?:attend|join|come to|register for|sign up for) (?:just |only )?(?:one|any) of
    (?:one|any) of (?:these|the (?:\w+ )?(?:following|dates|times|slots|sessions))
    which (?:\w+ )?(?:suits?|works?|is best|you(?:'d| would)), available (?:slots|times|dates)
    (?:slots|times|dates) (?:are )?available, prefer(?:red)?, (?:have|has|our|my) availability
    (?:book|attend|come to) (?:just |only )?one, (?:come|attend) once, same (?:content|material)
""")
# A sentence that opens with one of these offers its date in place of the previous one.
ALTERNATIVE_OPENING = compile_opening("otherwise, alternatively, failing that, if not, or")
# "Tuesday at 10am or Thursday"
ALTERNATIVE_LINK = re.compile(
    r"[\x01\x02],? or\b(?! (?:watch|join|view|listen|dial|call|tune|follow|online|via)\b)"
    r"|\bor (?:on |at |the )?[\x01\x02]|^or\b"
)
# The event is some way from the date that is named: "two weeks after", "the following"
ORDINAL_TERMS = "following, first, second, third"
ORDINAL_BEFORE = compile_ending(ORDINAL_TERMS)
OFFSET_BEFORE = compile_ending(rf"""
    (?:days?|weeks?|months?|night|evening) (?:from|after|before), {ORDINAL_TERMS}
    eve of, (?:a|one|two|three) months? on
    (?:days?|weeks?|months?|night|evening) (?:after|before) (?:the|our|your)(?: \w+){{1,3}} on
""")
OFFSET_AFTER = compile_opening(r"""
    \w+ (?:weeks?|months?) (?:from|after|later), (?:of|in) (?:next|the following) month, after next
    (?:after|before|following) (?:the )?\x01+, after this one, of (?:half[ -]term|the long weekend)
""")
# After a weekday, the word that can be a misspelled month: ", Nobember 15th"
MONTH_POSITION_AFTER = re.compile(
    r"[ ,.]{1,3}(?:\d\d?(?:st|nd|rd|th)? )?(?:of )?(?P<word>[a-z]{3,11})\b(?:\.? \d)?"
)
# The words of "ten past 7pm" that the time's own span leaves out.
TIME_OFFSET_BEFORE = compile_ending(r"""
    (?:five|ten|twenty|minutes?|mins?|hours?) (?:past|to|after|before)
""")
OTHER_WEEK = compile_terms(r"""
    (?:next|following|that) week(?:end)?, week (?:of|after|beginning|commencing|starting), w/[cb]
""")
SERIES_HINT = compile_terms(rf"""
    \w+[ -]week (?:\w+ )?(?:course|block|term|programme|program|series), for \w+ weeks
    repeats(?= every| each| weekly| monthly| on|:)
    (?<!year )(?<!grade )(?:\d+|{CARDINAL})(?<!one) (?:\w+ )?(?:sessions|classes|lessons)
    (?:\x03|weeks?|months?) thereafter, recurring, \x03+ after that
    same time (?:\x03+|each|every|until|the following|the week), rest of (?:the )?term
    there (?:are|will be) \w+ (?:in (?:total|all)|altogether), (?:days|weeks) (?:later|apart)
    (?:continues?|carr(?:y|ies) on) (?:\w+ )?(?:to|until|till) (?:the end|easter|christmas|half)
    first (?:session|class|lesson|meeting(?= of))(?! of the (?:new )?year)
""")
# A series has breaks whose dates these do not give.
UNDATED_BREAK = compile_terms(r"""
    term[ -]time only, (?:no|not|except|excluding|apart from)(?: \w+){0,4} (?:half.term|holidays)
""")
# "British Summer Time", "3pm my time"
ZONE_WORDS = compile_terms(r"""
    times are local, time ?zone, utc, local time in, timings are \w{1,3}t
    (?:summer|standard|daylight|eastern|pacific|central|mountain) time
    \x02+ \(?(?!start|finish|lunch|te[ae]|game|local|arrival|end|on|in|this|same|any)\w+ time
""")

PROMOTION_WORDS = compile_terms(r"""
    \d+ ?% off, save (?:up to )?(?:\d+ ?%|\x00+), \x00+ off, shop (?:now|the|our|all), buy now
    (?:promo|discount|coupon|voucher) code, use code, free (?:shipping|delivery|returns)
    (?:best|great|hot|top|daily|exclusive|amazing|latest|more|today's|holiday|special) deals?
    deals? (?:of the|ends?|on|from)
    (?:sale|offer)s? (?:ends?|starts?|valid|runs|expires), while (?:stocks?|supplies) lasts?
    limited[ -]time, flash sale, clearance, black friday, on sale, pre-?sale, at checkout, cashback
    (?:special|exclusive) offers?, upgrade (?:for|now|today), (?:for|from) (?:just|only) \x00+
    (?:fares?|prices?) from, blackout dates, pre-?order, (?:double|triple) points, order now
    new arrivals, bonus points, best ?sellers?
""")
BOOKED_WORDS = compile_terms(r"""
    your (?:booking|tickets?|reservation|appointment|registration), confirm(?:ed|ation)
    you(?:'re| are) (?:registered|booked|going)
""")
# What follows this was not booked by the reader.
RECOMMENDATION_WORDS = compile_terms(r"""
    you (?:might|may) (?:also (?:like|enjoy|be interested)|(?:like|enjoy)(?=\W*(?:\n|$)))
    picked for you, more like this
    recommended (?:for you|events|shows), (?:events|shows|happening) near you, just announced
    (?<!most )(?:top|more|popular|similar|trending) (?:events|shows|picks|gigs), also on sale
    (?:fans|customers|people) also \w+
""")
# An event that often starts before dawn.
EARLY_EVENT = compile_terms(
    "taxi, cab, transfer, shuttle, pick-?up, parking, flight, ferry, sunrise"
)
