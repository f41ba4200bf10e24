from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from hereabouts.challenges.models import ChallengeAction
from hereabouts.core.schemas import Latitude, Longitude, Schema, TimeZoneName


class ChallengeResponse(Schema):
    id: UUID
    title: str
    action: ChallengeAction
    target: int
    reward: int
    active_date: date
    count: int
    claimed_at: datetime | None


class RewardTask(Schema):
    reward: int
    is_done: bool


class ChallengeList(Schema):
    items: list[ChallengeResponse]
    resets_at: datetime
    profile_task: RewardTask
    share_app_task: RewardTask


class AppOpen(Schema):
    time_zone: TimeZoneName
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("Send lat and lng together.")
        return self
