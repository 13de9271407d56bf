from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def capture_statements(runtime):
    """Collect the SQL statements that run inside the block."""
    statements = []

    def append_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    engine = runtime.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
