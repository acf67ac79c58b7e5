"""Words of subjects and headings that announce an event without naming it."""

import re

from letter_calendar.extraction.grammar.vocabulary import MONTH
from letter_calendar.extraction.patterns import compile_opening, join_terms

NOTICE_TERMS = r"""
    reminders?, confirmations?, confirmed, invitations?, invites?, updates?, updated, information
    info, details?, notice, notification, important, urgent, action, required, news, newsletter
    bulletin, message, letter, e-?tickets?, tickets?, order, receipt, ref, reference, number, no
    dates?, times?, diary, calendar, schedule, upcoming, key, save, new, change, changes, changed
    cancell?ed, cancellation, postponed, rescheduled, moved, correction, summary, registration
    thanks, welcome, hello, fyi, re, fwd?, request, accepted, final, friendly, quick, note, issue
    parents, carers, guardians, families, everyone, sharp, start, starts, doors, open, free, entry
    admission, all, rsvp, tbc, home, away, morning, afternoon, evening, onwards, ko, kick-off, late
    enrol+ment, quote, accepted, r(?:oun)?d, wk, outbound, outward, inbound, x, agenda, edition, featuring, presents, details, first, second, third, meet, share, permission, form, venue, location, where, when, what, itinerary, week, month, term, coming, soon, approx, online
"""
NOTICE_WORDS = re.compile(f"{join_terms(NOTICE_TERMS)}|{MONTH}")
BUTTON_LABEL = compile_opening(r"""
    track, view, manage, add to, get (?:directions|tickets|the), download, reserve, confirm, click, modify
    book (?:now|an?|your|online|tickets), (?:order|register|buy|apply|shop|rsvp) (?:now|here|online|today|tickets)
    see (?:menu|map|more|all), \d+ ?x, place your, see our, read more, learn more, find out, sign (?:in|up), log in, scan (?:me|here|the|to), reschedule, cancel
    (?:presented|sponsored|hosted|organi[sz]ed|supported|powered) by, follow us, contact, for more
""")
# "Reminder about your ", "You're invited to "
NOTICE_PREFIX = re.compile(
    "(?:"
    + join_terms(r"""
        (?:a |just a )?(?:friendly |final |quick )?reminder(?: of| about| for| that)?, don't (?:forget|miss)
        (?:booking |order |registration )?(?:confirmation|confirmed)(?: of| for)?, confirming
        (?:you're|you are) (?:invited|registered|going|booked|confirmed|coming|in|signed up)(?: in)? (?:to see|to|for)
        (?:an |updated )?invitation(?: to| for)?, join us (?:for|at), save the date(?: for)?, come to
        (?:e-?)?tickets? (?:for|to), (?:information|details|update|notice|news) (?:about|for|on|of)
        (?:thanks|thank you) for (?:registering|booking|signing up)(?: for)?, welcome to, see you at
        (?:change|changes|cancellation) (?:to|of), new (?:date|time) for, registration for, your, our
        cancell?ed, postponed, rescheduled, important, upcoming, booking for
    """)
    + " )+"
)
# " is confirmed", " reminder", " #1234"
NOTICE_SUFFIX = re.compile(
    r" (?:(?:is|are|has been|have been|was|will be)\b.*"
    r"|(?:(?:booking |order )?(?:confirmation|confirmed)|reminder|details|information|info|update|invitation|invite"
    r"|(?:permission |consent )?(?:form|slip)|letter|tickets?|booked|scheduled|cancell?ed|postponed|rescheduled|moved|dates|schedule|fixtures)"
    r"(?: (?:#|no\.? |ref )?\w*\d[\w-]*)?|(?:for )?(?:this|next) (?:week|month|term)|#[\w-]+)\Z"
)
