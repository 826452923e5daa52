"""FastAPI dependencies that identify the user and their write."""

from typing import Annotated
from urllib.parse import quote

from fastapi import Depends, Header, Request
from fastapi.security import HTTPBearer

from kindpatch.auth.actor import Actor
from kindpatch.auth.sessions import authenticate_token
from kindpatch.core.dependencies import get_session, get_settings
from kindpatch.core.errors import ForbiddenError, UnauthorizedError
from kindpatch.core.idempotency import WriteClaim, claim_write


class ActorBearer(HTTPBearer):
    """One dependency for the header and the session: FastAPI resolves a nested one at every use."""

    async def __call__(self, request: Request) -> Actor:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthorizedError("missing_token", "The Authorization header has no bearer token")
        session, settings = await get_session(request), await get_settings(request)
        return await authenticate_token(session, settings, credentials.credentials)


CurrentActor = Annotated[Actor, Depends(ActorBearer(scheme_name="HTTPBearer", auto_error=False))]


async def require_staff(actor: CurrentActor) -> Actor:
    if not actor.is_staff:
        raise ForbiddenError("staff_only", "Only teachers and coordinators can do this")
    return actor


async def require_coordinator(actor: CurrentActor) -> Actor:
    if not actor.is_coordinator:
        raise ForbiddenError("coordinator_only", "Only coordinators can do this")
    return actor


async def release_connection(request: Request, _: CurrentActor) -> None:
    """Return the connection that authenticated the request to its pool.

    For a route that waits for an upload or a password hash, or that opens sessions of its own:
    requests that each wait for a second connection can exhaust a pool.
    """
    await (await get_session(request)).close()


async def claim_request(
    request: Request,
    actor: CurrentActor,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,200}$")] = None,
) -> WriteClaim:
    """A route skips its write when `is_replay` is set, and returns the record as it is now."""
    # The path parameters are not validated yet, and PostgreSQL text cannot hold a decoded NUL.
    request_line = f"{request.method} {quote(request.scope['path'])}"
    return await claim_write(await get_session(request), actor.id, key, request_line)


StaffActor = Annotated[Actor, Depends(require_staff)]
CoordinatorActor = Annotated[Actor, Depends(require_coordinator)]
IdempotentWrite = Annotated[WriteClaim, Depends(claim_request)]
RELEASE_CONNECTION = Depends(release_connection)
