"""Hides from interpretation what mail servers, lists and forwarders add to a message."""

import re

from letter_calendar.extraction.patterns import compile_terms

# A longer paragraph may have run into the message's own text.
MAX_DISCLAIMER_LENGTH = 1500
MIN_DISCLAIMER_LENGTH = 60
# One cue can be the writer's own words.
MIN_CUE_COUNT = 2
MAX_SIGNATURE_LINE_COUNT = 25
# A signature gives its owner's name within this many lines.
SIGNATORY_LINE_COUNT = 4

DISCLAIMER_WORDS = compile_terms(r"""
    confidential, privileged, intended (?:solely|only|recipients?|for the), addressee, prohibited
    in error, notify the sender, any (?:attachments|files transmitted), unauthori[sz]ed
    viruse?s?, liability, views (?:or opinions|expressed), registered (?:in england|office)
    (?:originated|came|was sent) from outside, external (?:e-?mail|sender|source), caution
    do not click, open(?:ing)? attachments, recogni[sz]e the sender, content is safe
    you don't often get e-?mail from, learn why this is important
    subscribed to the google groups, from this group, to view this discussion, groups\.io links
""")
# A paragraph with a clock time or a day of a month is kept, whatever else it says.
SCHEDULE_HINT = re.compile(
    r"\d(?::\d\d| ?[ap]\.?m\b|/\d\d?\b|(?:st|nd|rd|th)\b"
    r"| (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))|day\b"
)


def blank_disclaimers(text: str) -> str:
    """Replace each disclaimer with as many line breaks, so that offsets stay those of `text`."""
    paragraphs = ("\n" * len(item) if _is_disclaimer(item) else item for item in text.split("\n\n"))
    return "\n\n".join(paragraphs).rstrip("\n_ ")


def cut_forwarder_signature(text: str, author: str, forwarder: str) -> str:
    """Gmail puts the forwarder's signature below the forwarded text, like the author's."""
    name = forwarder.partition("<")[0].strip(' "').lower()
    if not name or name in author.lower():
        return text
    lines = text.split("\n")
    for index in range(max(0, len(lines) - MAX_SIGNATURE_LINE_COUNT), len(lines)):
        opening = " ".join(lines[index + 1 : index + 1 + SIGNATORY_LINE_COUNT])
        if lines[index].strip() == "--" and name in opening.lower():
            return "\n".join(lines[:index])
    return text


def _is_disclaimer(paragraph: str) -> bool:
    if not MIN_DISCLAIMER_LENGTH <= len(paragraph) <= MAX_DISCLAIMER_LENGTH:
        return False
    text = " ".join(paragraph.lower().split())
    if SCHEDULE_HINT.search(text):
        return False
    return len(set(DISCLAIMER_WORDS.findall(text))) >= MIN_CUE_COUNT
