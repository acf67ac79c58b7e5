"""Whether two titles, or two locations, name the same thing."""

import re

from rapidfuzz import fuzz

from letter_calendar.text import fold_text

# From 0 to 100. "Dentist check-up" and "Dental check-up" score 83; "Swimming lesson" and
# "Piano lesson" score 67.
MIN_SIMILARITY = 78

WORD = re.compile(r"\w+")
NUMBER = re.compile(r"\d+")
FILLER_WORDS = frozenset({"a", "an", "and", "at", "for", "of", "our", "the", "to", "with", "your"})


def list_keywords(text: str) -> str:
    return " ".join(word for word in WORD.findall(fold_text(text)) if word not in FILLER_WORDS)


def compute_similarity(first: str, second: str) -> float:
    """Return 0 to 100. A text that contains all the words of the other scores 100."""
    first_numbers, second_numbers = set(NUMBER.findall(first)), set(NUMBER.findall(second))
    if first_numbers - second_numbers and second_numbers - first_numbers:
        # "Year 3 trip" is not "Year 4 trip".
        return 0
    if fold_text(first) == fold_text(second):
        return 100
    return fuzz.token_set_ratio(list_keywords(first), list_keywords(second))


def is_similar(first: str, second: str) -> bool:
    return compute_similarity(first, second) >= MIN_SIMILARITY


def is_equivalent(first: str, second: str) -> bool:
    """Whether one text only repeats the other, possibly with more words.

    Stricter than `is_similar`: "Tom’s swimming lesson" is similar to "Ana’s swimming lesson",
    and treating it as a repetition would drop an event.
    """
    return compute_similarity(first, second) == 100
