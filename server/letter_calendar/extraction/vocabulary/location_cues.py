"""Words that point to an event's place, or away from it."""

import re

from letter_calendar.extraction.patterns import compile_terms, join_terms

# The words that end just before the preposition of an event's place: "will be held", "meet".
STATEMENT_BEFORE = re.compile(
    r"\b"
    + join_terms(r"""
        held, hosted, hosting, (?:takes?|taking) place, happening, located, based, situated, staged
        meet(?:s|ing)?(?: up| us| me| you)?, gather(?:s|ing)?, assemble, convenes?, report, be, is
        (?:see|seeing|join|find|welcome|welcoming) (?:you|us|me)(?: all)?, are, \w+'re, it's, still
        come(?: along| over| round| down)?, attend, booked(?: in| us in)?, reserved
        table(?: for \w+)?, appointment, reservation, booking, stay, playing, play, live, moved?
        relocated, now, back, return(?:s|ing)?
    """)
    + r" \Z"
)
# The same, where the verb can only say where an event is.
HOLDING_BEFORE = re.compile(
    r"\b"
    + join_terms(r"""
        conducted, taught, offered, presented, celebrated, played, served, staged
        held, hosted, (?:takes?|taking) place, happening, meet(?:s|ing)?(?: up| us| me| you)?
        gather(?:s|ing)?, assemble, convenes?, (?:see|join) (?:you|us|me)(?: all)?
        (?:location|venue|meeting|event|session|it|we) (?:is|are|will be)(?: located| back)?
        (?<!he )(?<!she )(?<!they )(?<!i )will be
        (?:we|it)'ll be, (?:drop|stop|swing|pop) (?:by|in)
    """)
    + r"(?: again| as usual)? \Z"
)
# A statement with one of these before its place is about the event, and not about its childcare.
EVENT_SUBJECT = compile_terms(r"""
    it, it's, it'll, we, we're, we'll, us, they, you, i, me, this, everyone, everything, all, let's
    please, location, venue, address, place, room, table, meet, gather, come, join, held, located
""")
OTHER_OCCASION = compile_terms("(?:next|following|last) (?:month|year|term|time), in future")
# The same before "to".
INVITATION_BEFORE = re.compile(
    r"\b(?:com(?:e|ing)(?: on)?|head|report|make your way|bring \w+(?: \w+)?)"
    r"(?: along| over| round| down| out)? \Z"
)
# The words before a place that has no preposition: "the venue is", "I have booked".
NAMING_BEFORE = re.compile(
    r"\b"
    + join_terms(r"""
        (?:venue|address|location|place|cent(?:re|er)|room|point|spot|site) (?:is|will be)(?: now)?
        (?:venue|address|location) remains
        (?:address|post ?code|venue|location) (?:for|of) (?:\w+ ){1,3}(?:is|will be), location are
        (?:pub|restaurant|hotel|hall|church|bar|caf[eé]|host|destination) (?:is|will be)
        we live at, booked, reserved, chosen, leaving, departs, departing, hired, secured, rented
        borrowed, taken, we (?:hire|borrow|rent), (?:hq|assignment|yours) is
        let's (?:do|try), got, visit, visiting, still, we're, it's, attend
        (?:usual|regular|normal|same|new) (?:\w+ ){0,2}(?:place|location|venue|spot)[,]
        (?:be|are|'re) using, scheduled, (?:location|venue) (?:\w+ ){1,3}(?:is|be)
        (?:pub|bar|restaurant|place|caf[eé]|hotel|venue|club|space) (?:called|named)
    """)
    + r"[:;]? \Z|📍 ?\[?\Z"
)
HOSTING_AFTER = re.compile(
    r" (?:(?:is|are|will be) (?:kindly )?hosting|will host|hosts|for hosting|is (?:our|the) venue"
    r"|ha(?:s|ve) (?:\w+ )?(?:agreed|offered) to host"
    r"|(?:for|is|are|will|will be|ha(?:s|ve))(?: \w+ly)? (?:provid|offer|donat|lend)\w*"
    r"(?: \w+){0,3} (?:venue|space|room|offices?|facilit(?:y|ies)|premises))\b"
)
# The words and the preposition before a host's name.
HOSTING_BEFORE = re.compile(
    r"\b(?:hosted by|(?:venue|space|room) (?:is )?(?:\w+ly )?(?:provided|donated) by"
    r"|hosts? (?:\w+ ){0,3}(?:is|are|will be)) ?\Z"
)
# The words and the preposition that send the reader to the event's place.
DIRECTIONS_BEFORE = re.compile(
    r"\b(?:(?:directions|map|how to get|getting|(?:mov|chang)\w+ (?:the |our )?(?:location|venue)"
    r"|(?:location|venue) (?:\w+ ){0,2}(?:moved|changed)|drop it (?:in|off)) to|(?:stop|drop) by)\Z"
)
# The label of a talk, whose title can read like a place: "Talk: The Long Road".
TALK_LABEL_BEFORE = re.compile(r"\A\W{0,4}(?:talk|presentation|lecture|theme)(?: \d)? ?: \Z")
# The ", both in " of "Monday and Friday, both in the hall"
EVERY_DATE_BEFORE = re.compile(r"\b(?:both|all|each)(?: \w{1,10}){0,3} (?:in|at) (?:the )?\Z")
# The words before the preposition of the place of a whole list: "all services are"
UNIVERSAL_BEFORE = re.compile(
    r"\b(?:all|both|each|every) (?:(?:[\w'-]+ ){0,3}(?:are|is|be|held|takes? place|meets?) )?\Z"
)
SUGGESTION_BEFORE = re.compile(r"\b(?:how|what) \Z")
# A line that the place on the next line completes: "It will be held at:"
INTRODUCTION_ENDING = re.compile(
    r"(?:\b(?:meet|held|deliver\w*|sent|report)\b.{0,20}:|\b(?:at|in):?"
    r"|\b(?:address|venue|location|place|offices?|yours)\b[^:]{0,60}:)\Z"
)
MEETING_BEFORE = re.compile(r"\b(?:meet|meeting|gather|assemble|wait|start)(?: up| us| me)? \Z")
TRIP_BEFORE = re.compile(
    r"\b(?:trip|visit|residential|excursion|going|go|outing|off|directions|(?:travel|walk|head)\w*"
    r"|taking [\w ]{1,20}) \Z"
)
DEPARTURE_BEFORE = re.compile(
    r"(?:[\x01\x02],?|\b(?:leav|depart|start|set|sail|run|collect|pick)\w*(?: off| up)?) \Z"
)
# Before a place, these send the reader there for something else: "Tickets are on sale at".
SIDE_ERRAND = compile_terms(r"""
    park(?:ing)? (?:is|at|in|on), parking, tickets? (?:\w+ )?(?:from|on sale|sold), available
    hand(?:ed)?, return(?:ed)?, donations?, forms?, contact, e-?mail, call, phone, ring, pay, buy
    sign up, refreshments, questions, enquiries, lost property, posted, left, bring, send, mail
    write, cheques?, checks, payable, purchased?, register, rsvp, sheet, list, proceeds, in aid of
    benefit(?:s|ing)?, support(?:s|ing)?, sponsored, funded, thanks? to, let \w+ know, tell, ask
""")
# The same, beyond doubt.
SUPPLY_BEFORE = re.compile(
    r"\b(?:available|on sale|sold|purchased|bought|obtained|handed in|returned|posted|displayed"
    r"|parking(?: is| will be)?|park|tickets|donations|entries|proceeds) \Z"
)
# The words and the preposition before the place of something else: "I work at", "proceeds go to".
OTHER_ACTIVITY_BEFORE = re.compile(
    r"(?:\b(?:(?:i|he|she|they) (?:live|work|stay|teach|study)s?|(?:i'm|i am)(?: staying| working)?"
    r"|(?:bought|ordered|ate|met|saw|went|lived|trained|studied|qualified|worked)(?: \w+){0,3}"
    r"|used to be(?: held)?|(?:proceeds|profits|funds|money|donations)(?: \w+){0,3}|in aid"
    r"|(?:drop|leave|send|post|hand|return) (?:[\w']+ ){0,2}\w+s(?: off| in| back)?)"
    r"|\Athe \w+ (?:rehears|practi[cs]|train|liv|work|teach)e?s) (?:at|in|to|of|on)\Z"
)
# The start of an instruction that reads like a venue's name: "Park in the Rugby Ground"
PARKING_INSTRUCTION = re.compile(r"park (?:at|in|on|by|behind|outside) ")
# Before a place, these make it that of an earlier or a later activity.
OTHER_PLAN_BEFORE = compile_terms(r"""
    afterwards?, followed by, after that, then, later(?! than), beforehand, usually, normally
    was, were, missed, overflow, after-?party, finish(?:es|ing)?, end(?:s|ing)
    (?:lunch|drinks|dinner|pub) after
""")
# Directly before a place and its preposition, these rule it out.
REJECTION_BEFORE = re.compile(
    r"\b"
    + join_terms(r"""
        (?:rather than|instead of)(?: [\x01\x02]+){0,2}, not(?: be)?(?: held)?, no longer(?: be)?
        (?:was|were) (?:\w+ )?, (?:previously|originally|formerly)(?: \w+){0,2}
        last (?:year|time|week|month)(?: \w+){0,3}
        (?:not|don't|never) (?:go|come|report|drive), nothing (?:is|will be|can be) \w+
    """)
    + r" ?\Z"
)
MOVE_BEFORE = re.compile(r"\b(?:moved?|moving|changed?|relocated|switched)(?: \w+){0,2} \Z")
# Before a place, these make it a fallback.
FALLBACK_BEFORE = compile_terms(r"""
    if (?:it|wet|the weather|raining|rain\w*), in case of, in the event of, (?:wet|bad) weather
    inclement, rain (?:location|venue|plan), back-?up
""")
# A place after these is what the event is about: "a meeting about the trip to".
TOPIC_BEFORE = re.compile(
    r"\b(?:(?:meeting|evening|briefing|session|talk|presentation) (?:about|regarding|on)"
    r"|to discuss) (?:[\w'-]+ ){0,5}(?:to|of|(?:residential|trip|camp|stay|week) at)\Z"
)
# The words that make "at" or "in" part of an idiom: "have a look at", "interested in".
IDIOM_BEFORE = re.compile(
    r"\b"
    + join_terms(r"""
        look(?:s|ed|ing)?, aimed, targeted, good, better, best, priced, valued, rated
        interest(?:ed)?
        (?:reach|contact|call|e-?mail|follow|text|phone|ring) (?:me|us|him|her|them), luck, fluent
        star(?:s|ring)?, speciali[sz]\w+, involved, (?:take|takes|taking|took) part, participat\w+
        (?:written|published|featured|appeared|described|listed|included|born)
        advances, trends, issues, topics, careers?, research, experience, experts?, results?, role
        started, believe, invest(?:ing)?, enrol(?:l|led|ling)?
        degree, certificate, diploma, major, dressed
    """)
    + r" \Z"
)
# The nouns of idioms after "at" or "in": "at the latest", "in the meantime".
IDIOM_NOUN = re.compile(
    r"(?:very )?"
    + join_terms(r"""
        latest, earliest, moment, least, most, outset, beginning, minute, ready, present
        (?:loving )?(?:memory|honou?r|aid|support|celebration|recognition|lieu)(?: of .*)?
        (?:place|front|case|terms|light|charge|need|favou?r|view|search) of .*
        short notice, meantime, interim, future, past, advance, (?:earliest )?convenience
    """)
)
# The start of a phrase that names an act, not a place: "Register now", "to discuss the plan".
ACTION = compile_terms(r"""
    (?:register|rsvp|book|apply|reserve|enrol+|order|buy|act|reply|join) (?:now|here|today|early)
    (?:registrations?|bookings?|tickets) (?:now )?(?:open|required|essential), save the date
    (?<=to )(?:discuss|review|talk|hear|learn|meet|plan|share|explore|cover|consider|vote|elect)
    (?<=to )(?:help|fix|repair|install|inspect|collect|pick|check|watch|listen|finali[sz]e|prepare)
    \w+'s (?:request|suggestion|invitation|expense|convenience), (?<=- )building [a-z]{3,20} [a-z]+
""")
SPEAKING_AFTER = re.compile(
    r" {1,3}(?:will(?: be)?|is|are) (?:present|speak|talk|giv|discuss|lead|show|demo|teach)"
)
# A sentence about where somebody else is.
THIRD_PARTY = re.compile(r"\b(?:he|she|he's|she's|who|whose)\b")
OTHER_PLAN_AFTER = re.compile(
    r" (?:afterwards?|after\b(?! \w)|beforehand|if\b|last (?:year|time|week)"
    r"|(?:is|are|was|will be) (?:closed|unavailable|being|not|booked|full|shut|out of))"
)
# Before a name, these make it a person's employer: "a professor at", "works in".
AFFILIATION_BEFORE = compile_terms(r"""
    professor, prof, lecturer, researcher, scientist, fellow, director, manager, founder, president
    ceo, cto, chair, head, dean, curator, editor, graduate, student, candidate, phd, degree, faculty
    work(?:s|ed|ing)?(?= (?:at|for|in|with|as)\b)
    studied, teaches, taught, joined, author, speaker
    (?:architect|engineer|consultant|analyst|developer|specialist|principal|officer) at\Z
""")
# The "by Ada Keane, " of "a talk by Ada Keane, Larch University"
SPEAKER_BEFORE = re.compile(r"\b(?:by|with|from|dr|prof)\.? (?:[\w.'-]+ ){0,2}[\w'-]+(?:, | \()\Z")
JOB_TITLE = re.compile(r"[a-z .,&]{0,40}\b(?:assistant|manager|director|officer|secretary)\Z")
COMPANY_SUFFIX = compile_terms(r"""
    ltd, limited, inc, llc, llp, plc, pty, gmbh, corp, corporation, p\.?o\.? box, registered
""")
ORGANIZATION_NOUN = compile_terms(r"""
    team, committee, council, association, society, trust, board, group, services, pta, pto, ptfa
    friends, league, federation, network, alliance, company, band, singers, players, ensemble
    quartet, trio, chorus, orchestra, choir, press, news
""")
# "Friends of Oak Park" are people, whatever their name ends in.
GROUP_OF_VENUE = re.compile(
    r"(?:the )?(?:friends|supporters|parents|residents|members|governors|trustees|volunteers"
    r"|parish|diocese|borough) of "
)
# The last word of a topic or of a form's field, which a place's name seldom has.
ABSTRACT_ENDING = re.compile(
    r"(?:[a-z]{3}(?:[st]ions?|ments?|ity|ities|ics|ness|[ae]nces?|[ae]ncy|sis|isms?|ship|ing)|\b"
    + join_terms(r"""
        agenda, api, details?, topics?, overview, summary, updates?, news, data, design, code, id
        number, date, time, price, total, info, notes?, status, questions?, tips, tools?, basics
        guide, report, review, results?, issues?, terms, policy, plan, project, program(?:me)?
        proposal, list, link, rsvp, abstract, bio, title, speakers?, food, drinks, pizza, welcome
        break, q&a, tickets?, entry, free, prizes, sponsors?, members?, software, web, topology
        technology, methodology, theory, process, methods?, models?, features?, strategy, research
    """)
    + r")\Z"
)
# "Pacific Time - Vancouver" names a time zone, not the event's town.
ZONE_BEFORE = re.compile(r"\b(?:time(?: ?zone)?|tz) ?[-:(] ?\Z")
# A line of contact details.
CONTACT_LINE = re.compile(
    r"(?:tel(?:ephone)?|phone|ph|fax|e-?mail|mobile|cell|direct|[tfemp])\b\.? ?:"
    r"|\+?[\d(][\d ().-]{9,16}\Z"
)
# Phrases in the shape of a place that name none: "Double room", "Row F", "Grade 5".
NON_VENUE = compile_terms(r"""
    (?:king|queen|double|twin|single|family|standard|deluxe|superior|guest|club) (?:room|bed|suite)
    (?:conference|call|audio|phone) bridge, (?:gift|cookie|book|data) exchange, cost cent(?:re|er)
    seats?, row \w\w?, sec(?:tion)? \w+, coach \w, berth, stalls, balcony, first pitch
    gates? (?:open|close)s?, (?:\d|two|three|four|five)[ -]course
    (?:shared|google|hard|flash|test|food|blood|toy|coat|book) drive, a lot, of course
    (?:waiting|chat|breakout|zoom|virtual) rooms?
    (?:help|call|resource|preference|data) cent(?:re|er), (?:app|play) store
    (?:price|cost|fee|payment|order)s? (?:guide|list|range|details|summary|breakdown|total)
    (?:end|start|days?) of school, order id, eventbrite, meetup\.com
    facebook, twitter, linkedin, instagram, paypal, whatsapp, ticketmaster, spot \d+, \w+ time\Z
    (?<=in )(?:person|full|part|cash|writing|detail|depth)\Z
    (?:bus|train|lift|way) home, floor plans?, european union, (?:national )?lottery, arts council
    regards, sincerely, cheers, top \d+, [a-z] drive\Z, (?:e-?mail|text|name|search|form) field
    ta, thx, (?<=w/ )\w+, (?<=time )zone, dial, [\w-]{0,9}\d{6}[\w-]{0,9}, \w+ type
    (?<=in )(?:maths?|hr|powerpoint|excel|outlook|pdf|python|java|workday|salesforce|sap)\Z
    (?<=in )(?:english|spanish|french|german|mandarin|welsh|italian|[a-z]{4,8}ese|russian|arabic)\Z
    (?<=in )(?:hindi|urdu|polish|dutch|greek|hebrew|korean|latin|irish|gaelic|asl|bsl|auslan)\Z
    (?:right|wrong|good|great|safe) place, mezzanine \w \d+
    (?:ages?|years?|grades?|class|bike|clause|district|train|flight|order|ref|week|round|step) \d+
    (?:chapter|module|figure|appendix|bay|phase|page|part|item) \d+
    (?:issue|vol|version|session|day|term|series|lane|table|bus|ext|code|id) \d+
    \d+ (?:adults?|child|children|guests?|people|players?|nights?|rooms?|tickets?|holes|beds?)
    \d+ (?:\w+ )?(?:steps|ways|tips|things|reasons|rules|lessons), stage \d+ \w+
    \d+ (?:min|mins|minutes?|hours?|days?|weeks?|years?|miles?|km|gbp|usd|eur|general|standing)
    (?:standard|daylight|summer|local|eastern|central|mountain|pacific|kingdom) time, closed
    (?:(?<=my )|(?<=the )|(?<=your ))name
""")

# An event that needs no location.
REMOTE_EVENT = compile_terms(r"""
    (?<!please )(?<!or )(?<!per our phone )calls?(?! (?:us|the|\d|\x00|me|our))
    webinar, virtual(?:ly)?, video
    online (?:event|meeting|session|course), livestream, dial[ -]in, (?:the|join|joining) link
""")

# The first line of the address that a letter or a card was posted to.
ADDRESSEE = re.compile(
    r"(?:(?:mr|mrs|ms|miss)\b[^\n,]{1,40}|(?:the )?\w+ (?:family|household|residents?))\n"
)
HOME = compile_terms(
    r"(?:my|our|his|her|their|the) (?:place|house|home|flat|apartment), mine, ours, yours"
)
SAME_VENUE = compile_terms(r"same (?:place|venue|location|room|address|spot)")
