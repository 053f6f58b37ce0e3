"""Session tokens: JWTs that are valid only while their `UserSession` row exists."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.auth.models import UserSession
from marvento.errors import UnauthorizedError

# Longer than any booking horizon, so that nobody is signed out between booking and visiting.
SESSION_LIFETIME = timedelta(days=730)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "marvento-app"

# Built once, because every authenticated request runs it.
SESSION_USER = select(User).join(UserSession).where(UserSession.id == bindparam("session_id"))


def create_session_token(session: AsyncSession, user: User, secret_key: SecretStr) -> str:
    """Add a `UserSession` and return its token. PyJWT checks the expiry against real time."""
    row = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(row)
    claims = {
        "sub": str(user.auth_subject),
        "jti": str(row.id),
        "aud": TOKEN_AUDIENCE,
        "exp": row.expires_at,
    }
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_id(token: str, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token,
            secret_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            options={"require": ["exp", "jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid or expired.") from error
    return UUID(claims["jti"])


async def get_session_user(session: AsyncSession, session_id: UUID) -> User:
    user = (await session.exec(SESSION_USER, params={"session_id": session_id})).one_or_none()
    if user is None:
        raise UnauthorizedError("The session was revoked.")
    return user


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))
