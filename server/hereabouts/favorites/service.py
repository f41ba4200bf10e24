from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.challenges.models import ChallengeAction
from hereabouts.challenges.service import record_action
from hereabouts.events.models import Event, EventCounters
from hereabouts.events.service import add_to_counter
from hereabouts.favorites.models import Favorite, Skip
from hereabouts.favorites.schemas import FavoriteState
from hereabouts.users.models import User


async def add_favorite(session: AsyncSession, user: User, event: Event) -> FavoriteState:
    inserted_id = await session.scalar(
        insert(Favorite)
        .values(user_id=user.id, event_id=event.id)
        .on_conflict_do_nothing()
        .returning(Favorite.event_id)
    )
    is_new = inserted_id is not None
    count = await add_to_counter(session, event.id, EventCounters.favorite_count, int(is_new))
    if is_new and event.organizer_id != user.id:
        await record_action(session, user, ChallengeAction.FAVORITE, event.id)
    return FavoriteState(is_favorite=True, favorite_count=count)


async def remove_favorite(session: AsyncSession, user_id: UUID, event_id: UUID) -> FavoriteState:
    deleted_id = await session.scalar(
        delete(Favorite)
        .where(Favorite.user_id == user_id, Favorite.event_id == event_id)
        .returning(Favorite.event_id)
    )
    amount = 0 if deleted_id is None else -1
    count = await add_to_counter(session, event_id, EventCounters.favorite_count, amount)
    return FavoriteState(is_favorite=False, favorite_count=count)


async def add_skip(session: AsyncSession, user_id: UUID, event_id: UUID) -> None:
    await session.execute(
        insert(Skip).values(user_id=user_id, event_id=event_id).on_conflict_do_nothing()
    )


async def remove_skip(session: AsyncSession, user_id: UUID, event_id: UUID) -> None:
    await session.execute(delete(Skip).where(Skip.user_id == user_id, Skip.event_id == event_id))


async def remove_all_skips(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(Skip).where(Skip.user_id == user_id))
