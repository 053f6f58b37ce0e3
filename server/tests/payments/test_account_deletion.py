from uuid import UUID

from sqlmodel import select

from marvento.hotels.models import HotelBooking
from marvento.payments.models import Purchase
from tests.factories.sales import VISIT_DATE, create_room_sale


def delete_account(visitor):
    visitor.client.delete("/account", headers=visitor.headers).raise_for_status()


def test_preview_lists_what_happens_to_each_purchase(db, client, visitor, order, clock):
    create_room_sale(db)
    visitor.pay(order)
    visitor.pay(visitor.create_booking(check_in=VISIT_DATE.replace(day=17)))
    visitor.create_booking(check_in=VISIT_DATE.replace(day=25))

    response = client.get("/account/deletion-preview", headers=visitor.headers)

    assert [(item["name"], item["outcome"], item["refundCents"]) for item in response.json()] == [
        ("Harbour Hotel", "kept", 0),
        ("Main Park", "refunded", 10_000),
        ("Harbour Hotel", "cancelled", 0),
    ]


def test_refundable_purchase_is_refunded(visitor, product, gateway, run_payment_jobs):
    purchase = visitor.pay(product.create())

    delete_account(visitor)
    run_payment_jobs()

    assert gateway.refunded_references == {purchase["paymentRef"]}
    assert product.count_reservations() == 0


def test_non_refundable_purchase_is_kept_anonymised(db, visitor, product, clock):
    purchase = visitor.pay(product.create())
    clock.set_local("12:00", VISIT_DATE)

    delete_account(visitor)

    row = db.get(Purchase, UUID(purchase["id"]))
    assert (row.user_id, row.status, row.total_cents) == (None, "paid", purchase["totalCents"])


def test_guest_name_is_erased(db, visitor):
    create_room_sale(db)
    visitor.pay(visitor.create_booking())

    delete_account(visitor)

    assert db.exec(select(HotelBooking.guest_name)).all() == [""]


def test_success_after_deletion_is_refunded(visitor, product, gateway, mailer, run_payment_jobs):
    purchase = product.create()
    delete_account(visitor)

    visitor.send_webhook(purchase).raise_for_status()
    run_payment_jobs()

    assert gateway.refunded_references == {purchase["paymentRef"]}
    assert (product.count_reservations(), mailer.sent_mails) == (0, [])
