"""Feeds as a subscriber sees them, read by ical.js, which shares no code with the server."""

import json
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from subprocess import PIPE, Popen
from urllib.parse import urlsplit

READER_SCRIPT = Path(__file__).with_name("read_feed.mjs")


def fetch_feed(user, calendar, **headers):
    return user.app.test_client().get(urlsplit(calendar["feedUrl"]).path, headers=headers)


@contextmanager
def run_feed_reader():
    """Yield a function that returns a feed's `name`, `occurrences` and zone `offsets`."""
    with Popen(["node", READER_SCRIPT], stdin=PIPE, stdout=PIPE) as process:

        def parse_feed(feed, local_times=()):
            request = json.dumps({"feed": feed, "localTimes": local_times})
            process.stdin.write(f"{request}\n".encode())
            process.stdin.flush()
            return json.loads(process.stdout.readline())

        yield parse_feed


def convert_api_time(text):
    """Return a date unchanged and a time in Unix seconds, as the feed reader gives them."""
    return int(datetime.fromisoformat(text).timestamp()) if "T" in text else text
