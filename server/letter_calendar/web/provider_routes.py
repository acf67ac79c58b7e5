"""Sign-in through the provider, in the system browser. It ends with a redirect to the app."""

import logging
from http import HTTPStatus
from urllib.parse import urlencode

from apiflask import APIBlueprint
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import FlaskOAuth2App
from flask import abort, current_app, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from pydantic import Field, ValidationError
from requests import RequestException

from letter_calendar.accounts.models import TokenPurpose
from letter_calendar.accounts.sessions import find_user_by_email
from letter_calendar.accounts.tokens import issue_one_time_token
from letter_calendar.cache import limiter
from letter_calendar.schemas import ApiModel
from letter_calendar.services import get_settings
from letter_calendar.web.provider import fetch_verified_email

logger = logging.getLogger(__name__)

APP_SIGN_IN_URL = "lettercalendar://sign-in"
REQUESTS_PER_CLIENT = "100 per 15 minutes"

blueprint = APIBlueprint("provider", __name__, url_prefix="/provider", enable_openapi=False)


class AppRequest(ApiModel):
    """The app's half of the exchange. The provider gets a state and a challenge of its own."""

    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    state: str = Field(pattern=r"^[A-Za-z0-9._~-]{1,128}$")


@blueprint.get("/start")
@limiter.limit(REQUESTS_PER_CLIENT)
def start_sign_in() -> ResponseReturnValue:
    client, app_request = get_provider_client(), parse_app_request(request.args.to_dict())
    session["app_request"] = app_request.model_dump()
    try:
        return client.authorize_redirect(get_settings().public_url + url_for(".finish_sign_in"))
    except (AuthlibBaseError, RequestException) as error:
        return report_failure(app_request, error)


@blueprint.get("/callback")
@limiter.limit(REQUESTS_PER_CLIENT)
def finish_sign_in() -> ResponseReturnValue:
    client, app_request = get_provider_client(), parse_app_request(session.pop("app_request", {}))
    if request.args.get("error") == "access_denied":
        return redirect_to_app(app_request, error="cancelled")
    try:
        user = find_user_by_email(fetch_verified_email(client))
    except (AuthlibBaseError, RequestException) as error:
        return report_failure(app_request, error)
    if user is None or user.verified_at is None:
        return redirect_to_app(app_request, error="no_account")
    code = issue_one_time_token(user, TokenPurpose.PROVIDER_SIGN_IN, app_request.code_challenge)
    return redirect_to_app(app_request, code=code)


def get_provider_client() -> FlaskOAuth2App:
    client: FlaskOAuth2App | None = current_app.extensions["provider_client"]
    return client or abort(HTTPStatus.NOT_FOUND)


def parse_app_request(values: dict[str, str]) -> AppRequest:
    try:
        return AppRequest.model_validate(values)
    except ValidationError:
        abort(HTTPStatus.BAD_REQUEST)


def report_failure(app_request: AppRequest, error: Exception) -> ResponseReturnValue:
    # An error's description can quote a token, so only its code or its type is logged.
    reason = error.error if isinstance(error, AuthlibBaseError) else type(error).__name__
    logger.warning("Provider sign-in failed, reason=%.100r", reason)
    return redirect_to_app(app_request, error="failed")


def redirect_to_app(app_request: AppRequest, **result: str) -> ResponseReturnValue:
    return redirect(f"{APP_SIGN_IN_URL}?{urlencode({'state': app_request.state, **result})}")
