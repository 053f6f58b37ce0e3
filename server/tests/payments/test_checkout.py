from datetime import datetime, timedelta

import pytest
from sqlmodel import update

from marvento.tickets.models import TicketPrice
from tests.factories.accounts import create_auth_headers
from tests.factories.sales import (
    VISIT_DATE,
    build_line,
    build_order_body,
    create_room_sale,
    create_ticket_sale,
    get_reserved_count,
)
from tests.fake_clock import NOW
from tests.payments.concurrency import post_concurrently
from tests.payments.visitor import get_path


def set_adult_price(db, adult_cents):
    db.exec(update(TicketPrice).values(adult_cents=adult_cents))
    db.commit()


def test_new_purchase_reserves_inventory_for_30_minutes(product):
    purchase = product.create()

    assert purchase["status"] == "pending"
    assert datetime.fromisoformat(purchase["paymentDeadline"]) == NOW + timedelta(minutes=30)
    assert product.count_reservations() == 1


def test_repeated_request_returns_the_first_purchase(product):
    first = product.post(idempotency_key="key")

    second = product.post(idempotency_key="key")

    assert second.json() == first.json()
    assert product.count_reservations() == 1


def test_double_tap_creates_one_order(db, app, auth_headers, run_async):
    create_ticket_sale(db)
    request = ({**auth_headers, "Idempotency-Key": "key"}, build_order_body())

    responses = run_async(post_concurrently, app, "/orders", [request] * 5)

    assert len({response.raise_for_status().json()["id"] for response in responses}) == 1
    assert get_reserved_count(db) == 2


def test_idempotency_key_with_another_body_is_refused(db, visitor):
    create_ticket_sale(db)
    visitor.create_order(idempotency_key="key")

    response = visitor.post_order(idempotency_key="key", lines=[build_line(qty=3)])

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


def test_changed_price_returns_the_new_total_and_reserves_nothing(product):
    response = product.post(expectedTotalCents=1)

    assert (response.status_code, response.json()["code"]) == (409, "price_changed")
    assert product.count_reservations() == 0
    assert product.post(expectedTotalCents=response.json()["totalCents"]).status_code == 201


def test_pending_limit_counts_orders_and_stays_together(db, visitor, order):
    create_room_sale(db)
    visitor.create_booking()
    visitor.create_booking()

    response = visitor.post_order()

    assert (response.status_code, response.json()["code"]) == (409, "too_many_pending_purchases")


def test_pending_limit_holds_for_concurrent_requests(db, app, auth_headers, run_async):
    create_ticket_sale(db)
    requests = [({**auth_headers, "Idempotency-Key": key}, build_order_body()) for key in "abcdefg"]

    responses = run_async(post_concurrently, app, "/orders", requests)

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 4


def test_cancelling_a_pending_purchase_releases_its_inventory(visitor, product):
    purchase = visitor.cancel(product.create()).json()

    assert (purchase["failureReason"], purchase["paymentUrl"]) == ("cancelled", None)
    assert product.count_reservations() == 0


def test_cancelling_twice_refunds_once(visitor, product, gateway, run_payment_jobs):
    purchase = visitor.pay(product.create())

    visitor.cancel(purchase)
    cancelled = visitor.cancel(purchase).json()
    run_payment_jobs()

    assert cancelled["status"] == product.refunded_status
    assert cancelled["refundedCents"] == purchase["totalCents"]
    assert gateway.refunded_references == {purchase["paymentRef"]}
    assert product.count_reservations() == 0


def test_retry_after_a_decline_reserves_again_with_a_new_attempt(visitor, product):
    purchase = visitor.decline(product.create())

    retried = visitor.retry(purchase).json()

    assert (retried["status"], retried["failureReason"]) == ("pending", None)
    assert retried["paymentRef"] != purchase["paymentRef"]
    assert product.count_reservations() == 1


def test_retry_never_extends_a_live_reservation(visitor, order, clock):
    clock.advance(minutes=29)

    assert visitor.retry(order).json() == order


def test_retry_of_an_overdue_purchase_holds_its_inventory_once(visitor, product, clock):
    purchase = product.create()
    clock.advance(minutes=30)

    retried = visitor.retry(purchase).json()

    assert retried["paymentDeadline"] > purchase["paymentDeadline"]
    assert product.count_reservations() == 1


def test_retry_is_refused_once_sold_out(visitor, product):
    purchase = visitor.decline(product.create())
    product.create()

    response = visitor.retry(purchase)

    assert response.json()["code"] == "sold_out"
    assert visitor.reload(purchase) == purchase


def test_retry_rechecks_the_date(visitor, product, clock):
    purchase = visitor.decline(product.create())
    clock.set_local("12:00", VISIT_DATE + timedelta(days=1))

    assert visitor.retry(purchase).json()["code"] == "date_in_past"


def test_retry_rechecks_the_expected_total(db, visitor, order):
    visitor.decline(order)
    set_adult_price(db, 6000)

    response = visitor.retry(order, {"expectedTotalCents": 10_000})

    assert (response.json()["code"], response.json()["totalCents"]) == ("price_changed", 12_000)


def test_retry_keeps_the_selection_at_the_current_price(db, visitor, order):
    visitor.decline(order)
    set_adult_price(db, 6000)

    visitor.retry(order)

    assert visitor.reload(order)["lines"] == [{**build_line(), "unitCents": 6000}]


def test_retry_rechecks_the_pending_limit(visitor, order):
    visitor.decline(order)
    for _ in range(3):
        visitor.create_order()

    assert visitor.retry(order).json()["code"] == "too_many_pending_purchases"


def test_paid_order_cannot_be_retried(visitor, order):
    visitor.pay(order)

    assert visitor.retry(order).json()["code"] == "not_retryable"


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/cancel"), ("POST", "/payment-attempts")]
)
def test_purchase_of_another_user_is_not_found(db, settings, client, product, method, suffix):
    path = get_path(product.create()) + suffix

    response = client.request(method, path, headers=create_auth_headers(db, settings))

    assert response.status_code == 404
