from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from hereabouts.core.pagination import Page
from hereabouts.core.schemas import Schema
from hereabouts.follows.schemas import OrganizerSummary
from hereabouts.users.schemas import SocialLink


class DashboardTotals(Schema):
    published_count: int
    join_count: int
    favorite_count: int
    view_count: int
    follower_count: int
    rating: float | None


class DailyJoins(Schema):
    date: date
    join_count: int


class EventPerformance(Schema):
    id: UUID
    title: str
    start_at: datetime
    is_cancelled: bool
    thumbnail_url: str
    view_count: int
    favorite_count: int
    join_count: int
    draw_entry_count: int | None


class Dashboard(Schema):
    totals: DashboardTotals
    daily_joins: list[DailyJoins]
    join_change_percent: int | None = Field(
        description="The change from the 14 days before; null if those had no joins."
    )
    events: Page[EventPerformance]


class Participant(Schema):
    user_id: UUID
    display_name: str
    photo_url: str | None
    joined_at: datetime
    checked_in_at: datetime | None


class CheckInState(Schema):
    checked_in_at: datetime | None
    checked_in_count: int


class OrganizerProfile(OrganizerSummary):
    bio: str | None
    social_links: list[SocialLink]
    share_url: str
    follower_count: int
    is_following: bool
    is_blocked: bool
