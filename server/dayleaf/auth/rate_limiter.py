"""Rate limits for the routes that check a secret or send mail.

Counters are in Redis, shared by all API processes. While Redis is down each process counts in its
own memory: users can still sign in, and guessing stays bounded by the limit times the processes.
"""

import math
import time
from contextlib import suppress
from enum import StrEnum
from typing import Any

from limits import parse_many
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter

from dayleaf.auth.errors import RateLimitedError
from dayleaf.auth.hashing import compute_keyed_hash
from dayleaf.broker import REDIS_ERRORS, Broker
from dayleaf.settings import Settings


class RateLimitScope(StrEnum):
    ADDRESS = "address"
    SIGNUP = "signup"
    LOGIN = "login"
    PASSWORD_CHANGE = "password-change"
    CODE = "code"


class RateLimiter:
    def __init__(self, settings: Settings, broker: Broker) -> None:
        self._settings = settings
        self._limits_by_scope = {
            RateLimitScope.ADDRESS: parse_many(settings.address_rate_limit),
            RateLimitScope.SIGNUP: parse_many(settings.password_rate_limit),
            RateLimitScope.LOGIN: parse_many(settings.password_rate_limit),
            RateLimitScope.PASSWORD_CHANGE: parse_many(settings.password_rate_limit),
            RateLimitScope.CODE: parse_many(settings.code_rate_limit),
        }
        # RedisStorage documents `connection_pool`, but its annotation allows only scalars.
        connection_pool: Any = broker.redis.connection_pool
        redis_storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_namespace}:rate-limits",
            connection_pool=connection_pool,
        )
        self._redis_limiter = FixedWindowRateLimiter(redis_storage)
        self._memory_limiter = FixedWindowRateLimiter(MemoryStorage())

    async def count_attempt(self, scope: RateLimitScope, subject: str) -> None:
        """Raises RateLimitedError once `subject`, an email or client address, is over a limit."""
        try:
            await self._increment_counters(self._redis_limiter, scope, subject)
        except REDIS_ERRORS:
            await self._increment_counters(self._memory_limiter, scope, subject)

    async def reset_attempts(self, scope: RateLimitScope, subject: str) -> None:
        key = self._build_key(scope, subject)
        for limit in self._limits_by_scope[scope]:
            await self._memory_limiter.clear(limit, key)
            with suppress(*REDIS_ERRORS):
                await self._redis_limiter.clear(limit, key)

    async def _increment_counters(
        self, limiter: FixedWindowRateLimiter, scope: RateLimitScope, subject: str
    ) -> None:
        key = self._build_key(scope, subject)
        for limit in self._limits_by_scope[scope]:
            if not await limiter.hit(limit, key):
                window = await limiter.get_window_stats(limit, key)
                raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))

    def _build_key(self, scope: RateLimitScope, subject: str) -> str:
        return compute_keyed_hash(self._settings, f"rate limit:{scope}:{subject}")
