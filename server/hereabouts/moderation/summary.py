from typing import Any

from sqlalchemy import Label, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.events.models import Event
from hereabouts.moderation import event_queue, reports
from hereabouts.moderation.models import Report
from hereabouts.moderation.schemas import MAX_SUMMARY_COUNT, ModerationSummary
from hereabouts.users.models import User


def build_capped_count(rows: Select[Any], name: str) -> Label[int]:
    return select(func.count()).select_from(rows.limit(MAX_SUMMARY_COUNT).subquery()).label(name)


SELECT_SUMMARY = select(
    build_capped_count(select(Event.id).join(User).where(event_queue.IS_QUEUED), "event_count"),
    build_capped_count(select(Report.id).where(reports.IS_QUEUED), "report_count"),
)


async def load_summary(session: AsyncSession, moderator: User) -> ModerationSummary:
    result = await session.execute(SELECT_SUMMARY, {"moderator_id": moderator.id})
    return ModerationSummary.model_validate(result.one())
