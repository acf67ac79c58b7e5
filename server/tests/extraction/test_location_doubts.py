import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes

WHEN = "Friday 5 February at 7pm"
QUIZ = f"The quiz is on {WHEN}"


def extract_certain_location(body, **options):
    event = extract_event(body, **options)
    assert "uncertain_location" not in list_codes(event)
    return event.location


def test_office_of_a_person_is_certain():
    assert extract_certain_location(f"The review is on {WHEN} in my office.") == "My office"


def test_town_where_the_event_is_held_is_certain():
    assert extract_certain_location(f"The quiz will be held in Ripon on {WHEN}.") == "Ripon"


def test_point_of_departure_before_the_time_is_certain():
    body = "The fun run is on Friday 5 February, from Larch Meadow at 7pm."
    assert extract_certain_location(body) == "Larch Meadow"


def test_room_is_certain_beside_a_video_link():
    body = f"The review is on {WHEN} in the boardroom. Two of us will join by videoconference."
    assert extract_certain_location(body) == "Boardroom"


def test_two_spellings_of_one_room_are_no_rivals():
    body = f"{QUIZ} in Room 2140. It will be held in KB 2140."
    assert "2140" in extract_certain_location(body)


def test_name_after_a_pin_symbol_is_certain():
    assert extract_certain_location(f"Quiz\n{WHEN} 📍 Saffron Door") == "Saffron Door"


def test_location_of_all_events_applies_to_each():
    body = "All talks are at St Anne's.\n\n5 February, 7pm: Bees\n12 February, 7pm: Owls"
    assert [event.location for event in extract_events(body)] == ["St Anne's", "St Anne's"]


@pytest.mark.parametrize(
    "body",
    [
        f"Your parcel will be delivered on {WHEN}.\n\nSwift Post",
        f"I will come on {WHEN} to sweep the chimney.",
    ],
)
def test_visit_to_the_reader_needs_no_location(body):
    assert extract_certain_location(body) is None


def test_holds_an_event_without_location_among_others_when_the_item_names_a_venue():
    body = "The Oak Hall roof is mended.\n\nQuiz\n5 February, 7pm\n\nConcert\n12 February, 7pm"
    assert all("uncertain_location" in list_codes(event) for event in extract_events(body))


def test_chat_channel_far_from_the_date_is_no_location():
    body = f"{QUIZ}.\n\nRegards,\nSam\n\n--\nChat: #quiz on libera.chat"
    assert extract_event(body).location is None


def test_earlier_call_does_not_put_a_booking_off_the_premises():
    body = f"As per our phone call, your appointment is on {WHEN}."
    event = extract_event(body, sender="Larch Dental <a@example.com>", subject="Your appointment")
    assert event.location == "Larch Dental"


def test_venue_on_its_own_line_above_the_date_is_certain():
    body = f"Your tickets\n\nThe Larch Quartet\nRipon Opera House\n{WHEN}"
    assert extract_certain_location(body) == "Ripon Opera House"


def test_topic_in_the_subject_does_not_make_the_lack_of_a_location_doubtful():
    assert extract_certain_location(f"The trim is on {WHEN}.", subject="Biscuit") is None


def test_reads_the_destination_of_a_trip_in_the_next_sentence():
    assert extract_event(f"The outing is on {WHEN}. We are going to Fabrica.").location == "Fabrica"


def test_holds_the_address_of_an_employer_in_a_signature():
    signature = "Ada Keane\nOffice Manager\nSuite 40, 14 Mill Lane, Ripon, WI 54971"
    event = extract_event(f"Your appointment is on {WHEN}\n{signature}")
    assert "uncertain_location" in list_codes(event)


@pytest.mark.parametrize(
    "body",
    [
        f"{QUIZ}. I bought the prizes at Elm Bakery.",
        f"{QUIZ}. Our host trained at Larch College Hospital.",
        f"Talk by Ada Keane, Ripon University, on {WHEN}.",
        f"The review is on {WHEN} with Jo Hall.",
        f"The match is on {WHEN} against Elm Park Rangers.",
        f"The review is on {WHEN} about the Elm Street lease.",
    ],
)
def test_does_not_file_a_location_that_is_named_for_another_reason(body):
    event = extract_event(body)
    assert event.location is None or "uncertain_location" in list_codes(event)
