"""Nouns that name an event. A title is built around one of them."""

import re

from letter_calendar.extraction.patterns import (
    compile_ending,
    compile_opening,
    compile_terms,
    join_terms,
    split_terms,
)
from letter_calendar.extraction.vocabulary import event_terms

LISTED = join_terms(
    event_terms.SCHOOL_NOUNS
    + event_terms.ARTS_NOUNS
    + event_terms.COMMUNITY_NOUNS
    + event_terms.FAITH_NOUNS
    + event_terms.FAMILY_NOUNS
    + event_terms.SPORT_NOUNS
    + event_terms.CARE_NOUNS
    + event_terms.HOME_NOUNS
    + event_terms.WORK_NOUNS
)
ENDING = "|".join(f"(?<={ending})" for ending in split_terms(event_terms.NOUN_ENDINGS))
SPECIFIC = rf"(?:{LISTED}|\w{{2,30}}+(?:-a-?thon|(?<=\w{{7}})(?:{ENDING})))"

# These name an event after a determiner alone, but make a poor title: "your appointment".
STANDALONE = join_terms(r"""
    appointment, appt, meeting, session, event, class, lesson, course, call, visit, trip, tour
    booking, reservation, consultation, assessment, procedure, match, game, fixture, race, practice
    performance, show, talk, presentation, service, collection, test, move, closing, reception
    review, stay, walk, swim, technician, engineer, mtg, pick-?up
""")
# These name an event only with a modifier: "skin check", "charity run".
MODIFIED = join_terms(r"""
    outing, evaluation, check, treatment, clinic, servicing, drop-?in, final, meal
    (?<!google )meet, congress
    friendly, competition, contest, challenge, play, production, film, movie, discussion, panel
    forum, debate, chat, sync, kick-?off, launch, opening, celebration, series, gathering, dance
    run, ride, drive, sale, club, holiday, tea, survey, works, programme, program, group, parties
    league, shift(?!s), renewal, replacement, changeover, display, invitational, shoot, upgrade
    reboot, migration, jam, workgroup
""")
# These name an event only as part of a name: "Picture Day".
PERIOD = join_terms("night, evening, morning, afternoon, day, week, weekend, break")

SPECIFIC_NOUN = re.compile(rf"(?<![\w'-]){SPECIFIC}s?(?![\w-])")
STANDALONE_NOUN = re.compile(rf"{STANDALONE}(?:e?s)?|table")
GENERIC_NOUN = re.compile(rf"{STANDALONE}(?:e?s)?|{MODIFIED}s?|table")
PERIOD_NOUN = re.compile(rf"{PERIOD}s?")
EVENT_NOUN = re.compile(
    rf"\b(?=\w)(?<!')(?:(?P<specific>{SPECIFIC}s?)|{STANDALONE}(?:e?s)?|{MODIFIED}s?|{PERIOD}s?"
    r"|table(?:(?<=your table)|(?= for| at)))(?![\w-])"
)
# These are as often verbs, and count as nouns only after a determiner or in a name.
VERB_LIKE_NOUN = re.compile(
    join_terms(r"""
        work, run, check, play, show, move, drive, walk, meet, review, call, talk, test, stay, visit
        ride, group, launch, survey, challenge, final, opening, closing
    """)
    + "s?"
)
# What these are "on" is their topic: "talk on swifts".
TOPICAL_NOUN = re.compile(
    r"(?:talk|workshop|seminar|session|lecture|presentation|meeting|webinar|briefing|discussion"
    r"|course|class|conference|training|hearing|forum|panel|tutorial|symposium|debate)\Z"
)
# One of these is arranged to talk about something, which the email's subject names.
DISCUSSION_NOUN = compile_ending(r"meeting, mtg, call, telecon, interview, session, chat")
# These say only how people meet.
CALL_FORMAT = compile_terms(r"""
    (?:conf(?:erence|\.)?|con)[ -]?call, conference bridge, telecon, (?:tele|video ?)conference
""")
# With no other name for the event, one of these stands for a visit from that person.
TRADE_NOUN = re.compile(r"\b(?:engineer|technician|plumber|electrician|surveyor)\b")
# These add nothing to an event's name.
TRANSACTION_NOUN = re.compile(r"\b(?:event|booking|reservation)s?\b")
# With the name of its venue, one of these is a whole title.
BOOKING_NOUN = re.compile(r"appointment|reservation|booking|table|practice|match|game")
# On its own and away from the date, this is what an event serves or includes.
AMENITY = re.compile(
    join_terms(r"""
        breakfast, lunch, dinner, supper, coffee, drinks, raffle, photos, photographs, pictures
        awards, training, maintenance, dismissal, donations?
    """)
)
# The hospital department that says what an appointment is for.
SPECIALTY = re.compile(
    r"\b(?!techn|apol|bio|geo|soci|eco)"
    r"(?:[a-z]{3,14}ology|orthopa?edics?|pa?ediatrics?|podiatry|antenatal|maternity|fracture)\b"
)
# Before one of these, an event noun names no event: "lunch money", "conference room".
NON_EVENT_AFTER = compile_opening(
    r"""
    money, box(?:es)?, rooms?, halls?, cent(?:re|er), fees?, menu, kit, bags?, shoes, staff, team
    ground, pitch, field, court, pool, place, street, road, lane, square, park, shop, number, ref
    reference, address, policy, forms?, link, id, code, office, desk, area, charges?, manager, lead
    coordinator, secretary, committee, leader, teachers?, provider, notes, results?, suite, studio
    theat(?:re|er), house, hours, times, size, fields, proposals?, minutes, recordings?, slides
    (?<=call )for (?:speaker|paper|present\w+|proposal|talk|abstract|volunteer)s
    (?<=party )of (?:two|three|four|five|six|seven|eight|ten|\d\d?)
    (?:will be |is |are )?(?:not )?(?:provided|included|served), (?:is|are) available
""",
    separators=" ",
)
# Before a generic noun, these do not say what the event is about.
VAGUE_MODIFIER = re.compile(
    join_terms(r"""
        one, two, three, four, five, six, seven, eight, nine, ten, twelve, \w+teen, twenty
        both, few, several, \d+(?:st|nd|rd|th), fourth, fifth
        annual, monthly, weekly, regular, usual, extra, additional, special, general, group, public
        private, spring, summer, autumn, fall, winter, festive, initial, standard, routine, long
        short, full, half, main, big, live, virtual, in-person, video, phone, telephone, daytime
        lunchtime, opening, closing, make-?up, race, game, match, event, moving, day, night, weekend
        original, previous, shared, individual, trial, scheduled, booked, next, last, hour, minute
        outpatients?, preliminary, informal, guest, departmental, community, members, end, sale
        quarterly, bi-?(?:weekly|monthly), normal, mandatory, brief, formal, return, different
        branch, q[1-4], \w+-day
    """)
)
# An event of one of these kinds usually has a name, a topic or a performer as well.
TITLED_NOUN = compile_terms(r"""
    (?:talk|lecture|seminar|webinar|webcast|workshop|class|course|session|presentation|panel)s?
    (?:concert|gig|recital|show|performance|production|play|musical|screening|film|movie|tour)s?
    colloquium, masterclass, keynote, conference, symposium, meet-?up, meeting, exhibition, launch
    reading, defen[cs]e, interview, hearing, escape room, walk, hike, training, luncheon, evening
    ballet, opera, cabaret, panto(?:mime)?, briefing, roundtable, discussion, demo, tutorial
""")
# A title that ends with one of these can say where it goes.
OUTING_NOUN = compile_ending("trip, visit, outing, excursion, tour")
# One of these is done by a business, to something of the reader's.
SERVICE_NOUN = compile_terms(r"""
    delivery, collection, fitting, install(?:ation)?, repair, servic(?:e|ing), tuning, cleaning
    inspection, replacement, removal, handover, pick-?up, paving, maintenance, testing
""")
# One of these is with whoever writes about it.
VISIT_NOUN = compile_ending(r"""
    valuation, viewing, survey, treatment, assessment, consultation, move, (?:site|repair) visit
    inspection, installation, delivery, collection, fitting, repair, tuning, cleaning, handover
""")
TEAM_SPORT = compile_terms(r"""
    football, soccer, netball, basketball, rugby, cricket, tennis, hockey, hurling, camogie, chess
    volleyball, baseball, softball, lacrosse, badminton, squash, ringette, futsal, handball, darts
    water polo, rounders, curling, bowls, snooker, footy, kickball, dodgeball, pickleball, padel
""")
# What a service is done to, in the singular.
GOODS_TERMS = r"""
    sofa, couch, bed, mattress, wardrobe, furniture, carpet, flooring, blind, curtain
    washer, dryer, washing machine, dishwasher, fridge, refrigerator, freezer, oven, cooker, tv
    boiler, furnace, heat pump, water heater, radiator, air condition(?:er|ing), chimney, gutter
    roof, fence, driveway, kitchen, bathroom, pool, meter, alarm, solar, broadband, fib(?:re|er)
    car, van, caravan, bike, bicycle, boat, tyre, tire, brake, windscreen, windshield, piano, laptop
    parcel, package, grocery, skip, firewood, turkey, cake, prescription, suit, dress, gown, glasses
    hearing aid
"""
GOODS = re.compile(
    rf"(?:\b(?:your|new|the|an?) (?:\S{{1,20}} ){{0,3}}?|(?<![^\n\t]))"
    rf"({join_terms(GOODS_TERMS)})s?\b(?! park)"
)
# One of these alone can stand for any narrower kind of event.
BROAD_NOUN = compile_terms(r"""
    ceremony, party, fundraiser, festival, tournament, social, outing, brunch, matinee
    afternoon tea, planned works?
    (?:breakfast|lunch|dinner|evening|charity|fundraising|networking) (?:event|function)
""")
# The opening of a title that only says that something is booked.
BOOKING_KIND = re.compile(
    r"(?:new )?(?:appointment|booking|reservation|event)s?(?= at | for | with |\Z)"
)
# One of these alone is an occasion to see the writer.
SOCIAL_NOUN = compile_terms(r"""
    breakfast, brunch, lunch, dinner, supper, coffee, drinks?, beers, pint, curry, catch[ -]?up
    call, chat, meeting, walk, 1:1, one[ -](?:to|on)[ -]one
""")
# A generic noun that is a topic before another: "swim lesson".
ACTIVITY_NOUN = re.compile(r"swim|walk|performance")
