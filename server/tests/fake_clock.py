from datetime import UTC, date, datetime, time, timedelta

from marvento.clock import combine_local

# A Wednesday in summer time (UTC+2).
TODAY = date(2027, 6, 16)
TOMORROW = TODAY + timedelta(days=1)
NOW = combine_local(TODAY, time(12))


class FakeClock:
    def __init__(self):
        self.instant = NOW

    def now(self):
        return self.instant

    def set(self, instant: datetime):
        self.instant = instant.astimezone(UTC)

    def set_local(self, local_time: str, day: date = TODAY):
        self.instant = combine_local(day, time.fromisoformat(local_time))

    def advance(self, **duration):
        self.instant += timedelta(**duration)
