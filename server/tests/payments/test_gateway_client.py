import asyncio

import httpx
import pytest

from marvento.payments.gateway import GatewayError, HttpPaymentGateway

OTHER_CHARGE = {"reference": "other", "status": "succeeded", "amountCents": 100, "currency": "EUR"}


def create_gateway(handle_request):
    return HttpPaymentGateway("http://gateway.test", "secret", httpx.MockTransport(handle_request))


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(404),
        httpx.Response(200, text="<html>Maintenance</html>"),
        httpx.Response(200, json=OTHER_CHARGE),
    ],
)
def test_unusable_status_reply_is_an_error_and_not_a_missing_charge(response):
    with pytest.raises(GatewayError):
        asyncio.run(create_gateway(lambda _: response).fetch_charge("abc"))


def test_timeout_of_a_refund_is_a_gateway_error():
    def raise_timeout(_request):
        raise httpx.ReadTimeout("timed out")

    with pytest.raises(GatewayError):
        asyncio.run(create_gateway(raise_timeout).refund_charge("abc"))
