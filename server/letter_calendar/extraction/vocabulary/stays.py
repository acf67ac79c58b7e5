"""Words of the confirmations of hotels and car rentals."""

import re

from letter_calendar.extraction.patterns import compile_terms

CHECK_IN = compile_terms(r"check(?:ing)?[ -]?in")
CHECK_OUT = compile_terms(r"check(?:ing)?[ -]?out")
CHECK_OUT_LABEL = re.compile(r"check[ -]?out(?: date)?[:\s]{1,3}\x01")
ARRIVAL = compile_terms(r"check(?:ing)?[ -]?in, arriv(?:e|es|al|ing)")
DEPARTURE = compile_terms(r"check(?:ing)?[ -]?out, depart(?:s|ure|ing)?, leaving")
PICK_UP = compile_terms(r"pick(?:ing)?[ -]?up, collect(?:ion)?, (?:rental|hire|trip) start")
DROP_OFF = compile_terms(r"drop(?:ping)?[ -]?off, return(?:ing)?, (?:rental|hire|trip) end")
# An agency's "HOTEL   05MAR OAK INN", which has the last day on the next line
HOTEL_SEGMENT = re.compile(r" {0,8}hotel(?: {2,}|\t)\x01+ ")

# One of these opens a confirmation.
BOOKING_WORDS = compile_terms(r"""
    reserv\w+, book(?:ing|ed), confirm\w+, your (?:\w+ )?(?:stay|rental|trip), itinerary, e-?ticket
    etkt, quot(?:e|ation), (?:car|van) (?:hire|rental)
""")
LODGING_WORDS = compile_terms(r"""
    nights?, hotels?, hostel, inn, (?<!long )(?<!short )stay, guests?, room type, property
    airbnb, hosts?, campground, campsite
    (?:king|queen|double|twin|single|standard|deluxe) (?:room|beds?), cottage, apartment, suites?
""")
RENTAL_COMPANY = compile_terms(r"""
    hertz, avis, budget, enterprise, alamo, sixt, europcar, thrifty, dollar, national car rental
    zipcar, turo, payless, goldcar, centauro
""")
# The name of what is rented, which becomes the title.
RENTAL_NAME = compile_terms(r"(?:car|van|campervan|motorhome|minibus|truck) (?:hire|rental)")
RENTAL_WORDS = compile_terms(r"""
    (?:car|van|campervan|motorhome|minibus|truck|vehicle) (?:hire|rental)s?
    (?:hire|rental) (?:car|van|vehicle|days?), or similar
    rent[ -]a[ -]car, hertz, avis, sixt, europcar, zipcar
""")
PARKING_WORDS = compile_terms("parking, car park")
CAR_PARK_NOUN = compile_terms("airport, car park, terminal, (?:long|short|mid) stay")
ENTRY = compile_terms(r"check[ -]?in, arriv(?:e|al|ing), entry, drop[ -]?off")
EXIT = compile_terms(r"check[ -]?out, depart(?:ure|ing)?, exit, return(?:ing)?, pick[ -]?up")
LODGING_NOUN = compile_terms(r"""
    h[oô]tel, motel, hostel, hostal, inn, lodge, resort, suites, guest ?house, b&b, apartments?
    aparthotel, cottage, cabin, chalet, villa, condo, loft, campground, campsite, holiday park, casa
    residence, riad, ryokan, marriott, courtyard, hilton, hampton, doubletree, hyatt, sheraton
    westin, radisson, novotel, ibis, mercure, sofitel, travelodge, wyndham, ramada, fairmont, omni
    crowne plaza, intercontinental, best western, four seasons, ritz, kimpton, aloft, la quinta, yha
""")
# No hotel or rental desk has one of these in its name.
NON_NAME_WORDS = compile_terms(r"""
    your?, our, my, we, dear, hi, hello, mrs?, ms, miss, thanks?, please, book\w+, reserv\w+
    confirm\w+, cancel\w+
    details?, overview, summary, information, info, policy, policies, number, total, rates?, price
    room, (?:^|\d )rooms, nights?
    adults?, guests?, check[ -]?(?:in|out), dates?, time, hours, phone, tel, fax
    e-?mail, address, location, directions, map, ^view, manage, contact, website, similar, entire
    hosted, payment, tax(?:es)?, fees?, itinerary, receipt, welcome, \w+\.com, hotels
    pick[ -]?up, drop[ -]?off, return, same, find, need, add, offers?, deals?
""")
# Alone, these are the label of a hotel's name.
PROPERTY_LABEL = compile_terms(
    "hotel, property, accommodation, campground, campsite, hostel, resort, lodge, cottage"
)
# The words before a hotel's name: "your stay at", "Hotel:"
NAME_LEAD = re.compile(
    r"(?:\b(?:stay(?:ing)?|booking|reservation|booked|confirmed|confirmation|cancell?ed|room"
    r"|chalet|cabin|suite|pitch|nights?|[ei]nquiry|request)"
    r"(?: #? ?\w*\d\w*)? (?:at|(?P<weak>for|about)) (?=\w)"
    rf"|(?<![^\n\t]){PROPERTY_LABEL.pattern}(?: name)?(?::\s{{1,3}}|\t))"
)
# The line below the name of a private home.
HOST_LINE = re.compile(r"(?:entire|private|shared) [\w /]{3,25} hosted by")
ADDRESS_LABEL = re.compile(r"(?:hotel |property )?(?:address|location)(?::\s{0,3}|\t| (?=\d)|$)")
# The start of a rental desk's line: "Pick-up location:", "Address"
DESK_LABEL = re.compile(
    rf"(?:(?:{PICK_UP.pattern}|(?:and|&) return|location|branch|address|from|at)"
    r"\b[\s:-]{0,3}){0,4}"
)
# A time near one of these is neither a start nor an end.
OTHER_TIME_WORDS = compile_terms(r"""
    cancel\w*, refund\w*, early, late, fees?, charge[sd]?, hours, open\w*, breakfast, reception
    desk, pool, flight, amend
""")
OWN_ADDRESS_WORDS = compile_terms(r"billing, registered, copyright, rights, inc, ltd, llc, b\.v")
NIGHT_COUNT = re.compile(r"\b(\d\d?)[ -]nights?\b")
