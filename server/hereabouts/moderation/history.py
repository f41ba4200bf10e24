from sqlalchemy import and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.media.user_summary import build_user_summary, bundle_summary_columns
from hereabouts.moderation.models import ModerationAction, ModerationDecision
from hereabouts.moderation.schemas import DecisionResponse
from hereabouts.moderation.targets import get_target_key, load_targets
from hereabouts.reviews.models import Review
from hereabouts.users.models import User

REVERSING_ACTIONS = {
    ModerationAction.HIDE_REVIEW: ModerationAction.UNHIDE_REVIEW,
    ModerationAction.SUSPEND_USER: ModerationAction.REINSTATE_USER,
}

Author = aliased(User, name="author")
Moderator = aliased(User, name="moderator")
LaterDecision = aliased(ModerationDecision)

IS_TARGET_HIDDEN = exists().where(Review.id == ModerationDecision.target_id, Review.hidden)
IS_TARGET_SUSPENDED = exists().where(
    User.id == ModerationDecision.target_id, User.suspended_at.is_not(None)
)
IS_SUPERSEDED = exists().where(
    LaterDecision.target_user_id == ModerationDecision.target_user_id,
    LaterDecision.action == ModerationDecision.action,
    LaterDecision.target_id == ModerationDecision.target_id,
    LaterDecision.created_at > ModerationDecision.created_at,
)
IS_REVERSIBLE = and_(
    or_(*(ModerationDecision.action == action for action in REVERSING_ACTIONS)),
    IS_TARGET_HIDDEN | IS_TARGET_SUSPENDED,
    ~IS_SUPERSEDED,
)
SELECT_DECISIONS = (
    select(
        ModerationDecision,
        bundle_summary_columns("author", Author),
        bundle_summary_columns("moderator", Moderator),
        IS_REVERSIBLE.label("is_reversible"),
    )
    .join(Author, Author.id == ModerationDecision.target_user_id)
    .join(Moderator, Moderator.id == ModerationDecision.moderator_id)
)
SORT_KEY = (ModerationDecision.created_at, ModerationDecision.id)
HISTORY_QUERY = PagedQuery(SELECT_DECISIONS, SORT_KEY, descending=True)
REVERSIBLE_QUERY = PagedQuery(SELECT_DECISIONS.where(IS_REVERSIBLE), SORT_KEY, descending=True)


async def list_decisions(
    session: AsyncSession, page: PageRequest, reversible_only: bool
) -> Page[DecisionResponse]:
    query = REVERSIBLE_QUERY if reversible_only else HISTORY_QUERY
    result = await query.fetch_page(session, page)
    targets = await load_targets(session, (get_target_key(row[0]) for row in result.rows))

    items = []
    for decision, author, moderator, is_reversible in result.rows:
        target = targets.get(get_target_key(decision))
        items.append(
            DecisionResponse(
                id=decision.id,
                action=decision.action,
                target_type=decision.target_type,
                author=build_user_summary(author),
                content=target.content if target else None,
                moderator_name=build_user_summary(moderator).display_name,
                reason=decision.reason,
                is_reversible=is_reversible,
                created_at=decision.created_at,
            )
        )
    return Page(items=items, next_cursor=result.next_cursor)
