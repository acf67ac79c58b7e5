"""Reads the schema.org events and reservations that an HTML body embeds as JSON-LD."""

import html
import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.locations.online import ONLINE_TEXT
from letter_calendar.extraction.merging import get_day
from letter_calendar.extraction.structured.stated_event import (
    STRUCTURED_CONFIDENCE,
    StatedEvent,
    attach_zone,
    clean_field,
    find_platform,
    finish_event,
    read_change_kind,
    select_valid_end,
)
from letter_calendar.extraction.travel.airports import Airport, load_airports
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent

Node = dict[str, object]
OFFSET = re.compile(r"(?:Z|[+-]\d\d:?\d\d)\Z")


@dataclass(frozen=True)
class Mapping:
    """Where a type keeps each field. A path is dotted, and the first that has a value is used."""

    title_format: str
    name: tuple[str, ...]
    start: tuple[str, ...]
    end: tuple[str, ...]
    venue: tuple[str, ...]


def _map_journey(title_format: str, stop: str) -> Mapping:
    return Mapping(
        title_format,
        name=(f"reservationFor.arrival{stop}.name", f"reservationFor.arrival{stop}.iataCode"),
        start=("reservationFor.departureTime",),
        end=("reservationFor.arrivalTime",),
        venue=(f"reservationFor.departure{stop}",),
    )


EVENT_MAPPING = Mapping("{}", ("name",), ("startDate",), ("endDate",), ("location",))
RESERVATION_MAPPING = Mapping(
    "{}",
    name=("reservationFor.name",),
    start=("reservationFor.startDate", "startTime"),
    end=("reservationFor.endDate", "endTime"),
    venue=("reservationFor.location", "provider"),
)
MAPPINGS = {
    "FlightReservation": _map_journey("Flight to {}", "Airport"),
    "TrainReservation": _map_journey("Train to {}", "Station"),
    "BusReservation": _map_journey("Bus to {}", "BusStop"),
    "BoatReservation": _map_journey("Ferry to {}", "BoatTerminal"),
    "TaxiReservation": Mapping(
        "Taxi: {}",
        ("provider.name", "reservationFor.name"),
        ("pickupTime",),
        (),
        ("pickupLocation",),
    ),
    "FoodEstablishmentReservation": Mapping(
        "Table at {}", ("reservationFor.name",), ("startTime",), ("endTime",), ("reservationFor",)
    ),
    "LodgingReservation": Mapping(
        "Stay at {}",
        name=("reservationFor.name",),
        start=("checkinTime", "checkinDate"),
        end=("checkoutTime", "checkoutDate"),
        venue=("reservationFor",),
    ),
    "RentalCarReservation": Mapping(
        "Car hire: {}",
        name=("reservationFor.rentalCompany.name", "provider.name", "reservationFor.name"),
        start=("pickupTime",),
        end=("dropoffTime",),
        venue=("pickupLocation",),
    ),
}
VENUE_PATHS = ("name", "iataCode", "address", "address.streetAddress", "address.addressLocality")
ATTENDANCE_PATHS = ("eventAttendanceMode", "reservationFor.eventAttendanceMode")
LINK_PATHS = ("location.url", "reservationFor.location.url")
STATUS_PATHS = ("reservationStatus", "eventStatus", "reservationFor.eventStatus")


def read_json_ld_events(script: str, subject: str, account_zone: ZoneInfo) -> list[StatedEvent]:
    """Markup that is malformed gives no events, since the visible text states the same facts."""
    try:
        document = json.loads(script, strict=False)
        events = [_read_event(node, subject, account_zone) for node in _list_nodes(document)]
    except (ValueError, RecursionError, OverflowError):
        return []
    return [event for event in events if event]


def _list_nodes(value: object) -> Iterator[Node]:
    if isinstance(value, list):
        for item in value:
            yield from _list_nodes(item)
    elif isinstance(value, dict):
        yield value
        yield from _list_nodes([value.get("@graph"), value.get("subReservation")])


def _get_value(node: object, path: str) -> object:
    for key in path.split("."):
        node = node.get(key) if isinstance(node, dict) else None
        node = node[0] if isinstance(node, list) and node else node
    return node


def _get_texts(node: object, paths: tuple[str, ...]) -> list[str]:
    values = (_get_value(node, path) for path in paths)
    return [html.unescape(value) for value in values if isinstance(value, str) and value]


def _read_moment(node: Node, paths: tuple[str, ...], account_zone: ZoneInfo) -> date | None:
    for text in _get_texts(node, paths):
        is_date = len(text) == len("2027-01-31")
        return attach_zone((date if is_date else datetime).fromisoformat(text), account_zone)
    return None


def _read_venue(node: Node, paths: tuple[str, ...]) -> str | None:
    venue = next(filter(None, (_get_value(node, path) for path in paths)), None)
    parts = [venue] if isinstance(venue, str) else _get_texts(venue, VENUE_PATHS)
    return clean_field(", ".join(dict.fromkeys(parts)))


def _read_event(node: Node, subject: str, account_zone: ZoneInfo) -> StatedEvent | None:
    type_name = str(_get_value(node, "@type")).rsplit("/", 1)[-1]
    if type_name.endswith("Reservation"):
        mapping = MAPPINGS.get(type_name, RESERVATION_MAPPING)
    elif type_name.endswith(("Event", "Festival")) and type_name != "SaleEvent":
        mapping = EVENT_MAPPING
    else:
        return None
    origin, destination = (_find_airport(node, side) for side in ("departure", "arrival"))
    start = _read_moment(node, mapping.start, _get_zone(origin, account_zone))
    names = (
        [destination.city] if destination and destination.city else _get_texts(node, mapping.name)
    )
    title = clean_field(mapping.title_format.format(names[0])) if names else None
    if start is None or title is None:
        return None
    end = _read_moment(node, mapping.end, _get_zone(destination, account_zone))
    if _is_midnight(start) and (end is None or _is_midnight(end)) and origin is None:
        # Software writes a date without a time as its midnight.
        start, end = get_day(start), end and get_day(end)
    if isinstance(end, datetime) and isinstance(start, datetime):
        end = end.astimezone(start.tzinfo)
    elif end and not isinstance(end, datetime):
        end += timedelta(days=1)
    status = " ".join(_get_texts(node, STATUS_PATHS))
    is_cancelled = "Cancelled" in status or "Postponed" in status
    moved_kind = (
        ChangeKind.MOVED if "Rescheduled" in status else read_change_kind(names[0], subject)
    )
    event = ExtractedEvent(
        title=title,
        start=start,
        end=select_valid_end(start, end),
        confidence=STRUCTURED_CONFIDENCE,
        location=_read_venue(node, mapping.venue),
        change_kind=ChangeKind.CANCELLED if is_cancelled else moved_kind,
        previous_start=_read_moment(
            node, ("previousStartDate", "reservationFor.previousStartDate"), account_zone
        ),
    )
    is_pending = "Pending" in status or "Hold" in status
    is_online = "Online" in " ".join(_get_texts(node, ATTENDANCE_PATHS))
    links = " ".join(_get_texts(node, LINK_PATHS))
    return StatedEvent(
        finish_event(event, [hold_reasons.TENTATIVE] if is_pending else []),
        platform=find_platform(links) or (ONLINE_TEXT if is_online else None),
        is_floating=origin is None and not OFFSET.search(_get_texts(node, mapping.start)[0]),
    )


def _find_airport(node: Node, side: str) -> Airport | None:
    codes = _get_texts(node, (f"reservationFor.{side}Airport.iataCode",))
    return load_airports().get(codes[0].lower()) if codes else None


def _get_zone(airport: Airport | None, account_zone: ZoneInfo) -> ZoneInfo:
    return ZoneInfo(airport.zone_key) if airport else account_zone


def _is_midnight(value: date) -> bool:
    return isinstance(value, datetime) and value.time() == time.min
