"""Words of tickets and itineraries."""

import re

from letter_calendar.extraction.patterns import compile_terms, join_terms

FLIGHT = "Flight"
AIRLINE = join_terms(r"""
    airlines?, airways, air lines, delta, united, american, southwest, alaska, jetblue, spirit
    frontier, continental, northwest, lufthansa, qantas, emirates, easyjet, ryanair, westjet
""")
# Each key starts a title: "Train to York".
MODE_WORDS = {
    FLIGHT: compile_terms(r"""
        (?<!missed )(?<!connecting )flights?, flt, air ?lines?, airways, boarding pass, cabin bag
        bag drop, aircraft, airbus, boeing, fare basis, record locator, frequent flyer
    """),
    "Train": compile_terms(r"""
        your (?:trains?|sleeper), train (?:tickets?|to|from|journey|booking|number|no|operator)
        travel by train, booked train, train:? #?\d+, train(?=:), national rail
        rail (?:tickets?|journey|booking|fare), railcard
        railways?, amtrak
        (?:coach|carriage) \w{1,2}\W{1,3}(?:seats?|room|berth), eurostar, trainline, lner, gwr
        avanti, crosscountry, transpennine, thameslink, scotrail, sncf, trenitalia, renfe
        (?:advance|anytime|off-peak)(?: day)? (?:single|return), (?:tgv|ice) ?\d+
    """),
    "Ferry": compile_terms(r"ferry, ferries, sailings?, your crossing, foot passengers?"),
    "Coach": compile_terms(r"""
        (?:coach|bus) (?:tickets?|booking|journey|trip to), your (?:bus|coach (?:to|from))
        (?:flix|mega)bus, (?:coach|bus) (?:station|stand|number)(?!.{0,30}\bwalk)
    """),
}
# Each term of `MODE_WORDS` contains one of these, and a search for them is much faster.
MODE_HINTS = {
    FLIGHT: ("flight", "flt", "air", "boarding", "bag", "boeing", "fare basis", "locator", "flyer"),
    "Train": (
        *("train", "sleeper", "rail", "amtrak", "coach", "carriage", "eurostar", "single"),
        *("lner", "gwr", "avanti", "crosscountry", "transpennine", "thameslink", "sncf", "renfe"),
        *("trenitalia", "return", "tgv", " ice", "\nice", "\tice"),
    ),
    "Ferry": ("ferr", "sailing", "crossing", "passenger"),
    "Coach": ("coach", "bus"),
}
FLIGHT_TITLE = compile_terms("flights?")
# The words of a carrier's name, by the keys of `MODE_WORDS`.
CARRIER_WORDS = {
    FLIGHT: compile_terms(r"""
        air, aer, airlines?, airways, \w*jet\w*, ryanair, qantas, lufthansa, klm, delta, emirates
        united(?=$|\.com), southwest(?=$|\.com), etihad, finnair, iberia, vueling, wizzair
        transavia
    """),
    "Train": compile_terms(r"""
        (?:scot|night|euro|inter)?rail, railways?, trains?, trainline, amtrak, eurostar, sleeper
        sncf, lner, gwr, avanti, crosscountry, bahn
    """),
    "Ferry": compile_terms(r"ferry, ferries, stena, dfds, calmac, interislander"),
    "Coach": compile_terms(
        r"coaches, coachlines?, (?:mega|flix)?bus, greyhound, national express, citylink"
    ),
}
JOURNEY_NOUN = compile_terms(r"""
    flights?, fly(?:ing)?, trains?, ferry, sailing, crossing, coach, bus, trip, journey, booking
    itinerary, reservation, tickets?, departure, schedule, service, stay, rental
""")

DEPARTURE_TERMS = r"depart(?:s|ing|ure)?, leav(?:es?|ing), dep, dpt, lv, take[ -]?off, sails"
ARRIVAL_TERMS = r"arriv(?:es?|ing|al), arr, ar, land(?:s|ing), gets in"
DEPARTURE_WORD = compile_terms(DEPARTURE_TERMS)
ARRIVAL_WORD = compile_terms(ARRIVAL_TERMS)
ORIGIN_WORD = compile_terms(f"{DEPARTURE_TERMS}, from, origin")
DESTINATION_WORD = compile_terms(f"{ARRIVAL_TERMS}, to, into, destination")
RETURN_WORD = compile_terms(r"return(?:ing)?, inbound, inward, homebound, coming back")
# A time with one of these labels is neither a departure nor an arrival.
OTHER_TIME_LABEL = compile_terms(r"""
    board(?:ing|s)?(?! pass| point| at [a-z]| station), gates? (?:clos|open)\w+
    check(?:ing)?[ -]?(?:in|out)
    bag(?:gage)? drop, clos(?:es?|ing), open(?:s|ing)?, until, (?<!operated )by, before, after
    latest, no later, duration, (?:travel|journey|flight|flying|elapsed|transfer|total) time
    (?<!\()hours
    layover, stopover, connection time, wait\w*, issued?, booked, purchased?, printed, sent, paid
    created, generated, (?:booking|reservation|transaction|order|payment) date, expires?, valid
    pick[ -]?up, drop[ -]?off, was, mon(?:day)? ?(?:-|to) ?\w+, daily, call, report(?:ing)?
    assistance, support
""")
# A date with one of these labels is not a day of travel.
OTHER_DATE_LABEL = compile_terms(r"""
    issued?, booked, purchased?, printed, sent, paid, charged, created, generated, expir\w+, birth
    (?:booking|reservation|transaction|order|payment|confirmation) date, valid(?! on| for), nv[abd]
    before, after, until, (?<!operated )by, opens?, date of (?:booking|purchase), as of, updated
    due, balance, deposit, ends
""")
# "BA 117", "flight #410", "Terminal 5": these stand beside a stop, and are no part of its name.
STOP_DETAIL = join_terms(r"""
    terminal:?(?: (?:\d\w?|[a-z]|north|south|intl)\b)?, (?:north|south|main|domestic) terminal
    (?:gate|platform|plat|track|bay|stand|concourse):? \w?\d+\w?, local(?: time)?, time, hrs, h
    (?:flight|flt|train|service)(?: number| no)?[ :#.]{0,3}(?:[a-z]{2} ?)?\d{1,5}
    (?:[a-z]{2}|[a-z]\d|\d[a-z]) ?\d{2,4}, outward, outbound, inbound, return, route, next day
    (?<=to )station, \d of \d, [a-z]{3}\d{3,4}
""")
# No stop has one of these in its name: "Welcome to Leeds", "Add to Calendar", "Seat 12A".
NON_STOP_WORDS = compile_terms(r"""
    flights?, trains?(?! station), trips?, welcome, (?:e-?)?tickets?, journeys?, add, go, back
    seats?, seating, fares?, class, economy, business, premium, standard, first, saver, flex\w*
    adults?, child(?:ren)?, bookings?, reserv\w+, reference, ref, non-?stop, direct, stops?, single
    board(?:ing)?, check[ -]?in, dates?, total, doors, coach(?! station), carriage, itinerary
    previous, mcdonnell, bombardier
    ^new$, ^old$, original, duration, travel\w*, passengers?, sailing, airbus, boeing, embraer
    aircraft, equipment, bag(?:s|gage)?, luggage, operat\w+, airways, airlines?, air, status, ship
    vessel, cabin, meals?, snack, lunch, dinner, breakfast, confirm\w*, cancel\w*, details?, summary
    information, info, number, code, price, payment, paid, cost, tax(?:es)?, fees?, receipt, order
    your?, our, my, we, dear, hi, hello, thanks?, please, mrs?, ms, miss, dr, name, view, manage
    change[sd]?, select, print, download, click, app, calendar, anytime, advance, off-peak, railcard
    layover, connections?, transfer, overnight, \d+ ?(?:h|hrs?|hours?|m|mins?|minutes?|days?), miles
    railways?, rail(?! station), trainline, ferries, express, service, gate, platform, vehicle, leg
    ^on$, ^ok$, scheduled?, estimated, delayed, wi-?fi, window, aisle, table, quiet, one[ -]way, via
    ^airport$, ^station$, ^city$, ^port$, hotel, car, valid, notes?, important, update[sd]?
    options?
    not, none, available, n/a, amtrak, acela, avanti, crosscountry, eurostar, gwr, lner, lumo, ^tgv
    scotrail, southeastern, ^southern$, ^northern$, thameslink, greater anglia, great northern
    transport for, intercity, regional$, ^sncf, trenitalia, renfe, (?:flix|mega)bus, greyhound
""")
STATION_NOUN = compile_terms(r"""
    station, stn, central, parkway, junction, street, st, road, cross, interchange, airport, hbf
    centraal, centrale, gare, port, harbou?r, pier, quay, dock, bay, piccadilly, union, terminal
""")
# The label or heading of an itinerary's version.
OLD_VERSION = re.compile(r"\W{0,3}(?:your |the )?(?:previous(?:ly)?|original(?:ly)?|old|was)\b")
NEW_VERSION = re.compile(
    r"\W{0,3}(?:your |the )?(?:new|updated|revised|rebooked|rescheduled|now)"
    r"(?=[:\t]|$| [\x01\x02]| (?:flight|train|itinerar|schedule|time|depart|journey|detail))"
)
# The last two cells of a header, when each column is a journey or a version of one.
PARALLEL_HEADER = re.compile(
    r"(?:^|\t)(?:your )?(?:out(?:bound|ward)|going out|departing|previous|original|old|was)\b"
    r"[^\t]{0,30}\t+(?:your )?(?:return|inbound|coming back|new|updated|revised|now)\b[^\t]{0,30}\Z"
)
LENGTH_WORDS = compile_terms(
    r"duration, (?:travel|journey|flight) time, \d+ ?h(?:rs?|ours?)? ?\d+ ?m\w*"
)
# A title with one of these is about the booking itself.
BOOKING_TITLE = compile_terms(r"""
    flights?, trains?, ferry, sailing, coach, bus, trip, journey, travel, itinerary, stay, hotel
    booking, reservation, confirm\w+, check[ -]?(?:in|out), depart\w*, arriv\w+, return, outbound
    airlines?, airways, hire, rental, (?:e-?)?tickets?
""")
# With one of these, the text is about a journey that someone will make.
BOOKING_WORDS = compile_terms(rf"""
    (?:your|my|our) (?:\w+ )?(?:flights?|train|sleeper|ferry|sailing|crossing|coach|bus|journey)
    your (?:trip|booking|reservation|tickets?), e-?tickets?, itinerary, outward, outbound, non ?stop
    (?:booking|reservation|order|ticket) (?:confirm\w+|ref\w*|number|no|details), passengers?
    (?:flight|flt|train)[ :#]{{1,3}}(?:[a-z]{{2}} ?)?\d+, {AIRLINE} \d+, seats?:? \d+[a-k]?
""")
# The stop within the town of departure.
BOARDING_POINT = re.compile(r"\n(?:boarding|pick-?up) point(?:: |\t)([^\n\t,\x00-\x03]{3,80})")
VENUE_LABEL = re.compile(r"\n(?:venue|where|location|speaker|topic)[:\t]")
# A change of the reader's own journey, unlike one in the conditions of carriage.
OWN_JOURNEY = re.compile(
    rf"\b(?:your|this|the above|the following) (?:\w+ )?{JOURNEY_NOUN.pattern}"
)
JOURNEY_TITLE = compile_terms(
    r"flights?(?! (?:school|lesson|sim\w*|test)), (?:train|bus|coach|ferry) (?:to|from|\d+)"
)
