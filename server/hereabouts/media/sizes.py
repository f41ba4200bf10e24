from dataclasses import dataclass
from enum import StrEnum


class MediaSize(StrEnum):
    THUMBNAIL = "thumbnail"
    CARD = "card"
    FULL = "full"


@dataclass(frozen=True)
class SizeLimits:
    max_edge_pixels: int
    max_bytes: int


# Ordered from largest to smallest: each size is scaled down from the previous one.
SIZE_LIMITS = {
    MediaSize.FULL: SizeLimits(max_edge_pixels=2048, max_bytes=1_500_000),
    MediaSize.CARD: SizeLimits(max_edge_pixels=1200, max_bytes=400_000),
    MediaSize.THUMBNAIL: SizeLimits(max_edge_pixels=400, max_bytes=40_000),
}
