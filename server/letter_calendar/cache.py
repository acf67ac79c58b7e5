"""Redis as a cache and as the store of rate limits. Losing it loses no data."""

from flask import current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def create_redis(url: str) -> Redis:
    return Redis.from_url(url, retry=Retry(NoBackoff(), 1), **REDIS_TIMEOUTS)


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client
