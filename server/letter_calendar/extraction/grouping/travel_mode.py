"""Tells whether a passage is a ticket, and for which mode of travel."""

import re

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.airports import MAJOR_CODES, WORDS_LIKE_CODES

# A word of the sender's name counts as much as this many words of the text.
SENDER_WEIGHT = 3
OPENING_SENTENCE_COUNT = 3
# A ticket names its mode within this many characters.
MAX_TEXT_LENGTH = 5_000

CODE = re.compile(r"[A-Z]{3}\b(?<!\w{4})")
# Acronyms in parentheses are airports only beside a route's words or its link.
ROUTE_HINT = re.compile(r"depart|arriv|terminal|\)(?: to | ?[-→>] ?)")
# "BA 117", "BAW117"
FLIGHT_NUMBER = re.compile(r"\b(?:(?:[A-Z][A-Z\d]|\d[A-Z])[ -]?\d{2,4}|[A-Z]{3}\d{3,4})\b")
AIRLINE_OPENING = re.compile(rf"(?:\w+:? )?{travel.AIRLINE} (?:booking|reservation|confirmation)")


def find_travel_mode(analysis: Analysis) -> str | None:
    """Return the mode that the sender and the text name most often."""
    sender = (analysis.passage.sender or "").lower()
    text = analysis.whole.slice(end=min(analysis.whole.end, MAX_TEXT_LENGTH))
    counts = {
        mode: SENDER_WEIGHT * len(travel.CARRIER_WORDS[mode].findall(sender)) + count
        for mode, count in _count_mode_words(text).items()
    }
    mode = max(counts, key=counts.__getitem__)
    opening = analysis.sentences[:OPENING_SENTENCE_COUNT]
    # One mention further down is in passing: "send us your train times".
    if counts[mode] > 1 or (
        counts[mode] and any(item.search(travel.MODE_WORDS[mode]) for item in opening)
    ):
        return mode
    return None


@cache_in_source
def _count_mode_words(text: Excerpt) -> dict[str, int]:
    masked = text.text
    counts = {
        mode: len(pattern.findall(masked))
        if any(hint in masked for hint in travel.MODE_HINTS[mode])
        else 0
        for mode, pattern in travel.MODE_WORDS.items()
    }
    original = text.source.original[: text.end]
    original = original.upper() if original.islower() else original
    codes = ({code.lower() for code in CODE.findall(original)} & MAJOR_CODES) - WORDS_LIKE_CODES
    enclosed = [code for code in codes if f"({code.upper()}" in original]
    is_route = len(enclosed) > 1 and (counts[travel.FLIGHT] or ROUTE_HINT.search(masked))
    has_other_mode = any(count for mode, count in counts.items() if mode != travel.FLIGHT)
    is_ticket = "booking ref" in masked and "depart" in masked and not has_other_mode
    is_booking = AIRLINE_OPENING.match(masked) or is_ticket
    has_airline = is_booking and ROUTE_HINT.search(masked)
    if is_route or ((len(codes) > 1 or has_airline) and FLIGHT_NUMBER.search(original)):
        counts[travel.FLIGHT] += 2
    return counts
