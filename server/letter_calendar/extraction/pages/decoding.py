"""Converts between image files and pixel arrays."""

import math
from io import BytesIO

import numpy as np
from PIL import ExifTags, Image, ImageOps

from letter_calendar.extraction.pages.geometry import (
    MAX_SIDE_LENGTH,
    Pixels,
    compute_scale,
    resize_image,
)
from letter_calendar.extraction.pages.validation import IMAGE_FORMATS, DamagedFileError
from letter_calendar.extraction.types import PagePreview

# A 12 or 48 MP photo is reduced by a whole factor to 3 MP or more, where 9 pt print stays legible.
MIN_REDUCED_PIXELS = 3_000_000
# Bounds the memory of ten pages, which are all kept for further passes.
MAX_DECODED_PIXELS = 6_000_000
BAND_HEIGHT = 128
# About twice the pixels of a phone's screen width on an A4 page, so that zooming in stays sharp.
PREVIEW_PIXELS = 2_400_000
PREVIEW_JPEG_QUALITY = 80
# Transparent images whose visible pixels are this bright were made for a dark background.
LIGHT_ARTWORK_LUMINANCE = 200
ORIENTATION_TAG = ExifTags.Base.Orientation
SIXTEEN_BIT_MODE = "I;16"


def decode_image(content: bytes) -> Pixels:
    """Return the opaque RGB pixels of a validated image, turned as its EXIF tag says."""
    try:
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as source:
            factor = _compute_reduction_factor(source)
            source.draft("RGB", (max(source.width // factor, 1), max(source.height // factor, 1)))
            image = _reduce_in_bands(source)
            # Only the orientation is copied, so that other malformed tags do no harm.
            image.getexif()[ORIENTATION_TAG] = source.getexif().get(ORIENTATION_TAG, 1)
            ImageOps.exif_transpose(image, in_place=True)
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError, IndexError) as error:
        raise DamagedFileError(f"cannot decode the image: {error!r}") from error
    pixels = _remove_transparency(image)
    return resize_image(pixels, min(compute_scale(pixels, MAX_DECODED_PIXELS), 1))


def create_preview(image: Pixels) -> PagePreview:
    preview = Image.fromarray(resize_image(image, min(compute_scale(image, PREVIEW_PIXELS), 1)))
    output = BytesIO()
    preview.save(output, "JPEG", quality=PREVIEW_JPEG_QUALITY)
    return PagePreview(output.getvalue(), preview.width, preview.height)


def _compute_reduction_factor(image: Image.Image) -> int:
    area_factor = math.isqrt(image.width * image.height // MIN_REDUCED_PIXELS)
    return max(area_factor, math.ceil(max(image.size) / MAX_SIDE_LENGTH))


def _reduce_in_bands(source: Image.Image) -> Image.Image:
    """Convert and reduce a band at a time, since each step copies the pixels that it is given."""
    factor = _compute_reduction_factor(source)
    if factor == 1 and source.mode == "RGB" and not source.has_transparency_data:
        pixels_only = source.copy()
        pixels_only.info.clear()
        return pixels_only
    size = (math.ceil(source.width / factor), math.ceil(source.height / factor))
    reduced = Image.new("RGBA" if source.has_transparency_data else "RGB", size)
    for top in range(0, reduced.height, BAND_HEIGHT):
        bottom = min((top + BAND_HEIGHT) * factor, source.height)
        band = source.crop((0, top * factor, source.width, bottom))
        reduced.paste(_convert_band(band, reduced.mode).reduce(factor), (0, top))
    return reduced


def _convert_band(band: Image.Image, mode: str) -> Image.Image:
    if band.mode == SIXTEEN_BIT_MODE:
        # `convert` would clip 16-bit values instead of scaling them.
        band = band.point(lambda value: value / 256).convert("L")
    return band.convert(mode)


def _remove_transparency(image: Image.Image) -> Pixels:
    if image.mode == "RGB":
        return np.asarray(image)
    alpha = np.asarray(image.getchannel("A"))
    luminance = np.asarray(image.convert("L"))
    is_light = alpha.any() and luminance[alpha > 0].min() >= LIGHT_ARTWORK_LUMINANCE
    background = Image.new("RGBA", image.size, "black" if is_light else "white")
    return np.asarray(Image.alpha_composite(background, image).convert("RGB"))
