from threading import Thread

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import SecretStr, ValidationError

from letter_calendar.config import Settings
from letter_calendar.web.provider import create_provider_client
from tests.api.support.client import get_me, read_json
from tests.api.web.provider import CLIENT_ID, CLIENT_SECRET, LocalProvider, parse_query

CODE_VERIFIER = "v" * 43
START_URL = f"/provider/start?codeChallenge={create_s256_code_challenge(CODE_VERIFIER)}&state=s1"
FAILURE = {"state": "s1", "error": "failed"}


@pytest.fixture(scope="module")
def provider():
    local_provider = LocalProvider()
    Thread(target=local_provider.server.serve_forever, daemon=True).start()
    yield local_provider
    local_provider.server.shutdown()


@pytest.fixture(autouse=True)
def configure_provider(app, settings, provider, monkeypatch):
    def configure(issuer_url):
        changes = {
            "oidc_discovery_url": issuer_url and f"{issuer_url}/.well-known/openid-configuration",
            "oidc_client_id": CLIENT_ID,
            "oidc_client_secret": SecretStr(CLIENT_SECRET),
        }
        client = create_provider_client(app, settings.model_copy(update=changes))
        monkeypatch.setitem(app.extensions, "provider_client", client)

    configure(provider.url)
    return configure


@pytest.fixture
def run_sign_in(browser, provider):
    """Returns a function that runs the browser's part and returns the query that the app gets."""

    def run(**claims):
        callback_url = provider.authorize_request(get_redirect(browser, START_URL), claims)
        return parse_query(get_redirect(browser, callback_url))

    return run


@pytest.fixture
def claims(user):
    return {"email": user.email, "email_verified": True}


def get_redirect(browser, url):
    return browser.send_request(url).response.location


def redeem_code(user, code, code_verifier=CODE_VERIFIER):
    return user.post("/session/provider", {"code": code, "codeVerifier": code_verifier})


def test_verified_email_signs_in_its_account(user, anonymous_user, run_sign_in):
    result = run_sign_in(email=user.email.upper(), email_verified=True)

    anonymous_user.token = read_json(redeem_code(anonymous_user, result["code"]))["token"]

    assert (result["state"], get_me(anonymous_user)["email"]) == ("s1", user.email)


def test_email_can_come_from_the_userinfo_endpoint(provider, claims, run_sign_in, monkeypatch):
    monkeypatch.setattr(provider, "userinfo", claims)

    assert "code" in run_sign_in()


def test_code_works_once(user, claims, run_sign_in):
    code = run_sign_in(**claims)["code"]

    assert [redeem_code(user, code).status_code for _ in range(2)] == [200, 401]


def test_code_needs_the_verifier_of_the_app(user, claims, run_sign_in):
    code = run_sign_in(**claims)["code"]

    assert redeem_code(user, code, code_verifier="x" * 43).status_code == 401


def test_unknown_email_gets_no_account(run_sign_in):
    assert run_sign_in(email="new@example.com", email_verified=True)["error"] == "no_account"


def test_unverified_account_gets_no_account(create_user, run_sign_in):
    user = create_user(verified_at=None, has_calendar=False)

    assert run_sign_in(email=user.email, email_verified=True)["error"] == "no_account"


@pytest.mark.parametrize(
    "wrong_claim",
    [
        {"email_verified": False},
        {"email_verified": "false"},
        {"email_verified": None},
        {"nonce": "another-nonce"},
        {"aud": "another-client"},
        {"iss": "https://another.example"},
        {"exp": 1},
    ],
    ids=str,
)
def test_id_token_with_a_wrong_claim_fails(claims, run_sign_in, wrong_claim):
    assert run_sign_in(**claims | wrong_claim) == FAILURE


@pytest.mark.parametrize("parameter", ["code_challenge", "state"])
def test_altered_authorization_request_fails(browser, provider, claims, parameter):
    altered_url = get_redirect(browser, START_URL).replace(f"{parameter}=", f"{parameter}=x")

    app_url = get_redirect(browser, provider.authorize_request(altered_url, claims))

    assert parse_query(app_url) == FAILURE


def test_denied_consent_is_a_cancellation(browser):
    state = parse_query(get_redirect(browser, START_URL))["state"]

    app_url = get_redirect(browser, f"/provider/callback?error=access_denied&state={state}")

    assert app_url == "lettercalendar://sign-in?state=s1&error=cancelled"


def test_callback_in_another_browser_is_refused(browser, create_browser, provider, claims):
    callback_url = provider.authorize_request(get_redirect(browser, START_URL), claims)

    other_browser = create_browser().send_request(callback_url)

    assert other_browser.status_and_heading == (400, "This link doesn’t work")


def test_provider_without_a_discovery_document_fails(browser, provider, configure_provider):
    configure_provider(f"{provider.url}/missing")

    assert parse_query(get_redirect(browser, START_URL)) == FAILURE


def test_start_without_a_challenge_is_refused(browser):
    assert browser.send_request("/provider/start?state=s1").response.status_code == 400


def test_start_without_a_configured_provider_is_not_found(browser, configure_provider):
    configure_provider(None)

    assert browser.send_request(START_URL).response.status_code == 404


def test_provider_without_a_client_id_is_an_invalid_setting(settings, provider):
    values = settings.model_dump(exclude_unset=True)

    with pytest.raises(ValidationError, match="oidc_client_id"):
        Settings(**values, oidc_discovery_url=provider.url)
