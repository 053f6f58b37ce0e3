"""Validates a form with an input model of the import, and puts each error beside its field."""

import re
from collections.abc import Mapping
from datetime import date
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails
from wtforms import Field, FieldList, FormField

from marvento.catalogue.inputs import RecordInput
from marvento.staff.catalogue.composite_fields import PhotosField
from marvento.staff.catalogue.fields import MONEY
from marvento.staff.catalogue.references import Values
from marvento.staff.formatting import format_count, format_date, format_money, format_number
from marvento.staff.forms import REQUIRED_MESSAGE, StaffForm

InputT = TypeVar("InputT", bound=BaseModel)

MAX_LISTED_DATE_COUNT = 4
MESSAGES_BY_ERROR_TYPE = {
    "greater_than": "Enter more than {limit}.",
    "greater_than_equal": "Enter {limit} or more.",
    "less_than_equal": "Enter {limit} or less.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "too_short": "At least one is needed.",
    "too_long": "Keep this to {max_length} or fewer.",
    "enum": "Choose one from the list.",
}


class RefusedValueError(Exception):
    """A value conflicts with stored data. `message` is shown beside the field `field_name`."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name
        self.message = message


def validate_input(form: StaffForm, model: type[InputT], values: Values) -> InputT | None:
    """Return `values` as `model`, or None if `form` has errors. Call `form.validate()` first."""
    try:
        result = model.model_validate(
            {name: value for name, value in values.items() if value is not None}
        )
    except ValidationError as error:
        for details in error.errors():
            add_validation_error(form, details)
        return None
    if isinstance(result, RecordInput):
        for field_name, problem in result.find_problems():
            add_field_error(form, (field_name,), format_problem(form, problem))
    return None if form.errors else result


def add_validation_error(form: StaffForm, details: ErrorDetails) -> None:
    field = find_field(form, details["loc"])
    context: dict[str, Any] = details.get("ctx", {})
    if details["type"] == "missing" or details["input"] is None:
        message = "Add a photo." if isinstance(field, PhotosField) else REQUIRED_MESSAGE
    elif template := MESSAGES_BY_ERROR_TYPE.get(details["type"]):
        limit = context.get("gt") or context.get("ge") or context.get("le") or 0
        is_money = getattr(field, "text_format", None) is MONEY
        format_limit = format_money if is_money else format_number
        message = template.format(limit=format_limit(limit), **context)
    else:
        message = format_problem(form, str(context.get("error", details["msg"])))
    add_field_error(form, details["loc"], message)


def add_field_error(form: StaffForm, path: tuple[int | str, ...], message: str) -> None:
    """A field keeps its first error, since a value that did not parse is also missing."""
    field = find_field(form, path)
    if field is None:
        if not form.errors:
            form.add_error(None, message)
    elif not field.errors:
        field.errors = [message]


def find_field(form: StaffForm, path: tuple[int | str, ...]) -> Field | None:
    if not path or path[0] not in form:
        return None
    field = form[path[0]]
    for key in path[1:]:
        if isinstance(field, FieldList) or (isinstance(field, FormField) and key in field.form):
            field = field[key]
    return next(iter(field)) if isinstance(field, FormField) else field


def format_problem(form: StaffForm, problem: str) -> str:
    """Return an input model's message as a sentence, with labels in place of field names."""

    def get_label(match: re.Match[str]) -> str:
        return f"“{form[match[0]].label.text}”" if match[0] in form else match[0]

    sentence = re.sub(r"\w+_\w+", get_label, problem).replace("<=", "≤")
    return f"{sentence[0].upper()}{sentence[1:]}."


def format_date_counts(counts: Mapping[date, int]) -> str:
    """Return the first dates of `counts`, such as "12 on Sat 3 Apr 2027"."""
    texts = [f"{count:,} on {format_date(day)}" for day, count in sorted(counts.items())]
    if remaining_count := len(texts[MAX_LISTED_DATE_COUNT:]):
        texts[MAX_LISTED_DATE_COUNT:] = [f"and {format_count(remaining_count, 'more day')}"]
    return ", ".join(texts)
