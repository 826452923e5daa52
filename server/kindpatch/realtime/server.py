"""The Socket.IO server: authenticates sockets, authorises rooms and emits committed events."""

import asyncio
import logging
from contextlib import AbstractAsyncContextManager, nullcontext, suppress
from typing import Any
from uuid import UUID

import socketio
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from kindpatch.auth.actor import Actor
from kindpatch.auth.sessions import authenticate_token, load_actor
from kindpatch.core.database import Database
from kindpatch.core.errors import UnauthorizedError
from kindpatch.core.events import AccessChange, RealtimeMessage, get_class_room, get_user_room
from kindpatch.core.schemas import Schema
from kindpatch.realtime.redis_manager import RedisManager
from kindpatch.settings import Settings

NAMESPACE = "/"
MAX_MESSAGE_BYTES = 10_000
CLOSE_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


class JoinRequest(Schema):
    class_id: UUID


def get_handshake_token(environ: dict[str, Any], auth: object) -> str:
    if isinstance(auth, dict) and isinstance(token := auth.get("token"), str):
        return token
    return str(environ.get("HTTP_AUTHORIZATION", "")).removeprefix("Bearer ")


class RealtimeServer:
    def __init__(self, database: Database, settings: Settings) -> None:
        self.database = database
        self.settings = settings
        self.redis_manager = (
            RedisManager(settings.redis_url, self.revalidate_sockets)
            if settings.redis_url
            else None
        )
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self.redis_manager,
            transports=["websocket"],
            # A socket proves its identity with a token, never a cookie, so another origin gains
            # nothing. An Origin check would refuse phones behind a proxy that rewrites Host.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # Without these, the libraries add handlers that bypass the JSON formatter.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
        )
        self.socket_server.on("connect", self.handle_connect)
        self.socket_server.on("class:join", self.handle_class_join)

    @property
    def receives_access_changes(self) -> bool:
        """False while other processes' messages cannot reach this one."""
        return self.redis_manager is None or self.redis_manager.is_subscribed

    def run_tasks(self) -> AbstractAsyncContextManager[None]:
        return self.redis_manager.run_tasks() if self.redis_manager else nullcontext()

    async def reload_actor(self, session_id: UUID) -> Actor:
        async with self.database.open_read_session() as session:
            return await load_actor(session, session_id)

    async def handle_connect(self, sid: str, environ: dict[str, Any], auth: object = None) -> None:
        token = get_handshake_token(environ, auth)
        try:
            async with self.database.open_read_session() as session:
                actor = await authenticate_token(session, self.settings, token)
            socket_session = {
                "session_id": actor.session_id,
                "lock": asyncio.Lock(),
                # The joined classes. `AsyncServer.rooms` would scan every room of the process.
                "class_ids": set(),
            }
            await self.socket_server.save_session(sid, socket_session)
            await self.socket_server.enter_room(sid, get_user_room(actor.id))
            # An access change during the first query did not find this socket in its room.
            await self.reload_actor(actor.session_id)
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        except SQLAlchemyError as error:
            await self.close_transport(sid)
            raise socketio.exceptions.ConnectionRefusedError("unavailable") from error

    async def handle_class_join(
        self, sid: str, payload: object = None, *_: object
    ) -> dict[str, bool]:
        try:
            class_id = JoinRequest.model_validate(payload).class_id
        except ValidationError:
            return {"ok": False}
        return {"ok": await self.update_rooms(sid, requested_class_id=class_id)}

    async def update_rooms(self, sid: str, requested_class_id: UUID | None = None) -> bool:
        """Apply the user's current access. Return whether the socket entered the requested room."""
        try:
            socket_session = await self.socket_server.get_session(sid)
            lock, class_ids = socket_session["lock"], socket_session["class_ids"]
        except KeyError:  # The socket has disconnected.
            return False
        # The lock keeps a join that read the old access from finishing after its revocation.
        async with lock:
            try:
                actor = await self.reload_actor(socket_session["session_id"])
            except UnauthorizedError:
                await self.socket_server.disconnect(sid, ignore_queue=True)
                return False
            except SQLAlchemyError:
                await self.close_transport(sid)
                return False
            for class_id in list(class_ids):
                if not actor.can_read_class(class_id):
                    class_ids.remove(class_id)
                    await self.socket_server.leave_room(sid, get_class_room(class_id))
            is_connected = self.socket_server.manager.is_connected(sid, NAMESPACE)
            if is_connected and requested_class_id and actor.can_read_class(requested_class_id):
                class_ids.add(requested_class_id)
                await self.socket_server.enter_room(sid, get_class_room(requested_class_id))
                return True
            return False

    async def close_transport(self, sid: str) -> None:
        """Drop a socket whose access cannot be checked.

        A client reconnects after a closed transport, but not after a refusal or `disconnect`.
        """
        if engine_sid := self.socket_server.manager.eio_sid_from_sid(sid, NAMESPACE):
            with suppress(TimeoutError):
                async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                    await self.socket_server.eio.disconnect(engine_sid)

    async def revalidate_sockets(self, rooms: str | list[str] | None = None) -> None:
        """Revalidate this process's sockets in `rooms`, or all of them."""
        manager = self.socket_server.manager
        for sid, _ in list(manager.get_participants(NAMESPACE, rooms)):
            await self.update_rooms(sid)

    async def publish_message(self, message: RealtimeMessage) -> None:
        """The write has committed, so a failure here is logged and never fails the request."""
        try:
            if isinstance(message, AccessChange):
                user_room = get_user_room(message.user_id)
                if self.redis_manager:
                    await self.redis_manager.request_revalidation(user_room)
                await self.revalidate_sockets(user_room)
            else:
                if not self.receives_access_changes:
                    await self.revalidate_sockets(message.rooms)
                await self.socket_server.emit(message.name, message.payload, to=message.rooms)
        except Exception:
            logger.exception("Could not publish %s", type(message).__name__)
