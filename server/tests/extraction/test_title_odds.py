import pytest

from tests.extraction.emails import extract_event, list_codes

WHEN = "Friday 5 February at 2pm"


def is_title_doubtful(body, subject):
    return "uncertain_title" in list_codes(extract_event(body, subject=subject))


def test_subject_supports_another_name_in_the_clause_of_the_date():
    assert not is_title_doubtful(f"The garden barbecue is on {WHEN}.", subject="Send-off")


def test_topic_in_the_subject_is_no_rival_of_the_events_name():
    body = f"Orchard Pruning is our theme.\n\nSee you on {WHEN}."

    assert not is_title_doubtful(body, subject="Allotment Meeting, 5 February, Orchard Pruning")


def test_bare_kind_is_doubtful_with_nothing_to_complete_it():
    event = extract_event(f"The meeting is on {WHEN}.", subject="Meeting", sender="a@example.com")

    assert "uncertain_title" in list_codes(event)


def test_bare_kind_with_its_mailing_list_is_confident():
    assert not is_title_doubtful(f"The meeting is on {WHEN}.", subject="[harriers] Meeting")


@pytest.mark.parametrize(
    "body",
    [
        f"Please bring the cakes to the office on {WHEN}.",
        f"We're meeting the florist on {WHEN}.",
        f"I have set up a call for {WHEN}.",
    ],
    ids=["errand", "verb", "indefinite-noun"],
)
def test_subject_is_doubtful_when_the_date_is_for_another_activity(body):
    assert is_title_doubtful(f"The wedding is close now. {body}", subject="Wedding")


def test_meeting_about_the_subject_is_not_named_for_the_subject():
    event = extract_event(f"There will be an information meeting on {WHEN}.", subject="Ski trip")

    assert "meeting" in event.title


def test_meeting_point_is_no_other_activity():
    assert not is_title_doubtful(f"We will meet on {WHEN} at the pier.", subject="Beach Outing")


def test_drop_off_with_a_pick_up_is_no_errand():
    body = f"Drop off is on {WHEN} and pick up is at 5pm."

    assert not is_title_doubtful(body, subject="Scout Camp")


def test_generic_name_is_doubtful_against_an_event_in_the_subject():
    assert is_title_doubtful(f"The county panel will sit on {WHEN}.", subject="Tribunal")


@pytest.mark.parametrize("opening", ["An engineer will come", "We have made an appointment"])
def test_generic_noun_is_no_other_activity(opening):
    assert not is_title_doubtful(f"{opening} on {WHEN}.", subject="Boiler Installation")


def test_name_of_a_document_is_doubtful():
    assert is_title_doubtful(f"Your vehicle pass\n\nDate: {WHEN}", subject="Vehicle pass")
