"""Which pushes and mails are sent, and what happens when a send fails."""

from datetime import timedelta

import pytest

from letter_calendar.services import DeliveryError, RecipientRefusedError
from tests.api.support.client import (
    ApiUser,
    add_co_owner,
    approve_review,
    collect_values,
    create_calendar,
    create_event,
    invite_user,
    list_reviews,
    read_json,
    sign_in,
)
from tests.api.support.items import build_event

HELD_EVENT = build_event("Disco", "2027-02-05")


def register_device(user, token):
    read_json(user.put("/me/push-token", {"token": token}))


def list_tokens(notifier):
    return sorted(push.token for push in notifier.sent)


@pytest.fixture(autouse=True)
def phone(user):
    register_device(user, "phone")


@pytest.fixture
def run_retries(clock, worker):
    def run(delay=timedelta(minutes=20)):
        clock.shift(delay)
        worker.run_periodic_tasks()

    return run


def test_each_new_review_item_is_pushed_once(user, deliver_email, notifier, run_retries):
    deliver_email(user, HELD_EVENT, build_event("Fair", "2027-02-06"), build_event())
    deliver_email(user, HELD_EVENT)

    run_retries()

    review_ids = [push.review_id for push in notifier.sent]
    assert sorted(review_ids) == sorted(collect_values(list_reviews(user), "id"))


def test_nothing_is_pushed_when_notifications_are_off(user, deliver_email, notifier):
    user.patch("/me", {"notificationsOn": False})

    deliver_email(user, HELD_EVENT)

    assert notifier.sent == []


def test_each_signed_in_device_gets_the_push(user, deliver_email, notifier):
    register_device(ApiUser(user.app, user.email, read_json(sign_in(user))["token"]), "tablet")

    deliver_email(user, HELD_EVENT)

    assert list_tokens(notifier) == ["phone", "tablet"]


def test_registering_the_same_token_again_keeps_it(user, deliver_email, notifier):
    register_device(user, "phone")

    deliver_email(user, HELD_EVENT)

    assert list_tokens(notifier) == ["phone"]


def test_signing_out_stops_the_pushes(user, deliver_email, notifier):
    other_session = ApiUser(user.app, user.email, read_json(sign_in(user))["token"])
    user.delete("/session")

    deliver_email(other_session, HELD_EVENT)

    assert notifier.sent == []


def test_device_gets_no_push_of_its_previous_account(create_user, user, deliver_email, notifier):
    register_device(create_user(), "phone")

    deliver_email(user, HELD_EVENT)

    assert notifier.sent == []


@pytest.mark.parametrize(
    ("is_aimed_at_shared_calendar", "tokens"), [(True, ["partner", "phone"]), (False, ["phone"])]
)
def test_co_owner_is_pushed_only_what_they_can_review(
    create_user, user, calendar, deliver_email, notifier, is_aimed_at_shared_calendar, tokens
):
    co_owner = create_user()
    add_co_owner(user, calendar, co_owner)
    register_device(co_owner, "partner")
    create_event(user, calendar)
    if not is_aimed_at_shared_calendar:
        user.patch("/me", {"defaultCalendarId": create_calendar(user, "Private")["id"]})

    deliver_email(user, build_event(start="2027-02-03 20:00"))

    assert list_tokens(notifier) == tokens


@pytest.mark.parametrize("error", [DeliveryError("status_code=502"), RuntimeError("unexpected")])
def test_failed_push_blocks_nothing_and_is_retried(
    user, deliver_email, notifier, run_retries, error
):
    notifier.error = error
    deliver_email(user, HELD_EVENT)
    assert len(list_reviews(user)) == 1
    notifier.error = None

    run_retries()

    assert list_tokens(notifier) == ["phone"]


def test_retry_is_dropped_once_the_item_is_handled(user, deliver_email, notifier, run_retries):
    notifier.error = DeliveryError("status_code=502")
    deliver_email(user, HELD_EVENT)
    approve_review(user, *list_reviews(user))
    notifier.error = None

    run_retries()

    assert notifier.sent == []


def test_retry_is_dropped_for_a_member_removed_meanwhile(
    create_user, user, calendar, deliver_email, notifier, run_retries
):
    co_owner = create_user()
    member = add_co_owner(user, calendar, co_owner)
    register_device(co_owner, "partner")
    notifier.error = DeliveryError("status_code=502")
    deliver_email(user, HELD_EVENT)
    user.delete(f"/calendars/{calendar['id']}/members/{member['id']}")
    notifier.error = None

    run_retries()

    assert list_tokens(notifier) == ["phone"]


def test_refused_device_token_is_not_used_again(user, deliver_email, notifier, run_retries):
    notifier.error = RecipientRefusedError("Unregistered")
    deliver_email(user, HELD_EVENT)
    notifier.error = None

    deliver_email(user, build_event("Fair", "2027-03-06"))
    run_retries()

    assert notifier.sent == []


@pytest.mark.parametrize(
    ("error", "outage", "mail_count"),
    [
        pytest.param(DeliveryError("relay down"), timedelta(hours=5), 1, id="short outage"),
        pytest.param(DeliveryError("relay down"), timedelta(days=4), 0, id="long outage"),
        pytest.param(RecipientRefusedError("550"), timedelta(hours=1), 0, id="refused address"),
    ],
)
def test_mail_is_retried_while_that_can_help(
    user, calendar, mailer, worker, run_retries, error, outage, mail_count
):
    mailer.error = error
    invite_user(user, calendar, "guest@example.com")
    worker.run_queued_tasks()
    run_retries(outage)
    mailer.error = None

    run_retries()
    run_retries()

    assert len(mailer.sent) == mail_count
