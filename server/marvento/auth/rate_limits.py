"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import hmac
import math
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, update

from marvento.auth.models import RateLimitCounter
from marvento.context import AppContext
from marvento.errors import RateLimitedError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


def get_network_key(ip_address: str) -> str:
    """Return the rate-limit subject of `ip_address`: itself for IPv4, its /64 for IPv6."""
    with suppress(ValueError):
        address = IPv6Address(ip_address)
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return ip_address


async def enforce_rate_limit(context: AppContext, limit: RateLimit, subject: str) -> None:
    """Count one request of `subject` and raise `RateLimitedError` if it exceeds `limit`.

    Commits its own transaction, so the caller must not hold a session.
    """
    now = context.services.clock.now()
    window_end = now + limit.window
    is_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=_hash_key(context, limit, subject), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter)
    )
    async with context.database.begin() as session:
        counter = (await session.exec(statement)).scalar_one()
    if counter.request_count > limit.max_request_count:
        raise RateLimitedError(
            f"Rate limit {limit.name} allows {limit.max_request_count} requests"
            f" in {limit.window.total_seconds():.0f} s.",
            retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
        )


async def release_rate_limit(context: AppContext, limit: RateLimit, subject: str) -> None:
    """Uncount one request of `subject` that failed through no fault of the client."""
    async with context.database.begin() as session:
        await session.exec(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key_hash) == _hash_key(context, limit, subject))
            .values(request_count=RateLimitCounter.request_count - 1)
        )


def _hash_key(context: AppContext, limit: RateLimit, subject: str) -> str:
    # Subjects are email and IP addresses, which must not be readable from the table.
    secret_key = context.settings.secret_key.get_secret_value().encode()
    return hmac.new(secret_key, f"{limit.name}:{subject}".encode(), "sha256").hexdigest()
