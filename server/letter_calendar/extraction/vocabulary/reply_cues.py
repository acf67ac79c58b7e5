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
# A reply that sends the quoted announcement again.
REMINDER = compile_terms(r"""
    reminder, remind (?:you|everyone|all), don't forget, see you (?:all )?(?:there|then|on|at)
""")
# Every word of a plain confirmation, apart from its dates, its times and the event's names.
CONFIRMATION_WORDS = frozenset(
    split_terms("""
        a, the, this, that, that's, it, it's, our, your, i, we, i'm, we're, i'll, we'll, me, us, you
        all, everyone, both, and, to, of, on, at, in, for, about, is, are, am, be, will, just, so
        reminder, remind, quick, friendly, gentle, final, don't, forget, please, see, seeing, there
        then, below, details, look, looking, forward, hope, yes, ok, okay, fine, good, great
        perfect, lovely, brilliant, excellent, sounds, works, suits, confirm, confirmed, confirming
        thanks, thank, many, very, much, cheers, regards, kind, best, wishes, still, going, ahead
    """)
)
# "Hi Ann," and "Thanks Ann!"
SALUTATION = re.compile(r"\b(?:hi|hello|hey|dear|thanks|thank you|cheers),? \w+(?=[,.!]|$)")
# With one of these, a subject or a signature may also say something new.
RESERVATION_WORDS = compile_terms(
    r"not, \w+(?<!do)n't, no, now, only, but, off, instead, been, sorry, new, at, p\.?s"
)
# The writer's own plan is what is cancelled: "my train".
OWN_PLAN = compile_terms(r"my \w+")
# With a word for a place, these correct the event's location.
RELOCATION_WORDS = compile_terms(r"now, not, instead, new, moved?, changed?, correct\w*, actually")
