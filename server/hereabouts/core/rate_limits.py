import math
import time
from dataclasses import dataclass
from typing import cast
from uuid import UUID

import structlog
from fastapi import Depends, Request, params
from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from hereabouts.core.errors import RateLimitedError
from hereabouts.core.settings import Settings

READ_METHODS = frozenset({"GET", "HEAD", "OPTIONS"})
STORAGE_TIMEOUT_SECONDS = 1

logger = structlog.stdlib.get_logger()


@dataclass(frozen=True)
class RateLimit:
    """Requests a minute. The address limit is higher because users share addresses."""

    name: str
    per_user: int
    per_address: int


SIGN_IN_RATE_LIMIT = RateLimit("sign-ins", per_user=20, per_address=120)
UPLOAD_RATE_LIMIT = RateLimit("uploads", per_user=20, per_address=100)
REPORT_RATE_LIMIT = RateLimit("reports", per_user=5, per_address=30)
WRITE_RATE_LIMIT = RateLimit("changes", per_user=240, per_address=2400)


def create_storage(url: str) -> Storage:
    if url.startswith("memory://"):
        return MemoryStorage()
    return RedisStorage(
        f"async+{url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=STORAGE_TIMEOUT_SECONDS,
        socket_connect_timeout=STORAGE_TIMEOUT_SECONDS,
    )


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self.strategy = FixedWindowRateLimiter(create_storage(settings.rate_limit_storage_url))
        self.multiplier = settings.rate_limit_multiplier

    async def count_request(self, name: str, requests_per_minute: int, key: str) -> None:
        item = RateLimitItemPerMinute(requests_per_minute * self.multiplier)
        try:
            if await self.strategy.hit(item, name, key):
                return
            window = await self.strategy.get_window_stats(item, name, key)
        except StorageError:
            # Fails open: an outage of the storage must not stop all writes.
            logger.warning("rate_limit_storage_unavailable")
            return

        retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitedError(
            f"The limit is {item.amount} {name} a minute. Try again shortly.",
            headers={"Retry-After": str(retry_seconds)},
        )


def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


async def count_user_request(request: Request, limit: RateLimit, user_id: UUID) -> None:
    await get_rate_limiter(request).count_request(limit.name, limit.per_user, f"user:{user_id}")


async def count_address_request(request: Request, limit: RateLimit) -> None:
    key = f"address:{request.client.host if request.client else 'unknown'}"
    await get_rate_limiter(request).count_request(limit.name, limit.per_address, key)


async def limit_address_writes(request: Request) -> None:
    if request.method not in READ_METHODS:
        await count_address_request(request, WRITE_RATE_LIMIT)


def limit_address_rate(limit: RateLimit) -> params.Depends:
    """Build a route dependency that applies `limit` to the client's address."""

    async def count_request(request: Request) -> None:
        await count_address_request(request, limit)

    return cast(params.Depends, Depends(count_request))
