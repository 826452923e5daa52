from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.passwords import verify_password
from kindpatch.auth.schemas import Credentials, SignInResult
from kindpatch.auth.sessions import start_session
from kindpatch.core.database import Database
from kindpatch.core.errors import UnauthorizedError
from kindpatch.settings import Settings
from kindpatch.users.models import User
from kindpatch.users.profile import get_profile


async def verify_credentials(database: Database, credentials: Credentials) -> UUID:
    """Return the user's id. No connection is held while the password is hashed."""
    async with database.open_read_session() as session:
        user = await session.scalar(
            select(User).where(User.email == credentials.email, User.deactivated_at.is_(None))
        )
    is_valid = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise UnauthorizedError("wrong_credentials", "Wrong e-mail or password")
    return user.id


async def sign_in_user(session: AsyncSession, settings: Settings, user_id: UUID) -> SignInResult:
    access_token = await start_session(session, settings, user_id)
    return SignInResult(access_token=access_token, user=await get_profile(session, user_id))
