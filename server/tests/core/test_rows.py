from sqlalchemy import Integer, cast, false, func, literal, null, select

from kindpatch.core.rows import fetch_rows, nest_columns, nest_rows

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


async def test_nested_rows_keep_their_order(database):
    number = func.generate_series(1, 3).column_valued("number")

    row = await fetch_row(database, nest_rows(select(number).order_by(number.desc())).label("rows"))

    assert row == {"rows": [{"number": 3}, {"number": 2}, {"number": 1}]}


async def test_no_nested_rows_is_an_empty_list(database):
    row = await fetch_row(database, nest_rows(select(ONE).where(false())).label("rows"))

    assert row == {"rows": []}
