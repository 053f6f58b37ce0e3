"""The response of `GET /catalogue`, in one language."""

import datetime as dt
from uuid import UUID

from pydantic import Field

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
from marvento.i18n import Locale
from marvento.schemas import ApiModel, LocalTime


class Resort(ApiModel):
    name: str
    phone: str
    email: str
    address: str
    lost_child_poi_id: str | None
    first_aid_poi_id: str | None


class ParkHours(ApiModel):
    """A `closeTime` at or before `openTime` is on the following date."""

    date: dt.date
    open_time: LocalTime
    close_time: LocalTime


class Park(ApiModel):
    id: str
    name: str
    kind: ParkKind
    description: str
    photos: list[str]
    open_time: LocalTime = Field(description="The usual time; `hours` has each date's.")
    close_time: LocalTime
    date_open: list[dt.date]
    hours: list[ParkHours] = Field(description="Open dates from the current service day on.")
    center_lat: float
    center_lng: float
    entrance_lat: float
    entrance_lng: float


class Zone(ApiModel):
    id: str
    park_id: str
    name: str


class Poi(ApiModel):
    id: str
    park_id: str | None
    hotel_id: str | None
    zone_id: str | None
    zone: str = Field(description="The name of the zone or hotel; empty outside both.")
    type: PoiType
    name: str
    description: str
    lat: float
    lng: float
    photos: list[str]
    open_time: LocalTime | None = Field(description="Null follows the park, or is always open.")
    close_time: LocalTime | None
    is_headline: bool
    is_step_free: bool
    is_indoor: bool
    is_good_with_children: bool
    has_feed: bool
    intensity: Intensity | None
    min_height_cm: int | None = Field(description="The lowest permitted height, with an adult.")
    min_height_alone_cm: int | None
    max_height_cm: int | None
    duration_minutes: int | None
    typical_wait_minutes: int | None
    show_category: ShowCategory | None
    show_times: list[LocalTime]
    shop_category: ShopCategory | None
    table_service: bool
    cuisine: Cuisine | None
    service_type: ServiceType | None
    dietary_options: list[DietaryOption]
    service_kind: ServiceKind | None
    updated_at: dt.datetime


class RoomType(ApiModel):
    id: str
    name: str
    description: str
    photos: list[str]
    max_adults: int
    max_children: int
    max_guests: int
    size_square_metres: int


class Hotel(ApiModel):
    id: str
    name: str
    tagline: str
    description: str
    stars: int
    amenities: list[Amenity]
    photos: list[str]
    lat: float
    lng: float
    walk_minutes_to_gates: int
    room_types: list[RoomType]
    from_price_cents: int | None = Field(default=None, description="The cheapest night on sale.")


class MenuItem(ApiModel):
    name: str
    description: str
    price_cents: int
    allergens: list[Allergen]


class MenuSection(ApiModel):
    title: str
    items: list[MenuItem]


class Menu(ApiModel):
    restaurant_id: str
    sections: list[MenuSection]


class Promotion(ApiModel):
    id: str
    title: str
    body: str
    image_url: str
    valid_from: dt.date
    valid_to: dt.date
    target_type: PromotionTargetType
    target_id: str | None


class Notice(ApiModel):
    id: UUID
    park_id: str | None
    text: str
    expires_at: dt.datetime


class Catalogue(ApiModel):
    locale: Locale
    resort: Resort
    parks: list[Park]
    zones: list[Zone]
    pois: list[Poi]
    hotels: list[Hotel]
    menus: list[Menu]
    promotions: list[Promotion]
    notices: list[Notice]
    photo_colors: dict[str, str] = Field(description="Dominant colour (#rrggbb) by photo path.")
