"""Door-to-door estimates, and the choice between them."""

import math
from dataclasses import dataclass

from marvento.transport.geography import (
    Position,
    estimate_leg_km,
    estimate_road_km,
    get_direct_km,
)
from marvento.transport.models import TransportConnection, TransportMode
from marvento.transport.schemas import RecommendationReason, TransportQuery

SEATS_PER_CAR = 5
CAR_CENTS_PER_KM = 15
# The first kilometres of a drive are on town roads; the rest includes rest stops.
TOWN_KM = 10
TOWN_MINUTES_PER_KM = 1.5
MOTORWAY_MINUTES_PER_KM = 0.58

STATION_MINUTES = 20
STATION_ACCESS_MINUTES_PER_KM = 1.2
STATION_ACCESS_CENTS_PER_KM = 12

MIN_FLIGHT_ROAD_KM = 450
# Reaching the airport, check-in, taxiing and leaving the terminal.
AIRPORT_MINUTES = 200
FLIGHT_MINUTES_PER_KM = 0.075
FLIGHT_BASE_CENTS = 6000
FLIGHT_CENTS_PER_KM = 5

# What a traveller would pay to save a minute: 20 euros an hour.
CENTS_PER_MINUTE = 2000 / 60


@dataclass(frozen=True)
class Journey:
    connection: TransportConnection
    distance_km: float
    duration_minutes: float
    cents_per_person: float

    @property
    def mode(self) -> TransportMode:
        return self.connection.mode

    @property
    def generalized_cost(self) -> float:
        return self.cents_per_person + self.duration_minutes * CENTS_PER_MINUTE


def estimate_journey(connection: TransportConnection, query: TransportQuery) -> Journey | None:
    """Return the journey by way of `connection`, or None if it does not serve the origin."""
    origin, hub = Position(query.lng, query.lat), Position(connection.lng, connection.lat)
    fare_cents: float = connection.fare_cents

    if connection.mode is TransportMode.CAR:
        access_km = estimate_road_km(origin, hub)
        town_km = min(access_km, TOWN_KM)
        minutes = town_km * TOWN_MINUTES_PER_KM + (access_km - town_km) * MOTORWAY_MINUTES_PER_KM
        car_count = math.ceil(query.party_size / SEATS_PER_CAR)
        fare_cents = (fare_cents + access_km * CAR_CENTS_PER_KM) * car_count / query.party_size
    elif connection.mode is TransportMode.PLANE:
        if estimate_road_km(origin, hub) < MIN_FLIGHT_ROAD_KM:
            return None
        access_km = get_direct_km(origin, hub)
        minutes = AIRPORT_MINUTES + access_km * FLIGHT_MINUTES_PER_KM
        fare_cents += FLIGHT_BASE_CENTS + access_km * FLIGHT_CENTS_PER_KM
    else:
        access_km = estimate_leg_km(origin, hub)
        minutes = STATION_MINUTES + access_km * STATION_ACCESS_MINUTES_PER_KM
        fare_cents += access_km * STATION_ACCESS_CENTS_PER_KM

    if access_km > connection.catchment_km:
        return None
    return Journey(
        connection=connection,
        distance_km=access_km + connection.distance_km,
        duration_minutes=minutes + connection.duration_minutes,
        cents_per_person=fare_cents,
    )


def select_best_per_mode(journeys: list[Journey]) -> list[Journey]:
    """Return one journey per mode, best first."""
    best_by_mode: dict[TransportMode, Journey] = {}
    for journey in sorted(journeys, key=lambda journey: journey.generalized_cost):
        best_by_mode.setdefault(journey.mode, journey)
    return list(best_by_mode.values())


def recommend_journey(
    journeys: list[Journey], has_car: bool
) -> tuple[Journey, RecommendationReason]:
    """Choose among `journeys`, which are sorted best first and have one mode each."""
    if len(journeys) == 1:
        return journeys[0], RecommendationReason.ONLY_OPTION
    if not has_car and journeys[0].mode is TransportMode.CAR:
        return journeys[1], RecommendationReason.BEST_WITHOUT_CAR
    if journeys[0] is min(journeys, key=lambda journey: journey.duration_minutes):
        return journeys[0], RecommendationReason.FASTEST
    return journeys[0], RecommendationReason.BEST_VALUE
