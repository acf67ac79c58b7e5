"""Alembic's environment. `flask db …` runs it inside the application's context."""

from alembic import context

from letter_calendar.database import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
