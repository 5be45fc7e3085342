"""Servers that the fault tests and the API benchmark start on loopback."""

import os
import socket
import subprocess
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

from dev.settings import SERVER_DIRECTORY

API_READY_MESSAGE = "Uvicorn running on"
WORKER_READY_MESSAGE = "Worker started"
STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


class ChildProcess:
    """A restartable process. It is ready once it has printed `ready_message`."""

    def __init__(
        self,
        arguments: Sequence[str],
        environment: Mapping[str, object],
        log_path: Path,
        ready_message: str,
    ) -> None:
        self._arguments = arguments
        self._environment = os.environ | {name: str(value) for name, value in environment.items()}
        self._log_path = log_path
        self._ready_message = ready_message
        self._runs: list[subprocess.Popen[bytes]] = []

    @property
    def pid(self) -> int:
        return self._runs[-1].pid

    @property
    def is_running(self) -> bool:
        return bool(self._runs) and self._runs[-1].poll() is None

    def start(self) -> None:
        with self._log_path.open("ab") as log:
            run = subprocess.Popen(
                self._arguments, cwd=SERVER_DIRECTORY, env=self._environment, stdout=log, stderr=log
            )
        self._runs.append(run)

    def kill(self) -> None:
        """Send SIGKILL, which gives the process no chance to clean up."""
        if self.is_running:
            self._runs[-1].kill()
            self._runs[-1].wait()

    def read_log(self) -> str:
        """Return the standard output and error of all runs."""
        return self._log_path.read_text(encoding="utf-8")

    def wait_until_ready(self) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while self.read_log().count(self._ready_message) < len(self._runs):
            if not self.is_running or time.monotonic() > deadline:
                raise RuntimeError(f"{self._arguments} did not start:\n{self.read_log()}")
            time.sleep(POLL_INTERVAL_SECONDS)


def start_processes(processes: Sequence[ChildProcess]) -> None:
    """Start those of `processes` that are not running, and wait until they are ready."""
    stopped_processes = [process for process in processes if not process.is_running]
    for process in stopped_processes:
        process.start()
    for process in stopped_processes:
        process.wait_until_ready()


def kill_processes(processes: Sequence[ChildProcess]) -> None:
    for process in processes:
        process.kill()


@contextmanager
def run_processes(processes: Sequence[ChildProcess]) -> Iterator[None]:
    try:
        start_processes(processes)
        yield
    finally:
        kill_processes(processes)


def find_free_ports(port_count: int) -> list[int]:
    listeners = [socket.create_server(("127.0.0.1", 0)) for _ in range(port_count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports
