"""Process settings shared by production, development and benchmarks."""

import gc
from typing import Any

# Clients only listen to the WebSocket. Per-message deflate doubles each connection's memory.
UVICORN_OPTIONS: dict[str, Any] = {
    "ws_max_size": 1024,
    "ws_per_message_deflate": False,
    "server_header": False,
    "access_log": False,
    "timeout_graceful_shutdown": 10,
    # On a busy host a worker needs more than the default 5 s to import the app, and is killed.
    "timeout_worker_healthcheck": 60,
}


GC_ALLOCATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Call once the app is built. A full collection stalls every request and socket of a worker.

    This makes collections rarer than the default of one per 700 allocations, and exempts the
    objects created at import, which live as long as the process.
    """
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
