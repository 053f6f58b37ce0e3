"""`python -m dev`: prepares the database, then runs the API, test gateway and wait simulator."""

import asyncio
import signal
from contextlib import AbstractContextManager, nullcontext
from datetime import UTC, datetime
from types import FrameType

import uvicorn
from fastapi import FastAPI
from sqlalchemy import func
from sqlmodel import select

from dev.app import create_dev_app, create_dev_gateway
from dev.clock import OffsetClock, choose_start
from dev.config import DevOptions
from dev.databases import create_database_if_missing, create_temporary_database
from dev.seed.runner import seed_database
from dev.wait_simulator import keep_readings_confirmed, run_simulator
from marvento.app import run_in_background
from marvento.cli import explain_setup_errors
from marvento.clock import Clock, to_local
from marvento.config import DatabaseSettings
from marvento.context import AppContext
from marvento.database import Database
from marvento.importing.runner import ImportFailedError
from marvento.migrations import migrate_database
from marvento.poi_live.models import PoiReading
from marvento.server import UVICORN_OPTIONS

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def exit_on_signal(_number: int, _frame: FrameType | None) -> None:
    """Unwind normally, and ignore repeats, so that a temporary database is always dropped."""
    for number in STOP_SIGNALS:
        signal.signal(number, signal.SIG_IGN)
    raise SystemExit(0)


def open_database(options: DevOptions) -> AbstractContextManager[str]:
    database_url = DatabaseSettings().database_url
    if options.temporary_database:
        return create_temporary_database(database_url, "marvento_e2e")
    create_database_if_missing(database_url)
    return nullcontext(database_url)


async def seed_and_create_clock(options: DevOptions, database_url: str) -> Clock:
    database = Database(DatabaseSettings(database_url=database_url))
    try:
        async with database.begin() as session:
            last_stored = await session.scalar(select(func.max(PoiReading.confirmed_at)))
            clock = OffsetClock(choose_start(datetime.now(UTC), last_stored, options.start_time))
            await seed_database(session, clock.now())
            return clock
    except ImportFailedError as error:
        raise SystemExit(f"The sample resort is invalid:\n{error}") from None
    finally:
        await database.close()


def create_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    return uvicorn.Server(uvicorn.Config(app, host, port, log_level="warning", **UVICORN_OPTIONS))


async def run_when_started(
    servers: list[uvicorn.Server], context: AppContext, options: DevOptions
) -> None:
    while not all(server.started for server in servers):  # noqa: ASYNC110 (uvicorn has no event)
        await asyncio.sleep(0.05)
    print(
        f"API            {options.api_url}",
        f"Staff console  {options.api_url}/staff",
        f"Test gateway   {options.gateway_url}",
        f"Resort time    {to_local(context.services.clock.now()):%A %Y-%m-%d %H:%M}",
        sep="\n",
        flush=True,
    )
    if options.simulate_waits:
        await run_simulator(context, options.api_url)
    else:
        await keep_readings_confirmed(context)


async def serve(options: DevOptions, database_url: str) -> None:
    clock = await seed_and_create_clock(options, database_url)
    app = create_dev_app(options, database_url, clock)
    servers = [
        create_server(create_dev_gateway(options), options.host, options.gateway_port),
        create_server(app, options.host, options.api_port),
    ]
    async with run_in_background(run_when_started(servers, app.state.context, options)):
        await asyncio.gather(*(server.serve() for server in servers))


def main() -> None:
    for number in STOP_SIGNALS:
        signal.signal(number, exit_on_signal)
    with explain_setup_errors():
        options = DevOptions()
        with open_database(options) as database_url:
            migrate_database(database_url)
            asyncio.run(serve(options, database_url))


if __name__ == "__main__":
    main()
