import asyncio
import re
import time
from datetime import timedelta
from string import Formatter

import pytest

from dev.payment_gateway.cards import (
    APPROVED_CARD,
    DECLINED_CARD,
    DELAYED_WEBHOOK_CARD,
    DROPPED_WEBHOOK_CARD,
)
from dev.payment_gateway.client import SameHostPaymentGateway
from marvento.i18n import Locale
from marvento.payments.localization import TextCatalog
from marvento.payments.signatures import sign_form
from tests.factories.base import save
from tests.factories.catalogue import create_park
from tests.factories.sales import create_ticket_sale
from tests.payments.visitor import read_hidden_fields


def read_heading(page):
    return re.search(r"<h1>(.*)</h1>", page.text)[1]


def test_page_shows_the_summary_and_total(client, order):
    page = client.get(order["paymentUrl"])

    assert read_heading(page) == "Main Park"
    assert "2 × Adult" in page.text
    assert "Pay €100.00" in page.text


def test_page_is_in_the_language_of_the_user(db, client, user, order):
    user.locale = Locale.CA
    save(db, user)

    assert "Paga 100,00\u00a0€" in client.get(order["paymentUrl"]).text


def test_card_fields_support_autofill(client, order):
    page = client.get(order["paymentUrl"])

    assert re.findall(r'autocomplete="(.+?)"', page.text) == ["cc-number", "cc-exp", "cc-csc"]


def test_card_form_posts_to_the_gateway_and_nowhere_else(client, order):
    page = client.get(order["paymentUrl"])

    assert 'action="http://gateway.test/charges"' in page.text
    assert "form-action 'self' http://gateway.test" in page.headers["content-security-policy"]


def test_page_is_not_cached_framed_or_referred(client, order):
    headers = client.get(order["paymentUrl"]).headers

    assert headers["cache-control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["content-security-policy"]
    assert headers["referrer-policy"] == "no-referrer"


def test_catalogue_text_is_escaped(db, client, visitor):
    create_park(db, name={"es": "<b>Park</b>"})
    create_ticket_sale(db)

    page = client.get(visitor.create_order()["paymentUrl"])

    assert read_heading(page) == "&lt;b&gt;Park&lt;/b&gt;"


def test_assets_of_the_page_are_served(client, order):
    paths = re.findall(r'"(/static/.+?)"', client.get(order["paymentUrl"]).text)

    assert [client.get(path).status_code for path in paths] == [200, 200]


@pytest.mark.parametrize(
    ("card_number", "heading", "status"),
    [
        (APPROVED_CARD, "Payment complete", "paid"),
        (APPROVED_CARD.replace(" ", ""), "Payment complete", "paid"),
        (DECLINED_CARD, "Card declined", "failed"),
        (DROPPED_WEBHOOK_CARD, "Still checking your payment", "pending"),
    ],
)
def test_result_page_shows_what_the_webhook_decided(visitor, order, card_number, heading, status):
    page = visitor.submit_card(order, card_number)

    assert (read_heading(page), visitor.reload(order)["status"]) == (heading, status)


def test_delayed_webhook_confirms_the_order(visitor, order, gateway, run_async):
    visitor.submit_card(order, DELAYED_WEBHOOK_CARD)

    run_async(asyncio.wait, gateway.delayed_webhooks)

    assert visitor.reload(order)["status"] == "paid"


def test_result_page_links_back_to_the_app(visitor, order):
    page = visitor.submit_card(order)

    assert f'href="marvento://payment-result?kind=tickets&amp;id={order["id"]}"' in page.text


def test_malformed_card_number_returns_to_the_form(visitor, order):
    page = visitor.submit_card(order, "4242")

    assert "Those card details are not valid" in page.text
    assert visitor.reload(order) == order


def test_link_of_a_paid_order_shows_the_result(client, visitor, order):
    visitor.pay(order)

    assert read_heading(client.get(order["paymentUrl"])) == "Payment complete"


def test_link_expires_with_the_reservation(client, order, clock):
    clock.advance(minutes=30)

    page = client.get(order["paymentUrl"])

    assert (page.status_code, read_heading(page)) == (410, "This link has expired")


def test_link_of_a_cancelled_order_has_no_form(client, visitor, order):
    visitor.cancel(order)

    assert "<form" not in client.get(order["paymentUrl"]).text


@pytest.mark.parametrize("path", ["/pay/abc", "/pay/%00/result"])
def test_unknown_link_expires_in_the_language_of_the_browser(client, path):
    page = client.get(path, headers={"Accept-Language": "de-DE,fr;q=0.8"})

    assert (page.status_code, read_heading(page)) == (410, "Ce lien a expiré")


def test_gateway_refuses_an_altered_amount(client, visitor, order):
    fields = read_hidden_fields(client.get(order["paymentUrl"]))

    response = visitor.post_card_form({**fields, "amount_cents": "1", "card_number": APPROVED_CARD})

    assert response.status_code == 401


def test_gateway_charges_an_attempt_once(client, visitor, order):
    fields = read_hidden_fields(client.get(order["paymentUrl"]))
    visitor.post_card_form({**fields, "card_number": DECLINED_CARD})

    visitor.post_card_form({**fields, "card_number": APPROVED_CARD})

    assert visitor.reload(order)["status"] == "failed"


def test_form_submitted_after_its_expiry_is_not_charged(client, visitor, order, gateway):
    fields = read_hidden_fields(client.get(order["paymentUrl"]))
    fields["expires_at"] = str(int(time.time()) - 1)
    fields["signature"] = sign_form(gateway.secret, fields)

    response = visitor.post_card_form({**fields, "card_number": APPROVED_CARD})

    assert gateway.charges == {}
    assert read_heading(client.get(response.headers["location"])) == "This link has expired"


def test_development_form_posts_to_the_host_of_the_page():
    form = SameHostPaymentGateway("http://127.0.0.1:8001", "secret").build_card_form(
        reference="a",
        amount_cents=1,
        valid_for=timedelta(minutes=1),
        return_url="http://laptop.test:8000/pay/a/result",
    )

    assert form.action_url == "http://laptop.test:8001/charges"


@pytest.mark.parametrize("package", ["marvento.payments", "marvento.tickets", "marvento.hotels"])
def test_every_text_has_the_same_placeholders_in_all_locales(package):
    for key, text in TextCatalog(package).texts.items():
        placeholder_sets = {
            frozenset(name for _, name, _, _ in Formatter().parse(text[locale]) if name)
            for locale in Locale
        }
        assert len(placeholder_sets) == 1, key
