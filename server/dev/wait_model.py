"""A deterministic model of waits, shared by the live simulator and the seeded history."""

import hashlib
import math
from datetime import date, datetime

from marvento.clock import Period, get_local_date
from marvento.poi_live.models import PoiStatus

WAIT_STEP_MINUTES = 5
WEEKEND_CROWD_FACTOR = 1.2
SATURDAY = 5
BREAKDOWN_WINDOW_MINUTES = 30
BREAKDOWN_PROBABILITY = 0.02


def draw_uniform(*seed: object) -> float:
    """Return a value in [0, 1) that depends only on `seed`."""
    digest = hashlib.blake2b(repr(seed).encode(), digest_size=4).digest()
    return int.from_bytes(digest) / 2**32


def draw_smooth_noise(poi_id: str, instant: datetime, period_minutes: int) -> float:
    """Return a value in [-1, 1] that drifts to a new random target every `period_minutes`."""
    index, fraction = divmod(instant.timestamp() / 60 / period_minutes, 1)
    start, end = (draw_uniform(poi_id, period_minutes, index + step) for step in (0, 1))
    return 2 * (start + (end - start) * fraction) - 1


def compute_crowd_factor(day: date) -> float:
    weekday_factor = WEEKEND_CROWD_FACTOR if day.weekday() >= SATURDAY else 1
    return weekday_factor * (0.85 + 0.3 * draw_uniform("crowd", day.toordinal()))


def compute_daily_factor(
    poi_id: str, typical_wait_minutes: int, instant: datetime, hours: Period
) -> float:
    """A bell curve that peaks at a different time for each ride, and higher for popular ones."""
    progress = (instant - hours.start) / (hours.end - hours.start)
    peak = 0.3 + 0.35 * draw_uniform("peak", poi_id)
    amplitude = 0.75 + min(typical_wait_minutes, 35) / 70
    return 0.35 + amplitude * math.exp(-(((progress - peak) / 0.38) ** 2))


def simulate_wait(poi_id: str, typical_wait_minutes: int, instant: datetime, hours: Period) -> int:
    noise = 0.2 * draw_smooth_noise(poi_id, instant, 60)
    noise += 0.1 * draw_smooth_noise(poi_id, instant, 3)
    wait_minutes = (
        typical_wait_minutes
        * compute_crowd_factor(get_local_date(hours.start))
        * compute_daily_factor(poi_id, typical_wait_minutes, instant, hours)
        * (1 + noise)
    )
    return WAIT_STEP_MINUTES * round(wait_minutes / WAIT_STEP_MINUTES)


def simulate_reading(
    poi_id: str, typical_wait_minutes: int, instant: datetime, hours: Period | None
) -> tuple[PoiStatus, int | None]:
    """Return the status and wait at `instant` of a ride whose opening period is `hours`."""
    if hours is None or instant not in hours:
        return PoiStatus.CLOSED, None
    # Each ride's windows start at its own offset, so breakdowns do not all begin together.
    window = instant.timestamp() / 60 / BREAKDOWN_WINDOW_MINUTES + draw_uniform("offset", poi_id)
    if draw_uniform("breakdown", poi_id, math.floor(window)) < BREAKDOWN_PROBABILITY:
        return PoiStatus.TEMP_CLOSED, None
    return PoiStatus.OPEN, simulate_wait(poi_id, typical_wait_minutes, instant, hours)
