"""Drives purchases as the app, the visitor's browser and the gateway do."""

import html
import json
import re
from dataclasses import dataclass
from uuid import uuid4

from fastapi.testclient import TestClient

from dev.payment_gateway.app import GatewayState, create_gateway_app
from dev.payment_gateway.cards import APPROVED_CARD
from marvento.payments.signatures import SIGNATURE_HEADER, sign_message
from tests.factories.sales import build_booking_body, build_order_body


def get_path(purchase):
    return f"{'/orders' if 'visitDate' in purchase else '/hotel-bookings'}/{purchase['id']}"


def read_hidden_fields(page):
    fields = re.findall(r'<input type="hidden" name="(\w+)" value="([^"]*)">', page.text)
    return {name: html.unescape(value) for name, value in fields}


def build_charge(purchase, **overrides):
    return {
        "reference": purchase["paymentRef"],
        "status": "succeeded",
        "amountCents": purchase["totalCents"],
        "currency": "EUR",
        **overrides,
    }


@dataclass
class Visitor:
    """Methods that take a `purchase` accept the JSON of an order or of a hotel booking."""

    client: TestClient
    headers: dict[str, str]
    gateway: GatewayState

    def post(self, path, body, idempotency_key=None):
        headers = {**self.headers, "Idempotency-Key": idempotency_key or str(uuid4())}
        return self.client.post(path, json=body, headers=headers)

    def post_order(self, idempotency_key=None, **overrides):
        return self.post("/orders", build_order_body(**overrides), idempotency_key)

    def post_booking(self, idempotency_key=None, **overrides):
        return self.post("/hotel-bookings", build_booking_body(**overrides), idempotency_key)

    def create_order(self, **overrides):
        return self.post_order(**overrides).raise_for_status().json()

    def create_booking(self, **overrides):
        return self.post_booking(**overrides).raise_for_status().json()

    def reload(self, purchase):
        return self.client.get(get_path(purchase), headers=self.headers).raise_for_status().json()

    def retry(self, purchase, body=None):
        path = f"{get_path(purchase)}/payment-attempts"
        return self.client.post(path, json=body, headers=self.headers)

    def cancel(self, purchase):
        return self.client.post(f"{get_path(purchase)}/cancel", headers=self.headers)

    def send_webhook(self, purchase, *, secret=None, timestamp=None, **overrides):
        body = json.dumps(build_charge(purchase, **overrides)).encode()
        signature = sign_message(secret or self.gateway.secret, body, timestamp)
        return self.client.post(
            "/payments/webhook", content=body, headers={SIGNATURE_HEADER: signature}
        )

    def pay(self, purchase, **overrides):
        """Deliver a successful charge and return the purchase as it is then."""
        self.send_webhook(purchase, **overrides).raise_for_status()
        return self.reload(purchase)

    def decline(self, purchase):
        return self.pay(purchase, status="declined")

    def submit_card(self, purchase, card_number=APPROVED_CARD):
        """Pay on the payment page and return the page that the gateway redirects to."""
        fields = read_hidden_fields(self.client.get(purchase["paymentUrl"]))
        response = self.post_card_form({**fields, "card_number": card_number})
        return self.client.get(response.headers["location"])

    def post_card_form(self, fields):
        gateway_client = TestClient(create_gateway_app(self.gateway), follow_redirects=False)
        # The gateway's webhook must run on the event loop that owns the app's connections.
        gateway_client.portal = self.client.portal
        return gateway_client.post("/charges", data=fields)
