import pytest

from tests.extraction.emails import extract_event, extract_events, is_filed, list_codes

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


def test_holds_the_address_of_a_head_office():
    body = f"{BOOKING}\n\nBest wishes,\nAda\n\nLarch Studio Ltd, 14 Mill Lane, Ripon HG4 1AB"
    event = extract_event(body, subject="Your booking", sender="Larch Studio <a@example.com>")
    assert "uncertain_location" in list_codes(event)


def test_address_below_another_date_makes_the_senders_address_doubtful():
    body = (
        f"{BOOKING}\n\nThe parade is on 12 February at 6pm.\n\n"
        f"We now work at Fenwick Barn, 3 Kiln Road.\n\nBest wishes,\nAda\n\n{FOOTER}"
    )
    events = extract_events(body, subject="Your booking", sender="Larch Studio <a@example.com>")
    assert "uncertain_location" in list_codes(events[0])


def test_branch_with_the_senders_name_replaces_the_senders_address():
    event = extract_booking("It is at Larch Studio, 3 Kiln Road.")
    assert event.location == "Larch Studio, 3 Kiln Road"


def test_footer_of_a_letter_with_no_empty_lines_is_only_a_fallback():
    body = f"{BOOKING}\nWe meet at Fenwick Barn.\nWe will provide all materials.\n{FOOTER}"
    event = extract_event(body, subject="Your booking", sender="Larch Studio <a@example.com>")
    assert event.location == "Fenwick Barn"


def test_room_of_the_sender_is_joined_with_its_address():
    body = f"You are booked for 5 February at 7pm in the garden room.\n\nAda\n\n{FOOTER}"
    event = extract_event(body, subject="Your booking", sender="Larch Studio <a@example.com>")
    assert event.location.startswith("Garden room, Larch Studio")
