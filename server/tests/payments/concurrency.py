"""Deterministic and massive concurrency against real PostgreSQL."""

import asyncio
from uuid import uuid4

import httpx
from sqlalchemy import text

from marvento.accounts.models import User
from marvento.auth.sessions import create_session_token
from marvento.errors import ApiError
from tests.fake_clock import NOW

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def run_interleaved(context, first, second):
    """Run `second(session)` while the transaction of `first(session)` is still open.

    The first commits once the second waits for a lock or has finished. Return both results,
    with the code of an `ApiError` as the second's.
    """

    async def run_second():
        try:
            async with context.database.begin() as session:
                return await second(session)
        except ApiError as error:
            return error.code

    async with context.database.begin() as session:
        first_result = await first(session)
        await session.flush()
        task = asyncio.create_task(run_second())
        while not task.done() and not await count_blocked_sessions(context):
            await asyncio.wait([task], timeout=0.01)
    return first_result, await task


async def count_blocked_sessions(context):
    async with context.database.begin() as session:
        return await session.scalar(COUNT_BLOCKED_SESSIONS)


def create_buyer_headers(db, settings, buyer_count):
    """Return the headers of one purchase request for each of `buyer_count` new users."""
    users = [User(email=f"{uuid4()}@example.com", created_at=NOW) for _ in range(buyer_count)]
    db.add_all(users)
    db.flush()
    tokens = [create_session_token(db, user, settings.secret_key) for user in users]
    db.commit()
    return [{"Authorization": f"Bearer {token}", "Idempotency-Key": "key"} for token in tokens]


async def post_concurrently(app, path, headers_and_bodies):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://t") as client:
        return await asyncio.gather(
            *(client.post(path, headers=headers, json=body) for headers, body in headers_and_bodies)
        )
