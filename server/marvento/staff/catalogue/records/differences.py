"""Compares two forms of one record, for the change log and for an edit conflict."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import Any

from wtforms import BooleanField, Field, FieldList, FormField, SelectField
from wtforms.widgets import HiddenInput

from marvento.staff.catalogue.composite_fields import PhotosField
from marvento.staff.catalogue.fields import ParsedField
from marvento.staff.catalogue.records.entity import RecordForm
from marvento.staff.formatting import format_count

LabelPath = tuple[str, ...]


@dataclass(frozen=True)
class Difference:
    labels: LabelPath
    stored_text: str
    submitted_text: str


def iterate_inputs(
    fields: Iterable[Field], path: LabelPath = ()
) -> Iterator[tuple[LabelPath, Field]]:
    for field in fields:
        if isinstance(field, FieldList):
            for number, entry in enumerate(field, start=1):
                yield from iterate_inputs(entry, (*path, f"{field.label.text} {number}"))
        elif isinstance(field, FormField):
            yield from iterate_inputs(field, (*path, field.label.text))
        elif not isinstance(field.widget, HiddenInput):
            yield (*path, field.label.text), field


def format_field(field: Field | None) -> str:
    if field is None:
        return ""
    if isinstance(field, ParsedField):
        return field.format_data()
    if isinstance(field, PhotosField):
        return format_count(len(field.data), "photo")
    if isinstance(field, BooleanField):
        return "Yes" if field.data else "No"
    if isinstance(field, SelectField):
        return ", ".join(label for _, label, is_selected, _ in field.iter_choices() if is_selected)
    return str(field.data or "")


def get_comparable_value(field: Field | None) -> Any:
    return field.data if isinstance(field, PhotosField) else format_field(field)


def list_differences(stored_form: RecordForm, submitted_form: RecordForm) -> list[Difference]:
    stored, submitted = dict(iterate_inputs(stored_form)), dict(iterate_inputs(submitted_form))
    return [
        Difference(labels, format_field(stored.get(labels)), format_field(submitted.get(labels)))
        for labels in stored | submitted
        if get_comparable_value(stored.get(labels)) != get_comparable_value(submitted.get(labels))
    ]
