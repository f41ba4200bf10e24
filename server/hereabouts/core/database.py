from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


def build_async_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_database_engine(database_url: str, **pool_options: Any) -> AsyncEngine:
    return create_async_engine(
        build_async_url(database_url),
        # Parameters hold emails and coordinates, and exception messages are logged.
        hide_parameters=True,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            # JIT compilation takes longer than any of the API's queries.
            "server_settings": {"jit": "off", "timezone": "UTC"},
        },
        **pool_options,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
