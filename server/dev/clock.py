"""A clock that starts while the parks are open."""

from datetime import UTC, datetime, time, timedelta

from marvento.clock import RESORT_TIMEZONE, combine_local, get_local_date, to_local

# All three sample parks are open from EARLIEST_START until an hour after LATEST_START.
EARLIEST_START = time(11)
LATEST_START = time(18)
DEFAULT_START = time(11, 30)


class OffsetClock:
    """Runs at normal speed from `start`."""

    def __init__(self, start: datetime) -> None:
        self._offset = start - datetime.now(UTC)

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset


def find_next_occurrence(local_time: time, earliest: datetime) -> datetime:
    day = get_local_date(earliest)
    instant = combine_local(day, local_time)
    return instant if instant >= earliest else combine_local(day + timedelta(days=1), local_time)


def choose_start(
    real_now: datetime, last_stored: datetime | None, requested: time | datetime | None
) -> datetime:
    """Return the `requested` time or one within opening hours, never before `last_stored`."""
    floor = last_stored or datetime.min.replace(tzinfo=UTC)
    if isinstance(requested, datetime):
        instant = requested.replace(tzinfo=requested.tzinfo or RESORT_TIMEZONE)
        return max(instant.astimezone(UTC), floor)
    if requested is not None:
        midnight = combine_local(get_local_date(real_now), time.min)
        return find_next_occurrence(requested, max(midnight, floor))
    earliest = max(real_now, floor)
    if EARLIEST_START <= to_local(earliest).time() < LATEST_START:
        return earliest
    return find_next_occurrence(DEFAULT_START, earliest)
