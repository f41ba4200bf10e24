"""Deletes uploads that nothing has referred to for `UNREFERENCED_LIFETIME`."""

from datetime import timedelta
from pathlib import Path

from sqlalchemy import ColumnElement, exists, func, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.draws.models import Draw
from hereabouts.events.models import Event
from hereabouts.media.models import MediaFile
from hereabouts.media.service import delete_uploads
from hereabouts.users.models import User

# A draft that exists only on a phone refers to its images until it syncs.
UNREFERENCED_LIFETIME = timedelta(days=30)

REFERENCED_KEYS = union_all(
    select(User.photo_key.label("key")),
    select(func.unnest(Event.image_keys)),
    select(Draw.prize_image_key),
).subquery()
IS_REFERENCED = exists().where(REFERENCED_KEYS.c.key == MediaFile.key)


async def mark_unreferenced_uploads(session: AsyncSession) -> None:
    await session.execute(
        update(MediaFile)
        .where(build_unlocked_condition(MediaFile.unreferenced_since.is_not(None) & IS_REFERENCED))
        .values(unreferenced_since=None)
    )
    await session.execute(
        update(MediaFile)
        .where(build_unlocked_condition(MediaFile.unreferenced_since.is_(None) & ~IS_REFERENCED))
        .values(unreferenced_since=get_current_time())
    )


async def delete_expired_uploads(session: AsyncSession, media_directory: Path) -> None:
    is_expired = MediaFile.unreferenced_since <= get_current_time() - UNREFERENCED_LIFETIME
    await delete_uploads(
        session, media_directory, build_unlocked_condition(is_expired & ~IS_REFERENCED)
    )


def build_unlocked_condition(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Exclude the uploads that `resolve_media_keys` is about to reference."""
    keys = select(MediaFile.key).where(condition).with_for_update(skip_locked=True)
    return MediaFile.key.in_(keys.correlate(None))
