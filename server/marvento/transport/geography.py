"""Distance estimates that need no routing service."""

import math
from typing import NamedTuple

from shapely import LineString, Polygon, prepare

EARTH_RADIUS_KM = 6371
ROAD_DETOUR_FACTOR = 1.25


class Position(NamedTuple):
    lng: float
    lat: float


# Continental Europe as far as anyone would drive from. The outline runs offshore, between the
# coast and the islands, so a straight line that leaves it would cross the sea.
MAINLAND = Polygon(
    [
        # Atlantic coast, from the Strait of Gibraltar to Jutland
        *[(-5.6, 35.96), (-9.7, 36.8), (-9.7, 43.4), (-7.7, 44.0), (-1.8, 43.7), (-1.6, 46.1)],
        *[(-3.0, 47.4), (-4.9, 47.7), (-4.9, 48.7), (-1.9, 48.95), (-2.0, 49.8), (0.9, 50.2)],
        *[(1.6, 51.0), (3.3, 51.6), (4.6, 53.0), (8.0, 54.0), (8.0, 57.2), (10.8, 57.8)],
        # Baltic, Balkans and Adriatic
        *[(10.8, 54.6), (24.0, 55.0), (24.0, 41.0), (19.3, 41.0), (13.4, 45.4), (12.7, 44.5)],
        # Italian peninsula
        *[(18.7, 40.5), (18.5, 39.6), (16.1, 37.8), (15.63, 37.9), (15.63, 38.3), (15.5, 39.9)],
        *[(14.3, 40.55), (12.2, 41.5), (10.45, 42.7), (10.0, 43.7), (8.7, 44.1), (6.6, 42.95)],
        # Gulf of Lion and the Spanish Mediterranean coast
        *[(5.3, 43.05), (4.0, 43.3), (3.5, 42.9), (3.5, 41.9), (1.3, 40.3), (0.5, 38.7)],
        *[(-0.5, 37.5), (-2.0, 36.6), (-5.0, 36.1)],
    ]
)
prepare(MAINLAND)

# Where the roads bend around the sea, nearest to the resort first.
ROAD_WAYPOINTS = [
    Position(2.89, 42.70),  # Perpignan
    Position(-1.78, 43.34),  # Irun
    Position(4.36, 43.84),  # Nîmes
    Position(8.93, 44.43),  # Genoa
    Position(11.34, 44.49),  # Bologna
]


def get_direct_km(start: Position, end: Position) -> float:
    """Return the great-circle distance."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lng_difference = math.radians(end.lng - start.lng)
    cosine = math.sin(start_lat) * math.sin(end_lat)
    cosine += math.cos(start_lat) * math.cos(end_lat) * math.cos(lng_difference)
    return EARTH_RADIUS_KM * math.acos(max(-1, min(1, cosine)))


def estimate_leg_km(start: Position, end: Position) -> float:
    """Return the road distance along a straight line, or infinity if it crosses the sea."""
    if start == end:
        return 0
    if not MAINLAND.covers(LineString([start, end])):
        return math.inf
    return get_direct_km(start, end) * ROAD_DETOUR_FACTOR


def estimate_road_km(origin: Position, destination: Position) -> float:
    """Return the shortest road distance by way of the waypoints, or infinity if there is none."""
    remaining_km = {destination: 0.0}
    for position in [*ROAD_WAYPOINTS, origin]:
        remaining_km[position] = min(
            estimate_leg_km(position, next_position) + distance_km
            for next_position, distance_km in remaining_km.items()
        )
    return remaining_km[origin]
