"""Sample emails and a flyer, dated from today."""

import re
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from io import BytesIO
from zoneinfo import ZoneInfo

from PIL import Image, ImageDraw, ImageFont

# "{+9}" stands for the date nine days from today.
DATE_PLACEHOLDER = re.compile(r"\{\+(\d+)\}")


@dataclass(frozen=True)
class Sample:
    label: str
    sender: str
    subject: str
    body: str


SAMPLES = {
    "clear": Sample(
        "Clear invitation",
        "The Kiln <hello@kiln.example>",
        "Pottery party",
        "Hello,\n\nYou’re booked in for the pottery party on {+6} from 2pm to 4pm at The Kiln,"
        " Mill Lane.\n\nAprons are provided.\n\nThe Kiln",
    ),
    "no-time": Sample(
        "Date without a time",
        "Oakfield Primary School <office@oakfield.example>",
        "School photo day",
        "Dear parents and carers,\n\nSchool photo day is on {+12} in the main hall. Please send"
        " your child in full uniform.\n\nSchool office",
    ),
    "move": Sample(
        "Moved appointment",
        "Bridge Street Dental <reception@dental.example>",
        "Change to your appointment",
        "Hello,\n\nWe’ve had to move your dentist check-up on {+2} from 3:40pm to 4:20pm. It is"
        " still at 14 Bridge Street. Please call us if this doesn’t suit you.\n\nReception",
    ),
    "newsletter": Sample(
        "Newsletter with several events",
        "Oakfield Primary School <office@oakfield.example>",
        "Spring newsletter",
        "Dear families,\n\nWelcome back. Here are the dates for your diary:\n\n"
        "{+19}: Book swap\n{+26}: World music day\n{+33}: Spring concert, 6:30pm, Main hall\n\n"
        "School office",
    ),
    "cancellation": Sample(
        "Cancellation",
        "Oakfield Primary School <office@oakfield.example>",
        "Parents’ evening cancelled",
        "Dear parents and carers,\n\nWe’re sorry to say that parents’ evening on {+24} at 4pm has"
        " been cancelled. We will be in touch with a new date.\n\nSchool office",
    ),
    "no-date": Sample(
        "No date",
        "Oakfield Primary School <office@oakfield.example>",
        "Fwd: Uniform order form",
        "Jumpers and book bags can now be ordered from the school office.",
    ),
}


def format_day(day: date) -> str:
    return f"{day:%A} {day.day} {day:%B}"


def build_message(sample: Sample, zone: ZoneInfo) -> EmailMessage:
    now = datetime.now(zone)
    message = EmailMessage()
    message["From"] = sample.sender
    message["Subject"] = sample.subject
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain="example.com")
    message.set_content(
        DATE_PLACEHOLDER.sub(
            lambda match: format_day(now.date() + timedelta(days=int(match[1]))), sample.body
        )
    )
    return message


def draw_flyer(title: str, date_line: str, venue: str) -> bytes:
    """Return a JPEG of a flyer that lies on a table."""
    image = Image.new("RGB", (1600, 1500), "#B08D63")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((300, 70, 1300, 1430), fill="#173F66")
    lines = [
        ("FRIENDS OF OAKFIELD", 230, 48, "#FFFFFF"),
        (title.upper().replace(" ", "\n"), 590, 190, "#FFFFFF"),
        (date_line, 970, 66, "#FFD45C"),
        (venue, 1110, 64, "#FFFFFF"),
        ("Stalls, raffle and hot chocolate", 1260, 44, "#CFE3F5"),
    ]
    for text, top, size, color in lines:
        font = ImageFont.load_default(size)
        canvas.text((800, top), text, color, font, "mm", align="center", stroke_width=size // 50)
    jpeg = BytesIO()
    image.save(jpeg, "JPEG", quality=88)
    return jpeg.getvalue()
