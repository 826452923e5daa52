"""Runs each request in one database session."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from kindpatch.core.database import Database
from kindpatch.core.idempotency import translate_replay_errors

RequestHandler = Callable[[Request], Coroutine[Any, Any, Response]]


class SessionRoute(APIRoute):
    """Gives GET and HEAD a read session, and any other method one transaction.

    The commit precedes the response, so a failed commit is never a 200. A dependency with `yield`
    could do the same, at several times the CPU.
    """

    def get_route_handler(self) -> RequestHandler:
        handle_request = super().get_route_handler()

        async def handle_in_session(request: Request) -> Response:
            database: Database = request.app.state.database
            is_read = request.method in ("GET", "HEAD")
            open_session = database.open_read_session if is_read else database.begin_transaction
            async with open_session() as session:
                request.state.session = session
                with translate_replay_errors(session):
                    return await handle_request(request)

        return handle_in_session
