"""What an operator relies on: commands, settings, health, logs and the number of queries."""

import logging
from datetime import timedelta

import pytest

from letter_calendar.config import ProductionSettings, load_production_settings
from tests.api.support.client import (
    PASSWORD,
    ApiUser,
    add_co_owner,
    create_calendar,
    create_event,
    get_me,
    read_error,
    read_json,
    set_tier,
    sign_in,
)
from tests.api.support.feeds import fetch_feed
from tests.api.support.items import build_email, build_event
from tests.api.support.storage import listen_to_engine

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://database.example/calendar",
    "REDIS_URL": "redis://redis.example/0",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://calendar.example/",
    "INBOUND_DOMAIN": "in.calendar.example",
    "MAIL_RELAY_URL": "smtp+starttls://app:hunter2@relay.example",
    "MAIL_SENDER": "hello@calendar.example",
}


def run_command(app, command_line):
    return app.test_cli_runner().invoke(args=command_line)


@pytest.fixture
def set_environment(monkeypatch):
    def set_variables(variables):
        for name in ProductionSettings.model_fields:
            monkeypatch.setenv(name.upper(), variables.get(name.upper(), ""))

    return set_variables


def test_created_account_can_sign_in(app):
    run_command(app, f"users create Dana@Example.com --password '{PASSWORD}' --timezone Asia/Tokyo")

    user = ApiUser(app, "dana@example.com", token=None)
    user.token = read_json(sign_in(user))["token"]
    assert (get_me(user)["tier"], get_me(user)["timezone"]) == ("free", "Asia/Tokyo")


@pytest.mark.parametrize(
    ("command_line", "cause"),
    [
        ("users create DANA@example.com --password secret-words", "exists"),
        ("users create nonsense --password secret-words", "email='nonsense'"),
        ("users create a@example.com --password secret-words --timezone Mars", "timezone='Mars'"),
        ("users set-tier b@example.com plus", "b@example.com"),
        ("users set-tier dana@example.com plus --until 2020-01-01", "until"),
        ("users set-tier dana@example.com free --until 2030-01-01", "until"),
    ],
)
def test_command_names_the_cause_of_its_failure(app, create_user, command_line, cause):
    create_user(email="dana@example.com")

    result = run_command(app, command_line)

    assert (result.exit_code != 0, cause in result.output) == (True, True)


def test_unverified_sign_up_does_not_block_creating_the_account(app, create_user):
    user = create_user(verified_at=None, has_calendar=False)

    run_command(app, f"users create {user.email} --password secret-words")

    assert sign_in(user, password="secret-words").status_code == 200


def test_set_tier_stores_the_end_of_plus(user):
    set_tier(user, "plus", "--until", "2027-06-01")

    assert get_me(user)["plusExpiresAt"] == "2027-06-01T00:00:00Z"


def test_production_needs_only_the_documented_settings(set_environment):
    set_environment(PRODUCTION_ENVIRONMENT)

    assert load_production_settings().public_url == "https://calendar.example"


def test_production_names_each_missing_setting(set_environment):
    set_environment({})

    with pytest.raises(SystemExit) as failure:
        load_production_settings()

    assert [name for name in PRODUCTION_ENVIRONMENT if name not in str(failure.value)] == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("MAIL_RELAY_URL", "http://app:hunter2@relay.example"),
        ("DATABASE_URL", "hunter2"),
        ("REDIS_URL", "hunter2"),
        ("PUSH_GATEWAY_URL", "hunter2"),
    ],
)
def test_production_names_an_invalid_setting_without_its_value(set_environment, name, value):
    set_environment(PRODUCTION_ENVIRONMENT | {name: value})

    with pytest.raises(SystemExit, match=name) as failure:
        load_production_settings()

    assert "hunter2" not in str(failure.value)


def test_health_of_an_idle_server(anonymous_user):
    health = read_json(anonymous_user.get("/health"))

    assert health == {"database": True, "broker": True, "oldestUnprocessedSeconds": None}


def test_health_reports_the_age_of_the_oldest_unprocessed_item(user, send_email, clock):
    send_email(user, build_email("Hello"))

    clock.shift(timedelta(hours=1))

    assert user.get("/health").json["oldestUnprocessedSeconds"] == pytest.approx(3600, abs=60)


@pytest.mark.parametrize(
    ("method", "path", "options", "status"),
    [
        ("GET", "/unknown", {}, 404),
        ("PUT", "/calendars", {}, 405),
        ("POST", "/calendars", {"data": "{", "content_type": "application/json"}, 400),
        ("POST", "/calendars", {"json": ["Family"]}, 422),
        ("POST", "/calendars", {"data": "[" * 100_000, "content_type": "application/json"}, 400),
        ("POST", "/calendars", {"json": {"name": "x" * 300_000}}, 413),
    ],
)
def test_every_error_has_a_code_and_a_message(user, method, path, options, status):
    response = user.send_request(method, path, **options)

    assert read_error(response)[0] == status
    assert response.json["message"]


def test_logs_hold_no_secret_or_message_body(
    app, user, calendar, extractor, send_email, worker, caplog
):
    def fail_with_the_body():
        raise ValueError(f"cannot parse {body!r}")

    def fail_on_events(connection, cursor, statement, *arguments):
        if "events" in statement:
            raise RuntimeError(body)

    caplog.set_level(logging.INFO)
    body = extractor.register_reader(fail_with_the_body)
    send_email(user, build_email(body))
    worker.run_queued_tasks()
    with listen_to_engine(app, "before_cursor_execute", fail_on_events):
        assert fetch_feed(user, calendar).status_code == 500
        assert user.get("/events").status_code == 500

    feed_token = calendar["feedUrl"].rpartition("/")[2]
    secrets = [body, user.token, feed_token, get_me(user)["inboundAddress"]]
    assert "ValueError" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def count_queries(user, path):
    statements = []
    with listen_to_engine(user.app, "before_cursor_execute", lambda *_: statements.append(1)):
        assert user.get(path).status_code == 200
    return len(statements)


def test_number_of_queries_does_not_grow_with_the_data(create_user, user, calendar, deliver_email):
    def add_data(month):
        owner = create_user()
        add_co_owner(owner, create_calendar(owner, "Shared"), user)
        series = create_event(user, start=f"2027-{month}-03T19:00:00Z", rrule="FREQ=DAILY;COUNT=2")
        user.patch(f"/events/{series['id']}?occurrenceDate=2027-{month}-04", {"notes": "Moved"})
        deliver_email(
            user,
            build_event(start=f"2027-{month}-03 21:00"),
            build_event("Book fair", f"2027-{month}-10 10:00"),
            build_event("Disco", f"2027-{month}-20"),
        )

    paths = [
        *("/calendars", "/events", "/events?q=concert", "/reviews", "/recent-outcomes"),
        *("/source-items", f"/calendars/{calendar['id']}/events", calendar["feedUrl"]),
    ]
    add_data("02")
    expected_counts = {path: count_queries(user, path) for path in paths}

    for month in ("03", "04", "05"):
        add_data(month)

    assert {path: count_queries(user, path) for path in paths} == expected_counts
