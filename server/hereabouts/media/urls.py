import re

from hereabouts.core.public_url import get_public_base_url
from hereabouts.media.schemas import MediaUrls
from hereabouts.media.sizes import MediaSize

UPLOAD_KEY_PATTERN = "[0-9a-f]{32}"
# The origin is not compared: a stored draft can hold a URL from before the base URL changed.
MEDIA_URL_PATTERN = re.compile(
    rf"/media/(?P<key>{UPLOAD_KEY_PATTERN}|posters/[a-z]+-\d)/(?:{'|'.join(MediaSize)})\.jpg\Z"
)


def build_media_url(key: str, size: MediaSize) -> str:
    return f"{get_public_base_url()}/media/{key}/{size}.jpg"


def build_optional_media_url(key: str | None, size: MediaSize) -> str | None:
    return None if key is None else build_media_url(key, size)


def build_media_urls(key: str) -> MediaUrls:
    return MediaUrls(
        url=build_media_url(key, MediaSize.FULL),
        card_url=build_media_url(key, MediaSize.CARD),
        thumbnail_url=build_media_url(key, MediaSize.THUMBNAIL),
    )


def parse_media_key(url: str) -> str | None:
    match = MEDIA_URL_PATTERN.search(url)
    return match["key"] if match else None
