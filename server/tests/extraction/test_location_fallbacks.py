import pytest

from tests.extraction.emails import extract_event, is_filed, list_codes

BOOKING = "You are booked for the lantern workshop on Friday 5 February at 7pm."
FOOTER = "Larch Studio, 14 Mill Lane, Ripon HG4 1AB"


def extract_booking(paragraph):
    body = (
        f"{BOOKING}\n\nAll materials are provided.\n\n{paragraph}\n\nBest wishes,\nAda\n\n{FOOTER}"
    )
    return extract_event(body, subject="Your booking", sender="Larch Studio <a@example.com>")


def test_senders_address_is_the_location_when_the_body_names_none():
    event = extract_booking("Please wear old clothes.")
    assert (event.location, is_filed(event)) == (FOOTER, True)


@pytest.mark.parametrize(
    "paragraph",
    [
        "We meet at Fenwick Barn.",
        "Our own room is small, so we hire Fenwick Barn.",
        "Please do not go to Oak Hall. We meet at Fenwick Barn.",
    ],
)
def test_venue_in_a_later_paragraph_replaces_the_senders_address(paragraph):
    assert extract_booking(paragraph).location == "Fenwick Barn"


def test_venue_with_a_weak_cue_makes_the_senders_address_doubtful():
    event = extract_booking("Look for the blue flag by Fenwick Barn at Oak Farm.")
    assert "uncertain_location" in list_codes(event)


def test_car_park_does_not_replace_the_senders_address():
    assert extract_booking("Parking is available at Fenwick Market.").location == FOOTER
