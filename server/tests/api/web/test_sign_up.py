from datetime import timedelta

import pytest

from tests.api.support.client import PASSWORD

EMAIL = "robin@example.com"
NEW_PASSWORD = "paper lantern parade"
EXPIRED_LINK = (410, "This link has expired")
ACCOUNT_READY = (200, "Your account is ready")


def test_verified_account_signs_in_with_the_chosen_password(browser, request_link, sign_in):
    link = request_link("/sign-up", EMAIL)

    browser.open_page(link).submit_form(password=NEW_PASSWORD)

    assert sign_in(EMAIL, NEW_PASSWORD) == 200


def test_last_page_links_to_the_app(browser, request_link):
    browser.open_page(request_link("/sign-up", EMAIL)).submit_form(password=NEW_PASSWORD)

    assert browser.status_and_heading == ACCOUNT_READY
    assert browser.get_attribute(".button", "href") == "lettercalendar://"


def test_address_is_normalized(request_link, mailer):
    request_link("/sign-up", "  Robin@Example.COM ")

    assert mailer.sent[0].recipient == EMAIL


@pytest.mark.parametrize(
    ("email", "message"),
    [
        ("", "Enter your email address"),
        ("robin@example", "Enter a valid email address"),
        ("robin@example.com\r\nBcc: sam@example.com", "Enter a valid email address"),
        ("ro\x00bin@example.com", "Enter a valid email address"),
        ("r" * 400 + "@example.com", "Enter a valid email address"),
    ],
    ids=["empty", "no top-level domain", "header injection", "NUL", "too long"],
)
def test_invalid_address_is_reported_beside_its_field(browser, email, message):
    browser.open_page("/sign-up").submit_form(email=email)

    assert (browser.response.status_code, browser.get_text("[role=alert]")) == (422, message)


def test_invalid_address_stays_in_its_field_as_text(browser):
    markup = '"><script>alert(1)</script>'

    browser.open_page("/sign-up").submit_form(email=markup)

    assert browser.get_attribute("#email", "value") == markup


@pytest.mark.parametrize(
    ("password", "message"),
    [
        ("", "Choose a password"),
        ("x" * 7, "Use at least 8 characters"),
        ("x" * 257, "Use at most 256 characters"),
    ],
    ids=["empty", "too short", "too long"],
)
def test_invalid_password_is_reported_beside_its_field(browser, request_link, password, message):
    browser.open_page(request_link("/sign-up", EMAIL)).submit_form(password=password)

    assert browser.get_text("[role=alert]") == message


def test_invalid_password_leaves_the_link_usable(browser, request_link):
    browser.open_page(request_link("/sign-up", EMAIL)).submit_form(password="short")

    browser.submit_form(password=NEW_PASSWORD)

    assert browser.status_and_heading == ACCOUNT_READY


def test_mail_scanner_leaves_the_link_usable(browser, create_browser, request_link):
    link = request_link("/sign-up", EMAIL)
    create_browser().open_page(link)

    browser.open_page(link).submit_form(password=NEW_PASSWORD)

    assert browser.status_and_heading == ACCOUNT_READY


def test_link_works_once(browser, create_browser, request_link):
    link = request_link("/sign-up", EMAIL)
    browser.open_page(link)
    create_browser().open_page(link).submit_form(password=NEW_PASSWORD)

    browser.submit_form(password="another password")

    assert browser.status_and_heading == EXPIRED_LINK


def test_link_expires_after_a_day(browser, request_link, clock):
    link = request_link("/sign-up", EMAIL)

    clock.shift(timedelta(hours=24, seconds=1))

    assert browser.open_page(link).status_and_heading == EXPIRED_LINK


def test_unverified_user_gets_a_new_link(browser, request_link, worker, mailer):
    browser.open_page("/sign-up").submit_form(email=EMAIL)

    browser.submit_form()

    worker.run_queued_tasks()
    assert [mail.subject for mail in mailer.sent] == ["Confirm your email for Letter Calendar"] * 2


def test_page_confirms_that_another_link_was_sent(browser):
    browser.open_page("/sign-up").submit_form(email=EMAIL)

    browser.submit_form()

    assert browser.get_text("header p").startswith(f"We’ve sent another link to {EMAIL}")


def test_new_link_postpones_the_deletion_of_an_unverified_user(
    browser, request_link, clock, worker
):
    request_link("/sign-up", EMAIL)
    clock.shift(timedelta(days=29, hours=23))
    link = request_link("/sign-up", EMAIL)

    clock.shift(timedelta(hours=2))
    worker.run_periodic_tasks()

    assert browser.open_page(link).status_and_heading == (200, "Choose a password")


def test_password_sent_with_the_sign_up_is_never_stored(browser, request_link, sign_in):
    browser.open_page("/sign-up").submit_form(email=EMAIL, password=PASSWORD)

    browser.open_page(request_link("/sign-up", EMAIL)).submit_form(password=NEW_PASSWORD)

    assert sign_in(EMAIL, PASSWORD) == 401


def test_verification_revokes_the_other_links(browser, request_link):
    first_link = request_link("/sign-up", EMAIL)

    browser.open_page(request_link("/sign-up", EMAIL)).submit_form(password=NEW_PASSWORD)

    assert browser.open_page(first_link).status_and_heading == EXPIRED_LINK


def test_sign_up_with_an_existing_address_tells_its_owner(user, request_link, mailer):
    request_link("/sign-up", user.email)

    assert mailer.sent[0].subject == "You already have a Letter Calendar account"


def test_sign_up_with_an_existing_address_keeps_its_password(user, request_link, sign_in):
    request_link("/sign-up", user.email)

    assert sign_in(user.email, PASSWORD) == 200
