"""Moves an existing seed to the current day, leaving alone what a developer has created."""

from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.catalog import load_organizers
from dev.seed.schedule import TIME_ZONE, build_schedule
from dev.seed.users import ACCOUNT_AGE, MEMBER_SUBJECT_PREFIX
from hereabouts.core.time import convert_to_zone
from hereabouts.draws.models import Draw
from hereabouts.events.models import Event, EventStatus, EventView
from hereabouts.favorites.models import Favorite
from hereabouts.participations.models import Participation
from hereabouts.reviews.models import Review
from hereabouts.users.models import User

MEMBER_IDS = select(User.id).where(User.subject.startswith(MEMBER_SUBJECT_PREFIX))
MEMBER_TIME_COLUMNS = (
    (User.id, [User.created_at]),
    (EventView.user_id, [EventView.created_at, EventView.view_date]),
    (Favorite.user_id, [Favorite.created_at]),
    (Participation.user_id, [Participation.joined_at, Participation.checked_in_at]),
    (Review.author_id, [Review.created_at, Review.updated_at]),
)


async def reschedule_events(session: AsyncSession, now: datetime) -> None:
    """Reschedule every seeded event, and its draw, that still has its first version."""
    specs = {spec.id: spec for organizer in load_organizers() for spec in organizer.events}
    rows = await session.execute(
        select(Event, User, Draw)
        .join(User, User.id == Event.organizer_id)
        .outerjoin(Draw, Draw.event_id == Event.id)
        .where(Event.id.in_(specs), Event.version == 1)
    )
    for event, organizer, draw in rows:
        for column, value in build_schedule(specs[event.id], now).items():
            setattr(event, column, value)
        is_published = event.status == EventStatus.PUBLISHED
        event.is_listed = is_published and organizer.is_active and event.end_at > now
        if draw and draw.resolved_at is None:
            draw.closes_at = event.end_at


async def shift_member_activity(session: AsyncSession, member: User, now: datetime) -> None:
    """Shift by the days since the last run, which the creation time of any `member` records."""
    last_run_date = convert_to_zone(member.created_at + ACCOUNT_AGE, TIME_ZONE).date()
    shift = convert_to_zone(now, TIME_ZONE).date() - last_run_date
    if shift == timedelta(0):
        return
    for user_column, time_columns in MEMBER_TIME_COLUMNS:
        await session.execute(
            update(user_column.class_)
            .where(user_column.in_(MEMBER_IDS))
            .values({column: column + shift for column in time_columns})
            .execution_options(synchronize_session=False)
        )
