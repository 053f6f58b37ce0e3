"""Runs each job once per interval across all workers."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func
from sqlmodel import Field, select

from marvento.context import AppContext
from marvento.tables import TableModel

EPOCH = datetime(2000, 1, 1, tzinfo=UTC)
SHUTDOWN_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Job:
    """`run` opens its own transactions with `context.database.begin()`."""

    run: Callable[[AppContext], Awaitable[object]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__


class JobRun(TableModel, table=True):
    """The last successful run of a job, in real time."""

    __tablename__ = "job_runs"

    name: str = Field(primary_key=True)
    interval_start: datetime


async def run_job_once(job: Job, context: AppContext) -> None:
    """Run `job` unless another worker is running it or already has in the current interval."""
    now = datetime.now(UTC)
    interval_start = now - (now - EPOCH) % job.interval
    async with context.database.begin() as session:
        lock = func.pg_try_advisory_xact_lock(func.hashtextextended(f"job:{job.name}", 0))
        if not await session.scalar(select(lock)):
            return
        last_run = await session.get(JobRun, job.name)
        if last_run and last_run.interval_start >= interval_start:
            return
        await job.run(context)
        await session.merge(JobRun(name=job.name, interval_start=interval_start))


@asynccontextmanager
async def run_scheduler(jobs: Iterable[Job], context: AppContext) -> AsyncIterator[None]:
    """Run `jobs`, first at start-up to cover an interval missed while down.

    On exit, running jobs get SHUTDOWN_TIMEOUT_SECONDS to finish and are then cancelled.
    """
    scheduler = AsyncIOScheduler(timezone=UTC)
    # Each running job holds one connection for its lock and needs another for its work.
    slot_count = max(1, context.settings.database_pool_size // 3)
    semaphore = asyncio.Semaphore(slot_count)

    async def run_when_free(job: Job) -> None:
        async with semaphore:
            await run_job_once(job, context)

    for job in jobs:
        scheduler.add_job(
            run_when_free,
            "interval",
            args=[job],
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                for _ in range(slot_count):
                    await semaphore.acquire()
        scheduler.shutdown()
