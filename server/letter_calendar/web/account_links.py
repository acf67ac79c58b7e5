"""Emailed links with which the owner of an address chooses the account's password.

Sign-up asks for an address only. An account therefore never has a password that someone other than
the reader of its mail chose.
"""

from flask import render_template, url_for
from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import generate_password_hash

from letter_calendar.accounts.models import OneTimeToken, TokenPurpose, User, UserSession
from letter_calendar.accounts.sessions import get_unmatchable_password_hash
from letter_calendar.accounts.tokens import hash_token, issue_one_time_token
from letter_calendar.database import db, get_current_time
from letter_calendar.notifications.mail import queue_mail
from letter_calendar.services import Mail, get_settings

ENDPOINTS_BY_PURPOSE = {
    TokenPurpose.EMAIL_VERIFICATION: "web.accounts.verify_email",
    TokenPurpose.PASSWORD_RESET: "web.accounts.reset_password",
}
# The subject and the template, by the purpose that was requested and the one that applies.
MAILS_BY_PURPOSES = {
    (TokenPurpose.EMAIL_VERIFICATION, TokenPurpose.EMAIL_VERIFICATION): (
        "Confirm your email for Letter Calendar",
        "mail/email_verification.txt",
    ),
    (TokenPurpose.EMAIL_VERIFICATION, TokenPurpose.PASSWORD_RESET): (
        "You already have a Letter Calendar account",
        "mail/existing_account.txt",
    ),
    (TokenPurpose.PASSWORD_RESET, TokenPurpose.PASSWORD_RESET): (
        "Reset your Letter Calendar password",
        "mail/password_reset.txt",
    ),
    (TokenPurpose.PASSWORD_RESET, TokenPurpose.EMAIL_VERIFICATION): (
        "Finish creating your Letter Calendar account",
        "mail/missing_account.txt",
    ),
}


def send_account_link(email: str, requested_purpose: TokenPurpose) -> None:
    """Mail a reset link to an account, and a verification link to any other address.

    Both cases run the same statements, so the response time does not distinguish them.
    """
    user = upsert_user(email)
    purpose = TokenPurpose.PASSWORD_RESET if user.verified_at else TokenPurpose.EMAIL_VERIFICATION
    path = url_for(ENDPOINTS_BY_PURPOSE[purpose], token=issue_one_time_token(user, purpose))
    subject, template_name = MAILS_BY_PURPOSES[requested_purpose, purpose]
    # The Host header is the client's, so the link's origin comes from the settings.
    body = render_template(template_name, link=f"{get_settings().public_url}{path}")
    queue_mail(Mail(email, subject, body))


def upsert_user(email: str) -> User:
    """Return the user of `email`. An unverified one's retention period starts again."""
    created_at = case((User.verified_at.is_(None), get_current_time()), else_=User.created_at)
    statement = (
        insert(User)
        .values(email=email, password_hash=get_unmatchable_password_hash())
        .on_conflict_do_update(index_elements=[User.email], set_={"created_at": created_at})
        .returning(User)
    )
    return db.session.scalars(statement).one()


def find_link_user(token: str, purpose: TokenPurpose) -> User | None:
    """Return the user of a valid token without redeeming it."""
    return db.session.scalar(
        select(User)
        .join(OneTimeToken)
        .filter_by(token_hash=hash_token(token), purpose=purpose)
        .where(OneTimeToken.expires_at > get_current_time())
    )


def set_password(user: User, password: str) -> None:
    """Also verify the address, and revoke the account's sessions and remaining links."""
    user.password_hash = generate_password_hash(password)
    user.verified_at = user.verified_at or get_current_time()
    db.session.execute(delete(UserSession).filter_by(user_id=user.id))
    db.session.execute(delete(OneTimeToken).filter_by(user_id=user.id))
