from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from hereabouts.auth.schemas import TokenPair
from hereabouts.core.categories import CategoryId
from hereabouts.core.schemas import Schema, Text, collapse_whitespace
from hereabouts.users.models import AuthProvider, UserRole
from hereabouts.users.schemas import (
    MAX_DISPLAY_NAME_LENGTH,
    SocialLink,
    SocialLinkInput,
    SocialLinkKind,
)

MAX_BIO_LENGTH = 300
MAX_CITY_LENGTH = 80
MAX_FAVORITE_CATEGORIES = 5


def validate_display_name(name: str) -> str:
    name = collapse_whitespace(name)
    if not any(character.isprintable() and character != " " for character in name):
        raise ValueError("Enter your name.")
    return name


def validate_distinct_kinds(links: list[SocialLinkInput]) -> list[SocialLinkInput]:
    if len({link.kind for link in links}) < len(links):
        raise ValueError("Add at most one link of each kind.")
    return links


DisplayName = Annotated[
    Text, Field(max_length=MAX_DISPLAY_NAME_LENGTH), AfterValidator(validate_display_name)
]
SocialLinks = Annotated[
    list[SocialLinkInput],
    Field(max_length=len(SocialLinkKind)),
    AfterValidator(validate_distinct_kinds),
]


class NotifyPrefs(Schema):
    new_events: bool
    draws: bool
    reminders: bool


class NotifyPrefsUpdate(Schema):
    new_events: bool | None = None
    draws: bool | None = None
    reminders: bool | None = None


class UserAccount(Schema):
    id: UUID
    auth_provider: AuthProvider
    role: UserRole
    display_name: str
    email: str | None
    photo_url: str | None
    photo_thumbnail_url: str | None
    bio: str | None
    city: str | None
    categories: list[CategoryId]
    social_links: list[SocialLink]
    coin_balance: int
    notify_prefs: NotifyPrefs
    profile_complete: bool
    time_zone: str
    created_at: datetime


class UserUpdate(Schema):
    """An omitted field keeps its value. Null clears `photoUrl`, `bio` and `city`."""

    display_name: DisplayName | None = None
    photo_url: Annotated[Text, Field(max_length=500)] | None = None
    bio: Annotated[Text, Field(max_length=MAX_BIO_LENGTH)] | None = None
    city: Annotated[Text, Field(max_length=MAX_CITY_LENGTH)] | None = None
    categories: Annotated[list[CategoryId], Field(max_length=MAX_FAVORITE_CATEGORIES)] | None = None
    social_links: SocialLinks | None = None
    notify_prefs: NotifyPrefsUpdate | None = None


class PushTokenRequest(Schema):
    push_token: Annotated[Text, Field(min_length=1, max_length=200)]


class SignInResponse(TokenPair):
    user: UserAccount
    is_new_user: bool
