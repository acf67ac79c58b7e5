"""Stand-ins that are handed to `create_app`. They record their calls in memory."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass, field

from letter_calendar.extraction.types import Extraction, PagePreview

PAGE_PREVIEW = PagePreview(jpeg=b"\xff\xd8 preview", width=600, height=800)


@dataclass
class FakeExtractor:
    """Returns the result that was registered for the text that an item contains."""

    readers_by_text: dict = field(default_factory=dict)
    contexts: list = field(default_factory=list)

    def register_events(self, *events, **extraction_fields):
        """Return a text from which `events` are extracted."""
        text = self.register_reader(lambda: Extraction(events, text, **extraction_fields))
        return text

    def register_reader(self, reader: Callable[[], Extraction]):
        """Return a text whose extraction calls `reader`."""
        text = f"Original text {uuid.uuid4().hex}"
        self.readers_by_text[text] = reader
        return text

    def extract_email(self, message, context):
        self.contexts.append(context)
        for text, reader in self.readers_by_text.items():
            if text.encode() in message:
                return reader()
        return Extraction()

    def read_email_text(self, message, context):
        texts = [text for text in self.readers_by_text if text.encode() in message]
        return Extraction(text="".join(texts))

    def extract_files(self, files, context):
        return self.extract_email(b"".join(files), context)

    def reset(self):
        self.readers_by_text.clear()
        self.contexts.clear()


@dataclass
class FakeSender:
    """A `Notifier` and a `Mailer`. It raises `error` while that is set."""

    sent: list = field(default_factory=list)
    error: Exception | None = None

    def send_message(self, message):
        if self.error:
            raise self.error
        self.sent.append(message)

    send_push = send_mail = send_message

    def reset(self):
        self.sent.clear()
        self.error = None
