"""Fields that convert typed text. Limits and required values are left to the input models."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from wtforms import Field, SelectField, SelectMultipleField
from wtforms.widgets import TextInput

from marvento.staff.catalogue import parsing
from marvento.staff.formatting import format_label, format_time
from marvento.staff.forms import TranslatedTextField

SHORT_TEXT_LENGTH = 120
LONG_TEXT_LENGTH = 2000
BLANK_CHOICE = ("", "Choose…")
ENUM_LABELS = {"atm": "Cash machine", "wifi": "Wi-Fi"}


@dataclass(frozen=True)
class TextFormat:
    parse: Callable[[str], Any]
    format: Callable[[Any], str]
    error_message: str
    input_mode: str = "text"


def create_list_format(item_format: TextFormat, error_message: str) -> TextFormat:
    """Return the format of a sorted list without repeated items."""
    return TextFormat(
        lambda text: sorted({item_format.parse(item) for item in parsing.split_list(text)}),
        lambda items: ", ".join(map(item_format.format, items)),
        error_message,
    )


INTEGER = TextFormat(parsing.parse_integer, str, "Enter a whole number.", "numeric")
MONEY = TextFormat(
    parsing.parse_cents,
    lambda cents: f"{cents // 100}.{cents % 100:02}",
    "Enter an amount such as 12.50 or 12,50.",
    "decimal",
)
DEGREES = TextFormat(parsing.parse_degrees, str, "Enter degrees such as 41.1023.")
TIME = TextFormat(parsing.parse_time, format_time, "Enter a time such as 19:30.", "decimal")
DATE = TextFormat(parsing.parse_date, "{:%d/%m/%Y}".format, "Enter a date such as 31/03/2027.")
COUNTRY = TextFormat(parsing.parse_country_code, str, "Enter a code such as ES.")
TIMES = create_list_format(TIME, "Enter times such as 12:00, 16:30.")
DATES = create_list_format(DATE, "Enter dates such as 24/12/2027, 25/12/2027.")
COUNTRIES = create_list_format(COUNTRY, "Enter two-letter codes such as ES, FR.")


class ParsedField(Field):
    """Its data is None when it is left empty."""

    widget = TextInput()

    def __init__(self, label: str, text_format: TextFormat, **options: Any) -> None:
        attributes = {"inputmode": text_format.input_mode, "autocomplete": "off"}
        super().__init__(label, render_kw=attributes, **options)
        self.text_format = text_format

    def process_formdata(self, values: list[str]) -> None:
        self.data = None
        if values and values[0]:
            try:
                self.data = self.text_format.parse(values[0])
            except ValueError:
                raise ValueError(self.text_format.error_message) from None

    def format_data(self) -> str:
        return "" if self.data is None else self.text_format.format(self.data)

    def _value(self) -> str:
        return str(self.raw_data[0]) if self.raw_data else self.format_data()


def format_enum(value: str) -> str:
    return ENUM_LABELS.get(value) or format_label(value)


def list_enum_choices(enum: type[StrEnum]) -> list[tuple[str, str]]:
    return [(member.value, format_enum(member)) for member in enum]


def create_enum_field(label: str, enum: type[StrEnum], **options: Any) -> SelectField:
    choices = [BLANK_CHOICE, *list_enum_choices(enum)]
    return SelectField(label, choices=choices, validate_choice=False, **options)


def create_enum_list_field(label: str, enum: type[StrEnum], **options: Any) -> SelectMultipleField:
    choices = list_enum_choices(enum)
    return SelectMultipleField(label, choices=choices, validate_choice=False, **options)


def create_short_text_field(label: str, **options: Any) -> TranslatedTextField:
    return TranslatedTextField(label, max_length=SHORT_TEXT_LENGTH, **options)


def create_proper_name_field() -> TranslatedTextField:
    description = "A name that is the same in every language needs only Spanish."
    return create_short_text_field("Name", description=description)


def create_long_text_field(label: str, **options: Any) -> TranslatedTextField:
    return TranslatedTextField(label, max_length=LONG_TEXT_LENGTH, is_multiline=True, **options)
