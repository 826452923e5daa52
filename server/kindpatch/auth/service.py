from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.passwords import verify_password
from kindpatch.auth.schemas import Credentials, SignInResult
from kindpatch.auth.sessions import start_session
from kindpatch.auth.throttling import Limit, create_account_limit, throttle_failures
from kindpatch.core.database import Database
from kindpatch.core.errors import UnauthorizedError
from kindpatch.settings import Settings
from kindpatch.users.models import User
from kindpatch.users.profile import get_profile


def create_credentials_error() -> UnauthorizedError:
    return UnauthorizedError("wrong_credentials", "Wrong e-mail or password")


async def verify_credentials(
    database: Database, credentials: Credentials, client_limit: Limit
) -> User:
    """No connection is held while the password is hashed."""
    async with throttle_failures(database, client_limit, create_account_limit(credentials.email)):
        async with database.open_read_session() as session:
            user = await session.scalar(
                select(User).where(User.email == credentials.email, User.deactivated_at.is_(None))
            )
        is_valid = await verify_password(credentials.password, user.password_hash if user else None)
        if user is None or not is_valid:
            raise create_credentials_error()
    return user


async def lock_verified_account(session: AsyncSession, user: User) -> None:
    """Raise if the password changed or the account closed since `user` was read.

    The lock makes a concurrent reset or deactivation wait, and then revoke the new session.
    """
    locked_id = await session.scalar(
        select(User.id)
        .where(
            User.id == user.id,
            User.password_hash == user.password_hash,
            User.deactivated_at.is_(None),
        )
        .with_for_update(read=True)
    )
    if locked_id is None:
        raise create_credentials_error()


async def sign_in_user(session: AsyncSession, settings: Settings, user_id: UUID) -> SignInResult:
    access_token = await start_session(session, settings, user_id)
    return SignInResult(access_token=access_token, user=await get_profile(session, user_id))
