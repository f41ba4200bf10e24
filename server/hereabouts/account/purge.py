"""Erases a deleted account's personal data.

An anonymous user row stays, with its ratings, ledger and draw entries, so that totals and draw
results still reconcile.
"""

from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, or_, select, true, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.account.organizer_purge import anonymize_organizer_content
from hereabouts.auth.models import TokenFamily
from hereabouts.challenges.models import ChallengeDay, ChallengeProgress, CountedAction
from hereabouts.core.time import get_current_time
from hereabouts.events.models import EventCounters, EventView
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
# The user column of each counted table, its counter, and the rows that the counter includes.
COUNTED_ROWS = (
    (EventView.user_id, EventCounters.view_count, true()),
    (Favorite.user_id, EventCounters.favorite_count, true()),
    (WaitlistEntry.user_id, EventCounters.waitlist_count, true()),
    (
        Participation.user_id,
        EventCounters.join_count,
        Participation.status == ParticipationStatus.JOINED,
    ),
)


async def purge_event_activity(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's rows that event counters include, and subtract them."""
    event_ids = union(
        *(select(column.class_.event_id).where(column == user_id) for column, *_ in COUNTED_ROWS)
    )
    await session.execute(
        select(EventCounters.event_id)
        .where(EventCounters.event_id.in_(event_ids))
        .order_by(EventCounters.event_id)
        .with_for_update(key_share=True)
    )
    for user_column, counter, is_counted in COUNTED_ROWS:
        model = user_column.class_
        totals = (
            select(model.event_id, func.count().label("row_count"))
            .where(user_column == user_id, is_counted)
            .group_by(model.event_id)
            .subquery()
        )
        await session.execute(
            update(EventCounters)
            .where(EventCounters.event_id == totals.c.event_id)
            .values({counter: counter - totals.c.row_count})
        )
        await session.execute(delete(model).where(user_column == user_id))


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
    anonymize_user(user)
    await delete_uploads(session, media_directory, MediaFile.owner_id == user_id)


def anonymize_user(user: User) -> None:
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
