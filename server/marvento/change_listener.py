"""Receives the change notifications of other processes."""

import asyncio
import logging
from collections.abc import Callable

import psycopg

from marvento.database import CHANGE_CHANNEL, CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

RETRY_SECONDS = 1
PING_SECONDS = 30


class ChangeListener:
    """Calls `on_change` with each topic, or with None if notifications may have been missed."""

    def __init__(
        self, database_url: str, own_sender_id: str, on_change: Callable[[str | None], None]
    ) -> None:
        self.first_attempt_finished = asyncio.Event()
        self._database_url = database_url
        self._own_sender_id = own_sender_id
        self._on_change = on_change

    async def run(self) -> None:
        """Listen and reconnect until cancelled."""
        while True:
            try:
                await self._receive_notifications()
            except psycopg.OperationalError as error:
                logger.warning("The change listener has no connection: %s", error)
                self.first_attempt_finished.set()
                await asyncio.sleep(RETRY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name="marvento-listener",
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            self._on_change(None)
            self.first_attempt_finished.set()
            while True:
                async for notification in connection.notifies(timeout=PING_SECONDS):
                    topic, _, sender_id = notification.payload.partition(" ")
                    if sender_id != self._own_sender_id:
                        self._on_change(topic)
                # A connection that a firewall dropped silently fails only when it is used.
                await connection.execute("SELECT 1")
