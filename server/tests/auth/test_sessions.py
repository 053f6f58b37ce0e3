from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlmodel import select

from marvento.auth.models import UserSession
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


def test_token_of_another_audience_is_unauthorized(client, auth_headers, settings):
    claims = decode_claims(auth_headers) | {"aud": "another-audience"}
    token = jwt.encode(claims, settings.secret_key.get_secret_value())

    assert get_account_status(client, token) == 401


def test_expired_session_is_unauthorized(client, db, auth_headers):
    db.exec(select(UserSession)).one().expires_at = datetime.now(UTC)
    db.commit()

    assert client.get("/account", headers=auth_headers).status_code == 401


@pytest.mark.parametrize("remaining_days", [1, 730])
def test_a_session_in_use_outlasts_a_booking_a_year_ahead(client, db, auth_headers, remaining_days):
    row = db.exec(select(UserSession)).one()
    row.expires_at = datetime.now(UTC) + timedelta(days=remaining_days)
    db.commit()

    client.get("/account", headers=auth_headers)

    db.refresh(row)
    assert row.expires_at > datetime.now(UTC) + timedelta(days=400)


def test_a_renewed_session_outlasts_the_exp_claim_of_its_token(client, auth_headers, settings):
    claims = decode_claims(auth_headers) | {"exp": 1}
    token = jwt.encode(claims, settings.secret_key.get_secret_value())

    assert get_account_status(client, token) == 200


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
