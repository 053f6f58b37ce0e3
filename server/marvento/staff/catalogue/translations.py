"""Finds the languages that a record lacks."""

from collections.abc import Iterator
from typing import Any

from marvento.i18n import DEFAULT_LOCALE, TranslatedText
from marvento.staff.forms import LANGUAGE_NAMES


def iterate_translated_texts(value: Any, key: str = "") -> Iterator[TranslatedText]:
    """Skips a `name` in the default language alone: a proper name, as in the import files."""
    if isinstance(value, list):
        for item in value:
            yield from iterate_translated_texts(item)
    elif isinstance(value, dict) and DEFAULT_LOCALE not in value:
        for item_key, item in value.items():
            yield from iterate_translated_texts(item, item_key)
    elif isinstance(value, dict) and (key != "name" or len(value) > 1):
        yield value


def list_missing_languages(values: dict[str, Any]) -> list[str]:
    texts = list(iterate_translated_texts(values))
    return [
        language
        for locale, language in LANGUAGE_NAMES.items()
        if not all(text.get(locale) for text in texts)
    ]
