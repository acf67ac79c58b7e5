"""Words that tell the parts and days of one event from separate events."""

from letter_calendar.extraction.patterns import compile_terms

# An event of several days that people attend from its first day to its last.
CONTINUOUS_EVENT = compile_terms(r"""
    (?<!of )(?<!golf )course, (?:un)?conference(?! room| call), congress, convention, symposium
    summit, off-?site, retreat, hack(?:athon|fest), (?:code|dev|doc) sprint, annual meeting
    (?:summer|winter|spring) school, (?:[2-5]|two|three|four|five)[ -]days? (?!a |per )\w+
""")
# These are such an event if their days are long, and are otherwise offered once on each day.
TAUGHT_EVENT = compile_terms(
    "workshops?, training, seminar, masterclass, boot ?camp, tutorial, agenda"
)
# These say that each day is complete in itself.
SEPARATE_DAYS = compile_terms("""
    either, choose, whichever, identical, repeated, one of (?:the|these), any of, drop[ -]in, camp
    for one
""")
# With one of these, each of two slots is for different people.
AUDIENCE = compile_terms(r"""
    juniors?, seniors?, infants, adults, teens, kids, boys, girls, beginners?, improvers, advanced
    (?:years?|grades?|ages?|under|group|session|sitting|show|ks|p|u|y) ?\d\d?s?, matinee
""")
# Entries that make sense only inside a longer event.
PROGRAMME_PART = compile_terms(r"""
    registration, welcome, introductions?, opening (?:remarks|address|session), keynote, plenary
    break, lunch(?! club), panel, break-?outs?, q ?& ?a, discussion
    wrap[ -]?up, closing, close, adjourn\w*, next steps, lightning talks, session \d
    recap, overview, papers, poster session, posters
""")
