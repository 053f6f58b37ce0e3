import pytest

from marvento.poi_live.feed import MAX_BATCH_SIZE
from tests.factories.catalogue import create_attraction, create_poi

READING = {"poiId": "coaster", "status": "open", "waitMinutes": 25}


@pytest.fixture(autouse=True)
def attraction(db):
    return create_attraction(db)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong-token"}])
def test_feed_requires_its_token(client, headers):
    assert client.put("/poi-live", json=[READING], headers=headers).status_code == 401


def test_visitor_session_cannot_write_to_the_feed(client, auth_headers):
    assert client.put("/poi-live", json=[READING], headers=auth_headers).status_code == 401


def test_unknown_poi_is_reported(put_readings):
    result = put_readings(READING, {**READING, "poiId": "ghost-train"}).json()

    assert result == {
        "appliedCount": 1,
        "rejected": [
            {
                "index": 1,
                "poiId": "ghost-train",
                "code": "unknown_poi",
                "message": "POI 'ghost-train' does not exist.",
            }
        ],
    }


@pytest.mark.parametrize(
    "invalid_reading",
    [
        {**READING, "waitMinutes": -5},
        {**READING, "waitMinutes": 10**30},
        {**READING, "waitMinutes": 2.5},
        {**READING, "waitMinutes": True},
        {**READING, "status": "running"},
        {**READING, "poiId": "coa\x00ster"},
        {"poiId": "coaster"},
        None,
    ],
)
def test_impossible_reading_is_reported_and_the_rest_applied(
    put_readings, get_live, invalid_reading
):
    result = put_readings(READING, invalid_reading).json()

    assert [item["code"] for item in result["rejected"]] == ["invalid_reading"]
    assert get_live("coaster")["waitMinutes"] == 25


def test_whole_number_written_as_a_decimal_is_accepted(put_readings, get_live):
    put_readings({**READING, "waitMinutes": 25.0})

    assert get_live("coaster")["waitMinutes"] == 25


def test_reading_for_a_poi_without_a_feed_is_reported(db, put_readings):
    create_poi(db)

    result = put_readings({"poiId": "gift-shop", "status": "closed"}).json()

    assert result["rejected"][0]["code"] == "poi_has_no_feed"


def test_last_reading_of_a_poi_wins(put_readings, get_live):
    put_readings(READING, {**READING, "waitMinutes": 40})

    assert get_live("coaster")["waitMinutes"] == 40


def test_empty_batch_is_accepted(put_readings):
    assert put_readings().json() == {"appliedCount": 0, "rejected": []}


def test_oversized_batch_is_refused(put_readings):
    assert put_readings(*[READING] * (MAX_BATCH_SIZE + 1)).status_code == 422


def test_statement_count_does_not_grow_with_the_batch(db, put_readings, sql_statements):
    poi_ids = [create_attraction(db, id=f"ride-{index}").id for index in range(10)]
    put_readings(READING)
    single_count = len(sql_statements)
    sql_statements.clear()

    put_readings(*({**READING, "poiId": poi_id} for poi_id in poi_ids))

    assert len(sql_statements) == single_count
