from psycopg import sql

from sabat.schema import metadata


class DatabaseSnapshot:
    """Keeps a copy of every table, so that each request of a test can start from the same rows."""

    def __init__(self, connection):
        self._connection = connection
        # The replica role skips foreign keys and triggers.
        connection.execute("SET session_replication_role = replica")
        connection.execute("SET synchronous_commit = off")
        self._execute_for_each_table("CREATE TEMPORARY TABLE {copy} AS SELECT {columns} FROM {table}")

    def restore(self):
        self._execute_for_each_table("DELETE FROM {table}; INSERT INTO {table} ({columns}) SELECT * FROM {copy}")

    def _execute_for_each_table(self, template):
        statements = [
            sql.SQL(template).format(
                table=sql.Identifier(name),
                copy=sql.Identifier(f"copy_of_{name}"),
                columns=sql.SQL(",").join(sql.Identifier(column.name) for column in table.c if not column.computed),
            )
            for name, table in metadata.tables.items()
        ]
        self._connection.execute(sql.SQL(";").join(statements))
