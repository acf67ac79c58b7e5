"""Folds text into the one form that every pattern is written for, keeping each offset."""

import re

# Stands where an address or a number was, so that the words on either side are not adjacent.
MASK = "\x00"

CHARACTER_FOLDS = str.maketrans(
    {
        **dict.fromkeys("‐‑‒–—―−", "-"),
        **dict.fromkeys("‘’ʼ`´", "'"),
        **dict.fromkeys("“”„", '"'),
        **dict.fromkeys("\xa0\u2009\u202f*_", " "),
        **dict.fromkeys("•·∙●▪◦│", "|"),
        # The only capital whose lower case is two code points.
        "İ": "i",
    }
)
NON_TEMPORAL_TEXT = re.compile(
    # https://example.com/2027/03/04
    r"(?:https?://|www\.)[^\s<>]+"
    # jo.may12@example.com
    r"|(?<![\w.+-])[\w.+-]{1,64}@[a-z][\w-]{0,63}\.[\w.-]{1,100}"
    # £12.50
    r"|[£$€] ?\d[\d,]{0,12}(?:\.\d{1,3})?[km]?"
    # 555-123-4567
    r"|(?<![\d.-])\d{3}[.-]\d{3}[.-]\d{4}(?!\d)"
)


def fold_text(text: str) -> str:
    """Lower the case, unify dashes, quotes and bullets, and mask links, prices and phones."""
    folded = text.translate(CHARACTER_FOLDS).lower()
    return NON_TEMPORAL_TEXT.sub(lambda match: MASK * len(match.group()), folded)
