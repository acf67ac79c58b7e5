"""Invitations and co-owners."""

from datetime import timedelta

import pytest

from letter_calendar.enums import Tier
from tests.api.support.client import (
    add_co_owner,
    collect_values,
    create_event,
    get_calendar,
    get_me,
    invite_user,
    list_calendars,
    list_events,
    list_items,
    list_reviews,
    read_error,
    read_json,
    set_tier,
)
from tests.api.support.feeds import fetch_feed
from tests.api.support.items import build_event


@pytest.fixture
def guest(create_user):
    return create_user(tier=Tier.FREE, has_calendar=False, email="guest@example.com")


def get_members_path(calendar):
    return f"/calendars/{calendar['id']}/members"


def test_event_of_a_co_owner_reaches_both_users_and_the_feed(user, calendar, guest):
    add_co_owner(user, calendar, guest)

    create_event(guest, calendar, title="Swimming")

    assert len(list_events(user)) == len(list_events(guest)) == 1
    assert "SUMMARY:Swimming" in fetch_feed(user, calendar).text


def test_co_owner_does_not_get_the_feed_url(user, calendar, guest):
    add_co_owner(user, calendar, guest)

    shared = get_calendar(guest, calendar)

    assert (shared["role"], shared["canEdit"], shared["feedUrl"]) == ("co_owner", True, None)


def test_inviting_needs_plus(user, calendar):
    set_tier(user, "free")

    response = user.post(get_members_path(calendar), {"email": "guest@example.com"})

    assert read_error(response) == (402, "plus_required")


def test_invitation_waits_for_an_account_with_that_address_in_any_case(create_user, user, calendar):
    invite_user(user, calendar, " Later@Example.COM")

    invitee = create_user(email="later@example.com")

    assert collect_values(list_items(invitee, "/invites"), "calendarName") == ["Family"]


def test_invitation_is_mailed(user, calendar, mailer, worker):
    invite_user(user, calendar, "guest@example.com")

    worker.run_queued_tasks()

    [mail] = mailer.sent
    assert mail.recipient == "guest@example.com"
    assert "Family" in mail.body


@pytest.mark.parametrize("has_accepted", [False, True])
def test_address_cannot_be_invited_twice(user, calendar, guest, has_accepted):
    member = invite_user(user, calendar, guest.email)
    if has_accepted:
        guest.post(f"/invites/{member['id']}/accept")

    response = user.post(get_members_path(calendar), {"email": guest.email.upper()})

    assert read_error(response) == (409, "already_invited")


def test_owner_cannot_invite_their_own_address(user, calendar):
    assert user.post(get_members_path(calendar), {"email": user.email}).status_code == 422


def test_declined_invitation_is_gone(user, calendar, guest):
    member = invite_user(user, calendar, guest.email)

    read_json(guest.post(f"/invites/{member['id']}/decline"))

    assert list_items(guest, "/invites") + list_items(user, get_members_path(calendar)) == []
    assert guest.post(f"/invites/{member['id']}/accept").status_code == 404


def test_withdrawn_invitation_cannot_be_accepted(user, calendar, guest):
    member = invite_user(user, calendar, guest.email)

    read_json(user.delete(f"{get_members_path(calendar)}/{member['id']}"))

    assert guest.post(f"/invites/{member['id']}/accept").status_code == 404


def test_removed_member_can_be_invited_again(user, calendar, guest):
    member = add_co_owner(user, calendar, guest)
    user.delete(f"{get_members_path(calendar)}/{member['id']}")

    add_co_owner(user, calendar, guest)

    assert len(list_calendars(guest)) == 1


def test_co_owner_can_leave(user, calendar, guest):
    add_co_owner(user, calendar, guest)
    member_id = get_calendar(guest, calendar)["memberId"]

    read_json(guest.delete(f"{get_members_path(calendar)}/{member_id}"))

    assert list_calendars(guest) == []


def test_accepting_does_not_make_the_calendar_the_default(user, calendar, guest):
    add_co_owner(user, calendar, guest)

    assert get_me(guest)["defaultCalendarId"] is None


def test_email_of_a_removed_member_stays_out_of_the_calendar(user, calendar, guest, deliver_email):
    member = add_co_owner(user, calendar, guest)
    guest.patch("/me", {"defaultCalendarId": calendar["id"]})
    user.delete(f"{get_members_path(calendar)}/{member['id']}")

    deliver_email(guest, build_event())

    assert list_events(user) + list_reviews(user) == []
    assert (len(list_reviews(guest)), get_me(guest)["defaultCalendarId"]) == (1, None)


def test_co_owner_is_read_only_from_the_moment_that_plus_expires(user, calendar, guest, clock):
    add_co_owner(user, calendar, guest)
    set_tier(user, "plus", "--until", "2027-01-12")

    clock.shift(timedelta(days=1))

    shared = get_calendar(guest, calendar)
    assert (shared["canEdit"], "Plus" in shared["readOnlyReason"]) == (False, True)


def test_co_owner_can_edit_again_when_plus_returns(user, calendar, guest):
    add_co_owner(user, calendar, guest)
    set_tier(user, "free")

    set_tier(user, "plus")

    assert create_event(guest, calendar)["canEdit"] is True


def test_email_of_a_read_only_co_owner_waits_for_them_alone(user, calendar, guest, deliver_email):
    add_co_owner(user, calendar, guest)
    guest.patch("/me", {"defaultCalendarId": calendar["id"]})
    set_tier(user, "free")

    deliver_email(guest, build_event())

    assert list_events(user) + list_reviews(user) == []
    assert collect_values(list_reviews(guest), "calendarId") == [None]


def test_invitations_are_rate_limited_with_a_message(user, calendar):
    for index in range(30):
        invite_user(user, calendar, f"guest{index}@example.com")

    response = user.post(get_members_path(calendar), {"email": "last@example.com"})

    assert read_error(response) == (429, "too_many_requests")
    assert "invitations" in response.json["message"]
