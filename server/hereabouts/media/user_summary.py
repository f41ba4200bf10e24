"""What other people see of a user. It needs media URLs, so `users` cannot hold it."""

from uuid import UUID

from hereabouts.core.schemas import Schema
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_optional_media_url
from hereabouts.users.models import FORMER_MEMBER_NAME, User


class UserSummary(Schema):
    id: UUID
    display_name: str
    photo_url: str | None


def build_user_summary(user: User) -> UserSummary:
    if user.deletion_requested_at is not None:
        return UserSummary(id=user.id, display_name=FORMER_MEMBER_NAME, photo_url=None)
    photo_url = build_optional_media_url(user.photo_key, MediaSize.THUMBNAIL)
    return UserSummary(id=user.id, display_name=user.display_name, photo_url=photo_url)
