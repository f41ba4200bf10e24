from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.schemas import Schema, Text
from hereabouts.media.user_summary import UserSummary

MAX_TEXT_LENGTH = 500

Rating = Annotated[int, Field(ge=1, le=5, strict=True)]
ReviewText = Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)]


class ReviewInput(Schema):
    rating: Rating
    text: ReviewText = ""


class ReviewUpdate(Schema):
    rating: Rating | None = None
    text: ReviewText | None = None


class ReviewResponse(Schema):
    id: UUID
    organizer_id: UUID
    event_id: UUID
    event_title: str
    author: UserSummary | None = Field(description="Null once the author has requested deletion.")
    rating: int
    text: str
    hidden: bool
    is_edited: bool
    created_at: datetime


class ReviewableEvent(Schema):
    id: UUID
    title: str
    start_at: datetime
    time_zone: str


class OwnReviews(Schema):
    reviews: list[ReviewResponse]
    reviewable_events: list[ReviewableEvent]
