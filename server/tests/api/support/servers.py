"""Servers that a test runs on the loopback interface."""

import asyncio
import smtplib
from contextlib import contextmanager
from threading import Thread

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
