"""Gives each HTTP request an id, and logs one line for it."""

import logging
import secrets
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kindpatch.core.logs import REQUEST_ID

# Every phone polls this route to detect its connection.
UNLOGGED_ROUTE = "/health"

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs the route's template: a path or query can hold an invite code or a child's name."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        # Never reset, so that the traceback that Uvicorn logs after this call carries the id.
        REQUEST_ID.set(request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            route_template = getattr(scope.get("route"), "path", None)
            if route_template != UNLOGGED_ROUTE:
                fields = {
                    "method": scope["method"],
                    "route": route_template,
                    "status": status_code,
                    "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
                }
                logger.info("Request", extra={"fields": fields})
