"""The gateway's webhook and the payment pages. The app calls neither, so OpenAPI omits them."""

import re
from datetime import datetime

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from pydantic import ValidationError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.dependencies import ContextDep, NowDep, ServicesDep, SessionDep
from marvento.errors import UnauthorizedError
from marvento.payments.charges import apply_charge
from marvento.payments.gateway import Charge
from marvento.payments.models import AttemptStatus, PaymentAttempt, Purchase
from marvento.payments.pages import (
    PaymentLink,
    render_card_form,
    render_expired_page,
    render_result_page,
)
from marvento.payments.reconciliation import CHARGE_GRACE_PERIOD, schedule_early_check
from marvento.payments.registry import HANDLERS
from marvento.payments.signatures import SIGNATURE_HEADER, verify_message

router = APIRouter(include_in_schema=False)


@router.post("/payments/webhook", status_code=204)
async def receive_webhook(request: Request, context: ContextDep, now: NowDep) -> None:
    body = await request.body()
    secret = context.settings.payment_gateway_secret.get_secret_value()
    if not verify_message(secret, body, request.headers.get(SIGNATURE_HEADER, "")):
        raise UnauthorizedError(
            f"The {SIGNATURE_HEADER} header is invalid or too old.", code="invalid_signature"
        )
    try:
        charge = Charge.model_validate_json(body)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    async with context.database.begin() as session:
        await apply_charge(session, charge, now)


@router.get("/pay/{reference}")
async def show_card_form(
    reference: str,
    request: Request,
    session: SessionDep,
    services: ServicesDep,
    now: NowDep,
    error: str | None = None,
) -> Response:
    link = await _find_link(session, reference, now)
    if link is None:
        return render_expired_page(request)
    purchase = link.purchase
    result_url = str(request.url_for("show_result", reference=reference))
    if link.attempt.status != AttemptStatus.OPEN:
        return RedirectResponse(result_url, 303)
    if purchase.payment_ref != reference or not purchase.is_payable(now):
        return render_expired_page(request, link)

    form = services.payment_gateway.build_card_form(
        reference=reference,
        amount_cents=purchase.total_cents,
        valid_for=purchase.payment_deadline - now,
        return_url=result_url,
    )
    summary = await HANDLERS[purchase.kind].build_summary(session, purchase.id, link.locale)
    return render_card_form(link, summary, form, is_card_rejected=error == "invalid_card")


@router.get("/pay/{reference}/result")
async def show_result(
    reference: str, request: Request, session: SessionDep, now: NowDep, error: str | None = None
) -> Response:
    """`error` is the gateway's unsigned hint: it selects a page and decides nothing."""
    link = await _find_link(session, reference, now)
    if link is None or error == "expired":
        return render_expired_page(request, link)
    if error == "invalid_card":
        form_url = request.url_for("show_card_form", reference=reference)
        return RedirectResponse(form_url.include_query_params(error=error), 303)
    if link.attempt.status == AttemptStatus.OPEN:
        await schedule_early_check(session, reference, now)
    return render_result_page(link)


async def _find_link(session: AsyncSession, reference: str, now: datetime) -> PaymentLink | None:
    """Return None for an unknown or expired link, and once the account is deleted."""
    if not re.fullmatch(r"[0-9a-f]+", reference):
        return None
    statement = (
        select(PaymentAttempt, Purchase, col(User.locale))
        .join(Purchase, col(Purchase.id) == PaymentAttempt.purchase_id)
        .join(User, col(User.id) == Purchase.user_id)
        .where(
            PaymentAttempt.reference == reference,
            PaymentAttempt.expires_at > now - CHARGE_GRACE_PERIOD,
        )
    )
    row = (await session.exec(statement)).first()
    return PaymentLink(*row) if row else None
