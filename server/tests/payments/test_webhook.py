import time
from datetime import timedelta
from uuid import UUID

from sqlmodel import select

from dev.payment_gateway.cards import REPEATED_WEBHOOK_CARD
from marvento.catalogue.editing import close_park
from marvento.payments.charges import apply_charge
from marvento.payments.gateway import Charge
from marvento.payments.locks import lock_purchase
from marvento.payments.transitions import expire_if_overdue
from marvento.tickets.models import Ticket
from tests.factories.catalogue import PARK_ID
from tests.factories.sales import VISIT_DATE, build_line, create_ticket_sale, get_reserved_count
from tests.fake_clock import NOW
from tests.payments.concurrency import run_interleaved
from tests.payments.visitor import build_charge

OVERDUE = NOW + timedelta(minutes=30)


def build_webhook_call(order):
    charge = Charge.model_validate(build_charge(order))
    return lambda session: apply_charge(session, charge, OVERDUE)


def build_expiry_call(order):
    async def expire_order(session):
        await expire_if_overdue(session, await lock_purchase(session, UUID(order["id"])), OVERDUE)

    return expire_order


def test_success_confirms_the_purchase(visitor, product):
    purchase = visitor.pay(product.create())

    assert (purchase["status"], purchase["paymentUrl"]) == (product.paid_status, None)
    assert product.count_reservations() == 1


def test_decline_fails_the_purchase_and_releases_its_inventory(visitor, product):
    purchase = visitor.decline(product.create())

    assert (purchase["status"], purchase["failureReason"]) == ("failed", "declined")
    assert purchase["canRetry"]
    assert product.count_reservations() == 0


def test_decline_issues_no_codes(db, visitor, order):
    assert visitor.decline(order)["tickets"] == []
    assert db.exec(select(Ticket)).all() == []


def test_repeated_webhook_confirms_once(visitor, order, mailer, gateway, run_payment_jobs):
    visitor.submit_card(order, REPEATED_WEBHOOK_CARD)
    run_payment_jobs()

    assert len(visitor.reload(order)["tickets"]) == 2
    assert len(mailer.sent_mails) == 1
    assert gateway.refunded_references == set()


def test_concurrent_webhooks_confirm_once(
    visitor, order, context, run_async, mailer, run_payment_jobs
):
    run_async(run_interleaved, context, build_webhook_call(order), build_webhook_call(order))
    run_payment_jobs()

    assert len(visitor.reload(order)["tickets"]) == 2
    assert len(mailer.sent_mails) == 1


def test_expiry_racing_behind_the_webhook_changes_nothing(db, visitor, order, context, run_async):
    run_async(run_interleaved, context, build_webhook_call(order), build_expiry_call(order))

    assert (visitor.reload(order)["status"], get_reserved_count(db)) == ("paid", 2)


def test_webhook_racing_behind_the_expiry_reserves_again(db, visitor, order, context, run_async):
    run_async(run_interleaved, context, build_expiry_call(order), build_webhook_call(order))

    assert (visitor.reload(order)["status"], get_reserved_count(db)) == ("paid", 2)


def test_decline_after_a_success_is_ignored(visitor, order):
    paid_order = visitor.pay(order)

    assert visitor.decline(order) == paid_order


def test_decline_of_an_earlier_attempt_keeps_the_retry_pending(visitor, order):
    visitor.decline(order)
    retried_order = visitor.retry(order).json()

    assert visitor.decline(order) == retried_order


def test_success_after_a_decline_is_paid_if_inventory_remains(visitor, product):
    purchase = visitor.pay(visitor.decline(product.create()))

    assert (purchase["status"], purchase["failureReason"]) == (product.paid_status, None)
    assert product.count_reservations() == 1


def test_success_after_expiry_is_paid_if_inventory_remains(visitor, order, clock, run_payment_jobs):
    clock.advance(minutes=30)
    run_payment_jobs()

    assert len(visitor.pay(order)["tickets"]) == 2


def test_late_success_is_refunded_once_sold_out(visitor, product, gateway, run_payment_jobs):
    purchase = visitor.decline(product.create())
    product.create()

    purchase = visitor.pay(purchase)
    run_payment_jobs()

    assert (purchase["status"], purchase["failureReason"]) == (product.refunded_status, "sold_out")
    assert gateway.refunded_references == {purchase["paymentRef"]}
    assert product.count_reservations() == 1


def test_late_success_reserves_no_park_if_one_is_sold_out(db, visitor):
    create_ticket_sale(db, ["water-park"], capacity=2)
    create_ticket_sale(db, [PARK_ID, "water-park"])
    order = visitor.create_order(lines=[build_line(park_ids=[PARK_ID, "water-park"])])
    visitor.decline(order)
    visitor.create_order(lines=[build_line(park_ids=["water-park"])])

    assert visitor.pay(order)["failureReason"] == "sold_out"
    assert get_reserved_count(db) == 0


def test_success_after_cancelling_is_refunded(visitor, order, gateway, run_payment_jobs):
    visitor.cancel(order)

    order = visitor.pay(order)
    run_payment_jobs()

    assert (order["status"], order["failureReason"]) == ("refunded", "cancelled")
    assert gateway.refunded_references == {order["paymentRef"]}


def test_success_for_a_day_closed_meanwhile_is_refunded(db, visitor, order, call_service):
    call_service(close_park, PARK_ID, [VISIT_DATE])

    order = visitor.pay(order)

    assert (order["status"], order["failureReason"]) == ("refunded", "date_unavailable")
    assert get_reserved_count(db) == 0


def test_success_for_a_past_date_is_refunded(visitor, product, clock):
    purchase = visitor.decline(product.create())
    clock.set_local("09:00", VISIT_DATE + timedelta(days=1))

    purchase = visitor.pay(purchase)

    assert purchase["failureReason"] == "date_unavailable"
    assert purchase["refundedCents"] == purchase["totalCents"]


def test_visitor_is_told_why_a_late_success_is_refunded(
    visitor, order, call_service, mailer, run_payment_jobs
):
    call_service(close_park, PARK_ID, [VISIT_DATE])

    visitor.pay(order)
    run_payment_jobs()

    [mail] = mailer.sent_mails
    assert "€100.00" in mail.subject
    assert "we can no longer welcome you on this date" in mail.text


def test_second_successful_attempt_is_refunded(visitor, order, gateway, run_payment_jobs):
    visitor.decline(order)
    retried_order = visitor.retry(order).json()
    paid_order = visitor.pay(order)

    final_order = visitor.pay(retried_order)
    run_payment_jobs()

    assert final_order == {**paid_order, "refundedCents": 10_000}
    assert gateway.refunded_references == {retried_order["paymentRef"]}


def test_bad_signature_changes_nothing(visitor, order):
    assert visitor.send_webhook(order, secret="another-secret").status_code == 401
    assert visitor.reload(order) == order


def test_old_timestamp_changes_nothing(visitor, order):
    assert visitor.send_webhook(order, timestamp=int(time.time()) - 301).status_code == 401
    assert visitor.reload(order) == order


def test_unsigned_webhook_is_rejected(client, order):
    assert client.post("/payments/webhook", json=build_charge(order)).status_code == 401


def test_signed_but_malformed_webhook_is_rejected(visitor, order):
    assert visitor.send_webhook(order, amountCents=10**30).status_code == 422


def test_wrong_amount_is_refunded_without_a_ticket(visitor, order, gateway, run_payment_jobs):
    order = visitor.pay(order, amountCents=100)
    run_payment_jobs()

    assert (order["status"], order["failureReason"]) == ("failed", "wrong_amount")
    assert (order["tickets"], order["refundedCents"]) == ([], 100)
    assert gateway.refunded_references == {order["paymentRef"]}


def test_wrong_currency_is_refunded(visitor, order):
    assert visitor.pay(order, currency="GBP")["failureReason"] == "wrong_amount"


def test_charge_with_an_unknown_reference_is_refunded(visitor, order, gateway, run_payment_jobs):
    for _ in range(2):
        visitor.send_webhook(order, reference="unknown").raise_for_status()
    run_payment_jobs()

    assert gateway.refunded_references == {"unknown"}
