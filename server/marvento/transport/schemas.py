from enum import StrEnum

from pydantic import Field

from marvento.schemas import ApiModel, Latitude, Longitude
from marvento.transport.models import TransportMode


class Origin(ApiModel):
    name: str
    country: str = Field(description="The country's name in the requested locale.")
    lat: float
    lng: float


class TransportQuery(ApiModel):
    lat: Latitude
    lng: Longitude
    party_size: int = Field(default=2, ge=1, le=12)
    has_car: bool = True


class RecommendationReason(StrEnum):
    ONLY_OPTION = "only_option"
    FASTEST = "fastest"
    BEST_VALUE = "best_value"
    BEST_WITHOUT_CAR = "best_without_car"


class TransportOption(ApiModel):
    mode: TransportMode
    hub_name: str
    distance_km: int
    duration_min: int = Field(description="An estimate, door to door.")
    notes: str
    parking_notes: str | None
    recommended: bool
    reason: RecommendationReason | None = Field(description="Set on the recommended option.")
