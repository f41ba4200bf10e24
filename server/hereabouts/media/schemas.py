from typing import Annotated, Literal

from pydantic import Field

from hereabouts.core.categories import CategoryId
from hereabouts.core.schemas import Schema

Fraction = Annotated[float, Field(ge=0, le=1)]
CropLength = Annotated[float, Field(ge=0.001, le=1)]
ColorCoefficient = Annotated[float, Field(ge=-10, le=10)]


class CropRectangle(Schema):
    """Fractions of the rotated image's width and height."""

    left: Fraction
    top: Fraction
    width: CropLength
    height: CropLength


class ImageEdits(Schema):
    rotation: Literal[0, 90, 180, 270] = Field(default=0, description="Degrees clockwise.")
    crop: CropRectangle | None = None
    color_matrix: list[ColorCoefficient] | None = Field(
        default=None, min_length=20, max_length=20, description="SVG `feColorMatrix` values."
    )


class MediaUrls(Schema):
    url: str
    card_url: str
    thumbnail_url: str


class Poster(MediaUrls):
    category_id: CategoryId


class PosterList(Schema):
    items: list[Poster]
