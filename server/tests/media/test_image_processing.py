import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from hereabouts.media.decoding import decode_image
from hereabouts.media.editing import apply_edits
from hereabouts.media.encoding import encode_sizes
from hereabouts.media.schemas import ImageEdits
from hereabouts.media.sizes import MediaSize
from tests.support.images import (
    BLUE,
    GREEN,
    RED,
    WHITE,
    assert_color,
    build_quadrant_image,
    encode_image,
)

GRAY = (128, 128, 128)


def decode_bytes(content):
    return decode_image(BytesIO(content), min_edge_pixels=2048)


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected"),
    [
        ("JPEG", "RGB", RED, RED),
        ("JPEG", "CMYK", (0, 255, 255, 0), RED),
        ("JPEG", "L", 128, GRAY),
        ("PNG", "P", RED, RED),
        ("PNG", "1", 1, WHITE),
        ("PNG", "I;16", 32896, GRAY),
        ("PNG", "RGBA", (0, 0, 0, 0), WHITE),
        ("PNG", "LA", (0, 127), GRAY),
        ("WEBP", "RGB", BLUE, BLUE),
        ("WEBP", "RGBA", (0, 0, 0, 0), WHITE),
    ],
)
def test_pixel_format_is_decoded_to_opaque_rgb(image_format, mode, color, expected):
    image = decode_bytes(encode_image(Image.new(mode, (40, 30), color), image_format))

    assert_color(image, (20, 15), expected)


@pytest.mark.parametrize("image_format", ["MPO", "PNG", "WEBP"])
def test_first_frame_of_multi_frame_file_is_used(image_format):
    first, second = (Image.new("RGB", (40, 30), color) for color in (RED, BLUE))

    image = decode_bytes(encode_image(first, image_format, save_all=True, append_images=[second]))

    assert_color(image, (20, 15), RED)


def test_color_profile_is_applied():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = srgb.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")

    image = decode_bytes(encode_image(Image.new("RGB", (40, 30), RED), icc_profile=swapped))

    assert_color(image, (20, 15), BLUE)


def test_malformed_color_profile_is_ignored():
    image = decode_bytes(encode_image(Image.new("RGB", (40, 30), RED), icc_profile=b"malformed"))

    assert_color(image, (20, 15), RED)


def test_encoded_sizes_contain_no_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    content = encode_image(build_quadrant_image(), exif=exif, comment="private", xmp=b"private")

    jpeg_by_size = encode_sizes(decode_bytes(content))

    assert not any(b"private" in jpeg or b"Exif" in jpeg for jpeg in jpeg_by_size.values())


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_48_megapixel_photo_is_scaled_to_every_size():
    content = encode_image(build_quadrant_image(8000, 6000))

    jpeg_by_size = encode_sizes(decode_bytes(content))

    assert {size: Image.open(BytesIO(jpeg)).size for size, jpeg in jpeg_by_size.items()} == {
        MediaSize.FULL: (2048, 1536),
        MediaSize.CARD: (1200, 900),
        MediaSize.THUMBNAIL: (400, 300),
    }


def test_thumbnail_of_incompressible_image_fits_40_kilobytes():
    noise = Image.frombytes("RGB", (400, 400), random.Random(1).randbytes(400 * 400 * 3))

    assert len(encode_sizes(noise)[MediaSize.THUMBNAIL]) <= 40_000


@pytest.mark.parametrize(
    ("rotation", "expected"), [(0, RED), (90, BLUE), (180, WHITE), (270, GREEN)]
)
def test_crop_applies_after_clockwise_rotation(rotation, expected):
    edits = ImageEdits(rotation=rotation, crop={"left": 0, "top": 0, "width": 0.5, "height": 0.5})

    image = apply_edits(build_quadrant_image(), edits)

    assert image.getcolors() == [(200 * 150, expected)]


def test_crop_past_the_edge_is_moved_inside_the_image():
    edits = ImageEdits(crop={"left": 0.51, "top": 0.51, "width": 0.5, "height": 0.5})

    assert apply_edits(build_quadrant_image(), edits).getcolors() == [(200 * 150, WHITE)]


def test_color_matrix_follows_svg_semantics():
    matrix = [0, 0, 1, 0, 0, 0, 0.5, 0, 0, 0.2, 2, 0, 0, 0, 0, 0, 0, 0, 1, 0]

    image = apply_edits(Image.new("RGB", (1, 1), (200, 100, 40)), ImageEdits(color_matrix=matrix))

    assert image.getpixel((0, 0)) == (40, 101, 255)
