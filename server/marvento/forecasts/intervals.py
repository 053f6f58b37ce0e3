"""A service day as 96 wall-clock intervals of 15 minutes, from SERVICE_DAY_START."""

import math
from datetime import date, datetime, timedelta

from marvento.clock import SERVICE_DAY_START, Period, to_local

INTERVAL_MINUTES = 15
INTERVAL_LENGTH = timedelta(minutes=INTERVAL_MINUTES)
INTERVAL_COUNT = 96


def locate_interval(wall_clock: datetime) -> tuple[date, int]:
    """Return the service date and interval index of `wall_clock`, read in its own time zone."""
    shifted = wall_clock.replace(tzinfo=None) - timedelta(hours=SERVICE_DAY_START.hour)
    return shifted.date(), (shifted.hour * 60 + shifted.minute) // INTERVAL_MINUTES


def get_interval_range(day: date, period: Period) -> range:
    """Return the indexes of the intervals of `day` that overlap `period`."""
    day_start = datetime.combine(day, SERVICE_DAY_START)
    start, end = (
        (to_local(instant).replace(tzinfo=None) - day_start) / INTERVAL_LENGTH
        for instant in (period.start, period.end)
    )
    return range(max(0, math.floor(start)), min(INTERVAL_COUNT, math.ceil(end)))


def get_start_minute(interval_index: int) -> int:
    """Return the interval's start in minutes from midnight; 1440 and above is the next day."""
    return SERVICE_DAY_START.hour * 60 + interval_index * INTERVAL_MINUTES
