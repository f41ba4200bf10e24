"""Account deletion jobs. Every step is idempotent, so an interrupted run is safe to repeat."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

import structlog
from celery.schedules import crontab
from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.account import deletion, purge
from hereabouts.auth.providers import registry
from hereabouts.auth.providers.identity import AppleGrant
from hereabouts.core.jobs import JobContext, JobRegistry
from hereabouts.core.time import get_current_time
from hereabouts.draws.service import void_user_entries
from hereabouts.follows.service import remove_user_follows
from hereabouts.participations.service import release_user_seat
from hereabouts.users.models import User

# Leaves time for participants to read cancellation notices, and for mail and Apple retries.
PURGE_DELAY = timedelta(days=7)

jobs = JobRegistry()
logger = structlog.stdlib.get_logger()


@jobs.schedule(timedelta(seconds=5))
async def process_deletion_requests(context: JobContext) -> None:
    async def process_request(user_id: UUID) -> None:
        await release_user_activity(context.session, user_id)
        await context.session.execute(
            update(User).where(User.id == user_id).values(deletion_processed_at=get_current_time())
        )

    await process_deleted_users(
        context.session, User.deletion_processed_at.is_(None), process_request
    )


@jobs.schedule(timedelta(minutes=1))
async def revoke_apple_grants(context: JobContext) -> None:
    apple = registry.create_identity_providers(context.settings).apple
    if apple is None:
        return

    async def revoke_grant(user_id: UUID) -> None:
        user = await context.session.get_one(User, user_id)
        if user.apple_refresh_token and user.apple_client_id:
            await apple.revoke_grant(AppleGrant(user.apple_refresh_token, user.apple_client_id))
        user.apple_refresh_token = user.apple_client_id = None

    await process_deleted_users(
        context.session, User.apple_refresh_token.is_not(None), revoke_grant
    )


@jobs.schedule(crontab(hour=3, minute=20))
async def purge_deleted_accounts(context: JobContext) -> None:
    session = context.session

    async def purge_account(user_id: UUID) -> None:
        # Covers a request that was authenticated before the deletion and committed after it.
        await release_user_activity(session, user_id)
        await purge.purge_event_activity(session, user_id)
        # Releases the counters, which must not be held while events are locked.
        await session.commit()
        await purge.purge_user(session, context.settings.media_directory, user_id)

    is_due = User.deletion_requested_at <= get_current_time() - PURGE_DELAY
    await process_deleted_users(session, is_due, purge_account)


async def release_user_activity(session: AsyncSession, user_id: UUID) -> None:
    """Commit once per event, so that no transaction holds the locks of two events."""
    await void_user_entries(session, user_id)
    await session.commit()
    for event_id in await deletion.list_reserved_event_ids(session, user_id):
        await release_user_seat(session, event_id, user_id)
        await session.commit()
    for event_id in await deletion.list_unfinished_event_ids(session, user_id):
        await deletion.delete_or_cancel_event(session, event_id)
        await session.commit()
    await remove_user_follows(session, user_id)
    await session.commit()


async def process_deleted_users(
    session: AsyncSession,
    condition: ColumnElement[bool],
    process_user: Callable[[UUID], Awaitable[None]],
) -> None:
    """Run `process_user` for each match. A failure is retried next run and blocks no other user."""
    user_ids = await session.scalars(
        select(User.id)
        .where(User.deletion_requested_at.is_not(None), User.purged_at.is_(None), condition)
        .order_by(User.deletion_requested_at)
    )
    for user_id in user_ids:
        try:
            await process_user(user_id)
            await session.commit()
        except Exception:
            await session.rollback()
            logger.exception("account_deletion_step_failed", user_id=str(user_id))
