import pytest

from tests.extraction.emails import extract_event, is_filed, list_codes

FAIR = "The book fair is on Friday 5 February at 4pm in the Town Hall."


@pytest.mark.parametrize(
    ("remark", "code"),
    [
        ("The plan has fallen through.", "negated"),
        ("It might not happen.", "negated"),
        ("We can't come.", "declined"),
        ("Count us out.", "declined"),
        ("That should read March.", "possible_change"),
        ("I'm not certain it will run.", "tentative"),
        ("Probably.", "tentative"),
        ("The host has cancelled.", "possible_change"),
        ("Sorry for the cancellation.", "possible_change"),
    ],
)
def test_holds_an_event_that_a_remark_takes_back(remark, code):
    assert code in list_codes(extract_event(f"{FAIR} {remark}"))


@pytest.mark.parametrize(
    "remark",
    ["If we can't come, we will ring.", "We can't wait!", "It could not happen without you."],
)
def test_files_an_event_whose_remark_takes_nothing_back(remark):
    assert is_filed(extract_event(f"{FAIR} {remark}"))


def test_holds_an_event_that_the_writer_only_reports():
    body = "Supposedly the book fair is on Friday 5 February at 4pm in the Town Hall."
    assert "tentative" in list_codes(extract_event(body))


def test_holds_an_event_that_the_writer_declined():
    body = "We backed out of the book fair on Friday 5 February at 4pm in the Town Hall."
    assert "declined" in list_codes(extract_event(body))


@pytest.mark.parametrize(
    "remark",
    [
        "I live at 9 Elm Road.",
        "Profits go to Oak Hospice.",
        "Leave donations at 3 Kiln Lane.",
        "Park in the Rugby Ground.",
    ],
)
def test_does_not_file_the_place_of_another_activity(remark):
    event = extract_event(f"The book fair is on Friday 5 February at 4pm. {remark}")
    assert not (event.location and is_filed(event))


def test_holds_a_date_many_years_ahead():
    assert "year_conflict" in list_codes(extract_event("The gala is on 5 February 2072 at 7pm."))


@pytest.mark.parametrize("remark", ["It is fully booked.", "All the places have gone."])
def test_holds_an_event_that_is_full(remark):
    assert "negated" in list_codes(extract_event(f"{FAIR} {remark}"))


@pytest.mark.parametrize("remark", ["We haven't found a driver.", "Sadly we are in Wales."])
def test_holds_a_short_message_that_follows_its_date_with_a_reservation(remark):
    assert "tentative" in list_codes(extract_event(f"{FAIR} {remark}"))


@pytest.mark.parametrize("remark", ["Dogs are not allowed.", "Do not bring bags."])
def test_files_a_short_message_that_follows_its_date_with_a_rule(remark):
    assert is_filed(extract_event(f"{FAIR} {remark}"))


def test_holds_a_slot_that_is_only_offered():
    body = "We can fit you in for an eye test on Friday 5 February at 4pm in the Town Hall."
    assert "tentative" in list_codes(extract_event(body))
