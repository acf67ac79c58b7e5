"""Originals and their previews, in a directory per item under MEDIA_STORAGE_URL."""

import logging
import os
import uuid
from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

import fsspec
from fsspec.implementations.local import LocalFileSystem
from sqlalchemy import delete, select

from letter_calendar.database import db, get_current_time
from letter_calendar.ingestion.models import MediaDeletion, SourceItem
from letter_calendar.services import get_settings
from letter_calendar.task_queue import dispatch_after_commit

logger = logging.getLogger(__name__)

# Far longer than any request takes between storing its files and committing its item.
UNCLAIMED_MEDIA_LIFETIME = timedelta(hours=1)


def locate_media(relative_path: str) -> tuple[fsspec.AbstractFileSystem, str]:
    filesystem, root = fsspec.url_to_fs(get_settings().media_storage_url, use_listings_cache=False)
    return filesystem, f"{root}/{relative_path}"


def write_file(relative_path: str, content: bytes) -> None:
    filesystem, path = locate_media(relative_path)
    if not isinstance(filesystem, LocalFileSystem):
        filesystem.pipe_file(path, content)
        return
    Path(path).parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with Path(path).open("wb") as file:
        file.write(content)
        file.flush()
        # A sender discards its copy once it is told that the item is stored.
        os.fsync(file.fileno())


def read_file(relative_path: str) -> bytes:
    filesystem, path = locate_media(relative_path)
    content: bytes = filesystem.cat_file(path)
    return content


def store_originals(contents: Sequence[bytes]) -> str:
    """Store the files and return their key. They are deleted unless `keep_media` commits."""
    media_key = uuid.uuid4().hex
    due_at = get_current_time() + UNCLAIMED_MEDIA_LIFETIME
    db.session.add(MediaDeletion(media_key=media_key, due_at=due_at))
    db.session.commit()
    for index, content in enumerate(contents):
        write_file(f"{media_key}/original-{index}", content)
    return media_key


def keep_media(media_key: str) -> None:
    db.session.execute(delete(MediaDeletion).filter_by(media_key=media_key))


def read_originals(item: SourceItem) -> list[bytes]:
    """Return no file if the storage has lost one of them."""
    try:
        return [read_file(f"{item.media_key}/original-{index}") for index in range(item.file_count)]
    except FileNotFoundError:
        logger.error("Originals of item id=%s are missing", item.id)
        return []


def store_preview(item: SourceItem, page_index: int, jpeg: bytes) -> None:
    write_file(f"{item.media_key}/page-{page_index}.jpg", jpeg)


def read_preview(item: SourceItem, page_index: int) -> bytes:
    return read_file(f"{item.media_key}/page-{page_index}.jpg")


def delete_media_after_commit(media_keys: Sequence[str]) -> None:
    db.session.add_all(
        MediaDeletion(media_key=key, due_at=get_current_time()) for key in media_keys
    )
    dispatch_after_commit("delete_unused_media")


def delete_due_media() -> None:
    is_due = MediaDeletion.due_at <= get_current_time()
    for media_key in db.session.scalars(select(MediaDeletion.media_key).where(is_due)).all():
        filesystem, path = locate_media(media_key)
        with suppress(FileNotFoundError):
            filesystem.rm(path, recursive=True)
        db.session.execute(delete(MediaDeletion).filter_by(media_key=media_key))
        db.session.commit()
