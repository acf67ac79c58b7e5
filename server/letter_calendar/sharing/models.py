from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from letter_calendar.calendars.models import Calendar
from letter_calendar.database import Entity, get_current_time
from letter_calendar.enums import CalendarRole, MemberState


class CalendarMember(Entity):
    __tablename__ = "calendar_members"
    __table_args__ = (
        UniqueConstraint("calendar_id", "invite_email"),
        CheckConstraint("role = 'co_owner'", name="role_is_co_owner"),
        CheckConstraint("(state = 'accepted') = (user_id IS NOT NULL)", name="accepted_has_user"),
    )

    calendar_id: Mapped[UUID] = mapped_column(ForeignKey("calendars.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    invite_email: Mapped[str] = mapped_column(index=True)
    role: Mapped[CalendarRole] = mapped_column(default=CalendarRole.CO_OWNER)
    state: Mapped[MemberState] = mapped_column(default=MemberState.INVITED)
    invited_at: Mapped[datetime] = mapped_column(default=get_current_time)

    calendar: Mapped[Calendar] = relationship()
