"""The rules for a transport connection, whether it comes from an import file or from staff."""

from typing import Annotated

from pydantic import Field, StringConstraints

from marvento.catalogue.inputs import RecordInput
from marvento.importing.fields import (
    Cents,
    OptionalTranslatedText,
    TranslatedLongText,
    TranslatedShortText,
)
from marvento.schemas import Latitude, Longitude, Slug
from marvento.transport.models import TransportMode

CountryCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{2}$")
]


class TransportConnectionInput(RecordInput):
    id: Slug
    mode: TransportMode
    hub_name: TranslatedShortText
    lat: Latitude
    lng: Longitude
    distance_km: int = Field(ge=0, le=5000)
    duration_minutes: int = Field(ge=1, le=3000)
    fare_cents: Cents
    catchment_km: int = Field(ge=1, le=25_000)
    countries: list[CountryCode] = Field(default=[], max_length=250)
    notes: TranslatedLongText
    parking_notes: OptionalTranslatedText = Field(default={})
