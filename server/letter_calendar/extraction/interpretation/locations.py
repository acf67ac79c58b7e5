"""Chooses an event's location. It is always text of the item, never a guess."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from letter_calendar.extraction.interpretation.analysis import Analysis
from letter_calendar.extraction.interpretation.layout import WORD, Sentence
from letter_calendar.extraction.interpretation.phrases import (
    find_event_nouns,
    has_case,
    is_address,
    is_capitalized,
    is_place,
    list_content_words,
    read_name,
    restore_case,
    split_parts,
    trim_span,
)
from letter_calendar.extraction.interpretation.scopes import Scope
from letter_calendar.extraction.interpretation.spans import is_overlapping
from letter_calendar.extraction.interpretation.vocabulary.labels import LabelKind
from letter_calendar.extraction.interpretation.vocabulary.notices import BUTTON_LABEL, NOTICE_WORDS
from letter_calendar.extraction.interpretation.vocabulary.venue_nouns import (
    ONLINE_VENUE,
    PREMISES_NOUN,
    ROOM_CODE,
    STREET_NAME,
    VAGUE_VENUE,
    VENUE_NOUN,
)
from letter_calendar.extraction.interpretation.vocabulary.words import SENTENCE_WORDS
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.types import TextSpan

MAX_LOCATION_LENGTH = 150
MAX_CONTINUATION_COUNT = 4
# A candidate that scores less is more likely some other place that the item mentions.
MIN_SCORE = 3.0
# A location that scores less is shown, and its event is held.
CONFIDENT_SCORE = 5.1
# Two different places that score closer than this leave the choice in doubt.
MIN_MARGIN = 0.7

LABELLED_SCORE = 11.0
# A venue noun or an address, against a name that is only capitalized.
VENUE_SCORE = 9.0
NAME_SCORE = 7.0
TOWN_SCORE = 5.0
ONLINE_SCORE = 7.5
PREMISES_SCORE = 5.2
TIME_SENTENCE_PENALTY = 0.4
OTHER_LINE_PENALTY = 1.0
OTHER_SENTENCE_PENALTY = 2.5
PENALTY_PER_SENTENCE = 0.25

PREPOSITION = re.compile(
    r"(?<![\w@])(?:(at|@|in|on|outside|inside|to|from|by|of|off|near|visiting|visit|venue is|address is) )"
)
# "Tickets are on sale at", "Parking is available in"
SIDE_ERRAND = compile_terms(r"""
    park(?:ing)? (?:is|at|in|on), parking, tickets? (?:\w+ )?(?:available|from|on sale|sold), available
    hand(?:ed)?, return(?:ed)?, donations?, forms?, contact, e-?mail, call, phone, ring, pay, sign up
    afterwards, followed by, refreshments, questions, enquiries, lost property, posted, left, bring
""")
BOOKING_WORDS = compile_terms(
    "appointments?, appt, booked, booking, reservation, table, check-in, reminder (?:of|about|that) your"
)
# A booking that does not take place at the sender's address.
HOME_VISIT = compile_terms(
    "engineer, technician, deliver\\w*, your (?:home|property), video (?:call|consultation), (?:tele)?phone (?:call|consultation|appointment)"
)
# The words before the place in "at 7pm in our loft" and "is at my place".
FAMILIAR_LEAD = re.compile(
    r"(?:\x02 (?:at|in) the|[\x01\x02] (?:at|in) (?:our|my)|at (?:our|my)) \Z"
)
CONTINUATION_LINK = re.compile(r", ?| - | \(| \| | (?:at|in|on|of) (?:the )?")
# Labels that give the whole place, unlike "Room" or "Department".
PRIMARY_LABEL = re.compile(r"where|location|venue|address|place|point")
PERSON_TITLE = re.compile(r"(?:dr|mr|mrs|ms|miss|prof)\b")
# The first line of the address that a letter or a card was posted to.
ADDRESSEE = re.compile(
    r"(?:(?:mr|mrs|ms|miss)\b[^\n,]{1,40}|(?:the )?\w+ (?:family|household|residents?))\n"
)
PLACEHOLDER = re.compile(r"tb[acd]|n/a|none|to be \w+|home|away|see below|online")


@dataclass(frozen=True)
class Location:
    text: str
    span: TextSpan | None
    score: float

    @property
    def is_confident(self) -> bool:
        return self.score >= CONFIDENT_SCORE


def choose_location(
    scope: Scope, time_sentence: Sentence | None, analysis: Analysis
) -> Location | None:
    """`time_sentence` gives the event's start time, and often its place too."""
    candidates = [
        *_find_candidates(scope, time_sentence, analysis),
        *_find_premises(scope, analysis),
    ]
    best = max(candidates, key=lambda item: item.score, default=None)
    if best is None or best.score < MIN_SCORE:
        return None
    has_rival = any(
        item.score > best.score - MIN_MARGIN and not _is_same_place(item, best)
        for item in candidates
    )
    return replace(best, score=MIN_SCORE) if has_rival else best


def _is_same_place(first: Location, second: Location) -> bool:
    first_words, second_words = (
        set(list_content_words(item.text.lower())) for item in (first, second)
    )
    return not first_words.isdisjoint(second_words)


def _create_location(span: TextSpan, score: float, analysis: Analysis) -> Location:
    lines = analysis.passage.text[span.start : span.end].replace("*", "")
    is_wrapped = "\n" not in analysis.get_masked(span)
    text = " ".join(
        (lines if is_wrapped else re.sub(r",?\n+", ", ", lines)).replace("\t", ", ").split()
    )
    if len(text) > MAX_LOCATION_LENGTH:
        text = text[:MAX_LOCATION_LENGTH].rsplit(" ", 1)[0].rstrip(",")
    text += ")" * (text.count("(") > text.count(")"))
    return Location(restore_case(text), span, score)


def _find_candidates(
    scope: Scope, time_sentence: Sentence | None, analysis: Analysis
) -> Iterator[Location]:
    anchor = scope.anchor
    yield from _find_in_sentence(anchor.sentence, anchor.clause, 0, scope, analysis)
    if anchor.clause != anchor.sentence.span:
        yield from _find_in_sentence(anchor.sentence, anchor.sentence.span, 2, scope, analysis)
    for sentence in [*scope.nearby, *scope.shared]:
        if sentence.is_signature or sentence.is_greeting:
            continue
        distance = 3 if sentence in scope.shared else scope.measure_distance(sentence)
        penalty = (
            OTHER_SENTENCE_PENALTY
            if sentence.is_prose or sentence.is_subject
            else OTHER_LINE_PENALTY
        )
        penalty += PENALTY_PER_SENTENCE * min(distance, 15)
        penalty = min(penalty, TIME_SENTENCE_PENALTY) if sentence is time_sentence else penalty
        yield from _find_in_sentence(sentence, sentence.span, penalty, scope, analysis)


def _find_in_sentence(
    sentence: Sentence, span: TextSpan, penalty: float, scope: Scope, analysis: Analysis
) -> Iterator[Location]:
    is_own = sentence is scope.anchor.sentence
    for cell in sentence.cells:
        if cell.kind in {LabelKind.LOCATION, LabelKind.ORIGIN, LabelKind.DESTINATION} and (
            value := _read_value(cell.span, analysis)
        ):
            is_primary = PRIMARY_LABEL.search(cell.label) is not None
            is_person = PERSON_TITLE.match(analysis.get_masked(value)) and not is_place(
                value, analysis
            )
            score = (
                LABELLED_SCORE
                - penalty
                - (0 if is_primary or is_own else 1 if is_place(value, analysis) else 2.5)
                - 6 * bool(is_person)
            )
            if (
                re.search(
                    r"\b(?:king|queen|double|twin|adults?|beds?)\b", analysis.get_masked(value)
                )
                and cell.label == "room"
            ):
                continue
            if cell.label not in {"from", "to"} or is_own:
                yield _create_location(
                    _extend_over_lines(value, sentence, analysis), score, analysis
                )
    if sentence.cells and all(
        cell.kind not in {None, LabelKind.DATE, LabelKind.TIME, LabelKind.TITLE}
        for cell in sentence.cells
    ):
        return
    if online := ONLINE_VENUE.search(analysis.masked, span.start, span.end):
        yield _create_location(TextSpan(*online.span()), ONLINE_SCORE - penalty, analysis)
    found = [
        *_find_after_prepositions(span, is_own, analysis),
        *_find_bare(sentence, span, scope, analysis),
    ]
    if is_own:
        found += [(name, TOWN_SCORE - 0.5) for name in _find_objects(span, analysis)]
    for name, score in found:
        full = _extend_over_lines(_extend_name(name, span.end, analysis), sentence, analysis)
        rest = TextSpan(name.end, full.end)
        is_confirmed = (
            is_address(rest, analysis)
            or STREET_NAME.search(analysis.get_masked(rest))
            or VENUE_NOUN.search(analysis.get_masked(rest))
        )
        if is_confirmed and score >= TOWN_SCORE:
            score = max(score, VENUE_SCORE) + 0.5
        if not ADDRESSEE.match(analysis.get_masked(full)):
            yield _create_location(full, score - penalty, analysis)


def _read_value(span: TextSpan, analysis: Analysis) -> TextSpan | None:
    stop = re.compile(r"[\x00-\x03]|\b(?:view|get|see) (?:map|directions)").search(
        analysis.masked, span.start, span.end
    )
    online = ONLINE_VENUE.search(analysis.masked, span.start, span.end)
    if online and not SENTENCE_WORDS.isdisjoint(analysis.get_masked(span).split()):
        return TextSpan(*online.span())
    value = trim_span(TextSpan(span.start, stop.start() if stop else span.end), analysis)
    return None if value is None or PLACEHOLDER.fullmatch(analysis.get_masked(value)) else value


def _find_after_prepositions(
    span: TextSpan, is_own: bool, analysis: Analysis
) -> Iterator[tuple[TextSpan, float]]:
    masked = analysis.masked
    for match in PREPOSITION.finditer(masked, span.start, span.end):
        name = read_name(match.end(), span.end, analysis)
        if name is None:
            continue
        preposition, text = match[1], analysis.get_masked(name)
        is_cased = has_case(name, analysis)
        is_name = (is_capitalized(name, analysis) or not is_cased) and not text[0].isdigit()
        if preposition in {"at", "in"} and ROOM_CODE.fullmatch(text) and not text.isdigit():
            score = VENUE_SCORE - 0.5
        elif is_place(name, analysis, is_expected=preposition in {"at", "@", "in", "outside"}):
            is_vague = VAGUE_VENUE.fullmatch(text) and not (
                text == "office" and "my " in masked[match.end() : name.start]
            )
            score = TOWN_SCORE if is_vague else VENUE_SCORE + 0.25 * is_name
            name = (
                name
                if not is_vague or name.start == match.end()
                else TextSpan(match.end(), name.end)
            )
            score -= {"to": 1, "from": 1.5, "by": 3, "of": 3.5, "off": 2, "near": 2, "on": 0.5}.get(
                preposition, 0
            )
        elif preposition.endswith(" is") or (
            preposition in {"at", "@"}
            and re.match(r"\d+ [A-Z]", analysis.get_original(TextSpan(name.start, name.start + 8)))
        ):
            name, score = (
                _read_numbered_name(name.start, span.end, analysis) or name,
                NAME_SCORE + 1,
            )
        elif (
            preposition in {"at", "@", "visiting", "visit"}
            and is_name
            and not NOTICE_WORDS.fullmatch(text)
        ):
            is_event = any(
                is_capitalized(TextSpan(*noun.span()), analysis) or noun["specific"]
                for noun in find_event_nouns(name, analysis)
            )
            score = (
                NAME_SCORE
                - is_event * (3 + 2 * bool(VENUE_NOUN.search(text)))
                - (0 if is_cased else 1.5)
            )
            score += 1.5 * bool(VENUE_NOUN.search(text))
        elif (
            preposition in {"in", "to"}
            and is_name
            and is_cased
            and is_own
            and not find_event_nouns(name, analysis)
        ):
            is_trip = re.search(
                r"(?:trip|visit|excursion|going|outing) \Z", masked[span.start : match.start()]
            )
            score = VENUE_SCORE if is_trip else TOWN_SCORE if preposition == "in" else 0
        elif (
            preposition in {"at", "in"}
            and is_own
            and FAMILIAR_LEAD.search(masked, max(0, match.start() - 3), name.start)
            and not find_event_nouns(name, analysis)
        ):
            name, score = TextSpan(match.end(), name.end), TOWN_SCORE
        else:
            continue
        score = max(score, VENUE_SCORE - 1) if is_address(name, analysis) else score
        lead = masked[max(span.start, match.start() - 45) : match.end()]
        is_errand = SIDE_ERRAND.search(lead) and not (
            is_own and re.search("[\x01\x02]", lead[-20:]) and "after" not in lead
        )
        yield name, score - 4 * bool(is_errand) - 3 * (lead.count("(") > lead.count(")"))


def _find_objects(span: TextSpan, analysis: Analysis) -> Iterator[TextSpan]:
    """Find a place that no preposition introduces: "the Book Fair takes over the library"."""
    for article in re.compile(r"(?<=\w )the ").finditer(analysis.masked, span.start, span.end):
        name = read_name(article.end(), span.end, analysis)
        if (
            name
            and is_place(name, analysis)
            and not analysis.masked.startswith((" is ", " are ", " will "), name.end)
            and not VAGUE_VENUE.fullmatch(analysis.get_masked(name))
        ):
            yield name


def _find_bare(
    sentence: Sentence, span: TextSpan, scope: Scope, analysis: Analysis
) -> Iterator[tuple[TextSpan, float]]:
    """Find a place that stands between separators: "Saturday, 7pm, The Saffron Door"."""
    is_own = sentence is scope.anchor.sentence
    if (
        sentence.is_prose
        and not is_own
        and "\x02" not in analysis.get_masked(span)
        and not is_address(span, analysis)
    ):
        return
    for part in split_parts(span, analysis):
        words = WORD.findall(analysis.get_masked(part))
        cell = sentence.get_cell(part.start)
        is_value = not sentence.cells or (
            cell and cell.kind in {None, LabelKind.DATE, LabelKind.TIME, LabelKind.TITLE}
        )
        name = read_name(part.start, part.end, analysis)
        if (
            name
            and analysis.masked.startswith((" in ", " on "), name.end)
            and is_capitalized(name, analysis)
        ):
            part = TextSpan(part.start, name.end)
        if (
            not is_value
            or name is None
            or name.end != part.end
            or not SENTENCE_WORDS.isdisjoint(words)
        ):
            continue
        before = analysis.masked[max(span.start, part.start - 4) : part.start]
        follows_time = re.search(r"[\x01\x02] ?[,|\t(-] ?\Z", before) is not None
        is_lone_noun = VENUE_NOUN.fullmatch(analysis.get_masked(name)) and not (
            follows_time
            or (sentence.is_whole_line and not is_own and _is_below_time(sentence, analysis))
        )
        is_venue_line = (
            not is_own
            and part == trim_span(span, analysis)
            and _is_below_time(sentence, analysis)
            and VENUE_NOUN.search(analysis.get_masked(part))
            and not find_event_nouns(part, analysis)
            and is_capitalized(part, analysis)
        )
        is_expected = follows_time and _has_name_before(part, span, analysis)
        if (
            (is_venue_line or is_place(part, analysis, is_expected))
            and not is_lone_noun
            and not VAGUE_VENUE.fullmatch(analysis.get_masked(name))
        ):
            is_letterhead = (
                any(item.is_greeting and item.index > sentence.index for item in scope.nearby)
                and sentence.index < scope.anchor.sentence.index
            )
            yield (
                part,
                VENUE_SCORE
                - 0.25
                - 3 * (is_letterhead or sentence.is_subject)
                - before.endswith("("),
            )
        elif (
            ROOM_CODE.fullmatch(analysis.get_masked(part))
            and is_capitalized(part, analysis)
            and (follows_time or _is_below_time(sentence, analysis))
        ):
            yield part, VENUE_SCORE - 0.5
        elif (
            is_capitalized(name, analysis)
            and not find_event_nouns(part, analysis)
            and not NOTICE_WORDS.fullmatch(words[-1])
        ):
            following = TextSpan(part.end, _extend_name(part, span.end, analysis).end)
            if following.end > following.start and (
                is_address(following, analysis)
                or STREET_NAME.search(analysis.get_masked(following))
            ):
                yield part, VENUE_SCORE
            elif (
                not is_own
                and part == trim_span(span, analysis)
                and _is_below_time(sentence, analysis)
                and not BUTTON_LABEL.match(analysis.get_masked(span))
                and _extend_over_lines(part, sentence, analysis) == part
                and sentence is not scope.heading
            ):
                yield part, TOWN_SCORE
            elif (
                is_own
                and follows_time
                and (sentence.is_prose or _has_name_before(part, span, analysis))
            ):
                yield part, NAME_SCORE - 1
            elif (
                is_own
                and "," in before
                and _has_name_before(part, span, analysis)
                and part.end == span.end
                and "\x02" in analysis.get_masked(span)
            ):
                yield part, NAME_SCORE - 1.5
            elif (
                sentence.is_whole_line
                and not is_own
                and part == trim_span(span, analysis)
                and sentence.index > scope.anchor.sentence.index
                and _extend_over_lines(part, sentence, analysis) != part
            ):
                yield part, VENUE_SCORE


def _is_below_time(sentence: Sentence, analysis: Analysis) -> bool:
    above = analysis.sentences[sentence.index - 1]
    return (
        above.block_index == sentence.block_index
        and not above.is_prose
        and re.search("[\x01\x02]", analysis.get_masked(above.span)) is not None
    )


def _has_name_before(part: TextSpan, span: TextSpan, analysis: Analysis) -> bool:
    return any(True for _ in split_parts(TextSpan(span.start, part.start), analysis))


def _extend_name(name: TextSpan, limit: int, analysis: Analysis) -> TextSpan:
    """Take in the rest of "the Council Chamber, Eastmere Civic Centre, 2 High Street"."""
    end = name.end
    for _ in range(MAX_CONTINUATION_COUNT):
        link = CONTINUATION_LINK.match(analysis.masked, end, limit)
        following = _read_numbered_name(link.end(), limit, analysis) if link else None
        if not link or not following:
            break
        is_closed = re.compile(r"[,.)!\n]|$| [\x01\x02(-]| (?:on|at|from)\b").match(
            analysis.masked, following.end, limit
        )
        is_town = (
            is_closed
            and is_capitalized(following, analysis)
            and has_case(following, analysis)
            and link.group() in {", ", " in ", " at ", " at the "}
        )
        is_numbered = (
            is_closed
            and link.group() == ", "
            and re.match(r"\d+ [A-Z]", analysis.get_original(following))
        )
        if not (
            is_place(following, analysis)
            or ((is_town or is_numbered) and not find_event_nouns(following, analysis))
        ):
            break
        end = following.end
    return TextSpan(name.start, end)


def _read_numbered_name(start: int, limit: int, analysis: Analysis) -> TextSpan | None:
    """Like `read_name`, but read on through the article of "4 The Crescent"."""
    name = read_name(start, limit, analysis)
    street = (
        read_name(name.end + 1, limit, analysis)
        if name and analysis.get_masked(name).isdigit()
        else None
    )
    return TextSpan(name.start, street.end) if name and street else name


def _extend_over_lines(span: TextSpan, sentence: Sentence, analysis: Analysis) -> TextSpan:
    """Take in the address on the lines below a venue's name."""
    if (
        sentence.span.end - span.end > 15
        or sentence.is_prose
        or re.search("[\x01\x02]", analysis.get_masked(sentence.span))
    ):
        return span
    start, end = span.start, span.end
    for above in analysis.sentences[max(0, sentence.index - 2) : sentence.index][::-1]:
        if not _is_address_head(above, TextSpan(start, end), analysis):
            break
        start = above.span.start
    below = analysis.sentences[sentence.index + 1 : sentence.index + 4]
    for following in below:
        text = analysis.get_masked(following.span)
        is_other_field = any(cell.kind for cell in following.cells) or re.search(
            "[\x00-\x03\t]", text
        )
        if following.is_prose or is_other_field or not following.is_whole_line:
            break
        is_same_block = following.block_index == sentence.block_index
        leads_to_address = any(
            item.index > following.index
            and item.block_index == sentence.block_index
            and is_address(item.span, analysis)
            for item in below
        )
        if not (
            is_address(following.span, analysis)
            or leads_to_address
            or (is_same_block and is_place(following.span, analysis))
        ):
            break
        end = following.span.end
    return TextSpan(start, end)


def _is_address_head(line: Sentence, address: TextSpan, analysis: Analysis) -> bool:
    """Whether `line` is the venue's name or street, directly above the rest of its address."""
    text = analysis.get_masked(line.span)
    is_plain = (
        line.is_whole_line and not line.is_prose and not line.is_subject and not line.cells[0].kind
        if line.cells
        else False
    )
    if (
        not is_plain
        or address.start - line.span.end > 1
        or re.search("[\x00-\x03\t]", text)
        or not is_address(address, analysis)
    ):
        return False
    is_headline = any(
        is_overlapping(line.span, span) for span in analysis.passage.headline_spans[:1]
    )
    return is_place(line.span, analysis) or not (
        is_headline
        or line.is_signature
        or BUTTON_LABEL.match(text)
        or find_event_nouns(line.span, analysis)
    )


def _find_premises(scope: Scope, analysis: Analysis) -> Iterator[Location]:
    """A booking with a clinic, salon or restaurant that names no other place is at its premises."""
    sentences = [scope.anchor.sentence, *scope.nearby, *scope.shared]
    text = " ".join(analysis.get_masked(item.span) for item in sentences)
    if not BOOKING_WORDS.search(text) or HOME_VISIT.search(text):
        return
    for sentence in sentences:
        part = next(split_parts(sentence.span, analysis), None)
        if (
            not part
            or sentence.is_prose
            or sentence.is_subject
            or not is_capitalized(part, analysis)
        ):
            continue
        if PREMISES_NOUN.search(analysis.get_masked(part)) and is_place(
            part, analysis, is_expected=True
        ):
            full = _extend_over_lines(
                _extend_name(part, sentence.span.end, analysis), sentence, analysis
            )
            yield _create_location(full, PREMISES_SCORE + 0.25, analysis)
    sender = analysis.passage.sender
    if sender and "@" not in sender and PREMISES_NOUN.search(sender.lower()):
        yield Location(sender, None, PREMISES_SCORE)
