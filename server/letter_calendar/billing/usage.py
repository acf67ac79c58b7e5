"""The monthly email allowance."""

from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy.dialects.postgresql import insert

from letter_calendar.accounts.models import User
from letter_calendar.billing.models import UsageMonth
from letter_calendar.database import db, get_current_time

FREE_EMAIL_LIMIT = 25


def get_current_month() -> str:
    return f"{get_current_time():%Y-%m}"


def get_reset_date() -> date:
    return get_current_time().date() + relativedelta(months=1, day=1)


def get_email_limit(user: User) -> int | None:
    return None if user.has_plus else FREE_EMAIL_LIMIT


def get_email_count(user: User) -> int:
    usage = db.session.get(UsageMonth, (user.id, get_current_month()))
    return usage.emails_processed if usage else 0


def count_email(user: User) -> bool:
    """Count one email in a single statement. Return False, counting nothing, at the limit."""
    limit = get_email_limit(user)
    statement = (
        insert(UsageMonth)
        .values(user_id=user.id, month=get_current_month(), emails_processed=1)
        .on_conflict_do_update(
            index_elements=[UsageMonth.user_id, UsageMonth.month],
            set_={"emails_processed": UsageMonth.emails_processed + 1},
            where=None if limit is None else UsageMonth.emails_processed < limit,
        )
        .returning(UsageMonth.emails_processed)
    )
    return db.session.scalar(statement) is not None
