import pytest
from PIL import Image

from letter_calendar.extraction.pages.validation import (
    MAX_IMAGE_BYTES,
    MAX_PDF_BYTES,
    OversizedFileError,
    UnsupportedFileError,
    validate_file,
)
from tests.extraction.pages.samples import encode_image, write_pdf

IMAGE = Image.new("RGB", (64, 64), "white")


def get_refusal(content, error_type):
    with pytest.raises(error_type) as raised:
        validate_file(content)
    assert raised.value.user_message.startswith("Unsupported or too large file")
    return raised.value.user_message


@pytest.mark.parametrize(
    ("image_format", "expected"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("HEIF", "image/heic")],
)
def test_image_gives_its_media_type(image_format, expected):
    assert validate_file(encode_image(IMAGE, image_format)) == expected


def test_multi_picture_jpeg_is_a_jpeg():
    content = encode_image(IMAGE, "MPO", save_all=True, append_images=[IMAGE])

    assert validate_file(content) == "image/jpeg"


def test_pdf_of_ten_pages_is_accepted():
    assert validate_file(write_pdf(*[""] * 10)) == "application/pdf"


def test_encrypted_pdf_that_opens_without_a_password_is_accepted():
    assert validate_file(write_pdf("", user_password="")) == "application/pdf"


@pytest.mark.parametrize("content", [b"", b"Concert at 7pm", encode_image(IMAGE, "GIF")])
def test_other_type_is_refused(content):
    assert "JPEG, PNG, HEIC or PDF" in get_refusal(content, UnsupportedFileError)


def test_locked_pdf_is_refused():
    assert "locked" in get_refusal(write_pdf("", user_password="secret"), UnsupportedFileError)


@pytest.mark.parametrize(
    "content",
    [write_pdf("")[:200], encode_image(IMAGE, "JPEG")[:30], encode_image(IMAGE, "HEIF")[:60]],
)
def test_truncated_file_is_refused_as_damaged(content):
    assert "damaged" in get_refusal(content, UnsupportedFileError)


def test_pdf_of_eleven_pages_is_refused():
    assert "more than 10 pages" in get_refusal(write_pdf(*[""] * 11), OversizedFileError)


def test_image_over_the_byte_limit_is_refused():
    content = encode_image(IMAGE, "JPEG").ljust(MAX_IMAGE_BYTES + 1, b"\0")

    assert "15 MB" in get_refusal(content, OversizedFileError)


def test_pdf_over_the_byte_limit_is_refused():
    assert "20 MB" in get_refusal(write_pdf("").ljust(MAX_PDF_BYTES + 1), OversizedFileError)


@pytest.mark.parametrize("side", [8_000, 14_000])
def test_image_with_too_many_pixels_is_refused(side):
    assert "megapixels" in get_refusal(
        encode_image(Image.new("1", (side, side))), OversizedFileError
    )
