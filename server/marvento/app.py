import asyncio
import logging
from collections.abc import AsyncIterator, Coroutine
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from typing import Any

from fastapi import FastAPI

from marvento.api import create_api
from marvento.change_listener import ChangeListener
from marvento.config import ProductionSettings, Settings
from marvento.context import AppContext, create_context
from marvento.error_handlers import register_error_handlers
from marvento.jobs import JOBS
from marvento.middleware import BodySizeLimitMiddleware, ResponseHeadersMiddleware
from marvento.request_log import RequestLogMiddleware
from marvento.scheduler import run_scheduler
from marvento.server import tune_garbage_collector
from marvento.services import ServerServices, create_services
from marvento.staff.console import CONSOLE_PATH, create_console

logger = logging.getLogger(__name__)


def create_app(settings: Settings, services: ServerServices) -> FastAPI:
    app = create_api(lifespan=run_lifespan)
    app.state.context = create_context(settings, services)
    app.mount(CONSOLE_PATH, create_console(app.state.context))
    register_error_handlers(app)
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    """The factory that `marvento serve` runs in each worker."""
    settings = ProductionSettings.model_validate({})
    app = create_app(settings, create_services(settings))
    tune_garbage_collector()
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.database.close)
        listener = ChangeListener(
            context.settings.database_url,
            context.database.instance_id,
            context.snapshots.invalidate,
        )
        await stack.enter_async_context(run_in_background(listener.run()))
        await listener.first_attempt_finished.wait()
        await stack.enter_async_context(run_in_background(context.broadcaster.run()))
        if context.settings.jobs_enabled:
            await stack.enter_async_context(run_scheduler(JOBS, context))
        logger.info("Worker started")
        yield
    logger.info("Worker stopped")


@asynccontextmanager
async def run_in_background(coroutine: Coroutine[Any, Any, None]) -> AsyncIterator[None]:
    """Run `coroutine` as a task that is cancelled on exit."""
    task = asyncio.create_task(coroutine)
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
