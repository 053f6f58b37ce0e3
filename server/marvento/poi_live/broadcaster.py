"""Pushes changes to this worker's WebSocket clients."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta

from marvento.catalogue.models import CATALOGUE_TOPIC
from marvento.clock import Clock
from marvento.poi_live.schemas import CatalogueMessage, LiveMessage, PoiLive
from marvento.poi_live.service import LIVE_SNAPSHOT
from marvento.snapshots import SnapshotCache

logger = logging.getLogger(__name__)

MAX_QUEUED_MESSAGES = 32
# An unchanged state is sent again this often, well before clients treat it as stale.
RECONFIRMATION_INTERVAL = timedelta(minutes=4)


class Subscription:
    """One client's backlog. Publishing never waits: a client that falls behind is dropped."""

    def __init__(self) -> None:
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.overflowed = asyncio.Event()

    def enqueue(self, message: str) -> None:
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.overflowed.set()


def is_worth_sending(entry: PoiLive, last_sent: PoiLive | None) -> bool:
    return (
        last_sent is None
        or (entry.status, entry.wait_minutes, entry.next_show_times)
        != (last_sent.status, last_sent.wait_minutes, last_sent.next_show_times)
        or abs(entry.updated_at - last_sent.updated_at) >= RECONFIRMATION_INTERVAL
    )


class LiveBroadcaster:
    def __init__(self, snapshots: SnapshotCache, clock: Clock) -> None:
        self._snapshots = snapshots
        self._clock = clock
        self._subscriptions: set[Subscription] = set()
        self._last_sent: dict[str, PoiLive] = {}
        self._last_etag = ""
        self._full_message = ""
        self._invalidated = asyncio.Event()
        snapshots.invalidation_callbacks.append(self._handle_invalidation)

    @asynccontextmanager
    async def subscribe(self) -> AsyncIterator[Subscription]:
        """Yield a subscription whose first message has every POI's state."""
        subscription = Subscription()
        await self._publish_changes()
        subscription.enqueue(self._full_message)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.discard(subscription)

    async def run(self) -> None:
        """Publish after each invalidation and at the start of each minute, until cancelled."""
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(60 - self._clock.now().second):
                    await self._invalidated.wait()
            self._invalidated.clear()
            if not self._subscriptions:
                continue
            try:
                await self._publish_changes()
            except Exception:
                logger.exception("Publishing live changes failed")

    def _handle_invalidation(self, topic: str | None) -> None:
        self._invalidated.set()
        if topic in (CATALOGUE_TOPIC, None):
            self._publish(CatalogueMessage().model_dump_json())

    async def _publish_changes(self) -> None:
        snapshot = await self._snapshots.get(LIVE_SNAPSHOT, None)
        if snapshot.etag == self._last_etag:
            return
        self._last_etag, entries = snapshot.etag, snapshot.value
        self._full_message = LiveMessage(changes=entries).model_dump_json()
        changes = [
            entry for entry in entries if is_worth_sending(entry, self._last_sent.get(entry.poi_id))
        ]
        if changes:
            self._last_sent.update((entry.poi_id, entry) for entry in changes)
            self._publish(LiveMessage(changes=changes).model_dump_json())

    def _publish(self, message: str) -> None:
        for subscription in self._subscriptions:
            subscription.enqueue(message)
