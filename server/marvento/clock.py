"""The injected clock, and conversions between instants and the resort's wall-clock time."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import Protocol
from zoneinfo import ZoneInfo

RESORT_TIMEZONE = ZoneInfo("Europe/Madrid")
SERVICE_DAY_START = time(5)


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


@dataclass(frozen=True)
class Period:
    """A half-open interval of UTC instants."""

    start: datetime
    end: datetime

    def __contains__(self, instant: datetime) -> bool:
        return self.start <= instant < self.end

    def intersect(self, other: "Period") -> "Period | None":
        start, end = max(self.start, other.start), min(self.end, other.end)
        return Period(start, end) if start < end else None


def to_local(instant: datetime) -> datetime:
    return instant.astimezone(RESORT_TIMEZONE)


def get_local_date(instant: datetime) -> date:
    """Return the calendar date at the resort: the meaning of "today" in business rules."""
    return to_local(instant).date()


def get_service_date(instant: datetime) -> date:
    """Return the local date, counting times before SERVICE_DAY_START as the previous day."""
    local = to_local(instant)
    return local.date() - timedelta(days=1) if local.time() < SERVICE_DAY_START else local.date()


def combine_local(day: date, local_time: time) -> datetime:
    """Return the UTC instant of `local_time` on `day` at the resort."""
    return datetime.combine(day, local_time, RESORT_TIMEZONE).astimezone(UTC)


# Most POIs share their park's hours, and each live snapshot asks for those of every POI.
@lru_cache(maxsize=1024)
def create_period(day: date, open_time: time, close_time: time) -> Period:
    """Return the hours that start on `day`; `close_time` <= `open_time` ends the next day."""
    close_day = day + timedelta(days=1) if close_time <= open_time else day
    return Period(combine_local(day, open_time), combine_local(close_day, close_time))


def list_dates(first_date: date, last_date: date) -> list[date]:
    """Return every date from `first_date` to `last_date`, inclusive."""
    day_count = (last_date - first_date).days + 1
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)
