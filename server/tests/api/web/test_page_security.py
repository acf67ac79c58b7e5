import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from letter_calendar.database import db
from letter_calendar.web import account_routes

EMAIL_FORM_PATHS = ["/sign-up", "/forgot-password"]
FORM_PATHS = [*EMAIL_FORM_PATHS, "/verify-email", "/reset-password"]
PAGE_PATHS = ["/", *FORM_PATHS, "/account-ready", "/password-changed", "/provider/start"]
RATE_LIMITED = (429, "Too many attempts")


@pytest.fixture
def statements(app):
    """The SQL statements that the application runs, without their parameters."""
    recorded_statements = []

    def record_statement(connection, cursor, statement, *arguments):
        recorded_statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield recorded_statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("path", EMAIL_FORM_PATHS)
def test_page_does_not_reveal_whether_an_address_has_an_account(browser, user, path):
    known_text = browser.open_page(path).submit_form(email=user.email).get_text("main")

    unknown_text = browser.open_page(path).submit_form(email="new@example.com").get_text("main")

    assert known_text.replace(user.email, "new@example.com") == unknown_text


@pytest.mark.parametrize("path", EMAIL_FORM_PATHS)
def test_known_and_unknown_addresses_run_the_same_statements(browser, user, statements, path):
    browser.open_page(path).submit_form(email=user.email)
    known_statements = statements.copy()
    statements.clear()

    browser.open_page(path).submit_form(email="new@example.com")

    assert statements == known_statements != []


@pytest.mark.parametrize("path", FORM_PATHS)
def test_form_without_a_csrf_token_is_refused(browser, path):
    browser.send_request(path, method="POST", data={"email": "robin@example.com"})

    assert browser.status_and_heading == (400, "This page has expired")


def test_csrf_token_of_another_browser_is_refused(browser, create_browser):
    token = create_browser().open_page("/sign-up").get_attribute("#csrf_token", "value")

    browser.open_page("/sign-up").submit_form(email="robin@example.com", csrf_token=token)

    assert browser.response.status_code == 400


def test_address_gets_five_links_an_hour_from_all_clients_and_forms(create_browser, worker, mailer):
    for index, path in enumerate(EMAIL_FORM_PATHS * 3):
        browser = create_browser(remote_address=f"192.0.2.{index}")
        browser.open_page(path).submit_form(email="robin@example.com")

    worker.run_queued_tasks()
    assert (browser.status_and_heading, len(mailer.sent)) == (RATE_LIMITED, 5)


def test_client_gets_thirty_links_an_hour_for_all_addresses(browser, worker, mailer):
    for index in range(31):
        browser.open_page("/sign-up").submit_form(email=f"person{index}@example.com")

    worker.run_queued_tasks()
    assert (browser.status_and_heading, len(mailer.sent)) == (RATE_LIMITED, 30)


def test_token_guesses_are_rate_limited(browser):
    for index in range(101):
        browser.open_page(f"/reset-password?token={index}")

    assert browser.status_and_heading == RATE_LIMITED


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_has_the_security_headers(browser, path):
    headers = browser.open_page(path).response.headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none';")
    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_loads_only_the_server_s_own_files(browser, path):
    nodes = browser.open_page(path).document.css("link, script, img")

    urls = [node.attributes.get("href") or node.attributes["src"] for node in nodes]

    assert {browser.client.head(url, buffered=True).status_code for url in urls} == {200}


def test_cookie_is_restricted_on_https(browser):
    cookie = browser.open_page("/sign-up").response.headers["Set-Cookie"]

    assert cookie.startswith("__Host-")
    assert {"Secure", "HttpOnly", "SameSite=Lax"} <= set(cookie.split("; "))


def test_database_outage_is_an_html_page(browser, monkeypatch):
    def raise_outage(*arguments):
        raise OperationalError(None, None, ConnectionError())

    monkeypatch.setattr(account_routes, "send_account_link", raise_outage)

    browser.open_page("/sign-up").submit_form(email="robin@example.com")

    assert browser.status_and_heading == (503, "Something went wrong")


def test_openapi_document_leaves_the_pages_out(app):
    assert set(app.spec["paths"]).isdisjoint(PAGE_PATHS)
