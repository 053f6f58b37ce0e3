"""When a POI is open, and when a show performs."""

from datetime import date, datetime, timedelta

from marvento.catalogue.models import ParkDay, Poi
from marvento.clock import SERVICE_DAY_START, Period, combine_local, create_period

ONE_DAY = timedelta(days=1)
ALWAYS_OPEN_HOURS = (SERVICE_DAY_START, SERVICE_DAY_START)


def get_opening_period(poi: Poi, day: date, park_day: ParkDay | None) -> Period | None:
    """Return the hours of `poi` that start on `day`, or None if it stays closed.

    `park_day` is its park's row for `day`, if any. A POI is never open outside its park's hours.
    """
    own_hours = None
    if poi.open_time is not None and poi.close_time is not None:
        own_hours = (poi.open_time, poi.close_time)
    if poi.park_id is None:
        return create_period(day, *(own_hours or ALWAYS_OPEN_HOURS))
    if park_day is None:
        return None
    park_period = create_period(day, park_day.open_time, park_day.close_time)
    if own_hours is None:
        return park_period
    same_date_period = park_period.intersect(create_period(day, *own_hours))
    return same_date_period or park_period.intersect(create_period(day + ONE_DAY, *own_hours))


def list_performance_starts(poi: Poi, day: date, period: Period) -> list[datetime]:
    """Return the scheduled starts inside `period`, the opening period of `poi` on `day`."""
    candidates = (
        combine_local(calendar_date, show_time)
        for show_time in poi.show_times
        for calendar_date in (day, day + ONE_DAY)
    )
    return sorted(start for start in candidates if start in period)
