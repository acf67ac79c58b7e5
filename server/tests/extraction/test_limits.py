from datetime import timedelta

import pytest

from letter_calendar.extraction import limits
from letter_calendar.extraction.types import UnreadableItemError
from tests.extraction.emails import TODAY, create_message, extract_event, extract_message

QUIZ = "The quiz is on 5 February at 7pm in the Town Hall.\n\n"


def read_refusal(message):
    with pytest.raises(UnreadableItemError) as raised:
        extract_message(message)
    return raised.value.user_message


def test_megabyte_of_text_is_read():
    paragraph = "a" * 998 + "\n\n"

    assert extract_event(QUIZ + paragraph * 1_000).title == "Quiz"


def test_longer_text_is_refused():
    message = b"\n" + b"a" * (limits.TEXT_LENGTH.maximum + 1)

    assert read_refusal(message) == limits.TEXT_LENGTH.user_message


def test_deeply_nested_messages_are_refused():
    message = b"Content-Type: message/rfc822\n\n" * (limits.MIME_DEPTH.maximum + 1) + b"\nHello"

    assert read_refusal(message) == limits.MIME_DEPTH.user_message


def test_too_many_parts_are_refused():
    parts = b"--b\n\nHello\n" * (limits.MIME_PART_COUNT.maximum + 1)

    refusal = read_refusal(b"Content-Type: multipart/mixed; boundary=b\n\n" + parts)

    assert refusal == limits.MIME_PART_COUNT.user_message


def test_deeply_nested_html_is_refused():
    message = create_message("<div>" * (limits.HTML_DEPTH.maximum + 1), subtype="html")

    assert read_refusal(message) == limits.HTML_DEPTH.user_message


def test_too_many_events_are_refused():
    days = (TODAY + timedelta(days=index + 1) for index in range(limits.EVENT_COUNT.maximum + 1))

    refusal = read_refusal(create_message("\n".join(f"{day} Quiz" for day in days)))

    assert refusal == limits.EVENT_COUNT.user_message


def test_unknown_charset_is_refused_with_its_cause():
    refusal = read_refusal(b"Content-Type: text/plain; charset=x-unknown\n\n" + QUIZ.encode())

    assert refusal == "This email uses a text encoding that can’t be read"
