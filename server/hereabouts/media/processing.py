import asyncio
import math
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from hereabouts.media.decoding import decode_image
from hereabouts.media.editing import apply_edits
from hereabouts.media.encoding import encode_sizes
from hereabouts.media.schemas import ImageEdits
from hereabouts.media.sizes import SIZE_LIMITS, MediaSize

MAX_UPLOAD_BYTES = 20 * 1024 * 1024

# An image at the pixel limit decodes to 256 MB, so few are processed at a time.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def process_image(file: BinaryIO, edits: ImageEdits) -> dict[MediaSize, bytes]:
    """Decode, edit and encode `file` off the event loop."""
    return await asyncio.get_running_loop().run_in_executor(
        image_executor, convert_image, file, edits
    )


def convert_image(file: BinaryIO, edits: ImageEdits) -> dict[MediaSize, bytes]:
    crop_fraction = min(edits.crop.width, edits.crop.height) if edits.crop else 1
    min_edge_pixels = math.ceil(SIZE_LIMITS[MediaSize.FULL].max_edge_pixels / crop_fraction)
    image = decode_image(file, min_edge_pixels)
    return encode_sizes(apply_edits(image, edits))
