"""Template filters. The console is in English and shows the resort's local time."""

from datetime import date, datetime, time

from babel.numbers import format_currency

from marvento.catalogue.photos import get_photo_path
from marvento.clock import get_local_date, to_local
from marvento.i18n import Locale, TranslatedText, translate_text


def format_money(cents: int) -> str:
    return format_currency(cents / 100, "EUR", locale="en_IE")


def format_number(number: int) -> str:
    return f"{number:,}"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    noun = singular if count == 1 else plural or f"{singular}s"
    return f"{count:,} {noun}"


def format_date(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b %Y}"


def format_time(value: datetime | time) -> str:
    return f"{to_local(value) if isinstance(value, datetime) else value:%H:%M}"


def format_datetime(instant: datetime) -> str:
    return f"{format_date(to_local(instant))}, {format_time(instant)}"


def format_recent(instant: datetime, now: datetime) -> str:
    """Omit the date if it is today."""
    is_today = get_local_date(instant) == get_local_date(now)
    return format_time(instant) if is_today else format_datetime(instant)


def format_label(enum_value: str) -> str:
    """Return "No show" for "no_show"."""
    return enum_value.replace("_", " ").capitalize()


def translate_to_english(text: TranslatedText) -> str:
    return translate_text(text, Locale.EN)


FILTERS = {
    "money": format_money,
    "number": format_number,
    "count_of": format_count,
    "date": format_date,
    "time": format_time,
    "datetime": format_datetime,
    "recent": format_recent,
    "label": format_label,
    "english": translate_to_english,
    "photo_path": get_photo_path,
}
