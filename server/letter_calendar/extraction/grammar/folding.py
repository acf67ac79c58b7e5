"""Folds text into the one form that every pattern is written for, keeping each offset."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.types import TextSpan

# Stands where an address or a number was, so that the words on either side are not adjacent.
MASK = "\x00"
# These stand where mentions were, so that a cue can say "a date" or "a time".
DATE_MASK = "\x01"
TIME_MASK = "\x02"
RECURRENCE_MASK = "\x03"

CHARACTER_FOLDS = {
    **dict.fromkeys("‐‑‒–—―−\x96\x97", "-"),
    **dict.fromkeys("‘’ʼ`´", "'"),
    **dict.fromkeys("“”„", '"'),
    **dict.fromkeys("\xa0\u2009\u202f*_", " "),
    **dict.fromkeys("•·∙●▪◦│", "|"),
    **dict(zip("ˢᵗⁿᵈʳʰ", "stndrh", strict=True)),
    # The only capital whose lower case is two code points.
    "İ": "i",
}
# Unless a text is all ASCII, `str.translate` is several times slower than a search for these.
FOLDED_CHARACTER = re.compile(f"[{''.join(CHARACTER_FOLDS)}]")
NON_TEMPORAL_TEXT = re.compile(
    # https://example.com/2027/03/04
    r"(?:https?://|www\.)[^\s<>]+"
    # jo.may12@example.com
    r"|(?<![\w.+-])[\w.+-]{1,64}+@[a-z][\w-]{0,63}\.[\w.-]{1,100}"
    # £12.50
    r"|[£$€] ?\d[\d,]{0,12}(?:\.\d{1,3})?[km]?"
    # 555-123-4567
    r"|(?<![\d.-])\d{3}[.-]\d{3}[.-]\d{4}(?!\d)"
)
# A text without these is spared the slow search for `NON_TEMPORAL_TEXT`.
NON_TEMPORAL_HINT = re.compile(r"@|£|\$|€|://|www\.|\.\d{3}[.-]|-\d{3}[.-]")
# The dash of "7pm ? Fri" and "9 ? 12", which a mailing list replaced when it lost the encoding.
LOST_DASH = re.compile(r"(?:(?<=\d )|(?<=[\d ][ap]m ))\?(?= (?:\d|mon|tue|wed|thu|fri|sat|sun))")
MASKED_CHARACTER = re.compile(r"[^\t\n]")


def fold_text(text: str) -> str:
    """Lower the case, unify dashes, quotes and bullets, and mask links, prices and phones."""
    folded = FOLDED_CHARACTER.sub(lambda match: CHARACTER_FOLDS[match.group()], text).lower()
    if " ? " in folded:
        folded = LOST_DASH.sub("-", folded)
    if not NON_TEMPORAL_HINT.search(folded):
        return folded
    return "\n".join(map(_mask_non_temporal, folded.split("\n")))


def _mask_non_temporal(line: str) -> str:
    if not NON_TEMPORAL_HINT.search(line):
        return line
    return NON_TEMPORAL_TEXT.sub(lambda match: MASK * len(match.group()), line)


def mask_spans(text: str, masks: Sequence[tuple[TextSpan, str]]) -> str:
    """Fill each span with its one-character mask. The length, tabs and line breaks stay."""
    if not masks:
        return text
    characters = list(text)
    for span, mask in masks:
        characters[span.start : span.end] = MASKED_CHARACTER.sub(mask, text[span.start : span.end])
    return "".join(characters)
