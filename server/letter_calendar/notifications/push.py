from sqlalchemy import select

from letter_calendar.accounts.models import User, UserSession
from letter_calendar.calendars.access import load_calendars
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import ReviewKind
from letter_calendar.notifications.models import PendingPush
from letter_calendar.reviews.models import ReviewItem
from letter_calendar.reviews.queries import select_pending_reviews
from letter_calendar.services import Push, RecipientRefusedError, get_services
from letter_calendar.sharing.models import CalendarMember
from letter_calendar.task_queue import dispatch_after_commit


def queue_pushes(review: ReviewItem) -> None:
    """Queue one push for each device of the people who can see the new `review`."""
    is_reviewer = User.id == review.source_item.user_id
    if review.calendar_id and review.calendar_id == review.source_item.calendar_id:
        member_ids = select(CalendarMember.user_id).filter_by(calendar_id=review.calendar_id)
        owner_id = select(Calendar.owner_id).filter_by(id=review.calendar_id)
        is_reviewer |= User.id.in_(member_ids.union(owner_id))
    session_ids = db.session.scalars(
        select(UserSession.id)
        .join(User)
        .where(is_reviewer, User.notifications_on)
        .where(UserSession.push_token.is_not(None), UserSession.expires_at > get_current_time())
        .with_for_update(of=UserSession, read=True, key_share=True, skip_locked=True)
    ).all()
    db.session.add_all(PendingPush(review=review, session_id=id_) for id_ in session_ids)
    if session_ids:
        dispatch_after_commit("send_pushes")


def get_push_title(review: ReviewItem) -> str:
    if review.is_cancellation:
        return "Cancellation to review"
    return "Update to review" if review.kind == ReviewKind.UPDATE else "New event to review"


def send_pending_push(entry: PendingPush) -> None:
    """Send nothing if, since the push was queued, the user opted out or cannot act on the item."""
    review, session = entry.review, entry.session
    pending_reviews = select_pending_reviews(load_calendars(session.user))
    is_pending = db.session.scalar(pending_reviews.where(ReviewItem.id == review.id)) is not None
    if not (is_pending and session.push_token and session.user.notifications_on):
        return
    push = Push(
        token=session.push_token,
        platform=session.push_platform,
        title=get_push_title(review),
        body=review.target_event.title if review.target_event else review.proposed["title"],
        review_id=str(review.id),
    )
    try:
        get_services().notifier.send_push(push)
    except RecipientRefusedError:
        remove_push_token(push.token)
        raise


def remove_push_token(token: str) -> None:
    """Skip a locked session: a sign-out holds it while it waits for this outbox entry."""
    statement = select(UserSession).filter_by(push_token=token)
    for session in db.session.scalars(statement.with_for_update(of=UserSession, skip_locked=True)):
        session.push_token = None
