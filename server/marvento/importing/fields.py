"""The base class and field types of records in import files."""

import re
from datetime import date, time
from enum import StrEnum, auto
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidatorFunctionWrapHandler,
    field_validator,
    model_validator,
)

from marvento.clock import list_dates
from marvento.i18n import DEFAULT_LOCALE, Locale
from marvento.schemas import BoundedDate, LongText, Text

MAX_RANGE_DAYS = 1100


class ImportModel(BaseModel):
    """Refuses unknown fields, which are usually typing errors."""

    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)

    @field_validator("*", mode="wrap")
    @classmethod
    def refuse_coerced_integer(cls, value: object, handler: ValidatorFunctionWrapHandler) -> object:
        """TOML reads the Spanish thousand 1.000 as 1.0, which Pydantic would accept as 1."""
        result = handler(value)
        if type(result) is int and isinstance(value, float | bool):
            raise ValueError(f"expected a whole number without separators, not {value}")
        return result


def expand_plain_text(value: object) -> object:
    """A plain string is stored as the fallback language, so it serves all of them."""
    return {DEFAULT_LOCALE: value} if isinstance(value, str) else value


def require_default_locale(text: dict[Locale, str]) -> dict[Locale, str]:
    if not text.get(DEFAULT_LOCALE):
        raise ValueError(f"text in the fallback language ({DEFAULT_LOCALE}) is required")
    return text


def parse_time_of_day(value: object) -> time:
    text = value.isoformat() if isinstance(value, time) else str(value).strip()
    match = re.fullmatch(r"([01]?[0-9]|2[0-3]|24(?=:00)):([0-5][0-9])(:00)?", text)
    if match is None:
        raise ValueError(f"expected a time as HH:MM, not {text!r}")
    return time(int(match[1]) % 24, int(match[2]))


OptionalTranslatedText = Annotated[dict[Locale, LongText], BeforeValidator(expand_plain_text)]
TranslatedLongText = Annotated[OptionalTranslatedText, AfterValidator(require_default_locale)]
TranslatedShortText = Annotated[
    dict[Locale, Annotated[Text, Field(max_length=120)]],
    BeforeValidator(expand_plain_text),
    AfterValidator(require_default_locale),
]
TimeOfDay = Annotated[time, BeforeValidator(parse_time_of_day)]
Cents = Annotated[int, Field(ge=0, le=10_000_000, strict=True)]


class Weekday(StrEnum):
    MON = auto()
    TUE = auto()
    WED = auto()
    THU = auto()
    FRI = auto()
    SAT = auto()
    SUN = auto()


class DateRange(ImportModel):
    """The base of dated records: the `weekdays` from `first_date` to `last_date`, inclusive."""

    first_date: BoundedDate
    last_date: BoundedDate
    weekdays: list[Weekday] = Field(default=list(Weekday), min_length=1)

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        if not 0 <= (self.last_date - self.first_date).days <= MAX_RANGE_DAYS:
            raise ValueError(f"last_date must be 0 to {MAX_RANGE_DAYS} days after first_date")
        return self

    def list_dates(self) -> list[date]:
        weekday_indexes = {list(Weekday).index(weekday) for weekday in self.weekdays}
        dates = list_dates(self.first_date, self.last_date)
        return [day for day in dates if day.weekday() in weekday_indexes]
