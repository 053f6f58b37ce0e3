"""Mail that commits with the change it reports and is delivered at least once."""

import asyncio
import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.context import AppContext
from marvento.mail.mailer import MailDeliveryError
from marvento.mail.message import Mail
from marvento.mail.models import OutboxMail

logger = logging.getLogger(__name__)

CONCURRENT_DELIVERY_COUNT = 4
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.25, 1, 5, 15, 60)]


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
    while rows := await _load_due_batch(context, now):
        await asyncio.gather(*(_deliver_mail(context, row, now) for row in rows))


async def _load_due_batch(context: AppContext, now: datetime) -> list[OutboxMail]:
    is_due = or_(col(OutboxMail.retry_at).is_(None), col(OutboxMail.retry_at) <= now)
    statement = select(OutboxMail).where(is_due).order_by(col(OutboxMail.id))
    async with context.database.begin() as session:
        return list(await session.exec(statement.limit(CONCURRENT_DELIVERY_COUNT)))


async def _deliver_mail(context: AppContext, row: OutboxMail, now: datetime) -> None:
    is_row = col(OutboxMail.id) == row.id
    try:
        await context.services.mailer.send_mail(Mail.model_validate_json(row.mail_json))
    except MailDeliveryError as error:
        logger.warning("Outbox mail id=%s was not delivered: %s", row.id, error)
        retry_delay = RETRY_DELAYS[min(row.failure_count, len(RETRY_DELAYS) - 1)]
        async with context.database.begin() as session:
            await session.exec(
                update(OutboxMail)
                .where(is_row)
                .values(
                    failure_count=row.failure_count + 1,
                    last_error=str(error),
                    retry_at=now + retry_delay,
                )
            )
    else:
        async with context.database.begin() as session:
            await session.exec(delete(OutboxMail).where(is_row))
