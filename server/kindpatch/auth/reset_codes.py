"""Single-use password reset codes, stored hashed."""

import hmac
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.models import PasswordResetCode
from kindpatch.auth.schemas import IssuedResetCode
from kindpatch.core.codes import format_code, generate_code
from kindpatch.core.database import Database
from kindpatch.core.errors import GoneError, NotFoundError
from kindpatch.core.models import get_current_time
from kindpatch.settings import Settings

CODE_LIFETIME = timedelta(hours=24)
# An expired code is reported as expired for this long, and as unknown afterwards.
EXPIRED_CODE_RETENTION = timedelta(days=30)


def hash_code(settings: Settings, code: str) -> str:
    """Keyed, because a code is short enough to brute-force from a plain hash."""
    secret = settings.jwt_secret.get_secret_value()
    return hmac.digest(secret.encode(), format_code(code).encode(), "sha256").hex()


def create_reset_code(session: AsyncSession, settings: Settings, user_id: UUID) -> IssuedResetCode:
    code, expires_at = generate_code(), get_current_time() + CODE_LIFETIME
    session.add(
        PasswordResetCode(
            code_hash=hash_code(settings, code), user_id=user_id, expires_at=expires_at
        )
    )
    return IssuedResetCode(code=code, expires_at=expires_at)


async def get_code_owner_id(session: AsyncSession, settings: Settings, code: str) -> UUID:
    """Raise 404 for an unknown `code`, and 410 for one that is expired, used or revoked."""
    reset_code = await session.scalar(
        select(PasswordResetCode).where(PasswordResetCode.code_hash == hash_code(settings, code))
    )
    if reset_code is None:
        raise NotFoundError("reset code", "We don't know this code. Check it and try again.")
    if reset_code.revoked_at or reset_code.expires_at <= get_current_time():
        raise GoneError("reset_code_expired", "This code no longer works. Ask for a new one.")
    return reset_code.user_id


async def revoke_reset_codes(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(PasswordResetCode)
        .where(PasswordResetCode.user_id == user_id, PasswordResetCode.revoked_at.is_(None))
        .values(revoked_at=func.now())
    )


async def delete_expired_reset_codes(database: Database) -> None:
    cutoff = get_current_time() - EXPIRED_CODE_RETENTION
    async with database.begin_transaction() as session:
        await session.execute(
            delete(PasswordResetCode).where(PasswordResetCode.expires_at <= cutoff)
        )
