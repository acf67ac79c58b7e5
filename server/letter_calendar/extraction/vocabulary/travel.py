"""Words of tickets and itineraries."""

import re

from letter_calendar.extraction.patterns import compile_terms

FLIGHT = "Flight"
# Each key starts a title: "Train to York".
MODE_WORDS = {
    FLIGHT: compile_terms(r"""
        (?<!missed )(?<!connecting )flights?, airlines?, airways, boarding pass, cabin bag, bag drop
    """),
    "Train": compile_terms(r"""
        your (?:trains?|sleeper), train (?:tickets?|to|\d+), national rail, railcard, tgv
        coach \w\W* (?:seats?|room|berth), (?:advance|anytime|off-peak)(?: day)? (?:single|return)
    """),
    "Ferry": compile_terms(r"ferry, ferries, sailings?, your crossing, foot passengers?"),
    "Coach": compile_terms(r"(?:coach|bus) (?:tickets?|booking|journey)"),
}
# The words of a carrier's name, by the keys of `MODE_WORDS`.
CARRIER_WORDS = {
    FLIGHT: compile_terms(r"""
        air, aer, airlines?, airways, \w*jet\w*, ryanair, qantas, lufthansa, klm, delta, emirates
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
JOURNEY_NOUN = compile_terms(
    "flights?, train, ferry, sailing, crossing, coach, trip, journey, booking"
)
DEPARTURE_WORD = compile_terms("depart(?:s|ing|ure)?, leaves?, dep")
ARRIVAL_WORD = compile_terms("arriv(?:es?|ing|al), arr")
NEXT_LEG_WORDS = compile_terms(r"return\w*, inbound, depart\w*, flight, train, new, previous, old")
# The words that label a stop, and are no part of its name.
STOP_LABEL = re.compile(
    r"(?:(?:depart\w*|arriv\w*|leav\w*|dep|arr|outward|outbound|inbound|return|from|to|at|into?"
    r"|time)\b[ :]*){0,3}"
)
# No stop has one of these in its name: "Welcome to Leeds", "Add to Calendar", "Seat 12A".
NON_STOP_WORDS = compile_terms(r"""
    flights?, train, trip, welcome, tickets?, journey, add, go, back, seats?, fare, class, economy
    adults?, booking, reservations?, reference, nonstop, direct, boarding, check[ -]?in, date, total
    ^terminal \w+, ^gates?, ^doors, ^platform \w+, ^coach \w, itinerary, local, [a-z]{2} ?\d{2,4}
    previous, ^new$, duration, travel, passengers?, sailing, airbus, boeing, embraer, aircraft
    bag(?:s|gage)?, operated, airways, airlines?, ^status, ^ship, ^vessel, ^route, ^cabin, ^meals?
""")
# The ports and stations of the crossings between Britain and the Continent.
TERMINALS_BY_ZONE = {
    "Europe/London": compile_terms("""
        dover, folkestone, harwich, hull, newcastle, newhaven, plymouth, poole, portsmouth
        st.? pancras
    """),
    "Europe/Paris": compile_terms("""
        caen, calais, cherbourg, dieppe, dunkirk, le havre, lille, roscoff, st.? malo
    """),
    "Europe/Amsterdam": compile_terms("hoek van holland, hook of holland, ijmuiden, rotterdam"),
    "Europe/Madrid": compile_terms("bilbao, santander"),
}
