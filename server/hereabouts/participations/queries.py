"""SQL expressions for a user's participation. Each id is a value, a parameter or a column."""

from uuid import UUID

from sqlalchemy import Exists, ScalarSelect, Select, SQLColumnExpression, exists, func, select
from sqlalchemy.orm import aliased

from hereabouts.participations.models import Participation, ParticipationStatus, WaitlistEntry

IdExpression = UUID | SQLColumnExpression[UUID]


def select_joined_user_ids(event_id: UUID) -> Select[UUID]:
    return select(Participation.user_id).where(
        Participation.event_id == event_id, Participation.status == ParticipationStatus.JOINED
    )


def build_is_joined(user_id: IdExpression, event_id: IdExpression) -> Exists:
    return (
        exists()
        .where(
            Participation.user_id == user_id,
            Participation.event_id == event_id,
            Participation.status == ParticipationStatus.JOINED,
        )
        .correlate_except(Participation)
    )


def build_waitlist_position(user_id: IdExpression, event_id: IdExpression) -> ScalarSelect[int]:
    """Build the user's position, counted from 1. It is NULL when they are not on the waitlist."""
    other_entry = aliased(WaitlistEntry)
    position = select(func.count()).where(
        other_entry.event_id == WaitlistEntry.event_id,
        other_entry.sequence_number <= WaitlistEntry.sequence_number,
    )
    return (
        select(position.correlate(WaitlistEntry).scalar_subquery())
        .where(WaitlistEntry.user_id == user_id, WaitlistEntry.event_id == event_id)
        .correlate_except(WaitlistEntry)
        .scalar_subquery()
    )
