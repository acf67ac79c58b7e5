"""Every accepted item ends with exactly one outcome, whatever fails on the way."""

from contextlib import suppress
from dataclasses import replace
from datetime import timedelta

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy.exc import OperationalError

from letter_calendar.app import create_app
from letter_calendar.extraction.types import Extraction
from letter_calendar.task_queue import EMAIL_QUEUE, SCAN_QUEUE, TaskError
from tests.api.support.client import (
    ApiUser,
    collect_values,
    create_event,
    list_cards,
    list_events,
    list_source_items,
    read_json,
    sign_in,
)
from tests.api.support.feeds import fetch_feed
from tests.api.support.items import build_email, build_event, build_image, upload_files
from tests.api.support.servers import HOST, reserve_closed_port
from tests.api.support.storage import get_engine, list_media_files, listen_to_engine


class WorkerKilled(BaseException):
    """Ends a task without running its error handling, as SIGKILL does."""


@pytest.fixture
def run_recovery(clock, worker):
    """Returns a function that runs the schedule every 10 minutes for one hour."""

    def run():
        for _ in range(6):
            with suppress(WorkerKilled, TaskError):
                worker.run_periodic_tasks()
            clock.shift(timedelta(minutes=10))

    return run


@pytest.fixture
def send_failing_email(user, extractor, send_email):
    """Returns a function that sends an email whose first extractions raise `errors`."""

    def send(*errors):
        remaining_errors = list(errors)

        def read_item():
            if remaining_errors:
                raise remaining_errors.pop(0)
            return Extraction((build_event(),))

        send_email(user, build_email(extractor.register_reader(read_item)))

    return send


@pytest.fixture
def create_disconnected_user(user, services):
    """Returns a factory of the user's session on an application that lacks one service."""
    with reserve_closed_port() as port:

        def create(setting_name, scheme):
            settings = services.settings.model_copy(
                update={setting_name: f"{scheme}://{HOST}:{port}/0"}
            )
            return ApiUser(create_app(replace(services, settings=settings)), user.email, user.token)

        yield create


@pytest.mark.parametrize("error", [ValueError(), SoftTimeLimitExceeded(), WorkerKilled()], ids=repr)
def test_item_that_always_fails_becomes_a_card_after_bounded_attempts(
    user, send_failing_email, run_recovery, extractor, error
):
    send_failing_email(*[error] * 10)

    run_recovery()

    assert collect_values(list_cards(user), "errorCode") == ["unreadable"]
    assert len(extractor.contexts) <= 3


@pytest.mark.parametrize("error", [OSError(), WorkerKilled()], ids=repr)
def test_item_that_fails_once_is_filed_on_its_retry(user, send_failing_email, run_recovery, error):
    send_failing_email(error)

    run_recovery()

    assert (len(list_events(user)), list_cards(user)) == (1, [])


def test_failing_item_does_not_delay_the_next(user, send_failing_email, deliver_email):
    send_failing_email(ValueError())

    deliver_email(user, build_event("Book fair"))

    assert "Book fair" in collect_values(list_events(user), "title")


def test_item_whose_task_was_lost_is_requeued(app, user, send_failing_email, run_recovery):
    send_failing_email()
    app.extensions["redis"].flushdb()

    run_recovery()

    assert len(list_events(user)) == 1


def test_backlog_is_not_queued_again_and_again(app, user, send_failing_email, clock, worker):
    send_failing_email()

    for _ in range(10):
        clock.shift(timedelta(minutes=1))
        worker.run_task("requeue_stalled_items")

    assert app.extensions["redis"].llen(EMAIL_QUEUE) == 1


def test_task_delivered_twice_has_one_outcome(user, send_failing_email, worker):
    send_failing_email()
    task = worker.take_task(EMAIL_QUEUE)

    for _ in range(2):
        worker.run_task(*task)

    item = read_json(user.get(f"/source-items/{list_source_items(user)[0]['id']}"))
    assert collect_values(item["outcomes"], "kind") == ["added"]


def test_item_is_filed_once_after_a_database_outage_while_filing(
    app, user, send_failing_email, run_recovery
):
    outages = [OperationalError("INSERT", None, OSError("connection lost"))]

    def fail_on_insert(connection, cursor, statement, *arguments):
        if outages and statement.startswith("INSERT INTO outcomes"):
            raise outages.pop()

    send_failing_email()
    with listen_to_engine(app, "before_cursor_execute", fail_on_insert):
        run_recovery()

    assert (len(list_events(user)), list_cards(user)) == (1, [])


def test_extraction_holds_no_database_connection(app, user, extractor, send_email, worker):
    def report_connection_count():
        return Extraction((build_event(f"{get_engine(app).pool.checkedout()} connections"),))

    send_email(user, build_email(extractor.register_reader(report_connection_count)))
    worker.run_queued_tasks()

    assert collect_values(list_events(user), "title") == ["0 connections"]


def test_card_of_an_email_that_cannot_be_extracted_shows_its_text(user, send_failing_email, worker):
    send_failing_email(*[ValueError()] * 10)

    worker.run_queued_tasks()

    item = read_json(user.get(f"/source-items/{list_cards(user)[0]['id']}"))
    assert item["original"]["bodyText"].startswith("Original text")


def test_item_whose_original_is_lost_becomes_a_card(app, user, send_failing_email, worker):
    send_failing_email()
    list_media_files(app)[0].unlink()

    worker.run_queued_tasks()

    [card] = list_cards(user)
    assert user.get(f"/source-items/{card['id']}/media").status_code == 404
    assert user.get("/me/export").status_code == 200


def test_scan_does_not_wait_behind_emails(user, send_failing_email, extractor, worker):
    send_failing_email()
    image = build_image(extractor.register_events(build_event("Book fair")))

    worker.run_during(lambda: upload_files(user, image), SCAN_QUEUE)

    assert collect_values(list_events(user), "title") == ["Book fair"]


def test_file_of_an_item_that_was_never_committed_is_deleted(app, user, clock, worker):
    def fail_on_insert(connection, cursor, statement, *arguments):
        if statement.startswith("INSERT INTO source_items"):
            raise OperationalError(statement, None, OSError("connection lost"))

    with listen_to_engine(app, "before_cursor_execute", fail_on_insert):
        assert upload_files(user, build_image()).status_code == 503
    clock.shift(timedelta(hours=2))

    worker.run_periodic_tasks()

    assert list_media_files(app) == []


def test_api_and_feed_work_without_redis(create_disconnected_user, calendar):
    user = create_disconnected_user("redis_url", "redis")

    create_event(user, title="Book fair")

    assert "Book fair" in fetch_feed(user, calendar).text
    assert sign_in(user).status_code == 200
    assert read_json(user.get("/health"))["broker"] is False


def test_work_accepted_without_redis_is_done_when_it_returns(
    create_disconnected_user, calendar, mailer, run_recovery
):
    user = create_disconnected_user("redis_url", "redis")
    read_json(user.post(f"/calendars/{calendar['id']}/members", {"email": "guest@example.com"}))

    run_recovery()

    assert len(mailer.sent) == 1


def test_database_outage_is_a_503_and_not_an_expired_session(create_disconnected_user):
    user = create_disconnected_user("database_url", "postgresql")

    health = user.get("/health")

    assert user.get("/me").status_code == 503
    assert (health.status_code, health.json["database"]) == (503, False)
