"""Each factory commits one valid record; keyword arguments override its fields.

POIs default to the park PARK_ID and room types to the hotel HOTEL_ID, created when missing.
"""

from datetime import time, timedelta

from marvento.catalogue import models
from marvento.clock import list_dates
from tests.factories.base import save
from tests.fake_clock import NOW, TODAY

PARK_ID = "main-park"
HOTEL_ID = "harbour-hotel"


def create_record(db, model, defaults, overrides):
    return save(db, model(**{"updated_at": NOW, **defaults, **overrides}))


def create_resort(db, **overrides):
    defaults = {
        "id": models.RESORT_ID,
        "name": "Marvento Resort",
        "phone": "+34 977 000 000",
        "email": "hello@marvento.example",
        "address": {"es": "Avenida del Viento, 1"},
    }
    return create_record(db, models.Resort, defaults, overrides)


def create_park(db, open_dates=None, **overrides):
    """The park opens on `open_dates`: by default from yesterday to 40 days ahead."""
    defaults = {
        "id": PARK_ID,
        "name": {"es": "Parque Principal", "en": "Main Park"},
        "kind": "theme",
        "description": {"es": "Un parque."},
        "open_time": time(10),
        "close_time": time(23),
        "center_lat": 41.1,
        "center_lng": 1.1,
        "entrance_lat": 41.098,
        "entrance_lng": 1.1,
    }
    park = create_record(db, models.Park, defaults, overrides)
    if open_dates is None:
        open_dates = list_dates(TODAY - timedelta(days=1), TODAY + timedelta(days=40))
    hours = {"open_time": park.open_time, "close_time": park.close_time}
    db.add_all([models.ParkDay(park_id=park.id, date=day, **hours) for day in open_dates])
    db.commit()
    return park


def create_zone(db, **overrides):
    defaults = {"id": "old-port", "park_id": PARK_ID, "name": {"es": "Puerto Viejo"}}
    return create_record(db, models.Zone, defaults, overrides)


def create_hotel(db, **overrides):
    defaults = {
        "id": HOTEL_ID,
        "name": {"es": "Hotel del Puerto", "en": "Harbour Hotel"},
        "tagline": {"es": "Junto al mar"},
        "description": {"es": "Un hotel."},
        "stars": 4,
        "walk_minutes_to_gates": 5,
        "lat": 41.097,
        "lng": 1.102,
    }
    return create_record(db, models.Hotel, defaults, overrides)


def create_room_type(db, hotel_id=HOTEL_ID, **overrides):
    if db.get(models.Hotel, hotel_id) is None:
        create_hotel(db, id=hotel_id)
    defaults = {
        "id": "double-room",
        "hotel_id": hotel_id,
        "name": {"es": "Doble", "en": "Double"},
        "description": {"es": "Una habitación."},
        "max_adults": 2,
        "max_children": 2,
        "max_guests": 4,
        "size_square_metres": 28,
    }
    return create_record(db, models.RoomType, defaults, overrides)


def create_poi(db, **overrides):
    """A shop by default. Pass `hotel_id`, or `park_id=None`, for a POI outside the parks."""
    park_id = None if overrides.get("hotel_id") else overrides.get("park_id", PARK_ID)
    if park_id and db.get(models.Park, park_id) is None:
        create_park(db, id=park_id)
    defaults = {
        "id": "gift-shop",
        "type": "shop",
        "park_id": park_id,
        "name": {"es": "Tienda"},
        "description": {"es": "Un lugar."},
        "lat": 41.1,
        "lng": 1.1,
    }
    return create_record(db, models.Poi, defaults, overrides)


def create_attraction(db, **overrides):
    defaults = {
        "id": "coaster",
        "type": "attraction",
        "name": {"es": "Montaña rusa", "en": "Coaster"},
        "intensity": "thrill",
        "has_feed": True,
        "duration_minutes": 3,
        "typical_wait_minutes": 30,
    }
    return create_poi(db, **{**defaults, **overrides})


def create_show(db, **overrides):
    defaults = {
        "id": "circus",
        "type": "show",
        "name": {"es": "Circo", "en": "Circus"},
        "show_category": "acrobatics",
        "show_times": [time(11), time(15), time(19, 30)],
        "duration_minutes": 30,
    }
    return create_poi(db, **{**defaults, **overrides})


def create_restaurant(db, **overrides):
    defaults = {
        "id": "tavern",
        "type": "restaurant",
        "name": {"es": "La Taberna", "en": "The Tavern"},
        "cuisine": "seafood",
        "service_type": "table",
    }
    return create_poi(db, **{**defaults, **overrides})


def create_menu(db, **overrides):
    item = {
        "name": {"es": "Mejillones", "en": "Mussels"},
        "description": {"es": "Al vapor."},
        "price_cents": 1250,
        "allergens": ["molluscs"],
    }
    sections = [{"title": {"es": "Entrantes", "en": "Starters"}, "items": [item]}]
    return create_record(db, models.Menu, {"id": "tavern", "sections": sections}, overrides)


def create_photo(db, **overrides):
    defaults = {"id": "a1", "content": b"full", "thumbnail": b"small", "dominant_color": "#0a5bf0"}
    return save(db, models.Photo(**{**defaults, **overrides}))


def create_promotion(db, **overrides):
    promotion_id = overrides.get("id", "summer-offer")
    defaults = {
        "id": promotion_id,
        "title": {"es": "Oferta de verano"},
        "body": {"es": "Dos parques en un día."},
        "photo_id": create_photo(db, id=f"{promotion_id}-photo").id,
        "valid_from": TODAY,
        "valid_to": TODAY + timedelta(days=7),
        "target_type": "none",
    }
    return create_record(db, models.Promotion, defaults, overrides)
