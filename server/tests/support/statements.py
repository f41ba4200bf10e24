from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(app):
    """Collect the SQL statements that `app` executes inside the block."""
    statements = []

    def append_statement(connection, cursor, statement, *_):
        statements.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
