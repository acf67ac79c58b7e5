"""Servers that a test runs on the loopback interface."""

import asyncio
import smtplib
import socket
from contextlib import contextmanager
from datetime import timedelta
from ipaddress import ip_address
from threading import Thread

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from werkzeug import Request
from werkzeug.serving import make_server

from tests.api.support.items import NOW

HOST = "127.0.0.1"


@contextmanager
def run_asyncio_server(start_server):
    """Run the `asyncio.Server` that the coroutine function returns, and yield its port."""
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(start_server())
    thread = Thread(target=loop.run_forever, daemon=True)
    thread.start()
    try:
        yield server.sockets[0].getsockname()[1]
    finally:
        loop.call_soon_threadsafe(server.close)
        loop.call_soon_threadsafe(loop.stop)
        thread.join()


def connect_smtp(port):
    return smtplib.SMTP(HOST, port, local_hostname="sender.example", timeout=30)


@contextmanager
def run_http_server(handle_request):
    """Serve a function from a Werkzeug request to a response, and yield the port."""
    server = make_server(HOST, 0, Request.application(handle_request))
    Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    try:
        yield server.port
    finally:
        server.shutdown()


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections and that no other process can take."""
    with socket.socket() as reservation:
        reservation.bind((HOST, 0))
        yield reservation.getsockname()[1]


def write_certificate(path):
    """Write a self-signed certificate for HOST and its key into one PEM file."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test")
    validity = timedelta(days=20 * 365)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, NOW - validity, NOW + validity)
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, hashes.SHA256())
    )
    key_bytes = key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(certificate.public_bytes(serialization.Encoding.PEM) + key_bytes)
    return path
