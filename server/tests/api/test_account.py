"""Settings, export and deletion of an account."""

import json
import smtplib
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.api.support.client import (
    add_co_owner,
    collect_values,
    create_calendar,
    create_event,
    get_me,
    invite_user,
    list_calendars,
    list_events,
    list_items,
    list_reviews,
    read_error,
    read_json,
    sign_in,
)
from tests.api.support.items import SENDER, build_email, build_event
from tests.api.support.servers import connect_smtp
from tests.api.support.storage import count_rows, list_media_files


def read_export(user):
    archive = ZipFile(BytesIO(user.get("/me/export").data))
    return {name: archive.read(name) for name in archive.namelist()}


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Dana"},
        {"notificationsOn": False},
        {"timezone": "Asia/Tokyo"},
        {"locale": "en-US"},
    ],
    ids=str,
)
def test_changing_one_setting_leaves_the_others(user, changes):
    expected = get_me(user) | changes

    actual = read_json(user.patch("/me", changes))

    assert actual | {"dateOrder": None} == expected | {"dateOrder": None}


@pytest.mark.parametrize(("locale", "order"), [("en-US", "month_first"), ("en-AU", "day_first")])
def test_date_order_follows_the_locale(user, locale, order):
    assert read_json(user.patch("/me", {"locale": locale}))["dateOrder"] == order


@pytest.mark.parametrize("changes", [{"timezone": "../etc"}, {"locale": "zz-ZZ"}], ids=str)
def test_invalid_setting_is_reported_by_field(user, changes):
    assert user.patch("/me", changes).json["fields"].keys() == changes.keys()


def test_calendar_of_a_stranger_cannot_be_the_default(create_user, calendar):
    response = create_user().patch("/me", {"defaultCalendarId": calendar["id"]})

    assert response.status_code == 404


def test_reset_inbound_address_refuses_mail(user, smtp_port):
    old_address = get_me(user)["inboundAddress"]

    read_json(user.post("/me/inbound-address"))

    with connect_smtp(smtp_port) as connection, pytest.raises(smtplib.SMTPRecipientsRefused):
        connection.sendmail(SENDER, [old_address], build_email("Hello"))


def test_export_has_the_events_and_originals(user, deliver_email):
    text = deliver_email(user, build_event("Book fair"))

    files = read_export(user)

    assert any(b"SUMMARY:Book fair" in files[name] for name in files if name.endswith(".ics"))
    assert any(text.encode() in files[name] for name in files if name.endswith(".eml"))
    assert json.loads(files["account.json"])


def test_export_keeps_calendars_with_the_same_or_a_path_like_name(user):
    for name in ("Family", "../Family"):
        create_calendar(user, name)

    names = [name for name in read_export(user) if name.endswith(".ics")]

    assert len(names) == 3
    assert not any(".." in name.split("/") for name in names)


def test_export_has_no_original_of_another_member(create_user, user, calendar, deliver_email):
    co_owner = create_user()
    add_co_owner(user, calendar, co_owner)
    text = deliver_email(user, build_event())

    assert not any(text.encode() in content for content in read_export(co_owner).values())


def test_exports_are_rate_limited(user):
    statuses = [user.get("/me/export").status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


def test_deleted_account_cannot_sign_in(user):
    read_json(user.delete("/me"))

    assert read_error(user.get("/me")) == (401, "unauthorized")
    assert sign_in(user).status_code == 401


def test_deleting_an_account_leaves_no_row_or_file(
    app, user, calendar, deliver_email, scan_image, worker
):
    deliver_email(user, build_event(), build_event("Disco", "2027-02-05"))
    scan_image(user, build_event("Book fair", "2027-03-01 10:00"))
    invite_user(user, calendar, "guest@example.com")

    read_json(user.delete("/me"))
    worker.run_queued_tasks()

    assert count_rows(app) == {}
    assert list_media_files(app) == []


def test_deleted_owner_takes_the_calendar_from_its_co_owners(create_user, user, calendar):
    co_owner = create_user(has_calendar=False)
    add_co_owner(user, calendar, co_owner)

    read_json(user.delete("/me"))

    assert list_calendars(co_owner) == []


def test_events_of_a_deleted_co_owner_stay(create_user, user, calendar, deliver_email):
    co_owner = create_user(has_calendar=False)
    add_co_owner(user, calendar, co_owner)
    co_owner.patch("/me", {"defaultCalendarId": calendar["id"]})
    create_event(co_owner, title="Swimming")
    deliver_email(co_owner, build_event("Fair", "2027-03-01 10:00"), build_event(confidence=0.1))

    read_json(co_owner.delete("/me"))

    assert collect_values(list_events(user), "title") == ["Swimming", "Fair"]
    assert list_reviews(user) == []
    assert list_items(user, f"/calendars/{calendar['id']}/members") == []
