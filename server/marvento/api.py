"""Every router. Routes are matched in order, so the most requested come first."""

from fastapi import FastAPI
from starlette.types import Lifespan

from marvento import health
from marvento.accounts.router import router as accounts_router
from marvento.auth.router import router as auth_router
from marvento.catalogue.router import router as catalogue_router
from marvento.dining.router import router as dining_router
from marvento.error_handlers import ErrorResponse
from marvento.favourites.router import router as favourites_router
from marvento.forecasts.router import router as forecasts_router
from marvento.hotels.router import router as hotels_router
from marvento.payments.router import router as payments_router
from marvento.poi_live.router import router as poi_live_router
from marvento.resort_map.router import router as map_router
from marvento.static_files import RevalidatedStaticFiles
from marvento.tickets.router import router as tickets_router
from marvento.transport.router import router as transport_router

ROUTERS = [
    poi_live_router,
    catalogue_router,
    forecasts_router,
    tickets_router,
    hotels_router,
    dining_router,
    payments_router,
    auth_router,
    accounts_router,
    favourites_router,
    map_router,
    transport_router,
    health.router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI export needs."""
    api = FastAPI(
        title="Marvento API",
        version="1.1.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        # It would export URLs and exception messages, and checking for it slows hot reads.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed or is overloaded."},
        },
    )
    for router in ROUTERS:
        api.include_router(router)
    api.mount("/static", RevalidatedStaticFiles(), name="static")
    return api
