from datetime import UTC, datetime, timedelta

import jwt
import pytest

from tests.factories.accounts import create_auth_headers


def decode_claims(headers):
    token = headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(token, options={"verify_signature": False})


def get_account_status(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not-a-token", "Basic YTpi"])
def test_request_without_a_token_is_unauthorized(client, authorization):
    response = client.get("/account", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(client, auth_headers):
    token = jwt.encode(decode_claims(auth_headers), "another-key-0123456789abcdefghijklmn")

    assert get_account_status(client, token) == 401


@pytest.mark.parametrize("changed_claims", [{"exp": 1}, {"aud": "another-audience"}])
def test_expired_or_foreign_token_is_unauthorized(client, auth_headers, settings, changed_claims):
    claims = decode_claims(auth_headers) | changed_claims
    token = jwt.encode(claims, settings.secret_key.get_secret_value())

    assert get_account_status(client, token) == 401


def test_token_outlasts_a_booking_made_a_year_ahead(auth_headers):
    expires_at = datetime.fromtimestamp(decode_claims(auth_headers)["exp"], UTC)

    assert expires_at > datetime.now(UTC) + timedelta(days=400)


def test_sign_out_revokes_the_token(client, auth_headers):
    client.post("/auth/sign-out", headers=auth_headers)

    assert client.get("/account", headers=auth_headers).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, db, settings, user, auth_headers):
    other_device_headers = create_auth_headers(db, settings, user)

    client.post("/auth/sign-out", headers=auth_headers)

    assert client.get("/account", headers=other_device_headers).status_code == 200


def test_authentication_costs_one_query(client, auth_headers, sql_statements):
    sql_statements.clear()

    client.get("/account", headers=auth_headers)

    assert len(sql_statements) == 1
