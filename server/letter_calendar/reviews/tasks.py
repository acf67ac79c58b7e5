from celery import shared_task
from sqlalchemy import update

from letter_calendar.database import db
from letter_calendar.enums import ReviewState
from letter_calendar.reviews.models import ReviewItem, build_pending_condition


@shared_task(name="expire_reviews")
def expire_reviews() -> None:
    db.session.execute(
        update(ReviewItem)
        .where(ReviewItem.state == ReviewState.PENDING, ~build_pending_condition())
        .values(state=ReviewState.EXPIRED)
    )
    db.session.commit()
