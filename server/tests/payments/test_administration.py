from uuid import UUID

import pytest

from marvento.errors import ConflictError
from marvento.payments.administration import (
    refund_purchase,
    resend_confirmation,
    search_purchases,
)
from tests.factories.sales import VISIT_DATE
from tests.fake_clock import NOW


def test_staff_refund_ignores_the_cancellation_deadline(visitor, product, clock, call_service):
    purchase = visitor.pay(product.create())
    clock.set_local("16:00", VISIT_DATE)

    call_service(refund_purchase, UUID(purchase["id"]), clock.now())

    purchase = visitor.reload(purchase)
    assert purchase["status"] == product.refunded_status
    assert purchase["failureReason"] == "cancelled_by_resort"
    assert product.count_reservations() == 0


@pytest.mark.parametrize("service", [refund_purchase, resend_confirmation])
def test_unpaid_purchase_is_refused(order, call_service, service):
    with pytest.raises(ConflictError):
        call_service(service, UUID(order["id"]), NOW)


def test_resent_confirmation_equals_the_first(
    visitor, product, call_service, mailer, run_payment_jobs
):
    purchase = visitor.pay(product.create())

    call_service(resend_confirmation, UUID(purchase["id"]), NOW)
    run_payment_jobs()

    first_mail, second_mail = mailer.sent_mails
    assert second_mail == first_mail


def test_search_finds_a_reference_in_any_case_and_spacing(order, call_service):
    query = order["reference"].lower().replace("-", " ")

    assert [str(item.id) for item in call_service(search_purchases, query)] == [order["id"]]


def test_search_finds_an_email_address(order, user, call_service):
    query = f" {user.email.upper()} "

    assert [str(item.id) for item in call_service(search_purchases, query)] == [order["id"]]
