"""Idempotency keys, stored in the transaction of the write that they identify."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4, uuid5

from sqlalchemy import ForeignKey, Text, Uuid, bindparam, column, select, table
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.errors import (
    ConflictError,
    ForbiddenError,
    GoneError,
    NotFoundError,
    UnauthorizedError,
)
from kindpatch.core.models import Base, CreationTime
from kindpatch.core.rows import execute_statement


class IdempotencyKey(Base):
    """Kept for the life of the account, because a phone can replay a write after any delay."""

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    created_at: Mapped[CreationTime]


@dataclass(frozen=True)
class WriteClaim:
    """`record_id` is the id for the record that the write creates, if it creates one.

    It is derived from the user id and the key, so a replay and the app compute the same id.
    """

    record_id: UUID
    is_replay: bool


USERS = table("users", column("id", Uuid), column("erased_at"))
# An erasure conflicts with this key-share lock. It either waits for the write and then deletes
# what the write stored, or commits first, and then this statement finds no row.
LOCK_ACCOUNT = (
    select(USERS.c.id)
    .where(USERS.c.id == bindparam("account_id"), USERS.c.erased_at.is_(None))
    .with_for_update(read=True, key_share=True)
)
INSERT_KEY = (
    insert(IdempotencyKey)
    .from_select(
        ["user_id", "key", "request_line"],
        LOCK_ACCOUNT.add_columns(
            bindparam("new_key", type_=Text), bindparam("new_request_line", type_=Text)
        ),
        include_defaults=False,
    )
    .on_conflict_do_nothing()
    .returning(IdempotencyKey.key)
)


async def lock_account(session: AsyncSession, user_id: UUID) -> None:
    """Raise 401 if the account was erased after the request authenticated."""
    if await session.scalar(LOCK_ACCOUNT, {"account_id": user_id}) is None:
        raise UnauthorizedError("invalid_token", "The account of the access token was erased")


async def claim_write(
    session: AsyncSession, user_id: UUID, key: str | None, request_line: str
) -> WriteClaim:
    """Claim `key`. A concurrent request with the same key blocks until this transaction ends."""
    if key is None:
        await lock_account(session, user_id)
        return WriteClaim(uuid4(), is_replay=False)
    parameters = {"account_id": user_id, "new_key": key, "new_request_line": request_line}
    is_replay = (await execute_statement(session, INSERT_KEY, parameters)).first() is None
    if is_replay:
        await lock_account(session, user_id)
        stored_key = await session.get_one(IdempotencyKey, (user_id, key))
        if stored_key.request_line != request_line:
            raise ConflictError(
                "idempotency_key_reused",
                f"Idempotency-Key {key} was already used for {stored_key.request_line}",
            )
        session.info["replayed_key"] = key
    return WriteClaim(uuid5(user_id, key), is_replay)


@contextmanager
def translate_replay_errors(session: AsyncSession) -> Iterator[None]:
    """Raise 410 for a replay whose record was deleted, or is no longer visible to the user."""
    try:
        yield
    except (NotFoundError, ForbiddenError) as error:
        if not (key := session.info.get("replayed_key")):
            raise
        raise GoneError(
            "already_applied",
            f"The write with Idempotency-Key {key} was applied; its record is no longer available",
        ) from error
