"""Applies a batch of readings from the ride systems."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Poi
from marvento.database import notify_change
from marvento.poi_live.models import LIVE_TOPIC, PoiReading
from marvento.poi_live.schemas import FeedReading, FeedResult, RejectedReading, RejectionCode

MAX_BATCH_SIZE = 1000
MAX_REPORTED_ID_LENGTH = 80


async def apply_feed_batch(
    session: AsyncSession, batch: Sequence[object], now: datetime
) -> FeedResult:
    """Store the valid items of `batch` and report the others. A POI's last item wins."""
    statement = select(Poi.id, Poi.has_feed).where(~col(Poi.is_archived))
    has_feed_by_id = dict((await session.exec(statement)).all())
    results = [parse_reading(index, item, has_feed_by_id) for index, item in enumerate(batch)]
    readings = {result.poi_id: result for result in results if isinstance(result, FeedReading)}
    if readings:
        await save_readings(session, readings.values(), now)
    rejected = [result for result in results if isinstance(result, RejectedReading)]
    return FeedResult(applied_count=len(batch) - len(rejected), rejected=rejected)


def parse_reading(
    index: int, item: object, has_feed_by_id: Mapping[str, bool]
) -> FeedReading | RejectedReading:
    def reject(code: RejectionCode, message: str) -> RejectedReading:
        return RejectedReading(index=index, poi_id=find_poi_id(item), code=code, message=message)

    try:
        reading = FeedReading.model_validate(item, from_attributes=False)
    except ValidationError as error:
        detail = error.errors()[0]
        field = ".".join(map(str, detail["loc"])) or "reading"
        return reject(RejectionCode.INVALID_READING, f"{field}: {detail['msg']}")
    if reading.poi_id not in has_feed_by_id:
        return reject(RejectionCode.UNKNOWN_POI, f"POI {reading.poi_id!r} does not exist.")
    if not has_feed_by_id[reading.poi_id]:
        return reject(RejectionCode.POI_HAS_NO_FEED, f"POI {reading.poi_id!r} has hasFeed false.")
    return reading


def find_poi_id(item: object) -> str | None:
    poi_id = item.get("poiId") if isinstance(item, dict) else None
    is_reportable = isinstance(poi_id, str) and poi_id.isprintable()
    return str(poi_id)[:MAX_REPORTED_ID_LENGTH] if is_reportable else None


async def save_readings(
    session: AsyncSession, readings: Iterable[FeedReading], now: datetime
) -> None:
    # Sorted, so that concurrent batches lock rows in the same order.
    rows = [
        {**reading.model_dump(by_alias=False), "confirmed_at": now}
        for reading in sorted(readings, key=lambda reading: reading.poi_id)
    ]
    statement = insert(PoiReading).values(rows)
    updated_columns = ("status", "wait_minutes", "confirmed_at")
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["poi_id"],
            set_={name: statement.excluded[name] for name in updated_columns},
        )
    )
    await notify_change(session, LIVE_TOPIC)
