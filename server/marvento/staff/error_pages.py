"""Shows every failure of a console route as an HTML page."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from marvento.errors import ApiError, UnauthorizedError
from marvento.staff.csrf import InvalidCsrfTokenError
from marvento.staff.pages import FLASH_KEY, redirect_to, render_page
from marvento.staff.security_headers import SECURITY_HEADERS

logger = logging.getLogger(__name__)

SIGN_IN_PATH = "/staff/sign-in"
RETURN_PATH_KEY = "return_path"
MAX_RETURN_PATH_LENGTH = 300

INVALID_REQUEST_TEXT = ("That didn’t work", "Something in the link or form isn’t valid.")
EXPIRED_FORM_TEXT = ("This form has expired", "Go back, reload the page and try again.")
TEXTS_BY_STATUS = {
    403: ("For administrators only", "Ask an administrator if you need this page."),
    404: ("Page not found", "The link may be out of date, or the record was removed."),
    409: ("This has just changed", "Someone else got there first. Go back and reload the page."),
    413: ("That’s too large to send", "Go back and choose fewer or smaller files."),
    500: ("Something went wrong", "Nothing was saved. Go back and try again."),
    503: ("The server is busy", "Nothing was saved. Wait a moment and try again."),
}


def render_error_page(
    request: Request, status_code: int, text: tuple[str, str] | None = None
) -> Response:
    # A route may have set a success message before its transaction failed to commit.
    request.session.pop(FLASH_KEY, None)
    heading, advice = text or TEXTS_BY_STATUS.get(status_code, INVALID_REQUEST_TEXT)
    return render_page(
        request, "error.html", status_code=status_code, heading=heading, advice=advice
    )


def register_error_pages(console: FastAPI) -> None:
    @console.exception_handler(UnauthorizedError)
    async def redirect_to_sign_in(request: Request, _: UnauthorizedError) -> Response:
        path = f"{request.url.path}?{request.url.query}".removesuffix("?")
        if request.method == "GET" and len(path) <= MAX_RETURN_PATH_LENGTH:
            request.session[RETURN_PATH_KEY] = path
        return redirect_to(request, SIGN_IN_PATH)

    @console.exception_handler(InvalidCsrfTokenError)
    async def handle_csrf_error(request: Request, error: InvalidCsrfTokenError) -> Response:
        return render_error_page(request, error.status_code, EXPIRED_FORM_TEXT)

    @console.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return render_error_page(request, error.status_code)

    @console.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        return render_error_page(request, error.status_code)

    @console.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, _: RequestValidationError) -> Response:
        return render_error_page(request, HTTPStatus.UNPROCESSABLE_ENTITY)

    @console.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> Response:
        logger.error("Database operation failed: %s", error.orig)
        return render_error_page(request, HTTPStatus.SERVICE_UNAVAILABLE)

    @console.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> Response:
        # Starlette runs this handler outside the middleware that adds these headers.
        response = render_error_page(request, HTTPStatus.INTERNAL_SERVER_ERROR)
        response.headers.update(SECURITY_HEADERS)
        return response
