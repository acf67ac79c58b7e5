"""Generated requests find no server error and no response outside openapi.json."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from letter_calendar.ingestion import scans
from tests.api.support.client import create_event, invite_user, list_reviews
from tests.api.support.items import build_event

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
schema.config.phases.coverage.enabled = False


@pytest.fixture
def path_parameters(user, calendar, deliver_email, monkeypatch):
    """Existing resources, so that generated requests get past the 404."""
    monkeypatch.setattr(scans, "RESULT_TIMEOUT_SECONDS", 0)
    deliver_email(user, build_event("Disco", "2027-02-05"))
    [review] = list_reviews(user)
    return {
        "calendar_id": calendar["id"],
        "event_id": create_event(user, rrule="FREQ=WEEKLY;COUNT=3")["id"],
        "review_id": review["id"],
        "source_item_id": review["sourceItemId"],
        "member_id": invite_user(user, calendar, "guest@example.com")["id"],
    }


@schema.parametrize()
@settings(
    max_examples=12,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_document(case, app, user, path_parameters):
    for name in path_parameters.keys() & (case.path_parameters or {}).keys():
        case.path_parameters[name] = path_parameters[name]

    response = case.call(app=app, headers={"Authorization": f"Bearer {user.token}"})

    case.validate_response(response, checks=CHECKS)
