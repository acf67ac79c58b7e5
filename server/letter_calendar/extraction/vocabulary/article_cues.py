"""Words that show how a newsletter divides into articles."""

from letter_calendar.extraction.patterns import compile_terms

# A heading with one of these stands above a whole list, and names none of its entries.
LIST_HEADING = compile_terms(r"""
    events, dates, diary, calendar, what's on, coming up, upcoming, forthcoming, news\w*, bulletin
    programme, program, schedule, timetable, fixtures, meetings, sessions, classes, talks, concerts
    workshops, activities, this (?:week|month|term|season), announcements
""")
# A heading with one of these goes on about the event above it.
DETAIL_HEADING = compile_terms(r"""
    agenda, programme, program, schedule, details, directions, venue, location, where, when, times?
    speakers?, abstract, bio\w*, topics?, registration, rsvp, tickets, cost, parking, food
    presentations
""")
# A sentence with one of these gives the location of its article's event.
LOCATION_STATEMENT = compile_terms(r"""
    (?:the|our) (?:location|venue|address)\b[^.]{0,40} (?:is|will be), ^venue(?: details)?$
    (?:be|is|are) (?:held|hosted|meeting) (?:at|in), takes? place (?:at|in)
""")
