"""Fans the process's one Redis subscription out to its WebSockets."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from dayleaf.broker import REDIS_ERRORS, REDIS_TIMEOUT_SECONDS, Broker, cancel_tasks

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

PayloadQueue = asyncio.Queue[str | None]
"""None means that the subscription was lost, and events with it."""


class EventHub:
    def __init__(self, broker: Broker) -> None:
        self._broker = broker
        self._subscribed = asyncio.Event()
        self._queues_by_user_id: dict[str, set[PayloadQueue]] = {}

    @asynccontextmanager
    async def subscribe_user(self, user_id: UUID) -> AsyncIterator[PayloadQueue]:
        """Raises TimeoutError while Redis is unavailable."""
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            await self._subscribed.wait()
        queue = PayloadQueue()
        queues = self._queues_by_user_id.setdefault(str(user_id), set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[str(user_id)]

    async def maintain_subscription(self) -> None:
        while True:
            try:
                await self._dispatch_messages()
            except REDIS_ERRORS as error:
                logger.warning("The event subscription failed: %s", type(error).__name__)
            self._subscribed.clear()
            for queues in self._queues_by_user_id.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_messages(self) -> None:
        async with self._broker.redis.pubsub() as pubsub:
            await pubsub.subscribe(self._broker.event_channel)
            while True:
                message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    # A half-open connection is as silent as an idle one, but sends no pong.
                    await pubsub.ping()
                    message = await pubsub.get_message(timeout=REDIS_TIMEOUT_SECONDS)
                if message is None:
                    raise TimeoutError
                if message["type"] == "subscribe":
                    self._subscribed.set()
                elif message["type"] == "message":
                    user_id, _, payload = message["data"].decode().partition(" ")
                    for queue in self._queues_by_user_id.get(user_id, ()):
                        queue.put_nowait(payload)


@asynccontextmanager
async def open_event_hub(broker: Broker) -> AsyncIterator[EventHub]:
    hub = EventHub(broker)
    task = asyncio.create_task(hub.maintain_subscription())
    try:
        yield hub
    finally:
        await cancel_tasks([task])
