"""Words with which a reply accepts, refuses or changes what it quotes."""

import re

from letter_calendar.extraction.patterns import compile_terms

ACCEPTANCE = compile_terms(r"""
    works?, suits?, fine, good, great, perfect, ideal, ok(?:ay)?, best, better, it is, see you
    let's, say, confirm(?:ed)?, booked, yes
""")
REFUSAL = compile_terms(r"""
    can(?:no|')t, (?:does|wo|is)n't, not (?:free|good|available|possible), no good, busy, away
    unable, tied up, (?:is|'s) out
""")
CLAUSE_BREAK = re.compile(r"[,;]|\b(?:but|so|though)\b")
NEW_TIME_WORDS = compile_terms(r"""
    make (?:it|that) \x02+, instead, (?:push|move|shift|bump|change|bring)\w* (?:it|this|that|us)
    (?:now|actually) (?:starts? |starting )?(?:at )?\x02+
""")
SAME_TIME = compile_terms(
    r"same (?:time|slot|hours), time (?:is|stays|remains) (?:the same|unchanged)"
)
# "The second one works"
RANK = re.compile(
    r"\bthe (?:(?P<first>first|former|earlier)|(?P<second>second)|(?P<last>last|latter|later))"
    r" (?:one|option|slot|date|time|works|suits|is|please)\b"
)
