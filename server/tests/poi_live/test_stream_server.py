"""WebSocket behaviour that depends on the Uvicorn options, so it needs a real server."""

import tempfile
import threading
from pathlib import Path

import pytest
import uvicorn
from websockets.exceptions import ConnectionClosedError
from websockets.frames import CloseCode
from websockets.sync.client import unix_connect

from marvento.server import UVICORN_OPTIONS
from tests.polling import wait_until


@pytest.fixture
def websocket(app):
    # pytest's tmp_path can exceed the length limit of a socket path.
    with tempfile.TemporaryDirectory() as directory:
        socket_path = str(Path(directory) / "api.sock")
        config = uvicorn.Config(app, uds=socket_path, log_config=None, **UVICORN_OPTIONS)
        server = uvicorn.Server(config)
        thread = threading.Thread(target=server.run, daemon=True)
        thread.start()
        wait_until(lambda: server.started)
        with unix_connect(socket_path, "ws://localhost/poi-live/stream") as connection:
            connection.recv(timeout=5)
            yield connection
        server.should_exit = True
        thread.join()


def test_oversized_message_closes_the_connection(websocket):
    websocket.send("x" * (UVICORN_OPTIONS["ws_max_size"] + 1))

    with pytest.raises(ConnectionClosedError) as error:
        websocket.recv(timeout=5)

    assert error.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG
