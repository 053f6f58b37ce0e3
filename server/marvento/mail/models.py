from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field

from marvento.tables import TableModel


class OutboxMail(TableModel, table=True):
    """A mail that the SMTP server has not accepted yet. Delivery deletes the row."""

    __tablename__ = "mail_outbox"

    id: int | None = Field(default=None, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    mail_json: str = Field(sa_type=Text)
    failure_count: int = 0
    last_error: str | None = None
    retry_at: datetime | None = None
