"""Data stored under an earlier revision survives the upgrade to the latest one."""

import psycopg
import pytest
from alembic import command

from dev.databases import create_temporary_database
from marvento.migrations import create_alembic_config, migrate_database


@pytest.fixture
def initial_database_url(database_url):
    """An empty database at revision 0001."""
    with create_temporary_database(database_url, "marvento_test") as url:
        command.upgrade(create_alembic_config(url), "0001")
        yield url


def test_a_stored_photo_survives_and_is_not_marked_unused(initial_database_url):
    with psycopg.connect(initial_database_url, autocommit=True) as connection:
        connection.execute("INSERT INTO photos VALUES ('a1', 'full', 'small', '#0a5bf0')")

        migrate_database(initial_database_url)

        rows = connection.execute("SELECT id, content, unused_since FROM photos").fetchall()
    assert rows == [("a1", b"full", None)]
