"""Turn uploaded bytes into an upright, opaque sRGB image."""

import warnings
from contextlib import suppress
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from hereabouts.media.errors import (
    DamagedImageError,
    ImageResolutionTooHighError,
    UnsupportedImageTypeError,
)

MAX_UPLOAD_PIXELS = 64_000_000
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# Pillow raises above twice this value, and does so before it allocates a WebP's canvas.
Image.MAX_IMAGE_PIXELS = MAX_UPLOAD_PIXELS // 2
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


def decode_image(file: BinaryIO, min_edge_pixels: int) -> Image.Image:
    """Decode `file`. A JPEG is decoded at a reduced scale that keeps `min_edge_pixels`."""
    try:
        source = Image.open(file, formats=SUPPORTED_FORMATS)
        source.draft(None, (min_edge_pixels, min_edge_pixels))
        source.load()
        ImageOps.exif_transpose(source, in_place=True)
    except UnidentifiedImageError as error:
        raise UnsupportedImageTypeError from error
    except Image.DecompressionBombError as error:
        raise ImageResolutionTooHighError(MAX_UPLOAD_PIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise DamagedImageError from error

    image = convert_to_srgb(flatten_image(source), source.info.get("icc_profile"))
    # The JPEG encoder would copy the comment from `info`.
    image.info.clear()
    return image


def flatten_image(image: Image.Image) -> Image.Image:
    """Reduce `image` to 8-bit channels without alpha or palette."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("RGB", "CMYK", "L") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Apply the profile before it is stripped; Display P3 photos would otherwise look faded."""
    if icc_profile:
        # Like a browser, ignore a profile that is malformed or does not match the pixel format.
        with suppress(ImageCms.PyCMSError):
            converted = ImageCms.profileToProfile(
                image, BytesIO(icc_profile), SRGB_PROFILE, outputMode="RGB"
            )
            image = converted or image
    return image.convert("RGB")
