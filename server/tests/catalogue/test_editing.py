from datetime import time, timedelta

import pytest

from marvento.catalogue import editing
from marvento.catalogue.models import Poi, Zone
from marvento.errors import ConflictError, InvalidInputError
from tests.factories.catalogue import PARK_ID, create_attraction, create_resort, create_zone
from tests.fake_clock import NOW, TODAY


@pytest.fixture(autouse=True)
def attraction(db):
    create_resort(db)
    return create_attraction(db)


@pytest.fixture
def update_attraction(call_service):
    return lambda **values: call_service(
        editing.update_record, Poi, "coaster", values, expected_version=1, now=NOW
    )


@pytest.fixture
def publish_notice(call_service):
    return lambda validity: call_service(
        editing.publish_notice,
        {"es": "Viento"},
        park_id=PARK_ID,
        expires_at=NOW + validity,
        now=NOW,
    )


def build_zone():
    return Zone(id="old-port", park_id=PARK_ID, name={"es": "Puerto"}, updated_at=NOW)


def test_edit_is_visible_on_the_next_read(client, update_attraction):
    client.get("/catalogue")

    update_attraction(min_height_cm=140)

    assert client.get("/catalogue").json()["pois"][0]["minHeightCm"] == 140


def test_edit_of_an_outdated_version_is_refused(update_attraction):
    update_attraction(min_height_cm=140)

    with pytest.raises(editing.EditConflictError, match="version 2, not 1"):
        update_attraction(min_height_cm=100)


def test_edit_without_changes_keeps_the_version(update_attraction):
    assert update_attraction(duration_minutes=3).version == 1


def test_created_record_is_listed(client, call_service):
    call_service(editing.create_record, build_zone())

    assert client.get("/catalogue").json()["zones"][0]["name"] == "Puerto"


def test_duplicate_id_is_refused(db, call_service):
    create_zone(db)

    with pytest.raises(ConflictError, match="already exists"):
        call_service(editing.create_record, build_zone())


def test_hours_of_a_date_can_be_replaced(client, call_service):
    call_service(editing.set_park_hours, PARK_ID, [TODAY], time(12), time(18))

    assert client.get("/catalogue").json()["parks"][0]["hours"][0]["closeTime"] == "18:00"


def test_closing_a_park_closes_its_pois(client, call_service):
    call_service(editing.close_park, PARK_ID, [TODAY])

    assert client.get("/poi-live").json()[0]["status"] == "closed"


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(59, ["Viento"]), (60, [])])
def test_notice_is_listed_until_it_expires(
    client, clock, publish_notice, elapsed_minutes, expected
):
    publish_notice(timedelta(hours=1))

    clock.advance(minutes=elapsed_minutes)

    assert [notice["text"] for notice in client.get("/catalogue").json()["notices"]] == expected


def test_withdrawn_notice_is_not_listed(client, call_service, publish_notice):
    notice = publish_notice(timedelta(hours=1))

    call_service(editing.withdraw_notice, notice.id)

    assert client.get("/catalogue").json()["notices"] == []


def test_notice_that_has_already_expired_is_refused(publish_notice):
    with pytest.raises(InvalidInputError, match="not in the future"):
        publish_notice(timedelta(0))
