"""The columns and sort keys of an organizer's event lists."""

from sqlalchemy import Double, Label, bindparam, case, func, select
from sqlalchemy.orm import InstrumentedAttribute

from hereabouts.events.models import Event, EventCounters
from hereabouts.events.public_values import PUBLIC_END_AT

# The SQL equivalent of events.service.has_ended. Statements that use it take `now`.
HAS_ENDED = Event.published_at.is_not(None) & (bindparam("now") >= PUBLIC_END_AT)
START_SECONDS = func.date_part(
    "epoch", func.coalesce(Event.start_at, Event.created_at), type_=Double
)
# Puts upcoming events soonest first and ended ones latest first.
START_ORDER = case((HAS_ENDED, -START_SECONDS), else_=START_SECONDS)


def build_counter_column(counter: InstrumentedAttribute[int]) -> Label[int]:
    """Unlike a join, a subquery is evaluated only for the rows that remain after LIMIT."""
    return select(counter).where(EventCounters.event_id == Event.id).label(counter.key)
