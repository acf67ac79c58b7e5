import pytest

from letter_calendar.extraction.types import ChangeKind
from tests.extraction.emails import extract_event, extract_events, list_codes, parse_moment


@pytest.mark.parametrize(
    "body",
    [
        "The quiz on 5 February at 7pm has been moved to 12 February at 8pm.",
        "We are moving the quiz from 5 February at 7pm to 12 February at 8pm.",
        "The quiz will now be on 12 February at 8pm instead of 5 February at 7pm.",
        "The quiz on 5 February at 7pm has had to be rearranged. It is on 12 February at 8pm.",
        "Quiz\n\nOriginal date: 5 February, 7pm\nNew date: 12 February, 8pm",
        "Quiz\n\nPrevious details\n5 February, 7pm\n\nNew details\n12 February, 8pm",
    ],
)
def test_move_has_the_new_start_and_the_previous_one(body):
    event = extract_event(body)

    assert event.change_kind is ChangeKind.MOVED
    assert (event.previous_start, event.start) == (
        parse_moment("2027-02-05 19:00"),
        parse_moment("2027-02-12 20:00"),
    )


def test_move_of_the_time_alone_keeps_the_day():
    event = extract_event("Saturday's match has moved from 10am to 11.30am.")

    assert (event.previous_start, event.start) == (
        parse_moment("2027-01-16 10:00"),
        parse_moment("2027-01-16 11:30"),
    )


def test_move_of_the_day_alone_keeps_the_time():
    event = extract_event("The quiz on 5 February at 7pm is postponed to 12 February, same time.")

    assert event.start == parse_moment("2027-02-12 19:00")


@pytest.mark.parametrize(
    "body",
    [
        "Training on Wednesday 20 January is cancelled.",
        "Training on Wednesday 20 January isn't going ahead.",
        "We have had to call off training on 20 January.",
        "No training next Wednesday.",
        "Training planned for 20 January has been postponed. A new date will follow.",
    ],
)
def test_cancellation_has_the_day_that_is_called_off(body):
    event = extract_event(body)

    assert (event.change_kind, event.start) == (ChangeKind.CANCELLED, parse_moment("2027-01-20"))


@pytest.mark.parametrize(
    "remark",
    [
        "If it rains, it will be cancelled.",
        "If it rains, it will be moved to 25 June.",
        "Bookings cancelled with less than 24 hours' notice are charged.",
        "Breakfast club will not run.",
    ],
)
def test_event_is_unchanged_by(remark):
    assert extract_event(f"Sports Day is on 18 June at 9.30am. {remark}").change_kind is None


def test_cancellation_title_omits_the_negation():
    assert extract_event("No training on 20 January.").title == "Training"


def test_relocated_business_is_not_a_moved_event():
    event = extract_event("Your eye exam is on 5 February at 5pm. We've moved since last year!")
    assert event.change_kind is None


@pytest.mark.parametrize(
    "body",
    [
        "We will be cancelling training on 20 January.",
        "Please take training on 20 January off your calendars.",
        "Training on 20 January will be rescheduled.",
        "There will not be any training on 20 January.",
    ],
)
def test_indirect_wording_cancels(body):
    assert extract_event(body).change_kind is ChangeKind.CANCELLED


@pytest.mark.parametrize(
    "body",
    [
        "Sorry if you have set off, but training on 20 January is cancelled.",
        "Training on 20 January is cancelled, so ask if you want a refund.",
    ],
)
def test_condition_of_another_clause_leaves_the_cancellation(body):
    assert extract_event(body).change_kind is ChangeKind.CANCELLED


@pytest.mark.parametrize("subject", ["Quiz: revised date", "Quiz moved to Friday"])
def test_subject_announces_a_move(subject):
    event = extract_event("The quiz is on 5 February at 7pm.", subject=subject)
    assert event.change_kind is ChangeKind.MOVED


def test_cancellation_of_an_earlier_occasion_changes_nothing():
    body = "The quiz is on 5 February at 7pm. Last month's quiz was cancelled."
    assert extract_event(body).change_kind is None


@pytest.mark.parametrize("remark", ["We will not be meeting next week.", "Our May quiz is off."])
def test_cancellation_of_a_later_occasion_changes_nothing(remark):
    assert extract_event(f"The quiz is tomorrow at 7pm. {remark}").change_kind is None


@pytest.mark.parametrize("remark", ["It is postponed until May.", "Today we decided to cancel it."])
def test_other_date_in_a_cancellation_leaves_it_in_force(remark):
    event = extract_event(f"The quiz is tomorrow at 7pm. {remark}")
    assert event.change_kind is ChangeKind.CANCELLED


def test_mention_of_a_cancelled_occasion_cancels_nothing():
    body = "To replace the cancelled class, there is a lesson on 5 February at 7pm."
    assert extract_event(body).change_kind is None


def test_moved_event_replaces_its_earlier_version_on_the_same_day():
    body = "Quiz night is on 5 February at 7pm.\n\nUpdate\n\nWhen: 5 February, 8pm (rescheduled)"
    assert extract_event(body, subject="Quiz night").start == parse_moment("2027-02-05 20:00")


def test_misspelled_subject_cancels():
    event = extract_event("The quiz was for 5 February at 7pm.", subject="Quiz cancled")
    assert event.change_kind is ChangeKind.CANCELLED


def test_change_of_venue_is_held_but_moves_no_start():
    event = extract_event("Note the change of venue. The quiz is on 5 February at 7pm in Room 4.")
    assert (event.change_kind, list_codes(event)) == (None, ["possible_change"])


@pytest.mark.parametrize(
    "remark",
    [
        "Your son is moving up to the next group.",
        "We got a table because someone must have cancelled.",
        "Can't come any more? Let us know.",
        "There is a chance that it will be postponed.",
        "It will be cancelled and you will be charged if you are late.",
    ],
)
def test_change_verb_with_another_sense_changes_nothing(remark):
    assert extract_event(f"The quiz is on 5 February at 7pm. {remark}").change_kind is None


@pytest.mark.parametrize(
    "remark", ["Note the time adjustment.", "I moved the date.", "We had to change the quiz."]
)
def test_remark_announces_a_move(remark):
    event = extract_event(f"The quiz is on 5 February at 7pm. {remark}")
    assert event.change_kind is ChangeKind.MOVED


def test_decision_not_to_go_ahead_cancels():
    event = extract_event("We have decided not to go ahead with the quiz on 5 February at 7pm.")
    assert event.change_kind is ChangeKind.CANCELLED


def test_new_date_of_a_cancelled_event_is_a_move():
    event = extract_event("The quiz has been cancelled. It will be on 12 February at 7pm.")
    assert event.change_kind is ChangeKind.MOVED


def test_resumption_is_not_held_for_the_subjects_cancellation():
    body = "The class on 20 January is cancelled. Classes resume on 27 January at 7pm."
    _, resumption = extract_events(body, subject="Class cancelled")
    assert "possible_change" not in list_codes(resumption)


def test_move_of_something_else_in_another_paragraph_changes_nothing():
    body = "Ann has moved across from the art room.\n\nThe quiz is on 5 February at 7pm."
    assert extract_event(body).change_kind is None


def test_move_up_to_an_earlier_date_is_a_move():
    event = extract_event("The quiz on 12 February has been moved up to 5 February at 7pm.")
    assert event.previous_start == parse_moment("2027-02-12")


def test_cancellation_without_a_repeated_subject_cancels():
    event = extract_event("I am unwell and need to cancel the lesson on 5 February at 7pm.")
    assert event.change_kind is ChangeKind.CANCELLED


def test_intention_to_move_the_time_is_a_move():
    event = extract_event("Quiz\n\nWhen: 5 February, 8pm\n\nWe will move the quiz to 8pm.")
    assert event.change_kind is ChangeKind.MOVED


@pytest.mark.parametrize("remark", ["Note the earlier start.", "Do update your diaries."])
def test_holds_an_event_whose_remark_implies_a_change(remark):
    event = extract_event(f"The quiz is on 5 February at 7pm. {remark}")
    assert "possible_change" in list_codes(event)


@pytest.mark.parametrize("subject", ["Quiz: holiday change", "Possible quiz"])
def test_holds_an_event_whose_subject_qualifies_it(subject):
    event = extract_event("The quiz is on 5 February at 7pm.", subject=subject)
    assert "unclear_statement" in list_codes(event)


@pytest.mark.parametrize(
    "rule",
    [
        "Late arrivals will be rescheduled.",
        "Quizzes are rarely cancelled.",
        "Seats can no longer be exchanged.",
        "The quiz is not held at the school.",
    ],
)
def test_standing_rule_casts_no_doubt(rule):
    event = extract_event(f"The quiz is on 5 February at 7pm in the Town Hall.\n\n{rule}")
    assert not {"cancelled", "possible_change"} & set(list_codes(event))
