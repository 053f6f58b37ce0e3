"""The SQL conditions of a record list's search and translation filter."""

from collections.abc import Iterator
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Enum, FromClause, Text, all_, literal_column
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import cast, false, func, or_, select, true

from marvento.i18n import DEFAULT_LOCALE, Locale
from marvento.staff.catalogue.parsing import fold_text
from marvento.staff.forms import clean_text

NAME_COLUMNS = ("name", "title", "hub_name")
COMBINING_MARKS = r"[\u0300-\u036f]"
LIKE_ESCAPES = str.maketrans({"\\": r"\\", "%": r"\%", "_": r"\_"})

# The rules of `translations.list_missing_languages`, as SQL/JSON path expressions.
HAS_EVERY_LOCALE = " && ".join(f'@.{locale} != ""' for locale in Locale)
HAS_OTHER_LOCALE = " || ".join(f"exists(@.{other})" for other in Locale if other != DEFAULT_LOCALE)
INCOMPLETE_TEXT = f"? (exists(@.{DEFAULT_LOCALE}) && !({HAS_EVERY_LOCALE}))"
INCOMPLETE_NAME = f"{INCOMPLETE_TEXT} ? ({HAS_OTHER_LOCALE})"
INCOMPLETE_PATHS_BY_COLUMN = {
    "name": f"$ {INCOMPLETE_NAME}",
    "sections": (
        f"$[*] ? (exists(@.title {INCOMPLETE_TEXT})"
        f" || exists(@.items[*].name {INCOMPLETE_NAME})"
        f" || exists(@.items[*].description {INCOMPLETE_TEXT}))"
    ),
}


def match_untranslated(table: FromClause) -> ColumnElement[bool]:
    """Match the rows in which a JSONB column holds a text that lacks a language."""
    conditions = (
        column.path_exists(INCOMPLETE_PATHS_BY_COLUMN.get(column.name, f"$ {INCOMPLETE_TEXT}"))
        for column in table.c
        if isinstance(column.type, JSONB)
    )
    return or_(false(), *conditions)


def match_search(table: FromClause, query: str) -> ColumnElement[bool]:
    """Match the rows that contain every word of `query`, ignoring case and accents."""
    patterns = [
        f"%{word.translate(LIKE_ESCAPES)}%" for word in fold_text(clean_text(query)).split()
    ]
    if not patterns:
        return true()
    text = func.concat_ws(" ", *iterate_search_texts(table))
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    folded_text = func.lower(func.regexp_replace(decomposed_text, COMBINING_MARKS, "", "g"))
    return folded_text.like(all_(cast(patterns, ARRAY(Text))))


def iterate_search_texts(table: FromClause) -> Iterator[ColumnElement[Any]]:
    """Yield the row's id, name and categories, and the names of the records that it refers to."""
    for column in table.c:
        if column.name == "id" or isinstance(column.type, Enum):
            yield column
        elif column.name in NAME_COLUMNS:
            yield join_translations(column)
    for key in table.foreign_keys:
        if (name := key.column.table.c.get("name")) is not None:
            yield select(join_translations(name)).where(key.column == key.parent).scalar_subquery()


def join_translations(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if not isinstance(column.type, JSONB):
        return column
    return func.concat_ws(" ", *(column[locale.value].astext for locale in Locale))
