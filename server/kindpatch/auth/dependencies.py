"""FastAPI dependencies that identify the user and their write."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPBearer

from kindpatch.auth.actor import Actor
from kindpatch.auth.sessions import authenticate_token
from kindpatch.core.dependencies import Session
from kindpatch.core.errors import ForbiddenError, GoneError, NotFoundError, UnauthorizedError
from kindpatch.core.idempotency import WriteClaim, claim_write


class ActorBearer(HTTPBearer):
    """One dependency for the header and the session: FastAPI resolves a nested one at every use."""

    async def __call__(self, request: Request) -> Actor:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthorizedError("missing_token", "The Authorization header has no bearer token")
        state = request.app.state
        return await authenticate_token(state.database, state.settings, credentials.credentials)


CurrentActor = Annotated[Actor, Depends(ActorBearer(scheme_name="HTTPBearer", auto_error=False))]


async def require_staff(actor: CurrentActor) -> Actor:
    if not actor.is_staff:
        raise ForbiddenError("staff_only", "Only teachers and coordinators can do this")
    return actor


async def require_coordinator(actor: CurrentActor) -> Actor:
    if not actor.is_coordinator:
        raise ForbiddenError("coordinator_only", "Only coordinators can do this")
    return actor


async def claim_request(
    request: Request,
    actor: CurrentActor,
    session: Session,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,200}$")] = None,
) -> AsyncIterator[WriteClaim]:
    """A route skips its write when `is_replay` is set, and returns the record as it is now."""
    claim = await claim_write(session, actor.id, key, f"{request.method} {request.url.path}")
    try:
        yield claim
    except (NotFoundError, ForbiddenError) as error:
        if not claim.is_replay:
            raise
        raise GoneError(
            "already_applied",
            f"The write with Idempotency-Key {key} was applied; its record is no longer available",
        ) from error


StaffActor = Annotated[Actor, Depends(require_staff)]
CoordinatorActor = Annotated[Actor, Depends(require_coordinator)]
IdempotentWrite = Annotated[WriteClaim, Depends(claim_request, scope="function")]
