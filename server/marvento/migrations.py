from pathlib import Path
from typing import Any

from alembic import command, op
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def replace_index(
    table_name: str, old_name: str, new_name: str, columns: list[str], **options: Any
) -> None:
    """Replace an index without blocking requests. Commits, so call it first in a revision.

    Inside one transaction, the two statements deadlock with a request that reads the table and
    then writes to it.
    """
    with op.get_context().autocommit_block():
        # An interrupted run may have left an invalid index, or have dropped the old one.
        op.drop_index(new_name, if_exists=True, postgresql_concurrently=True)
        op.create_index(new_name, table_name, columns, postgresql_concurrently=True, **options)
        op.drop_index(old_name, if_exists=True, postgresql_concurrently=True)
