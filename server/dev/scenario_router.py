"""Routes with which browser tests reach states that the API alone takes hours or days to reach."""

from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import update

from hereabouts.coins.models import CoinReason
from hereabouts.coins.service import CoinSource, credit_coins
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.schemas import Schema
from hereabouts.draws.models import Draw
from hereabouts.events.models import Event

EVENT_TIMES = (Event.start_at, Event.end_at, Event.approved_start_at, Event.approved_end_at)

router = APIRouter(prefix="/dev", include_in_schema=False)


class ElapsedTime(Schema):
    hours: float


class CoinGrant(Schema):
    amount: int


@router.post("/events/{event_id}/elapsed-time", status_code=204)
async def advance_event(event_id: UUID, body: ElapsedTime, session: DatabaseSession) -> None:
    """Move an event and its draw into the past, as if `hours` had passed."""
    offset = timedelta(hours=body.hours)
    await session.execute(
        update(Event)
        .where(Event.id == event_id)
        .values({column: column - offset for column in EVENT_TIMES})
    )
    await session.execute(
        update(Draw).where(Draw.event_id == event_id).values(closes_at=Draw.closes_at - offset)
    )
    await session.commit()


@router.post("/users/{user_id}/coins", status_code=204)
async def grant_coins(user_id: UUID, body: CoinGrant, session: DatabaseSession) -> None:
    source = CoinSource(CoinReason.CHALLENGE, str(uuid4()), "Test coins")
    await credit_coins(session, user_id, body.amount, source)
    await session.commit()
