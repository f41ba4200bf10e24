from sqlalchemy import and_, bindparam, exists, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.media.user_summary import UserRow, build_user_summary, bundle_summary_columns
from hereabouts.moderation.errors import AlreadyReportedError, OwnContentError, TargetNotFoundError
from hereabouts.moderation.models import ModerationAction, Report
from hereabouts.moderation.schemas import QueuedReport, ReportInput
from hereabouts.moderation.targets import Target, get_target_key, load_target, load_targets
from hereabouts.users.models import User, UserRole

MAX_COMPLAINT_COUNT = 5

OtherReport = aliased(Report)
IS_OPEN_ON_SAME_TARGET = and_(
    OtherReport.target_type == Report.target_type,
    OtherReport.target_id == Report.target_id,
    OtherReport.resolved_at.is_(None),
)
IS_EARLIER = tuple_(OtherReport.created_at, OtherReport.id) < tuple_(Report.created_at, Report.id)
# The oldest open report of each target stands for all of them.
IS_QUEUED = and_(
    Report.resolved_at.is_(None),
    Report.target_user_id != bindparam("moderator_id"),
    ~exists().where(IS_OPEN_ON_SAME_TARGET, IS_EARLIER),
)
OLDEST_COMPLAINTS = (
    select(
        func.jsonb_build_object(
            "id", OtherReport.id, "reason", OtherReport.reason, "details", OtherReport.details
        )
    )
    .where(IS_OPEN_ON_SAME_TARGET)
    .order_by(OtherReport.created_at)
    .limit(MAX_COMPLAINT_COUNT)
)
QUEUE_QUERY = PagedQuery(
    select(
        Report,
        bundle_summary_columns("author", User, User.role, User.suspended_at),
        select(func.count(OtherReport.id)).where(IS_OPEN_ON_SAME_TARGET).label("report_count"),
        func.array(OLDEST_COMPLAINTS.scalar_subquery(), type_=ARRAY(JSONB)).label("complaints"),
    )
    .join(User, User.id == Report.target_user_id)
    .where(IS_QUEUED),
    (Report.created_at, Report.id),
)


async def create_report(session: AsyncSession, reporter: User, values: ReportInput) -> None:
    target = await load_target(session, (values.target_type, values.target_id))
    if target is None or not target.is_public:
        raise TargetNotFoundError
    if target.author_id == reporter.id:
        raise OwnContentError

    report_id = await session.scalar(
        insert(Report)
        .values(reporter_id=reporter.id, target_user_id=target.author_id, **dict(values))
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if report_id is None:
        raise AlreadyReportedError


def list_available_actions(target: Target | None, author: UserRow) -> list[ModerationAction]:
    actions = [ModerationAction.DISMISS_REPORT]
    if target and target.removal_action:
        actions.append(target.removal_action)
    is_active = author.suspended_at is None and author.deletion_requested_at is None
    if is_active and author.role != UserRole.MODERATOR:
        actions.append(ModerationAction.SUSPEND_USER)
    return actions


async def list_open_reports(
    session: AsyncSession, moderator: User, page: PageRequest
) -> Page[QueuedReport]:
    """List reported targets, longest waiting first, without the moderator's own content."""
    result = await QUEUE_QUERY.fetch_page(session, page, moderator_id=moderator.id)
    targets = await load_targets(session, (get_target_key(row.Report) for row in result.rows))

    items = []
    for report, author, report_count, complaints in result.rows:
        target = targets.get(get_target_key(report))
        items.append(
            QueuedReport(
                id=report.id,
                target_type=report.target_type,
                target_id=report.target_id,
                author=build_user_summary(author),
                content=target.content if target else None,
                report_count=report_count,
                complaints=complaints,
                actions=list_available_actions(target, author),
                created_at=report.created_at,
            )
        )
    return Page(items=items, next_cursor=result.next_cursor)
