"""Runs `alembic check` on a temporary database: it fails if the models need a new migration."""

from alembic import command

from dev.databases import create_temporary_database
from marvento.cli import explain_setup_errors
from marvento.config import DatabaseSettings
from marvento.migrations import create_alembic_config, migrate_database


def check_migrations() -> None:
    with create_temporary_database(DatabaseSettings().database_url, "marvento_check") as url:
        migrate_database(url)
        command.check(create_alembic_config(url))


if __name__ == "__main__":
    with explain_setup_errors():
        check_migrations()
