from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from letter_calendar.extraction.pages.decoding import create_preview, decode_image
from letter_calendar.extraction.pages.validation import DamagedFileError
from tests.extraction.pages.samples import encode_image

ROTATE_90_CLOCKWISE = 6


def create_transparent_image(color):
    image = Image.new("RGBA", (20, 20), (0, 0, 0, 0))
    image.putpixel((10, 10), color)
    return image


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_exif_orientation_is_applied_once(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    content = encode_image(Image.new("RGB", (128, 64)), image_format, exif=exif.tobytes())

    assert decode_image(content).shape == (128, 64, 3)


def test_dark_artwork_on_transparency_gets_a_white_background():
    pixels = decode_image(encode_image(create_transparent_image((0, 0, 0, 255))))

    assert pixels[0, 0].tolist() == [255, 255, 255]


def test_white_artwork_on_transparency_gets_a_black_background():
    pixels = decode_image(encode_image(create_transparent_image((255, 255, 255, 255))))

    assert pixels[0, 0].tolist() == [0, 0, 0]


def test_sixteen_bit_grey_keeps_its_tones():
    content = encode_image(Image.fromarray(np.full((8, 8), 128 * 256, np.uint16)))

    assert decode_image(content)[0, 0].tolist() == [128, 128, 128]


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_jpeg_of_another_color_mode_becomes_rgb(mode):
    assert decode_image(encode_image(Image.new(mode, (8, 8)), "JPEG")).shape == (8, 8, 3)


def test_48_megapixel_photo_is_reduced():
    content = encode_image(Image.new("L", (8000, 6000)), "JPEG")

    assert decode_image(content).shape == (1500, 2000, 3)


def test_image_with_truncated_pixels_is_damaged():
    content = encode_image(Image.effect_noise((200, 200), 50), "JPEG")

    with pytest.raises(DamagedFileError):
        decode_image(content[: len(content) // 2])


def test_preview_is_a_phone_sized_jpeg_without_exif():
    preview = create_preview(np.zeros((4000, 3000, 3), np.uint8))

    image = Image.open(BytesIO(preview.jpeg))
    assert (image.format, image.size) == ("JPEG", (preview.width, preview.height))
    assert preview.height < 2000
    assert not image.getexif()
