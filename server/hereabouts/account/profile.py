from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.account.errors import ModeratorCannotOrganizeError
from hereabouts.account.schemas import NotifyPrefs, NotifyPrefsUpdate, UserAccount, UserUpdate
from hereabouts.coins.service import award_profile_completion
from hereabouts.core.errors import InvalidFieldsError
from hereabouts.media.service import resolve_media_keys
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_optional_media_url
from hereabouts.users.models import User, UserRole
from hereabouts.users.service import lock_user


def build_user_account(user: User) -> UserAccount:
    return UserAccount(
        id=user.id,
        auth_provider=user.auth_provider,
        role=user.role,
        display_name=user.display_name,
        email=user.email,
        photo_url=build_optional_media_url(user.photo_key, MediaSize.CARD),
        photo_thumbnail_url=build_optional_media_url(user.photo_key, MediaSize.THUMBNAIL),
        bio=user.bio,
        city=user.city,
        categories=user.categories,
        social_links=user.social_links,
        coin_balance=user.coin_balance,
        notify_prefs=NotifyPrefs(
            new_events=user.notify_new_events,
            draws=user.notify_draws,
            reminders=user.notify_reminders,
        ),
        profile_complete=user.profile_complete,
        time_zone=user.time_zone,
        created_at=user.created_at,
    )


async def update_profile(session: AsyncSession, user_id: UUID, changes: UserUpdate) -> User:
    user = await lock_user(session, user_id)
    if changes.social_links and user.role != UserRole.ORGANIZER:
        raise InvalidFieldsError({"socialLinks": "Only organizers can add links."})

    if "photo_url" in changes.model_fields_set:
        user.photo_key = await resolve_photo_key(session, user_id, changes.photo_url)
    if "bio" in changes.model_fields_set:
        user.bio = changes.bio or None
    if "city" in changes.model_fields_set:
        user.city = changes.city or None
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.categories is not None:
        user.categories = list(dict.fromkeys(changes.categories))
    if changes.social_links is not None:
        user.social_links = [link.model_dump() for link in changes.social_links]
    if changes.notify_prefs is not None:
        apply_notify_prefs(user, changes.notify_prefs)

    user.profile_complete = bool(user.photo_key and user.bio and user.categories)
    if user.profile_complete:
        await award_profile_completion(session, user)
    return user


async def grant_organizer_role(session: AsyncSession, user_id: UUID) -> User:
    user = await lock_user(session, user_id)
    if user.role == UserRole.MODERATOR:
        raise ModeratorCannotOrganizeError
    user.role = UserRole.ORGANIZER
    return user


async def resolve_photo_key(session: AsyncSession, user_id: UUID, url: str | None) -> str | None:
    if url is None:
        return None
    [key] = await resolve_media_keys(session, user_id, [url], field_name="photoUrl")
    return key


def apply_notify_prefs(user: User, changes: NotifyPrefsUpdate) -> None:
    if changes.new_events is not None:
        user.notify_new_events = changes.new_events
    if changes.draws is not None:
        user.notify_draws = changes.draws
    if changes.reminders is not None:
        user.notify_reminders = changes.reminders
