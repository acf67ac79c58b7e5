from http import HTTPStatus
from io import BytesIO
from uuid import UUID

from apiflask import FileSchema
from flask import Response, request, send_file
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import RequestEntityTooLarge

from letter_calendar.accounts.authentication import (
    create_private_blueprint,
    get_rate_limit_key,
    get_user,
)
from letter_calendar.cache import limiter
from letter_calendar.calendars.access import load_calendars
from letter_calendar.database import db
from letter_calendar.errors import ApiError, NotFoundError, convert_api_error
from letter_calendar.ingestion import scans, service
from letter_calendar.ingestion.media import read_originals, read_preview
from letter_calendar.ingestion.schemas import (
    MediaQuery,
    OutcomePage,
    ScanResult,
    ScanUpload,
    SourceItemDetail,
    SourceItemPage,
    SourceItemQuery,
)
from letter_calendar.ingestion.views import (
    build_item_detail,
    build_item_view,
    build_outcome_view,
    build_scan_result,
)
from letter_calendar.openapi import describe_response
from letter_calendar.pagination import PageQuery
from letter_calendar.schemas import IdempotencyHeaders
from letter_calendar.services import get_settings

blueprint = create_private_blueprint("ingestion")


def get_scan_rate_limit() -> str:
    return f"{get_settings().scans_per_hour} per hour"


@blueprint.before_request
def raise_upload_limit() -> None:
    request.max_content_length = scans.MAX_UPLOAD_BYTES
    # An upload can take minutes, which is too long to hold a database connection.
    db.session.commit()


@blueprint.errorhandler(RequestEntityTooLarge)
def convert_oversized_upload(error: RequestEntityTooLarge) -> ResponseReturnValue:
    message = "Unsupported or too large file. Images can be up to 15 MB and PDFs up to 20 MB."
    return convert_api_error(
        ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "file_too_large", message)
    )


@blueprint.post("/scan")
@limiter.limit(
    get_scan_rate_limit,
    key_func=get_rate_limit_key,
    error_message="That’s a lot of scans in one hour. Try again later.",
)
@blueprint.input(IdempotencyHeaders, location="headers")
@blueprint.input(ScanUpload, location="files")
@blueprint.output(ScanResult)
@blueprint.doc(responses=describe_response(202, "Still being read", ScanResult))
def create_scan(headers_data: IdempotencyHeaders, files_data: ScanUpload) -> tuple[ScanResult, int]:
    item_id = scans.accept_scan(get_user(), files_data, headers_data.idempotency_key)
    db.session.commit()
    scans.wait_for_worker(item_id)
    item = service.get_own_item(get_user(), item_id)
    result = build_scan_result(item, service.list_item_outcomes(item))
    return result, HTTPStatus.ACCEPTED if result.status == "processing" else HTTPStatus.OK


@blueprint.get("/source-items")
@blueprint.input(SourceItemQuery, location="query")
@blueprint.output(SourceItemPage)
def list_source_items(query_data: SourceItemQuery) -> SourceItemPage:
    items, cursor = service.list_items(get_user(), query_data)
    return SourceItemPage(items=[build_item_view(item) for item in items], next_cursor=cursor)


@blueprint.get("/source-items/<uuid:source_item_id>")
@blueprint.output(SourceItemDetail)
def get_source_item(source_item_id: UUID) -> SourceItemDetail:
    calendars = load_calendars(get_user())
    return build_item_detail(calendars, service.get_visible_item(calendars, source_item_id))


@blueprint.get("/source-items/<uuid:source_item_id>/media")
@blueprint.input(MediaQuery, location="query")
@blueprint.output(FileSchema(), content_type="*/*")
def get_media(source_item_id: UUID, query_data: MediaQuery) -> Response:
    item = service.get_visible_item(load_calendars(get_user()), source_item_id)
    if query_data.page is None:
        originals = read_originals(item)
        if not originals:
            raise NotFoundError("original")
        return send_file(BytesIO(originals[0]), as_attachment=True, download_name="original")
    if query_data.page >= len(item.page_sizes):
        raise NotFoundError("page")
    return Response(read_preview(item, query_data.page), mimetype="image/jpeg")


@blueprint.post("/source-items/<uuid:source_item_id>/dismiss")
@blueprint.output({}, status_code=204)
def dismiss_source_item(source_item_id: UUID) -> str:
    service.dismiss_item(get_user(), source_item_id)
    return ""


@blueprint.post("/source-items/<uuid:source_item_id>/undo")
@blueprint.output({}, status_code=204)
def undo_source_item(source_item_id: UUID) -> str:
    service.undo_item(get_user(), source_item_id)
    return ""


@blueprint.get("/recent-outcomes")
@blueprint.input(PageQuery, location="query")
@blueprint.output(OutcomePage)
def list_recent_outcomes(query_data: PageQuery) -> OutcomePage:
    calendars = load_calendars(get_user())
    outcomes, cursor = service.list_recent_outcomes(get_user(), query_data)
    views = [build_outcome_view(calendars, outcome) for outcome in outcomes]
    return OutcomePage(items=views, next_cursor=cursor)
