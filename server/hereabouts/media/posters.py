"""Built-in covers. A poster's media key is `posters/<category>-<number>`."""

from pathlib import Path

from hereabouts.core.categories import CategoryId
from hereabouts.media.sizes import MediaSize

POSTER_DIRECTORY = Path(__file__).parent / "poster_images"
POSTER_KEY_PREFIX = "posters/"
POSTERS_PER_CATEGORY = 4

# Maps each poster key to its category.
POSTER_KEYS = {
    f"{POSTER_KEY_PREFIX}{category_id}-{number}": category_id
    for category_id in CategoryId
    for number in range(1, POSTERS_PER_CATEGORY + 1)
}


def get_cover_key(first_image_key: str | None, category_id: str | None) -> str:
    """Return an event's first image or, without one, its category's first poster."""
    return first_image_key or f"{POSTER_KEY_PREFIX}{category_id or CategoryId.COMMUNITY}-1"


def get_poster_path(key: str, size: MediaSize) -> Path:
    # A poster is no larger than the card size, so one file serves as card and full.
    suffix = "-thumbnail" if size == MediaSize.THUMBNAIL else ""
    return POSTER_DIRECTORY / f"{key.removeprefix(POSTER_KEY_PREFIX)}{suffix}.jpg"
