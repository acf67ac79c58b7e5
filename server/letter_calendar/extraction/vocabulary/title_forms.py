"""Words that show a name to be something other than an event's."""

import re

from letter_calendar.extraction.patterns import compile_ending, compile_opening, compile_terms

# The verb of a heading such as "Start your engines" or "Get those bikes ready".
COMMAND = compile_opening(r"""
    [a-z]+(?<!ing) (?:your|yours|those|these|us|me|it|you), (?:add|skip|(?:pre-)?order|find) [a-z]+
    (?:manage|view) [a-z]+
    get(?![ -]together), forgot, remember, hoping, looking, let's, please, enjoy, don't
    click, come (?!and|&)\w+, join, thanks?, welcome (?:to|back|aboard)
    hello, how, why, what, need, want
""")
# The last word of a name for a document, a detail or a facility of an event.
PAPERWORK_HEAD = compile_ending(r"""
    (?:roster|rota|number|form|list|checklist|fee|price|cost|charge|payment|deposit|refund|total)s?
    (?:ticket|order|receipt|invoice|account|code|link|detail|note|minute|report|result|rule|term)s?
    (?:direction|instruction|requirement|guideline|question|option|offer|reminder|message|item)s?
    (?:letter|email|notice|update|change|date|time|slot|place|space|seat|spot|page|app|plan|type)s?
    information, info, news, policy, summary, agenda, schedule, timetable, itinerary, reference
    confirmation, registration, website, parking, admission, entry, refreshments, uniform, kit
    (?:voucher|card|credit|discount|download|purchase|quote|balance|package|pass|rate|size)s?
    (?:enquir|inquir)(?:y|ies), corrections?, revisions?, sign-?ups?, consent, selection, waitlist
    enrol+ment, route, equipment, weather, address, contact, status, availability, deadline
    abstract, bio, biography, (?:description|location|venue|objective|suggestion|invitee)s?
    background, audience, timings, quer(?:y|ies), attendees, prerequisites, announcements?, id
    (?:guide|packet|window|passe)s?, notification, name, arrival, application, timing, estimate
""")
# The last word of a name for the people who attend or run an event.
AUDIENCE_HEAD = compile_ending(r"""
    (?:parent|carer|guardian|student|pupil|member|resident|tenant|customer|patient|guest|friend)s?
    (?:volunteer|helper|player|colleague|neighbou?r|owner|holder|participant|attendee|visitor)s?
    (?:teacher|leader|speaker|host|coach|driver|adult|kid|girl|boy|devotee|folk|supporter)s?
    clients?, families, children, people, staff, team, everyone, professor, director, manager
    president, chairman, chairwoman, \w+ologist, engineer, technician, supervisor, headteacher
    head teacher, coordinator, clerk, administrator, secretary, treasurer, officer, principal, chair
    (?:\d(?:st|nd|rd|th)|[a-z]+s) (?:class|grade), (?:year|grade|room|level) \d\d?, nurses
    \d(?:st|nd|rd|th) (?:years|graders), (?:age|year) group, ladies, gentlemen, guys, advis[eo]r
""")
# "Parent/carer of Ada Keane"
ADDRESSEE = re.compile(r"(?:the )?(?:parent|carer|guardian|family|occupier|owner)[\w/()]{0,14} of ")
# The last word of an organization's name.
ORGANIZATION_HEAD = compile_ending(r"""
    (?:school )?district, laboratory, borough, authority, agency, office, hospitals?, school of \w+
    ltd, limited, inc, llc, llp, plc, pty, co, company, corporation, association, society, trust
    foundation, council, department, dept, school, primary, academy, college, university, institute
    (?:family|medical|dental|group) practice, associates, partners, services, solutions, federation
    (?:golf|tennis|cricket|rugby|football|sports?|country|yacht|social|rotary|lions) club, fc, rfc
""")
# The ", MD" after a person's name.
CREDENTIALS = re.compile(r",? \(?(?:md|ph\.?d|mph|rn|dds|esq|cpa|mba|obe|mbe)\b")
# A word of a business's name that says its trade.
BUSINESS_WORD = compile_terms(r"""
    dental, dentistry, dentists?, orthodontics, vets?, veterinary, animal, clinic, medical, health
    surgery, hospital, practice, physio\w*, therapy, chiropractic, eye, vision, optical, opticians?
    optometry, hearing, imaging, radiology, labs?, pharmacy, p(?:a?ediatric|odiatr)\w+, dermatology
    counsell?ing, hair, salon, barbers?, barbershop, beauty, nails?, spa, massage, tattoo, studio
    grooming, auto, automotive, motors?, garage, tyres?, tires?, glass, cycles, rentals?, hire
    cabs?, taxis?, parking, plumbing, heating, electrical, gas, energy, water, pest, roofing
    cleaning, kitchens, bathrooms, windows, flooring, furniture, carpets, solar, locksmiths?
    removals?, movers, moving, solicitors?, law, legal, accountants?, tax, bank, insurance, realty
    lettings?, estates?, restaurant, bistro, brasserie, kitchen, grill, caf[eé], bar, inns?, hotels?
    lodge, resort, cinemas?, theat(?:re|er), museum, zoo, gym, fitness, yoga, pilates, swim, golf
    driving, photography, tutoring, kindergarten, nursery, pianos?, broadband, fib(?:re|er)
""")
# A street, a room or a code, which does not say whom an event is with.
UNNAMED_VENUE = re.compile(
    r"\d\d|\A(?:\W*\d|(?:my|our|your|room|unit|suite|flat|level|floor)\b)"
    r"|\b(?:street|st|road|rd|lane|avenue|ave|close|drive|way|room|office|block|wing|floor)\Z"
)
# Beside a time of day, one of these says when an event is, and not what.
HOLIDAY_PERIOD = compile_ending(r"""
    half[ -]term, (?:spring|winter|fall|summer|bank|public|school) (?:break|holiday)s?
    (?:holiday|long|easter|thanksgiving) weekend
""")
# "eight weeks", "the next few days"
TIME_SPAN = re.compile(
    r"(?:(?:\d\d?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|few|several|final) )?"
    r"(?:days?|nights?|weeks?|months?|years?|terms?|hours?|summer|winter|spring|autumn|fall)(?:'s)?"
    r"(?: running| straight)?"
)
# "Last chapter meeting" and "Slides from the talk", but not "Last day of term"
EARLIER_OCCASION = re.compile(
    r"(?:last(?! (?:days?|night|chance|class)\b)|previous|recent|past"
    r"|(?:minutes|notes|slides|videos?|recordings?|report|recap|summary) (?:from|of|&)) |.* recap\Z"
)
# Wording that reports on an order, a message or a step: "Consent received", "Doors open".
STATUS_WORD = re.compile(
    r"(?<=\w )(?:received|redeemed|accepted|approved|posted|bought|paid|sent|found|sorted|shipped"
    r"|dispatched|processed|updated|needed|wanted|required|requested|attached|enclosed|available"
    r"|added|changed|modified)\b|\bcall for (?:speaker|paper|present\w+|proposal|talk|abstract)s"
    r"|\bsold out\b|\b(?:last|final) call\Z|\b(?:doors|gates) open\b"
)
# The " (PG-13)" after a film's name, or its line below.
FILM_RATING = re.compile(
    r"\s{1,2}(?:\((?:u|g|pg|pg-13|12a?|15a?|16|18|m|ma ?15\+?|r|r1[368]|14a)\)|pg(?:-13)?\b|rated )"
)
