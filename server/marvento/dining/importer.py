from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.dining.errors import SeatsBelowBookedError
from marvento.dining.inputs import TableServiceInput
from marvento.dining.models import TableService
from marvento.dining.table_services import InvalidTableServiceError, validate_table_service
from marvento.importing.records import Row, save_rows
from marvento.importing.source import ImportSource


async def import_table_services(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    """The catalogue step has locked every POI, so no table is booked meanwhile."""
    records = source.read_records(
        "table_services.toml", "table_services", TableServiceInput, is_required=False
    )
    for record in records:
        source.check_reference(record, "restaurant_id", "pois", record.value.restaurant_id)
        for field_name, message in record.value.find_problems():
            source.report_field(record, field_name, message)
    if source.issues:
        return
    rows = [Row(record, record.value.model_dump()) for record in records]
    await save_rows(session, source, TableService, rows, now)
    for record in records:
        service = await session.get_one(TableService, record.value.id)
        try:
            await validate_table_service(session, service, now)
        except InvalidTableServiceError as error:
            source.report_field(record, error.field_name, error.message)
        except SeatsBelowBookedError as error:
            source.report_field(record, "seat_count", error.message)
