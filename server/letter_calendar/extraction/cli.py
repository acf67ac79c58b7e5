"""Runs the extractor on files and prints one JSON line for each."""

import argparse
import json
from datetime import UTC, date, datetime
from pathlib import Path
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from letter_calendar.extraction.extractor import RuleBasedExtractor
from letter_calendar.extraction.types import (
    ExtractedEvent,
    ExtractionContext,
    UnreadableItemError,
)

EMAIL_SUFFIXES = {".eml", ".txt"}


def parse_timezone(key: str) -> ZoneInfo:
    try:
        return ZoneInfo(key)
    except (ZoneInfoNotFoundError, ValueError, OSError) as error:
        raise argparse.ArgumentTypeError(f"{key!r} is not an IANA time zone") from error


def format_moment(value: date | None) -> str | None:
    return value.isoformat() if value else None


def serialize_event(event: ExtractedEvent) -> dict[str, object]:
    return {
        "title": event.title,
        "start": format_moment(event.start),
        "end": format_moment(event.end),
        "allDay": event.is_all_day,
        "location": event.location,
        "confidence": event.confidence,
        "rrule": event.rrule,
        "changeKind": event.change_kind,
        "previousStart": format_moment(event.previous_start),
        "excludedDates": [format_moment(value) for value in event.excluded_dates],
        "note": event.note,
        "holdReasons": [reason.message for reason in event.hold_reasons],
    }


def extract_file(path: Path, context: ExtractionContext) -> dict[str, object]:
    extractor = RuleBasedExtractor()
    try:
        content = path.read_bytes()
        if path.suffix.lower() in EMAIL_SUFFIXES:
            extraction = extractor.extract_email(content, context)
        else:
            extraction = extractor.extract_files([content], context)
    except UnreadableItemError as error:
        return {"events": [], "error": f"{error.user_message} ({error})"}
    except OSError as error:
        return {"events": [], "error": str(error)}
    return {"events": [serialize_event(event) for event in extraction.events]}


def main(argv: list[str] | None = None) -> None:
    parser = argparse.ArgumentParser(prog="extract", description=__doc__)
    parser.add_argument("files", nargs="+", type=Path, help=".eml files, images or PDFs")
    parser.add_argument("--received-at", type=datetime.fromisoformat, help="ISO 8601; default: now")
    parser.add_argument("--timezone", type=parse_timezone, default="UTC", help="IANA zone")
    parser.add_argument("--locale", default="en-GB", help="BCP 47 tag; default: en-GB")
    arguments = parser.parse_args(argv)

    received_at = arguments.received_at or datetime.now(UTC)
    if received_at.tzinfo is None:
        received_at = received_at.replace(tzinfo=arguments.timezone)
    context = ExtractionContext(received_at, arguments.timezone, arguments.locale)
    for path in arguments.files:
        print(json.dumps(extract_file(path, context)), flush=True)


if __name__ == "__main__":
    main()
