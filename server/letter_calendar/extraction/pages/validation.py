"""Quick checks of an uploaded file. They read headers only and decode no pixels."""

from io import BytesIO

import magic
from PIL import Image
from pillow_heif import register_heif_opener
from pypdf import PasswordType, PdfReader

from letter_calendar.extraction.types import UnreadableItemError

MEGABYTE = 1024 * 1024
MAX_IMAGE_BYTES = 15 * MEGABYTE
MAX_PDF_BYTES = 20 * MEGABYTE
MAX_PDF_PAGES = 10
# Admits the 48 and 50 MP modes of phone cameras and bounds the memory that decoding takes.
MAX_IMAGE_PIXELS = 52_000_000

PDF_MEDIA_TYPE = "application/pdf"
IMAGE_MEDIA_TYPES = {
    "image/jpeg": "image/jpeg",
    "image/png": "image/png",
    "image/heic": "image/heic",
    "image/heic-sequence": "image/heic",
    "image/heif": "image/heic",
    "image/heif-sequence": "image/heic",
}
"""The media type that `validate_file` returns, by the type that libmagic reports."""
IMAGE_FORMATS = ("JPEG", "PNG", "HEIF")

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


class RefusedFileError(UnreadableItemError):
    def __init__(self, detail: str, cause: str) -> None:
        super().__init__(detail, f"Unsupported or too large file. {cause}")


class UnsupportedFileError(RefusedFileError):
    """The file is of another type, locked or damaged."""


class OversizedFileError(RefusedFileError):
    """The file has too many bytes, pixels or pages."""


class DamagedFileError(UnsupportedFileError):
    def __init__(self, detail: str) -> None:
        super().__init__(detail, "This file is damaged and can’t be opened.")


def validate_file(content: bytes) -> str:
    """Return the media type of `content`, or raise a `RefusedFileError` that names the cause."""
    detected_type = magic.from_buffer(content, mime=True)
    if detected_type == PDF_MEDIA_TYPE:
        _validate_pdf(content)
        return PDF_MEDIA_TYPE
    if detected_type in IMAGE_MEDIA_TYPES:
        _validate_image(content)
        return IMAGE_MEDIA_TYPES[detected_type]
    raise UnsupportedFileError(
        f"media_type={detected_type!r} is not supported",
        "This type of file can’t be read. Use a JPEG, PNG, HEIC or PDF.",
    )


def _validate_image(content: bytes) -> None:
    if len(content) > MAX_IMAGE_BYTES:
        raise OversizedFileError(
            f"byte_count={len(content)} exceeds {MAX_IMAGE_BYTES=}",
            f"Images can be up to {MAX_IMAGE_BYTES // MEGABYTE} MB.",
        )
    pixel_cause = f"Images can have up to {MAX_IMAGE_PIXELS // 1_000_000} megapixels."
    try:
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            pixel_count = image.width * image.height
    except Image.DecompressionBombError as error:
        raise OversizedFileError(str(error), pixel_cause) from error
    except (OSError, ValueError) as error:
        raise DamagedFileError(f"cannot read the image header: {error}") from error
    if pixel_count > MAX_IMAGE_PIXELS:
        raise OversizedFileError(f"{pixel_count=} exceeds {MAX_IMAGE_PIXELS=}", pixel_cause)


def _validate_pdf(content: bytes) -> None:
    if len(content) > MAX_PDF_BYTES:
        raise OversizedFileError(
            f"byte_count={len(content)} exceeds {MAX_PDF_BYTES=}",
            f"PDFs can be up to {MAX_PDF_BYTES // MEGABYTE} MB.",
        )
    try:
        reader = PdfReader(BytesIO(content))
        # A PDF that only restricts printing or copying is encrypted with the empty password.
        is_locked = reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED
        page_count = 0 if is_locked else len(reader.pages)
    except Exception as error:  # pypdf raises built-in errors of many types on malformed input.
        raise DamagedFileError(f"cannot read the PDF structure: {error!r}") from error
    if is_locked:
        raise UnsupportedFileError(
            "the PDF requires a user password", "This PDF is locked with a password."
        )
    if page_count == 0:
        raise DamagedFileError("the PDF has page_count=0")
    validate_page_count(page_count)


def validate_page_count(page_count: int) -> None:
    """Raise `OversizedFileError` when one item has too many pages."""
    if page_count > MAX_PDF_PAGES:
        raise OversizedFileError(
            f"{page_count=} exceeds {MAX_PDF_PAGES=}",
            f"It has more than {MAX_PDF_PAGES} pages.",
        )
