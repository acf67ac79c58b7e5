"""Normalization of text that users and senders supply."""

import re
import unicodedata

# PostgreSQL rejects NUL, psycopg rejects lone surrogates and iCalendar forbids control characters.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")
LINE_ENDING = re.compile("\r\n?")


def replace_unstorable_characters(text: str) -> str:
    """Return storable text of the same length, so that offsets into `text` stay valid."""
    return UNSTORABLE_CHARACTERS.sub(" ", text)


def clean_text(text: str) -> str:
    return replace_unstorable_characters(LINE_ENDING.sub("\n", text)).strip()


def clean_line(text: str) -> str:
    return " ".join(replace_unstorable_characters(text).split())


def fold_text(text: str) -> str:
    """Return `text` without case, accents or apostrophes, for searching and comparing."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(
        character
        for character in decomposed
        if not unicodedata.combining(character) and character not in "'’"
    )
