"""Words of tickets and itineraries."""

from letter_calendar.extraction.patterns import compile_terms

FLIGHT = "Flight"
# Each key starts a title: "Train to York".
MODE_WORDS = {
    FLIGHT: compile_terms(r"flights?, airlines?, airways, boarding pass"),
    "Train": compile_terms(r"""
        your trains?, train (?:tickets?|to|\d+), rail, railways?, railcard, coach \w\W* seat
        trainline, amtrak, eurostar
    """),
    "Ferry": compile_terms(r"ferry, ferries, sailing, crossing"),
    "Coach": compile_terms(r"(?:coach|bus) (?:tickets?|booking|journey)"),
}
JOURNEY_NOUN = compile_terms(
    "flights?, train, ferry, sailing, crossing, coach, trip, journey, booking"
)
DEPARTURE_WORD = compile_terms("depart(?:s|ing|ure)?, leaves?, dep")
ARRIVAL_WORD = compile_terms("arriv(?:es?|ing|al), arr")
# Before " to ", these are not an origin: "Welcome to Leeds", "Add to Calendar".
NON_STOP_WORDS = compile_terms("flights?, train, trip, welcome, tickets?, journey, add, go, back")
