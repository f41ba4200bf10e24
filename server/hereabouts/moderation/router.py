"""Reporting and blocking, which any signed-in user can do."""

from fastapi import APIRouter

from hereabouts.auth.dependencies import CurrentUser, limit_rate
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.core.rate_limits import REPORT_RATE_LIMIT
from hereabouts.moderation import blocks, errors, reports
from hereabouts.moderation.moderator_router import router as moderator_router
from hereabouts.moderation.schemas import BlockedUser, ReportInput

router = APIRouter(tags=["Moderation"])
router.include_router(moderator_router)


@router.post(
    "/reports",
    status_code=204,
    dependencies=[limit_rate(REPORT_RATE_LIMIT)],
    responses=declare_errors(
        errors.TargetNotFoundError, errors.OwnContentError, errors.AlreadyReportedError
    ),
)
async def create_report(body: ReportInput, session: DatabaseSession, user: CurrentUser) -> None:
    await reports.create_report(session, user, body)
    await session.commit()


@router.post(
    "/users/{id}/block",
    status_code=204,
    responses=declare_errors(errors.UserNotFoundError, errors.SelfBlockError),
)
async def block_user(blocked_id: PathId, session: DatabaseSession, user: CurrentUser) -> None:
    await blocks.block_user(session, user, blocked_id)
    await session.commit()


@router.delete("/users/{id}/block", status_code=204)
async def unblock_user(blocked_id: PathId, session: DatabaseSession, user: CurrentUser) -> None:
    await blocks.unblock_user(session, user, blocked_id)
    await session.commit()


@router.get("/me/blocks")
async def list_blocked_users(
    session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> Page[BlockedUser]:
    return await blocks.list_blocked_users(session, user, page)
