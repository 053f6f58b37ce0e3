"""Queues the mail of a purchase. A purchase of a deleted account has no recipient."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.mail.layout import MailContent, render_mail
from marvento.mail.outbox import enqueue_mail
from marvento.payments.localization import PAYMENT_TEXTS, format_money
from marvento.payments.models import FailureReason, Purchase
from marvento.payments.registry import HANDLERS


async def enqueue_confirmation_mail(
    session: AsyncSession, purchase: Purchase, now: datetime
) -> None:
    if user := await _find_recipient(session, purchase):
        handler = HANDLERS[purchase.kind]
        content = await handler.build_confirmation(session, purchase.id, user.locale, now)
        enqueue_mail(session, user.id, render_mail(user.email, user.locale, content))


async def enqueue_refund_mail(
    session: AsyncSession, purchase: Purchase, amount_cents: int, reason: FailureReason
) -> None:
    await _enqueue_refund_notice(session, purchase, amount_cents, f"refund_{reason}")


async def enqueue_duplicate_refund_mail(
    session: AsyncSession, purchase: Purchase, amount_cents: int
) -> None:
    await _enqueue_refund_notice(session, purchase, amount_cents, "refund_duplicate")


async def _enqueue_refund_notice(
    session: AsyncSession, purchase: Purchase, amount_cents: int, explanation_key: str
) -> None:
    user = await _find_recipient(session, purchase)
    if user is None:
        return
    translate = PAYMENT_TEXTS.get_translator(user.locale)
    summary = await HANDLERS[purchase.kind].build_summary(session, purchase.id, user.locale)
    amount = format_money(amount_cents, user.locale)
    content = MailContent(
        subject=translate("refund_subject", amount=amount, reference=purchase.reference),
        heading=translate("refund_heading", amount=amount),
        paragraphs=[translate(explanation_key)],
        details=[
            (translate("reference"), purchase.reference),
            (translate("booking"), summary.title),
            *summary.details,
            (translate("refund_amount"), amount),
        ],
        notes=[translate("refund_timing")],
    )
    enqueue_mail(session, user.id, render_mail(user.email, user.locale, content))


async def _find_recipient(session: AsyncSession, purchase: Purchase) -> User | None:
    return await session.get(User, purchase.user_id) if purchase.user_id else None
