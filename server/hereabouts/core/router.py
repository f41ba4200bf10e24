from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.schemas import Schema

router = APIRouter(tags=["Operations"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answers 503 while the database is unreachable."""
    await session.execute(select(1))
    return Health(status="ok")
