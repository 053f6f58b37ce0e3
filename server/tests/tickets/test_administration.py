from datetime import timedelta

import pytest

from marvento.catalogue.editing import close_park
from marvento.payments.charges import apply_charge
from marvento.payments.errors import CapacityBelowSoldError
from marvento.payments.gateway import Charge
from marvento.tickets.administration import (
    cancel_affected_orders,
    list_affected_orders,
    set_park_capacity,
    set_ticket_prices,
)
from marvento.tickets.schemas import TicketPrices
from tests.factories.catalogue import PARK_ID
from tests.factories.sales import (
    SALE_DATES,
    VISIT_DATE,
    build_line,
    create_ticket_sale,
    get_reserved_count,
)
from tests.fake_clock import NOW
from tests.payments.concurrency import run_interleaved
from tests.payments.visitor import build_charge

NEW_PRICES = TicketPrices(adult_cents=6000, child_cents=5000, senior_cents=4500)


@pytest.fixture
def order(db, visitor):
    create_ticket_sale(db)
    return visitor.create_order()


def test_new_prices_apply_to_new_orders_only(visitor, order, call_service):
    call_service(set_ticket_prices, [PARK_ID], SALE_DATES, NEW_PRICES)

    assert visitor.create_order()["totalCents"] == 12_000
    assert visitor.pay(order)["totalCents"] == 10_000


def test_capacity_can_drop_to_the_number_sold(visitor, order, call_service):
    call_service(set_park_capacity, PARK_ID, SALE_DATES, 2)

    assert visitor.post_order().json()["code"] == "sold_out"


def test_capacity_cannot_drop_below_the_number_sold(order, call_service):
    with pytest.raises(CapacityBelowSoldError) as error:
        call_service(set_park_capacity, PARK_ID, SALE_DATES, 1)

    assert error.value.sold_counts == {VISIT_DATE: 2}


def test_closure_affects_only_orders_for_that_park_and_date(db, visitor, order, call_service):
    create_ticket_sale(db, ["water-park"])
    visitor.create_order(lines=[build_line(park_ids=["water-park"])])
    visitor.create_order(visit_date=VISIT_DATE + timedelta(days=1))

    orders = call_service(list_affected_orders, PARK_ID, [VISIT_DATE])

    assert [str(item.id) for item in orders] == [order["id"]]


def test_closure_refunds_paid_orders_and_cancels_pending_ones(db, visitor, order, call_service):
    paid_order = visitor.pay(visitor.create_order())

    call_service(cancel_affected_orders, PARK_ID, [VISIT_DATE], NOW)

    assert [visitor.reload(item)["status"] for item in (order, paid_order)] == [
        "failed",
        "refunded",
    ]
    assert get_reserved_count(db) == 0


def test_late_success_racing_behind_a_closure_is_refunded(visitor, order, context, run_async):
    visitor.decline(order)
    charge = Charge.model_validate(build_charge(order))

    async def close_day(session):
        await close_park(session, PARK_ID, [VISIT_DATE])
        await cancel_affected_orders(session, PARK_ID, [VISIT_DATE], NOW)

    run_async(
        run_interleaved, context, close_day, lambda session: apply_charge(session, charge, NOW)
    )

    assert visitor.reload(order)["status"] == "refunded"


def test_closure_does_not_count_failed_orders(visitor, order, call_service):
    visitor.decline(visitor.create_order())

    assert call_service(cancel_affected_orders, PARK_ID, [VISIT_DATE], NOW) == 1
