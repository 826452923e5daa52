"""Realtime messages. They collect on the session and are sent only after its commit."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

EventName = Literal[
    "class:changed",
    "post:new",
    "post:changed",
    "comment:new",
    "mission:released",
    "mission:changed",
    "submission:new",
    "review:done",
    "notification:new",
]


@dataclass(frozen=True)
class SocketEvent:
    name: EventName
    rooms: list[str]
    payload: dict[str, str]


@dataclass(frozen=True)
class AccessChange:
    """The user's sessions, role or classes changed, so their sockets need revalidation."""

    user_id: UUID


RealtimeMessage = SocketEvent | AccessChange


def get_class_room(class_id: UUID) -> str:
    return f"class:{class_id}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_pending_messages(session: AsyncSession) -> list[RealtimeMessage]:
    messages: list[RealtimeMessage] = session.info.setdefault("realtime_messages", [])
    return messages


def queue_event(
    session: AsyncSession, name: EventName, rooms: Iterable[str], ids: dict[str, UUID]
) -> None:
    """Emit `name` to `rooms` after the commit. Payloads hold ids only, with camelCase keys."""
    # Socket.IO reads an empty room list as "every connected client".
    if room_names := list(rooms):
        payload = {key: str(value) for key, value in ids.items()}
        get_pending_messages(session).append(SocketEvent(name, room_names, payload))


def queue_access_change(session: AsyncSession, user_id: UUID) -> None:
    get_pending_messages(session).append(AccessChange(user_id))
