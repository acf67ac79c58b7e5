"""The operator's mail relay and push gateway. They record what they receive."""

import json
from email import message_from_bytes, policy
from email.message import EmailMessage
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from harness.processes import HOST, find_free_port


class MailRelay:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self.controller: Controller | None = None

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    def start(self) -> None:
        self.controller = Controller(self, HOST, self.port, server_hostname="relay.example")
        self.controller.start()

    def stop(self) -> None:
        if self.controller:
            self.controller.stop()
        self.controller = None


class PushGateway:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.notifications: list[dict[str, Any]] = []
        self.server: HTTPServer | None = None

    def start(self) -> None:
        notifications = self.notifications

        class Handler(BaseHTTPRequestHandler):
            def do_POST(self) -> None:
                body = self.rfile.read(int(self.headers["Content-Length"]))
                notifications.extend(json.loads(body)["notifications"])
                self.send_response_only(200)
                self.end_headers()
                self.wfile.write(b'{"success": "ok", "counts": 1, "logs": []}')

        self.server = HTTPServer((HOST, self.port), Handler)
        Thread(target=self.server.serve_forever, daemon=True).start()

    def stop(self) -> None:
        if self.server:
            self.server.shutdown()
            self.server.server_close()
        self.server = None
