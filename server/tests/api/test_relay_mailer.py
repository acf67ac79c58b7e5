"""The production mailer, against a local SMTP relay."""

import asyncio
import ssl
from dataclasses import dataclass, field, replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from letter_calendar.notifications.relay_mailer import RelayMailer
from letter_calendar.services import DeliveryError, Mail, RecipientRefusedError
from tests.api.support.servers import (
    HOST,
    reserve_closed_port,
    run_asyncio_server,
    write_certificate,
)

MAIL = Mail("guest@example.com", "Invitation to “Fête”", "Open Letter Calendar – it’s waiting.")


@dataclass
class Relay:
    recipient_reply: str = "250 OK"
    envelopes: list = field(default_factory=list)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


def send_mail(relay, mail=MAIL, url_prefix="smtp://", **smtp_options):
    async def start_relay():
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(relay, hostname="relay.example", **smtp_options), HOST, 0
        )

    with run_asyncio_server(start_relay) as port:
        RelayMailer(f"{url_prefix}{HOST}:{port}", "hello@calendar.example").send_mail(mail)
    return message_from_bytes(relay.envelopes[0].content, policy=policy.default)


@pytest.fixture
def certificate_path(tmp_path):
    return write_certificate(tmp_path / "relay.pem")


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


def test_mail_arrives_with_its_text_and_required_headers():
    message = send_mail(Relay())

    assert (message["To"], message["Subject"]) == (MAIL.recipient, MAIL.subject)
    assert message.get_content().strip() == MAIL.body
    assert {"From", "Date", "Message-ID"} <= set(message.keys())


@pytest.mark.parametrize(
    "subject",
    ["Hi\r\nBcc: other@example.com", "=?utf-8?q?Hi=0D=0ABcc=3A_other=40example=2Ecom?="],
)
def test_subject_cannot_add_a_header(subject):
    relay = Relay()

    message = send_mail(relay, replace(MAIL, subject=subject))

    assert (message["Bcc"], relay.envelopes[0].rcpt_tos) == (None, [MAIL.recipient])


@pytest.mark.parametrize(
    ("reply", "error_type"),
    [
        ("550 5.1.1 No such user", RecipientRefusedError),
        ("450 4.2.0 Try later", DeliveryError),
    ],
)
def test_reply_decides_whether_a_retry_can_help(reply, error_type):
    with pytest.raises(error_type):
        send_mail(Relay(reply))


def test_unreachable_relay_can_be_retried():
    with reserve_closed_port() as port, pytest.raises(DeliveryError):
        RelayMailer(f"smtp://{HOST}:{port}", "hello@calendar.example").send_mail(MAIL)


def test_credentials_are_sent_after_starttls(tls_context, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"app", b"p@ss"), handled=False)

    message = send_mail(
        Relay(),
        url_prefix="smtp+starttls://app:p%40ss@",
        tls_context=tls_context,
        auth_required=True,
        authenticator=authenticate,
    )

    assert message["To"] == MAIL.recipient


def test_untrusted_certificate_is_refused(tls_context):
    with pytest.raises(DeliveryError):
        send_mail(Relay(), url_prefix="smtp+starttls://", tls_context=tls_context)
