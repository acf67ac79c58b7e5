"""Recognizes the message that Gmail sends when a user sets up automatic forwarding."""

import re
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import parseaddr

GMAIL_CONFIRMATION_SENDER = "forwarding-noreply@google.com"

# https://mail-settings.google.com/mail/vf-%5BANGjdJ8%5D-x1
# The From header can be forged, so the scheme, the whole host and the path prefix are fixed.
# The message's other link, /mail/uf-, cancels the request.
CONFIRMATION_LINK = re.compile(
    rb"(?<![^\s<\"'(])https://(?:mail|mail-settings|isolated\.mail)\.google\.com"
    rb"/mail/(?:u/\d/)?vf-[\w%\[\]=-]{1,1000}"
)


@dataclass(frozen=True)
class ForwardingConfirmation:
    link: str | None
    """None when the message has no HTTPS confirmation link on a Google mail host."""


def find_forwarding_confirmation(message: EmailMessage) -> ForwardingConfirmation | None:
    """Match on the sender, because Gmail localizes the subject and the body."""
    # Raw values, because the structured header parser raises on some malformed addresses.
    senders = [str(value) for name, value in message.raw_items() if name.lower() == "from"]
    if [parseaddr(sender)[1].lower() for sender in senders] != [GMAIL_CONFIRMATION_SENDER]:
        return None
    return ForwardingConfirmation(link=_find_confirmation_link(message))


def _find_confirmation_link(message: EmailMessage) -> str | None:
    for part in message.walk():
        payload = part.get_payload(decode=True)
        if part.get_content_maintype() != "text" or not isinstance(payload, bytes):
            continue
        if match := CONFIRMATION_LINK.search(payload):
            return match.group().decode("ascii")
    return None
