import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from marvento.i18n import Locale
from marvento.schemas import ApiModel, Text

MAX_NAME_LENGTH = 80


def normalize_phone(phone: str) -> str:
    """Return `phone` without separators. An empty string stays empty."""
    compact_phone = re.sub(r"[\s().-]", "", phone)
    if phone and not re.fullmatch(r"\+?[0-9]{6,15}", compact_phone):
        raise ValueError("phone must have 6 to 15 digits, with an optional leading +")
    return compact_phone


PersonName = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
Phone = Annotated[Text, StringConstraints(max_length=40), AfterValidator(normalize_phone)]


class UserProfile(ApiModel):
    id: UUID
    auth_subject: UUID
    email: str
    display_name: str
    phone: str | None
    locale: Locale
    created_at: datetime


class ProfileUpdate(ApiModel):
    """Omitted fields keep their value. A null or empty `phone` removes the number."""

    display_name: PersonName | None = None
    phone: Phone | None = None
    locale: Locale | None = None
