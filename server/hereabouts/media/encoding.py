from io import BytesIO

from PIL import Image

from hereabouts.media.sizes import SIZE_LIMITS, MediaSize

JPEG_QUALITIES = range(85, 0, -10)


def encode_sizes(image: Image.Image) -> dict[MediaSize, bytes]:
    """Return a JPEG of `image` for every `MediaSize`. A small image is not enlarged."""
    scaled = image.copy()
    jpeg_by_size = {}
    for size, limits in SIZE_LIMITS.items():
        scaled.thumbnail((limits.max_edge_pixels,) * 2, Image.Resampling.LANCZOS)
        jpeg_by_size[size] = encode_jpeg(scaled, limits.max_bytes)
    return jpeg_by_size


def encode_jpeg(image: Image.Image, max_bytes: int) -> bytes:
    """Encode at the highest of `JPEG_QUALITIES` that fits in `max_bytes`."""
    for quality in JPEG_QUALITIES:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality, optimize=True)
        if output.tell() <= max_bytes:
            break
    return output.getvalue()
