from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from pydantic import BeforeValidator
from sqlmodel import col

from marvento.auth.dependencies import CurrentUser
from marvento.dependencies import NowDep, SessionDep
from marvento.payments import checkout
from marvento.payments.idempotency import IdempotencyKey
from marvento.payments.models import Purchase, PurchaseStatus
from marvento.payments.schemas import PurchaseRequest, get_purchase_fields
from marvento.tickets import availability, models, schemas, service

router = APIRouter(tags=["tickets"])

ORDER_STATUSES = {
    PurchaseStatus.PENDING: schemas.OrderStatus.PENDING,
    PurchaseStatus.PAID: schemas.OrderStatus.PAID,
    PurchaseStatus.USED: schemas.OrderStatus.USED,
    PurchaseStatus.FAILED: schemas.OrderStatus.FAILED,
    PurchaseStatus.CANCELLED: schemas.OrderStatus.FAILED,
    PurchaseStatus.REFUNDED: schemas.OrderStatus.REFUNDED,
}

ParkIdsQuery = Annotated[
    schemas.ParkIds,
    BeforeValidator(lambda values: ",".join(values).split(",")),
    Query(alias="parkIds", description="Repeated or comma-separated."),
]


@router.post("/orders", status_code=201)
async def create_order(
    body: schemas.OrderRequest,
    idempotency_key: IdempotencyKey,
    request: Request,
    user: CurrentUser,
    session: SessionDep,
    now: NowDep,
) -> schemas.TicketOrder:
    order = await service.create_order(session, user.id, idempotency_key, body, now)
    return serialize_order(order, request)


@router.get("/orders/{id}")
async def get_order(
    id: UUID, request: Request, user: CurrentUser, session: SessionDep
) -> schemas.TicketOrder:
    return serialize_order(await service.get_order(session, user.id, id), request)


@router.get("/orders")
async def list_orders(
    request: Request, user: CurrentUser, session: SessionDep
) -> list[schemas.TicketOrder]:
    orders = await service.list_orders(session, col(Purchase.user_id) == user.id)
    return [serialize_order(order, request) for order in orders]


@router.post("/orders/{id}/payment-attempts")
async def retry_order_payment(
    id: UUID,
    request: Request,
    user: CurrentUser,
    session: SessionDep,
    now: NowDep,
    body: PurchaseRequest | None = None,
) -> schemas.TicketOrder:
    order = await service.get_order(session, user.id, id)
    await checkout.retry_purchase(session, user.id, id, body or PurchaseRequest(), now)
    return serialize_order(order, request)


@router.post("/orders/{id}/cancel")
async def cancel_order(
    id: UUID, request: Request, user: CurrentUser, session: SessionDep, now: NowDep
) -> schemas.TicketOrder:
    order = await service.get_order(session, user.id, id)
    await checkout.cancel_own_purchase(session, user.id, id, now)
    return serialize_order(order, request)


@router.get("/ticket-availability")
async def list_ticket_availability(
    park_ids: ParkIdsQuery, session: SessionDep, now: NowDep
) -> list[schemas.TicketDay]:
    """Every date from today to the last one on sale, at most a year ahead."""
    return await availability.list_ticket_days(session, park_ids, now)


def serialize_order(order: models.TicketOrder, request: Request) -> schemas.TicketOrder:
    purchase = order.purchase
    return schemas.TicketOrder.model_validate(
        {
            **get_purchase_fields(purchase, str(request.base_url)),
            "status": ORDER_STATUSES[purchase.status],
            "visit_date": order.visit_date,
            "lines": order.lines,
            "tickets": order.tickets if purchase.is_confirmed else [],
        }
    )
