from typing import Annotated

from fastapi import APIRouter, Depends, Query

from hereabouts.auth.dependencies import ModeratorUser, get_moderator_user
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import ForbiddenError, declare_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.events.errors import EventNotFoundError
from hereabouts.moderation import decisions, errors, event_queue, history, reports, schemas
from hereabouts.moderation.summary import load_summary
from hereabouts.publishing.errors import VersionConflictError
from hereabouts.publishing.state_machine import TRANSITION_ERRORS
from hereabouts.reviews.errors import ReviewNotFoundError

EVENT_DECISION_ERRORS = declare_errors(EventNotFoundError, VersionConflictError, *TRANSITION_ERRORS)
ACTION_ERRORS = (
    ForbiddenError,
    ReviewNotFoundError,
    errors.OwnContentError,
    errors.ActionUnavailableError,
)

router = APIRouter(
    prefix="/moderation",
    dependencies=[Depends(get_moderator_user)],
    responses=declare_errors(ForbiddenError),
)


@router.get("/summary")
async def get_moderation_summary(
    session: DatabaseSession, moderator: ModeratorUser
) -> schemas.ModerationSummary:
    return await load_summary(session, moderator)


@router.get("/events")
async def list_queued_events(
    session: DatabaseSession, page: PageQuery
) -> Page[schemas.QueuedEvent]:
    """Submitted events, soonest start first."""
    return await event_queue.list_queued_events(session, page)


@router.post("/events/{id}/approve", status_code=204, responses=EVENT_DECISION_ERRORS)
async def approve_event(
    event_id: PathId,
    body: schemas.ApprovalInput,
    session: DatabaseSession,
    moderator: ModeratorUser,
) -> None:
    await event_queue.approve_event(session, moderator, event_id, body.version)
    await session.commit()


@router.post("/events/{id}/reject", status_code=204, responses=EVENT_DECISION_ERRORS)
async def reject_event(
    event_id: PathId,
    body: schemas.RejectionInput,
    session: DatabaseSession,
    moderator: ModeratorUser,
) -> None:
    await event_queue.reject_event(session, moderator, event_id, body.version, body.reason)
    await session.commit()


@router.get("/reports")
async def list_open_reports(
    session: DatabaseSession, moderator: ModeratorUser, page: PageQuery
) -> Page[schemas.QueuedReport]:
    return await reports.list_open_reports(session, moderator, page)


@router.post(
    "/reports/{id}/decision",
    status_code=204,
    responses=declare_errors(
        errors.ReportNotFoundError, errors.AlreadyDecidedError, *ACTION_ERRORS, *TRANSITION_ERRORS
    ),
)
async def decide_report(
    report_id: PathId,
    body: schemas.ReportDecisionInput,
    session: DatabaseSession,
    moderator: ModeratorUser,
) -> None:
    await decisions.decide_report(session, moderator, report_id, body)
    await session.commit()


@router.get("/decisions")
async def list_decisions(
    session: DatabaseSession,
    page: PageQuery,
    reversible_only: Annotated[bool, Query(alias="reversibleOnly")] = False,
) -> Page[schemas.DecisionResponse]:
    """Newest first. `reversibleOnly` keeps the hidings and suspensions that are in force."""
    return await history.list_decisions(session, page, reversible_only)


@router.post(
    "/decisions/{id}/reversal",
    status_code=204,
    responses=declare_errors(errors.DecisionNotFoundError, *ACTION_ERRORS),
)
async def reverse_decision(
    decision_id: PathId,
    body: schemas.ReversalInput,
    session: DatabaseSession,
    moderator: ModeratorUser,
) -> None:
    await decisions.reverse_decision(session, moderator, decision_id, body.reason)
    await session.commit()
