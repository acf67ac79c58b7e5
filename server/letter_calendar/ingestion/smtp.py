"""The SMTP receiver. It accepts mail for inbound addresses only and relays nothing."""

import asyncio
import logging
import signal
import ssl
from collections.abc import Callable
from typing import Any, cast

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask

from letter_calendar.config import Settings
from letter_calendar.database import db
from letter_calendar.ingestion.emails import accept_email, find_recipient, has_reached_hourly_limit
from letter_calendar.logs import describe_error

logger = logging.getLogger(__name__)

# Gmail allows 25 MB of attachments, which is 34 MB in base64.
MAX_MESSAGE_BYTES = 40 * 1024 * 1024
# aiosmtpd holds about 160 bytes for each line. The largest message in base64 has 540,000.
MAX_LINE_COUNT = 1_000_000
MAX_RECIPIENTS = 100
END_OF_DATA = b"\r\n.\r\n"

REPLY_ACCEPTED = "250 2.0.0 OK"
REPLY_TEMPORARY_FAILURE = "451 4.3.0 Temporary failure, try again later"
REPLY_RATE_LIMITED = "450 4.2.1 This address is receiving too much mail, try again later"
REPLY_TOO_MANY_RECIPIENTS = "452 4.5.3 Too many recipients"
REPLY_UNKNOWN_RECIPIENT = "550 5.1.1 No such address here"
REPLY_TOO_MANY_LINES = "552 5.3.4 Message has too many lines"


class InboundProtocol(SMTP):
    # Real senders exceed the 1,000 bytes a line that RFC 5321 allows.
    line_length_limit = MAX_MESSAGE_BYTES
    line_count = 0
    last_bytes = b""

    def data_received(self, data: bytes) -> None:
        """Past MAX_LINE_COUNT, discard the rest of the message and then refuse it."""
        self.line_count += data.count(b"\n")
        self.last_bytes = (self.last_bytes + data)[-len(END_OF_DATA) :]
        if self.line_count <= MAX_LINE_COUNT:
            super().data_received(data)
        elif self.last_bytes == END_OF_DATA:
            transport = cast(asyncio.Transport, self.transport)
            transport.write(f"{REPLY_TOO_MANY_LINES}\r\n".encode())
            transport.close()


class InboundHandler:
    """aiosmtpd's hooks. Database work runs in threads, so one message stalls no other."""

    def __init__(self, app: Flask) -> None:
        self.app = app

    async def handle_RCPT(  # noqa: N802
        self,
        server: InboundProtocol,
        session: Session,
        envelope: Envelope,
        address: str,
        options: list[str],
    ) -> str:
        # One connection can carry many messages, and each has its own limit.
        server.line_count = 0
        if len(envelope.rcpt_tos) >= MAX_RECIPIENTS:
            return REPLY_TOO_MANY_RECIPIENTS
        reply = await self.run_in_thread(check_recipient, address)
        if reply == REPLY_ACCEPTED:
            envelope.rcpt_tos.append(address)
        return reply

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        return await self.run_in_thread(store_message, envelope.rcpt_tos, envelope.original_content)

    async def handle_exception(self, error: Exception) -> str:
        logger.error("SMTP command raised %s", describe_error(error))
        return REPLY_TEMPORARY_FAILURE

    async def run_in_thread(self, function: Callable[..., str], *args: Any) -> str:
        def run_in_app_context() -> str:
            with self.app.app_context():
                return function(*args)

        try:
            return await asyncio.to_thread(run_in_app_context)
        except Exception as error:
            # Returning, unlike raising, lets aiosmtpd reset the envelope for the next message.
            return await self.handle_exception(error)


def check_recipient(address: str) -> str:
    user = find_recipient(address)
    if user is None:
        return REPLY_UNKNOWN_RECIPIENT
    return REPLY_RATE_LIMITED if has_reached_hourly_limit(user) else REPLY_ACCEPTED


def store_message(addresses: list[str], message: bytes) -> str:
    users = [user for address in addresses if (user := find_recipient(address))]
    for user in users:
        accept_email(user, message)
        db.session.commit()
    return REPLY_ACCEPTED if users else REPLY_UNKNOWN_RECIPIENT


def create_tls_context(settings: Settings) -> ssl.SSLContext | None:
    if settings.smtp_certificate_file is None:
        return None
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(settings.smtp_certificate_file, settings.smtp_key_file)
    return context


async def start_receiver(app: Flask, settings: Settings) -> asyncio.Server:
    handler, tls_context = InboundHandler(app), create_tls_context(settings)
    # aiosmtpd logs each command at INFO, and an inbound address is a secret.
    logging.getLogger("mail.log").setLevel(logging.ERROR)

    def create_protocol() -> SMTP:
        return InboundProtocol(
            handler,
            hostname=settings.inbound_domain,
            ident="Letter Calendar",
            data_size_limit=MAX_MESSAGE_BYTES,
            enable_SMTPUTF8=True,
            tls_context=tls_context,
        )

    loop = asyncio.get_running_loop()
    return await loop.create_server(create_protocol, settings.smtp_host, settings.smtp_port)


async def run_receiver(app: Flask, settings: Settings) -> None:
    """Serve until SIGINT or SIGTERM. A sender retries a message that got no reply."""
    server = await start_receiver(app, settings)
    logger.info("Receiving mail on %s:%d", settings.smtp_host, settings.smtp_port)
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    await stop_event.wait()
    server.close()
