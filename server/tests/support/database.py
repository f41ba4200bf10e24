import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url


def build_database_url(database_name):
    """Build a URL on the server that DATABASE_URL names, which defaults to the local socket."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    url = server_url.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def execute_on_server(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database():
    database_name = f"hereabouts_test_{uuid4().hex[:12]}"
    execute_on_server(f"CREATE DATABASE {database_name}")
    try:
        execute_on_server(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        yield build_database_url(database_name)
    finally:
        execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")
