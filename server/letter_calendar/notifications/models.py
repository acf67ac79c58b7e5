"""Outboxes. A row is written with the change that causes it and deleted once it is delivered."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from letter_calendar.accounts.models import UserSession
from letter_calendar.database import Entity, get_current_time
from letter_calendar.reviews.models import ReviewItem


class OutboxEntry(Entity):
    __abstract__ = True

    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class PendingPush(OutboxEntry):
    __tablename__ = "pending_pushes"
    __table_args__ = (UniqueConstraint("review_id", "session_id"),)

    review_id: Mapped[UUID] = mapped_column(ForeignKey("review_items.id", ondelete="CASCADE"))
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )

    review: Mapped[ReviewItem] = relationship()
    session: Mapped[UserSession] = relationship()


class PendingMail(OutboxEntry):
    __tablename__ = "pending_mails"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
