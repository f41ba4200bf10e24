"""SQL conditions on `Event` that decide whether a user can review it."""

from datetime import datetime

from sqlalchemy import BindParameter, ColumnElement, and_, exists, or_

from hereabouts.events.models import Event
from hereabouts.events.public_values import PUBLIC_END_AT, PUBLIC_START_AT
from hereabouts.participations.models import Participation
from hereabouts.participations.queries import IdExpression, build_is_joined
from hereabouts.reviews.models import Review


def build_has_reviewed(user_id: IdExpression) -> ColumnElement[bool]:
    has_review = exists().where(Review.author_id == user_id, Review.event_id == Event.id)
    had_hidden_review = exists().where(
        Participation.user_id == user_id,
        Participation.event_id == Event.id,
        Participation.has_deleted_hidden_review,
    )
    return has_review.correlate_except(Review) | had_hidden_review.correlate_except(Participation)


def build_is_reviewable(
    user_id: IdExpression, now: datetime | BindParameter[datetime]
) -> ColumnElement[bool]:
    """Build the condition that the event took place, and the user joined and has no review."""
    return and_(
        build_is_joined(user_id, Event.id),
        now >= PUBLIC_END_AT,
        or_(Event.cancelled_at.is_(None), Event.cancelled_at >= PUBLIC_START_AT),
        ~build_has_reviewed(user_id),
    )
