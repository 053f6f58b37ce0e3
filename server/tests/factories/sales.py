"""Tickets and rooms on sale, and the request bodies that buy them."""

from datetime import timedelta

from marvento.catalogue.models import Park, RoomType
from marvento.clock import list_dates
from marvento.hotels.models import RoomNight
from marvento.tickets.models import ParkCapacity, TicketPrice, get_combination_key
from tests.factories.catalogue import HOTEL_ID, PARK_ID, create_park, create_room_type
from tests.fake_clock import TODAY

VISIT_DATE = TODAY + timedelta(days=5)
SALE_DATES = list_dates(TODAY, TODAY + timedelta(days=20))
ROOM_TYPE_ID = "double-room"


def create_ticket_sale(db, park_ids=(PARK_ID,), capacity=100, adult_cents=5000):
    """Price the combination `park_ids` on SALE_DATES. Missing parks are created with `capacity`."""
    for park_id in park_ids:
        if db.get(Park, park_id) is None:
            create_park(db, id=park_id)
        if db.get(ParkCapacity, (park_id, TODAY)) is None:
            db.add_all(ParkCapacity(park_id=park_id, date=d, capacity=capacity) for d in SALE_DATES)
    prices = {"adult_cents": adult_cents, "child_cents": 4000, "senior_cents": 3500}
    key = get_combination_key(park_ids)
    db.add_all(TicketPrice(combination_key=key, date=day, **prices) for day in SALE_DATES)
    db.commit()


def create_room_sale(db, room_type_id=ROOM_TYPE_ID, room_count=5, price_cents=10_000, **overrides):
    """Put a room type on sale on SALE_DATES. A missing one is created with `overrides`."""
    if db.get(RoomType, room_type_id) is None:
        create_room_type(db, id=room_type_id, **overrides)
    values = {"room_type_id": room_type_id, "price_cents": price_cents, "room_count": room_count}
    db.add_all(RoomNight(date=day, **values) for day in SALE_DATES)
    db.commit()


def build_line(qty=2, ticket_type="adult", park_ids=(PARK_ID,)):
    return {"parkIds": list(park_ids), "ticketType": ticket_type, "qty": qty}


def build_order_body(visit_date=VISIT_DATE, lines=None, **overrides):
    """Two adults: 10,000 cents at the default price."""
    return {"visitDate": str(visit_date), "lines": lines or [build_line()], **overrides}


def build_search(check_in=VISIT_DATE, night_count=2, **overrides):
    return {
        "hotelId": HOTEL_ID,
        "checkIn": str(check_in),
        "checkOut": str(check_in + timedelta(days=night_count)),
        "adults": 2,
        "children": 0,
        **overrides,
    }


def build_booking_body(**overrides):
    """Two nights: 20,000 cents at the default price."""
    return build_search(**{"roomType": ROOM_TYPE_ID, "guestName": "Núria Puig", **overrides})


def get_reserved_count(db, park_id=PARK_ID, day=VISIT_DATE):
    return db.get(ParkCapacity, (park_id, day), populate_existing=True).reserved_count


def get_reserved_room_count(db, day=VISIT_DATE):
    return db.get(RoomNight, (ROOM_TYPE_ID, day), populate_existing=True).reserved_count
