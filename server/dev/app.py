"""The development application: the real extractor, with fakes for everything outside."""

from apiflask import APIFlask
from flask_cors import CORS

from dev import account_routes, routes
from dev.fakes import FakeEntitlementVerifier, FakeMailer, FakeNotifier
from dev.settings import load_settings
from letter_calendar.app import create_app as create_product_app
from letter_calendar.extraction.extractor import RuleBasedExtractor
from letter_calendar.services import Services


def create_app() -> APIFlask:
    app = create_product_app(
        Services(
            settings=load_settings(),
            extractor=RuleBasedExtractor(),
            notifier=FakeNotifier(),
            mailer=FakeMailer(),
            entitlement_verifier=FakeEntitlementVerifier(),
        )
    )
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(account_routes.blueprint)
    # The browser preview has another origin than the API.
    CORS(app, origins=[r"^http://(127\.0\.0\.1|localhost):\d+$"], max_age=3600)
    return app
