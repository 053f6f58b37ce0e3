"""A throwaway PostgreSQL cluster, so that no fault reaches the server at DATABASE_URL."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.workers import HOST, require_free_port

# PostgreSQL refuses to run as root.
OWNER = "postgres" if os.geteuid() == 0 else None


def find_program(name):
    """Debian keeps the server's programs off PATH, in the directory that pg_config names."""
    if shutil.which("pg_config"):
        directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        if path := shutil.which(name, path=directory):
            return path
    if path := shutil.which(name):
        return path
    raise RuntimeError(f"PostgreSQL's {name} is neither in `pg_config --bindir` nor on PATH.")


@dataclass
class Cluster:
    directory: Path
    port: int

    @property
    def database_url(self):
        return f"postgresql://marvento@{HOST}:{self.port}/postgres"

    def run_program(self, name, *arguments):
        command = [find_program(name), "--pgdata", self.directory, *arguments]
        subprocess.run(command, user=OWNER, cwd="/", check=True, stdout=subprocess.DEVNULL)

    def start(self):
        options = f"-h {HOST} -p {self.port} -c unix_socket_directories= -c fsync=off"
        log_path = self.directory / "server.log"
        self.run_program("pg_ctl", "start", "--wait", "--log", log_path, "--options", options)

    def crash(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        if (self.directory / "postmaster.pid").exists():
            self.run_program("pg_ctl", "stop", "--wait", "--mode", "immediate")


@contextmanager
def run_cluster(port):
    require_free_port(port)
    with tempfile.TemporaryDirectory(prefix="marvento-faults-") as directory:
        if OWNER:
            shutil.chown(directory, OWNER)
        cluster = Cluster(Path(directory), port)
        cluster.run_program(
            "initdb", "--username=marvento", "--auth=trust", "-EUTF8", "--locale=C", "--no-sync"
        )
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.crash()
