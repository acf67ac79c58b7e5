"""Nouns that name a place, and the shapes of addresses."""

import re

from letter_calendar.extraction.patterns import compile_terms, join_terms

# Businesses that customers go to, so a booking with one takes place there.
PREMISES_NOUNS = r"""
    clinic, surgery, practice, hospital, infirmary, dental, dentistry, dentists?, orthodontics
    medical, health, healthcare, imaging, pa?ediatrics, physio, physiotherapy, therapy, opticians?
    optometry, vets?, veterinary, pharmacy, sal[oó]n, spa, barbers?, garage, motors, autos?
    studios?, restaurant, bistro, brasserie, trattoria, taverna, osteria, grille?, kitchen, caf[eé]
    hotel, inn, lodge, resort, endodontics, periodontics, chiropractic, optometrists?, eyecare
    hospice, barbershop, hairdressers?, automotive, dealership, showroom, kennels, cattery
    ristorante, cantina, taqueria, steakhouse, smokehouse, chophouse, eatery, tea ?rooms?, deli
    gastropub, guest ?house, b&b, distillery
"""
# Parts of a site. Without the site's name, one of these is ambiguous.
ROOM_NOUNS = r"""
    halls?, rm, (?!g|mush|b)[a-z]*rooms?, boardroom, ballroom, bandroom, block, wing, suites?, floor
    unit, ward, lobby, foyer, atrium, lounge, annexe?, chambers?, auditorium, cafeteria, canteen
    refectory, gym, gymnasium, labs?, sanctuary, undercroft, crypt, vestry
    playground, quad, quadrangle, courtyard, schoolyard, commons, parlou?r, basement, mezzanine
    narthex, nave, cloisters?, cafetorium, verandah?, concourse, rotunda, blacktop, outpatients
    library, chapel, oval, mpr, muga, cola
"""
BUILDING_NOUNS = r"""
    cent(?:re|er), ctr, building, bldg, department, dept, offices?, hq, headquarters, courthouse
    guildhall, museum, galler(?:y|ies), cinemas?, theat(?:re|er), playhouse, arena, coliseum
    pavilion, hut, barn, hub, shed, towers?, school, academy, college, university, campus, institute
    elementary, primary, secondary, nursery, pre-?school, kindy, fieldhouse, makerspace, hackerspace
    dojo, church, cathedral, abbey, minster, basilica, priory, temple, synagogue, shul, mosque
    masjid, gurdwara, mandir, marae, congregation, rectory, vicarage, presbytery, manse, convent
    monastery, friary, kirk, tabernacle, shrine, crematorium, parish, house, home, manor, castle
    palace, villa, cottage, cabin, chalet, mansion, ch[aâ]teau, hostel, motel, clubhouse, boathouse
    club, complex, aquarium, observatory, planetarium, conservatory, conservatoire, winery, brewery
    brewhouse, brewpub, pub, (?<!cash )(?<!open )bar, tavern, saloon, arms, taproom, taphouse
    alehouse, diner, pizzeria, bakery, coffee ?house, roastery, shop, store, bookshop, bookstore
    supermarket, mall, station, airport, terminal, depot, mill, warehouse, hangar, ymca, ywca
    legion, vfw, rsl, jcc, exchange, venue, rinks?, pool, baths, natatorium, \w+plex(?<!duplex)
    \w{2,9}drome(?<!syndrome), lanes, ballpark, armory, firehouse, schoolhouse, farmhouse
    meetinghouse, lighthouse, greenhouse, roundhouse, nightclub, picturehouse, odeon, palladium
    dome, casino, embassy, consulate, capitol, seminary, polytechnic, barracks, loft, marquee
    apartments?, residence, students?'? union, laborator(?:y|ies), penthouse, glasshouse, archives
    dorms?, dormitor(?:y|ies), creamery, cidery, fellowship, biergarten, bierhalle, coworking
"""
OUTDOOR_NOUNS = r"""
    yard, backyard, patio, rooftop, lawns?, terrace, cemetery, churchyard, estate, farms?, parks?
    gardens?, green, common, fields?, grounds?, rec, pitch, pitches, courts?
    (?<!trading )(?<!fast )(?<!on )track, lido, course, diamond, astro, astroturf, turf, stadium
    amphitheat(?:re|er), bowl, beach, lake, pier, jetty, harbou?r, marina, quay, wharf, docks?
    slipway, boat (?:ramp|launch), ski (?:area|hill), (?:conservation|recreation|picnic|play) area
    boardwalk, promenade, seafront, waterfront, foreshore, reserve, preserve, reservoir, wetlands?
    pond, woods?, woodlands?, forest, meadows?, hill, heath, trail, trailhead, towpath, zoo
    campsite, campground, vineyards?, market, plaza, piazza, square, precinct, car ?park, bridge
    footbridge, lot, entrance, gates?, memorial, monument, fountain, bandstand, bandshell, gazebo
    racecourse, racetrack, raceway, speedway, showgrounds?, fairgrounds?, allotments?, orchard
    ranch, homestead, arboretum, shelter, paddock, stables, airfield, skatepark, ballfield, bus stop
    lay-?by, boatyard, shipyard, dockyard, farmyard, greenway, velodrome, playing fields?
"""
# Often the last word of a venue's name, but as often that of something else.
WEAK_VENUE_NOUNS = r"""
    high, middle, junior, juniors, infants, grammar, prep, kindergarten, daycare, hs
    (?<=\w )ms, montessori
    methodist, baptist, lutheran, presbyterian, episcopal, anglican, catholic, uniting, reformed
    rfc, fc, cc, afc, gaa, post, union, guild, forum, space, place, point, corner, stage, deck, area
    zone, site, base, camp, village, island, bay, river, creek, falls, springs, valley, canyon, peak
    mountain, ridge, downs, links, range, circuit, alley, cellars?, vaults?, attic, den, factory
    foundry, works, forge, port, landing, junction, crossing, steps, statue, flagpole, tent, porch
    mine, ours, yours, reception, desk, level, branch, facility, screen, books, records, brewing
    taps, tattoo, law, solicitors, bbq, hardware, fitness, leisure, aquatics?, wellness, rehab
    beauty, hair, nails, tyres?, tires?, grooming, care, \w+ology, orthopa?edics?, maternity
    counsell?ing, flat, apt, condo, upstairs, downstairs, hilton, marriott, hyatt, sheraton, westin
    radisson, novotel, ibis, travelodge, amc, vue, cineworld, hoyts, regency, starbucks, costa
    bowlo, karting, tapas, coffee, roasters, crossfit, poly, uni, umc, kitchens, brewers
    tesco, sainsbury's, asda, waitrose, walmart, costco, bunnings, ikea, booth, kiosk
"""
STREET = join_terms(r"""
    street, st, road, rd, avenue, ave, av, lane, ln, drive, dr, way, close, crescent, cres, terrace
    place, pl, court, ct, boulevard, blvd, parkway, pkwy, highway, hwy, row(?! \w\b), square, sq
    circle, cir, gardens, grove, hill, parade, pde, walk, mews, yard, approach, rise, plaza, trail
    trl, quay, broadway, esplanade, pike, turnpike, freeway, expressway, loop, view, green, park
    wharf, end, vale, gate, tce, alley, causeway, embankment, viaduct, promenade, circus, croft
    heights, ridge, crossing, wynd, brae, strand, bypass, bend, cove, skyway, marg, salai, nagar
    fwy, expy, tpke, plz, gdns, quays, boardwalk, concourse, piazza, tollway, beltway, arcade
""")
# Other languages join the kind of street to its name, and put the number last: "Seestrasse 4".
STREET_SUFFIX = join_terms(r"""
    stra(?:ss|ß)e, gasse, weg, platz, allee, quai, straat, laan, gracht, plein, gatan, vägen, katu
    vej
""")

VENUE_NOUNS = PREMISES_NOUNS + ROOM_NOUNS + BUILDING_NOUNS + OUTDOOR_NOUNS
VENUE_NOUN = re.compile(rf"(?<!\w){join_terms(VENUE_NOUNS)}(?!\w)")
WEAK_VENUE_NOUN = re.compile(rf"(?<!\w){join_terms(WEAK_VENUE_NOUNS)}(?!\w)")
PREMISES_NOUN = compile_terms(PREMISES_NOUNS)
ROOM_NOUN = compile_terms(ROOM_NOUNS + "studio, theat(?:re|er), screen, level, clinic, reception")
# The last word of a name, which a mail client moved to a line of its own.
WRAPPED_NOUN = re.compile(r"\n(?:hall|cent(?:re|er)|church|school|club|hotel|library)(?=\n)")
# The usual spelling of a venue noun that has several.
NOUN_SPELLINGS = {"bldg": "building", "center": "centre", "ctr": "centre", "offices": "office"}
# These make a hall or a library one room of a site: "Main Hall".
ROOM_MODIFIER = compile_terms(r"""
    main, great, small, large, upper, lower, school, sports, dining, assembly, fellowship, parish
    church, social, junior, infant, senior, lecture, drama, dance, music, recital, lady, north
    south
""")
# On a line of its own, this is as often a speaker's affiliation or a letterhead as the venue.
INSTITUTION = compile_terms("university, college, institute, department, dept, foundation")
# With one of these, an institution's name is a venue: "Oak College, Room 4".
CAMPUS_SITE = compile_terms(ROOM_NOUNS + "theat(?:re|er), cent(?:re|er), building, campus")
# Organizations that hold events in rooms of their own.
SITE_NOUN = compile_terms(
    PREMISES_NOUNS
    + r"""
    school, academy, college, elementary, primary, secondary, high, middle, grammar, nursery, ns
    pre-?school, kindergarten, montessori, church, cathedral, parish, chapel, synagogue, temple
    mosque, library, museum, gallery, theat(?:re|er), cinemas?, cent(?:re|er), ymca, maternity
"""
)
# One of an organization's several sites: "our Croydon branch".
BRANCH_NOUN = compile_terms(r"""
    branch, office, store, shop, location, site, campus, clinic, surgery, practice, salon, studio
    showroom, depot, cent(?:re|er)
""")
# For a noun that people use for their own institution, the words in that institution's name.
INSTITUTION_KINDS = {
    "school": compile_terms("school, academy, elementary, primary, secondary, high, middle, ns"),
    "kindy": compile_terms("kindergarten, pre-?school"),
    "church": compile_terms(r"church, parish, cathedral, st\.?, saints?, methodist, presbyterian"),
}
# Where people go to pay, ask, sign in or park.
SERVICE_POINT = compile_terms(r"""
    office, reception, desk, shop, store, car ?park, parking, lot, entrance, gates?, station, bar
    kitchen, toilets?, restrooms?, cloakroom, waiting room, changing rooms?, locker rooms?
""")
# With no name beside them, these are too vague to be sure of: "in school", "at home".
VAGUE_VENUE = re.compile(
    join_terms(r"""
        school, home, offices?, rooms?, club, course, practice, venue, building, store, shop, house
        health, nursery, gates?, entrance, cent(?:re|er), department, unit, (?:top |ground )?floor
        therapy, market, medical, green, lot, common, exchange, track, block, reserve, college
        classrooms?, surgery, clinic, bar, hospital, primary, secondary, apartments?, residence
    """)
)
# St Anne's, All Saints, Our Lady of Lourdes, Mt Eden
DEDICATION = compile_terms(r"""
    (?:st\.?|saint) [a-z']+, all (?:saints|souls|hallows), holy \w+, sacred heart, lady of, trinity
    (?:mt\.?|mount) [a-z']+
""")
# 18 Mercer Row, 1910 Route 9, 135 SW Alder, Seestrasse 4
STREET_ADDRESS = re.compile(
    r"(?<![\w.:])\d{1,5}[a-z]?(?:[/-]\d{1,4})?,? (?!x )"
    rf"(?:(?P<name>(?:[\w'.-]{{1,20}} ){{1,3}}){STREET}"
    r"|broadway|(?:route|highway|hwy) \d+|rue \w+"
    r"|(?<=\d\d )(?:[ns][ew]|[nse]\.?|w\.|north|south|east|west) (?:[a-z]{3,20}|\d{1,3}[a-z]{2}))\b"
    rf"|\b(?=[\w-]{{6,30}} \d)[a-zß]{{3,20}}-?{STREET_SUFFIX} \d{{1,3}}[a-z]?\b"
)
# Kiln Lane
STREET_NAME = re.compile(
    r"\w (?:street|st|road|rd|avenue|ave|lane|drive|boulevard|blvd|way|crescent|parkway|highway)\b"
)
# Idaho's code counts only after a comma, because "ID 12345" is a reference number.
US_STATE = join_terms(r"""
    a[klrz], c[aot], d[ce], fl, ga, hi, i[aln], (?<=,\s)id, k[sy], la, m[adeinost], n[cdehjmvy]
    o[hkr], pa, ri, s[cd], t[nx], ut, v[at], w[aivy]
""")
US_STATE_NAME = join_terms(r"""
    alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida
    georgia, hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland
    massachusetts, michigan, minnesota, mississippi, missouri, montana, nebraska, nevada, hampshire
    jersey, mexico, york, carolina, dakota, ohio, oklahoma, oregon, pennsylvania, rhode island
    tennessee, texas, utah, vermont, virginia, washington, wisconsin, wyoming
""")
# PO Box 12, SW1A 1AA, K1A 0B1, NY 10001, NSW 2000
POSTAL_CODE = re.compile(
    r"\b(?:p\.?o\.? box \d+|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}|[a-z]\d[a-z] \d[a-z]\d"
    rf"|(?:{US_STATE}|{US_STATE_NAME}),? {{1,2}}\d{{5}}(?:-\d{{4}})?"
    r"|(?:nsw|vic|qld|wa|sa|tas|act|nt) \d{4})\b"
)
# E19-202, Wean 7500, EB 5C2, 32-G449
ROOM_CODE = re.compile(
    r"(?!(?:pass|pin|id|ref|code|ext|no|order|booking|invoice|ticket|account|case|flight|quote"
    r"|visa|mastercard|amex|card|call|open"
    r"|file|job|claim|policy|box|form|rfc|iso|bug|issue|project|contract|round|week)\w* "
    r"|(?:mid|pre|post|late|fy)-?\d)"
    r"(?:[a-z]{2,12}[ /][a-z]?(?!(?:19|20)\d\d)|[a-z]{1,4}-?|[a-z]{2,3}[ -]?0)"
    r"\d{1,4}(?:[a-z-]\d{1,4}[a-z]?|(?<=\d\d\d)[a-z]?)"
    r"|(?:\d[a-z]{1,2} ?)?\d{1,4}[a-z]\d{1,3}|\d{1,2}[a-z]?-[a-z]?\d{3}"
)
# LT2, G12. Products, courses and year groups have this shape too.
SHORT_ROOM_CODE = re.compile(
    r"(?!(?:q|v|y|u|ks|yr|fy|mp|no|utc|gmt)-?\d)[a-z]{1,3}[.-]?\d{1,2}(?:\.\d\d?)?[a-z]?"
)
