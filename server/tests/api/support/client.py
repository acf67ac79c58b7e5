"""The HTTP API as one signed-in account sees it."""

from dataclasses import dataclass
from functools import partialmethod

from flask import Flask

PASSWORD = "correct horse battery"


@dataclass
class ApiUser:
    app: Flask
    email: str
    token: str | None

    def send_request(self, method, path, json=None, *, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.app.test_client().open(
            path, method=method, json=json, headers=authorization | (headers or {}), **options
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


def read_json(response):
    """Return the body of a response that has to be successful."""
    assert response.status_code < 300, response.text
    return response.get_json(silent=True)


def read_error(response):
    return response.status_code, response.json["code"]


def list_items(user, path, **query):
    return read_json(user.get(path, query_string=query))["items"]


def get_me(user):
    return read_json(user.get("/me"))


def create_calendar(user, name="Family"):
    return read_json(user.post("/calendars", {"name": name, "color": "#2255AA"}))


def get_calendar(user, calendar):
    return read_json(user.get(f"/calendars/{calendar['id']}"))


def list_calendars(user):
    return list_items(user, "/calendars")


def create_event(user, calendar=None, **fields):
    """Create an event in `calendar`, or in the user's default calendar."""
    calendar_id = calendar["id"] if calendar else get_me(user)["defaultCalendarId"]
    defaults = {"title": "Spring concert", "start": "2027-02-03T19:00:00Z"}
    return read_json(user.post(f"/calendars/{calendar_id}/events", defaults | fields))


def get_event(user, event):
    return read_json(user.get(f"/events/{event['id']}"))


def list_events(user, **query):
    """Return the occurrences in all of the user's calendars."""
    return list_items(user, "/events", **query)


def list_reviews(user):
    return list_items(user, "/reviews")


def approve_review(user, review, **edits):
    return user.post(f"/reviews/{review['id']}/approve", edits)


def list_cards(user):
    return list_items(user, "/source-items", status="failed")


def list_source_items(user):
    return list_items(user, "/source-items")


def list_recent_outcomes(user):
    return list_items(user, "/recent-outcomes")


def invite_user(owner, calendar, email):
    return read_json(owner.post(f"/calendars/{calendar['id']}/members", {"email": email}))


def add_co_owner(owner, calendar, co_owner):
    member = invite_user(owner, calendar, co_owner.email)
    read_json(co_owner.post(f"/invites/{member['id']}/accept"))
    return member


def set_tier(user, tier, *options):
    result = user.app.test_cli_runner().invoke(
        args=["users", "set-tier", user.email, tier, *options]
    )
    assert result.exit_code == 0, result.output


def collect_values(items, key):
    return [item[key] for item in items]


def sign_in(user, **fields):
    credentials = {"email": user.email, "password": PASSWORD} | fields
    return user.app.test_client().post("/session", json=credentials)


def list_starts(user, **query):
    return collect_values(list_events(user, **query), "start")


def approve_only_review(user, **edits):
    [review] = list_reviews(user)
    return read_json(approve_review(user, review, **edits))


def approve_all_reviews(user):
    for review in list_reviews(user):
        read_json(approve_review(user, review))
