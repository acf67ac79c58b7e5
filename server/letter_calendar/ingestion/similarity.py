"""Whether two titles, or two locations, name the same thing."""

import re

from rapidfuzz import fuzz

from letter_calendar.text import fold_text

# From 0 to 100. "Dentist check-up" and "Dental check-up" score 83; "Swimming lesson" and
# "Piano lesson" score 67.
MIN_SIMILARITY = 78

WORD = re.compile(r"\w+")
NUMBER = re.compile(r"\d+")
# The extractor adds this to a short title: "Eye test at Oak Opticians", "MOT – Elm Garage".
BUSINESS_SUFFIX = re.compile(r" (?:at|–) .*")
FILLER_WORDS = frozenset({"a", "an", "and", "at", "for", "of", "our", "the", "to", "with", "your"})


def extract_keywords(text: str) -> frozenset[str]:
    """A text without a keyword, such as an emoji, is its own keyword."""
    folded_text = fold_text(text)
    return frozenset(WORD.findall(folded_text)) - FILLER_WORDS or frozenset([folded_text])


def compute_similarity(first: str, second: str) -> float:
    """Return 0 to 100. A text that contains all the keywords of the other scores 100."""
    first_numbers, second_numbers = set(NUMBER.findall(first)), set(NUMBER.findall(second))
    if first_numbers - second_numbers and second_numbers - first_numbers:
        # "Year 3 trip" is not "Year 4 trip".
        return 0
    return fuzz.token_set_ratio(*(" ".join(extract_keywords(text)) for text in (first, second)))


def is_similar(first: str, second: str) -> bool:
    """Enough to propose an update, which the user checks."""
    return compute_similarity(first, second) >= MIN_SIMILARITY


def is_equivalent(first: str, second: str) -> bool:
    """Enough to drop an event as a duplicate. "Swimming gala" is only similar to "Swimming"."""
    return extract_keywords(first) == extract_keywords(second)


def is_same_name(first: str, second: str) -> bool:
    """Whether the titles are equivalent, apart from a business that only one of them names."""
    first_name, second_name = (BUSINESS_SUFFIX.sub("", title) for title in (first, second))
    pairs = [(first, second), (first_name, second), (first, second_name)]
    return any(is_equivalent(*pair) for pair in pairs)


def is_new_location(proposed: str | None, current: str | None) -> bool:
    """Whether `proposed` has a keyword that `current` lacks, as "Sports hall" has for "Hall"."""
    return bool(proposed and extract_keywords(proposed) - extract_keywords(current or ""))
