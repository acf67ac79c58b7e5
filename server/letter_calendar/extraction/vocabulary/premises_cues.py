"""Words that tell whether an event is on the sender's premises."""

import re

from letter_calendar.extraction.patterns import compile_ending, compile_terms

BOOKING_WORDS = compile_terms(r"""
    appointments?, appt, booked, booking, reservations?, reserved, table, check-in, check-?up
    reminder (?:of|about|that) your, (?:is|are) (?:scheduled|confirmed|due), your visit, see you
    drop[ -]off, (?:please )?arrive, pencill?ed, your (?:\w+ )?(?:class|lesson|session|tickets?)
""")
# A booking that does not take place at the sender's premises.
OFF_PREMISES_WORDS = compile_terms(r"""
    engineer, technician, installer, surveyor, plumber, electrician, driver, courier, crew, parcel
    deliver(?:y|ed|ing)?, your (?:home|property|address|apartment|flat|unit|house), outage, meter
    viewing, valuation, shut[ -]?off, power cut, the property
    (?:video|phone|telephone|conference) (?:consultation|appointment|visit|session|interview)
    (?<!per )(?<!per our )(?:video|phone|telephone|conference|your|our) call
    webinar, flight, airlines?, airways, trains?, boarding
    (?:i|we)(?:'ll| will| shall) (?:be|come|call|pop|swing) (?:round|by|with you)
    (?:will|we'll) (?:call|ring|phone) you(?! (?:when|once|if|as soon))
""")
# In a journey's details, a room is a cabin and a code is a flight's number.
JOURNEY_WORDS = compile_terms("flights?, sleeper, departs, departing, boarding, ferry, e-?tickets?")
# The desk that sends an organization's mail: the "Bookings" of "Larch Dental Bookings".
SENDER_SUFFIX = re.compile(
    r"(?: (?:office|team|reception|bookings?|reservations|appointments|reminders|admin|events"
    r"|tickets|box|front desk|news|newsletter|notifications|scheduling|website|ltd|inc|llc|pta|pto"
    r"|nhs|foundation|trust|ptfa|p&c|drama|music|athletics|parents|principal|enquiries|info|support|online))+\Z"
    r"| via .*| [(|].*",
    re.IGNORECASE,
)

# The last word of a name that can be a place's or an event's.
VENUE_LIKE_EVENT = compile_ending(
    "town ?hall, forum, clinic, surgery, workshop, caf[eé], lab, school"
)
# An event that has no venue: a call, or work on a service.
VENUELESS_EVENT = compile_terms(r"""
    (?<!per )(?<!per our )(?:conference|conf\.?|phone|video|weekly|monthly|earnings|our|a|the) call
    telecon\w*, webinars?
    webcast, (?:open|community|upstream|team|status) call, dial[ -]?in, call[ -]in, passcode
    (?:tele)?phone (?:interview|meeting|conference|appointment|consultation)
    outage, downtime, reboot(?:ed)?, unavailable
    (?:scheduled|planned|routine|system|server|network|for) maintenance, be (?:down|offline)
""")
