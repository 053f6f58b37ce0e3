from fastapi.testclient import TestClient

from dev.databases import replace_database_name
from marvento.app import create_app


def test_health_is_ok_when_the_database_is_reachable(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_when_the_database_is_unreachable(settings, services):
    settings.database_url = replace_database_name(settings.database_url, "marvento_missing")

    with TestClient(create_app(settings, services)) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
