"""A user's data as one ZIP file."""

import json
import mimetypes
import tempfile
from collections.abc import Sequence
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

import magic
from sqlalchemy import select
from werkzeug.utils import secure_filename

from letter_calendar.accounts.models import User
from letter_calendar.accounts.views import build_me
from letter_calendar.calendars.access import load_calendars
from letter_calendar.calendars.views import build_calendar_views
from letter_calendar.database import db
from letter_calendar.enums import SourceKind
from letter_calendar.feeds.service import get_feed_content
from letter_calendar.ingestion.media import read_originals
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.ingestion.views import build_item_view
from letter_calendar.reviews.queries import select_pending_reviews
from letter_calendar.reviews.views import build_review_view
from letter_calendar.schemas import ApiModel
from letter_calendar.sharing.service import list_members
from letter_calendar.sharing.views import build_member_view


def build_export(user: User) -> IO[bytes]:
    """Return a temporary file with account.json, an ICS file per calendar and the originals."""
    calendars = load_calendars(user)
    items = db.session.scalars(select(SourceItem).where(SourceItem.user_id == user.id)).all()
    reviews = db.session.scalars(select_pending_reviews(calendars))
    views_by_section: dict[str, Sequence[ApiModel]] = {
        "calendars": build_calendar_views(calendars, calendars.accesses),
        "members": [
            build_member_view(member)
            for calendar in calendars.owned
            for member in list_members(user, calendar.id)
        ],
        "pendingReviews": [build_review_view(calendars, review) for review in reviews],
        "sourceItems": [build_item_view(item) for item in items],
    }
    account = build_me(user).model_dump(mode="json") | {
        section: [view.model_dump(mode="json") for view in views]
        for section, views in views_by_section.items()
    }
    export_file = tempfile.TemporaryFile()  # noqa: SIM115  (the response closes it)
    with ZipFile(export_file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("account.json", json.dumps(account, indent=2, ensure_ascii=False))
        for number, access in enumerate(calendars.accesses.values(), start=1):
            name = secure_filename(f"{number} {access.calendar.name}")
            archive.writestr(f"calendars/{name}.ics", get_feed_content(access.calendar))
        for item in items:
            for number, content in enumerate(read_originals(item), start=1):
                name = f"{item.received_at:%Y-%m-%d}-{item.id}-{number}"
                archive.writestr(f"originals/{name}{get_extension(item, content)}", content)
    export_file.seek(0)
    return export_file


def get_extension(item: SourceItem, content: bytes) -> str:
    if item.kind == SourceKind.EMAIL:
        return ".eml"
    return mimetypes.guess_extension(magic.from_buffer(content, mime=True)) or ""
