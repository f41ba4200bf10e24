from pathlib import Path as FilePath
from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Form, Path, UploadFile
from fastapi.responses import FileResponse
from pydantic import Json

from hereabouts.auth.dependencies import CurrentUser, limit_rate
from hereabouts.core.dependencies import AppSettings, DatabaseSession
from hereabouts.core.errors import InvalidFieldsError, NotFoundError, declare_errors
from hereabouts.core.rate_limits import UPLOAD_RATE_LIMIT
from hereabouts.media import errors
from hereabouts.media.posters import POSTER_KEY_PREFIX, POSTER_KEYS, get_poster_path
from hereabouts.media.processing import MAX_UPLOAD_BYTES, process_image
from hereabouts.media.schemas import ImageEdits, MediaUrls, Poster, PosterList
from hereabouts.media.service import register_upload
from hereabouts.media.sizes import MediaSize
from hereabouts.media.storage import get_upload_path, write_upload_files
from hereabouts.media.urls import UPLOAD_KEY_PATTERN, build_media_urls

IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["Media"])


@router.post(
    "/media",
    status_code=201,
    max_body_size=MAX_UPLOAD_BYTES,
    dependencies=[limit_rate(UPLOAD_RATE_LIMIT)],
    responses=declare_errors(
        InvalidFieldsError,
        errors.UnsupportedImageTypeError,
        errors.DamagedImageError,
        errors.ImageResolutionTooHighError,
    ),
)
async def upload_media(
    file: UploadFile,
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    edits: Annotated[Json[ImageEdits] | None, Form()] = None,
) -> MediaUrls:
    # Returns the connection to the pool while the image is processed.
    await session.close()
    jpeg_by_size = await process_image(file.file, edits or ImageEdits())
    key = register_upload(session, user.id)
    # Committing first means that no file exists without a row, which clean-up and purge rely on.
    await session.commit()
    await write_upload_files(settings.media_directory, key, jpeg_by_size)
    return build_media_urls(key)


@router.get("/posters")
async def list_posters() -> PosterList:
    return PosterList(
        items=[
            Poster(category_id=category_id, **dict(build_media_urls(key)))
            for key, category_id in POSTER_KEYS.items()
        ]
    )


@router.get("/media/posters/{name}/{size}.jpg", include_in_schema=False)
async def get_poster_image(name: str, size: MediaSize) -> FileResponse:
    key = f"{POSTER_KEY_PREFIX}{name}"
    if key not in POSTER_KEYS:
        raise NotFoundError
    return await build_image_response(get_poster_path(key, size))


@router.get("/media/{key}/{size}.jpg", include_in_schema=False)
async def get_upload_image(
    key: Annotated[str, Path(pattern=f"^{UPLOAD_KEY_PATTERN}$")],
    size: MediaSize,
    settings: AppSettings,
) -> FileResponse:
    return await build_image_response(get_upload_path(settings.media_directory, key, size))


async def build_image_response(path: FilePath) -> FileResponse:
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError as error:
        raise NotFoundError from error
    return FileResponse(
        path, headers=IMAGE_HEADERS, media_type="image/jpeg", stat_result=stat_result
    )
