"""Prints the first coordinator's invite code while the database has no users."""

import asyncio

from sqlalchemy import exists, select

from kindpatch.core.database import Database
from kindpatch.invites.commands import create_coordinator_invite
from kindpatch.settings import Settings
from kindpatch.users.models import User

COORDINATOR_EMAIL = "coordinator@school.example"


async def has_users(settings: Settings) -> bool:
    database = Database(settings.database_url)
    try:
        async with database.begin_transaction() as session:
            return bool(await session.scalar(select(exists().select_from(User))))
    finally:
        await database.close()


async def print_sign_in_instructions(settings: Settings) -> None:
    if await has_users(settings):
        print(f"Sign in as {COORDINATOR_EMAIL}, with the password that you chose.")
        return
    invite = await create_coordinator_invite(settings, COORDINATOR_EMAIL)
    print(f'Press "I have an invite code" and enter {invite.code} to join as the coordinator.')


if __name__ == "__main__":
    asyncio.run(print_sign_in_instructions(Settings()))
