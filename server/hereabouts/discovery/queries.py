"""The query strings of the discovery routes."""

from typing import Annotated

from pydantic import Field

from hereabouts.core.categories import CategoryId
from hereabouts.core.pagination import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE
from hereabouts.core.schemas import Latitude, Longitude, Schema, Text, TimeZoneName
from hereabouts.discovery.date_filters import DateFilter

DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 100
MAX_SEARCH_LENGTH = 100


class FilterQuery(Schema):
    category: list[CategoryId] = Field(default_factory=list, description="Repeat it for several.")
    date: DateFilter = DateFilter.ANY
    time_zone: TimeZoneName | None = Field(None, description="Defaults to the user's, or UTC.")


class NearbyQuery(FilterQuery):
    lat: Latitude | None = Field(None, description="Defaults to the user's stored position.")
    lng: Longitude | None = None
    radius: float = Field(DEFAULT_RADIUS_KM, ge=1, le=MAX_RADIUS_KM, description="Kilometers.")
    exclude_interacted: bool = Field(
        False, description="Omits events that the user skipped, saved, joined or organizes."
    )


class FeedQuery(NearbyQuery):
    q: Annotated[Text, Field(max_length=MAX_SEARCH_LENGTH)] = ""
    cursor: str | None = Field(None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ViewportQuery(FilterQuery):
    west: Longitude = Field(description="Greater than `east` across the antimeridian.")
    south: Latitude
    east: Longitude
    north: Latitude
