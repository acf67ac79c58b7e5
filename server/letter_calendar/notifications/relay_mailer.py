import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

from letter_calendar.services import DeliveryError, Mail, RecipientRefusedError

TIMEOUT_SECONDS = 10
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
FIRST_PERMANENT_REPLY_CODE = 500


class RelayMailer:
    """Sends through the operator's relay: `smtp[s|+starttls]://[user:password@]host[:port]`."""

    def __init__(self, relay_url: str, sender: str) -> None:
        self.relay = urlsplit(relay_url)
        self.sender = sender
        if self.relay.scheme not in DEFAULT_PORTS:
            raise ValueError(f"MAIL_RELAY_URL scheme must be one of {', '.join(DEFAULT_PORTS)}")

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
        host, port = self.relay.hostname or "", self.relay.port or DEFAULT_PORTS[self.relay.scheme]
        if self.relay.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body)
        return message
