"""Text and number formats of the payment page and of purchase mail."""

import tomllib
from collections.abc import Callable
from datetime import date, datetime
from importlib.resources import files

from babel import dates, numbers

from marvento.clock import to_local
from marvento.i18n import Locale, translate_text
from marvento.payments.gateway import CURRENCY

BABEL_LOCALES = {Locale.ES: "es_ES", Locale.EN: "en_GB", Locale.CA: "ca_ES", Locale.FR: "fr_FR"}


class TextCatalog:
    """The `texts.toml` of `package`: one table per key, with a format string per locale."""

    def __init__(self, package: str) -> None:
        self.texts = tomllib.loads((files(package) / "texts.toml").read_text(encoding="utf-8"))

    def get_translator(self, locale: Locale) -> Callable[..., str]:
        """Return `translate(key, **values)` for `locale`."""
        return lambda key, **values: translate_text(self.texts[key], locale).format(**values)


PAYMENT_TEXTS = TextCatalog("marvento.payments")


def format_money(amount_cents: int, locale: Locale) -> str:
    return numbers.format_currency(amount_cents / 100, CURRENCY, locale=BABEL_LOCALES[locale])


def format_date(day: date, locale: Locale) -> str:
    """Return a date with its weekday, such as `Sat, 17 Jul 2027`."""
    return dates.format_skeleton("yMMMEd", day, locale=BABEL_LOCALES[locale])


def format_full_date(day: date, locale: Locale) -> str:
    """Return a date for use in a sentence, such as `Saturday, 17 July 2027`."""
    return dates.format_date(day, "full", locale=BABEL_LOCALES[locale])


def format_time(instant: datetime) -> str:
    return to_local(instant).strftime("%H:%M")
