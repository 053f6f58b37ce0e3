from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from marvento.tables import TableModel


class ImportBaseline(TableModel, table=True):
    """What the files held for one table at the last import. Stored values that differ are edits."""

    __tablename__ = "import_baselines"

    table_name: str = Field(primary_key=True)
    values_by_key: dict[str, dict[str, Any]] = Field(sa_type=JSONB)
