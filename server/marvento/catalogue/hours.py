"""When a POI is open, and when a show performs."""

from datetime import date, datetime, timedelta

from marvento.catalogue.models import ParkDay, Poi
from marvento.clock import SERVICE_DAY_START, Period, combine_local, create_period


def get_opening_period(poi: Poi, day: date, park_day: ParkDay | None) -> Period | None:
    """Return the hours of `poi` that start on `day`, or None if it stays closed.

    `park_day` is its park's row for `day`, if any. A POI is never open outside its park's hours.
    """
    own_period = None
    if poi.open_time is not None and poi.close_time is not None:
        own_period = create_period(day, poi.open_time, poi.close_time)
    if poi.park_id is None:
        return own_period or create_period(day, SERVICE_DAY_START, SERVICE_DAY_START)
    if park_day is None:
        return None
    park_period = create_period(day, park_day.open_time, park_day.close_time)
    return own_period.intersect(park_period) if own_period else park_period


def list_performance_starts(poi: Poi, day: date, period: Period) -> list[datetime]:
    """Return the scheduled starts inside `period`, the opening period of `poi` on `day`."""
    candidates = (
        combine_local(calendar_date, show_time)
        for show_time in poi.show_times
        for calendar_date in (day, day + timedelta(days=1))
    )
    return sorted(start for start in candidates if start in period)
