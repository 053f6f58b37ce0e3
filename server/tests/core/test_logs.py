import json
import logging

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.exc import IntegrityError

from marvento.app import create_app
from marvento.logs import JsonFormatter
from tests.factories.accounts import create_user
from tests.factories.sales import create_ticket_sale


@pytest.fixture
def read_log(caplog):
    """Return the entries that a production worker would write."""
    caplog.set_level(logging.INFO, "marvento")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_under_the_id_in_its_response(client, read_log):
    response = client.get("/health")

    [entry] = read_log()
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/health", 200)


def test_each_request_has_its_own_id(client):
    assert len({client.get("/health").headers["X-Request-Id"] for _ in range(3)}) == 3


@pytest.mark.parametrize(
    ("url", "route"),
    [
        ("/pay/private", "/pay/{reference}"),
        ("/origins?query=private", "/origins"),
        ("/staff/sign-in?email=private", "/staff/sign-in"),
        ("/staff/catalogue/records/private", "/staff/catalogue/records/{entity_slug}"),
        ("/static/private", "/static"),
        ("/staff/private", "/staff"),
        ("/private", None),
    ],
)
def test_route_template_replaces_the_url(client, read_log, url, route):
    client.get(url, follow_redirects=False)

    assert [entry["route"] for entry in read_log()] == [route]
    assert "private" not in str(read_log())


def test_snapshot_read_is_not_logged(client, read_log):
    client.get("/poi-live")

    assert read_log() == []


def test_unexpected_error_is_logged_under_the_id_in_its_response(settings, services, read_log):
    app = create_app(settings, services)

    @app.get("/failure")
    async def raise_error():
        raise RuntimeError

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    [entry] = read_log()
    assert (entry["status"], entry["request_id"]) == (500, response.headers["X-Request-Id"])


def test_database_error_is_logged_with_its_constraint_and_without_its_values(db, read_log):
    create_user(db, email="private@example.com")
    with pytest.raises(IntegrityError) as error:
        create_user(db, email="private@example.com")

    logging.getLogger("marvento").error("Insert failed", exc_info=error.value)

    [entry] = read_log()
    assert "email" in entry["exceptions"][1]["constraint"]
    assert "private" not in str(entry)


def test_gateway_failure_is_logged_without_the_payment_reference(
    db, visitor, gateway, clock, run_payment_jobs, read_log
):
    create_ticket_sale(db)
    order = visitor.create_order()
    gateway.is_available = False
    clock.advance(minutes=30)

    run_payment_jobs()

    assert "Status query failed" in str(read_log())
    assert order["paymentRef"] not in str(read_log())
