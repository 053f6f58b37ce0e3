from collections.abc import Mapping
from enum import StrEnum


class Locale(StrEnum):
    ES = "es"
    EN = "en"
    CA = "ca"
    FR = "fr"


DEFAULT_LOCALE = Locale.ES

TranslatedText = dict[str, str]
"""Text keyed by `Locale` value, stored as JSONB."""


def translate_text(text: Mapping[str, str], locale: Locale) -> str:
    """Return `text` in `locale`, falling back to Spanish."""
    return text.get(locale) or text.get(DEFAULT_LOCALE, "")
