"""Items that change a series."""

from datetime import date

import pytest

from letter_calendar.extraction.types import ChangeKind
from tests.api.support.client import (
    approve_all_reviews,
    approve_only_review,
    create_event,
    list_events,
    list_reviews,
    list_starts,
)
from tests.api.support.items import build_event


@pytest.fixture
def series(user):
    """17:00 on Wednesday 3, 10 and 17 February."""
    return create_event(
        user, title="Training", start="2027-02-03T17:00:00Z", rrule="FREQ=WEEKLY;COUNT=3"
    )


def test_recurrence_id_moves_one_occurrence(user, deliver_email):
    deliver_email(user, build_event(rrule="FREQ=WEEKLY;COUNT=2", uid="a@club.example"))
    deliver_email(
        user,
        build_event(
            start="2027-02-20 10:00", previous_start="2027-02-10 19:00", uid="a@club.example"
        ),
    )

    approve_only_review(user)

    assert list_starts(user) == ["2027-02-03T19:00:00Z", "2027-02-20T10:00:00Z"]


def test_series_and_its_moved_occurrence_in_one_invitation_do_not_double_it(user, deliver_email):
    deliver_email(
        user,
        build_event(rrule="FREQ=WEEKLY;COUNT=2", uid="a@club.example"),
        build_event(
            start="2027-02-11 10:00", previous_start="2027-02-10 19:00", uid="a@club.example"
        ),
    )

    approve_all_reviews(user)

    assert list_starts(user) == ["2027-02-03T19:00:00Z", "2027-02-11T10:00:00Z"]


def test_new_time_on_one_date_changes_that_occurrence_only(user, series, deliver_email):
    deliver_email(user, build_event("Training", "2027-02-10 18:00"))

    approve_only_review(user)

    assert [start[8:16] for start in list_starts(user)] == ["03T17:00", "10T18:00", "17T17:00"]


def test_series_sent_again_with_a_new_time_changes_the_whole_series(user, series, deliver_email):
    deliver_email(user, build_event("Training", "2027-02-03 18:00", rrule="FREQ=WEEKLY;COUNT=3"))

    approve_only_review(user)

    assert [start[8:16] for start in list_starts(user)] == ["03T18:00", "10T18:00", "17T18:00"]


def test_new_time_from_a_later_date_keeps_the_earlier_occurrences(user, series, deliver_email):
    later_series = build_event("Training", "2027-02-10 18:00", rrule="FREQ=WEEKLY;UNTIL=20270217")
    deliver_email(user, later_series)

    approve_only_review(user)

    assert [start[8:16] for start in list_starts(user)] == ["03T17:00", "10T18:00", "17T18:00"]


@pytest.mark.parametrize(
    ("start", "expected_days"), [("2027-02-04", "04 11 18"), ("2027-02-11", "03 11 18")]
)
def test_new_weekday_replaces_the_occurrence_in_its_first_week(
    user, series, deliver_email, start, expected_days
):
    rrule = "FREQ=WEEKLY;UNTIL=20270218"
    deliver_email(user, build_event("Training", f"{start} 17:00", rrule=rrule))

    approve_only_review(user)

    assert [start[8:10] for start in list_starts(user)] == expected_days.split()


def test_reminder_of_the_rest_of_a_series_keeps_the_duration_that_the_user_set(
    user, series, deliver_email
):
    user.patch(f"/events/{series['id']}", {"end": "2027-02-03T19:00:00Z"})

    deliver_email(user, build_event("Training", "2027-02-10 17:00", rrule="FREQ=WEEKLY;COUNT=2"))

    assert (len(list_events(user)), list_reviews(user)) == (3, [])


def test_series_that_starts_earlier_is_not_filed_on_top_of_the_existing_one(
    user, series, deliver_email
):
    deliver_email(user, build_event("Training", "2027-01-20 17:00", rrule="FREQ=WEEKLY;COUNT=5"))

    approve_only_review(user)

    assert len(list_events(user)) == 5


def test_invitation_with_a_moved_occurrence_sent_again_adds_nothing(user, deliver_email):
    invitation = (
        build_event(rrule="FREQ=WEEKLY;COUNT=2", uid="a@club.example"),
        build_event(
            start="2027-02-11 10:00",
            change_kind=ChangeKind.MOVED,
            previous_start="2027-02-10 19:00",
            uid="a@club.example",
        ),
    )
    deliver_email(user, *invitation)
    approve_all_reviews(user)

    deliver_email(user, *invitation)

    assert (len(list_events(user)), list_reviews(user)) == (2, [])


def test_update_of_a_series_leaves_out_its_excluded_dates(user, series, deliver_email):
    fields = {"rrule": "FREQ=WEEKLY;COUNT=3", "excluded_dates": (date(2027, 2, 10),)}
    deliver_email(user, build_event("Training", "2027-02-03 18:00", **fields))

    approve_only_review(user)

    assert list_starts(user) == ["2027-02-03T18:00:00Z", "2027-02-17T18:00:00Z"]
