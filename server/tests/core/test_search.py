from contextlib import suppress

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from kindpatch.core.search import plan_for_search

SHOW_MODE = text("SHOW plan_cache_mode")


@pytest.mark.parametrize(
    ("search", "expected_mode"), [("ana", "force_custom_plan"), ("", "force_generic_plan")]
)
async def test_only_a_search_is_planned_with_its_parameters(database, search, expected_mode):
    async with database.open_read_session() as session, plan_for_search(session, search):
        assert await session.scalar(SHOW_MODE) == expected_mode


async def test_plans_are_reused_again_after_a_failed_search(database):
    async with database.open_read_session() as session:
        with suppress(DataError):
            async with plan_for_search(session, "ana"):
                await session.execute(text("SELECT 1 / 0"))

        assert await session.scalar(SHOW_MODE) == "force_generic_plan"
