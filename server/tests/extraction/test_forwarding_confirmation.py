import pytest

from letter_calendar.extraction.forwarding_confirmation import find_forwarding_confirmation
from tests.extraction.emails import create_message

GMAIL = "Gmail Team <forwarding-noreply@google.com>"
LINK = "https://mail-settings.google.com/mail/vf-%5BANGjdJ8%5D-x1"


def test_confirmation_gives_its_link_and_not_the_cancel_link():
    body = f"Annuler : https://mail-settings.google.com/mail/uf-1\nConfirmer : {LINK}"

    assert find_forwarding_confirmation(create_message(body, sender=GMAIL)).link == LINK


@pytest.mark.parametrize(
    "link",
    [
        "http://mail-settings.google.com/mail/vf-1",
        "https://mail.google.com.example.com/mail/vf-1",
        "https://example.com/?next=https://mail.google.com/mail/vf-1",
    ],
)
def test_link_that_is_not_https_on_a_google_mail_host_is_withheld(link):
    assert find_forwarding_confirmation(create_message(link, sender=GMAIL)).link is None


def test_display_name_alone_does_not_make_a_confirmation():
    message = create_message(LINK, sender='"forwarding-noreply@google.com" <jo@example.com>')

    assert find_forwarding_confirmation(message) is None
