import asyncio
import gc

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from httpx import ASGITransport
from sqlalchemy import create_engine, event, text
from sqlmodel import Session

from dev.databases import create_temporary_database
from dev.payment_gateway.app import GatewayState, create_gateway_app
from marvento.app import create_app
from marvento.config import DatabaseSettings, Settings
from marvento.context import create_context
from marvento.database import create_database_engine, create_sqlalchemy_url
from marvento.importing.runner import ImportFailedError, import_directory
from marvento.mail.outbox import deliver_outbox_mails
from marvento.migrations import migrate_database
from marvento.models import metadata
from marvento.payments.gateway import HttpPaymentGateway
from marvento.payments.reconciliation import reconcile_payments
from marvento.payments.refunds import send_outbox_refunds
from marvento.services import ServerServices, create_services
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.import_directory import create_import_directory
from tests.fake_clock import FakeClock
from tests.fakes.mailer import FakeMailer
from tests.payments.visitor import Visitor


def pytest_collection_finish():
    # Otherwise each full garbage collection scans every object of the imported libraries.
    gc.freeze()


@pytest.fixture(scope="session")
def database_url():
    """A database built from the migrations, one per run and xdist worker."""
    with create_temporary_database(DatabaseSettings().database_url, "marvento_test") as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(create_sqlalchemy_url(database_url))
    with engine.begin() as connection:
        connection.execute(
            text(f"ALTER DATABASE {engine.url.database} SET synchronous_commit = off")
        )
    engine.dispose()
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def app_engine(shared_settings, engine):
    """The connections and compiled statements that the apps of all tests share."""
    app_engine = create_database_engine(shared_settings)
    yield app_engine
    asyncio.run(app_engine.dispose())


@pytest.fixture
def db(engine):
    """A sync session on an empty database, to arrange rows and inspect results."""
    with Session(engine) as session:
        yield session
    with engine.begin() as connection:
        tables = reversed(metadata.sorted_tables)
        connection.execute(text("; ".join(f'DELETE FROM "{table.name}"' for table in tables)))


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
def shared_settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-0123456789abcdefghij",
        feed_token="test-feed-token",
        jobs_enabled=False,
        payment_gateway_url="http://gateway.test",
        payment_gateway_secret="test-gateway-secret",
    )


@pytest.fixture
def settings(shared_settings):
    return shared_settings.model_copy()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def user(db):
    return create_user(db)


@pytest.fixture
def auth_headers(db, settings, user):
    return create_auth_headers(db, settings, user)


@pytest.fixture
def gateway(settings):
    """The state of the test gateway, which the real client reaches in process."""
    secret = settings.payment_gateway_secret.get_secret_value()
    return GatewayState(secret, "http://testserver/payments/webhook", webhook_delay_seconds=0)


@pytest.fixture
def services(settings, mailer, clock, gateway):
    gateway_transport = ASGITransport(create_gateway_app(gateway))
    return ServerServices(
        clock=clock,
        mailer=mailer,
        payment_gateway=HttpPaymentGateway(
            settings.payment_gateway_url, gateway.secret, gateway_transport
        ),
    )


@pytest.fixture(scope="session")
def shared_app(shared_settings):
    return create_app(shared_settings, create_services(shared_settings))


@pytest.fixture
def app(shared_app, settings, services, app_engine, db):
    """The shared routes, which are slow to build, with a new context, which holds all state.

    A module that adds routes overrides this fixture with `create_app(settings, services)`.
    """
    context = create_context(settings, services, app_engine)
    for application in (shared_app, *(getattr(route, "app", None) for route in shared_app.routes)):
        if isinstance(application, FastAPI):
            application.state.context = context
    return shared_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def client(app, context, db):
    with TestClient(app) as client:

        def invalidate_snapshots(_session):
            client.portal.call(context.snapshots.invalidate)

        # Factories write without notifying, so their commits outdate the snapshots here.
        event.listen(db, "after_commit", invalidate_snapshots)
        yield client
        event.remove(db, "after_commit", invalidate_snapshots)


@pytest.fixture
def run_async(client):
    """Run `await function(*args, **kwargs)` on the app's event loop, such as a job."""
    return lambda function, *args, **kwargs: client.portal.call(lambda: function(*args, **kwargs))


@pytest.fixture
def call_service(run_async, context):
    """Run `await function(session, *args, **kwargs)` in a transaction of its own."""

    async def call_in_transaction(function, *args, **kwargs):
        async with context.database.begin() as session:
            return await function(session, *args, **kwargs)

    return lambda function, *args, **kwargs: run_async(
        call_in_transaction, function, *args, **kwargs
    )


@pytest.fixture
def feed_headers(settings):
    return {"Authorization": f"Bearer {settings.feed_token.get_secret_value()}"}


@pytest.fixture
def put_readings(client, feed_headers):
    return lambda *readings: client.put("/poi-live", json=readings, headers=feed_headers)


@pytest.fixture
def import_files(tmp_path):
    return create_import_directory(tmp_path)


@pytest.fixture
def run_import(call_service, import_files, clock):
    """Import `import_files`, and return its errors as the lines that the command prints."""

    def run(edit_policy=None):
        try:
            call_service(import_directory, import_files.path, clock.now(), edit_policy)
        except ImportFailedError as error:
            return [str(issue) for issue in error.issues]
        return []

    return run


@pytest.fixture
def visitor(app, client, auth_headers, gateway):
    gateway.webhook_transport = ASGITransport(app)
    return Visitor(client, auth_headers, gateway)


@pytest.fixture
def run_payment_jobs(run_async, context):
    def run_jobs():
        for job in (reconcile_payments, send_outbox_refunds, deliver_outbox_mails):
            run_async(job, context)

    return run_jobs


@pytest.fixture
def sql_statements(context):
    """Every statement that the app executes; call `.clear()` before the part under test."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
