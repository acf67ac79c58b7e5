"""The OpenID Connect client for the operator's sign-in provider."""

from authlib.integrations.base_client import OAuthError
from authlib.integrations.flask_client import FlaskOAuth2App, OAuth
from flask import Flask

from letter_calendar.config import Settings

TIMEOUT_SECONDS = 10


def create_provider_client(app: Flask, settings: Settings) -> FlaskOAuth2App | None:
    """The `openid` scope makes Authlib send a nonce and check it in the ID token."""
    if settings.oidc_discovery_url is None:
        return None
    secret = settings.oidc_client_secret
    client: FlaskOAuth2App = OAuth(app).register(
        "provider",
        server_metadata_url=settings.oidc_discovery_url,
        client_id=settings.oidc_client_id,
        client_secret=secret.get_secret_value() if secret else None,
        client_kwargs={
            "scope": "openid email",
            "code_challenge_method": "S256",
            "default_timeout": TIMEOUT_SECONDS,
        },
    )
    return client


def fetch_verified_email(client: FlaskOAuth2App) -> str:
    """Exchange the current request's authorization code for the address that it proves."""
    token = client.authorize_access_token()
    if "userinfo" not in token:
        raise OAuthError("missing_id_token")
    # In the code flow, a provider may give the email claims at its UserInfo endpoint only.
    claims = token["userinfo"] if "email" in token["userinfo"] else client.userinfo(token=token)
    # Amazon Cognito and Apple send the boolean as a string.
    if claims.get("email_verified") not in (True, "true") or "email" not in claims:
        raise OAuthError("unverified_email")
    return str(claims["email"])
