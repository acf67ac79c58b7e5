"""Chooses an event's title from every place where an item can name it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from letter_calendar.extraction.interpretation.analysis import Analysis
from letter_calendar.extraction.interpretation.layout import WORD, Sentence
from letter_calendar.extraction.interpretation.locations import NAME_SCORE, Location
from letter_calendar.extraction.interpretation.phrases import (
    find_event_nouns,
    is_capitalized,
    is_place,
    list_content_words,
    restore_case,
    split_parts,
    trim_span,
    trim_stop_words,
)
from letter_calendar.extraction.interpretation.scopes import Scope, is_date_line, is_heading
from letter_calendar.extraction.interpretation.spans import is_overlapping
from letter_calendar.extraction.interpretation.title_phrases import (
    MAX_TITLE_LENGTH,
    PhraseKind,
    find_title_phrases,
)
from letter_calendar.extraction.interpretation.vocabulary.event_nouns import (
    AMENITY,
    PERIOD_NOUN,
    SPECIALTY,
    STANDALONE_NOUN,
)
from letter_calendar.extraction.interpretation.vocabulary.labels import LabelKind
from letter_calendar.extraction.interpretation.vocabulary.notices import (
    BUTTON_LABEL,
    NOTICE_PREFIX,
    NOTICE_SUFFIX,
    NOTICE_WORDS,
)
from letter_calendar.extraction.interpretation.vocabulary.words import SENTENCE_WORDS
from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import TextSpan

MAX_LETTER_HEAD_SENTENCE_COUNT = 20
# A title that scores less is a guess, and its event is held.
CONFIDENT_SCORE = 7.0

# Scores of the places where a title can be, from an explicit label down to the subject line.
LABELLED_SCORE = 10.0
ENTRY_SCORE = 8.0
HEADLINE_SCORE = 7.5
HEADING_SCORE = 6.5
SUBJECT_SCORE = 5.0
NEARBY_LINE_SCORE = 4.0
WHOLE_SUBJECT_SCORE = 2.0
PHRASE_SCORES = {
    PhraseKind.SPECIFIC: 8.0,
    PhraseKind.MODIFIED: 7.5,
    PhraseKind.NAMED: 6.5,
    PhraseKind.ACTION: 6.0,
    PhraseKind.GENERIC: 3.5,
}
EVENT_NOUN_BONUS = 1.5
INTRODUCED_BONUS = 1.0
# Two places that agree are better evidence than either.
AGREEMENT_BONUS = 1.5
OTHER_SENTENCE_PENALTY = 2.0
PENALTY_PER_SENTENCE = 0.15
PENALTY_PER_CHARACTER = 0.005
# "Dinner" after the date is more often a detail of the event than its name.
AFTER_DATE_PENALTY = 0.75
# In "as part of Book Week" and "after the concert", the phrase is not what takes place.
BACKGROUND_PENALTY = 2.5
VENUE_PENALTY = 4.0

# "21 March - ": what follows is the event's name.
DATED_ENTRY = re.compile(r"\W{0,3}\x01+(?: -|:) ")
OPPONENT_LEAD = re.compile(r"(?:(?:home|away) )?(?:vs?\.?|versus|against) (?=\w)")
# The "[members] " that a mailing list puts before a subject.
LIST_TAGS = re.compile(r"(?:\[[^\]\n]{1,40}\] ?)+(?=\S)")
# With the name of its venue, one of these is a whole title.
BOOKING_NOUN = re.compile(r"appointment|reservation|booking|table|practice|match|game")
STAY_LEAD = re.compile(r"\A\W*(?:check[ -]?in|arriv)")
BACKGROUND_LEAD = re.compile(
    r"\b(?:(?:part of|end of|start of|after|before|during|following|since|ahead of|because of|due to|thanks for"
    r"|instead of|followed by|including|includes|bring|last|previous|recent|per|with|without)(?: (?:the|our|your|a|an))?"
    r"|last \w+'s|\w+ this) \Z"
)


@dataclass(frozen=True)
class Title:
    text: str
    span: TextSpan | None
    score: float
    has_event_noun: bool = False
    is_phrase: bool = False
    """True for words from inside a sentence, false for a line or a cell of its own."""

    @property
    def is_confident(self) -> bool:
        return self.score >= CONFIDENT_SCORE


def choose_title(scope: Scope, location: Location | None, analysis: Analysis) -> Title:
    candidates = [
        *_find_labelled(scope, analysis),
        *_find_in_entry(scope, analysis),
        *_find_in_headings(scope, analysis),
        *_find_in_sentences(scope, analysis),
    ]
    candidates = [item for item in candidates if len(item.text) <= MAX_TITLE_LENGTH]
    scored = [_reward_agreement(item, candidates, analysis) for item in candidates]
    if location and (venue := location.span):
        scored = [
            replace(item, score=item.score - VENUE_PENALTY)
            if item.span
            and venue.start <= item.span.start < venue.end
            and not item.text.startswith("Visit to")
            else item
            for item in scored
        ]
    best = max(scored, key=lambda item: item.score, default=Title("Event", None, 0))
    best = _prefer_fuller_name(best, scored, scope, analysis)
    if _is_flyer(scope, analysis):
        best = _lead_with_headline(best, analysis)
    is_stay = scope.anchor.end and STAY_LEAD.search(
        analysis.get_text_before(scope.anchor.mention.span)
    )
    if is_stay and location:
        return Title(
            f"Stay at {location.text.split(',')[0]}"[:MAX_TITLE_LENGTH], location.span, ENTRY_SCORE
        )
    if not _list_distinctive_words(best.text):
        best = _qualify_generic(best, scope, location, analysis)
    elif not best.is_confident and not best.has_event_noun:
        generic = max(
            (
                item
                for item in scored
                if item.has_event_noun
                and item.text.lower() != "event"
                and not _list_distinctive_words(item.text)
            ),
            key=lambda item: item.score,
            default=None,
        )
        best = (
            replace(best, text=f"{generic.text}: {best.text}"[:MAX_TITLE_LENGTH])
            if generic and generic.text.lower() not in best.text.lower()
            else best
        )
    return replace(best, text=restore_case(best.text))


def _is_flyer(scope: Scope, analysis: Analysis) -> bool:
    """Whether this is a page with headlines that announces one event, on one date or on several."""
    is_letter = any(
        sentence.is_greeting for sentence in analysis.sentences[:MAX_LETTER_HEAD_SENTENCE_COUNT]
    )
    anchor = scope.anchor.sentence
    has_one_event = scope.is_sole or (scope.section_count == 1 and is_date_line(anchor, analysis))
    return (
        bool(analysis.passage.headline_spans)
        and has_one_event
        and not is_letter
        and not any(cell.kind for cell in anchor.cells)
    )


def _lead_with_headline(best: Title, analysis: Analysis) -> Title:
    """A flyer's largest text is its name, and a smaller line can say what kind of event it is."""
    headlines = analysis.passage.headline_spans
    name = _read_line_name(headlines[0], analysis)
    if name is None or best.span is None or is_overlapping(headlines[0], best.span):
        is_prominent = best.span and any(is_overlapping(span, best.span) for span in headlines[:3])
        return (
            best
            if is_prominent or best.is_phrase
            else replace(best, score=min(best.score, HEADING_SCORE))
        )
    top = _create_title(name, best.score, analysis)
    if (
        _list_distinctive_words(top.text) & _list_distinctive_words(best.text)
        and best.has_event_noun
    ):
        return best
    joined = f"{restore_case(top.text)}: {restore_case(best.text)}"
    is_both_needed = (
        best.has_event_noun and not top.has_event_noun and len(joined) <= MAX_TITLE_LENGTH
    )
    if is_both_needed:
        return replace(top, text=joined, has_event_noun=True)
    return top if top.has_event_noun else replace(best, score=min(best.score, HEADING_SCORE))


def _prefer_fuller_name(
    best: Title, candidates: list[Title], scope: Scope, analysis: Analysis
) -> Title:
    """Replace the one word "Webinar" with a heading or subject that has it and says more."""
    if " " in best.text or not scope.is_sole:
        return best
    word = best.text.lower()
    fuller = [
        item for item in candidates if not item.is_phrase and word in item.text.lower().split()
    ]
    best = replace(max(fuller, key=lambda item: len(item.text), default=best), score=best.score)
    subject = _read_line_name(TextSpan(0, analysis.passage.subject_length), analysis)
    if " " in best.text or subject is None:
        return best
    # "Party" becomes "Party: Mia's 5th" when the subject has a name that the body repeats.
    body = analysis.passage.text[analysis.passage.subject_length : scope.anchor.sentence.span.end]
    subject_text = analysis.get_original(subject)
    names = [
        name
        for name in _list_distinctive_words(subject_text)
        if len(name) > 2 and name != word.removesuffix("s") and name.title() in body
    ]
    joined = f"{best.text}: {subject_text}"
    return replace(best, text=joined) if names and len(joined) <= MAX_TITLE_LENGTH else best


def _create_title(span: TextSpan, score: float, analysis: Analysis, prefix: str = "") -> Title:
    text = prefix + analysis.get_original(span).replace("*", "")
    return Title(text, span, score, has_event_noun=bool(prefix or find_event_nouns(span, analysis)))


def _list_distinctive_words(text: str) -> set[str]:
    words = list_content_words(text.lower().replace("’", "'"))
    return {
        word.removesuffix("'s").removesuffix("s")
        for word in words
        if not NOTICE_WORDS.fullmatch(word) and not STANDALONE_NOUN.fullmatch(word)
    }


def _reward_agreement(title: Title, candidates: list[Title], analysis: Analysis) -> Title:
    words = _list_distinctive_words(title.text)
    if not words or title.span is None:
        return replace(title, score=min(title.score, PHRASE_SCORES[PhraseKind.GENERIC] + 1))
    sentence = analysis.get_sentence(title.span)
    is_confirmed = any(
        # A subject that is repeated as a heading, or a name that is signed twice, confirms nothing.
        analysis.get_sentence(other.span) is not sentence
        and (title.has_event_noun or other.is_phrase or title.is_phrase)
        for other in candidates
        if other.span and words & _list_distinctive_words(other.text)
    )
    return replace(title, score=title.score + AGREEMENT_BONUS * is_confirmed)


def _qualify_generic(
    title: Title, scope: Scope, location: Location | None, analysis: Analysis
) -> Title:
    """Turn "Appointment" into "Appointment at Larch House Dental"."""
    sentences = [scope.anchor.sentence, *scope.nearby]
    specialties = (
        SPECIALTY.search(analysis.masked, item.span.start, item.span.end) for item in sentences
    )
    if (specialty := next(filter(None, specialties), None)) and "appointment" in title.text.lower():
        return replace(title, text=f"{specialty.group()} appointment", score=CONFIDENT_SCORE)
    if location:
        text = f"{title.text} at {location.text.split(',')[0]}"
        is_booking = (
            BOOKING_NOUN.search(title.text.lower())
            and location.text[0].isalpha()
            and location.score >= NAME_SCORE
        )
        title = replace(title, score=CONFIDENT_SCORE, has_event_noun=True) if is_booking else title
    elif analysis.passage.sender:
        text = f"{title.text} – {analysis.passage.sender}"
    else:
        return title
    return replace(title, text=text[:MAX_TITLE_LENGTH])


def _find_labelled(scope: Scope, analysis: Analysis) -> Iterator[Title]:
    for sentence in [scope.anchor.sentence, *scope.nearby, *scope.shared]:
        score = LABELLED_SCORE - PENALTY_PER_SENTENCE * scope.measure_distance(sentence)
        for cell in sentence.cells:
            if (
                sentence in scope.shared
                and "\t" in analysis.get_masked(sentence.span)
                and len(sentence.cells) > 1
            ):
                continue
            if cell.kind is LabelKind.TITLE and (
                name := _read_line_name(cell.span, analysis)
                or (
                    sentence is scope.anchor.sentence and _read_place_like_name(cell.span, analysis)
                )
            ):
                yield _create_title(name, score, analysis)
            elif cell.kind is LabelKind.OPPONENT and (name := trim_stop_words(cell.span, analysis)):
                yield _create_title(name, score, analysis, prefix="Match v ")


def _read_line_name(span: TextSpan, analysis: Analysis) -> TextSpan | None:
    """Return the name in a heading, subject or entry, without its date, place and notice words."""
    if tags := LIST_TAGS.match(analysis.masked, span.start, span.end):
        span = TextSpan(tags.end(), span.end)
    parts = list(split_parts(span, analysis))
    # In "You're all set, Helen", what follows the comma is the reader's name.
    if len(parts) > 1 and _is_sentence(parts[0], analysis) and analysis.masked[parts[0].end] == ",":
        parts.pop(1)
    names = [name for part in parts if (name := _strip_notice(part, analysis))]
    names = [name for name in names if not is_place(name, analysis)]
    if not names:
        return None
    index = next((i for i, name in enumerate(names[:3]) if find_event_nouns(name, analysis)), 0)
    start, end = names[index].start, names[index].end
    # "Author talk: Odalys Ferrante" is one name.
    for other in (*names[max(0, index - 1) : index], *names[index + 1 : index + 2]):
        gap = (
            analysis.masked[other.end : start]
            if other.end <= start
            else analysis.masked[end : other.start]
        )
        length = max(end, other.end) - min(start, other.start)
        if gap in {": ", " - "} and length <= MAX_TITLE_LENGTH:
            start, end = min(start, other.start), max(end, other.end)
    return TextSpan(start, end)


def _read_place_like_name(span: TextSpan, analysis: Analysis) -> TextSpan | None:
    """Under the label "Event", even "Robot Lab" is a name."""
    return trim_span(span, analysis) if is_place(span, analysis) else None


def _strip_notice(part: TextSpan, analysis: Analysis) -> TextSpan | None:
    start, end = part.start, part.end
    if analysis.masked.startswith(("with ", "w/"), start):
        return None
    if prefix := NOTICE_PREFIX.match(analysis.masked, start, end):
        start = prefix.end()
    if suffix := NOTICE_SUFFIX.search(analysis.masked, start, end):
        end = suffix.start()
    for link in re.compile(r" (?:at|in|@|on|from) ").finditer(analysis.masked, start, end):
        if is_place(TextSpan(link.end(), end), analysis):
            end = link.start()
            break
    name = trim_stop_words(TextSpan(start, end), analysis) if start < end else None
    if name is None or _is_sentence(TextSpan(start, end), analysis):
        return None
    leading = analysis.get_original(TextSpan(start, name.start))
    if (
        leading.lower() in {"the", "into the", "a", "an"}
        and leading[0].isupper()
        and is_capitalized(name, analysis)
    ):
        name = TextSpan(start, name.end)
    words = WORD.findall(analysis.get_masked(name))
    is_reference = all(
        NOTICE_WORDS.fullmatch(word) or word == "the" or re.search(r"\d\d\d|^\d+$", word)
        for word in words
    )
    return None if is_reference else name


def _is_sentence(span: TextSpan, analysis: Analysis) -> bool:
    words = set(WORD.findall(analysis.get_masked(span))) - {"starts", "begins", "returns"}
    is_line_of_prose = analysis.get_sentence(span).is_prose
    return is_line_of_prose and not SENTENCE_WORDS.isdisjoint(words)


def _score_line(name: TextSpan, base_score: float, analysis: Analysis) -> Title:
    nouns = [
        noun
        for noun in find_event_nouns(name, analysis)
        if not PERIOD_NOUN.fullmatch(noun.group()) or noun.start() > name.start
    ]
    bonus = (
        EVENT_NOUN_BONUS * bool(nouns) * (1 if any(noun["specific"] for noun in nouns) else 2 / 3)
    )
    return _create_title(name, base_score + bonus, analysis)


def _find_in_entry(scope: Scope, analysis: Analysis) -> Iterator[Title]:
    """Read a list entry such as "Fri 12 Feb - Swimming carnival, 9.30am, Olympic Pool"."""
    sentence, clause = scope.anchor.sentence, scope.anchor.clause
    is_dated_entry = DATED_ENTRY.match(analysis.masked, clause.start, clause.end) is not None
    if (sentence.is_prose and not is_dated_entry) or sentence.is_subject:
        return
    for part in split_parts(clause, analysis):
        if opponent := OPPONENT_LEAD.match(analysis.masked, part.start, part.end):
            yield _create_title(
                TextSpan(opponent.end(), part.end), LABELLED_SCORE, analysis, prefix="Match v "
            )
    cells = [cell for cell in sentence.cells if cell.kind is None]
    if not sentence.is_whole_line or not cells:
        if sentence.cells or scope.is_sole:
            return
    start = max(clause.start, cells[0].span.start) if cells else clause.start
    end = min(clause.end, cells[-1].span.end) if cells else clause.end
    name = _read_line_name(TextSpan(start, end), analysis) if start < end else None
    if name:
        is_detail = (
            scope.is_sole
            or not (sentence.is_whole_line or is_dated_entry)
            or (
                scope.heading
                and not is_dated_entry
                and name.start > scope.anchor.mention.span.start
            )
        )
        yield _score_line(name, ENTRY_SCORE - 3 * bool(is_detail), analysis)


def _find_in_headings(scope: Scope, analysis: Analysis) -> Iterator[Title]:
    passage = analysis.passage
    lines: list[tuple[TextSpan, float]] = []
    if scope.heading:
        is_below_date = (
            not scope.anchor.sentence.is_prose
            and not scope.heading.is_prose
            and scope.measure_distance(scope.heading) <= 3
        )
        between = analysis.sentences[scope.heading.index + 1 : scope.anchor.sentence.index + 1]
        is_remote = scope.is_sole and any(item.is_prose for item in between)
        bonus = -1.5 if is_remote else is_below_date * (0.5 if scope.is_sole else 1.5)
        lines.append((scope.heading.span, HEADING_SCORE + bonus))
    shared_penalty = 0 if scope.section_count == 1 else 1.5
    if passage.subject_length and not analysis.sentences[0].is_greeting:
        lines.append((TextSpan(0, passage.subject_length), SUBJECT_SCORE - shared_penalty))
    for rank, span in enumerate(passage.headline_spans[:4]):
        if BUTTON_LABEL.match(analysis.masked, span.start, span.end):
            continue
        is_letterhead = any(item.is_greeting for item in scope.nearby)
        lines.append(
            (span, HEADLINE_SCORE - rank * 0.75 - shared_penalty * 1.5 - 3.5 * is_letterhead)
        )
    for sentence in [*scope.nearby, *scope.shared]:
        if sentence is not scope.heading and is_heading(sentence, analysis):
            distance = scope.measure_distance(sentence)
            lines.append(
                (sentence.span, NEARBY_LINE_SCORE - PENALTY_PER_SENTENCE * min(distance, 10))
            )
    for span, score in lines:
        if name := _read_line_name(span, analysis):
            yield _score_line(name, score, analysis)
    subject = next(split_parts(TextSpan(0, passage.subject_length), analysis), None)
    if subject and _list_distinctive_words(analysis.get_masked(subject)):
        yield _create_title(subject, WHOLE_SUBJECT_SCORE, analysis)


def _find_in_sentences(scope: Scope, analysis: Analysis) -> Iterator[Title]:
    anchor = scope.anchor
    sources: list[tuple[Sentence, TextSpan, float]] = [(anchor.sentence, anchor.clause, 0)]
    if anchor.clause != anchor.sentence.span:
        is_elliptical = len(list_content_words(analysis.get_masked(anchor.clause))) <= 2
        sources.append(
            (
                anchor.sentence,
                anchor.sentence.span,
                0.5 if is_elliptical else OTHER_SENTENCE_PENALTY + 0.25,
            )
        )
    repeated = {item.sentence.index for item in anchor.repeats}
    for sentence in [*scope.nearby, *scope.shared]:
        distance = min(scope.measure_distance(sentence), 10)
        penalty = OTHER_SENTENCE_PENALTY + PENALTY_PER_SENTENCE * distance
        is_before = sentence.index < anchor.sentence.index
        is_lead_in = is_before and distance <= 2 and not anchor.sentence.is_prose
        is_direct = sentence.index in repeated or is_lead_in
        sources.append(
            (sentence, sentence.span, 1.0 if is_direct else penalty + (0 if is_before else 1))
        )
    for sentence, span, penalty in sources:
        is_button = not sentence.is_prose and BUTTON_LABEL.match(analysis.get_masked(sentence.span))
        if (
            sentence.is_signature or sentence.is_greeting or is_button
        ) and sentence is not anchor.sentence:
            continue
        for phrase in find_title_phrases(span, analysis):
            cell = sentence.get_cell(phrase.span.start)
            if (cell and cell.kind not in {None, LabelKind.TITLE, LabelKind.DATE}) or (
                not cell and sentence.cells and sentence.cells[0].kind
            ):
                continue
            score = PHRASE_SCORES[phrase.kind] + INTRODUCED_BONUS * phrase.is_introduced - penalty
            if (
                sentence is not anchor.sentence
                and not sentence.is_subject
                and AMENITY.fullmatch(analysis.get_masked(phrase.span))
            ):
                score -= BACKGROUND_PENALTY
            if phrase.kind is PhraseKind.NAMED and not is_capitalized(phrase.span, analysis):
                score -= 1.5
            if search_before(BACKGROUND_LEAD, analysis.masked, phrase.span.start, window=25):
                score -= BACKGROUND_PENALTY
            if sentence is anchor.sentence:
                gap = anchor.mention.span.start - phrase.span.end
                score -= (
                    AFTER_DATE_PENALTY
                    if gap < 0
                    else min(gap * PENALTY_PER_CHARACTER, AFTER_DATE_PENALTY)
                )
            yield replace(
                _create_title(phrase.span, score, analysis, phrase.prefix),
                is_phrase=sentence.is_prose,
            )
