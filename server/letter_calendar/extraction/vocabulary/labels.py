"""What forms and table headers call their fields."""

import re
from enum import Enum, auto

from letter_calendar.extraction.patterns import join_terms


class LabelKind(Enum):
    # Members are singletons, and the hash of `Enum` is many times slower.
    __hash__ = object.__hash__

    TITLE = auto()
    DATE = auto()
    TIME = auto()
    DURATION = auto()
    LOCATION = auto()
    OPPONENT = auto()
    ORIGIN = auto()
    DESTINATION = auto()
    PERSON = auto()
    OTHER = auto()


WHEN_AND_WHERE = (
    r"(?:(?:when|date|time) ?(?:and|&|/) ?(?:where|place|venue|location)"
    r"|(?:where|place|venue|location) ?(?:and|&|/) ?(?:when|date|time))"
)
LABEL_TERMS = {
    LabelKind.TITLE: r"""
        what, what's on, title, topic, subject, re, occasion, activity, purpose, details of event
        (?:event|meeting|course|class|session|webinar|appointment)(?: name| title| type)?
        (?:visit|service|job|test|talk|conference)(?: name| title| type)?
        type(?: of \w+)?, reason(?: for \w+)?
        services?(?: booked)?, treatment, procedure, exam(?:ination)?, test, performance, show, film
        movie, production, programme, program, workshop, lesson, tour, trip, experience, fixture
        match, game, work, description, specialty, speciality, paper, holiday
    """,
    LabelKind.DATE: rf"""
        when, days?, appt, scheduled(?: for)?
        (?:\w+ )?dates?, (?:\w+ ){{0,2}}(?:date|day) ?(?:and|&|/) ?time
        {WHEN_AND_WHERE}
        time (?:and|&) date, date of \w+
        check[ -]?in, check[ -]?out, pick[ -]?up, drop[ -]?off, return, starts?, ends?
        begins, original(?:ly)?, previous(?:ly)?, new, was, now, deadline, due, rsvp(?: by)?
    """,
    LabelKind.TIME: r"""
        (?:\w+ )?(?:show)?times?, (?:\w+ )?(?:window|slot)(?: \(\w+\))?, ko, k\.o\.?, kick[ -]?off
        finish(?:es)?, meet, depart(?:s|ure|ing)?, arriv(?:es?|al|ing), doors(?: open)?, hours
        boarding, leaves?, timing, eta, starts at, kick[ -]off time
    """,
    LabelKind.DURATION: r"duration, length, run(?:ning)? ?time",
    LabelKind.LOCATION: r"""
        the place, (?:conf\. |conference )r(?:oo)?m, where(?: to (?:go|meet|find us))?, place, site
        ground, room, office, clinic, department
        (?:(?!parking)\w+ )?(?:location|venue)(?: of \w+| name| details)?, loc\.?, find us, held at
        (?:service|delivery|property|site|venue|clinic|job|installation|collection) addr(?:ess)?
        (?:shipping|pick-?up|event|hotel|office|street|meeting|practice|party|supply) addr(?:ess)?
        address, ship(?:ping)? to, (?:start(?:ing)?|assembly|pick-?up|departure) (?:point|place)
        (?:boarding|collection) point, outlet, car park, park name, space, departs from
        meeting (?:spot|room), start(?:ing)? line
        (?:hotel|restaurant|property|resort|hotel/resort|clinic) name, hall, auditorium, classroom
        courtroom, library, church, stadium, arena, pool, gym, park, surgery, pharmacy
        dealer(?:ship)?, garage, polling (?:place|station), accommodation address, whereabouts
        deliver(?:ing|y)? to, meeting (?:point|place), meet at, field, pitch, court, rink, hospital
        (?:test )?cent(?:re|er), cinema, theat(?:re|er), restaurant, hotel, branch, store, property
        school, building, campus, facility, practice, salon, studio, report to, courthouse
        (?:\w+ )?(?:location|venue) (?:and|&) (?:directions|parking|address), where is it
        (?:location|venue|place) ?/ ?(?:location|venue|address|directions), venue (?:sponsor|host)
        go to, come to, (?:meeting|gathering) at, check[ -]in at, (?:bldg|rm)\.?, floor, ward, suite
    """,
    LabelKind.OPPONENT: r"opponents?, opposition, versus, vs?\.?, against",
    LabelKind.ORIGIN: r"from, origin, departing from",
    LabelKind.DESTINATION: r"to, destination, going to",
    LabelKind.PERSON: r"""
        who, with, name, (?:patient|student|child|guest|customer|pet|pupil|client)(?:'s)?(?: name)?
        provider, clinician, doctor, consultant, practitioner, teacher, instructor, stylist, staff
        host, organi[sz]er, speakers?, attendees?, invitees?, passengers?, technician, engineer
        coach, trainers?, tutors?, facilitators?, presenters?, lecturers?, leaders?, chair
        (?:led|presented|hosted|taught) by, therapist, examiner, interviewers?, advis[eo]r
    """,
    LabelKind.OTHER: r"""
        (?:billing|mailing|postal|home|e-?mail) address
        price, cost, fees?, total, amount, balance, paid, payment, deposit, qty, quantity, items?
        seats?, row, section, tickets?, guests, party size, status, notes?, phone, tel, e-?mail, web
        (?:(?!room|hall|flat|plot|road|block|building)\w+ )?(?:number|no\.?|#)
        (?:\w+ )?(?:ref(?:erence)?|id|code), order, contact, dress(?: code)?, bring
        nearest(?: \w+){1,2}, landmarks?
        flight, train, vehicle, h/a, home/away, round, week, ages?, parking, passcode, plan, website
    """,
}
# Labels that end like another kind's label: "running time" is no time of day.
PRECEDENCE = dict.fromkeys([LabelKind.DURATION, *LABEL_TERMS])
# Each kind's terms are a group with the kind's name.
LABEL = re.compile(
    "|".join(f"(?P<{kind.name}>{join_terms(LABEL_TERMS[kind])})" for kind in PRECEDENCE)
)
MAX_LABEL_LENGTH = 30
ROUTE_KINDS = {LabelKind.ORIGIN, LabelKind.DESTINATION}
# Labels of kind TITLE whose value is often something else.
LOOSE_LABELS = {"type", "description", "reason", "purpose"}
# Labels of a date or a time that can also have a location as their value.
MEETING_LABEL = re.compile(rf"pick[ -]?up|meet|start|{WHEN_AND_WHERE}")
# Labels of kind LOCATION whose value can be a remark: "Car park: free after six".
AMBIGUOUS_LOCATION_LABELS = {"car park", "space"}
LOCATION_SYMBOLS = "📍🏠🏢🏫📌"


def classify_label(label: str) -> LabelKind | None:
    match = LABEL.fullmatch(label) if 0 < len(label) <= MAX_LABEL_LENGTH else None
    return LabelKind[match.lastgroup] if match and match.lastgroup else None
