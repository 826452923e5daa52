"""Limits on attempts, counted in PostgreSQL so that they hold across processes."""

import hashlib
import math
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Integer, Interval, bindparam, case, delete, func, or_, select, type_coerce
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.models import ThrottleCounter
from kindpatch.core.database import Database
from kindpatch.core.errors import ApiError, ThrottledError


@dataclass(frozen=True)
class Limit:
    """At most `max_count` attempts by `subject`, in a `window` that opens with the first."""

    scope: str
    subject: str
    max_count: int
    window: timedelta

    @property
    def key(self) -> str:
        """Hashed, so the table holds no e-mail or client address."""
        return f"{self.scope}:{hashlib.sha256(self.subject.encode()).hexdigest()}"


def create_account_limit(email: str) -> Limit:
    """Keyed by `email`, not by user, so an unknown address behaves like a known one."""
    return Limit("account", email, max_count=10, window=timedelta(minutes=5))


async def create_client_limit(request: Request) -> Limit:
    client_address = request.client.host if request.client else ""
    return Limit("client", client_address, max_count=300, window=timedelta(minutes=1))


# The limit on failed sign-ins and codes from the request's client address.
ClientLimit = Annotated[Limit, Depends(create_client_limit)]

INCREMENT = bindparam("increment", type_=Integer)
NEW_WINDOW_END = func.now() + bindparam("window", type_=Interval)
IS_WINDOW_CLOSED = or_(ThrottleCounter.expires_at <= func.now(), ThrottleCounter.attempt_count == 0)
REMAINING_TIME = type_coerce(ThrottleCounter.expires_at - func.now(), Interval)

SELECT_REMAINING_BLOCK_TIME = select(REMAINING_TIME).where(
    ThrottleCounter.key == bindparam("counter_key"),
    ThrottleCounter.attempt_count >= bindparam("max_count"),
    ~IS_WINDOW_CLOSED,
)

INCREMENT_COUNTER = (
    insert(ThrottleCounter)
    .values(key=bindparam("counter_key"), attempt_count=INCREMENT, expires_at=NEW_WINDOW_END)
    .on_conflict_do_update(
        index_elements=[ThrottleCounter.key],
        set_={
            "attempt_count": INCREMENT
            + case((IS_WINDOW_CLOSED, 0), else_=ThrottleCounter.attempt_count),
            "expires_at": case(
                (IS_WINDOW_CLOSED, NEW_WINDOW_END), else_=ThrottleCounter.expires_at
            ),
        },
    )
    .returning(ThrottleCounter.attempt_count - INCREMENT, REMAINING_TIME)
)


def create_throttled_error(remaining_time: timedelta) -> ThrottledError:
    seconds = math.ceil(remaining_time.total_seconds())
    minutes = math.ceil(seconds / 60)
    duration = "a minute" if minutes == 1 else f"{minutes} minutes"
    return ThrottledError(f"Too many tries. Try again in {duration}.", seconds)


async def require_below_limits(database: Database, limits: Sequence[Limit]) -> None:
    async with database.counter_engine.connect() as connection:
        for limit in limits:
            parameters = {"counter_key": limit.key, "max_count": limit.max_count}
            if remaining_time := await connection.scalar(SELECT_REMAINING_BLOCK_TIME, parameters):
                raise create_throttled_error(remaining_time)


async def count_attempt(database: Database, limits: Sequence[Limit], increment: int = 1) -> None:
    """Add `increment` to each counter. Raise 429 at the first that was already at its limit."""
    async with database.counter_engine.connect() as connection:
        for limit in limits:
            parameters = {"counter_key": limit.key, "increment": increment, "window": limit.window}
            result = await connection.execute(INCREMENT_COUNTER, parameters)
            previous_count, remaining_time = result.one()
            if previous_count >= limit.max_count:
                raise create_throttled_error(remaining_time)


@asynccontextmanager
async def throttle_failures(database: Database, *limits: Limit) -> AsyncIterator[None]:
    """Wrap the check of a password or code. An `ApiError` from the block counts as a failure.

    Successes and failures both pass through the counter's row lock after the block. Parallel
    attempts are therefore ordered, and each one past a limit gets 429 whatever its outcome.
    """
    await require_below_limits(database, limits)
    try:
        yield
    except ApiError:
        await count_attempt(database, limits)
        raise
    await count_attempt(database, limits, increment=0)


async def clear_attempts(session: AsyncSession, limit: Limit) -> None:
    await session.execute(delete(ThrottleCounter).where(ThrottleCounter.key == limit.key))


async def delete_expired_counters(database: Database) -> None:
    async with database.begin_transaction() as session:
        await session.execute(
            delete(ThrottleCounter).where(ThrottleCounter.expires_at <= func.now())
        )
