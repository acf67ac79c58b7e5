import pytest

from tests.extraction.emails import extract_event, extract_events, list_codes

WHEN = "Friday 5 February at 2pm"
CLINIC = "Lakeview Eye <desk@example.com>"


def extract_title(body, **message_fields):
    return extract_event(body, **message_fields).title


@pytest.mark.parametrize(
    ("body", "title"),
    [
        (f"The Tamalada is on {WHEN}.", "Tamalada"),
        (f"We hope that you can join us for Glaze and Gossip on {WHEN}.", "Glaze and Gossip"),
        (f"Chowder at the Sailing Centre on {WHEN}, bring a bowl if you can.", "Chowder"),
    ],
    ids=["subject", "invitation", "before-location"],
)
def test_grammar_finds_a_name_without_an_event_noun(body, title):
    assert extract_title(body) == title


@pytest.mark.parametrize(
    "body",
    [
        f"Because of the marathon, our Winter Display will be held on {WHEN}.",
        f"The choir will sing at our Winter Display on {WHEN}.",
        f"Our Winter Display is on {WHEN}, followed by a barbecue.",
        f"Our Winter Display is on {WHEN}. If you have booked a massage, please tell us.",
    ],
    ids=["cause", "agent", "background", "condition"],
)
def test_event_noun_in_another_role_is_not_the_title(body):
    assert extract_title(body) == "Winter Display"


def test_heading_beats_a_speaker_with_credentials():
    body = f"Sleep and Memory\n\nAda Keane, PhD\n\n{WHEN}\nBoyle Auditorium"

    assert extract_title(body, subject="Sleep and Memory") == "Sleep and Memory"


def test_film_rating_marks_a_name_that_reads_like_a_street():
    body = f"The Long Road (12A)\n\nCinema: Regent Picturehouse\nDate: {WHEN}"

    assert extract_title(body, subject="Booking AB4CD7") == "The Long Road"


def test_other_event_on_sale_is_not_the_title():
    body = f"Mara Quill Live\n{WHEN}\nCorn Exchange\n\nYou might also like\n\nWinter Jazz Festival"

    assert extract_title(body, subject="Your tickets") == "Mara Quill Live"


def test_field_with_an_unknown_label_names_the_event():
    body = f"Date: {WHEN}\nSlot type: Diabetes annual review"

    assert extract_title(body, subject="Confirmation") == "Diabetes annual review"


def test_verb_stands_for_its_noun():
    assert extract_title(f"We rehearse on {WHEN}.").startswith("Rehearsal")


def test_two_teams_name_a_fixture():
    body = f"I have spare seats for Otters vs Herons on {WHEN}."

    assert extract_title(body) == "Otters vs Herons"


def test_fixture_takes_its_sport_from_the_subject():
    body = "Sat 6 Feb, 10am, v Otters\nSat 13 Feb, 11am, v Herons"

    titles = [event.title for event in extract_events(body, subject="Netball draw")]

    assert titles == ["Netball match v Otters", "Netball match v Herons"]


def test_short_name_is_replaced_by_its_fuller_form():
    body = f"The parade starts on {WHEN}."

    assert extract_title(body, subject="Lantern Parade") == "Lantern Parade"


def test_kind_takes_the_name_in_the_subject():
    body = f"Closing the Ledger\n\nThe webinar is on {WHEN}."

    assert extract_title(body, subject="Closing the Ledger") == "Webinar: Closing the Ledger"


def test_label_that_is_a_kind_stays_in_the_title():
    assert (
        extract_title(f"Workshop: Glazes and Slips\nDate: {WHEN}") == "Workshop: Glazes and Slips"
    )


def test_slogan_in_the_subject_is_not_added():
    assert extract_title(f"The working bee is on {WHEN}.", subject="Many hands") == "Working bee"


def test_short_booking_takes_the_name_of_its_business():
    body = f"Your eye exam is on {WHEN} at Lakeview Eye."

    assert extract_title(body, sender=CLINIC) == "Eye exam at Lakeview Eye"


def test_service_takes_its_goods():
    body = f"Your sofa has reached us. Delivery is on {WHEN}."

    assert extract_title(body).startswith("Sofa delivery")


def test_street_address_is_not_added_to_a_generic_title():
    assert "Mill Lane" not in extract_title(f"The meeting is on {WHEN} at 4 Mill Lane.")


def test_booking_reference_is_left_out():
    title = extract_title(f"Date: {WHEN}", subject="Recycling centre booking RC-204417")

    assert "204417" not in title


def test_two_unrelated_names_with_equal_evidence_hold_the_event():
    event = extract_event(f"Pottery Workshop\n\nSee you on {WHEN}.", subject="Jazz Concert")

    assert "uncertain_title" in list_codes(event)


def test_name_that_the_subject_confirms_is_confident():
    event = extract_event(f"The Tamalada is on {WHEN}.", subject="Tamalada")

    assert "uncertain_title" not in list_codes(event)


def test_broad_kind_gives_way_to_the_name_that_it_refers_to():
    body = f"Your child has won a book at Junior Prizegiving.\n\nThe ceremony is on {WHEN}."

    assert extract_title(body) == "Junior Prizegiving"


def test_appointment_takes_its_kind_from_the_body():
    body = f"We would like to do a hearing assessment.\n\nPlease come on {WHEN}."

    assert extract_title(body, subject="Appointment for Ada").startswith("Hearing assessment")


def test_lunch_that_the_writer_arranges_is_with_the_writer():
    assert extract_title(f"Let's have lunch on {WHEN}.") == "Lunch with Sam Reed"


def test_negated_noun_is_not_the_title():
    body = f"Come and Sing Elijah\n\nThere is no audition, so do come.\n\n{WHEN}"

    assert extract_title(body) == "Come and Sing Elijah"


def test_name_in_sentence_case_runs_to_the_end_of_its_sentence():
    body = f"You are registered for Making sense of your mortgage.\n\n{WHEN}"

    assert extract_title(body) == "Making sense of your mortgage"


def test_line_under_each_date_beats_the_subject():
    body = (
        "Tuesday 2 February, 7pm, Town Hall\nAlpine Bulbs\n\n"
        "Tuesday 2 March, 7pm, Town Hall\nAnnual Plant Sale"
    )

    titles = [event.title for event in extract_events(body, subject="Garden programme")]

    assert titles == ["Alpine Bulbs", "Annual Plant Sale"]
