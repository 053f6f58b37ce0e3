"""The rules for catalogue content, whether it comes from import files or from staff."""

from collections.abc import Iterator
from typing import Annotated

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
from marvento.importing.fields import (
    Cents,
    DateRange,
    ImportModel,
    OptionalTranslatedText,
    TimeOfDay,
    TranslatedLongText,
    TranslatedShortText,
)
from marvento.schemas import BoundedDate, ShortText, Slug

MAX_PHOTO_COUNT = 12

HeightCm = Annotated[int, Field(ge=50, le=250)]
Photos = Annotated[list[ShortText], Field(max_length=MAX_PHOTO_COUNT)]
FieldProblems = Iterator[tuple[str, str]]

REQUIRED_FIELDS_BY_TYPE = {
    PoiType.ATTRACTION: ("intensity",),
    PoiType.SHOW: ("show_category",),
    PoiType.RESTAURANT: ("cuisine", "service_type"),
    PoiType.SHOP: ("shop_category",),
    PoiType.SERVICE: ("service_kind",),
}
TYPE_BY_EXCLUSIVE_FIELD = {
    **{name: poi_type for poi_type, names in REQUIRED_FIELDS_BY_TYPE.items() for name in names},
    "show_times": PoiType.SHOW,
    "dietary_options": PoiType.RESTAURANT,
}


class RecordInput(ImportModel):
    def find_problems(self) -> FieldProblems:
        """Yield (field, message) for each broken rule that involves several fields."""
        yield from ()


class ResortInput(RecordInput):
    name: ShortText
    phone: ShortText
    email: ShortText
    address: TranslatedLongText
    lost_child_poi_id: Slug | None = None
    first_aid_poi_id: Slug | None = None


class ParkInput(RecordInput):
    id: Slug
    name: TranslatedShortText
    kind: ParkKind
    description: TranslatedLongText
    photos: Photos = []
    open_time: TimeOfDay
    close_time: TimeOfDay


class ZoneInput(RecordInput):
    id: Slug
    park_id: Slug
    name: TranslatedShortText


class RoomTypeInput(RecordInput):
    id: Slug
    name: TranslatedShortText
    description: TranslatedLongText
    photos: Photos = []
    max_adults: int = Field(ge=1, le=10)
    max_children: int = Field(ge=0, le=10)
    max_guests: int = Field(ge=1, le=20)
    size_square_metres: int = Field(ge=5, le=1000)

    def find_problems(self) -> FieldProblems:
        if not self.max_adults <= self.max_guests <= self.max_adults + self.max_children:
            yield "max_guests", "must be between max_adults and max_adults + max_children"


class HotelInput(RecordInput):
    id: Slug
    name: TranslatedShortText
    tagline: TranslatedShortText
    description: TranslatedLongText
    stars: int = Field(ge=1, le=5)
    amenities: list[Amenity] = []
    photos: Photos = []
    walk_minutes_to_gates: int = Field(ge=0, le=240)


class PoiInput(RecordInput):
    id: Slug
    type: PoiType
    park_id: Slug | None = None
    zone_id: Slug | None = None
    hotel_id: Slug | None = None
    name: TranslatedShortText
    description: TranslatedLongText
    photos: Photos = []
    open_time: TimeOfDay | None = None
    close_time: TimeOfDay | None = None
    is_headline: bool = False
    is_step_free: bool = False
    is_indoor: bool = False
    is_good_with_children: bool = False
    has_feed: bool = False
    intensity: Intensity | None = None
    min_height_cm: HeightCm | None = None
    min_height_alone_cm: HeightCm | None = None
    max_height_cm: HeightCm | None = None
    duration_minutes: int | None = Field(default=None, ge=1, le=600)
    typical_wait_minutes: int | None = Field(default=None, ge=0, le=600)
    show_category: ShowCategory | None = None
    show_times: list[TimeOfDay] = Field(default=[], max_length=100)
    shop_category: ShopCategory | None = None
    cuisine: Cuisine | None = None
    service_type: ServiceType | None = None
    dietary_options: list[DietaryOption] = []
    service_kind: ServiceKind | None = None

    def find_problems(self) -> FieldProblems:
        for name, poi_type in TYPE_BY_EXCLUSIVE_FIELD.items():
            if getattr(self, name) and self.type is not poi_type:
                yield name, f"applies only to type {poi_type}"
        for name in REQUIRED_FIELDS_BY_TYPE[self.type]:
            if getattr(self, name) is None:
                yield name, f"is required for type {self.type}"
        if self.park_id and self.hotel_id:
            yield "hotel_id", "cannot be combined with park_id"
        if (self.park_id is None) != (self.zone_id is None):
            yield "zone_id", "park_id and zone_id must be given together"
        if (self.open_time is None) != (self.close_time is None):
            yield "close_time", "open_time and close_time must be given together"
        if len(set(self.show_times)) < len(self.show_times):
            yield "show_times", "contains a time more than once"
        limits = (self.min_height_cm, self.min_height_alone_cm, self.max_height_cm)
        heights = [height for height in limits if height is not None]
        if heights != sorted(heights):
            yield "min_height_cm", "expected min_height_cm <= min_height_alone_cm <= max_height_cm"


class MenuItemInput(ImportModel):
    name: TranslatedShortText
    description: OptionalTranslatedText = {}
    price_cents: Cents
    allergens: list[Allergen] = []


class MenuSectionInput(ImportModel):
    title: TranslatedShortText
    items: list[MenuItemInput] = Field(min_length=1, max_length=100)


class MenuInput(RecordInput):
    restaurant_id: Slug
    sections: list[MenuSectionInput] = Field(min_length=1, max_length=30)


class PromotionInput(RecordInput):
    id: Slug
    title: TranslatedShortText
    body: TranslatedLongText
    photo: ShortText
    valid_from: BoundedDate | None = None
    valid_to: BoundedDate | None = None
    target_type: PromotionTargetType = PromotionTargetType.NONE
    target_id: Slug | None = None

    def find_problems(self) -> FieldProblems:
        if (self.valid_from is None) != (self.valid_to is None):
            yield "valid_to", "valid_from and valid_to must be given together"
        if self.valid_from and self.valid_to and self.valid_to < self.valid_from:
            yield "valid_to", "is before valid_from"
        if self.target_type is PromotionTargetType.NONE and self.target_id:
            yield "target_id", "requires a target_type"
        if self.target_type is PromotionTargetType.RESTAURANT and not self.target_id:
            yield "target_id", "is required for target_type restaurant"


class OpeningInput(DateRange):
    park_id: Slug
    open_time: TimeOfDay
    close_time: TimeOfDay
