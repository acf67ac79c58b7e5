"""Bearer authentication of API requests."""

from apiflask import APIBlueprint, HTTPTokenAuth
from flask import g
from flask_limiter import RateLimitExceeded

from letter_calendar.accounts.models import User, UserSession
from letter_calendar.accounts.sessions import resume_session
from letter_calendar.billing.service import expire_entitlement
from letter_calendar.errors import convert_rate_limit_error

authentication = HTTPTokenAuth()


def verify_token(token: str) -> User | None:
    g.session = resume_session(token)
    if g.session is None:
        return None
    expire_entitlement(get_user())
    return get_user()


authentication.verify_token(verify_token)


class PrivateBlueprint(APIBlueprint):
    """A blueprint whose routes all require a session."""


def create_private_blueprint(name: str) -> PrivateBlueprint:
    blueprint = PrivateBlueprint(name, __name__)
    blueprint.register_error_handler(RateLimitExceeded, convert_rate_limit_error)

    @blueprint.before_request
    @blueprint.auth_required(authentication)
    def require_session() -> None:
        """`auth_required` does the check."""

    return blueprint


def get_session() -> UserSession:
    session: UserSession = g.session
    return session


def get_user() -> User:
    return get_session().user


def get_rate_limit_key() -> str:
    return str(get_user().id)
