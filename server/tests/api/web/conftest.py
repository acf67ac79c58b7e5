import re

import pytest

from tests.api.web.browser import Browser


@pytest.fixture
def create_browser(app, settings):
    return lambda **options: Browser(app, settings.public_url, **options)


@pytest.fixture
def browser(create_browser):
    return create_browser()


@pytest.fixture
def request_link(create_browser, worker, mailer):
    """Returns a function that submits an address on a page and returns the link mailed to it."""

    def request(path, email):
        create_browser().open_page(path).submit_form(email=email)
        worker.run_queued_tasks()
        [link] = re.findall(r"https://\S+", mailer.sent[-1].body)
        return link

    return request


@pytest.fixture
def sign_in(anonymous_user):
    """Returns a function that gives the status of a password sign-in."""

    def post_session(email, password):
        return anonymous_user.post("/session", {"email": email, "password": password}).status_code

    return post_session
