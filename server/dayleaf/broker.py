"""Redis as transport for events and jobs.

Commands are sent in the background after the commit, so a write never waits for Redis or fails
with it. A lost command does no harm: the sweep enqueues lost jobs, and clients refetch.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Collection
from typing import Any

from arq import ArqRedis
from redis import RedisError
from redis.asyncio import BlockingConnectionPool
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.settings import Settings

logger = logging.getLogger(__name__)

REDIS_ERRORS = (RedisError, OSError)
REDIS_TIMEOUT_SECONDS = 2
CANCELLATION_INTERVAL_SECONDS = 0.1

Command = Callable[["Broker"], Awaitable[object]]


class Broker:
    def __init__(self, settings: Settings) -> None:
        self.event_channel = f"{settings.redis_namespace}:events"
        self.redis = ArqRedis(
            BlockingConnectionPool.from_url(
                settings.redis_url,
                timeout=REDIS_TIMEOUT_SECONDS,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            ),
            default_queue_name=f"{settings.redis_namespace}:jobs",
        )
        self._tasks: set[asyncio.Task[None]] = set()

    def send_in_background(self, command: Command) -> None:
        task = asyncio.create_task(self._send_command(command))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def aclose(self) -> None:
        await asyncio.gather(*self._tasks)
        await self.redis.aclose(close_connection_pool=True)

    async def _send_command(self, command: Command) -> None:
        try:
            await command(self)
        except REDIS_ERRORS as error:
            logger.warning("Dropped a Redis command: %s", type(error).__name__)


def send_after_commit(session: AsyncSession, command: Command) -> None:
    broker: Broker = session.info["broker"]
    event.listen(
        session.sync_session,
        "after_commit",
        lambda _: broker.send_in_background(command),
        once=True,
    )


async def cancel_tasks(tasks: Collection[asyncio.Task[Any]]) -> None:
    """Cancel tasks that use Redis, and wait until they have ended.

    One cancellation is not enough: redis-py sends through asyncio.wait_for, which on Python 3.11
    swallows a cancellation that arrives as the send completes.
    """
    while running_tasks := [task for task in tasks if task.cancel()]:
        await asyncio.wait(running_tasks, timeout=CANCELLATION_INTERVAL_SECONDS)
    await asyncio.gather(*tasks, return_exceptions=True)
