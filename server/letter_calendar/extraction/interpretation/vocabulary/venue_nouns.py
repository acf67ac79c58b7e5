"""Nouns that name a place, and the shapes of addresses."""

import re

from letter_calendar.extraction.patterns import compile_terms, join_terms

# Businesses that customers go to, so a booking with one takes place there.
PREMISES_NOUNS = r"""
    clinic, surgery, practice, hospital, infirmary, dental, dentistry, dentists?, orthodontics
    medical, health, healthcare, imaging, pediatrics, physio, physiotherapy, therapy, opticians?
    optometry, vets?, veterinary, pharmacy, sal[oó]n, spa, barbers?, garage, motors, autos?, studios?
    restaurant, bistro, brasserie, trattoria, grill, kitchen, caf[eé], hotel, inn, lodge, resort
"""
VENUE_NOUNS = (
    PREMISES_NOUNS
    + r"""
    halls?, rooms?, classrooms?, boardroom, ballroom, clubrooms?, cent(?:re|er), building, block
    wing, suite, floor, unit, department, dept, ward, office, offices, hq, headquarters, lobby, foyer
    atrium, lounge, annexe?, chambers?, courthouse, library, museum, gallery, theat(?:re|er), cinema
    auditorium, amphitheat(?:re|er), playhouse, arena, stadium, coliseum, pavilion, hut, barn, hub
    school, academy, college, university, campus, institute, elementary, primary, nursery, preschool
    cafeteria, canteen, gym, gymnasium, fieldhouse, playground, quad, courtyard, lab, laboratory
    church, chapel, cathedral, abbey, minster, temple, synagogue, mosque, gurdwara, congregation
    sanctuary, crematorium, cemetery, parish, house, home, manor, castle, palace, villa, estate, farm
    park, parks, gardens?, green, common, fields?, grounds?, rec, oval, pitch, pitches, courts?
    track, rink, pool, lido, baths, clubhouse, club, complex, course, diamond, astro, turf, dojo
    beach, lake, pier, harbou?r, marina, quay, wharf, reserve, woods?, forest, meadows?, hill, trail
    trailhead, campsite, campground, zoo, aquarium, vineyard, winery, brewery, pub, bar, tavern, arms
    taproom, diner, pizzeria, bakery, shop, store, mall, market, plaza, square, station, airport
    terminal, depot, car park, parking lot, entrance, gates?, memorial, ymca, legion, exchange, venue
    undercroft, crypt, vestry, arboretum, conservatory, observatory, planetarium, boathouse, bowl, alley, lanes, warehouse, mill
    workspace, makerspace, rooftop, patio, deck, lawn, paddock, stables, velodrome, sportsplex, guildhall
    basilica, oratory, priory, presbytery, rectory, refectory, hostel, motel, suites, clubroom
    yard, backyard, taverna, osteria, shelter, cottage, cabin, lot, shed, tower, bandstand, racecourse, showgrounds?, fairgrounds?, allotments?, orchard, ranch, terrace
"""
)
STREET_NOUNS = r"""
    street, st, road, rd, avenue, ave, lane, ln, drive, dr, way, close, crescent, cres, terrace
    place, pl, court, ct, boulevard, blvd, parkway, pkwy, highway, hwy, row, square, sq, circle
    gardens, grove, hill, parade, walk, mews, yard, approach, rise, plaza, trail, quay, broadway
    esplanade, pike, loop, view, green, park, wharf, end, vale, gate
"""
VENUE_NOUN = compile_terms(VENUE_NOUNS)
PREMISES_NOUN = compile_terms(PREMISES_NOUNS)
# 18 Mercer Row
STREET_ADDRESS = re.compile(
    rf"(?<![\w.:])\d{{1,5}}[a-z]?(?:[/-]\d{{1,4}})?,? (?!x )(?:[\w'.-]{{1,20}} ){{1,3}}(?!row \w\b){join_terms(STREET_NOUNS)}\b"
)
# Kiln Lane
STREET_NAME = re.compile(r"\w (?:street|st|road|rd|avenue|ave|lane|drive|boulevard|blvd|way)\b")
# SW1A 1AA, K1A 0B1, NY 10001, NSW 2000
POSTAL_CODE = re.compile(
    r"\b(?:p\.?o\.? box \d+|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}|[a-z]\d[a-z] \d[a-z]\d|[a-z]{2} \d{5}"
    r"|(?:nsw|vic|qld|wa|sa|tas|act|nt) \d{4})\b"
)
# E19-202, Wean 7500, EB 5C2
ROOM_CODE = re.compile(
    r"(?!20\d\d)(?:[a-z]{2,10} (?!20\d\d)|[a-z]{1,3})?\d{1,5}(?:[a-z-]\d{1,4}[a-z]?|(?<=\d\d\d)[a-z]?)"
)
ONLINE_VENUE = compile_terms(
    "zoom, (?:microsoft|ms) teams, (?<=on )teams, (?<=via )teams, google meet, webex, skype"
)
REMOTE_EVENT = compile_terms(
    "(?<!please )(?<!or )calls?(?! (?:us|the|\\d|\\x00|me|our)), webinar, online (?:event|meeting|session|course), virtual(?:ly)?, video, livestream, dial[ -]in, (?:the|join|joining) link"
)
# With no name beside them, these are too vague to be a location: "in school", "at home".
VAGUE_VENUE = re.compile(
    r"school|home|class|office|rooms?|club|course|practice|venue|building|store|shop|house|health"
    r"|nursery|gates?|entrance|cent(?:re|er)|department|unit|floor|therapy|market|medical|green"
    r"|(?:top|ground) floor|offices|lot|common|exchange|track|block|reserve|college|classrooms?|surgery|clinic|bar|hospital|primary"
)
