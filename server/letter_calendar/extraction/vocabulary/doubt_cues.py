"""Words that make an event uncertain, or show that it is being sold rather than announced."""

import re

from letter_calendar.extraction.patterns import compile_ending, compile_opening, compile_terms

# These count anywhere near the date.
TENTATIVE_WORDS = compile_terms(r"""
    tb[cad], to be (?:confirmed|decided|announced|determined|finali[sz]ed), provisional(?:ly)?
    tentative(?:ly)?, pencill?(?:ed|ing)?(?: \w+)? in, unconfirmed, not (?:yet )?(?:been )?confirmed
    (?:\w+'ll|to) confirm (?:the|nearer|closer|once|as soon|when|later|by|next), will confirm
    subject to (?:\w+ )?(?:confirmation|approval|availability|numbers), awaiting \w+, pending
    wait(?:ing)? ?list(?:ed)?, proposed (?:date|time), not (?:yet )?(?:final|definite|set in stone)
    (?:does|would|will|is) (?:that|this) (?:time |date |day )?(?:work|suit|ok|okay)[^.]{0,20}\?
""")
# These count only in the date's own sentence.
HEDGE_WORDS = compile_terms(r"""
    maybe, perhaps, possibly, probably, might, hopefully, hoping to, hope to, thinking (?:of|about)
    aiming (?:for|to), likely, depend(?:s|ing), could, how about, what about, propos\w+, suggest\w*
    (?:are|is) (?:you|anyone) (?:\w+ )?(?:free|around|available), (?:would|does) .* (?:work|suit)
    (?:i|we) can (?:do|offer), (?:i'm|i am|we're|we are) (?:free|available), shall we
    requested, estimated, expected, looking at, i (?:think|believe|guess), would (?:have|be on)
    assuming, provided that, as long as, unless
""")
# "If we get enough teams, the quiz is on Friday"
CONDITION_OPENING = compile_opening("if, should, once, supposing")
# Any negation in the date's own clause counts, except that of "don't forget".
NEGATION_WORDS = compile_terms(r"""
    (?:not|cannot|\w+n't)(?! (?:forget|miss|wait|to be missed|be late)), sorry, unfortunately, sadly
    unable, declined, unsuccessful, for example, e\.g, if you, missed, no need, sold out
    fully booked, scrapped, (?:off|full)(?=[.,!]|$), nobody, no[ -]one, withdraw\w*
    unavailable, (?:is|be|there's) no
""")
# In the date's own clause, these mark a deadline that the words beside the date did not.
DEADLINE_HINT = compile_terms(r"""
    deadline, last day (?:for|to), (?:voting|entries|applications|bookings)[^.\x01]{1,40} closes?
    (?:register|apply|pay|reply|sign up)(?: \w+)?: \x01+, must (?:be in|reach)
""")
OPTION_WORDS = compile_terms(r"""
    either, whichever, alternatively, options?(?: \w)?(?=:), one of (?:the|these), choose
    which (?:\w+ )?(?:suits?|works?|you|is best), available (?:slots|times|dates), preference
    (?:slots|times|dates) (?:are )?available, any of (?:the|these), prefer(?:red)?, availability
    pick (?:one|a)
""")
# "Tuesday at 10am or Thursday"
ALTERNATIVE_LINK = re.compile(r"[\x01\x02],? or\b|\bor (?:on |at |the )?[\x01\x02]|^or\b")
# The event is some way from the date that is named: "two weeks after", "the following"
OFFSET_BEFORE = compile_ending(r"""
    (?:days?|weeks?|months?|night|evening) (?:from|after|before), following, first, second, third
    eve of, (?:days?|weeks?|months?|night|evening) (?:after|before) (?:the|our|your)(?: \w+){1,3} on
""")
OFFSET_AFTER = compile_opening(r"""
    \w+ (?:weeks?|months?) (?:from|after|later), (?:of|in) (?:next|the following) month, after next
    (?:after|before|following) (?:the )?\x01+
""")
# The words of "ten past 7pm" that the time's own span leaves out.
TIME_OFFSET_BEFORE = compile_ending(r"""
    (?:five|ten|twenty|minutes?|mins?|hours?) (?:past|to|after|before)
""")
OTHER_WEEK = compile_terms(r"""
    (?:next|following|that) week, week (?:of|after|beginning|commencing|starting), w/[cb]
""")
SERIES_HINT = compile_terms(r"""
    \w+[ -]week (?:\w+ )?(?:course|block|term|programme|program|series), for \w+ weeks, thereafter
    (?:\d+|two|three|four|five|six|eight|ten) (?:\w+ )?(?:sessions|classes|lessons)
    repeats, recurring, first (?:meeting|session|class|lesson)
""")
# "British Summer Time", "3pm my time"
ZONE_WORDS = compile_terms(r"""
    times are local, time ?zone, utc
    (?:summer|standard|daylight|eastern|pacific|central|mountain) time
    \x02+ \(?(?!start|finish|lunch|tea|local|arrival|end|on|in|this|same|any)\w+ time
""")

PROMOTION_WORDS = compile_terms(r"""
    \d+ ?% off, save (?:up to )?(?:\d+ ?%|\x00+), \x00+ off, shop (?:now|the|our|all), buy now
    (?:promo|discount|coupon|voucher) code, use code, free (?:shipping|delivery|returns), deals?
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
    you (?:might|may) (?:also )?(?:like|enjoy|be interested), picked for you, more like this
    recommended (?:for you|events|shows), (?:events|shows|happening) near you, just announced
    (?:top|more|popular|similar|trending) (?:events|shows|picks|gigs), also on sale
    (?:fans|customers|people) also \w+
""")
