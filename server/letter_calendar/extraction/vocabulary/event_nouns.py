"""Nouns that name an event. A title is built around one of them."""

import re

from letter_calendar.extraction.patterns import compile_opening, join_terms

# These say what happens even with no other word: "Funeral". A plural "s" is implied.
SCHOOL_NOUNS = r"""
    assembly, assemblies, nativity, disco, prom, graduation, commencement, prize[ -]?giving
    open (?:house|day|evening|morning|night|mic), parents'? evening, sports day, field day, inset
    half[ -]term, recess, orientation, induction, residential, excursion, incursion, field trip
    stay (?:and|&) play, show (?:and|&) tell, back[ -]to[ -]school night, spelling bee, dismissal
    meet the (?:\w+ )?(?:teacher|tutor|team|author|candidate|head), no school, exam, examination
    (?:first|last) day of (?:\w+ )?(?:school|term|classes), mocks, photos, photographs, pictures
    tutoring, scouts, cubs, beavers, brownies, story ?time
"""
ARTS_NOUNS = r"""
    audition, rehearsal, read-through, recital, concert, gig, showcase, musical, pantomime, panto
    matinee, screening, premiere, exhibition, festival, fest, choir, carol, carol singing, book club
    escape room
"""
COMMUNITY_NOUNS = r"""
    fair, fayre, fete, fête, bazaar, carnival, parade, fireworks, bonfire, banquet, gala, ball
    auction, raffle, quiz, trivia, bingo, karaoke, ceilidh, fundraiser, market, repair caf[eé]
    (?:bake|cake|yard|garage|book|plant|boot|jumble|rummage) sale, clean-?up, litter[ -]?pick
    working bee, blood drive, trunk[ -]or[ -]treat, egg hunt, meet-?up, mixer, social, election
    coffee morning, mass, eucharist, worship, evensong, procession, retreat, pilgrimage, ceremony
    awards, remembrance, vigil, iftar, seder, prayers
"""
FAMILY_NOUNS = r"""
    party, getting married, cook-?off, wedding, marriage, engagement, anniversary, birthday, bday
    (?:baby|bridal) shower
    (?<='s )\d\d?(?:st|nd|rd|th)(?! \w), christening, baptism, communion, ba[rt] mitzvah, wake
    quincea[nñ]era, funeral, memorial, celebration of life, reunion, housewarming, send-off
    (?:hen|stag) (?:do|night), leaving do, farewell, retirement, sleepover, play ?date, lock-in
    get-together, catch[ -]?up, barbecue, bbq, barbie, picnic, potluck, cookout, breakfast, brunch
    lunch, luncheon, dinner, supper, coffee, drinks, pint, curry, happy hour, fish fry, tasting
    (?:morning|afternoon|high) tea, feast, vacation, flight, ferry, cruise
"""
SPORT_NOUNS = r"""
    tournament, tourney, championship, semi-?final, quarter-?final, playoff, scrimmage, regatta
    try-?out, trial, training, marathon, triathlon, fun run, \d\d?k, parkrun, \w+-?a-?thon, plunge
    hike, ramble, camp, camping, swimming, skating, bowling, yoga, pilates, ballet, gymnastics
    karate, judo, football, soccer, netball, basketball, rugby, cricket, tennis, golf, hockey
    hurling, camogie, blitz, volleyball, baseball, softball, lacrosse, badminton
    (?:5|five)[ -]a[ -]side, climbing, zumba
"""
CARE_NOUNS = r"""
    check-?up, surgery, operation, vaccination, immuni[sz]ation, vaccine, jab, booster, flu shot
    scan, x-ray, mri, ultrasound, mammogram, \w+oscopy, biopsy, blood (?:test|draw|work), physio
    physiotherapy, therapy, counsell?ing, massage, facial, manicure, pedicure, haircut, groom
    grooming, filling, extraction, root canal, cleaning, physical, eye test, follow-up, donation
    scale (?:and|&) polish, cut (?:and|&) (?:colou?r|blow ?dry|finish), driving test
    dentist(?!s), orthodontist, optician(?!s), hygienist, doctor's(?! office| surgery), midwife
"""
HOME_NOUNS = r"""
    mot, wof, nct, inspection, installation, install, repair, tune-up, fitting, fumigation
    maintenance
    oil change, testing, valuation, viewing, walk-?through, outage, shut-?off, shutdown, closure
    interruption, power cut, removal, delivery
"""
WORK_NOUNS = r"""
    interview, webinar, seminar, workshop, masterclass, conference, summit, symposium, colloquium
    convention, expo, hackathon, sprint, roundtable, q&a, lecture, keynote, agm, egm, all-hands
    town hall meeting, offsite, stand-?up, retro, retrospective, demo, briefing, onboarding, 1:1
    1-2-1, one[ -](?:to|on)[ -]one, post-?mortem, appraisal, hearing, mediation
    jury (?:duty|service), deposition, defen[cs]e
"""
SPECIFIC = join_terms(
    SCHOOL_NOUNS
    + ARTS_NOUNS
    + COMMUNITY_NOUNS
    + FAMILY_NOUNS
    + SPORT_NOUNS
    + CARE_NOUNS
    + HOME_NOUNS
    + WORK_NOUNS
)

# These name an event after a determiner alone, but make a poor title: "your appointment".
STANDALONE = join_terms(r"""
    appointment, appt, meeting, session, event, class, lesson, course, call, visit, trip, tour
    booking, reservation, consultation, assessment, procedure, match, game, fixture, race, practice
    performance, show, talk, presentation, service, collection, test, move, closing, reception
    review, stay, walk, swim, technician, engineer
""")
# These name an event only with a modifier: "skin check", "charity run".
MODIFIED = join_terms(r"""
    outing, evaluation, check, treatment, clinic, servicing, pick-?up, drop-?in, final, meet, meal
    friendly, competition, contest, challenge, play, production, film, movie, discussion, panel
    forum, debate, chat, sync, kick-?off, launch, opening, celebration, series, gathering, dance
    run, ride, drive, sale, club, holiday, tea, survey, works, programme, program, group, parties
    league, shift, renewal, replacement, changeover
""")
# These name an event only as part of a name: "Picture Day".
PERIOD = join_terms("night, evening, morning, afternoon, day, week, weekend, break")

SPECIFIC_NOUN = re.compile(rf"(?<![\w'-]){SPECIFIC}s?(?![\w-])")
STANDALONE_NOUN = re.compile(rf"{STANDALONE}(?:e?s)?|table")
GENERIC_NOUN = re.compile(rf"{STANDALONE}(?:e?s)?|{MODIFIED}s?|table")
PERIOD_NOUN = re.compile(rf"{PERIOD}s?")
EVENT_NOUN = re.compile(
    rf"(?<![\w'])(?:(?P<specific>{SPECIFIC}s?)|{STANDALONE}(?:e?s)?|{MODIFIED}s?|{PERIOD}s?)"
    r"(?![\w-])|(?<=your )table\b|\btable(?= for| at)"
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
    r"(?:talk|workshop|seminar|session|lecture|presentation|meeting|webinar)\Z"
)
# With no other name for the event, one of these stands for a visit from that person.
TRADE_NOUN = re.compile(r"\b(?:engineer|technician|plumber|electrician|surveyor)\b")
# These add nothing to an event's name.
TRANSACTION_NOUN = re.compile(r"\b(?:event|booking|reservation)\b")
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
    theat(?:re|er), house, hours, times, size
    (?<=party )of (?:two|three|four|five|six|seven|eight|ten|\d\d?)
    (?:will be |is |are )?(?:not )?(?:provided|included|served), (?:is|are) available
""",
    separators=" ",
)
