from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from letter_calendar.database import Base


class UsageMonth(Base):
    __tablename__ = "usage_months"
    __table_args__ = (
        CheckConstraint(r"month ~ '^\d{4}-\d{2}$'", name="month_format"),
        CheckConstraint("emails_processed >= 0", name="count_not_negative"),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    month: Mapped[str] = mapped_column(primary_key=True)
    """YYYY-MM, in UTC."""
    emails_processed: Mapped[int]
