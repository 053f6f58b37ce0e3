"""Reads an import directory, collecting every problem instead of stopping at the first."""

import json
import tomllib
import unicodedata
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from enum import StrEnum, auto
from pathlib import Path
from typing import Any, Generic, TypeVar

from pydantic import BaseModel, ValidationError

ModelT = TypeVar("ModelT", bound=BaseModel)

Document = dict[str, Any]

DATA_SUFFIXES = {".toml", ".geojson"}


def normalize_text(text: str) -> str:
    """Compose accents, which macOS writes as separate characters in file names and pasted text."""
    return unicodedata.normalize("NFC", text)


class EditPolicy(StrEnum):
    """What happens to every value that staff edited. Without a policy, a conflict is an error."""

    KEEP = auto()
    OVERWRITE = auto()


@dataclass(frozen=True)
class ImportIssue:
    file: str
    record: str
    field: str
    message: str

    def __str__(self) -> str:
        return ": ".join(filter(None, (self.file, self.record, self.field, self.message)))


@dataclass(frozen=True)
class SourceRecord(Generic[ModelT]):
    """A valid record and where it came from."""

    file: str
    label: str
    value: ModelT


@dataclass
class ImportSource:
    directory: Path
    edit_policy: EditPolicy | None = None
    issues: list[ImportIssue] = field(default_factory=list)
    # Separate from `issues`, so that later steps still run and report their conflicts.
    conflicts: list[ImportIssue] = field(default_factory=list)
    kept_edits: list[ImportIssue] = field(default_factory=list)
    # Ids by table name ("parks", "pois"), including those of invalid records, so that one mistake
    # is not reported again for each reference to its record.
    declared_ids: dict[str, set[str]] = field(default_factory=lambda: defaultdict(set))
    opened_files: set[str] = field(default_factory=set)

    def report(self, file: str, record: str, field_name: str, message: str) -> None:
        self.issues.append(ImportIssue(file, record, field_name, message))

    def report_field(self, record: SourceRecord[Any], field_name: str, message: str) -> None:
        self.report(record.file, record.label, field_name, message)

    def check_reference(
        self, record: SourceRecord[Any], field_name: str, table: str, record_id: str | None
    ) -> None:
        if record_id is not None and record_id not in self.declared_ids[table]:
            self.report_field(record, field_name, f"{record_id!r} is not an id in {table}")

    def list_files(self, pattern: str) -> list[str]:
        """Return matching relative paths, without hidden files such as macOS's `._name`."""
        paths = (path for path in self.directory.glob(pattern) if not path.name.startswith("."))
        return sorted(path.relative_to(self.directory).as_posix() for path in paths)

    def report_unopened_files(self) -> None:
        """Report data files that no step read, such as `Promotions.toml` or `menu.toml.txt`."""
        for file in self.list_files("**/*"):
            is_data_file = not DATA_SUFFIXES.isdisjoint(Path(file.lower()).suffixes)
            if is_data_file and file not in self.opened_files:
                self.report(file, "", "", "unknown file; check its name, case and extension")

    def read_toml(self, file: str, *, is_required: bool = True) -> Document | None:
        return self._read_document(file, tomllib.loads, is_required)

    def read_json(self, file: str, *, is_required: bool = True) -> Document | None:
        return self._read_document(file, json.loads, is_required)

    def read_tables(self, file: str, *tables: str, is_required: bool = True) -> Document:
        """Read a TOML file that may contain only the arrays named by `tables`."""
        document = self.read_toml(file, is_required=is_required) or {}
        for key in sorted(document.keys() - set(tables)):
            self.report(file, "", key, f"unknown key; expected [[{']] or [['.join(tables)}]]")
        return document

    def read_records(
        self, file: str, table: str, model: type[ModelT], *, is_required: bool = True
    ) -> list[SourceRecord[ModelT]]:
        """Return the valid `[[table]]` records of a TOML file that has no other table."""
        document = self.read_tables(file, table, is_required=is_required)
        return self.validate_records(file, table, document.get(table, []), model)

    def validate_records(
        self, file: str, table: str, items: object, model: type[ModelT]
    ) -> list[SourceRecord[ModelT]]:
        if not isinstance(items, list):
            self.report(file, "", table, f"expected an array of [[{table}]] records")
            return []
        records = []
        for index, item in enumerate(items):
            record_id = item.get("id") if isinstance(item, dict) else None
            label = f"{table}[{index}]"
            if isinstance(record_id, str):
                label = f"{table}[{record_id!r}]"
                self.declare_id(file, label, table, record_id)
            if record := self.validate(file, label, item, model):
                records.append(record)
        return records

    def declare_id(self, file: str, label: str, table: str, record_id: str) -> None:
        if record_id in self.declared_ids[table]:
            self.report(file, label, "id", f"{record_id!r} occurs more than once in {table}")
        self.declared_ids[table].add(record_id)

    def validate(
        self, file: str, label: str, data: object, model: type[ModelT]
    ) -> SourceRecord[ModelT] | None:
        try:
            return SourceRecord(file, label, model.model_validate(data))
        except ValidationError as error:
            for detail in error.errors():
                path = ".".join(str(part) for part in detail["loc"] if part != "[key]")
                self.report(file, label, path, detail["msg"].removeprefix("Value error, "))
            return None

    def _read_document(
        self, file: str, parse: Callable[[str], Any], is_required: bool
    ) -> Document | None:
        self.opened_files.add(file)
        path = self.directory / file
        if not is_required and not path.exists():
            return None
        try:
            document = parse(normalize_text(path.read_text(encoding="utf-8-sig")))
        except OSError as error:
            self.report(file, "", "", f"cannot read the file ({error.strerror})")
        except UnicodeDecodeError:
            self.report(file, "", "", "the file is not UTF-8")
        except (ValueError, RecursionError) as error:
            self.report(file, "", "", f"syntax error: {error}")
        else:
            if isinstance(document, dict):
                return document
            self.report(file, "", "", "expected an object at the top level")
        return None
