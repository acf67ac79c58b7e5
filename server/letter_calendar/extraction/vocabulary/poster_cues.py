"""Wording that tells what a line of a poster is for. The patterns match lower-case text."""

import re

from letter_calendar.extraction.patterns import compile_terms, join_terms

# What follows one of these, on its line or the next, is the event's name.
INTRODUCTIONS = r"""
    (?:proudly |is proud to )?present(?:s|ing|(?= the| an? |:))(?: to you)?(?! by| at)
    (?:proud|pleased|delighted) to (?:present|announce|host), introducing, announc(?:es|ing)
    brings you, (?:cordially |warmly )?invites? you(?: to(?: attend)?)?, welcome to, is hosting
    you(?:'re| are) (?:all )?(?:cordially |warmly )?invited(?: to(?: attend)?)?, it's time for
    (?:please |come (?:and |& )?)?join (?:us|me) (?:for|at|in|to celebrate), save the date for
    come (?:along |out )?(?:to|for), get ready for, don't miss, (?:sign up|register) (?:now )?for
"""
ARTICLE = r"(?: ?(?:our|their|its|the|an?)\b)?"
INTRODUCTION = re.compile(rf"(?<!\w){join_terms(INTRODUCTIONS)}(?!\w)")
INTRODUCTION_ENDING = re.compile(
    rf"(?<!\w)(?:{join_terms(INTRODUCTIONS)}{ARTICLE}|(?<![^\n])present|annual|inaugural)[\s:.…,!-]{{0,5}}\Z"
)
PRESENTS = re.compile(r"\W*(?:proudly )?(?:presents?|invites? you)\b.{0,12}")

# A call to the reader: "Save the date", "Feeling lucky?"
SLOGAN_OPENINGS = r"""
    (?:please |come (?:and |& )?)?join \w+, call to action, appendix
    (?:you|we)(?:'re|'ll| are| need| want| never)
    (?:all|everyone|everybody|beginners|families) (?:are |is |ages )?(?:welcome|invited), open to
    (?:book|register|sign up|apply|enrol+|order|call|rsvp|donate) (?:now|today|here|online|by|at)
    come (?:along|one|on|out|down|have|see|meet|learn|enjoy), get (?:ready|your|involved|in), please
    don't, it's, do you, are you, have you, did you, want to, would you, looking for
    calling all, call for, got \w+, \d+% off, need \w+, save the dates?, mark your, coming soon
    thank you, learn more, find out, scan, follow us, see you, spread the word
    bring (?:your|a friend), be there, (?:volunteers?|help(?:ers)?) (?:\S+ )?(?:needed|wanted)
    win (?:an?|the|big|prizes), (?:or )?(?:click|tap|swipe|scan) (?:here|below|the|for|to|me)
    for (?:more |further )?(?:info|information|details|tickets), to (?:book|register|apply|reserve)
    let's (?:go|do|make|celebrate|party|come|all|connect|chat), book your
    (?:attention|hey|hello|congratulations|calling) \w+, happy (?!hour)\w+, (?:grab|dust off) your
    now (?:enrolling|hiring|booking|open|showing|available|accepting), one (?:night|day) only
    (?:tickets|places|seats|spaces) (?:are )?(?:now|on sale|available|limited), roll up, last call
    help us, make a difference, feeling \w+, (?:big|good|great|exciting) news, (?:it's )?that time
    back by popular, new date, last chance, limited (?:space|seat|place)\w*, fun for, there will be
"""
STANDALONE_SLOGANS = r"""
    free(?: event)?, new, attention, notice, important, reminder, welcome, memo(?:randum)?, wanted
    cancell?ed, rescheduled, postponed, sold out, live, tonight, today, now, hello, donate, register
    congratulations, hurry, shhh*, oh baby, rsvp, sign up, announcement, invitation
    (?:special|community|upcoming|public) (?:events?|notice)
"""
SLOGAN = re.compile(
    rf"\W*(?:{join_terms(SLOGAN_OPENINGS)}\b.*|{join_terms(STANDALONE_SLOGANS)}\W*)"
    r"|.* (?:is|are) (?:here|back|coming)\W*|(?:(?:\w+ )?\w+[.!] ){2,3}(?:\w+ )?\w+[.!]?"
)

# Who performs, hosts or pays: "Conducted by Ann Lee", "Director: Ann Lee"
CREDIT_OPENINGS = r"""
    by, with, (?:also )?featuring, feat, ft, starring, plus
    (?:\w+ (?:(?:and|&) )?)?(?:\w+ed|music|lyrics|book|words|script|\w+tion|choreography) by
    in (?:aid|support|association|partnership|collaboration|memory|honou?r) (?:of|with), benefit+ing
    (?:all )?(?:proceeds|profits), (?:live )?music from, (?:special )?guests?, dr, prof, professor
    rev, (?:guest |keynote )?speakers?(?=:|\Z), sponsors?, hosts?, organi[sz]ers?
    under the direction
"""
CREDIT_ROLES = r"""
    conductor, director, soloists?, accompanist, organist, producer, choreographer, moderator
    instructor, presenter, ph\.?d
"""
CREDIT = re.compile(rf"\W*{join_terms(CREDIT_OPENINGS)}(?!\w)|.*\b{join_terms(CREDIT_ROLES)}\b")

# Prices, contacts, conditions and what is on offer.
DETAIL_TERMS = r"""
    tickets?, admission, entry, entrance, fees?, costs?, prices?, suggested donation
    per (?:person|child), doors, registration, rsvp, contact, e-?mail, tel, phone, information
    info(?! (?:session|meeting|night)), refreshments, prizes, snacks, provided, included, available
    required, recommended, parking, byob, free (?:\w+ )?(?:food|pizza|drinks|lunch), all ages
    licensed bar, attire, dress code, qr, \w+ form\Z, schedule, agenda
    (?:ages?|aged|kids|children|years|grades?) \d\d?(?: ?(?:[-+]|to\b) ?\d*)
    adults only, abstract, theme, deadline, rules, details, charity n(?:o|umber)
"""
DETAIL = re.compile(
    rf"(?<!\w){join_terms(DETAIL_TERMS)}(?!\w)|www\b|https?:|\w@\w|(?<!\S)@\w|[£$€] ?\d"
    r"|\.(?:com|org|edu|net|gov|co\.uk|ly)\b|\d{3}[ .-]?\d{3}[ .-]?\d{3}"
)

# Who may come: "Dogs welcome"
WELCOME = compile_terms(r"welcome, invited, open to, (?:family|kid|child|dog|pet)[ -]friendly")

# The last word of a body that puts on events: "Oakmere Choral Society"
ORGANIZERS = r"""
    society, soc, association, council, committee, company, foundation, trust, fund, chapter, club
    department, dept, institute, university, college, school, academy, primary, elementary, library
    church, parish, ministry, ministries, league, union, federation, alliance, coalition, network
    guild, group, team, troop, pack, scouts, pta, pto, ptfa, ptsa, parents, productions?, players
    orchestra, philharmonic, ensemble, singers, chorus, choir, chorale, winds, inc, ltd, llc, rotary
    district, county, office, services, cent(?:re|er), collective, organi[sz]ation, studios?
"""
ORGANIZER = re.compile(
    rf"(?<!\w){join_terms(ORGANIZERS)}(?:'s)?(?: #?\d+)?\Z"
    r"|\A(?:the )?(?:university|department|school|college|faculty|institute|association|society"
    r"|friends|city|town|borough|county|village|office|cent(?:re|er)) (?:of|for) "
)
# A body that is no building, and so cannot be where an event is.
PLACELESS_BODIES = r"""
    parish, diocese, benefice, deanery, borough, district, society, association, council, committee
    foundation, trust, federation, alliance, coalition, ministries, pta, pto, ptfa, ptsa, friends
"""
NON_VENUE_ORGANIZER = re.compile(
    rf"(?:the )?{join_terms(PLACELESS_BODIES)} of [^,\d]+|[^,\d]* {join_terms(PLACELESS_BODIES)}"
)
# The start of "Oakmere Hall Open Day".
NAMED_VENUE = re.compile(
    r"(?:[a-z.']+ ){1,3}(?<!town )(?<!music )(?<!study )"
    r"(?:hall|library|museum|castle|abbey|cathedral|manor|gallery)(?= )"
)
# The heading of a page of news or of several events, which names none of them.
LIST_HEADING = compile_terms(r"""
    newsletter, bulletin, gazette, news, upcoming, forthcoming, what's (?:on|happening), calendar
    coming up, diary, schedule, timetable, fixtures, (?:term|key|important) dates
    (?:schedule|programme|program|list) of events, (?:events|activities)(?=[^a-z]*\Z)
""")
# A name that ends like this is a series or a format, and another line has the topic.
SERIES_TERMS = r"""
    series, colloquium, colloquia, seminars?, lectures?, talks?, webinars?, forum
    panel(?: discussion)?, (?:guest|invited) speaker, (?:public|community|town hall) meeting
    journal club, brown bag, lunch (?:and|&) learn, (?:thesis|dissertation|ph\.?d) defen[cs]e
    grand rounds
"""
SERIES = re.compile(rf"(?<!\w){join_terms(SERIES_TERMS)}(?: \d{{4}})?\Z")
# Beside one of an event's several dates, these say which showing it is and name nothing.
SHOWING_TERMS = r"""
    matin[eé]e, evening, afternoon, morning, night, day, weekend, week, show, showing, showtime
    performance, preview, opening, closing, final, first, second, third, session, part, date, time
    doors?, open, curtain, start, relaxed, signed, captioned, sold, ticket, free, extra, added, info
    nightly, daily, est, edt, cst, cdt, pst, pdt
"""
SHOWING_WORD = re.compile(rf"{join_terms(SHOWING_TERMS)}s?")
# A description under a name: "A new comedy by the author of ..."
TAGLINE = re.compile(
    r"an? (?:(?:brand[ -])?new|\w+-winning|hilarious|exciting|original|amateur|fun(?:-filled)?"
    r"|thrilling|stunning|unforgettable|opportunity|chance)(?: \S+){3}"
)
# The end of an event's name that can also end a street's: "Pumpkin Trail"
OUTING_ENDING = re.compile(r" (?:trail|walk|ride|parade)\Z")
# Between the items of "Music - Food - Games". OCR reads a bullet as any small mark.
LIST_SEPARATOR = re.compile(r" [-|•·*+¢©«/] ")
# A name cannot end with one of these, or start with one of the next.
OPEN_ENDING = re.compile(
    r"(?:(?<!\w)(?:an?|the|of|and|with|for|in|to|at|on|about|from|into|our|your|vs?)|[&+])\Z"
)
OPEN_BEGINNING = re.compile(r"(?:(?:of|and|for|in|to|on|vs?)(?!\w)|[&+])")
# A name that starts with one of these has lost its first line.
CONTINUATION = re.compile(r"(?:of|and|for|with) |the (?:musical|play|opera|movie)\Z")
# A name that ends like this has lost its last line: "Ann Lee's", "We Will", "Our Monthly"
CUT_ENDING_TERMS = r"""
    an?, our, your, my, their, its, this, every, another, or, but, we, will, shall, can, are, was
    very, next, upcoming, forthcoming, latest, newest, inaugural, (?:bi|semi)?annual, biennial
    yearly, quarterly, monthly, fortnightly, (?:bi)?weekly, regular, official, famous, popular
    traditional, biggest, greatest, favou?rite, first[ -]ever, (?:brand|all)[ -]new
"""
CUT_ENDING = re.compile(rf"(?:(?<!\w){join_terms(CUT_ENDING_TERMS)}|\w's)\Z")
# Alone, one of these is the last word of a name that has lost its first: "Night", "Sale 2027"
BARE_ENDING_TERMS = r"""
    nights?, nite, days?, evening, morning, afternoon, weekend, week, hour, time, event, party, show
    sale, fair, fayre, fest, festival, club, class(?:es)?, camp, drive, hunt, trail, walk, run, ride
    race, tour, trip, contest, competition, challenge, tournament, cup, series, session, service
    celebrations?, special, extravaganza, spectacular, bash, launch, opening, finals?, awards
"""
BARE_ENDING = re.compile(rf"[^a-z]*{join_terms(BARE_ENDING_TERMS)}[^a-z]*")
# After a name, these only announce it: "Quiz Night is back"
ANNOUNCEMENT_ENDING = re.compile(r" (?:(?:is|are) (?:here|back|coming(?: soon)?)|returns)\Z")
# Before a name, these say what the sheet is and not what the event is.
SHEET_LEAD = re.compile(
    r"(?:(?:public |official )?notice|(?:draft )?agenda|announcement|invitation)"
    r" (?:of|for|to) (?:the |an? |our )?(?=\w)"
    r"|(?:coming (?:up|soon|in \w+)|up next|(?:the )?date (?:and time )?of(?: the)?):? (?=\w)"
)
