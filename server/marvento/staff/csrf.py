"""Synchroniser tokens: every POST repeats the random token that the session cookie holds."""

import secrets

from fastapi import Request

from marvento.errors import ForbiddenError

CSRF_TOKEN_KEY = "csrf_token"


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
    submitted_token = str((await request.form()).get(CSRF_TOKEN_KEY, ""))
    if not secrets.compare_digest(submitted_token.encode(), expected_token.encode()):
        raise InvalidCsrfTokenError("csrf_token does not match the session cookie.")
