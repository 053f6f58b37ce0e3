"""One-time sign-in codes.

Functions that take the context commit their own transactions: counters must persist when a
request is refused, and no connection may be held during SMTP or hashing.
"""

import asyncio
import logging
import secrets
from datetime import timedelta
from enum import StrEnum

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.auth.code_mail import render_code_mail
from marvento.auth.models import EmailCode
from marvento.auth.rate_limits import (
    RateLimit,
    enforce_rate_limit,
    get_network_key,
    release_rate_limit,
)
from marvento.context import AppContext
from marvento.errors import ApiError, ServiceUnavailableError
from marvento.i18n import Locale
from marvento.mail.mailer import MailDeliveryError

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

# All visitors on the park's Wi-Fi share one IP address.
IP_LIMIT = RateLimit("codes_per_ip", 1000, timedelta(minutes=5))
EMAIL_LIMITS = (
    RateLimit("codes_per_email", 5, timedelta(minutes=15)),
    RateLimit("daily_codes_per_email", 20, timedelta(days=1)),
)


class CodePurpose(StrEnum):
    """A code is valid only for the purpose that it was issued for."""

    VISITOR = "visitor"
    STAFF = "staff"


class IncorrectCodeError(ApiError):
    code = "code_incorrect"


class ExpiredCodeError(ApiError):
    code = "code_expired"


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"


async def enforce_code_limits(
    context: AppContext, purpose: CodePurpose, email: str, ip_address: str
) -> None:
    """Count one code request. Call this before issuing a code."""
    await enforce_rate_limit(context, IP_LIMIT, get_network_key(ip_address))
    for limit in EMAIL_LIMITS:
        await enforce_rate_limit(context, limit, f"{purpose}:{email}")


async def send_email_code(
    context: AppContext, purpose: CodePurpose, email: str, locale: Locale
) -> None:
    """Mail a new code, which replaces the previous one. A failed delivery changes nothing."""
    code = generate_email_code()
    mail = render_code_mail(email, locale, code, CODE_LIFETIME_MINUTES)
    try:
        await context.services.mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.error("Sign-in code was not delivered: %s", error)
        for limit in EMAIL_LIMITS:
            await release_rate_limit(context, limit, f"{purpose}:{email}")
        raise MailUnavailableError("The code was not sent.", retry_after_seconds=5) from error
    await store_email_code(context, purpose, email, code)


def generate_email_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


async def store_email_code(
    context: AppContext, purpose: CodePurpose, email: str, code: str
) -> None:
    """Make `code` the current code of `email`."""
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    expires_at = context.services.clock.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
    async with context.database.begin() as session:
        await session.exec(
            insert(EmailCode)
            .values(purpose=purpose, email=email, **values)
            .on_conflict_do_update(index_elements=[EmailCode.purpose, EmailCode.email], set_=values)
        )


async def consume_email_code(
    context: AppContext, purpose: CodePurpose, email: str, code: str
) -> None:
    """Use up the current code of `email`, or raise `IncorrectCodeError` or `ExpiredCodeError`."""
    stored_code = await _count_attempt(context, purpose, email)
    if stored_code is None:
        raise ExpiredCodeError("The address has no valid code; request a new one.")
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code, stored_code.code_hash):
        if stored_code.attempt_count == MAX_ATTEMPT_COUNT:
            raise ExpiredCodeError(f"The code was refused {MAX_ATTEMPT_COUNT} times.")
        raise IncorrectCodeError("The code does not match.")

    async with context.database.begin() as session:
        result = await session.exec(
            delete(EmailCode)
            .filter_by(purpose=purpose, email=email)
            .filter_by(code_hash=stored_code.code_hash)
        )
    if result.rowcount == 0:
        raise ExpiredCodeError("A concurrent request used or replaced the code.")


async def discard_email_code(session: AsyncSession, purpose: CodePurpose, email: str) -> None:
    await session.exec(delete(EmailCode).filter_by(purpose=purpose, email=email))


async def _count_attempt(context: AppContext, purpose: CodePurpose, email: str) -> EmailCode | None:
    """Commit the attempt before the comparison, so that parallel guesses share the limit."""
    statement = (
        update(EmailCode)
        .filter_by(purpose=purpose, email=email)
        .where(col(EmailCode.attempt_count) < MAX_ATTEMPT_COUNT)
        .where(col(EmailCode.expires_at) > context.services.clock.now())
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode)
    )
    async with context.database.begin() as session:
        return (await session.exec(statement)).scalar_one_or_none()
