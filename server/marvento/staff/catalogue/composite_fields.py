"""Fields whose data is not simply the column of the same name."""

from collections.abc import Callable
from typing import Any

from wtforms import Field, Form, FormField, SelectField
from wtforms.validators import InputRequired, NumberRange, ValidationError

from marvento.staff.catalogue.fields import BLANK_CHOICE, DEGREES, ParsedField
from marvento.staff.catalogue.references import Option, References, Values


class CompositeField:
    def load_values(self, values: Values) -> None:
        """Set the field's data from a record's columns."""
        raise NotImplementedError

    def get_values(self) -> Values:
        """Return the columns that the field's data sets."""
        raise NotImplementedError


class ReferenceField(CompositeField, SelectField):
    """With `is_fixed`, the choice cannot change once the record exists."""

    def __init__(
        self,
        label: str,
        list_options: Callable[[References], list[Option]],
        *,
        is_fixed: bool = False,
        **options: Any,
    ) -> None:
        super().__init__(label, **options)
        self.list_options = list_options
        self.is_fixed = is_fixed
        self.options: dict[str, Option] = {}

    def load_options(self, references: References, stored_values: Values) -> None:
        """Offer the active options, and the stored one even if it is archived."""
        is_locked = self.is_fixed and bool(stored_values)
        self.options = {
            option.key: option
            for option in self.list_options(references)
            if option.matches_values(stored_values) or not (is_locked or option.is_archived)
        }
        choices = [(key, option.label) for key, option in self.options.items()]
        self.choices = choices if is_locked else [BLANK_CHOICE, *choices]

    def load_values(self, values: Values) -> None:
        keys = (key for key, option in self.options.items() if option.matches_values(values))
        self.data = next(keys, "")

    def get_values(self) -> Values:
        return self.options[self.data].values if self.data in self.options else {}

    def pre_validate(self, _form: Form) -> None:
        if self.data not in self.options:
            raise ValidationError("Choose one from the list.")


def require_degrees(limit: int) -> list[Any]:
    return [
        InputRequired("Click the map, or fill this in."),
        NumberRange(-limit, limit, f"Enter degrees from -{limit} to {limit}."),
    ]


class CoordinatesForm(Form):
    lat = ParsedField("Latitude", DEGREES, validators=require_degrees(90))
    lng = ParsedField("Longitude", DEGREES, validators=require_degrees(180))


class PositionField(CompositeField, FormField):
    """A point on the resort map, in the columns `{column_prefix}lat` and `{column_prefix}lng`."""

    def __init__(self, label: str, column_prefix: str = "", **options: Any) -> None:
        super().__init__(CoordinatesForm, label, **options)
        self.column_prefix = column_prefix

    def load_values(self, values: Values) -> None:
        for field in self.form:
            field.data = values.get(self.column_prefix + field.short_name)

    def get_values(self) -> Values:
        return {self.column_prefix + field.short_name: field.data for field in self.form}


class PhotosField(CompositeField, Field):
    """Its data is the ids of stored photos. `uploads.store_uploads` adds the new files."""

    def __init__(self, label: str, *, is_single: bool = False, **options: Any) -> None:
        super().__init__(label, default=list, **options)
        self.is_single = is_single
        self.upload_name = f"{self.name}-upload"

    def process_formdata(self, values: list[str]) -> None:
        self.data = list(values)

    def load_values(self, values: Values) -> None:
        photo_ids = [values.get("photo_id")] if self.is_single else values.get("photo_ids", [])
        self.data = [photo_id for photo_id in photo_ids if photo_id]

    def get_values(self) -> Values:
        if self.is_single:
            return {"photo_id": self.data[0] if self.data else None}
        return {"photo_ids": self.data}
