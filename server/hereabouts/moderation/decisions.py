"""Decisions about reports, and their reversal."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.time import get_current_time
from hereabouts.draws.models import DrawCancelReason
from hereabouts.draws.service import cancel_draw
from hereabouts.events.service import lock_event
from hereabouts.moderation import errors
from hereabouts.moderation.history import IS_REVERSIBLE, REVERSING_ACTIONS
from hereabouts.moderation.models import ModerationAction, ModerationDecision, Report, TargetType
from hereabouts.moderation.notices import notify_author
from hereabouts.moderation.reports import list_available_actions
from hereabouts.moderation.schemas import ReportDecisionInput
from hereabouts.moderation.suspension import reinstate_user, suspend_user
from hereabouts.moderation.targets import get_target_key, load_target
from hereabouts.publishing.cancellation import cancel_event
from hereabouts.reviews.service import set_review_hidden
from hereabouts.users.models import User


async def apply_action(session: AsyncSession, action: ModerationAction, target_id: UUID) -> bool:
    """Return False if a concurrent change has left `action` nothing to do."""
    match action:
        case ModerationAction.HIDE_REVIEW:
            return await set_review_hidden(session, target_id, hidden=True)
        case ModerationAction.UNHIDE_REVIEW:
            return await set_review_hidden(session, target_id, hidden=False)
        case ModerationAction.CANCEL_DRAW:
            return await cancel_draw(session, target_id, DrawCancelReason.MODERATION)
        case ModerationAction.SUSPEND_USER:
            return await suspend_user(session, target_id)
        case ModerationAction.REINSTATE_USER:
            return await reinstate_user(session, target_id)
        case ModerationAction.CANCEL_EVENT:
            await cancel_event(session, await lock_event(session, target_id))
    return True


async def execute_decision(session: AsyncSession, decision: ModerationDecision) -> None:
    """Apply `decision`, record it, and tell the author."""
    if not await apply_action(session, decision.action, decision.target_id):
        raise errors.ActionUnavailableError
    session.add(decision)
    target = await load_target(session, get_target_key(decision))
    await notify_author(session, decision, target.content if target else None)


async def resolve_target_reports(session: AsyncSession, report: Report) -> None:
    """Resolve every open report about the target of `report`, which must be among them."""
    resolved_ids = await session.scalars(
        update(Report)
        .where(
            Report.target_type == report.target_type,
            Report.target_id == report.target_id,
            Report.resolved_at.is_(None),
        )
        .values(resolved_at=get_current_time())
        .returning(Report.id)
    )
    if report.id not in resolved_ids.all():
        raise errors.AlreadyDecidedError


async def decide_report(
    session: AsyncSession, moderator: User, report_id: UUID, values: ReportDecisionInput
) -> None:
    if values.action != ModerationAction.DISMISS_REPORT and not values.reason:
        raise InvalidFieldsError({"reason": "Give a reason. The author will read it."})
    report = await session.get(Report, report_id)
    if report is None:
        raise errors.ReportNotFoundError
    if report.target_user_id == moderator.id:
        raise errors.OwnContentError
    if report.resolved_at is not None:
        raise errors.AlreadyDecidedError

    author = await session.get_one(User, report.target_user_id)
    target = await load_target(session, get_target_key(report))
    if values.action not in list_available_actions(target, author):
        raise errors.ActionUnavailableError

    is_suspension = values.action == ModerationAction.SUSPEND_USER
    # A suspension does not take a review, event or draw down, so that still needs a decision.
    if not (is_suspension and target and target.removal_action):
        await resolve_target_reports(session, report)
    decision = ModerationDecision(
        moderator_id=moderator.id,
        action=values.action,
        target_type=TargetType.PROFILE if is_suspension else report.target_type,
        target_id=author.id if is_suspension else report.target_id,
        target_user_id=author.id,
        reason=values.reason,
    )
    await execute_decision(session, decision)


async def reverse_decision(
    session: AsyncSession, moderator: User, decision_id: UUID, reason: str
) -> None:
    result = await session.execute(
        select(ModerationDecision, IS_REVERSIBLE).where(ModerationDecision.id == decision_id)
    )
    row = result.one_or_none()
    if row is None:
        raise errors.DecisionNotFoundError
    decision, is_reversible = row
    if decision.target_user_id == moderator.id:
        raise errors.OwnContentError
    if not is_reversible:
        raise errors.ActionUnavailableError("This decision can't be reversed, or already was.")

    reversal = ModerationDecision(
        moderator_id=moderator.id,
        action=REVERSING_ACTIONS[decision.action],
        target_type=decision.target_type,
        target_id=decision.target_id,
        target_user_id=decision.target_user_id,
        reason=reason,
    )
    await execute_decision(session, reversal)
