"""Who may call each route. Every resource belongs to the owner's shared calendar."""

import json
from io import BytesIO
from pathlib import Path

import pytest

from tests.api.support.client import (
    add_co_owner,
    create_event,
    invite_user,
    list_items,
    list_reviews,
    set_tier,
)
from tests.api.support.items import build_event, build_image

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OK = "2xx"
ROLES = ("owner", "co_owner", "read_only_co_owner", "invitee", "removed_member", "stranger")

MEMBERS = (OK, OK, OK, 404, 404, 404)
EDITORS = (OK, OK, 403, 404, 404, 404)
OWNER = (OK, 403, 403, 404, 404, 404)
SENDER = (OK, 404, 404, 404, 404, 404)
INVITEE = (404, 404, 404, OK, 404, 404)
ANY_ACCOUNT = (OK,) * len(ROLES)

# The expected status for each of ROLES. A route that deletes a resource follows its other uses.
STATUSES_BY_ROUTE = {
    "GET /me": ANY_ACCOUNT,
    "PATCH /me": EDITORS,
    "PUT /me/push-token": ANY_ACCOUNT,
    "POST /me/inbound-address": ANY_ACCOUNT,
    "GET /me/export": ANY_ACCOUNT,
    "GET /timezones": ANY_ACCOUNT,
    "POST /entitlement/refresh": ANY_ACCOUNT,
    "GET /calendars": ANY_ACCOUNT,
    "GET /events": ANY_ACCOUNT,
    "GET /invites": ANY_ACCOUNT,
    "GET /reviews": ANY_ACCOUNT,
    "GET /source-items": ANY_ACCOUNT,
    "GET /recent-outcomes": ANY_ACCOUNT,
    "POST /calendars": ANY_ACCOUNT,
    "GET /calendars/{calendar_id}": MEMBERS,
    "PATCH /calendars/{calendar_id}": OWNER,
    "POST /calendars/{calendar_id}/activate": OWNER,
    "POST /calendars/{calendar_id}/feed-token": OWNER,
    "GET /calendars/{calendar_id}/events": MEMBERS,
    "POST /calendars/{calendar_id}/events": EDITORS,
    "GET /events/{event_id}": MEMBERS,
    "PATCH /events/{event_id}": EDITORS,
    "DELETE /events/{event_id}": EDITORS,
    "POST /scan": EDITORS,
    "GET /source-items/{source_item_id}": MEMBERS,
    "GET /source-items/{source_item_id}/media": MEMBERS,
    "GET /reviews/{review_id}": MEMBERS,
    "POST /reviews/{review_id}/reject": EDITORS,
    "POST /reviews/{review_id}/reopen": EDITORS,
    "POST /reviews/{review_id}/approve": EDITORS,
    "POST /reviews/quick-approve": EDITORS,
    "POST /source-items/{source_item_id}/dismiss": SENDER,
    "POST /source-items/{source_item_id}/undo": SENDER,
    "GET /calendars/{calendar_id}/members": OWNER,
    "POST /calendars/{calendar_id}/members": OWNER,
    "DELETE /calendars/{calendar_id}/members/{member_id}": OWNER,
    "POST /invites/{invite_id}/decline": INVITEE,
    "POST /invites/{invite_id}/accept": INVITEE,
    "DELETE /calendars/{calendar_id}": OWNER,
    "DELETE /session": ANY_ACCOUNT,
    "DELETE /me": ANY_ACCOUNT,
}
PUBLIC_ROUTES = {
    "POST /session",
    "POST /session/provider",
    "GET /config",
    "GET /feed/{feed_token}.ics",
    "GET /health",
}
OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


# Each of these ends what another route needs, so it gets resources of its own.
ISOLATED_ROUTES = (
    "POST /reviews/quick-approve",
    "POST /invites/{invite_id}/accept",
    "POST /invites/{invite_id}/decline",
    "DELETE /session",
    "DELETE /me",
)


@pytest.fixture(params=ROLES)
def role(request):
    return request.param


@pytest.fixture
def caller(role, create_user, user, calendar, send_request):
    if role == "owner":
        return user
    caller = create_user(has_calendar=False, email=f"{role}@example.com")
    if role in ("co_owner", "read_only_co_owner", "removed_member"):
        member = add_co_owner(user, calendar, caller)
    if role == "read_only_co_owner":
        set_tier(user, "free")
    if role == "removed_member":
        user.delete(f"/calendars/{calendar['id']}/members/{member['id']}")
    return caller


@pytest.fixture
def send_request(user, calendar, deliver_email, worker):
    """Returns a function that sends a valid request for a route, as a given caller."""
    deliver_email(user, build_event("Disco", "2027-02-05"))
    [review] = list_reviews(user)
    invite = invite_user(user, calendar, "invitee@example.com")
    ids = {
        "calendar_id": calendar["id"],
        "event_id": create_event(user)["id"],
        "review_id": review["id"],
        "source_item_id": review["sourceItemId"],
        "member_id": invite["id"],
        "invite_id": invite["id"],
    }
    body = {
        "name": "School",
        "color": "#112233",
        "title": "Book fair",
        "start": "2027-03-01",
        "email": "guest@example.com",
        "token": "device",
        "defaultCalendarId": calendar["id"],
        "reviewIds": [review["id"]],
    }

    def send(caller, route):
        method, path = route.format(**ids).split()
        if path == "/scan":
            form = {"file": (BytesIO(build_image()), "flyer"), "calendarId": calendar["id"]}
            return worker.run_during(lambda: caller.post(path, data=form))
        return caller.send_request(method, path, body)

    return send


def test_matrix_has_every_route():
    assert STATUSES_BY_ROUTE.keys() | PUBLIC_ROUTES == OPERATIONS_BY_ROUTE.keys()


def test_openapi_document_says_which_routes_need_a_token():
    routes = {route for route, operation in OPERATIONS_BY_ROUTE.items() if "security" in operation}

    assert routes == STATUSES_BY_ROUTE.keys()


def test_private_routes_refuse_a_request_without_a_token(anonymous_user, send_request):
    statuses = {
        route: send_request(anonymous_user, route).status_code for route in STATUSES_BY_ROUTE
    }

    assert statuses == dict.fromkeys(STATUSES_BY_ROUTE, 401)


@pytest.mark.parametrize(
    "routes",
    [
        pytest.param(
            [route for route in STATUSES_BY_ROUTE if route not in ISOLATED_ROUTES], id="all"
        ),
        *(pytest.param([route], id=route) for route in ISOLATED_ROUTES),
    ],
)
def test_role_gets_the_status_in_the_matrix(role, caller, send_request, routes):
    statuses = {route: send_request(caller, route).status_code for route in routes}

    assert {route: OK if status < 300 else status for route, status in statuses.items()} == {
        route: STATUSES_BY_ROUTE[route][ROLES.index(role)] for route in routes
    }


@pytest.mark.parametrize("role", ["invitee", "removed_member", "stranger"])
def test_lists_of_an_outsider_are_empty(caller):
    paths = ("/calendars", "/events", "/reviews", "/source-items", "/recent-outcomes")

    assert [item for path in paths for item in list_items(caller, path)] == []
