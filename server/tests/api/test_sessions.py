from datetime import timedelta

import pytest
from sqlalchemy import select

from letter_calendar.accounts.models import UserSession
from letter_calendar.database import db
from tests.api.support.client import PASSWORD, ApiUser, get_me, read_error, read_json, sign_in


def test_password_starts_a_session(user):
    token = read_json(sign_in(user))["token"]

    assert get_me(ApiUser(user.app, user.email, token))["email"] == user.email


def test_address_is_accepted_as_a_phone_keyboard_types_it(create_user):
    user = create_user(email="dana@example.com")

    assert sign_in(user, email=" Dana@Example.com ").status_code == 200


@pytest.mark.parametrize(
    "credentials",
    [
        {"password": "wrong"},
        {"password": ""},
        {"email": "unknown@example.com"},
        {"email": "not an address\x00"},
    ],
    ids=ascii,
)
def test_wrong_credentials_get_one_message(user, credentials):
    response = sign_in(user, **credentials)

    assert (response.status_code, response.json["message"]) == (401, "Wrong email or password")


def test_unverified_address_cannot_sign_in(create_user):
    user = create_user(verified_at=None, has_calendar=False)

    assert read_error(sign_in(user)) == (403, "unverified_email")


def test_token_is_stored_only_as_a_hash(app, user):
    with app.app_context():
        row = db.session.execute(select(UserSession.__table__)).one()

    assert user.token not in repr(row)


def test_signing_out_ends_only_that_session(user):
    other_device = ApiUser(user.app, user.email, read_json(sign_in(user))["token"])

    read_json(user.delete("/session"))

    assert read_error(user.get("/me")) == (401, "unauthorized")
    assert other_device.get("/me").status_code == 200


def test_unused_session_expires(user, clock):
    clock.shift(timedelta(days=61))

    assert read_error(user.get("/me")) == (401, "unauthorized")


def test_session_expiry_slides_with_use(user, clock):
    clock.shift(timedelta(days=50))
    get_me(user)

    clock.shift(timedelta(days=50))

    assert user.get("/me").status_code == 200


@pytest.mark.parametrize("header", ["Bearer", "Bearer unknown", "Bearer a=b", "Basic YTpi", "ä"])
def test_malformed_authorization_is_refused(anonymous_user, header):
    response = anonymous_user.get("/me", headers={"Authorization": header})

    assert read_error(response) == (401, "unauthorized")


def test_only_the_first_sign_in_sets_zone_and_locale(create_user):
    user = create_user(timezone=None, locale=None)

    sign_in(user, timezone="Australia/Sydney", locale="en-AU")
    sign_in(user, timezone="America/Denver", locale="en-US")

    me = get_me(user)
    assert (me["timezone"], me["locale"]) == ("Australia/Sydney", "en-AU")


def test_unknown_zone_and_locale_do_not_block_a_sign_in(create_user):
    user = create_user(timezone=None, locale=None)

    assert sign_in(user, timezone="Mars/Olympus", locale="??").status_code == 200


def test_repeated_failures_block_further_attempts_with_a_message(user):
    for _ in range(10):
        sign_in(user, password="wrong")

    response = sign_in(user, password=PASSWORD)

    assert read_error(response) == (429, "too_many_requests")
    assert "Too many" in response.json["message"]


def test_failures_for_one_account_do_not_block_another(create_user, user):
    for _ in range(11):
        sign_in(user, password="wrong")

    assert sign_in(create_user()).status_code == 200


def test_successful_sign_ins_are_not_limited(user):
    assert {sign_in(user).status_code for _ in range(12)} == {200}
