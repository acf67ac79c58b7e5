"""Simultaneous requests, in real threads on separate database connections."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest

from letter_calendar.enums import Tier
from letter_calendar.extraction.types import Extraction
from letter_calendar.task_queue import EMAIL_QUEUE
from tests.api.support.client import (
    add_co_owner,
    approve_review,
    collect_values,
    create_calendar,
    create_event,
    get_event,
    get_me,
    list_calendars,
    list_cards,
    list_events,
    list_reviews,
    list_source_items,
    set_tier,
)
from tests.api.support.fakes import PAGE_PREVIEW
from tests.api.support.items import build_email, build_event, build_image, upload_files
from tests.api.support.storage import count_rows, list_media_files


def run_simultaneously(*functions):
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


def run_in_thread(function, *args):
    """In the thread of a task, a request would share the task's database session."""
    run_simultaneously(partial(function, *args))


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


@pytest.fixture
def co_owner(create_user, user, calendar):
    co_owner = create_user(has_calendar=False)
    add_co_owner(user, calendar, co_owner)
    co_owner.patch("/me", {"defaultCalendarId": calendar["id"]})
    return co_owner


def test_40_emails_to_a_free_account_process_exactly_25(create_user, send_email):
    user = create_user(tier=Tier.FREE)

    run_simultaneously(*(partial(send_email, user, build_email("Hello")) for _ in range(40)))

    statuses = Counter(collect_values(list_source_items(user), "status"))
    assert (statuses, get_me(user)["emailsProcessed"]) == ({"processing": 25, "failed": 15}, 25)


def test_deliveries_of_one_message_are_stored_and_counted_once(user, send_email):
    run_simultaneously(*[partial(send_email, user, build_email("Hello"))] * 8)

    assert (len(list_source_items(user)), get_me(user)["emailsProcessed"]) == (1, 1)


def test_creates_leave_one_free_calendar(create_user):
    user = create_user(tier=Tier.FREE, has_calendar=False)
    create = partial(user.post, "/calendars", {"name": "Family", "color": "#112233"})

    responses = run_simultaneously(*[create] * 8)

    assert (count_statuses(responses), len(list_calendars(user))) == ({201: 1, 402: 7}, 1)


def test_activations_leave_one_free_calendar_active(user):
    paths = [f"/calendars/{create_calendar(user)['id']}/activate" for _ in range(6)]
    set_tier(user, "free")

    run_simultaneously(*(partial(user.post, path) for path in paths))

    assert collect_values(list_calendars(user), "status").count("active") == 1


def test_approvals_make_one_event(user, co_owner, deliver_email):
    deliver_email(user, build_event(confidence=0.5))
    [review] = list_reviews(user)

    responses = run_simultaneously(
        *(partial(approve_review, reviewer, review) for reviewer in [user, co_owner] * 3)
    )

    assert (count_statuses(responses), len(list_events(user))) == ({200: 1, 409: 5}, 1)


def test_retries_of_an_upload_make_one_event(user, extractor, worker):
    image = build_image(extractor.register_events(build_event()))
    upload = partial(upload_files, user, image, idempotency_key="key-1")

    responses = worker.run_during(lambda: run_simultaneously(*[upload] * 5))

    assert {response.json["eventId"] for response in responses} == {list_events(user)[0]["id"]}
    assert len(list_source_items(user)) == 1


def test_only_one_of_the_editors_of_a_version_succeeds(user, co_owner):
    event = create_event(user)
    edits = [
        partial(editor.patch, f"/events/{event['id']}", {"title": f"Edit {index}", "sequence": 0})
        for index, editor in enumerate([user, co_owner] * 3)
    ]

    responses = run_simultaneously(*edits)

    [accepted] = [response.json for response in responses if response.status_code == 200]
    assert count_statuses(responses) == {200: 1, 409: 5}
    assert get_event(user, event)["title"] == accepted["title"]


def test_edits_of_different_fields_are_all_kept(user, co_owner):
    event = create_event(user)
    changes = {"title": "Fair", "location": "Hall", "notes": "Cash only", "alertMinutes": 5}

    run_simultaneously(
        *(
            partial(editor.patch, f"/events/{event['id']}", {name: changes[name]})
            for editor, name in zip([user, co_owner] * 2, changes, strict=True)
        )
    )

    assert get_event(user, event).items() >= (changes | {"sequence": 4}).items()


def test_newsletter_forwarded_by_both_parents_is_filed_once(
    user, co_owner, extractor, send_email, worker
):
    for parent in [user, co_owner] * 2:
        send_email(parent, build_email(extractor.register_events(build_event())))
    tasks = [worker.take_task(EMAIL_QUEUE) for _ in range(4)]

    run_simultaneously(*(partial(worker.run_task, *task) for task in tasks))

    assert (len(list_events(user)), list_reviews(user)) == (1, [])


def test_workers_with_the_same_task_extract_once(user, extractor, send_email, worker):
    send_email(user, build_email(extractor.register_events(build_event())))

    run_simultaneously(*[partial(worker.run_task, *worker.take_task(EMAIL_QUEUE))] * 4)

    assert (len(extractor.contexts), len(list_events(user))) == (1, 1)


def test_invitations_of_one_address_make_one_member(user, calendar):
    invite = partial(user.post, f"/calendars/{calendar['id']}/members", {"email": "a@example.com"})

    assert count_statuses(run_simultaneously(*[invite] * 4)) == {201: 1, 409: 3}


def test_mutual_co_owners_do_not_deadlock(create_user):
    users = [create_user(), create_user()]
    calendars = [list_calendars(each)[0] for each in users]
    add_co_owner(users[0], calendars[0], users[1])
    add_co_owner(users[1], calendars[1], users[0])
    requests = [partial(each.delete, "/me") for each in users]
    for each, source, target in zip(users, calendars, reversed(calendars), strict=True):
        path = f"/events/{create_event(each, source)['id']}"
        requests += [
            partial(each.patch, path, {"calendarId": target["id"]}),
            partial(each.patch, "/me", {"defaultCalendarId": target["id"]}),
            partial(each.delete, f"/calendars/{source['id']}"),
        ]

    assert max(count_statuses(run_simultaneously(*requests))) < 500


def test_calendar_deleted_during_extraction_loses_no_event(
    user, calendar, extractor, send_email, worker
):
    def delete_calendar_and_read():
        run_in_thread(user.delete, f"/calendars/{calendar['id']}")
        return Extraction((build_event(),))

    send_email(user, build_email(extractor.register_reader(delete_calendar_and_read)))
    worker.run_queued_tasks()

    assert collect_values(list_reviews(user), "calendarId") == [None]
    assert list_cards(user) == []


def test_scan_for_a_deleted_calendar_is_not_filed_in_another(user, extractor, worker):
    private = create_calendar(user, "Private")

    def delete_calendar_and_read():
        run_in_thread(user.delete, f"/calendars/{private['id']}")
        return Extraction((build_event(),))

    image = build_image(extractor.register_reader(delete_calendar_and_read))
    worker.run_during(lambda: upload_files(user, image, calendar=private))

    assert (list_events(user), collect_values(list_reviews(user), "calendarId")) == ([], [None])


def test_account_deleted_during_extraction_leaves_no_row_or_file(
    app, user, extractor, send_email, worker
):
    def delete_account_and_read():
        run_in_thread(user.delete, "/me")
        worker.run_queued_tasks()
        return Extraction((build_event(),), pages=(PAGE_PREVIEW,))

    send_email(user, build_email(extractor.register_reader(delete_account_and_read)))
    worker.run_queued_tasks()

    assert (count_rows(app), list_media_files(app)) == ({}, [])
