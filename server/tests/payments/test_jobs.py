import pytest
from sqlmodel import select

from dev.payment_gateway.cards import DROPPED_WEBHOOK_CARD
from marvento.jobs import JOBS
from marvento.payments import reconciliation
from marvento.payments.models import PaymentAttempt
from marvento.payments.refunds import count_stuck_refunds, send_outbox_refunds
from tests.factories.sales import get_reserved_count
from tests.payments.visitor import read_hidden_fields


def pay_without_returning(visitor, order):
    """The card is charged, but the webhook is lost and the browser never comes back."""
    fields = read_hidden_fields(visitor.client.get(order["paymentUrl"]))
    visitor.post_card_form({**fields, "card_number": DROPPED_WEBHOOK_CARD})


def test_payment_jobs_are_scheduled():
    assert {reconciliation.reconcile_payments, send_outbox_refunds} <= {job.run for job in JOBS}


def test_purchase_is_still_pending_before_30_minutes(visitor, order, clock, run_payment_jobs):
    clock.advance(minutes=29, seconds=59)

    run_payment_jobs()

    assert visitor.reload(order)["status"] == "pending"


def test_purchase_without_a_result_expires(visitor, product, clock, run_payment_jobs):
    purchase = product.create()
    clock.advance(minutes=30)

    run_payment_jobs()

    purchase = visitor.reload(purchase)
    assert (purchase["status"], purchase["failureReason"]) == ("failed", "expired")
    assert product.count_reservations() == 0


def test_one_run_expires_the_whole_backlog_after_downtime(
    db, visitor, order, clock, run_payment_jobs, monkeypatch
):
    monkeypatch.setattr(reconciliation, "BATCH_SIZE", 2)
    visitor.create_order()
    visitor.create_order()
    clock.advance(days=2)

    run_payment_jobs()

    assert get_reserved_count(db) == 0


def test_earlier_attempt_does_not_expire_a_retry(visitor, order, clock, run_payment_jobs):
    clock.advance(minutes=31)
    visitor.retry(order)

    run_payment_jobs()

    assert visitor.reload(order)["status"] == "pending"


def test_lost_webhook_is_recovered_before_the_order_fails(visitor, order, clock, run_payment_jobs):
    pay_without_returning(visitor, order)
    clock.advance(minutes=30)

    run_payment_jobs()

    assert visitor.reload(order)["status"] == "paid"


def test_lost_webhook_is_recovered_a_minute_after_the_result_page(
    visitor, order, clock, run_payment_jobs
):
    visitor.submit_card(order, DROPPED_WEBHOOK_CARD)
    clock.advance(minutes=1)

    run_payment_jobs()

    assert visitor.reload(order)["status"] == "paid"


def test_unreachable_gateway_releases_the_inventory(db, order, gateway, clock, run_payment_jobs):
    gateway.is_available = False
    clock.advance(minutes=30)

    run_payment_jobs()

    assert get_reserved_count(db) == 0


@pytest.fixture
def unconfirmed_order(order, gateway, clock, run_payment_jobs):
    gateway.is_available = False
    clock.advance(minutes=30)
    run_payment_jobs()
    gateway.is_available = True
    return order


def test_order_that_expires_during_a_gateway_outage_is_unconfirmed(visitor, unconfirmed_order):
    assert visitor.reload(unconfirmed_order)["failureReason"] == "unconfirmed"


def test_unconfirmed_order_becomes_expired_when_the_gateway_has_no_charge(
    visitor, unconfirmed_order, clock, run_payment_jobs
):
    clock.advance(minutes=1)

    run_payment_jobs()

    assert visitor.reload(unconfirmed_order)["failureReason"] == "expired"


def test_unreachable_gateway_is_asked_until_it_answers(
    visitor, order, gateway, clock, run_payment_jobs
):
    pay_without_returning(visitor, order)
    gateway.is_available = False
    clock.advance(hours=3)
    run_payment_jobs()

    gateway.is_available = True
    clock.advance(minutes=1)
    run_payment_jobs()

    assert visitor.reload(order)["status"] == "paid"


def test_unpaid_attempt_is_dropped_after_the_grace_period(db, order, clock, run_payment_jobs):
    clock.advance(minutes=35)

    run_payment_jobs()

    assert db.exec(select(PaymentAttempt.next_check_at)).all() == [None]


def test_refund_is_retried_until_the_gateway_accepts_it(
    visitor, order, gateway, clock, run_payment_jobs
):
    visitor.cancel(visitor.pay(order))
    gateway.is_available = False
    run_payment_jobs()

    gateway.is_available = True
    clock.advance(seconds=15)
    run_payment_jobs()

    assert gateway.refunded_references == {order["paymentRef"]}


def test_failed_refund_counts_as_stuck(visitor, order, gateway, call_service, run_payment_jobs):
    visitor.cancel(visitor.pay(order))
    gateway.is_available = False

    run_payment_jobs()

    assert call_service(count_stuck_refunds) == 1


def test_confirmation_is_retried_until_smtp_accepts_it(
    visitor, order, mailer, clock, run_payment_jobs
):
    mailer.is_available = False
    visitor.pay(order)
    run_payment_jobs()

    mailer.is_available = True
    clock.advance(minutes=1)
    run_payment_jobs()

    assert len(mailer.sent_mails) == 1
