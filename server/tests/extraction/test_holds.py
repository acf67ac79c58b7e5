import pytest

from letter_calendar.extraction.types import MISSING_TIME_CODE
from tests.extraction.emails import extract_event, extract_events, is_filed, list_codes

QUIZ = "The quiz night in the Town Hall is on"


def test_clear_event_is_filed():
    assert is_filed(extract_event(f"{QUIZ} Friday 5 February at 7pm."))


@pytest.mark.parametrize(
    ("body", "code"),
    [
        (f"{QUIZ} Friday 5 February.", MISSING_TIME_CODE),
        (f"{QUIZ} Thursday 3 March at 7pm.", "weekday_conflict"),
        (f"{QUIZ} 03/04/2027 at 7pm. Paid 01/08/2027, ordered 12/25/2026.", "ambiguous_order"),
        (f"{QUIZ} 5 December at 7pm.", "missing_year"),
        (f"{QUIZ} Friday 5 February at 7pm (TBC).", "tentative"),
        ("Could we do lunch on 5 February at 1pm at Luigi's?", "tentative"),
        ("I won't be at the quiz on 5 February at 7pm in the Town Hall.", "negated"),
        ("The training in Oak Park is on 5 February at 7.30.", "ambiguous_half_day"),
        (f"{QUIZ} 5 February at 2am.", "night_time"),
        (f"{QUIZ} 5 June at 7pm GMT.", "unknown_zone"),
        ("The call is on 5 February at 3pm my time.", "unknown_zone"),
        ("The lecture is on 5 February at 7:00 PM Auckland.", "unknown_zone"),
        ("The lecture is on 5 February at 7pm (Hong Kong).", "unknown_zone"),
        ("The first meeting of the book club is on 5 February at 7pm.", "uncertain_series"),
        ("Choir is every Tuesday at 7pm in the Town Hall.", "open_ended_series"),
        ("See you on 5 February at 7pm in the Town Hall.", "uncertain_title"),
        ("The quiz is on 5 February at 7pm. Ada is in Leeds.", "uncertain_location"),
        ("Please return the consent form by 5 February.", "deadline"),
    ],
)
def test_holds_with_its_reason(body, code):
    assert code in list_codes(extract_event(body))


def test_city_in_the_accounts_zone_leaves_the_time_certain():
    event = extract_event("The webinar is on 5 February at 7:00 PM London.")

    assert "unknown_zone" not in list_codes(event)


def test_labelled_person_is_not_the_title():
    body = "Date: 5 February 2027\nTime: 09:30\nVenue: Town Hall\nTrainer: Ada Keane"

    assert extract_event(body, subject="Pricing for Profit").title == "Pricing for Profit"


def test_speakers_affiliation_is_not_filed_as_the_location():
    body = "Seminar\n\nAda Keane\nOptics Laboratory\nOak University\n\n5 February 2027\n1:30pm"

    assert "uncertain_location" in list_codes(extract_event(body, subject="Seminar"))


def test_missing_time_is_the_only_reason_for_an_otherwise_clear_event():
    assert list_codes(extract_event(f"{QUIZ} Friday 5 February.")) == [MISSING_TIME_CODE]


def test_weekday_conflict_names_both_days():
    (reason,) = extract_event(f"{QUIZ} Thursday 3 March at 7pm.").hold_reasons

    assert reason.message == "3 March is a Wednesday, but this says Thursday"


def test_time_that_the_clocks_skip_is_held():
    event = extract_event(f"{QUIZ} 28 March at 1.30am.")

    assert event.hold_reasons[-1].message == "The clocks change that night, so 01:30 doesn’t exist"


def test_each_option_is_held():
    events = extract_events("The viewing can be on 2 March at 10am or 4 March at 3pm.")

    assert ["options" in list_codes(event) for event in events] == [True, True]


def test_subject_with_another_date_holds_the_event():
    event = extract_event(f"{QUIZ} 5 February at 7pm.", subject="Quiz night 4 February")

    assert list_codes(event) == ["subject_conflict"]


def test_recommendations_below_a_booking_are_dropped():
    body = (
        "The Tempest\n5 February, 7pm\nOak Theatre\n\nYou might also like\n\nHamlet\n3 March, 7pm"
    )

    assert [event.title for event in extract_events(body)] == ["The Tempest"]


def test_holds_a_date_without_year_that_has_just_passed():
    event = extract_event("Party on 31 December from 9pm to 1am at The Crown")
    assert list_codes(event) == ["missing_year"]


def test_holds_a_time_from_the_clause_of_another_date():
    body = "Half the team visits the factory on 18 February, so the quiz is on 25 February at 1pm."
    assert all(event.start.day == 25 for event in extract_events(body) if is_filed(event))


def test_holds_a_departure_without_a_location():
    event = extract_event("Reef Cruise\n\nDate: 30 March 2027\nDeparture: 8.30am")
    assert "uncertain_location" in list_codes(event)


def test_holds_the_next_meeting_of_a_routine():
    body = "The chess club meets on the first Friday of every month at 7pm. Next is 5 February."
    assert not is_filed(extract_event(body))


@pytest.mark.parametrize(
    "body",
    [
        "The end-of-season dinner is on 5 February at 7pm in the Town Hall.",
        "Your taxi is booked for 5 February at 4.15am from 3 Mill Lane.",
        "The quiz night is on the first Friday, 5 February, at 7pm in the Town Hall.",
    ],
)
def test_files_an_event_whose_words_explain_an_unusual_time(body):
    assert is_filed(extract_event(body))


def test_holds_a_title_that_another_kind_of_event_competes_with():
    body = "Quiz night\nBarn dance\n\n5 February, 7pm, Town Hall"
    assert "uncertain_title" in list_codes(extract_event(body))


def test_group_named_after_a_place_does_not_compete_with_the_venue():
    body = "Friends of Oak Park\n\nBarn dance\n5 February, 7pm\n\nElm Community Hall"
    assert is_filed(extract_event(body, subject="Barn dance"))


def test_evening_assembly_of_adults_is_filed():
    assert is_filed(extract_event("The parish assembly is on 5 February at 7pm in the Town Hall."))
