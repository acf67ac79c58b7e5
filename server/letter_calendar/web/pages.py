"""What all HTML pages share: CSRF protection, security headers and error pages."""

from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Flask, Response, current_app, render_template
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError, CSRFProtect
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

from letter_calendar.config import Settings
from letter_calendar.web import account_routes, provider_routes
from letter_calendar.web.provider import create_provider_client

SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; script-src 'self';"
    " img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    # The URL of a verification or reset page holds its token.
    "Referrer-Policy": "no-referrer",
}
ERROR_TEMPLATES_BY_STATUS: dict[int, str] = {
    HTTPStatus.BAD_REQUEST: "web/invalid_request.html",
    HTTPStatus.NOT_FOUND: "web/invalid_request.html",
    HTTPStatus.TOO_MANY_REQUESTS: "web/rate_limited.html",
}
DEFAULT_ERROR_TEMPLATE = "web/server_error.html"

csrf = CSRFProtect()
blueprint = APIBlueprint("web", __name__, enable_openapi=False)
blueprint.register_blueprint(account_routes.blueprint)
blueprint.register_blueprint(provider_routes.blueprint)


def register_web_pages(app: Flask, settings: Settings) -> None:
    is_https = settings.public_url.startswith("https://")
    app.config.update(
        SESSION_COOKIE_NAME="__Host-session" if is_https else "session",
        SESSION_COOKIE_SECURE=is_https,
        SESSION_COOKIE_SAMESITE="Lax",
        # The API has no cookie to protect, so only this blueprint is checked.
        WTF_CSRF_CHECK_DEFAULT=False,
        # The strict check needs the Referer header, which these pages suppress.
        WTF_CSRF_SSL_STRICT=False,
    )
    csrf.init_app(app)
    app.extensions["provider_client"] = create_provider_client(app, settings)
    app.register_blueprint(blueprint)


@blueprint.before_request
def check_csrf_token() -> None:
    csrf.protect()


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


@blueprint.errorhandler(CSRFError)
def render_csrf_error(error: CSRFError) -> ResponseReturnValue:
    return render_template("web/expired_form.html"), HTTPStatus.BAD_REQUEST


@blueprint.errorhandler(HTTPException)
def render_http_error(error: HTTPException) -> ResponseReturnValue:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    return render_template(ERROR_TEMPLATES_BY_STATUS.get(status, DEFAULT_ERROR_TEMPLATE)), status


@blueprint.errorhandler(OperationalError)
def render_database_outage(error: OperationalError) -> ResponseReturnValue:
    current_app.logger.error("Database operation failed: %s", error.orig)
    return render_template(DEFAULT_ERROR_TEMPLATE), HTTPStatus.SERVICE_UNAVAILABLE
