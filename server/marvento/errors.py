"""Errors that services raise. `error_handlers` turns them into `{code, message, fieldErrors}`."""

from uuid import UUID


class ApiError(Exception):
    """Subclass to fix a `code`, or pass one: `ConflictError("...", code="sold_out")`.

    `field_errors` maps the camelCase path of a request field to an error code.
    """

    status_code = 400
    code = "bad_request"
    total_cents: int | None = None
    booking_id: UUID | None = None

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        field_errors: dict[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.field_errors = field_errors
        self.retry_after_seconds = retry_after_seconds


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
