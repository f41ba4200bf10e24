import os

from dev import database

# Tests create their own databases on this server, and never open the one that the URL names.
SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://")


def execute_on_server(statement):
    with database.connect_to_server(SERVER_URL) as connection:
        connection.execute(statement)


def create_temporary_database():
    return database.create_temporary_database(SERVER_URL)
