"""Recognizes out-of-office replies and bounces, whose dates are never the user's events."""

import re
from email.message import Message

from letter_calendar.extraction.reading.mime import read_header

# Automatic reply: Sports day
AUTOMATIC_SUBJECT = re.compile(
    r"(?:(?:fwd?|re): ?){0,5}(?:auto(?:matic|mated)?[ -]?(?:reply|response)"
    r"|out of (?:the )?office(?: auto ?reply| reply)?(?: ?[:(-]| re\b|$)"
    r"|undeliver(?:able|ed mail)|delivery status notification|mail delivery fail|returned mail)",
    re.IGNORECASE,
)
# Mail Delivery Subsystem <mailer-daemon@example.com>
BOUNCE_SENDER = re.compile(r"\b(?:mailer-daemon|postmaster@)", re.IGNORECASE)


def is_automatic_reply(message: Message) -> bool:
    """`Auto-Submitted: auto-generated` does not count: booking systems set it on confirmations."""
    return (
        read_header(message, "auto-submitted").lower().startswith("auto-replied")
        or message.get_content_type() == "multipart/report"
        or "x-autoreply" in message
        or "x-autorespond" in message
        or read_header(message, "precedence").lower() == "auto_reply"
        or AUTOMATIC_SUBJECT.match(read_header(message, "subject")) is not None
        or BOUNCE_SENDER.search(read_header(message, "from")) is not None
    )
