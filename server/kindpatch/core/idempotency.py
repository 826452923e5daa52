"""Idempotency keys, stored in the transaction of the write that they identify."""

from dataclasses import dataclass
from uuid import UUID, uuid4, uuid5

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.errors import ConflictError
from kindpatch.core.models import Base, CreationTime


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


INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)


async def claim_write(
    session: AsyncSession, user_id: UUID, key: str | None, request_line: str
) -> WriteClaim:
    """Claim `key`. A concurrent request with the same key blocks until this transaction ends."""
    if key is None:
        return WriteClaim(uuid4(), is_replay=False)
    connection = await session.connection()
    inserted_key = await connection.scalar(
        INSERT_KEY, {"user_id": user_id, "key": key, "request_line": request_line}
    )
    if inserted_key is None:
        stored_key = await session.get_one(IdempotencyKey, (user_id, key))
        if stored_key.request_line != request_line:
            raise ConflictError(
                "idempotency_key_reused",
                f"Idempotency-Key {key} was already used for {stored_key.request_line}",
            )
    return WriteClaim(uuid5(user_id, key), is_replay=inserted_key is None)
