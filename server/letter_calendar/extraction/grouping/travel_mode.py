"""Tells whether a passage is a ticket, and for which mode of travel."""

import re

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.vocabulary import travel

# A word of the sender's name counts as much as this many words of the text.
SENDER_WEIGHT = 3
OPENING_SENTENCE_COUNT = 3
# A ticket names its mode within this many characters.
MAX_TEXT_LENGTH = 1_000

# "(DUB) - Edinburgh (EDI)"
CODED_ROUTE = re.compile(r"\([a-z]{3}\)(?: to | ?[-→>] ?)[a-z ]{3,30}\([a-z]{3}\)")


def find_travel_mode(analysis: Analysis) -> str | None:
    """Return the mode that the sender and the text name most often."""
    sender, text = (analysis.passage.sender or "").lower(), analysis.whole.text[:MAX_TEXT_LENGTH]
    counts = {
        mode: SENDER_WEIGHT * len(travel.CARRIER_WORDS[mode].findall(sender))
        + len(pattern.findall(text))
        for mode, pattern in travel.MODE_WORDS.items()
    }
    opening = " ".join(item.text for item in analysis.sentences[:OPENING_SENTENCE_COUNT])
    is_named_first = any(pattern.search(opening) for pattern in travel.MODE_WORDS.values())
    # One mention further down is in passing: "send us your train times".
    if max(counts.values()) <= 1 and not is_named_first:
        return travel.FLIGHT if CODED_ROUTE.search(text) else None
    return max(counts, key=counts.__getitem__)
