"""The routes that the app calls before it has a session."""

from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response, g
from flask_limiter.util import get_remote_address

from letter_calendar.accounts import sessions
from letter_calendar.accounts.schemas import (
    ClientConfig,
    PasswordSignIn,
    ProviderSignIn,
    SessionToken,
)
from letter_calendar.accounts.tokens import hash_token
from letter_calendar.cache import limiter
from letter_calendar.services import get_settings

# Only failures count. The per-account limit is the loosest, so that a stranger's guesses rarely
# lock the real user out.
FAILURES_PER_ACCOUNT_AND_CLIENT = "10 per 15 minutes"
FAILURES_PER_CLIENT = "100 per 15 minutes"
FAILURES_PER_ACCOUNT = "200 per hour"

blueprint = APIBlueprint("sign_in", __name__)


def is_failed_sign_in(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


def get_account_key() -> str:
    return hash_token(g.sign_in_email.strip().lower())


def get_account_and_client_key() -> str:
    return f"{get_account_key()}/{get_remote_address()}"


@blueprint.post("/session")
@blueprint.input(PasswordSignIn)
@blueprint.output(SessionToken)
def create_session(json_data: PasswordSignIn) -> SessionToken:
    g.sign_in_email = json_data.email
    return SessionToken(token=check_password(json_data))


@limiter.limit(FAILURES_PER_CLIENT, deduct_when=is_failed_sign_in)
@limiter.limit(FAILURES_PER_ACCOUNT, key_func=get_account_key, deduct_when=is_failed_sign_in)
@limiter.limit(
    FAILURES_PER_ACCOUNT_AND_CLIENT,
    key_func=get_account_and_client_key,
    deduct_when=is_failed_sign_in,
)
def check_password(request: PasswordSignIn) -> str:
    return sessions.sign_in_with_password(request)


@blueprint.post("/session/provider")
@blueprint.input(ProviderSignIn)
@blueprint.output(SessionToken)
@limiter.limit(FAILURES_PER_CLIENT, deduct_when=is_failed_sign_in)
def create_provider_session(json_data: ProviderSignIn) -> SessionToken:
    return SessionToken(token=sessions.sign_in_with_provider_code(json_data))


@blueprint.get("/config")
@blueprint.output(ClientConfig)
def get_client_config() -> ClientConfig:
    settings = get_settings()
    has_provider = settings.oidc_discovery_url is not None
    return ClientConfig(
        sign_up_url=f"{settings.public_url}/sign-up",
        password_reset_url=f"{settings.public_url}/forgot-password",
        checkout_url=settings.checkout_url,
        provider_name=settings.oidc_name if has_provider else None,
        provider_url=f"{settings.public_url}/provider/start" if has_provider else None,
    )
