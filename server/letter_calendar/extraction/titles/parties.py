"""Says whom an event is with, when its name is only a kind: "Eye exam at Lakeview Eye"."""

import re
from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.locations.online import ONLINE_TEXT
from letter_calendar.extraction.titles.candidates import (
    CONFIDENT_SCORE,
    MAX_TITLE_LENGTH,
    Title,
    is_vague,
    lacks_topic,
    list_distinctive_words,
    list_stems,
)
from letter_calendar.extraction.vocabulary.event_nouns import (
    BOOKING_NOUN,
    GOODS,
    SERVICE_NOUN,
    SOCIAL_NOUN,
    SPECIALTY,
    TEAM_SPORT,
    TRADE_NOUN,
    VISIT_NOUN,
)
from letter_calendar.extraction.vocabulary.title_cues import PERSONAL_ARRANGEMENT, STAY_START
from letter_calendar.extraction.vocabulary.title_forms import (
    AUDIENCE_HEAD,
    BUSINESS_WORD,
    ORGANIZATION_HEAD,
    UNNAMED_VENUE,
)

# A longer title says enough without the name of the business.
MAX_BARE_WORD_COUNT = 3
MAX_PERSON_WORD_COUNT = 2
# The score of a booking with the name of its business.
COMPLETE_SCORE = CONFIDENT_SCORE + 1.5
FIXTURE_OPENING = "Match v "

# A title with one of these has two parts already.
PART_SEPARATOR = re.compile(r": | [-–] | at ")
# The "harriers" of a mailing list's "[harriers-announce]" or "[harriers 204]"
LIST_NAME = re.compile(
    r"\[([\w -]{2,30}?)(?:[ -](?:announce|l|list|all|users?|members|dev|devel|discuss|help|\d+))?\]"
)
# "Keane, Ada", but not "Acme, Inc"
INVERTED_NAME = re.compile(r"(?P<family>[\w'-]+), (?!Inc|Ltd)(?P<given>[A-Z][a-z]+)(?: [A-Z]\.?)?")
LIST_NAME_SEPARATOR = re.compile(r"[ _-]+")


def name_stay(location: Location | None, scope: Scope) -> Title | None:
    anchor = scope.anchor
    if not anchor.end or not STAY_START.match(scope.analysis.get_text_before(anchor.mention.span)):
        return None
    if venue := _get_venue_name(location):
        return Title(f"Stay at {venue}", None, COMPLETE_SCORE, has_event_noun=True)
    sender = _format_sender_name(scope)
    return Title(f"Stay – {sender}", None, CONFIDENT_SCORE, has_event_noun=True) if sender else None


def add_party(title: Title, location: Location | None, scope: Scope) -> Title:
    if title.text.startswith(FIXTURE_OPENING):
        return _add_sport(title, scope)
    if PART_SEPARATOR.search(title.text):
        return title
    if not _get_list_name(scope) and (companion := _find_companion(title, scope)):
        return _append(title, f" with {companion}")
    if lacks_topic(title.text) and (group := _get_list_name(scope)):
        return _append(_mark_complete(title) if title.has_event_noun else title, f" – {group}")
    title = _add_goods(title, scope)
    # "Winter Display" is a proper name, however general its words are.
    is_proper = " " in title.text and title.text.istitle()
    is_incomplete = is_vague(title.text) and (
        not is_proper or BOOKING_NOUN.search(title.text.lower())
    )
    qualify = _complete_vague_title if is_incomplete else _add_business
    return qualify(title, location, scope)


def _mark_complete(title: Title) -> Title:
    return replace(title, score=max(title.score, COMPLETE_SCORE))


def _find_companion(title: Title, scope: Scope) -> str | None:
    """Return the writer, if "Lunch" is something that the writer arranges with the reader."""
    sender = _format_sender_name(scope)
    if not (sender and SOCIAL_NOUN.fullmatch(title.text.lower())):
        return None
    is_business = BUSINESS_WORD.search(sender.lower()) or ORGANIZATION_HEAD.search(sender.lower())
    is_personal = any(item.search(PERSONAL_ARRANGEMENT) for item in scope.list_close(1))
    return (
        sender
        if is_personal and not is_business and len(sender.split()) <= MAX_PERSON_WORD_COUNT
        else None
    )


def _add_goods(title: Title, scope: Scope) -> Title:
    """Say what a service is for: "Sofa delivery"."""
    if not SERVICE_NOUN.fullmatch(title.text.lower()):
        return title
    sentences = [scope.analysis.sentences[0], *scope.sentences]
    goods = next(filter(None, (item.search(GOODS) for item in sentences)), None)
    return replace(title, text=f"{goods[1]} {title.text.lower()}") if goods else title


def _add_sport(title: Title, scope: Scope) -> Title:
    subject = scope.analysis.sentences[0]
    texts = [
        subject.text,
        *(item.text for item in scope.sentences),
        _format_sender_name(scope) or "",
    ]
    sport = next(filter(None, (TEAM_SPORT.search(text.lower()) for text in texts)), None)
    return (
        replace(title, text=f"{sport.group()} {title.text[0].lower()}{title.text[1:]}")
        if sport
        else title
    )


def _complete_vague_title(title: Title, location: Location | None, scope: Scope) -> Title:
    """Say whom a generic event is with: its hospital department, its business or its sender."""
    complete = _mark_complete(title)
    kind = title.text.lower()
    if trade := scope.anchor.sentence.search(TRADE_NOUN):
        return _add_business(replace(complete, text=f"{trade.group()} visit"), location, scope)
    specialty = next(filter(None, (item.search(SPECIALTY) for item in scope.sentences)), None)
    if specialty and "appointment" in kind:
        return replace(complete, text=f"{specialty.group()} appointment")
    venue, sender = _get_venue_name(location), _format_sender_name(scope)
    business = _describe_business(venue, sender)
    if business:
        return _append(complete if title.has_event_noun else title, business)
    if venue:
        return _append(complete if BOOKING_NOUN.search(kind) else title, f" at {venue}")
    return _append(title, f" – {sender}") if sender else title


def _add_business(title: Title, location: Location | None, scope: Scope) -> Title:
    """Add the business that sends a booking to a short kind of event."""
    sender = _format_sender_name(scope)
    business = _describe_business(_get_venue_name(location), sender)
    if sender and not business and VISIT_NOUN.search(title.text.lower()):
        business = f" – {sender}"
    is_bare = title.has_event_noun and len(title.text.split()) <= MAX_BARE_WORD_COUNT
    is_new = (
        sender
        and title.text.lower() not in sender.lower()
        and list_stems(sender) - list_stems(title.text)
    )
    return _append(title, business) if business and is_bare and is_new and scope.is_sole else title


def _describe_business(venue: str | None, sender: str | None) -> str | None:
    if sender is None:
        return None
    venue_words, sender_words = map(list_distinctive_words, (venue or "", sender))
    if venue and venue_words and (venue_words <= sender_words or sender_words <= venue_words):
        is_branch = venue.lower().removeprefix("the ").startswith(sender.lower())
        return f" at {venue if is_branch else sender}"
    is_related = venue_words & sender_words and not AUDIENCE_HEAD.search(sender.lower())
    is_business = is_related or BUSINESS_WORD.search(sender.lower())
    return f" – {sender}" if is_business else None


def _append(title: Title, suffix: str) -> Title:
    text = restore_case(title.text) + suffix
    return replace(title, text=text) if len(text) <= MAX_TITLE_LENGTH else title


def _get_venue_name(location: Location | None) -> str | None:
    if location is None or location.text == ONLINE_TEXT:
        return None
    name = location.name
    is_common_noun = " " in name and name[1:].islower()
    return None if is_common_noun or UNNAMED_VENUE.search(name.lower()) else name


def _format_sender_name(scope: Scope) -> str | None:
    """Return the sender's whole name for a title, with "Keane, Ada" as "Ada Keane"."""
    sender = scope.analysis.passage.sender
    if not sender or "@" in sender or " at " in sender:
        return None
    name = INVERTED_NAME.fullmatch(sender)
    return f"{name['given']} {name['family']}" if name else sender


def _get_list_name(scope: Scope) -> str | None:
    subject = scope.analysis.sentences[0]
    tag = subject.match(LIST_NAME) if subject.is_subject else None
    if tag is None or not list_stems(tag[1]):
        return None
    words = LIST_NAME_SEPARATOR.split(subject.slice(*tag.span(1)).original)
    return " ".join(word.capitalize() if word.islower() else word for word in words)
