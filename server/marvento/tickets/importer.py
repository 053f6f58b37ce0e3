"""Import steps for ticket prices and park capacity. Where ranges overlap, the later one wins."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.importing.dated_values import DatedTable, select_writable_dates
from marvento.importing.fields import DateRange
from marvento.importing.source import ImportSource
from marvento.payments.errors import CapacityBelowSoldError
from marvento.payments.schemas import Capacity, PriceCents
from marvento.schemas import Slug
from marvento.tickets.administration import set_park_capacity, set_ticket_prices
from marvento.tickets.models import ParkCapacity, TicketPrice, get_combination_key
from marvento.tickets.schemas import ParkIds, TicketPrices

TICKET_PRICES = DatedTable(
    model=TicketPrice,
    subject_column="combination_key",
    get_subject=lambda prices: get_combination_key(prices.park_ids),
    value_columns=("adult_cents", "child_cents", "senior_cents"),
    schedule_slug="ticket-prices",
)
PARK_CAPACITIES = DatedTable(
    model=ParkCapacity,
    subject_column="park_id",
    get_subject=lambda capacity: capacity.park_id,
    value_columns=("capacity",),
    schedule_slug="capacity",
)


class TicketPriceInput(DateRange):
    park_ids: ParkIds
    adult_cents: PriceCents
    child_cents: PriceCents
    senior_cents: PriceCents


class ParkCapacityInput(DateRange):
    park_id: Slug
    capacity: Capacity


async def import_ticket_prices(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    records = source.read_records(
        "ticket_prices.toml", "prices", TicketPriceInput, is_required=False
    )
    for record in records:
        for park_id in record.value.park_ids:
            source.check_reference(record, "park_ids", "parks", park_id)
    if source.issues:
        return
    for record, dates in await select_writable_dates(session, source, TICKET_PRICES, records):
        prices = TicketPrices.model_validate(record.value)
        await set_ticket_prices(session, record.value.park_ids, dates, prices)


async def import_park_capacity(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    records = source.read_records(
        "park_capacity.toml", "capacities", ParkCapacityInput, is_required=False
    )
    for record in records:
        source.check_reference(record, "park_id", "parks", record.value.park_id)
    if source.issues:
        return
    for record, dates in await select_writable_dates(session, source, PARK_CAPACITIES, records):
        value = record.value
        try:
            await set_park_capacity(session, value.park_id, dates, value.capacity)
        except CapacityBelowSoldError as error:
            source.report_field(record, "capacity", error.message)
