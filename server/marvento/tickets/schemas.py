import datetime as dt
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, field_validator
from pydantic_core import PydanticCustomError

from marvento.payments.schemas import PriceCents, PurchaseRequest, PurchaseResponse
from marvento.schemas import ApiModel, BoundedDate, Slug
from marvento.tickets.models import TicketType

MAX_TICKET_COUNT = 10
MAX_PARK_COUNT = 10

ParkIds = Annotated[
    list[Slug],
    Field(min_length=1, max_length=MAX_PARK_COUNT),
    AfterValidator(lambda park_ids: list(dict.fromkeys(park_ids))),
]


class TicketPrices(ApiModel):
    adult_cents: PriceCents
    child_cents: PriceCents
    senior_cents: PriceCents

    def get_unit_cents(self, ticket_type: TicketType) -> int:
        return {
            TicketType.ADULT: self.adult_cents,
            TicketType.CHILD: self.child_cents,
            TicketType.SENIOR: self.senior_cents,
        }[ticket_type]


class TicketDayStatus(StrEnum):
    """`sales_ended` is today after closing time; `not_on_sale` has no price or capacity."""

    AVAILABLE = "available"
    SOLD_OUT = "sold_out"
    CLOSED = "closed"
    SALES_ENDED = "sales_ended"
    NOT_ON_SALE = "not_on_sale"


class TicketDay(ApiModel):
    date: dt.date
    status: TicketDayStatus
    prices: TicketPrices | None = Field(default=None, description="If available or sold out.")
    max_ticket_count: int = Field(
        default=0, description="The tickets left, capped at the limit of one order."
    )


class OrderLineRequest(ApiModel):
    park_ids: ParkIds
    ticket_type: TicketType
    qty: Annotated[int, Field(ge=1, le=MAX_TICKET_COUNT)]


class OrderRequest(PurchaseRequest):
    visit_date: BoundedDate
    lines: Annotated[list[OrderLineRequest], Field(min_length=1, max_length=MAX_TICKET_COUNT)]

    @field_validator("lines")
    @classmethod
    def validate_ticket_count(cls, lines: list[OrderLineRequest]) -> list[OrderLineRequest]:
        if sum(line.qty for line in lines) > MAX_TICKET_COUNT:
            raise PydanticCustomError(
                "too_many_tickets", "qty must total at most {limit}", {"limit": MAX_TICKET_COUNT}
            )
        return lines


class OrderStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"
    USED = "used"


class OrderLine(ApiModel):
    park_ids: list[str]
    ticket_type: TicketType
    qty: int
    unit_cents: int


class Ticket(ApiModel):
    code: str = Field(description="The content of the QR code.")
    holder_type: TicketType
    park_ids: list[str]
    admitted_park_ids: list[str]


class TicketOrder(PurchaseResponse):
    status: OrderStatus
    visit_date: dt.date
    lines: list[OrderLine]
    tickets: list[Ticket] = Field(description="Empty unless the order is paid or used.")
