"""Finds the hotel of a stay and the desk of a rental."""

import re
from collections.abc import Iterator
from enum import Enum, auto

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.travel.lines import Line
from letter_calendar.extraction.travel.periods import MAX_VALUE_DISTANCE, Period
from letter_calendar.extraction.vocabulary import stays
from letter_calendar.extraction.vocabulary.given_names import GIVEN_NAME
from letter_calendar.extraction.vocabulary.localities import CONTACT_LABEL
from letter_calendar.extraction.vocabulary.venue_nouns import POSTAL_CODE, STREET_ADDRESS

MAX_NAME_WORD_COUNT = 9
MAX_ADDRESS_LENGTH = 90
ADDRESS_LINE_COUNT = 5
MAX_EVIDENCE_COUNT = 30

# A name ends at a separator, or where its sentence goes on.
NAME = re.compile(r"(?:(?! -+ | (?:is|has|was|on|in|from|for) |\. | {2})[^\t\n|,!:\x00-\x03])+")
# "the Grand", "ibis Leeds"
LOWER_CASE_OPENING = re.compile(rf"the |{stays.LODGING_NOUN.pattern}")
# The rest of "Hotel Sol, Calle Mayor 4, Madrid"
ADDRESS_PARTS = re.compile(r"(?:, [^,\x00-\x03]{2,40}){2,5}\Z")
MOMENT = re.compile(r"(?:[\x01\x02]+[\s,-]{0,3}(?:(?:at|from) )?){1,3}")
FIELD_LABEL = re.compile(r"[^:\t]{1,20}[:\t]")
CELL = re.compile(r"\w(?:[^\t|\x00]*[\w)])?")


class Support(Enum):
    """A kind of evidence that a name is the hotel's."""

    INTRODUCTION = auto()
    LODGING_NOUN = auto()
    ADDRESS_BELOW = auto()


def find_hotel(
    period: Period, lines: list[Line], analysis: Analysis
) -> tuple[Excerpt | None, bool]:
    """Return the hotel's name, and whether it is certain."""
    line = period.label_line.excerpt
    if segment := line.match(stays.HOTEL_SEGMENT):
        return line.slice(segment.end()).trim(), True
    evidence = list(_list_hotel_evidence(lines, analysis))[:MAX_EVIDENCE_COUNT]

    def compute_rank(name: Excerpt) -> tuple[int, int, int]:
        # "Oak Inn" in the subject supports "Oak Inn Riverside" in the body.
        kinds = {kind for other, kind in evidence if other.folded in name.folded}
        is_repeated = analysis.whole.folded.count(name.folded) > 1
        return len(kinds), is_repeated, -abs(name.start - line.start)

    best = max((name for name, _ in evidence), key=compute_rank, default=None)
    if best is None:
        return None, False
    kinds = {kind for name, kind in evidence if name.folded in best.folded}
    is_only = all(name.folded in best.folded for name, _ in evidence)
    # The names of the guest and of the writer also stand above an address.
    words = best.text.split()
    is_person = len(words) == 1 or re.fullmatch(GIVEN_NAME, words[0])
    return best, kinds != {Support.ADDRESS_BELOW} or (is_only and not is_person)


def _list_hotel_evidence(
    lines: list[Line], analysis: Analysis
) -> Iterator[tuple[Excerpt, Support]]:
    text = analysis.whole.slice(lines[0].excerpt.start, lines[-1].excerpt.end)
    for lead in text.find_all(stays.NAME_LEAD):
        name = _read_name(text.slice(lead.end()))
        # A reservation is also "for" its guest.
        if name and (not lead["weak"] or name.search(stays.LODGING_NOUN)):
            yield name, Support.INTRODUCTION
    for line, below in zip(lines, [*lines[1:], None], strict=True):
        name = None if line.is_prose or line.is_subject else _read_name(line.excerpt)
        if name is None or name.search(STREET_ADDRESS):
            continue
        if name.search(stays.LODGING_NOUN):
            yield name, Support.LODGING_NOUN
        if below and below.excerpt.match(stays.HOST_LINE):
            yield line.excerpt, Support.INTRODUCTION
        if below and _is_address(below) and name.end == line.excerpt.end:
            yield name, Support.ADDRESS_BELOW


def find_address(name: Excerpt | None, lines: list[Line]) -> Excerpt | None:
    """Return the address that is labelled as one, or else the one at the hotel's name."""
    for line, below in zip(lines, lines[1:] + lines[-1:], strict=True):
        if label := line.excerpt.match(stays.ADDRESS_LABEL):
            return _read_address(line.excerpt.slice(label.end())) or _read_address(below.excerpt)
        if name and not line.is_prose and (offset := line.excerpt.folded.find(name.folded)) >= 0:
            rest = line.excerpt.slice(line.excerpt.start + offset + len(name.folded))
            for text in (rest, below.excerpt):
                if street := text.search(STREET_ADDRESS):
                    return _read_address(text.slice(street.start()))
            if rest.match(ADDRESS_PARTS) and not rest.search(stays.NON_NAME_WORDS):
                return _read_address(rest)
    return None


def find_surroundings(parts: list[Excerpt], lines: list[Line]) -> str:
    """Return the folded lines that state a location, with those that continue its address."""
    indexes = [
        index + offset
        for index, line in enumerate(lines)
        if any(part.folded in line.excerpt.folded for part in parts)
        for offset in range(ADDRESS_LINE_COUNT)
    ]
    near = [lines[index] for index in sorted(set(indexes)) if index < len(lines)]
    texts = [line.excerpt for line in near if not line.is_prose]
    texts += [line.excerpt for line in lines[:1] if line.is_subject]
    own = [text for text in texts if not text.search(stays.OWN_ADDRESS_WORDS)]
    return "\n".join(text.folded for text in (*parts, *own))


def find_car_park(lines: list[Line]) -> Excerpt | None:
    fields = (line.excerpt for line in lines if not line.is_prose and not line.is_subject)
    field = next((item for item in fields if item.search(stays.CAR_PARK_NOUN)), None)
    label = field.match(FIELD_LABEL) if field else None
    return _read_address(field.slice(label.end() if label else None)) if field else None


def find_desk(lines: list[Line]) -> Excerpt | None:
    """Return the first name below a label of the pick-up, trying a label of its location first."""
    labels = [line for line in lines if line.excerpt.match(stays.PICK_UP)]
    for label in sorted(labels, key=lambda line: "location" not in line.excerpt.text):
        for line in lines[label.index : label.index + MAX_VALUE_DISTANCE]:
            if line is not label and line.excerpt.match(stays.DROP_OFF):
                break
            lead = line.excerpt.match(stays.DESK_LABEL)
            value = line.excerpt.slice(lead.end() if lead else None)
            # "Pick-up: 5 March, 09:00, Leeds Airport"
            value = value.slice(moment.end()) if (moment := value.match(MOMENT)) else value
            if not line.is_prose and (_read_name(value) or value.match(STREET_ADDRESS)):
                return _read_address(value)
    return None


def _read_name(text: Excerpt) -> Excerpt | None:
    match = text.match(NAME)
    if match is None:
        return None
    name = text.slice(end=match.start() + len(match.group().rstrip(" .")))
    is_name = name.text[:1].isalpha() and (name.may_be_proper or name.match(LOWER_CASE_OPENING))
    is_short = 0 < len(name.text.split()) <= MAX_NAME_WORD_COUNT
    is_label = stays.PROPERTY_LABEL.fullmatch(name.text) or name.search(stays.NON_NAME_WORDS)
    return name if is_name and is_short and not is_label else None


def _is_address(line: Line) -> bool:
    text = line.excerpt
    is_address = text.search(STREET_ADDRESS) or text.search(POSTAL_CODE)
    return bool(is_address) and not line.is_prose and not text.search(stays.OWN_ADDRESS_WORDS)


def _read_address(text: Excerpt) -> Excerpt | None:
    cell = text.search(CELL)
    address = text.slice_match(cell) if cell else None
    if address and (label := address.search(CONTACT_LABEL)):
        address = address.slice(end=label.start())
    if address and len(address.text) > MAX_ADDRESS_LENGTH:
        length = address.text.rfind(",", 0, MAX_ADDRESS_LENGTH)
        return address.slice(end=address.start + length) if length > 0 else None
    return address
