import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool

from hereabouts.core.database import create_database_engine
from hereabouts.core.settings import DatabaseSettings
from hereabouts.migrations.schema import metadata


def is_own_object(name: str | None, object_type: str, parent_names: object) -> bool:
    """Exclude the tables that Celery creates when PostgreSQL is its broker."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, include_name=is_own_object)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url, poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
