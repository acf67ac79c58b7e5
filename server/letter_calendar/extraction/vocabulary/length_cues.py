"""Words that tell whether a length of time is an event's own."""

import re

from letter_calendar.extraction.patterns import compile_ending, compile_opening, compile_terms

ROUGHLY = (
    r"(?:[ :(]{0,2}(?:about|around|approx\w*\.?|roughly|up to|(?:no |any )?(?:more|longer) than"
    r"|just|exactly|only|(?:just )?(?:under|over)|at (?:most|least)|a good|an?|the full|~)){0,2}"
)
# The "have been allotted" of "Thirty minutes have been allotted"
ALLOTTED = (
    r"(?:(?:has|have) been|is|are|will be) "
    r"(?:allott?ed|allocated|allowed|set aside|reserved|scheduled|booked)"
)
LENGTH_BEFORE = compile_ending(rf"""
    (?<!the )(?:lasts?|lasting|runs?|running|goes)(?: for)?{ROUGHLY}
    (?:takes?|taking|allow(?:ed)?|allott?ed|allocated)(?: you| us)?(?: for)?{ROUGHLY}
    (?:duration|length|run(?:ning)? ?time|time estimate)(?: is| of| will be)?:?{ROUGHLY}
    (?:be|all) (?:over|done|finished) (?:in|within){ROUGHLY}
    (?:keep|limit\w*) (?:it |this |things |the \w+ )?(?:to|under){ROUGHLY}
    (?:plan|count|figure) (?:on|for){ROUGHLY}
    (?:scheduled|booked|blocked?(?: out| off)?|set aside|reserved?|listed|budget)(?: for)?{ROUGHLY}
    (?:yours|(?:table|room|court|lane|hall|pitch|chapel)(?: back)?) for{ROUGHLY}
    (?:be|are) (?:out|there|here|with us|down|offline|unavailable) for{ROUGHLY}
    (?:be|being|are) (?:in|at) (?:the )?\w+ for{ROUGHLY}, stay(?: for)?{ROUGHLY}
    \x02+\W?(?: \(?for| and (?:will )?\w+ for)?{ROUGHLY}
""")
# These give the event's length only close to its date, and after a subject that is the event.
WEAK_LENGTH_BEFORE = compile_ending(rf"""
    (?:it's|that's|its|is|are){ROUGHLY}, put(?: in| aside)?{ROUGHLY}, needs?{ROUGHLY}
    (?:to|will|\w+'ll|should)(?: only)? (?:be|go)(?: for)?{ROUGHLY}
    (?:i|we|you)(?:'ve got| have| have got){ROUGHLY}, is the usual
    (?:is|are)(?: good| valid)? for{ROUGHLY}, (?:with you|to yourselves) for{ROUGHLY}
""")
LENGTH_AFTER = compile_opening(rf"""
    long, in (?:total|length|duration), total, max(?:imum)?, tops, should (?:do|be)
    {ALLOTTED}(?! (?:for|to) each| per)
""")
# "for boot fitting" names what the length is for.
PURPOSE_AFTER = re.compile(rf" (?:{ALLOTTED} (?:for|to)|for) (?P<purpose>[^,.;]{{1,40}})")
# A length of time that is not the event's: "within 48 hours", "15 minutes early".
OTHER_LENGTH_BEFORE = compile_ending(r"""
    (?:in|within) (?:about|around|just|under|roughly)
    within, least, than, every, up to, in, after, last, next, first, final, by, over, extra
    parking[^.]*, includ\w+(?: an?)?, (?:hold|held|keep|wait|valid|free)(?: \w+){0,3} for(?: up to)?
    (?:not|\w+n't|avoid|nothing|no|fast\w*|blurr\w+|numb)(?: [\w']+){0,5} for(?: \w+){0,2}
""")
OTHER_LENGTH_AFTER = compile_opening(
    r"""
    before\w*, early, earlier, prior, after\w*, ahead, in advance, late, later, notice, from, away
    was, were, ago
    interval, intermission, break, or more, of (?:your|the|free|cpd|credit), each way, grace, 's?
    (?:up|down|along|across) the, at the (?:start|end|beginning), each, (?:north|south|east|west)
    (?:\w+ )?walk(?:ing)?(?= from| to| away| distance|\)), on foot
    drive, ride, by (?:car|bus|train|foot)
    (?:a|per|each) (?:day|night|week), (?:in|with|for) each, at a time, apiece
    for (?:parking|check|security|traffic), q ?& ?a, (?:of|for) questions, cpd, cancellation
    to (?:park|walk|get|drive|find|reach|check|clear|fill|complete (?:the|a|our) (?:form|survey))
""",
    separators=" -",
)
# What a booking is for, whatever its event is called.
BOOKED_UNIT = compile_terms("yours, (?:slot|sitting|shift|table|reservation|session|test|exam)s?")
# What takes time before, after or beside an event.
ERRAND_WORDS = compile_terms(r"""
    drive, journey, commute, ride (?:there|over), walk (?:from|to|there|back), transfer, travel time
    forms?, survey, questionnaire, paperwork, registration, check[ -]?in, security, queues?, wait
    effects?, sedation, an(?:ae|e)sthe\w+, drops, numbness, recovery, results, parking, link, code
    set[ -]?up, briefing, interval, intermission, break, warm[ -]?up, hold
""")
# What is one part of an event that has one of the next nouns for its name.
PART_NOUN = compile_terms(
    "talks?, presentations?, demos?, speech, video, discussion, speak, slots?"
)
GATHERING_NOUN = compile_terms(
    "meeting, meet-?up, meet, conference, evening, night, agm, dinner, day"
)
# The lengths below such a heading are those of a speaker's subject.
ABSTRACT_OPENING = compile_opening(r"abstract, bio, biography, synopsis, about the \w+", r"\W")
# In such a sentence, "a 20-minute talk" is one part of the event.
PROGRAMME_WORDS = compile_terms(
    r"followed by, and then, there(?: will be|'ll be| is|'s), includ\w+"
)
# An event with such a name consists of parts, whose lengths are not its own.
COMPOSITE_EVENT = compile_terms(r"""
    tournament, competition, championships?, gala, festival, fair, day, party, camp, retreat, trip
""")
EACH_WORDS = compile_terms("each, every")
# After a length, these show that more follows: "1 hour, then lunch", "2 hours out and 2 back"
PART_LENGTH_AFTER = re.compile(
    r"(?: \w+){0,2},? (?:.{0,20}\b(?:then|another) |(?:and|plus) \d)| per "
)
LENGTH_IN_DAYS = compile_terms(r"(?:takes?|lasts?|it's an?) (?:[2-9]|two|three|four|five) days?")
