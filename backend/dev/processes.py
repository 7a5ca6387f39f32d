"""Runs the production entry points as child processes, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path
from typing import Self

import httpx

from app.config import BACKEND_DIRECTORY

POLL_INTERVAL_S = 0.05
START_TIMEOUT_S = 90
STOP_TIMEOUT_S = 15
WORKER_COMMAND = (sys.executable, "-m", "celery", "--app", "app.worker", "worker", "--pool", "solo")


def build_api_command(port: int) -> list[str]:
    factory = "app.main:create_production_app"
    return [sys.executable, "-m", "uvicorn", "--factory", factory, "--port", str(port)]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], object], timeout_s: float = START_TIMEOUT_S) -> None:
    deadline = time.monotonic() + timeout_s
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_s} s")
        time.sleep(POLL_INTERVAL_S)


def is_api_healthy(base_url: str) -> bool:
    try:
        return httpx.get(f"{base_url}/health").is_success
    except httpx.TransportError:
        return False


class ChildProcess:
    """A process that runs for the length of a `with` block, and can be restarted inside it."""

    def __init__(
        self,
        command: Sequence[str],
        log_path: Path,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        self._command = command
        self._log_path = log_path
        self._environment = {
            **os.environ,
            "PYTHONPATH": str(BACKEND_DIRECTORY),
            **(environment or {}),
        }
        self._user = user

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop()

    @property
    def pid(self) -> int:
        return self._process.pid

    def start(self) -> None:
        with self._log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=self._log_path.parent,
                env=self._environment,
                user=self._user,
                stdout=log_file,
                stderr=log_file,
            )

    def stop(self, signal_number: int = signal.SIGINT) -> None:
        self._process.send_signal(signal_number)
        try:
            self._process.wait(STOP_TIMEOUT_S)
        except subprocess.TimeoutExpired:
            self._process.kill()
            self._process.wait()
