"""The connections from which the app's Getting here screen builds its journeys."""

from typing import ClassVar

from marvento.staff.catalogue import fields
from marvento.staff.catalogue.fields import DEGREES, INTEGER, ParsedField
from marvento.staff.catalogue.records.entity import Entity, FieldGroups, RecordForm
from marvento.staff.catalogue.references import References
from marvento.staff.formatting import format_label, translate_to_english
from marvento.transport.inputs import TransportConnectionInput
from marvento.transport.models import TransportConnection, TransportMode


class ConnectionForm(RecordForm):
    groups: ClassVar[FieldGroups] = {
        "Starting point": ("hub_name", "mode", "lat", "lng"),
        "Journey to the gates": ("distance_km", "duration_minutes", "fare_cents"),
        "Who it is offered to": ("catchment_km", "countries"),
        "Advice": ("notes", "parking_notes"),
    }

    hub_name = fields.create_short_text_field("Station, airport or car park")
    mode = fields.create_enum_field("Transport", TransportMode)
    lat = ParsedField("Latitude", DEGREES)
    lng = ParsedField("Longitude", DEGREES)
    distance_km = ParsedField("Distance", INTEGER, description="Kilometres.")
    duration_minutes = ParsedField("Duration", INTEGER, description="Minutes, changes included.")
    fare_cents = ParsedField(
        "Fare", fields.MONEY, description="Euros per person, or a day’s parking."
    )
    catchment_km = ParsedField(
        "Visitors within", INTEGER, description="Kilometres from the starting point."
    )
    countries = ParsedField(
        "From these countries", fields.COUNTRIES, description="As ES, FR. Leave empty for all."
    )
    notes = fields.create_long_text_field("Directions")
    parking_notes = fields.create_long_text_field("Parking", is_required=False)


def summarize_connection(connection: TransportConnection, _: References) -> str:
    return f"{format_label(connection.mode)} · {connection.duration_minutes} min to the gates"


TRANSPORT_CONNECTIONS = Entity(
    slug="transport",
    singular="connection",
    plural="Transport",
    icon="bus",
    model=TransportConnection,
    input_model=TransportConnectionInput,
    form_class=ConnectionForm,
    get_title=lambda connection, _: translate_to_english(connection.hub_name),
    get_summary=summarize_connection,
)
