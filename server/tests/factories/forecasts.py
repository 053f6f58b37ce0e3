from datetime import timedelta

from marvento.forecasts.intervals import INTERVAL_COUNT
from marvento.forecasts.models import WaitHistory
from tests.fake_clock import TODAY


def create_wait_history(db, days_ago, wait_minutes, poi_id="coaster"):
    """Record a constant wait on each of the dates `days_ago` days before TODAY."""
    db.add_all(
        WaitHistory(
            poi_id=poi_id,
            date=TODAY - timedelta(days=day_count),
            wait_minutes=[wait_minutes] * INTERVAL_COUNT,
        )
        for day_count in days_ago
    )
    db.commit()
