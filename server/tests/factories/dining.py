"""Table services and bookings of RESTAURANT_ID, which is created when missing."""

from datetime import time, timedelta
from uuid import uuid4

from marvento.catalogue.models import Poi
from marvento.clock import combine_local, get_service_date
from marvento.dining.models import TableBooking, TableService
from marvento.payments.references import generate_reference
from tests.factories.base import save
from tests.factories.catalogue import create_record, create_restaurant
from tests.fake_clock import NOW, TOMORROW

RESTAURANT_ID = "tavern"
SERVICE_ID = "tavern-lunch"
SITTING_MINUTES = 90


def get_slot_start(local_time="14:00", day=TOMORROW):
    return combine_local(day, time.fromisoformat(local_time))


def create_table_service(db, restaurant_id=RESTAURANT_ID, **overrides):
    """Lunch from 13:00 to 16:00, with 10 seats."""
    if db.get(Poi, restaurant_id) is None:
        create_restaurant(db, id=restaurant_id)
    defaults = {
        "id": SERVICE_ID,
        "restaurant_id": restaurant_id,
        "meal": "lunch",
        "open_time": time(13),
        "close_time": time(16),
        "seat_count": 10,
        "sitting_minutes": SITTING_MINUTES,
    }
    return create_record(db, TableService, defaults, overrides)


def create_table_booking(db, user=None, slot_start=None, service_id=SERVICE_ID, **overrides):
    """A table for 4 at 14:00 tomorrow, stored without the booking rules or a mail."""
    service = db.get(TableService, service_id) or create_table_service(db, id=service_id)
    slot_start = slot_start or get_slot_start()
    defaults = {
        "reference": generate_reference(),
        "user_id": user.id if user else None,
        "restaurant_id": service.restaurant_id,
        "service_id": service.id,
        "service_date": get_service_date(slot_start),
        "slot_start": slot_start,
        "slot_end": slot_start + timedelta(minutes=service.sitting_minutes),
        "party_size": 4,
        "guest_name": "Ana Puig",
        "notes": "",
        "idempotency_key": str(uuid4()),
        "request_hash": "",
        "created_at": NOW,
    }
    return save(db, TableBooking(**defaults | overrides))


def build_table_body(local_time="14:00", day=TOMORROW, **overrides):
    defaults = {
        "restaurantId": RESTAURANT_ID,
        "slotStart": get_slot_start(local_time, day).isoformat(),
        "partySize": 4,
        "guestName": "Ana Puig",
    }
    return defaults | overrides
