from typing import Annotated

from fastapi import APIRouter, Header

from hereabouts.auth.dependencies import CurrentUser, OptionalUser, OrganizerUser
from hereabouts.coins.errors import InsufficientBalanceError
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import ForbiddenError, declare_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.draws import entries, errors, queries, redemption, terms
from hereabouts.draws.schemas import (
    DrawEntryReceipt,
    DrawEntryRequest,
    DrawResponse,
    DrawTerms,
    RedemptionRequest,
)
from hereabouts.events.errors import (
    EventCancelledError,
    EventEndedError,
    EventNotFoundError,
    OwnEventError,
)

SETUP_ERRORS = (
    ForbiddenError,
    EventNotFoundError,
    EventCancelledError,
    EventEndedError,
    errors.DrawTermsFrozenError,
)

IdempotencyKey = Annotated[
    str, Header(alias="Idempotency-Key", min_length=1, max_length=100, pattern=r"^[!-~]+$")
]

router = APIRouter(tags=["Draws"])


@router.put("/events/{id}/draw", responses=declare_errors(*SETUP_ERRORS))
async def save_draw(
    event_id: PathId, body: DrawTerms, session: DatabaseSession, organizer: OrganizerUser
) -> DrawResponse:
    """Create the event's draw, or replace its terms before the first entry."""
    draw = await terms.save_draw(session, organizer, event_id, body)
    response = await queries.load_draw(session, draw.id, organizer)
    await session.commit()
    return response


@router.delete(
    "/events/{id}/draw",
    status_code=204,
    responses=declare_errors(*SETUP_ERRORS, errors.DrawNotFoundError),
)
async def delete_draw(event_id: PathId, session: DatabaseSession, organizer: OrganizerUser) -> None:
    """Remove a draw that nobody has entered."""
    await terms.delete_draw(session, organizer, event_id)
    await session.commit()


@router.get("/draws/{id}", responses=declare_errors(errors.DrawNotFoundError))
async def get_draw(draw_id: PathId, session: DatabaseSession, viewer: OptionalUser) -> DrawResponse:
    return await queries.load_draw(session, draw_id, viewer)


@router.post(
    "/draws/{id}/entries",
    responses=declare_errors(
        OwnEventError,
        InsufficientBalanceError,
        errors.ModeratorEntryError,
        errors.DrawNotFoundError,
        errors.DrawNotOpenError,
        errors.EntryCostChangedError,
        errors.EntryLimitReachedError,
        errors.IdempotencyKeyReusedError,
        errors.RulesNotAcceptedError,
    ),
)
async def enter_draw(
    draw_id: PathId,
    body: DrawEntryRequest,
    idempotency_key: IdempotencyKey,
    session: DatabaseSession,
    user: CurrentUser,
) -> DrawEntryReceipt:
    """Spend coins on entries. A retry with the same key returns the same entry, free of charge."""
    receipt = await entries.enter_draw(session, user, draw_id, body, idempotency_key)
    await session.commit()
    return receipt


@router.post(
    "/draws/{id}/redemption",
    responses=declare_errors(
        ForbiddenError,
        errors.DrawNotFoundError,
        errors.DrawNotDrawnError,
        errors.PrizeAlreadyRedeemedError,
    ),
)
async def redeem_prize(
    draw_id: PathId, body: RedemptionRequest, session: DatabaseSession, organizer: OrganizerUser
) -> DrawResponse:
    """Confirm, with the winner's code, that the prize was handed over."""
    await redemption.redeem_prize(session, organizer, draw_id, body.code)
    await session.commit()
    return await queries.load_draw(session, draw_id, organizer)


@router.get("/me/entries")
async def list_entered_draws(
    session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> Page[DrawResponse]:
    """List the draws that the user entered: uncollected wins, then open draws, then the rest."""
    return await queries.list_entered_draws(session, user, page)
