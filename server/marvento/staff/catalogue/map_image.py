"""Draws the stored resort map as an SVG image, whose unit is one metre."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from fastapi import APIRouter, Response
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Zone
from marvento.dependencies import NowDep, SessionDep
from marvento.resort_map.models import MapDocument
from marvento.resort_map.schemas import MapBounds
from marvento.resort_map.service import load_map
from marvento.staff.catalogue.references import load_records
from marvento.staff.pages import templates

METRES_PER_DEGREE = 111_320

router = APIRouter()


@dataclass(frozen=True)
class Projection:
    """Equirectangular, so that a browser converts a click to degrees by linear interpolation."""

    bounds: MapBounds

    def project_position(self, position: list[float]) -> tuple[float, float]:
        lng, lat = position
        x = (lng - self.bounds.west) * METRES_PER_DEGREE * math.cos(math.radians(self.bounds.north))
        return round(x, 1), round((self.bounds.north - lat) * METRES_PER_DEGREE, 1)

    def get_size(self) -> tuple[float, float]:
        return self.project_position([self.bounds.east, self.bounds.south])

    def format_path(self, geometry: dict[str, Any]) -> str:
        """A point becomes a line of no length, which a round line cap draws as a dot."""
        if geometry["type"] == "MultiPoint":
            lines = [[position] for position in geometry["coordinates"]]
        else:
            lines = list(iterate_lines(geometry["coordinates"]))
        return "".join(self._format_line(line) for line in lines)

    def _format_line(self, line: list[list[float]]) -> str:
        points = map(self.project_position, line)
        return "M" + " ".join(f"{x},{y}" for x, y in points) + "h0"


def iterate_lines(coordinates: list[Any]) -> Iterator[list[list[float]]]:
    """Yield the lists of positions in GeoJSON coordinates of any depth."""
    if not coordinates:
        return
    if not isinstance(coordinates[0], list):
        yield [coordinates]
    elif not isinstance(coordinates[0][0], list):
        yield coordinates
    else:
        for part in coordinates:
            yield from iterate_lines(part)


async def find_map_bounds(session: AsyncSession) -> MapBounds | None:
    bounds = (await session.exec(select(col(MapDocument.content)["bounds"]))).first()
    return MapBounds.model_validate(bounds) if bounds else None


@router.get("/map.svg")
async def get_map_image(session: SessionDep, now: NowDep) -> Response:
    resort_map = await load_map(session, now, None)
    svg = templates.get_template("catalogue/map.svg").render(
        projection=Projection(MapBounds.model_validate(resort_map["bounds"])),
        features=resort_map["ground"]["features"],
        zones=await load_records(session, Zone),
    )
    headers = {"Cache-Control": "private, max-age=300"}
    return Response(svg, media_type="image/svg+xml", headers=headers)
