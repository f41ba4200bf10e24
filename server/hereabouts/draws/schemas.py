from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.schemas import SINGLE_LINE, BoundedDateTime, Schema, Text
from hereabouts.draws.models import DrawCancelReason, DrawStatus

MAX_ENTRY_COST = 1000
MAX_ENTRIES_PER_USER = 100

EntryCost = Annotated[int, Field(ge=1, le=MAX_ENTRY_COST)]
EntryCount = Annotated[int, Field(ge=1, le=MAX_ENTRIES_PER_USER)]


class DrawTerms(Schema):
    prize: Annotated[Text, Field(min_length=3, max_length=80), SINGLE_LINE]
    prize_image: Annotated[Text, Field(max_length=2000)] | None = None
    entry_cost: EntryCost
    max_entries_per_user: EntryCount
    closes_at: BoundedDateTime
    redemption_instructions: Annotated[Text, Field(min_length=1, max_length=500)]


class DrawEntryRequest(Schema):
    count: EntryCount
    rules_accepted: bool = Field(False, description="Must be true for a first entry.")
    entry_cost: EntryCost | None = Field(
        None, description="The cost that the user saw. The entry is refused if it has changed."
    )


class RedemptionRequest(Schema):
    code: Annotated[Text, Field(min_length=1, max_length=40)]


class NumberRange(Schema):
    first_number: int
    count: int


class DrawEntryReceipt(NumberRange):
    id: UUID
    draw_id: UUID
    seed_hash: str
    total_entries: int
    coin_balance: int


class DrawViewerState(Schema):
    entry_count: int = Field(description="Excludes voided entries.")
    ranges: list[NumberRange]
    coins_spent: int
    is_winner: bool


class DrawRedemption(Schema):
    instructions: str
    code: str | None = Field(description="For the winner only.")
    redeemed_at: datetime | None


class DrawManagement(Schema):
    entrant_count: int
    winner_name: str | None
    is_editable: bool


class DrawResponse(Schema):
    id: UUID
    event_id: UUID
    event_title: str
    organizer_id: UUID
    prize: str
    prize_image: str | None
    thumbnail_url: str | None = Field(description="The prize image, or else the event's cover.")
    entry_cost: int
    max_entries_per_user: int
    closes_at: datetime
    time_zone: str
    status: DrawStatus
    is_event_published: bool = Field(description="An open draw takes entries only while true.")
    cancel_reason: DrawCancelReason | None
    total_entries: int = Field(description="The highest entry number, voided entries included.")
    voided_ranges: list[NumberRange]
    seed_hash: str
    seed: str | None = Field(description="Published once the draw is drawn.")
    winning_number: int | None
    viewer: DrawViewerState
    redemption: DrawRedemption | None = Field(description="For the winner and the organizer.")
    management: DrawManagement | None = Field(description="For the organizer only.")


class DrawTotals(Schema):
    draw_id: UUID
    total_entries: int
    status: DrawStatus
