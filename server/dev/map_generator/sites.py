"""Builds the structures of structures.toml and positions them beside the walkways."""

import math
from dataclasses import dataclass, replace
from typing import Any

from shapely import LineString, Point, Polygon, union_all
from shapely.geometry.base import BaseGeometry

from dev.map_generator import shapes

SETBACK_METRES = 7
FRONTAGE_STEP_METRES = 5


@dataclass(frozen=True)
class Part:
    kind: str
    geometry: BaseGeometry
    tone: str | None = None


@dataclass(frozen=True)
class Frontage:
    """A position beside a walkway; rotating +y by `angle_degrees` points away from it."""

    origin: Point
    angle_degrees: float

    def move(self, geometry: BaseGeometry) -> BaseGeometry:
        return shapes.move_shape(geometry, self.origin, self.angle_degrees)


def build_parts(definition: dict[str, Any], default_tone: str | None = None) -> list[Part]:
    """Return the parts of one `definition`, which has a `kind` and one shape key."""
    kind = definition["kind"]
    tone = definition.get("tone", default_tone if kind in ("building", "track") else None)
    if "curve" in definition:
        return [Part(kind, shapes.build_spline(definition["curve"]), tone)]
    if "outline" in definition:
        return [Part(kind, shapes.build_smooth_polygon(definition["outline"]), tone)]
    if "circle" in definition:
        body = Part(kind, shapes.build_circle(*definition["circle"]), tone)
        roof = Part("roof_stripe", shapes.build_canopy_stripes(*definition["circle"]))
    else:
        body = Part(kind, shapes.build_rectangle(*definition["rectangle"]), tone)
        roof = Part("roof_shade", shapes.build_roof_slope(*definition["rectangle"]))
    return [body, roof] if kind == "building" else [body]


def get_footprint(parts: list[Part]) -> BaseGeometry:
    return union_all([part.geometry for part in parts]).convex_hull


def list_frontages(walkways: list[LineString], area: Polygon) -> list[Frontage]:
    frontages = []
    for walkway in walkways:
        for distance in range(0, int(walkway.length) - 1, FRONTAGE_STEP_METRES):
            start, end = walkway.interpolate(distance), walkway.interpolate(distance + 1)
            heading = math.degrees(math.atan2(end.y - start.y, end.x - start.x))
            for angle in (heading, heading + 180):
                origin = shapes.move_shape(Point(0, SETBACK_METRES), start, angle).centroid
                if area.contains(origin):
                    frontages.append(Frontage(origin, angle))
    return frontages


def position_structure(
    site_id: str, parts: list[Part], frontages: list[Frontage], free_land: BaseGeometry
) -> tuple[Point, list[Part]]:
    """Return the door and the moved `parts` at the first frontage that fits in `free_land`."""
    footprint = get_footprint(parts)
    for frontage in frontages:
        if free_land.contains(frontage.move(footprint)):
            door = frontage.move(Point(0, 4)).centroid
            return door, [replace(part, geometry=frontage.move(part.geometry)) for part in parts]
    raise ValueError(f"no free frontage fits site {site_id!r}")
