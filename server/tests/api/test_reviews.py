"""The life cycle of a review item."""

from datetime import timedelta

import pytest

from letter_calendar.extraction.types import (
    ChangeKind,
    Evidence,
    EvidenceField,
    HoldReason,
    TextSpan,
)
from tests.api.support.client import (
    approve_review,
    collect_values,
    create_event,
    list_events,
    list_reviews,
    read_error,
    read_json,
)
from tests.api.support.items import build_event


@pytest.fixture
def review(user, deliver_email):
    """A new event that is held only for its missing time."""
    deliver_email(user, build_event("Disco", "2027-02-05", location="Hall"))
    return list_reviews(user)[0]


def get_review(user, review):
    return read_json(user.get(f"/reviews/{review['id']}"))


def approve_quickly(user, *reviews):
    return user.post("/reviews/quick-approve", {"reviewIds": collect_values(reviews, "id")})


def test_badge_counts_all_pending_items_on_every_page(user, deliver_email):
    deliver_email(user, *(build_event(start=f"2027-0{month}-05") for month in (2, 3, 4)))

    first_page = read_json(user.get("/reviews?limit=2"))
    last_page = read_json(user.get("/reviews", query_string={"cursor": first_page["nextCursor"]}))

    assert first_page["pendingCount"] == last_page["pendingCount"] == 3
    assert len(set(collect_values(first_page["items"] + last_page["items"], "id"))) == 3


def test_newest_item_comes_first_with_its_events_in_order(user, deliver_email):
    deliver_email(user, build_event("Old", "2027-02-01"))
    deliver_email(user, build_event("First", "2027-03-01"), build_event("Second", "2027-03-02"))

    titles = [review["proposed"]["title"] for review in list_reviews(user)]

    assert titles == ["First", "Second", "Old"]


def test_approval_publishes_the_event_with_the_edits(user, review):
    read_json(approve_review(user, review, title="School disco"))

    [event] = list_events(user)
    assert (event["title"], event["location"], event["sequence"]) == ("School disco", "Hall", 1)
    assert (get_review(user, review)["state"], list_reviews(user)) == ("approved", [])


def test_approval_can_add_the_missing_time(user, review):
    read_json(approve_review(user, review, start="2027-02-05T18:00:00Z"))

    [event] = list_events(user)
    assert (event["allDay"], event["end"]) == (False, "2027-02-05T19:00:00Z")


def test_invalid_edit_leaves_the_item_pending(user, review):
    response = approve_review(user, review, end="2027-02-01")

    assert list(response.json["fields"]) == ["end"]
    assert (list_events(user), len(list_reviews(user))) == ([], 1)


def test_rejection_discards_the_proposal(user, review):
    read_json(user.post(f"/reviews/{review['id']}/reject"))

    assert list_events(user) + list_reviews(user) == []


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_handled_item_cannot_be_approved(user, review, action):
    user.post(f"/reviews/{review['id']}/{action}", {})

    assert read_error(approve_review(user, review)) == (409, "already_handled")


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_undo_makes_the_item_pending_again(user, review, action):
    user.post(f"/reviews/{review['id']}/{action}", {})

    read_json(user.post(f"/reviews/{review['id']}/reopen"))

    assert (list_events(user), collect_values(list_reviews(user), "id")) == ([], [review["id"]])


def test_undo_of_an_approval_does_not_discard_a_later_edit(user, review):
    event_id = read_json(approve_review(user, review))["eventId"]
    user.patch(f"/events/{event_id}", {"notes": "Bring a drink"})

    response = user.post(f"/reviews/{review['id']}/reopen")

    assert (response.status_code, len(list_events(user))) == (409, 1)


def test_approved_update_cannot_be_reopened(user, deliver_email):
    create_event(user)
    deliver_email(user, build_event(start="2027-02-03 20:00"))
    [review] = list_reviews(user)
    approve_review(user, review)

    response = user.post(f"/reviews/{review['id']}/reopen")

    assert (response.status_code, len(list_events(user))) == (409, 1)


def test_item_is_pending_for_30_days(user, review, clock, worker):
    clock.shift(timedelta(days=29, hours=23))

    worker.run_periodic_tasks()

    assert len(list_reviews(user)) == 1


def test_item_expires_after_30_days_without_waiting_for_a_task(user, review, clock):
    clock.shift(timedelta(days=30, minutes=1))

    assert (list_reviews(user), get_review(user, review)["state"]) == ([], "expired")
    assert approve_review(user, review).status_code == 409


def test_approve_all_publishes_events_held_only_for_a_missing_time(user, deliver_email):
    deliver_email(user, build_event("Disco", "2027-02-05"), build_event("Fair", "2027-02-06"))

    read_json(approve_quickly(user, *list_reviews(user)))

    assert collect_values(list_events(user), "title") == ["Disco", "Fair"]


@pytest.mark.parametrize(
    "event",
    [
        pytest.param(build_event("Fair", "2027-03-06 10:00", 0.5), id="low confidence"),
        pytest.param(
            build_event("Fair", "2027-03-06", hold_reasons=(HoldReason("ambiguous", "Which?"),)),
            id="doubtful date",
        ),
        pytest.param(build_event(start="2027-02-04"), id="update"),
        pytest.param(build_event(change_kind=ChangeKind.CANCELLED), id="cancellation"),
    ],
)
def test_approve_all_does_nothing_if_one_item_has_to_be_opened(user, review, deliver_email, event):
    create_event(user)
    deliver_email(user, event)
    doubtful_review = list_reviews(user)[0]

    response = approve_quickly(user, review, doubtful_review)

    assert (doubtful_review["canQuickApprove"], response.status_code) == (False, 409)
    assert (len(list_events(user)), len(list_reviews(user))) == (1, 2)


def test_item_listed_twice_is_approved_once(user, review):
    approve_quickly(user, review, review)

    assert len(list_events(user)) == 1


def test_detail_notes_an_overlapping_event(user, deliver_email):
    create_event(user, title="Dentist", start="2027-02-03T19:30:00Z")
    create_event(user, title="Dinner", start="2027-02-03T20:00:00Z")
    deliver_email(user, build_event(confidence=0.5))

    detail = get_review(user, list_reviews(user)[0])

    assert collect_values(detail["overlappingEvents"], "title") == ["Dentist"]


def test_detail_says_where_each_field_was_read(user, deliver_email):
    evidence = Evidence(EvidenceField.TIME, TextSpan(2, 7))
    deliver_email(user, build_event(confidence=0.5, evidence=(evidence,)))

    detail = get_review(user, list_reviews(user)[0])

    assert detail["evidence"] == [{"field": "time", "span": {"start": 2, "end": 7}, "box": None}]
