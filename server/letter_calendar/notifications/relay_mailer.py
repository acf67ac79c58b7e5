import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

from letter_calendar.config import RELAY_PORTS_BY_SCHEME
from letter_calendar.services import DeliveryError, Mail, RecipientRefusedError
from letter_calendar.text import clean_line

TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500


class RelayMailer:
    """Sends through the operator's relay: `smtp[s|+starttls]://[user:password@]host[:port]`."""

    def __init__(self, relay_url: str, sender: str) -> None:
        self.relay = urlsplit(relay_url)
        self.sender = sender

    def send_mail(self, mail: Mail) -> None:
        try:
            with self.open_connection() as connection:
                if self.relay.scheme == "smtp+starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self.relay.username:
                    connection.login(
                        unquote(self.relay.username), unquote(self.relay.password or "")
                    )
                connection.send_message(self.build_message(mail))
        except smtplib.SMTPRecipientsRefused as error:
            [(code, _)] = error.recipients.values()
            is_permanent = code >= FIRST_PERMANENT_REPLY_CODE
            error_class = RecipientRefusedError if is_permanent else DeliveryError
            raise error_class(f"mail relay refused the recipient with {code=}") from error
        except OSError as error:
            raise DeliveryError(f"mail relay request failed: {type(error).__name__}") from error

    def open_connection(self) -> smtplib.SMTP:
        host = self.relay.hostname or ""
        port = self.relay.port or RELAY_PORTS_BY_SCHEME[self.relay.scheme]
        if self.relay.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = mail.recipient
        # The email package decodes an encoded word in a header value, line breaks included.
        message["Subject"] = clean_line(mail.subject).replace("=?", "= ?")
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body)
        return message
