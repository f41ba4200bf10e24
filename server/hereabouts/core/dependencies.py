from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.database import SessionFactory
from hereabouts.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_session_factory(request: Request) -> SessionFactory:
    return cast(SessionFactory, request.app.state.session_factory)


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    session_factory = await get_session_factory(request)
    async with session_factory() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
# The function scope releases the connection before the response is sent, so a stream holds none.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
