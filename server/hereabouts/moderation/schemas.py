from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.schemas import Schema, Text
from hereabouts.media.user_summary import UserSummary
from hereabouts.moderation.models import ModerationAction, ReportReason, TargetType
from hereabouts.publishing.schemas import EventVersion

MAX_REASON_LENGTH = 500
MAX_SUMMARY_COUNT = 100

OptionalReason = Annotated[Text, Field(max_length=MAX_REASON_LENGTH)]
RequiredReason = Annotated[Text, Field(min_length=1, max_length=MAX_REASON_LENGTH)]


class BlockedUser(UserSummary):
    blocked_at: datetime


class ReportInput(Schema):
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    details: OptionalReason = ""


class ApprovalInput(Schema):
    version: EventVersion


class RejectionInput(ApprovalInput):
    reason: RequiredReason


class ReportDecisionInput(Schema):
    action: ModerationAction = Field(description="One of the report's `actions`.")
    reason: OptionalReason = Field("", description="Required unless the report is dismissed.")


class ReversalInput(Schema):
    reason: RequiredReason


class ModerationSummary(Schema):
    """Counting stops at the maximum, which the app shows as "99+"."""

    event_count: int = Field(le=MAX_SUMMARY_COUNT)
    report_count: int = Field(le=MAX_SUMMARY_COUNT)


class QueuedEventValues(Schema):
    title: str
    start_at: datetime
    end_at: datetime
    time_zone: str
    venue_name: str
    address: str | None
    lat: float
    lng: float


class QueuedEventOrganizer(UserSummary):
    published_count: int
    rejected_count: int


class QueuedEvent(QueuedEventValues):
    id: UUID
    version: int
    cover_url: str
    thumbnail_url: str
    submitted_at: datetime | None
    organizer: QueuedEventOrganizer
    approved_values: QueuedEventValues | None = Field(
        description="What the public sees now, for an edit of a published event."
    )


class TargetContent(Schema):
    title: str
    text: str
    image_url: str | None = None
    rating: int | None = None
    event_id: UUID | None = None


class Complaint(Schema):
    id: UUID
    reason: ReportReason
    details: str


class QueuedReport(Schema):
    """All open reports about one target. `id` is that of the oldest."""

    id: UUID
    target_type: TargetType
    target_id: UUID
    author: UserSummary
    content: TargetContent | None = Field(description="Null if the author deleted the target.")
    report_count: int
    complaints: list[Complaint] = Field(description="The oldest few.")
    actions: list[ModerationAction]
    created_at: datetime


class DecisionResponse(Schema):
    id: UUID
    action: ModerationAction
    target_type: TargetType
    author: UserSummary
    content: TargetContent | None
    moderator_name: str
    reason: str
    is_reversible: bool
    created_at: datetime
