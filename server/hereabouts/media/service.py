from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.media.models import MediaFile
from hereabouts.media.posters import POSTER_KEYS
from hereabouts.media.storage import delete_upload_files
from hereabouts.media.urls import parse_media_key


def register_upload(session: AsyncSession, owner_id: UUID) -> str:
    """Add the row of a new upload and return its key."""
    key = uuid4().hex
    session.add(MediaFile(key=key, owner_id=owner_id))
    return key


async def resolve_media_keys(
    session: AsyncSession, owner_id: UUID, urls: Sequence[str], field_name: str = "images"
) -> list[str]:
    """Convert `urls` to keys. Each must be a poster or an upload of `owner_id`, in any size."""
    keys = [parse_media_key(url) or "" for url in urls]
    upload_keys = set(keys) - POSTER_KEYS.keys()
    if not upload_keys:
        return keys

    # The lock and the reset keep the clean-up job from deleting a file that is about to be used.
    uploads = await session.scalars(
        select(MediaFile)
        .where(MediaFile.key.in_(upload_keys), MediaFile.owner_id == owner_id)
        .order_by(MediaFile.key)
        .with_for_update(key_share=True)
    )
    for upload in uploads:
        upload.unreferenced_since = None
        upload_keys.remove(upload.key)
    if upload_keys:
        raise InvalidFieldsError({field_name: "That image isn't available. Add it again."})
    return keys


async def delete_uploads(
    session: AsyncSession, media_directory: Path, condition: ColumnElement[bool]
) -> None:
    """Delete the matching rows and their files. After a failure the rows remain, for a retry."""
    for key in await session.scalars(delete(MediaFile).where(condition).returning(MediaFile.key)):
        await delete_upload_files(media_directory, key)
