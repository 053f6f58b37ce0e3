from enum import StrEnum

from sqlalchemy import ARRAY, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from marvento.catalogue.models import EditableRecord
from marvento.i18n import TranslatedText
from marvento.tables import create_enum_type


class TransportMode(StrEnum):
    CAR = "car"
    TRAIN = "train"
    BUS = "bus"
    PLANE = "plane"


class TransportConnection(EditableRecord, table=True):
    """The journey from a hub to the gates.

    The hub is the station where a train or bus is boarded, the airport where a plane lands, or
    the car park.
    """

    __tablename__ = "transport_connections"

    mode: TransportMode = Field(sa_type=create_enum_type(TransportMode))
    hub_name: TranslatedText = Field(sa_type=JSONB)
    lat: float
    lng: float
    # From the hub to the gates, changes included.
    distance_km: int
    duration_minutes: int
    # Per person and one way; for the car, a day's parking. It only weighs the recommendation.
    fare_cents: int
    # The furthest origin that would use this hub.
    catchment_km: int
    # ISO 3166 codes of the origins that it serves; empty serves all.
    countries: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    notes: TranslatedText = Field(sa_type=JSONB)
    parking_notes: TranslatedText = Field(default_factory=dict, sa_type=JSONB)
