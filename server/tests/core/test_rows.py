from sqlalchemy import Integer, cast, literal, null, select

from kindpatch.core.rows import fetch_rows, nest_columns

ONE, TWO = literal(1).label("one"), literal(2).label("two")
MISSING = cast(null(), Integer).label("missing")


async def fetch_row(database, *columns):
    async with database.open_read_session() as session:
        [row] = await fetch_rows(session, select(*columns))
    return row


async def test_columns_nest_to_any_depth(database):
    row = await fetch_row(database, *nest_columns("outer", ONE, *nest_columns("inner", TWO)), ONE)

    assert row == {"outer": {"one": 1, "inner": {"two": 2}}, "one": 1}


async def test_object_is_none_if_its_first_column_is_null(database):
    row = await fetch_row(database, *nest_columns("joined", MISSING, ONE), TWO)

    assert row == {"joined": None, "two": 2}


async def test_object_keeps_a_null_in_a_later_column(database):
    row = await fetch_row(database, *nest_columns("joined", ONE, MISSING))

    assert row == {"joined": {"one": 1, "missing": None}}
