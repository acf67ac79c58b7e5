"""Words that tell whether a booking stands."""

import re

from letter_calendar.extraction.patterns import compile_terms

# These say that a booking was made.
AFFIRMATION_WORDS = compile_terms(r"""
    confirmed, (?:booking|reservation|flight|travel|ticket|purchase|order|trip|hotel) confirmation
    (?:is|are|'re|'ve|have|been) (?:now |all )?(?:booked|reserved|ticketed), all set, receipt
    thank(?:s| you) for (?:your )?(?:booking|reservation|purchase|order|choosing|paying)
    e-?tickets?, boarding pass, check[ -]in (?:now|online|for|is open)
    (?:here|below) (?:is|are) (?:my|our|your), paid in full
""")
# Where nothing affirms a booking, these suggest that a step is still to be taken, or went wrong.
OBSTACLE_WORDS = compile_terms(r"""
    problem, error, fail\w+, reject\w+, refus\w+, expir\w+, action (?:needed|required), holding
    request\w*, (?:pre-)?approv\w+, respond, accept\w*, availab\w+, vouchers?, credit(?! card)
    refund(?:ed)?, compensation, (?:pay|book|confirm) (?:now|today|within|by), disrupt\w+, strike
""")
BOOKING_EVIDENCE = compile_terms(r"""
    confirm\w+, book(?:ed|ing), reserv(?:ed|ation), ref(?:erence)?, locator, pnr, receipt, paid
    (?:e-?)?tickets?, e?tkt, itinerary, boarding pass, seats?, passengers?, all set
    (?:your|my|our|his|her|their) (?:\w+ ){0,2}(?:flights?|trains?|sleeper|ferry|sailing|crossing)
    (?:your|my|our) (?:\w+ ){0,2}(?:coach|bus|journey|trip|stay|room|rental|hire|travel)
""")
# With one of these, the booking is only on offer or requested.
UNBOOKED_WORDS = compile_terms(r"""
    (?:price|fare) (?:alert|drop)s?, (?:complete|finish|continue) your (?:booking|purchase)
    still (?:interested|thinking|looking), your (?:recent |saved )?search
    (?<!please )quot(?:e|ation)(?! your| this| the| it| when), your (?:\w+ )?[ei]nquiry
    wait(?:ing)?[ -]?list(?:ed)?, (?:on|status:?) stand-?by, on hold, stand-?by (?:list|tickets?)
    (?:travell?ing|flying) stand-?by, in your (?:basket|cart)
    (?:not|\w+n't|nothing(?: is| has)?) (?:yet )?(?:been |an? )?(?:booked|confirmed|ticketed)
    (?:not|\w+n't) (?:yet )?(?:purchased|paid for|finali[sz]ed), option (?:\d|[ab]|one|two)
    (?:proposed|suggested|possible|draft) (?:flight|train|itinerar|schedule|trip|hotel)\w*
    provisional(?:ly)?(?! licen| driv), tentative(?:ly)?, unconfirmed, pencill?ed
    (?:awaiting|pending|subject to) (?:\w+ )?(?:payment|approval|confirmation|deposit)
    (?:is|are|status:?) (?:still )?(?:pending|on request), (?:shall|should) (?:i|we) book
    (?:booking|reservation) request, request (?:to book|(?:has been |was )?(?:sent|received))
    (?:will|'ll) (?:check availability|hold (?:it|th\w+|your))
    (?:are|is|'re) (?:holding|being held)
    (?:to|will) (?:secure|confirm) (?:th\w+|your) (?:booking|reservation|room|seats?|dates)
    (?:flight|train|travel|hotel) options, which (?:one|flight|train|hotel)
    (?:flights|fares|prices|rooms) from \x00+
""")
# With one of these, the booking was refused, or has lapsed or been given up.
REFUSAL_WORDS = compile_terms(r"""
    (?:payment|card|transaction|booking|reservation|request|hold) (?:\w+ ){0,2}(?:failed|declined)
    (?:booking|reservation|request|hold|tickets?) (?:\w+ ){0,2}(?:expired|lapsed|rejected|voided)
    unsuccessful, declined your, released your, (?:been|were|was) released, no longer (?:available)
    (?:unable to|cannot|can't|couldn't|could not) (?:accommodate|host|complete|confirm|honou?r)
    (?:unable to|couldn't|could not) (?:take|process|accept|collect|issue|book|offer)
    (?:not|\w+n't) (?:be |been )?(?:completed|processed|successful|go through|go ahead|operate)
    (?:have|has|'ve) (?:been )?refunded, your refund, refund (?:confirm\w+|issued|processed)
    fully booked, sold out, no availability, overbooked, (?:not|n't|no longer) (?:be )?travell?ing
""")
CONFIRMED_STATUS = re.compile(r"(?:status|reservation|booking):?\s{1,3}confirmed\b")
DELAYED_STATUS = re.compile(r"(?:status:? | - )(?:delayed|diverted|re-?timed|rescheduled)\b")
# A status of its own: "Flight BA 112 - CANCELLED", "Status: cancelled"
CANCELLED_STATUS = re.compile(
    r"(?:(?<=[\n\t|(\[*:-])|(?<=\d )|status ) ?cancell?ed(?=[ )\]*!]{0,4}(?:[\n\t|:-]|\Z))"
)
# "Your flight has been delayed", which the general cues of a move leave out.
RETIMING_WORDS = compile_terms(r"""
    (?:is|been|was|are) (?:now )?(?:delayed|re-?timed|amended|modified|changed), new departure time
    (?:flight|schedule|itinerary|reservation|time|booking) (?:change|delay)d?(?! fee| polic)
    (?:has|have) changed, (?:will )?now (?:depart|leave)s?, re-?booked you, changes? to your
    change of reservation, (?:updated|revised|new) (?:itinerary|schedule|flight details|booking)
""")
# A link or a condition that offers a change.
CHANGE_OFFER = compile_terms(r"""
    you (?:can|may), free, make, manage, (?<!your )request, how to, allowed, permitted
    subject to, rules
    (?<!has )(?<!have )(?:change|cancel|amend|modify)(?: or \w+)? (?:your|my|this|flights?|booking)
""")
# Before a date, these make it one of the booking's terms.
TERMS_WORDS = compile_terms(r"""
    cancel(?:l?ation)?, (?:non-?)?refund\w*, check[ -]?(?:in|out), boarding, bag(?:gage)? drop
    gate clos\w+, (?:booked|issued|purchased|charged) on, valid, (?:booking|issue|order) date
""")
