"""Nouns that name an event. A title is built around one of them."""

import re

from letter_calendar.extraction.patterns import join_terms

# These say what happens even with no other word: "Funeral".
SPECIFIC_NOUNS = r"""
    assembly, assemblies, nativity, disco, prom, graduation, commencement, prize[ -]?giving
    open (?:house|day|evening|morning|night|mic), parents'? evening, sports day, field day, inset
    half[ -]term, recess, orientation, induction, residential, excursion, incursion, field trip
    stay (?:and|&) play, show (?:and|&) tell, meet the (?:\w+ )?(?:teachers?|tutors?|team|author|candidates|head), back[ -]to[ -]school night, spelling bee
    exams?, examinations?, mocks, auditions?, rehearsals?, read-through, recitals?, concerts?, gig
    showcase, musical, pantomime, panto, matinee, screening, premiere, exhibition, festival, fest
    fair, fayre, fete, fête, bazaar, carnival, parade, fireworks, bonfire, barbecue, bbq, barbie
    picnic, potluck, cookout, banquet, gala, ball, auction, raffle, quiz, trivia, bingo, karaoke
    ceilidh, fundraiser, jumble sale, (?:bake|cake|yard|garage|book|plant|boot|rummage) sale, market
    party, wedding, marriage, engagement, anniversary, birthday, bday, (?:baby|bridal) shower
    christening, baptism, communion, ba[rt] mitzvah, quincea[nñ]era, funeral, memorial, wake, vigil
    celebration of life, reunion, housewarming, hen (?:do|night), stag (?:do|night), leaving do
    send-off, farewell, retirement, sleepover, play ?date, lock-in, get-together, catch[ -]?up
    breakfast, brunch, lunch, luncheon, dinner, supper, coffee, drinks, pints?, curry, happy hour
    (?:morning|afternoon|high) tea, fish fry, tasting, feast, iftar, seder, mass, eucharist, worship
    evensong, carols?, carol singing, procession, retreat, pilgrimage, ceremony, awards?
    tournament, championships?, semi-?finals?, quarter-?finals?, playoffs?, scrimmage, regatta
    try-?outs?, trials?, training, marathon, triathlon, fun run, 5k, 10k, parkrun, \w+-?a-?thon
    hike, ramble, camp, camping, swimming, skating, bowling, yoga, pilates, ballet, gymnastics
    karate, judo, football, soccer, netball, basketball, rugby, cricket, tennis, golf, hockey, choir
    check-?up, surgery, operation, vaccinations?, immuni[sz]ations?, vaccines?, jabs?, booster
    flu shot, scan, x-ray, mri, ultrasound, mammogram, \w+oscopy, biopsy, blood (?:test|draw|work)
    physio, physiotherapy, therapy, counsell?ing, massage, facial, manicure, pedicure, haircut
    groom, grooming, filling, extraction, root canal, cleaning, physical, eye test, follow-up
    mot, inspection, installation, install, repairs?, tune-up, fitting, fumigation, maintenance
    oil change, scale (?:and|&) polish, interruption, testing, dismissal, no school, scouts, cubs, beavers, brownies, (?<='s )\d\d?(?:st|nd|rd|th)(?! \w), power cut, tourney, valuation, viewing, walk-?through, outage, shut-?off, shutdown, closure, removal
    delivery, interview, webinar, seminar, workshop, masterclass, conference, summit, symposium
    colloquium, sprint, roundtable, q&a, social, defen[cs]e, convention, expo, hackathon, lecture, keynote, agm, egm, all-hands, town hall meeting, offsite
    stand-?up, retro, retrospective, demo, briefing, onboarding, appraisal, hearing, mediation
    jury (?:duty|service), deposition, election, flight, ferry, cruise, book club, story ?time
    clean-?up, litter[ -]?pick, working bee, blood drive, trunk[ -]or[ -]treat, egg hunt, meet-?up
    mixer, coffee morning, repair caf[eé], plunge, remembrance, (?:first|last) day of (?:\w+ )?(?:school|term|classes)
    photos, photographs, pictures, vacation, tutoring
"""
# These need a modifier to make a title ("Budget meeting"), or are also verbs or common nouns.
GENERIC_NOUNS = r"""
    appointments?, appt, meetings?, sessions?, events?, class(?:es)?, lessons?, courses?, calls?
    visits?, trips?, tours?, outing, bookings?, reservations?, consultations?, assessments?, reviews?
    evaluations?, tests?, checks?, procedure, treatment, clinic, services?, servicing, collections?
    pick-?up, drop-?in, match(?:es)?, games?, fixtures?, finals?, races?, meet, practices?, friendly
    competition, contest, challenge, shows?, performances?, plays?, production, film, movie, talks?
    presentations?, discussion, panel, forum, debate, chat, sync, kick-?off, launch, opening, closing
    reception, celebrations?, series, gathering, dance, walk, run, ride, swim, drive, sale, club
    nights?, evening, morning, afternoon, days?, week, weekend, break, holidays?, meal, tea, move
    table, survey, works, stay, programme, program, group, conferences, workshops, interviews, parties
"""
# A generic noun that is not an event without a modifier that is a name: "Picture Day", "quiz night".
PERIOD_NOUN = re.compile(r"nights?|evening|morning|afternoon|days?|week|weekend|break")
# Generic nouns that are an event after a determiner alone: "your appointment", "the match".
STANDALONE_NOUN = re.compile(
    r"(?:appointment|appt|meeting|session|event|class|lesson|course|call|visit|trip|tour|booking"
    r"|reservation|consultation|assessment|procedure|match|game|fixture|race|practice|performance"
    r"|show|talk|presentation|service|collection|test|move|closing|reception|review|stay|walk|swim|table)(?:e?s)?"
)
# The hospital department that says what an appointment is for.
SPECIALTY = re.compile(
    r"\b(?!techn|apol|bio|geo|soci|eco)(?:[a-z]{3,14}ology|orthopa?edics?|pa?ediatrics?|podiatry|antenatal|maternity|fracture)\b"
)
# On its own and away from the date, this is what an event serves or includes.
AMENITY = re.compile(
    r"breakfast|lunch|dinner|supper|coffee|drinks|raffle|photos|photographs|pictures|awards|training|maintenance|music"
)
# After another event noun and before a date, these are verbs: "lessons run every Tuesday".
VERB_LIKE_NOUN = re.compile(r"(?:run|meet|move|visit|play|show)s?")
# These are as often verbs, and count as nouns only after a determiner or in a name.
AMBIGUOUS_NOUN = re.compile(
    r"(?:work|run|check|play|show|move|drive|walk|meet|review|call|talk|test|stay|visit|ride|group|launch|table|survey|challenge|final|opening|closing)s?"
)
SPECIFIC_NOUN = re.compile(rf"(?<![\w'-]){join_terms(SPECIFIC_NOUNS)}(?![\w-])")
EVENT_NOUN = re.compile(
    rf"(?<![\w'])(?:(?P<specific>{join_terms(SPECIFIC_NOUNS)}s?)|{join_terms(GENERIC_NOUNS)})(?![\w-])"
)
# After one of these, an event noun only modifies it: "concert tickets" is about the concert, but
# "lunch money" and "conference room" are not about an event.
NON_EVENT_HEAD = re.compile(
    r" (?:money|box(?:es)?|rooms?|halls?|cent(?:re|er)|fees?|menu|kit|bags?|shoes|staff|team"
    r"|ground|pitch|field|court|pool|place|street|road|lane|square|park|shop|number|reference|ref"
    r"|address|policy|forms?|link|id|code|office|desk|area|charges?|manager|coordinator|secretary"
    r"|provided|included|served|(?:will be|is|are) (?:provided|included|served|available)|committee|lead|leader|teachers?|provider|notes|results?|suite|studio|theat(?:re|er)|house)\b"
)
