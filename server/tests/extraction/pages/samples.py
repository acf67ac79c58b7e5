"""Draws the pages, photos and PDFs that the tests and the benchmark read."""

from io import BytesIO

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont
from pillow_heif import register_heif_opener
from pypdf import PdfWriter
from pypdf.generic import ContentStream, DictionaryObject, NameObject

A4_POINTS = (595, 842)
SHEET_CORNERS = ((0.16, 0.08), (0.9, 0.12), (0.88, 0.93), (0.07, 0.88))
"""Where `photograph_page` puts the sheet, as shares of the photo's width and height."""
SHADOW = ((0.95, 0.9), (0.85, 0.55), (0.7, 0.5))
EVEN_LIGHT = ((0.95, 0.93), (0.92, 0.88))

register_heif_opener()


def draw_page(lines, size=(900, 1200), background="white", ink="black"):
    """Return an image of `lines`, each given as (x, y, font size, text)."""
    image = Image.new("RGB", size, background)
    for x, y, font_size, text in lines:
        ImageDraw.Draw(image).text((x, y), text, ink, ImageFont.load_default(font_size))
    return image


def photograph_page(page, size=(1200, 1600), brightness_grid=SHADOW):
    """Return `page` as seen at an angle on a wooden table, with sensor noise."""
    width, height = size
    random = np.random.default_rng(0)
    grain = cv2.resize(random.normal(1, 0.08, (height // 8, 6)).astype(np.float32), size)
    photo = (grain[..., np.newaxis] * np.float32((130, 90, 55))).astype(np.uint8)
    page_corners = np.float32(((0, 0), (1, 0), (1, 1), (0, 1))) * np.float32(page.size)
    transform = cv2.getPerspectiveTransform(
        page_corners, np.float32(SHEET_CORNERS) * np.float32(size)
    )
    cv2.warpPerspective(np.asarray(page), transform, size, photo, borderMode=cv2.BORDER_TRANSPARENT)
    light = cv2.resize(np.float32(brightness_grid), size)
    noise = 3 * random.standard_normal((height, width, 1), np.float32)
    pixels = cv2.GaussianBlur(photo, (3, 3), 0) * light[..., np.newaxis] + noise
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def show_text(x, y, font_size, text, font="Regular"):
    """Return the PDF operators that print `text` at `y` points below the top of the page."""
    return f"BT /{font} {font_size} Tf {x} {A4_POINTS[1] - y} Td ({text}) Tj ET\n"


def write_pdf(*page_contents, user_password=None):
    """Return a PDF with one A4 page for each string of operators."""
    writer = PdfWriter()
    for content in page_contents:
        page = writer.add_blank_page(*A4_POINTS)
        fonts = {"/Regular": _create_font("/Helvetica"), "/Bold": _create_font("/Helvetica-Bold")}
        page[NameObject("/Resources")] = _create_dictionary({"/Font": _create_dictionary(fonts)})
        stream = ContentStream(None, writer)
        stream.set_data(content.encode("cp1252"))
        page.replace_contents(stream)
    if user_password is not None:
        writer.encrypt(user_password, owner_password="owner", algorithm="AES-128")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def _create_font(name):
    entries = {
        "/Type": "/Font",
        "/Subtype": "/Type1",
        "/BaseFont": name,
        "/Encoding": "/WinAnsiEncoding",
    }
    return _create_dictionary({key: NameObject(value) for key, value in entries.items()})


def _create_dictionary(entries):
    return DictionaryObject({NameObject(key): value for key, value in entries.items()})
