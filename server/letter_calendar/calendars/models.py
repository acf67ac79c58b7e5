import secrets
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from letter_calendar.accounts.models import User
from letter_calendar.database import Entity, get_current_time
from letter_calendar.enums import CalendarStatus


def generate_feed_token() -> str:
    return secrets.token_urlsafe(24)


class Calendar(Entity):
    __tablename__ = "calendars"
    __table_args__ = (
        CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name_length"),
        CheckConstraint("color ~ '^#[0-9A-Fa-f]{6}$'", name="color_format"),
        CheckConstraint("(status = 'on_hold') = (hold_reason IS NOT NULL)", name="hold_has_reason"),
    )

    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    color: Mapped[str]
    status: Mapped[CalendarStatus] = mapped_column(default=CalendarStatus.ACTIVE)
    hold_reason: Mapped[str | None]
    feed_token: Mapped[str] = mapped_column(unique=True, default=generate_feed_token)
    feed_revision: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    """Changes whenever the feed's content does. It is the feed's ETag and cache key."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    owner: Mapped[User] = relationship(foreign_keys=owner_id, lazy="joined", innerjoin=True)

    def invalidate_feed(self) -> None:
        self.feed_revision = uuid.uuid4()
