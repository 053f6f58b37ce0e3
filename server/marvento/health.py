from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from marvento.dependencies import SessionDep
from marvento.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Answers 503 if the database is unreachable."""
    await session.exec(select(literal(1)))
    return Health()
