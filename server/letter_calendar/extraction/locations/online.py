"""Finds the wording and the links that put an event online."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.grammar.folding import MASK
from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import Candidate, select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.vocabulary import online_cues
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.location_labels import CALL_VALUE

ONLINE_TEXT = "Online"
CALL_TEXT = "Phone call"
CALL_FEATURES = frozenset({Feature.ONLINE, Feature.WHOLE_LABEL, Feature.ONLINE_ALONE})
PLATFORMS = {name: compile_terms(terms) for name, terms in online_cues.PLATFORM_TERMS.items()}
# Searches the original text, because the masked text has no links. Its lines can be wrapped.
ANY_PLATFORM = re.compile(
    compile_terms("\n".join(online_cues.PLATFORM_TERMS.values())).pattern.replace(" ", r"\s"),
    re.IGNORECASE,
)
# A place's label whose value is only a link or a platform's short name.
REMOTE_VALUE = re.compile(r" ?(?:\x00{12,}|teams|meet|remote)\W*\Z")


def is_online(text: Excerpt) -> bool:
    return _find_platform(text) is not None or _find_wording(text) is not None


def has_platform(text: Excerpt) -> bool:
    return _find_platform(text) is not None


def find_online(sentence: Sentence) -> Iterator[Candidate]:
    values = [cell.value for cell in sentence.cells if cell.kind is LabelKind.LOCATION]
    platform = _find_platform(sentence)
    match = platform or _find_wording(sentence)
    match = match or next(filter(None, (value.match(REMOTE_VALUE) for value in values)), None)
    if match is None:
        yield from _find_calls(sentence)
        return
    mention = sentence.slice_match(match)
    text = _get_platform_name(platform) if platform else ONLINE_TEXT
    conditions = {
        Feature.ONLINE: True,
        Feature.PLATFORM: platform,
        Feature.CHAT: text in online_cues.CHAT_PLATFORMS,
        Feature.ONLINE_EVENT: sentence.search(online_cues.ONLINE_EVENT)
        or sentence.search(online_cues.JOINING_LINK),
        Feature.ONLINE_ALONE: mention in split_parts(sentence),
        Feature.WHOLE_LABEL: any(map(mention.overlaps, values)),
        Feature.MEETING_LINK: platform and mention.text.startswith(MASK),
        Feature.JOINING: sentence.search(online_cues.JOINING_WORDS),
        Feature.ONLINE_OPTION: sentence.search(online_cues.ONLINE_OPTION),
    }
    yield Candidate(text, mention, select_features(conditions))


def _find_calls(sentence: Sentence) -> Iterator[Candidate]:
    """Read "Where: dial-in", but not the "Office: 555 0142" of a signature."""
    for cell in sentence.cells:
        if cell.label in {"where", "location"} and cell.value.match(CALL_VALUE):
            yield Candidate(CALL_TEXT, cell.value, CALL_FEATURES)


@cache_in_source
def _find_platform(text: Excerpt) -> re.Match[str] | None:
    return ANY_PLATFORM.search(text.source.original, text.start, text.end)


@cache_in_source
def _find_wording(text: Excerpt) -> re.Match[str] | None:
    if match := text.search(online_cues.ONLINE_EVENT) or text.search(online_cues.JOINING_LINK):
        return match
    word = text.search(online_cues.ONLINE_WORD)
    return None if word and text.search(online_cues.ONLINE_ERRAND) else word


def _get_platform_name(match: re.Match[str]) -> str:
    text = match.string[max(0, match.start() - len("in ")) : match.end()].lower()
    text = " ".join(text.split())
    names = (name for name, pattern in PLATFORMS.items() if pattern.search(text))
    return next(names, ONLINE_TEXT)
