"""Words that tell the parts and days of one event from separate events."""

from letter_calendar.extraction.patterns import compile_terms

# These are one event if their days are long, and are otherwise offered once on each day.
TAUGHT_NOUN = "(?:workshops?|training|seminar|masterclass|boot ?camp|tutorial|agenda)"
# The noun of "conference centre" or "course dinner" only describes something else.
NO_ATTRIBUTE = r"(?! (?:room|call|cent|conference|hall|hotel|dinner|meal|lunch|menu|street|road))"
# An event of several days that people attend from its first day to its last.
CONTINUOUS_EVENT = compile_terms(rf"""
    (?<!of )(?<!golf )(?<!three )course{NO_ATTRIBUTE}, (?<!teacher )(?:un)?conference{NO_ATTRIBUTE}
    (?:convention|congress|summit|retreat){NO_ATTRIBUTE}, symposium, off-?site, annual meeting
    hack(?:athon|fest), (?:code|dev|doc) sprint, (?:summer|winter|spring) school
    (?:[2-5]|two|three|four|five)[ -]days? (?:\w+ )?(?:{TAUGHT_NOUN}|meeting|event|session|class)
""")
# People stay overnight at one of these.
STAY = compile_terms("(?<!day )camp, residential, retreat, sleepover, stay(?:ing)?, check[ -]?in")
# One of these can run past the end of its first day.
LONG_EVENT = compile_terms(r"""
    trip, tour, expedition, weekend, overnight, nights, festival, hire, rental, boarding, camp\w*
    maintenance, outage, closure, closed, works
""")
TAUGHT_EVENT = compile_terms(TAUGHT_NOUN)
# These say that each day is complete in itself.
SEPARATE_DAYS = compile_terms(r"""
    either, choose, whichever, identical, repeated, one of (?:the|these), any of, drop[ -]in, camp
    for one, (?:one|1|half)[ -]day (?:\w+ ){0,2}(?:course|workshop|seminar|training|class)
""")
# With one of these, each of two slots is for different people.
AUDIENCE = compile_terms(r"""
    juniors?, seniors?, infants, adults, teens, kids, boys, girls, beginners?, improvers, advanced
    (?:years?|grades?|ages?|under|group|session|sitting|show|ks|p|u|y) ?\d\d?s?, matinee
""")
# Entries that can come before the time that an invitation states.
OPENING_ENTRY = compile_terms(r"""
    welcome, intro\w*, social\w*, network\w*, news, announcements?, drinks, pizza, food, breakfast
    dinner, lunch, registration, doors?, arriv\w+, gather\w*, meet (?:and|&) greet
""")
# Entries that make sense only inside a longer event.
PROGRAMME_PART = compile_terms(r"""
    registration, welcome, introductions?, opening (?:remarks|address|session), keynote, plenary
    break, panel, break-?outs?, q ?& ?a
    wrap[ -]?up, closing, close, adjourn\w*, next steps, lightning talks, session \d
    recap, overview, papers, poster session, posters
""")
# Entries for those who run an event, which come before it.
PREPARATION_ENTRY = compile_terms(r"""
    set(?:ting)?[ -]?up, rehearsals?, run[ -]?through, sound[ -]?check, (?:load|get)[ -]in, rigging
    volunteers, helpers, performers, cast, crew, stall ?holders, exhibitors, vendors, marshals
    stewards, organi[sz]ers
""")
# Above a list of times, these say that the reader takes one of them.
CHOICE_INTRODUCTION = compile_terms(r"""
    (?:available|free|remaining|open|spare) (?:\w+ )?(?:slots|times|appointments|sessions)
    (?:slots|times|appointments) (?:\w+ ){0,2}(?:available|left), time ?slots, sittings
    (?:choose|pick|select|book) (?:one|a|your|from), one of (?:the following|these)
""")
