from contextlib import AsyncExitStack

import pytest
from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, inspect
from sqlmodel import select

from dev.databases import create_temporary_database
from marvento.app import create_app
from marvento.catalogue.models import Notice
from marvento.database import create_sqlalchemy_url
from marvento.dependencies import SessionDep
from marvento.errors import ConflictError
from marvento.migrations import create_alembic_config, migrate_database
from tests.fake_clock import NOW


@pytest.fixture
def settings(settings):
    settings.database_queue_timeout_seconds = 0.05
    return settings


@pytest.fixture
def app(settings, services, db):
    return create_app(settings, services)


def build_notice(park_id=None):
    return Notice(park_id=park_id, text={"es": "Aviso"}, created_at=NOW, expires_at=NOW)


def test_refused_request_rolls_back_its_writes(app, client, db):
    @app.post("/refusal")
    async def write_and_refuse(session: SessionDep):
        session.add(build_notice())
        await session.flush()
        raise ConflictError("Refused.")

    client.post("/refusal")

    assert db.exec(select(Notice)).all() == []


def test_failed_commit_is_not_reported_as_success(app):
    @app.post("/bad-reference")
    async def write_bad_reference(session: SessionDep):
        session.add(build_notice(park_id="missing-park"))

    with TestClient(app, raise_server_exceptions=False) as client:
        assert client.post("/bad-reference").status_code == 500


def test_overload_answers_503_with_retry_after(client, context, run_async):
    transactions = AsyncExitStack()
    for _ in range(context.settings.database_pool_size):
        run_async(transactions.enter_async_context, context.database.begin())

    response = client.get("/health")
    run_async(transactions.aclose)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")


def test_migrations_can_be_reverted(database_url):
    with create_temporary_database(database_url, "marvento_test") as url:
        migrate_database(url)

        command.downgrade(create_alembic_config(url), "base")

        engine = create_engine(create_sqlalchemy_url(url))
        assert inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()
