"""Session tokens: JWTs that are valid only while their `UserSession` row is unexpired."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.auth.models import UserSession
from marvento.errors import UnauthorizedError

# Counted from the last use, and longer than any booking horizon, so that nobody is signed out
# between booking and visiting.
SESSION_LIFETIME = timedelta(days=730)
RENEWAL_INTERVAL = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "marvento-app"

# Built once, because every authenticated request runs it.
SESSION_USER = (
    select(User, UserSession.expires_at)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"))
)


def create_session_token(session: AsyncSession, user: User, secret_key: SecretStr) -> str:
    """Add a `UserSession` and return its token. Sessions expire in real time."""
    row = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(row)
    claims = {
        "sub": str(user.auth_subject),
        "jti": str(row.id),
        "aud": TOKEN_AUDIENCE,
        # Only version 1.0.0 reads it, whose workers keep serving during an upgrade.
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
            options={"require": ["jti"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid.") from error
    return UUID(claims["jti"])


async def get_session_user(session: AsyncSession, session_id: UUID) -> User:
    """Also renews the session, at most once per `RENEWAL_INTERVAL`."""
    row = (await session.exec(SESSION_USER, params={"session_id": session_id})).one_or_none()
    if row is None:
        raise UnauthorizedError("The session was revoked.")
    user, expires_at = row
    now = datetime.now(UTC)
    if expires_at <= now:
        raise UnauthorizedError("The session expired.")
    if expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        statement = update(UserSession).where(col(UserSession.id) == session_id)
        await session.exec(statement.values(expires_at=now + SESSION_LIFETIME))
    return user


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))
