import pytest

from tests.extraction.emails import extract_event, is_filed, list_codes, parse_moment

FAIR = "The book fair is on Friday 5 February at 4pm in the Town Hall."
CLINIC = "The flu clinic is on Friday 5 February from 9am to 1pm in the Town Hall."
TOURNAMENT = "The chess tournament is on Friday 5 February at 10am in the Town Hall."
WEBINAR = "The pensions webinar is on Friday 5 February at 4pm on Zoom."


@pytest.mark.parametrize("remark", ["Your slot is 10:20am.", "You are booked in at 11.40am."])
def test_holds_a_session_in_which_the_reader_has_a_slot(remark):
    assert "several_times" in list_codes(extract_event(f"{CLINIC} {remark}"))


@pytest.mark.parametrize(
    "remark", ["There will be a second sitting at 7pm.", "Juniors come an hour later."]
)
def test_holds_an_event_with_another_sitting(remark):
    assert "several_times" in list_codes(extract_event(f"{FAIR} {remark}"))


@pytest.mark.parametrize(
    "remark",
    ["Each game lasts 20 minutes.", "Games are 20 minutes long.", "It lasts 2 hours, then lunch."],
)
def test_holds_an_event_whose_length_is_that_of_a_part(remark):
    assert "uncertain_end" in list_codes(extract_event(f"{TOURNAMENT} {remark}"))


def test_files_an_event_whose_length_is_its_own():
    assert is_filed(extract_event(f"{TOURNAMENT} The tournament lasts 1 hour."))


def test_holds_a_range_that_a_later_part_extends():
    body = "Ivy's party is on Friday 5 February, 4-5pm at the Town Hall, then tea until 6pm."
    assert "uncertain_end" in list_codes(extract_event(body))


def test_holds_an_entry_window_that_is_shorter_than_the_visit():
    body = "Your castle tour is on Friday 5 February, 11-11.15am. The tour takes 2 hours."
    assert "uncertain_end" in list_codes(extract_event(body))


def test_collection_on_the_next_day_ends_the_event():
    body = "The sleepover is on Friday 5 February at 6pm in the Town Hall. Pick up is 9am Saturday."
    assert extract_event(body).end == parse_moment("2027-02-06 09:00")


def test_holds_an_event_that_takes_several_days():
    assert "uncertain_end" in list_codes(extract_event(f"{FAIR} It lasts three days."))


def test_holds_a_series_with_an_undated_break():
    body = "Chess club is every Monday 4-5pm from 18 January to 22 March, except at half term."
    assert "uncertain_series" in list_codes(extract_event(body))


@pytest.mark.parametrize("remark", ["That's Tokyo time.", "That is my time."])
def test_holds_an_event_whose_zone_stands_apart_from_its_time(remark):
    assert "unknown_zone" in list_codes(extract_event(f"{WEBINAR} {remark}"))


def test_holds_an_abbreviation_that_its_offset_contradicts():
    body = "The pensions webinar is on Friday 5 February at 4pm CST (GMT+09:30) on Zoom."
    assert "unknown_zone" in list_codes(extract_event(body))


def test_files_an_abbreviation_that_its_offset_confirms():
    body = "The pensions webinar is on Friday 5 February at 4pm CST (GMT-06:00) on Zoom."
    assert is_filed(extract_event(body))
