"""Shares Socket.IO events and access changes between processes through Redis.

python-socketio's `AsyncRedisManager` publishes inside the request and reconnects silently. This
backend publishes from a task, and reports every gap in which an access change can have been lost.
"""

import asyncio
import json
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from typing import Any

from redis.asyncio import Redis
from redis.exceptions import RedisError
from socketio.async_pubsub_manager import AsyncPubSubManager

CHANNEL = "kindpatch"
MAX_OUTBOX_SIZE = 10_000
RETRY_SECONDS = 0.5
# A process receives its own heartbeats, so silence means that its subscription is dead.
HEARTBEAT_SECONDS = 1
TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)

# Revalidates this process's sockets in a room, or all of them for `None`.
RevalidateSockets = Callable[[str | None], Awaitable[None]]


class RedisManager(AsyncPubSubManager):  # type: ignore[misc]
    def __init__(self, redis_url: str, revalidate_sockets: RevalidateSockets) -> None:
        super().__init__(channel=CHANNEL)
        self.redis = Redis.from_url(
            redis_url, socket_timeout=TIMEOUT_SECONDS, socket_connect_timeout=TIMEOUT_SECONDS
        )
        self.revalidate_sockets = revalidate_sockets
        self.outbox: asyncio.Queue[dict[str, Any]] = asyncio.Queue()
        self.is_subscribed = False

    def initialize(self) -> None:
        """The server calls this at its first connection, when `run_tasks` has already run."""

    @asynccontextmanager
    async def run_tasks(self) -> AsyncIterator[None]:
        # This process can be replacing one that died between a commit and its publication.
        await self.request_revalidation(None)
        super().initialize()
        tasks = [self.thread, asyncio.create_task(self.publish_outbox())]
        yield
        with suppress(TimeoutError):
            await asyncio.wait_for(self.outbox.join(), HEARTBEAT_SECONDS)
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks, timeout=TIMEOUT_SECONDS)
        await self.redis.aclose()

    async def request_revalidation(self, room: str | None) -> None:
        await self._publish({"method": "revalidate", "room": room, "host_id": self.host_id})

    async def discard_outbox(self) -> None:
        """Replace the unsent messages with one that covers any access change among them."""
        while not self.outbox.empty():
            self.outbox.get_nowait()
            self.outbox.task_done()
        await self.request_revalidation(None)

    async def publish_outbox(self) -> None:
        while True:
            try:
                async with asyncio.timeout(HEARTBEAT_SECONDS):
                    message = await self.outbox.get()
            except TimeoutError:
                await self._publish({"method": "heartbeat"})
                continue
            try:
                await self.redis.publish(CHANNEL, json.dumps(message))
            except (RedisError, OSError):
                await self.discard_outbox()
                await asyncio.sleep(RETRY_SECONDS)
            self.outbox.task_done()

    async def read_subscription(self) -> AsyncIterator[dict[str, Any]]:
        """Yield the messages of one subscription, until it fails or is silent."""
        async with self.redis.pubsub() as subscription:
            await subscription.subscribe(CHANNEL)
            while reply := await subscription.get_message(timeout=TIMEOUT_SECONDS):
                if reply["type"] == "subscribe":
                    await self.revalidate_sockets(None)
                    self.is_subscribed = True
                    logger.info("Subscribed to Redis")
                else:
                    yield json.loads(reply["data"])

    async def _publish(self, data: dict[str, Any]) -> None:
        if self.outbox.qsize() >= MAX_OUTBOX_SIZE:
            await self.discard_outbox()
        self.outbox.put_nowait(data)

    async def _listen(self) -> AsyncIterator[dict[str, Any]]:
        """A revalidation finishes before the next event is yielded, which keeps their order."""
        while True:
            with suppress(RedisError, OSError):
                async for message in self.read_subscription():
                    if message["method"] != "revalidate":
                        yield message
                    elif message["host_id"] != self.host_id:
                        await self.revalidate_sockets(message["room"])
            if self.is_subscribed:
                logger.warning("Lost the Redis subscription")
            self.is_subscribed = False
            await asyncio.sleep(RETRY_SECONDS)
