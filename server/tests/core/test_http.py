from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from marvento.app import create_app
from marvento.middleware import MAX_BODY_BYTES
from tests.fake_clock import NOW


@pytest.mark.parametrize("path", ["/health", "/poi-live", "/unknown", "/catalogue?locale=xx"])
def test_every_reply_carries_the_server_time(client, path):
    assert datetime.fromisoformat(client.get(path).headers["X-Server-Time"]) == NOW


def test_replies_are_not_stored_by_default(client):
    assert client.get("/health").headers["Cache-Control"] == "no-store"


def test_unknown_path_has_the_error_format(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_invalid_parameter_is_named_in_field_errors(client):
    response = client.get("/catalogue?locale=de")

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"locale": "enum"}


@pytest.mark.parametrize("body", [b"[{", b"\xff\xfe\xfd", b"[" * 50_000])
def test_malformed_json_is_refused_in_the_error_format(client, feed_headers, body):
    headers = {**feed_headers, "Content-Type": "application/json"}

    response = client.put("/poi-live", content=body, headers=headers)

    assert response.is_client_error
    assert response.json()["code"] in {"invalid_input", "bad_request"}


def test_oversized_body_is_refused(client, feed_headers):
    response = client.put("/poi-live", content=b" " * (MAX_BODY_BYTES + 1), headers=feed_headers)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_oversized_body_without_a_declared_length_is_refused(client, feed_headers):
    chunks = iter([b" " * MAX_BODY_BYTES, b"[]"])

    assert client.put("/poi-live", content=chunks, headers=feed_headers).status_code == 413


def test_unexpected_error_reveals_no_details(settings, services):
    app = create_app(settings, services)

    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("private detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json() == {"code": "internal_error", "message": "Unexpected server error."}


def test_every_operation_documents_the_error_format(app):
    operations = [item for path in app.openapi()["paths"].values() for item in path.values()]

    assert all("ErrorResponse" in str(operation["responses"]["4XX"]) for operation in operations)
