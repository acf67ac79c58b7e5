"""Words that show a day or a time to be that of a plan."""

import re

from letter_calendar.extraction.grammar.vocabulary import MONTH
from letter_calendar.extraction.patterns import compile_ending, compile_terms

# With a time, one of these arranges to see or hear someone, even if no noun names the event.
MEETING_VERB = compile_terms(r"""
    meet, see (?:you|ya|u|y'?all), get(?:ting)? together, catch up, hook up, touch base, sit down
    discuss, talk, speak, chat, (?:call|ring|phone) (?:you|me|him|her|them|in), dial in
    (?:re)?convene, regroup, gather, join (?:us|me), attend, pick (?:you|me|us|him|her|them) up
    (?:coming|stop|drop|swing|pop|be)(?: on)? (?:by|over|round|up|down|in|along|t?here), come
    hang(?:ing)? out, watch(?:ing)?, (?:is|are|be|\w+'re) (?:start|happen|play|host|show|leav)ing
    head(?:ing)? (?:out|over|down), (?:conference|meeting|break) room, (?:my|your|his|her) office
""")
# "The talk will take place " announces the day after it.
OCCURRENCE_BEFORE = compile_ending(r"""
    (?:takes?|taking) place(?: on)?, (?:held|happening|scheduled for|is|it's|will be)(?: on)?
""")
# After a verb in the past tense, these show that the date is that of a plan.
ARRANGEMENT_WORDS = compile_terms(r"""
    agree(?:d|ing)? (?:on|upon|to|that), decided, settled, wondering, hoping, thinking, promised
    suggest(?:ed|ing), proposed, offer(?:ed|ing), wanted, if, whether, come, set(?! off)
    were (?:free|available|around|up for|interested)
    asked (?:\w+ ){0,2}(?:to|that|for), reservations?, appointments?
    to (?:meet|see|visit|talk|speak|discuss|come|join|attend|host|present|have|get together)
""")
# With one of these, such words recall a meeting instead.
RECOLLECTION_WORDS = compile_terms(r"""
    (?:good|great|nice|lovely|glad|pleasure|able|time|tried|failed|supposed|meant|forgot) to
    (?:met|came|coming|went|left|stopped|visited|called you)(?: \w+){0,2} to
    missed, (?:had|kept) (?:an?|my|our|your|his|her|the)
""")
# A time in a text with one of these is not on the day of writing.
OTHER_PERIOD = compile_terms(rf"""
    next +(?:week|month|term|year), weekend, daily, weekly, monthly, the \d\d?th, \d\d?/\d\d?
    (?:in|of|early|late|mid)[ -]{MONTH}, (?!may){MONTH} (?:meet\w+|\d\w*), date(?=:)
""")
# A sentence with one of these has a date in a form that was not read.
UNREAD_DATE = re.compile(rf"\b(?!may|mar\b){MONTH}(?![a-z])|\b20\d\d(?!\d)|\d ?[/\\] ?\d")
# "See you in the morning at 8" is about the next day, where "8 in the morning" need not be.
NEXT_MORNING = compile_terms(r"(?<!\d )(?<!clock )in the morning, first thing")
BOOKING_VERB = compile_terms("booked, reserved, arranged, scheduled")
# What follows one of these is a diary, whose entries are separate events.
DIARY_WORDS = compile_terms(r"(?:you|i|we)(?: have|'ve got| also have)")
# A sentence with one of these tells of a further event on the day that was named before it.
SAME_DAY_WORDS = compile_terms(r"""
    (?:that|that same|the same) (?:day|afternoon|evening|night), later (?:that|in the) \w+
    ^(?:then|later),? at
""")
