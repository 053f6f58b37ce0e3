"""Mail that commits with the change it reports, and is retried until it is delivered or stale."""

import asyncio
import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.context import AppContext
from marvento.mail.mailer import MailDeliveryError, RecipientRefusedError
from marvento.mail.message import Mail
from marvento.mail.models import OutboxMail

logger = logging.getLogger(__name__)

CONCURRENT_DELIVERY_COUNT = 4
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.25, 1, 5, 15, 60)]
# About five days, the give-up time that RFC 5321 (4.5.4.1) recommends.
MAX_FAILURE_COUNT = 124


def enqueue_mail(session: AsyncSession, user_id: UUID, mail: Mail) -> None:
    """Add `mail` to the transaction. Deleting the account of `user_id` discards it."""
    session.add(OutboxMail(user_id=user_id, mail_json=mail.model_dump_json()))


async def count_stuck_mails(session: AsyncSession) -> int:
    """Return the number of mails whose delivery has failed at least once."""
    statement = select(func.count()).select_from(OutboxMail).where(OutboxMail.failure_count > 0)
    return (await session.exec(statement)).one()


async def deliver_outbox_mails(context: AppContext) -> None:
    """Attempt each due mail once. The scheduler's lock keeps other workers out."""
    now = context.services.clock.now()
    while user_ids := await _load_due_user_ids(context, now):
        await asyncio.gather(*(_deliver_user_mails(context, user_id, now) for user_id in user_ids))


async def _load_due_user_ids(context: AppContext, now: datetime) -> set[UUID]:
    is_due = or_(col(OutboxMail.retry_at).is_(None), col(OutboxMail.retry_at) <= now)
    statement = select(OutboxMail.user_id).where(is_due).order_by(col(OutboxMail.id))
    async with context.database.begin() as session:
        return set(await session.exec(statement.limit(CONCURRENT_DELIVERY_COUNT)))


async def _deliver_user_mails(context: AppContext, user_id: UUID, now: datetime) -> None:
    """Include mails that are not due, so that a confirmation never follows its cancellation."""
    statement = select(OutboxMail).filter_by(user_id=user_id).order_by(col(OutboxMail.id))
    async with context.database.begin() as session:
        rows = (await session.exec(statement)).all()
    for row in rows:
        await _deliver_mail(context, row, now)


async def _deliver_mail(context: AppContext, row: OutboxMail, now: datetime) -> None:
    mail = Mail.model_validate_json(row.mail_json)
    try:
        if _is_stale(row, mail, now):
            logger.error("Outbox mail id=%s is stale and was discarded: %s", row.id, row.last_error)
        else:
            await context.services.mailer.send_mail(mail)
    except RecipientRefusedError as error:
        logger.error("Outbox mail id=%s was discarded: %s", row.id, error)
    except MailDeliveryError as error:
        logger.warning("Outbox mail id=%s was not delivered: %s", row.id, error)
        await _schedule_retry(context, row, error, now)
        return
    async with context.database.begin() as session:
        await session.exec(delete(OutboxMail).where(col(OutboxMail.id) == row.id))


def _is_stale(row: OutboxMail, mail: Mail, now: datetime) -> bool:
    """The first attempt is always made, because staff can resend the mail of a past booking."""
    has_expired = mail.expires_at is not None and mail.expires_at <= now
    return row.failure_count >= (1 if has_expired else MAX_FAILURE_COUNT)


async def _schedule_retry(
    context: AppContext, row: OutboxMail, error: MailDeliveryError, now: datetime
) -> None:
    retry_delay = RETRY_DELAYS[min(row.failure_count, len(RETRY_DELAYS) - 1)]
    async with context.database.begin() as session:
        await session.exec(
            update(OutboxMail)
            .where(col(OutboxMail.id) == row.id)
            .values(
                failure_count=row.failure_count + 1,
                last_error=str(error),
                retry_at=now + retry_delay,
            )
        )
