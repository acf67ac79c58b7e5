from uuid import UUID

from letter_calendar.accounts.authentication import create_private_blueprint, get_user
from letter_calendar.calendars.access import load_calendars
from letter_calendar.enums import SourceStatus
from letter_calendar.ingestion.service import count_items
from letter_calendar.pagination import PageQuery
from letter_calendar.reviews import service
from letter_calendar.reviews.schemas import (
    Approval,
    QuickApproval,
    ReviewDetail,
    ReviewPage,
    ReviewView,
)
from letter_calendar.reviews.views import build_review_detail, build_review_view

blueprint = create_private_blueprint("reviews")


@blueprint.get("/reviews")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReviewPage)
def list_reviews(query_data: PageQuery) -> ReviewPage:
    calendars = load_calendars(get_user())
    reviews, cursor = service.list_pending_reviews(calendars, query_data)
    return ReviewPage(
        items=[build_review_view(calendars, review) for review in reviews],
        next_cursor=cursor,
        pending_count=service.count_pending_reviews(calendars),
        card_count=count_items(get_user(), SourceStatus.FAILED),
        processing_count=count_items(get_user(), SourceStatus.PROCESSING),
    )


@blueprint.get("/reviews/<uuid:review_id>")
@blueprint.output(ReviewDetail)
def get_review(review_id: UUID) -> ReviewDetail:
    calendars = load_calendars(get_user())
    return build_review_detail(calendars, service.get_review(calendars, review_id))


@blueprint.post("/reviews/<uuid:review_id>/approve")
@blueprint.input(Approval)
@blueprint.output(ReviewView)
def approve_review(review_id: UUID, json_data: Approval) -> ReviewView:
    review = service.approve_review(get_user(), review_id, json_data)
    return build_review_view(load_calendars(get_user()), review)


@blueprint.post("/reviews/quick-approve")
@blueprint.input(QuickApproval)
@blueprint.output({}, status_code=204)
def quick_approve_reviews(json_data: QuickApproval) -> str:
    service.quick_approve_reviews(get_user(), json_data.review_ids)
    return ""


@blueprint.post("/reviews/<uuid:review_id>/reject")
@blueprint.output(ReviewView)
def reject_review(review_id: UUID) -> ReviewView:
    review = service.reject_review(get_user(), review_id)
    return build_review_view(load_calendars(get_user()), review)


@blueprint.post("/reviews/<uuid:review_id>/reopen")
@blueprint.output(ReviewView)
def reopen_review(review_id: UUID) -> ReviewView:
    review = service.reopen_review(get_user(), review_id)
    return build_review_view(load_calendars(get_user()), review)
