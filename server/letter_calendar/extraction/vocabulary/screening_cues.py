"""Words that tell an event from a date that an item only mentions."""

from letter_calendar.extraction.patterns import compile_ending, compile_terms

# All-day events

# "the next reunion will be on"
ANNOUNCEMENT_BEFORE = compile_ending(r"""
    (?:is|are|be|held|place|scheduled|planned|booked|set|runs?|returns?|starts?|begins?)(?: \w+)?
    (?:will|next|join us|invited?)\b[^.\x01]{0,60} (?:on|from|for)
""")
SAVE_THE_DATE = compile_terms(r"""
    save the dates?, (?:your|the) (?:diary|diaries|calendars?), next year, see you
""")
# Something happens on the date, even if no noun names it.
OCCURRENCE_WORDS = compile_terms(r"""
    clos(?:ed|es?|ing), shut, re-?opens?, (?:tak\w+|took) place, held, breaks? up, resumes?
    join us, invited?, (?:will|'ll) (?:be )?(?:go|visit|travel|perform|host|celebrat|wear|dress)\w*
    (?:are|'re) (?:going|visiting|off to|hosting|holding|celebrating), starts?, begins?, ends?
    finish(?:es)?, returns?, (?:confirmed|booked|arranged) for \x01+
""")
# A sentence of business, in which a date without a time is no occasion.
BUSINESS_WORDS = compile_terms(r"""
    contracts?, agreements?, invoices?, statements?, payments?, prices?, pricing, rates?, rebates?
    bought, sold, traded?, filings?, filed, drafts?, rent, lease, policy, warranty, licen[cs]e, tax
    version, releas(?:e|ed|es)(?! party), patch, freeze, deprecated, position, applications?, salary
    submissions?, notifications?, notified, camera[ -]ready, abstracts?, proposals?, legislation
    apply, memberships?, refunds?, fees?, funds?, shares, earnings, tariffs?
    regulations?, winners?, effective, expir\w+
""")
# A date that explains another event: "her birthday is on", "the season runs"
BACKGROUND_BEFORE = compile_ending(r"""
    (?:\w+'s|his|her|my|their) (?:actual |real )?(?:birthday|last day) (?:is|will be|falls)(?: \w+)?
    (?:season|offer|promotion) runs(?: from)?, turn(?:s|ing) \d+(?: on)?
""")
# A date on which there is nothing to attend.
EMPTY_SLOT_WORDS = compile_terms(r"""
    bye(?: week| round)?(?=\W*$), (?:free|rest) week(?:end)?, no (?:speaker|talk|seminar|fixture)
    sold out, fully booked
""")

# Errands and adverts

# Only a message about the reader's own order or booking has these.
ORDER_WORDS = compile_terms(r"""
    (?:order|booking|confirmation|reservation|ticket) (?:number|no\.?|ref(?:erence)?|code|id|#\w*)
    deliver(?:ing|y) (?:to|address)(?=:), you(?:'re| are) (?:all )?(?:booked|registered|confirmed)
    your (?:\w+ )?(?:order|booking|reservation|appointment) (?:is|has been) (?:confirmed|booked)
    ^your (?:e-?)?(?:tickets?|table|booking|reservation)
""")
# In a clause that names no event, these make its date a step on the way to another event.
ERRAND_WORDS = compile_terms(r"""
    (?:will|'ll|to) (?:be )?(?:sen[dt]|e-?mail|phone|ring|text|contact|notif|publish|announc)\w*
    (?:will|'ll|to) (?:be )?(?:circulat|distribut|issu|post|mail|confirm|order|releas)\w*
    (?:go|goes|going|come|coming) (?:out|home)(?= on| \x01), reminders? will, must be (?:in|back)
    (?:do not|don't|nothing to) (?:eat|drink), fast(?:ing)?, (?:stop|start) taking, doses?
    will be (?:announced|published|sent|posted|circulated|released|e-?mailed), comes? out
    (?:registration|booking|voting|sign-?up) ends
    tablets?, give (?:\w+ )?numbers, final numbers, head ?count, hand(?:ed)? in, submit\w*
""")
DECISION_WORDS = compile_terms("decided, decision, learn(?:ed|t), heard, told, informed, discussed")
# After a booking, what follows one of these is advertised.
UPSELL_WORDS = compile_terms(r"""
    coming (?:soon|up), what(?:'s| else is) on, why not (?:join|try|book)
    also (?:on|showing|coming)
    (?:other|upcoming|future) (?:events|shows|performances), don't miss, next season
""")
# "Day 2" heads a part of a longer event.
DAY_NUMBER = compile_terms(r"day (?:\d|one|two|three|four|five)")

# Evidence for the event scorecard

# Near a date, these address someone who is to be there.
ATTENDANCE_WORDS = compile_terms(r"""
    join(?:ing)? (?:us|me|in|the), invit(?:ed?|es|ation), rsvp, attend(?:ance|ing|ees?)?, see you
    come (?:along|and|to|by|over|out|down|join), welcome, regist(?:er|ration), sign[ -]?up, tickets?
    bring, agenda, venue, speakers?, refreshments, admission, volunteers?, booked, booking, arrive
    appointment, reservation, reminder, (?:your|the) (?:calendars?|diary), save the date, meet
    dial[ -]in, will be held, takes? place, host(?:ed|ing), look(?:ing)? forward, parents?, pupils
""")
# The date explains why something else happens: "because of the holiday on".
REASON_BEFORE = compile_ending(r"""
    (?:because|due to|owing to|since|now that|in observance of)\b[^,.\x01]{0,60}
    (?:won't|will not) be (?:in|here|available)(?: on)?
    (?:is|am|i'm|be) (?:away|travell?ing|on (?:an? )?(?:leave|course|holiday))\b[^,.]{0,30}
""")
# A third party's words or deeds, as the news tells them.
NEWS_WORDS = compile_terms(r"""
    said, says, told, reported(?:ly)?, according to, announced, filed, posted, published, headlines?
    newsletter, digest, bulletin, issue, edition, stories, report, forecast, results?, recap, photos
""")
