from datetime import date, time, timedelta

import pytest

from marvento.forecasts.history import record_waits
from marvento.forecasts.training import train_forecasts
from tests.factories.catalogue import PARK_ID, create_attraction, create_park, create_show
from tests.factories.forecasts import create_wait_history
from tests.fake_clock import TODAY, TOMORROW


def request_forecast(client, day=TODAY, park_id=PARK_ID):
    return client.get("/wait-forecasts", params={"parkId": park_id, "date": str(day)})


def list_attractions(client, day=TODAY):
    return request_forecast(client, day).json()["attractions"]


def get_wait(client, hour, day=TODAY):
    (forecast,) = list_attractions(client, day)
    return forecast["waitMinutes"][(hour * 60 - forecast["startMinute"]) // 15]


def create_reading(wait_minutes):
    return {"poiId": "coaster", "status": "open", "waitMinutes": wait_minutes}


def test_without_history_each_open_interval_has_the_typical_wait(client, db):
    create_attraction(db, typical_wait_minutes=30)

    assert request_forecast(client, TOMORROW).json() == {
        "parkId": PARK_ID,
        "date": str(TOMORROW),
        "attractions": [{"poiId": "coaster", "startMinute": 600, "waitMinutes": [30] * 13 * 4}],
    }


def test_two_days_of_history_do_not_replace_the_typical_wait(client, db, run_async, context):
    create_attraction(db, typical_wait_minutes=30)
    create_wait_history(db, days_ago=[1, 2], wait_minutes=80)

    run_async(train_forecasts, context)

    assert get_wait(client, 15, TOMORROW) == 30


def test_three_days_of_history_replace_the_typical_wait(client, db, run_async, context):
    create_attraction(db, typical_wait_minutes=30)
    create_wait_history(db, days_ago=[1, 2, 3], wait_minutes=80)
    assert get_wait(client, 15, TOMORROW) == 30

    run_async(train_forecasts, context)

    assert get_wait(client, 15, TOMORROW) == 80


def test_busy_weekday_gets_a_longer_forecast(client, db, run_async, context):
    create_attraction(db)
    create_wait_history(db, days_ago=[6, 13, 20], wait_minutes=60)
    create_wait_history(db, days_ago=[1, 2, 3, 4, 5], wait_minutes=20)

    run_async(train_forecasts, context)

    assert get_wait(client, 15, TOMORROW) == 40
    assert get_wait(client, 15, TOMORROW + timedelta(days=1)) == 20


def test_training_ignores_the_unfinished_day(client, db, run_async, context):
    create_attraction(db, typical_wait_minutes=30)
    create_wait_history(db, days_ago=[0, 1, 2], wait_minutes=80)

    run_async(train_forecasts, context)

    assert get_wait(client, 15, TOMORROW) == 30


def test_todays_forecast_follows_a_new_reading_and_fades(client, db, put_readings):
    create_attraction(db, typical_wait_minutes=30)
    assert get_wait(client, 13) == 30

    put_readings(create_reading(70))

    assert 70 == get_wait(client, 12) > get_wait(client, 13) > get_wait(client, 20) > 30


def test_todays_reading_leaves_other_dates_alone(client, db, put_readings):
    create_attraction(db, typical_wait_minutes=30)

    put_readings(create_reading(70))

    assert get_wait(client, 13, TOMORROW) == 30


def test_elapsed_interval_shows_the_recorded_wait(
    client, db, put_readings, clock, run_async, context
):
    create_attraction(db, typical_wait_minutes=30)
    put_readings(create_reading(70))
    run_async(record_waits, context)

    clock.set_local("15:00")

    assert get_wait(client, 12) == 70


def test_intervals_cover_only_the_rides_own_hours(client, db):
    create_attraction(db, open_time=time(12, 10), close_time=time(13, 5))

    (forecast,) = list_attractions(client)

    assert (forecast["startMinute"], len(forecast["waitMinutes"])) == (12 * 60, 5)


def test_day_that_ends_after_midnight_is_still_followed(client, db, put_readings, clock):
    create_park(db, close_time=time(2))
    create_attraction(db)
    clock.set_local("01:00", TOMORROW)

    put_readings(create_reading(5))

    assert get_wait(client, 25, TODAY) == 5


def test_intervals_follow_the_wall_clock_when_summer_time_ends(client, db):
    day = date(2027, 10, 31)
    create_park(db, open_dates=[day])
    create_attraction(db)

    assert list_attractions(client, day)[0]["startMinute"] == 600


def test_only_active_rides_of_the_park_with_a_known_wait_are_listed(client, db):
    create_attraction(db)
    create_attraction(db, id="archived", is_archived=True)
    create_attraction(db, id="elsewhere", park_id="other-park")
    create_attraction(db, id="unknown-wait", typical_wait_minutes=None)
    create_show(db)

    assert [entry["poiId"] for entry in list_attractions(client)] == ["coaster"]


def test_closed_day_has_no_attractions(client, db):
    create_park(db, open_dates=[TODAY])
    create_attraction(db)

    assert list_attractions(client, TOMORROW) == []


def test_park_without_rides_has_no_attractions(client, db):
    create_park(db)

    assert list_attractions(client) == []


def test_unknown_park_is_not_found(client):
    assert request_forecast(client, park_id="atlantis").status_code == 404


@pytest.mark.parametrize("day", [TODAY - timedelta(days=1), "9999-12-31", "soon"])
def test_past_or_malformed_date_is_refused(client, db, day):
    create_park(db)

    response = request_forecast(client, day)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["date"])


def test_repeated_request_runs_no_query(client, db, sql_statements):
    create_attraction(db)
    request_forecast(client)
    sql_statements.clear()

    request_forecast(client)

    assert sql_statements == []


def test_query_count_does_not_grow_with_the_rides(client, db, sql_statements):
    create_attraction(db)
    request_forecast(client)
    statement_count = len(sql_statements)
    for index in range(5):
        create_attraction(db, id=f"ride-{index}")
    sql_statements.clear()

    request_forecast(client)

    assert len(sql_statements) == statement_count
