"""Direct views of the database and the media directory, for what the API does not show."""

from contextlib import contextmanager
from pathlib import Path

from sqlalchemy import event, func, select

from letter_calendar.database import db


def count_rows(app):
    """Return the row count of each table that is not empty."""
    with app.app_context():
        return {
            name: row_count
            for name, table in db.metadata.tables.items()
            if (row_count := db.session.scalar(select(func.count()).select_from(table)))
        }


def list_media_files(app):
    directory = Path(app.extensions["services"].settings.media_storage_url)
    return [path for path in directory.rglob("*") if path.is_file()]


def get_engine(app):
    with app.app_context():
        return db.engine


@contextmanager
def listen_to_engine(app, event_name, listener):
    event.listen(get_engine(app), event_name, listener)
    try:
        yield
    finally:
        event.remove(get_engine(app), event_name, listener)
