from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, ValidationError

from hereabouts.core.schemas import Schema, Text

MAX_DISPLAY_NAME_LENGTH = 50
MAX_LINK_LENGTH = 200


class SocialLinkKind(StrEnum):
    WEBSITE = "website"
    INSTAGRAM = "instagram"
    FACEBOOK = "facebook"
    TIKTOK = "tiktok"
    YOUTUBE = "youtube"
    X = "x"


class SocialLink(Schema):
    kind: SocialLinkKind
    url: str


def normalize_https_url(text: str) -> str:
    error = ValueError("Enter a secure link, such as https://example.com.")
    try:
        url = HttpUrl(text)
    except ValidationError:
        raise error from None
    # User information can disguise the host, as in https://instagram.com@example.com.
    if url.scheme != "https" or url.username or url.password:
        raise error
    return str(url)


class SocialLinkInput(Schema):
    kind: SocialLinkKind
    url: Annotated[Text, Field(max_length=MAX_LINK_LENGTH), AfterValidator(normalize_https_url)]
