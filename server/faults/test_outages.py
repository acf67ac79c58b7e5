"""One service is down, and everything that does not need it keeps working."""

import httpx

from harness.items import LOCATION, build_event_email
from harness.processes import wait_until


def wait_for_failed_attempt(deployment, table_name):
    from_clause = f"{table_name} WHERE attempt_count > 0"
    wait_until(lambda: deployment.count_rows(from_clause), f"a send from {table_name} has failed")


def wait_for_empty_table(deployment, table_name):
    wait_until(lambda: deployment.count_rows(table_name) == 0, f"{table_name} is empty")


def test_push_is_sent_once_when_the_gateway_returns(deployment, account):
    account.client.put("/me/push-token", json={"token": "device-1"}).raise_for_status()
    deployment.push_gateway.stop()
    account.send_email(build_event_email(0, has_time=False))
    wait_for_failed_attempt(deployment, "pending_pushes")
    [review] = account.get_json("/reviews")["items"]

    deployment.push_gateway.start()
    wait_for_empty_table(deployment, "pending_pushes")

    pushes = deployment.push_gateway.notifications
    assert [push["data"]["reviewId"] for push in pushes] == [review["id"]]


def test_invitation_is_sent_once_when_the_relay_returns(deployment, account):
    deployment.mail_relay.stop()
    members_path = f"/calendars/{account.calendar.id}/members"
    account.client.post(members_path, json={"email": "sam@example.com"}).raise_for_status()
    wait_for_failed_attempt(deployment, "pending_mails")

    deployment.mail_relay.start()
    wait_for_empty_table(deployment, "pending_mails")

    assert [message["To"] for message in deployment.mail_relay.messages] == ["sam@example.com"]


def test_api_and_smtp_work_without_redis(deployment, account):
    deployment.redis.kill()

    account.send_email(build_event_email(0))

    health = account.get_json("/health")
    assert (health["broker"], health["oldestUnprocessedSeconds"] > 0) == (False, True)
    assert account.client.get(account.feed_path).status_code == httpx.codes.OK
    assert account.client.get("/me/export").status_code == httpx.codes.OK


def test_api_answers_503_until_postgresql_returns(deployment, account):
    deployment.postgresql.kill()
    outage_statuses = {account.client.get(path).status_code for path in ("/me", "/health")}

    deployment.postgresql.start()

    assert outage_statuses == {httpx.codes.SERVICE_UNAVAILABLE}
    assert account.client.get("/me").status_code == httpx.codes.OK


def test_logs_of_unexpected_errors_hold_no_secret(deployment, account):
    deployment.run_sql("ALTER TABLE events ADD CONSTRAINT always_fails CHECK (false)")
    account.send_email(build_event_email(0))
    wait_until(lambda: "always_fails" in deployment.worker.log_path.read_text(), "filing fails")
    deployment.run_sql("ALTER TABLE events RENAME TO missing_events")

    statuses = {account.client.get(path).status_code for path in (account.feed_path, "/events")}

    assert statuses == {httpx.codes.INTERNAL_SERVER_ERROR}
    processes = (deployment.api, deployment.smtp, deployment.worker)
    logs = "".join(process.log_path.read_text() for process in processes)
    session_token = account.client.headers["Authorization"].removeprefix("Bearer ")
    secrets = (account.calendar.feed_token, account.user.inbound_name, session_token, LOCATION)
    assert [secret for secret in secrets if secret in logs] == []
