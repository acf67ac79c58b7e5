"""Signing in and out."""

from contextlib import suppress
from datetime import timedelta
from functools import cache
from http import HTTPStatus

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select, update
from werkzeug.security import check_password_hash, generate_password_hash

from letter_calendar.accounts.models import TokenPurpose, User, UserSession
from letter_calendar.accounts.schemas import (
    DeviceRegion,
    PasswordSignIn,
    ProviderSignIn,
    PushToken,
)
from letter_calendar.accounts.tokens import generate_token, hash_token, redeem_one_time_token
from letter_calendar.database import db, get_current_time
from letter_calendar.errors import ApiError, ForbiddenError
from letter_calendar.schemas import EmailAddress, LocaleTag, TimezoneName

SESSION_LIFETIME = timedelta(days=60)
# Sliding the expiry at most once a day keeps reads from writing.
SESSION_RENEWAL_INTERVAL = timedelta(days=1)


def find_user_by_email(email: str) -> User | None:
    try:
        normalized_email = TypeAdapter(EmailAddress).validate_python(email)
    except ValidationError:
        return None
    return db.session.scalar(select(User).where(User.email == normalized_email))


@cache
def get_unmatchable_password_hash() -> str:
    """Checked for an unknown address, so that the response takes as long as for a known one."""
    return generate_password_hash(generate_token())


def sign_in_with_password(request: PasswordSignIn) -> str:
    user = find_user_by_email(request.email)
    password_hash = user.password_hash if user else get_unmatchable_password_hash()
    if not check_password_hash(password_hash, request.password) or user is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "wrong_credentials", "Wrong email or password")
    if user.verified_at is None:
        message = "Confirm your email address first, with the link that we sent you."
        raise ForbiddenError("unverified_email", message)
    return start_session(user, request)


def sign_in_with_provider_code(request: ProviderSignIn) -> str:
    challenge = create_s256_code_challenge(request.code_verifier)
    user = redeem_one_time_token(request.code, TokenPurpose.PROVIDER_SIGN_IN, challenge)
    if user is None:
        message = "That sign-in has expired. Try again."
        raise ApiError(HTTPStatus.UNAUTHORIZED, "wrong_credentials", message)
    return start_session(user, request)


def start_session(user: User, region: DeviceRegion) -> str:
    """Return the token of a new session. An unknown zone or locale never blocks a sign-in."""
    with suppress(ValidationError):
        user.timezone = user.timezone or TypeAdapter(TimezoneName).validate_python(region.timezone)
    with suppress(ValidationError):
        user.locale = user.locale or TypeAdapter(LocaleTag).validate_python(region.locale)
    token = generate_token()
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.add(UserSession(user=user, token_hash=hash_token(token), expires_at=expires_at))
    return token


def resume_session(token: str) -> UserSession | None:
    now = get_current_time()
    session = db.session.scalar(
        select(UserSession).where(
            UserSession.token_hash == hash_token(token), UserSession.expires_at > now
        )
    )
    if session and session.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
        session.expires_at = now + SESSION_LIFETIME
        db.session.commit()
    return session


def end_session(session: UserSession) -> None:
    db.session.delete(session)


def save_push_token(session: UserSession, request: PushToken) -> None:
    """A device's token belongs to its latest session only, whichever account had it before."""
    if request.token:
        db.session.execute(
            update(UserSession)
            .where(UserSession.push_token == request.token)
            .values(push_token=None)
        )
    session.push_token, session.push_platform = request.token, request.platform
