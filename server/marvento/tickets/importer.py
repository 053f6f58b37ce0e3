"""Import steps for ticket prices and park capacity. Where ranges overlap, the later one wins."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.importing.fields import DateRange
from marvento.importing.source import ImportSource
from marvento.payments.errors import CapacityBelowSoldError
from marvento.payments.schemas import Capacity, PriceCents
from marvento.schemas import Slug
from marvento.tickets.administration import set_park_capacity, set_ticket_prices
from marvento.tickets.schemas import ParkIds, TicketPrices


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
    for value in (record.value for record in records):
        prices = TicketPrices.model_validate(value)
        await set_ticket_prices(session, value.park_ids, value.list_dates(), prices)


async def import_park_capacity(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    records = source.read_records(
        "park_capacity.toml", "capacities", ParkCapacityInput, is_required=False
    )
    for record in records:
        source.check_reference(record, "park_id", "parks", record.value.park_id)
    if source.issues:
        return
    for record in records:
        value = record.value
        try:
            await set_park_capacity(session, value.park_id, value.list_dates(), value.capacity)
        except CapacityBelowSoldError as error:
            source.report_field(record, "capacity", error.message)
