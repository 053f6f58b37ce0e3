from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.hotels.administration import set_room_rates
from marvento.hotels.models import RoomNight
from marvento.importing.dated_values import DatedTable, select_writable_dates
from marvento.importing.fields import DateRange
from marvento.importing.source import ImportSource
from marvento.payments.errors import CapacityBelowSoldError
from marvento.payments.schemas import Capacity, PriceCents
from marvento.schemas import Slug

ROOM_NIGHTS = DatedTable(
    model=RoomNight,
    subject_column="room_type_id",
    get_subject=lambda rate: rate.room_type_id,
    value_columns=("price_cents", "room_count"),
    schedule_slug="room-rates",
)


class RoomRateInput(DateRange):
    room_type_id: Slug
    price_cents: PriceCents
    room_count: Capacity


async def import_room_rates(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    """Put the nights in room_rates.toml on sale. Where ranges overlap, the later one wins."""
    records = source.read_records("room_rates.toml", "rates", RoomRateInput, is_required=False)
    for record in records:
        source.check_reference(record, "room_type_id", "room_types", record.value.room_type_id)
    if source.issues:
        return
    for record, dates in await select_writable_dates(session, source, ROOM_NIGHTS, records):
        rate = record.value
        try:
            await set_room_rates(
                session,
                rate.room_type_id,
                dates,
                price_cents=rate.price_cents,
                room_count=rate.room_count,
            )
        except CapacityBelowSoldError as error:
            source.report_field(record, "room_count", error.message)
