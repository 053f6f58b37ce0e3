"""Renders the payment pages."""

import re
from dataclasses import dataclass
from urllib.parse import urlencode, urlsplit

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from marvento.i18n import DEFAULT_LOCALE, Locale
from marvento.payments.gateway import CardForm
from marvento.payments.handler import PurchaseSummary
from marvento.payments.localization import PAYMENT_TEXTS, format_money, format_time
from marvento.payments.models import AttemptStatus, PaymentAttempt, Purchase

APP_RESULT_LINK = "marvento://payment-result"
RESULTS = {
    AttemptStatus.OPEN: "checking",
    AttemptStatus.CHARGED: "paid",
    AttemptStatus.DECLINED: "declined",
    AttemptStatus.REFUNDED: "refunded",
}

templates = Environment(
    loader=PackageLoader("marvento.payments"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class PaymentLink:
    """What the path of a payment page refers to."""

    attempt: PaymentAttempt
    purchase: Purchase
    locale: Locale


def render_card_form(
    link: PaymentLink, summary: PurchaseSummary, form: CardForm, *, is_card_rejected: bool
) -> HTMLResponse:
    gateway_url = urlsplit(form.action_url)
    return _render_page(
        "card-form.html",
        link.locale,
        # Browsers apply form-action to the gateway's redirect back to this server too.
        form_action=f"'self' {gateway_url.scheme}://{gateway_url.netloc}",
        summary=summary,
        form=form,
        is_card_rejected=is_card_rejected,
        total=format_money(link.purchase.total_cents, link.locale),
        deadline=format_time(link.purchase.payment_deadline),
        app_link=_build_app_link(link.purchase),
    )


def render_result_page(link: PaymentLink) -> HTMLResponse:
    return _render_page(
        "result.html",
        link.locale,
        result=RESULTS[link.attempt.status],
        reference=link.purchase.reference,
        total=format_money(link.purchase.total_cents, link.locale),
        app_link=_build_app_link(link.purchase),
    )


def render_expired_page(request: Request, link: PaymentLink | None = None) -> HTMLResponse:
    return _render_page(
        "result.html",
        link.locale if link else _get_browser_locale(request),
        status_code=410,
        result="expired",
        reference=None,
        app_link=_build_app_link(link.purchase) if link else APP_RESULT_LINK,
    )


def _build_app_link(purchase: Purchase) -> str:
    """The link names the purchase but no result: the app asks the API for that."""
    return f"{APP_RESULT_LINK}?{urlencode({'kind': purchase.kind, 'id': purchase.id})}"


def _get_browser_locale(request: Request) -> Locale:
    languages = re.findall(r"(?:^|,)\s*([a-z]+)", request.headers.get("accept-language", ""))
    return next((Locale(code) for code in languages if code in list(Locale)), DEFAULT_LOCALE)


def _render_page(
    template_name: str,
    locale: Locale,
    *,
    status_code: int = 200,
    form_action: str = "'none'",
    **variables: object,
) -> HTMLResponse:
    html = templates.get_template(template_name).render(
        locale=locale, translate=PAYMENT_TEXTS.get_translator(locale), **variables
    )
    headers = {
        "Content-Security-Policy": (
            "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self';"
            f" img-src data:; base-uri 'none'; frame-ancestors 'none'; form-action {form_action}"
        ),
        "Referrer-Policy": "no-referrer",
        "X-Frame-Options": "DENY",
    }
    return HTMLResponse(html, status_code, headers)
