import pytest

from letter_calendar.extraction.types import ChangeKind
from tests.extraction.emails import extract_event, extract_events, list_codes, parse_moment

CONCERT = "The concert is on 20 January at 7pm in the main hall."
CONCERT_START = parse_moment("2027-01-20 19:00")


def list_starts(body, **options):
    return [event.start for event in extract_events(body, **options)]


@pytest.mark.parametrize(
    "addition",
    [
        "A reminder will go out on 19 January at 9am.",
        "RSVPs close on 19 January at 3pm.",
        "In case of bad weather it will be on 21 January at 7pm.",
        "Tickets can be collected on 18 January at 9am.",
        "Membership for 1 April 2027 to 31 March 2028 costs £10.",
        "The soloist will be in town on 19 January.",
        "Her birthday is on 22 January.",
        "--\nJo Bloggs\nCome to the Spring Festival, 3-5 March!",
        " - Concert notes 3-2-27.doc",
    ],
)
def test_secondary_date_is_no_event(addition):
    assert list_starts(f"{CONCERT}\n\n{addition}") == [CONCERT_START]


@pytest.mark.parametrize(
    "body",
    [
        "She got 7/10 at the quiz and is very pleased.",
        "I will be on vacation from 18 January to 22 January.",
        "Jan 12 10:15:02 host kernel: link down",
        "Great meeting on Thursday. I got there at 7pm and it was packed.",
        "At its meeting on 23 December the board adopted the rule.",
        "Your next statement will be ready on 3 February.",
    ],
)
def test_item_has_no_event(body):
    assert list_starts(body) == []


@pytest.mark.parametrize(
    "body",
    [
        "Stop by on 20 January at 7pm for the party.",
        "Jo, previously of Acme, will give a talk on 20 January at 7pm.",
        "The talk on password managers is on 20 January at 7pm.",
        "I got tickets for 20 January at 7pm.",
    ],
)
def test_word_with_another_meaning_keeps_the_event(body):
    assert list_starts(body) == [CONCERT_START]


def test_day_in_the_subject_dates_an_invitation():
    assert list_starts("Everyone is welcome.", subject="Barbecue on Saturday") == [
        parse_moment("2027-01-16")
    ]


def test_show_advertised_after_a_booking_is_no_event():
    body = "The Herons\n20 January, 7pm\n\nComing soon\n\nThe Egrets\n6 March, 8pm"

    assert list_starts(body, subject="Your tickets") == [CONCERT_START]


def test_start_restated_in_another_zone_is_one_event():
    body = "Team call\n\n20 January 19:00 UTC\nTokyo: 21 January 04:00 JST"

    assert list_starts(body) == [CONCERT_START]


def test_days_of_a_conference_are_one_event():
    body = "The conference will be held on 3-5 February. The workshops are on 4 February."

    assert list_starts(body) == [parse_moment("2027-02-03")]


def test_table_of_appointments_gives_one_event_a_row():
    body = "Spa day, 20 January\n\n11:00-11:50\tFacial\tRoom 1\n15:00-16:00\tMassage\tRoom 2"

    assert list_starts(body) == [parse_moment("2027-01-20 11:00"), parse_moment("2027-01-20 15:00")]


def test_date_heading_gives_one_event_a_named_block():
    body = (
        "Monday 18 January\n\nBiology Seminar\n10:00 am, Room 4\n\nChemistry Seminar\n"
        "4:00 pm, Room 6\n\nWednesday 20 January\n\nPhysics Colloquium\n2:00 pm, Room 5"
    )

    assert [start.hour for start in list_starts(body)] == [10, 16, 14]


@pytest.mark.parametrize(
    "other",
    [
        "December's concert was cancelled.",
        "Our pianist has cancelled, so Al will play.",
        "My sister is moving to Leeds in the spring.",
        "You will not be given a programme.",
    ],
)
def test_change_of_something_else_leaves_the_event(other):
    assert extract_event(f"{other} {CONCERT}").change_kind is None


def test_date_after_a_postponement_is_the_new_date():
    event = extract_event(
        "The concert on 13 January is postponed. It will be on 20 January at 7pm."
    )

    assert (event.change_kind, event.start) == (ChangeKind.MOVED, CONCERT_START)


@pytest.mark.parametrize(
    ("subject", "kind"),
    [
        ("Cancel: concert", ChangeKind.CANCELLED),
        ("Concert cancellation", ChangeKind.CANCELLED),
        ("Concert moved", ChangeKind.MOVED),
        ("Concert - time changed", ChangeKind.MOVED),
    ],
)
def test_subject_states_the_change(subject, kind):
    assert extract_event("20 January, 7pm, main hall", subject=subject).change_kind is kind


def test_moved_deadline_leaves_the_event():
    event = extract_event(f"{CONCERT}\n\nThe entry deadline has been moved to 15 January.")

    assert (event.change_kind, event.start) == (None, CONCERT_START)


def test_no_before_an_activity_cancels_it():
    event = extract_event("There is no volleyball on 20 January at 7pm.")

    assert event.change_kind is ChangeKind.CANCELLED


def test_earlier_date_in_another_paragraph_is_not_an_old_date():
    event = extract_event(f"{CONCERT}\n\nThe soloist previously played here on 3 December.")

    assert event.change_kind is None


def test_ceremony_and_reception_at_their_own_venues_are_two_events():
    body = "Saturday 23 January\n\n1pm ceremony at St Mary's Church\n6pm reception at Oak Hall"

    assert [start.hour for start in list_starts(body, subject="Our wedding")] == [13, 18]


def test_day_trip_has_an_event_for_each_journey():
    body = "Out 20 January\n07:30 Leeds - 09:00 York\n\nReturn 20 January\n17:30 York - 19:00 Leeds"

    assert [start.hour for start in list_starts(body, subject="Your train tickets")] == [7, 17]


def test_change_in_the_subject_holds_the_other_events():
    body = "The concert has moved to 20 January at 7pm.\n\nThe quiz night is on 5 February at 7pm."

    _, quiz = extract_events(body, subject="Date change")

    assert "possible_change" in list_codes(quiz)
