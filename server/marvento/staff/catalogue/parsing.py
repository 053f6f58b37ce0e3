"""Parsers for typed text. Each raises `ValueError` for text that it does not recognise."""

import re
import unicodedata
from datetime import date, time

from marvento.importing.fields import parse_time_of_day
from marvento.schemas import validate_year

GROUPED_DIGITS = r"[0-9]{1,3}(?:[.,][0-9]{3})+"


def match_text(pattern: str, text: str) -> re.Match[str]:
    """Match the whole of `text`, ignoring its case and whitespace."""
    match = re.fullmatch(pattern, "".join(text.lower().split()))
    if match is None:
        raise ValueError(f"{text!r} does not match {pattern!r}.")
    return match


def parse_integer(text: str) -> int:
    """Accepts 12000, 12 000, 12.000 and 12,000."""
    digits = match_text(rf"-?(?:[0-9]+|{GROUPED_DIGITS})", text)[0]
    return int(re.sub("[.,]", "", digits))


def parse_cents(text: str) -> int:
    """Accepts 12, 12,5, 12.50 € and 1.200,50, but not 12.505, whose separator is ambiguous."""
    pattern = rf"€?([0-9]+|{GROUPED_DIGITS}(?=[.,]))(?:[.,]([0-9]{{1,2}}))?(?:€|eur)?"
    euros, cents = match_text(pattern, text).groups("")
    return parse_integer(euros) * 100 + int(cents.ljust(2, "0"))


def parse_degrees(text: str) -> float:
    number = match_text(r"([-+]?[0-9]{1,3}(?:[.,][0-9]+)?)°?", text)[1]
    return float(number.replace(",", "."))


def parse_time(text: str) -> time:
    """Accepts 9, 9:30, 9.30, 9h30 and 0930."""
    hour, minute = match_text(r"([0-9]{1,2})(?:[:.,h]?([0-9]{2}))?h?", text).groups("00")
    return parse_time_of_day(f"{hour}:{minute}")


def parse_date(text: str) -> date:
    """Accepts 2027-03-31, 31/03/2027, 31-3-2027 and 31.3.2027."""
    parts = match_text(r"([0-9]{1,4})[-/.]([0-9]{1,2})[-/.]([0-9]{1,4})", text).groups()
    year, month, day = parts if len(parts[0]) == 4 else reversed(parts)
    return validate_year(date(int(year), int(month), int(day)))


def parse_country_code(text: str) -> str:
    return match_text("[a-z]{2}", text)[0].upper()


def split_list(text: str) -> list[str]:
    return re.findall(r"[^\s,;]+", text)


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))
