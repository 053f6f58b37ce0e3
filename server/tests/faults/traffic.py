"""Seeded buyers who order, book, pay, retry and cancel, as the app and its browser do."""

import random
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from threading import Event
from uuid import uuid4

import httpx

from dev.payment_gateway import cards
from tests.factories.dining import build_table_body
from tests.factories.sales import (
    SALE_DATES,
    VISIT_DATE,
    build_booking_body,
    build_line,
    build_order_body,
)
from tests.payments.visitor import get_path, read_hidden_fields
from tests.polling import wait_until

BUYER_COUNT = 6
MAX_ACTIONS_PER_BUYER = 300
PAUSE_SECONDS = 0.15
MAX_SEND_COUNT = 3
CARDS = [
    *[cards.APPROVED_CARD] * 4,
    cards.DECLINED_CARD,
    cards.DELAYED_WEBHOOK_CARD,
    cards.REPEATED_WEBHOOK_CARD,
    cards.DROPPED_WEBHOOK_CARD,
]
# Half of all demand is for one date, which sells out.
DATES = [*SALE_DATES[3:-3], *[VISIT_DATE] * 15]


@dataclass
class Traffic:
    status_codes: list[int] = field(default_factory=list)
    accepted_ids: set[str] = field(default_factory=set)
    finished_actions: list[str] = field(default_factory=list)
    stop_requested: Event = field(default_factory=Event)

    def wait_for_actions(self, action_count):
        """Phases last a number of actions, so a slow machine tests as much as a fast one."""
        expected_count = len(self.finished_actions) + action_count
        wait_until(lambda: len(self.finished_actions) >= expected_count, timeout_seconds=60)


class Buyer:
    def __init__(self, seed, system, traffic, tokens):
        self.random = random.Random(seed)
        self.system = system
        self.traffic = traffic
        self.tokens = tokens
        self.http = httpx.Client(timeout=20, trust_env=False)

    def run(self):
        with self.http:
            for _ in range(MAX_ACTIONS_PER_BUYER):
                if self.traffic.stop_requested.wait(PAUSE_SECONDS):
                    return
                self.http.headers["Authorization"] = f"Bearer {self.random.choice(self.tokens)}"
                action = self.random.choice([self.buy_tickets, self.book_room, self.book_table])
                with suppress(httpx.HTTPError):
                    action(self.random.choice(DATES))
                self.traffic.finished_actions.append(action.__name__)

    def buy_tickets(self, day):
        lines = [build_line(qty=self.random.randint(1, 4))]
        self.complete_purchase(self.create("/orders", build_order_body(day, lines)))

    def book_room(self, day):
        body = build_booking_body(check_in=day, night_count=self.random.randint(1, 3))
        self.complete_purchase(self.create("/hotel-bookings", body))

    def book_table(self, day):
        booking = self.create("/table-bookings", build_table_body(day=day))
        if self.random.random() < 0.2:
            self.send("POST", f"/table-bookings/{booking['id']}/cancel")

    def create(self, path, body):
        record = self.send(
            "POST", path, json=body, headers={"Idempotency-Key": str(uuid4())}
        ).json()
        self.traffic.accepted_ids.add(record["id"])
        return record

    def complete_purchase(self, purchase):
        path = get_path(purchase)
        self.submit_card(purchase, self.random.choice(CARDS))
        if self.send("GET", path).json()["status"] == "failed":
            retried = self.send("POST", f"{path}/payment-attempts").json()
            self.submit_card(retried, cards.APPROVED_CARD)
        if self.random.random() < 0.3:
            self.send("POST", f"{path}/cancel")

    def submit_card(self, purchase, card_number):
        page_path = httpx.URL(purchase["paymentUrl"]).path
        fields = read_hidden_fields(self.send("GET", page_path))
        self.http.post(
            f"{self.system.gateway_url}/charges", data=fields | {"card_number": card_number}
        )
        self.send("GET", f"{page_path}/result")

    def send(self, method, path, **options):
        """Send to any worker, as a load balancer does, and again after a failure."""
        for _ in range(MAX_SEND_COUNT):
            url = self.random.choice(self.system.workers).url + path
            with suppress(httpx.TransportError):
                response = self.http.request(method, url, **options)
                self.traffic.status_codes.append(response.status_code)
                if not response.is_server_error:
                    return response.raise_for_status()
            time.sleep(PAUSE_SECONDS)
        raise httpx.HTTPError(f"{method} {path} failed {MAX_SEND_COUNT} times")


@contextmanager
def run_traffic(system, tokens):
    traffic = Traffic()
    with ThreadPoolExecutor(BUYER_COUNT) as executor:
        buyers = [Buyer(seed, system, traffic, tokens) for seed in range(BUYER_COUNT)]
        futures = [executor.submit(buyer.run) for buyer in buyers]
        try:
            yield traffic
        finally:
            traffic.stop_requested.set()
    for future in futures:
        future.result()
