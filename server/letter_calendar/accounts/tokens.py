"""Opaque random tokens. Only their hashes are stored."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete

from letter_calendar.accounts.models import OneTimeToken, TokenPurpose, User
from letter_calendar.database import db, get_current_time

LIFETIMES_BY_PURPOSE = {
    TokenPurpose.EMAIL_VERIFICATION: timedelta(hours=24),
    TokenPurpose.PASSWORD_RESET: timedelta(hours=1),
    TokenPurpose.PROVIDER_SIGN_IN: timedelta(minutes=2),
}


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def issue_one_time_token(
    user: User, purpose: TokenPurpose, code_challenge: str | None = None
) -> str:
    token = generate_token()
    db.session.add(
        OneTimeToken(
            user_id=user.id,
            purpose=purpose,
            token_hash=hash_token(token),
            code_challenge=code_challenge,
            expires_at=get_current_time() + LIFETIMES_BY_PURPOSE[purpose],
        )
    )
    return token


def redeem_one_time_token(
    token: str, purpose: TokenPurpose, code_challenge: str | None = None
) -> User | None:
    """Delete a valid token and return its user."""
    user_id = db.session.scalar(
        delete(OneTimeToken)
        .where(
            OneTimeToken.token_hash == hash_token(token),
            OneTimeToken.purpose == purpose,
            OneTimeToken.code_challenge == code_challenge,
            OneTimeToken.expires_at > get_current_time(),
        )
        .returning(OneTimeToken.user_id)
    )
    return db.session.get(User, user_id) if user_id else None
