"""Pre-serialised, pre-compressed responses for data that is the same for every client.

A snapshot is rebuilt on its first read after one of its topics changed, after the listener
connection was lost, or in a new minute of the injected clock.
"""

import asyncio
import gzip
import hashlib
import logging
import re
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Generic, TypeVar

from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy.exc import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import Clock, truncate_to_minute
from marvento.database import Database
from marvento.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_ENTRIES_PER_SOURCE = 256
GZIP_ACCEPTED_PATTERN = re.compile(r"gzip(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)

KeyT = TypeVar("KeyT", bound=Hashable)
ValueT = TypeVar("ValueT")


@dataclass(frozen=True, eq=False)
class SnapshotSource(Generic[KeyT, ValueT]):
    """`load(session, now, key)` returns the response; `notify_change` on a topic outdates it."""

    topics: tuple[str, ...]
    load: Callable[[AsyncSession, datetime, KeyT], Awaitable[ValueT]]


@dataclass(frozen=True)
class Snapshot(Generic[ValueT]):
    value: ValueT
    body: bytes
    gzip_body: bytes
    etag: str


@dataclass
class CacheEntry:
    snapshot: Snapshot[Any] | None = None
    # Incremented by each invalidation, including one that arrives during a rebuild.
    generation: int = 0
    built_generation: int = 0
    built_minute: datetime | None = None
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    def get_if_current(self, generation: int, now: datetime) -> Snapshot[Any] | None:
        is_same_minute = self.built_minute == truncate_to_minute(now)
        return self.snapshot if is_same_minute and self.built_generation >= generation else None


def create_snapshot(value: ValueT) -> Snapshot[ValueT]:
    body = to_json(value, by_alias=True)
    etag = f'W/"{hashlib.sha256(body).hexdigest()[:32]}"'
    return Snapshot(value, body, gzip.compress(body, compresslevel=6, mtime=0), etag)


class SnapshotCache:
    def __init__(self, database: Database, clock: Clock) -> None:
        self.invalidation_callbacks: list[Callable[[str | None], None]] = []
        self._database = database
        self._clock = clock
        self._entries: dict[tuple[SnapshotSource[Any, Any], Hashable], CacheEntry] = {}
        database.change_callbacks.append(self.invalidate)

    async def respond(
        self, request: Request, source: SnapshotSource[KeyT, Any], key: KeyT
    ) -> Response:
        """Answer with the snapshot: 304 for a matching ETag, gzip if the client accepts it."""
        snapshot = await self.get(source, key)
        headers = {"etag": snapshot.etag, "cache-control": "no-cache", "vary": "Accept-Encoding"}
        if snapshot.etag.removeprefix("W/") in request.headers.get("if-none-match", ""):
            return Response(status_code=304, headers=headers)
        if GZIP_ACCEPTED_PATTERN.search(request.headers.get("accept-encoding", "")):
            headers["content-encoding"] = "gzip"
            return Response(snapshot.gzip_body, headers=headers, media_type="application/json")
        return Response(snapshot.body, headers=headers, media_type="application/json")

    async def get(self, source: SnapshotSource[KeyT, ValueT], key: KeyT) -> Snapshot[ValueT]:
        entry = self._entries.get((source, key)) or self._add_entry(source, key)
        generation = entry.generation
        if snapshot := entry.get_if_current(generation, self._clock.now()):
            return snapshot
        async with entry.lock:
            # A request ahead in the queue may have rebuilt the entry.
            snapshot = entry.get_if_current(generation, self._clock.now())
            return snapshot or await self._rebuild(entry, source, key)

    def invalidate(self, topic: str | None = None) -> None:
        """Outdate the snapshots of `topic`, or all of them if it is None."""
        for (source, _), entry in list(self._entries.items()):
            if topic is None or topic in source.topics:
                entry.generation += 1
        for callback in self.invalidation_callbacks:
            callback(topic)

    def _add_entry(self, source: SnapshotSource[KeyT, Any], key: KeyT) -> CacheEntry:
        # Keys come from clients, so each source evicts its own oldest entry.
        source_keys = [entry_key for entry_key in self._entries if entry_key[0] is source]
        if len(source_keys) >= MAX_ENTRIES_PER_SOURCE:
            del self._entries[source_keys[0]]
        return self._entries.setdefault((source, key), CacheEntry())

    async def _rebuild(
        self, entry: CacheEntry, source: SnapshotSource[KeyT, ValueT], key: KeyT
    ) -> Snapshot[ValueT]:
        generation, now = entry.generation, self._clock.now()
        try:
            async with self._database.begin() as session:
                value = await source.load(session, now, key)
            entry.snapshot = create_snapshot(value)
        except (OperationalError, ServiceUnavailableError) as error:
            if entry.snapshot is None:
                raise
            logger.warning("Serving an outdated snapshot for key %r: %s", key, error)
        entry.built_generation, entry.built_minute = generation, truncate_to_minute(now)
        return entry.snapshot
