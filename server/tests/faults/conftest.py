"""Runs the faults once. Each test then checks one invariant of the outcome."""

import time
from datetime import timedelta

import pytest
from sqlmodel import Session, col, func, select
from websockets.sync.client import connect

from marvento.auth.sessions import create_session_token
from marvento.mail.models import OutboxMail
from marvento.payments.models import PaymentAttempt, Refund
from tests.factories.accounts import create_user
from tests.factories.catalogue import create_attraction
from tests.factories.dining import create_table_service
from tests.factories.sales import create_room_sale, create_ticket_sale
from tests.fake_clock import NOW
from tests.faults.system import SECRET_KEY, run_system
from tests.faults.traffic import run_traffic
from tests.polling import wait_until

USER_COUNT = 100
ACTIONS_PER_PHASE = 20


@pytest.fixture(scope="package")
def system(tmp_path_factory):
    with run_system(tmp_path_factory.mktemp("faults")) as system:
        with Session(system.engine) as db:
            create_ticket_sale(db, capacity=40)
            create_room_sale(db, room_count=15)
            create_table_service(db, seat_count=40)
            create_attraction(db)
        yield system


@pytest.fixture(scope="package")
def tokens(system):
    with Session(system.engine) as db:
        tokens = [create_session_token(db, create_user(db), SECRET_KEY) for _ in range(USER_COUNT)]
        db.commit()
    return tokens


@pytest.fixture(scope="package")
def live_socket(system):
    """Opened before the faults, to the worker that is never killed."""
    url = f"{system.workers[1].url.replace('http', 'ws')}/poi-live/stream"
    with connect(url, proxy=None) as connection:
        yield connection


@pytest.fixture(scope="package", autouse=True)
def traffic(system, tokens, live_socket):
    with run_traffic(system, tokens) as traffic:
        for change_state in list_faults_and_repairs(system):
            traffic.wait_for_actions(ACTIONS_PER_PHASE)
            change_state()
        traffic.wait_for_actions(ACTIONS_PER_PHASE)

    # The gateway's last outage leaves refunds and lost webhooks to the retries of the jobs.
    system.gateway.is_available = True
    system.set_smtp_available(True)
    time.sleep(system.gateway.webhook_delay_seconds)
    system.clock.set(NOW + timedelta(hours=2))
    wait_until(lambda: count_unfinished_work(system) == 0, timeout_seconds=60)
    return traffic


def list_faults_and_repairs(system):
    """Faults overlap: SMTP stays down, and PostgreSQL crashes while one worker is dead."""
    worker = system.workers[0]
    return [
        lambda: system.set_smtp_available(False),
        worker.kill,
        system.cluster.crash,
        system.cluster.start,
        lambda: (worker.start(), worker.wait_until_ready()),
        lambda: (system.cluster.crash(), system.cluster.start()),
        lambda: setattr(system.gateway, "is_available", False),
    ]


def count_unfinished_work(system):
    counts = [
        select(func.count()).where(col(PaymentAttempt.next_check_at).is_not(None)),
        select(func.count()).where(col(Refund.completed_at).is_(None)),
        select(func.count()).select_from(OutboxMail),
    ]
    with Session(system.engine) as db:
        return sum(db.exec(select(*(count.scalar_subquery() for count in counts))).one())


@pytest.fixture
def db(system):
    with Session(system.engine) as session:
        yield session
