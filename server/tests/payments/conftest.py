from collections.abc import Callable
from dataclasses import dataclass

import pytest

from tests.factories.sales import (
    build_line,
    create_room_sale,
    create_ticket_sale,
    get_reserved_count,
    get_reserved_room_count,
)


@dataclass
class Product:
    """One kind of purchase, with inventory for exactly one purchase."""

    post: Callable
    count_reservations: Callable[[], int]
    paid_status: str
    refunded_status: str

    def create(self):
        return self.post().raise_for_status().json()


@pytest.fixture(params=["tickets", "hotel"])
def product(request, db, visitor):
    if request.param == "tickets":
        create_ticket_sale(db, capacity=1)
        return Product(
            post=lambda **overrides: visitor.post_order(lines=[build_line(qty=1)], **overrides),
            count_reservations=lambda: get_reserved_count(db),
            paid_status="paid",
            refunded_status="refunded",
        )
    create_room_sale(db, room_count=1)
    return Product(
        post=visitor.post_booking,
        count_reservations=lambda: get_reserved_room_count(db),
        paid_status="confirmed",
        refunded_status="cancelled",
    )


@pytest.fixture
def order(db, visitor):
    """A pending order of two tickets."""
    create_ticket_sale(db)
    return visitor.create_order()
