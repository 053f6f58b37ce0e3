"""The catalogue's start page, and the routers of its other pages."""

from fastapi import APIRouter, Request, Response
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import RESORT_ID
from marvento.dependencies import SessionDep
from marvento.staff.catalogue import map_image
from marvento.staff.catalogue.bookings.router import router as bookings_router
from marvento.staff.catalogue.entities.registry import ENTITIES_BY_SLUG, ENTITY_GROUPS
from marvento.staff.catalogue.records.entity import Entity
from marvento.staff.catalogue.records.router import router as records_router
from marvento.staff.catalogue.schedules.declarations import SCHEDULES_BY_SLUG
from marvento.staff.catalogue.schedules.router import router as schedules_router
from marvento.staff.pages import render_page

router = APIRouter(prefix="/catalogue")
router.include_router(map_image.router)
router.include_router(bookings_router)
router.include_router(records_router)
router.include_router(schedules_router)


async def count_active_records(session: AsyncSession, entity: Entity) -> int:
    statement = select(func.count()).select_from(entity.model)
    return (await session.exec(statement.filter_by(is_archived=False, **entity.fixed_values))).one()


@router.get("")
async def show_catalogue(request: Request, session: SessionDep) -> Response:
    return render_page(
        request,
        "catalogue/index.html",
        entity_groups=ENTITY_GROUPS,
        schedules=SCHEDULES_BY_SLUG.values(),
        resort_id=RESORT_ID,
        counts={
            slug: await count_active_records(session, entity)
            for slug, entity in ENTITIES_BY_SLUG.items()
        },
    )
