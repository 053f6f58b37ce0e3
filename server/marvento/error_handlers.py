"""Gives every failure the same JSON body."""

import logging
from http import HTTPStatus
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from marvento.dependencies import get_context
from marvento.errors import (
    ApiError,
    InternalError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from marvento.middleware import add_standard_headers

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_ERRORS = 20


class ErrorResponse(BaseModel):
    code: str = Field(description="Stable identifier; clients choose their text by it.")
    message: str = Field(description="Technical English, for developers.")
    field_errors: dict[str, str] | None = Field(
        default=None,
        serialization_alias="fieldErrors",
        description="Error code by field path, such as `lines.0.qty`.",
    )
    total_cents: int | None = Field(
        default=None,
        serialization_alias="totalCents",
        description="The current total, with the code `price_changed`.",
    )
    booking_id: UUID | None = Field(
        default=None,
        serialization_alias="bookingId",
        description="The existing booking, with the code `table_already_booked`.",
    )


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error, from_attributes=True)
    response = JSONResponse(
        body.model_dump(mode="json", by_alias=True, exclude_none=True), error.status_code
    )
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    details = {
        # The first element of `loc` is "body", "query", "path" or "header".
        ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail
        for detail in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
    }
    return InvalidInputError(
        "; ".join(f"{path}: {detail['msg']}" for path, detail in details.items()),
        field_errors={path: detail["type"] for path, detail in details.items()},
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        is_too_large = error.status_code == PayloadTooLargeError.status_code
        code = PayloadTooLargeError.code if is_too_large else HTTPStatus(error.status_code).name
        body = {"code": code.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed: %s", error.orig)
        return create_error_response(
            ServiceUnavailableError("The database is unavailable.", retry_after_seconds=2)
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> JSONResponse:
        # Starlette runs this handler outside the middleware that adds these headers.
        response = create_error_response(InternalError("Unexpected server error."))
        response.raw_headers = add_standard_headers(response.raw_headers, get_context(request))
        return response
