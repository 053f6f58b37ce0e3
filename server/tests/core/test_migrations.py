"""Data stored under an earlier revision survives the upgrade to the latest one."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine
from sqlmodel import Session, select

from dev.databases import create_temporary_database
from marvento.database import create_sqlalchemy_url
from marvento.dining.models import TableBooking
from marvento.migrations import create_alembic_config, migrate_database
from tests.factories.dining import create_table_booking
from tests.polling import wait_until

IS_MIGRATION_WAITING = (
    "SELECT count(*) > 0 FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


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


@pytest.mark.parametrize("table_name", ["purchases", "admissions", "table_bookings"])
def test_a_request_that_reads_and_then_writes_does_not_deadlock(initial_database_url, table_name):
    with (
        ThreadPoolExecutor() as executor,
        psycopg.connect(initial_database_url, autocommit=True) as observer,
        psycopg.connect(initial_database_url) as request,
    ):
        request.execute(f"SELECT count(*) FROM {table_name}")
        migration = executor.submit(migrate_database, initial_database_url)
        wait_until(lambda: observer.execute(IS_MIGRATION_WAITING).fetchone()[0])

        request.execute(f"DELETE FROM {table_name}")
        request.commit()

        assert migration.exception() is None


def test_an_interrupted_index_migration_can_be_repeated(initial_database_url):
    with psycopg.connect(initial_database_url, autocommit=True) as connection:
        connection.execute("CREATE INDEX ix_purchases_paid_at_covering ON purchases (id)")
        connection.execute("DROP INDEX ix_purchases_paid_at")

    migrate_database(initial_database_url)

    command.check(create_alembic_config(initial_database_url))


def test_a_table_booking_survives_the_change_of_its_index(initial_database_url):
    engine = create_engine(create_sqlalchemy_url(initial_database_url), poolclass=NullPool)
    with Session(engine) as db:
        reference = create_table_booking(db).reference

    migrate_database(initial_database_url)

    with Session(engine) as db:
        assert db.exec(select(TableBooking.reference)).all() == [reference]
