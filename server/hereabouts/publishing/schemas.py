from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.categories import CategoryId
from hereabouts.core.schemas import (
    SINGLE_LINE,
    BoundedDateTime,
    Latitude,
    Longitude,
    Schema,
    Text,
    TimeZoneName,
)
from hereabouts.draws.models import DrawStatus
from hereabouts.events.models import EventStatus
from hereabouts.publishing.state_machine import EventAction

MAX_IMAGE_COUNT = 5
MAX_CAPACITY = 1_000_000


EventVersion = Annotated[int, Field(ge=1, lt=2**31)]


class EventFields(Schema):
    """Null clears a field. A time without an offset is wall-clock time in `timeZone`."""

    title: Annotated[Text, Field(max_length=80), SINGLE_LINE] | None = None
    description: Annotated[Text, Field(max_length=2000)] | None = None
    category_id: CategoryId | None = None
    start_at: BoundedDateTime | None = None
    end_at: BoundedDateTime | None = None
    time_zone: TimeZoneName | None = None
    venue_name: Annotated[Text, Field(max_length=80), SINGLE_LINE] | None = None
    address: Annotated[Text, Field(max_length=120), SINGLE_LINE] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    capacity: Annotated[int, Field(ge=1, le=MAX_CAPACITY)] | None = None
    price_text: Annotated[Text, Field(max_length=40), SINGLE_LINE] | None = None
    images: list[Annotated[Text, Field(max_length=500)]] = Field([], max_length=MAX_IMAGE_COUNT)


class EventCreate(EventFields):
    id: UUID | None = None


class EventUpdate(EventFields):
    version: EventVersion


class EventGroup(StrEnum):
    """The sections of the organizer's list, in order."""

    REJECTED = "rejected"
    DRAFT = "draft"
    SUBMITTED = "submitted"
    PUBLISHED = "published"
    ENDED = "ended"
    CANCELLED = "cancelled"


class ManagedDrawSummary(Schema):
    id: UUID
    status: DrawStatus


class ManagedEventSummary(Schema):
    """An event in its organizer's list: the latest values, which a draft may lack."""

    id: UUID
    status: EventStatus
    group: EventGroup
    version: int
    title: str
    start_at: datetime | None
    end_at: datetime | None
    time_zone: str
    venue_name: str
    capacity: int | None
    thumbnail_url: str
    reject_reason: str | None
    join_count: int
    waitlist_count: int
    published_at: datetime | None


class ManagedEvent(ManagedEventSummary):
    """Everything that the editor and Event manage show."""

    organizer_id: UUID
    allowed_actions: list[EventAction]
    description: str
    category_id: CategoryId | None
    address: str | None
    lat: float | None
    lng: float | None
    price_text: str | None
    images: list[str]
    image_thumbnail_urls: list[str]
    cover_url: str
    share_url: str
    view_count: int
    favorite_count: int
    checked_in_count: int
    draw: ManagedDrawSummary | None
    created_at: datetime


class AnnouncementCreate(Schema):
    text: Annotated[Text, Field(min_length=1, max_length=500)]


class SentAnnouncement(Schema):
    id: UUID
    text: str
    recipient_count: int
    created_at: datetime
