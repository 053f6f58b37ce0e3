"""The test gateway: implements docs/payment-gateway.md in memory and charges nobody."""

import asyncio
import hmac
import logging
import time
from dataclasses import dataclass, field
from typing import Annotated

import httpx
from fastapi import APIRouter, Depends, FastAPI, Form, HTTPException, Request
from fastapi.responses import RedirectResponse, Response
from pydantic import BaseModel

from dev.payment_gateway.cards import get_card_behavior
from marvento.payments.gateway import Charge
from marvento.payments.signatures import SIGNATURE_HEADER, sign_form, sign_message, verify_message

logger = logging.getLogger(__name__)
router = APIRouter()
# Loading the CA bundle takes longer than sending a webhook, so all clients share it.
SSL_CONTEXT = httpx.create_ssl_context()


@dataclass
class GatewayState:
    secret: str
    webhook_url: str
    webhook_delay_seconds: float = 15
    webhook_transport: httpx.AsyncBaseTransport | None = None
    is_available: bool = True
    charges: dict[str, Charge] = field(default_factory=dict)
    refunded_references: set[str] = field(default_factory=set)
    delayed_webhooks: list[asyncio.Task[None]] = field(default_factory=list)


class CardSubmission(BaseModel):
    reference: str
    amount_cents: str
    currency: str
    expires_at: str
    return_url: str
    signature: str
    card_number: str = ""


def create_gateway_app(state: GatewayState) -> FastAPI:
    app = FastAPI(title="Marvento test gateway", openapi_url=None)
    app.state.gateway = state
    app.include_router(router)
    return app


async def get_state(request: Request) -> GatewayState:
    state: GatewayState = request.app.state.gateway
    if not state.is_available:
        raise HTTPException(503, "The gateway is unavailable.")
    return state


State = Annotated[GatewayState, Depends(get_state)]


async def verify_request(request: Request, state: State) -> None:
    payload = f"{request.method} {request.url.path}".encode()
    if not verify_message(state.secret, payload, request.headers.get(SIGNATURE_HEADER, "")):
        raise HTTPException(401, f"The {SIGNATURE_HEADER} header is invalid.")


@router.post("/charges")
async def create_charge(form: Annotated[CardSubmission, Form()], state: State) -> Response:
    expected_signature = sign_form(state.secret, form.model_dump())
    if not hmac.compare_digest(form.signature.encode(), expected_signature.encode()):
        raise HTTPException(401, "The form signature is invalid.")
    if form.reference in state.charges:
        return RedirectResponse(form.return_url, 303)
    if int(form.expires_at) <= time.time():
        return RedirectResponse(f"{form.return_url}?error=expired", 303)
    behavior = get_card_behavior(form.card_number)
    if behavior is None:
        return RedirectResponse(f"{form.return_url}?error=invalid_card", 303)

    charge = Charge(
        reference=form.reference,
        status=behavior.status,
        amount_cents=int(form.amount_cents),
        currency=form.currency,
    )
    state.charges[charge.reference] = charge
    if behavior.is_webhook_delayed:
        state.delayed_webhooks.append(asyncio.create_task(send_delayed_webhook(state, charge)))
    else:
        for _ in range(behavior.webhook_count):
            await send_webhook(state, charge)
    return RedirectResponse(form.return_url, 303)


@router.get("/charges/{reference}", dependencies=[Depends(verify_request)], response_model=None)
async def get_charge(reference: str, state: State) -> Charge | Response:
    return state.charges.get(reference) or Response(status_code=204)


@router.put("/charges/{reference}/refund", dependencies=[Depends(verify_request)], status_code=204)
async def refund_charge(reference: str, state: State) -> None:
    # Charges do not survive a restart, so an unknown reference is accepted too.
    state.refunded_references.add(reference)


async def send_delayed_webhook(state: GatewayState, charge: Charge) -> None:
    await asyncio.sleep(state.webhook_delay_seconds)
    await send_webhook(state, charge)


async def send_webhook(state: GatewayState, charge: Charge) -> None:
    body = charge.model_dump_json(by_alias=True).encode()
    headers = {
        SIGNATURE_HEADER: sign_message(state.secret, body),
        "Content-Type": "application/json",
    }
    try:
        async with httpx.AsyncClient(
            transport=state.webhook_transport, verify=SSL_CONTEXT, trust_env=False
        ) as client:
            response = await client.post(state.webhook_url, content=body, headers=headers)
            response.raise_for_status()
    except httpx.HTTPError as error:
        logger.warning("Webhook for reference %s failed: %r", charge.reference, error)
