"""The staff console: a separate application under /staff, outside the API's OpenAPI document."""

from fastapi import APIRouter, Depends, FastAPI
from starlette.middleware.sessions import SessionMiddleware

from marvento.context import AppContext
from marvento.staff import changes, gate, sign_in, users
from marvento.staff.bookings import arrivals, purchases, search, tables
from marvento.staff.catalogue.router import router as catalogue_router
from marvento.staff.csrf import verify_csrf_token
from marvento.staff.dependencies import require_administrator, require_staff_user
from marvento.staff.error_pages import register_error_pages
from marvento.staff.live import notices
from marvento.staff.live.router import router as live_router
from marvento.staff.sales.router import router as sales_router
from marvento.staff.security_headers import SecurityHeadersMiddleware
from marvento.staff.sessions import SESSION_LIFETIME
from marvento.staff.today.router import router as today_router

CONSOLE_PATH = "/staff"
COOKIE_NAME = "marvento_staff"

OPERATOR_ROUTERS: list[APIRouter] = [
    gate.router,
    live_router,
    notices.router,
    search.router,
    purchases.router,
    tables.router,
    arrivals.router,
    sign_in.router,
]
ADMINISTRATOR_ROUTERS: list[APIRouter] = [
    today_router,
    purchases.administrator_router,
    tables.administrator_router,
    sales_router,
    users.router,
    changes.router,
    catalogue_router,
]


def create_console(context: AppContext) -> FastAPI:
    console = FastAPI(openapi_url=None)
    console.state.context = context

    # The role check precedes the CSRF check, which reads the body.
    csrf_check = Depends(verify_csrf_token)
    console.include_router(sign_in.public_router, dependencies=[csrf_check])
    for router in OPERATOR_ROUTERS:
        console.include_router(router, dependencies=[Depends(require_staff_user), csrf_check])
    for router in ADMINISTRATOR_ROUTERS:
        console.include_router(router, dependencies=[Depends(require_administrator), csrf_check])

    register_error_pages(console)
    console.add_middleware(
        SessionMiddleware,
        secret_key=context.settings.secret_key.get_secret_value(),
        session_cookie=COOKIE_NAME,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=CONSOLE_PATH,
        https_only=context.settings.staff_requires_https,
    )
    console.add_middleware(SecurityHeadersMiddleware)
    return console
