from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from marvento.tables import TableModel


class Favourite(TableModel, table=True):
    __tablename__ = "favourites"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    poi_id: str = Field(foreign_key="pois.id", ondelete="CASCADE", primary_key=True)
    added_at: datetime
