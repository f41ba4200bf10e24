from datetime import datetime
from typing import Any

from pydantic import Field
from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.account.export_queries import EXPORT_QUERIES
from hereabouts.account.profile import build_user_account
from hereabouts.account.schemas import UserAccount
from hereabouts.core.schemas import Schema
from hereabouts.core.time import get_current_time
from hereabouts.media.models import MediaFile
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_media_url
from hereabouts.users.models import User


class DataExport(Schema):
    exported_at: datetime
    account: UserAccount
    provider_subject: str | None
    last_lat: float | None
    last_lng: float | None
    push_token: str | None
    image_urls: list[str]
    activity: dict[str, list[dict[str, Any]]] = Field(description="Records by kind, oldest first.")


async def build_data_export(session: AsyncSession, user: User) -> DataExport:
    activity = {}
    for section_name, query in EXPORT_QUERIES.items():
        result = await session.execute(query, {"user_id": user.id})
        field_names = list(map(to_camel, result.keys()))
        activity[to_camel(section_name)] = [
            dict(zip(field_names, row, strict=True)) for row in result
        ]
    upload_keys = await session.scalars(
        select(MediaFile.key).where(MediaFile.owner_id == user.id).order_by(MediaFile.created_at)
    )
    return DataExport(
        exported_at=get_current_time(),
        account=build_user_account(user),
        provider_subject=user.subject,
        last_lat=user.last_lat,
        last_lng=user.last_lng,
        push_token=user.push_token,
        image_urls=[build_media_url(key, MediaSize.FULL) for key in upload_keys],
        activity=activity,
    )
