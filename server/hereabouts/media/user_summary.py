"""What other people see of a user. It needs media URLs, so `users` cannot hold it."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.orm import Bundle, QueryableAttribute

from hereabouts.core.schemas import Schema
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_optional_media_url
from hereabouts.users.models import FORMER_MEMBER_NAME, User

UserRow = User | Row[*tuple[Any, ...]]


class UserSummary(Schema):
    id: UUID
    display_name: str
    photo_url: str | None


def bundle_summary_columns(
    name: str, entity: type[User], *other_columns: QueryableAttribute[Any]
) -> Bundle[Any]:
    """Select what `build_user_summary` reads as one nested row, which is faster than a `User`."""
    columns = (entity.id, entity.display_name, entity.photo_key, entity.deletion_requested_at)
    return Bundle(name, *columns, *other_columns)


def build_user_summary(user: UserRow) -> UserSummary:
    if user.deletion_requested_at is not None:
        return UserSummary(id=user.id, display_name=FORMER_MEMBER_NAME, photo_url=None)
    photo_url = build_optional_media_url(user.photo_key, MediaSize.THUMBNAIL)
    return UserSummary(id=user.id, display_name=user.display_name, photo_url=photo_url)
