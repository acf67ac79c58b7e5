import pytest

from tests.extraction.emails import extract_event, extract_events

WHEN = "Friday 5 February at 2pm"
BODY = f"We hope to see you on {WHEN}."


def extract_title(body=BODY, **message_fields):
    return extract_event(body, **message_fields).title


@pytest.mark.parametrize(
    "subject",
    [
        "Only a few places left on our Willow Workshop",
        "Sign up now for the Willow Workshop",
        "Last chance to register: Willow Workshop",
        "Remember to RSVP for next week's Willow Workshop",
        "Two weeks to go: Willow Workshop",
        "Reminder--Willow Workshop",
        "Willow Workshop registration now open",
        "Willow Workshop - Call for Speakers",
        "Willow Workshop in Room 204",
        "Willow Workshop confirmation for 5 February",
    ],
)
def test_announcing_words_of_a_subject_are_left_out(subject):
    assert extract_title(subject=subject) == "Willow Workshop"


@pytest.mark.parametrize("subject", ["Book Week", "Open Day", "Last Night of the Proms"])
def test_name_that_is_made_of_announcing_words_stays_whole(subject):
    assert extract_title(subject=subject) == subject


def test_date_inside_a_name_is_left_out():
    assert extract_title(subject="Rotary 5 February lunch") == "Rotary lunch"


def test_long_subject_ends_before_a_phrase():
    name = "Briefing on the proposed changes to parking permits in the Old Town"

    assert extract_title(subject=f"{name} with the highways department") == name


def test_kind_takes_the_topic_that_follows_it_in_the_subject():
    title = extract_title(subject="Webinar invitation - Tax for charities")

    assert title == "Webinar: Tax for charities"


def test_name_with_a_kind_takes_no_second_kind():
    body = f"The presentation is on {WHEN}."

    assert extract_title(body, subject="Harriers Chapter Meeting") == "Harriers Chapter Meeting"


def test_bare_kind_takes_the_name_of_its_mailing_list():
    assert extract_title(subject="[river_rowers-announce] Next meeting") == "Meeting – River Rowers"


def test_host_name_is_not_added_to_a_title():
    body = f"Type: uni.maths.events\nTopic: Algebra Seminar\nDate: {WHEN}"

    assert extract_title(body) == "Algebra Seminar"


def test_unpronounceable_word_of_a_subject_in_capitals_stays_an_acronym():
    assert extract_title(subject="PCI DSS TRAINING") == "PCI DSS Training"


def test_acronym_takes_the_spelling_of_the_body():
    body = f"All of us at NOVA hope to see you on {WHEN}."

    assert extract_title(body, subject="NOVA SEMINAR") == "NOVA Seminar"


def test_emphasized_noun_loses_its_capitals():
    assert extract_title(subject="Bird Ringing WORKSHOP") == "Bird Ringing Workshop"


def test_senders_inverted_name_is_put_in_order():
    title = extract_title(f"Let's have lunch on {WHEN}.", sender='"Reed, Sam" <sam@example.com>')

    assert title == "Lunch with Sam Reed"


def test_group_that_meets_names_a_meeting():
    assert extract_title(f"The finance committee meets on {WHEN}.") == "Finance committee meeting"


def test_person_who_speaks_names_a_talk():
    assert extract_title(f"Ada Keane will be speaking on {WHEN}.") == "Talk by Ada Keane"


def test_complement_is_not_the_title_on_its_own():
    body = f"There are auditions for the spring musical on {WHEN}."

    assert extract_title(body, subject="Auditions") == "Auditions for the spring musical"


def test_reason_for_an_absence_is_not_the_title():
    body = f"Dr Shah is away at a conference, hence your consultation is on {WHEN}."

    assert extract_title(body).startswith("Consultation")


def test_opponent_above_a_date_line_names_a_match():
    body = "v Otters\nSat 6 Feb, 10am, Mill Park\n\nv Herons\nSat 13 Feb, 11am, Mill Park"

    assert [event.title for event in extract_events(body)] == ["Match v Otters", "Match v Herons"]


def test_list_number_is_left_out():
    assert extract_title(f"Coming up:\n\n7. Energy Forum is on {WHEN}.") == "Energy Forum"


def test_record_of_an_earlier_event_is_not_the_title():
    body = f"Our next chapter meeting is on {WHEN}."

    assert extract_title(body, subject="Slides from the Spring Workshop") == "Chapter meeting"


def test_acronym_in_lower_case_takes_its_capitals():
    assert extract_title(f"the club agm is on {WHEN}.") == "Club AGM"


def test_greeting_with_a_part_of_the_day_is_not_the_title():
    body = f"Evening Mrs Keane\n\nI have you down for {WHEN}."

    assert extract_title(body, subject="gutters") == "Gutters"


def test_remark_in_brackets_is_not_cut_in_half():
    body = "Sat 6 Feb, 10am, v Otters (H)\nSat 13 Feb, 11am, v Herons (A, cup)"

    assert [event.title for event in extract_events(body)] == ["Match v Otters", "Match v Herons"]


def test_end_of_the_location_is_not_the_title():
    body = f"We meet on {WHEN} at Copper Kettle, Harbour Market."

    assert "Market" not in extract_title(body, subject="Readers Circle")
