"""Uvicorn options shared by production, development and benchmarks."""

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
