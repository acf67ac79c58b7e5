"""The application factory that the API, the SMTP receiver and the workers share."""

from functools import partial
from http import HTTPStatus
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask import Response, request
from flask.json.provider import DefaultJSONProvider
from flask_migrate import Migrate
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from letter_calendar import health
from letter_calendar.accounts import routes as account_routes
from letter_calendar.accounts import sign_in_routes
from letter_calendar.accounts.commands import users_group
from letter_calendar.billing import routes as billing_routes
from letter_calendar.cache import REDIS_TIMEOUTS, create_redis, limiter
from letter_calendar.calendars import routes as calendar_routes
from letter_calendar.config import Settings
from letter_calendar.database import db
from letter_calendar.errors import register_error_handlers
from letter_calendar.events import routes as event_routes
from letter_calendar.feeds import routes as feed_routes
from letter_calendar.ingestion import routes as ingestion_routes
from letter_calendar.ingestion.commands import receive_mail
from letter_calendar.logs import describe_error
from letter_calendar.openapi import process_document
from letter_calendar.reviews import routes as review_routes
from letter_calendar.services import Services
from letter_calendar.sharing import routes as sharing_routes
from letter_calendar.task_queue import create_celery
from letter_calendar.web.pages import register_web_pages

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_REQUEST_BYTES = 256 * 1024
DATABASE_CONNECT_TIMEOUT_SECONDS = 5

BLUEPRINTS = (
    sign_in_routes.blueprint,
    account_routes.blueprint,
    billing_routes.blueprint,
    calendar_routes.blueprint,
    event_routes.blueprint,
    sharing_routes.blueprint,
    ingestion_routes.blueprint,
    review_routes.blueprint,
    feed_routes.blueprint,
    health.blueprint,
)


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Report JSON that is nested too deeply as malformed, which Flask answers with 400."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit") from error


class Application(APIFlask):
    json_provider_class = JsonProvider

    def log_exception(self, exc_info: Any) -> None:
        """Log the route and not the path, which can hold a feed's or a link's token."""
        self.logger.error(
            "%s %s raised %s", request.method, request.url_rule, describe_error(exc_info[1])
        )


def create_app(services: Services) -> APIFlask:
    settings = services.settings
    app = Application(
        "letter_calendar", title="Letter Calendar", version="1.0.0", docs_path=None, spec_path=None
    )
    app.config.update(build_flask_config(settings))
    if count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=count, x_proto=count)  # type: ignore[method-assign]

    db.init_app(app)
    limiter.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.extensions["services"] = services
    app.extensions["redis"] = create_redis(settings.redis_url)
    app.extensions["celery"] = create_celery(app, settings)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    register_web_pages(app, settings)
    register_error_handlers(app)
    app.spec_processor(partial(process_document, BLUEPRINTS))
    app.after_request(commit_successful_request)
    app.after_request(add_default_headers)
    app.cli.add_command(users_group)
    app.cli.add_command(receive_mail)
    return app


def build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # A statement's parameters are users' text, which stays out of error logs.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
                "options": "-c timezone=UTC",
            },
        },
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "OPENAPI_VERSION": "3.1.0",
        "AUTO_SERVERS": False,
        # `process_document` adds the one error response that covers these.
        "AUTO_404_RESPONSE": False,
        "AUTO_AUTH_ERROR_RESPONSE": False,
        "AUTO_VALIDATION_ERROR_RESPONSE": False,
    }


def commit_successful_request(response: Response) -> Response:
    """Services only flush; a request that fails is rolled back when its context ends."""
    if response.status_code < HTTPStatus.BAD_REQUEST:
        db.session.commit()
    return response


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
