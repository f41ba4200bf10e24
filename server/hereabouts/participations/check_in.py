from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.participations.errors import ParticipantNotFoundError
from hereabouts.participations.models import Participation, ParticipationStatus


async def set_check_in(
    session: AsyncSession, event_id: UUID, user_id: UUID, is_checked_in: bool
) -> Participation:
    """Check a participant in or out. A repeated check-in keeps the first time."""
    first_time = func.coalesce(Participation.checked_in_at, get_current_time())
    participation = await session.scalar(
        update(Participation)
        .where(
            Participation.event_id == event_id,
            Participation.user_id == user_id,
            Participation.status == ParticipationStatus.JOINED,
        )
        .values(checked_in_at=first_time if is_checked_in else None)
        .returning(Participation)
    )
    if participation is None:
        raise ParticipantNotFoundError
    return participation
