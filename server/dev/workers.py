"""Runs an app in its own process on loopback, for benchmarks and the fault test.

The process has production's Uvicorn options and log format.
"""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path

import uvicorn

from marvento.logs import create_log_config
from marvento.server import UVICORN_OPTIONS

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 90
STOP_TIMEOUT_SECONDS = 30


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def require_free_port(port: int) -> None:
    """Raise if `port` is taken, so that traffic never goes to someone else's server."""
    try:
        socket.create_server((HOST, port)).close()
    except OSError as error:
        raise RuntimeError(f"Cannot use port {port}: {error.strerror}") from None


@dataclass
class Worker:
    """`factory` is an import path such as `benchmarks.apps:create_bare_app`."""

    factory: str
    port: int
    environment: Mapping[str, str]
    log_path: Path
    process: subprocess.Popen[bytes] = field(init=False)

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"

    def start(self) -> None:
        require_free_port(self.port)
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "dev.workers", self.factory, str(self.port)],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **self.environment},
                stdout=log_file,
            )

    def wait_until_ready(self) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not is_listening(self.port):
            if self.process.poll() is not None or time.monotonic() > deadline:
                log = self.log_path.read_text()[-2000:]
                raise RuntimeError(f"{self.factory} did not start on port {self.port}.\n{log}")
            time.sleep(0.1)

    def stop(self) -> None:
        self.process.terminate()
        try:
            self.process.wait(STOP_TIMEOUT_SECONDS)
        finally:
            self.kill()

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()


@contextmanager
def run_workers(workers: Sequence[Worker]) -> Iterator[None]:
    with ExitStack() as stack:
        for worker in workers:
            worker.start()
            stack.callback(worker.stop)
        for worker in workers:
            worker.wait_until_ready()
        yield


if __name__ == "__main__":
    uvicorn.run(
        sys.argv[1],
        factory=True,
        host=HOST,
        port=int(sys.argv[2]),
        log_config=create_log_config("INFO"),
        **UVICORN_OPTIONS,
    )
