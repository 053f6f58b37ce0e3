import asyncio
import os
import subprocess
import sys
import tempfile
from collections import Counter
from pathlib import Path

import httpx
import pytest

from tests.factories.catalogue import PARK_ID
from tests.factories.sales import (
    build_line,
    build_order_body,
    create_ticket_sale,
    get_reserved_count,
)
from tests.payments.concurrency import create_buyer_headers, post_concurrently

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
def worker_sockets(db, settings):
    """Two server processes on one database, each listening on a Unix socket."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "DATABASE_QUEUE_TIMEOUT_SECONDS": "60",
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "FEED_TOKEN": "unused",
        "PAYMENT_GATEWAY_URL": settings.payment_gateway_url,
        "PAYMENT_GATEWAY_SECRET": "unused",
        "JOBS_ENABLED": "false",
    }
    command = [
        sys.executable,
        "-m",
        "uvicorn",
        "--factory",
        "tests.tickets.worker:create_worker_app",
    ]
    # pytest's tmp_path can exceed the length limit of a socket path.
    with tempfile.TemporaryDirectory() as directory:
        sockets = [f"{directory}/{index}.sock" for index in range(2)]
        workers = [
            subprocess.Popen([*command, "--uds", socket], cwd=SERVER_DIRECTORY, env=environment)
            for socket in sockets
        ]
        yield sockets
        for worker in workers:
            worker.terminate()
            worker.wait()


async def post_to_workers(sockets, buyer_headers, body):
    clients = [
        httpx.AsyncClient(
            # The retries wait for the worker to start.
            transport=httpx.AsyncHTTPTransport(uds=socket, retries=7),
            base_url="http://worker",
            timeout=60,
        )
        for socket in sockets
    ]
    async with clients[0], clients[1]:
        await asyncio.gather(*(client.get("/health") for client in clients))
        return await asyncio.gather(
            *(
                clients[index % 2].post("/orders", headers=headers, json=body)
                for index, headers in enumerate(buyer_headers)
            )
        )


def test_200_buyers_on_two_workers_get_exactly_the_last_50_tickets(db, settings, worker_sockets):
    create_ticket_sale(db, capacity=50)
    buyer_headers = create_buyer_headers(db, settings, 200)
    body = build_order_body(lines=[build_line(qty=1)])

    responses = asyncio.run(post_to_workers(worker_sockets, buyer_headers, body))

    outcomes = Counter((item.status_code, item.json().get("code")) for item in responses)
    assert outcomes == {(201, None): 50, (409, "sold_out"): 150}
    assert get_reserved_count(db) == 50


def test_parks_listed_in_opposite_orders_do_not_deadlock(db, settings, app, run_async):
    park_orders = [[PARK_ID, "water-park"], ["water-park", PARK_ID]]
    create_ticket_sale(db, park_orders[0])
    bodies = [build_order_body(lines=[build_line(park_ids=item)]) for item in park_orders] * 10
    requests = zip(create_buyer_headers(db, settings, len(bodies)), bodies, strict=True)

    responses = run_async(post_concurrently, app, "/orders", requests)

    assert {response.status_code for response in responses} == {201}
