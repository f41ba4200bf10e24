"""Bounding boxes, and the half-degree cells of `Event.grid_cell` that cover them."""

import math
from dataclasses import dataclass

EARTH_RADIUS_KM = 6371.0088
CELLS_PER_DEGREE = 2
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
# Keeps rounding from cutting off a point on the edge of a circle.
MARGIN_DEGREES = 1e-6


@dataclass(frozen=True)
class Bounds:
    """`west` is greater than `east` when the box crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    @property
    def crosses_antimeridian(self) -> bool:
        return self.west > self.east


def compute_circle_bounds(lat: float, lng: float, radius_km: float) -> Bounds:
    radius_degrees = math.degrees(radius_km / EARTH_RADIUS_KM) + MARGIN_DEGREES
    south, north = lat - radius_degrees, lat + radius_degrees
    if south <= -90 or north >= 90:
        return Bounds(-180, max(south, -90), 180, min(north, 90))

    sine = math.sin(math.radians(radius_degrees)) / math.cos(math.radians(lat))
    half_width = math.degrees(math.asin(min(sine, 1)))
    return Bounds(wrap_longitude(lng - half_width), south, wrap_longitude(lng + half_width), north)


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180


def list_rows(bounds: Bounds) -> range:
    return list_indexes(bounds.south + 90, bounds.north + 90)


def list_columns(bounds: Bounds) -> list[int]:
    if bounds.crosses_antimeridian:
        return [*list_indexes(bounds.west + 180, 360), *list_indexes(0, bounds.east + 180)]
    return list(list_indexes(bounds.west + 180, bounds.east + 180))


def list_indexes(start_degrees: float, end_degrees: float) -> range:
    return range(int(start_degrees * CELLS_PER_DEGREE), int(end_degrees * CELLS_PER_DEGREE) + 1)


def count_cells(bounds: Bounds) -> int:
    return len(list_rows(bounds)) * len(list_columns(bounds))


def list_cells(bounds: Bounds) -> list[int]:
    columns = list_columns(bounds)
    # A set, because longitude 180 has the number of the first cell of the next row.
    return sorted({row * COLUMN_COUNT + column for row in list_rows(bounds) for column in columns})
