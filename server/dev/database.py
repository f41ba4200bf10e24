"""Creates and drops databases on the PostgreSQL server that a URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 5


def replace_url_parts(database_url: str, **parts: str) -> str:
    return make_url(database_url).set(**parts).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = replace_url_parts(database_url, drivername="postgresql", database="postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new database, and drop it afterwards."""
    name = f"hereabouts_temporary_{uuid4().hex[:12]}"
    database_url = replace_url_parts(server_url, database=name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
