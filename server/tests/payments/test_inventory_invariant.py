"""Seeded random event sequences never break the accounting of money and inventory."""

import random

import pytest

from tests.factories.sales import build_line, create_ticket_sale, get_reserved_count

EVENTS = ["create", "pay", "pay", "decline", "retry", "retry", "cancel", "expire"]


@pytest.mark.parametrize("seed", range(2))
def test_every_charge_is_kept_for_tickets_or_refunded(
    db, client, visitor, gateway, clock, run_payment_jobs, seed
):
    create_ticket_sale(db, capacity=4)
    generator = random.Random(seed)
    attempts = [visitor.create_order()]
    charged_references = set()

    for event in generator.choices(EVENTS, k=50):
        attempt = generator.choice(attempts[-3:])
        if event == "create":
            response = visitor.post_order(lines=[build_line(qty=generator.randint(1, 3))])
            attempts += [response.json()] if response.is_success else []
        elif event == "retry":
            response = visitor.retry(attempt)
            attempts += [response.json()] if response.is_success else []
        elif event == "pay":
            visitor.send_webhook(attempt).raise_for_status()
            charged_references.add(attempt["paymentRef"])
        elif event == "decline":
            visitor.send_webhook(attempt, status="declined").raise_for_status()
        elif event == "cancel":
            visitor.cancel(attempt).raise_for_status()
        else:
            clock.advance(minutes=30)
            run_payment_jobs()
    run_payment_jobs()

    orders = client.get("/orders", headers=visitor.headers).json()
    active_orders = [order for order in orders if order["status"] in ("pending", "paid")]
    kept_references = {order["paymentRef"] for order in orders if order["status"] == "paid"}
    assert get_reserved_count(db) == sum(order["lines"][0]["qty"] for order in active_orders)
    assert gateway.refunded_references == charged_references - kept_references
    assert kept_references <= charged_references
