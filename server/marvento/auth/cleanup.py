from datetime import UTC, datetime

from sqlmodel import col, delete

from marvento.auth.models import EmailCode, RateLimitCounter, UserSession
from marvento.context import AppContext


async def delete_expired_auth_records(context: AppContext) -> None:
    now, real_now = context.services.clock.now(), datetime.now(UTC)
    async with context.database.begin() as session:
        await session.exec(delete(EmailCode).where(col(EmailCode.expires_at) <= now))
        await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now))
        await session.exec(delete(UserSession).where(col(UserSession.expires_at) <= real_now))
