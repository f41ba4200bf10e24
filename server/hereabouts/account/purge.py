"""Erases a deleted account's personal data.

An anonymous user row stays, with its ratings, ledger and draw entries, so that totals and draw
results still reconcile.
"""

from pathlib import Path
from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete, or_, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.account.organizer_purge import anonymize_organizer_content
from hereabouts.auth.models import TokenFamily
from hereabouts.challenges.models import ChallengeDay, ChallengeProgress, CountedAction
from hereabouts.core.time import get_current_time
from hereabouts.events.models import EventView
from hereabouts.events.service import lock_counters
from hereabouts.favorites.models import Favorite, Skip
from hereabouts.media.models import MediaFile
from hereabouts.media.service import delete_uploads
from hereabouts.moderation.models import ModerationDecision, Report
from hereabouts.notifications.models import Notification, OutboxMail
from hereabouts.participations.models import Participation, ParticipationStatus, WaitlistEntry
from hereabouts.reviews.models import Review
from hereabouts.users.models import FORMER_MEMBER_NAME, Block, User
from hereabouts.users.service import lock_user

# A row is deleted when one of these columns holds the user's id.
DELETED_ROW_COLUMNS = (
    Block.blocker_id,
    Block.blocked_id,
    ChallengeDay.user_id,
    ChallengeProgress.user_id,
    CountedAction.user_id,
    Notification.user_id,
    OutboxMail.user_id,
    Report.reporter_id,
    Report.target_user_id,
    Skip.user_id,
    TokenFamily.user_id,
)
COUNTED_MODELS = (EventView, Favorite, Participation, WaitlistEntry)

CountedRowT = TypeVar("CountedRowT", EventView, Favorite, Participation, WaitlistEntry)


async def list_counted_event_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """List the events whose counters can include the user."""
    selects = [select(model.event_id).where(model.user_id == user_id) for model in COUNTED_MODELS]
    return list(await session.scalars(union(*selects)))


async def purge_event_activity(session: AsyncSession, event_id: UUID, user_id: UUID) -> None:
    """Delete the user's rows for one event, and subtract them from its counters."""

    async def delete_rows(model: type[CountedRowT]) -> list[CountedRowT]:
        statement = delete(model).where(model.event_id == event_id, model.user_id == user_id)
        return list(await session.scalars(statement.returning(model)))

    counters = await lock_counters(session, event_id)
    counters.view_count -= len(await delete_rows(EventView))
    counters.favorite_count -= len(await delete_rows(Favorite))
    counters.waitlist_count -= len(await delete_rows(WaitlistEntry))
    counters.join_count -= sum(
        row.status == ParticipationStatus.JOINED for row in await delete_rows(Participation)
    )


async def purge_user(session: AsyncSession, media_directory: Path, user_id: UUID) -> None:
    await anonymize_organizer_content(session, user_id)
    user = await lock_user(session, user_id)
    for column in DELETED_ROW_COLUMNS:
        await session.execute(delete(column.class_).where(column == user_id))
    await session.execute(
        update(Review)
        .where(or_(Review.author_id == user_id, Review.organizer_id == user_id))
        .values(text="")
    )
    await session.execute(
        update(ModerationDecision)
        .where(ModerationDecision.target_user_id == user_id)
        .values(reason="")
    )
    _anonymize_user(user)
    await delete_uploads(session, media_directory, MediaFile.owner_id == user_id)


def _anonymize_user(user: User) -> None:
    user.display_name = FORMER_MEMBER_NAME
    user.photo_key = user.bio = user.city = None
    user.categories = []
    user.social_links = []
    user.profile_complete = False
    user.last_lat = user.last_lng = None
    user.time_zone = "UTC"
    user.push_token = user.apple_refresh_token = user.apple_client_id = None
    if user.suspended_at is None:
        user.subject_hash = None
    user.purged_at = get_current_time()
