"""What the preview's panel and the acceptance checks use. The OpenAPI file leaves it out."""

import smtplib
from typing import Any

from apiflask import APIBlueprint
from flask import abort

from dev.fakes import list_records
from dev.samples import SAMPLES, build_message
from letter_calendar.accounts.authentication import authentication, get_session, get_user
from letter_calendar.accounts.views import build_inbound_address
from letter_calendar.services import get_settings

blueprint = APIBlueprint("dev", __name__, enable_openapi=False, url_prefix="/dev")


@blueprint.get("/samples")
def list_samples() -> dict[str, Any]:
    return {"items": [{"name": name, "label": sample.label} for name, sample in SAMPLES.items()]}


@blueprint.post("/samples/<name>")
@blueprint.auth_required(authentication)
def send_sample(name: str) -> tuple[str, int]:
    user, settings = get_user(), get_settings()
    message = build_message(SAMPLES.get(name) or abort(404), user.zone)
    with smtplib.SMTP(settings.smtp_host, settings.smtp_port) as connection:
        connection.send_message(message, user.email, [build_inbound_address(user)])
    return "", 204


@blueprint.get("/pushes")
@blueprint.auth_required(authentication)
def list_pushes() -> dict[str, Any]:
    pushes = list_records(f"dev:pushes:{get_session().push_token}")
    return {
        "items": [
            {"reviewId": push["review_id"], "title": push["title"], "body": push["body"]}
            for push in pushes
        ]
    }


@blueprint.get("/mails/<recipient>")
def list_mails(recipient: str) -> dict[str, Any]:
    return {"items": list_records(f"dev:mails:{recipient}")}
