"""The Socket.IO server: authenticates sockets, authorises rooms and emits committed events."""

import logging
from typing import Any
from uuid import UUID

import socketio
from pydantic import ValidationError

from kindpatch.auth.actor import Actor
from kindpatch.auth.sessions import authenticate_token, load_actor
from kindpatch.core.database import Database
from kindpatch.core.errors import UnauthorizedError
from kindpatch.core.events import AccessChange, RealtimeMessage, get_class_room, get_user_room
from kindpatch.core.schemas import Schema
from kindpatch.settings import Settings

NAMESPACE = "/"
MAX_MESSAGE_BYTES = 10_000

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
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # A socket proves its identity with a token, never a cookie, so another origin gains
            # nothing. An Origin check would refuse phones behind a proxy that rewrites Host.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self.socket_server.on("connect", self.handle_connect)
        self.socket_server.on("class:join", self.handle_class_join)

    async def handle_connect(self, sid: str, environ: dict[str, Any], auth: object = None) -> None:
        token = get_handshake_token(environ, auth)
        try:
            actor = await authenticate_token(self.database, self.settings, token)
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        await self.socket_server.save_session(sid, {"session_id": actor.session_id})
        await self.socket_server.enter_room(sid, get_user_room(actor.id))

    async def handle_class_join(self, sid: str, payload: object = None) -> dict[str, bool]:
        try:
            class_id = JoinRequest.model_validate(payload).class_id
        except ValidationError:
            return {"ok": False}
        actor = await self.revalidate_socket(sid)
        if actor is None or not actor.can_read_class(class_id):
            return {"ok": False}
        await self.socket_server.enter_room(sid, get_class_room(class_id))
        return {"ok": True}

    async def revalidate_socket(self, sid: str) -> Actor | None:
        """Disconnect the socket if its session ended, and leave the rooms that it lost."""
        socket_session = await self.socket_server.get_session(sid)
        try:
            actor = await load_actor(self.database, socket_session["session_id"])
        except UnauthorizedError:
            await self.socket_server.disconnect(sid)
            return None
        for room in self.socket_server.rooms(sid):
            room_kind, _, room_id = room.partition(":")
            if room_kind == "class" and not actor.can_read_class(UUID(room_id)):
                await self.socket_server.leave_room(sid, room)
        return actor

    async def revalidate_user_sockets(self, user_id: UUID) -> None:
        manager = self.socket_server.manager
        for sid, _ in list(manager.get_participants(NAMESPACE, get_user_room(user_id))):
            await self.revalidate_socket(sid)

    async def publish_message(self, message: RealtimeMessage) -> None:
        """The write has committed, so a failure here is logged and never fails the request."""
        try:
            if isinstance(message, AccessChange):
                await self.revalidate_user_sockets(message.user_id)
            else:
                await self.socket_server.emit(message.name, message.payload, to=message.rooms)
        except Exception:
            logger.exception("Could not publish %s", type(message).__name__)
