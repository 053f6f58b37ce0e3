"""Walks every route of the console, so that a new route is covered without a new test."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from marvento.staff import sign_in
from marvento.staff.console import COOKIE_NAME, create_console
from tests.staff.console_client import ConsoleClient, read_text

PUBLIC_PATHS = {"/staff/sign-in", "/staff/sign-in/code", "/staff/sign-in/status"}
OPERATOR_PATH = re.compile(r"/staff/($|sign-out|live|gate|bookings|tables|arrivals)")
ADMINISTRATOR_ACTIONS = ("/refund", "/cancel")


@pytest.fixture
def routes(context):
    """The method and path of every route, with a random value for each path parameter."""
    return [
        (method, "/staff" + re.sub(r"{[^}]+}", str(uuid4()), route.path))
        for route in iter_route_contexts(create_console(context).routes)
        for method in route.methods
    ]


@pytest.fixture
def private_routes(routes):
    private_routes = [(method, path) for method, path in routes if path not in PUBLIC_PATHS]
    assert len(private_routes) > 30
    return private_routes


def send_request(console, method, path, **options):
    send = console.get if method == "GET" else console.post
    return send(path, follow_redirects=False, **options)


def collect_redirect_targets(console, routes, **options):
    console.get("/staff/sign-in")
    return {send_request(console, *route, **options).headers.get("location") for route in routes}


def test_every_route_asks_for_sign_in_without_a_session(anonymous, private_routes):
    assert collect_redirect_targets(anonymous, private_routes) == {"/staff/sign-in"}


def test_a_visitor_token_opens_no_route(anonymous, private_routes, auth_headers):
    token = auth_headers["Authorization"].removeprefix("Bearer ")
    headers = {**auth_headers, "Cookie": f"{COOKIE_NAME}={token}"}

    targets = collect_redirect_targets(anonymous, private_routes, headers=headers)

    assert targets == {"/staff/sign-in"}


def test_an_operator_is_refused_exactly_the_administrator_routes(operator, private_routes):
    routes = [(method, path) for method, path in private_routes if path != "/staff/sign-out"]
    expected = [
        (method, path)
        for method, path in routes
        if not OPERATOR_PATH.match(path) or path.endswith(ADMINISTRATOR_ACTIONS)
    ]

    refused = [route for route in routes if send_request(operator, *route).status_code == 403]

    assert refused == expected


def test_every_post_needs_the_csrf_token(administrator, routes):
    paths = [path for method, path in routes if method == "POST"]

    responses = {path: administrator.post(path, {"csrf_token": "wrong"}) for path in paths}

    assert [path for path in paths if "form has expired" not in read_text(responses[path])] == []


def test_a_staff_session_does_not_open_the_visitor_api(administrator):
    cookie = administrator.http.cookies[COOKIE_NAME]

    response = administrator.get("/account", headers={"Authorization": f"Bearer {cookie}"})

    assert response.status_code == 401


def test_the_console_is_not_in_the_openapi_document(app):
    assert [path for path in app.openapi()["paths"] if path.startswith("/staff")] == []


def test_an_operator_starts_on_the_live_board(operator):
    assert operator.get("/staff").url.path == "/staff/live"


@pytest.mark.parametrize(
    "path", ["today", "live", "live/notices", "gate", "bookings", "tables", "arrivals", "sales"]
)
def test_pages_open_on_an_empty_resort(administrator, path):
    assert administrator.get(f"/staff/{path}").status_code == 200


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("live?area=%00", 200),
        ("live?type=unknown", 422),
        ("gate/%00", 422),
        ("gate/unknown-park", 404),
        ("bookings?query=%00", 200),
        ("bookings/unknown", 422),
        ("tables?day=0001-01-01&venue_id=%00", 200),
        ("arrivals?day=9999-12-31", 200),
        ("arrivals?day=", 200),
        ("sales/export?first_date=soon&last_date=", 422),
        (f"changes?before={10**30}", 422),
    ],
)
def test_a_malformed_link_gets_a_page(administrator, path, expected_status):
    response = administrator.get(f"/staff/{path}")

    assert (response.status_code, "<h1>" in response.text) == (expected_status, True)


def test_an_oversized_sign_in_form_is_refused(anonymous):
    response = anonymous.request_code("a" * 300_000)

    assert (response.status_code, "too large" in read_text(response)) == (413, True)


def test_an_unexpected_failure_gets_a_page_with_security_headers(client, monkeypatch):
    console = ConsoleClient(client, raise_server_exceptions=False)
    monkeypatch.setattr(sign_in, "EmailForm", None)

    response = console.get("/staff/sign-in")

    assert (response.status_code, "Something went wrong" in read_text(response)) == (500, True)
    assert "content-security-policy" in response.headers
