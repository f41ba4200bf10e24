from sqlalchemy import and_, exists, or_

from hereabouts.discovery import cards
from hereabouts.events.models import Event
from hereabouts.events.public_values import PUBLIC_END_AT, PUBLIC_START_AT
from hereabouts.reviews.models import Review

IS_REVIEWABLE = and_(
    Event.published_at.is_not(None),
    PUBLIC_END_AT <= cards.NOW,
    or_(Event.cancelled_at.is_(None), Event.cancelled_at >= PUBLIC_START_AT),
    cards.IS_JOINED,
    ~exists().where(Review.author_id == cards.USER_ID, Review.event_id == Event.id),
)
