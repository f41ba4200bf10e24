"""Typed view of the TOML files in data/."""

import tomllib
from datetime import time
from pathlib import Path
from typing import Literal
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import BaseModel, ConfigDict

DATA_DIRECTORY = Path(__file__).parent / "data"


def build_seed_id(*name_parts: str) -> UUID:
    """Return the same id on every run, so that a later run finds the rows of an earlier one."""
    return uuid5(NAMESPACE_URL, "hereabouts://seed/" + "/".join(name_parts))


class CatalogModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Venue(CatalogModel):
    name: str
    address: str
    lat: float
    lng: float


class DrawSpec(CatalogModel):
    prize: str
    entry_cost: int
    entrant_count: int
    redemption_instructions: str
    participant_entry_count: int = 0
    is_won_by_participant: bool = False


class ApprovedValues(CatalogModel):
    title: str
    start_time: time


class ReportSpec(CatalogModel):
    reason: str
    note: str


class EventSpec(CatalogModel):
    title: str
    description: str
    posters: list[str]
    venue: str
    # Days from today. An event without day_offset is live at the time of seeding.
    day_offset: int | None = None
    start_time: time = time()
    duration_hours: float
    price_text: str | None = None
    capacity: int | None = None
    join_count: int = 0
    waitlist_count: int = 0
    status: Literal["draft", "submitted", "published", "rejected", "cancelled"] = "published"
    reject_reason: str | None = None
    approved: ApprovedValues | None = None
    announcements: list[str] = []
    draw: DrawSpec | None = None
    report: ReportSpec | None = None
    # The relations of the "participant" test account to this event.
    participant: list[Literal["saved", "joined", "waitlisted"]] = []
    is_reviewed_by_participant: bool = False

    @property
    def id(self) -> UUID:
        return build_seed_id("events", self.title)

    @property
    def category_id(self) -> str:
        return self.posters[0].split("-")[0]

    @property
    def is_past(self) -> bool:
        return self.day_offset is not None and self.day_offset < 0

    @property
    def was_published(self) -> bool:
        return self.status in ("published", "cancelled") or self.approved is not None


class OrganizerSpec(CatalogModel):
    subject: str
    name: str
    bio: str
    social_kinds: list[str]
    follower_count: int
    is_followed_by_participant: bool = False
    has_reported_review: bool = False
    reviews: list[tuple[int, str]]
    events: list[EventSpec]


def load_venues() -> dict[str, Venue]:
    tables = tomllib.loads((DATA_DIRECTORY / "venues.toml").read_text(encoding="utf-8"))
    return {key: Venue.model_validate(table) for key, table in tables.items()}


def load_organizers() -> list[OrganizerSpec]:
    return [
        OrganizerSpec.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
        for path in sorted((DATA_DIRECTORY / "organizers").glob("*.toml"))
    ]
