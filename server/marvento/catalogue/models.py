"""Catalogue tables. Dates and times are the resort's wall-clock values."""

import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, String, Time
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field
from typing_extensions import TypedDict

from marvento.catalogue.enums import (
    Allergen,
    Amenity,
    Cuisine,
    DietaryOption,
    Intensity,
    ParkKind,
    PoiType,
    PromotionTargetType,
    ServiceKind,
    ServiceType,
    ShopCategory,
    ShowCategory,
)
from marvento.i18n import TranslatedText
from marvento.tables import TableModel, create_enum_type

CATALOGUE_TOPIC = "catalogue"
RESORT_ID = "resort"


class EditableRecord(TableModel):
    """A record that staff edit through `catalogue.editing`, and archive instead of deleting."""

    id: str = Field(primary_key=True)
    sort_order: int = 0
    is_archived: bool = False
    version: int = 1
    updated_at: dt.datetime


class Resort(EditableRecord, table=True):
    """A single row, with the id RESORT_ID."""

    __tablename__ = "resorts"

    name: str
    phone: str
    email: str
    address: TranslatedText = Field(sa_type=JSONB)
    lost_child_poi_id: str | None = Field(default=None, foreign_key="pois.id")
    first_aid_poi_id: str | None = Field(default=None, foreign_key="pois.id")


class Park(EditableRecord, table=True):
    __tablename__ = "parks"

    name: TranslatedText = Field(sa_type=JSONB)
    kind: ParkKind = Field(sa_type=create_enum_type(ParkKind))
    description: TranslatedText = Field(sa_type=JSONB)
    photo_ids: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    # The usual hours. `ParkDay` decides whether and when the park opens on a date.
    open_time: dt.time
    close_time: dt.time
    center_lat: float
    center_lng: float
    entrance_lat: float
    entrance_lng: float


class ParkDay(TableModel, table=True):
    """The park is open on `date`; a date without a row is closed."""

    __tablename__ = "park_days"

    park_id: str = Field(foreign_key="parks.id", primary_key=True)
    date: dt.date = Field(primary_key=True, index=True)
    open_time: dt.time
    close_time: dt.time


class Zone(EditableRecord, table=True):
    __tablename__ = "zones"

    park_id: str = Field(foreign_key="parks.id")
    name: TranslatedText = Field(sa_type=JSONB)


class Hotel(EditableRecord, table=True):
    __tablename__ = "hotels"
    __table_args__ = (CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),)

    name: TranslatedText = Field(sa_type=JSONB)
    tagline: TranslatedText = Field(sa_type=JSONB)
    description: TranslatedText = Field(sa_type=JSONB)
    stars: int
    amenities: list[Amenity] = Field(default_factory=list, sa_type=ARRAY(create_enum_type(Amenity)))
    photo_ids: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    walk_minutes_to_gates: int
    lat: float
    lng: float


class RoomType(EditableRecord, table=True):
    __tablename__ = "room_types"

    hotel_id: str = Field(foreign_key="hotels.id", index=True)
    name: TranslatedText = Field(sa_type=JSONB)
    description: TranslatedText = Field(sa_type=JSONB)
    photo_ids: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    max_adults: int
    max_children: int
    max_guests: int
    size_square_metres: int


class Poi(EditableRecord, table=True):
    __tablename__ = "pois"
    __table_args__ = (
        CheckConstraint("park_id IS NULL OR hotel_id IS NULL", name="park_or_hotel"),
        CheckConstraint("(open_time IS NULL) = (close_time IS NULL)", name="complete_hours"),
    )

    type: PoiType = Field(sa_type=create_enum_type(PoiType))
    park_id: str | None = Field(default=None, foreign_key="parks.id")
    zone_id: str | None = Field(default=None, foreign_key="zones.id")
    hotel_id: str | None = Field(default=None, foreign_key="hotels.id")
    name: TranslatedText = Field(sa_type=JSONB)
    description: TranslatedText = Field(sa_type=JSONB)
    photo_ids: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    lat: float
    lng: float
    # None follows the park's hours; outside a park it means always open.
    open_time: dt.time | None = None
    close_time: dt.time | None = None
    is_headline: bool = False
    is_step_free: bool = False
    is_indoor: bool = False
    is_good_with_children: bool = False
    has_feed: bool = False
    intensity: Intensity | None = Field(default=None, sa_type=create_enum_type(Intensity))
    min_height_cm: int | None = None
    min_height_alone_cm: int | None = None
    max_height_cm: int | None = None
    duration_minutes: int | None = None
    typical_wait_minutes: int | None = None
    show_category: ShowCategory | None = Field(default=None, sa_type=create_enum_type(ShowCategory))
    show_times: list[dt.time] = Field(default_factory=list, sa_type=ARRAY(Time))
    shop_category: ShopCategory | None = Field(default=None, sa_type=create_enum_type(ShopCategory))
    cuisine: Cuisine | None = Field(default=None, sa_type=create_enum_type(Cuisine))
    service_type: ServiceType | None = Field(default=None, sa_type=create_enum_type(ServiceType))
    dietary_options: list[DietaryOption] = Field(
        default_factory=list, sa_type=ARRAY(create_enum_type(DietaryOption))
    )
    service_kind: ServiceKind | None = Field(default=None, sa_type=create_enum_type(ServiceKind))

    @property
    def table_service(self) -> bool:
        return self.service_type == ServiceType.TABLE


class StoredMenuItem(TypedDict):
    name: TranslatedText
    description: TranslatedText
    price_cents: int
    allergens: list[Allergen]


class StoredMenuSection(TypedDict):
    title: TranslatedText
    items: list[StoredMenuItem]


class Menu(EditableRecord, table=True):
    __tablename__ = "menus"

    id: str = Field(primary_key=True, foreign_key="pois.id", description="The restaurant's id.")
    sections: list[StoredMenuSection] = Field(sa_type=JSONB)


class Promotion(EditableRecord, table=True):
    __tablename__ = "promotions"
    __table_args__ = (CheckConstraint("valid_from <= valid_to", name="date_order"),)

    title: TranslatedText = Field(sa_type=JSONB)
    body: TranslatedText = Field(sa_type=JSONB)
    photo_id: str = Field(foreign_key="photos.id")
    valid_from: dt.date
    valid_to: dt.date
    target_type: PromotionTargetType = Field(sa_type=create_enum_type(PromotionTargetType))
    target_id: str | None = None


class Notice(TableModel, table=True):
    """A short-lived announcement for one park or, without `park_id`, the whole resort."""

    __tablename__ = "notices"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    park_id: str | None = Field(default=None, foreign_key="parks.id")
    text: TranslatedText = Field(sa_type=JSONB)
    created_at: dt.datetime
    expires_at: dt.datetime


class Photo(TableModel, table=True):
    """Immutable: `id` is a hash of the uploaded content."""

    __tablename__ = "photos"

    id: str = Field(primary_key=True)
    content: bytes
    thumbnail: bytes
    dominant_color: str
    # When `photo_cleanup` first found that no record refers to the photo.
    unused_since: dt.datetime | None = None
