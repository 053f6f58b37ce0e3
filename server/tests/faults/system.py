"""Two workers with their own database, gateway and SMTP server, all on loopback."""

import os
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from socketserver import TCPServer
from threading import Thread

import uvicorn
from pydantic import SecretStr
from sqlalchemy import Engine, NullPool, create_engine

from dev.payment_gateway.app import GatewayState, create_gateway_app
from dev.workers import HOST, Worker, require_free_port, run_workers
from marvento.database import create_sqlalchemy_url
from marvento.migrations import migrate_database
from tests.fake_clock import NOW
from tests.faults.cluster import Cluster, run_cluster
from tests.faults.worker import FileClock
from tests.mail.smtp_server import run_smtp_server
from tests.polling import wait_until

FIRST_PORT = int(os.environ.get("FAULT_TEST_PORT", "8300"))
SECRET_KEY = SecretStr("fault-test-secret-key-0123456789abcdef")
FEED_TOKEN = "fault-test-feed-token"
GATEWAY_SECRET = "fault-test-gateway-secret"


@dataclass
class System:
    cluster: Cluster
    engine: Engine
    workers: list[Worker]
    gateway: GatewayState
    gateway_url: str
    smtp_server: TCPServer
    clock: FileClock

    def set_smtp_available(self, is_available):
        self.smtp_server.verify_request = lambda *_: is_available


@contextmanager
def run_gateway(state, port):
    require_free_port(port)
    server = uvicorn.Server(uvicorn.Config(create_gateway_app(state), HOST, port, log_config=None))
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    try:
        wait_until(lambda: server.started)
        yield f"http://{HOST}:{port}"
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def run_system(directory):
    database_port, gateway_port, *worker_ports = range(FIRST_PORT, FIRST_PORT + 4)
    clock = FileClock(directory / "clock")
    clock.set(NOW)
    # Webhooks go to the first worker alone and are not repeated, so killing it loses them.
    webhook_url = f"http://{HOST}:{worker_ports[0]}/payments/webhook"
    gateway = GatewayState(GATEWAY_SECRET, webhook_url, webhook_delay_seconds=2)
    with ExitStack() as stack:
        cluster = stack.enter_context(run_cluster(database_port))
        migrate_database(cluster.database_url)
        gateway_url = stack.enter_context(run_gateway(gateway, gateway_port))
        smtp_server = stack.enter_context(run_smtp_server("none", None))
        environment = {
            "CLOCK_PATH": str(clock.path),
            "DATABASE_URL": cluster.database_url,
            "SECRET_KEY": SECRET_KEY.get_secret_value(),
            "FEED_TOKEN": FEED_TOKEN,
            "JOBS_ENABLED": "true",
            "PAYMENT_GATEWAY_URL": gateway_url,
            "PAYMENT_GATEWAY_SECRET": GATEWAY_SECRET,
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(smtp_server.server_address[1]),
            "SMTP_SECURITY": "none",
        }
        workers = [
            Worker(
                "tests.faults.worker:create_worker_app",
                port,
                environment,
                directory / f"{port}.log",
            )
            for port in worker_ports
        ]
        stack.enter_context(run_workers(workers))
        engine = create_engine(create_sqlalchemy_url(cluster.database_url), poolclass=NullPool)
        yield System(cluster, engine, workers, gateway, gateway_url, smtp_server, clock)
