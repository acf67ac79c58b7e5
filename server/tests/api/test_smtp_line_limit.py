import pytest

from letter_calendar.ingestion import smtp
from tests.api.support.client import get_me, list_source_items
from tests.api.support.items import SENDER
from tests.api.support.servers import connect_smtp

MAX_LINE_COUNT = 100


@pytest.fixture
def send_lines(user, smtp_port, monkeypatch):
    """Returns a function that sends a message on one shared connection and gives the reply code."""
    monkeypatch.setattr(smtp, "MAX_LINE_COUNT", MAX_LINE_COUNT)
    with connect_smtp(smtp_port) as connection:
        connection.ehlo()

        def send(line_count):
            connection.mail(SENDER)
            connection.rcpt(get_me(user)["inboundAddress"])
            return connection.data(b"Subject: News\r\n\r\n" + b"x\r\n" * line_count)[0]

        yield send


def test_message_with_too_many_lines_is_refused(user, send_lines):
    assert (send_lines(MAX_LINE_COUNT * 10_000), list_source_items(user)) == (552, [])


def test_each_message_of_a_connection_has_its_own_line_limit(send_lines):
    assert [send_lines(MAX_LINE_COUNT - 10) for _ in range(2)] == [250, 250]
