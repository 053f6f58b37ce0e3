"""Client of the payment gateway contract (docs/payment-gateway.md)."""

import time
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, Literal, Protocol

import httpx
from pydantic import Field, ValidationError

from marvento.payments.signatures import SIGNATURE_HEADER, sign_form, sign_message
from marvento.schemas import ApiModel

CURRENCY = "EUR"
REQUEST_TIMEOUT_SECONDS = 5


class Charge(ApiModel):
    """The result of one payment attempt: the body of a webhook and of a status reply."""

    reference: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
    status: Literal["succeeded", "declined"]
    amount_cents: Annotated[int, Field(ge=0, le=2_000_000_000)]
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$")]


@dataclass(frozen=True)
class CardForm:
    """The target and the signed hidden fields of the payment page's card form."""

    action_url: str
    hidden_fields: dict[str, str]


class GatewayError(Exception):
    """The gateway was unreachable or gave an unusable reply. The call can be repeated.

    The message is logged, so it omits the reference, which opens the payment page.
    """


class PaymentGateway(Protocol):
    def build_card_form(
        self, *, reference: str, amount_cents: int, valid_for: timedelta, return_url: str
    ) -> CardForm: ...

    async def fetch_charge(self, reference: str) -> Charge | None:
        """Return the charge of `reference`, or None if no card was submitted for it."""

    async def refund_charge(self, reference: str) -> None:
        """Refund the charge of `reference` in full. Idempotent."""


class HttpPaymentGateway:
    def __init__(
        self, base_url: str, secret: str, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._base_url = base_url.rstrip("/")
        self._secret = secret
        self._transport = transport
        # Loading the CA bundle blocks for tens of milliseconds, so all requests share it.
        self._ssl_context = httpx.create_ssl_context() if transport is None else True

    def build_card_form(
        self, *, reference: str, amount_cents: int, valid_for: timedelta, return_url: str
    ) -> CardForm:
        fields = {
            "reference": reference,
            "amount_cents": str(amount_cents),
            "currency": CURRENCY,
            "expires_at": str(int(time.time() + valid_for.total_seconds())),
            "return_url": return_url,
        }
        signature = sign_form(self._secret, fields)
        return CardForm(f"{self._base_url}/charges", {**fields, "signature": signature})

    async def fetch_charge(self, reference: str) -> Charge | None:
        response = await self._send_request("GET", f"/charges/{reference}")
        if response.status_code == httpx.codes.NO_CONTENT:
            return None
        try:
            charge = Charge.model_validate_json(response.content)
        except ValidationError as error:
            raise GatewayError("Invalid status reply") from error
        if charge.reference != reference:
            raise GatewayError("The status reply has another charge's reference")
        return charge

    async def refund_charge(self, reference: str) -> None:
        await self._send_request("PUT", f"/charges/{reference}/refund")

    async def _send_request(self, method: str, path: str) -> httpx.Response:
        signature = sign_message(self._secret, f"{method} {path}".encode())
        try:
            async with httpx.AsyncClient(
                base_url=self._base_url,
                transport=self._transport,
                verify=self._ssl_context,
                timeout=REQUEST_TIMEOUT_SECONDS,
            ) as client:
                response = await client.request(method, path, headers={SIGNATURE_HEADER: signature})
                return response.raise_for_status()
        except httpx.HTTPStatusError as error:
            raise GatewayError(f"{method} got status {error.response.status_code}") from error
        except httpx.HTTPError as error:
            raise GatewayError(f"{method} failed: {type(error).__name__}") from error
