"""Loads the demo school into the migrated database that the server's settings name."""

import asyncio

from sqlalchemy import exists, select

from dev.demo_school.journey import create_journey
from dev.demo_school.lessons import create_lessons
from dev.demo_school.library import create_library
from dev.demo_school.mural import create_mural
from dev.demo_school.people import create_invites, create_people
from dev.demo_school.school import School
from dev.demo_school.submissions import create_submissions
from kindpatch.core.database import Database
from kindpatch.settings import Settings
from kindpatch.users.models import User


async def load_demo_school(settings: Settings) -> None:
    database = Database(settings.database_url)
    try:
        async with database.begin_transaction() as session:
            if await session.scalar(select(exists().select_from(User))):
                print("The database already has users, so the demo school was not loaded.")
                return
            school = School(session, settings.media_directory)
            await create_people(school)
            await create_invites(school)
            await create_journey(school)
            await create_submissions(school)
            await create_mural(school)
            await create_lessons(school)
            await create_library(school)
        print("Loaded the demo school.")
    finally:
        await database.close()


if __name__ == "__main__":
    asyncio.run(load_demo_school(Settings()))
