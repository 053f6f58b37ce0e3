from typing import Any

import sqlalchemy as sa
from sqlmodel import Field

from marvento.tables import TableModel

MAP_DOCUMENT_ID = 1


class MapDocument(TableModel, table=True):
    """The only row holds a `ResortMap`, which is always read and replaced as a whole."""

    __tablename__ = "map_documents"
    __table_args__ = (sa.CheckConstraint(f"id = {MAP_DOCUMENT_ID}", name="single_row"),)

    id: int = Field(default=MAP_DOCUMENT_ID, primary_key=True)
    content: dict[str, Any] = Field(sa_type=sa.JSON)
