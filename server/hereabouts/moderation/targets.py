"""Loads what reports and decisions refer to, with one statement for each target type."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.draws.models import Draw, DrawStatus
from hereabouts.events.models import Event
from hereabouts.events.public_values import PUBLIC_TITLE
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_optional_media_url
from hereabouts.moderation.models import ModerationAction, ModerationDecision, Report, TargetType
from hereabouts.moderation.schemas import TargetContent
from hereabouts.publishing.cancellation import is_cancellable
from hereabouts.reviews.models import Review
from hereabouts.users.models import User

TargetKey = tuple[TargetType, UUID]

ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
SELECT_REVIEWS = (
    select(
        Review.id,
        Review.author_id,
        Review.event_id,
        Review.text,
        Review.rating,
        Review.hidden,
        PUBLIC_TITLE.label("title"),
    )
    .join(Event)
    .where(Review.id == ANY_ID)
)
SELECT_EVENTS = select(Event, PUBLIC_TITLE).where(Event.id == ANY_ID)
SELECT_DRAWS = (
    select(Draw, Event.organizer_id, Event.published_at).join(Event).where(Draw.id == ANY_ID)
)
SELECT_USERS = select(User).where(User.id == ANY_ID, User.deletion_requested_at.is_(None))


@dataclass(frozen=True, kw_only=True)
class Target:
    author_id: UUID
    content: TargetContent
    is_public: bool
    # The action that would take the target down, if it is still possible.
    removal_action: ModerationAction | None


def build_thumbnail_url(key: str | None) -> str | None:
    return build_optional_media_url(key, MediaSize.THUMBNAIL)


async def load_review_targets(session: AsyncSession, ids: list[UUID]) -> dict[UUID, Target]:
    rows = await session.execute(SELECT_REVIEWS, {"ids": ids})
    return {
        review.id: Target(
            author_id=review.author_id,
            content=TargetContent(
                title=review.title, text=review.text, rating=review.rating, event_id=review.event_id
            ),
            is_public=not review.hidden,
            removal_action=None if review.hidden else ModerationAction.HIDE_REVIEW,
        )
        for review in rows
    }


async def load_event_targets(session: AsyncSession, ids: list[UUID]) -> dict[UUID, Target]:
    rows = await session.execute(SELECT_EVENTS, {"ids": ids})
    return {
        event.id: Target(
            author_id=event.organizer_id,
            content=TargetContent(
                title=title,
                text=event.description,
                image_url=build_thumbnail_url(next(iter(event.image_keys), None)),
                event_id=event.id,
            ),
            is_public=event.published_at is not None,
            removal_action=ModerationAction.CANCEL_EVENT if is_cancellable(event) else None,
        )
        for event, title in rows
    }


async def load_draw_targets(session: AsyncSession, ids: list[UUID]) -> dict[UUID, Target]:
    rows = await session.execute(SELECT_DRAWS, {"ids": ids})
    return {
        draw.id: Target(
            author_id=organizer_id,
            content=TargetContent(
                title=draw.prize,
                text=draw.redemption_instructions,
                image_url=build_thumbnail_url(draw.prize_image_key),
                event_id=draw.event_id,
            ),
            is_public=published_at is not None,
            removal_action=ModerationAction.CANCEL_DRAW if draw.status == DrawStatus.OPEN else None,
        )
        for draw, organizer_id, published_at in rows
    }


async def load_profile_targets(session: AsyncSession, ids: list[UUID]) -> dict[UUID, Target]:
    users = await session.scalars(SELECT_USERS, {"ids": ids})
    return {
        user.id: Target(
            author_id=user.id,
            content=TargetContent(
                title=user.display_name,
                text="\n".join(
                    [user.bio or "", *(link["url"] for link in user.social_links)]
                ).strip(),
                image_url=build_thumbnail_url(user.photo_key),
            ),
            is_public=user.is_active,
            removal_action=None,
        )
        for user in users
    }


TARGET_LOADERS = {
    TargetType.REVIEW: load_review_targets,
    TargetType.EVENT: load_event_targets,
    TargetType.DRAW: load_draw_targets,
    TargetType.PROFILE: load_profile_targets,
}


def get_target_key(row: Report | ModerationDecision) -> TargetKey:
    return row.target_type, row.target_id


async def load_targets(session: AsyncSession, keys: Iterable[TargetKey]) -> dict[TargetKey, Target]:
    """A target that no longer exists has no entry."""
    ids_by_type = defaultdict(list)
    for target_type, target_id in keys:
        ids_by_type[target_type].append(target_id)
    return {
        (target_type, target_id): target
        for target_type, ids in ids_by_type.items()
        for target_id, target in (await TARGET_LOADERS[target_type](session, ids)).items()
    }


async def load_target(session: AsyncSession, key: TargetKey) -> Target | None:
    return (await load_targets(session, [key])).get(key)
