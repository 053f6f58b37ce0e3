"""The gate: which ticket enters which park."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import SERVICE_DAY_START, create_period, get_service_date
from marvento.payments.locks import lock_purchase
from marvento.payments.models import Purchase, PurchaseStatus
from marvento.payments.references import normalize_code
from marvento.tickets.models import Admission, Ticket, TicketOrder


class AdmissionOutcome(StrEnum):
    ADMITTED = "admitted"
    READMITTED = "readmitted"
    ALREADY_USED = "already_used"
    WRONG_DAY = "wrong_day"
    WRONG_PARK = "wrong_park"
    REFUNDED = "refunded"
    UNKNOWN_CODE = "unknown_code"


@dataclass(frozen=True)
class AdmissionResult:
    """`ticket` and `order` are None for an unknown code."""

    outcome: AdmissionOutcome
    ticket: Ticket | None = None
    order: TicketOrder | None = None
    first_admitted_at: datetime | None = None


async def admit_ticket(
    session: AsyncSession, code: str, park_id: str, now: datetime, *, allow_reentry: bool = False
) -> AdmissionResult:
    """Admit the ticket of a scanned or typed `code`.

    The purchase's lock orders this against other gates and against a refund.
    """
    ticket = await session.get(Ticket, normalize_code(code))
    if ticket is None:
        return AdmissionResult(AdmissionOutcome.UNKNOWN_CODE)
    purchase = await lock_purchase(session, ticket.order_id)
    order = await session.get_one(TicketOrder, ticket.order_id)
    if refusal := _find_refusal(ticket, order, purchase, park_id, now):
        return AdmissionResult(refusal, ticket, order)

    if admission := await session.get(Admission, (ticket.code, park_id)):
        outcome = AdmissionOutcome.READMITTED if allow_reentry else AdmissionOutcome.ALREADY_USED
        return AdmissionResult(outcome, ticket, order, admission.admitted_at)

    ticket.admissions.append(Admission(ticket_code=ticket.code, park_id=park_id, admitted_at=now))
    purchase.status = PurchaseStatus.USED
    return AdmissionResult(AdmissionOutcome.ADMITTED, ticket, order, now)


async def count_admissions(session: AsyncSession, day: date) -> dict[str, int]:
    """Return the number of tickets admitted on the service day `day`, by park id."""
    period = create_period(day, SERVICE_DAY_START, SERVICE_DAY_START)
    statement = (
        select(Admission.park_id, func.count())
        .where(Admission.admitted_at >= period.start, Admission.admitted_at < period.end)
        .group_by(col(Admission.park_id))
    )
    return dict((await session.exec(statement)).all())


def _find_refusal(
    ticket: Ticket, order: TicketOrder, purchase: Purchase, park_id: str, now: datetime
) -> AdmissionOutcome | None:
    if not purchase.is_confirmed:
        return AdmissionOutcome.REFUNDED
    if order.visit_date != get_service_date(now):
        return AdmissionOutcome.WRONG_DAY
    if park_id not in ticket.park_ids:
        return AdmissionOutcome.WRONG_PARK
    return None
