import pytest

from tests.extraction.emails import extract_event

WHEN = "Friday 5 February at 2pm"


@pytest.mark.parametrize(
    ("subject", "body", "title"),
    [
        ("Important information", f"The Year 4 museum trip is on {WHEN}.", "Year 4 museum trip"),
        ("News", f"You are invited to our fun quiz night on {WHEN}.", "Quiz night"),
        ("News", f"Year 4 will be visiting Chester Zoo on {WHEN}.", "Visit to Chester Zoo"),
        ("News", f"The match against Eastmere is on {WHEN}.", "Match against Eastmere"),
        ("Reminder: Budget review", f"See you on {WHEN}.", "Budget review"),
        ("[staff] Budget review", f"See you on {WHEN}.", "Budget review"),
        ("Your tickets", f"The Paper Herons\n{WHEN}\nCorn Exchange", "The Paper Herons"),
        ("Booking", f"Service: Full groom\nWhen: {WHEN}", "Full groom"),
        ("Notice", f"The surgery will be closed on {WHEN}.", "Surgery will be closed"),
        ("Hi", f"Your appointment is on {WHEN} at Larch Dental.", "Appointment at Larch Dental"),
        ("Letter", f"Your appointment in Cardiology is on {WHEN}.", "Cardiology appointment"),
        ("NOTICE", f"THE PTA QUIZ IS ON {WHEN.upper()}.", "PTA Quiz"),
    ],
)
def test_chooses_the_title(subject, body, title):
    assert extract_event(body, subject=subject).title == title


@pytest.mark.parametrize(
    ("body", "location"),
    [
        (f"The quiz is on {WHEN} in the school hall.", "School hall"),
        (f"The quiz is on {WHEN} at The Lamb, 4 Mill Lane.", "The Lamb, 4 Mill Lane"),
        (f"Quiz: {WHEN}, The Saffron Door", "The Saffron Door"),
        (f"Quiz\n{WHEN}\n\nLocation\nMakers Guild\n12 Mill Lane", "Makers Guild, 12 Mill Lane"),
        (f"The seminar is on {WHEN} in E19-202.", "E19-202"),
        (f"The quiz is on {WHEN} on Zoom.", "Zoom"),
        (f"The quiz is on {WHEN} in the Town Hall. Parking is at Mill School.", "Town Hall"),
    ],
)
def test_chooses_the_location(body, location):
    assert extract_event(body).location == location


def test_senders_address_is_not_the_location():
    body = f"Dear Jo,\n\nYour call is on {WHEN}.\n\nKind regards\nAcme Ltd\n1 Temple Quay\nBS1 6DG"

    assert extract_event(body).location is None


def test_booking_with_a_clinic_is_at_the_clinic():
    event = extract_event(f"Your appointment is on {WHEN}.", sender="Larch Dental <a@example.com>")

    assert event.location == "Larch Dental"


@pytest.mark.parametrize(
    "title", ["Parents evening", "Athletics championship and family picnic afternoon"]
)
def test_title_is_the_whole_name(title):
    assert extract_event(f"{title} is on 27 January at 5.30pm.").title == title


def test_party_size_is_not_a_title():
    body = "Stargazing Night\n\nYour party of four is confirmed for 7 February at 7.45pm."
    assert extract_event(body).title == "Stargazing Night"
