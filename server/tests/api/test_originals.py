"""Who sees the original of an item, and how long it is kept."""

from datetime import timedelta

import pytest

from tests.api.support.client import (
    add_co_owner,
    approve_review,
    create_calendar,
    create_event,
    get_event,
    list_cards,
    list_events,
    list_recent_outcomes,
    list_reviews,
    list_source_items,
    read_json,
)
from tests.api.support.fakes import PAGE_PREVIEW
from tests.api.support.items import build_event
from tests.api.support.storage import list_media_files

PAST_RETENTION = timedelta(days=31)


@pytest.fixture
def co_owner(create_user, user, calendar):
    co_owner = create_user(has_calendar=False)
    add_co_owner(user, calendar, co_owner)
    return co_owner


def get_item_path(user):
    return f"/source-items/{list_source_items(user)[0]['id']}"


def can_read_original(reader, sender):
    path = get_item_path(sender)
    [status] = {reader.get(path).status_code, reader.get(f"{path}/media").status_code}
    return status == 200


def test_sender_opens_the_original_from_its_event(user, deliver_email):
    text = deliver_email(user, build_event())

    source = get_event(user, list_events(user)[0])["source"]

    assert read_json(user.get(f"/source-items/{source['id']}"))["original"]["bodyText"] == text


def test_original_is_served_as_a_download_and_never_as_a_page(user, deliver_email):
    deliver_email(user)

    response = user.get(f"{get_item_path(user)}/media")

    assert response.headers["Content-Disposition"].startswith("attachment")
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert "public" not in response.headers["Cache-Control"]


def test_scan_has_a_preview_of_each_page(user, scan_image):
    scan_image(user, build_event())

    [page] = read_json(user.get(get_item_path(user)))["original"]["pages"]

    assert user.get(page["path"]).data == PAGE_PREVIEW.jpeg
    assert user.get(f"{get_item_path(user)}/media?page=1").status_code == 404


def test_co_owner_does_not_see_the_original_of_a_filed_event(user, co_owner, deliver_email):
    deliver_email(user, build_event())

    assert get_event(co_owner, list_events(co_owner)[0])["source"] is None
    assert not can_read_original(co_owner, user)
    assert list_recent_outcomes(co_owner) == []


def test_co_owner_does_not_see_cards(user, co_owner, deliver_email):
    deliver_email(user)

    assert list_cards(co_owner) == []
    assert not can_read_original(co_owner, user)


def test_co_owner_sees_the_original_of_a_pending_review(user, co_owner, deliver_email):
    text = deliver_email(user, build_event(confidence=0.5))

    review = read_json(co_owner.get(f"/reviews/{list_reviews(co_owner)[0]['id']}"))

    assert review["original"]["bodyText"] == text
    assert can_read_original(co_owner, user)


def test_co_owner_loses_the_original_once_the_review_is_handled(user, co_owner, deliver_email):
    deliver_email(user, build_event(confidence=0.5))
    [review] = list_reviews(user)

    approve_review(user, review)

    detail = read_json(co_owner.get(f"/reviews/{review['id']}"))
    assert (detail["original"], detail["source"], detail["evidence"]) == (None, None, [])
    assert not can_read_original(co_owner, user)


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_co_owner_cannot_regain_the_original_by_reopening_what_the_sender_handled(
    user, co_owner, deliver_email, action
):
    deliver_email(user, build_event(confidence=0.5))
    [review] = list_reviews(user)
    user.post(f"/reviews/{review['id']}/{action}", {})

    co_owner.post(f"/reviews/{review['id']}/reopen")

    assert not can_read_original(co_owner, user)


def test_update_matched_in_another_calendar_is_for_the_sender_alone(
    user, calendar, co_owner, deliver_email
):
    create_event(user, calendar)
    user.patch("/me", {"defaultCalendarId": create_calendar(user, "Private")["id"]})

    deliver_email(user, build_event(start="2027-02-03 20:00"))

    [review] = list_reviews(user)
    assert (review["kind"], review["calendarId"]) == ("update", calendar["id"])
    assert list_reviews(co_owner) == []
    assert co_owner.get(f"/reviews/{review['id']}").status_code == 404
    assert not can_read_original(co_owner, user)


def test_original_that_nothing_needs_is_deleted_after_30_days(app, user, scan_image, clock, worker):
    scan_image(user, build_event())
    user.delete(f"/events/{list_events(user)[0]['id']}")
    clock.shift(PAST_RETENTION)

    worker.run_periodic_tasks()

    assert list_source_items(user) + list_media_files(app) == []


def test_original_is_kept_within_30_days(user, deliver_email, clock, worker):
    deliver_email(user)
    clock.shift(timedelta(days=29))

    worker.run_periodic_tasks()

    assert can_read_original(user, user)


@pytest.mark.parametrize("confidence", [0.95, 0.5])
def test_original_of_an_event_is_kept(user, deliver_email, clock, worker, confidence):
    deliver_email(user, build_event(confidence=confidence))
    for review in list_reviews(user):
        approve_review(user, review)
    clock.shift(PAST_RETENTION)

    worker.run_periodic_tasks()

    source = get_event(user, list_events(user)[0])["source"]
    assert user.get(f"/source-items/{source['id']}/media").status_code == 200
