"""The response of `GET /map`."""

from enum import StrEnum
from typing import Literal

from pydantic import Field

from marvento.resort_map.geojson import Geometry, Position
from marvento.schemas import ApiModel, Latitude, Longitude, Slug


class GroundKind(StrEnum):
    """Selects the layers that draw a feature."""

    # Polygons
    PARK = "park"
    ZONE = "zone"
    HOTEL = "hotel"
    SAND = "sand"
    WATER = "water"
    PAVING = "paving"
    CAR_PARK = "car_park"
    BUILDING = "building"
    ROOF_SHADE = "roof_shade"
    ROOF_STRIPE = "roof_stripe"
    # Lines
    WALKWAY = "walkway"
    BRIDGE = "bridge"
    ROAD = "road"
    RACEWAY = "raceway"
    CHANNEL = "channel"
    TRACK = "track"
    MARKING = "marking"
    # Points
    TREE = "tree"
    SHRUB = "shrub"
    ZONE_LABEL = "zone_label"


class GroundTone(StrEnum):
    """A palette entry; the app resolves it to a light or dark colour."""

    BLUE = "blue"
    JADE = "jade"
    LIME = "lime"
    PINK = "pink"
    RED = "red"
    SLATE = "slate"
    TERRACOTTA = "terracotta"
    VIOLET = "violet"
    WOOD = "wood"
    YELLOW = "yellow"


class GroundProperties(ApiModel):
    kind: GroundKind
    tone: GroundTone | None = None
    id: Slug | None = Field(default=None, description="The park, zone or hotel that is drawn.")


class GroundFeature(ApiModel):
    type: Literal["Feature"]
    properties: GroundProperties
    geometry: Geometry


class Ground(ApiModel):
    type: Literal["FeatureCollection"]
    features: list[GroundFeature]


class Walkways(ApiModel):
    nodes: list[Position]
    edges: list[list[int]] = Field(description="Pairs of node indexes, walkable both ways.")


class MapBounds(ApiModel):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude


class ResortMap(ApiModel):
    bounds: MapBounds
    ground: Ground
    walkways: Walkways
