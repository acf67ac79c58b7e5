"""A letter about one event stays one event, whatever other dates it has."""

import pytest

from tests.extraction.emails import extract_event, extract_events, parse_moment

CAMP = "Camp starts at 6pm on Friday 5 March at Elm Farm."
KIT = "Bring a torch. Bring a mug. Bring boots. Bring a hat. Leave phones at home."


@pytest.mark.parametrize(
    ("closing", "expected"),
    [
        ("Pick up is on the Sunday at 2pm.", "2027-03-07 14:00"),
        ("Camp ends on Friday 19 March at 10am.", "2027-03-19 10:00"),
    ],
)
def test_later_paragraph_gives_the_end_on_another_day(closing, expected):
    assert extract_event(f"{CAMP}\n\n{KIT}\n\n{closing}").end == parse_moment(expected)


@pytest.mark.parametrize(
    "errand", ["Prizes can be collected on Monday at 3pm.", "Collect your prize on Monday at 3pm."]
)
def test_collection_of_something_else_is_no_end(errand):
    events = extract_events(f"The quiz is on Friday 5 March at 6pm.\n\n{KIT}\n\n{errand}")

    assert events[0].end is None


@pytest.mark.parametrize("hours", ["Mon, Wed 9-7 | Tue, Thu, Fri 9-5", "Sunday worship 10:30"])
def test_hours_below_the_senders_address_are_no_event(hours):
    body = f"{CAMP}\n\n{KIT}\n\nElm Centre, 14 Oak Street, Leeds\n{hours}"

    assert extract_event(body).start == parse_moment("2027-03-05 18:00")


def test_expiry_date_is_no_event():
    body = "Your MOT is on 28 January at 11am. The old certificate runs out on 6 February."

    assert extract_event(body).start == parse_moment("2027-01-28 11:00")


def test_untimed_date_in_passing_takes_no_details_from_the_event():
    body = (
        "The talk is on 9 February at 7pm.\n\nPlease grow spares for the plant sale on 15 May.\n\n"
        "The talk will be held in the Corn Hall."
    )

    assert extract_events(body)[0].location == "Corn Hall"
