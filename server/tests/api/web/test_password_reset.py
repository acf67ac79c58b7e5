from datetime import timedelta

import pytest

from tests.api.support.client import PASSWORD

NEW_PASSWORD = "paper lantern parade"
EXPIRED_LINK = (410, "This link has expired")


@pytest.fixture
def reset_link(user, request_link):
    return request_link("/forgot-password", user.email)


def test_reset_replaces_the_password(browser, user, reset_link, sign_in):
    browser.open_page(reset_link).submit_form(password=NEW_PASSWORD)

    assert browser.status_and_heading == (200, "Password changed")
    assert (sign_in(user.email, PASSWORD), sign_in(user.email, NEW_PASSWORD)) == (401, 200)


def test_reset_ends_the_sessions_of_that_account_only(browser, user, reset_link, create_user):
    other_user = create_user()

    browser.open_page(reset_link).submit_form(password=NEW_PASSWORD)

    assert (user.get("/me").status_code, other_user.get("/me").status_code) == (401, 200)


def test_requesting_a_link_ends_no_session(user, reset_link):
    assert user.get("/me").status_code == 200


def test_reset_verifies_an_unverified_address(browser, create_user, request_link, sign_in):
    user = create_user(verified_at=None, has_calendar=False)

    link = request_link("/forgot-password", user.email)
    browser.open_page(link).submit_form(password=NEW_PASSWORD)

    assert sign_in(user.email, NEW_PASSWORD) == 200


def test_link_works_once(browser, reset_link):
    browser.open_page(reset_link).submit_form(password=NEW_PASSWORD)

    assert browser.open_page(reset_link).status_and_heading == EXPIRED_LINK


def test_link_that_expires_while_its_page_is_open_is_refused(browser, reset_link, clock):
    clock.shift(timedelta(minutes=59))
    browser.open_page(reset_link)
    clock.shift(timedelta(minutes=2))

    browser.submit_form(password=NEW_PASSWORD)

    assert browser.status_and_heading == EXPIRED_LINK


def test_link_without_a_token_offers_a_new_one(browser):
    browser.open_page("/reset-password")

    assert browser.status_and_heading == EXPIRED_LINK
    assert browser.get_attribute(".button", "href") == "/forgot-password"


def test_reset_token_is_not_a_verification_token(browser, reset_link):
    browser.open_page(reset_link.replace("/reset-password", "/verify-email"))

    assert browser.status_and_heading == EXPIRED_LINK


def test_link_ignores_the_host_header(browser, user, worker, mailer, settings):
    browser.public_url = "https://other.example"

    browser.open_page("/forgot-password").submit_form(email=user.email)

    worker.run_queued_tasks()
    assert f"{settings.public_url}/reset-password?token=" in mailer.sent[0].body
