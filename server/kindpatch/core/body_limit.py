"""Refuses a request body that is larger than any JSON route accepts."""

from collections import deque
from collections.abc import Collection

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kindpatch.core.error_handlers import create_error_response

MAX_BODY_BYTES = 2**20


async def buffer_body(receive: Receive) -> tuple[Receive, int]:
    """Read until the body ends or passes the limit. Return a replaying `receive` and the size."""
    messages: deque[Message] = deque()
    byte_count = 0
    has_more_body = True
    while has_more_body and byte_count <= MAX_BODY_BYTES:
        message = await receive()
        messages.append(message)
        byte_count += len(message.get("body", b""))
        has_more_body = message.get("more_body", False)

    async def replay_message() -> Message:
        return messages.popleft() if messages else await receive()

    return replay_message, byte_count


class BodyLimitMiddleware:
    """The POST routes at `upload_paths` stream their bodies and enforce limits of their own."""

    def __init__(self, app: ASGIApp, upload_paths: Collection[str]) -> None:
        self.app = app
        self.upload_paths = upload_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or (
            scope["method"] == "POST" and scope["path"] in self.upload_paths
        ):
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        if "transfer-encoding" in headers:
            receive, byte_count = await buffer_body(receive)
        else:
            byte_count = int(headers.get("content-length", 0))

        if byte_count > MAX_BODY_BYTES:
            message = f"The body must be at most {MAX_BODY_BYTES} bytes, got at least {byte_count}"
            await create_error_response(413, "body_too_large", message)(scope, receive, send)
        else:
            await self.app(scope, receive, send)
