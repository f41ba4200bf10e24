"""Upload files under `MEDIA_DIRECTORY`."""

from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

from hereabouts.media.sizes import MediaSize


def get_upload_path(media_directory: Path, key: str, size: MediaSize) -> Path:
    # The prefix spreads uploads over 256 directories.
    return media_directory / key[:2] / f"{key}-{size}.jpg"


async def write_upload_files(
    media_directory: Path, key: str, jpeg_by_size: dict[MediaSize, bytes]
) -> None:
    for size, jpeg in jpeg_by_size.items():
        path = get_upload_path(media_directory, key, size)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "wb") as file:
            await file.write(jpeg)


async def delete_upload_files(media_directory: Path, key: str) -> None:
    for size in MediaSize:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(get_upload_path(media_directory, key, size))
