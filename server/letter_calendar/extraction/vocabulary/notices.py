"""Words of subjects and headings that announce an event without naming it."""

import re

from letter_calendar.extraction.grammar.vocabulary import MONTH
from letter_calendar.extraction.patterns import compile_opening, compile_terms, join_terms

NOTICE_TERMS = r"""
    reminders?, confirmations?, confirmed, invitations?, invites?, updates?, updated, information
    info, details?, notice, notification, important, urgent, action, required, news, newsletter
    bulletin, message, letter, e-?tickets?, tickets?, order, receipt, ref, reference, number, no
    dates?, times?, diary, calendar, schedule, upcoming, key, save, new, changes?, changed, x, the
    cancell?ed, cancellation, postponed, rescheduled, moved, correction, summary, registration
    thanks, welcome, hello, fyi, re, fwd?, request, accepted, final, friendly, quick, note, issue
    parents, carers, guardians, families, everyone, sharp, starts?, doors, open, free, entry, late
    admission, all, rsvp, tbc, home, away, morning, afternoon, evening, onwards, ko, kick-off, meet
    outbound, outward, inbound, agenda, edition, featuring, presents, r(?:oun)?d, wk, enrol+ment
    quote, first, second, third, share, permission, form, venue, location, where, when, what, title
    (?:utc|gmt)\S*, window, from, itinerary, week, month, term, coming, soon, approx, online, \d+
    \S*\d\d\d\S*, year, grade, announce(?:ments?)?, ann, ot, alert, attention, heads, psa, ps, nb
    download, purchase, enquiry, question, arrangements?, instructions?, status, plans?, good, great
    sad, sorry, congratulations, success, last, chance, tonight, today, tomorrow, received, revised
    amended, correspondence, circular, memo, external, pls, availability, needed, wanted, depart
    subject, sub, product, item, steps?, opportunity, type, ready, perfect, sure, yes, works
    issues, things, matters, few, bits, pieces, sh+, appear, reason, purpose, selected, local
    one, part, pg(?:-13)?, (?=[a-z\d]{6}\Z)[a-z]*\d+[a-z]+\d\w*
"""
NOTICE_WORD = re.compile(f"{join_terms(NOTICE_TERMS)}|{MONTH}")
# A part of a line with only these and notice words says when, or how urgent: "Two weeks to go".
TIMING_WORD = re.compile(
    join_terms(r"""
        next, this, only, just, exactly, in, to, go, left, a, two, three, four, few, more, days
        weeks, noon, now, sensitive, tomm?orr?ow, tonite, re-scheduled, and, please
        (?:mon|tues?|weds?|thu(?:rs?)?|fri)(?:day)?, saturday, sunday, read, reply, requested, come
        image, tentative, declined, invit\w+, announcing, attn, resend, repost
        happening, adv, rev, corrected, topics?, hold, myself, \d\d?(?:st|nd|rd|th)
    """)
)
# The words of a call to act, besides stop words: "Only a few places left", "Book now".
APPEAL_WORD = re.compile(
    join_terms(r"""
        register, registrations?, sign, signing, book, booking, buy, apply, enrol+, reserve, rsvp
        tickets?, places?, spots?, seats?, spaces?, few, left, remaining, available, last, chance
        hurry, late, days, weeks, hours, countdown, \d\d?, two, three, ready, who's, invited?
        invitation, reminder, notification, notice, information, details, order, update, important
        announced, proposed, corrected, revised, updated, new, time, link, final, volunteers
        helpers, help, needed, wanted
    """)
)

# "Reminder about your ", "You're invited to "
PREFIX_TERMS = r"""
    (?:a |just a )?(?:friendly |final |quick )?reminder(?: of| about| for| that)?, your
    our(?! [a-z]+\Z)
    (?:booking |order |registration |reservation )?(?:confirmation|confirmed)(?: of| for)?
    you(?:'re| are) (?:invited|registered|going|booked|confirmed|coming)(?: in)? (?:to see|to|for)
    (?:an |updated )?invitation(?: to| for)?, join us (?:for|at), save the date(?: for)?, come to
    (?:e-?)?tickets? (?:for|to), (?:information|details|update|notice|news) (?:about|for|on|of)
    (?:thanks|thank you) for (?:registering|booking|signing up)(?: for)?, welcome to, see you at
    (?:change|changes|cancellation) (?:to|of|in), (?:registration|booking) for
    cancell?ed, postponed, rescheduled, important, upcoming, confirming, don't (?:forget|miss)
    announcing, introducing, (?:get|getting) ready for, (?:rsvp|register) for
    (?:order|receipt|enrol+ment|arrangements|instructions|agenda|papers)(?: confirmed)? for, about
    (?:you(?:'re| are) )?(?:all set|signed up|enrolled|in) for, sign up for, last chance (?:for|to)
    (?:an )?invit(?:ation|e) from, (?:please )?confirm, free(?= \w+ \w)
    (?:place|spot|seat|space)s? (?:on|at|in|for)(?: the)?
    (?:please |remember to |(?:don't|do not) forget to )?(?:rsvp|register|sign up) (?:for|to)
    (?:the )?(?:next|upcoming)(?! (?:steps?|generation|level|week|month|to\b))(?= \w)
    call for \w+s for, (?:a )?(?:message|note|greetings|hello) from
    (?:contact|dial-in|call-in|joining) (?:info|information|details) for
    attend, read about, reg, and, event(?= '), inviting (?:you )?to
    come (?:and )?(?:celebrate|hear|support|watch), (?:minutes|notes) and
    (?:this |next )?(?:week|month|quarter|year|term)'s, (?:this|next) (?:week|month)s
    (?:agenda|details|date|time|venue|location|directions|invite|reminder)s? (?:of|for|to)
    new (?:venue|location|room|time|date) for, (?:please )?(?:come (?:and )?)?join(?: us| me)?
    (?:mon|tues?|weds?|thu(?:rs?)?|fri)(?:'s)?, re-scheduled, updated, revised, interesting
    new(?= (?:meetup|event|meeting|webinar|class|course)\Z), a(?= \w+ (?:at|on|by|with) )
"""
NOTICE_PREFIX = re.compile(f"(?:{join_terms(PREFIX_TERMS)} |(?:reminder|invitation|update)[:-])+")

# " is confirmed", " reminder", " #1234"
SUFFIX_TERMS = r"""
    (?:is|are|has been|have been|was|will be)\b.*
    (?:for )?(?:this|next) (?:week|weekend|month|term)
    (?:booking |order )?(?:confirmation|confirmed), reminder, details, information, info, update
    invitation, invite, (?:permission |consent )?(?:form|slip), letter, tickets?, booked, scheduled
    cancell?ed, postponed, rescheduled, moved, dates, schedule, fixtures, #[\w-]+, announcement
    notice, notification, arrangements, instructions, registration, receipt, agenda
    (?:time|date|venue|room) changed?, (?:now )?on sale(?: now)?, accepted, approved, received, rsvp
    (?:time|date|day) (?:and|&) (?:time|date|day|place|venue|location)
    type, cancellation, scheduling, itinerary, voucher, enquiry, sign-?up, roster, rota, tix
    (?:for |on )?(?:mon|tues?|weds?|thu(?:rs?)?|fri|tomm?orr?ow|tonite), happening, continued, soon
    in your area, announced, re-?schedu\w+, and beyond, agenda items
    (?:\+|plus) (?:support|special guests?), preponed, brought forward
    (?:time )?(?:window|slot), [x×] ?\d\d?, (?:this|next) wk
    (?:[/&+] |and )?call for \w+s
    (?:registrations?|bookings?|tickets|sign-?ups?) (?:is |are )?(?:now )?open, location, directions
    (?:in|at) (?:room |rm )?[a-z]{0,4}[ -]?\d[\w-]*(?<!20\d\d)
"""
NOTICE_SUFFIX = re.compile(
    rf"(?: {join_terms(SUFFIX_TERMS)}){{1,3}}(?: (?:#|no\.? |ref )?\w*\d[\w-]*)?\Z"
)
# The " booking HW-558120" of "Recycling centre booking HW-558120"
BOOKING_SUFFIX = re.compile(
    r"(?: booking)?(?: (?:ref(?:erence)? |no\.? |#)?(?:[a-z]{1,4}-?[a-z]?\d{4}[\w-]*|\d{5}[\w-]*"
    r"|(?:[a-z]{1,4}-)?[a-z]*\d+[a-z]+\d\w*|(?<=booking )\d+))\Z| booking\Z| no\. ?\w{6,20}\Z"
)

PERIODICAL = compile_terms(r"""
    newsletter, bulletin, digest, notes, notices, news, \w+ly round-?up, this week, dispatch
    gazette, jottings, updates? from, \w+'s desk
""")
# How buttons, credits and order lines start.
BUTTON_LABEL = compile_opening(r"""
    track, view, manage, add to, get (?:directions|tickets|the), download, reserve, confirm, click
    modify, book (?:now|an?|your|online|tickets), reschedule, cancel, place your, \d+ ?x, contact
    (?:order|register|buy|apply|shop|rsvp) (?:now|here|online|today|tickets), follow us, for more
    read more, learn more, find out, see (?:menu|map|more|all|our), sign (?:in|up), log in
    scan (?:me|here|the|to), (?:presented|sponsored|hosted|organi[sz]ed|supported|powered) by
""")
