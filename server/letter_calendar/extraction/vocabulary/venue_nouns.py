"""Nouns that name a place, and the shapes of addresses."""

import re

from letter_calendar.extraction.patterns import compile_terms, join_terms

# Businesses that customers go to, so a booking with one takes place there.
PREMISES_NOUNS = r"""
    clinic, surgery, practice, hospital, infirmary, dental, dentistry, dentists?, orthodontics
    medical, health, healthcare, imaging, pediatrics, physio, physiotherapy, therapy, opticians?
    optometry, vets?, veterinary, pharmacy, sal[oó]n, spa, barbers?, garage, motors, autos?
    studios?, restaurant, bistro, brasserie, trattoria, taverna, osteria, grill, kitchen, caf[eé]
    hotel, inn, lodge, resort
"""
INDOOR_NOUNS = r"""
    halls?, rm, (?!g|mush|b)[a-z]*rooms?, boardroom, ballroom, cent(?:re|er), building, block, wing
    suites?, floor, unit, department, dept, ward, offices?, hq, headquarters, lobby, foyer, atrium
    lounge, annexe?, chambers?, courthouse, guildhall, library, museum, gallery, cinema
    theat(?:re|er), auditorium, playhouse, arena, coliseum, pavilion, hut, barn, hub, shed, tower
    school, academy, college, university, campus, institute, elementary, primary, nursery, preschool
    cafeteria, canteen, refectory, gym, gymnasium, fieldhouse, labs?, laborator(?:y|ies), bldg
    makerspace, dojo, church, chapel, cathedral, abbey, minster, basilica, priory, temple, synagogue
    mosque, gurdwara, congregation, sanctuary, undercroft, crypt, vestry, rectory, crematorium
    parish, house, home, manor, castle, palace, villa, cottage, cabin, hostel, motel, clubhouse
    boathouse, club, complex, aquarium, observatory, planetarium, conservatory, winery, brewery, pub
    (?<!cash )(?<!open )bar, tavern, arms, taproom, diner, pizzeria, bakery, shop, store, mall
    station, airport, terminal, depot, mill, warehouse, ymca, legion, exchange, venue, rink, pool
    baths, velodrome, sportsplex, lanes
"""
OUTDOOR_NOUNS = r"""
    playground, quad, courtyard, yard, backyard, patio, rooftop, lawn, terrace, cemetery, estate
    farm, parks?, gardens?, green, common, fields?, grounds?, rec, oval, pitch, pitches, courts?
    track, lido, course, diamond, astro, turf, stadium, amphitheat(?:re|er), bowl, beach, lake, pier
    harbou?r, marina, quay, wharf, reserve, woods?, forest, meadows?, hill, trail, trailhead, zoo
    campsite, campground, vineyard, market, plaza, square, car ?park, bridge, lot, entrance, gates?
    memorial, bandstand, racecourse, showgrounds?, fairgrounds?, allotments?, orchard, ranch
    arboretum, shelter, paddock, stables
"""
STREET = join_terms(r"""
    street, st, road, rd, avenue, ave, lane, ln, drive, dr, way, close, crescent, cres, terrace
    place, pl, court, ct, boulevard, blvd, parkway, pkwy, highway, hwy, row(?! \w\b), square, sq
    circle, gardens, grove, hill, parade, pde, walk, mews, yard, approach, rise, plaza, trail, trl
    quay, broadway, esplanade, pike, loop, view, green, park, wharf, end, vale, gate, tce
""")

VENUE_NOUN = compile_terms(PREMISES_NOUNS + INDOOR_NOUNS + OUTDOOR_NOUNS)
# On a line of its own, this is as often a speaker's affiliation or a letterhead as the venue.
INSTITUTION = compile_terms("university, college, institute, department, dept, foundation")
# With one of these, an institution's name is a venue: "Oak College, Room 4".
CAMPUS_SITE = compile_terms(r"""
    hall, room, theat(?:re|er), auditorium, cent(?:re|er), building, library, campus, chapel, gym
""")
PREMISES_NOUN = compile_terms(PREMISES_NOUNS)
# With no name beside them, these are too vague to be sure of: "in school", "at home".
VAGUE_VENUE = re.compile(
    join_terms(r"""
        school, home, offices?, rooms?, club, course, practice, venue, building, store, shop, house
        health, nursery, gates?, entrance, cent(?:re|er), department, unit, (?:top |ground )?floor
        therapy, market, medical, green, lot, common, exchange, track, block, reserve, college
        classrooms?, surgery, clinic, bar, hospital, primary
    """)
)
# 18 Mercer Row
STREET_ADDRESS = re.compile(
    r"(?<![\w.:])\d{1,5}[a-z]?(?:[/-]\d{1,4})?,? (?!x )(?P<name>(?:[\w'.-]{1,20} ){1,3})"
    rf"{STREET}\b"
)
# Kiln Lane
STREET_NAME = re.compile(
    r"\w (?:street|st|road|rd|avenue|ave|lane|drive|boulevard|blvd|way|crescent)\b"
)
# PO Box 12, SW1A 1AA, K1A 0B1, NY 10001, NSW 2000
POSTAL_CODE = re.compile(
    r"\b(?:p\.?o\.? box \d+|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}|[a-z]\d[a-z] \d[a-z]\d|[a-z]{2} \d{5}"
    r"|(?:nsw|vic|qld|wa|sa|tas|act|nt) \d{4})\b"
)
# E19-202, Wean 7500, EB 5C2
ROOM_CODE = re.compile(
    r"(?:[a-z]{2,10} (?!20\d\d)|[a-z]{1,3})\d{1,5}(?:[a-z-]\d{1,4}[a-z]?|(?<=\d\d\d)[a-z]?)"
    r"|\d{1,4}[a-z]\d{1,3}"
)
