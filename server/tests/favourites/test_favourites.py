import pytest

from tests.factories.accounts import create_auth_headers
from tests.factories.catalogue import create_attraction, create_poi, create_show


def list_poi_ids(client, headers):
    return [favourite["poiId"] for favourite in client.get("/favourites", headers=headers).json()]


@pytest.fixture
def favourite_poi(client, db, auth_headers):
    poi = create_attraction(db, id="coaster")
    client.put("/favourites/coaster", headers=auth_headers)
    return poi


def test_favourites_are_listed_oldest_first(client, db, clock, auth_headers, favourite_poi):
    create_show(db, id="circus")
    clock.advance(minutes=1)

    client.put("/favourites/circus", headers=auth_headers)

    assert list_poi_ids(client, auth_headers) == ["coaster", "circus"]


def test_adding_twice_keeps_one_favourite(client, auth_headers, favourite_poi):
    response = client.put("/favourites/coaster", headers=auth_headers)

    assert response.status_code == 204
    assert list_poi_ids(client, auth_headers) == ["coaster"]


def test_removing_twice_succeeds(client, auth_headers, favourite_poi):
    client.delete("/favourites/coaster", headers=auth_headers)

    response = client.delete("/favourites/coaster", headers=auth_headers)

    assert response.status_code == 204
    assert list_poi_ids(client, auth_headers) == []


def test_another_user_does_not_see_the_favourite(client, db, settings, favourite_poi):
    assert list_poi_ids(client, create_auth_headers(db, settings)) == []


def test_another_user_cannot_remove_the_favourite(
    client, db, settings, auth_headers, favourite_poi
):
    client.delete("/favourites/coaster", headers=create_auth_headers(db, settings))

    assert list_poi_ids(client, auth_headers) == ["coaster"]


def test_archived_poi_leaves_the_list(client, db, auth_headers, favourite_poi):
    favourite_poi.is_archived = True
    db.commit()

    assert list_poi_ids(client, auth_headers) == []


@pytest.mark.parametrize(
    ("poi_id", "expected_status"), [("unknown", 404), ("archived", 404), ("%00", 422)]
)
def test_only_an_active_poi_can_be_added(client, db, auth_headers, poi_id, expected_status):
    create_poi(db, id="archived", is_archived=True)

    response = client.put(f"/favourites/{poi_id}", headers=auth_headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/favourites"), ("PUT", "/favourites/coaster"), ("DELETE", "/favourites/coaster")],
)
def test_favourites_need_a_session(client, method, path):
    assert client.request(method, path).status_code == 401
