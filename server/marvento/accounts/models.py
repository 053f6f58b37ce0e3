from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Column
from sqlmodel import Field

from marvento.i18n import DEFAULT_LOCALE, Locale
from marvento.tables import TableModel, create_enum_type


class User(TableModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The `sub` claim of session tokens, so that a token reveals neither `id` nor `email`.
    auth_subject: UUID = Field(default_factory=uuid4, unique=True)
    email: str = Field(unique=True)
    display_name: str = ""
    phone: str | None = None
    locale: Locale = Field(
        default=DEFAULT_LOCALE, sa_column=Column(create_enum_type(Locale), nullable=False)
    )
    created_at: datetime
