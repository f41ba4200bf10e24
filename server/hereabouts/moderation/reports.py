from collections import defaultdict

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.media.user_summary import build_user_summary
from hereabouts.moderation.errors import AlreadyReportedError, OwnContentError, TargetNotFoundError
from hereabouts.moderation.models import ModerationAction, Report
from hereabouts.moderation.schemas import Complaint, QueuedReport, ReportInput
from hereabouts.moderation.targets import (
    Target,
    TargetKey,
    get_target_key,
    load_target,
    load_targets,
)
from hereabouts.users.models import User, UserRole

MAX_COMPLAINT_COUNT = 5

EarlierReport = aliased(Report)
TARGET_COLUMNS = (Report.target_type, Report.target_id)
IS_OLDEST_OPEN_REPORT = Report.resolved_at.is_(None) & ~exists().where(
    EarlierReport.target_type == Report.target_type,
    EarlierReport.target_id == Report.target_id,
    EarlierReport.resolved_at.is_(None),
    tuple_(EarlierReport.created_at, EarlierReport.id) < tuple_(Report.created_at, Report.id),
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


def list_available_actions(target: Target | None, author: User) -> list[ModerationAction]:
    actions = [ModerationAction.DISMISS_REPORT]
    if target and target.removal_action:
        actions.append(target.removal_action)
    if author.is_active and author.role != UserRole.MODERATOR:
        actions.append(ModerationAction.SUSPEND_USER)
    return actions


async def count_reported_targets(session: AsyncSession, moderator: User) -> int:
    result = await session.execute(
        select(func.count(tuple_(*TARGET_COLUMNS).distinct())).where(
            Report.resolved_at.is_(None), Report.target_user_id != moderator.id
        )
    )
    return result.scalar_one()


async def load_complaints(
    session: AsyncSession, keys: list[TargetKey]
) -> tuple[dict[TargetKey, list[Complaint]], dict[TargetKey, int]]:
    """Return each target's oldest open complaints, and its number of open reports."""
    ranked = (
        select(
            Report,
            func.row_number()
            .over(partition_by=TARGET_COLUMNS, order_by=Report.created_at)
            .label("position"),
            func.count().over(partition_by=TARGET_COLUMNS).label("report_count"),
        )
        .where(Report.resolved_at.is_(None), tuple_(*TARGET_COLUMNS).in_(keys))
        .subquery()
    )
    rows = await session.execute(
        select(ranked).where(ranked.c.position <= MAX_COMPLAINT_COUNT).order_by(ranked.c.position)
    )
    complaints = defaultdict(list)
    report_counts: dict[TargetKey, int] = defaultdict(int)
    for row in rows:
        key = (row.target_type, row.target_id)
        complaints[key].append(Complaint.model_validate(row))
        report_counts[key] = row.report_count
    return complaints, report_counts


async def list_open_reports(
    session: AsyncSession, moderator: User, page: PageRequest
) -> Page[QueuedReport]:
    """List reported targets, longest waiting first, without the moderator's own content."""
    result = await fetch_page(
        session,
        select(Report, User)
        .join(User, User.id == Report.target_user_id)
        .where(IS_OLDEST_OPEN_REPORT, User.id != moderator.id),
        page,
        sort_key=(Report.created_at, Report.id),
    )
    keys = [get_target_key(report) for report, _ in result.rows]
    targets = await load_targets(session, keys)
    complaints, report_counts = await load_complaints(session, keys)

    items = []
    for key, (report, author) in zip(keys, result.rows, strict=True):
        target = targets.get(key)
        items.append(
            QueuedReport(
                id=report.id,
                target_type=report.target_type,
                target_id=report.target_id,
                author=build_user_summary(author),
                content=target.content if target else None,
                report_count=report_counts[key],
                complaints=complaints[key],
                actions=list_available_actions(target, author),
                created_at=report.created_at,
            )
        )
    return Page(items=items, next_cursor=result.next_cursor)
