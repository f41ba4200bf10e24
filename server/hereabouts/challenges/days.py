"""The user's challenge day, which runs until the local midnight that was due when it started."""

from dataclasses import asdict
from datetime import UTC, date, timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.challenges.models import Challenge, ChallengeDay, CountedAction
from hereabouts.challenges.templates import get_templates
from hereabouts.core.time import build_local_time, get_current_time, get_local_date
from hereabouts.users.models import User

SELECT_DAY = select(ChallengeDay).where(ChallengeDay.user_id == bindparam("user_id"))


async def ensure_current_day(session: AsyncSession, user: User) -> ChallengeDay:
    """Return the user's current day, starting the next one if the stored day has ended."""
    now = get_current_time()
    day = await session.scalar(SELECT_DAY, {"user_id": user.id})
    if day and now < day.ends_at:
        return day

    active_date = get_local_date(user.time_zone)
    if day:
        # After a move west, the local date can still be that of the day that has ended.
        active_date = max(active_date, day.active_date + timedelta(days=1))
    midnight = build_local_time(active_date, user.time_zone, day_offset=1)
    values = {"active_date": active_date, "ends_at": midnight.astimezone(UTC)}
    await session.execute(
        insert(ChallengeDay)
        .values(user_id=user.id, **values)
        # The condition keeps a day that a concurrent request has just started.
        .on_conflict_do_update(
            index_elements=["user_id"], set_=values, where=ChallengeDay.ends_at <= now
        )
    )
    day = await session.get_one(ChallengeDay, user.id, populate_existing=True)

    await create_challenges(session, day.active_date)
    await session.execute(
        delete(CountedAction).where(
            CountedAction.user_id == user.id, CountedAction.active_date < day.active_date
        )
    )
    return day


async def create_challenges(session: AsyncSession, active_date: date) -> None:
    rows = [
        asdict(template) | {"active_date": active_date} for template in get_templates(active_date)
    ]
    await session.execute(insert(Challenge).on_conflict_do_nothing(), rows)
