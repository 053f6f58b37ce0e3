"""The upcoming bookings that a change to the catalogue leaves without what was booked."""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum, auto

from fastapi import Request
from sqlalchemy import ColumnElement, and_, any_, literal
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import EditableRecord, Hotel, Park, Poi, RoomType
from marvento.clock import get_service_date
from marvento.dining import administration as dining_administration
from marvento.dining import service as dining_service
from marvento.dining.locks import lock_bookings
from marvento.dining.models import TableBooking, TableBookingStatus, TableService
from marvento.dining.table_services import is_served_by
from marvento.hotels import service as hotel_service
from marvento.hotels.models import HotelBooking
from marvento.payments.locks import lock_purchases
from marvento.payments.models import FailureReason, Purchase, PurchaseStatus
from marvento.payments.transitions import cancel_purchases
from marvento.staff.formatting import format_count
from marvento.tickets.administration import AFFECTED_STATUSES
from marvento.tickets.models import TicketOrder
from marvento.tickets.service import list_orders

Condition = ColumnElement[bool]

IS_CANCELLABLE = col(Purchase.status).in_(AFFECTED_STATUSES)
IS_CONFIRMED_TABLE = col(TableBooking.status) == TableBookingStatus.CONFIRMED


class BookingAction(StrEnum):
    CANCEL = auto()
    KEEP = auto()


async def read_booking_action(request: Request) -> BookingAction | None:
    """Return what the user chose for the affected bookings, or None before they were shown."""
    value = (await request.form()).get("booking_action", request.query_params.get("booking_action"))
    return next((action for action in BookingAction if action == value), None)


@dataclass(frozen=True)
class AffectedBookings:
    orders: list[TicketOrder] = field(default_factory=list)
    stays: list[HotelBooking] = field(default_factory=list)
    tables: list[TableBooking] = field(default_factory=list)

    def __bool__(self) -> bool:
        return bool(self.orders or self.stays or self.tables)

    @property
    def purchases(self) -> list[Purchase]:
        return [order.purchase for order in self.orders] + [stay.purchase for stay in self.stays]

    @property
    def refund_cents(self) -> int:
        return sum(
            item.total_cents for item in self.purchases if item.status == PurchaseStatus.PAID
        )

    def format_counts(self) -> str:
        """Return text such as "2 stays and 1 table"."""
        counts = {
            "ticket order": len(self.orders),
            "stay": len(self.stays),
            "table": len(self.tables),
        }
        return " and ".join(format_count(count, noun) for noun, count in counts.items() if count)

    def format_action(self, action: BookingAction | None) -> str:
        """Return the clause that ends the change's description in the change log."""
        verb = "cancelling" if action is BookingAction.CANCEL else "keeping"
        return f", {verb} {self.format_counts()}" if self else ""


async def cancel_bookings(session: AsyncSession, bookings: AffectedBookings, now: datetime) -> None:
    """Cancel as the resort, with refunds and mail. Skips used and cancelled bookings."""
    if purchase_ids := [purchase.id for purchase in bookings.purchases]:
        purchases = await lock_purchases(session, col(Purchase.id) == any_(literal(purchase_ids)))
        await cancel_purchases(session, purchases, FailureReason.CANCELLED_BY_RESORT, now)
    is_listed = col(TableBooking.id).in_([table.id for table in bookings.tables])
    for table in await lock_bookings(session, is_listed, IS_CONFIRMED_TABLE):
        await dining_administration.cancel_booking(session, table.id)


async def load_record_bookings(
    session: AsyncSession, record: EditableRecord, now: datetime
) -> AffectedBookings:
    """Return the upcoming bookings that archiving `record` affects."""
    match record:
        case Park():
            return AffectedBookings(
                orders=await _list_upcoming_orders(session, now, record.id),
                tables=await list_upcoming_tables(session, now, col(Poi.park_id) == record.id),
            )
        case Hotel():
            is_in_hotel = col(HotelBooking.hotel_id) == record.id
            return AffectedBookings(
                stays=await list_unfinished_stays(session, now, is_in_hotel),
                tables=await list_upcoming_tables(session, now, col(Poi.hotel_id) == record.id),
            )
        case RoomType():
            is_of_room_type = col(HotelBooking.room_type_id) == record.id
            return AffectedBookings(
                stays=await list_unfinished_stays(session, now, is_of_room_type)
            )
        case Poi():
            is_restaurant = col(Poi.id) == record.id
            return AffectedBookings(tables=await list_upcoming_tables(session, now, is_restaurant))
        case TableService():
            tables = await list_upcoming_tables(session, now, col(Poi.id) == record.restaurant_id)
            return AffectedBookings(tables=[item for item in tables if is_served_by(item, record)])
        case _:
            return AffectedBookings()


async def list_upcoming_tables(
    session: AsyncSession, now: datetime, restaurants: Condition
) -> list[TableBooking]:
    """`restaurants` is a condition on `Poi`."""
    return list(
        await dining_service.list_bookings(session, match_upcoming_tables(now, restaurants))
    )


def match_upcoming_tables(now: datetime, restaurants: Condition) -> Condition:
    return and_(
        IS_CONFIRMED_TABLE,
        col(TableBooking.restaurant_id).in_(select(Poi.id).where(restaurants)),
        # Implied by `slot_start`, but lets the query use the index on `service_date`.
        col(TableBooking.service_date) >= get_service_date(now),
        col(TableBooking.slot_start) > now,
    )


async def list_unfinished_stays(
    session: AsyncSession, now: datetime, condition: Condition
) -> list[HotelBooking]:
    is_unfinished = col(HotelBooking.check_out) > get_service_date(now)
    return list(
        await hotel_service.list_bookings(session, IS_CANCELLABLE, is_unfinished, condition)
    )


async def _list_upcoming_orders(
    session: AsyncSession, now: datetime, park_id: str
) -> list[TicketOrder]:
    is_upcoming = col(TicketOrder.visit_date) >= get_service_date(now)
    is_for_park = literal(park_id) == any_(col(TicketOrder.park_ids))
    return list(await list_orders(session, IS_CANCELLABLE, is_upcoming, is_for_park))
