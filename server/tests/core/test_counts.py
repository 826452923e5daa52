import pytest
from sqlalchemy import select

from kindpatch.classes.models import SchoolClass
from kindpatch.core.counts import count_rows


@pytest.mark.parametrize(("limit", "expected_count"), [(2, 2), (10, 3)])
async def test_count_of_matching_rows_stops_at_the_limit(database, factory, limit, expected_count):
    for is_archived in (True, False, False, False):
        await factory.create_class(archived=is_archived)

    async with database.open_read_session() as session:
        count = await session.scalar(
            select(count_rows(SchoolClass, ~SchoolClass.archived, limit=limit))
        )

    assert count == expected_count
