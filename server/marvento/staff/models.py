from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field

from marvento.tables import TableModel, create_enum_type


class StaffRole(StrEnum):
    ADMINISTRATOR = "administrator"
    OPERATOR = "operator"


class StaffUser(TableModel, table=True):
    __tablename__ = "staff_users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    role: StaffRole = Field(sa_type=create_enum_type(StaffRole))
    created_at: datetime
    last_sign_in_at: datetime | None = None

    @property
    def is_administrator(self) -> bool:
        return self.role == StaffRole.ADMINISTRATOR


class StaffSession(TableModel, table=True):
    """Backs one session cookie; deleting the row revokes the cookie."""

    __tablename__ = "staff_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    staff_user_id: UUID = Field(foreign_key="staff_users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class ChangeLogEntry(TableModel, table=True):
    """Stores the author's address instead of a foreign key, so that it outlives the account."""

    __tablename__ = "change_log_entries"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    author: str
    description: str
    # Identifies what was changed, for data that has no version column to detect conflicts with.
    resource_key: str | None = Field(default=None, index=True)
    created_at: datetime
