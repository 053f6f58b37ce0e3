"""The base class and bounded field types of request and response bodies."""

from datetime import UTC, date, datetime, time
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2100


class ApiModel(BaseModel):
    """camelCase in JSON, snake_case in Python; every response field is required in OpenAPI."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def format_local_time(value: time) -> str:
    return value.strftime("%H:%M")


# PostgreSQL cannot store NUL. Add a length with `Annotated[Text, Field(max_length=...)]`.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, StringConstraints(min_length=1, max_length=120)]
LongText = Annotated[Text, StringConstraints(max_length=2000)]
Slug = Annotated[str, StringConstraints(max_length=80, pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]

BoundedDate = Annotated[date, AfterValidator(validate_year)]
BoundedDatetime = Annotated[
    AwareDatetime,
    AfterValidator(validate_year),
    AfterValidator(lambda value: datetime.astimezone(value, UTC)),
]
LocalTime = Annotated[time, PlainSerializer(format_local_time, return_type=str, when_used="json")]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
