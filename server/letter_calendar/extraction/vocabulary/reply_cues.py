"""Words with which a reply accepts, refuses or changes what it quotes."""

import re

from letter_calendar.extraction.patterns import compile_ending, compile_terms, split_terms

ACCEPTANCE = compile_terms(r"""
    works?, suits?, fine, good, great, perfect, ideal, ok(?:ay)?, best, better, it is, see you
    let's, say, confirm(?:ed)?, booked, yes, (?:can|could) do, how about, what about, same time
""")
REFUSAL = compile_terms(r"""
    can(?:no|')t, (?:does|wo|is)n't, not (?:free|good|available|possible), no good, busy, away
    unable, tied up, (?:is|'s) (?:out|bad|tight|tricky|difficult), conflicts?, clash(?:es)?
    not(?= (?:at |on )?$), (?:i|we) (?:already )?have (?:an?|another)(?! (?:free|open|slot|room))
""")
CLAUSE_BREAK = re.compile(r"[,;]|\b(?:but|so|though)\b")
NEW_TIME_WORDS = compile_terms(r"""
    make (?:it|that) \x02+, instead, (?:push|move|shift|bump|change|bring)\w* (?:it|this|that|us)
    (?:now|actually) (?:starts? |starting )?(?:at )?\x02+, rather than, not (?:at )?\x02+
    should (?:be|read|say|have (?:said|been|read))(?: at)? \x02+, i meant?, correct(?:ion|ed)?
""")
SAME_TIME = compile_terms(
    r"same (?:time|slot|hours), time (?:is|stays|remains) (?:the same|unchanged)"
)
# "The second one works"
RANK = re.compile(
    r"\bthe (?:(?P<first>first|former|earlier)|(?P<second>second)|(?P<last>last|latter|later))"
    r" (?:one|option|slot|date|time|works|suits|is|please)\b"
)
# The writer's own movements: "I'm in Leeds on Friday", "my train gets in at 2pm".
PERSONAL_WORDS = compile_terms(r"i, i'm, i'll, i've, my")
# With one of these, even a sentence in the first person is about the quoted event.
REFERENCE_WORDS = compile_terms(r"""
    it, it's, this(?= is| has| will| was| to| back| for \x01), meant?, think, thought, believe
    see you, instead, actually, moved?, changed?, correct\w*, let's
""")
# "It starts at", "the meeting is scheduled for"
START_STATEMENT_BEFORE = compile_ending(r"""
    (?:is|be|it's|starts?|begins?|starting|beginning|meet|scheduled|set) (?:at|for|from)
    time(?: is)?
""")
# These say that the event stands and that someone is going.
COMMITMENT = compile_terms(r"""
    see (?:you|ya), count \w+ in, be there, (?:i'm|we're) (?:in|there), look(?:ing)? forward to
    (?:works?|fine|good|great) (?:for|with|by) (?:me|us), (?:that|\x01+|\x02+) (?:works|suits|it is)
    (?:love|plan|planning) to (?:come|attend), sounds (?:good|great|fine), confirmed, yes please
    can(?:no|')t wait
""")
# The announcement is sent again, unlike in "Thanks for the reminder" and "Remind me".
REMINDER = compile_terms(r"""
    (?<!the )(?<!your )reminder, remind (?:you|everyone|all), (?:don't|do not) forget
""")
# "We'll bring a cake" and "The price includes tea" presuppose the event.
PRACTICAL_DETAIL = compile_terms(r"bring(?:ing)? (?:an?|some|your), includes")
# These acknowledge an announcement or pass it on, but can also open a refusal.
ACKNOWLEDGEMENT = compile_terms(r"""
    yes, yeah, sure, ok(?:ay)?, perfect, thanks?, great, lovely, brilliant, excellent, noted, got it
    fyi, (?:see )?(?:below|attached|details)
    (?:in|on|to) (?:the|my|our|your) (?:calendar|diary), adding, sign up, rsvp
""")
# The other words of a confirmation, apart from its dates, its times and the event's names.
CONFIRMATION_WORDS = frozenset(
    split_terms("""
        a, the, this, that, that's, it, it's, our, your, i, we, i'm, we're, i'll, we'll, me, us, you
        all, everyone, both, and, to, of, on, at, in, for, is, are, am, will, just, so, i'd, we'd
        would, please, put, seeing, there, then, fine, good, works, suits, confirm, confirming
        many, very, much, cheers, regards, kind, best, wishes, still, going, ahead, reminder, invite
    """)
)
# "Hi Ann," and "Thanks Ann!"
SALUTATION = re.compile(r"\b(?:hi|hello|hey|dear|thanks|thank you|cheers) \w+(?=[,.!]|$)")
# Negation, contrast, regret, doubt and words for another time. Most refusals and changes have one.
RESERVATION_WORDS = compile_terms(r"""
    (?:not|cannot|\w+n't|cant|wont)(?! (?:forget|wait|already|miss)), no(?! prob| worr)
    never, unable, but, however, (?:al)?though, instead, rather, actually, anyway, only, except
    sorry, apolog\w+, unfortunately, sadly, afraid, shame, pity, regret\w*, wish, maybe, might
    (?:would|\w+'d) have, perhaps, probably, hopefully, if(?! you| any), provided(?= \w), try
    (?:is|are|it's|we're) now, now (?:at|in|on), (?:was|were|is|be) (?:full|closed)
    off, away, busy, ill, sick
    next (?:time|one|week|month|year), that (?:day|night|evening|week|weekend), another, different
    later, earlier, mov(?:e|ed|ing), chang\w+, switch\w*, swap\w*, online
    check, depend\w*, miss, clash\w*, declin\w+, enjoy, have (?:fun|a \w+ time)
""")
# The writer's own plan is what is cancelled: "my train".
OWN_PLAN = compile_terms(r"my \w+")
# With a word for a place, these correct the event's location.
RELOCATION_WORDS = compile_terms(r"""
    now, not (?:in|at|the), instead, new (?:room|venue|address|location|hall|pub|place)
    moved?, changed?, correct\w*, actually
""")
# The "Crown" of "at Crown House" and "booked The Crown", and the "pub" of "see you at the pub"
LOCATION_NAME = re.compile(
    r"(?:\b(?:at|in|booked) (?:the )?(?=[A-Z])|\w The |(?:you|meet) at (?:the )?)([A-Za-z]{3,30})"
)
# "It's the following Friday" and "now a week later" give another day or time without a date.
SHIFT_STATEMENT = re.compile(
    r"\b(?:it's|it is|now|actually|be) (?:on )?(?:the (?:following|previous)"
    r"|(?:the|an?|half an|\w+) (?:hour|day|week|month|\x01+)s? (?:later|earlier|after|before))\b"
)
NEGATIVE_EMOJI = re.compile("[👎❌🚫⛔🙁☹😞😔😢😭🤒]")
