import pytest

from letter_calendar.extraction.extractor import RuleBasedExtractor
from letter_calendar.extraction.types import EvidenceField, UnreadableItemError
from tests.extraction.emails import (
    create_context,
    create_message,
    extract_message,
    is_filed,
    list_codes,
    parse_moment,
)
from tests.extraction.pages.samples import show_text, write_pdf

ANNOUNCEMENT = "The spring concert is on Friday 5 March at 7pm in the Town Hall."


def write_page(*lines, headline=None, **options):
    texts = [show_text(72, 500 - 40 * index, 12, line) for index, line in enumerate(lines)]
    return write_pdf(
        "\n".join([show_text(72, 600, 40, headline), *texts] if headline else texts), **options
    )


def extract_page(*lines, **options):
    (event,) = (
        RuleBasedExtractor().extract_files([write_page(*lines, **options)], create_context()).events
    )
    return event


def extract_attachment(pdf, body="Please see the attached letter.", **options):
    message = create_message(body)
    message.add_attachment(pdf, maintype="application", subtype="pdf", filename="letter.pdf")
    return extract_message(message, **options)


def test_flyers_headline_is_its_title():
    event = extract_page(
        "A thriller in two acts", "FRI 5 MARCH 7.30PM", "MEMORIAL HALL", headline="THE LODGER"
    )

    assert (event.title, event.location, is_filed(event)) == ("The Lodger", "Memorial Hall", True)


def test_relative_date_counts_from_the_letters_date():
    event = extract_page(
        "8 January 2027", "Dear Parents,", "The concert is in five days at 7pm in the hall."
    )

    assert event.start == parse_moment("2027-01-13 19:00")


def test_relative_date_on_an_undated_page_is_held():
    assert list_codes(extract_page("The concert is this Friday at 7pm in the hall.")) == [
        "unknown_sent_date"
    ]


def extract_letter(*lines):
    page = "".join(show_text(72, 100 + 30 * row, 12, line) for row, line in enumerate(lines))
    return RuleBasedExtractor().extract_files([write_pdf(page)], create_context()).events


@pytest.mark.parametrize("head", [("18 January 2027", "Dear Parents,"), ("Week of January 18",)])
def test_date_relative_to_a_future_dateline_is_held(head):
    (event,) = extract_letter(*head, "The concert is tomorrow at 7pm in the Town Hall.")

    assert "unknown_sent_date" in list_codes(event)


def test_future_dateline_is_the_date_of_an_event_that_has_no_other():
    (event,) = extract_letter(
        "Winter Wonderland", "22 January 2027", "Dear Parents,", "Join us at 6pm in the Town Hall."
    )

    assert (event.start, is_filed(event)) == (parse_moment("2027-01-22 18:00"), False)


def test_future_dateline_of_a_letter_without_a_time_is_no_event():
    assert extract_letter("18 January 2027", "Dear Parents,", "Please label all uniform.") == ()


def test_attachment_gives_its_event_with_boxes_on_its_page():
    extraction = extract_attachment(write_page(ANNOUNCEMENT))

    boxed_fields = {item.field for item in extraction.events[0].evidence if item.box}
    assert (len(extraction.pages), boxed_fields) == (1, set(EvidenceField))


def test_attachment_adds_the_time_to_the_bodys_event():
    (event,) = extract_attachment(
        write_page(ANNOUNCEMENT), body="The concert is on 5 March."
    ).events

    assert event.start == parse_moment("2027-03-05 19:00")


def test_attachment_that_contradicts_the_body_holds_the_event():
    (event,) = extract_attachment(
        write_page(ANNOUNCEMENT), body="The concert is on 5 March at 6pm."
    ).events

    assert "conflicting_sources" in list_codes(event)


def test_unread_attachment_is_reported():
    extraction = extract_attachment(write_page(ANNOUNCEMENT), reads_attachments=False)

    assert (extraction.events, extraction.has_unread_attachments) == ((), True)


def test_locked_attachment_with_no_other_event_is_refused():
    with pytest.raises(UnreadableItemError, match="password"):
        extract_attachment(write_page(ANNOUNCEMENT, user_password="secret"))


def test_locked_attachment_leaves_the_bodys_event():
    extraction = extract_attachment(
        write_page(ANNOUNCEMENT, user_password="secret"), body=ANNOUNCEMENT
    )

    assert [event.title for event in extraction.events] == ["Spring concert"]
