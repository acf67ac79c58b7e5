from http import HTTPStatus

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from letter_calendar.feeds.service import get_feed_calendar, get_feed_content

blueprint = APIBlueprint("feeds", __name__)


@blueprint.get("/feed/<feed_token>.ics")
@blueprint.output(FileSchema(), content_type="text/calendar")
@blueprint.doc(responses={304: "The feed matches If-None-Match"})
def get_feed(feed_token: str) -> Response:
    calendar = get_feed_calendar(feed_token)
    etag = calendar.feed_revision.hex
    if request.if_none_match.contains_weak(etag):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = Response(get_feed_content(calendar), mimetype="text/calendar")
    response.set_etag(etag)
    response.headers["Cache-Control"] = "private, no-cache"
    response.headers["X-Robots-Tag"] = "noindex"
    return response
