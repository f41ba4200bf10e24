from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, JSON, DateTime, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.core.time import convert_to_zone, get_current_time, get_local_midnight
from hereabouts.draws.models import Draw
from hereabouts.events.list_columns import HAS_ENDED, START_ORDER, build_counter_column
from hereabouts.events.models import Event, EventCounters, EventStatus
from hereabouts.events.public_values import PUBLIC_END_AT
from hereabouts.media.posters import get_cover_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_media_url
from hereabouts.organizers.schemas import DailyJoins, Dashboard, DashboardTotals, EventPerformance
from hereabouts.participations.models import Participation, ParticipationStatus
from hereabouts.users.models import User
from hereabouts.users.rating import compute_average_rating

CHART_DAY_COUNT = 14

COUNTERS = (EventCounters.view_count, EventCounters.favorite_count, EventCounters.join_count)
IS_OWN_EVENT = Event.organizer_id == bindparam("organizer_id")
# width_bucket numbers the days from 1. Python computes their starts, which DST makes uneven.
DAY_NUMBER = func.width_bucket(
    Participation.joined_at, bindparam("day_starts", type_=ARRAY(DateTime(timezone=True)))
).label("day_number")
JOINS_BY_DAY = (
    select(DAY_NUMBER, func.count().label("join_count"))
    .join_from(Participation, Event)
    .where(
        IS_OWN_EVENT,
        bindparam("period_start") <= PUBLIC_END_AT,
        Participation.status == ParticipationStatus.JOINED,
        Participation.joined_at >= bindparam("period_start"),
    )
    .group_by(DAY_NUMBER)
    .subquery()
)
SELECT_STATISTICS = (
    select(
        func.count().filter(Event.status == EventStatus.PUBLISHED).label("published_count"),
        *(func.coalesce(func.sum(counter), 0).label(counter.key) for counter in COUNTERS),
        select(func.json_object_agg(*JOINS_BY_DAY.c, type_=JSON)).label("joins_by_day_number"),
    )
    .join_from(Event, EventCounters)
    .where(IS_OWN_EVENT)
)
PERFORMANCE_QUERY = PagedQuery(
    select(
        *(Event.id, Event.title, Event.status, Event.start_at, Event.time_zone),
        *(Event.category_id, Event.image_keys[1].label("image_key")),
        *map(build_counter_column, COUNTERS),
        select(Draw.total_entries).where(Draw.event_id == Event.id).label("total_entries"),
    ).where(IS_OWN_EVENT, Event.published_at.is_not(None)),
    sort_key=(HAS_ENDED, START_ORDER, Event.id),
)


def compute_change_percent(previous_count: int, current_count: int) -> int | None:
    return round(100 * (current_count / previous_count - 1)) if previous_count else None


async def list_event_performance(
    session: AsyncSession, organizer_id: UUID, page: PageRequest
) -> Page[EventPerformance]:
    row_page = await PERFORMANCE_QUERY.fetch_page(
        session, page, organizer_id=organizer_id, now=get_current_time()
    )
    items = [
        EventPerformance(
            id=row.id,
            title=row.title,
            start_at=convert_to_zone(row.start_at, row.time_zone),
            is_cancelled=row.status == EventStatus.CANCELLED,
            thumbnail_url=build_media_url(
                get_cover_key(row.image_key, row.category_id), MediaSize.THUMBNAIL
            ),
            view_count=row.view_count,
            favorite_count=row.favorite_count,
            join_count=row.join_count,
            draw_entry_count=row.total_entries,
        )
        for row in row_page.rows
    ]
    return Page(items=items, next_cursor=row_page.next_cursor)


async def load_dashboard(session: AsyncSession, organizer: User, page: PageRequest) -> Dashboard:
    """The chart counts current participants by the organizer's local day of joining."""
    today = get_local_midnight(organizer.time_zone)
    day_starts = [today + timedelta(days=offset) for offset in range(1 - 2 * CHART_DAY_COUNT, 1)]
    result = await session.execute(
        SELECT_STATISTICS,
        {"organizer_id": organizer.id, "day_starts": day_starts, "period_start": day_starts[0]},
    )
    statistics = result.one()
    joins_by_day_number = statistics.joins_by_day_number or {}
    counts = [joins_by_day_number.get(str(index + 1), 0) for index in range(len(day_starts))]
    previous_counts, current_counts = counts[:CHART_DAY_COUNT], counts[CHART_DAY_COUNT:]

    return Dashboard(
        totals=DashboardTotals(
            **statistics._asdict(),
            follower_count=organizer.follower_count,
            rating=compute_average_rating(organizer.rating_sum, organizer.review_count),
        ),
        daily_joins=[
            DailyJoins(date=day_start.date(), join_count=count)
            for day_start, count in zip(day_starts[CHART_DAY_COUNT:], current_counts, strict=True)
        ],
        join_change_percent=compute_change_percent(sum(previous_counts), sum(current_counts)),
        events=await list_event_performance(session, organizer.id, page),
    )
