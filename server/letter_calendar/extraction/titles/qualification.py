"""Adds to a title that says too little: "Appointment" becomes "Appointment at Larch Dental"."""

from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.locations.candidates import NAME_SCORE, Location
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.titles.candidates import (
    CONFIDENT_SCORE,
    MAX_TITLE_LENGTH,
    Title,
    list_distinctive_words,
)
from letter_calendar.extraction.titles.flyers import is_flyer
from letter_calendar.extraction.titles.line_names import read_line_name
from letter_calendar.extraction.titles.lines import WHOLE_SUBJECT_SCORE
from letter_calendar.extraction.vocabulary.event_nouns import (
    BOOKING_NOUN,
    SPECIALTY,
    TRADE_NOUN,
    TRANSACTION_NOUN,
)
from letter_calendar.extraction.vocabulary.title_cues import STAY_START

# A shorter word of the subject, such as "Jo", can be in the body by chance.
MIN_NAME_LENGTH = 3
# A phrase that scores less is too far from the date to say what the event is.
MIN_KIND_SCORE = 5.0
MAX_KIND_WORD_COUNT = 5


def qualify_title(
    title: Title, candidates: list[Title], location: Location | None, scope: Scope
) -> Title:
    anchor = scope.anchor
    if (
        location
        and anchor.end
        and STAY_START.match(scope.analysis.get_text_before(anchor.mention.span))
    ):
        return Title(f"Stay at {location.name}", None, CONFIDENT_SCORE, has_event_noun=True)
    if " " not in title.text and scope.is_sole:
        title = _expand_word(title, candidates, scope)
    if not list_distinctive_words(title.text):
        title = _add_party(title, location, scope)
    elif not title.has_event_noun and not is_flyer(scope):
        is_list_entry = title.is_confident and not scope.is_sole_topic
        title = _add_kind(
            title, _list_introducing(candidates, scope) if is_list_entry else candidates
        )
    if anchor.date.role is DateRole.DEADLINE and "deadline" not in title.text.lower():
        return replace(title, text=f"Deadline: {title.text}")
    return title


def _expand_word(title: Title, candidates: list[Title], scope: Scope) -> Title:
    """Replace the one word "Party" with a line that has it and says more, or add the subject."""
    word = title.text.lower()
    names = [
        item for item in candidates if not item.is_from_prose and item.score > WHOLE_SUBJECT_SCORE
    ]
    if lines := [item for item in names if " " in item.text and word in item.text.lower().split()]:
        return replace(max(lines, key=lambda item: len(item.text)), score=title.score)
    subject = scope.analysis.sentences[0]
    name = read_line_name(subject, subject.is_prose) if subject.is_subject else None
    if name is None:
        return title
    body = subject.slice(subject.end, scope.anchor.sentence.end).original
    stems = list_distinctive_words(name.original) - list_distinctive_words(title.text)
    is_in_body = any(len(stem) >= MIN_NAME_LENGTH and stem.title() in body for stem in stems)
    joined = f"{title.text}: {name.original}"
    return replace(title, text=joined) if is_in_body and len(joined) <= MAX_TITLE_LENGTH else title


def _add_party(title: Title, location: Location | None, scope: Scope) -> Title:
    """Say whom a generic event is with: its hospital department, its venue or its sender."""
    if trade := scope.anchor.sentence.search(TRADE_NOUN):
        return replace(title, text=f"{trade.group()} visit", score=CONFIDENT_SCORE)
    specialty = next(filter(None, (item.search(SPECIALTY) for item in scope.sentences)), None)
    if specialty and "appointment" in title.text.lower():
        return replace(title, text=f"{specialty.group()} appointment", score=CONFIDENT_SCORE)
    if location:
        is_named_venue = location.text[0].isalpha() and location.score >= NAME_SCORE
        is_complete = is_named_venue and BOOKING_NOUN.search(title.text.lower())
        score = CONFIDENT_SCORE if is_complete else title.score
        return replace(title, text=f"{title.text} at {location.name}", score=score)
    sender = scope.analysis.passage.sender
    return (
        replace(title, text=f"{title.text} – {sender}") if sender and "@" not in sender else title
    )


def _add_kind(title: Title, candidates: list[Title]) -> Title:
    """Say what kind of event a bare name is: "Thesis defence: Road Salt", "Appointment: Wills"."""
    kinds = [item for item in candidates if _can_be_kind(item, title)]
    kind = max(kinds, key=lambda item: item.score, default=None)
    if kind is None or list_distinctive_words(title.text) & list_distinctive_words(kind.text):
        return title
    joined = f"{kind.text}: {title.text}"
    if len(joined) > MAX_TITLE_LENGTH or len(kind.text.split()) > MAX_KIND_WORD_COUNT:
        return replace(title, score=min(title.score, MIN_KIND_SCORE))
    return replace(title, text=joined)


def _list_introducing(candidates: list[Title], scope: Scope) -> list[Title]:
    """Return the candidates from a list's introduction: "Class assemblies this term:"."""
    introductions = [item for item in scope.shared if item.text.endswith(":")]
    return [
        item
        for item in candidates
        if item.excerpt and any(map(item.excerpt.overlaps, introductions))
    ]


def _can_be_kind(candidate: Title, title: Title) -> bool:
    text = candidate.text.lower()
    if not candidate.has_event_noun or text in title.text.lower() or TRANSACTION_NOUN.search(text):
        return False
    is_generic = not list_distinctive_words(text)
    return not title.is_confident if is_generic else candidate.score >= MIN_KIND_SCORE
