from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from marvento.tables import TableModel


class EmailCode(TableModel, table=True):
    """The one current sign-in code of an address and purpose."""

    __tablename__ = "email_codes"

    purpose: str = Field(primary_key=True)
    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class UserSession(TableModel, table=True):
    """Backs one session token; deleting the row revokes the token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class RateLimitCounter(TableModel, table=True):
    __tablename__ = "rate_limit_counters"

    key_hash: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
