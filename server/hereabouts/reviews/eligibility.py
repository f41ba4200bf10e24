from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, exists, or_

from hereabouts.events.models import Event
from hereabouts.events.public_values import PUBLIC_END_AT, PUBLIC_START_AT
from hereabouts.participations.queries import build_is_joined
from hereabouts.reviews.models import Review


def is_reviewable(
    user_id: UUID | BindParameter[UUID], now: datetime | BindParameter[datetime]
) -> ColumnElement[bool]:
    """Build the condition on `Event` that it took place, and the user joined and has no review."""
    has_reviewed = exists().where(Review.author_id == user_id, Review.event_id == Event.id)
    return and_(
        build_is_joined(user_id, Event.id),
        now >= PUBLIC_END_AT,
        or_(Event.cancelled_at.is_(None), Event.cancelled_at >= PUBLIC_START_AT),
        ~has_reviewed.correlate_except(Review),
    )
