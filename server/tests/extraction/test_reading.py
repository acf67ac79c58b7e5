import pytest

from letter_calendar.extraction.extractor import RuleBasedExtractor
from letter_calendar.extraction.reading.html_text import convert_html
from letter_calendar.extraction.reading.plain_text import clean_text
from tests.extraction.emails import (
    create_context,
    create_message,
    extract_event,
    extract_message,
    parse_moment,
)

BODY = "The café quiz is on Friday 5 February at 7.30pm in the Town Hall."


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<style>p {color: red}</style><p>One</p><p>Two<br>Three</p>", "One\n\nTwo\nThree"),
        ("<table><tr><td>Date</td><td><b>3 May</b></td></tr></table>", "Date\t3 May"),
        (
            "<table><tr><td>Where</td><td>Hall<br>Mill Lane</td></tr></table>",
            "Where\tHall, Mill Lane",
        ),
        ("<ul><li>One</li><li>Two</li></ul>", "• One\n• Two"),
        ('<div style="display:none">Preview</div>Text', "Text"),
        ("<s>3 May</s> 10 May", "10 May"),
        ("Yes<blockquote>Free on Friday?</blockquote>", "Yes\n> Free on Friday?"),
    ],
)
def test_renders_html_as_text(html, expected):
    assert convert_html(html).text == expected


def test_tracking_link_is_cut_to_its_host():
    assert clean_text(f"See https://example.com/{'x' * 500} now") == "See https://example.com/… now"


def test_text_starts_with_the_subject():
    extraction = extract_message(create_message(BODY, subject="Re: Quiz"))

    assert extraction.text == f"Quiz\n\n{BODY}"


@pytest.mark.parametrize("charset", ["utf-8", "iso-8859-1", "windows-1252", "utf-16"])
def test_charset_does_not_change_the_event(charset):
    assert extract_event(BODY, charset=charset, cte="base64") == extract_event(BODY)


def test_line_ending_does_not_change_the_result():
    content = create_message(BODY).as_bytes()

    assert extract_message(content.replace(b"\n", b"\r\n")) == extract_message(content)


@pytest.mark.parametrize("change_case", [str.upper, str.lower])
def test_letter_case_does_not_change_the_event(change_case):
    event = extract_event(change_case(BODY))

    assert event.start == parse_moment("2027-02-05 19:30")
    assert (event.title.lower(), event.location.lower()) == ("café quiz", "town hall")


def test_date_that_a_mail_client_wrapped_is_read():
    event = extract_event(
        "We are very pleased to say that the summer concert will be on Friday 4\nJune at 7pm."
    )

    assert event.start == parse_moment("2027-06-04 19:00")


def test_flowed_text_is_unwrapped():
    message = b"Content-Type: text/plain; format=flowed\n\nQuiz on 5 \nFebruary"

    assert extract_message(message).text == "Quiz on 5 February"


def test_html_alternative_is_preferred():
    message = create_message("Open this email in a browser.")
    message.add_alternative(f"<p>{BODY}</p>", subtype="html")

    assert extract_message(message).text == f"Hello\n\n{BODY}"


@pytest.mark.parametrize(
    ("header", "value"),
    [("Auto-Submitted", "auto-replied"), ("X-Autoreply", "yes"), ("Precedence", "auto_reply")],
)
def test_automatic_reply_gives_no_event(header, value):
    message = create_message(BODY)
    message[header] = value

    extraction = extract_message(message)

    assert (extraction.events, extraction.is_automatic_reply) == ((), True)


def test_bounce_gives_no_event():
    assert extract_message(create_message(BODY, sender="MAILER-DAEMON@example.com")).events == ()


def test_generated_confirmation_is_read():
    message = create_message(BODY)
    message["Auto-Submitted"] = "auto-generated"

    assert len(extract_message(message).events) == 1


def test_reading_only_the_text_gives_no_events():
    extraction = RuleBasedExtractor().read_email_text(
        create_message(BODY).as_bytes(), create_context()
    )

    assert (extraction.text, extraction.sender, extraction.events) == (
        f"Hello\n\n{BODY}",
        "Sam Reed",
        (),
    )
