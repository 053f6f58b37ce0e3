from datetime import UTC, date, datetime, time, timedelta

from marvento.clock import combine_local, create_period, get_local_date, get_service_date


def test_local_date_follows_madrid_rather_than_utc():
    assert get_local_date(datetime(2027, 6, 16, 22, 30, tzinfo=UTC)) == date(2027, 6, 17)


def test_service_date_continues_after_midnight():
    assert get_service_date(combine_local(date(2027, 6, 17), time(1))) == date(2027, 6, 16)


def test_period_that_closes_before_it_opens_ends_the_next_day():
    period = create_period(date(2027, 6, 16), time(19), time(1))

    assert period.end == combine_local(date(2027, 6, 17), time(1))


def test_period_gains_an_hour_when_summer_time_ends():
    period = create_period(date(2027, 10, 30), time(20), time(4))

    assert period.end - period.start == timedelta(hours=9)


def test_period_excludes_its_end():
    period = create_period(date(2027, 6, 16), time(10), time(20))

    assert period.end not in period
