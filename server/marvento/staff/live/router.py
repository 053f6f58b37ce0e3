from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, Query, Request, Response

from marvento.catalogue.enums import PoiType
from marvento.catalogue.models import Park, Poi
from marvento.catalogue.queries import get_active, list_active
from marvento.dependencies import NowDep, SessionDep
from marvento.poi_live import overrides, weather
from marvento.poi_live.models import MAX_WAIT_MINUTES, PoiStatus
from marvento.schemas import BoundedDatetime, Slug
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.dependencies import ParkDep
from marvento.staff.formatting import format_count, format_time, translate_to_english
from marvento.staff.live.board import STATUS_LABELS, load_board
from marvento.staff.live.notices import list_current_notices
from marvento.staff.pages import render_page

# The `area` of POIs outside the parks. No slug has an underscore, so no park has this id.
RESORT_AREA = "outside_parks"
WAIT_CHOICES = (0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 75, 90, 105, 120, 150, 180)
TYPE_LABELS = {
    PoiType.ATTRACTION: "Rides",
    PoiType.SHOW: "Shows",
    PoiType.RESTAURANT: "Restaurants",
    PoiType.SHOP: "Shops",
    PoiType.SERVICE: "Services",
}

router = APIRouter(prefix="/live")


async def provide_poi(poi_id: Slug, session: SessionDep) -> Poi:
    return await get_active(session, Poi, poi_id)


PoiDep = Annotated[Poi, Depends(provide_poi)]


def build_board_path(park_id: str | None, poi_type: PoiType = PoiType.ATTRACTION) -> str:
    return f"/staff/live?{urlencode({'area': park_id or RESORT_AREA, 'type': poi_type})}"


def build_row_path(poi: Poi) -> str:
    return f"{build_board_path(poi.park_id, poi.type)}#poi-{poi.id}"


@router.get("")
async def show_board(
    request: Request,
    session: SessionDep,
    now: NowDep,
    area: str = "",
    poi_type: Annotated[PoiType, Query(alias="type")] = PoiType.ATTRACTION,
) -> Response:
    parks = {park.id: park for park in await list_active(session, Park)}
    if area not in (*parks, RESORT_AREA):
        area = next(iter(parks), RESORT_AREA)
    park_id = None if area == RESORT_AREA else area
    area_rows = [row for row in await load_board(session, now) if row.poi.park_id == park_id]
    area_types = {row.poi.type for row in area_rows}
    type_labels = {key: label for key, label in TYPE_LABELS.items() if key in area_types}
    if poi_type not in type_labels:
        poi_type = next(iter(type_labels), poi_type)
    notices = await list_current_notices(session, now)
    return render_page(
        request,
        "live/board.html",
        now=now,
        parks=parks.values(),
        park_id=park_id,
        poi_type=poi_type,
        type_labels=type_labels,
        rows=sorted(
            (row for row in area_rows if row.poi.type == poi_type),
            key=lambda row: translate_to_english(row.poi.name).casefold(),
        ),
        weather_closed_count=sum(row.has_weather_override for row in area_rows),
        notices=[notice for notice in notices if notice.park_id in (None, park_id)],
        status_labels=STATUS_LABELS,
        wait_choices=WAIT_CHOICES,
        build_board_path=build_board_path,
    )


@router.post("/pois/{poi_id}/override")
async def set_override(
    request: Request,
    poi: PoiDep,
    session: SessionDep,
    change_log: ChangeLogDep,
    now: NowDep,
    status: Annotated[PoiStatus, Form()] = PoiStatus.OPEN,
    wait_minutes: Annotated[int | None, Form(ge=0, le=MAX_WAIT_MINUTES)] = None,
) -> Response:
    await overrides.set_override(session, poi.id, status, wait_minutes, now)
    has_wait = status == PoiStatus.OPEN and wait_minutes is not None
    state = f"a {wait_minutes} min wait" if has_wait else STATUS_LABELS[status].lower()
    description = f"Set {translate_to_english(poi.name)} to {state}"
    return redirect_after_change(request, change_log, build_row_path(poi), description)


@router.post("/pois/{poi_id}/lift-override")
async def lift_override(
    request: Request, poi: PoiDep, session: SessionDep, change_log: ChangeLogDep
) -> Response:
    await overrides.lift_overrides(session, [poi.id])
    description = f"Lifted the staff setting of {translate_to_english(poi.name)}"
    return redirect_after_change(request, change_log, build_row_path(poi), description)


@router.post("/pois/{poi_id}/cancel-performance")
async def cancel_performance(
    request: Request,
    poi: PoiDep,
    starts_at: Annotated[BoundedDatetime, Form()],
    session: SessionDep,
    change_log: ChangeLogDep,
) -> Response:
    await overrides.cancel_performance(session, poi.id, starts_at)
    description = f"Cancelled {translate_to_english(poi.name)} at {format_time(starts_at)}"
    return redirect_after_change(request, change_log, build_row_path(poi), description)


@router.post("/pois/{poi_id}/restore-performance")
async def restore_performance(
    request: Request,
    poi: PoiDep,
    starts_at: Annotated[BoundedDatetime, Form()],
    session: SessionDep,
    change_log: ChangeLogDep,
) -> Response:
    await overrides.restore_performance(session, poi.id, starts_at)
    description = f"Restored {translate_to_english(poi.name)} at {format_time(starts_at)}"
    return redirect_after_change(request, change_log, build_row_path(poi), description)


@router.post("/parks/{park_id}/weather-closure")
async def close_for_weather(
    request: Request, park: ParkDep, session: SessionDep, change_log: ChangeLogDep, now: NowDep
) -> Response:
    rides = format_count(await weather.close_for_weather(session, park.id, now), "outdoor ride")
    description = f"Closed {rides} in {translate_to_english(park.name)} for weather"
    return redirect_after_change(request, change_log, build_board_path(park.id), description)


@router.post("/parks/{park_id}/lift-weather-closure")
async def lift_weather_closure(
    request: Request, park: ParkDep, session: SessionDep, change_log: ChangeLogDep
) -> Response:
    places = format_count(await weather.lift_weather_closure(session, park.id), "place")
    description = f"Lifted the weather closure of {places} in {translate_to_english(park.name)}"
    return redirect_after_change(request, change_log, build_board_path(park.id), description)
