"""A fixture that counts SQL statements."""

import pytest
from sqlalchemy import event


@pytest.fixture
def count_statements(database):
    """Return a function that awaits a request and returns its number of SQL statements."""

    async def count_statements(request):
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        engines = [database.read_engine.sync_engine, database.write_engine.sync_engine]
        for engine in engines:
            event.listen(engine, "before_cursor_execute", record_statement)
        try:
            (await request).raise_for_status()
        finally:
            for engine in engines:
                event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_statements
