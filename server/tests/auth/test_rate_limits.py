from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from marvento.app import create_app
from marvento.auth import email_codes
from marvento.auth.rate_limits import get_network_key
from tests.auth.sign_in import request_code


def request_codes(client, request_count):
    return [request_code(client) for _ in range(request_count)]


def test_sixth_code_for_an_address_is_refused_with_retry_after(client, clock):
    request_codes(client, 5)
    clock.advance(minutes=5)

    response = request_code(client, " ANA@example.com")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


def test_address_limit_resets_after_its_window(client, clock):
    request_codes(client, 6)
    clock.advance(minutes=15)

    assert request_code(client).status_code == 204


def test_address_gets_twenty_codes_a_day(client, clock):
    for _ in range(4):
        request_codes(client, 5)
        clock.advance(minutes=15)

    assert request_code(client).status_code == 429


def test_limit_holds_for_parallel_requests_on_two_workers(client, settings, services):
    with (
        TestClient(create_app(settings, services)) as second_client,
        ThreadPoolExecutor(12) as executor,
    ):
        responses = list(executor.map(request_code, [client, second_client] * 6))

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}


def test_many_addresses_can_share_one_ip_address(client):
    responses = [request_code(client, f"guest{index}@example.com") for index in range(25)]

    assert {response.status_code for response in responses} == {204}


def test_ip_limit_counts_requests_for_different_addresses(client, monkeypatch):
    monkeypatch.setattr(email_codes, "IP_LIMIT", replace(email_codes.IP_LIMIT, max_request_count=2))

    responses = [request_code(client, f"guest{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_smtp_failures_do_not_use_up_the_address_limit(client, mailer):
    mailer.is_available = False
    request_codes(client, 6)
    mailer.is_available = True

    assert request_code(client).status_code == 204


@pytest.mark.parametrize(
    ("ip_address", "expected_key"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:0:1:aaaa::7", "2001:db8:0:1::/64"),
    ],
)
def test_ipv6_clients_are_counted_by_network(ip_address, expected_key):
    assert get_network_key(ip_address) == expected_key
