"""The GeoJSON geometry types (RFC 7946) that map files and `GET /map` use."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from marvento.schemas import ApiModel


def normalize_position(position: list[float]) -> list[float]:
    """Drop the altitude and round to 6 decimals, which is about 10 cm."""
    longitude, latitude = position[:2]
    if abs(longitude) > 180 or abs(latitude) > 90:
        raise ValueError(f"{position} is not a [longitude, latitude] pair in degrees")
    return [round(longitude, 6), round(latitude, 6)]


Position = Annotated[
    list[float], Field(min_length=2, max_length=3), AfterValidator(normalize_position)
]
Line = Annotated[list[Position], Field(min_length=2)]
Ring = Annotated[list[Position], Field(min_length=4)]


class PointGeometry(ApiModel):
    type: Literal["Point"]
    coordinates: Position


class MultiPointGeometry(ApiModel):
    type: Literal["MultiPoint"]
    coordinates: list[Position]


class LineStringGeometry(ApiModel):
    type: Literal["LineString"]
    coordinates: Line


class MultiLineStringGeometry(ApiModel):
    type: Literal["MultiLineString"]
    coordinates: list[Line]


class PolygonGeometry(ApiModel):
    type: Literal["Polygon"]
    coordinates: list[Ring]


class MultiPolygonGeometry(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[Ring]]


Geometry = Annotated[
    PointGeometry
    | MultiPointGeometry
    | LineStringGeometry
    | MultiLineStringGeometry
    | PolygonGeometry
    | MultiPolygonGeometry,
    Field(discriminator="type"),
]
