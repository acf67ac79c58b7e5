from apiflask import FileSchema
from flask import Response, send_file

from letter_calendar.accounts import service, sessions
from letter_calendar.accounts.authentication import (
    create_private_blueprint,
    get_rate_limit_key,
    get_session,
    get_user,
)
from letter_calendar.accounts.export import build_export
from letter_calendar.accounts.schemas import Me, MeChanges, PushToken, TimezoneList
from letter_calendar.accounts.views import build_me
from letter_calendar.cache import limiter
from letter_calendar.schemas import get_timezone_names

EXPORT_RATE_LIMIT = "10 per hour"

blueprint = create_private_blueprint("account")


@blueprint.delete("/session")
@blueprint.output({}, status_code=204)
def delete_session() -> str:
    sessions.end_session(get_session())
    return ""


@blueprint.get("/me")
@blueprint.output(Me)
def get_me() -> Me:
    return build_me(get_user())


@blueprint.patch("/me")
@blueprint.input(MeChanges)
@blueprint.output(Me)
def update_me(json_data: MeChanges) -> Me:
    service.update_user(get_user(), json_data)
    return build_me(get_user())


@blueprint.delete("/me")
@blueprint.output({}, status_code=204)
def delete_me() -> str:
    service.delete_user(get_user())
    return ""


@blueprint.put("/me/push-token")
@blueprint.input(PushToken)
@blueprint.output({}, status_code=204)
def save_push_token(json_data: PushToken) -> str:
    sessions.save_push_token(get_session(), json_data)
    return ""


@blueprint.post("/me/inbound-address")
@blueprint.output(Me)
def reset_inbound_address() -> Me:
    service.reset_inbound_address(get_user())
    return build_me(get_user())


@blueprint.get("/me/export")
@blueprint.output(FileSchema(), content_type="application/zip")
@limiter.limit(
    EXPORT_RATE_LIMIT,
    key_func=get_rate_limit_key,
    error_message="You’ve exported your data a lot. Try again in an hour.",
)
def export_data() -> Response:
    return send_file(
        build_export(get_user()), as_attachment=True, download_name="letter-calendar.zip"
    )


@blueprint.get("/timezones")
@blueprint.output(TimezoneList)
def list_timezones() -> TimezoneList:
    return TimezoneList(items=sorted(get_timezone_names()), next_cursor=None)
