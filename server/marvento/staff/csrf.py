"""Synchroniser tokens: every POST repeats the random token that the session cookie holds."""

import secrets

from fastapi import Request

from marvento.errors import ForbiddenError

CSRF_TOKEN_KEY = "csrf_token"
# The check is the first to parse the body. A menu's form has about 12 fields per dish.
MAX_FORM_FIELD_COUNT = 10_000


class InvalidCsrfTokenError(ForbiddenError):
    code = "invalid_csrf_token"


def get_csrf_token(request: Request) -> str:
    if CSRF_TOKEN_KEY not in request.session:
        request.session[CSRF_TOKEN_KEY] = secrets.token_urlsafe(32)
    return str(request.session[CSRF_TOKEN_KEY])


async def verify_csrf_token(request: Request) -> None:
    if request.method in ("GET", "HEAD"):
        return
    expected_token = request.session.get(CSRF_TOKEN_KEY)
    if expected_token is None:
        raise InvalidCsrfTokenError("The session cookie has no CSRF token.")
    form_values = await request.form(max_fields=MAX_FORM_FIELD_COUNT)
    submitted_token = str(form_values.get(CSRF_TOKEN_KEY, ""))
    if not secrets.compare_digest(submitted_token.encode(), expected_token.encode()):
        raise InvalidCsrfTokenError("csrf_token does not match the session cookie.")
