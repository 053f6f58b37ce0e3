"""The connection pool, transactions and change notifications."""

import asyncio
import secrets
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, func, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.config import DatabaseSettings
from marvento.errors import ServiceUnavailableError

CHANGE_CHANNEL = "marvento_changes"
CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_MILLISECONDS = 10_000
CHANGED_TOPICS_KEY = "changed_topics"
INSTANCE_ID_KEY = "instance_id"


def create_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        create_sqlalchemy_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_MILLISECONDS}",
        },
    )


class Database:
    def __init__(self, settings: DatabaseSettings, engine: AsyncEngine | None = None) -> None:
        """An `engine` that is passed in belongs to the caller, and `close` leaves it open."""
        self.engine = engine or create_database_engine(settings)
        self._owns_engine = engine is None
        # Called with each topic that this process changed, so it reads its own writes at once.
        self.change_callbacks: list[Callable[[str], None]] = []
        # Sent with each notification, so that this process can skip its own.
        self.instance_id = secrets.token_hex(8)
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)
        self._queue_timeout_seconds = settings.database_queue_timeout_seconds

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Open a session that commits on exit and rolls back on an exception.

        Do not nest calls in a request: under load, every connection would wait for a second one.
        """
        changed_topics: set[str] = set()
        info = {CHANGED_TOPICS_KEY: changed_topics, INSTANCE_ID_KEY: self.instance_id}
        await self._acquire_semaphore()
        try:
            async with AsyncSession(self.engine, expire_on_commit=False, info=info) as session:
                yield session
                await session.commit()
        finally:
            self._semaphore.release()
        for topic in changed_topics:
            for callback in self.change_callbacks:
                callback(topic)

    async def close(self) -> None:
        if self._owns_engine:
            await self.engine.dispose()

    async def _acquire_semaphore(self) -> None:
        try:
            async with asyncio.timeout(self._queue_timeout_seconds):
                await self._semaphore.acquire()
        except TimeoutError:
            raise ServiceUnavailableError(
                f"No database connection was free within {self._queue_timeout_seconds} s.",
                retry_after_seconds=2,
            ) from None


async def notify_change(session: AsyncSession, topic: str) -> None:
    """Make every worker rebuild the snapshots of `topic` once this transaction commits."""
    session.info[CHANGED_TOPICS_KEY].add(topic)
    payload = f"{topic} {session.info[INSTANCE_ID_KEY]}"
    await session.exec(select(func.pg_notify(CHANGE_CHANNEL, payload)))
