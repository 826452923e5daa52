"""Server-side sessions and the access tokens that refer to them."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor, Membership
from kindpatch.auth.models import AuthSession
from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.core.database import Database
from kindpatch.core.errors import UnauthorizedError
from kindpatch.core.events import queue_access_change
from kindpatch.core.models import get_current_time
from kindpatch.core.rows import execute_statement
from kindpatch.settings import Settings
from kindpatch.users.models import User

TOKEN_ALGORITHM = "HS256"  # noqa: S105

# One row per class of the user.
SELECT_ACTOR = (
    select(User.id, User.role, ClassMember.class_id, ClassMember.muted, SchoolClass.archived)
    .join_from(AuthSession, User)
    .outerjoin(ClassMember, ClassMember.user_id == User.id)
    .outerjoin(SchoolClass, SchoolClass.id == ClassMember.class_id)
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.expires_at > func.now(),
        User.deactivated_at.is_(None),
    )
)


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_access_token(
    settings: Settings, user_id: UUID, session_id: UUID, expires_at: datetime
) -> str:
    claims = {"sub": str(user_id), "sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings.jwt_secret), TOKEN_ALGORITHM)


async def start_session(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Store a session for `user_id` and return its access token."""
    expires_at = get_current_time() + timedelta(days=settings.session_lifetime_days)
    auth_session = AuthSession(id=uuid4(), user_id=user_id, expires_at=expires_at)
    session.add(auth_session)
    await session.flush()
    return encode_access_token(settings, user_id, auth_session.id, expires_at)


async def end_session(session: AsyncSession, actor: Actor) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == actor.session_id))
    queue_access_change(session, actor.id)


async def revoke_sessions(
    session: AsyncSession, user_id: UUID, *, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(except_session_id)
        )
    )
    queue_access_change(session, user_id)


async def load_actor(session: AsyncSession, session_id: UUID) -> Actor:
    rows = (await execute_statement(session, SELECT_ACTOR, {"session_id": session_id})).all()
    if not rows:
        raise UnauthorizedError("invalid_token", "The session of the access token has ended")
    memberships = {
        row.class_id: Membership(row.muted, row.archived) for row in rows if row.class_id
    }
    return Actor(rows[0].id, session_id, rows[0].role, memberships)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Actor:
    try:
        claims = jwt.decode(token, load_signing_key(settings.jwt_secret), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "The access token is not valid") from error
    return await load_actor(session, UUID(claims["sid"]))


async def delete_expired_sessions(database: Database) -> None:
    async with database.begin_transaction() as session:
        await session.execute(delete(AuthSession).where(AuthSession.expires_at <= func.now()))
