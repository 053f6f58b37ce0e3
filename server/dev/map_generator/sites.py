"""Builds the structures of structures.toml and positions them beside the walkways."""

import itertools
import math
import tomllib
from dataclasses import dataclass, replace
from pathlib import Path
from typing import Any

from shapely import LineString, Point, Polygon, prepare, union_all
from shapely.geometry.base import BaseGeometry

from dev.map_generator import shapes

STRUCTURES = tomllib.loads((Path(__file__).parent / "structures.toml").read_text())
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
        build_shape = shapes.build_canopy if kind == "building" else shapes.build_circle
        body = Part(kind, build_shape(*definition["circle"]), tone)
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


class Plot:
    """An area that fills up with structures, each beside a walkway and clear of the others."""

    def __init__(
        self, area: Polygon, walkways: list[LineString], obstacles: BaseGeometry, tones: list[str]
    ) -> None:
        self.parts: list[Part] = []
        self.footprints: list[BaseGeometry] = []
        self._frontages = list_frontages(walkways, area)
        self._free_land = area.difference(obstacles)
        self._tones = itertools.cycle(tones)
        self._repellers = area.boundary

    def add_sites(self, sites: dict[str, str], anchors: dict[str, list[float]]) -> dict[str, Point]:
        """Add the structure of each site, largest first, and return the doors by site id."""
        structures = {site_id: self._build_structure(name) for site_id, name in sites.items()}
        doors = {}
        for site_id in sorted(structures, key=lambda key: -get_footprint(structures[key]).area):
            door = self._add_structure(structures[site_id], anchors.get(site_id))
            if door is None:
                raise ValueError(f"no free frontage fits site {site_id!r}")
            doors[site_id] = door
        return doors

    def add_ornaments(self, counts: dict[str, int]) -> None:
        """Add up to `counts[name]` of each structure, as space allows."""
        for name, count in counts.items():
            for _ in range(count):
                self._add_structure(self._build_structure(name), anchor=None)

    def _build_structure(self, name: str) -> list[Part]:
        tone = next(self._tones)
        return [part for definition in STRUCTURES[name] for part in build_parts(definition, tone)]

    def _add_structure(self, parts: list[Part], anchor: list[float] | None) -> Point | None:
        """Use the free frontage nearest to `anchor`, or else farthest from the other doors."""
        target = Point(anchor) if anchor else self._repellers
        self._frontages.sort(key=lambda item: item.origin.distance(target), reverse=not anchor)
        footprint = get_footprint(parts)
        prepare(self._free_land)
        fitting = (item for item in self._frontages if self._free_land.covers(item.move(footprint)))
        frontage = next(fitting, None)
        if frontage is None:
            return None
        door = frontage.move(Point(0, 4)).centroid
        self.parts += [replace(part, geometry=frontage.move(part.geometry)) for part in parts]
        self.footprints.append(frontage.move(footprint))
        self._free_land = self._free_land.difference(self.footprints[-1].buffer(3))
        self._repellers = self._repellers.union(door)
        return door
