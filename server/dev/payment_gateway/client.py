"""The real gateway client, with a card form that a phone on the LAN can submit."""

from dataclasses import replace
from datetime import timedelta

import httpx

from marvento.payments.gateway import CardForm, HttpPaymentGateway


class SameHostPaymentGateway(HttpPaymentGateway):
    """Points the card form at the host that served the payment page instead of loopback."""

    def build_card_form(
        self, *, reference: str, amount_cents: int, valid_for: timedelta, return_url: str
    ) -> CardForm:
        form = super().build_card_form(
            reference=reference,
            amount_cents=amount_cents,
            valid_for=valid_for,
            return_url=return_url,
        )
        action_url = httpx.URL(form.action_url).copy_with(host=httpx.URL(return_url).host)
        return replace(form, action_url=str(action_url))
