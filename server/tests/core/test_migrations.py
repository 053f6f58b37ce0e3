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


def test_a_paid_purchase_survives_the_change_of_its_index(initial_database_url):
    with psycopg.connect(initial_database_url, autocommit=True) as connection:
        connection.execute(
            "INSERT INTO purchases (id, kind, reference, idempotency_key, request_hash, status,"
            " total_cents, refunded_cents, payment_ref, payment_deadline, cancellable_until,"
            " created_at, paid_at) VALUES (gen_random_uuid(), 'tickets', 'A-1', '', '', 'paid',"
            " 4900, 0, 'a1', now(), now(), now(), now())"
        )

        migrate_database(initial_database_url)

        rows = connection.execute("SELECT total_cents FROM purchases WHERE paid_at <= now()")
        assert rows.fetchall() == [(4900,)]
