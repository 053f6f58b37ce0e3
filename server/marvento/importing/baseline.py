"""Keeps an import from overwriting staff edits, by a three-way comparison with the last import."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import Enum, auto
from typing import Any

from pydantic_core import to_jsonable_python
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.importing.models import ImportBaseline
from marvento.importing.source import EditPolicy, ImportIssue, ImportSource, SourceRecord

Values = Mapping[str, Any]

CONFLICT_ADVICE = "copy the edit into the file, or pass --staff-edits keep or overwrite"

ORDERED_LIST_NAME = "photo_ids"


def normalize_values(values: Values) -> dict[str, Any]:
    """Return `values` as JSON with sorted lists of strings, which a console form reorders."""
    return {
        name: value if name == ORDERED_LIST_NAME else _sort_string_lists(value)
        for name, value in to_jsonable_python(values).items()
    }


def _sort_string_lists(value: Any) -> Any:
    if isinstance(value, dict):
        return {name: _sort_string_lists(item) for name, item in value.items()}
    if not isinstance(value, list):
        return value
    if all(isinstance(item, str) for item in value):
        return sorted(value)
    return [_sort_string_lists(item) for item in value]


class Resolution(Enum):
    WRITE = auto()
    KEEP = auto()
    CONFLICT = auto()


@dataclass(frozen=True)
class Comparison:
    resolution: Resolution
    edited_names: list[str]


@dataclass(frozen=True)
class Baseline:
    policy: EditPolicy | None
    # None if no import has stored a baseline for the table, as after an upgrade from 1.0.0.
    previous_values: Mapping[str, Values] | None
    next_values: dict[str, dict[str, Any]]

    def store_values(self, key: str, values: Values) -> None:
        self.next_values[key] = {**self.next_values.get(key, {}), **normalize_values(values)}

    def compare_values(
        self, key: str, stored: Values, incoming: Values, *, may_be_edited: bool
    ) -> Comparison:
        """Decide on a whole row, since a mix of two valid rows can be invalid.

        `stored` is empty for a missing row. `may_be_edited` matters only without a baseline.
        """
        self.store_values(key, incoming)
        stored, incoming = normalize_values(stored), normalize_values(incoming)
        different_names = [name for name in incoming if stored.get(name) != incoming[name]]
        if self.previous_values is None:
            edited_names = different_names if may_be_edited else []
            has_file_changes = True
        else:
            previous = self.previous_values.get(key, {})
            edited_names = [
                name for name in different_names if stored.get(name) != previous.get(name)
            ]
            has_file_changes = any(incoming[name] != previous.get(name) for name in different_names)

        if not edited_names or self.policy is EditPolicy.OVERWRITE:
            return Comparison(Resolution.WRITE, edited_names)
        if has_file_changes and self.policy is None:
            return Comparison(Resolution.CONFLICT, edited_names)
        return Comparison(Resolution.KEEP, edited_names)


async def load_baseline(session: AsyncSession, source: ImportSource, table_name: str) -> Baseline:
    row = await session.get(ImportBaseline, table_name)
    previous_values = row.values_by_key if row else None
    return Baseline(source.edit_policy, previous_values, dict(previous_values or {}))


async def save_baseline(session: AsyncSession, table_name: str, baseline: Baseline) -> None:
    await session.merge(ImportBaseline(table_name=table_name, values_by_key=baseline.next_values))


def report_edit(
    source: ImportSource, record: SourceRecord[Any], resolution: Resolution, subject: str
) -> None:
    """`subject` names the edited fields or dates."""
    if resolution is Resolution.CONFLICT:
        message = f"edited in the staff console, and the file differs; {CONFLICT_ADVICE}"
        source.conflicts.append(ImportIssue(record.file, record.label, subject, message))
    elif resolution is Resolution.KEEP:
        source.kept_edits.append(
            ImportIssue(record.file, record.label, subject, "kept the staff edit")
        )
