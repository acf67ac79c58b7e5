"""The production entry point: `app` for gunicorn and `flask`, `celery` for Celery."""

import logging

from letter_calendar.app import create_app
from letter_calendar.billing.verifier import StoredEntitlementVerifier
from letter_calendar.config import load_production_settings
from letter_calendar.extraction.extractor import RuleBasedExtractor
from letter_calendar.notifications.gateway_notifier import GatewayNotifier
from letter_calendar.notifications.relay_mailer import RelayMailer
from letter_calendar.services import Services

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
# httpx logs the URL of each request, and PUSH_GATEWAY_URL can hold a password.
logging.getLogger("httpx").setLevel(logging.WARNING)

settings = load_production_settings()
app = create_app(
    Services(
        settings=settings,
        extractor=RuleBasedExtractor(),
        notifier=GatewayNotifier(settings.push_gateway_url, settings.apns_topic),
        mailer=RelayMailer(settings.mail_relay_url.get_secret_value(), settings.mail_sender),
        entitlement_verifier=StoredEntitlementVerifier(),
    )
)
celery = app.extensions["celery"]
